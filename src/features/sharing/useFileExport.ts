import { useCallback } from 'react';

import type { JobOptions } from '@/core/job';
import { t } from '@/core/message';
import { useSettings } from '@/features/data';
import type { OutputFile } from '@/services/device';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast, showToast } from '@/ui/overlay/toast';

import { type FileDestination, useFileDelivery } from './useFileDelivery';

type BuildFile = (options: JobOptions) => OutputFile | Promise<OutputFile>;

/**
 * Returns a function that builds a file, with progress and cancel, and sends it to `destination`. It
 * shows its own failures, resolves to whether the file was built, and needs no open store.
 */
export function useFileSender(): (
  buildFile: BuildFile,
  destination: FileDestination,
) => Promise<boolean> {
  const deliverFile = useFileDelivery();
  return useCallback(
    async (buildFile, destination) => {
      try {
        const file = await runWithProgress(t('Exporting'), async (options) => buildFile(options));
        if (file && (await deliverFile(file, destination)) === 'saved')
          showToast({ message: t('Saved {name}', { name: file.name }) });
        return file !== undefined;
      } catch {
        showErrorToast(t('Export failed'));
        return false;
      }
    },
    [deliverFile],
  );
}

/** Like `useFileSender`, with the default `destination` taken from the settings. */
export function useFileExport(): (
  buildFile: BuildFile,
  destination?: FileDestination,
) => Promise<boolean> {
  const sendFile = useFileSender();
  const defaultDestination = useSettings().savesExports ? 'device' : 'shareSheet';
  return useCallback(
    (buildFile, destination = defaultDestination) => sendFile(buildFile, destination),
    [sendFile, defaultDestination],
  );
}
