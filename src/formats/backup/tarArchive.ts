import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { type ByteSource, wrapBytes } from '@/core/byteSource';

// The ustar format of POSIX.1-2017, "pax". Unlike ZIP it has no checksum of the content, so an
// archive can be assembled and split without reading its files.

export const TAR_EXTENSION = 'tar';
export const TAR_MIME_TYPE = 'application/x-tar';

export interface TarEntry {
  /** ASCII, up to 100 characters. */
  name: string;
  /** Under 8 GiB. */
  content: ByteSource;
}

const BLOCK_SIZE = 512;
const MAGIC = 'ustar';
const REGULAR_FILE_TYPE = '0';

/** The offset and length of each header field. */
const FIELDS = {
  name: [0, 100],
  mode: [100, 8],
  userId: [108, 8],
  groupId: [116, 8],
  size: [124, 12],
  time: [136, 12],
  checksum: [148, 8],
  type: [156, 1],
  magic: [257, 5],
  version: [263, 2],
} as const;

type FieldName = keyof typeof FIELDS;

function writeField(header: Uint8Array, field: FieldName, value: string | number): void {
  const [offset, length] = FIELDS[field];
  const text = typeof value === 'string' ? value : value.toString(8).padStart(length - 1, '0');
  header.set(utf8fromString(text), offset);
}

function readField(header: Uint8Array, field: FieldName): string {
  const [offset, length] = FIELDS[field];
  return utf8toStringLoose(header.subarray(offset, offset + length)).split('\0')[0];
}

function computePaddedSize(size: number): number {
  return Math.ceil(size / BLOCK_SIZE) * BLOCK_SIZE;
}

function buildHeader({ name, content }: TarEntry, time: number): Uint8Array {
  const header = new Uint8Array(BLOCK_SIZE);
  const values: Record<FieldName, string | number> = {
    name,
    mode: 0o644,
    userId: 0,
    groupId: 0,
    size: content.size,
    time: Math.floor(time / 1000),
    checksum: ' '.repeat(8),
    type: REGULAR_FILE_TYPE,
    magic: MAGIC,
    version: '00',
  };
  for (const field of Object.keys(values) as FieldName[]) writeField(header, field, values[field]);
  writeField(
    header,
    'checksum',
    header.reduce((sum, byte) => sum + byte, 0),
  );
  return header;
}

/** Returns the consecutive parts of the archive. `time` is in milliseconds since the Unix epoch. */
export function writeTar(entries: readonly TarEntry[], time: number): ByteSource[] {
  return entries
    .flatMap((entry) => [
      wrapBytes(buildHeader(entry, time)),
      entry.content,
      wrapBytes(new Uint8Array(computePaddedSize(entry.content.size) - entry.content.size)),
    ])
    .concat(wrapBytes(new Uint8Array(2 * BLOCK_SIZE)));
}

export async function detectTar(source: ByteSource): Promise<boolean> {
  const header = await source.slice(0, BLOCK_SIZE).readBytes();
  // A text can have the magic at that offset, as in "Mustard Lane", but no NUL.
  return readField(header, 'magic') === MAGIC && header.includes(0);
}

/** Yields the regular files, and ends at the first entry that is damaged or truncated. */
export async function* readTar(source: ByteSource): AsyncGenerator<TarEntry> {
  for (let offset = BLOCK_SIZE; offset <= source.size;) {
    const header = await source.slice(offset - BLOCK_SIZE, offset).readBytes();
    const size = parseInt(readField(header, 'size'), 8);
    if (readField(header, 'magic') !== MAGIC || !(size >= 0 && offset + size <= source.size))
      return;
    if (readField(header, 'type') === REGULAR_FILE_TYPE) {
      yield { name: readField(header, 'name'), content: source.slice(offset, offset + size) };
    }
    offset += computePaddedSize(size) + BLOCK_SIZE;
  }
}
