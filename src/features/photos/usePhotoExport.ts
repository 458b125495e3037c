import { readProject } from '@/application/readRecords';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useSettings, useStore } from '@/features/data';
import { useFileExport } from '@/features/sharing/useFileExport';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import { formatRichText } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast } from '@/ui/overlay/toast';

import { buildPhotoFile, type PhotoExtension, type PhotoSelection } from './buildPhotoFile';

/** Returns a function that exports photos, after bringing the points up to date. */
export function usePhotoExport(): (
  extension: PhotoExtension,
  selection: PhotoSelection,
) => Promise<void> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const settings = useSettings();
  const { blobStore, readAsset } = useServices();
  const ensureCurrent = useEnsureCurrent();
  const exportFile = useFileExport();
  return async (extension, selection) => {
    try {
      const pointIds = (await store.getPoints(projectId)).all.map(({ id }) => id);
      if (!(await ensureCurrent({ pointIds }))) return;
      // The update can change the calibration.
      const project = await readProject(store, projectId);
      const outcome = await runWithProgress(t('Exporting'), (jobOptions) =>
        buildPhotoFile(extension, selection, {
          store,
          blobStore,
          project,
          settings,
          readAsset,
          jobOptions,
        }),
      );
      if (!outcome) return;
      if (outcome.ok) await exportFile(() => outcome.value);
      const messages = (outcome.ok ? outcome.warnings : outcome.errors).map(({ message }) =>
        formatRichText(message, { ...project.units, decimals: settings.decimals }),
      );
      if (messages.length > 0) showErrorToast(messages.join('\n'));
    } catch {
      showErrorToast(t('Export failed'));
    }
  };
}
