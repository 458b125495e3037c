import { createRow } from '@/calculators/core/draft';
import type { TableField } from '@/calculators/core/fields';
import type { TableSlot } from '@/calculators/core/tableSlots';
import { formatLabel, getLabelId } from '@/core/message';
import type { CellValue, DraftRow, PointValue } from '@/model/draft';

import type { PastedRows } from './readPastedRows';

/** Returns the linked value of the project point called `name`, if there is one. */
export type FindPointValue = (name: string) => PointValue | null;

function fillCell(current: CellValue, { column, part }: TableSlot, text: string): CellValue {
  if (part) return { ...(current as PointValue), [part]: text, link: null };
  if (column.kind === 'toggle') return /^(y|yes|s[ií]|oui|true|1|x)$/i.test(text);
  if (column.kind !== 'choice') return text;
  const prefix = text.toLowerCase();
  const option = column.options.find(({ label, value }) =>
    [formatLabel(label), getLabelId(label), value].some((name) =>
      name.toLowerCase().startsWith(prefix),
    ),
  );
  return option?.value ?? current;
}

/**
 * Writes pasted cells over the rows from `startIndex` on, adding rows at the end. A point that is
 * pasted as a name alone is linked to the project point of that name.
 */
export function fillRows(
  table: TableField,
  rows: DraftRow[],
  startIndex: number,
  { slots, rows: pastedRows }: PastedRows,
  findPointValue: FindPointValue,
): DraftRow[] {
  const filledRows = [...rows];
  pastedRows.forEach((texts, offset) => {
    const row = rows[startIndex + offset] ?? createRow(table);
    const cells = { ...row.cells };
    const hasCoordinates = (columnKey: string): boolean =>
      slots.some((slot, index) => slot?.columnKey === columnKey && slot.entryKind && texts[index]);
    slots.forEach((slot, index) => {
      if (slot) cells[slot.columnKey] = fillCell(cells[slot.columnKey], slot, texts[index] ?? '');
    });
    slots.forEach((slot, index) => {
      if (slot?.part !== 'name' || hasCoordinates(slot.columnKey)) return;
      cells[slot.columnKey] = findPointValue(texts[index] ?? '') ?? cells[slot.columnKey];
    });
    filledRows[startIndex + offset] = { ...row, cells };
  });
  return filledRows;
}
