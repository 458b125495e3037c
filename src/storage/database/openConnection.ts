import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { NewerDatabaseError } from '../errors';
import {
  type AdapterOpener,
  buildRowOperation,
  Connection,
  type DatabaseDefinition,
} from './connection';

/** The `id` of each row is a schema version that has opened the main database. */
const VERSION_TABLE = 'schema_versions';

/** This schema must never change: every past and future build opens it without a migration. */
const VERSION_SCHEMA = appSchema({
  version: 1,
  tables: [tableSchema({ name: VERSION_TABLE, columns: [] })],
});

/**
 * WatermelonDB erases a database that is newer than the schema or that no migration reaches, and
 * cannot report a version without opening the database. A second database therefore records the
 * version first, and this function rejects in both cases before the main one is opened.
 */
export async function openConnection(
  openAdapter: AdapterOpener,
  definition: DatabaseDefinition,
): Promise<Connection> {
  const { version } = definition.schema;
  const { minVersion, maxVersion } = definition.migrations;
  if (minVersion !== 1 || maxVersion !== version) {
    throw new Error(
      `migrations cover versions ${minVersion} to ${maxVersion}, not 1 to ${version}`,
    );
  }

  const versionConnection = new Connection(
    await openAdapter({
      name: `${definition.name}-version`,
      schema: VERSION_SCHEMA,
      migrations: schemaMigrations({ migrations: [] }),
    }),
  );
  const versionRows = await versionConnection.fetchAll<{ id: string }>(VERSION_TABLE);
  const storedVersion = Math.max(0, ...versionRows.map((row) => Number(row.id)));
  if (storedVersion > version) throw new NewerDatabaseError(storedVersion, version);
  if (storedVersion < version) {
    await versionConnection.runBatch([
      buildRowOperation('create', VERSION_TABLE, { id: String(version) }),
    ]);
  }
  return new Connection(await openAdapter(definition));
}
