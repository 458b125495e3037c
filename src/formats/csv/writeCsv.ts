import Papa from 'papaparse';

import { completeJob, type Job } from '@/core/job';

import { escapeFormula } from './formulaEscape';

export const CSV_MIME_TYPE = 'text/csv';

/** A number that the app formatted. It is written unchanged, so a minus sign is not escaped. */
export interface CsvNumber {
  numeral: string;
}

/** A string is text and is escaped against formula evaluation. Null is an empty cell. */
export type CsvCell = string | CsvNumber | null;

const LINE_ENDING = '\r\n';
const BYTE_ORDER_MARK = '\ufeff';
export const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const ROWS_PER_STEP = 250;

function encodeCell(cell: CsvCell): string {
  if (cell === null) return '';
  return typeof cell === 'string' ? escapeFormula(cell) : cell.numeral;
}

function encodeRows(rows: readonly (readonly CsvCell[])[]): string {
  const texts = rows.map((row) => row.map(encodeCell));
  return Papa.unparse(texts, { newline: LINE_ENDING }) + LINE_ENDING;
}

/** `writeCsv` as a job, for long lists. `buildRow` runs inside the job's slices. */
export function* writeCsvRecords<Item>(
  header: readonly string[],
  items: readonly Item[],
  buildRow: (item: Item) => readonly CsvCell[],
): Job<string> {
  const chunks = [encodeRows([header])];
  let hasNonAscii = NON_ASCII_PATTERN.test(chunks[0]);
  for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
    yield start / items.length;
    const chunk = encodeRows(
      items.slice(start, start + ROWS_PER_STEP).map((item) => buildRow(item)),
    );
    // The test also flattens the concatenated string, which `join` would do for all in one task.
    hasNonAscii = NON_ASCII_PATTERN.test(chunk) || hasNonAscii;
    chunks.push(chunk);
  }
  return (hasNonAscii ? BYTE_ORDER_MARK : '') + chunks.join('');
}

/**
 * Writes one RFC 4180 table. The text starts with a byte order mark only if it holds non-ASCII
 * characters, which Excel would otherwise read in a legacy code page.
 */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
  return completeJob(writeCsvRecords(header, rows, (row) => row));
}
