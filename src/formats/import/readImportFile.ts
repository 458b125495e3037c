import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import type { ByteSource } from '@/core/byteSource';
import { type Job, type JobOptions, runJob } from '@/core/job';
import { msg, type RichText } from '@/core/message';
import { computeSum } from '@/core/statistics';

import { hasDxfSignature, readDxfInChunks } from '../dxf/dxfReader';
import { type FileContents, hasGeometry, ImportError, listStoredTexts } from './fileContents';
import { type FormatReader, type ReadOptions } from './formatReader';
import { FORMAT_READERS } from './formatReaders';
import {
  assertFileSize,
  assertLineAttributeCount,
  assertPointCount,
  assertVertexCount,
  findAttributeLimitError,
} from './limits';
import { findUndecodableExcerpt, HEAD_LENGTH, type ImportContent, SourceFile } from './SourceFile';

export interface FileReadResult {
  /** Kept with a `failure` when it explains the failure or has columns to reassign. */
  contents: FileContents | null;
  failure: RichText | null;
  /** An example of text that the encoding cannot decode. Nothing may be stored while it is set. */
  undecodableExcerpt: string | null;
}

function assertContentLimits({ points, lines, surfaces }: FileContents): void {
  assertPointCount(points.length);
  assertLineAttributeCount(computeSum(lines, ({ attributes }) => attributes?.length ?? 0));
  assertVertexCount(
    computeSum(lines, ({ vertices }) => vertices.length) +
      computeSum(surfaces, ({ content }) => content.coordinates.length / 3),
  );
}

function findReader(file: SourceFile): FormatReader {
  const reader = FORMAT_READERS.find(({ detectFormat }) => detectFormat(file));
  if (reader) return reader;
  throw new ImportError(
    /\S/.test(file.head)
      ? msg('The file has no rows with coordinates, and is in no other format that the app reads')
      : msg('The file is empty'),
  );
}

function findRelevantExcerpt(
  file: SourceFile,
  contents: FileContents,
  { encoding }: ReadOptions,
): string | null {
  // By choosing UTF-8 the user states that the file itself holds the replacement character.
  if (file.undecodableExcerpt === null || encoding === 'utf-8') return null;
  // Outside a table's header, only text that is stored matters.
  return contents.layout?.delimiter
    ? file.undecodableExcerpt
    : findUndecodableExcerpt(listStoredTexts(contents));
}

function createReadResult(
  contents: FileContents,
  undecodableExcerpt: string | null,
): FileReadResult {
  assertContentLimits(contents);
  const failure = hasGeometry(contents)
    ? findAttributeLimitError(contents.points)
    : (contents.limitError ?? msg('No points or lines could be read from the file'));
  return { contents, failure, undecodableExcerpt };
}

/** ASCII text in UTF-16 with no byte order mark, as a single-byte encoding reads it. */
const UNMARKED_UTF16 = /^\0?([\t\n\r -~]\0){8}/;

/** Reads a file of any supported format, or pasted text. */
export function* readImportFile(
  content: ImportContent,
  options: ReadOptions = {},
): Job<FileReadResult> {
  try {
    assertFileSize(content.length);
    const file = new SourceFile(content, options.encoding);
    if (UNMARKED_UTF16.test(file.head)) {
      return {
        contents: null,
        failure: null,
        undecodableExcerpt: findUndecodableExcerpt([file.head]),
      };
    }
    const contents = yield* findReader(file).readFile(file, options);
    return createReadResult(contents, findRelevantExcerpt(file, contents, options));
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { contents: null, failure: error.reason, undecodableExcerpt: null };
  }
}

/** A file is read again after each answer, and a reader can cache by the identity of its bytes. */
const bytesBySource = new WeakMap<ByteSource, Uint8Array>();

/**
 * Like `readImportFile`, for a file that is not in memory yet. Rejects with `ImportError` when the
 * file is too large, or is a damaged DXF.
 */
export async function readImportSource(
  source: ByteSource | string,
  options: ReadOptions,
  jobOptions?: JobOptions,
): Promise<FileReadResult> {
  if (typeof source === 'string') return runJob(readImportFile(source, options), jobOptions);
  const { encoding } = options;
  if (
    !hasDxfSignature(legacyHookDecode(await source.slice(0, HEAD_LENGTH).readBytes(), encoding))
  ) {
    assertFileSize(source.size);
    const bytes = bytesBySource.get(source) ?? (await source.readBytes());
    bytesBySource.set(source, bytes);
    return runJob(readImportFile(bytes, options), jobOptions);
  }
  const contents = await readDxfInChunks(source, options, jobOptions);
  const storedTexts = encoding === 'utf-8' ? [] : listStoredTexts(contents);
  return createReadResult(contents, findUndecodableExcerpt(storedTexts));
}
