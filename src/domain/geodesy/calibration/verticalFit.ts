import { computeMean, computeSum } from '@/core/statistics';
import { computeCentroid } from '@/domain/geometry/similarity';
import { computeLocalOffset } from '@/domain/gnss/localOffset';
import type { PlanePoint } from '@/model/geometry';
import type { Calibration } from '@/model/georeference';

import type { GeographicPosition } from '../projectGrid';

export interface VerticalPair {
  position: GeographicPosition;
  /** Known minus observed elevation, in metres. */
  difference: number;
}

export interface VerticalFit {
  model: Calibration['verticalModel'];
  /** The correction at the centroid of the pairs, in metres. */
  offset: number;
  /** The change of the correction for a metre east and for a metre north. */
  gradient: PlanePoint;
  /** The steepest gradient of the correction, in metres per metre. */
  tilt: number;
  /** The sum of the squared residuals ÷ the count of redundant pairs, in m². */
  residualVariance: number;
  /** Metres to add to an elevation observed at `position`. */
  getCorrection(position: GeographicPosition): number;
}

/** Pairs whose spread across their line is under 5% of that along it define no cross tilt. */
const MIN_SPREAD_RATIO = 0.05;

function fitPlane(
  pairs: readonly VerticalPair[],
  offset: number,
): Omit<VerticalFit, 'residualVariance'> | null {
  const origin = pairs[0].position;
  const points = pairs.map(({ position }) => computeLocalOffset(origin, position));
  const centroid = computeCentroid(points);
  const sums = { ee: 0, en: 0, nn: 0, ez: 0, nz: 0 };
  points.forEach((point, index) => {
    const e = point.e - centroid.e;
    const n = point.n - centroid.n;
    const z = pairs[index].difference - offset;
    sums.ee += e * e;
    sums.en += e * n;
    sums.nn += n * n;
    sums.ez += e * z;
    sums.nz += n * z;
  });
  const determinant = sums.ee * sums.nn - sums.en ** 2;
  if (determinant <= (MIN_SPREAD_RATIO * (sums.ee + sums.nn)) ** 2) return null;
  const gradientE = (sums.ez * sums.nn - sums.nz * sums.en) / determinant;
  const gradientN = (sums.nz * sums.ee - sums.ez * sums.en) / determinant;
  return {
    model: 'plane',
    offset,
    gradient: { e: gradientE, n: gradientN },
    tilt: Math.hypot(gradientE, gradientN),
    getCorrection(position) {
      const { e, n } = computeLocalOffset(origin, position);
      return offset + gradientE * (e - centroid.e) + gradientN * (n - centroid.n);
    },
  };
}

/**
 * Least-squares height correction; null without pairs. A plane falls back to a shift when the pairs
 * are fewer than three or nearly collinear.
 */
export function fitVertical(
  pairs: readonly VerticalPair[],
  model: Calibration['verticalModel'],
): VerticalFit | null {
  if (pairs.length === 0) return null;
  const offset = computeMean(pairs, (pair) => pair.difference);
  const plane = model === 'plane' ? fitPlane(pairs, offset) : null;
  const fit = plane ?? {
    model: 'shift' as const,
    offset,
    gradient: { e: 0, n: 0 },
    tilt: 0,
    getCorrection: () => offset,
  };
  const redundancy = pairs.length - (plane ? 3 : 1);
  const squareSum = computeSum(
    pairs,
    ({ position, difference }) => (fit.getCorrection(position) - difference) ** 2,
  );
  return { ...fit, residualVariance: redundancy > 0 ? squareSum / redundancy : 0 };
}
