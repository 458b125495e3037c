import { strFromU8, strToU8 } from 'fflate';

import type { Job } from '@/core/job';
import { clampValue } from '@/core/numbers';
import { repeatInSlices } from '@/core/slices';
import { computeMaximum, computeSum } from '@/core/statistics';

import { NON_ASCII_PATTERN } from '../../csv/writeCsv';
import { DBF_BLOCK_SIZE, DBF_HEADER_TERMINATOR } from '../../shapefile/shapeTypes';
import type { Rows } from '../../table/tableLayout';

export const MAX_FIELD_COUNT = 255;
/** In bytes of UTF-8, like `MAX_FIELD_NAME_SIZE`. */
export const MAX_FIELD_SIZE = 254;
const MAX_FIELD_NAME_SIZE = 10;
const DBASE_VERSION = 3;
const SPACE = 0x20;
const END_OF_FILE = 0x1a;
/** `007` is text, and a double holds 15 digits. */
const NUMERIC_VALUE = /^(?=.{1,16}$)-?(0|[1-9]\d*)(\.\d+)?$/;

export function getByteLength(text: string): number {
  return NON_ASCII_PATTERN.test(text) ? strToU8(text).length : text.length;
}

/** Never ends inside a character. */
function encodeTruncated(text: string, maxSize: number): Uint8Array {
  const bytes = strToU8(text);
  let size = Math.min(bytes.length, maxSize);
  while ((bytes[size] & 0xc0) === 0x80) size--;
  return bytes.subarray(0, size);
}

/** Unique field names for `names`, in the same order. */
export function listFieldNames(names: readonly string[]): string[] {
  const takenKeys = new Set<string>();
  return names.map((name) => {
    const stem = name.replace(/[^\w\u0080-\uffff]+/g, '_').replace(/^(?=\d|$)/, '_');
    for (let number = 1; ; number++) {
      const suffix = number > 1 ? `_${number}` : '';
      const fieldName =
        strFromU8(encodeTruncated(stem, MAX_FIELD_NAME_SIZE - suffix.length)) + suffix;
      if (takenKeys.has(fieldName.toLowerCase())) continue;
      takenKeys.add(fieldName.toLowerCase());
      return fieldName;
    }
  });
}

function describeField(texts: readonly string[]): {
  isNumeric: boolean;
  size: number;
  decimalCount: number;
} {
  if (texts.length === 0 || !texts.every((text) => NUMERIC_VALUE.test(text))) {
    return {
      isNumeric: false,
      size: clampValue(computeMaximum(texts, getByteLength), 1, MAX_FIELD_SIZE),
      decimalCount: 0,
    };
  }
  const decimalCount = computeMaximum(texts, (text) => text.split('.')[1]?.length ?? 0);
  const integerSize = computeMaximum(texts, (text) => text.split('.')[0].length);
  return { isNumeric: true, size: integerSize + (decimalCount && decimalCount + 1), decimalCount };
}

/** A dBASE table in UTF-8. A field after the first `textFieldCount` is numeric when all its values are. */
export function* writeDbf(
  fieldNames: readonly string[],
  rows: Rows,
  textFieldCount: number,
  time: number,
): Job<Uint8Array> {
  const fields: ReturnType<typeof describeField>[] = [];
  for (const index of fieldNames.keys()) {
    yield 0;
    const field = describeField(rows.map((cells) => cells[index]).filter(Boolean));
    fields.push(index < textFieldCount ? { ...field, isNumeric: false, decimalCount: 0 } : field);
  }
  const headerSize = DBF_BLOCK_SIZE * (fields.length + 1) + 1;
  const recordSize = 1 + computeSum(fields, ({ size }) => size);
  const bytes = new Uint8Array(headerSize + rows.length * recordSize + 1).fill(SPACE, headerSize);
  const view = new DataView(bytes.buffer);
  const date = new Date(time);
  bytes.set([DBASE_VERSION, date.getFullYear() - 1900, date.getMonth() + 1, date.getDate()]);
  view.setUint32(4, rows.length, true);
  view.setUint16(8, headerSize, true);
  view.setUint16(10, recordSize, true);
  fields.forEach(({ isNumeric, size, decimalCount }, index) => {
    const offset = DBF_BLOCK_SIZE * (index + 1);
    bytes.set(strToU8(fieldNames[index]), offset);
    bytes.set(strToU8(isNumeric ? 'N' : 'C'), offset + 11);
    bytes.set([size, decimalCount], offset + 16);
  });
  bytes[headerSize - 1] = DBF_HEADER_TERMINATOR;
  bytes[bytes.length - 1] = END_OF_FILE;

  yield* repeatInSlices(rows.length, (rowIndex) => {
    let offset = headerSize + rowIndex * recordSize + 1;
    fields.forEach(({ isNumeric, size }, index) => {
      const text = rows[rowIndex][index];
      const value = text && encodeTruncated(text, size);
      if (value) bytes.set(value, isNumeric ? offset + size - value.length : offset);
      offset += size;
    });
  });
  return bytes;
}
