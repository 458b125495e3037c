/**
 * Long work written as a generator that yields its progress, from 0 to 1, every few milliseconds.
 * The same code then runs to completion in one call or in slices that do not block the UI thread.
 */
export type Job<Result> = Generator<number, Result, void>;

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled through its AbortSignal');
  }
}

export const SLICE_DURATION_MS = 40;

/** Runs `job` synchronously. */
export function completeJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** The result of `job` if it completes within one slice, and otherwise null. */
export function tryCompleteJob<Result>(job: Job<Result>): { value: Result } | null {
  const sliceEndTime = Date.now() + SLICE_DURATION_MS;
  let step = job.next();
  while (!step.done && Date.now() < sliceEndTime) step = job.next();
  return step.done ? step : null;
}

/** Runs `job` in slices. Rejects with `JobCancelledError` after `signal` aborts. */
export async function runJob<Result>(
  job: Job<Result>,
  { signal, onProgress }: JobOptions = {},
): Promise<Result> {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  for (;;) {
    if (signal?.aborted) throw new JobCancelledError();
    const step = job.next();
    if (step.done) return step.value;
    if (Date.now() >= sliceEndTime) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
  }
}

/** Maps the progress of `job` onto the interval from `start` to `end`, for use with `yield*`. */
export function* scaleProgress<Result>(job: Job<Result>, start: number, end: number): Job<Result> {
  let step = job.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = job.next();
  }
  return step.value;
}
