import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { applyStaleness } from '@/application/dependencies/staleness';
import { TOTAL_STATION_CALCULATORS } from '@/calculators/cogo/index';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { searchCalculations } from '@/calculators/searchCalculators';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useCalculations, useDependencyEntries } from '@/features/data';
import { useStaleness } from '@/features/updates/useStaleness';
import { createId } from '@/model/id';
import { LENGTH_UNIT_SYMBOLS } from '@/quantities/units';
import { IconButton } from '@/ui/Button';
import { Column, Section } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { ParentRouteContext, Screen } from '@/ui/Screen';
import { usePage } from '@/ui/usePage';

import { CalculationRow } from '../CalculationRow';
import { ToolMenu } from '../tools/ToolMenu';
import { ToolGroup } from '../tools/ToolRows';

const CALCULATIONS_PER_PAGE = 3;

/** Every tool with no project, and the calculations that have not been saved into one. */
export function QuickCalculationScreen(): ReactElement {
  const { id: projectId, units } = useCurrentProject();
  const entries = useDependencyEntries(projectId).data;
  const staleness = useStaleness();
  const [query, setQuery] = useState('');
  const calculations = searchCalculations(useCalculations(projectId).data ?? [], query);
  const page = usePage(calculations, CALCULATIONS_PER_PAGE);
  const openCalculator = ({ type }: CalculatorDefinition): void =>
    router.navigate(getProjectRoute(projectId, `calculation/${createId()}?type=${type}`));

  const history = calculations.length > 0 && (
    <Section title={t('Earlier calculations')}>
      <View>
        {page.items.map((calculation) => (
          <CalculationRow
            key={calculation.id}
            entry={entries?.find(({ id }) => id === calculation.id)}
            calculation={applyStaleness(calculation, staleness)}
          />
        ))}
      </View>
      <Pager label={t('Earlier calculations')} {...page.pagerProps} />
    </Section>
  );
  return (
    <ParentRouteContext value="/">
      <Screen
        title={t('Quick calculation')}
        subtitle={t('No project · {unit}', { unit: LENGTH_UNIT_SYMBOLS[units.lengthUnit] })}
        headerActions={
          <IconButton
            label={t('Settings')}
            icon={Settings}
            onPress={() => router.navigate('/settings')}
          />
        }
      >
        <Column gap="lg">
          <ToolMenu
            query={query}
            onChangeQuery={setQuery}
            onSelect={openCalculator}
            history={history}
          >
            <ToolGroup
              title={t('Total station')}
              detail={t('Radiation, free station and set-out list')}
              calculators={TOTAL_STATION_CALCULATORS}
              onSelect={openCalculator}
            />
          </ToolMenu>
        </Column>
      </Screen>
    </ParentRouteContext>
  );
}
