import { readStoredGridFile } from '@/application/georeference/connectGridFiles';
import type { ByteSource } from '@/core/byteSource';
import type { JobOptions } from '@/core/job';
import { createSuccess, type Outcome } from '@/core/outcome';
import { mapWithProgress, scaleJobOptions } from '@/core/progress';
import { cacheGridFile } from '@/domain/geodesy/grids/gridFileCache';
import { readBackupArchive } from '@/formats/backup/backupArchive';
import { listPhotoBlobIds } from '@/model/photo';
import type { Project } from '@/model/project';
import { listSharedBlobIds } from '@/model/projectBlobs';
import { type BlobStore, SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import type { Store } from '@/storage/store';

/**
 * Copies the grids and photos that `project` lacks from the backup `file`, and changes no record.
 * Resolves to the count of recovered blobs.
 */
export async function recoverFiles(
  { store, blobStore }: { store: Store; blobStore: BlobStore },
  project: Project,
  file: ByteSource,
  options: JobOptions = {},
): Promise<Outcome<number>> {
  const outcome = await readBackupArchive(file, scaleJobOptions(options, 0, 0.3));
  if (!outcome.ok) return outcome;
  const photos = await store.listRecords(project.id, 'photos');
  const blobs = [
    ...listSharedBlobIds(project).map((id) => ({ scope: SHARED_SCOPE, id })),
    ...photos.flatMap(listPhotoBlobIds).map((id) => ({ scope: project.id, id })),
  ];
  let recoveredCount = 0;
  await mapWithProgress(
    blobs,
    scaleJobOptions(options, 0.3, 1),
    async ({ scope, id }, stepOptions) => {
      const source = outcome.value.blobSources.get(id);
      if (!source || (await blobStore.openIntactBlob(scope, id))) return;
      // Altered content gets another id, and is deleted with the other unreferenced blobs.
      if ((await blobStore.putBlob(scope, source, stepOptions)) === id) recoveredCount++;
      if (scope === SHARED_SCOPE) cacheGridFile(id, await readStoredGridFile(blobStore, id));
    },
  );
  return createSuccess(recoveredCount);
}
