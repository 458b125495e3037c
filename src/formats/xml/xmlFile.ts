import { type Job, scaleProgress } from '@/core/job';
import type { Outcome } from '@/core/outcome';

import { type FileContents, ImportError } from '../import/fileContents';
import { type FormatReader, type ReadOptions } from '../import/formatReader';
import { SourceFile } from '../import/SourceFile';
import type { XmlElement } from './element';
import { parseXml } from './parseXml';

const DECLARED_ENCODING = /^\s*<\?xml[^>]*?encoding\s*=\s*["']([\w.:-]+)/;
const DECLARATION_LENGTH = 200;
/** A comment, a declaration, or a start tag whose local name is captured. */
const MARKUP = /\s*<(?:!--[^]*?-->|[?!][^>]*>(?:\s*\]>)?|(?:[\w.-]+:)?([\w.-]+))/y;
export const XML_PARSING_SHARE = 0.7;

/** The local name of the root element; empty when `file` is not XML. */
export function findRootName({ head }: SourceFile): string {
  MARKUP.lastIndex = 0;
  for (let match = MARKUP.exec(head); match; match = MARKUP.exec(head)) {
    if (match[1]) return match[1];
  }
  return '';
}

function findDeclaredEncoding(content: Uint8Array | string): string {
  if (typeof content === 'string') return '';
  const declaration = String.fromCharCode(...content.subarray(0, DECLARATION_LENGTH));
  const label = DECLARED_ENCODING.exec(declaration)?.[1] ?? '';
  // A declaration that reads as ASCII is not UTF-16, although .NET programs often say so.
  return /^utf-?16/i.test(label) ? '' : label;
}

export function requireSuccess<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.ok) throw new ImportError(outcome.errors[0].message);
  return outcome.value;
}

/** Parses `content`, which is `file` or one of its entries, in the encoding that it declares. */
export function* parseXmlFile(file: SourceFile, content = file.content): Job<XmlElement> {
  return requireSuccess(yield* parseXml(file.decodeText(content, findDeclaredEncoding(content))));
}

export function createXmlReader(
  rootNames: readonly string[],
  readRoot: (root: XmlElement, options: ReadOptions) => Job<FileContents>,
): FormatReader {
  return {
    detectFormat: (file) => rootNames.includes(findRootName(file)),
    *readFile(file, options) {
      const root = yield* scaleProgress(parseXmlFile(file), 0, XML_PARSING_SHARE);
      return yield* scaleProgress(readRoot(root, options), XML_PARSING_SHARE, 1);
    },
  };
}
