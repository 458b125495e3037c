import { computeDistance, type PlanePoint } from '@/domain/geometry/plane';
import type { Warning } from '@/domain/outcome';

/** Metres. Coordinates are published to 1 mm, so a smaller separation is rounding. */
export const COINCIDENCE_TOLERANCE = 0.0005;

/**
 * Error of a result ÷ error of its input, above which geometry is weak. At this limit, 5 mm of
 * control and centring error becomes 25 mm, which uses up an ordinary setting-out tolerance.
 */
export const MAX_MAGNIFICATION = 5;

export function areCoincident(first: PlanePoint, second: PlanePoint): boolean {
  return computeDistance(first, second) < COINCIDENCE_TOLERANCE;
}

/** Index of the first point that coincides with an earlier one, or -1. */
export function findRepeatedIndex(points: readonly PlanePoint[]): number {
  return points.findIndex((point, index) =>
    points.slice(0, index).some((earlier) => areCoincident(earlier, point)),
  );
}

/** `cause` is a sentence; `subject` names what the error moves. */
export function checkMagnification(
  magnification: number,
  cause: string,
  subject: string,
): Warning[] {
  if (magnification <= MAX_MAGNIFICATION) return [];
  const multiple = magnification.toFixed(magnification < 10 ? 1 : 0);
  const message = `Weak geometry. ${cause} A small error moves ${subject} ${multiple} times as far; the limit is ${MAX_MAGNIFICATION}.`;
  return [{ code: 'weakGeometry', message }];
}
