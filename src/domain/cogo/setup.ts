import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';

import { checkMagnification } from './strength';

/** An instrument on a known point. With no backsight, its circle reads grid bearings. */
export interface Setup {
  station: SpatialPoint;
  backsight: PlanePoint | null;
  backsightBearing: number | null;
  /** The horizontal circle on the backsight; null is 0. */
  backsightReading: number | null;
  instrumentHeight: number | null;
}

export interface Orientation {
  /** Grid bearing of the circle's zero: bearing = reading + `zeroBearing`. */
  zeroBearing: number;
  backsightBearing: number | null;
  backsightGridDistance: number | null;
}

export function orientSetup(setup: Setup): Outcome<Orientation> {
  const { station, backsight } = setup;
  if (backsight && areCoincident(station, backsight)) {
    return createFailure(
      'coincidentPoints',
      ['backsight'],
      msg('The backsight is at the same position as the station'),
    );
  }
  const backsightBearing = backsight ? computeBearing(station, backsight) : setup.backsightBearing;
  return createSuccess({
    zeroBearing:
      backsightBearing === null
        ? 0
        : normalizeBearing(backsightBearing - (setup.backsightReading ?? 0)),
    backsightBearing,
    backsightGridDistance: backsight && computeDistance(station, backsight),
  });
}

/** A sideways error at the backsight grows in proportion to the length of a sight. */
export function checkBacksightLength(
  { backsightGridDistance }: Orientation,
  sights: readonly { gridDistance: number }[],
): Warning[] {
  if (backsightGridDistance === null) return [];
  return checkMagnification(
    findMaximum(sights, (sight) => sight.gridDistance).gridDistance / backsightGridDistance,
    msg('The backsight is much shorter than the longest sight.'),
    msg('the farthest point'),
  );
}
