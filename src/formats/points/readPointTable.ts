import type { Job } from '@/core/job';
import { t } from '@/core/message';

import { createContents, type FileContents } from '../import/fileContents';
import type { FormatReader } from '../import/formatReader';
import { assertPointCount } from '../import/limits';
import { hasCoordinates } from './cellValues';
import { inferLayout } from './inferLayout';
import { createRowReader } from './rowReader';
import { inferDelimiter, iterateRows, type TableRow } from './splitRows';
import { readDeclarations } from './tableDeclarations';
import type { TableOptions } from './tableLayout';

const ROWS_PER_STEP = 200;
/** Titles, headers and footers that a file at the point limit may also have. */
const MAX_EXTRA_ROW_COUNT = 1000;
const MAX_SUBJECT_LENGTH = 80;

/** Reads a delimited point file. */
function* readPointTable(text: string, options: TableOptions): Job<FileContents> {
  // DOS programs end a file with Ctrl-Z.
  const lines = (text.endsWith('\x1a') ? text.slice(0, -1) : text).split(/\r\n|\r|\n/);
  // Excel's `sep=;` line is not data.
  if (/^"?sep=."?$/i.test(lines[0])) lines[0] = '';
  const delimiter = options.delimiter ?? inferDelimiter(lines);
  const rows: TableRow[] = [];
  for (const row of iterateRows(lines, delimiter)) {
    if (rows.push(row) % ROWS_PER_STEP !== 0) continue;
    assertPointCount(rows.length - MAX_EXTRA_ROW_COUNT);
    yield (0.4 * row.lineNumber) / lines.length;
  }

  const structure = inferLayout(rows, delimiter, options);
  const { layout, headerIndex } = structure;
  // eslint-disable-next-line text/no-literal-text -- A FileFormat.
  const contents = createContents('Point file', { layout, ...readDeclarations(structure) });
  const reportRow = ({ lineNumber }: TableRow, reason: string): void => {
    const subject = lines[lineNumber - 1].trim().slice(0, MAX_SUBJECT_LENGTH);
    contents.unreadItems.push({ lineNumber, subject, reason });
  };
  const readRow = createRowReader(structure);
  for (let index = 0; index < rows.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield 0.4 + (0.6 * index) / rows.length;
    const row = rows[index];
    if (index > headerIndex) {
      const result = readRow(row);
      if (typeof result === 'string') reportRow(row, result);
      else contents.points.push(result);
    } else if (index < headerIndex && hasCoordinates(row.cells)) {
      reportRow(row, t('It is above the header'));
    }
  }

  // Latitude and longitude need no answers, so they are preferred to X and Y.
  const hasLabelledGrid = !layout.unlabelledPair && contents.points.some(({ e }) => e !== null);
  contents.isGeographic =
    !hasLabelledGrid && contents.points.some(({ latitude }) => latitude !== null);
  return contents;
}

export const pointTableReader: FormatReader = {
  detectFormat: ({ head }) => /\S/.test(head) && !/[\x01-\x08]/.test(head),
  readFile: (file, options) => readPointTable(file.decodeText(), options),
};
