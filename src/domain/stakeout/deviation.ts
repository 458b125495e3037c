import type { SpatialPoint } from '@/model/geometry';
import type { SurveyPoint } from '@/model/point';

import { computeDistance } from '../geometry/plane';

/** Measured minus design, in metres. */
export interface Deviation {
  deltaE: number;
  deltaN: number;
  distance: number;
  /** Positive where the ground is above the design level, which is a cut. */
  deltaZ: number | null;
}

export function computeDeviation(design: SpatialPoint, measuredPoint: SpatialPoint): Deviation {
  return {
    deltaE: measuredPoint.e - design.e,
    deltaN: measuredPoint.n - design.n,
    distance: computeDistance(design, measuredPoint),
    deltaZ: design.z === null || measuredPoint.z === null ? null : measuredPoint.z - design.z,
  };
}

/** Metres. Absorbs the rounding of a difference of coordinates of UTM magnitude. */
const ROUNDING_MARGIN = 1e-8;

export function isWithinTolerance(difference: number, tolerance: number): boolean {
  return Math.abs(difference) <= tolerance + ROUNDING_MARGIN;
}

/** True when the elevation of `point` was measured by GNSS, so it shares a datum with a live fix. */
export function hasGnssLevel(point: SurveyPoint): boolean {
  return point.source === 'gnss' && point.observation !== null && point.levelOrigin === null;
}

export interface DeviationLimits {
  /** Metres, in plan. */
  tolerance: number;
  /** Metres. Null leaves the level untested, unless `isLevelOnly`. */
  levelTolerance: number | null;
  /** The design has a level and no position. */
  isLevelOnly: boolean;
}

export interface ToleranceTest {
  subject: 'position' | 'level';
  tolerance: number;
  isPassed: boolean;
}

/** The tests that apply to `deviation`, which may be none. */
export function testDeviation(
  { distance, deltaZ }: Deviation,
  { tolerance, levelTolerance, isLevelOnly }: DeviationLimits,
): ToleranceTest[] {
  const tests: ToleranceTest[] = [];
  if (!isLevelOnly) {
    tests.push({
      subject: 'position',
      tolerance,
      isPassed: isWithinTolerance(distance, tolerance),
    });
  }
  const levelLimit = levelTolerance ?? (isLevelOnly ? tolerance : null);
  if (deltaZ !== null && levelLimit !== null) {
    tests.push({
      subject: 'level',
      tolerance: levelLimit,
      isPassed: isWithinTolerance(deltaZ, levelLimit),
    });
  }
  return tests;
}
