import { type AppSchema, Database, type DatabaseAdapter, Model, Q } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { convertStorageError } from '../errors';

export interface DatabaseDefinition {
  name: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
}

/** The adapter's `batch` must be atomic, and durable when it completes. */
export type AdapterOpener = (definition: DatabaseDefinition) => Promise<DatabaseAdapter>;

export type Operation = Parameters<DatabaseAdapter['batch']>[0][number];

export function buildRowOperation<Row extends { id: string }>(
  type: 'create' | 'update',
  table: string,
  row: Row,
): Operation {
  return [type, table, { ...row, _status: 'created', _changed: '' }];
}

export function buildDeleteOperation(table: string, id: string): Operation {
  return ['destroyPermanently', table, id];
}

/**
 * Reads and writes raw rows. It creates no `Model` instance, because the model cache keeps the
 * values of a failed write and makes large fetches quadratic on Android.
 */
export class Connection {
  private readonly database: Database;

  constructor(adapter: DatabaseAdapter) {
    const modelClasses = Object.keys(adapter.schema.tables).map(
      (tableName) =>
        class extends Model {
          static override table = tableName;
        },
    );
    this.database = new Database({ adapter, modelClasses });
  }

  fetchAll<Row>(table: string): Promise<Row[]> {
    return this.database.get(table).query().unsafeFetchRaw();
  }

  fetchByProject<Row>(table: string, projectId: string): Promise<Row[]> {
    return this.database.get(table).query(Q.where('project_id', projectId)).unsafeFetchRaw();
  }

  /** Excludes `startId` and `endId`. */
  fetchIdRange<Row>(
    table: string,
    projectId: string,
    startId: string,
    endId: string,
  ): Promise<Row[]> {
    return this.database
      .get(table)
      .query(
        Q.where('project_id', projectId),
        Q.where('id', Q.gt(startId)),
        Q.where('id', Q.lt(endId)),
      )
      .unsafeFetchRaw();
  }

  /** The order of the rows is unspecified. */
  fetchByIds<Row>(table: string, ids: readonly string[]): Promise<Row[]> {
    return this.database
      .get(table)
      .query(Q.where('id', Q.oneOf([...ids])))
      .unsafeFetchRaw();
  }

  /** Runs `operations` in one transaction. */
  async runBatch(operations: Operation[]): Promise<void> {
    if (operations.length === 0) return;
    try {
      await this.database.adapter.batch(operations);
    } catch (error) {
      throw convertStorageError(error);
    }
  }
}
