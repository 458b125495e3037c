import { create } from 'zustand';

import { JobCancelledError, type JobOptions } from '@/core/job';

interface Progress {
  label: string;
  fraction: number;
  cancel: () => void;
}

/** Shorter work shows nothing, so that the bar never flashes. */
const PROGRESS_DELAY_MS = 400;
/** Rendering the bar after every slice would take a large share of the work's time. */
const UPDATE_INTERVAL_MS = 250;

export const useProgressStore = create<{ progress: Progress | null }>(() => ({ progress: null }));

const runningLabels = new Set<string>();

/**
 * Runs `task` with a progress bar and a Cancel button. Resolves to undefined when the user cancels,
 * or when a task with the same `label` is still running, so that a double tap runs it once.
 */
export async function runWithProgress<Result>(
  label: string,
  task: (options: Required<JobOptions>) => Promise<Result>,
): Promise<Result | undefined> {
  if (runningLabels.has(label)) return undefined;
  runningLabels.add(label);
  const controller = new AbortController();
  let progress: Progress = { label, fraction: 0, cancel: () => controller.abort() };
  let isShown = false;
  let updateTime = 0;
  const timer = setTimeout(() => {
    isShown = true;
    useProgressStore.setState({ progress });
  }, PROGRESS_DELAY_MS);
  const onProgress = (fraction: number): void => {
    progress = { ...progress, fraction };
    if (!isShown || Math.abs(Date.now() - updateTime) < UPDATE_INTERVAL_MS) return;
    updateTime = Date.now();
    useProgressStore.setState({ progress });
  };
  try {
    return await task({ signal: controller.signal, onProgress });
  } catch (error) {
    if (error instanceof JobCancelledError) return undefined;
    throw error;
  } finally {
    clearTimeout(timer);
    runningLabels.delete(label);
    if (isShown) useProgressStore.setState({ progress: null });
  }
}
