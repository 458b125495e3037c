import { indexUpdates, type RecordChanges } from '@/model/changeSet';

import { InvalidRecordError } from '../errors';
import type { ReadCache } from '../readCache';
import type { RecordReader } from '../records/recordReader';
import type { RecordAddress } from '../records/writePlan';

export interface ReadContext {
  cache: ReadCache;
  reader: RecordReader;
}

export interface PlannedChanges<Item> {
  inverse: RecordChanges<Item>;
  /** The number of readable records that the project has after the changes. */
  recordCount: number;
}

/** Like `indexUpdates`, but throws for a record of another project. */
export function indexChanges<Item extends RecordAddress>(
  projectId: string,
  changes: RecordChanges<Item>,
): Map<string, Item | null> {
  for (const item of changes.put ?? []) {
    if (item.projectId !== projectId) {
      throw new InvalidRecordError(
        `Record "${item.id}" has projectId "${item.projectId}", not "${projectId}"`,
      );
    }
  }
  return indexUpdates(changes);
}

/** `previousItems` are the records that `updates` replaces or deletes. */
export function invertUpdates<Item extends RecordAddress>(
  updates: ReadonlyMap<string, Item | null>,
  previousItems: readonly Item[],
): RecordChanges<Item> {
  const previousIds = new Set(previousItems.map((item) => item.id));
  const removeIds = [...updates.keys()].filter((id) => updates.get(id) && !previousIds.has(id));
  return { put: previousItems, removeIds };
}

function compareIds(first: { id: string }, second: { id: string }): number {
  return first.id < second.id ? -1 : 1;
}

/** Most recently updated first. Ties have the same order in every session. */
export function compareByUpdate<Item extends { id: string; createdAt: number; updatedAt: number }>(
  first: Item,
  second: Item,
): number {
  return (
    second.updatedAt - first.updatedAt ||
    second.createdAt - first.createdAt ||
    compareIds(first, second)
  );
}

/** Oldest first. */
export function compareByCreation<Item extends { id: string; createdAt: number }>(
  first: Item,
  second: Item,
): number {
  return first.createdAt - second.createdAt || compareIds(first, second);
}
