import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useNotes } from '@/features/data';
import { PhotoSection } from '@/features/photos/PhotoSection';
import { useLinkedPhotos } from '@/features/photos/useLinkedPhotos';
import { usePhotoExport } from '@/features/photos/usePhotoExport';
import { createId } from '@/model/id';
import { truncateText } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';

const NOTE_PREVIEW_LENGTH = 80;

interface PointAttachmentsProps {
  pointId: string;
  /** Given while the form has unsaved changes. Resolves to whether it saved them. */
  saveEntry?: () => Promise<boolean>;
}

/** The photos and notes of a point, and its station description. */
export function PointAttachments({ pointId, saveEntry }: PointAttachmentsProps): ReactElement {
  const projectId = useCurrentProject().id;
  const notes = useNotes(projectId).data ?? [];
  const linkedPhotos = useLinkedPhotos();
  const exportPhotos = usePhotoExport();
  const openNote = (path: string): void => router.push(getProjectRoute(projectId, `note/${path}`));
  const printDescription = async (): Promise<void> => {
    if (!linkedPhotos || (saveEntry && !(await saveEntry()))) return;
    const photos = linkedPhotos.flatMap(({ photo, point }) => (point?.id === pointId ? photo : []));
    await exportPhotos('pdf', { pointIds: [pointId], photos });
  };
  return (
    <Column>
      <PhotoSection pointId={pointId} saveEntry={saveEntry} />
      {notes
        .filter((note) => note.pointId === pointId)
        .map(({ id, title, body }) => (
          <ListRow
            key={id}
            title={title}
            detail={truncateText(body, NOTE_PREVIEW_LENGTH)}
            icon={NotebookPen}
            onPress={() => openNote(id)}
          />
        ))}
      <Row isWrapping>
        <Button
          label={t('Add note')}
          icon={NotebookPen}
          isExpanded
          onPress={() => openNote(`${createId()}?attachedId=${encodeURIComponent(pointId)}`)}
        />
        <Button
          label={t('Station description')}
          icon={FileText}
          isExpanded
          onPress={printDescription}
        />
      </Row>
    </Column>
  );
}
