import { computeSinCos, normalizeBearing } from '@/core/angles';
import {
  type InstrumentSetup,
  type Pointing,
  type SightCorrections,
  type SightReadings,
} from '@/model/fieldBook';
import type { PlanePoint } from '@/model/geometry';

import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  interpolatePoint,
  ORIGIN,
} from '../geometry/plane';
import {
  computeTurnOnEitherFace,
  DEFAULT_REFRACTION_COEFFICIENT,
  reduceSlopeDistance,
} from '../traverse/reduction';

export const DEFAULT_SIGHT_CORRECTIONS: SightCorrections = {
  prismConstant: 0,
  ppm: 0,
  refractionCoefficient: DEFAULT_REFRACTION_COEFFICIENT,
  scaleFactor: null,
};

/** From the station's mark to the target's, with every correction except scale. */
export interface ReducedPointing {
  /** The horizontal circle on face left. */
  direction: number;
  /** On the ground. */
  horizontalDistance: number | null;
  heightDifference: number | null;
}

export type ObservedSight = SightReadings &
  Pick<Pointing, 'targetHeight' | 'offset' | 'prismConstant' | 'hasStatedUnit'>;
export type InstrumentState = Pick<InstrumentSetup, 'instrumentHeight' | 'corrections'>;

/** From the instrument's axis. */
interface SightVector {
  direction: number;
  horizontalDistance: number;
  rise: number;
}

export function isFaceRight({ zenith }: Pick<SightReadings, 'zenith'>): boolean {
  return zenith !== null && zenith > 180;
}

export function getFaceLeftDirection(readings: SightReadings): number {
  return isFaceRight(readings) ? normalizeBearing(readings.direction + 180) : readings.direction;
}

export function getFaceLeftZenith(zenith: number): number {
  return zenith > 180 ? 360 - zenith : zenith;
}

/** A coefficient of 1 bends the sight with the earth, which cancels both corrections. */
export function getRefractionCoefficient({ refractionCoefficient }: SightCorrections): number {
  return refractionCoefficient ?? 1;
}

/** Applies the atmosphere and the prism constant to a measured distance. */
export function correctDistance(
  distance: number,
  corrections: SightCorrections,
  prismConstant = corrections.prismConstant,
): number {
  return distance * (1 + corrections.ppm * 1e-6) + prismConstant;
}

function computeSightVector(
  readings: SightReadings,
  distance: number,
  corrections: SightCorrections,
  prismConstant?: number,
): SightVector {
  const { horizontalDistance, rise } = reduceSlopeDistance(
    correctDistance(distance, corrections, prismConstant),
    getFaceLeftZenith(readings.zenith ?? 90),
    getRefractionCoefficient(corrections),
  );
  return { direction: getFaceLeftDirection(readings), horizontalDistance, rise };
}

function getVectorEnd({ direction, horizontalDistance }: SightVector): PlanePoint {
  return computePolarPoint(ORIGIN, direction, horizontalDistance);
}

function createSightVector(end: PlanePoint, rise: number): SightVector {
  return {
    direction: computeBearing(ORIGIN, end),
    horizontalDistance: computeDistance(ORIGIN, end),
    rise,
  };
}

/** The vector to the mark. A remote point and the tip of a rod have no target height. */
function computeMarkVector(
  prism: SightVector,
  { offset, targetHeight, prismConstant }: ObservedSight,
  corrections: SightCorrections,
): SightVector {
  const { direction, horizontalDistance } = prism;
  const rise = prism.rise - targetHeight;
  switch (offset?.kind) {
    case undefined:
      return { direction, horizontalDistance, rise };
    case 'distance': {
      const foot = computePolarPoint(ORIGIN, direction, horizontalDistance + offset.out);
      return createSightVector(
        computePolarPoint(foot, direction + 90, offset.right),
        rise + offset.up,
      );
    }
    case 'angle': {
      const turn = computeTurnOnEitherFace(direction, offset.direction);
      return { direction: normalizeBearing(direction + turn), horizontalDistance, rise };
    }
    case 'remoteHeight': {
      const zenith = getFaceLeftZenith(offset.zenith);
      const distance = horizontalDistance / computeSinCos(zenith).sin;
      const remote = reduceSlopeDistance(distance, zenith, getRefractionCoefficient(corrections));
      return { direction, horizontalDistance, rise: remote.rise };
    }
    case 'twoPrism': {
      const second = computeSightVector(offset, offset.distance, corrections, prismConstant);
      const [start, end] = [prism, second].map(getVectorEnd);
      const spacing = Math.hypot(computeDistance(start, end), second.rise - prism.rise);
      const fraction = 1 + offset.extension / spacing;
      return createSightVector(
        interpolatePoint(start, end, fraction),
        prism.rise + (second.rise - prism.rise) * fraction,
      );
    }
  }
}

/** Applies the face, atmosphere, prism constant, curvature, refraction, offset and heights, once each. */
export function reducePointing(
  sight: ObservedSight,
  { instrumentHeight, corrections }: InstrumentState,
): ReducedPointing {
  if (sight.distance === null)
    return {
      direction: getFaceLeftDirection(sight),
      horizontalDistance: null,
      heightDifference: null,
    };
  const prism = computeSightVector(sight, sight.distance, corrections, sight.prismConstant);
  const { direction, horizontalDistance, rise } = computeMarkVector(prism, sight, corrections);
  // Two coincident prisms and a plumb remote sight fix no point.
  if (!Number.isFinite(rise))
    return { direction: prism.direction, horizontalDistance: null, heightDifference: null };
  return {
    direction,
    horizontalDistance,
    heightDifference: sight.zenith === null ? null : instrumentHeight + rise,
  };
}
