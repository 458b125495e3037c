import { sha256 } from '@noble/hashes/sha2';

import { wrapBytes } from '@/core/byteSource';
import { createBlobStore } from '@/storage/blobStore/blobStore';

/**
 * A `BlobStore` in memory. A write fails if `onWrite` throws. `scopes` holds the bytes. The default
 * hash also runs on Hermes, but is far slower than the native ones of the app.
 */
export function createMemoryBlobStore(
  onWrite = () => {},
  computeSha256 = async (bytes) => sha256(bytes).buffer,
) {
  const scopes = new Map();
  const listBlobIds = (scope) => [...(scopes.get(scope)?.keys() ?? [])];
  const blobStore = createBlobStore({
    computeSha256,
    async writeBlob(scope, blobId, source) {
      onWrite(scope, blobId);
      const bytes = new Uint8Array(await source.readBytes());
      scopes.set(scope, (scopes.get(scope) ?? new Map()).set(blobId, bytes));
    },
    async openBlob(scope, blobId) {
      const bytes = scopes.get(scope)?.get(blobId);
      return bytes ? wrapBytes(bytes) : null;
    },
    listScopes: async () => [...scopes.keys()].filter((scope) => listBlobIds(scope).length > 0),
    listBlobIds: async (scope) => listBlobIds(scope),
    deleteBlob: async (scope, blobId) => void scopes.get(scope)?.delete(blobId),
    deleteScope: async (scope) => void scopes.delete(scope),
  });
  return { ...blobStore, scopes };
}
