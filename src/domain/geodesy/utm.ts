/** UTM on WGS 84, with the inverse and the derivative of the series in transverseMercator.ts. */
import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';
import type { UtmZone } from '@/model/georeference';

import { WGS84, WGS84_FLATTENING } from './ellipsoid';
import type { GeographicPosition } from './projectGrid';
import { createTransverseMercator, MAX_MERIDIAN_OFFSET_DEGREES } from './transverseMercator';
import { getCentralMeridian, isInUtmRange } from './utmZone';

export const UTM_FALSE_EASTING = 500_000;

const SOUTHERN_FALSE_NORTHING = 10_000_000;
const CENTRAL_SCALE_FACTOR = 0.9996;

const ECCENTRICITY = Math.sqrt(WGS84.eccentricitySquared);
/** The third flattening. */
const N = WGS84_FLATTENING / (2 - WGS84_FLATTENING);
const {
  scaledRadius: SCALED_RADIUS,
  forwardCoefficients: FORWARD_COEFFICIENTS,
  projectPosition,
} = createTransverseMercator(WGS84, CENTRAL_SCALE_FACTOR);

const INVERSE_COEFFICIENTS = [
  N / 2 - (2 / 3) * N ** 2 + (37 / 96) * N ** 3 - (1 / 360) * N ** 4,
  (1 / 48) * N ** 2 + (1 / 15) * N ** 3 - (437 / 1440) * N ** 4,
  (17 / 480) * N ** 3 - (37 / 840) * N ** 4,
  (4397 / 161280) * N ** 4,
];
/** Conformal to geodetic latitude. */
const LATITUDE_COEFFICIENTS = [
  2 * N - (2 / 3) * N ** 2 - 2 * N ** 3 + (116 / 45) * N ** 4,
  (7 / 3) * N ** 2 - (8 / 5) * N ** 3 - (227 / 45) * N ** 4,
  (56 / 15) * N ** 3 - (136 / 35) * N ** 4,
  (4279 / 630) * N ** 4,
];

const { asin, atan2, atanh, cos, cosh, hypot, sin, sinh, sqrt, tan } = Math;

function computeIsometricLatitude(latitude: number): number {
  const sine = sin(latitude * RADIANS_PER_DEGREE);
  return atanh(sine) - ECCENTRICITY * atanh(ECCENTRICITY * sine);
}

/**
 * Coordinates of `position` held in `zone`, which need not be its own zone or hemisphere. Null
 * outside 80°S to 84°N, or more than 35° from the central meridian.
 */
export function convertToUtm(position: GeographicPosition, zone: UtmZone): PlanePoint | null {
  let offset = position.longitude - getCentralMeridian(zone.number);
  if (offset > 180 || offset < -180) offset = normalizeSignedAngle(offset);
  if (
    (offset < 0 ? -offset : offset) <= MAX_MERIDIAN_OFFSET_DEGREES &&
    isInUtmRange(position.latitude)
  ) {
    const equatorN = zone.hemisphere === 'S' ? SOUTHERN_FALSE_NORTHING : 0;
    return projectPosition(position.latitude, offset, UTM_FALSE_EASTING, equatorN);
  }
  return null;
}

/** The inverse of `convertToUtm`; null for coordinates that it cannot produce. */
export function convertFromUtm({ e, n }: PlanePoint, zone: UtmZone): GeographicPosition | null {
  const gridXi = (zone.hemisphere === 'S' ? n - SOUTHERN_FALSE_NORTHING : n) / SCALED_RADIUS;
  const gridEta = (e - UTM_FALSE_EASTING) / SCALED_RADIUS;
  // The series is periodic beyond a pole and diverges for a large easting.
  if (!(Math.abs(gridXi) < Math.PI / 2 && Math.abs(gridEta) < 1)) return null;

  let xi = gridXi;
  let eta = gridEta;
  for (let index = 0; index < INVERSE_COEFFICIENTS.length; index++) {
    const multiple = 2 * (index + 1);
    xi -= INVERSE_COEFFICIENTS[index] * sin(multiple * gridXi) * cosh(multiple * gridEta);
    eta -= INVERSE_COEFFICIENTS[index] * cos(multiple * gridXi) * sinh(multiple * gridEta);
  }
  const conformalLatitude = asin(sin(xi) / cosh(eta));
  let latitude = conformalLatitude;
  for (let index = 0; index < LATITUDE_COEFFICIENTS.length; index++) {
    latitude += LATITUDE_COEFFICIENTS[index] * sin(2 * (index + 1) * conformalLatitude);
  }
  latitude /= RADIANS_PER_DEGREE;
  const offset = atan2(sinh(eta), cos(xi)) / RADIANS_PER_DEGREE;
  // The factor admits coordinates of 84°N or 80°S that were rounded to the millimetre.
  if (!isInUtmRange(latitude * (1 - 1e-9))) return null;
  if (Math.abs(offset) > MAX_MERIDIAN_OFFSET_DEGREES) return null;
  return { latitude, longitude: normalizeSignedAngle(getCentralMeridian(zone.number) + offset) };
}

/** Point scale factor, and the bearing of grid north in degrees clockwise from true north. */
export function computeUtmDistortion(
  position: GeographicPosition,
  zone: UtmZone,
): { scaleFactor: number; convergence: number } {
  const longitude = (position.longitude - getCentralMeridian(zone.number)) * RADIANS_PER_DEGREE;
  const isometricLatitude = computeIsometricLatitude(position.latitude);
  const conformalTangent = sinh(isometricLatitude);
  const xi = atan2(conformalTangent, cos(longitude));
  const eta = atanh(sin(longitude) / cosh(isometricLatitude));

  let derivativeReal = 1;
  let derivativeImaginary = 0;
  for (let index = 0; index < FORWARD_COEFFICIENTS.length; index++) {
    const multiple = 2 * (index + 1);
    const weight = multiple * FORWARD_COEFFICIENTS[index];
    derivativeReal += weight * cos(multiple * xi) * cosh(multiple * eta);
    derivativeImaginary += weight * sin(multiple * xi) * sinh(multiple * eta);
  }
  const tangent = tan(position.latitude * RADIANS_PER_DEGREE);
  const sphereScale =
    sqrt(1 + (1 - WGS84.eccentricitySquared) * tangent ** 2) /
    hypot(conformalTangent, cos(longitude));
  const sphereConvergence = atan2(
    conformalTangent * sin(longitude),
    cosh(isometricLatitude) * cos(longitude),
  );
  const seriesScale =
    (SCALED_RADIUS / WGS84.semiMajorAxis) * hypot(derivativeReal, derivativeImaginary);
  return {
    scaleFactor: sphereScale * seriesScale,
    convergence:
      (sphereConvergence + atan2(derivativeImaginary, derivativeReal)) / RADIANS_PER_DEGREE,
  };
}
