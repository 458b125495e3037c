import { requireValue } from '@/core/outcome';
import { computeMean, computeSum } from '@/core/statistics';
import { computeDistance } from '@/domain/geometry/plane';
import { computeCentroid } from '@/domain/geometry/similarity';
import { computeLocalOffset } from '@/domain/gnss/localOffset';
import type { GnssObservation } from '@/model/observation';

import type { GeographicPosition } from '../projectGrid';
import type { HorizontalFit } from './horizontalFit';
import { fitVertical, type VerticalFit } from './verticalFit';

/** A standard deviation in metres. */
export type AccuracyFunction = (position?: GeographicPosition) => number;

/** Square metres. Results store the accuracy, so it must not vary with an engine's rounding. */
const VARIANCE_RESOLUTION = 1e-8;

/** A mark without a reported accuracy, such as a typed one, is exact. */
function getVariance(accuracy: number | null): number {
  return (accuracy ?? 0) ** 2;
}

/** `misfit` is the part of `residualVariance` that the receiver's errors do not explain. */
function computeFitVariances(
  accuracies: readonly (number | null)[],
  residualVariance: number,
): { misfit: number; atCentroid: number } {
  const markVariance = computeMean(accuracies, getVariance);
  const misfit =
    Math.max(0, Math.round((residualVariance - markVariance) / VARIANCE_RESOLUTION)) *
    VARIANCE_RESOLUTION;
  return { misfit, atCentroid: markVariance / accuracies.length + misfit };
}

/**
 * Returns the standard deviation of a height correction at `position`, by default the centroid of
 * `marks`. The error of a fitted tilt grows with the distance from that centroid.
 */
export function createVerticalFitAccuracy(
  marks: readonly GnssObservation[],
  { model, residualVariance }: VerticalFit,
): AccuracyFunction {
  const accuracies = marks.map(({ verticalAccuracy }) => verticalAccuracy);
  const { misfit, atCentroid } = computeFitVariances(accuracies, residualVariance);
  if (model === 'shift') return () => Math.sqrt(atCentroid);

  const centroid = computeCentroid(marks.map((mark) => computeLocalOffset(marks[0], mark)));
  // The fit is linear in the heights, so the plane of a unit error at one mark gives its weight.
  const influences = marks.map((mark, markIndex) => {
    const pairs = marks.map((position, index) => ({
      position,
      difference: index === markIndex ? 1 : 0,
    }));
    const { gradient } = requireValue(fitVertical(pairs, model), 'unit fit');
    return { gradient, variance: getVariance(mark.verticalAccuracy) };
  });
  return (position) => {
    if (!position) return Math.sqrt(atCentroid);
    const { e, n } = computeLocalOffset(marks[0], position);
    const markVariance = computeSum(influences, ({ gradient, variance }) => {
      const tiltWeight = gradient.e * (e - centroid.e) + gradient.n * (n - centroid.n);
      return (1 / marks.length + tiltWeight) ** 2 * variance + tiltWeight ** 2 * misfit;
    });
    return Math.sqrt(markVariance + misfit);
  };
}

/**
 * Returns the standard deviation of a fit at `position`, by default the centroid of `marks`. The
 * errors of a fitted rotation and scale grow with the distance from that centroid.
 */
export function createHorizontalFitAccuracy(
  marks: readonly GnssObservation[],
  { model, residualVariance }: HorizontalFit,
): AccuracyFunction {
  const accuracies = marks.map(({ horizontalAccuracy }) => horizontalAccuracy);
  const { misfit, atCentroid } = computeFitVariances(accuracies, residualVariance);
  if (model === 'shift') return () => Math.sqrt(atCentroid);

  const centroid = computeCentroid(marks.map((mark) => computeLocalOffset(marks[0], mark)));
  const computeSquaredRadius = (position: GeographicPosition): number =>
    computeDistance(centroid, computeLocalOffset(marks[0], position)) ** 2;
  const weightedSum = computeSum(
    marks,
    (mark) => computeSquaredRadius(mark) * (getVariance(mark.horizontalAccuracy) + misfit),
  );
  // Half of a mark's variance is across its radius and turns the fit. The other half scales it.
  const varianceFraction = model === 'similarity' ? 1 : 0.5;
  const relativeVariance =
    (varianceFraction * weightedSum) / computeSum(marks, computeSquaredRadius) ** 2;
  return (position) =>
    Math.sqrt(atCentroid + (position ? relativeVariance * computeSquaredRadius(position) : 0));
}
