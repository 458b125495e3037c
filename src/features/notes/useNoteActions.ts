import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useFileExport } from '@/features/sharing/useFileExport';
import { useDeletion } from '@/features/updates/useDeletion';
import { buildFileName } from '@/formats/fileName';
import { writeNotesText } from '@/formats/writeNotesText';
import type { Note } from '@/model/note';

interface NoteActions {
  exportNotes: (notes: readonly Note[]) => Promise<boolean>;
  deleteNote: (noteId: string) => Promise<boolean>;
}

export function useNoteActions(): NoteActions {
  const projectName = useCurrentProject().name;
  const deleteRecords = useDeletion();
  const exportFile = useFileExport();
  return {
    exportNotes: (notes) =>
      exportFile(() => ({
        name: buildFileName({ projectName, type: 'notes', time: Date.now(), extension: 'txt' }),
        mimeType: 'text/plain',
        content: writeNotesText(projectName, notes),
      })),
    deleteNote: (noteId) => deleteRecords({ noteIds: [noteId] }, { subject: t('Note') }),
  };
}
