import { useEffect } from 'react';

import { useStore } from '@/features/data';
import { useServices } from '@/services/services';
import { deleteOrphanedBlobs } from '@/storage/blobStore/orphanedBlobs';

/** Call once, at start. Deletes orphaned blobs, and requests persistence once a project exists. */
export function useStorageMaintenance(): void {
  const store = useStore();
  const { blobStore, databaseRecovery, persistence } = useServices();

  useEffect(() => {
    // The projects of an archived database still own their blobs.
    if (databaseRecovery && databaseRecovery.status.getState() !== 'intact') return;
    // The screens report a failed read.
    deleteOrphanedBlobs(store, blobStore).catch(() => undefined);
  }, [store, blobStore, databaseRecovery]);

  useEffect(() => {
    if (!persistence) return undefined;
    const requestIfNeeded = async (): Promise<void> => {
      if ((await store.listProjects()).length > 0) persistence.requestPersistence();
    };
    requestIfNeeded().catch(() => undefined);
    return store.subscribe(requestIfNeeded);
  }, [store, persistence]);
}
