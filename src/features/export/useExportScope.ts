import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { applyStaleness } from '@/application/dependencies/staleness';
import { readCalculationsWithResults } from '@/application/readRecords';
import { AS_STAKED_ID } from '@/application/stakeout/asStakedDerivation';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useCalculations, useRecords, useStore } from '@/features/data';
import { useProjectGeometry } from '@/features/map/useMapScene';
import { listSelectedPoints, useSelectionStore } from '@/features/points/selection';
import { useLoadedStaleness } from '@/features/updates/useStaleness';

import { type ExportScope, listInputPoints } from './exportItems';

export interface LoadedScope {
  scope: ExportScope;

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
  const store = useStore();
  const staleness = useLoadedStaleness();
  const geometry = useProjectGeometry().data;
  const calculations = useQuery({
    queryKey: ['calculations', projectId, 'withResults'],
    queryFn: () => readCalculationsWithResults(store, projectId),
  }).data;
  const hasPegs = Boolean(useRecords(projectId, 'stakedPegs').data?.length);
  const setupCount = useRecords(projectId, 'setups').data?.length ?? 0;
  const isSelection = points === 'selection';
  return useMemo(() => {
    if (!staleness || !geometry || !calculations || !summaries) return null;
    const pointList = geometry.points;
    const currentCalculations = calculations.filter(({ id }) => !staleness.calculationIds.has(id));
    const calculation = currentCalculations.find(({ id }) => id === calculationId) ?? null;
    const routePoints = calculation ? listInputPoints(calculation, pointList) : pointList.all;
    const chosenPoints = isSelection ? listSelectedPoints(selection, pointList) : routePoints;
    const scope: ExportScope = {
      points: chosenPoints,
      isSelection,
      geometry,
      calculation,
      currentCalculations,
      summaries: summaries.map((summary) => applyStaleness(summary, staleness)),
      noteCount,
      setupCount,
      hasAsStakedReport: hasPegs && !staleness.calculationIds.has(AS_STAKED_ID),
    };
    return { scope, isCalculationUnavailable: Boolean(calculationId) && !calculation };
  }, [
    staleness,
    geometry,
    calculations,
    summaries,
    selection,
    isSelection,
    calculationId,
    noteCount,
    setupCount,
    hasPegs,
  ]);
}
