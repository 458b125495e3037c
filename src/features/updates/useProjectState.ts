import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { readCalculationsWithResults } from '@/application/readRecords';
import type { ProjectState } from '@/calculators/propagation/dependencyGraph';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { useDatasets, usePoints, useStore } from '@/features/data';

/** The project's points, datasets and settings as calculations see them; null while they load. */
export function useProjectInputs(): Omit<ProjectState, 'calculations'> | null {
  const { id: projectId, georeference, tolerances } = useCurrentProject();
  const points = usePoints(projectId).data;
  const datasets = useDatasets(projectId).data;
  const getCombinedFactor = useProjectGrid(georeference)?.getCombinedFactor;
  return useMemo(
    () =>
      points && datasets && getCombinedFactor
        ? { points, datasets, context: { tolerances, getCombinedFactor } }
        : null,
    [points, datasets, tolerances, getCombinedFactor],
  );
}

/** Null while loading, while the screen is covered by another, and unless `isEnabled`. */
export function useProjectState(isEnabled = true): ProjectState | null {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const inputs = useProjectInputs();
  const enabled = useIsFocused() && isEnabled;
  const { data: calculations, isStale } = useQuery({
    queryKey: ['calculations', projectId, 'withResults'],
    queryFn: () => readCalculationsWithResults(store, projectId),
    enabled,
  });
  return useMemo(
    () => (enabled && !isStale && inputs && calculations ? { ...inputs, calculations } : null),
    [enabled, isStale, inputs, calculations],
  );
}
