import { useLocalSearchParams } from 'expo-router';
import { type FormikErrors, useFormik } from 'formik';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';

import { buildNote, type NoteText, planNoteSave } from '@/application/notes/planNoteSave';
import { t } from '@/core/message';
import { SaveGuard } from '@/features/autosave/SaveGuard';
import { describeSaveState, useAutosave } from '@/features/autosave/useAutosave';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { reportWrite, useNotes, useStore } from '@/features/data';
import { PhotoSection } from '@/features/photos/PhotoSection';
import { AttachedPointRow } from '@/features/points/AttachedPointRow';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH, type Note } from '@/model/note';
import { Button, IconButton } from '@/ui/Button';
import { Screen, useGoBack } from '@/ui/Screen';
import { ScrollArea } from '@/ui/ScrollArea';
import { TextField } from '@/ui/TextField';

import { useNoteActions } from './useNoteActions';

function validateNote({ title }: NoteText): FormikErrors<NoteText> {
  return title.trim() === '' ? { title: t('Enter a title') } : {};
}

function NoteEditor({ noteId, storedNote }: { noteId: string; storedNote?: Note }): ReactElement {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const goBack = useGoBack();
  const { exportNotes, deleteNote } = useNoteActions();
  const { attachedId } = useLocalSearchParams<{ attachedId?: string }>();
  const isDeletedRef = useRef(false);
  const [initialValues] = useState<NoteText>({
    title: storedNote?.title ?? '',
    body: storedNote?.body ?? '',
    pointId: storedNote ? storedNote.pointId : attachedId,
  });
  const form = useFormik({ initialValues, validate: validateNote, onSubmit: async () => goBack() });

  const [isNew, setIsNew] = useState(!storedNote);
  const [identity] = useState(() => ({
    id: noteId,
    projectId,
    createdAt: storedNote?.createdAt ?? Date.now(),
  }));
  const autosave = useAutosave(form.values, async (values) => {
    if (!isDeletedRef.current) await store.write(projectId, planNoteSave(identity, values, isNew));
  });
  /** A note that gets a photo is kept even while its text is blank. */
  const saveEntry = (): Promise<boolean> => {
    const note = buildNote(identity, form.values);
    setIsNew(false);
    void form.setFieldValue('title', note.title);
    return reportWrite(store.write(projectId, planNoteSave(identity, note, false)));
  };

  const deleteAndLeave = async (): Promise<void> => {
    // Saving first lets Undo bring back the latest text.
    if (!autosave.isSaved) await autosave.saveNow();
    isDeletedRef.current = await deleteNote(noteId);
    if (isDeletedRef.current) goBack();
  };

  return (
    <Screen
      title={t('Note')}
      subtitle={describeSaveState(autosave, storedNote !== undefined)}
      isFullBleed
      headerActions={
        storedNote && (
          <>
            <IconButton
              label={t('Export note')}
              icon={Share}
              onPress={() => exportNotes([buildNote(identity, form.values)])}
            />
            <IconButton label={t('Delete note')} icon={Trash} onPress={deleteAndLeave} />
          </>
        )
      }
      actions={<Button label={t('Done')} variant="primary" isExpanded onPress={form.submitForm} />}
    >
      <SaveGuard autosave={autosave} />
      <ScrollArea>
        <TextField
          label={t('Title')}
          autoFocus={!storedNote}
          maxLength={MAX_NOTE_TITLE_LENGTH}
          value={form.values.title}
          error={form.touched.title ? form.errors.title : null}
          onChangeText={form.handleChange('title')}
        />
        <TextField
          label={t('Note')}
          multiline
          isExpanded
          maxLength={MAX_NOTE_BODY_LENGTH}
          value={form.values.body}
          onChangeText={form.handleChange('body')}
        />
        <AttachedPointRow
          pointId={form.values.pointId}
          onChange={(pointId) => form.setFieldValue('pointId', pointId)}
        />
        <PhotoSection
          noteId={noteId}
          saveEntry={isNew || !autosave.isSaved ? saveEntry : undefined}
        />
      </ScrollArea>
    </Screen>
  );
}

export function NoteScreen(): ReactElement {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const notes = useNotes(useCurrentProject().id);
  if (!notes.data) return <QueryFallbackScreen query={notes} />;
  const storedNote = notes.data.find((note) => note.id === noteId);
  return <NoteEditor key={noteId} noteId={noteId} storedNote={storedNote} />;
}
