import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

import type { Job } from '@/core/job';

import { listEntries, unzipEntries, type ZipContents } from './zipArchive';

export const HEAD_LENGTH = 32_768;
/** The replacement character, and the zero bytes of UTF-16 that has no byte order mark. */
const UNDECODABLE_CHARACTER = /[\ufffd\0]/;
const EXCERPT_RADIUS = 20;

export function findUndecodableExcerpt(texts: readonly string[]): string | null {
  const text = texts.find((candidate) => UNDECODABLE_CHARACTER.test(candidate));
  if (text === undefined) return null;
  const index = text.search(UNDECODABLE_CHARACTER);
  const lines = text.slice(Math.max(0, index - EXCERPT_RADIUS), index + EXCERPT_RADIUS);
  const line = lines.split(/[\r\n]/).find((part) => UNDECODABLE_CHARACTER.test(part)) ?? lines;
  return line.replace(/\0/g, '\ufffd');
}

/** The bytes of a file, or pasted text. */
export type ImportContent = Uint8Array | string;

/** The input of a `FormatReader`. */
export class SourceFile {
  readonly content: ImportContent;
  /** The start of the text, for signatures. */
  readonly head: string;
  /** Empty unless the file is a zip archive. */
  readonly entryNames: readonly string[];
  /** Set once a decoded text has had a character that its encoding cannot decode. */
  undecodableExcerpt: string | null = null;
  private readonly chosenEncoding: string | undefined;

  constructor(content: ImportContent, chosenEncoding?: string) {
    const isText = typeof content === 'string';
    this.content = content;
    this.chosenEncoding = chosenEncoding;
    this.head = isText
      ? content.slice(0, HEAD_LENGTH)
      : legacyHookDecode(content.subarray(0, HEAD_LENGTH), chosenEncoding);
    this.entryNames = isText ? [] : listEntries(content).map(({ name }) => name);
  }

  hasEntry(pattern: RegExp): boolean {
    return this.entryNames.some((name) => pattern.test(name));
  }

  *readEntries(pattern: RegExp): Job<ZipContents> {
    const { content } = this;
    return typeof content === 'string' ? {} : yield* unzipEntries(content, pattern);
  }

  /**
   * Decodes `content`, which is the whole file by default. `declaredEncoding` is the label that the
   * file states; it applies unless it is unknown or the user has chosen another.
   */
  decodeText(content = this.content, declaredEncoding = ''): string {
    const encoding = this.chosenEncoding ?? normalizeEncoding(declaredEncoding) ?? undefined;
    const text = typeof content === 'string' ? content : legacyHookDecode(content, encoding);
    this.undecodableExcerpt ??= findUndecodableExcerpt([text]);
    return text;
  }
}
