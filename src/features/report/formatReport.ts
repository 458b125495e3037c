import { formatLabel } from '@/core/message';
import { type Cell, type Column, formatTextCell, type ReportValue } from '@/model/report';
import { formatValue, getDisplayKind, getValueSymbol } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { orderColumns } from '@/reports/axisOrder';
import type { LabelledValue } from '@/ui/labelledValue';

export function formatCell(cell: Cell, { kind }: Column, format: DisplayFormat): string {
  if (typeof cell !== 'number' || kind === 'text') return formatTextCell(cell);
  return formatValue({ kind, value: cell }, format);
}

export function getColumnUnit({ kind }: Column, format: DisplayFormat): string {
  return kind === 'text' ? '' : getValueSymbol(kind, format);
}

/** Empty values, which exist to keep a CSV's columns fixed, are left out. */
export function formatReportValues(values: ReportValue[], format: DisplayFormat): LabelledValue[] {
  return orderColumns(values, format.axisOrder)
    .filter(({ value }) => value !== null)
    .map((item) => {
      const { kind, value } = item;
      const isQuantity = typeof value === 'number' && kind !== 'text';
      const column = isQuantity ? { ...item, kind: getDisplayKind({ kind, value }) } : item;
      return {
        label: formatLabel(item.label),
        value: formatCell(value, column, format),
        unit: isQuantity ? getColumnUnit(column, format) : '',
      };
    });
}
