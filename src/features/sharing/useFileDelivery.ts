import { useCallback } from 'react';

import { t } from '@/core/message';
import type { DeliveryStatus, OutputFile, TaskRunner } from '@/services/device';
import { useServices } from '@/services/services';
import { convertStorageError, StorageFullError } from '@/storage/errors';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast } from '@/ui/overlay/toast';

export type FileDestination = 'shareSheet' | 'device';

const runWriteTask: TaskRunner = (task) => runWithProgress(t('Writing the file'), task);

/** Returns a function that hands a file to the device. It shows a failure, and never rejects. */
export function useFileDelivery(): (
  file: OutputFile,
  destination: FileDestination,
) => Promise<DeliveryStatus | 'failed'> {
  const { fileSharer } = useServices();
  return useCallback(
    async (file, destination) => {
      try {
        return destination === 'device'
          ? await fileSharer.saveFile(file, runWriteTask)
          : await fileSharer.shareFile(file, runWriteTask);
      } catch (error) {
        const isFull = convertStorageError(error) instanceof StorageFullError;
        showErrorToast(
          isFull
            ? t('Export failed: storage is full. Free some space, then try again.')
            : t('Export failed'),
        );
        return 'failed';
      }
    },
    [fileSharer],
  );
}
