import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { useStore } from '@/features/data';
import { useFileExport } from '@/features/sharing/useFileExport';
import { buildFileName } from '@/formats/fileName';
import { BAUD_RATES, SERIAL_FRAMINGS, type SerialSettings } from '@/model/instrumentProfiles';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { Disclosure } from '@/ui/Disclosure';
import { Text } from '@/ui/Text';

import type { ConnectionProps } from './ConnectionStatus';
import { updateActiveProfile } from './profiles';

const BAUD_RATE_OPTIONS = BAUD_RATES.map((value) => ({ value, label: String(value) }));
const FRAMING_OPTIONS = SERIAL_FRAMINGS.map((value) => ({ value, label: value }));

interface LinkOptionsProps extends ConnectionProps {
  shouldOpenSerialSettings?: boolean;
  /** Closes the enclosing sheet, which must happen before a file is shared. */
  onClose: () => void;
}

/** The settings of a serial port, and the raw log. */
export function LinkOptions({
  kind,
  profile,
  connection,
  shouldOpenSerialSettings,
  onClose,
}: LinkOptionsProps): ReactElement {
  const store = useStore();
  const exportFile = useFileExport();
  const { link, name } = profile;
  const transport = useServices().transports.find(({ id }) => id === link.transportId);
  const changeLink = (changes: Partial<SerialSettings>): Promise<boolean> =>
    updateActiveProfile(store, kind, { link: { ...link, ...changes } });

  function saveLog(): void {
    const file = {
      name: buildFileName({
        projectName: name,
        type: 'raw-log',
        time: Date.now(),
        extension: 'txt',
      }),
      mimeType: 'text/plain',
      content: `${JSON.stringify(profile)}\n${connection.log.formatEntries()}`,
    };
    onClose();
    runAfterDismissal(() => exportFile(() => file));
  }

  return (
    <View>
      {transport?.hasSerialSettings && (
        <Disclosure
          title={t('Port: {baudRate} baud, {framing}', {
            baudRate: link.baudRate,
            framing: link.framing,
          })}
          shouldOpen={shouldOpenSerialSettings}
        >
          <Choice
            label={t('Baud rate')}
            options={BAUD_RATE_OPTIONS}
            value={link.baudRate}
            onChange={(baudRate) => changeLink({ baudRate })}
          />
          <Choice
            label={t('Data bits, parity and stop bits')}
            options={FRAMING_OPTIONS}
            value={link.framing}
            onChange={(framing) => changeLink({ framing })}
          />
        </Disclosure>
      )}
      <Disclosure title={t('Not yet tried on real instruments')}>
        <Text>
          {t(
            'Check your first shot on a known point. If something is wrong, send the raw log with your report. It holds the latest data, including positions.',
          )}
        </Text>
        <Button label={t('Save raw log')} onPress={saveLog} />
      </Disclosure>
    </View>
  );
}
