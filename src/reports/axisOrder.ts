import type { Column, ReportTable } from '@/model/report';
import type { AxisOrder } from '@/quantities/units';

/** Indices of `columns` in display order: northing first swaps each adjacent easting and northing. */
function orderIndices(columns: readonly Column[], axisOrder: AxisOrder): number[] {
  return columns.map(({ kind }, index) => {
    if (axisOrder === 'en') return index;
    if (kind === 'easting' && columns[index + 1]?.kind === 'northing') return index + 1;
    return kind === 'northing' && columns[index - 1]?.kind === 'easting' ? index - 1 : index;
  });
}

/** Returns columns or single values in the project's axis order. */
export function orderColumns<Item extends Column>(
  items: readonly Item[],
  axisOrder: AxisOrder,
): Item[] {
  return orderIndices(items, axisOrder).map((index) => items[index]);
}

/** Returns `table` with its columns and cells in the project's axis order. */
export function orderTable(table: ReportTable, axisOrder: AxisOrder): ReportTable {
  if (axisOrder === 'en') return table;
  const indices = orderIndices(table.columns, axisOrder);
  return {
    ...table,
    columns: indices.map((index) => table.columns[index]),
    rows: table.rows.map((row) => indices.map((index) => row[index])),
  };
}
