import { RADIANS_PER_DEGREE } from '@/core/angles';
import type { Label } from '@/core/message';
import { type InstrumentPrecision, NETWORK_ID, type NetworkSettings } from '@/model/network';

import { computeCurvatureAndRefraction } from '../traverse/reduction';

export const PRECISION_PRESETS: readonly { label: Label; precision: InstrumentPrecision }[] = [
  {
    label: '1″',
    precision: {
      angleSeconds: 1,
      distance: 0.001,
      distancePpm: 1.5,
      centring: 0.0005,
      height: 0.001,
      levelling: 0.0003,
    },
  },
  {
    label: '2″',
    precision: {
      angleSeconds: 2,
      distance: 0.002,
      distancePpm: 2,
      centring: 0.001,
      height: 0.002,
      levelling: 0.0007,
    },
  },
  {
    label: '5″',
    precision: {
      angleSeconds: 5,
      distance: 0.002,
      distancePpm: 2,
      centring: 0.002,
      height: 0.003,
      levelling: 0.0015,
    },
  },
  {
    label: '10″',
    precision: {
      angleSeconds: 10,
      distance: 0.005,
      distancePpm: 5,
      centring: 0.003,
      height: 0.005,
      levelling: 0.003,
    },
  },
];

export const DEFAULT_NETWORK_SETTINGS: NetworkSettings = {
  id: NETWORK_ID,
  precision: PRECISION_PRESETS[2].precision,
  datum: 'fixed',
  controlSigma: 0.01,
  adjustsHeights: true,
  excludedKeys: [],
};

/** The uncertainty of the refraction coefficient, for a sight near the ground. */
const REFRACTION_SIGMA = 0.25;

/**
 * Standard deviations of the mean of `pointingCount` pointings over `length` metres. Repetition
 * improves only the angles: the other errors are the same in every pointing.
 */
export function computeSightSigmas(
  precision: InstrumentPrecision,
  length: number,
  pointingCount: number,
): Record<'direction' | 'distance' | 'heightDifference', number> {
  const metresPerDegree = length * RADIANS_PER_DEGREE;
  const pointingError =
    (precision.angleSeconds / 3600) * Math.sqrt(2 / pointingCount) * metresPerDegree;
  const centringError = Math.SQRT2 * precision.centring;
  return {
    direction: Math.hypot(pointingError, centringError) / metresPerDegree,
    distance: Math.hypot(precision.distance + precision.distancePpm * 1e-6 * length, centringError),
    heightDifference: Math.hypot(
      pointingError,
      Math.SQRT2 * precision.height,
      computeCurvatureAndRefraction(length, 1 - REFRACTION_SIGMA),
    ),
  };
}
