import type { GridFile } from './gridFile';

/** A project's grid file, or why it cannot be used. */
export type LoadedGridFile = GridFile | 'missing' | 'damaged';

/** Those of two projects. A file is held whole, and can be tens of megabytes. */
const MAX_FILE_COUNT = 4;

/** By blob id, least recently loaded first. */
const files = new Map<string, LoadedGridFile>();
const pendingFiles = new Map<string, Promise<LoadedGridFile>>();
const recoveryListeners = new Set<() => void>();
let readFile = async (_blobId: string): Promise<LoadedGridFile> => 'missing';

/** Sets where grid files come from. Until it is called, every file is missing. */
export function setGridFileReader(reader: (blobId: string) => Promise<LoadedGridFile>): void {
  readFile = reader;
  files.clear();
}

export function getLoadedGridFile(blobId: string): LoadedGridFile | undefined {
  return files.get(blobId);
}

/** Calls `listener` when a missing or damaged file has been read. Returns the function that unsubscribes. */
export function subscribeToGridRecovery(listener: () => void): () => void {
  recoveryListeners.add(listener);
  return () => void recoveryListeners.delete(listener);
}

export function cacheGridFile(blobId: string, file: LoadedGridFile): void {
  const isRecovered = typeof files.get(blobId) === 'string' && typeof file !== 'string';
  files.delete(blobId);
  files.set(blobId, file);
  const [oldestId] = files.keys();
  if (files.size > MAX_FILE_COUNT) files.delete(oldestId);
  if (isRecovered) for (const listener of recoveryListeners) listener();
}

/** Looks for a missing file again, because a backup may have brought it. */
export async function loadGridFile(blobId: string): Promise<LoadedGridFile> {
  let file = files.get(blobId) ?? 'missing';
  if (file === 'missing') {
    const pendingFile =
      pendingFiles.get(blobId) ?? readFile(blobId).finally(() => pendingFiles.delete(blobId));
    pendingFiles.set(blobId, pendingFile);
    file = await pendingFile;
  }
  cacheGridFile(blobId, file);
  return file;
}
