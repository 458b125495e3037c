import type { BlobStore } from '@/storage/blobStore/blobStore';
import type { StoreOpener } from '@/storage/shareStore';

export interface StorageServices {
  /** Every call resolves to the same store. */
  openStore: StoreOpener;
  blobStore: BlobStore;
}
