import { computeRunningTotals } from '@/core/statistics';

import type { Traverse } from './traverse';

export interface StationHeights {
  raw: number[];
  adjusted: number[];
  /** Carried minus known elevation of the last station; null when that elevation is unknown. */
  misclosure: number | null;
}

/** Carries elevations along the legs and shares the misclosure in proportion to distance. */
export function carryHeights(
  { stations, totalLength }: Traverse,
  heightDifferences: readonly number[],
  startElevation: number,
  closeElevation: number | null,
): StationHeights {
  const raw = computeRunningTotals(heightDifferences, startElevation);
  const misclosure = closeElevation === null ? null : raw[raw.length - 1] - closeElevation;
  const adjustedElevations = raw.map(
    (elevation, index) =>
      elevation - ((misclosure ?? 0) * stations[index].cumulativeDistance) / totalLength,
  );
  return { raw, adjusted: adjustedElevations, misclosure };
}
