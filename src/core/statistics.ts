type Accessor<Item> = (item: Item, index: number) => number;

export function computeSum<Item>(items: readonly Item[], getValue: Accessor<Item>): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += getValue(items[index], index);
  return sum;
}

/** NaN when `items` is empty. */
export function computeMean<Item>(items: readonly Item[], getValue: Accessor<Item>): number {
  return computeSum(items, getValue) / items.length;
}

/** `start`, then the total after each of `values`. */
export function computeRunningTotals(values: readonly number[], start = 0): number[] {
  const totals = [start];
  values.forEach((value, index) => totals.push(totals[index] + value));
  return totals;
}

/** -Infinity when `items` is empty. Unlike `Math.max(...values)`, it accepts any number of items. */
export function computeMaximum<Item>(items: readonly Item[], getValue: Accessor<Item>): number {
  let maximum = -Infinity;
  for (let index = 0; index < items.length; index++) {
    maximum = Math.max(maximum, getValue(items[index], index));
  }
  return maximum;
}

/** Infinity when `items` is empty. */
export function computeMinimum<Item>(items: readonly Item[], getValue: Accessor<Item>): number {
  return -computeMaximum(items, (item, index) => -getValue(item, index));
}

/** The first of the items with the highest score. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.reduce((best, score, index) => (score > scores[best] ? index : best), 0)];
}

/** NaN when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = Float64Array.from(values).sort();
  return (sortedValues[(values.length - 1) >> 1] + sortedValues[values.length >> 1]) / 2;
}
