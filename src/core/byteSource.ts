import type { JobOptions } from './job';
import { createCheckpoint } from './progress';

/** Bytes that need not be in memory, such as a file or a range of one. */
export interface ByteSource {
  /** In bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** The range from `start` up to `end`, both clamped to `size`. Reads nothing. */
  slice(start: number, end: number): ByteSource;
}

const DEFAULT_CHUNK_SIZE = 2 ** 20;

/** `readRange` is called only with ranges inside `size`. */
export function createByteSource(
  size: number,
  readRange: (start: number, end: number) => Promise<Uint8Array>,
): ByteSource {
  return {
    size,
    readBytes: () => readRange(0, size),
    slice(start, end) {
      const offset = Math.min(start, size);
      return createByteSource(Math.max(0, Math.min(end, size) - offset), (innerStart, innerEnd) =>
        readRange(offset + innerStart, offset + innerEnd),
      );
    },
  };
}

export function wrapBytes(bytes: Uint8Array): ByteSource {
  return createByteSource(bytes.length, async (start, end) => bytes.subarray(start, end));
}

/**
 * Reads `source` in order, reports progress and lets the interface run between chunks. Only the
 * last chunk is shorter than `chunkSize`. Throws `JobCancelledError` after `signal` aborts.
 */
export async function* readChunks(
  source: ByteSource,
  options: JobOptions = {},
  chunkSize = DEFAULT_CHUNK_SIZE,
): AsyncGenerator<Uint8Array> {
  const passCheckpoint = createCheckpoint(options);
  for (let offset = 0; offset < source.size; offset += chunkSize) {
    await passCheckpoint(offset / source.size);
    yield await source.slice(offset, offset + chunkSize).readBytes();
  }
}
