import { type ChangeSet, indexUpdates, type RecordChanges } from '@/model/changeSet';
import {
  COLLECTION_NAMES,
  type CollectionItem,
  type CollectionName,
  type RecordPage,
} from '@/model/collections';
import { getDatasetPayload } from '@/model/dataset';
import {
  type DeletedRecords,
  DELETION_RETENTION_DAYS,
  type DeletionSummary,
} from '@/model/deletion';
import { createId } from '@/model/id';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

const MAX_SUMMARY_NAME_COUNT = 5;
/** Removing only these records makes no entry in Recently deleted. */
const AUXILIARY_COLLECTIONS: readonly CollectionName[] = [
  'outputSets',
  'deletedOutputs',
  'lineEdits',
  'traverses',
  'acceptedNetworks',
  'mergeBaselines',
];
const RETENTION_MS = DELETION_RETENTION_DAYS * 24 * 60 * 60 * 1000;

function listRemovedIds<Item extends { id: string }>(
  changes: RecordChanges<Item> | undefined,
): { id: string }[] {
  if (!changes?.removeIds?.length) return [];
  return [...indexUpdates(changes)].flatMap(([id, item]) => (item ? [] : { id }));
}

/** In the order of `listItems`, which is not called when nothing is removed. */
async function listRemovedItems<Item extends { id: string }>(
  changes: RecordChanges<Item> | undefined,
  listItems: () => Promise<readonly Item[]>,
): Promise<Item[]> {
  const ids = new Set(listRemovedIds(changes).map(({ id }) => id));
  return ids.size > 0 ? (await listItems()).filter(({ id }) => ids.has(id)) : [];
}

async function readDeletedRecords(
  reader: ProjectReader,
  projectId: string,
  changes: ChangeSet,
): Promise<DeletedRecords> {
  const datasets = await readRecords(listRemovedIds(changes.datasets), reader.getDataset);
  const recordPages: RecordPage[] = [];
  for (const collection of COLLECTION_NAMES) {
    const items = await listRemovedItems<CollectionItem>(changes.records?.[collection], () =>
      reader.listRecords(projectId, collection),
    );
    if (items.length > 0) recordPages.push({ collection, items });
  }
  return {
    calculations: await readRecords(listRemovedIds(changes.calculations), reader.getCalculation),
    notes: await listRemovedItems(changes.notes, () => reader.listNotes(projectId)),
    points: await listRemovedItems(
      changes.points,
      async () => (await reader.getPoints(projectId)).all,
    ),
    datasets: datasets.map((dataset) => ({
      summary: dataset,
      payload: getDatasetPayload(dataset),
    })),
    recordPages,
  };
}

/** Adds whatever `changes` deletes to Recently deleted, and drops the entries that have expired. */
export async function recordDeletion(
  reader: ProjectReader,
  projectId: string,
  changes: ChangeSet,
): Promise<ChangeSet> {
  const contents = await readDeletedRecords(reader, projectId, changes);
  const points = await reader.getPoints(projectId);
  const namesByKind: [DeletionSummary['kind'], string[]][] = [
    ['calculation', contents.calculations.map(({ title }) => title)],
    ['note', contents.notes.map(({ title }) => title)],
    ['point', contents.points.map(({ name }) => name)],
    // A computed dataset returns only with its calculation.
    [
      'dataset',
      contents.datasets.flatMap(({ summary }) => (summary.calculationId ? [] : summary.name)),
    ],
    [
      'photo',
      contents.recordPages.flatMap(({ items }) =>
        items.flatMap((item) =>
          'caption' in item
            ? item.caption || (points.findById(item.pointId ?? '')?.name ?? '')
            : [],
        ),
      ),
    ],
    [
      'record',
      contents.recordPages.flatMap(({ collection, items }) =>
        AUXILIARY_COLLECTIONS.includes(collection) ? [] : items.map(() => ''),
      ),
    ],
  ];
  const [kind, names] = namesByKind.find(([, list]) => list.length > 0) ?? [];
  if (!kind || !names) return changes;
  const summaries = await reader.listDeletions(projectId);
  const time = Date.now();
  // `planRestoredOrder` needs the order of deletions, even of two in one millisecond.
  const createdAt = Math.max(time, (summaries.at(0)?.createdAt ?? 0) + 1);
  const deletion = {
    id: createId(),
    projectId,
    createdAt,
    kind,
    count: names.length,
    names: names.slice(0, MAX_SUMMARY_NAME_COUNT),
    contents,
  };
  const expiredIds = summaries
    .filter((summary) => time - summary.createdAt > RETENTION_MS)
    .map(({ id }) => id);
  const { put = [], removeIds = [] } = changes.deletions ?? {};
  return {
    ...changes,
    deletions: { put: [...put, deletion], removeIds: [...removeIds, ...expiredIds] },
  };
}
