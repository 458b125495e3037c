import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { msg } from '@/core/message';

import { ImportError } from '../import/fileContents';
import type { Worksheet } from '../import/SourceFile';
import { DAMAGED_FILE } from '../import/zipArchive';
import { createTableRow } from '../table/splitRows';

/** Excel keeps 15 significant digits, and writes binary noise after them. */
const SIGNIFICANT_DIGITS = 15;

function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  // A spreadsheet's date has no time zone.
  if (value instanceof Date) return (value.toJSON() ?? '').replace(/(T00:00:00)?\.\d+Z$/, '');
  return String(value ?? '');
}

/** 200,000 rows of 50 columns. */
const MAX_CELL_COUNT = 10_000_000;
/** The column letters and row number of a row's or a cell's reference, and the slash that ends an empty tag. */
const REFERENCE = /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)[^<>/]{0,200}(\/?)/g;

/** The cells in the rectangle that the library allocates for a sheet. NaN for an invalid reference. */
function countAllocatedCells(xml: string): number {
  let [rowCount, filledRowCount, columnCount] = [0, 0, 0];
  for (const [, letters, digits, slash] of xml.matchAll(REFERENCE)) {
    const rowNumber = /^\d+$/.test(digits) ? Number(digits) : NaN;
    rowCount = Math.max(rowCount, rowNumber);
    if (slash || !letters) continue;
    filledRowCount = Math.max(filledRowCount, rowCount, 1);
    columnCount = Math.max(
      columnCount,
      [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0),
    );
  }
  return Math.max(rowCount, filledRowCount * columnCount);
}

function prepareEntries(entries: Unzipped): Unzipped {
  let cellCount = 0;
  const preparedEntries = Object.entries(entries).map(([name, bytes]) => {
    const xml = strFromU8(bytes, true);
    if (!xml.includes('sheetData')) return [name, bytes];
    cellCount += countAllocatedCells(xml);
    if (Number.isNaN(cellCount)) throw new ImportError(DAMAGED_FILE);
    if (cellCount > MAX_CELL_COUNT) {
      throw new ImportError(
        msg('The sheets span more than 10 million cells. Copy the points to a new workbook'),
      );
    }
    // The library reads an error such as `#REF!` as an empty cell. As text, its row is reported.
    return [
      name,
      xml.includes(' t="e"') ? strToU8(xml.replaceAll(' t="e"', ' t="str"'), true) : bytes,
    ];
  });
  return Object.fromEntries(preparedEntries);
}

/** The sheets that have a value, from the XML entries of an `.xlsx` file. */
export async function loadWorksheets(entries: Unzipped): Promise<Worksheet[]> {
  // The library inflates large entries in a Worker, which Hermes lacks, so it gets them stored.
  const sheets = await readXlsxFile(zipSync(prepareEntries(entries), { level: 0 })).catch(
    () => null,
  );
  // A sheet that the workbook lists but the archive lacks has no data.
  if (!sheets?.every(({ data }) => data)) throw new ImportError(DAMAGED_FILE);
  const worksheets = sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map(formatCell);
      return createTableRow(index + 1, cells.filter(Boolean).join(' | '), cells) ?? [];
    }),
  }));
  return worksheets.filter(({ rows }) => rows.length > 0);
}
