import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLabel, t } from '@/core/message';
import type { HeightReference } from '@/model/observation';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { HEIGHT_REFERENCE_OPTIONS } from './heightOptions';
import { useCaptureSettingsWriter } from './useCaptureSettingsWriter';

/** Asks which kind of height a receiver's app sends. `onClose` receives the answer once it is saved. */
export function HeightReferenceSheet({
  onClose,
}: {
  onClose: (answer: HeightReference | null) => void;
}): ReactElement {
  const writeSettings = useCaptureSettingsWriter();
  const saveAnswer = async (answer: HeightReference): Promise<void> => {
    if (await writeSettings({ receiverHeightReference: answer })) onClose(answer);
  };
  return (
    <Sheet title={t('Which height does your receiver send?')} onClose={() => onClose(null)}>
      <Text>
        {t(
          'Look in the output settings of the receiver or its app: the wrong answer can put every level out by tens of metres.',
        )}
      </Text>
      <View>
        {HEIGHT_REFERENCE_OPTIONS.map(({ value, label, detail }) => (
          <ListRow
            key={value}
            title={formatLabel(label)}
            detail={formatLabel(detail)}
            onPress={() => saveAnswer(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
