import { computeSum } from '@/core/statistics';

import { computeChiSquareQuantile } from './chiSquare';
import { type Equation, NormalEquations } from './NormalEquations';

/** An observation that shows less of its own error in its residual is not tested. */
export const MIN_REDUNDANCY_NUMBER = 1e-4;

/** The chance that any residual of a network without a mistake is flagged. */
const FALSE_ALARM_RATE = 0.01;

export interface ObservationResidual {
  /** Adjusted minus observed. */
  value: number;
  /** The fraction of an error in the observation that shows in `value`; null when it is not used. */
  redundancy: number | null;
  /** Baarda's w, from the stated accuracy; null when nothing checks the observation. */
  standardized: number | null;
}

/** The two-sided χ² test of the reference variance at 95%. */
export interface GlobalTest {
  referenceVariance: number;
  minVariance: number;
  maxVariance: number;
}

/** The row of P·l for `equation`. */
export function computeWeightedMisclosure({ weight, misclosure, crossWeights }: Equation): number {
  return (
    weight * misclosure +
    computeSum(crossWeights, (cross) => cross.weight * cross.equation.misclosure)
  );
}

/** The misclosure of `equation` must be that after the adjustment. */
export function computeResidual(
  equation: Equation,
  system: NormalEquations,
): ObservationResidual | null {
  const { misclosure, weight, crossWeights } = equation;
  if (Number.isNaN(misclosure)) return null;
  const value = 0 - misclosure;
  if (weight === 0) return { value, redundancy: null, standardized: null };
  // The diagonal entries of Qvv·P and P·Qvv·P, where Qvv = P⁻¹ − A·Qxx·A'.
  let redundancy = 1 - weight * system.computeAdjustedCofactor(equation, equation);
  let variance = weight * redundancy;
  for (const first of crossWeights) {
    const term = first.weight * system.computeAdjustedCofactor(equation, first.equation);
    redundancy -= term;
    variance -=
      2 * weight * term +
      first.weight *
        computeSum(
          crossWeights,
          (second) =>
            second.weight * system.computeAdjustedCofactor(first.equation, second.equation),
        );
  }
  const isChecked = variance > weight * MIN_REDUNDANCY_NUMBER;
  return {
    value,
    redundancy,
    standardized: isChecked
      ? Math.abs(computeWeightedMisclosure(equation)) / Math.sqrt(variance)
      : null,
  };
}

/** Null without redundancy. */
export function computeGlobalTest(squareSum: number, degreesOfFreedom: number): GlobalTest | null {
  if (degreesOfFreedom <= 0) return null;
  const [minVariance, maxVariance] = [0.025, 0.975].map(
    (probability) => computeChiSquareQuantile(probability, degreesOfFreedom) / degreesOfFreedom,
  );
  return { referenceVariance: squareSum / degreesOfFreedom, minVariance, maxVariance };
}

export function exceedsGlobalTest(test: GlobalTest | null): boolean {
  return test !== null && test.referenceVariance > test.maxVariance;
}

/** The limit of a standardized residual. It is 3.29 up to 10 observations, and grows with their number. */
export function computeResidualLimit(observationCount: number): number {
  return Math.sqrt(
    computeChiSquareQuantile(1 - FALSE_ALARM_RATE / Math.max(observationCount, 10), 1),
  );
}
