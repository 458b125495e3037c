import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyStaleness } from '@/application/dependencies/staleness';
import { readCalculationsWithResults, readRecords } from '@/application/readRecords';
import { type Job, runJob } from '@/core/job';
import { computeBounds } from '@/domain/geometry/plane';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints, useStore } from '@/features/data';
import { useStaleness } from '@/features/updates/useStaleness';
import { isPlotted } from '@/model/point';

import { useHiddenLayerIds } from './layerVisibility';
import { buildCalculationLayers, buildDatasetLayers } from './scene/buildLayers';
import type { PlanLayer } from './scene/planLayer';
import type { PlanScene } from './scene/planScene';
import { createPointTree } from './scene/pointTree';

async function buildAllLayers<Item>(
  records: Item[],
  buildLayers: (record: Item) => Job<PlanLayer[]>,
  signal: AbortSignal,
): Promise<PlanLayer[]> {
  const layers: PlanLayer[][] = [];
  for (const record of records) layers.push(await runJob(buildLayers(record), { signal }));
  return layers.flat();
}

/** `scene` is null until the current project's points, figures and datasets have loaded. */
export function usePlanScene(): { scene: PlanScene | null; error: Error | null } {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const format = useDisplayFormat();
  const hiddenIds = useHiddenLayerIds(projectId);
  const points = usePoints(projectId);
  const staleness = useStaleness();
  const [staleCalculationIds, staleDatasetIds] = [
    [...staleness.calculationIds],
    [...staleness.datasetIds],
  ];
  const figures = useQuery({
    queryKey: ['calculations', projectId, 'planLayers', format, staleCalculationIds],
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) => {
      return buildAllLayers(
        await readCalculationsWithResults(store, projectId),
        (calculation) => buildCalculationLayers(applyStaleness(calculation, staleness), format),
        signal,
      );
    },
  });
  const datasets = useQuery({
    queryKey: ['datasets', projectId, 'planLayers', format, staleDatasetIds],
    placeholderData: keepPreviousData,
    queryFn: async ({ signal }) =>
      buildAllLayers(
        await readRecords(await store.listDatasets(projectId), store.getDataset),
        (dataset) => buildDatasetLayers(dataset, format, staleDatasetIds.includes(dataset.id)),
        signal,
      ),
  });
  const pointIndex = useMemo(() => {
    const plotted = points.data?.all.filter(isPlotted);
    return plotted && { pointTree: createPointTree(plotted), pointBounds: computeBounds(plotted) };
  }, [points.data]);
  const scene = useMemo(() => {
    if (!pointIndex || !figures.data || !datasets.data) return null;
    return { ...pointIndex, layers: [...figures.data, ...datasets.data], hiddenIds };
  }, [pointIndex, figures.data, datasets.data, hiddenIds]);
  return { scene, error: points.error ?? figures.error ?? datasets.error };
}
