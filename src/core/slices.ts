import { type Job, scaleProgress } from './job';

const ITEMS_PER_STEP = 200;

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
