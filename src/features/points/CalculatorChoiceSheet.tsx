import type { ReactElement } from 'react';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { CALCULATORS, PRIMARY_TYPES } from '@/calculators/registry';
import { formatLabel, t } from '@/core/message';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { MenuSheet } from '@/ui/MenuSheet';

interface CalculatorChoiceSheetProps {
  pointCount: number;
  canFill: (definition: CalculatorDefinition) => boolean;
  onSelect: (type: string) => void;
  onClose: () => void;
}

/** Lists the calculators that can take some points, the primary ones first. */
export function CalculatorChoiceSheet({
  pointCount,
  canFill,
  onSelect,
  onClose,
}: CalculatorChoiceSheetProps): ReactElement {
  const items = CALCULATORS.filter(canFill)
    .sort(
      (first, second) =>
        Number(PRIMARY_TYPES.includes(second.type)) - Number(PRIMARY_TYPES.includes(first.type)),
    )
    .map(({ type, label, summary }) => ({
      label: formatLabel(label),
      detail: formatLabel(summary),
      icon: getCalculatorIcon(type),
      onPress: () => onSelect(type),
    }));
  const title = t('Send {pointCount, plural, one {# point} other {# points}} to', { pointCount });
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
