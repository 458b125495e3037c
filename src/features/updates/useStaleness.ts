import { readStaleness } from '@/application/dependencies/readDependencies';
import type { Staleness } from '@/application/dependencies/staleness';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useDerivedQuery } from '@/features/data';

const NO_STALENESS: Staleness = {
  calculationIds: new Set(),
  pointIds: new Set(),
  datasetIds: new Set(),
  pendingIds: new Set(),
};

/** Undefined while it first loads. The value keeps its identity while it is unchanged. */
export function useLoadedStaleness(): Staleness | undefined {
  return useDerivedQuery(useCurrentProject().id, 'staleness', readStaleness).data;
}

/** For marks in lists. Anything that measures, stakes or exports calls `useEnsureCurrent`. */
export function useStaleness(): Staleness {
  return useLoadedStaleness() ?? NO_STALENESS;
}
