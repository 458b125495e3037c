import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useMemo, useState } from 'react';

import { applyStaleness } from '@/application/dependencies/staleness';
import { searchCalculations } from '@/calculators/searchCalculators';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useCalculations, useDependencyEntries } from '@/features/data';
import { NetworkRow } from '@/features/network/NetworkRow';
import { AsStakedRow } from '@/features/stakeout/AsStakedRow';
import { FieldBookRow } from '@/features/totalStation/FieldBookScreen';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import { useStaleness } from '@/features/updates/useStaleness';
import { createId } from '@/model/id';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { SearchField } from '@/ui/SearchField';
import { Spinner } from '@/ui/Spinner';

import { CalculationRow } from './CalculationRow';
import { NewCalculationSheet } from './NewCalculationSheet';

/** A shorter list fits on a phone's screen. */
const MIN_SEARCHABLE_COUNT = 8;

export function CalculationsTab(): ReactElement {
  const projectId = useCurrentProject().id;
  const calculations = useCalculations(projectId).data;
  const entries = useDependencyEntries(projectId).data;
  const entriesById = useMemo(() => new Map(entries?.map((entry) => [entry.id, entry])), [entries]);
  const staleness = useStaleness();
  const [query, setQuery] = useState('');
  if (!calculations) return <Spinner />;
  const isSearchable = calculations.length >= MIN_SEARCHABLE_COUNT || query !== '';
  return (
    <List
      items={searchCalculations(calculations, query)}
      getKey={(calculation) => calculation.id}
      header={
        <>
          <UpdateNotice />
          {isSearchable && (
            <SearchField label={t('Search calculations')} value={query} onChangeText={setQuery} />
          )}
          {!query && <FieldBookRow />}
          {!query && <NetworkRow />}
          {!query && <AsStakedRow />}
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
          title={query ? t('Nothing matches') : t('No calculations yet')}
          message={
            query
              ? t('Try part of a title, or the name of a tool.')
              : t(
                  'Tap New for a traverse, area, curve, volume or another tool. Each has a worked example.',
                )
          }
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
