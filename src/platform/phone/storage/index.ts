import type { StorageServices } from '@/services/storage';
import { openStore } from '@/storage/openStore';
import { shareStore } from '@/storage/shareStore';

import { openSqliteAdapter } from './sqliteAdapter';

export function createStorageServices(): StorageServices {
  return { openStore: shareStore(() => openStore(openSqliteAdapter)) };
}
