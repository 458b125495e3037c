import { computeSum } from '@/core/statistics';
import { FIX_TYPES, type GnssObservation, type GnssSolution } from '@/model/observation';

import { applyLocalOffset, computeLocalOffset } from './localOffset';

/** Inverse-variance weights that sum to 1; equal weights when any accuracy is unknown. */
function computeWeights(accuracies: (number | null)[]): number[] {
  const isWeighted = accuracies.every(Boolean);
  const weights = accuracies.map((accuracy) => (isWeighted && accuracy ? accuracy ** -2 : 1));
  const weightSum = computeSum(weights, (weight) => weight);
  return weights.map((weight) => weight / weightSum);
}

function computeWeightedMean(values: number[], weights: number[]): number {
  return computeSum(values, (value, index) => value * weights[index]);
}

function computeWeightedVariance(values: number[], weights: number[]): number {
  const mean = computeWeightedMean(values, weights);
  const squares = values.map((value) => (value - mean) ** 2);
  return computeWeightedMean(squares, weights);
}

/**
 * GNSS errors are correlated over minutes, and the standard deviation of a mean of fully correlated
 * values is the mean of their standard deviations, with no factor of 1/√n. A larger `spread` shows
 * that the receiver was optimistic or that the pole moved, and replaces it.
 */
function combineAccuracies(
  accuracies: (number | null)[],
  weights: number[],
  spread: number,
): number | null {
  if (!accuracies.every((accuracy) => accuracy !== null)) return null;
  return Math.max(computeWeightedMean(accuracies, weights), spread);
}

function averageHeights(
  samples: readonly GnssObservation[],
): Pick<GnssObservation, 'rawHeight' | 'verticalAccuracy'> {
  const heights = samples.flatMap((sample) => sample.rawHeight ?? []);
  if (heights.length === 0) return { rawHeight: null, verticalAccuracy: null };
  const accuracies = samples
    .filter((sample) => sample.rawHeight !== null)
    .map((sample) => sample.verticalAccuracy);
  const weights = computeWeights(accuracies);
  const spread = Math.sqrt(computeWeightedVariance(heights, weights));
  return {
    rawHeight: computeWeightedMean(heights, weights),
    verticalAccuracy: combineAccuracies(accuracies, weights, spread),
  };
}

function combineSolutions(first: GnssSolution, second: GnssSolution): GnssSolution {
  const selectValue = (
    key: Exclude<keyof GnssSolution, 'fixType'>,
    selectWorse: typeof Math.max,
  ): number | null =>
    first[key] === null || second[key] === null
      ? (first[key] ?? second[key])
      : selectWorse(first[key], second[key]);
  return {
    fixType:
      FIX_TYPES[Math.min(FIX_TYPES.indexOf(first.fixType), FIX_TYPES.indexOf(second.fixType))],
    satelliteCount: selectValue('satelliteCount', Math.min),
    pdop: selectValue('pdop', Math.max),
    correctionAge: selectValue('correctionAge', Math.max),
  };
}

/**
 * The weighted mean of single fixes of one mark. `samples` must not be empty, and must share one
 * pole height and one height reference.
 */
export function averageGnssObservations(samples: readonly GnssObservation[]): GnssObservation {
  const last = samples[samples.length - 1];
  if (samples.length === 1) return last;
  const accuracies = samples.map((sample) => sample.horizontalAccuracy);
  const weights = computeWeights(accuracies);
  const offsets = samples.map((sample) => computeLocalOffset(last, sample));
  const eastings = offsets.map((offset) => offset.e);
  const northings = offsets.map((offset) => offset.n);
  const spread = Math.sqrt(
    computeWeightedVariance(eastings, weights) + computeWeightedVariance(northings, weights),
  );
  const solutions = samples.flatMap((sample) => sample.solution ?? []);
  return {
    ...last,
    ...(solutions.length > 0 && { solution: solutions.reduce(combineSolutions) }),
    ...applyLocalOffset(last, {
      e: computeWeightedMean(eastings, weights),
      n: computeWeightedMean(northings, weights),
    }),
    ...averageHeights(samples),
    horizontalAccuracy: combineAccuracies(accuracies, weights, spread),
    sampleCount: samples.length,
    spread,
  };
}
