import { computeSinCos } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeStakeSight } from '@/domain/fieldBook/stakeSight';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import type { SpatialPoint } from '@/model/geometry';

import { checkBacksightLength, type Orientation, orientSetup, type Setup } from './setup';

export interface SetOutSight {
  /** The clockwise horizontal circle reading. */
  angle: number;
  bearing: number;
  /** Horizontal: grid distance ÷ scale factor. */
  distance: number;
  gridDistance: number;
  /** Null unless the station and the target have elevations. */
  vertical: { heightDifference: number; zenith: number; slopeDistance: number } | null;
}

export interface SetOut {
  orientation: Orientation;
  sights: SetOutSight[];
}

/** The inverse of `computeRadiation`. `targets` is not empty. */
export function computeSetOut(
  setup: Setup & { targetHeight: number | null },
  targets: readonly SpatialPoint[],
  scaleFactor: number,
): Outcome<SetOut> {
  const { station } = setup;
  const orientation = orientSetup(setup, scaleFactor);
  if (!orientation.ok) return orientation;
  const stationIndex = targets.findIndex((target) => areCoincident(station, target));
  if (stationIndex >= 0) {
    return createFailure(
      'coincidentPoints',
      ['targets', stationIndex, 'point'],
      msg('This point is at the same position as the station'),
    );
  }
  const sights = targets.map((target): SetOutSight => {
    const { direction, horizontalDistance, zenith } = computeStakeSight(
      orientation.value,
      orientation.value,
      target,
      setup.targetHeight ?? 0,
    );
    return {
      angle: direction,
      bearing: computeBearing(station, target),
      distance: horizontalDistance,
      gridDistance: computeDistance(station, target),
      vertical:
        zenith === null || station.z === null || target.z === null
          ? null
          : {
              heightDifference: target.z - station.z,
              zenith,
              slopeDistance: horizontalDistance / computeSinCos(zenith).sin,
            },
    };
  });
  return createSuccess(
    { orientation: orientation.value, sights },
    checkBacksightLength(orientation.value, sights),
  );
}
