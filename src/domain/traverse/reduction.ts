import { computeSinCos, normalizeBearing, normalizeSignedAngle } from '@/core/angles';

const EARTH_RADIUS = 6371000;

export const DEFAULT_REFRACTION_COEFFICIENT = 0.13;

/** The readings at one station. Null marks a reading that was not taken. */
export interface BookedSetup {
  /** Horizontal circle on the backsight; 0 when there is no reading. */
  backsightLeft: number | null;
  backsightRight: number | null;
  /** Horizontal circle on the foresight, face left. */
  angle: number | null;
  angleRight: number | null;
  zenith: number | null;
  zenithRight: number | null;
  /** Slope distance when there is a zenith angle, otherwise horizontal distance. */
  distance: number | null;
  instrumentHeight: number | null;
  targetHeight: number | null;
}

export interface FaceMean {
  value: number;
  /** Face right minus face left after reduction, in degrees; null for a single face. */
  spread: number | null;
}

export interface ReducedSetup {
  backsight: FaceMean | null;
  foresight: FaceMean | null;
  /** Clockwise from the backsight to the foresight. */
  angle: FaceMean | null;
  zenith: FaceMean | null;
  horizontalDistance: number | null;
  curvatureAndRefraction: number | null;
  /** From the mark under the instrument to the mark under the target. */
  heightDifference: number | null;
}

/** The turn between two circle readings, from −90° to 90°, whichever face each was read on. */
export function computeTurnOnEitherFace(fromDirection: number, toDirection: number): number {
  return normalizeSignedAngle(2 * (toDirection - fromDirection)) / 2;
}

/** Face right can be the circle reading, or already reduced by 180°. */
export function computeMeanDirection(left: number | null, right: number | null): FaceMean | null {
  if (left === null) return null;
  const spread = right === null ? null : computeTurnOnEitherFace(left, right);
  return { value: normalizeBearing(left + (spread ?? 0) / 2), spread };
}

/** A reading over 180° is on face right. The mean of both faces is free of index error. */
export function computeMeanZenith(left: number | null, right: number | null): FaceMean | null {
  if (left === null) return null;
  const reducedLeft = Math.min(left, 360 - left);
  const spread = right === null ? null : Math.min(right, 360 - right) - reducedLeft;
  return { value: reducedLeft + (spread ?? 0) / 2, spread };
}

/** Metres added to the height difference of a sight of `horizontalDistance` metres. */
export function computeCurvatureAndRefraction(
  horizontalDistance: number,
  refractionCoefficient: number,
): number {
  return ((1 - refractionCoefficient) * horizontalDistance ** 2) / (2 * EARTH_RADIUS);
}

/** `zenith` is on face left. `rise` is from the instrument's axis to the target, and includes `curvatureAndRefraction`. */
export function reduceSlopeDistance(
  distance: number,
  zenith: number,
  refractionCoefficient: number,
): { horizontalDistance: number; curvatureAndRefraction: number; rise: number } {
  const { sin, cos } = computeSinCos(zenith);
  const horizontalDistance = distance * sin;
  const curvatureAndRefraction = computeCurvatureAndRefraction(
    horizontalDistance,
    refractionCoefficient,
  );
  return {
    horizontalDistance,
    curvatureAndRefraction,
    rise: distance * cos + curvatureAndRefraction,
  };
}

export function reduceSetup(setup: BookedSetup, refractionCoefficient: number): ReducedSetup {
  const { distance } = setup;
  const backsight = computeMeanDirection(setup.backsightLeft, setup.backsightRight);
  const foresight = computeMeanDirection(setup.angle, setup.angleRight);
  const angle = foresight && {
    value: normalizeBearing(foresight.value - (backsight?.value ?? 0)),
    spread:
      foresight.spread === null
        ? (backsight?.spread ?? null)
        : foresight.spread - (backsight?.spread ?? 0),
  };
  const zenith = computeMeanZenith(setup.zenith, setup.zenithRight);
  const reducedSetup: ReducedSetup = {
    backsight,
    foresight,
    angle,
    zenith,
    horizontalDistance: distance,
    curvatureAndRefraction: null,
    heightDifference: null,
  };
  if (zenith === null || distance === null) return reducedSetup;

  const slope = reduceSlopeDistance(distance, zenith.value, refractionCoefficient);
  reducedSetup.horizontalDistance = slope.horizontalDistance;
  reducedSetup.curvatureAndRefraction = slope.curvatureAndRefraction;
  reducedSetup.heightDifference =
    slope.rise + (setup.instrumentHeight ?? 0) - (setup.targetHeight ?? 0);
  return reducedSetup;
}

/** The larger of the horizontal and zenith spreads, unsigned; 0 for single-face readings. */
export function getLargestSpread({ angle, zenith }: ReducedSetup): number {
  return Math.max(Math.abs(angle?.spread ?? 0), Math.abs(zenith?.spread ?? 0));
}
