import { dequal } from 'dequal/lite';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { drawRelief } from '@/calculators/core/drawGeometry';
import { type Job, runJob } from '@/core/job';
import { type FigurePart, findVisibleLayer } from '@/model/figure';
import { insetRectangle } from '@/reports/drawing/drawing';
import { unprojectRectangle } from '@/reports/drawing/viewport';
import { listLineGroups, type TraceFrame, traceGroup, traceOnce } from '@/reports/site/lineGroups';

import { type MapPoints, selectPoints } from './mapPoints';
import { type MapScene, OVERSCAN } from './mapScene';

interface SceneRequest extends Pick<MapScene, 'viewport' | 'size'> {
  /** The map opens with the largest lines and figures, and adds the detail once it is on screen. */
  isDetailed: boolean;
  signal?: AbortSignal;
}

const FIRST_VERTEX_COUNT = 3200;
const FULL_VERTEX_COUNT = 16_500;
const MAX_DOT_COUNT = 3000;
const MAX_POINT_COUNT = 1200;

/** Fills the caches of `traceGroup` and `traceOnce`, which leaves the layout little but labels. */
function* traceParts(parts: readonly FigurePart[], frame: TraceFrame): Job<void> {
  for (const [index, { figure, geometry }] of parts.entries()) {
    for (const group of listLineGroups(geometry)) {
      if (findVisibleLayer(figure, group)) traceGroup(group, frame);
      yield index / parts.length;
    }
    if (!geometry.relief) continue;
    const shapes = drawRelief(geometry.relief).filter((shape) => shape.type === 'path');
    for (const polyline of [...geometry.relief.edges, ...shapes]) {
      traceOnce(polyline, frame);
      yield index / parts.length;
    }
  }
}

/** Reads, thins and traces what is around a view, in slices. */
export async function prepareScene(
  geometry: ProjectGeometry,
  mapPoints: MapPoints,
  { viewport, size, isDetailed, signal }: SceneRequest,
): Promise<MapScene> {
  const { stalePointIds, getPointStyle } = geometry;
  const area = insetRectangle({ x: 0, y: 0, ...size }, -OVERSCAN);
  const bounds = unprojectRectangle(viewport, area);
  const contents = await (isDetailed
    ? geometry.readView(bounds, FULL_VERTEX_COUNT, MAX_DOT_COUNT)
    : geometry.readView(bounds, FIRST_VERTEX_COUNT));
  function* completeScene(): Job<MapScene> {
    yield* traceParts(contents.parts, { viewport, area });
    const selection = yield* selectPoints(
      mapPoints,
      bounds,
      MAX_POINT_COUNT,
      (point) => getPointStyle(point).isVisible,
    );
    return {
      ...contents,
      viewport,
      size,
      area,
      mapPoints,
      selection,
      stalePointIds,
      getPointStyle,
    };
  }
  return runJob(completeScene(), { signal });
}

/** Unchanged parts compare by identity, and an equal scene needs no second layout. */
export function isSameScene(first: MapScene, second: MapScene): boolean {
  const keys = ['viewport', 'size', 'mapPoints', 'stalePointIds', 'getPointStyle'] as const;
  return (
    keys.every((key) => first[key] === second[key]) &&
    first.isThinned === second.isThinned &&
    dequal(first.omittedPositions, second.omittedPositions) &&
    first.parts.length === second.parts.length &&
    first.parts.every(
      (part, index) =>
        part.geometry.lines === second.parts[index].geometry.lines &&
        dequal(part, second.parts[index]),
    )
  );
}
