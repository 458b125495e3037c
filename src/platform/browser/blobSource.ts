import type { ByteSource } from '@/core/byteSource';

interface BlobSource extends ByteSource {
  blob: Blob;
}

export function createBlobSource(blob: Blob): BlobSource {
  return {
    blob,
    size: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    slice: (start, end) => createBlobSource(blob.slice(start, end)),
  };
}

/** The bytes of a source from `createBlobSource` stay on disk. */
export async function convertToBlob(source: ByteSource | BlobSource): Promise<Blob> {
  return 'blob' in source ? source.blob : new Blob([(await source.readBytes()) as BlobPart]);
}
