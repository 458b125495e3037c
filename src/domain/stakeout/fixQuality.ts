import type { Accuracy } from '@/domain/geodesy/coordinateAccuracy';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { isAccuracyWithin } from '@/domain/gnss/fix';
import type { GnssObservation } from '@/model/observation';

import type { ToleranceTest } from './deviation';

/** How well a fix can be compared with a design or a known point. */
export interface FixQuality extends Accuracy {
  /** An RTK float solution can be out by far more than it reports. */
  isFloat: boolean;
}

/** Off the datum, a height is compared only with another GNSS height, which shares the geoid's error. */
export function getFixQuality(grid: ProjectGrid, observation: GnssObservation): FixQuality {
  const { heightReference, verticalAccuracy, solution } = observation;
  return {
    ...grid.getAccuracy(observation),
    ...(!grid.isHeightOnDatum(heightReference) && { vertical: verticalAccuracy }),
    isFloat: solution?.fixType === 'float',
  };
}

export type InconclusiveReason = 'poorAccuracy' | 'unknownAccuracy' | 'float';

/** Why a fix cannot show that a tolerance is met; null when it can. */
export function findInconclusiveReason(
  quality: FixQuality,
  { subject, tolerance }: Pick<ToleranceTest, 'subject' | 'tolerance'>,
): InconclusiveReason | null {
  const accuracy = subject === 'level' ? quality.vertical : quality.horizontal;
  if (accuracy !== null && !isAccuracyWithin(accuracy, tolerance)) return 'poorAccuracy';
  if (quality.isFloat) return 'float';
  return accuracy === null ? 'unknownAccuracy' : null;
}
