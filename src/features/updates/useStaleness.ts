import { useMemo } from 'react';

import {
  buildDependencyGraph,
  findStaleness,
  type Staleness,
} from '@/calculators/propagation/dependencyGraph';

import { useProjectState } from './useProjectState';

const NO_STALENESS: Staleness = { staleIds: new Set(), laggingPointCount: 0 };

export function useStaleness(isEnabled = true): Staleness {
  const state = useProjectState(isEnabled);
  return useMemo(
    () => (state ? findStaleness(buildDependencyGraph(state)) : NO_STALENESS),
    [state],
  );
}
