import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import {
  buildDependencyGraph,
  findStaleness,
  type Staleness,
} from '@/calculators/propagation/dependencyGraph';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useCalculations } from '@/features/data';
import { listSelectedPoints, useSelectionStore } from '@/features/points/selection';
import { useProjectState } from '@/features/updates/useProjectState';
import { applyStaleness } from '@/features/updates/useStaleness';

import { type ExportScope, listInputPoints } from './exportItems';

export interface LoadedScope {
  scope: ExportScope;
  staleness: Staleness;
  /** The route names a calculation that is missing, a draft or stale. */
  isCalculationUnavailable: boolean;
}

/** Null until staleness is known, so that a stale result is never offered. */
export function useExportScope(): LoadedScope | null {
  const { points, calculationId } = useLocalSearchParams<{
    points?: string;
    calculationId?: string;
  }>();
  const { id: projectId, noteCount } = useCurrentProject();
  const selection = useSelectionStore((store) => store.selection);
  const summaries = useCalculations(projectId).data;
  const state = useProjectState();
  const isSelection = points === 'selection';
  return useMemo(() => {
    if (!state || !summaries) return null;
    const graph = buildDependencyGraph(state);
    const staleness = findStaleness(graph);
    const currentCalculations = state.calculations.filter(
      ({ id, status }) => status === 'computed' && !staleness.staleIds.has(id),
    );
    const calculation = currentCalculations.find(({ id }) => id === calculationId) ?? null;
    const node = calculation && graph.get(calculation.id);
    const routePoints = node ? listInputPoints(node, state.points) : state.points.all;
    const scope: ExportScope = {
      points: isSelection ? listSelectedPoints(selection, state.points) : routePoints,
      isSelection,
      projectPoints: state.points.all,
      calculation,
      currentCalculations,
      summaries: summaries.map((summary) => applyStaleness(summary, staleness.staleIds)),
      datasets: state.datasets,
      noteCount,
    };
    return { scope, staleness, isCalculationUnavailable: Boolean(calculationId) && !calculation };
  }, [state, summaries, selection, isSelection, calculationId, noteCount]);
}
