import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { NetworkResult } from '@/application/network/networkReport';
import { type Job, JobCancelledError, runJob } from '@/core/job';

export interface NetworkRun {
  /** That of an earlier job while the next one runs. */
  result: NetworkResult | null;
  isCurrent: boolean;
  /** Null until the job has run for a noticeable time. */
  progress: number | null;
  isCancelled: boolean;
  setCancelled(isCancelled: boolean): void;
}

type CreateJob = () => Job<NetworkResult>;

/** Runs `createJob` in slices, and again whenever its identity changes. */
export function useNetworkResult(createJob: CreateJob): NetworkRun {
  const { showBoundary } = useErrorBoundary();
  const [completion, setCompletion] = useState<{
    createJob: CreateJob;
    result: NetworkResult;
  } | null>(null);
  const [progress, setProgress] = useState<{ createJob: CreateJob; fraction: number } | null>(null);
  const [isCancelled, setCancelled] = useState(false);

  useEffect(() => {
    if (isCancelled) return undefined;
    const controller = new AbortController();
    runJob(createJob(), {
      signal: controller.signal,
      onProgress: (fraction) => setProgress({ createJob, fraction }),
    }).then(
      (result) => setCompletion({ createJob, result }),
      (error) => error instanceof JobCancelledError || showBoundary(error),
    );
    return () => controller.abort();
  }, [createJob, isCancelled, showBoundary]);

  const isCurrent = completion?.createJob === createJob;
  return {
    result: completion?.result ?? null,
    isCurrent,
    progress: !isCurrent && progress?.createJob === createJob ? progress.fraction : null,
    isCancelled,
    setCancelled,
  };
}
