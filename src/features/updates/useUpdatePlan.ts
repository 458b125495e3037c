import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { readLinkedDatasets } from '@/application/readRecords';
import type { ProjectState } from '@/calculators/propagation/dependencyGraph';
import { planUpdate, type UpdatePlan } from '@/calculators/propagation/planUpdate';
import { JobCancelledError, runJob } from '@/core/job';
import { useStore } from '@/features/data';

/** Plans in slices, again whenever `state` changes. Leaving the screen cancels the work. */
export function useUpdatePlan(state: ProjectState | null): {
  plan: UpdatePlan | null;
  progress: number;
} {
  const store = useStore();
  const { showBoundary } = useErrorBoundary();
  const [planned, setPlanned] = useState<{ state: ProjectState; plan: UpdatePlan }>();
  const [progress, onProgress] = useState(0);
  useEffect(() => {
    if (!state) return undefined;
    const controller = new AbortController();
    readLinkedDatasets(
      store,
      state.calculations.map(({ draft }) => draft),
    )
      .then((linkedDatasets) =>
        runJob(planUpdate({ ...state, linkedDatasets, time: Date.now() }), {
          signal: controller.signal,
          onProgress,
        }),
      )
      .then(
        (plan) => setPlanned({ state, plan }),
        (error: unknown) => error instanceof JobCancelledError || showBoundary(error),
      );
    return () => controller.abort();
  }, [store, state, showBoundary]);
  return { plan: planned?.state === state ? planned.plan : null, progress };
}
