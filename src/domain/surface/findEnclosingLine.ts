import type { Job } from '@/core/job';
import type { PlanePoint } from '@/model/geometry';

import { findCrossings } from '../area/crossings';
import { computeDistance } from '../geometry/plane';
import { isInsideRing } from './baseSurface';
import type { Breakline, SurfacePoint } from './buildSurface';
import { POSITION_TOLERANCE } from './tolerance';

/** The corners of the first of `lines` that, with its ends joined, goes once round all of `points`. */
export function* findEnclosingLine(
  lines: readonly Breakline[],
  points: readonly PlanePoint[],
): Job<SurfacePoint[] | null> {
  for (const [lineIndex, { points: vertices }] of lines.entries()) {
    const ring = vertices.filter(
      (vertex, index) =>
        computeDistance(vertex, vertices[(index + 1) % vertices.length]) >= POSITION_TOLERANCE,
    );
    if (ring.length < 3) continue;
    const isEnclosed = (point: PlanePoint): boolean =>
      isInsideRing(point, ring) ||
      vertices.some((vertex) => computeDistance(vertex, point) < POSITION_TOLERANCE);
    let insideCount = 0;
    while (insideCount < points.length && isEnclosed(points[insideCount])) {
      yield (lineIndex + insideCount++ / points.length) / lines.length;
    }
    if (insideCount === points.length && findCrossings(ring).length === 0) return ring;
  }
  return null;
}
