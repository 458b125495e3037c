import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import { requireValue } from '@/core/outcome';
import { mapWithProgress } from '@/core/progress';
import type { Calculation } from '@/model/calculation';
import type { Dataset } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import type { ProjectSummary } from '@/model/project';
import { skipUnreadable } from '@/storage/errors';
import type { Store } from '@/storage/store';

/** For a project that must exist, as it does inside one of its writes. */
export async function readProject(
  store: Pick<Store, 'getProject'>,
  projectId: string,
): Promise<ProjectSummary> {
  return requireValue(await store.getProject(projectId), 'project');
}

/** Omits a record that is missing or unreadable; the store reports the latter. */
export async function readRecords<Item>(
  summaries: readonly { id: string }[],
  readRecord: (id: string) => Promise<Item | null>,
): Promise<Item[]> {
  const records = await Promise.all(summaries.map(({ id }) => skipUnreadable(readRecord(id))));
  return records.filter((record) => record !== null);
}

/** Every readable calculation that is computed or stale. */
export async function readCalculationsWithResults(
  store: Store,
  projectId: string,
): Promise<Calculation[]> {
  const summaries = await store.listCalculations(projectId);
  const calculations = await mapWithProgress(
    summaries.filter(({ status }) => status !== 'draft'),
    {},
    ({ id }) => skipUnreadable(store.getCalculation(id)),
  );
  return calculations.filter((calculation) => calculation !== null);
}

export async function readLinkedDatasets(
  store: Pick<Store, 'getDataset'>,
  drafts: Draft[],
): Promise<Map<string, Dataset>> {
  const datasets = new Map<string, Dataset>();
  for (const datasetId of new Set(drafts.flatMap(listLinkedDatasetIds))) {
    const dataset = await store.getDataset(datasetId);
    if (dataset) datasets.set(datasetId, dataset);
  }
  return datasets;
}
