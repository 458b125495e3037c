import ImageIcon from 'lucide-react-native/icons/image';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { getActiveSource, getTileHost, getTilePathTemplate } from '@/domain/tiles/tileSource';
import { useSettings } from '@/features/data';
import { MAX_AREA_NAME_LENGTH, type OfflineRegion } from '@/model/mapSettings';
import { formatDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { useMapSettings } from '../useMapSettings';
import { formatAreaSize, formatByteCount } from './describeArea';

function RenameSheet({
  region,
  onClose,
}: {
  region: OfflineRegion;
  onClose: () => void;
}): ReactElement {
  const [settings, saveChanges] = useMapSettings();
  const [text, setText] = useState(region.name);
  async function saveName(): Promise<void> {
    const name = text.trim() || region.name;
    const regions = settings.regions.map((other) =>
      other.id === region.id ? { ...other, name } : other,
    );
    if (await saveChanges({ regions })) onClose();
  }
  return (
    <Sheet
      title="Rename area"
      actions={<Button label="Save" variant="primary" isExpanded onPress={saveName} />}
      onClose={onClose}
    >
      <TextField
        label="Area name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        maxLength={MAX_AREA_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}

interface RegionRowProps {
  region: OfflineRegion;
  onShow: () => void;
  onDelete: () => void;
}

export function RegionRow({ region, onShow, onDelete }: RegionRowProps): ReactElement {
  const { name, bbox, source, byteCount, downloadedAt } = region;
  const { map: settings, units } = useSettings();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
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
            label={`Actions for ${name}`}
            title={name}
            items={[
              { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
              {
                label: 'Delete',
                icon: Trash,
                isDestructive: true,
                onPress: () => setOpenSheet('delete'),
              },
            ]}
          />
        }
      >
        <Text variant="label">Downloaded {formatDateTime(downloadedAt)}</Text>
        {!isShown && (
          <Text variant="label">
            Shows only when the base map is from {getTileHost(source.url)}
          </Text>
        )}
      </ListRow>
      {openSheet === 'rename' && <RenameSheet region={region} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message="You will need a connection to download it again. Your points are not affected."
          confirmLabel="Delete"
          isDestructive
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
