import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter';

import {
  buildDeleteOperation,
  buildRowOperation,
  type DatabaseDefinition,
  type Operation,
} from '@/storage/database/connection';
import { StorageUnavailableError } from '@/storage/errors';

/** The part of LokiJS's API that is used here; WatermelonDB types the instance as `any`. */
interface Loki {
  getCollection(table: string): { by(column: 'id', id: string): { id: string } | undefined };
  saveDatabase(callback: (failure?: unknown) => void): void;
}

type ResultCallback = Parameters<DatabaseAdapter['batch']>[1];

/** LokiJS passes on IndexedDB's error and abort events in place of errors. */
function convertEventToError(event: Event): Error {
  const { error } = event.target as IDBRequest | IDBTransaction;
  return new Error(`IndexedDB fired "${event.type}": ${error}`, { cause: error });
}

/** LokiJS takes an error event for an empty database, which WatermelonDB would then erase. */
class CheckedPersistenceAdapter extends IncrementalIndexedDBAdapter {
  override loadDatabase(name: string, callback: (result: unknown) => void): void {
    super.loadDatabase(name, (result) =>
      callback(result instanceof Event ? convertEventToError(result) : result),
    );
  }

  /** Deletes nothing. WatermelonDB calls it before it sets up a database that is already empty. */
  override deleteDatabase(_name: string, callback: (result: { success: boolean }) => void): void {
    callback({ success: true });
  }
}

/** Returns a function that builds the operations that restore the rows that `operations` changes. */
function prepareRollback(loki: Loki, operations: Operation[]): () => Operation[] {
  const snapshots = new Map(
    operations.map(([, table, target]) => {
      const id = typeof target === 'string' ? target : target.id;
      const row = loki.getCollection(table).by('id', id);
      // LokiJS refuses to insert a row that has a `$loki` key.
      return [`${table}/${id}`, { table, id, row: row && { ...row, $loki: undefined } }];
    }),
  );
  return () =>
    [...snapshots.values()].map(({ table, id, row }) => {
      if (!row) return buildDeleteOperation(table, id);
      const exists = loki.getCollection(table).by('id', id) !== undefined;
      return buildRowOperation(exists ? 'update' : 'create', table, row);
    });
}

/**
 * `LokiJSAdapter` completes a batch in memory and saves it later. This one completes it after the
 * IndexedDB transaction, and restores the memory if that fails. Batches must not overlap.
 */
class DurableLokiAdapter extends LokiJSAdapter {
  override batch(operations: Operation[], callback: ResultCallback): void {
    this.runDurableBatch(operations).then(
      () => callback({ value: undefined }),
      (error: Error) => callback({ error }),
    );
  }

  /** Rejects if the database could not be loaded. */
  getLoki(): Promise<Loki> {
    return new Promise((resolve, reject) => {
      this.unsafeExecute({ loki: resolve }, (result) => 'error' in result && reject(result.error));
    });
  }

  private async runDurableBatch(operations: Operation[]): Promise<void> {
    const loki = await this.getLoki();
    const buildRollback = prepareRollback(loki, operations);
    try {
      await this.runMemoryBatch(operations);
      const failure = await new Promise((resolve) => loki.saveDatabase(resolve));
      if (failure) throw failure instanceof Event ? convertEventToError(failure) : failure;
    } catch (error) {
      await this.runMemoryBatch(buildRollback());
      throw error;
    }
  }

  private runMemoryBatch(operations: Operation[]): Promise<void> {
    return new Promise((resolve, reject) => {
      super.batch(operations, (result) => ('error' in result ? reject(result.error) : resolve()));
    });
  }
}

export async function openIndexedDbAdapter({
  name,
  schema,
  migrations,
}: DatabaseDefinition): Promise<DatabaseAdapter> {
  if (!globalThis.indexedDB) throw new StorageUnavailableError('indexedDB');
  const lokiOptions = {
    // An explicit adapter also disables WatermelonDB's silent fallback to memory.
    adapter: new CheckedPersistenceAdapter(),
    autosave: false,
    throttledSaves: false,
  };
  const adapter = new DurableLokiAdapter({
    dbName: name,
    schema,
    migrations,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: lokiOptions,
  });
  await adapter.getLoki();
  return adapter;
}
