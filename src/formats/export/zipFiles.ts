import { Zip, ZipDeflate } from 'fflate';

import type { Job } from '@/core/job';
import { mapWithJobs } from '@/core/slices';
import { computeSum } from '@/core/statistics';

const DEFLATE_CHUNK_SIZE = 8192;

/** A zip archive of non-empty files, compressed in slices. */
export function* zipFiles(
  files: readonly (readonly [string, Uint8Array])[],
  time: number,
): Job<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  yield* mapWithJobs(files, function* ([name, bytes]) {
    const entry = Object.assign(new ZipDeflate(name, { level: 1 }), { mtime: time });
    zip.add(entry);
    for (let start = 0; start < bytes.length; start += DEFLATE_CHUNK_SIZE) {
      yield start / bytes.length;
      entry.push(
        bytes.subarray(start, start + DEFLATE_CHUNK_SIZE),
        start + DEFLATE_CHUNK_SIZE >= bytes.length,
      );
    }
  });
  zip.end();
  const archive = new Uint8Array(computeSum(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    archive.set(chunk, offset);
    offset += chunk.length;
  }
  return archive;
}
