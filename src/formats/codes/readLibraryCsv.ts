import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { includeIf, sortByKey } from '@/core/lists';
import { type Message, msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import {
  createFieldCode,
  hasCodeCharacter,
  MAX_LIBRARY_TEXT_LENGTH,
  parseSpellings,
  type PartialLibrary,
  validateSpelling,
} from '@/domain/fieldCodes/editLibrary';
import {
  COMMAND_TYPES,
  FEATURE_KINDS,
  type FieldCode,
  MAX_CODE_COUNT,
  SURFACE_ROLES,
} from '@/model/codeLibrary';
import { LAYER_COLORS, LINE_TYPES, POINT_SYMBOLS } from '@/model/layer';
import { getNameKey } from '@/model/pointNames';
import { formatNameList } from '@/quantities/formatText';

import { unescapeFormula } from '../csv/formulaEscape';
import { findUndecodableExcerpt } from '../import/SourceFile';
import { iterateRows, splitLines, type TableRow } from '../table/splitRows';
import { type Delimiter, DELIMITERS } from '../table/tableLayout';
import {
  COMMAND_ROW_TYPE,
  LIBRARY_COLUMN_KEYS,
  LIBRARY_COLUMNS,
  type LibraryColumn,
} from './libraryColumns';

export const MAX_LIBRARY_FILE_BYTES = 2_000_000;

const LIBRARY_DELIMITERS = DELIMITERS.filter((delimiter) => delimiter !== ' ');
const MAX_TITLE_ROW_COUNT = 20;

/** Other words for the values of the enumerated columns, in the form of `normalizeWord`. */
const VALUE_SYNONYMS = new Map([
  ['gray', 'grey'],
  ['white', 'black'],
  ['continuous', 'solid'],
  ['polyline', 'line'],
  ['exclude', 'excluded'],
]);

type LibraryRow = Record<LibraryColumn, string>;

function normalizeWord(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

/** The index of each column in `cells`, in the order of `LIBRARY_COLUMN_KEYS`; -1 where absent. */
function findColumnIndices(cells: string[]): number[] {
  const words = cells.map(normalizeWord);
  return LIBRARY_COLUMN_KEYS.map(
    (key) =>
      LIBRARY_COLUMNS[key]
        .map((name) => words.indexOf(normalizeWord(name)))
        .find((index) => index >= 0) ?? -1,
  );
}

/** The row with a code column that names the most columns, under any delimiter. */
function findHeader(
  lines: readonly string[],
): { delimiter: Delimiter; row: TableRow; columnIndices: number[] } | undefined {
  const candidates = LIBRARY_DELIMITERS.flatMap((delimiter) =>
    Array.from(iterateRows(lines.slice(0, MAX_TITLE_ROW_COUNT), delimiter), (row) => ({
      delimiter,
      row,
      columnIndices: findColumnIndices(row.cells),
    })).filter(({ columnIndices: [codeIndex] }) => codeIndex >= 0),
  );
  return sortByKey(
    candidates,
    ({ columnIndices }) => columnIndices.filter((index) => index < 0).length,
  ).at(0);
}

function parseAttributes(text: string): FieldCode['attributes'] {
  const splitList = (list: string, separator: string): string[] => [
    ...new Set(
      list
        .split(separator)
        .map((item) => item.trim())
        .filter(Boolean),
    ),
  ];
  const choicesByName = new Map<string, string[]>();
  for (const item of splitList(text, ';')) {
    const [name, ...lists] = item.split('=');
    choicesByName.set(name.trim(), splitList(lists.join('|'), '|'));
  }
  return Array.from(choicesByName, ([name, choices]) => ({ name, choices }));
}

/** Adds to `unknownValues` each value that takes a default because it is not understood. */
function parseCodeRow(row: LibraryRow, spellings: string[], unknownValues: Set<string>): FieldCode {
  function parseValue<Value extends string>(
    text: string,
    values: readonly Value[],
    defaultValue: Value,
  ): Value {
    const word = VALUE_SYNONYMS.get(normalizeWord(text)) ?? normalizeWord(text);
    const value = values.find((candidate) => normalizeWord(candidate) === word);
    if (text && !value) unknownValues.add(text);
    return value ?? defaultValue;
  }
  const [code, ...aliases] = spellings;
  const defaults = createFieldCode(code, parseValue(row.kind, FEATURE_KINDS, 'point'));
  return {
    ...defaults,
    aliases,
    description: row.description,
    layer: row.layer || defaults.layer,
    color: parseValue(row.color, LAYER_COLORS, defaults.color),
    lineType: parseValue(row.lineType, LINE_TYPES, defaults.lineType),
    symbol: parseValue(row.symbol, POINT_SYMBOLS, defaults.symbol),
    surfaceRole: parseValue(row.surfaceRole, SURFACE_ROLES, defaults.surfaceRole),
    attributes: parseAttributes(row.attributes),
  };
}

class LibraryCollector {
  readonly library: PartialLibrary = { codes: [], commands: {} };
  readonly unknownValues = new Set<string>();
  /** The codes whose style gives way to that of the first code on their layer. */
  readonly restyledCodes: string[] = [];
  private readonly usedSpellings = new Set<string>();
  private readonly layerCodes = new Map<string, FieldCode>();

  /** Returns the error of a row that cannot be read. */
  addRow(row: LibraryRow): Message | null {
    const isCommand = normalizeWord(row.kind) === COMMAND_ROW_TYPE;
    if (!isCommand && !hasCodeCharacter(row.code)) return msg('It has no code');
    const spellings = [...new Set([row.code.toUpperCase(), ...parseSpellings(row.aliases)])].filter(
      Boolean,
    );
    for (const spelling of spellings) {
      const key = `${isCommand} ${spelling}`;
      const error = this.usedSpellings.has(key)
        ? msg('{spelling} is in an earlier row too', { spelling })
        : validateSpelling(spelling);
      if (error) return error;
      this.usedSpellings.add(key);
    }
    if (!isCommand) return this.addCode(row, parseCodeRow(row, spellings, this.unknownValues));
    const type = COMMAND_TYPES.find(
      (candidate) => normalizeWord(candidate) === normalizeWord(row.description),
    );
    if (!type)
      return msg('The description of a command is one of {types}', {
        types: COMMAND_TYPES.join(', '),
      });
    this.library.commands[type] = [...(this.library.commands[type] ?? []), ...spellings];
    return null;
  }

  private addCode(row: LibraryRow, fieldCode: FieldCode): Message | null {
    const { description, layer, attributes } = fieldCode;
    const texts = [
      description,
      layer,
      ...attributes.flatMap(({ name, choices }) => [name, ...choices]),
    ];
    if (texts.some(({ length }) => length > MAX_LIBRARY_TEXT_LENGTH)) {
      return msg('A description, layer or attribute has at most {count} characters', {
        count: MAX_LIBRARY_TEXT_LENGTH,
      });
    }
    if (attributes.some(({ name }) => !name)) return msg('An attribute has no name');
    const layerCode = this.layerCodes.get(getNameKey(layer)) ?? fieldCode;
    this.layerCodes.set(getNameKey(layer), layerCode);
    const isRestyled = (['color', 'lineType'] as const).some(
      (key) => row[key] && fieldCode[key] !== layerCode[key],
    );
    if (isRestyled) this.restyledCodes.push(fieldCode.code);
    return this.library.codes.push(fieldCode) > MAX_CODE_COUNT
      ? msg('A file holds at most {count} codes', { count: MAX_CODE_COUNT })
      : null;
  }
}

/** Reads what `writeLibraryCsv` writes. Only the code column is required. Warnings list unused input. */
export function readLibraryCsv(bytes: Uint8Array): Outcome<PartialLibrary> {
  const text = legacyHookDecode(bytes);
  if (findUndecodableExcerpt([text]) !== null) {
    return createFailure(
      'encoding',
      [],
      msg('This is not Unicode text. Save the library as CSV UTF-8.'),
    );
  }
  const lines = splitLines(text);
  const header = findHeader(lines);
  if (!header)
    return createFailure(
      'noHeader',
      [],
      msg('The file needs a header row with a column called Code.'),
    );

  const { delimiter, row: headerRow, columnIndices } = header;
  const collector = new LibraryCollector();
  const unusedColumns = new Set<string>();
  for (const row of iterateRows(lines, delimiter)) {
    if (row.lineNumber <= headerRow.lineNumber || row.cells.join() === headerRow.cells.join())
      continue;
    const cells = row.cells.map((cell) => unescapeFormula(cell.replace(/\s+/g, ' ')));
    cells.forEach((cell, index) => {
      if (cell && !columnIndices.includes(index))
        unusedColumns.add(headerRow.cells[index] || String(index + 1));
    });
    const entries = LIBRARY_COLUMN_KEYS.map((key, index) => [
      key,
      cells[columnIndices[index]] ?? '',
    ]);
    const reason = row.hasOpenQuote
      ? msg('A quotation mark is not closed')
      : collector.addRow(Object.fromEntries(entries));
    if (reason)
      return createFailure(
        'invalidRow',
        [],
        msg('Row {number}: {reason}.', { number: row.lineNumber, reason }),
      );
  }
  const { library, unknownValues, restyledCodes } = collector;
  if (library.codes.length === 0)
    return createFailure('noCodes', [], msg('The file has no codes.'));

  const formatNames = (names: Iterable<string>): { names: string } => ({
    names: formatNameList([...names]),
  });
  return createSuccess(library, [
    ...includeIf(unusedColumns.size > 0, {
      code: 'unusedColumns',
      message: msg('Columns not used: {names}', formatNames(unusedColumns)),
    }),
    ...includeIf(unknownValues.size > 0, {
      code: 'unknownValues',
      message: msg('Not understood, so the default is used: {names}', formatNames(unknownValues)),
    }),
    ...includeIf(restyledCodes.length > 0, {
      code: 'layerStyle',
      message: msg(
        'Drawn in the colour and line style of the first code on their layer: {names}',
        formatNames(restyledCodes),
      ),
    }),
  ]);
}
