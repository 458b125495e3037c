import { Zip, ZipPassThrough } from 'fflate';

import { type ByteSource, wrapBytes } from '@/core/byteSource';
import type { JobOptions } from '@/core/job';
import { mapWithProgress } from '@/core/progress';
import { computeSum } from '@/core/statistics';

/** Below the 4 GiB and 65,535 entries of a zip without the Zip64 extension, which fflate does not write. */
const MAX_ZIP_SIZE = 4e9;
const MAX_ENTRY_COUNT = 65_000;

export interface ZipSource {
  name: string;
  content: ByteSource;
}

export function fitsInZip(files: readonly ZipSource[]): boolean {
  return (
    files.length <= MAX_ENTRY_COUNT &&
    computeSum(files, ({ content }) => content.size) <= MAX_ZIP_SIZE
  );
}

/**
 * The consecutive parts of an uncompressed zip archive. Each file is read for its checksum and then
 * represented by its source, so only one is in memory at a time.
 */
export async function zipSources(
  files: readonly ZipSource[],
  time: number,
  options: JobOptions,
): Promise<ByteSource[]> {
  const parts: ByteSource[] = [];
  const sourcesByChunk = new WeakMap<Uint8Array, ByteSource>();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    parts.push(sourcesByChunk.get(chunk) ?? wrapBytes(chunk));
  });
  await mapWithProgress(files, options, async ({ name, content }) => {
    const bytes = await content.readBytes();
    const entry = Object.assign(new ZipPassThrough(name), { mtime: time });
    sourcesByChunk.set(bytes, content);
    zip.add(entry);
    entry.push(bytes, true);
  });
  zip.end();
  return parts;
}
