import { type DeletionRequest, planDeletion } from '@/application/deletion/planDeletion';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';

import { useCorrectionWriter } from './useCorrectionWriter';

interface DeletionOptions {
  /** Names what is deleted: "S3", "12 points". */
  subject: string;
  undoMessage?: string;
  /** Called just before the write, for a screen that shows the deleted record. */
  onAccept?: () => void;
}

/** Deletes into Recently deleted, after naming whatever uses the records. Resolves to whether it did. */
export function useDeletion(): (
  request: DeletionRequest,
  options: DeletionOptions,
) => Promise<boolean> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeCorrection = useCorrectionWriter();
  return (request, { subject, undoMessage = t('{subject} deleted', { subject }), onAccept }) =>
    writeCorrection(
      ({ deletesStoredPoints }) =>
        planDeletion(store, projectId, { ...request, deletesStoredPoints }),
      {
        title: t('Delete {subject}?', { subject }),
        confirmLabel: t('Delete'),
        isDestructive: true,
        undoMessage,
        onAccept,
      },
    );
}
