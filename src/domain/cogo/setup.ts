import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { createSuccess, type Outcome, type Warning } from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { computeZeroBearing, type InstrumentFrame } from '@/domain/fieldBook/orientInstrument';
import type { InstrumentState } from '@/domain/fieldBook/reducePointing';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';

import { createInstrumentState } from './sight';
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

/** A typed setup in the terms of the field book, whose functions reduce and stake its sights. */
export interface Orientation extends InstrumentFrame, InstrumentState {
  backsightBearing: number | null;
  backsightGridDistance: number | null;
}

export function orientSetup(setup: Setup, scaleFactor: number): Outcome<Orientation> {
  const { station, backsight } = setup;
  const direction = setup.backsightReading ?? 0;
  const backsightBearing = backsight ? computeBearing(station, backsight) : setup.backsightBearing;
  const zeroBearing = backsight
    ? computeZeroBearing(station, [{ point: backsight, direction }])
    : createSuccess(normalizeBearing((backsightBearing ?? direction) - direction));
  if (!zeroBearing.ok) return zeroBearing;
  return createSuccess({
    ...createInstrumentState(setup.instrumentHeight),
    station,
    zeroBearing: zeroBearing.value,
    scaleFactor,
    freeStation: null,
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
