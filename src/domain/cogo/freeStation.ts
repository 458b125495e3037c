import {
  computeSinCos,
  normalizeBearing,
  normalizeSignedAngle,
  RADIANS_PER_DEGREE,
} from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Failure, type Outcome } from '@/core/outcome';
import { computeSum, findMaximum } from '@/core/statistics';
import { areCoincident, findRepeatedIndex } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  ORIGIN,
} from '@/domain/geometry/plane';
import { fitSimilarity, getRotation } from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';

import { MIN_REDUNDANCY_NUMBER } from '../network/residuals';
import {
  computeMagnification,
  computeRedundancyNumber,
  type ObservationEquation,
  solveLeastSquares,
  type Vector3,
} from './leastSquares';
import {
  computeCircleCut,
  type Direction,
  type OrientedStation,
  solveResection,
} from './resection';
import { checkMagnification } from './strength';

const MAX_ITERATION_COUNT = 100;
/** Metres. */
const CONVERGENCE_TOLERANCE = 1e-7;

export interface StationSight extends Direction {
  /** Horizontal; null for a direction alone. */
  gridDistance: number | null;
  /** The accuracy of an observed point. It replaces `SightPrecision.point` where it is worse. */
  pointSigma: number | null;
}

/** Standard deviations of the observations. */
export interface SightPrecision {
  /** Degrees. */
  direction: number;
  distance: number;
  distancePpm: number;
  /** Each coordinate of a known point, including the centring of its target. */
  point: number;
}

/** A 5″ construction total station, sighting a pole on ordinary site control. */
export const DEFAULT_SIGHT_PRECISION: SightPrecision = {
  direction: 5 / 3600,
  distance: 0.003,
  distancePpm: 2,
  point: 0.005,
};

/** Adjusted minus observed. */
export interface Residual {
  /** Grid metres: across the sight for a direction, and along it for a distance. */
  length: number;
  /** |residual| ÷ its own standard deviation (Baarda's w). */
  standardized: number;
}

export interface AdjustedSight {
  bearing: number;
  gridDistance: number;
  directionResidual: Residual & { angle: number };
  distanceResidual: Residual | null;
}

export interface FreeStation extends OrientedStation {
  sights: AdjustedSight[];
  redundancy: number;
  /** Standard deviation of unit weight; null without redundancy. */
  unitSigma: number | null;
  /** From the stated precision, multiplied by `unitSigma` where that exceeds 1. */
  sigma: PlanePoint & { orientation: number };
}

interface LinearizedSight {
  bearing: number;
  gridDistance: number;
  /** The direction, then the distance if there is one. */
  equations: ObservationEquation[];
}

function estimateStation(sights: readonly StationSight[]): Outcome<OrientedStation> {
  const similarity = fitSimilarity(
    sights.flatMap(({ point, direction, gridDistance }) =>
      gridDistance === null
        ? []
        : [{ source: computePolarPoint(ORIGIN, direction, gridDistance), target: point }],
    ),
    1,
  );
  if (similarity) {
    return createSuccess({
      e: similarity.translationE,
      n: similarity.translationN,
      orientation: getRotation(similarity),
    });
  }
  if (sights.length < 3) {
    const blankIndex = sights.findIndex((sight) => sight.gridDistance === null);
    return blankIndex >= 0
      ? createFailure(
          'blank',
          ['sights', blankIndex, 'distance'],
          msg('With two points, both need a distance'),
        )
      : createFailure(
          'identicalSights',
          ['sights'],
          msg('The two points have the same direction and distance'),
        );
  }
  const triples = sights.flatMap((middle, index) =>
    sights
      .slice(0, index)
      .flatMap((first) => sights.slice(index + 1).map((last) => [first, middle, last])),
  );
  return solveResection(findMaximum(triples, computeCircleCut));
}

/** Unknowns are ΔE, ΔN and Δorientation in radians. A direction is multiplied by its length. */
function linearizeSight(
  station: OrientedStation,
  sight: StationSight,
  precision: SightPrecision,
): LinearizedSight {
  const bearing = computeBearing(station, sight.point);
  const gridDistance = computeDistance(station, sight.point);
  const metresPerDegree = gridDistance * RADIANS_PER_DEGREE;
  const pointSigma = Math.max(precision.point, sight.pointSigma ?? 0);
  const { sin, cos } = computeSinCos(bearing);
  const equations: ObservationEquation[] = [
    {
      coefficients: [-cos, sin, -gridDistance],
      constant:
        normalizeSignedAngle(sight.direction + station.orientation - bearing) * metresPerDegree,
      sigma: Math.hypot(precision.direction * metresPerDegree, pointSigma),
    },
  ];
  if (sight.gridDistance !== null) {
    equations.push({
      coefficients: [-sin, -cos, 0],
      constant: sight.gridDistance - gridDistance,
      sigma: Math.hypot(
        precision.distance + precision.distancePpm * 1e-6 * sight.gridDistance,
        pointSigma,
      ),
    });
  }
  return { bearing, gridDistance, equations };
}

