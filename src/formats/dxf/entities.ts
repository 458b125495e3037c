import { ImportError } from '../import/fileContents';
import { parseDecimal } from '../import/parseDecimal';

/** The groups from one code 0 to the next. */
export interface DxfEntity {
  type: string;
  /** The line that holds `type`. */
  lineNumber: number;
  codes: number[];
  values: string[];
  /** The VERTEX entities of a POLYLINE, or the ATTRIB entities of an INSERT. */
  children: DxfEntity[];
  /** The fraction of the file before the entity. */
  progress: number;
}

/** Group codes, from Autodesk's DXF reference. */
export const GROUP = {
  text: 1,
  name: 2,
  textChunk: 3,
  layer: 8,
  variable: 9,
  /** The Y and Z of a position follow at +10 and +20; further positions at +1, +2 and +3. */
  x: 10,
  y: 20,
  z: 30,
  elevation: 38,
  /** A radius or a text height. */
  size: 40,
  xScale: 41,
  yScale: 42,
  bulge: 42,
  zScale: 43,
  columnSpacing: 44,
  rowSpacing: 45,
  angle: 50,
  endAngle: 51,
  paperSpace: 67,
  flags: 70,
  columnCount: 70,
  rowCount: 71,
  normal: 210,
  extendedText: 1000,
} as const;

export function getText({ codes, values }: DxfEntity, code: number): string {
  const index = codes.indexOf(code);
  return index < 0 ? '' : values[index];
}

/** `defaultValue` when the group is absent, and NaN when it is not a number. */
export function getNumber({ codes, values }: DxfEntity, code: number, defaultValue = 0): number {
  const index = codes.indexOf(code);
  return index < 0 ? defaultValue : parseDecimal(values[index]);
}

/** Yields the entities of an ASCII DXF file one by one, including its SECTION and BLOCK markers. */
export function* iterateEntities(text: string): Generator<DxfEntity> {
  const lineEnding = text.includes('\n') ? '\n' : '\r';
  let offset = 0;
  let lineNumber = 0;
  function readLine(): string {
    const index = text.indexOf(lineEnding, offset);
    const end = index < 0 ? text.length : index;
    const line = text.slice(offset, text[end - 1] === '\r' ? end - 1 : end);
    offset = end + 1;
    lineNumber++;
    return line;
  }

  let parent: DxfEntity | null = null;
  let current: DxfEntity | null = null;
  while (offset < text.length) {
    const codeText = readLine().trim();
    if (codeText === '') continue;
    const code = Number(codeText);
    if (!Number.isInteger(code)) {
      throw new ImportError(`The file is damaged near line ${lineNumber}`);
    }
    const value = readLine();
    if (code !== 0) {
      current?.codes.push(code);
      current?.values.push(value);
      continue;
    }
    const type = value.trim().toUpperCase();
    if (type === 'EOF') break;
    const progress = Math.min(1, offset / text.length);
    current = { type, lineNumber, codes: [], values: [], children: [], progress };
    if (type === 'VERTEX' || type === 'ATTRIB') parent?.children.push(current);
    else if (type !== 'SEQEND') {
      if (parent) yield parent;
      parent = current;
    }
  }
  if (parent) yield parent;
}
