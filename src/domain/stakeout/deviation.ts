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

export function computeDeviation(design: SpatialPoint, measured: SpatialPoint): Deviation {
  return {
    deltaE: measured.e - design.e,
    deltaN: measured.n - design.n,
    distance: computeDistance(design, measured),
    deltaZ: design.z === null || measured.z === null ? null : measured.z - design.z,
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
