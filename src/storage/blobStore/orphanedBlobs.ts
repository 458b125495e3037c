import type { Store } from '../store';
import { type BlobStore, SHARED_SCOPE } from './blobStore';

/**
 * Deletes the blobs that a killed restore or project deletion left behind. No restore may be in
 * progress.
 */
export async function deleteOrphanedBlobs(store: Store, blobStore: BlobStore): Promise<void> {
  const orphanedScopes = new Set(await blobStore.listScopes());
  orphanedScopes.delete(SHARED_SCOPE);
  for (const { id } of await store.listProjects()) orphanedScopes.delete(id);
  for (const { projectId } of await store.listUnreadableRecords()) orphanedScopes.delete(projectId);
  for (const scope of orphanedScopes) await blobStore.deleteScope(scope);
}
