import Earth from 'lucide-react-native/icons/earth';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { usePhotoExport } from '@/features/photos/usePhotoExport';
import type { LinkedPhoto } from '@/model/photoLinks';
import { MenuSheet } from '@/ui/MenuSheet';

export function PhotoExportSheet({
  photos,
  onClose,
}: {
  photos: readonly LinkedPhoto[];
  onClose: () => void;
}): ReactElement {
  const exportPhotos = usePhotoExport();
  const selection = {
    pointIds: [...new Set(photos.flatMap(({ point }) => point?.id ?? []))],
    photos: photos.map(({ photo }) => photo),
  };
  const disabledReason =
    selection.pointIds.length === 0 ? t('Needs a photo that is attached to a point') : null;
  return (
    <MenuSheet
      title={t('Export {count, plural, one {# picture} other {# pictures}}', {
        count: photos.length,
      })}
      items={[
        {
          label: t('Zip'),
          detail: t('Photos named after their points, with the points CSV'),
          icon: FileArchive,
          onPress: () => exportPhotos('zip', selection),
        },
        {
          label: t('KMZ'),
          detail: t('Photos on their points in Google Earth'),
          icon: Earth,
          disabledReason,
          onPress: () => exportPhotos('kmz', selection),
        },
        {
          label: t('Station descriptions'),
          detail: t('A PDF with coordinates, location plan, ties and photos'),
          icon: FileText,
          disabledReason,
          onPress: () => exportPhotos('pdf', selection),
        },
      ]}
      onClose={onClose}
    />
  );
}
