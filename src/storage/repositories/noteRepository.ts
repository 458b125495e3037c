import type { RecordChanges } from '@/model/changeSet';
import type { Note } from '@/model/note';

import type { WritePlan } from '../records/writePlan';
import {
  compareByUpdate,
  indexChanges,
  invertUpdates,
  type PlannedChanges,
  type ReadContext,
} from './repository';

export function listNotes({ cache, reader }: ReadContext, projectId: string): Promise<Note[]> {
  return cache.readValue(['notes', projectId], async () =>
    (await reader.listRecords('notes', projectId)).sort(compareByUpdate),
  );
}

export async function planNoteChanges(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
  changes: RecordChanges<Note>,
): Promise<PlannedChanges<Note>> {
  const updates = indexChanges(projectId, changes);
  const previousNotes = await listNotes(context, projectId);
  const previousIds = new Set(previousNotes.map((note) => note.id));
  const notes = previousNotes.filter((note) => !updates.has(note.id));
  for (const [id, note] of updates) {
    if (note) {
      if (previousIds.has(id)) plan.putRecord('notes', note, note);
      else plan.createRecord('notes', note, note);
      notes.push(note);
    } else if (previousIds.has(id)) {
      plan.deleteRecord('notes', { id, projectId });
    }
  }
  plan.setReadResult(['notes', projectId], notes.sort(compareByUpdate));
  const replacedNotes = previousNotes.filter((note) => updates.has(note.id));
  return { inverse: invertUpdates(updates, replacedNotes), recordCount: notes.length };
}
