/**
 * UTM on WGS 84 by Krüger's series to fourth order in the third flattening, in the form of
 * Karney, "Transverse Mercator with an accuracy of a few nanometers" (2011). `xi` and `eta` are
 * northing and easting in units of the rectifying radius.
 */
import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';
import type { UtmZone } from '@/model/georeference';

import { WGS84, WGS84_FLATTENING } from './ellipsoid';
import type { GeographicPosition } from './projectGrid';
import { getCentralMeridian, isInUtmRange } from './utmZone';

export const UTM_FALSE_EASTING = 500_000;

const SOUTHERN_FALSE_NORTHING = 10_000_000;
const CENTRAL_SCALE_FACTOR = 0.9996;
/** The truncation error of the series passes 0.1 mm at about 45° from the central meridian. */
const MAX_MERIDIAN_OFFSET_DEGREES = 35;

const ECCENTRICITY = Math.sqrt(WGS84.eccentricitySquared);
/** The third flattening. */
const N = WGS84_FLATTENING / (2 - WGS84_FLATTENING);
const SCALED_RADIUS =
  ((CENTRAL_SCALE_FACTOR * WGS84.semiMajorAxis) / (1 + N)) * (1 + N ** 2 / 4 + N ** 4 / 64);

const FORWARD_COEFFICIENTS = [
  N / 2 - (2 / 3) * N ** 2 + (5 / 16) * N ** 3 + (41 / 180) * N ** 4,
  (13 / 48) * N ** 2 - (3 / 5) * N ** 3 + (557 / 1440) * N ** 4,
  (61 / 240) * N ** 3 - (103 / 140) * N ** 4,
  (49561 / 161280) * N ** 4,
];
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

// The multiple-angle identities turn the forward series into sin 2z times a cubic in cos 2z, for
// complex z = xi + i·eta. That takes 4 transcendental calls, not 16, and no loop.
const CUBIC_0 = FORWARD_COEFFICIENTS[0] - FORWARD_COEFFICIENTS[2];
const CUBIC_1 = 2 * FORWARD_COEFFICIENTS[1] - 4 * FORWARD_COEFFICIENTS[3];
const CUBIC_2 = 4 * FORWARD_COEFFICIENTS[2];
const CUBIC_3 = 8 * FORWARD_COEFFICIENTS[3];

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
  const isNearMeridian =
    offset >= -MAX_MERIDIAN_OFFSET_DEGREES && offset <= MAX_MERIDIAN_OFFSET_DEGREES;
  if (!isNearMeridian || !isInUtmRange(position.latitude)) return null;

  const longitude = offset * RADIANS_PER_DEGREE;
  const isometricLatitude = computeIsometricLatitude(position.latitude);
  const xi = atan2(sinh(isometricLatitude), cos(longitude));
  const eta = atanh(sin(longitude) / cosh(isometricLatitude));

  const doubleXi = 2 * xi;
  const doubleEta = 2 * eta;
  const sinXi = sin(doubleXi);
  const cosXi = cos(doubleXi);
  const sinhEta = sinh(doubleEta);
  const coshEta = cosh(doubleEta);
  // cos 2z = cosReal − i·cosImaginary, and the cubic is cubicReal − i·cubicImaginary.
  const cosReal = cosXi * coshEta;
  const cosImaginary = sinXi * sinhEta;
  const linearReal = CUBIC_3 * cosReal + CUBIC_2;
  const linearImaginary = CUBIC_3 * cosImaginary;
  const quadraticReal = linearReal * cosReal - linearImaginary * cosImaginary + CUBIC_1;
  const quadraticImaginary = linearReal * cosImaginary + linearImaginary * cosReal;
  const cubicReal = quadraticReal * cosReal - quadraticImaginary * cosImaginary + CUBIC_0;
  const cubicImaginary = quadraticReal * cosImaginary + quadraticImaginary * cosReal;
  const sinReal = sinXi * coshEta;
  const sinImaginary = cosXi * sinhEta;

  const northing = SCALED_RADIUS * (xi + sinReal * cubicReal + sinImaginary * cubicImaginary);
  const easting = SCALED_RADIUS * (eta + sinImaginary * cubicReal - sinReal * cubicImaginary);
  return {
    e: UTM_FALSE_EASTING + easting,
    n: zone.hemisphere === 'S' ? SOUTHERN_FALSE_NORTHING + northing : northing,
  };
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
