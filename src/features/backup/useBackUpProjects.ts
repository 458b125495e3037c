import { useCallback } from 'react';

import { useStore } from '@/features/data';
import { useFileExport } from '@/features/sharing/useFileExport';
import { formatCount } from '@/quantities/formatText';
import type { OutputFile } from '@/services/device';
import type { Store } from '@/storage/store';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast } from '@/ui/overlay/toast';

import { describeFailure } from './describeFailure';

/** Resolves to null if the user cancels, or after showing a failure. */
async function buildFile(
  store: Store,
  projectIds: readonly string[],
  time: number,
): Promise<OutputFile | null> {
  try {
    const outcome = await runWithProgress('Backing up', async (options) => {
      const { createBackupFile } = await import('./backupTasks');
      return createBackupFile(store, projectIds, time, options);
    });
    if (outcome?.ok) return outcome.value;
    if (outcome) showErrorToast(describeFailure(outcome));
  } catch {
    showErrorToast('The backup could not be made. Try again, one project at a time.');
  }
  return null;
}

/**
 * Returns a function that backs up projects to one file and opens the share sheet. It shows its
 * own progress and failures, and never rejects.
 */
export function useBackUpProjects(): (projectIds: readonly string[]) => Promise<void> {
  const store = useStore();
  const exportFile = useFileExport();
  return useCallback(
    async (projectIds) => {
      const time = Date.now();
      const file = await buildFile(store, projectIds, time);
      if (!file || !(await exportFile(() => file))) return;

      await store
        .recordBackup(projectIds, time)
        .catch(() => showErrorToast('The backup was made, but its time could not be saved.'));
      const omittedRecords = (await store.listUnreadableRecords()).filter(({ projectId }) =>
        projectIds.includes(projectId),
      );
      if (omittedRecords.length > 0) {
        showErrorToast(
          `The backup leaves out ${formatCount(omittedRecords.length, 'unreadable item')}.`,
        );
      }
    },
    [store, exportFile],
  );
}
