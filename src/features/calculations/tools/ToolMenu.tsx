import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { CALCULATOR_GROUPS, findCalculator, PRIMARY_TYPES } from '@/calculators/registry';
import { searchCalculators } from '@/calculators/searchCalculators';
import { SUM_CALCULATORS } from '@/calculators/sums/index';
import { formatLabel, t } from '@/core/message';
import { useSettings } from '@/features/data';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { Icon } from '@/ui/Icon';
import { Row, Section } from '@/ui/layout';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ToolGroup, ToolRows } from './ToolRows';

interface ToolMenuProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (definition: CalculatorDefinition) => void;
  /** Rows of tools that match `query` and are not calculators. */
  otherMatches?: ReactElement[];
  /** Shown under the recent tools, or under the tools that match. */
  history?: ReactNode;
  /** Further entries, shown above Quick sums. */
  children: ReactNode;
}

function findCalculators(types: readonly string[]): CalculatorDefinition[] {
  return types.flatMap((type) => findCalculator(type) ?? []);
}

/** The four tiles, the recent tools and the others by subject; or the tools that match `query`. */
export function ToolMenu({
  query,
  onChangeQuery,
  onSelect,
  otherMatches = [],
  history,
  children,
}: ToolMenuProps): ReactElement {
  const styles = useStyles();
  const { recentCalculatorTypes = [] } = useSettings();
  const leadingTypes = [...PRIMARY_TYPES, ...recentCalculatorTypes];
  const matches = query.trim() ? searchCalculators(query) : null;
  const renderSection = (title: string, calculators: CalculatorDefinition[]): ReactNode =>
    calculators.length > 0 && (
      <Section key={title} title={title}>
        <ToolRows calculators={calculators} onSelect={onSelect} />
      </Section>
    );

  return (
    <>
      <SearchField
        label={t('Search tools and calculations')}
        value={query}
        onChangeText={onChangeQuery}
      />
      {matches ? (
        <>
          {matches.length + otherMatches.length > 0 ? (
            <Section title={t('Tools')}>
              <View>
                <ToolRows calculators={matches} onSelect={onSelect} />
                {otherMatches}
              </View>
            </Section>
          ) : (
            <Text color="mutedText">
              {t('No tool matches. Try a word such as join or stockpile.')}
            </Text>
          )}
          {history}
        </>
      ) : (
        <>
          <Row isWrapping>
            {findCalculators(PRIMARY_TYPES).map((definition) => (
              <Touchable
                key={definition.type}
                role="button"
                onPress={() => onSelect(definition)}
                style={styles.tile}
              >
                <Icon source={getCalculatorIcon(definition.type)} color="onReadout" size={32} />
                <Text
                  variant="heading"
                  color="onReadout"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {formatLabel(definition.label)}
                </Text>
              </Touchable>
            ))}
          </Row>
          {renderSection(t('Recent tools'), findCalculators(recentCalculatorTypes))}
          {history}
          <View>
            {children}
            <ToolGroup
              title={t('Quick sums')}
              detail={t('Tape calculator, unit conversion, triangle and slope')}
              calculators={SUM_CALCULATORS}
              onSelect={onSelect}
            />
          </View>
          {CALCULATOR_GROUPS.map(({ title, calculators }) =>
            renderSection(
              formatLabel(title),
              calculators.filter(({ type }) => !leadingTypes.includes(type)),
            ),
          )}
        </>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.readout,
  },
}));
