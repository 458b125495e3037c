import { computeSinCos, normalizeSignedAngle } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { findRepeatedIndex, LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  interpolatePoint,
} from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import type { Circle } from './intersection';
import { checkMagnification } from './strength';

export interface ThreePointCircle extends Circle {
  /** Degrees, from `start` through `middle` to `end`; positive clockwise. */
  sweep: number;
}

/** Error paths are the names of the parameters. */
export function computeCircle(
  start: PlanePoint,
  middle: PlanePoint,
  end: PlanePoint,
): Outcome<ThreePointCircle> {
  const repeatedIndex = findRepeatedIndex([start, middle, end]);
  if (repeatedIndex >= 0) {
    return createFailure(
      'coincidentPoints',
      [repeatedIndex === 1 ? 'middle' : 'end'],
      msg('This point is at the same position as one of the others'),
    );
  }
  const sides = [
    computeDistance(start, end),
    computeDistance(start, middle),
    computeDistance(middle, end),
  ];
  const chordBearing = computeBearing(start, end);
  const doubleArea = sides[0] * Math.abs(computeLineOffset(start, chordBearing, middle).offset);
  if (doubleArea / Math.max(...sides) < LENGTH_TOLERANCE) {
    return createFailure(
      'collinearPoints',
      ['middle'],
      msg('The three points are on a straight line, so no circle passes through them'),
    );
  }
  // The deflection between the two chords is half the central angle.
  const halfSweep = normalizeSignedAngle(
    computeBearing(middle, end) - computeBearing(start, middle),
  );
  const { sin, cos } = computeSinCos(halfSweep);
  const signedRadius = sides[0] / (2 * sin);
  const centre = computePolarPoint(
    interpolatePoint(start, end, 0.5),
    chordBearing + 90,
    signedRadius * cos,
  );
  const radius = Math.abs(signedRadius);
  // A unit radial error in one point moves the centre by radius × opposite side ÷ (2 × area).
  const magnification = (radius * Math.hypot(...sides)) / doubleArea;
  return createSuccess(
    { centre, radius, sweep: 2 * halfSweep },
    checkMagnification(
      magnification,
      msg('The points are not well spread around the circle.'),
      msg('the centre'),
    ),
  );
}
