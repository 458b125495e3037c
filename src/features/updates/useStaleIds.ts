import { useDeferredValue, useMemo, useState } from 'react';

import {
  buildDependencyGraph,
  findStaleness,
  type ProjectState,
} from '@/calculators/propagation/dependencyGraph';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useCalculations } from '@/features/data';

import { useProjectState } from './useProjectState';

export interface StaleIds {
  /** Calculations whose links or context have changed. An edited one has the status `stale`. */
  calculationIds: string[];
  /** Alignments and surfaces whose calculation is stale for either reason. */
  datasetIds: string[];
}

function listStaleIds(state: ProjectState): StaleIds {
  const graph = buildDependencyGraph(state);
  const { staleIds } = findStaleness(graph);
  const staleDatasets = state.datasets.filter(
    ({ calculationId: id }) => id !== null && (staleIds.has(id) || graph.get(id)?.isEdited),
  );
  return { calculationIds: [...staleIds], datasetIds: staleDatasets.map(({ id }) => id) };
}

/**
 * Staleness for drawings, which are costly to rebuild: the result keeps its value during a reload,
 * and its identity while unchanged. It is null until a calculation has been examined.
 */
export function useStaleIds(): StaleIds | null {
  const hasCalculations = Boolean(useCalculations(useCurrentProject().id).data?.length);
  // Deferred, so that a capture is painted before every point is read again.
  const state = useDeferredValue(useProjectState(hasCalculations));
  const latestIds = useMemo(() => state && listStaleIds(state), [state]);
  const [staleIds, setStaleIds] = useState(latestIds);
  if (latestIds && JSON.stringify(latestIds) !== JSON.stringify(staleIds)) setStaleIds(latestIds);
  return staleIds;
}
