import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createCheckpoint } from '@/core/progress';
import {
  buildDeleteOperation,
  buildRowOperation,
  type DatabaseDefinition,
  type Operation,
} from '@/storage/database/connection';
import { StorageFullError, StorageUnavailableError } from '@/storage/errors';

import { appendToJournal, clearJournal, type DeletedRow, replayJournal } from './deletionJournal';
import { CheckedPersistenceAdapter, type Loki, saveDatabase } from './lokiPersistence';
import { assertPageNotRestored } from './restoredPage';

type ResultCallback = Parameters<DatabaseAdapter['batch']>[1];

const OPERATIONS_PER_SLICE = 50;

/** Returns null unless every operation is a deletion. */
function listDeletedRows(loki: Loki, operations: Operation[]): DeletedRow[] | null {
  const deletedRows: DeletedRow[] = [];
  for (const [type, table, target] of operations) {
    if (type !== 'destroyPermanently') return null;
    const row = loki.getCollection(table).by('id', target);
    if (row) deletedRows.push({ table, id: row.id, $loki: row.$loki });
  }
  return deletedRows;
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

async function saveBatch(loki: Loki, deletedRows: DeletedRow[] | null): Promise<void> {
  try {
    await saveDatabase(loki);
    clearJournal(loki);
  } catch (error) {
    if (!(error instanceof StorageFullError) || !deletedRows) throw error;
    await appendToJournal(loki, deletedRows);
  }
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
    assertPageNotRestored();
    const buildRollback = prepareRollback(loki, operations);
    const deletedRows = listDeletedRows(loki, operations);
    try {
      await this.runMemoryBatch(operations);
      await saveBatch(loki, deletedRows);
    } catch (error) {
      await this.runMemoryBatch(buildRollback());
      throw error;
    }
  }

  /** In slices, because LokiJS scans its indices for each deleted row. */
  private async runMemoryBatch(operations: Operation[]): Promise<void> {
    const passCheckpoint = createCheckpoint();
    for (let start = 0; start < operations.length; start += OPERATIONS_PER_SLICE) {
      await passCheckpoint();
      await this.applyOperations(operations.slice(start, start + OPERATIONS_PER_SLICE));
    }
  }

  private applyOperations(operations: Operation[]): Promise<void> {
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
  replayJournal(await adapter.getLoki());
  return adapter;
}
