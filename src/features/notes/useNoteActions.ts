import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useFileExport } from '@/features/sharing/useFileExport';
import { buildFileName } from '@/formats/fileName';
import { writeNotesText } from '@/formats/writeNotesText';
import type { Note } from '@/model/note';

interface NoteActions {
  exportNotes: (notes: readonly Note[]) => Promise<boolean>;
  deleteNote: (noteId: string) => Promise<boolean>;
}

export function useNoteActions(): NoteActions {
  const projectName = useCurrentProject().name;
  const writeChanges = useProjectWriter();
  const exportFile = useFileExport();
  return {
    exportNotes: (notes) =>
      exportFile(() => ({
        name: buildFileName({ projectName, type: 'notes', time: Date.now(), extension: 'txt' }),
        mimeType: 'text/plain',
        content: writeNotesText(projectName, notes),
      })),
    deleteNote: (noteId) =>
      writeChanges({ notes: { removeIds: [noteId] } }, { undoMessage: 'Note deleted' }),
  };
}
