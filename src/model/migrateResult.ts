import * as z from 'zod/mini';

import { ICU_SYNTAX } from '@/core/messageFormat';

const versionOneResultSchema = z.looseObject({
  report: z.looseObject({ passages: z.array(z.looseObject({ title: z.string() })) }),
});

/** The properties of a version 1 report that hold the app's own English text. */
const TEXT_KEYS = ['label', 'title', 'detail', 'message', 'method', 'caption'];
/** The parts that hold names of the user's, which must never be translated. */
const DATA_KEYS = ['shapes', 'rows', 'points', 'levels', 'edits'];
/** The table columns whose cells are the app's own words. */
const VOCABULARY_COLUMN_KEYS = ['in_fit', 'result', 'role', 'setup', 'turn'];

const tableSchema = z.looseObject({
  columns: z.array(z.looseObject({ key: z.string() })),
  rows: z.array(z.array(z.unknown())),
});

/** The message that formats as `text`, which is a string or a list of strings and quantities. */
function convertText(text: unknown): unknown {
  if (typeof text === 'string') return text === '' || ICU_SYNTAX.test(text) ? text : { id: text };
  if (!Array.isArray(text)) return text;
  const values: Record<string, unknown> = {};
  const sources = text.map((part: unknown, index) => {
    if (typeof part === 'string' && !/[{}']/.test(part)) return part;
    values[`part${index}`] = part;
    return `{part${index}}`;
  });
  return { id: sources.join(''), values };
}

function convertCells(value: object): object {
  const table = 'rows' in value ? tableSchema.safeParse(value).data : undefined;
  if (!table) return value;
  const isVocabulary = table.columns.map(({ key }) => VOCABULARY_COLUMN_KEYS.includes(key));
  const rows = table.rows.map((row) =>
    row.map((cell, index) => (isVocabulary[index] ? convertText(cell) : cell)),
  );
  return { ...table, rows };
}

function convertTexts(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(convertTexts);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(convertCells(value)).map(([key, child]) => {
      if (DATA_KEYS.includes(key)) return [key, child];
      return [key, TEXT_KEYS.includes(key) ? convertText(child) : convertTexts(child)];
    }),
  );
}

/**
 * Converts a calculation result of format version 1, which held English strings in place of
 * messages, and named the CSV column of a passage after its title. Any other `value` is returned as
 * it is, for validation to accept or reject.
 */
export function migrateResult(value: unknown): unknown {
  const { data: result } = versionOneResultSchema.safeParse(value);
  if (!result) return value;
  const passages = result.report.passages.map((passage) => ({
    ...passage,
    key: passage.title.toLowerCase().replaceAll(' ', '_'),
  }));
  return { ...result, report: convertTexts({ ...result.report, passages }) };
}
