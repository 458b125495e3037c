import { useQueryClient } from '@tanstack/react-query';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { describeWriteError, useStore } from '@/features/data';
import { useServices } from '@/services/services';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast, showToast } from '@/ui/overlay/toast';

import { describeFailure } from './describeFailure';

/** Returns a function that asks for a backup, and takes the current project's missing files from it. */
export function useFileRecovery(): () => Promise<void> {
  const { blobStore, filePicker } = useServices();
  const store = useStore();
  const project = useCurrentProject();
  const queryClient = useQueryClient();

  return async () => {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      const outcome = await runWithProgress(t('Restoring'), async (options) => {
        const { recoverFiles } = await import('./backupTasks');
        return recoverFiles({ store, blobStore }, project, file, options);
      });
      if (!outcome) return;
      if (!outcome.ok) showErrorToast(describeFailure(outcome));
      else if (outcome.value > 0) showToast({ message: t('Files recovered') });
      else showErrorToast(t('This backup holds none of the missing files.'));
    } catch (error) {
      showErrorToast(describeWriteError(error));
    } finally {
      void queryClient.invalidateQueries({ queryKey: ['image', project.id] });
    }
  };
}
