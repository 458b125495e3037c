import type { ObservationKind } from '@/domain/network/network';

export const DEGREES_PER_GON = 0.9;
/** Standard deviations are in centesimal seconds, arc seconds or millimetres. */
export const DEGREES_PER_CC = DEGREES_PER_GON / 10_000;
export const METRES_PER_MILLIMETRE = 0.001;

/** The element of each kind that Gama writes as one value. */
export const GAMA_ELEMENT_NAMES: Partial<Record<ObservationKind, string>> = {
  direction: 'direction',
  angle: 'angle',
  azimuth: 'azimuth',
  zenith: 'z-angle',
  distance: 'distance',
  slopeDistance: 's-distance',
  heightDifference: 'dh',
};
