import {
  type FieldBookDeletion,
  planFieldBookDeletion,
} from '@/application/fieldBook/planFieldBookDeletion';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';

/** Deletes into Recently deleted, after naming whatever uses the records. `subject` names them. */
export function useFieldBookDeletion(): (
  request: FieldBookDeletion,
  subject: string,
  onAccept?: () => void,
) => Promise<boolean> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeCorrection = useCorrectionWriter();
  return (request, subject, onAccept) =>
    writeCorrection(() => planFieldBookDeletion(store, projectId, request), {
      title: t('Delete {subject}?', { subject }),
      confirmLabel: t('Delete'),
      undoMessage: t('{subject} deleted', { subject }),
      isDestructive: true,
      isAlwaysReviewed: !('pointingIds' in request),
      onAccept,
    });
}
