import { type Job, scaleProgress } from '@/core/job';
import { msg, type RichText } from '@/core/message';
import { computeSum } from '@/core/statistics';
import { formatNameList } from '@/quantities/formatText';

import {
  createContents,
  type FileContents,
  type FilePoint,
  ImportError,
} from '../import/fileContents';
import { type FormatReader, type ReadOptions } from '../import/formatReader';
import { assertPointCount } from '../import/limits';
import { inferDelimiter, iterateRows, splitLines, type TableRow } from '../table/splitRows';
import { type Delimiter, MAX_COLUMN_COUNT } from '../table/tableLayout';
import { inferLayout } from './inferLayout';
import { createRowReader, SUMMARY_ROW } from './rowReader';
import { COMMENT_ROW, ROWS_PER_STEP, splitSections } from './splitSections';
import { readDeclarations } from './tableDeclarations';

/** Titles, headers and footers that a file at the point limit may also have. */
const MAX_EXTRA_ROW_COUNT = 1000;
const MAX_SUBJECT_LENGTH = 80;
const SHOWN_TITLE_COUNT = 3;
/** Covers a sum or mean that a spreadsheet shows to two decimals. */
const MAX_SUMMARY_DIFFERENCE = 0.006;

function getSubject({ text }: TableRow): string {
  return text.trim().slice(0, MAX_SUBJECT_LENGTH);
}

/** Whether the last of `points` is the only one without a name, and is the sum or mean of the others. */
function endsWithSummary(points: readonly FilePoint[]): boolean {
  const last = points.at(-1);
  if (last?.name !== '' || points.length < 3) return false;
  const otherPoints = points.slice(0, -1);
  const isSummary = (divisor: number): boolean =>
    (['e', 'n'] as const).every(
      (axis) =>
        Math.abs(
          computeSum(otherPoints, (point) => point[axis] ?? NaN) / divisor - (last[axis] ?? NaN),
        ) < MAX_SUMMARY_DIFFERENCE,
    );
  return otherPoints.every(({ name }) => name !== '') && [1, otherPoints.length].some(isSummary);
}

/** Reads the rows of a delimited file or of a worksheet. */
export function* readPointRows(
  rows: readonly TableRow[],
  delimiter: Delimiter | null,
  options: ReadOptions,
): Job<FileContents> {
  assertPointCount(rows.length - MAX_EXTRA_ROW_COUNT);
  const wideRow = rows.find(({ cells }) => cells.length > MAX_COLUMN_COUNT);
  if (wideRow) {
    throw new ImportError(
      msg('Line {lineNumber} has {count} values. Put each point on a line of its own', {
        lineNumber: wideRow.lineNumber,
        count: wideRow.cells.length,
      }),
    );
  }
  const sections = yield* scaleProgress(
    splitSections(rows, delimiter, options.keepsAllRows),
    0,
    0.2,
  );
  const structure = inferLayout(sections, delimiter, options);
  const { layout } = structure;
  // eslint-disable-next-line text/no-literal-text -- A FileFormat.
  const contents = createContents('Point file', { layout, ...readDeclarations(structure) });
  const { points, unreadItems } = contents;
  const reportRow = (row: TableRow, reason: RichText): void =>
    void unreadItems.push({ lineNumber: row.lineNumber, subject: getSubject(row), reason });

  const { dataRows, excludedRows, titleRows } = sections;
  const readRow = createRowReader(structure, options.keepsAllRows);
  let lastPointRow = dataRows[0];
  for (let index = 0; index < dataRows.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield 0.2 + (0.8 * index) / dataRows.length;
    const result = readRow(dataRows[index], dataRows.length - 1 - index);
    if ('id' in result) reportRow(dataRows[index], result);
    else {
      points.push(result);
      lastPointRow = dataRows[index];
    }
  }
  if (!options.keepsAllRows && endsWithSummary(points)) {
    points.pop();
    reportRow(lastPointRow, SUMMARY_ROW);
  }
  for (const { row, reason } of excludedRows) reportRow(row, reason);
  layout.hasSkippedRows = unreadItems.some(
    ({ reason }) => reason === SUMMARY_ROW || reason === COMMENT_ROW,
  );
  unreadItems.sort((first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0));
  if (titleRows.length > 0) {
    const titles = titleRows.map(
      ({ cells }) => `“${cells.filter(Boolean).join(' ').slice(0, MAX_SUBJECT_LENGTH)}”`,
    );
    contents.notes.push(
      msg('The text above the header is not imported: {titles}', {
        titles: formatNameList(titles, SHOWN_TITLE_COUNT),
      }),
    );
  }

  // Latitude and longitude need no answers, so they are preferred to X and Y.
  const hasLabelledGrid = !layout.unlabelledPair && points.some(({ e }) => e !== null);
  contents.isGeographic = !hasLabelledGrid && points.some(({ latitude }) => latitude !== null);
  return contents;
}

function* readPointTable(text: string, options: ReadOptions): Job<FileContents> {
  const lines = splitLines(text);
  const delimiter = options.delimiter ?? inferDelimiter(lines) ?? ',';
  const rows: TableRow[] = [];
  for (const row of iterateRows(lines, delimiter)) {
    if (rows.push(row) % ROWS_PER_STEP !== 0) continue;
    assertPointCount(rows.length - MAX_EXTRA_ROW_COUNT);
    yield (0.4 * row.lineNumber) / lines.length;
  }
  return yield* scaleProgress(readPointRows(rows, delimiter, options), 0.4, 1);
}

/** Its signature is text with a header of coordinates, or with rows that hold two numbers. */
export const pointTableReader: FormatReader = {
  detectFormat: ({ head }) =>
    !/[\x01\x04-\x08]/.test(head) && inferDelimiter(splitLines(head)) !== null,
  readFile: (file, options) => readPointTable(file.decodeText(), options),
};
