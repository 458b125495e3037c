import { reportWrite, useStore } from '@/features/data';
import { useServices } from '@/services/services';

/** Returns a function that deletes a project, its blobs and the cached imports and exports. */
export function useProjectDeletion(): (projectId: string) => Promise<void> {
  const store = useStore();
  const { blobStore, clearFileCache } = useServices();
  return async (projectId) => {
    // First, because SQLite needs free space for its journal even to delete rows.
    await clearFileCache();
    if (!(await reportWrite(store.deleteProject(projectId)))) return;
    // After a failure, `deleteOrphanedBlobs` deletes them at the next start.
    await blobStore.deleteScope(projectId).catch(() => undefined);
  };
}
