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

/** Jobs that await each other share one event-loop task, so their slices are limited in total too. */
const MAX_TASK_DURATION_MS = 2 * SLICE_DURATION_MS;
/** A small write never waits for a timer, which a device can suspend in the background. */
const MIN_SLICE_DURATION_MS = 10;

let taskStartTime = 0;
let lastWorkTime = 0;

/** Returns a function that tells whether the slice has ended. */
export function startSlice(): () => boolean {
  const startTime = Date.now();
  if (startTime - lastWorkTime > MAX_TASK_DURATION_MS) taskStartTime = startTime;
  lastWorkTime = startTime;
  return () => {
    lastWorkTime = Date.now();
    const isTaskLong = lastWorkTime - taskStartTime >= MAX_TASK_DURATION_MS;
    return lastWorkTime - startTime >= (isTaskLong ? MIN_SLICE_DURATION_MS : SLICE_DURATION_MS);
  };
}

export async function yieldToEventLoop(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  taskStartTime = Date.now();
}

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
  let hasSliceEnded = startSlice();
  for (;;) {
    if (signal?.aborted) throw new JobCancelledError();
    const step = job.next();
    // Also after the last step, whose duration counts towards the task.
    const shouldYield = hasSliceEnded();
    if (step.done) return step.value;
    if (shouldYield) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      hasSliceEnded = startSlice();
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
