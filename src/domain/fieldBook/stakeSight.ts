import { normalizeBearing } from '@/core/angles';
import { type PlanePoint, type SpatialPoint } from '@/model/geometry';

import { computeSlopeReadings } from '../cogo/sight';
import { computeBearing, computeDistance, computeLineOffset } from '../geometry/plane';
import type { InstrumentFrame } from './orientInstrument';
import { getRefractionCoefficient, type InstrumentState } from './reducePointing';

/** The face-left readings to a prism on `target`. */
export function computeStakeSight(
  { station, zeroBearing, scaleFactor }: InstrumentFrame,
  { instrumentHeight, corrections }: InstrumentState,
  target: SpatialPoint,
  targetHeight: number,
): { direction: number; horizontalDistance: number; zenith: number | null } {
  const horizontalDistance = computeDistance(station, target) / scaleFactor;
  const rise =
    station.z === null || target.z === null
      ? null
      : target.z + targetHeight - station.z - instrumentHeight;
  return {
    direction: normalizeBearing(computeBearing(station, target) - zeroBearing),
    horizontalDistance,
    zenith:
      rise === null
        ? null
        : computeSlopeReadings(horizontalDistance, rise, getRefractionCoefficient(corrections))
            .zenith,
  };
}

/** The move from `prism` to `target` in ground metres: away from the instrument, and to its right. */
export function computePrismMove(
  { station, scaleFactor }: InstrumentFrame,
  prism: PlanePoint,
  target: PlanePoint,
): { out: number; right: number } {
  const { along, offset } = computeLineOffset(prism, computeBearing(station, prism), target);
  return { out: along / scaleFactor, right: offset / scaleFactor };
}
