import type { Note } from './note';
import type { Photo } from './photo';
import type { SurveyPoint } from './point';
import type { PointList } from './pointList';

/** A photo with the records that it belongs to. A deleted one is undefined. */
export interface LinkedPhoto {
  photo: Photo;
  /** Its own point, or else that of its note. */
  point: SurveyPoint | undefined;
  note: Note | undefined;
}

export function linkPhotos(
  photos: readonly Photo[],
  points: PointList,
  notes: readonly Note[],
): LinkedPhoto[] {
  const notesById = new Map(notes.map((note) => [note.id, note]));
  return photos.map((photo) => {
    const note = notesById.get(photo.noteId ?? '');
    return { photo, note, point: points.findById(photo.pointId ?? note?.pointId ?? '') };
  });
}
