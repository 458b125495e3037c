import Papa from 'papaparse';

import type { TableSlot } from '@/calculators/core/tableSlots';
import { formatLabel, msg, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeMaximum } from '@/core/statistics';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { createUnitMarker, findHeaderConflict, matchHeader } from './pastedHeader';

/** Pasted cells, and the slot that each of their columns fills. Null skips a column. */
export interface PastedRows {
  slots: (TableSlot | null)[];
  rows: string[][];
  /** The headers of the skipped columns. */
  skippedHeaders: string[];
}

/** Ten times the text of the largest table. */
const MAX_PASTE_LENGTH = 1_000_000;

/** The start of a number or of a quadrant bearing. Titles and headers have no such cell. */
const VALUE_START = /^[-−NS]? ?[.,]?\d/i;
const TOTAL_LABEL = /^((grand )?totals?|sum|Σ):?$/i;

function hasValues(cells: string[]): boolean {
  return cells.some((cell) => VALUE_START.test(cell));
}

/** A name can be an integer, but a number with a fraction is a measurement. */
function holdsMeasurements(rows: string[][], columnIndex: number): boolean {
  const texts = rows.map((cells) => cells[columnIndex] ?? '');
  return texts.every((text) => /^-?[\d.,]*$/.test(text)) && /[.,]\d\d/.test(texts.join(' '));
}

function splitCells(text: string, delimiter: string): string[][] {
  const source = delimiter === ' ' ? text.replace(/^ +| +$/gm, '').replace(/ +/g, ' ') : text;
  const { data } = Papa.parse<string[]>(source, { delimiter, skipEmptyLines: 'greedy' });
  const rows = data.map((cells) => cells.map((cell) => cell.trim()));
  return TOTAL_LABEL.test(rows.at(-1)?.find(Boolean) ?? '') ? rows.slice(0, -1) : rows;
}

function countColumns(rows: string[][]): number {
  return Math.max(
    0,
    computeMaximum(rows, (cells) => cells.findLastIndex(Boolean) + 1),
  );
}

function assignByPosition(rows: string[][], slots: TableSlot[]): Outcome<TableSlot[]> {
  const columnCount = countColumns(rows);
  const startsWithName = slots[0].part === 'name' || slots[0].column.kind === 'text';
  const isCoordinatePair =
    slots[0].part === 'name' &&
    columnCount === 2 &&
    rows.every(([cell]) => /^-?[\d.,]+$/.test(cell));
  const lacksNames = isCoordinatePair || (startsWithName && holdsMeasurements(rows, 0));
  const targetSlots = lacksNames ? slots.filter((slot) => slot.entryKind) : slots;
  const isShifted = targetSlots.some(
    ({ column }, index) => column.kind === 'text' && holdsMeasurements(rows, index),
  );
  if (columnCount <= targetSlots.length && !isShifted) {
    return createSuccess(targetSlots.slice(0, columnCount));
  }
  const labels = targetSlots.map((slot) => formatLabel(slot.label)).join(', ');

  const message = t(
    'The pasted rows have {isShifted, select, true {measurements in place of names} other {{columnCount} columns}}. Copy only {labels}, or include a header row with those names.',
    { isShifted, columnCount, labels },
  );
  return createFailure('unmatchedColumns', [], message);
}

function applyHeaderUnits(
  { slots, rows }: Pick<PastedRows, 'slots' | 'rows'>,
  header: string[],
  format: EntryFormat,
): Outcome<PastedRows> {
  if (rows.length === 0) return createFailure('noRows', [], msg('The pasted text has no values'));
  const markers = slots.map((slot, index) =>
    createUnitMarker(header[index] ?? '', slot?.entryKind, format),
  );
  return createSuccess({
    slots,
    rows: rows.map((cells) => markers.map((markUnit, index) => markUnit(cells[index] ?? ''))),
    skippedHeaders: header.filter((text, index) => text.trim() && slots[index] === null),
  });
}

function assignSlots(
  allRows: string[][],
  slots: TableSlot[],
  startIndex: number,
  format: EntryFormat,
): Outcome<PastedRows> {
  for (const [index, cells] of allRows.slice(0, 5).entries()) {
    const headerSlots = matchHeader(cells, slots);
    if (headerSlots.filter((slot) => slot?.entryKind).length < 2) continue;
    const nextCells = allRows[index + 1] ?? [];
    const hasUnitRow =
      !hasValues(nextCells) &&
      headerSlots.some((slot, column) => slot?.entryKind && nextCells[column]);
    const header = hasUnitRow
      ? cells.map((text, column) => `${text} ${nextCells[column] ?? ''}`)
      : cells;
    const rows = allRows.slice(index + (hasUnitRow ? 2 : 1));
    return applyHeaderUnits({ slots: headerSlots, rows }, header, format);
  }
  const isNameList = !slots[startIndex].entryKind && countColumns(allRows) === 1;
  const dataIndex = isNameList ? 0 : Math.max(0, allRows.findIndex(hasValues));
  const [header = [], rows] = [allRows[dataIndex - 1], allRows.slice(dataIndex)];
  const assigned = assignByPosition(rows, slots.slice(startIndex));
  if (!assigned.ok) return assigned;
  const conflict = findHeaderConflict(header, assigned.value, slots);
  if (conflict) return createFailure('unmatchedColumns', [], conflict);
  return applyHeaderUnits({ slots: assigned.value, rows }, header, format);
}

/** A spreadsheet copies one column with no tab, so its commas are inside its numbers. */
function isNumberColumn(text: string, { decimalSeparator }: EntryFormat): boolean {
  const pattern =
    decimalSeparator === ','
      ? /^[-−]?(\d+\+)?\d+([.\s]\d{3})*(,\d+)?$/
      : /^[-−]?\d{1,3}(,\d{3})*\.\d+$/;
  const lines = text.split('\n').filter((line) => /\d/.test(line));
  return lines.length > 0 && lines.every((line) => pattern.test(line.trim()));
}

/** Readable numeric cells minus unreadable ones, in the first rows. */
function scoreRows({ slots, rows }: PastedRows, format: EntryFormat): number {
  let score = 0;
  for (const cells of rows.slice(0, 20)) {
    slots.forEach((slot, index) => {
      if (!slot?.entryKind || !cells[index]) return;
      score += parseEntry(cells[index], slot.entryKind, format).ok ? 1 : -1;
    });
  }
  return score;
}

/**
 * Reads rows copied from a spreadsheet or a text file. Columns fill the slots that a header row
 * names, or else the slots from `startIndex` on.
 */
export function readPastedRows(
  text: string,
  slots: TableSlot[],
  startIndex: number,
  format: EntryFormat,
): Outcome<PastedRows> {
  if (text.length > MAX_PASTE_LENGTH) {
    return createFailure('tooLong', [], msg('The pasted text is too long for this table'));
  }
  const source = text.replace(/\r\n?/g, '\n');
  const readWith = (delimiter: string): Outcome<PastedRows> =>
    assignSlots(splitCells(source, delimiter), slots, startIndex, format);
  if (source.includes('\t') || isNumberColumn(source, format)) return readWith('\t');
  if (source.includes(';')) return readWith(';');
  // A comma can be a decimal separator, and a space can be inside an angle or a name.
  const [byComma, bySpace] = [readWith(','), readWith(' ')];
  if (!bySpace.ok || bySpace.value.slots.filter((slot) => slot?.entryKind).length < 2) {
    return byComma;
  }
  const commaScore = byComma.ok ? scoreRows(byComma.value, format) : 0;
  return scoreRows(bySpace.value, format) > commaScore ? bySpace : byComma;
}
