import type { StoreApi } from 'zustand';

import type { ByteSource } from '@/core/byteSource';
import type { BlobStore } from '@/storage/blobStore/blobStore';
import type { StoreOpener } from '@/storage/shareStore';

/** `archived`: a corrupt database has been replaced, and its files are kept. */
export type DatabaseStatus = 'intact' | 'corrupt' | 'archived';

export interface DatabaseRecovery {
  status: StoreApi<DatabaseStatus>;
  /** The corrupt or archived database, with its journal. */
  listFiles(): { name: string; content: ByteSource }[];
  /** Moves the corrupt database aside and restarts the app with an empty one. */
  archiveDatabase(): Promise<void>;
  deleteArchive(): Promise<void>;
}

/** Safari has `homeScreen` on iOS and `dock` on macOS; that app's storage starts empty. */
export type InstallMethod = 'homeScreen' | 'dock' | 'prompt' | 'menu';

export interface StoragePersistence {
  /** Null while storage is persistent, and where the app is installed or cannot be. */
  installMethod: StoreApi<InstallMethod | null>;
  /** Asks the browser not to evict the data. Firefox prompts the user. */
  requestPersistence(): void;
  /** Opens the browser's dialog, for the method `prompt`. */
  promptInstall(): void;
}

export interface StorageServices {
  /** Every call resolves to the same store. */
  openStore: StoreOpener;
  blobStore: BlobStore;
  /** Only where the database is a file. */
  databaseRecovery?: DatabaseRecovery;
  /** Only where the platform can evict the data. */
  persistence?: StoragePersistence;
}
