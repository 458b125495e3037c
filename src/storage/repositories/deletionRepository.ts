import type { RecordChanges } from '@/model/changeSet';
import { type DeletedRecords, type Deletion, type DeletionSummary } from '@/model/deletion';

import { skipUnreadable } from '../errors';
import { deletedPositions } from '../records/pages';
import { WritePlan } from '../records/writePlan';
import { compareByCreation, indexChanges, invertUpdates, type ReadContext } from './repository';

function sortNewestFirst(summaries: readonly DeletionSummary[]): DeletionSummary[] {
  return [...summaries].sort(compareByCreation).reverse();
}

function listPagedItems({ points, recordPages }: DeletedRecords): object[] {
  return [points, ...recordPages.map(({ items }) => items)].flat();
}

export function listDeletions(
  { cache, reader }: ReadContext,
  projectId: string,
): Promise<DeletionSummary[]> {
  return cache.readValue(['deletions', projectId], async () =>
    sortNewestFirst(await reader.listRecords('deletions', projectId)),
  );
}

/** A point or measurement of the result returns to its position in the project's order when it is put. */
export function readDeletion({ cache, reader }: ReadContext, id: string): Promise<Deletion | null> {
  return cache.readValue(['deletion', id], async () => {
    const summary = await reader.findRecord('deletions', id);
    if (!summary) return null;
    const { contents, positions } = await reader.requireRecord(
      'deleted_records',
      id,
      summary.projectId,
    );
    listPagedItems(contents).forEach((item, index) => {
      const position = positions[index];
      if (position) deletedPositions.set(item, position);
    });
    return { ...summary, contents };
  });
}

/** Returns the inverse changes. A replaced deletion must hold its records in the same order. */
export async function planDeletionChanges(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
  changes: RecordChanges<Deletion>,
): Promise<RecordChanges<Deletion>> {
  const updates = indexChanges(projectId, changes);
  const summaries = (await listDeletions(context, projectId)).filter(({ id }) => !updates.has(id));
  const replacedDeletions: Deletion[] = [];
  for (const [id, deletion] of updates) {
    const previous = await skipUnreadable(readDeletion(context, id));
    if (previous) replacedDeletions.push(previous);
    if (deletion) {
      const { contents, ...summary } = deletion;
      const previousItems = listPagedItems(previous?.contents ?? contents);
      const positions = listPagedItems(contents).map(
        (item, index) =>
          deletedPositions.get(item) ?? deletedPositions.get(previousItems[index]) ?? null,
      );
      summaries.push(summary);
      plan.putRecord('deletions', summary, summary);
      plan.putRecord('deleted_records', summary, { contents, positions });
    } else {
      plan.deleteRecord('deletions', { id, projectId });
      plan.deleteRecord('deleted_records', { id, projectId });
    }
    plan.invalidateReadResult(['deletion', id]);
  }
  plan.setReadResult(['deletions', projectId], sortNewestFirst(summaries));
  return invertUpdates(updates, replacedDeletions);
}
