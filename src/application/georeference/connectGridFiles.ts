import { wrapBytes } from '@/core/byteSource';
import { type GridFile, GridFileError } from '@/domain/geodesy/grids/gridFile';
import { type LoadedGridFile, setGridFileReader } from '@/domain/geodesy/grids/gridFileCache';
import { type BlobStore, SHARED_SCOPE } from '@/storage/blobStore/blobStore';

export async function parseGridFile(bytes: Uint8Array): Promise<GridFile | GridFileError> {
  const { readGridFile } = await import('@/formats/grids/readGridFile');
  try {
    return readGridFile(bytes);
  } catch (error) {
    if (error instanceof GridFileError) return error;
    throw error;
  }
}

export async function readStoredGridFile(
  blobStore: BlobStore,
  blobId: string,
): Promise<LoadedGridFile> {
  // A storage failure must not close the project, whose raw fixes can still be stored.
  const bytes = await blobStore
    .openBlob(SHARED_SCOPE, blobId)
    .then((source) => source?.readBytes())
    .catch(() => null);
  if (!bytes) return 'missing';
  if ((await blobStore.computeBlobId(wrapBytes(bytes))) !== blobId) return 'damaged';
  const file = await parseGridFile(bytes);
  return file instanceof GridFileError ? 'damaged' : file;
}

/** Lets `loadProjectGrid` read the grid files in `blobStore`. */
export function connectGridFiles(blobStore: BlobStore): void {
  setGridFileReader((blobId) => readStoredGridFile(blobStore, blobId));
}
