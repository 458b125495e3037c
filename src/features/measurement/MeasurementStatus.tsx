import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { LocationStatus } from '@/features/location/LocationStatus';
import { describeEntry } from '@/quantities/formatEntry';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';

import { GpsSettingsSheet } from './GpsSettingsSheet';

/** The state of the fix and the settings under which a mark is about to be measured. */
export function MeasurementStatus(): ReactElement {
  const { poleHeight, averagingSeconds } = useCurrentProject().capture;
  const poleText = describeEntry(poleHeight, 'length', useEntryFormat());
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Column gap="xs">
      <LocationStatus basis="receiver" />
      <ListRow
        icon={SlidersHorizontal}
        title={t('GPS settings')}
        detail={
          averagingSeconds > 0
            ? t('Pole {poleText} · average for {averagingSeconds} s', {
                poleText,
                averagingSeconds,
              })
            : t('Pole {poleText} · single fix', { poleText })
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <GpsSettingsSheet onClose={() => setIsEditing(false)} />}
    </Column>
  );
}
