import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { savePhotos, useUnsavedPhotos } from './savePhotos';

export function UnsavedPhotosNotice(): ReactElement | null {
  const store = useStore();
  const { blobStore } = useServices();
  const projectId = useCurrentProject().id;
  const allBatches = useUnsavedPhotos().batches;
  const batches = allBatches.filter((batch) => batch.projectId === projectId);
  if (batches.length === 0) return null;

  const removeBatches = (): void =>
    useUnsavedPhotos.setState({ batches: allBatches.filter((batch) => !batches.includes(batch)) });
  const images = batches.flatMap((batch) => batch.images);
  const retrySave = async (): Promise<void> => {
    removeBatches();
    for (const batch of batches) await savePhotos(store, blobStore, batch);
  };
  const discardImages = (): void => {
    removeBatches();
    for (const image of images) image.deleteCopy();
  };
  return (
    <Notice
      status="danger"
      message={t(
        '{count, plural, one {# photo is} other {# photos are}} not saved yet. Try again before you close the app.',
        { count: images.length },
      )}
    >
      <Button label={t('Try again')} onPress={retrySave} />
      <Button label={t('Discard')} variant="plain" onPress={discardImages} />
    </Notice>
  );
}
