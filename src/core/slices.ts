import { type Job, scaleProgress } from './job';
import { sortByKey } from './lists';

const ITEMS_PER_STEP = 200;
const SORTED_RUN_LENGTH = 2000;

/** Calls `visitIndex` for each index below `count`. */
export function* repeatInSlices(count: number, visitIndex: (index: number) => void): Job<void> {
  for (let index = 0; index < count; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / count;
    visitIndex(index);
  }
}

export function visitInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Job<void> {
  return repeatInSlices(items.length, (index) => visitItem(items[index]));
}

export function* mapInSlices<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  yield* repeatInSlices(items.length, (index) => results.push(convertItem(items[index])));
  return results;
}

/** `sortByKey` as a job: a merge sort of runs that are each sorted in one step. */
export function* sortInSlices<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Job<Item[]> {
  const keys = yield* scaleProgress(mapInSlices(items, getKey), 0, 0.5);
  function* sortIndices(start: number, end: number): Job<number[]> {
    const length = end - start;
    if (length <= SORTED_RUN_LENGTH)
      return sortByKey(
        Array.from({ length }, (_, offset) => start + offset),
        (index) => keys[index],
      );
    const middle = start + (length >> 1);
    const lower = yield* sortIndices(start, middle);
    yield 0.5 + middle / items.length / 2;
    const upper = yield* sortIndices(middle, end);
    const indices: number[] = [];
    let [lowerOffset, upperOffset] = [0, 0];
    while (lowerOffset < lower.length && upperOffset < upper.length) {
      const isUpperFirst = keys[upper[upperOffset]] < keys[lower[lowerOffset]];
      indices.push(isUpperFirst ? upper[upperOffset++] : lower[lowerOffset++]);
    }
    return indices.concat(lower.slice(lowerOffset), upper.slice(upperOffset));
  }
  return (yield* sortIndices(0, items.length)).map((index) => items[index]);
}

/** Like `mapInSlices`, for items of any size, such as lines: each is a step of its own. */
export function mapInSteps<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Job<Result[]> {
  return mapWithJobs(items, function* (item) {
    yield 0;
    return convertItem(item);
  });
}

/** Runs one job for each item, with an equal share of the progress. */
export function* mapWithJobs<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item) => Job<Result>,
): Job<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const [start, end] = [index / items.length, (index + 1) / items.length];
    results.push(yield* scaleProgress(createJob(item), start, end));
  }
  return results;
}
