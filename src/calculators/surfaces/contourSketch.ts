import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import {
  chooseContourInterval,
  computeMinContourInterval,
  roundUpStep,
} from '@/domain/surface/contourInterval';
import { type Contour, traceContours } from '@/domain/surface/contours';
import type { SurfaceVertex } from '@/domain/surface/outline';
import { type Polyline, type Relief } from '@/model/geometry';
import type { Sketch } from '@/model/sketch';

import { drawContourLines, drawPolylines } from '../core/drawGeometry';
import { createMarker } from '../core/sketchParts';
import type { ResolvedSurface } from './resolveSurface';
import { reducePaths } from './sketchPaths';

export interface ContourDrawing {
  /** Metres. */
  interval: number;
  relief: Relief;
  sketch: Sketch;
}

/** About 500 KB of stored report. */
const MAX_VERTEX_COUNT = 14_000;
const MAX_CONFLICT_MARKER_COUNT = 50;

function* buildRelief(
  outline: SurfaceVertex[][],
  breaklines: ResolvedSurface['breaklines'],
  contours: Contour[],
): Job<{ relief: Relief; isSimplified: boolean }> {
  const sortedContours = [...contours].sort(
    (first, second) =>
      Number(second.isMajor) - Number(first.isMajor) ||
      second.vertices.length - first.vertices.length,
  );
  const fullPaths: (Polyline & { source: 'edge' | 'breakline' | Contour })[] = [
    ...outline.map((vertices) => ({ source: 'edge' as const, vertices, isClosed: true })),
    ...breaklines.map(({ vertices }) => ({
      source: 'breakline' as const,
      vertices: [...vertices],
      isClosed: false,
    })),
    ...sortedContours.map((source) => ({
      source,
      vertices: source.vertices,
      isClosed: source.isClosed,
    })),
  ];
  const { paths, isSimplified } = yield* reducePaths(fullPaths, MAX_VERTEX_COUNT);
  const relief: Relief = { edges: [], breaklines: [], contours: [], depthBands: [] };
  for (const { source, ...path } of paths) {
    if (source === 'edge') relief.edges.push(path);
    else if (source === 'breakline') relief.breaklines.push(path);
    else relief.contours.push({ ...path, level: source.level, isMajor: source.isMajor });
  }
  return { relief, isSimplified };
}

/** A null `typedInterval` gives a round one in a unit of `unitLength` metres. */
export function* drawContours(
  { surface, measures, breaklines, conflicts }: ResolvedSurface,
  outline: SurfaceVertex[][],
  typedInterval: number | null,
  unitLength: number,
): Job<Outcome<ContourDrawing>> {
  const interval =
    typedInterval ?? surface.contourInterval ?? chooseContourInterval(measures, unitLength);
  const minInterval = computeMinContourInterval(measures);
  if (interval < minInterval) {
    return createFailure(
      'tooManyContours',
      ['contourInterval'],
      msg('This gives too many contours. Use an interval of at least {interval}', {
        interval: { kind: 'length', value: roundUpStep(minInterval, unitLength) },
      }),
    );
  }
  const contours = yield* scaleProgress(traceContours(surface, interval), 0, 0.6);
  const { relief, isSimplified } = yield* scaleProgress(
    buildRelief(outline, breaklines, contours),
    0.6,
    1,
  );
  const markers = conflicts
    .slice(0, MAX_CONFLICT_MARKER_COUNT)
    .map((conflict) => createMarker('error', conflict));
  const legend: Sketch['legend'] = [
    {
      role: 'contour',
      label: msg('Contours every {interval}', { interval: { kind: 'length', value: interval } }),
    },
    { role: 'result', label: msg('Edge') },
  ];
  if (breaklines.length > 0) legend.push({ role: 'known', label: msg('Breakline') });
  if (markers.length > 0) legend.push({ role: 'error', label: msg('Height conflict') });
  const sketch: Sketch = {
    title: msg('Contours'),
    frame: { type: 'project' },
    shapes: [
      ...drawPolylines('result', relief.edges),
      ...drawPolylines('known', relief.breaklines),
      ...drawContourLines(relief.contours),
      ...markers,
    ],
    legend,
    ...(isSimplified && {
      caption: msg('Simplified for display. Volumes and exported contours use the full surface.'),
    }),
  };
  return createSuccess({ interval, relief, sketch });
}
