import type { CollectionItem } from '@/model/collections';
import { listPhotoBlobIds } from '@/model/photo';

import { skipUnreadable } from '../errors';
import type { Store } from '../store';
import { type BlobStore, SHARED_SCOPE } from './blobStore';

/** Keeps the files of the project's photos, including those in Recently deleted. */
async function deleteUnusedImages(
  store: Store,
  blobStore: BlobStore,
  projectId: string,
): Promise<void> {
  const unusedIds = new Set(await blobStore.listBlobIds(projectId));
  const keepImages = (items: readonly CollectionItem[]): void => {
    for (const item of items)
      if ('image' in item) for (const id of listPhotoBlobIds(item)) unusedIds.delete(id);
  };
  const project = await store.getProject(projectId);
  keepImages(await store.listRecords(projectId, 'photos'));
  if (unusedIds.size === 0) return;
  for (const { id } of await store.listDeletions(projectId)) {
    const deletion = await skipUnreadable(store.getDeletion(id));
    for (const { items } of deletion?.contents.recordPages ?? []) keepImages(items);
  }
  // An unreadable record can refer to any blob, and a write can move a photo between the two reads.
  const hasUnreadableRecords = (await store.listUnreadableRecords()).some(
    (record) => record.projectId === projectId,
  );
  if (hasUnreadableRecords || (await store.getProject(projectId))?.updatedAt !== project?.updatedAt)
    return;
  for (const id of unusedIds) await blobStore.deleteBlob(projectId, id);
}

/**
 * Deletes the blobs of erased photos, and those that a killed restore or project deletion left
 * behind. No restore may be in progress.
 */
export async function deleteOrphanedBlobs(store: Store, blobStore: BlobStore): Promise<void> {
  // A photo that is being recovered has its blobs before its record.
  if ((await store.getSettings()).cameraSession) return;
  const orphanedScopes = new Set(await blobStore.listScopes());
  orphanedScopes.delete(SHARED_SCOPE);
  const projects = (await store.listProjects()).filter(({ id }) => orphanedScopes.delete(id));
  for (const { projectId } of await store.listUnreadableRecords()) orphanedScopes.delete(projectId);
  for (const scope of orphanedScopes) await blobStore.deleteScope(scope);
  for (const { id } of projects) await deleteUnusedImages(store, blobStore, id);
}
