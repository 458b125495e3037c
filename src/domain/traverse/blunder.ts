import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import { computeBearing, computeLineOffset, ORIGIN } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import type { Closure, LinearClosure } from './closure';
import type { Leg } from './traverse';

/** Standard deviations of ordinary total-station work: 5 mm and 10". */
const DISTANCE_SIGMA = 0.005;
const ANGLE_SIGMA = 10 / 3600;
/** Degrees of freedom of the Student distribution, whose tails allow for much rougher work. */
const TAIL_DEGREES = 4;
/** Legs within 3° of one direction or its reverse can count as parallel. */
const PARALLEL_SINE = Math.sin(3 * RADIANS_PER_DEGREE);

/** The closure that a traverse would have after a change to one of its values. */
export interface Trial extends LinearClosure {
  /** In degrees; omitted without an angular closure. */
  angularMisclosure?: number;
}

/** Relative probability density of the misclosures of `trial` under measuring noise alone. */
export function computeLikelihood(trial: Trial, legCount: number): number {
  const { linearMisclosure, totalLength, angularMisclosure = 0 } = trial;
  const lateralSigma = (totalLength / legCount) * ANGLE_SIGMA * RADIANS_PER_DEGREE;
  const axisVariance = (legCount * (DISTANCE_SIGMA ** 2 + lateralSigma ** 2)) / 2;
  const chiSquare =
    linearMisclosure ** 2 / axisVariance + (angularMisclosure / ANGLE_SIGMA) ** 2 / legCount;
  return (1 + chiSquare / TAIL_DEGREES) ** -(TAIL_DEGREES / 2 + 1) / axisVariance;
}

/** The departure and latitude that would close the traverse in place of the leg's `delta`. */
export function computeClosingDelta(delta: PlanePoint, { misE, misN }: Closure): PlanePoint {
  return { e: delta.e - misE, n: delta.n - misN };
}

/**
 * The bearing that closes best with the leg's distance held, and the distance that closes best with
 * its `bearing` held. The distance is negative when no positive one improves the closure.
 */
export function computeBestValues(closingDelta: PlanePoint, bearing: number): Leg {
  return {
    bearing: computeBearing(ORIGIN, closingDelta),
    distance: computeLineOffset(ORIGIN, bearing, closingDelta).along,
  };
}

/** The leg from the computed end to the known end, with its distance on the grid. */
export function computeMissingLeg(closure: Closure): Leg {
  const bearing = computeBearing(ORIGIN, computeClosingDelta(ORIGIN, closure));
  return { bearing, distance: closure.linearMisclosure };
}

/**
 * Indices of the other legs that are so nearly parallel to leg `legIndex` that the same distance
 * error in them would move the end to within the tolerance of the same position.
 */
export function findParallelLegs(
  legs: readonly Leg[],
  legIndex: number,
  closure: LinearClosure,
  closureDenominator: number,
): number[] {
  const allowedSine = closure.totalLength / closureDenominator / closure.linearMisclosure;
  const maxSine = Math.min(PARALLEL_SINE, allowedSine);
  return legs.flatMap(({ bearing }, index) => {
    const { sin } = computeSinCos(bearing - legs[legIndex].bearing);
    return index !== legIndex && Math.abs(sin) <= maxSine ? [index] : [];
  });
}
