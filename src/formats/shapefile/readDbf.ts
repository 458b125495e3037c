import type { Job } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import type { PointAttribute } from '@/model/point';

import { ImportError } from '../import/fileContents';
import { DAMAGED_FILE } from '../import/zipArchive';
import { DBF_BLOCK_SIZE, DBF_HEADER_TERMINATOR } from './shapeTypes';

interface DbfField {
  name: string;
  type: string;
  offset: number;
  size: number;
}

const DELETED_MARK = 0x2a;
const SPACE = 0x20;

function formatValue(text: string, type: string): string {
  if (type === 'D')
    return /[1-9]/.test(text) ? text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3') : '';
  if (type !== 'N' && type !== 'F') return text;
  // A null number is filled with asterisks, and any other is padded to the field's decimals.
  if (text.startsWith('*')) return '';
  return text.includes('.') && Number.isFinite(Number(text)) ? String(Number(text)) : text;
}

/** The attributes of each record of a dBASE table, or null for a record that is marked as deleted. */
export function* readDbf(
  bytes: Uint8Array,
  decodeText: (bytes: Uint8Array) => string,
): Job<(PointAttribute[] | null)[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const recordCount = view.getUint32(4, true);
  const headerSize = view.getUint16(8, true);
  const recordSize = view.getUint16(10, true);
  function readText(startOffset: number, size: number): string {
    const fieldBytes = bytes.subarray(startOffset, startOffset + size);
    let length = fieldBytes.includes(0) ? fieldBytes.indexOf(0) : size;
    while (fieldBytes[length - 1] === SPACE) length--;
    return length === 0 ? '' : decodeText(fieldBytes.subarray(0, length)).trim();
  }

  const fields: DbfField[] = [];
  // The first byte of a record is its deletion mark.
  let usedSize = 1;
  for (
    let offset = DBF_BLOCK_SIZE;
    offset + DBF_BLOCK_SIZE <= headerSize && bytes[offset] !== DBF_HEADER_TERMINATOR;
    offset += DBF_BLOCK_SIZE
  ) {
    const size = view.getUint8(offset + 16);
    fields.push({
      name: readText(offset, 11),
      type: String.fromCharCode(bytes[offset + 11]),
      offset: usedSize,
      size,
    });
    usedSize += Math.max(1, size);
  }
  if (usedSize > recordSize || headerSize + recordCount * recordSize > bytes.length)
    throw new ImportError(DAMAGED_FILE);

  const records: (PointAttribute[] | null)[] = [];
  yield* repeatInSlices(recordCount, (index) => {
    const recordOffset = headerSize + index * recordSize;
    records.push(
      bytes[recordOffset] === DELETED_MARK
        ? null
        : fields.map(({ name, type, offset, size }) => [
            name,
            formatValue(readText(recordOffset + offset, size), type),
          ]),
    );
  });
  return records;
}
