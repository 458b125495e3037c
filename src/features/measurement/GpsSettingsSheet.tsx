import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { type ReactElement, useState } from 'react';

import { msg, t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { useActiveProfile } from '@/features/instruments/profiles';
import { CalibrationWarning, MIN_HEIGHT_CHANGE } from '@/features/location/CalibrationWarning';
import { ReceiverSheet } from '@/features/location/receiver/ReceiverSheet';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';
import { ListRow } from '@/ui/ListRow';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { POLE_HEIGHT_RULE } from './heightOptions';
import { HeightReferenceList } from './HeightReferenceList';
import { useCaptureSettingsWriter } from './useCaptureSettingsWriter';

const AVERAGING_OPTIONS = [
  { value: 0, label: msg('Off') },
  { value: 5, label: msg('5 s') },
  { value: 15, label: msg('15 s') },
  { value: 30, label: msg('30 s') },
  { value: 60, label: msg('1 min') },
  { value: 180, label: msg('3 min') },
];

const OWN_RECEIVER_OPTION = {
  label: msg('No external receiver'),
  detail: msg('Heights come from this device and are converted to sea level.'),
};

/** The project's settings for capture, check shots and stakeout. */
export function GpsSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { capture } = useCurrentProject();
  const writeSettings = useCaptureSettingsWriter();
  const [settings, setSettings] = useState(capture);
  const format = useDisplayFormat();
  const receiver = useActiveProfile('receivers');
  const [isReceiverOpen, setIsReceiverOpen] = useState(false);
  const form = useNumberForm(
    {
      poleHeight: { ...POLE_HEIGHT_RULE, initialValue: capture.poleHeight },
      accuracyLimit: {
        kind: 'length',
        sign: 'positive',
        isOptional: true,
        initialValue: capture.accuracyLimit,
      },
      stakeTolerance: { kind: 'length', sign: 'positive', initialValue: capture.stakeTolerance },
      levelTolerance: {
        kind: 'length',
        sign: 'positive',
        isOptional: true,
        initialValue: capture.levelTolerance,
      },
    },
    async (values) => {
      if (await writeSettings({ ...settings, ...values })) onClose();
    },
  );
  const poleChange = (form.values.poleHeight ?? capture.poleHeight) - capture.poleHeight;
  const action = (
    <Button label={t('Save')} variant="primary" isExpanded onPress={form.submitForm} />
  );
  return (
    <Sheet title={t('GPS settings')} actions={action} onClose={onClose}>
      <ListRow
        icon={SatelliteDish}
        title={t('GNSS receiver')}
        detail={receiver?.name ?? t('Connect by Bluetooth or cable')}
        onPress={() => setIsReceiverOpen(true)}
      />
      {isReceiverOpen && <ReceiverSheet onClose={() => setIsReceiverOpen(false)} />}
      <NumberField
        {...form.getFieldProps('poleHeight')}
        label={t('Pole height')}
        hint={
          receiver
            ? t('The antenna offset of {offset} is added.', {
                offset: formatQuantity({ kind: 'length', value: receiver.antennaOffset }, format),
              })
            : t("Leave at 0 if the receiver's app already subtracts it.")
        }
      />
      {Math.abs(poleChange) > MIN_HEIGHT_CHANGE && (
        <CalibrationWarning
          settingName={t('pole height')}
          hasPreviousValue={({ poleHeight }) => poleHeight === capture.poleHeight}
        />
      )}
      <NumberField
        {...form.getFieldProps('accuracyLimit')}
        label={t('Accuracy limit')}
        hint={t('A worse fix is refused. Leave blank for no limit.')}
      />
      <NumberField
        {...form.getFieldProps('stakeTolerance')}
        label={t('Stakeout and check shot tolerance')}
      />
      <NumberField
        {...form.getFieldProps('levelTolerance')}
        label={t('Level tolerance')}
        hint={t('If blank, pegs pass at any level, and check shots use the tolerance above.')}
      />
      <Choice
        label={t('Average each point for')}
        options={AVERAGING_OPTIONS}
        value={settings.averagingSeconds}
        onChange={(averagingSeconds) => setSettings({ ...settings, averagingSeconds })}
      />
      <Toggle
        label={t('Quick capture')}
        hint={t('One tap, with the next name and the last code')}
        value={settings.isQuickCapture}
        onChange={(isQuickCapture) => setSettings({ ...settings, isQuickCapture })}
      />
      <Disclosure
        title={t('Height sent by the receiver')}
        shouldOpen={capture.receiverHeightReference !== null}
      >
        {settings.receiverHeightReference !== capture.receiverHeightReference && (
          <CalibrationWarning
            settingName={t('kind of height')}
            hasPreviousValue={({ heightReference }) =>
              heightReference !== settings.receiverHeightReference
            }
          />
        )}
        {receiver && (
          <Text variant="label">
            {t('Not needed for {name}, unless it sends no geoid separation.', {
              name: receiver.name,
            })}
          </Text>
        )}
        <HeightReferenceList
          defaultOption={OWN_RECEIVER_OPTION}
          value={settings.receiverHeightReference}
          onChange={(receiverHeightReference) =>
            setSettings({ ...settings, receiverHeightReference })
          }
        />
      </Disclosure>
    </Sheet>
  );
}
