import { useQuery } from '@tanstack/react-query';

import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { runJob } from '@/domain/job';
import { useStore } from '@/features/data';
import type { Georeference } from '@/model/georeference';

import { convertLinework, type MapLinework } from './convertLinework';
import { createCollection } from './geoJson';

const NO_LINEWORK: MapLinework = { data: createCollection([]), box: null };

/** All imported linework of a project. It is converted once, and MapLibre then tiles it. */
export function useLinework(projectId: string, georeference: Georeference): MapLinework {
  const store = useStore();
  const { data } = useQuery({
    queryKey: ['datasets', projectId, 'mapLinework', georeference],
    async queryFn({ signal }) {
      const summaries = await store.listDatasets(projectId);
      const datasets = await Promise.all(
        summaries.filter(({ kind }) => kind === 'linework').map(({ id }) => store.getDataset(id)),
      );
      const lines = datasets.flatMap((dataset) =>
        dataset?.kind === 'linework' ? dataset.content.lines : [],
      );
      if (lines.length === 0) return NO_LINEWORK;
      return runJob(convertLinework(lines, await loadProjectGrid(georeference)), { signal });
    },
  });
  return data ?? NO_LINEWORK;
}
