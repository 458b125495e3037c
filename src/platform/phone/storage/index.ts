import type { StorageServices } from '@/services/storage';
import { createBlobStore } from '@/storage/blobStore/blobStore';
import { openStore } from '@/storage/openStore';
import { shareStore } from '@/storage/shareStore';

import { blobBackend } from './blobBackend';
import { createDatabaseRecovery } from './databaseRecovery';
import { openSqliteAdapter } from './sqliteAdapter';

export function createStorageServices(): StorageServices {
  const { openAdapter, databaseRecovery } = createDatabaseRecovery(openSqliteAdapter);
  return {
    openStore: shareStore(() => openStore(openAdapter)),
    blobStore: createBlobStore(blobBackend),
    databaseRecovery,
  };
}
