import { computeSum } from '@/core/statistics';

import { invertDenseMatrix } from '../network/sparse/SparseLdl';

export type Vector3 = [number, number, number];

/** coefficients · unknowns = constant, with the standard deviation `sigma`. */
export interface ObservationEquation {
  coefficients: Vector3;
  constant: number;
  sigma: number;
}

export interface LeastSquaresSolution {
  unknowns: Vector3;
  /** The inverse of the normal matrix. */
  covariance: Vector3[];
}

function computeDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function multiplyMatrix(matrix: Vector3[], vector: Vector3): Vector3 {
  return matrix.map((row) => computeDotProduct(row, vector)) as Vector3;
}

/** Weighted least squares in three unknowns. Null when the normal matrix is singular. */
export function solveLeastSquares(
  equations: readonly ObservationEquation[],
): LeastSquaresSolution | null {
  const sumProducts = (getFactor: (equation: ObservationEquation) => number): Vector3 =>
    [0, 1, 2].map((index) =>
      computeSum(
        equations,
        (equation) => (equation.coefficients[index] * getFactor(equation)) / equation.sigma ** 2,
      ),
    ) as Vector3;
  const normal = [0, 1, 2].map((index) => sumProducts(({ coefficients }) => coefficients[index]));
  const covariance = invertDenseMatrix(normal) as Vector3[] | null;
  if (!covariance) return null;
  return {
    unknowns: multiplyMatrix(
      covariance,
      sumProducts(({ constant }) => constant),
    ),
    covariance,
  };
}

/** The fraction of an error in the observation that appears in its own residual, from 0 to 1. */
export function computeRedundancyNumber(
  { coefficients, sigma }: ObservationEquation,
  covariance: Vector3[],
): number {
  return 1 - computeDotProduct(coefficients, multiplyMatrix(covariance, coefficients)) / sigma ** 2;
}

/**
 * RMS error of the position in the first two unknowns for a unit error in every equation, as in
 * GNSS's HDOP. Infinite when the equations fix no position.
 */
export function computeMagnification(coefficientRows: readonly Vector3[]): number {
  const solution = solveLeastSquares(
    coefficientRows.map((coefficients) => ({ coefficients, constant: 0, sigma: 1 })),
  );
  return solution ? Math.sqrt(solution.covariance[0][0] + solution.covariance[1][1]) : Infinity;
}
