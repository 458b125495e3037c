import { toHex } from '@exodus/bytes/hex.js';

import { type ByteSource, readChunks } from '@/core/byteSource';
import { JobCancelledError, type JobOptions } from '@/core/job';
import { scaleJobOptions } from '@/core/progress';

import { convertStorageError } from '../errors';

/** The scope of blobs that all projects use, such as grids. Every other scope is a project's id. */
export const SHARED_SCOPE = '*';

const HASH_BLOCK_SIZE = 4 * 2 ** 20;
const SHA256_LENGTH = 32;

/** A platform's storage for blobs. */
export interface BlobBackend {
  computeSha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  /** Atomic: an interrupted write leaves no blob. */
  writeBlob(scope: string, blobId: string, source: ByteSource, options: JobOptions): Promise<void>;
  /** Resolves to null when the blob is not stored. */
  openBlob(scope: string, blobId: string): Promise<ByteSource | null>;
  listScopes(): Promise<string[]>;
  listBlobIds(scope: string): Promise<string[]>;
  /** Does nothing when the blob is not stored, as does `deleteScope`. */
  deleteBlob(scope: string, blobId: string): Promise<void>;
  deleteScope(scope: string): Promise<void>;
}

/** Immutable binary files outside the database, each identified by a hash of its content. */
export interface BlobStore extends Omit<BlobBackend, 'computeSha256' | 'writeBlob'> {
  /**
   * The SHA-256 of the concatenated SHA-256 digests of 4 MiB blocks, in hexadecimal. Neither
   * platform has a native incremental SHA-256, and one in JavaScript is too slow on Hermes.
   */
  computeBlobId(source: ByteSource, options?: JobOptions): Promise<string>;
  /** Reads the whole blob. Resolves to null when it is missing, unreadable or altered. */
  openIntactBlob(scope: string, blobId: string, options?: JobOptions): Promise<ByteSource | null>;
  /** Resolves to the blob's id. Equal content is stored once in a scope, and repairs a damaged copy. */
  putBlob(scope: string, source: ByteSource, options?: JobOptions): Promise<string>;
}

export function createBlobStore({ computeSha256, writeBlob, ...backend }: BlobBackend): BlobStore {
  async function computeBlobId(source: ByteSource, options: JobOptions = {}): Promise<string> {
    const digests = new Uint8Array(Math.ceil(source.size / HASH_BLOCK_SIZE) * SHA256_LENGTH);
    let offset = 0;
    for await (const block of readChunks(source, options, HASH_BLOCK_SIZE)) {
      digests.set(new Uint8Array(await computeSha256(block)), offset);
      offset += SHA256_LENGTH;
    }
    return toHex(new Uint8Array(await computeSha256(digests)));
  }

  async function openIntactBlob(
    scope: string,
    blobId: string,
    options?: JobOptions,
  ): Promise<ByteSource | null> {
    const source = await backend.openBlob(scope, blobId);
    try {
      return source && (await computeBlobId(source, options)) === blobId ? source : null;
    } catch (error) {
      if (error instanceof JobCancelledError) throw error;
      return null;
    }
  }

  return {
    ...backend,
    computeBlobId,
    openIntactBlob,
    async putBlob(scope, source, options = {}) {
      const blobId = await computeBlobId(source, scaleJobOptions(options, 0, 0.5));
      if (await openIntactBlob(scope, blobId, scaleJobOptions(options, 0.5, 1))) return blobId;
      try {
        await writeBlob(scope, blobId, source, scaleJobOptions(options, 0.5, 1));
      } catch (error) {
        throw convertStorageError(error);
      }
      return blobId;
    },
  };
}
