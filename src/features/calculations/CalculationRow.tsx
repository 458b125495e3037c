import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { getCalculatorLabel } from '@/calculators/calculationNames';
import { t } from '@/core/message';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import type { CalculationSummary } from '@/model/calculation';
import type { DependencyEntry } from '@/model/dependency';
import { formatShortDateTime } from '@/quantities/formatText';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';

import { ResultBadge, StatusBadge } from './StatusBadge';
import { useCalculationActions } from './useCalculationActions';

interface CalculationRowProps {
  calculation: CalculationSummary;
  entry: DependencyEntry | undefined;
}

export function describeCalculation(calculation: CalculationSummary): string {
  return `${getCalculatorLabel(calculation)} · ${formatShortDateTime(calculation.updatedAt)}`;
}

export function CalculationRow({ calculation, entry }: CalculationRowProps): ReactElement {
  const { id, projectId, type, title, status } = calculation;
  const { duplicateCalculation, deleteCalculation } = useCalculationActions();
  const menuItems = [
    { label: t('Duplicate'), icon: Copy, onPress: () => duplicateCalculation(id) },
    {
      label: t('Delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteCalculation(calculation),
    },
  ];
  return (
    <ListRow
      title={title}
      detail={describeCalculation(calculation)}
      icon={getCalculatorIcon(type)}
      accessory={
        <MenuButton label={t('Actions for {title}', { title })} title={title} items={menuItems} />
      }
      onPress={() => router.navigate(getProjectRoute(projectId, `calculation/${id}`))}
    >
      {status === 'computed' ? <ResultBadge entry={entry} /> : <StatusBadge status={status} />}
    </ListRow>
  );
}
