import { computeSinCos, normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { type Bounds, type PlanePoint } from '@/model/geometry';

export type { Bounds };

/** An infinite line. */
export interface Line {
  origin: PlanePoint;
  bearing: number;
}

export const ORIGIN: PlanePoint = { e: 0, n: 0 };

export const EMPTY_BOUNDS: Bounds = { minE: 0, minN: 0, maxE: 0, maxN: 0 };

export function computeDistance(from: PlanePoint, to: PlanePoint): number {
  const deltaE = to.e - from.e;
  const deltaN = to.n - from.n;
  return Math.sqrt(deltaE * deltaE + deltaN * deltaN);
}

/** Whole-circle bearing in degrees, in [0, 360). Coincident points give 0. */
export function computeBearing(from: PlanePoint, to: PlanePoint): number {
  return normalizeBearing(Math.atan2(to.e - from.e, to.n - from.n) / RADIANS_PER_DEGREE);
}

/** The point at `distance` from `origin` on `bearing` (degrees). */
export function computePolarPoint(
  origin: PlanePoint,
  bearing: number,
  distance: number,
): PlanePoint {
  const { sin, cos } = computeSinCos(bearing);
  return { e: origin.e + distance * sin, n: origin.n + distance * cos };
}

/** The point at `fraction` of the segment: 0 gives `from` and 1 gives `to`. */
export function interpolatePoint(from: PlanePoint, to: PlanePoint, fraction: number): PlanePoint {
  return { e: from.e + (to.e - from.e) * fraction, n: from.n + (to.n - from.n) * fraction };
}

/** Distance of `point` along, and to the right of, the line through `origin` on `bearing`. */
export function computeLineOffset(
  origin: PlanePoint,
  bearing: number,
  point: PlanePoint,
): { along: number; offset: number } {
  const { sin, cos } = computeSinCos(bearing);
  const deltaE = point.e - origin.e;
  const deltaN = point.n - origin.n;
  return { along: deltaE * sin + deltaN * cos, offset: deltaE * cos - deltaN * sin };
}

/** Returns null when `points` is empty. */
export function computeBounds(points: readonly PlanePoint[]): Bounds | null {
  if (points.length === 0) return null;
  const bounds = { minE: Infinity, minN: Infinity, maxE: -Infinity, maxN: -Infinity };
  for (const { e, n } of points) {
    if (e < bounds.minE) bounds.minE = e;
    if (e > bounds.maxE) bounds.maxE = e;
    if (n < bounds.minN) bounds.minN = n;
    if (n > bounds.maxN) bounds.maxN = n;
  }
  return bounds;
}

/** The longer side of `bounds`. */
export function computeExtent({ minE, minN, maxE, maxN }: Bounds): number {
  return Math.max(maxE - minE, maxN - minN);
}

export function computeDiagonal({ minE, minN, maxE, maxN }: Bounds): number {
  return Math.hypot(maxE - minE, maxN - minN);
}
