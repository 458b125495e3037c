import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import Pyramid from 'lucide-react-native/icons/pyramid';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import Telescope from 'lucide-react-native/icons/telescope';
import { type ReactElement, useState } from 'react';

import { SETUP_METHOD_LABELS } from '@/application/fieldBook/fieldBookLabels';
import { readFieldBookReport } from '@/application/fieldBook/fieldBookReport';
import { sortByKey } from '@/core/lists';
import { formatLabel, msg, t } from '@/core/message';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useRecords, useStore } from '@/features/data';
import { useReportExport } from '@/features/pdf/useReportExport';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import { useStaleness } from '@/features/updates/useStaleness';
import { getStationName, getTargetName, type SetupRecords, type Taping } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { formatNameList, formatShortDateTime } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';
import { Screen } from '@/ui/Screen';

import { SetupStatus } from './SetupStatus';
import { TapingSheet } from './TapingSheet';
import { useFieldBook } from './useFieldBook';

/** Opens the field book, once the project has a setup or a taped point. */
export function FieldBookRow(): ReactElement | null {
  const projectId = useCurrentProject().id;
  const setups = useRecords(projectId, 'setups').data ?? [];
  const lastTaping = useRecords(projectId, 'tapings').data?.at(-1);
  const lastRecord = setups.at(-1) ?? lastTaping;
  if (!lastRecord) return null;
  return (
    <ListRow
      title={t('Field book')}
      detail={t('{count, plural, one {# setup} other {# setups}} · {time}', {
        count: setups.length,
        time: formatShortDateTime(lastRecord.createdAt),
      })}
      icon={Telescope}
      onPress={() => router.navigate(getProjectRoute(projectId, 'field-book'))}
    />
  );
}

function SetupRow({
  records,
  number,
  points,
}: {
  records: SetupRecords;
  number: number;
  points: PointList;
}): ReactElement {
  const projectId = useCurrentProject().id;
  const { setup, pointings } = records;
  const backsightNames = [
    ...new Set(pointings.filter(isBacksight).map((pointing) => getTargetName(pointing, points))),
  ];
  const details = [
    setup.method !== 'backsights' && formatLabel(SETUP_METHOD_LABELS[setup.method]),
    backsightNames.length > 0 && t('Backsight {names}', { names: formatNameList(backsightNames) }),
    t('{count, plural, one {# pointing} other {# pointings}}', { count: pointings.length }),
  ];
  return (
    <ListRow
      title={t('Setup {number} on {name}', { number, name: getStationName(setup, points) })}
      detail={[setup.crewName, ...details].filter(Boolean).join(' · ')}
      onPress={() => router.navigate(getProjectRoute(projectId, `setup/${setup.id}`))}
    >
      <SetupStatus records={records} points={points} />
    </ListRow>
  );
}

function TapingRow({ taping, points }: { taping: Taping; points: PointList }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [names, [first, second]] = [taping.points, taping.control].map((links) =>
    links.map(({ pointId, name }) => points.findById(pointId)?.name ?? name),
  );
  return (
    <>
      <ListRow
        title={formatNameList(names)}
        detail={t('Taped from {first} and {second}', { first, second })}
        icon={Ruler}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TapingSheet taping={taping} points={points} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function FieldBookMenu({ recordIds }: { recordIds: string[] }): ReactElement {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const { pendingIds } = useStaleness();
  const ensureCurrent = useEnsureCurrent();
  const title = msg('Field book');
  const exportFile = useReportExport('field-book', title);
  async function exportReport(extension: 'pdf' | 'csv'): Promise<void> {
    if (await ensureCurrent({ calculationIds: recordIds.filter((id) => pendingIds.has(id)) }))
      await exportFile(extension, () => readFieldBookReport(store, projectId));
  }
  const items: MenuItem[] = [
    {
      label: t('Adjust network'),
      detail: t('Least squares of setups, level runs and GPS points'),
      icon: Pyramid,
      onPress: () => router.navigate(getProjectRoute(projectId, 'network')),
    },
    {
      label: t('Export PDF'),
      detail: t('Setups, checks, sets, observations and corrections'),
      icon: FileText,
      onPress: () => exportReport('pdf'),
    },
    {
      label: t('Export CSV'),
      detail: t('The same tables'),
      icon: Share,
      onPress: () => exportReport('csv'),
    },
  ];
  return <MenuButton label={t('Field book menu')} title={formatLabel(title)} items={items} />;
}

export function FieldBookScreen(): ReactElement {
  const project = useCurrentProject();
  const query = useFieldBook();
  const tapings = useRecords(project.id, 'tapings').data ?? [];
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { book, points } = query.data;
  const rows = sortByKey(
    [
      ...book.map((records, index) => ({
        ...records.setup,
        element: <SetupRow records={records} number={index + 1} points={points} />,
      })),
      ...tapings.map((taping) => ({
        ...taping,
        element: <TapingRow taping={taping} points={points} />,
      })),
    ],
    ({ createdAt }) => createdAt,
  ).reverse();
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(project.id, path));
  const actions = (
    <>
      {book.length > 1 && (
        <Button label={t('Close traverse')} isExpanded onPress={() => openRoute('traverse')} />
      )}
      <Button
        label={t('Total station')}
        variant="primary"
        isExpanded
        onPress={() => openRoute('total-station')}
      />
    </>
  );
  return (
    <Screen
      title={t('Field book')}
      subtitle={project.name}
      headerActions={rows.length > 0 && <FieldBookMenu recordIds={rows.map(({ id }) => id)} />}
      actions={actions}
      isFullBleed
    >
      <List
        items={rows}
        getKey={({ id }) => id}
        header={<UpdateNotice />}
        renderItem={({ element }) => element}
        empty={
          <EmptyState
            icon={BookOpenText}
            title={t('No setups yet')}
            message={t('Set up the total station, or import its raw file.')}
          />
        }
      />
    </Screen>
  );
}
