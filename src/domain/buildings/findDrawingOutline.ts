import { findMaximum } from '@/core/statistics';
import type { Polyline } from '@/model/geometry';

import { computeSignedArea } from '../area/ring';
import { areCoincident } from '../geometry/coincidence';
import { type BuildingMark, MAX_CORNER_COUNT } from './buildingPlan';
import { createNeighbourFinder } from './proximity';

/**
 * The corners of the largest closed line of `lines`, or none if it has an arc. `marks` has a mark at
 * each vertex of `lines`.
 */
export function findDrawingOutline(
  lines: readonly Polyline[],
  marks: readonly BuildingMark[],
): BuildingMark[] {
  const rings = lines
    .filter(
      ({ vertices, isClosed }) =>
        isClosed || areCoincident(vertices[0], vertices[vertices.length - 1]),
    )
    .map(({ vertices }) => vertices);
  const ring = findMaximum(
    [[], ...rings],
    (vertices) => vertices.length && Math.abs(computeSignedArea(vertices)),
  );
  if (ring.length > MAX_CORNER_COUNT || ring.some(({ bulge }) => bulge)) return [];
  const findMarks = createNeighbourFinder(marks);
  const corners = [...new Set(ring.map((vertex) => marks[findMarks(vertex, 1)[0]]))];
  return corners.length < 3 ? [] : corners;
}
