/**
 * Transverse Mercator by Krüger's series to fourth order in the third flattening, in the form of
 * Karney, "Transverse Mercator with an accuracy of a few nanometers" (2011). `xi` and `eta` are
 * northing and easting in units of the rectifying radius.
 */
import { RADIANS_PER_DEGREE } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';

import type { Ellipsoid } from './ellipsoid';

/** The truncation error of the series passes 0.1 mm at about 45° from the central meridian. */
export const MAX_MERIDIAN_OFFSET_DEGREES = 35;

export interface TransverseMercator {
  /** The rectifying radius times the central scale factor, in metres. */
  scaledRadius: number;
  forwardCoefficients: number[];
  /**
   * `meridianOffset` is in degrees east of the central meridian, which has the easting `meridianE`.
   * `equatorN` is the northing of the equator.
   */
  projectPosition(
    latitude: number,
    meridianOffset: number,
    meridianE: number,
    equatorN: number,
  ): PlanePoint;
}

function computeForwardCoefficients(n: number): number[] {
  return [
    n / 2 - (2 / 3) * n ** 2 + (5 / 16) * n ** 3 + (41 / 180) * n ** 4,
    (13 / 48) * n ** 2 - (3 / 5) * n ** 3 + (557 / 1440) * n ** 4,
    (61 / 240) * n ** 3 - (103 / 140) * n ** 4,
    (49561 / 161280) * n ** 4,
  ];
}

export function createTransverseMercator(
  { semiMajorAxis, eccentricitySquared }: Ellipsoid,
  scaleFactor: number,
): TransverseMercator {
  const { atan2, atanh, cos, cosh, sin, sinh, sqrt } = Math;
  const eccentricity = sqrt(eccentricitySquared);
  const thirdFlattening = eccentricitySquared / (1 + sqrt(1 - eccentricitySquared)) ** 2;
  const scaledRadius =
    ((scaleFactor * semiMajorAxis) / (1 + thirdFlattening)) *
    (1 + thirdFlattening ** 2 / 4 + thirdFlattening ** 4 / 64);
  const forwardCoefficients = computeForwardCoefficients(thirdFlattening);
  // The multiple-angle identities turn the forward series into sin 2z times a cubic in cos 2z, for
  // complex z = xi + i·eta. That takes 4 transcendental calls, not 16, and no loop.
  const cubic0 = forwardCoefficients[0] - forwardCoefficients[2];
  const cubic1 = 2 * forwardCoefficients[1] - 4 * forwardCoefficients[3];
  const cubic2 = 4 * forwardCoefficients[2];
  const cubic3 = 8 * forwardCoefficients[3];

  function projectPosition(
    latitude: number,
    meridianOffset: number,
    meridianE: number,
    equatorN: number,
  ): PlanePoint {
    const longitude = meridianOffset * RADIANS_PER_DEGREE;
    const sine = sin(latitude * RADIANS_PER_DEGREE);
    const isometricLatitude = atanh(sine) - eccentricity * atanh(eccentricity * sine);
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
    const linearReal = cubic3 * cosReal + cubic2;
    const linearImaginary = cubic3 * cosImaginary;
    const quadraticReal = linearReal * cosReal - linearImaginary * cosImaginary + cubic1;
    const quadraticImaginary = linearReal * cosImaginary + linearImaginary * cosReal;
    const cubicReal = quadraticReal * cosReal - quadraticImaginary * cosImaginary + cubic0;
    const cubicImaginary = quadraticReal * cosImaginary + quadraticImaginary * cosReal;
    const sinReal = sinXi * coshEta;
    const sinImaginary = cosXi * sinhEta;

    return {
      e: meridianE + scaledRadius * (eta + sinImaginary * cubicReal - sinReal * cubicImaginary),
      n: equatorN + scaledRadius * (xi + sinReal * cubicReal + sinImaginary * cubicImaginary),
    };
  }

  return { scaledRadius, forwardCoefficients, projectPosition };
}
