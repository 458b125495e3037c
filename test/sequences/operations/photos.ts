import { planDeletion } from '@/application/deletion/planDeletion';
import { planNoteSave } from '@/application/notes/planNoteSave';
import { planPhotoEdit, planPhotoSave } from '@/application/photos/photoCommands';

import { buildPhoto, TIE } from '../../support/photos';

export function addPhoto({ snapshot, pickItem, createName }) {
  const [key, owners] = pickItem([
    ['pointId', snapshot.points],
    ['noteId', snapshot.notes],
  ]);
  const photo = buildPhoto({ [key]: pickItem(owners)?.id ?? null, caption: createName('Photo') });
  return { changes: planPhotoSave(photo), isUnreviewed: true };
}

export async function editOrDeletePhoto({ store, projectId, snapshot, pickItem }) {
  const photo = pickItem(snapshot.records.photos ?? []);
  if (!photo) return null;
  if (pickItem([true, false]))
    return { changes: await planDeletion(store, projectId, { photoIds: [photo.id] }) };
  const changes = await planPhotoEdit(store, projectId, photo.id, ({ annotations }) => ({
    annotations: [...annotations, TIE],
  }));
  return { changes, isUnreviewed: true };
}

export function attachNote({ snapshot, pickItem }) {
  const note = pickItem(snapshot.notes);
  return (
    note && {
      changes: planNoteSave(note, { ...note, pointId: pickItem(snapshot.points)?.id }, false),
      isUnreviewed: true,
    }
  );
}
