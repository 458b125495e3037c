import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { buildCheckTables, listSetupValues } from '@/application/fieldBook/fieldBookReport';
import { includeIf } from '@/core/lists';
import { formatLabel, msg, t } from '@/core/message';
import { locatesTarget } from '@/domain/fieldBook/reduceInstrumentSetup';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatReportValues } from '@/features/report/formatReport';
import { ReportTableView } from '@/features/report/ReportTableView';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import { getStationName, getTargetName, type Pointing, type SetupRecords } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';
import { formatShortDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { MenuButton } from '@/ui/MenuSheet';
import { ValueList } from '@/ui/Readout';
import { Screen, useGoBack } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';

import {
  CORRECTED_FIELD_LABELS,
  type CorrectedField,
  PointingCorrectionSheet,
} from './PointingCorrectionSheet';
import { PointingRow } from './PointingRow';
import { SetupCorrectionSheet } from './SetupCorrectionSheet';
import { SetupStatus } from './SetupStatus';
import { useFieldBook } from './useFieldBook';
import { useFieldBookDeletion } from './useFieldBookDeletion';
import { usePointingRange } from './usePointingRange';

const TABS = [
  { value: 'pointings', label: msg('Pointings') },
  { value: 'checks', label: msg('Checks and sets') },
] as const;

/** A shorter list needs no search. */
const MIN_SEARCHED_COUNT = 20;

interface SetupViewProps {
  records: SetupRecords;
  points: PointList;
}

function SetupChecks({ records, points }: SetupViewProps): ReactElement {
  const { tolerances } = useCurrentProject();
  const format = useDisplayFormat();
  const tables = buildCheckTables([{ records, setupNumber: 1 }], points, tolerances).filter(
    ({ rows }) => rows.length > 0,
  );
  return (
    <Column gap="xl">
      {tables.map((table) => (
        <ReportTableView key={table.key} table={table} format={format} />
      ))}
      <ValueList values={formatReportValues(listSetupValues(records), format)} />
    </Column>
  );
}

function SetupView({ records, points }: SetupViewProps): ReactElement {
  const { setup, pointings } = records;
  const goBack = useGoBack();
  const deleteRecords = useFieldBookDeletion();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('pointings');
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<CorrectedField | 'setup' | null>(null);
  const { selectedPointings, selectPointing, clearSelection } = usePointingRange(pointings);
  const selection = useMemo(() => new Set(selectedPointings), [selectedPointings]);
  const searchKey = getNameKey(useDeferredValue(searchText));
  const rows = useMemo(() => {
    const isMatch = (pointing: Pointing): boolean => {
      const { name, code } = points.findById(pointing.pointId) ?? pointing;
      return getNameKey(`${name} ${code ?? ''}`).includes(searchKey);
    };
    return (searchKey ? pointings.filter(isMatch) : [...pointings]).reverse();
  }, [pointings, points, searchKey]);

  const title = t('Setup on {name}', { name: getStationName(setup, points) });
  const [firstName, lastName] = [selectedPointings[0], selectedPointings.at(-1)].map((pointing) =>
    pointing ? getTargetName(pointing, points) : '',
  );
  const subject =
    firstName === lastName ? firstName : t('{from} to {to}', { from: firstName, to: lastName });
  const closeSheet = (): void => setOpenSheet(null);
  const fields: CorrectedField[] = [
    'targetHeight',
    ...includeIf<CorrectedField>(
      selectedPointings.some((pointing) => locatesTarget(pointing, setup)),
      'code',
      'name',
    ),
    ...includeIf<CorrectedField>(selection.size === 1, 'readings'),
  ];
  const actions =
    selection.size === 0 ? (
      <Button
        label={t('Correct setup')}
        variant="primary"
        isExpanded
        onPress={() => setOpenSheet('setup')}
      />
    ) : (
      <>
        {fields.map((field) => (
          <Button
            key={field}
            label={formatLabel(CORRECTED_FIELD_LABELS[field])}
            isExpanded
            onPress={() => setOpenSheet(field)}
          />
        ))}
        <Button
          label={t('Delete')}
          variant="danger"
          isExpanded
          onPress={() =>
            deleteRecords(
              { setupId: setup.id, pointingIds: selectedPointings.map(({ id }) => id) },
              subject,
              clearSelection,
            )
          }
        />
        <Button label={t('Cancel')} variant="plain" isExpanded onPress={clearSelection} />
      </>
    );
  const menuItems = [
    {
      label: t('Delete setup'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteRecords({ setupId: setup.id }, title, goBack),
    },
  ];
  const header = (
    <Column style={{ paddingTop: SPACING.md }}>
      <UpdateNotice />
      <SetupStatus records={records} points={points} />
      <Choice role="tab" label={t('Setup contents')} options={TABS} value={tab} onChange={setTab} />
      {tab === 'checks' && <SetupChecks records={records} points={points} />}
      {tab === 'pointings' && (pointings.length >= MIN_SEARCHED_COUNT || searchText !== '') && (
        <TextField
          label={t('Search by name or code')}
          value={searchText}
          autoCorrect={false}
          onChangeText={setSearchText}
        />
      )}
      {tab === 'pointings' && (
        <Text variant="label">
          {t('Tap a pointing to correct it, or the first and last of a range.')}
        </Text>
      )}
    </Column>
  );
  return (
    <Screen
      title={title}
      subtitle={
        selection.size > 0
          ? t('{count} selected: {subject}', { count: selection.size, subject })
          : t('{count, plural, one {# pointing} other {# pointings}} · {time}', {
              count: pointings.length,
              time: formatShortDateTime(setup.createdAt),
            })
      }
      headerActions={<MenuButton label={t('Setup menu')} title={title} items={menuItems} />}
      actions={actions}
      isFullBleed
    >
      <List
        items={tab === 'pointings' ? rows : []}
        getKey={({ id }) => id}
        header={header}
        renderItem={(pointing) => (
          <PointingRow
            pointing={pointing}
            points={points}
            isSelected={selection.has(pointing)}
            onPress={() => selectPointing(pointing.id)}
          />
        )}
      />
      {openSheet === 'setup' && (
        <SetupCorrectionSheet records={records} points={points} onClose={closeSheet} />
      )}
      {openSheet && openSheet !== 'setup' && selection.size > 0 && (
        <PointingCorrectionSheet
          field={openSheet}
          pointings={selectedPointings}
          subject={subject}
          points={points}
          onSave={() => {
            closeSheet();
            clearSelection();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function SetupScreen(): ReactElement {
  const { setupId } = useLocalSearchParams<{ setupId: string }>();
  const query = useFieldBook();
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const records = query.data.book.find(({ setup }) => setup.id === setupId);
  if (records) return <SetupView key={setupId} records={records} points={query.data.points} />;
  return (
    <Screen title={t('Setup')}>
      <EmptyState
        icon={Trash}
        title={t('This setup is gone')}
        message={t('Look for it in Recently deleted.')}
      />
    </Screen>
  );
}
