import { RADIANS_PER_DEGREE } from '@/core/angles';

import type { GeographicPosition } from './projectGrid';

export interface Ellipsoid {
  /** In metres. */
  semiMajorAxis: number;
  eccentricitySquared: number;
}

/** A position with its height in metres above the ellipsoid. */
export interface GeodeticPosition extends GeographicPosition {
  height: number;
}

/** Earth-centred, earth-fixed X, Y and Z in metres. */
export type GeocentricVector = [number, number, number];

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

export function convertToGeocentric(
  ellipsoid: Ellipsoid,
  { latitude, longitude }: GeographicPosition,
  height: number,
): GeocentricVector {
  const { primeVertical } = computeRadii(ellipsoid, latitude);
  const axisDistance = (primeVertical + height) * Math.cos(latitude * RADIANS_PER_DEGREE);
  return [
    axisDistance * Math.cos(longitude * RADIANS_PER_DEGREE),
    axisDistance * Math.sin(longitude * RADIANS_PER_DEGREE),
    (primeVertical * (1 - ellipsoid.eccentricitySquared) + height) *
      Math.sin(latitude * RADIANS_PER_DEGREE),
  ];
}

/** Bowring's closed form, which needs no iteration within 10 km of the ellipsoid. */
export function convertFromGeocentric(
  { semiMajorAxis, eccentricitySquared }: Ellipsoid,
  [x, y, z]: GeocentricVector,
): GeodeticPosition {
  const axisRatio = Math.sqrt(1 - eccentricitySquared);
  const axisDistance = Math.hypot(x, y);
  const reducedLatitude = Math.atan2(z, axisDistance * axisRatio);
  const evoluteRadius = eccentricitySquared * semiMajorAxis;
  const latitude = Math.atan2(
    z + (evoluteRadius / axisRatio) * Math.sin(reducedLatitude) ** 3,
    axisDistance - evoluteRadius * Math.cos(reducedLatitude) ** 3,
  );
  const sine = Math.sin(latitude);
  return {
    latitude: latitude / RADIANS_PER_DEGREE,
    longitude: Math.atan2(y, x) / RADIANS_PER_DEGREE,
    height:
      axisDistance * Math.cos(latitude) +
      z * sine -
      semiMajorAxis * Math.sqrt(1 - eccentricitySquared * sine * sine),
  };
}
