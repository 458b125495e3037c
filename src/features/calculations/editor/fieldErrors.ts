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

export function validateDraft(fields: Fields, draft: Draft, format: DisplayFormat): FieldErrors {
  const scope = { fields, values: draft.values };
  return Object.fromEntries(
    parseInput(fields, draft).errors.map(({ path, message }) => [
      getFieldName(resolvePath(scope, draft, path)),
      formatRichText(message, format),
    ]),
  );
}

/** Adds the errors of the fields in `names` to `tree`. */
export function addFieldErrors(tree: ErrorTree, errors: FieldErrors, names: string[]): ErrorTree {
  return names.reduce((result, name) => {
    const message = errors[name];
    return message ? addError(result, name.split(NAME_SEPARATOR), message) : result;
  }, tree);
}
