import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';

import type { ErrorEllipse } from '../geometry/ellipse';
import { AXIS_COUNT } from './observationModel';

/** Reads the cofactor or covariance of two parameters. */
export type CofactorReader = (firstParameter: number, secondParameter: number) => number;

/** `getCovariance` takes axis indices: 0 for easting and 1 for northing. */
function computeEllipse(getCovariance: CofactorReader): ErrorEllipse {
  const eastVariance = getCovariance(0, 0);
  const northVariance = getCovariance(1, 1);
  const covariance = getCovariance(0, 1);
  const mean = (eastVariance + northVariance) / 2;
  const radius = Math.hypot((northVariance - eastVariance) / 2, covariance);
  return {
    semiMajor: Math.sqrt(Math.max(0, mean + radius)),
    semiMinor: Math.sqrt(Math.max(0, mean - radius)),
    bearing:
      normalizeBearing(
        Math.atan2(2 * covariance, northVariance - eastVariance) / RADIANS_PER_DEGREE,
      ) / 2,
  };
}

export function computePointEllipse(
  getCovariance: CofactorReader,
  pointIndex: number,
): ErrorEllipse {
  const offset = pointIndex * AXIS_COUNT;
  return computeEllipse((first, second) => getCovariance(offset + first, offset + second));
}

/** The standard ellipse of the coordinate differences between two points. */
export function computeRelativeEllipse(
  getCovariance: CofactorReader,
  fromIndex: number,
  toIndex: number,
): ErrorEllipse {
  const from = fromIndex * AXIS_COUNT;
  const to = toIndex * AXIS_COUNT;
  return computeEllipse(
    (first, second) =>
      getCovariance(from + first, from + second) +
      getCovariance(to + first, to + second) -
      getCovariance(from + first, to + second) -
      getCovariance(to + first, from + second),
  );
}

/**
 * 95% ellipse ÷ standard ellipse: √χ²(2) for a known variance, and √(2·F(2, f)) for one that was
 * estimated with f = `degreesOfFreedom`.
 */
export function computeConfidenceFactor(degreesOfFreedom: number | null): number {
  return Math.sqrt(
    degreesOfFreedom
      ? degreesOfFreedom * (0.05 ** (-2 / degreesOfFreedom) - 1)
      : -2 * Math.log(0.05),
  );
}

export function scaleEllipse(
  { semiMajor, semiMinor, bearing }: ErrorEllipse,
  factor: number,
): ErrorEllipse {
  return { semiMajor: semiMajor * factor, semiMinor: semiMinor * factor, bearing };
}
