export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Compares with a margin of 1e-9, so that rounding cannot fail a value equal to its limit. */
export function isWithinLimit(value: number, limit: number): boolean {
  return Math.abs(value) <= limit + 1e-9;
}

const PREFERRED_MANTISSAS = [1, 2, 5];

/**
 * Rounds the positive `value` up to one of `mantissas` times a power of ten. A value that exceeds
 * such a number only by rounding error gives that number.
 */
export function roundUpToPreferred(
  value: number,
  mantissas: readonly number[] = PREFERRED_MANTISSAS,
): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const minimum = value * (1 - 1e-9);
  return (mantissas.find((mantissa) => mantissa * magnitude >= minimum) ?? 10) * magnitude;
}

/** Halves an interval to the precision of a double. */
const BISECTION_COUNT = 52;

/** Bisects for the value at which `isBelow` changes from true, at `low`, to false, at `high`. */
export function bisectInterval(
  low: number,
  high: number,
  isBelow: (value: number) => boolean,
): number {
  let lowerBound = low;
  let upperBound = high;
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middle = (lowerBound + upperBound) / 2;
    if (isBelow(middle)) lowerBound = middle;
    else upperBound = middle;
  }
  return (lowerBound + upperBound) / 2;
}
