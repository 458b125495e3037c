import { computeSum } from '@/core/statistics';

import type { Adjustment } from './adjustNetwork';
import type { Equation } from './NormalEquations';
import { AXIS_COUNT } from './observationModel';
import { computeWeightedMisclosure, MIN_REDUNDANCY_NUMBER } from './residuals';
import { invertDenseMatrix } from './sparse/SparseLdl';

/** How much one unit of a mistake adds to each observation, by the observation's index. */
export type BiasPattern = ReadonlyMap<number, number>;

export interface BiasEstimate {
  /** The size of the mistake along each pattern. */
  sizes: number[];
  /** The inverse of their covariance matrix. */
  weights: number[][];
  sigmas: number[];
  /** By how much removing the mistake lowers v'Pv. */
  reduction: number;
}

/**
 * Estimates a mistake that affects several observations, as if `patterns` were further columns of
 * the design matrix, without adjusting again (Teunissen, Testing Theory, 2000). Null when the network
 * would absorb it.
 */
export function estimateBias(
  { system }: Adjustment,
  patterns: readonly BiasPattern[],
): BiasEstimate | null {
  const columns = patterns.map((pattern) => {
    const terms = [...pattern]
      .map(([index, factor]) => ({ equation: system.equations[index], factor }))
      .filter(({ equation }) => equation.weight > 0);
    const weightedFactors = new Map<Equation, number>();
    const rightSide = new Float64Array(system.unknownIndices.length);
    for (const { equation: source, factor } of terms) {
      for (const { equation, weight } of [
        { equation: source, weight: source.weight },
        ...source.crossWeights,
      ]) {
        weightedFactors.set(equation, (weightedFactors.get(equation) ?? 0) + weight * factor);
        equation.parameters.forEach(
          (parameter, index) =>
            (rightSide[parameter] += equation.coefficients[index] * weight * factor),
        );
      }
    }
    return { terms, weightedFactors, rightSide, solution: system.multiplyByCofactors(rightSide) };
  });
  const fullWeights = columns.map(({ terms }) =>
    columns.map(({ weightedFactors }) =>
      computeSum(terms, ({ equation, factor }) => factor * (weightedFactors.get(equation) ?? 0)),
    ),
  );
  const weights = columns.map(({ rightSide }, row) =>
    columns.map(
      ({ solution }, column) =>
        fullWeights[row][column] -
        computeSum(
          system.unknownParameters,
          (parameter) => rightSide[parameter] * solution[parameter],
        ),
    ),
  );
  const isTestable = weights.every(
    (entries, index) => entries[index] > MIN_REDUNDANCY_NUMBER * fullWeights[index][index],
  );
  const covariance = isTestable && invertDenseMatrix(weights);
  if (
    !covariance ||
    covariance.some(
      (entries, index) => entries[index] * fullWeights[index][index] * MIN_REDUNDANCY_NUMBER > 1,
    )
  )
    return null;
  const misclosures = columns.map(({ terms }) =>
    computeSum(terms, ({ equation, factor }) => factor * computeWeightedMisclosure(equation)),
  );
  const sizes = covariance.map((entries) =>
    computeSum(entries, (entry, index) => entry * misclosures[index]),
  );
  return {
    sizes,
    weights,
    sigmas: covariance.map((entries, index) => Math.sqrt(entries[index])),
    reduction: computeSum(sizes, (size, index) => size * misclosures[index]),
  };
}

/** The part of `reduction` that is lost when the mistake is taken to be exactly `exactSizes`. */
export function computeBiasMisfit(
  { sizes, weights }: BiasEstimate,
  exactSizes: readonly number[],
): number {
  const differences = sizes.map((size, index) => size - exactSizes[index]);
  return computeSum(
    weights,
    (entries, row) =>
      differences[row] * computeSum(entries, (weight, column) => weight * differences[column]),
  );
}

/** The effect on the observations `indices` of a point that is one metre further along `axis` than assumed. */
export function createShiftPattern(
  { system }: Adjustment,
  indices: readonly number[],
  pointIndex: number,
  axis: number,
): BiasPattern {
  const pattern = new Map<number, number>();
  for (const index of indices) {
    const { parameters, coefficients, weight } = system.equations[index];
    const termIndex = parameters.indexOf(pointIndex * AXIS_COUNT + axis);
    if (termIndex >= 0 && weight > 0) pattern.set(index, coefficients[termIndex]);
  }
  return pattern;
}
