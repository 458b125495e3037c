import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { type Job, scaleProgress } from '@/core/job';
import type { RichText } from '@/core/message';
import type { Outcome } from '@/core/outcome';
import { computeSum } from '@/core/statistics';

import { readDxf } from '../dxf/readDxf';
import { readGeoJson } from '../geo/readGeoJson';
import { readGpx } from '../geo/readGpx';
import { readKml } from '../geo/readKml';
import { isZipArchive, unzipKmlFiles } from '../geo/unzipKmlFiles';
import { parseLandXml } from '../landxml/document';
import { readLandXml } from '../landxml/readLandXml';
import { readPointTable } from '../points/readPointTable';
import type { TableOptions } from '../points/tableLayout';
import { createElement, type XmlElement } from '../xml/element';
import { parseXml } from '../xml/parseXml';
import { type FileContents, hasGeometry, ImportError, listStoredTexts } from './fileContents';
import { assertFileSize, assertPointCount, assertVertexCount } from './limits';

export interface ReadOptions extends TableOptions {
  /** A WHATWG encoding name. The default is UTF-8, and a byte order mark overrides either. */
  encoding?: string;
}

export interface FileReadResult {
  /** Kept with a `failure` when it explains the failure or has columns to reassign. */
  contents: FileContents | null;
  failure: RichText | null;
  /** An example of text that the encoding cannot decode. Nothing may be stored while it is set. */
  undecodableExcerpt: string | null;
}

const SIGNATURE_LENGTH = 4096;
const DXF_SIGNATURE = /^ *0+ *[\r\n]+ *SECTION *[\r\n]/im;
/** The replacement character, and the zero bytes of UTF-16 that has no byte order mark. */
const GARBLED_CHARACTER = /[\ufffd\0]/;
const EXCERPT_RADIUS = 20;

function requireSuccess<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.ok) throw new ImportError(outcome.errors[0].message);
  return outcome.value;
}

function readXmlRoot(root: XmlElement): Job<FileContents> {
  if (root.name === 'LandXML') return readLandXml(requireSuccess(parseLandXml(root)));
  if (root.name === 'gpx') return readGpx(root);
  if (['kml', 'Document', 'Folder'].includes(root.name)) return readKml(root);
  throw new ImportError('This XML file is not LandXML, KML or GPX');
}

/** The format comes from the content, because a file's extension is often wrong or missing. */
function* readText(text: string, options: ReadOptions): Job<FileContents> {
  if (!/\S/.test(text)) throw new ImportError('The file is empty');
  const start = text.slice(0, SIGNATURE_LENGTH);
  if (/^(AutoCAD Binary DXF|AC10\d\d\0)/.test(start)) {
    throw new ImportError('This is a DWG or binary DXF drawing. Save it from CAD as ASCII DXF');
  }
  if (/^(SQLite format 3\0|\0\0'\n)/.test(start)) {
    throw new ImportError('This is a GeoPackage or shapefile. Save it from GIS as GeoJSON');
  }
  if (/^\s*<([?!]|(\w+:)?(LandXML|kml|gpx|Document|Folder)\b)/.test(start)) {
    const root = requireSuccess(yield* scaleProgress(parseXml(text), 0, 0.7));
    return yield* scaleProgress(readXmlRoot(root), 0.7, 1);
  }
  if (/^\s*(\[\s*)?\{\s*"/.test(start)) return yield* readGeoJson(text);
  return yield* DXF_SIGNATURE.test(start) ? readDxf(text) : readPointTable(text, options);
}

function* readKmz(texts: string[]): Job<FileContents> {
  const roots: XmlElement[] = [];
  const share = 0.7 / texts.length;
  for (const [index, text] of texts.entries()) {
    const job = scaleProgress(parseXml(text), index * share, (index + 1) * share);
    roots.push(requireSuccess(yield* job));
  }
  const contents = yield* scaleProgress(readKml(createElement('kml', {}, roots)), 0.7, 1);
  return { ...contents, format: 'KMZ' };
}

function findUndecodableExcerpt(texts: readonly string[]): string | null {
  const text = texts.find((candidate) => GARBLED_CHARACTER.test(candidate));
  if (text === undefined) return null;
  const index = text.search(GARBLED_CHARACTER);
  const lines = text.slice(Math.max(0, index - EXCERPT_RADIUS), index + EXCERPT_RADIUS);
  const line = lines.split(/[\r\n]/).find((part) => GARBLED_CHARACTER.test(part)) ?? lines;
  return line.replace(/\0/g, '\ufffd');
}

function assertContentLimits({ points, lines, surfaces }: FileContents): void {
  assertPointCount(points.length);
  assertVertexCount(
    computeSum(lines, ({ vertices }) => vertices.length) +
      computeSum(surfaces, ({ content }) => content.coordinates.length / 3),
  );
}

/** Reads a file of any supported format, or pasted text. */
export function* readImportFile(
  content: Uint8Array | string,
  options: ReadOptions = {},
): Job<FileReadResult> {
  const decodeBytes = (bytes: Uint8Array): string => legacyHookDecode(bytes, options.encoding);
  const readResult: FileReadResult = { contents: null, failure: null, undecodableExcerpt: null };
  try {
    assertFileSize(content.length);
    const isZipped = typeof content !== 'string' && isZipArchive(content);
    const texts =
      typeof content === 'string'
        ? [content]
        : (isZipped ? unzipKmlFiles(content) : [content]).map(decodeBytes);
    readResult.undecodableExcerpt = findUndecodableExcerpt(texts);
    const contents = yield* isZipped ? readKmz(texts) : readText(texts[0], options);
    assertContentLimits(contents);
    readResult.contents = contents;
    // Outside a table's header, only text that is stored matters.
    if (readResult.undecodableExcerpt !== null && !contents.layout) {
      readResult.undecodableExcerpt = findUndecodableExcerpt(listStoredTexts(contents));
    }
    if (!hasGeometry(contents))
      readResult.failure = 'No points or lines could be read from the file';
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    readResult.failure = error.reason;
  }
  // By choosing UTF-8 the user states that the file itself holds the replacement character.
  if (options.encoding === 'utf-8') readResult.undecodableExcerpt = null;
  return readResult;
}
