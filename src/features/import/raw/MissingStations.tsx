import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { StationAnswer } from '@/application/import/raw/rawAnswers';
import type { MissingStation } from '@/application/import/raw/SetupResolver';
import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { usePage } from '@/ui/usePage';

import type { RawPlanProps } from './rawSummary';
import { StationSheet } from './StationSheet';

const PAGE_SIZE = 10;

function describeAnswer({ answer }: MissingStation): string {
  if (!answer) return t('Tap to give its station');
  if (typeof answer === 'object') return t('On {name}', { name: answer.name });
  return answer === 'assumed' ? t('On assumed coordinates') : t('As the setup before');
}

export function MissingStations({
  plan: { missingStations },
  answers,
  onChange,
}: RawPlanProps): ReactElement | null {
  const [openStation, setOpenStation] = useState<MissingStation | null>(null);
  const page = usePage(missingStations, PAGE_SIZE);
  if (missingStations.length === 0) return null;
  const unansweredStations = missingStations.filter(({ answer }) => !answer);

  function answerStations(stations: readonly MissingStation[], answer: StationAnswer): void {
    setOpenStation(null);
    onChange({
      stations: {
        ...answers.stations,
        ...Object.fromEntries(stations.map(({ key }) => [key, answer])),
      },
    });
  }

  return (
    <Section title={t('Where did the instrument stand?')}>
      <Text color="mutedText">
        {t(
          'The file has no coordinates for {count, plural, one {this station} other {these stations}}. You can correct a station later, and its shots follow.',
          { count: missingStations.length },
        )}
      </Text>
      <View>
        {page.items.map((station) => (
          <ListRow
            key={station.key}
            title={t(
              '{name}: {count, plural, one {# pointing} other {# pointings}} from line {lineNumber}',
              {
                name: station.name,
                count: station.setup.pointings.length,
                lineNumber: String(station.setup.pointings[0].lineNumber),
              },
            )}
            detail={describeAnswer(station)}
            icon={station.answer ? CircleCheck : MapPin}
            onPress={() => setOpenStation(station)}
          />
        ))}
      </View>
      <Pager label={t('Stations')} {...page.pagerProps} />
      {unansweredStations.length > 0 && (
        <Button
          label={t('Use assumed coordinates')}
          onPress={() => answerStations(unansweredStations, 'assumed')}
        />
      )}
      {openStation && (
        <StationSheet
          station={openStation}
          onAnswer={(answer) => answerStations([openStation], answer)}
          onClose={() => setOpenStation(null)}
        />
      )}
    </Section>
  );
}
