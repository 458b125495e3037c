import { useMemo } from 'react';

import {
  buildDependencyGraph,
  findStaleness,
  type Staleness,
} from '@/calculators/propagation/dependencyGraph';
import type { CalculationSummary } from '@/model/calculation';

import { useProjectState } from './useProjectState';

const NO_STALENESS: Staleness = { staleIds: new Set(), laggingPointIds: new Set() };

export function useStaleness(isEnabled = true): Staleness {
  const state = useProjectState(isEnabled);
  return useMemo(
    () => (state ? findStaleness(buildDependencyGraph(state)) : NO_STALENESS),
    [state],
  );
}

/** `calculation` with its derived staleness included in `status`. */
export function applyStaleness<Item extends CalculationSummary>(
  calculation: Item,
  staleIds: Staleness['staleIds'],
): Item {
  return staleIds.has(calculation.id) ? { ...calculation, status: 'stale' } : calculation;
}
