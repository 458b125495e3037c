import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import type { Dataset } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import type { Store } from '@/storage/store';

export async function readLinkedDatasets(
  store: Store,
  drafts: Draft[],
): Promise<Map<string, Dataset>> {
  const datasets = new Map<string, Dataset>();
  for (const datasetId of new Set(drafts.flatMap(listLinkedDatasetIds))) {
    const dataset = await store.getDataset(datasetId);
    if (dataset) datasets.set(datasetId, dataset);
  }
  return datasets;
}
