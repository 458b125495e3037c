import type { StorageServices } from '@/services/storage';
import { shareStore } from '@/storage/shareStore';

import { TestDatabase } from './testDatabase';

export { TestDatabase };

/** Pass the same `database` to a second call to simulate a restart of the app. */
export function createStorageServices(
  database = new TestDatabase(),
): StorageServices & { database: TestDatabase } {
  return {
    openStore: shareStore(() => database.openStore()),
    blobStore: database.blobStore,
    database,
  };
}
