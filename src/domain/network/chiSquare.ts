import { bisectInterval } from '@/core/numbers';

/** The power series of the regularized lower incomplete gamma function (DLMF 8.7.1). */
function sumGammaSeries(shape: number, x: number, logFactorial: number): number {
  let term = Math.exp(shape * Math.log(x) - x - logFactorial);
  let sum = term;
  for (let index = 1; term > sum * Number.EPSILON; index++) {
    term *= x / (shape + index);
    sum += term;
  }
  return sum;
}

function bisectQuantile(probability: number, degreesOfFreedom: number): number {
  const shape = degreesOfFreedom / 2;
  let logFactorial = Number.isInteger(shape) ? 0 : Math.log(Math.PI) / 2;
  for (let factor = shape; factor > 0; factor--) logFactorial += Math.log(factor);
  const margin = 8 * Math.sqrt(shape) + 20;
  return (
    2 *
    bisectInterval(
      Math.max(0, shape - margin),
      shape + margin,
      (x) => sumGammaSeries(shape, x, logFactorial) < probability,
    )
  );
}

/** A quantile costs more than the rest of a free station's adjustment. */
const quantiles = new Map<string, number>();

/** `degreesOfFreedom` is a positive integer, and `probability` is from 1e-9 to 1 − 1e-9. */
export function computeChiSquareQuantile(probability: number, degreesOfFreedom: number): number {
  const key = `${probability} ${degreesOfFreedom}`;
  const quantile = quantiles.get(key) ?? bisectQuantile(probability, degreesOfFreedom);
  quantiles.set(key, quantile);
  return quantile;
}
