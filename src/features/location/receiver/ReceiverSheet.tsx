import type { ReactElement } from 'react';
import { useStore as useStoreState } from 'zustand';

import { formatLabel, t } from '@/core/message';
import { useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { ConnectionStatus } from '@/features/instruments/ConnectionStatus';
import { DeviceList } from '@/features/instruments/DeviceList';
import { LinkOptions } from '@/features/instruments/LinkOptions';
import { updateActiveProfile } from '@/features/instruments/profiles';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { CalibrationWarning, MIN_HEIGHT_CHANGE } from '../CalibrationWarning';
import { FixStatus } from '../FixStatus';
import { useLiveFixSelector } from '../useLiveFix';
import { ANTENNA_OFFSET_RULE } from './antennaOffsetRule';
import { SolutionStatus } from './SolutionStatus';
import { STREAM_FAULT_TEXTS } from './streamFaultTexts';
import { type ActiveReceiver, useReceiver } from './useReceiver';

function ActiveReceiverSheet({
  profile,
  session,
  onClose,
}: ActiveReceiver & { onClose: () => void }): ReactElement {
  const store = useStore();
  const { connection } = session;
  const isConnected = useStoreState(connection.store, ({ status }) => status === 'connected');
  const fault = useStoreState(session.faultStore);
  const lacksAccuracy = useLiveFixSelector(
    ({ status, fix }) => status === 'current' && fix?.horizontalAccuracy === null,
  );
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
          {lacksAccuracy && (
            <Text variant="label">{t("For an accuracy, turn on the receiver's GST message.")}</Text>
          )}
        </Column>
      )}
      <NumberField
        {...form.getFieldProps('antennaOffset')}
        label={t('Antenna offset')}
        hint={t('From the top of the pole to the phase centre. It is added to the pole height.')}
      />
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
