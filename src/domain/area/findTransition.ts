/** Halves an interval to the precision of a double. */
const BISECTION_COUNT = 52;

/** Bisects for the value at which `isBelow` changes from true, at `low`, to false, at `high`. */
export function findTransition(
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
