import {
  computeSinCos,
  normalizeBearing,
  normalizeSignedAngle,
  RADIANS_PER_DEGREE,
} from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeBearing, computeLineOffset } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import { computeCutAngle, computeLineCrossing } from './intersection';

/** Degrees. At this cut, a pointing error of 5″ moves the station by over 1% of a sight's length. */
const MIN_CIRCLE_CUT = 0.1;

export interface Direction {
  point: PlanePoint;
  /** The clockwise horizontal circle reading in degrees. */
  direction: number;
}

export interface OrientedStation extends PlanePoint {
  /** Grid bearing of the circle's zero. */
  orientation: number;
}

function listRotations([a, b, c]: readonly Direction[]): Direction[][] {
  return [
    [a, b, c],
    [b, c, a],
    [c, a, b],
  ];
}

/**
 * Each angle of three sights places the station on a circle through two of the points. Returns the
 * largest angle at which those circles cross, in degrees: 0 on the danger circle.
 */
export function computeCircleCut(sights: readonly Direction[]): number {
  return Math.max(
    ...listRotations(sights).map(([apex, left, right]) =>
      computeCutAngle(
        right.direction - left.direction,
        computeBearing(apex.point, right.point) - computeBearing(apex.point, left.point),
      ),
    ),
  );
}

/**
 * Three-point resection. The three sight lines meet where their offsets from any origin, each
 * weighted by the sine of the angle between the other two, sum to 0. That condition gives the
 * orientation, also for collinear points, where Tienstra's formula fails.
 */
export function solveResection(sights: readonly Direction[]): Outcome<OrientedStation> {
  if (computeCircleCut(sights) < MIN_CIRCLE_CUT) {
    return createFailure(
      'dangerCircle',
      ['sights'],
      msg(
        'The station is on the danger circle through the known points, where every position sees the same angles. Move the station, or sight another point.',
      ),
    );
  }
  const rotations = listRotations(sights);
  let offsetSum = 0;
  let alongSum = 0;
  for (const [sight, next, last] of rotations) {
    const weight = computeSinCos(next.direction - last.direction).sin;
    const { along, offset } = computeLineOffset(sights[0].point, sight.direction, sight.point);
    offsetSum += weight * offset;
    alongSum += weight * along;
  }
  // Ambiguous by 180°, which does not move the lines.
  const lineRotation = Math.atan2(offsetSum, alongSum) / RADIANS_PER_DEGREE;
  const [first, second] = findMaximum(rotations, ([a, b]) =>
    computeCutAngle(a.direction, b.direction),
  ).map(({ point, direction }) => ({ origin: point, bearing: direction + lineRotation }));
  const station = computeLineCrossing(first, second);
  const orientations = sights.map(
    ({ point, direction }) => computeBearing(station, point) - direction,
  );
  const isConsistent = sights.every(
    ({ point }, index) =>
      !areCoincident(station, point) &&
      Math.abs(normalizeSignedAngle(orientations[index] - orientations[0])) < 90,
  );
  if (!isConsistent || !Number.isFinite(station.e + station.n)) {
    return createFailure(
      'inconsistentDirections',
      ['sights'],
      msg(
        'No position sees these points in these directions. Check each reading against its point, and that all are on the same face.',
      ),
    );
  }
  return createSuccess({ ...station, orientation: normalizeBearing(orientations[0]) });
}
