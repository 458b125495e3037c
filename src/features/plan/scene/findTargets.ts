import { clampValue } from '@/core/numbers';
import { computeDistance, interpolatePoint } from '@/domain/geometry/plane';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { type PlanePoint, type Polyline } from '@/model/geometry';
import type { ScreenPoint } from '@/reports/drawing/drawing';
import { unprojectPoint } from '@/reports/drawing/viewport';

import type { PlanLayout } from './layoutPlan';
import { intersectsBounds, type PlanItem } from './planLayer';
import { createPointPick, isPick, type PlanTarget } from './planTarget';

/** In dp: half of the minimum touch target. */
const PICK_RADIUS = 24;
/** A line is never farther from a tap than its own vertex, so this is added to its distance. */
const LINE_PENALTY = 16;
/** A project point is preferred to the vertex or station that it was stored from. */
const VERTEX_PENALTY = 2;
/** Points within both of these, in metres and dp, cannot be told apart by tapping. */
const COINCIDENCE = { distance: 0.1, screenDistance: 6 };

function computePolylineDistance(polyline: Polyline, point: PlanePoint, tolerance: number): number {
  const vertices = flattenPolyline(polyline, tolerance);
  let minDistance = Infinity;
  for (let index = 1; index < vertices.length; index++) {
    const [start, end] = [vertices[index - 1], vertices[index]];
    const product =
      (point.e - start.e) * (end.e - start.e) + (point.n - start.n) * (end.n - start.n);
    const fraction = clampValue(product / computeDistance(start, end) ** 2 || 0, 0, 1);
    minDistance = Math.min(
      minDistance,
      computeDistance(point, interpolatePoint(start, end, fraction)),
    );
  }
  return minDistance;
}

function listItemTargets({ shape, source }: PlanItem): PlanTarget[] {
  if (source?.type === 'station') {
    const { name, calculationId, position } = source;
    const key = `${calculationId}/${position.e}/${position.n}`;
    return [{ type: 'position', key, name, code: null, point: null, calculationId, ...position }];
  }
  if (!source || shape.type !== 'path') return [];
  if (source.type === 'alignment') return [{ ...source, key: source.datasetId, polyline: shape }];
  const { name, datasetId, lineIndex, layerName } = source;
  return shape.vertices.flatMap((start, index, vertices) => {
    const key = `${datasetId}/${lineIndex}/${index}`;
    const vertex: PlanTarget = {
      type: 'position',
      key,
      name: `${name}-${index + 1}`,
      code: layerName || null,
      e: start.e,
      n: start.n,
      z: start.z ?? null,
      point: null,
      vertex: { datasetId, lineIndex, vertexIndex: index },
    };
    if (!shape.isClosed && index === vertices.length - 1) return [vertex];
    const polyline = {
      vertices: [start, vertices[(index + 1) % vertices.length]],
      isClosed: false,
    };
    const segment: PlanTarget = {
      type: 'segment',
      key: `${key}/segment`,
      name,
      datasetId,
      lineIndex,
      segmentIndex: index,
      polyline,
    };
    return [vertex, segment];
  });
}

/** What a tap means: nothing, the nearest drawn target, or several coincident project points. */
export function findTargets(
  { viewport, points, items }: PlanLayout,
  tap: ScreenPoint,
  canPickLines: boolean,
): PlanTarget[] {
  const scale = viewport.scaleX;
  const radius = PICK_RADIUS / scale;
  const position = unprojectPoint(viewport, tap);
  const { e, n } = position;
  const searchBounds = { minE: e - radius, minN: n - radius, maxE: e + radius, maxN: n + radius };
  const pointPicks = points
    .filter((point) => computeDistance(point, position) <= radius)
    .map(createPointPick);
  const itemTargets = items
    .filter(({ bounds }) => intersectsBounds(bounds, searchBounds))
    .flatMap(listItemTargets);

  let best: PlanTarget | null = null;
  let bestCost = Infinity;
  for (const target of [...pointPicks, ...itemTargets]) {
    if (!isPick(target) && !canPickLines) continue;
    const [distance, penalty] = isPick(target)
      ? [computeDistance(target, position), target.point ? 0 : VERTEX_PENALTY]
      : [computePolylineDistance(target.polyline, position, 1 / scale), LINE_PENALTY];
    const cost = distance * scale + penalty;
    if (distance <= radius && cost < bestCost) [best, bestCost] = [target, cost];
  }
  if (!best || !isPick(best) || !best.point) return best ? [best] : [];
  const tolerance = Math.min(COINCIDENCE.distance, COINCIDENCE.screenDistance / scale);
  const { point } = best;
  return pointPicks.filter((pick) => computeDistance(pick, point) <= tolerance);
}
