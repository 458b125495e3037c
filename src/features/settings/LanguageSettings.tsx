import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { useSettings } from '@/features/data';
import { type Option, SettingRow } from '@/features/tables/Question';
import { LANGUAGE_OPTIONS } from '@/locales/languages';
import type { Settings } from '@/model/settings';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function LanguageSettings({
  onChange,
}: {
  onChange: (change: Partial<Settings>) => void;
}): ReactElement {
  const settings = useSettings();
  const queryClient = useQueryClient();
  const listOptions = (key: 'languageCode' | 'reportLanguageCode', defaultName: string): Option[] =>
    [{ code: undefined, name: defaultName }, ...LANGUAGE_OPTIONS].map(({ code, name }) => ({
      label: name,
      isSelected: settings[key] === code,
      onSelect: () => {
        // The cached queries of closed screens can hold text in the previous language.
        queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
        onChange({ [key]: code });
      },
    }));
  return (
    <Column gap="sm">
      <View>
        <SettingRow
          title={t('Language')}
          options={listOptions('languageCode', t('Same as this device'))}
        />
        <SettingRow
          title={t('Report language')}
          options={listOptions('reportLanguageCode', t('Same as the app'))}
        />
      </View>
      <Text variant="label">
        {t(
          'Languages other than English are model-translated by AI, and no surveyor has checked them. The report language is for PDFs. CSV, CAD and GIS files stay in English.',
        )}
      </Text>
    </Column>
  );
}
