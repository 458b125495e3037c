import { useFormik } from 'formik';

import { formatLabel } from '@/core/message';
import { useEntryFormat } from '@/features/currentProject/currentProject';
import { formatEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry, type SignRule } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

interface NumberRule {
  kind: EntryKind;
  sign?: SignRule;
  /** Blank parses to null. */
  isOptional?: true;
  initialValue?: number | null;
  /** Returns the message for a value that is well formed but not acceptable. */
  validateValue?: (value: number) => string | null;
}

type ValuesOf<Rules> = {
  -readonly [Key in keyof Rules]: Rules[Key] extends { isOptional: true } ? number | null : number;
};

export interface NumberForm<Key extends string> {
  /** Base units, as typed so far; null for a field that is blank or cannot be read. */
  values: Record<Key, number | null>;
  getFieldProps(key: Key): Pick<NumberRule, 'kind' | 'sign'> & {
    format: EntryFormat;
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  isBlank(key: Key): boolean;
  /** Replaces the text of every field. A field that `values` omits becomes blank. */
  fillFields(values: Partial<Record<Key, number | null>>): void;
  /** Shows the errors of these fields only, and returns whether there is none. */
  validateFields(keys: readonly Key[]): boolean;
  submitForm(): void;
}

/** A form of `NumberField`s. `onSubmit` receives base units, and only when every field is valid. */
export function useNumberForm<const Rules extends Record<string, NumberRule>>(
  rules: Rules,
  onSubmit?: (values: ValuesOf<Rules>) => void | Promise<void>,
): NumberForm<keyof Rules & string> {
  const format = useEntryFormat();

  function parseTexts(texts: Record<string, string>): {
    values: ValuesOf<Rules>;
    errors: Record<string, string>;
  } {
    const values: Record<string, number | null> = {};
    const errors: Record<string, string> = {};
    for (const [key, { kind, sign, isOptional, validateValue }] of Object.entries(rules)) {
      const parseResult = parseEntry(texts[key], kind, format, sign);
      values[key] = parseResult.ok ? parseResult.value : null;
      if (!parseResult.ok && parseResult.code === 'blank' && isOptional) continue;
      const error = parseResult.ok ? validateValue?.(parseResult.value) : parseResult.message;
      if (error) errors[key] = formatLabel(error);
    }
    return { values: values as ValuesOf<Rules>, errors };
  }

  function formatTexts(
    getValue: (key: string) => number | null | undefined,
  ): Record<string, string> {
    return Object.fromEntries(
      Object.entries(rules).map(([key, { kind }]) => {
        const value = getValue(key) ?? null;
        return [key, value === null ? '' : formatEntry(value, kind, format)];
      }),
    );
  }

  const formik = useFormik<Record<string, string>>({
    initialValues: formatTexts((key) => rules[key].initialValue),
    validateOnChange: false,
    validate: (texts) => parseTexts(texts).errors,
    onSubmit: async (texts) => onSubmit?.(parseTexts(texts).values),
  });

  const parsedTexts = parseTexts(formik.values);

  return {
    values: parsedTexts.values,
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
    isBlank: (key) => formik.values[key].trim() === '',
    fillFields: (values) => formik.resetForm({ values: formatTexts((key) => values[key]) }),
    validateFields(keys) {
      const invalidKeys = keys.filter((key) => key in parsedTexts.errors);
      formik.setErrors(
        Object.fromEntries(invalidKeys.map((key) => [key, parsedTexts.errors[key]])),
      );
      return invalidKeys.length === 0;
    },
    submitForm: formik.submitForm,
  };
}
