import { roundUpToPreferred } from '@/core/numbers';

import type { SurfaceMeasures } from './measureSurface';

const DEFAULT_LEVEL_COUNT = 20;
const DEFAULT_SEGMENT_COUNT = 200_000;
const MAX_LEVEL_COUNT = 500;
/** About 100 MB of vertices while the contours are traced. */
const MAX_SEGMENT_COUNT = 1_000_000;
/** In the user's unit. A finer step shows only measurement noise. */
const MIN_STEP = 0.01;
const MIN_INTERVAL = 0.001;

/** Rounds `length` up to 1, 2 or 5 times a power of ten, in a unit of `unitLength` metres. */
export function roundUpStep(length: number, unitLength: number): number {
  return roundUpToPreferred(Math.max(length / unitLength, MIN_STEP)) * unitLength;
}

/** A round interval in metres that gives 8 to 20 levels, or fewer on very rough ground. */
export function chooseContourInterval(
  { minLevel, maxLevel, totalRise }: SurfaceMeasures,
  unitLength: number,
): number {
  return roundUpStep(
    Math.max((maxLevel - minLevel) / DEFAULT_LEVEL_COUNT, totalRise / DEFAULT_SEGMENT_COUNT),
    unitLength,
  );
}

export function computeMinContourInterval({
  minLevel,
  maxLevel,
  totalRise,
}: SurfaceMeasures): number {
  return Math.max(
    (maxLevel - minLevel) / MAX_LEVEL_COUNT,
    totalRise / MAX_SEGMENT_COUNT,
    MIN_INTERVAL,
  );
}
