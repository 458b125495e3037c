import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useNotes } from '@/features/data';
import { createId } from '@/model/id';
import type { Note } from '@/model/note';
import { formatShortDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';

import { useNoteActions } from './useNoteActions';

const PREVIEW_LENGTH = 240;

function NoteRow({ note }: { note: Note }): ReactElement {
  const { exportNotes, deleteNote } = useNoteActions();
  const menuItems = [
    { label: t('Export'), icon: Share, onPress: () => exportNotes([note]) },
    { label: t('Delete'), icon: Trash, isDestructive: true, onPress: () => deleteNote(note.id) },
  ];
  return (
    <ListRow
      title={note.title}
      detail={formatShortDateTime(note.updatedAt)}
      accessory={
        <MenuButton
          label={t('Actions for {title}', { title: note.title })}
          title={note.title}
          items={menuItems}
        />
      }
      onPress={() => router.navigate(getProjectRoute(note.projectId, `note/${note.id}`))}
    >
      {note.body !== '' && (
        <Text numberOfLines={2}>{note.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}</Text>
      )}
    </ListRow>
  );
}

export function NotesTab(): ReactElement {
  const projectId = useCurrentProject().id;
  const notes = useNotes(projectId).data;
  if (!notes) return <Spinner />;
  return (
    <List
      items={notes}
      getKey={(note) => note.id}
      renderItem={(note) => <NoteRow note={note} />}
      header={
        <ListRow
          title={t('Photos and sketches')}
          icon={Images}
          onPress={() => router.navigate(getProjectRoute(projectId, 'photos'))}
        />
      }
      empty={
        <EmptyState
          icon={NotebookPen}
          title={t('No notes yet')}
          message={t('Tap New note to record marks found, weather or site instructions.')}
        />
      }
    />
  );
}

export function NotesActions(): ReactElement {
  const projectId = useCurrentProject().id;
  const notes = useNotes(projectId).data ?? [];
  const { exportNotes } = useNoteActions();
  return (
    <>
      {notes.length > 0 && (
        <Button label={t('Export')} isExpanded onPress={() => exportNotes(notes)} />
      )}
      <Button
        label={t('New note')}
        variant="primary"
        isExpanded
        onPress={() => router.navigate(getProjectRoute(projectId, `note/${createId()}`))}
      />
    </>
  );
}
