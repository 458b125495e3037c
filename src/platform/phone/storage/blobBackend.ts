import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '@/model/id';
import type { BlobBackend } from '@/storage/blobStore/blobStore';

import { createFileSource, writeFile } from '../fileSource';

/** Not under `Paths.cache`, which the system may clear. */
function getDirectory(...names: string[]): Directory {
  return new Directory(Paths.document, 'blobs', ...names);
}

function listNames(directory: Directory): string[] {
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const blobBackend: BlobBackend = {
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource),

  async writeBlob(scope, blobId, source, options) {
    const temporaryFile = new File(Paths.cache, 'partial-blobs', createId());
    await writeFile(temporaryFile, source, options);
    getDirectory(scope).create({ intermediates: true, idempotent: true });
    await temporaryFile.move(new File(getDirectory(scope), blobId), { overwrite: true });
  },

  async openBlob(scope, blobId) {
    const file = new File(getDirectory(scope), blobId);
    return file.exists ? createFileSource(file) : null;
  },

  listScopes: async () => listNames(getDirectory()),
  listBlobIds: async (scope) => listNames(getDirectory(scope)),
  deleteBlob: (scope, blobId) => deleteEntry(new File(getDirectory(scope), blobId)),
  deleteScope: (scope) => deleteEntry(getDirectory(scope)),
};
