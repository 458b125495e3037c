import { computeMean, computeSum } from '@/core/statistics';
import { computeDistance } from '@/domain/geometry/plane';
import { computeCentroid } from '@/domain/geometry/similarity';
import { computeLocalOffset } from '@/domain/gnss/localOffset';
import type { GnssObservation } from '@/model/observation';

import type { GeographicPosition } from '../projectGrid';
import type { HorizontalFit } from './horizontalFit';
import type { VerticalFit } from './verticalFit';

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

export function computeVerticalFitAccuracy(
  marks: readonly GnssObservation[],
  { residualVariance }: VerticalFit,
): number {
  const accuracies = marks.map(({ verticalAccuracy }) => verticalAccuracy);
  return Math.sqrt(computeFitVariances(accuracies, residualVariance).atCentroid);
}

/**
 * Returns the standard deviation of a fit at `position`, by default the centroid of `marks`. The
 * errors of a fitted rotation and scale grow with the distance from that centroid.
 */
export function createHorizontalFitAccuracy(
  marks: readonly GnssObservation[],
  { model, residualVariance }: HorizontalFit,
): (position?: GeographicPosition) => number {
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
