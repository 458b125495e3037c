import type { StorageServices } from '@/services/storage';
import { createBlobStore } from '@/storage/blobStore/blobStore';
import { StorageUnavailableError } from '@/storage/errors';
import { openStore } from '@/storage/openStore';
import { shareStore } from '@/storage/shareStore';
import type { Store } from '@/storage/store';

import { blobBackend } from './blobBackend';
import { openIndexedDbAdapter } from './indexedDbAdapter';
import { createPersistence } from './persistence';
import { reloadWhenRestored } from './restoredPage';

const LOCK_NAME = 'survey-database';

/** After a reload, the previous page can hold the lock briefly; that is not another tab. */
const WAITING_NOTICE_DELAY_MS = 400;

/**
 * Each tab has its own copy of the database in memory, so two would overwrite each other. The lock
 * is held until the page closes, or released at once if the store fails to open.
 */
function openLockedStore(onWaiting?: () => void): Promise<Store> {
  return new Promise((resolve, reject) => {
    if (!navigator.locks) throw new StorageUnavailableError('navigator.locks');
    const timer = setTimeout(() => onWaiting?.(), WAITING_NOTICE_DELAY_MS);
    navigator.locks
      .request(LOCK_NAME, async () => {
        clearTimeout(timer);
        resolve(await openStore(openIndexedDbAdapter));
        await new Promise(() => {});
      })
      .catch((error: unknown) => {
        clearTimeout(timer);
        const isBlocked = error instanceof DOMException && error.name === 'SecurityError';
        reject(isBlocked ? new StorageUnavailableError('navigator.locks', error) : error);
      });
  });
}

export function createStorageServices(): StorageServices {
  reloadWhenRestored();
  return {
    openStore: shareStore(openLockedStore),
    blobStore: createBlobStore(blobBackend),
    persistence: createPersistence(),
  };
}
