import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { formatLabel } from '@/core/message';
import { reportWrite, useStore } from '@/features/data';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { ListRow } from '@/ui/ListRow';
import { SPACING } from '@/ui/theme';

import { addRecentTool } from './recentTools';

interface ToolRowsProps {
  calculators: readonly CalculatorDefinition[];
  onSelect: (definition: CalculatorDefinition) => void;
}

export function ToolRows({ calculators, onSelect }: ToolRowsProps): ReactElement {
  const store = useStore();
  return (
    <View>
      {calculators.map((definition) => (
        <ListRow
          key={definition.type}
          title={formatLabel(definition.label)}
          detail={formatLabel(definition.summary)}
          icon={getCalculatorIcon(definition.type)}
          onPress={() => {
            onSelect(definition);
            void reportWrite(
              store.updateSettings((settings) => addRecentTool(settings, definition.type)),
            );
          }}
        />
      ))}
    </View>
  );
}

/** One entry that expands to several tools. */
export function ToolGroup({
  calculators,
  onSelect,
  ...rowProps
}: ToolRowsProps & { title: string; detail: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        icon={isOpen ? ChevronUp : ChevronDown}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.members}>
          <ToolRows calculators={calculators} onSelect={onSelect} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ members: { paddingLeft: SPACING.xl } });
