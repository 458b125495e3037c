import { type ByteSource, wrapBytes } from '@/core/byteSource';
import type { JobOptions } from '@/core/job';
import { type Message, msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { GridFileError } from '@/domain/geodesy/grids/gridFile';
import { cacheGridFile } from '@/domain/geodesy/grids/gridFileCache';
import { type GridFileRequest, matchGridFile } from '@/domain/geodesy/grids/matchGridFile';
import { type Georeference, type GridKind, type GridReference } from '@/model/georeference';
import type { Project } from '@/model/project';
import { listSharedBlobIds } from '@/model/projectBlobs';
import { type BlobStore, SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import type { Store } from '@/storage/store';

import { parseGridFile } from './connectGridFiles';

/** A file is held in memory whole. The largest that PROJ publishes, EGM2008, has 81 MB. */
const MAX_FILE_MEGABYTES = 100;

const READ_ERROR_MESSAGES: Record<GridFileError['reason'], (fileName: string) => Message> = {
  unrecognized: (fileName) =>
    msg('{fileName} is not a grid. Choose a PROJ .tif, an NTv2 .gsb or a .gtx file.', { fileName }),
  unsupported: (fileName) =>
    msg('{fileName} is a kind of grid that this app cannot apply.', { fileName }),
  damaged: (fileName) =>
    msg('{fileName} is damaged or incomplete. Download it again.', { fileName }),
};

/** Checks `source` against `georeference` and stores it. A `gridFile` edit then applies the result. */
export async function storeGridFile(
  blobStore: BlobStore,
  georeference: Georeference,
  { source, ...request }: GridFileRequest & { source: ByteSource },
  jobOptions?: JobOptions,
): Promise<Outcome<GridReference>> {
  if (source.size > MAX_FILE_MEGABYTES * 1e6) {
    return createFailure(
      'tooLarge',
      [],
      msg('A grid file can have up to {size} MB.', { size: MAX_FILE_MEGABYTES }),
    );
  }
  const bytes = await source.readBytes();
  const file = await parseGridFile(bytes);
  if (file instanceof GridFileError)
    return createFailure(file.reason, [], READ_ERROR_MESSAGES[file.reason](request.fileName));
  const match = await matchGridFile(georeference, file, request);
  if (!match.ok) return match;

  const blobId = await blobStore.putBlob(SHARED_SCOPE, wrapBytes(bytes), jobOptions);
  cacheGridFile(blobId, file);
  return createSuccess({ ...match.value, blobId });
}

/** The distinct files of `kind` that `projects` use. */
export function listUsedGridFiles(projects: readonly Project[], kind: GridKind): GridReference[] {
  const references = projects.flatMap(({ georeference }) => georeference.grids?.[kind] ?? []);
  return [...new Map(references.map((reference) => [reference.blobId, reference])).values()];
}

/** Frees the files that no project uses. An undo that would bring one back must be withdrawn first. */
export async function deleteUnusedGridFiles(store: Store, blobStore: BlobStore): Promise<void> {
  const usedIds = (await store.listProjects()).flatMap(listSharedBlobIds);
  if ((await store.listUnreadableRecords()).some(({ subject }) => subject === 'project')) return;
  for (const blobId of await blobStore.listBlobIds(SHARED_SCOPE)) {
    if (!usedIds.includes(blobId)) await blobStore.deleteBlob(SHARED_SCOPE, blobId);
  }
}
