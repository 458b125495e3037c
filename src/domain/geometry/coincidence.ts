import type { PlanePoint } from '@/model/geometry';

import { computeDistance } from './plane';

/** Lengths closer than this are one position: half of the millimetre to which plans are rounded. */
export const LENGTH_TOLERANCE = 0.0005;

export function areCoincident(first: PlanePoint, second: PlanePoint): boolean {
  return computeDistance(first, second) < LENGTH_TOLERANCE;
}

/** Index of the first point that coincides with an earlier one, or -1. */
export function findRepeatedIndex(points: readonly PlanePoint[]): number {
  return points.findIndex((point, index) =>
    points.slice(0, index).some((earlier) => areCoincident(earlier, point)),
  );
}

/** Exact equality in plan, for a vertex that is repeated and not measured again. */
export function isSamePosition(first: PlanePoint, second: PlanePoint): boolean {
  return first.e === second.e && first.n === second.n;
}
