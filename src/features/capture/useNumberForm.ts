import { useFormik } from 'formik';

import { useEntryFormat } from '@/features/projects/currentProject';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry, type EntryKind, type SignRule } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

interface NumberRule {
  kind: EntryKind;
  sign?: SignRule;
  /** Blank parses to null. */
  isOptional?: true;
  initialValue: number | null;
  /** Returns the message for a value that is well formed but not acceptable. */
  validateValue?: (value: number) => string | null;
}

type ValuesOf<Rules> = {
  -readonly [Key in keyof Rules]: Rules[Key] extends { isOptional: true } ? number | null : number;
};

interface NumberForm<Key> {
  getFieldProps(key: Key): Pick<NumberRule, 'kind' | 'sign'> & {
    format: EntryFormat;
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  submitForm(): void;
}

/** A form of `NumberField`s. `onSubmit` receives base units, and only when every field is valid. */
export function useNumberForm<const Rules extends Record<string, NumberRule>>(
  rules: Rules,
  onSubmit: (values: ValuesOf<Rules>) => void | Promise<void>,
): NumberForm<keyof Rules & string> {
  const format = useEntryFormat();

  function parseTexts(texts: Record<string, string>): {
    values: ValuesOf<Rules>;
    errors: Record<string, string>;
  } {
    const values: Record<string, number | null> = {};
    const errors: Record<string, string> = {};
    for (const [key, { kind, sign, isOptional, validateValue }] of Object.entries(rules)) {
      const reading = parseEntry(texts[key], kind, format, sign);
      values[key] = reading.ok ? reading.value : null;
      if (!reading.ok && reading.code === 'blank' && isOptional) continue;
      const error = reading.ok ? validateValue?.(reading.value) : reading.message;
      if (error) errors[key] = error;
    }
    return { values: values as ValuesOf<Rules>, errors };
  }

  const formik = useFormik<Record<string, string>>({
    initialValues: Object.fromEntries(
      Object.entries(rules).map(([key, { kind, initialValue }]) => [
        key,
        initialValue === null ? '' : formatEntry(initialValue, kind, format),
      ]),
    ),
    validateOnChange: false,
    validate: (texts) => parseTexts(texts).errors,
    onSubmit: async (texts) => onSubmit(parseTexts(texts).values),
  });

  return {
    getFieldProps: (key) => ({
      kind: rules[key].kind,
      sign: rules[key].sign,
      format,
      value: formik.values[key],
      error: formik.errors[key],
      onChangeText(text) {
        formik.setFieldError(key, undefined);
        void formik.setFieldValue(key, text);
      },
    }),
    submitForm: formik.submitForm,
  };
}
