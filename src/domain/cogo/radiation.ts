import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { locateSight } from '@/domain/fieldBook/orientInstrument';
import type { SpatialPoint } from '@/model/geometry';

import { checkBacksightLength, type Orientation, orientSetup, type Setup } from './setup';
import { type ReducedSight, reduceSights, type Sight } from './sight';

export interface Shot extends Sight {
  /** The clockwise horizontal circle reading in degrees; negative turns left. */
  angle: number;
  distance: number;
}

export interface RadiatedPoint extends SpatialPoint, ReducedSight {
  bearing: number;
  gridDistance: number;
}

export interface Radiation {
  orientation: Orientation;
  points: RadiatedPoint[];
}

/** `scaleFactor` multiplies horizontal distances to give grid distances. `shots` is not empty. */
export function computeRadiation(
  setup: Setup,
  shots: readonly Shot[],
  scaleFactor: number,
): Outcome<Radiation> {
  const { station } = setup;
  const orientation = orientSetup(setup, scaleFactor);
  if (!orientation.ok) return orientation;
  const invalidIndex = shots.findIndex(({ angle }) => Math.abs(angle) > 360);
  if (invalidIndex >= 0) {
    return createFailure(
      'range',
      ['shots', invalidIndex, 'angle'],
      msg('This is more than a full circle'),
    );
  }
  const sights = reduceSights(shots, setup.instrumentHeight, 'shots');
  if (!sights.ok) return sights;

  const points = sights.value.map((sight, index): RadiatedPoint => {
    const { horizontalDistance, vertical } = sight;
    const direction = shots[index].angle;
    const heightDifference = vertical?.heightDifference ?? null;
    const position = locateSight(orientation.value, {
      direction,
      horizontalDistance,
      heightDifference,
    });
    return {
      ...sight,
      ...requireValue(position, 'position'),
      bearing: normalizeBearing(orientation.value.zeroBearing + direction),
      gridDistance: requireValue(horizontalDistance, 'horizontalDistance') * scaleFactor,
    };
  });
  const warnings = [...checkBacksightLength(orientation.value, points), ...sights.warnings];
  if (points.some((point) => point.vertical)) {
    if (station.z === null) {
      warnings.push({
        code: 'noElevation',
        message: msg('The station has no elevation, so the shots have none.'),
      });
    } else if (setup.instrumentHeight === null && shots.some((shot) => shot.targetHeight)) {
      warnings.push({
        code: 'noInstrumentHeight',
        message: msg('The instrument height is blank, and is taken as 0.'),
      });
    }
  }
  return createSuccess({ orientation: orientation.value, points }, warnings);
}
