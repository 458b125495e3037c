import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { type ByteSource, readChunks } from '@/core/byteSource';
import { type JobOptions, runJob, scaleProgress } from '@/core/job';

import type { FileContents } from '../import/fileContents';
import type { FormatReader, ReadOptions } from '../import/formatReader';
import { assertDxfSize } from '../import/limits';
import { DrawingReader } from './DrawingReader';

/** The first section, after any comments. */
const DXF_SIGNATURE =
  /^\s*(?:999[ \t]*(?:\r\n|\r(?!\n)|\n).*[\r\n]\s*)*0+[ \t]*[\r\n]\s*SECTION\b/i;
const PARSING_SHARE = 0.8;

export function hasDxfSignature(head: string): boolean {
  return DXF_SIGNATURE.test(head);
}

export const dxfReader: FormatReader = {
  detectFormat: ({ head }) => hasDxfSignature(head),
  *readFile(file, { excludedLayers }) {
    const reader = new DrawingReader(excludedLayers);
    yield* scaleProgress(reader.readChunk(file.decodeText()), 0, PARSING_SHARE);
    return yield* scaleProgress(reader.finishContents(), PARSING_SHARE, 1);
  },
};

/** Gives the same result as `dxfReader`, with one chunk of the file in memory at a time. */
export async function readDxfInChunks(
  source: ByteSource,
  { encoding, excludedLayers }: ReadOptions,
  jobOptions: JobOptions = {},
): Promise<FileContents> {
  assertDxfSize(source.size);
  const reader = new DrawingReader(excludedLayers);
  const decoder = new TextDecoder(getBOMEncoding(await source.slice(0, 3).readBytes()) ?? encoding);
  let progress = 0;
  for await (const chunk of readChunks(source, { signal: jobOptions.signal })) {
    const start = progress;
    progress += (PARSING_SHARE * chunk.length) / source.size;
    const job = reader.readChunk(decoder.decode(chunk, { stream: true }));
    await runJob(scaleProgress(job, start, progress), jobOptions);
    jobOptions.onProgress?.(progress);
  }
  return runJob(scaleProgress(reader.finishContents(), PARSING_SHARE, 1), jobOptions);
}
