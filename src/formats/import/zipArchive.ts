import { Inflate, strFromU8, type UnzipFileInfo, unzipSync } from 'fflate';

import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { mapWithJobs } from '@/core/slices';
import { computeSum } from '@/core/statistics';

import { ImportError } from './fileContents';
import { assertUnzippedSize } from './limits';

/** The bytes of each entry, by name. */
export type ZipContents = Record<string, Uint8Array>;

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const LOCAL_HEADER_SIZE = 30;
const UTF8_NAME_FLAG = 0x800;
const COMPRESSED_BYTES_PER_STEP = 8192;
export const DAMAGED_FILE = msg('The file is damaged or incomplete');

function hasLocalHeader(bytes: Uint8Array, offset: number): boolean {
  return LOCAL_HEADER_SIGNATURE.every((byte, index) => bytes[offset + index] === byte);
}

/** The central directory. Empty unless `bytes` is a zip archive. */
export function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    if (hasLocalHeader(bytes, 0)) unzipSync(bytes, { filter: (entry) => !entries.push(entry) });
  } catch {
    throw new ImportError(DAMAGED_FILE);
  }
  return entries;
}

/**
 * The compressed data of each entry, by name. fflate gives no offsets, and its streaming `Unzip`
 * ends an entry of unstated size at any bytes that look like a signature.
 */
function indexEntryData(bytes: Uint8Array, entries: UnzipFileInfo[]): Map<string, Uint8Array> {
  const sizes = new Map(entries.map(({ name, size }) => [name, size]));
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const dataByName = new Map<string, Uint8Array>();
  let offset = 0;
  while (dataByName.size < sizes.size && offset + LOCAL_HEADER_SIZE <= bytes.length) {
    if (!hasLocalHeader(bytes, offset)) {
      offset++;
      continue;
    }
    const [flags, nameLength, extraLength] = [6, 26, 28].map((fieldOffset) =>
      view.getUint16(offset + fieldOffset, true),
    );
    const nameBytes = bytes.subarray(offset + LOCAL_HEADER_SIZE).subarray(0, nameLength);
    const name = strFromU8(nameBytes, !(flags & UTF8_NAME_FLAG));
    const start = offset + LOCAL_HEADER_SIZE + nameLength + extraLength;
    offset = start + (sizes.get(name) ?? 0);
    dataByName.set(name, bytes.subarray(start, offset));
  }
  return dataByName;
}

/** Never holds more than the entry's stated size. */
function* inflateEntry(entry: UnzipFileInfo, data: Uint8Array | undefined): Job<Uint8Array> {
  if (!data) throw new ImportError(DAMAGED_FILE);
  if (entry.compression === 0) return data;
  const output = new Uint8Array(entry.originalSize);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, length);
    length += chunk.length;
  });
  for (let start = 0; start < data.length; start += COMPRESSED_BYTES_PER_STEP) {
    yield start / data.length;
    const end = start + COMPRESSED_BYTES_PER_STEP;
    try {
      inflater.push(data.subarray(start, end), end >= data.length);
    } catch {
      throw new ImportError(DAMAGED_FILE);
    }
  }
  return output.subarray(0, length);
}

/** The entries whose names match `pattern`. Their stated sizes are checked before inflating. */
export function* unzipEntries(bytes: Uint8Array, pattern: RegExp): Job<ZipContents> {
  const allEntries = listEntries(bytes);
  const entries = allEntries.filter(
    ({ name }) => pattern.test(name) && !name.startsWith('__MACOSX/'),
  );
  assertUnzippedSize(computeSum(entries, ({ size, originalSize }) => Math.max(size, originalSize)));
  const dataByName = indexEntryData(bytes, allEntries);
  const contents = yield* mapWithJobs(entries, (entry) =>
    inflateEntry(entry, dataByName.get(entry.name)),
  );
  return Object.fromEntries(entries.map(({ name }, index) => [name, contents[index]]));
}
