import { JobCancelledError, type JobOptions, startSlice, yieldToEventLoop } from './job';

/**
 * The counterpart of a `Job`'s `yield` for a loop that awaits I/O. The browser adapter answers
 * from memory, so without a checkpoint such a loop would never let the interface paint.
 */
export function createCheckpoint({ signal, onProgress }: JobOptions = {}): (
  fraction?: number,
) => Promise<void> {
  let hasSliceEnded = startSlice();
  return async (fraction = 0) => {
    if (hasSliceEnded()) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      hasSliceEnded = startSlice();
    }
    if (signal?.aborted) throw new JobCancelledError();
  };
}

/** Options for a step that covers the interval from `start` to `end` of the whole progress. */
export function scaleJobOptions(options: JobOptions, start: number, end: number): JobOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}

/** Runs `runStep` for each item in turn, with an equal share of the progress. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  options: JobOptions,
  runStep: (item: Item, stepOptions: JobOptions) => Promise<Result>,
): Promise<Result[]> {
  const passCheckpoint = createCheckpoint(options);
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const [start, end] = [index / items.length, (index + 1) / items.length];
    await passCheckpoint(start);
    results.push(await runStep(item, scaleJobOptions(options, start, end)));
  }
  return results;
}
