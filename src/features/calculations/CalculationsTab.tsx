import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';

import { applyStaleness } from '@/application/dependencies/staleness';
import { getCalculatorLabel } from '@/calculators/calculationNames';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useCalculations, useDependencyEntries } from '@/features/data';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { AsStakedRow } from '@/features/stakeout/AsStakedRow';
import { FieldBookRow } from '@/features/totalStation/FieldBookScreen';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import { useStaleness } from '@/features/updates/useStaleness';
import type { CalculationSummary } from '@/model/calculation';
import type { DependencyEntry } from '@/model/dependency';
import { createId } from '@/model/id';
import { formatDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { Spinner } from '@/ui/Spinner';

import { NewCalculationSheet } from './NewCalculationSheet';
import { ResultBadge, StatusBadge } from './StatusBadge';
import { useCalculationActions } from './useCalculationActions';

interface CalculationRowProps {
  calculation: CalculationSummary;
  entry: DependencyEntry | undefined;
}

function CalculationRow({ calculation, entry }: CalculationRowProps): ReactElement {
  const { id, projectId, type, title, status, updatedAt } = calculation;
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
      detail={`${getCalculatorLabel(calculation)} · ${formatDateTime(updatedAt)}`}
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

export function CalculationsTab(): ReactElement {
  const projectId = useCurrentProject().id;
  const calculations = useCalculations(projectId).data;
  const entries = useDependencyEntries(projectId).data;
  const entriesById = useMemo(() => new Map(entries?.map((entry) => [entry.id, entry])), [entries]);
  const staleness = useStaleness();
  if (!calculations) return <Spinner />;
  return (
    <List
      items={calculations}
      getKey={(calculation) => calculation.id}
      header={
        <>
          <UpdateNotice />
          <FieldBookRow />
          <AsStakedRow />
        </>
      }
      renderItem={(calculation) => (
        <CalculationRow
          calculation={applyStaleness(calculation, staleness)}
          entry={entriesById.get(calculation.id)}
        />
      )}
      empty={
        <EmptyState
          icon={Calculator}
          title={t('No calculations yet')}
          message={t(
            'Tap New for a traverse, area, curve, volume or another tool. Each has a worked example.',
          )}
        />
      }
    />
  );
}

export function NewCalculationButton({ isPrimary }: { isPrimary: boolean }): ReactElement {
  const projectId = useCurrentProject().id;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button
        label={t('New')}
        variant={isPrimary ? 'primary' : 'secondary'}
        isExpanded
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <NewCalculationSheet
          onSelect={({ type }) =>
            router.navigate(getProjectRoute(projectId, `calculation/${createId()}?type=${type}`))
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
