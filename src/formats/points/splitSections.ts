import type { Job } from '@/core/job';
import { msg, type RichText } from '@/core/message';

import { groupHeaderWords } from '../table/alignHeader';
import { hasCoordinates, isNumericCell } from '../table/cellValues';
import { isHeaderRow, parseHeaderCell } from '../table/parseHeaderCell';
import { countColumns, sampleRows } from '../table/profileColumns';
import { createCommentTest, isUnitRow, mergeUnitRow } from '../table/rowKinds';
import type { TableRow } from '../table/splitRows';
import type { Delimiter } from '../table/tableLayout';
import { countOwnColumns } from './ownColumns';

export interface TableSections {
  header: string[] | null;
  /** Rows of text above the table. */
  titleRows: TableRow[];
  dataRows: TableRow[];
  excludedRows: { row: TableRow; reason: RichText }[];
}

export const COMMENT_ROW = msg('It is marked as a comment');

export const ROWS_PER_STEP = 200;
const MAX_TITLE_ROW_COUNT = 100;
const OBSERVATION_HEADER =
  /^(hz|ha|va?|[shv]d|za|angle|bearing|azimuth|zenith|dist(ance)?|from|to)\b/i;

function isTextRow({ cells }: TableRow): boolean {
  return !cells.some(isNumericCell);
}

/** A title can itself name the columns, as in "Points: E N Z", so the last such row before the values counts. */
function findHeaderIndex(rows: readonly TableRow[]): number {
  const firstRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const firstIndex = firstRows.findIndex(({ cells }) => isHeaderRow(cells));
  const dataIndex = firstRows.findIndex(
    ({ cells }, index) => index > firstIndex && hasCoordinates(cells) && !isHeaderRow(cells),
  );
  if (firstIndex < 0 || dataIndex < 0) return firstIndex;
  return firstRows.slice(0, dataIndex).findLastIndex(({ cells }) => isHeaderRow(cells));
}

/** A header in unknown words: text directly above the first values, with a cell for each of them. */
function findUnknownHeaderIndex(rows: readonly TableRow[]): number {
  const dataIndex = rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .findIndex(({ cells }) => hasCoordinates(cells));
  const row = rows[dataIndex - 1];
  return row && isTextRow(row) && row.cells.length >= rows[dataIndex].cells.length
    ? dataIndex - 1
    : -1;
}

function readHeader(
  rows: readonly TableRow[],
  index: number,
  delimiter: Delimiter | null,
): string[] {
  if (delimiter === ' ') return groupHeaderWords(rows[index], isHeaderRow);
  const { cells, lineNumber } = rows[index];
  const upperRow = rows[index - 1];
  const hasUpperRow =
    upperRow?.lineNumber === lineNumber - 1 &&
    cells[0] === '' &&
    upperRow.cells.length > 1 &&
    isTextRow(upperRow);
  // A spreadsheet keeps the text of a cell that spans two rows in the upper one.
  const upperCells = hasUpperRow ? upperRow.cells : [];
  return Array.from(
    { length: countColumns([cells, upperCells]) },
    (_, column) => cells[column] || (upperCells[column] ?? ''),
  );
}

/** Whether the row at `index` is the header of a table, and not a point with unreadable values. */
function startsTable(rows: readonly TableRow[], index: number): boolean {
  const { cells, lineNumber } = rows[index];
  if (cells.length < 3 || !isTextRow(rows[index]) || new Set(cells).size < 3) return false;
  const valueRow = rows.slice(index + 1, index + 4).find((row) => hasCoordinates(row.cells));
  if (!valueRow) return false;
  const headerWordCount = cells.filter(
    (cell) => OBSERVATION_HEADER.test(cell) || parseHeaderCell(cell),
  ).length;
  const followsGap = index > 0 && rows[index - 1].lineNumber < lineNumber - 1;
  return (
    headerWordCount * 2 >= cells.length || (followsGap && cells.length === valueRow.cells.length)
  );
}

/** Separates the first table of points from its titles, its comments and any other table. */
export function* splitSections(
  rows: readonly TableRow[],
  delimiter: Delimiter | null,
  keepsAllRows = false,
): Job<TableSections> {
  const knownIndex = findHeaderIndex(rows);
  const headerIndex = knownIndex < 0 ? findUnknownHeaderIndex(rows) : knownIndex;
  const headerRows = headerIndex < 0 ? [] : [rows[headerIndex]];
  const sections: TableSections = { header: null, titleRows: [], dataRows: [], excludedRows: [] };
  const excludeRow = (row: TableRow, reason: RichText): void =>
    void sections.excludedRows.push({ row, reason });
  if (headerIndex >= 0) {
    sections.header = readHeader(rows, headerIndex, delimiter);
    const unitRow = rows.at(headerIndex + 1);
    if (
      unitRow &&
      isUnitRow(unitRow.cells) &&
      (delimiter !== ' ' || unitRow.cells.length === sections.header.length)
    ) {
      sections.header = mergeUnitRow(sections.header, unitRow.cells);
      headerRows.push(unitRow);
    }
  }
  for (const row of rows.slice(0, Math.max(0, headerIndex))) {
    if (row.cells.filter(isNumericCell).length * 2 > row.cells.length)
      excludeRow(row, msg('It is above the header'));
    else sections.titleRows.push(row);
  }

  const startIndex = Math.max(0, headerIndex) + headerRows.length;
  if (countOwnColumns(sections.header) > 0)
    return { ...sections, dataRows: rows.slice(startIndex) };
  const isComment = createCommentTest(
    sampleRows(rows)
      .map(({ cells }) => cells)
      .filter(hasCoordinates),
  );
  const headerTexts = headerRows.map(({ text }) => text);
  let otherTableReason: RichText | null = null;
  for (let index = startIndex; index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield index / rows.length;
    const row = rows[index];
    // Reports repeat the header on each page, and underline it.
    if (row.text === headerTexts[0]) otherTableReason = null;
    if (headerTexts.includes(row.text) || /^[-=_+|:\s]+$/.test(row.text)) continue;
    if (sections.dataRows.length > 0 && startsTable(rows, index)) {
      otherTableReason = msg('It is in another table, which starts on line {lineNumber}', {
        lineNumber: row.lineNumber,
      });
    }
    if (otherTableReason) excludeRow(row, otherTableReason);
    else if (!keepsAllRows && isComment(row.cells)) excludeRow(row, COMMENT_ROW);
    else sections.dataRows.push(row);
  }
  return sections;
}
