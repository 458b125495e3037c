import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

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

/** The library reads an error such as `#REF!` as an empty cell. As text, its row is reported. */
function retypeErrorCells(entries: Unzipped): Unzipped {
  const retypedEntries = Object.entries(entries).map(([name, bytes]) => {
    const xml = name.includes('worksheets/') ? strFromU8(bytes, true) : '';
    return [
      name,
      xml.includes(' t="e"') ? strToU8(xml.replaceAll(' t="e"', ' t="str"'), true) : bytes,
    ];
  });
  return Object.fromEntries(retypedEntries);
}

/** The sheets that have a value, from the XML entries of an `.xlsx` file. */
export async function loadWorksheets(entries: Unzipped): Promise<Worksheet[]> {
  // The library inflates large entries in a Worker, which Hermes lacks, so it gets them stored.
  const sheets = await readXlsxFile(zipSync(retypeErrorCells(entries), { level: 0 })).catch(() => {
    throw new ImportError(DAMAGED_FILE);
  });
  const worksheets = sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map(formatCell);
      return createTableRow(index + 1, cells.filter(Boolean).join(' | '), cells) ?? [];
    }),
  }));
  return worksheets.filter(({ rows }) => rows.length > 0);
}
