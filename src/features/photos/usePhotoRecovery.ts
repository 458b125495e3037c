import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { t } from '@/core/message';
import { reportWrite, useSettings, useStore } from '@/features/data';
import { useServices } from '@/services/services';
import { showErrorToast } from '@/ui/overlay/toast';

import { savePhotos } from './savePhotos';

/** Call from the start screen. Resumes a camera session during which the system ended the app. */
export function usePhotoRecovery(): void {
  const store = useStore();
  const { camera, blobStore } = useServices();
  const sessionRef = useRef(useSettings().cameraSession);
  useEffect(() => {
    const session = sessionRef.current;
    sessionRef.current = undefined;
    async function resumeSession(): Promise<void> {
      if (!session) return;
      const { projectId, route, ...owner } = session;
      try {
        router.push(route);
        const images = (await camera.recoverPhotos?.().catch(() => [])) ?? [];
        if (images.length > 0) await savePhotos(store, blobStore, { projectId, owner, images });
        else
          showErrorToast(
            t(
              'The app was closed while the camera was open. Your entries are saved. Take the photo again.',
            ),
          );
      } finally {
        await store.updateSettings(({ cameraSession, ...settings }) => settings);
      }
    }
    void reportWrite(resumeSession());
  }, [store, camera, blobStore]);
}
