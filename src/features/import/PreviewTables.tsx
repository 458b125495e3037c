import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label, msg, t } from '@/core/message';
import type { QuantityKind } from '@/core/quantity';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { UnreadItem } from '@/formats/import/fileContents';
import { MAIN_ROLES, type MainRole, type TableLayout } from '@/formats/points/tableLayout';
import type { SurveyPoint } from '@/model/point';
import { formatRichText, formatValue, getDisplayUnit } from '@/quantities/formatQuantity';
import { orderAxes } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { type DataColumn, DataTable } from '@/ui/DataTable';
import { Disclosure } from '@/ui/Disclosure';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Pager } from '@/ui/Pager';
import { usePage } from '@/ui/usePage';

export const ROLE_LABELS: Record<MainRole, Label> = {
  name: msg('Name'),
  easting: msg('Easting'),
  northing: msg('Northing'),
  height: msg('Elevation'),
  code: msg('Code'),
  latitude: msg('Latitude'),
  longitude: msg('Longitude'),
};

const MAX_COLUMN_COUNT = 100;
const FIRST_POINT_COUNT = 5;
const UNREAD_PAGE_SIZE = 5;

export function listColumnNames({ header, sampleRows }: TableLayout): string[] {
  const columnCount = Math.max(header?.length ?? 0, ...sampleRows.map((cells) => cells.length));
  return Array.from(
    { length: Math.min(columnCount, MAX_COLUMN_COUNT) },
    (_, index) => header?.[index] || t('Column {number}', { number: index + 1 }),
  );
}

/** The first rows as the file has them. With `showsRoles`, only the columns that are read. */
export function SampleRows({
  layout,
  showsRoles,
}: {
  layout: TableLayout;
  showsRoles?: boolean;
}): ReactElement | null {
  const columns = listColumnNames(layout).flatMap((name, index): DataColumn<string[]>[] => {
    const role = MAIN_ROLES.find((candidate) => layout.columns[candidate] === index);
    const column = {
      isText: true,
      formatCell: (cells: string[]) => (cells[index] ?? '').slice(0, 30),
    };
    if (!showsRoles) return [{ ...column, label: name }];
    return role ? [{ ...column, label: formatLabel(ROLE_LABELS[role]), unit: name }] : [];
  });
  if (columns.length === 0) return null;
  const label = showsRoles ? t('Columns that are read') : t('First rows of the file');
  return <DataTable label={label} columns={columns} items={layout.sampleRows} />;
}

/** The points as the project would hold them. */
export function PreviewPoints({ points }: { points: SurveyPoint[] }): ReactElement | null {
  const format = useDisplayFormat();
  const [showsAll, setShowsAll] = useState(false);
  if (points.length === 0) return null;
  const createColumn = (
    label: string,
    kind: QuantityKind,
    axis: 'e' | 'n' | 'z',
  ): DataColumn<SurveyPoint> => ({
    label,
    unit: getDisplayUnit(kind, format).symbol,
    formatCell: ({ [axis]: value }) => (value === null ? '' : formatValue({ kind, value }, format)),
  });
  const columns: DataColumn<SurveyPoint>[] = [
    { label: t('Name'), isText: true, formatCell: ({ name }) => name },
    ...orderAxes(
      format.axisOrder,
      createColumn('E', 'easting', 'e'),
      createColumn('N', 'northing', 'n'),
    ),
    createColumn(t('Elevation'), 'length', 'z'),
    { label: t('Code'), isText: true, formatCell: ({ code }) => code ?? '' },
  ];
  const toggleButton = points.length > FIRST_POINT_COUNT && (
    <Button
      label={showsAll ? t('Show fewer') : t('Show all')}
      variant="plain"
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Section title={t('Points to store')} accessory={toggleButton}>
      <DataTable
        label={t('Points to store')}
        columns={columns}
        items={showsAll ? points : points.slice(0, FIRST_POINT_COUNT)}
      />
    </Section>
  );
}

export function UnreadList({ items }: { items: UnreadItem[] }): ReactElement | null {
  const format = useDisplayFormat();
  const page = usePage(items, UNREAD_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Disclosure
      title={t('Left out ({itemCount})', { itemCount: items.length })}
      shouldOpen={items.length <= UNREAD_PAGE_SIZE}
    >
      <View>
        {page.items.map(({ lineNumber, subject, reason }, index) => (
          <ListRow
            key={index}
            title={
              lineNumber === null
                ? subject
                : t('Line {lineNumber}: {subject}', { lineNumber, subject })
            }
            detail={formatRichText(reason, format)}
          />
        ))}
      </View>
      <Pager label={t('Left out')} {...page.pagerProps} />
    </Disclosure>
  );
}
