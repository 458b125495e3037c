import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { msg, t } from '@/core/message';
import { reportWrite, useSettings, useStore } from '@/features/data';
import type { PaperSize, Settings } from '@/model/settings';
import type { Units } from '@/quantities/units';
import { useServices } from '@/services/services';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { LanguageSettings } from './LanguageSettings';
import { UNIT_CHOICES, UnitChoices } from './UnitChoices';

const DECIMAL_OPTIONS = [2, 3, 4].map((value) => ({ value, label: String(value) }));
const PAPER_OPTIONS: ChoiceOption<PaperSize>[] = [
  { value: 'a4', label: msg('A4') },
  { value: 'letter', label: msg('Letter') },
];

export function SettingsScreen(): ReactElement {
  const store = useStore();
  const settings = useSettings();
  const { hasShareSheet } = useServices().fileSharer;
  const changeSettings = (change: Partial<Settings>): void =>
    void reportWrite(store.updateSettings((current) => ({ ...current, ...change })));
  const changeUnits = (change: Partial<Units>): void =>
    void reportWrite(
      store.updateSettings((current) => ({ ...current, units: { ...current.units, ...change } })),
    );
  return (
    <Screen title={t('Settings')}>
      <View>
        <ListRow
          title={t('Back up and restore')}
          detail={t('This device holds the only copy of your work')}
          icon={Archive}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          title={t('Download offline map area')}
          detail={t('Street maps for sites with no signal')}
          icon={MapIcon}
          onPress={() => router.navigate('/offline-maps')}
        />
        <ListRow
          title={t('Add the sample project')}
          detail={t('A made-up job to try the tools on')}
          icon={Lightbulb}
          onPress={() => router.replace('/sample')}
        />
      </View>
      <LanguageSettings onChange={changeSettings} />
      <Section title={t('Entry and display')}>
        <Choice
          {...UNIT_CHOICES.angleFormat}
          hint={t(
            'For new calculations, unless their project has its own. DMS is typed as ddd.mmss.',
          )}
          value={settings.units.angleFormat}
          onChange={(angleFormat) => changeUnits({ angleFormat })}
        />
        <Choice
          label={t('Decimal places')}
          hint={t('On screen. Exported files always have 4.')}
          options={DECIMAL_OPTIONS}
          value={settings.decimals}
          onChange={(decimals) => changeSettings({ decimals })}
        />
        <Choice
          label={t('PDF paper size')}
          options={PAPER_OPTIONS}
          value={settings.paperSize}
          onChange={(paperSize) => changeSettings({ paperSize })}
        />
        <Toggle
          label={t('Use the system keyboard')}
          hint={t('In place of the field keypad, on touch screens')}
          value={settings.usesSystemKeyboard}
          onChange={(usesSystemKeyboard) => changeSettings({ usesSystemKeyboard })}
        />
        {hasShareSheet && (
          <Toggle
            label={t('Save exports to this device')}
            hint={t('In place of the share sheet, for sites with no signal')}
            value={settings.savesExports ?? false}
            onChange={(savesExports) => changeSettings({ savesExports })}
          />
        )}
      </Section>
      <Section title={t('Units for new projects')}>
        <UnitChoices units={settings.units} omittedKey="angleFormat" onChange={changeUnits} />
      </Section>
      <Section title={t('Privacy')}>
        <Text color="mutedText">
          {t(
            'There is no account, server or analytics. Nothing leaves this device except the files that you share and, if you turn on the online map or download an area, requests for map tiles.',
          )}
        </Text>
      </Section>
      <Section title={t('Credits')}>
        <Text color="mutedText">
          {t(
            'Coordinate systems: EPSG Geodetic Parameter Dataset, IOGP, through PROJ. Geoid: EGM96, NASA and NGA. World outline: Natural Earth. Street map: OpenFreeMap, © OpenMapTiles, © OpenStreetMap contributors.',
          )}
        </Text>
      </Section>
    </Screen>
  );
}
