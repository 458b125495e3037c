import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { searchCalculations } from '@/calculators/searchCalculators';
import { formatLabel, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useCalculations } from '@/features/data';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Pager } from '@/ui/Pager';
import { ScrollArea } from '@/ui/ScrollArea';
import { Sheet } from '@/ui/Sheet';
import { usePage } from '@/ui/usePage';

import { describeCalculation } from './CalculationRow';
import { searchScreens, type ToolScreen, TOTAL_STATION_SCREEN } from './tools/searchScreens';
import { ToolMenu } from './tools/ToolMenu';

interface NewCalculationSheetProps {
  onSelect: (definition: CalculatorDefinition) => void;
  onClose: () => void;
}

const MATCHES_PER_PAGE = 10;

export function NewCalculationSheet({ onSelect, onClose }: NewCalculationSheetProps): ReactElement {
  const projectId = useCurrentProject().id;
  const calculations = useCalculations(projectId).data ?? [];
  const [query, setQuery] = useState('');
  const matches = query.trim() ? searchCalculations(calculations, query) : [];
  const page = usePage(matches, MATCHES_PER_PAGE);
  const openRoute = (path: ProjectPath): void => {
    onClose();
    router.navigate(getProjectRoute(projectId, path));
  };
  const renderScreen = ({ path, label, summary, icon }: ToolScreen): ReactElement => (
    <ListRow
      key={path}
      title={formatLabel(label)}
      detail={formatLabel(summary)}
      icon={icon}
      onPress={() => openRoute(path)}
    />
  );

  // At full height, the search field stays in place as the list shortens.
  return (
    <Sheet title={t('New calculation')} isFullBleed onClose={onClose}>
      <ScrollArea isCompact>
        <ToolMenu
          query={query}
          onChangeQuery={setQuery}
          otherMatches={searchScreens(query).map(renderScreen)}
          onSelect={(definition) => {
            onClose();
            onSelect(definition);
          }}
        >
          {renderScreen(TOTAL_STATION_SCREEN)}
        </ToolMenu>
        {matches.length > 0 && (
          <Section title={t('Saved calculations')}>
            <View>
              {page.items.map((calculation) => (
                <ListRow
                  key={calculation.id}
                  title={calculation.title}
                  detail={describeCalculation(calculation)}
                  icon={getCalculatorIcon(calculation.type)}
                  onPress={() => openRoute(`calculation/${calculation.id}`)}
                />
              ))}
            </View>
            <Pager label={t('Saved calculations')} {...page.pagerProps} />
          </Section>
        )}
      </ScrollArea>
    </Sheet>
  );
}
