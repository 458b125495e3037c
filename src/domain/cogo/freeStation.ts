import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { completeJob } from '@/core/job';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Failure,
  type Outcome,
  requireValue,
} from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { areCoincident, findRepeatedIndex } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  ORIGIN,
} from '@/domain/geometry/plane';
import { fitSimilarity, getRotation } from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';

import { type Adjustment, adjustNetwork } from '../network/adjustNetwork';
import {
  hasPlanPosition,
  type Network,
  type NetworkObservation,
  type NetworkPoint,
} from '../network/network';
import { AXIS_COUNT } from '../network/observationModel';
import {
  computeCircleCut,
  type Direction,
  type OrientedStation,
  solveResection,
} from './resection';
import { checkMagnification } from './strength';

const MAX_ITERATION_COUNT = 100;
/** Metres. */
const CONVERGENCE_TOLERANCE = 1e-5;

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

/** The station is point 0. `getSigmas` gives metres across and along a sight of `length`. */
function buildStationNetwork(
  station: PlanePoint,
  sights: readonly StationSight[],
  getSigmas: (sight: StationSight, length: number) => [across: number, along: number],
): Network {
  const points = [station, ...sights.map(({ point }) => point)].map(
    ({ e, n }, index): NetworkPoint => ({
      name: '',
      e,
      n,
      z: null,
      horizontal: index === 0 ? 'adjusted' : 'fixed',
      vertical: null,
    }),
  );
  const observations = sights.flatMap((sight, index): NetworkObservation[] => {
    const length = computeDistance(station, sight.point);
    const [across, along] = getSigmas(sight, length);
    const ends = { from: 0, to: index + 1 };
    const sigma = across / (length * RADIANS_PER_DEGREE);
    const direction = {
      ...ends,
      kind: 'direction',
      value: sight.direction,
      sigma,
      setIndex: 0,
    } as const;
    return sight.gridDistance === null
      ? [direction]
      : [direction, { ...ends, kind: 'distance', value: sight.gridDistance, sigma: along }];
  });
  return { points, observations, covariances: [], varianceScaling: 'never' };
}

/** RMS error of the station for an error of one metre in every observation, as in GNSS's HDOP. */
function computeMagnification(station: PlanePoint, sights: readonly StationSight[]): number {
  const network = buildStationNetwork(station, sights, () => [1, 1]);
  const outcome = completeJob(adjustNetwork(network, { isSingleStep: true }));
  const ellipse = outcome.ok && outcome.value.points[0].ellipse;
  return ellipse ? Math.hypot(ellipse.semiMajor, ellipse.semiMinor) : Infinity;
}

function summarizeAdjustment(
  station: PlanePoint,
  sights: readonly StationSight[],
  { points, residuals, degreesOfFreedom: redundancy, globalTest, getCovariance }: Adjustment,
): Outcome<FreeStation> {
  let observationIndex = 0;
  const readNextResidual = (metresPerUnit: number): Residual => {
    const { value, standardized } = requireValue(residuals[observationIndex++], 'residual');
    return { length: value * metresPerUnit, standardized: standardized ?? 0 };
  };
  const adjustedSights = sights.map((sight): AdjustedSight => {
    const gridDistance = computeDistance(station, sight.point);
    const metresPerDegree = gridDistance * RADIANS_PER_DEGREE;
    const across = readNextResidual(metresPerDegree);
    return {
      bearing: computeBearing(station, sight.point),
      gridDistance,
      directionResidual: { ...across, angle: across.length / metresPerDegree },
      distanceResidual: sight.gridDistance === null ? null : readNextResidual(1),
    };
  });
  const [{ bearing, directionResidual }] = adjustedSights;
  const orientation = normalizeBearing(bearing - sights[0].direction - directionResidual.angle);
  const unitSigma = globalTest && Math.sqrt(globalTest.referenceVariance);
  const getSigma = (parameter: number): number =>
    Math.sqrt(getCovariance(parameter, parameter)) * Math.max(1, unitSigma ?? 1);
  const warnings = checkMagnification(
    computeMagnification(station, sights),
    residuals.length === sights.length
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
  const sigma = {
    e: getSigma(0),
    n: getSigma(1),
    orientation: getSigma(points.length * AXIS_COUNT),
  };
  return createSuccess(
    {
      e: station.e,
      n: station.n,
      orientation,
      sights: adjustedSights,
      redundancy,
      unitSigma,
      sigma,
    },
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

/** Adjusts the position and orientation as a network of one station. Three directions give the exact resection. */
export function computeFreeStation(
  sights: readonly StationSight[],
  precision: SightPrecision,
): Outcome<FreeStation> {
  const estimate = validateSights(sights) ?? estimateStation(sights);
  if (!estimate.ok) return estimate;
  const getSigmas = (
    { gridDistance, pointSigma }: StationSight,
    length: number,
  ): [number, number] => {
    const pointError = Math.max(precision.point, pointSigma ?? 0);
    return [
      Math.hypot(precision.direction * RADIANS_PER_DEGREE * length, pointError),
      Math.hypot(
        precision.distance + precision.distancePpm * 1e-6 * (gridDistance ?? 0),
        pointError,
      ),
    ];
  };
  let station: PlanePoint = estimate.value;
  // The weight of a direction depends on the length of its sight, so each step is weighted anew.
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (sights.some(({ point }) => areCoincident(station, point))) break;
    const network = buildStationNetwork(station, sights, getSigmas);
    const outcome = completeJob(adjustNetwork(network, { isSingleStep: true }));
    const position = outcome.ok && outcome.value.points[0];
    if (!position || !hasPlanPosition(position)) break;
    if (computeDistance(station, position) < CONVERGENCE_TOLERANCE)
      return summarizeAdjustment(position, sights, outcome.value);
    station = position;
  }
  return createFailure(
    'noConvergence',
    ['sights'],
    msg('These sights do not fix one position. Check each reading against its point.'),
  );
}
