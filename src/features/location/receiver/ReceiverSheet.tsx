import { type ReactElement, useMemo } from 'react';
import { useStore as useStoreState } from 'zustand';

import { formatLabel, t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints, useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { ConnectionStatus } from '@/features/instruments/ConnectionStatus';
import { DeviceList } from '@/features/instruments/DeviceList';
import { LinkOptions } from '@/features/instruments/LinkOptions';
import { updateActiveProfile } from '@/features/instruments/profiles';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { CalibrationWarning, MIN_HEIGHT_CHANGE } from '../CalibrationWarning';
import { FixStatus } from '../FixStatus';
import { ANTENNA_OFFSET_RULE } from './antennaOffsetRule';
import { SolutionStatus } from './SolutionStatus';
import { STREAM_FAULT_TEXTS } from './streamFaultTexts';
import { type ActiveReceiver, useReceiver } from './useReceiver';

/** A receiver's profile is not in a backup, and a new link to the same receiver starts at 0. */
function RecordedOffsetNotice({
  onUse,
}: {
  onUse: (antennaOffset: number) => void;
}): ReactElement | null {
  const points = usePoints(useCurrentProject().id).data;
  const format = useDisplayFormat();
  const point = useMemo(
    () => points?.all.findLast(({ observation }) => observation?.antennaOffset !== undefined),
    [points],
  );
  const value = point?.observation?.antennaOffset;
  if (!value) return null;
  const offset = formatQuantity({ kind: 'length', value }, format);
  return (
    <Notice
      status="warning"
      message={t('{name} was measured with an antenna offset.', { name: point.name })}
    >
      <Button label={t('Use {name}', { name: offset })} onPress={() => onUse(value)} />
    </Notice>
  );
}

function ActiveReceiverSheet({
  profile,
  session,
  onClose,
}: ActiveReceiver & { onClose: () => void }): ReactElement {
  const store = useStore();
  const { connection } = session;
  const isConnected = useStoreState(connection.store, ({ status }) => status === 'connected');
  const fault = useStoreState(session.faultStore);
  const form = useNumberForm(
    { antennaOffset: { ...ANTENNA_OFFSET_RULE, initialValue: profile.antennaOffset } },
    async (values) => {
      if (await updateActiveProfile(store, 'receivers', values)) onClose();
    },
  );
  const offsetChange = (form.values.antennaOffset ?? profile.antennaOffset) - profile.antennaOffset;
  const connectionProps = { kind: 'receivers', profile, connection } as const;
  const action = (
    <Button label={t('Done')} variant="primary" isExpanded onPress={form.submitForm} />
  );
  return (
    <Sheet title={t('GNSS receiver')} actions={action} onClose={onClose}>
      <ConnectionStatus {...connectionProps} />
      {fault && (
        <Notice
          status="danger"
          title={formatLabel(STREAM_FAULT_TEXTS[fault].title)}
          message={formatLabel(STREAM_FAULT_TEXTS[fault].message)}
        />
      )}
      {isConnected && !fault && (
        <Column gap="none">
          <FixStatus basis="receiver" />
          <SolutionStatus />
        </Column>
      )}
      <NumberField
        {...form.getFieldProps('antennaOffset')}
        label={t('Antenna offset')}
        hint={t('From the top of the pole to the phase centre. It is added to the pole height.')}
      />
      {form.values.antennaOffset === 0 && (
        <RecordedOffsetNotice onUse={(antennaOffset) => form.fillFields({ antennaOffset })} />
      )}
      {Math.abs(offsetChange) > MIN_HEIGHT_CHANGE && (
        <CalibrationWarning
          settingName={t('antenna offset')}
          hasPreviousValue={({ antennaOffset }) => antennaOffset === profile.antennaOffset}
        />
      )}
      <Toggle
        label={t('Store only on an RTK fix')}
        hint={profile.requiresRtkFix === null ? t('Turns on at the first RTK fix') : undefined}
        value={profile.requiresRtkFix ?? false}
        onChange={(requiresRtkFix) => updateActiveProfile(store, 'receivers', { requiresRtkFix })}
      />
      <LinkOptions
        {...connectionProps}
        shouldOpenSerialSettings={fault === 'noNmea'}
        onClose={onClose}
      />
    </Sheet>
  );
}

/** Chooses, configures and disconnects a receiver. */
export function ReceiverSheet({ onClose }: { onClose: () => void }): ReactElement {
  const receiver = useReceiver();
  if (receiver)
    return (
      <ActiveReceiverSheet key={receiver.profile.link.deviceId} {...receiver} onClose={onClose} />
    );
  return (
    <Sheet title={t('GNSS receiver')} onClose={onClose}>
      <Text>
        {t(
          "This device's own GPS is in use. Connect any receiver that sends NMEA. It takes corrections from its own radio, modem or app.",
        )}
      </Text>
      <DeviceList kind="receivers" />
    </Sheet>
  );
}
