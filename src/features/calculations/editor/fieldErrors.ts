import { getRows, setRows } from '@/calculators/core/editDraft';
import type { Fields } from '@/calculators/core/fields';
import { parseInput } from '@/calculators/core/parseInput';
import type { Draft } from '@/model/draft';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import { addError, type ErrorTree, resolvePath } from './errorTree';

/** Messages by Formik field name. */
export type FieldErrors = Record<string, string | undefined>;

/** Formik would read a dot as nesting. */
const NAME_SEPARATOR = '/';

/** `path` is a path in an `ErrorTree`. The empty name denotes the whole form. */
export function getFieldName(path: readonly string[]): string {
  return path.join(NAME_SEPARATOR);
}

export function isWithinField(name: string, parentName: string): boolean {
  return parentName === '' || name === parentName || name.startsWith(parentName + NAME_SEPARATOR);
}

/** Removes the entries at and under `parentName`. Returns `record` itself when it has none. */
export function omitFields(record: object, parentName: string): object {
  const entries = Object.entries(record);
  const remainingEntries = entries.filter(([name]) => !isWithinField(name, parentName));
  return remainingEntries.length < entries.length ? Object.fromEntries(remainingEntries) : record;
}

/** `draft` with only those table rows that hold one of the fields in `names`. */
function selectRows(fields: Fields, draft: Draft, names: string[]): Draft {
  const rowIds = new Set(names.map((name) => name.split(NAME_SEPARATOR)[1]));
  return Object.keys(fields)
    .filter((key) => fields[key].kind === 'table')
    .reduce((result, key) => {
      const rows = getRows(draft, key).filter(({ rowId }) => rowIds.has(rowId));
      return setRows(result, key, rows);
    }, draft);
}

/** The parse errors of the fields in `names`. */
export function validateFields(
  fields: Fields,
  wholeDraft: Draft,
  names: string[],
  format: DisplayFormat,
): FieldErrors {
  const draft = selectRows(fields, wholeDraft, names);
  const scope = { fields, values: draft.values };
  return Object.fromEntries(
    parseInput(fields, draft).errors.flatMap(({ path, message }) => {
      const name = getFieldName(resolvePath(scope, draft, path));
      return names.includes(name) ? [[name, formatRichText(message, format)]] : [];
    }),
  );
}

/** Adds the errors of the fields in `names` to `tree`. */
export function addFieldErrors(tree: ErrorTree, errors: FieldErrors, names: string[]): ErrorTree {
  return names.reduce((result, name) => {
    const message = errors[name];
    return message ? addError(result, name.split(NAME_SEPARATOR), message) : result;
  }, tree);
}