function summarizeAdjustment(
  station: OrientedStation,
  sights: LinearizedSight[],
  covariance: Vector3[],
): Outcome<FreeStation> {
  const computeResidual = (equation: ObservationEquation): Residual => {
    const redundancyNumber = computeRedundancyNumber(equation, covariance);
    return {
      length: 0 - equation.constant,
      standardized:
        redundancyNumber < MIN_REDUNDANCY_NUMBER
          ? 0
          : Math.abs(equation.constant) / (equation.sigma * Math.sqrt(redundancyNumber)),
    };
  };
  const adjustedSights = sights.map(({ bearing, gridDistance, equations }): AdjustedSight => {
    const [across, along = null] = equations.map(computeResidual);
    const angle = across.length / gridDistance / RADIANS_PER_DEGREE;
    return {
      bearing,
      gridDistance,
      directionResidual: { ...across, angle },
      distanceResidual: along,
    };
  });
  const equations = sights.flatMap((sight) => sight.equations);
  const redundancy = equations.length - 3;
  const squareSum = computeSum(equations, ({ constant, sigma }) => (constant / sigma) ** 2);
  const unitSigma = redundancy > 0 ? Math.sqrt(squareSum / redundancy) : null;
  const [e, n, radians] = covariance.map(
    (row, index) => Math.sqrt(row[index]) * Math.max(1, unitSigma ?? 1),
  );
  const warnings = checkMagnification(
    computeMagnification(equations.map(({ coefficients }) => coefficients)),
    equations.length === sights.length
      ? msg('The station is near the danger circle, or the sights are too close in direction.')
      : msg('The known points are close together for their distance from the station.'),
    msg('the station'),
  );
  if (redundancy === 0) {
    warnings.push({
      code: 'noRedundancy',
      message: msg(
        'Nothing checks three directions. Add a distance or a fourth point in a free station.',
      ),
    });
  }
  const sigma = { e, n, orientation: radians / RADIANS_PER_DEGREE };
  return createSuccess(
    { ...station, sights: adjustedSights, redundancy, unitSigma, sigma },
    warnings,
  );
}

function validateSights(sights: readonly StationSight[]): Failure | null {
  const repeatedIndex = findRepeatedIndex(sights.map(({ point }) => point));
  if (repeatedIndex >= 0) {
    return createFailure(
      'coincidentPoints',
      ['sights', repeatedIndex, 'point'],
      msg('This point is at the same position as an earlier one'),
    );
  }
  const invalidIndex = sights.findIndex(({ direction }) => Math.abs(direction) > 360);
  return invalidIndex < 0
    ? null
    : createFailure(
        'range',
        ['sights', invalidIndex, 'direction'],
        msg('This is more than a full circle'),
      );
}

/** Gauss–Newton adjustment of position and orientation. Three directions give the exact resection. */
export function computeFreeStation(
  sights: readonly StationSight[],
  precision: SightPrecision,
): Outcome<FreeStation> {
  const estimate = validateSights(sights) ?? estimateStation(sights);
  if (!estimate.ok) return estimate;
  let station = estimate.value;
  let stepLength = Infinity;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (sights.some(({ point }) => areCoincident(station, point))) break;
    const linearizedSights = sights.map((sight) => linearizeSight(station, sight, precision));
    const solution = solveLeastSquares(linearizedSights.flatMap((sight) => sight.equations));
    if (!solution) break;
    if (stepLength < CONVERGENCE_TOLERANCE)
      return summarizeAdjustment(station, linearizedSights, solution.covariance);
    const [deltaE, deltaN, deltaRadians] = solution.unknowns;
    stepLength = Math.hypot(deltaE, deltaN);
    station = {
      e: station.e + deltaE,
      n: station.n + deltaN,
      orientation: normalizeBearing(station.orientation + deltaRadians / RADIANS_PER_DEGREE),
    };
  }
  return createFailure(
    'noConvergence',
    ['sights'],
    msg('These sights do not fix one position. Check each reading against its point.'),
  );
}
