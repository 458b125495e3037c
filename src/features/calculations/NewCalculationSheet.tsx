import { router } from 'expo-router';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { CALCULATOR_GROUPS, findCalculator, PRIMARY_TYPES } from '@/calculators/registry';
import { formatLabel, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { Icon } from '@/ui/Icon';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface NewCalculationSheetProps {
  onSelect: (definition: CalculatorDefinition) => void;
  onClose: () => void;
}

const PRIMARY_CALCULATORS = PRIMARY_TYPES.flatMap((type) => findCalculator(type) ?? []);

export function NewCalculationSheet({ onSelect, onClose }: NewCalculationSheetProps): ReactElement {
  const styles = useStyles();
  const projectId = useCurrentProject().id;
  const selectCalculator = (definition: CalculatorDefinition): void => {
    onClose();
    onSelect(definition);
  };
  return (
    <Sheet title={t('New calculation')} onClose={onClose}>
      <Row isWrapping>
        {PRIMARY_CALCULATORS.map((definition) => (
          <Touchable
            key={definition.type}
            role="button"
            onPress={() => selectCalculator(definition)}
            style={styles.tile}
          >
            <Icon source={getCalculatorIcon(definition.type)} color="onReadout" size={32} />
            <Text variant="heading" color="onReadout" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatLabel(definition.label)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ListRow
        title={t('Total station')}
        detail={t('Field book, radiation, free station and set-out list')}
        icon={Telescope}
        onPress={() => {
          onClose();
          router.navigate(getProjectRoute(projectId, 'total-station'));
        }}
      />
      {CALCULATOR_GROUPS.map(({ title, calculators }) => (
        <Section key={formatLabel(title)} title={formatLabel(title)}>
          <View>
            {calculators
              .filter(({ type }) => !PRIMARY_TYPES.includes(type))
              .map((definition) => (
                <ListRow
                  key={definition.type}
                  title={formatLabel(definition.label)}
                  detail={formatLabel(definition.summary)}
                  icon={getCalculatorIcon(definition.type)}
                  onPress={() => selectCalculator(definition)}
                />
              ))}
          </View>
        </Section>
      ))}
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.readout,
  },
}));
