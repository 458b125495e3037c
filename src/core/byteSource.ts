import { JobCancelledError, type JobOptions } from './job';

/** Bytes that need not be in memory, such as a file or a range of one. */
export interface ByteSource {
  /** In bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** The range from `start` up to `end`, both clamped to `size`. Reads nothing. */
  slice(start: number, end: number): ByteSource;
}

const DEFAULT_CHUNK_SIZE = 2 ** 20;
const SLICE_DURATION_MS = 40;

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
  { signal, onProgress }: JobOptions = {},
  chunkSize = DEFAULT_CHUNK_SIZE,
): AsyncGenerator<Uint8Array> {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  for (let offset = 0; offset < source.size; offset += chunkSize) {
    if (Date.now() >= sliceEndTime) {
      onProgress?.(offset / source.size);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
    if (signal?.aborted) throw new JobCancelledError();
    yield await source.slice(offset, offset + chunkSize).readBytes();
  }
}
