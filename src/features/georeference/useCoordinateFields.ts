import { useFormik } from 'formik';

import { useEntryFormat } from '@/features/projects/currentProject';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry, type EntryKind } from '@/quantities/parseEntry';
import type { Reading } from '@/quantities/reading';
import type { EntryFormat } from '@/quantities/units';

const FIELD_KINDS = {
  e: 'length',
  n: 'length',
  z: 'length',
  latitude: 'latitude',
  longitude: 'longitude',
  zoneNumber: 'number',
} satisfies Record<string, EntryKind>;

type FieldKey = keyof typeof FIELD_KINDS;
type FieldValues = Record<FieldKey, number | null>;

export interface CoordinateFields {
  /** Base units; null for a field that is blank or invalid. */
  values: FieldValues;
  getFieldProps(key: FieldKey): {
    kind: EntryKind;
    format: EntryFormat;
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
  };
  isBlank(key: FieldKey): boolean;
  /** Replaces the text of every field. A field that `values` omits becomes blank. */
  fillFields(values: Partial<FieldValues>): void;
  /** Shows the error of each of these fields, and returns whether there is none. */
  validateFields(requiredKeys: FieldKey[], optionalKeys?: FieldKey[]): boolean;
}

const FIELD_KEYS = Object.keys(FIELD_KINDS) as FieldKey[];

function mapFields<Value>(getValue: (key: FieldKey) => Value): Record<FieldKey, Value> {
  return Object.fromEntries(FIELD_KEYS.map((key) => [key, getValue(key)])) as Record<
    FieldKey,
    Value
  >;
}

/** Coordinate fields that are read as they are typed, and that a picked point or a fix can fill. */
export function useCoordinateFields(
  initialValues: Partial<FieldValues>,
  kindOverrides: Partial<Record<FieldKey, EntryKind>> = {},
): CoordinateFields {
  const format = useEntryFormat();
  const kinds = { ...FIELD_KINDS, ...kindOverrides };
  const formatTexts = (values: Partial<FieldValues>): Record<FieldKey, string> =>
    mapFields((key) =>
      typeof values[key] === 'number' ? formatEntry(values[key], kinds[key], format) : '',
    );
  const form = useFormik({
    initialValues: formatTexts(initialValues),
    validateOnChange: false,
    onSubmit: () => undefined,
  });
  const readings = mapFields<Reading>((key) => parseEntry(form.values[key], kinds[key], format));
  const isBlank = (key: FieldKey): boolean => form.values[key].trim() === '';

  return {
    values: mapFields((key) => (readings[key].ok ? readings[key].value : null)),
    getFieldProps: (key) => ({
      kind: kinds[key],
      format,
      value: form.values[key],
      error: form.errors[key],
      onChangeText(text) {
        form.setErrors({});
        void form.setFieldValue(key, text);
      },
    }),
    isBlank,
    fillFields: (values) => form.resetForm({ values: formatTexts(values) }),
    validateFields(requiredKeys, optionalKeys = []) {
      const keys = [...requiredKeys, ...optionalKeys.filter((key) => !isBlank(key))];
      const errors = keys.flatMap((key) =>
        readings[key].ok ? [] : [[key, readings[key].message]],
      );
      form.setErrors(Object.fromEntries(errors));
      return errors.length === 0;
    },
  };
}
