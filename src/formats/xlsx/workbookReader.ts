import { msg } from '@/core/message';
import { formatNameList } from '@/quantities/formatText';

import type { FormatReader } from '../import/formatReader';
import type { Worksheet } from '../import/SourceFile';
import { readPointRows } from '../points/readPointTable';
import { hasCoordinates } from '../table/cellValues';

const DETECTION_ROW_COUNT = 200;
const SHOWN_CELL_COUNT = 3;

function holdsPoints({ rows }: Worksheet): boolean {
  return rows.slice(0, DETECTION_ROW_COUNT).some(({ cells }) => hasCoordinates(cells));
}

/** Reads the sheets that `readImportSource` has loaded. */
export const workbookReader: FormatReader = {
  detectFormat: ({ worksheets }) => worksheets.length > 0,
  *readFile({ worksheets }, options) {
    const candidates = worksheets.filter(holdsPoints);
    const sheet =
      worksheets.find(({ name }) => name === options.sheetName) ??
      candidates.at(0) ??
      worksheets[0];
    const contents = yield* readPointRows(sheet.rows, null, options);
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
