import { wrapBytes } from '@/core/byteSource';
import type { ChangeSet } from '@/model/changeSet';
import { createId } from '@/model/id';
import { type Photo, type PhotoOwner } from '@/model/photo';
import type { BlobStore } from '@/storage/blobStore/blobStore';

import type { ProjectReader } from '../projectReader';

/** The longer side, in pixels. It prints across an A4 page at about 300 dpi. */
const IMAGE_SIZE = 2048;
const THUMBNAIL_SIZE = 320;
const SKETCH_ASPECT_RATIO = 3 / 4;

export interface EncodedImage {
  bytes: Uint8Array;
  aspectRatio: number;
}

/** An image from the camera or the picker, in any format and orientation. */
export interface SourceImage {
  /**
   * An upright JPEG without metadata, whose longer side is at most `maxSize` pixels. Rejects with
   * `UnreadableImageError` when the source cannot be decoded.
   */
  encodeJpeg(maxSize: number): Promise<EncodedImage>;
  /** Deletes the app's temporary copy. */
  deleteCopy(): void;
}

export class UnreadableImageError extends Error {
  constructor(cause?: unknown) {
    super('The source image cannot be decoded', { cause });
  }
}

export function createSketch({ pointId, noteId }: PhotoOwner): Photo {
  return {
    id: createId(),
    pointId,
    noteId,
    image: null,
    aspectRatio: SKETCH_ASPECT_RATIO,
    caption: '',
    annotations: [],
    createdAt: Date.now(),
  };
}

export function planPhotoSave(photo: Photo): ChangeSet {
  return { records: { photos: { put: [photo] } } };
}

/** Stores the blobs at once, so that the record never refers to a missing file. */
export async function preparePhoto(
  blobStore: BlobStore,
  projectId: string,
  owner: PhotoOwner,
  source: SourceImage,
): Promise<Photo> {
  const { bytes, aspectRatio } = await source.encodeJpeg(IMAGE_SIZE);
  const thumbnail = await source.encodeJpeg(THUMBNAIL_SIZE);
  const image = {
    blobId: await blobStore.putBlob(projectId, wrapBytes(bytes)),
    thumbnailId: await blobStore.putBlob(projectId, wrapBytes(thumbnail.bytes)),
  };
  return { ...createSketch(owner), image, aspectRatio };
}

export type PhotoEdit = Partial<Pick<Photo, 'caption' | 'annotations' | 'pointId' | 'noteId'>>;

/** `createEdit` receives the stored record, so that consecutive edits accumulate. */
export async function planPhotoEdit(
  reader: ProjectReader,
  projectId: string,
  photoId: string,
  createEdit: (photo: Photo) => PhotoEdit,
): Promise<ChangeSet> {
  const photo = (await reader.listRecords(projectId, 'photos')).find(({ id }) => id === photoId);
  return photo ? planPhotoSave({ ...photo, ...createEdit(photo) }) : {};
}
