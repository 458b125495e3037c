import { useEffect, useMemo, useState } from 'react';

import { type Job, runJob, tryCompleteJob } from '@/core/job';

/**
 * `useMemo` for work that can be long. A short job completes during the render. A long one runs in
 * slices, and until it ends the hook returns the previous result, or null. `createJob` must be memoized.
 */
export function useJobResult<Result>(createJob: () => Job<Result>): Result | null {
  const immediateResult = useMemo(() => tryCompleteJob(createJob()), [createJob]);
  const [lastResult, setLastResult] = useState<{ value: Result } | { error: unknown } | null>(
    immediateResult,
  );
  if (immediateResult && immediateResult !== lastResult) setLastResult(immediateResult);

  useEffect(() => {
    if (immediateResult) return;
    const controller = new AbortController();
    const { signal } = controller;
    runJob(createJob(), { signal }).then(
      (value) => setLastResult({ value }),
      (error: unknown) => !signal.aborted && setLastResult({ error }),
    );
    return () => controller.abort();
  }, [createJob, immediateResult]);

  const result = immediateResult ?? lastResult;
  if (result && 'error' in result) throw result.error;
  return result ? result.value : null;
}
