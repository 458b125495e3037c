import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { JobOptions } from '@/core/job';
import { t } from '@/core/message';
import type { OutputFile } from '@/services/device';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast, showToast } from '@/ui/overlay/toast';

import { type FileDestination, useFileDelivery } from './useFileDelivery';

type BuildFile = (options: JobOptions) => OutputFile | Promise<OutputFile>;

/**
 * Returns a function that builds a file, with progress and cancel, and sends it to `destination`,
 * by default the share sheet. It shows its own failures, and resolves to whether the file was built.
 */
export function useFileExport(): (
  buildFile: BuildFile,
  destination?: FileDestination,
) => Promise<boolean> {
  const deliverFile = useFileDelivery();
  return useCallback(
    async (buildFile, initialDestination = 'shareSheet') => {
      async function sendFile(file: OutputFile, destination: FileDestination): Promise<void> {
        const status = await deliverFile(file, destination);
        if (status === 'saved') showToast({ message: t('Saved {name}', { name: file.name }) });
        // Android's share sheet cannot save a file, and may offer nothing that works offline.
        if (status !== 'unconfirmed' || Platform.OS !== 'android') return;
        showToast({
          message: t('Keep a copy?'),
          action: { label: t('Save to device'), onPress: () => void sendFile(file, 'device') },
        });
      }

      try {
        const file = await runWithProgress(t('Exporting'), async (options) => buildFile(options));
        if (file) await sendFile(file, initialDestination);
        return file !== undefined;
      } catch {
        showErrorToast(t('Export failed'));
        return false;
      }
    },
    [deliverFile],
  );
}
