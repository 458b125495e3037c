import { router } from 'expo-router';
import Telescope from 'lucide-react-native/icons/telescope';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { searchCalculations } from '@/calculators/searchCalculators';
import { t } from '@/core/message';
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

  // At full height, the search field stays in place as the list shortens.
  return (
    <Sheet title={t('New calculation')} isFullBleed onClose={onClose}>
      <ScrollArea isCompact>
        <ToolMenu
          query={query}
          onChangeQuery={setQuery}
          onSelect={(definition) => {
            onClose();
            onSelect(definition);
          }}
        >
          <ListRow
            title={t('Total station')}
            detail={t('Field book, radiation, free station and set-out list')}
            icon={Telescope}
            onPress={() => openRoute('total-station')}
          />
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
