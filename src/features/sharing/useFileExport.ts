import { useCallback } from 'react';

import type { JobOptions } from '@/core/job';
import type { OutputFile } from '@/services/device';
import { useServices } from '@/services/services';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast } from '@/ui/overlay/toast';

type BuildFile = (options: JobOptions) => OutputFile | Promise<OutputFile>;

/**
 * Returns a function that builds a file, with progress and cancel, and opens the share sheet. It
 * resolves to whether the sheet opened.
 */
export function useFileExport(): (buildFile: BuildFile) => Promise<boolean> {
  const { fileSharer } = useServices();
  return useCallback(
    async (buildFile) => {
      try {
        const file = await runWithProgress('Exporting', async (options) => buildFile(options));
        if (file) await fileSharer.shareFile(file);
        return file !== undefined;
      } catch {
        showErrorToast('Export failed');
        return false;
      }
    },
    [fileSharer],
  );
}
