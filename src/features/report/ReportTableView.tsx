import { type ReactElement, useMemo } from 'react';

import { formatLabel } from '@/core/message';
import type { Cell, ReportTable } from '@/model/report';
import type { DisplayFormat } from '@/quantities/units';
import { orderTable } from '@/reports/axisOrder';
import { DataTable } from '@/ui/DataTable';
import { Section } from '@/ui/layout';

import { formatCell, getColumnUnit } from './formatReport';

export function ReportTableView({
  table,
  format,
}: {
  table: ReportTable;
  format: DisplayFormat;
}): ReactElement {
  const { columns, rows } = useMemo(() => {
    const orderedTable = orderTable(table, format.axisOrder);
    return {
      rows: orderedTable.rows,
      columns: orderedTable.columns.map((column, index) => ({
        label: formatLabel(column.label),
        unit: getColumnUnit(column, format),
        isText: column.kind === 'text',
        formatCell: (row: Cell[]) => formatCell(row[index], column, format),
      })),
    };
  }, [table, format]);
  return (
    <Section title={formatLabel(table.title)}>
      <DataTable label={formatLabel(table.title)} columns={columns} items={rows} />
    </Section>
  );
}
