import { t } from '@/core/message';
import type { ChangeSet } from '@/model/changeSet';
import type { Note } from '@/model/note';

export type NoteText = Pick<Note, 'title' | 'body' | 'pointId'>;

/** A title is required, so a body that is typed first gets a default one. */
export function buildNote(
  identity: Pick<Note, 'id' | 'projectId' | 'createdAt'>,
  { title, body, pointId }: NoteText,
): Note {
  return {
    ...identity,
    title: title.trim() || t('Untitled note'),
    body,
    ...(pointId && { pointId }),
    updatedAt: Date.now(),
  };
}

/** A new note that is blank again leaves nothing behind. */
export function planNoteSave(
  identity: Pick<Note, 'id' | 'projectId' | 'createdAt'>,
  text: NoteText,
  isNew: boolean,
): ChangeSet {
  const isBlank = (text.title + text.body).trim() === '';
  return {
    notes: isNew && isBlank ? { removeIds: [identity.id] } : { put: [buildNote(identity, text)] },
  };
}
