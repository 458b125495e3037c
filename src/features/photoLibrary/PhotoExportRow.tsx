import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { useLinkedPhotos } from '@/features/photos/useLinkedPhotos';
import type { SurveyPoint } from '@/model/point';
import { ListRow } from '@/ui/ListRow';

import { PhotoExportSheet } from './PhotoExportSheet';

/** Exports the photos of `points`, or all photos without them. Renders nothing when there are none. */
export function PhotoExportRow({
  points,
}: {
  points?: readonly SurveyPoint[];
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const pointIds = useMemo(() => points && new Set(points.map(({ id }) => id)), [points]);
  const photos = (useLinkedPhotos() ?? []).filter(
    ({ point }) => !pointIds || pointIds.has(point?.id ?? ''),
  );
  if (photos.length === 0) return null;
  return (
    <>
      <ListRow
        title={t('Photos')}
        detail={t('A zip, a KMZ or station descriptions')}
        icon={Images}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PhotoExportSheet photos={photos} onClose={() => setIsOpen(false)} />}
    </>
  );
}
