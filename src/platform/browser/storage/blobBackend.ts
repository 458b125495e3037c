import { type IDBPDatabase, openDB } from 'idb';

import type { BlobBackend } from '@/storage/blobStore/blobStore';

import { convertToBlob, createBlobSource } from '../blobSource';

const DATABASE_NAME = 'survey-blobs';

type BlobDatabase = IDBPDatabase<{ blobs: { key: [scope: string, blobId: string]; value: Blob } }>;

/** Opens a connection for each request, because iOS closes those of a page in the background. */
async function runRequest<Result>(
  sendRequest: (database: BlobDatabase) => Promise<Result>,
): Promise<Result> {
  const database: BlobDatabase = await openDB(DATABASE_NAME, 1, {
    upgrade: (emptyDatabase) => void emptyDatabase.createObjectStore('blobs'),
  });
  try {
    return await sendRequest(database);
  } finally {
    database.close();
  }
}

/** In IndexedDB's key order, an array follows every string. */
function getScopeRange(scope: string): IDBKeyRange {
  return IDBKeyRange.bound([scope], [scope, []]);
}

export const blobBackend: BlobBackend = {
  computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as BufferSource),

  async writeBlob(scope, blobId, source) {
    const blob = await convertToBlob(source);
    await runRequest((database) => {
      const { store, done } = database.transaction('blobs', 'readwrite', { durability: 'strict' });
      return Promise.all([store.put(blob, [scope, blobId]), done]);
    });
  },

  async openBlob(scope, blobId) {
    const blob = await runRequest((database) => database.get('blobs', [scope, blobId]));
    return blob ? createBlobSource(blob) : null;
  },

  async listScopes() {
    const keys = await runRequest((database) => database.getAllKeys('blobs'));
    return [...new Set(keys.map(([scope]) => scope))];
  },

  async listBlobIds(scope) {
    const keys = await runRequest((database) => database.getAllKeys('blobs', getScopeRange(scope)));
    return keys.map(([, blobId]) => blobId);
  },

  deleteBlob: (scope, blobId) =>
    runRequest((database) => database.delete('blobs', [scope, blobId])),
  deleteScope: (scope) => runRequest((database) => database.delete('blobs', getScopeRange(scope))),
};
