import type { PlanePoint } from '@/model/geometry';

/** Metres. Positions this close in plan are one vertex, and a vertex this close to a line is on it. */
export const POSITION_TOLERANCE = 0.001;

/** The bounding box of a segment with a margin of `POSITION_TOLERANCE`, in Flatbush's order. */
export function computeSearchBox(
  start: PlanePoint,
  end: PlanePoint,
): [number, number, number, number] {
  return [
    Math.min(start.e, end.e) - POSITION_TOLERANCE,
    Math.min(start.n, end.n) - POSITION_TOLERANCE,
    Math.max(start.e, end.e) + POSITION_TOLERANCE,
    Math.max(start.n, end.n) + POSITION_TOLERANCE,
  ];
}
