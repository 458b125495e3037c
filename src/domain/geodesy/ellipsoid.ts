import { RADIANS_PER_DEGREE } from '../geometry/angles';

export interface Ellipsoid {
  /** In metres. */
  semiMajorAxis: number;
  eccentricitySquared: number;
}

export const WGS84_FLATTENING = 1 / 298.257223563;

export const WGS84: Ellipsoid = {
  semiMajorAxis: 6378137,
  eccentricitySquared: WGS84_FLATTENING * (2 - WGS84_FLATTENING),
};

/** Principal radii of curvature in metres at `latitude` (degrees). */
export function computeRadii(
  { semiMajorAxis, eccentricitySquared }: Ellipsoid,
  latitude: number,
): { meridian: number; primeVertical: number } {
  const weight = 1 - eccentricitySquared * Math.sin(latitude * RADIANS_PER_DEGREE) ** 2;
  const primeVertical = semiMajorAxis / Math.sqrt(weight);
  return { meridian: (primeVertical * (1 - eccentricitySquared)) / weight, primeVertical };
}

/** Ellipsoid distance ÷ ground distance, R / (R + h), with the Gaussian mean radius. */
export function computeHeightFactor(latitude: number, ellipsoidalHeight: number): number {
  const { meridian, primeVertical } = computeRadii(WGS84, latitude);
  const radius = Math.sqrt(meridian * primeVertical);
  return radius / (radius + ellipsoidalHeight);
}
