import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import type { QuantityKind } from '@/core/quantity';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { UnreadItem } from '@/formats/import/fileContents';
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

const FIRST_POINT_COUNT = 5;
const UNREAD_PAGE_SIZE = 5;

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
