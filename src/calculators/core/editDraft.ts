import type { CellValue, Draft, DraftRow, DraftValue, PointValue, TableValue } from '@/model/draft';
import type { DraftEdit } from '@/model/report';

import { createRow, isBlankRow } from './draft';
import type { Fields, TableField } from './fields';

/** Locates a top-level value, or a table cell by an identifier that survives reordering. */
export type ValuePath = [key: string] | [tableKey: string, rowId: string, columnKey: string];

export function getRows(draft: Draft, tableKey: string): DraftRow[] {
  return (draft.values[tableKey] as TableValue).rows;
}

export function setRows(draft: Draft, tableKey: string, rows: DraftRow[]): Draft {
  return setValue(draft, [tableKey], { type: 'table', rows });
}

export function setValue(draft: Draft, path: ValuePath, value: DraftValue): Draft {
  if (path.length === 1) return { ...draft, values: { ...draft.values, [path[0]]: value } };
  const [tableKey, rowId, columnKey] = path;
  const rows = getRows(draft, tableKey).map((row) =>
    row.rowId === rowId
      ? { ...row, cells: { ...row.cells, [columnKey]: value as CellValue } }
      : row,
  );
  return setRows(draft, tableKey, rows);
}

export function insertRow(rows: DraftRow[], index: number, row: DraftRow): DraftRow[] {
  return [...rows.slice(0, index), row, ...rows.slice(index)];
}

export function removeRow(rows: DraftRow[], index: number): DraftRow[] {
  return rows.filter((_, rowIndex) => rowIndex !== index);
}

/** True for a blank number cell in a row that holds something else. */
export function isCellOmitted(table: TableField, row: DraftRow, columnKey: string): boolean {
  return (row.cells[columnKey] as string).trim() === '' && !isBlankRow(table, row);
}

/** The index after the last row that holds anything. */
export function findAppendIndex(table: TableField, rows: DraftRow[]): number {
  let index = rows.length;
  while (index > 0 && isBlankRow(table, rows[index - 1])) index--;
  return index;
}

/** Adds `newRows` in place of the table's trailing blank rows. */
export function appendRows(table: TableField, rows: DraftRow[], newRows: DraftRow[]): DraftRow[] {
  return [...rows.slice(0, findAppendIndex(table, rows)), ...newRows];
}

/** Typing an elevation keeps the link to the position. Typing an easting or northing ends it. */
export function setCoordinateText(
  value: PointValue,
  axis: 'e' | 'n' | 'z',
  text: string,
): PointValue {
  if (axis === 'z' && value.link) return { ...value, z: text, hasOwnElevation: true };
  const { type, name, e, n, z } = value;
  return { type, name, e, n, z, link: null, [axis]: text };
}

export function applyDraftEdit(fields: Fields, draft: Draft, edit: DraftEdit): Draft {
  if (edit.type === 'insertRow') {
    const row = createRow(fields[edit.tableKey] as TableField, edit.cells);
    return setRows(
      draft,
      edit.tableKey,
      insertRow(getRows(draft, edit.tableKey), edit.rowIndex, row),
    );
  }
  const [key, rowIndex, columnKey] = edit.path as [string, number | string, string];
  const row = typeof rowIndex === 'number' ? getRows(draft, key)[rowIndex] : null;
  const current = row ? row.cells[columnKey] : draft.values[key];
  // The last element of a path into a point names its coordinate.
  const value =
    typeof current === 'object'
      ? setCoordinateText(current as PointValue, edit.path.at(-1) as 'e' | 'n' | 'z', edit.text)
      : edit.text;
  return setValue(draft, row ? [key, row.rowId, columnKey] : [key], value);
}
