import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '@/model/id';
import type { BlobBackend } from '@/storage/blobStore/blobStore';

import { getCacheDirectory } from '../cacheDirectories';
import { createFileSource, writeFile } from '../fileSource';

/** Not under `Paths.cache`, which the system may clear. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'blobs');
}

/** The name is encoded, because a restored project can have an id such as `..`. */
function getDirectory(scope: string): Directory {
  return new Directory(getRootDirectory(), toHex(utf8fromString(scope)));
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
    const temporaryFile = new File(getCacheDirectory('partialFiles'), createId());
    await writeFile(temporaryFile, [source], options);
    getDirectory(scope).create({ intermediates: true, idempotent: true });
    await temporaryFile.move(new File(getDirectory(scope), blobId), { overwrite: true });
  },

  async openBlob(scope, blobId) {
    const file = new File(getDirectory(scope), blobId);
    return file.exists ? createFileSource(file) : null;
  },

  listScopes: async () => listNames(getRootDirectory()).map((name) => utf8toString(fromHex(name))),
  listBlobIds: async (scope) => listNames(getDirectory(scope)),
  deleteBlob: (scope, blobId) => deleteEntry(new File(getDirectory(scope), blobId)),
  deleteScope: (scope) => deleteEntry(getDirectory(scope)),
};
