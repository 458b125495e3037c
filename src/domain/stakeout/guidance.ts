import { normalizeBearing } from '@/core/angles';
import { roundUpToPreferred } from '@/core/numbers';
import type { PlanePoint } from '@/model/geometry';

import { computeBearing, computeDistance, computeLineOffset } from '../geometry/plane';

/** The move from the pole to the target, in metres and degrees. */
export interface Guidance {
  distance: number;
  /** Grid bearing. */
  bearing: number;
  /** Clockwise from the direction faced, in [0, 360). */
  relativeBearing: number;
  forward: number;
  right: number;
  north: number;
  east: number;
}

/** `heading` is the grid bearing that the user faces. */
export function computeGuidance(
  position: PlanePoint,
  target: PlanePoint,
  heading: number,
): Guidance {
  const bearing = computeBearing(position, target);
  const { along, offset } = computeLineOffset(position, heading, target);
  return {
    distance: computeDistance(position, target),
    bearing,
    relativeBearing: normalizeBearing(bearing - heading),
    forward: along,
    right: offset,
    north: target.n - position.n,
    east: target.e - position.e,
  };
}

/** The direction of travel, as a grid bearing; null until the user has moved. */
export interface Course {
  anchor: PlanePoint;
  bearing: number | null;
}

/** Metres. A shorter move is the pole being placed, and does not show which way the user faces. */
const MIN_COURSE_BASELINE = 0.75;
/** Metres. Consecutive phone fixes share most of their error, so a longer baseline only adds lag. */
const MAX_COURSE_BASELINE = 3;

/** Returns `course` itself while the move from its anchor is too short to give a direction. */
export function updateCourse(
  course: Course | null,
  position: PlanePoint,
  accuracy: number | null,
): Course {
  if (!course) return { anchor: position, bearing: null };
  const baseline = Math.max(
    MIN_COURSE_BASELINE,
    Math.min(accuracy ?? Infinity, MAX_COURSE_BASELINE),
  );
  if (computeDistance(course.anchor, position) < baseline) return course;
  return { anchor: position, bearing: computeBearing(course.anchor, position) };
}

/** Metres: within arm's reach the pole moves and the feet stay. */
const MIN_BULLSEYE_RANGE = 1;
/** A smaller range is entered only inside this fraction of it, so noise cannot flip the view. */
const ZOOM_IN_FRACTION = 0.85;

export interface BullseyeInput {
  distance: number;
  tolerance: number;
  accuracy: number | null;
  /** Metres in the display unit, in which the range is a round number. */
  unitLength: number;
}

/**
 * The radius, in metres, that the bullseye shows; null while the target is far enough for an arrow.
 * Inside the accuracy circle an arrow would point at noise, so the outer range covers that circle.
 */
export function selectBullseyeRange(
  { distance, tolerance, accuracy, unitLength }: BullseyeInput,
  previousRange: number | null,
): number | null {
  const innerRange = Math.max(3 * tolerance, 1.2 * (accuracy ?? 0));
  const ranges = [innerRange, Math.max(innerRange, MIN_BULLSEYE_RANGE)].map(
    (range) => roundUpToPreferred(range / unitLength) * unitLength,
  );
  const isInside = (range: number): boolean =>
    distance <= range * (range >= (previousRange ?? Infinity) ? 1 : ZOOM_IN_FRACTION);
  return ranges.find(isInside) ?? null;
}
