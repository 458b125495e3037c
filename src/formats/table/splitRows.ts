import Papa from 'papaparse';

import { hasCoordinates } from './cellValues';
import { isHeaderRow } from './parseHeaderCell';
import { type Delimiter, DELIMITERS } from './tableLayout';

export interface TableRow {
  lineNumber: number;
  /** The first line of the row. */
  text: string;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
  /** A cell starts with a quote that never closes, which is kept as text. */
  hasOpenQuote?: boolean;
}

const SPACE_SEPARATED_CELL = /"(?:[^"]|"")*"(?=\s|$)|[^ \t]+/g;
const QUOTED_CELL = /^"(?:[^"]|"")*"$/;
const MAX_LINES_PER_ROW = 20;
const DETECTION_LINE_COUNT = 200;
/** A preferred delimiter wins when it yields this share of the best count of coordinate rows. */
const MIN_SCORE_RATIO = 0.6;

function removeQuotes(cell: string): string {
  return QUOTED_CELL.test(cell) ? cell.slice(1, -1).replace(/""/g, '"') : cell;
}

/** Null when a quoted cell is not closed. */
function splitCells(text: string, delimiter: Delimiter): string[] | null {
  if (delimiter === ' ') return (text.match(SPACE_SEPARATED_CELL) ?? []).map(removeQuotes);
  if (!text.includes('"')) return text.split(delimiter);
  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), { delimiter, newline: '\n' });
  if (data.length !== 1 || errors.some(({ code }) => code === 'MissingQuotes')) return null;
  // Papa treats a quote as text when white space comes before it.
  return data[0].map((cell) => (/^[ \t]/.test(cell) ? removeQuotes(cell.trim()) : cell));
}

/**
 * Splits the row that starts at `lines[index]` with an open quote. The quote is a ditto or inch
 * mark when it never closes, or when closing it would merge two points into one.
 */
function splitQuotedRow(
  lines: readonly string[],
  index: number,
  delimiter: Delimiter,
): { cells: string[]; lineCount: number } {
  const plainCells = lines[index].split(delimiter);
  const maxLineCount = Math.min(MAX_LINES_PER_ROW, lines.length - index);
  for (let lineCount = 2; lineCount <= maxLineCount; lineCount++) {
    const lastLine = lines[index + lineCount - 1];
    const textInQuotes = lastLine.split('"')[0];
    if (hasCoordinates(plainCells) && hasCoordinates(textInQuotes.split(delimiter))) break;
    const cells = splitCells(lines.slice(index, index + lineCount).join('\n'), delimiter);
    if (cells) return { cells, lineCount };
  }
  return { cells: plainCells, lineCount: 1 };
}

export function splitLines(text: string): string[] {
  // DOS programs end a file with Ctrl-Z.
  const lines = (text.endsWith('\x1a') ? text.slice(0, -1) : text).split(/\r\n|\r|\n/);
  // Excel's `sep=;` line is not data.
  if (/^"?sep=."?$/i.test(lines[0])) lines[0] = '';
  return lines;
}

/** Null for a row with no value. */
export function createTableRow(
  lineNumber: number,
  text: string,
  rawCells: readonly string[],
): TableRow | null {
  const cells = rawCells.map((cell) => cell.trim());
  while (cells[cells.length - 1] === '') cells.pop();
  return cells.length > 0 ? { lineNumber, text, cells } : null;
}

/** Yields each row that has a value. */
export function* iterateRows(lines: readonly string[], delimiter: Delimiter): Generator<TableRow> {
  for (let index = 0; index < lines.length; index++) {
    const lineNumber = index + 1;
    let cells = splitCells(lines[index], delimiter);
    let hasOpenQuote = false;
    if (!cells) {
      const quotedRow = splitQuotedRow(lines, index, delimiter);
      cells = quotedRow.cells;
      hasOpenQuote = quotedRow.lineCount === 1;
      index += quotedRow.lineCount - 1;
    }
    const row = createTableRow(lineNumber, lines[lineNumber - 1], cells);
    if (row) yield hasOpenQuote ? { ...row, hasOpenQuote } : row;
  }
}

/** The delimiter that gives a known header, or else the most rows with coordinates; null if none does. */
export function inferDelimiter(lines: readonly string[]): Delimiter | null {
  const sample = lines.slice(0, DETECTION_LINE_COUNT);
  const trials = DELIMITERS.map((delimiter) => {
    const rows = Array.from(iterateRows(sample, delimiter), ({ cells }) => cells);
    const score = rows.filter(hasCoordinates).length;
    return { delimiter, score, hasHeader: delimiter !== ' ' && rows.some(isHeaderRow) };
  });
  const minScore = MIN_SCORE_RATIO * Math.max(...trials.map(({ score }) => score));
  const candidates = trials.filter(({ score }) => score >= minScore);
  const best =
    candidates.find(({ hasHeader }) => hasHeader) ?? candidates.find(({ score }) => score > 0);
  return best?.delimiter ?? null;
}
