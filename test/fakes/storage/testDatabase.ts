import logger from '@nozbe/watermelondb/utils/common/logger';

import { createId } from '@/model/id';
import { openSqliteAdapter } from '@/platform/phone/storage/sqliteAdapter';
import type { AdapterOpener, Operation } from '@/storage/database/connection';
import { openConnection } from '@/storage/database/openConnection';
import { SURVEY_DATABASE } from '@/storage/database/schema';
import { openStore } from '@/storage/openStore';

import { createMemoryBlobStore } from './memoryBlobStore';

logger.silence();

/** The phone's adapter on real SQLite, through WatermelonDB's better-sqlite3 driver. */
export class TestDatabase {
  /** While true, every batch and blob write fails as on a full disk. */
  isFull = false;
  /** Called before each batch. The batch fails if it throws. */
  onBatch: (operations: Operation[]) => void = () => {};
  readonly blobStore = createMemoryBlobStore(() => {
    if (this.isFull) throw new Error('ENOSPC (No space left on device)');
  });
  private readonly id = createId();

  /** Without `directory`, the database is in memory. */
  constructor(private readonly directory?: string) {}

  readonly openAdapter: AdapterOpener = async (definition) => {
    const name = this.directory
      ? `${this.directory}/${definition.name}.db`
      : `file:${this.id}-${definition.name}?mode=memory&cache=shared`;
    const adapter = await openSqliteAdapter({ ...definition, name });
    const runBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) => {
      try {
        if (this.isFull) throw new Error('database or disk is full');
        this.onBatch(operations);
      } catch (error) {
        return callback({ error: error as Error });
      }
      runBatch(operations, callback);
    };
    return adapter;
  };

  /** Each call opens a new store with an empty cache, as a restart of the app does. */
  openStore() {
    return openStore(this.openAdapter);
  }

  openConnection() {
    return openConnection(this.openAdapter, SURVEY_DATABASE);
  }
}
