import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { formatNameList } from '@/quantities/formatText';

import { ImportError } from '../import/fileContents';
import type { FormatReader } from '../import/formatReader';
import type { SourceFile } from '../import/SourceFile';
import { readPointRows } from '../points/readPointTable';
import { hasCoordinates } from '../table/cellValues';
import { readWorksheets, type Worksheet } from './readWorksheets';

const DETECTION_ROW_COUNT = 200;
const SHOWN_CELL_COUNT = 3;
const WORKBOOK_ENTRY = /^xl\/.*\.(xml|rels)$/;

const worksheetsByContent = new WeakMap<Uint8Array, Worksheet[]>();

function holdsPoints({ rows }: Worksheet): boolean {
  return rows.slice(0, DETECTION_ROW_COUNT).some(({ cells }) => hasCoordinates(cells));
}

function* readCachedWorksheets(file: SourceFile): Job<Worksheet[]> {
  const bytes = file.content as Uint8Array;
  let worksheets = worksheetsByContent.get(bytes);
  if (!worksheets) {
    const entries = yield* scaleProgress(file.readEntries(WORKBOOK_ENTRY), 0, 0.1);
    worksheets = yield* scaleProgress(readWorksheets(entries), 0.1, 1);
    worksheetsByContent.set(bytes, worksheets);
  }
  return worksheets;
}

export const workbookReader: FormatReader = {
  detectFormat: (file) => file.hasEntry(/^xl\/workbook\.xml$/),
  *readFile(file, options) {
    const worksheets = yield* scaleProgress(readCachedWorksheets(file), 0, 0.8);
    if (worksheets.length === 0) throw new ImportError(msg('The file is empty'));
    const candidates = worksheets.filter(holdsPoints);
    const sheet =
      worksheets.find(({ name }) => name === options.sheetName) ??
      candidates.at(0) ??
      worksheets[0];
    const contents = yield* scaleProgress(readPointRows(sheet.rows, null, options), 0.8, 1);
    const otherNames = worksheets.filter((other) => other !== sheet).map(({ name }) => name);
    if (otherNames.length > 0) {
      contents.notes.push(
        msg('Only the sheet {name} is imported, not {otherNames}', {
          name: sheet.name,
          otherNames: formatNameList(otherNames),
        }),
      );
    }
    const sheets = candidates.map(({ name, rows }) => ({
      name,
      rowCount: rows.length,
      firstRow: formatNameList(rows[0].cells.filter(Boolean), SHOWN_CELL_COUNT),
    }));
    return { ...contents, format: 'Excel', sheets };
  },
};
