import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';

import { convertStorageError, StorageFullError } from '@/storage/errors';

export interface LokiRow {
  id: string;
  /** Unique in its table, and never reused. */
  $loki: number;
}

export interface LokiCollection {
  data: LokiRow[];
  by(column: 'id', id: string): LokiRow | undefined;
  remove(row: LokiRow): void;
  checkAllIndexes(options: { randomSampling: boolean; repair: boolean }): void;
}

/** The part of LokiJS's API that is used here; WatermelonDB types the instance as `any`. */
export interface Loki {
  filename: string;
  collections: LokiCollection[];
  persistenceAdapter: CheckedPersistenceAdapter;
  getCollection(table: string): LokiCollection;
  saveDatabase(callback: (failure?: unknown) => void): void;
}

/** LokiJS passes on IndexedDB's error and abort events in place of errors. */
function convertEventToError(result: unknown): unknown {
  if (!(result instanceof Event)) return result;
  const { error } = result.target as IDBRequest | IDBTransaction;
  return new Error(`IndexedDB fired "${result.type}": ${error}`, { cause: error });
}

/** LokiJS takes an error event for an empty database, which WatermelonDB would then erase. */
export class CheckedPersistenceAdapter extends IncrementalIndexedDBAdapter {
  override loadDatabase(name: string, callback: (result: unknown) => void): void {
    super.loadDatabase(name, (result) => callback(convertEventToError(result)));
  }

  /** Deletes nothing. WatermelonDB calls it before it sets up a database that is already empty. */
  override deleteDatabase(_name: string, callback?: (result: { success: boolean }) => void): void {
    callback?.({ success: true });
  }

  /** The next save opens another connection. */
  closeConnection(): void {
    this.idb?.close();
    this.idb = null;
  }
}

async function runSaveTransaction(loki: Loki): Promise<void> {
  const failure = await new Promise((resolve) => loki.saveDatabase(resolve));
  if (failure) throw convertStorageError(convertEventToError(failure));
}

/**
 * LokiJS keeps a connection that the browser has closed, as iOS does in the background, so a failed
 * save is repeated on a new one. LokiJS writes every row if the stored database has vanished.
 */
export async function saveDatabase(loki: Loki): Promise<void> {
  try {
    await runSaveTransaction(loki);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    loki.persistenceAdapter.closeConnection();
    await runSaveTransaction(loki);
  }
}
