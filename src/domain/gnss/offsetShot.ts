import { normalizeBearing } from '@/core/angles';
import type { GnssObservation } from '@/model/observation';
import { isPlotted, type SurveyPoint } from '@/model/point';

import { type GeographicPosition, type ProjectGrid } from '../geodesy/projectGrid';
import { computeBearing, computeDistance, computePolarPoint, ORIGIN } from '../geometry/plane';
import { applyLocalOffset, computeLocalOffset } from './localOffset';

/** Metres. `applyLocalOffset` is within a few millimetres up to this distance. */
export const MAX_OFFSET_DISTANCE = 100;

/** Metres. A shorter baseline between two shots gives no usable direction. */
const MIN_BASELINE_LENGTH = 0.2;

const TURN_ANGLES = { ahead: 0, right: 90, back: 180, left: 270 } as const;

/** From the pole to what it cannot reach. Lengths are in metres. */
export interface ShotOffset {
  /** Seen along the line from the previous point to the pole, or a grid bearing in degrees. */
  direction: keyof typeof TURN_ANGLES | number;
  distance: number;
  rise: number;
}

/** Where the pole stood, also for an offset shot. */
function findPolePosition(point: SurveyPoint, grid: ProjectGrid): GeographicPosition | null {
  const { observation } = point;
  if (!observation) return isPlotted(point) ? grid.convertToGeographic(point) : null;
  const { bearing = 0, distance = 0 } = observation.offset ?? {};
  return applyLocalOffset(observation, computePolarPoint(ORIGIN, bearing, -distance));
}

function findTrueBearing(
  observation: GnssObservation,
  { direction, distance }: ShotOffset,
  previousPoint: SurveyPoint | undefined,
  grid: ProjectGrid,
): number | null {
  if (distance === 0) return 0;
  if (typeof direction === 'number') return direction + (grid.getConvergence(observation) ?? 0);
  const origin = previousPoint && findPolePosition(previousPoint, grid);
  const baseline = origin ? computeLocalOffset(observation, origin) : ORIGIN;
  if (computeDistance(baseline, ORIGIN) < MIN_BASELINE_LENGTH) return null;
  return computeBearing(baseline, ORIGIN) + TURN_ANGLES[direction];
}

/**
 * Moves `observation` from the pole to the feature, so that it follows every later change of grid.
 * Null when `offset` needs a direction and `previousPoint` gives none.
 */
export function applyShotOffset(
  observation: GnssObservation,
  offset: ShotOffset,
  previousPoint: SurveyPoint | undefined,
  grid: ProjectGrid,
): GnssObservation | null {
  const bearing = findTrueBearing(observation, offset, previousPoint, grid);
  if (bearing === null) return null;
  const { distance, rise } = offset;
  return {
    ...observation,
    ...applyLocalOffset(observation, computePolarPoint(ORIGIN, bearing, distance)),
    rawHeight: observation.rawHeight === null ? null : observation.rawHeight + rise,
    offset: { bearing: normalizeBearing(bearing), distance, rise },
  };
}
