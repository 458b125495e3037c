import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLabel, t } from '@/core/message';
import { useStore } from '@/features/data';
import type { InstrumentKind } from '@/model/instrumentProfiles';
import { useServices } from '@/services/services';
import { IconButton } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { FAILURE_MESSAGES } from './connectionLabels';
import { FailureNotice } from './FailureNotice';
import { activateDevice, removeProfile, useProfiles } from './profiles';
import { type DeviceSearch, useDeviceSearch } from './useDeviceSearch';

function SearchStatus({ search }: { search: DeviceSearch }): ReactElement | null {
  if (search.failure) return <FailureNotice failure={search.failure} />;
  if (search.transport.hasChooser) return null;
  if (search.isRunning) return <Text color="mutedText">{t('Searching…')}</Text>;
  if (search.devices.length > 0) return null;
  return (
    <Notice
      status="warning"
      title={t('Nothing found')}
      message={formatLabel(FAILURE_MESSAGES.unreachable)}
    />
  );
}

/** The instruments that were used before, and a search over each transport. A tap connects. */
export function DeviceList({ kind }: { kind: InstrumentKind }): ReactElement {
  const store = useStore();
  const { transports } = useServices();
  const profiles = useProfiles(kind);
  const { search, startSearch } = useDeviceSearch(({ id }, device) =>
    activateDevice(store, kind, id, device),
  );

  if (transports.length === 0) {
    return (
      <Notice
        status="warning"
        title={t('This browser cannot connect to instruments')}
        message={t('Use Chrome or Edge on a computer or on Android, or the phone app.')}
      />
    );
  }
  return (
    <>
      <View>
        {profiles.map(({ name, link }) => (
          <ListRow
            key={`${link.transportId}/${link.deviceId}`}
            title={name}
            detail={t('Used before')}
            accessory={
              <IconButton
                label={t('Forget {name}', { name })}
                icon={Trash}
                onPress={() => removeProfile(store, kind, link)}
              />
            }
            onPress={() =>
              activateDevice(store, kind, link.transportId, { id: link.deviceId, name })
            }
          />
        ))}
        {transports.map((transport) => (
          <ListRow
            key={transport.id}
            icon={transport.hasSerialSettings ? Cable : Bluetooth}
            title={formatLabel(transport.label)}
            detail={formatLabel(transport.hint)}
            onPress={() => startSearch(transport)}
          />
        ))}
      </View>
      {search && search.devices.length > 0 && (
        <Section title={t('Choose your instrument')}>
          <View>
            {search.devices.map((device) => (
              <ListRow
                key={device.id}
                title={device.name}
                onPress={() => activateDevice(store, kind, search.transport.id, device)}
              />
            ))}
          </View>
        </Section>
      )}
      {search && <SearchStatus search={search} />}
    </>
  );
}
