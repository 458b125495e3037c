import { completeJob } from '@/core/job';
import type { RecordChanges } from '@/model/changeSet';
import type { Dataset, DatasetSummary } from '@/model/dataset';

import { skipUnreadable } from '../errors';
import { validateRecord } from '../records/recordCodec';
import type { WritePlan } from '../records/writePlan';
import {
  planPageDeletion,
  planPageWrites,
  readLineDirectory,
  readPagedLinework,
} from './linePageRepository';
import {
  compareByCreation,
  indexChanges,
  invertUpdates,
  type PlannedChanges,
  type ReadContext,
} from './repository';

export function listDatasets(
  { cache, reader }: ReadContext,
  projectId: string,
): Promise<DatasetSummary[]> {
  return cache.readValue(['datasets', projectId], async () =>
    (await reader.listRecords('datasets', projectId)).sort(compareByCreation),
  );
}

export function readDataset({ cache, reader }: ReadContext, id: string): Promise<Dataset | null> {
  return cache.readValue<Dataset | null>(['dataset', id], async () => {
    const summary = await reader.findRecord('datasets', id);
    if (!summary) return null;
    const content = summary.kind === 'linework' ? await readPagedLinework(reader, summary) : null;
    if (content) return { ...summary, kind: 'linework', content };
    const payload = await reader.requireRecord('dataset_payloads', id, summary.projectId);
    return { ...summary, ...payload };
  });
}

/** An unreadable dataset can be deleted, with no inverse, but cannot be replaced. */
export async function planDatasetChanges(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
  changes: RecordChanges<Dataset>,
): Promise<PlannedChanges<Dataset>> {
  const updates = indexChanges(projectId, changes);
  const summaries = (await listDatasets(context, projectId)).filter(({ id }) => !updates.has(id));
  const replacedDatasets: Dataset[] = [];
  for (const [id, dataset] of updates) {
    const readPromise = readDataset(context, id);
    const previous = await (dataset ? readPromise : skipUnreadable(readPromise));
    if (previous) replacedDatasets.push(previous);
    if (dataset) {
      const summary = completeJob(validateRecord('datasets', dataset));
      summaries.push(summary);
      plan.putRecord('datasets', summary, summary);
      const hasPages = await skipUnreadable(readLineDirectory(context, id));
      if (dataset.content !== previous?.content || !hasPages) {
        await planPageDeletion(context, plan, summary);
        await planPageWrites(plan, dataset);
        // The pages of linework are its only copy.
        if (dataset.kind === 'linework') plan.deleteRecord('dataset_payloads', summary);
        else plan.putRecord('dataset_payloads', summary, dataset);
      }
    } else {
      plan.deleteRecord('datasets', { id, projectId });
      plan.deleteRecord('dataset_payloads', { id, projectId });
      await planPageDeletion(context, plan, { id, projectId });
    }
    plan.setReadResult(['dataset', id], dataset);
  }
  plan.setReadResult(['datasets', projectId], summaries.sort(compareByCreation));
  return { inverse: invertUpdates(updates, replacedDatasets), recordCount: summaries.length };
}
