import type { StorageServices } from '@/services/storage';
import { createBlobStore } from '@/storage/blobStore/blobStore';
import { openStore } from '@/storage/openStore';
import { shareStore } from '@/storage/shareStore';

import { blobBackend } from './blobBackend';
import { openSqliteAdapter } from './sqliteAdapter';

export function createStorageServices(): StorageServices {
  return {
    openStore: shareStore(() => openStore(openSqliteAdapter)),
    blobStore: createBlobStore(blobBackend),
  };
}
