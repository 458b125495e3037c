import { roundUpToPreferred } from '@/core/numbers';
import { findMaximum } from '@/core/statistics';

import type { LevelOffset } from './findLevelErrors';

/** Metres, from a mini prism to a pole at full length. */
const USUAL_HEIGHTS = { min: 0.1, max: 5.5 };

export interface HeightExplanation {
  height: number;
  /** The job has other shots that were booked with `height`. */
  isUsedElsewhere: boolean;
}

export function isUsualHeight(height: number): boolean {
  return height >= USUAL_HEIGHTS.min && height <= USUAL_HEIGHTS.max;
}

/**
 * The target or pole height that would remove a level offset: one of `usedHeights` if it fits, or
 * else the estimate, rounded to its precision in the project's unit. Null when no pole is that long.
 */
export function explainHeight(
  bookedHeight: number,
  { offset, sigma }: LevelOffset,
  usedHeights: readonly number[],
  metresPerUnit: number,
): HeightExplanation | null {
  const estimate = bookedHeight + offset;
  const tolerance = Math.min(Math.max(3 * sigma, 0.01), Math.abs(offset) / 2);
  const matches = usedHeights.filter((height) => Math.abs(height - estimate) <= tolerance);
  if (matches.length > 0)
    return {
      height: findMaximum(matches, (height) => -Math.abs(height - estimate)),
      isUsedElsewhere: true,
    };
  if (estimate < -tolerance || estimate > USUAL_HEIGHTS.max) return null;
  const step = roundUpToPreferred(Math.max(sigma, 0.001) / metresPerUnit, [1, 5]) * metresPerUnit;
  return { height: Math.max(0, Math.round(estimate / step) * step), isUsedElsewhere: false };
}
