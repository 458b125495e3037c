import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseDefinition } from '@/storage/database/connection';

export async function openSqliteAdapter({
  name,
  schema,
  migrations,
}: DatabaseDefinition): Promise<DatabaseAdapter> {
  // Autolinking does not install the JSI driver on Android.
  const adapter = new SQLiteAdapter({ dbName: name, schema, migrations, jsi: false });
  await adapter.initializingPromise;
  return adapter;
}
