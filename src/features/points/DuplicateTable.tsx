import { type ReactElement, useMemo } from 'react';

import type { DuplicateComparison } from '@/application/points/compareDuplicate';
import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatQuantity } from '@/quantities/formatQuantity';
import { type DataColumn, DataTable } from '@/ui/DataTable';

type DuplicateRow = DuplicateComparison & { newName?: string };

/** Points that share a name, with the largest difference first. */
export function DuplicateTable({
  label,
  rows,
}: {
  label: string;
  rows: readonly DuplicateRow[];
}): ReactElement {
  const format = useDisplayFormat();
  const items = useMemo(
    () => sortByKey(rows, (row) => -Math.hypot(row.distance ?? 0, row.heightDifference ?? 0)),
    [rows],
  );
  const formatLength = (value: number | null): string =>
    value === null ? '' : formatQuantity({ kind: 'length', value }, format);
  const columns: DataColumn<DuplicateRow>[] = [
    { label: t('Point'), isText: true, formatCell: ({ name }) => name },
    { label: t('In plan'), formatCell: ({ distance }) => formatLength(distance) },
    {
      label: t('In elevation'),
      formatCell: ({ heightDifference }) => formatLength(heightDifference),
    },
  ];
  if (rows.some(({ newCode }) => newCode))
    columns.push({ label: t('New code'), isText: true, formatCell: ({ newCode = '' }) => newCode });
  if (rows.some(({ newName }) => newName))
    columns.push({ label: t('New name'), isText: true, formatCell: ({ newName = '' }) => newName });
  return <DataTable label={label} columns={columns} items={items} />;
}
