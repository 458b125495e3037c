import { openDB } from 'idb';

import type { Loki, LokiRow } from './lokiPersistence';

// LokiJS saves a deletion by rewriting chunks of rows, which a full IndexedDB refuses. Such a
// deletion is recorded in localStorage, which has a quota of its own, until a save succeeds.

export type DeletedRow = LokiRow & { table: string };

const OBJECT_STORE_NAME = 'LokiIncrementalData';

function getJournalKey(loki: Loki): string {
  return `${loki.filename}-deleted-rows`;
}

function readJournal(loki: Loki): DeletedRow[] {
  return JSON.parse(localStorage.getItem(getJournalKey(loki)) ?? '[]');
}

/** The IndexedDB keys of the chunks that held `deletedRows` and hold no other row. */
function listEmptyChunkKeys(loki: Loki, deletedRows: readonly DeletedRow[]): string[] {
  const getChunkKey = (table: string, { $loki }: LokiRow): string =>
    `${table}.chunk.${Math.floor($loki / loki.persistenceAdapter.chunkSize)}`;
  const keys = new Set(deletedRows.map((row) => getChunkKey(row.table, row)));
  for (const table of new Set(deletedRows.map((row) => row.table))) {
    for (const row of loki.getCollection(table).data) keys.delete(getChunkKey(table, row));
  }
  return [...keys];
}

/** Records rows that are gone from memory, and frees space in a transaction that only deletes. */
export async function appendToJournal(loki: Loki, deletedRows: DeletedRow[]): Promise<void> {
  localStorage.setItem(getJournalKey(loki), JSON.stringify(readJournal(loki).concat(deletedRows)));
  try {
    const database = await openDB(loki.filename);
    const { store, done } = database.transaction(OBJECT_STORE_NAME, 'readwrite');
    database.close();
    const keys = listEmptyChunkKeys(loki, deletedRows);
    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  } catch (error) {
    // The journal has made the deletion durable, so it must not be reported as failed.
    console.warn('Deleting the empty chunks failed', error);
  }
}

/** Call after loading the database. */
export function replayJournal(loki: Loki): void {
  // A stored index holds row positions, which a deleted chunk has shifted.
  for (const collection of loki.collections) {
    collection.checkAllIndexes({ randomSampling: true, repair: true });
  }
  for (const { table, id, $loki } of readJournal(loki)) {
    const row = loki.getCollection(table).by('id', id);
    // `remove` with an array fails silently on a collection that was loaded from IndexedDB.
    if (row?.$loki === $loki) loki.getCollection(table).remove(row);
  }
}

/** Call after a successful save, which includes every deletion. */
export function clearJournal(loki: Loki): void {
  localStorage.removeItem(getJournalKey(loki));
}
