import { type CodeLibrary, COMMAND_TYPES } from '@/model/codeLibrary';

import { writeCsv } from '../csv/writeCsv';
import {
  COMMAND_ROW_TYPE,
  LIBRARY_COLUMN_KEYS,
  LIBRARY_COLUMNS,
  type LibraryColumn,
} from './libraryColumns';

/** One row for each code, then one for each command. */
export function writeLibraryCsv({ codes, commands }: CodeLibrary): string {
  const codeRows = codes.map((fieldCode) => ({
    ...fieldCode,
    aliases: fieldCode.aliases.join(' '),
    attributes: fieldCode.attributes
      .map(({ name, choices }) => (choices.length > 0 ? `${name}=${choices.join('|')}` : name))
      .join('; '),
  }));
  const commandRows = COMMAND_TYPES.map((type) => {
    const [code, ...aliases] = commands[type];
    return { code, aliases: aliases.join(' '), description: type, kind: COMMAND_ROW_TYPE };
  });
  const rows: Partial<Record<LibraryColumn, string>>[] = [...codeRows, ...commandRows];
  return writeCsv(
    LIBRARY_COLUMN_KEYS.map((key) => LIBRARY_COLUMNS[key][0]),
    rows.map((row) => LIBRARY_COLUMN_KEYS.map((key) => row[key] ?? null)),
  );
}
