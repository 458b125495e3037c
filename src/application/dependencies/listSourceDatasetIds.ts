import type { DatasetSummary } from '@/model/dataset';
import type { DependencyEntry } from '@/model/dependency';

/** The ids of the datasets that the calculations of `datasets` read. */
export function listSourceDatasetIds(
  datasets: readonly DatasetSummary[],
  entries: readonly DependencyEntry[],
): Set<string> {
  return new Set(
    entries
      .filter(({ id }) => datasets.some(({ calculationId }) => calculationId === id))
      .flatMap(({ datasetSources }) => datasetSources.map(({ datasetId }) => datasetId)),
  );
}
