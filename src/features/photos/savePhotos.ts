import { router } from 'expo-router';
import { create } from 'zustand';

import {
  planPhotoSave,
  preparePhoto,
  type SourceImage,
  UnreadableImageError,
} from '@/application/photos/photoCommands';
import { t } from '@/core/message';
import { mapWithProgress } from '@/core/progress';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { describeWriteError } from '@/features/data';
import type { PhotoOwner } from '@/model/photo';
import type { BlobStore } from '@/storage/blobStore/blobStore';
import { convertStorageError } from '@/storage/errors';
import type { Store } from '@/storage/store';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { dismissToast, showErrorToast, showToast } from '@/ui/overlay/toast';

export interface PhotoBatch {
  projectId: string;
  owner: PhotoOwner;
  images: SourceImage[];
}

/** The photos whose write failed or was cancelled. They wait here for another attempt. */
export const useUnsavedPhotos = create<{ batches: PhotoBatch[] }>(() => ({ batches: [] }));

/** Saves each image in its own write, and shows the result. Never rejects. */
export async function savePhotos(
  store: Store,
  blobStore: BlobStore,
  batch: PhotoBatch,
): Promise<void> {
  const { projectId, owner, images } = batch;
  const unsavedImages = new Set(images);
  const photoIds: string[] = [];

  async function saveImage(image: SourceImage): Promise<void> {
    try {
      const photo = await preparePhoto(blobStore, projectId, owner, image);
      await store.write(projectId, planPhotoSave(photo));
      photoIds.push(photo.id);
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
    }
    unsavedImages.delete(image);
    image.deleteCopy();
  }

  try {
    await runWithProgress(t('Saving photos'), (options) =>
      mapWithProgress(images, options, saveImage),
    );
    const unreadableCount = images.length - unsavedImages.size - photoIds.length;
    if (unreadableCount > 0) {
      showErrorToast(
        t(
          '{count, plural, one {# file is} other {# files are}} damaged or not a picture that this device can read. Try JPEG or PNG.',
          { count: unreadableCount },
        ),
      );
    } else if (photoIds.length > 0) {
      showToast({
        message: t('{count, plural, one {Photo} other {# photos}} saved', {
          count: photoIds.length,
        }),
        action: { label: t('Draw on it'), onPress: () => openPhoto(projectId, photoIds[0]) },
      });
    }
  } catch (error) {
    showToast({
      message: describeWriteError(convertStorageError(error)),
      isError: true,
      action: {
        label: t('Photos'),
        onPress: () => router.navigate(getProjectRoute(projectId, 'photos')),
      },
    });
  }
  if (unsavedImages.size > 0)
    useUnsavedPhotos.setState(({ batches }) => ({
      batches: [...batches, { ...batch, images: [...unsavedImages] }],
    }));
}

export function openPhoto(projectId: string, photoId: string): void {
  dismissToast();
  router.push(getProjectRoute(projectId, `photos?photoId=${encodeURIComponent(photoId)}`));
}
