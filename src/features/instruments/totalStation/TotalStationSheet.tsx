import type { ReactElement } from 'react';

import { formatLabel, type Label, msg, t } from '@/core/message';
import { useStore } from '@/features/data';
import { PROTOCOLS } from '@/formats/instruments/protocols/protocols';
import type { ProtocolName } from '@/model/instrumentProfiles';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { ConnectionStatus } from '../ConnectionStatus';
import { DeviceList } from '../DeviceList';
import { LinkOptions } from '../LinkOptions';
import { updateActiveProfile } from '../profiles';
import { type ActiveTotalStation, useTotalStation } from './useTotalStation';

const PROTOCOL_OPTIONS: { value: ProtocolName; label: Label; hint: Label }[] = [
  {
    value: 'geocom',
    label: msg('Leica GeoCOM'),
    hint: msg('Turn on GeoCOM for this port or for Bluetooth.'),
  },
  {
    value: 'gsiOnline',
    label: msg('Leica GSI Online'),
    hint: msg('Set the instrument to zenith angles and a clockwise circle.'),
  },
  {
    value: 'sokkia',
    label: msg('Sokkia'),
    hint: msg(
      'Keep the instrument on metres, degrees and zenith angles: it does not send its units. Also for a Nikon in SET mode.',
    ),
  },
  { value: 'topcon', label: msg('Topcon'), hint: msg('Set the instrument to zenith angles.') },
  {
    value: 'nikon',
    label: msg('Nikon'),
    hint: msg('Set the instrument to metres, degrees and zenith angles.'),
  },
];

function TotalStationSettings({
  profile,
  session,
  onClose,
}: ActiveTotalStation & { onClose: () => void }): ReactElement {
  const store = useStore();
  const connectionProps = {
    kind: 'totalStations',
    profile,
    connection: session.connection,
  } as const;
  const selectProtocol = (protocol: ProtocolName): Promise<boolean> =>
    updateActiveProfile(store, 'totalStations', {
      protocol,
      isVerified: false,
      link: { ...profile.link, ...PROTOCOLS[protocol].defaultSerialSettings },
    });
  return (
    <>
      <ConnectionStatus {...connectionProps} />
      <Choice
        label={t('Protocol')}
        hint={formatLabel(PROTOCOL_OPTIONS.find(({ value }) => value === profile.protocol)?.hint)}
        options={PROTOCOL_OPTIONS}
        value={profile.protocol}
        onChange={selectProtocol}
      />
      <Toggle
        label={t('Measure also stores')}
        hint={t('One tap for each shot in the field book')}
        value={profile.storesOnMeasure}
        onChange={(storesOnMeasure) =>
          updateActiveProfile(store, 'totalStations', { storesOnMeasure })
        }
      />
      <LinkOptions {...connectionProps} onClose={onClose} />
    </>
  );
}

/** Chooses, configures and disconnects a total station. */
export function TotalStationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const totalStation = useTotalStation();
  const action = totalStation && (
    <Button
      label={t('Done')}
      variant="primary"
      isExpanded
      disabledReason={totalStation.profile.protocol ? null : t('Choose a protocol')}
      onPress={onClose}
    />
  );
  return (
    <Sheet title={t('Instrument link')} actions={action} onClose={onClose}>
      {totalStation ? (
        <TotalStationSettings {...totalStation} onClose={onClose} />
      ) : (
        <>
          <Text>
            {t('Take Hz, V and SD straight from a Leica, Sokkia, Topcon or Nikon total station.')}
          </Text>
          <DeviceList kind="totalStations" />
        </>
      )}
    </Sheet>
  );
}
