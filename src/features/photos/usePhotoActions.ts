import { usePathname } from 'expo-router';
import { useRef } from 'react';
import { Linking } from 'react-native';

import { createSketch, planPhotoSave, type SourceImage } from '@/application/photos/photoCommands';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { reportWrite, useStore } from '@/features/data';
import type { PhotoOwner } from '@/model/photo';
import { CameraPermissionError } from '@/services/device';
import { useServices } from '@/services/services';
import { showErrorToast, showToast } from '@/ui/overlay/toast';

import { openPhoto, savePhotos } from './savePhotos';

export type PhotoActions = Record<'takePhoto' | 'pickPhotos' | 'addSketch', () => Promise<void>>;

function showCameraError(error: unknown): SourceImage[] {
  if (error instanceof CameraPermissionError) {
    showToast({
      message: t('The camera is not allowed. Allow it in the phone’s settings, or choose a photo.'),
      isError: true,
      action: { label: t('Settings'), onPress: () => void Linking.openSettings() },
    });
  } else {
    showErrorToast(
      t('No photo was received. Check the app’s permissions and the free space, then try again.'),
    );
  }
  return [];
}

/**
 * The system can end the app while the camera is open, so `saveEntry` first stores what the screen
 * holds. It resolves to whether it did.
 */
export function usePhotoActions(
  { pointId = null, noteId = null }: Partial<PhotoOwner>,
  saveEntry?: () => Promise<boolean>,
): PhotoActions {
  const store = useStore();
  const { camera, blobStore } = useServices();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  const route = usePathname();
  const isBusyRef = useRef(false);
  const owner = { pointId, noteId };

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      if (!saveEntry || (await saveEntry())) await action();
    } finally {
      isBusyRef.current = false;
    }
  }

  async function addPhotos(getImages: () => Promise<SourceImage[]>): Promise<void> {
    const cameraSession = { projectId, route, ...owner };
    if (
      camera.recoverPhotos &&
      !(await reportWrite(store.updateSettings((settings) => ({ ...settings, cameraSession }))))
    )
      return;
    const images = await getImages().catch(showCameraError);
    await savePhotos(store, blobStore, { projectId, owner, images });
    if (camera.recoverPhotos)
      await reportWrite(store.updateSettings(({ cameraSession: _, ...settings }) => settings));
  }

  async function addSketch(): Promise<void> {
    const sketch = createSketch(owner);
    if (await writeChanges(planPhotoSave(sketch))) openPhoto(projectId, sketch.id);
  }

  return {
    takePhoto: () => runAction(() => addPhotos(camera.takePhoto)),
    pickPhotos: () => runAction(() => addPhotos(camera.pickPhotos)),
    addSketch: () => runAction(addSketch),
  };
}
