import Papa from 'papaparse';

import { createFailure, createSuccess, type Outcome } from '@/domain/outcome';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import type { PointPart, TableSlot } from './tableSlots';

/** Pasted cells, and the slot that each of their columns fills. Null skips a column. */
export interface PastedRows {
  slots: (TableSlot | null)[];
  rows: string[][];
}

/** Ten times the text of the largest table. */
const MAX_PASTE_LENGTH = 1_000_000;

const PART_HEADERS: Record<PointPart, RegExp> = {
  name: /^(name|label|point|pt|id|station|no)$/,
  e: /^(e|east|eastings?)$/,
  n: /^(n|north|northings?)$/,
  z: /^(z|h|elev|elevation|height|level|rl)$/,
};

function splitCells(text: string, delimiter: string): string[][] {
  const source = delimiter === ' ' ? text.replace(/^ +| +$/gm, '').replace(/ +/g, ' ') : text;
  const { data } = Papa.parse<string[]>(source, { delimiter, skipEmptyLines: 'greedy' });
  return data.map((cells) => cells.map((cell) => cell.trim()));
}

/** Lowercase words, without a unit in brackets or as a suffix. */
function normalizeHeader(header: string): string {
  return header
    .toLowerCase()
    .replace(/[([].*|[ _](m|ft|us-ft)[2²]?$/, '')
    .replace(/[_.]/g, ' ')
    .trim();
}

/** The slots that a row names, or null unless it names at least two numeric ones. */
function matchHeader(cells: string[], slots: TableSlot[]): PastedRows['slots'] | null {
  const unusedSlots = new Set(slots);
  const matchedSlots = cells.map(normalizeHeader).map((header) => {
    const slot = [...unusedSlots].find(({ part, label }) =>
      part
        ? PART_HEADERS[part].test(header)
        : header.length > 2 && normalizeHeader(label).startsWith(header),
    );
    if (slot) unusedSlots.delete(slot);
    return slot ?? null;
  });
  return matchedSlots.filter((slot) => slot?.entryKind).length >= 2 ? matchedSlots : null;
}

function assignByPosition(rows: string[][], slots: TableSlot[]): Outcome<PastedRows> {
  const columnCount = rows.reduce(
    (count, cells) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const numericSlots = slots.filter((slot) => slot.entryKind);
  const startsWithName = slots[0].part === 'name' || slots[0].column.kind === 'text';
  const isFirstNumeric = rows.every(([cell]) => /^-?[\d.,]+$/.test(cell));
  // A name can be an integer, but a number with a fraction is a measurement.
  const lacksNames =
    startsWithName &&
    isFirstNumeric &&
    (rows.some(([cell]) => /[.,]\d\d/.test(cell)) ||
      (slots[0].part === 'name' && columnCount === 2));
  const targetSlots = lacksNames ? numericSlots : slots;
  if (columnCount <= targetSlots.length) {
    return createSuccess({ slots: targetSlots.slice(0, columnCount), rows });
  }
  const labels = targetSlots.map((slot) => slot.label).join(', ');
  const message = `The pasted rows have ${columnCount} columns. Copy only ${labels}, or include a header row with those names.`;
  return createFailure('tooManyColumns', [], message);
}

function assignSlots(
  rows: string[][],
  slots: TableSlot[],
  startIndex: number,
): Outcome<PastedRows> {
  for (const [index, cells] of rows.slice(0, 5).entries()) {
    const headerSlots = matchHeader(cells, slots);
    if (headerSlots) return createSuccess({ slots: headerSlots, rows: rows.slice(index + 1) });
  }
  // Titles and unrecognized headers have no cell that starts like a number or a quadrant bearing.
  const dataIndex = rows.findIndex((cells) =>
    cells.some((cell) => /^[-−NS]? ?[.,]?\d/i.test(cell)),
  );
  return assignByPosition(rows.slice(Math.max(0, dataIndex)), slots.slice(startIndex));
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
    return createFailure('tooLong', [], 'The pasted text is too long for this table');
  }
  const readWith = (delimiter: string): Outcome<PastedRows> =>
    assignSlots(splitCells(text, delimiter), slots, startIndex);
  if (text.includes('\t')) return readWith('\t');
  if (text.includes(';')) return readWith(';');
  // A comma can be a decimal separator, and a space can separate degrees from minutes.
  const [byComma, bySpace] = [readWith(','), readWith(' ')];
  if (!byComma.ok || !bySpace.ok) {
    return bySpace.ok && scoreRows(bySpace.value, format) > 0 ? bySpace : byComma;
  }
  return scoreRows(bySpace.value, format) > scoreRows(byComma.value, format) ? bySpace : byComma;
}
