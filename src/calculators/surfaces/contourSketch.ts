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
import type { PathShape, Sketch } from '@/model/sketch';

import { createMarker, createPath, createRingPath } from '../core/sketchParts';
import type { ResolvedSurface } from './resolveSurface';
import { reducePaths } from './sketchPaths';

export interface ContourDrawing {
  /** Metres. */
  interval: number;
  sketch: Sketch;
}

/** About 500 KB of stored report. */
const MAX_VERTEX_COUNT = 14_000;
const MAX_CONFLICT_MARKER_COUNT = 50;
/** Bounds the time to lay out labels. Major and long contours come first. */
const MAX_LABEL_COUNT = 120;

function createContourPaths(contours: Contour[]): PathShape[] {
  return [...contours]
    .sort(
      (first, second) =>
        Number(second.isMajor) - Number(first.isMajor) ||
        second.vertices.length - first.vertices.length,
    )
    .map(({ level, isMajor, vertices, isClosed }, index) => ({
      type: 'path',
      role: isMajor ? 'majorContour' : 'contour',
      vertices,
      isClosed,
      ...(index < MAX_LABEL_COUNT && { label: [{ kind: 'length', value: level }] }),
    }));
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
  const fullPaths = [
    ...outline.map((ring) => createRingPath('result', ring)),
    ...breaklines.map(({ vertices }) => createPath('known', vertices)),
    ...createContourPaths(contours),
  ];
  const { paths, isSimplified } = yield* scaleProgress(
    reducePaths(fullPaths, MAX_VERTEX_COUNT),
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
    shapes: [...paths, ...markers],
    legend,
    ...(isSimplified && {
      caption: msg('Simplified for display. Volumes and exported contours use the full surface.'),
    }),
  };
  return createSuccess({ interval, sketch });
}
