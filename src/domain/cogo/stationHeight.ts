import { RADIANS_PER_DEGREE } from '@/core/angles';
import { computeSum } from '@/core/statistics';

import type { Residual, SightPrecision } from './freeStation';

interface HeightSight {
  z: number | null;
  horizontalDistance: number | null;
  vertical: { heightDifference: number } | null;
}

export interface StationHeight {
  z: number;
  /** Mean elevation minus that from the sight alone; null for a sight that gives none. */
  residuals: (Residual | null)[];
}

/** Weighted mean of the sights that have a zenith angle and a known `z`. Null when none has. */
export function computeStationHeight(
  sights: readonly HeightSight[],
  precision: SightPrecision,
): StationHeight | null {
  const estimates = sights.map(({ z, vertical, horizontalDistance }) => {
    if (z === null || vertical === null || horizontalDistance === null) return null;
    const sigma = Math.hypot(
      precision.direction * RADIANS_PER_DEGREE * horizontalDistance,
      precision.point,
    );
    return { z: z - vertical.heightDifference, weight: sigma ** -2 };
  });
  const usedEstimates = estimates.filter((estimate) => estimate !== null);
  if (usedEstimates.length === 0) return null;
  const totalWeight = computeSum(usedEstimates, ({ weight }) => weight);
  const z = computeSum(usedEstimates, (estimate) => estimate.z * estimate.weight) / totalWeight;
  const residuals = estimates.map((estimate): Residual | null => {
    if (!estimate) return null;
    const variance = 1 / estimate.weight - 1 / totalWeight;
    const length = z - estimate.z;
    return { length, standardized: variance > 0 ? Math.abs(length) / Math.sqrt(variance) : 0 };
  });
  return { z, residuals };
}
