import ImageIcon from 'lucide-react-native/icons/image';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { getActiveSource, getTileHost, getTilePathTemplate } from '@/domain/tiles/tileSource';
import { useSettings } from '@/features/data';
import { MAX_AREA_NAME_LENGTH, type OfflineRegion } from '@/model/mapSettings';
import { formatDateTime } from '@/quantities/formatText';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { NameSheet } from '@/ui/NameSheet';
import { Text } from '@/ui/Text';

import { useMapSettings } from '../baseMap/useMapSettings';
import { formatAreaSize, formatByteCount } from './describeArea';

interface RegionRowProps {
  region: OfflineRegion;
  onShow: () => void;
  onDelete: () => void;
}

export function RegionRow({ region, onShow, onDelete }: RegionRowProps): ReactElement {
  const { name, bbox, source, byteCount, downloadedAt } = region;
  const { units } = useSettings();
  const [settings, saveChanges] = useMapSettings();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const saveName = (newName: string): Promise<boolean> =>
    saveChanges({
      regions: settings.regions.map((other) =>
        other.id === region.id ? { ...other, name: newName } : other,
      ),
    });
  const isShown = getTilePathTemplate(source) === getTilePathTemplate(getActiveSource(settings));
  return (
    <>
      <ListRow
        title={name}
        detail={`${formatAreaSize(bbox, units.lengthUnit)} · ${formatByteCount(byteCount)}`}
        icon={source.kind === 'raster' ? ImageIcon : MapIcon}
        onPress={onShow}
        accessory={
          <MenuButton
            label={t('Actions for {name}', { name })}
            title={name}
            items={[
              { label: t('Rename'), icon: Pencil, onPress: () => setOpenSheet('rename') },
              {
                label: t('Delete'),
                icon: Trash,
                isDestructive: true,
                onPress: () => setOpenSheet('delete'),
              },
            ]}
          />
        }
      >
        <Text variant="label">
          {t('Downloaded {dateTime}', { dateTime: formatDateTime(downloadedAt) })}
        </Text>
        {!isShown && (
          <Text variant="label">
            {t('Shows only when the base map is from {tileHost}', {
              tileHost: getTileHost(source.url),
            })}
          </Text>
        )}
      </ListRow>
      {openSheet === 'rename' && (
        <NameSheet
          title={t('Rename area')}
          label={t('Area name')}
          submitLabel={t('Save')}
          initialName={name}
          selectTextOnFocus
          maxLength={MAX_AREA_NAME_LENGTH}
          onSave={saveName}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('Delete {name}?', { name })}
          message={t(
            'You will need a connection to download it again. Your points are not affected.',
          )}
          confirmLabel={t('Delete')}
          isDestructive
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
