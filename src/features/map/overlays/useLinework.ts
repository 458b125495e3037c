import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Staleness } from '@/application/dependencies/staleness';
import { readRecords } from '@/application/readRecords';
import { runJob } from '@/core/job';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { useStore } from '@/features/data';
import type { Dataset } from '@/model/dataset';
import type { Polyline } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';

import { convertLinework, type MapLinework } from './convertLinework';
import { createCollection } from './geoJson';

const NO_LINEWORK: MapLinework = { data: createCollection([]), box: null };

function listLines(dataset: Dataset): Polyline[] {
  if (dataset.kind === 'alignment') return [buildAlignmentPolyline(dataset.content)];
  return dataset.kind === 'linework' ? dataset.content.lines : [];
}

/** Linework, and alignments that are not stale. They are converted once; MapLibre then tiles them. */
export function useLinework(
  projectId: string,
  georeference: Georeference,
  staleness: Staleness | undefined,
): MapLinework {
  const store = useStore();
  const staleDatasetIds = [...(staleness?.datasetIds ?? [])];
  const { data } = useQuery({
    queryKey: ['datasets', projectId, 'mapLinework', georeference, staleDatasetIds],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const summaries = await store.listDatasets(projectId);
      const datasets = await readRecords(
        summaries.filter(({ id, kind }) => kind !== 'surface' && !staleDatasetIds.includes(id)),
        store.getDataset,
      );
      const lines = datasets.flatMap(listLines);
      if (lines.length === 0) return NO_LINEWORK;
      return runJob(convertLinework(lines, await loadProjectGrid(georeference)), { signal });
    },
  });
  return data ?? NO_LINEWORK;
}
