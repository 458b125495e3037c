import { msg } from '@/core/message';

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
  invisibility: 60,
  colorIndex: 62,
  paperSpace: 67,
  flags: 70,
  columnCount: 70,
  rowCount: 71,
  normal: 210,
  trueColor: 420,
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

export function getName(entity: DxfEntity): string {
  return getText(entity, GROUP.name).trim();
}

const PARENT_TYPES = new Map([
  ['VERTEX', 'POLYLINE'],
  ['ATTRIB', 'INSERT'],
]);
/** Far above the 2,049 characters that the DXF reference allows. */
const MAX_LINE_LENGTH = 1_000_000;

/** Divides an ASCII DXF file into entities, including its SECTION and BLOCK markers. */
export class EntityParser {
  private lineEnding: string | null = null;
  /** The text after the last line ending. */
  private remainder = '';
  private lineNumber = 0;
  /** The group code whose value is on the next line. */
  private code: number | null = null;
  private parent: DxfEntity | null = null;
  private current: DxfEntity | null = null;
  private hasEnded = false;
  /** The fraction of the current chunk that has been parsed. */
  progress = 0;

  /** Yields the entities that `chunk` completes. A chunk can end anywhere. */
  *parseChunk(chunk: string, isLast: boolean): Generator<DxfEntity> {
    const text = this.remainder + chunk;
    this.lineEnding ??= /\n|\r(?=[^\r\n])/.exec(text)?.[0] ?? null;
    const lineEnding = this.lineEnding ?? '\n';
    let offset = 0;
    while (offset < text.length && !this.hasEnded) {
      const index = text.indexOf(lineEnding, offset);
      if (index < 0 && !isLast) break;
      const end = index < 0 ? text.length : index;
      const entity = this.parseLine(text.slice(offset, text[end - 1] === '\r' ? end - 1 : end));
      offset = end + 1;
      if (!entity) continue;
      this.progress = Math.min(1, offset / text.length);
      yield entity;
    }
    this.remainder = this.hasEnded ? '' : text.slice(offset);
    if (this.remainder.length > MAX_LINE_LENGTH) this.throwSyntaxError();
    if (isLast && this.parent) yield this.parent;
  }

  /** Returns the entity that `line` completes, if any. */
  private parseLine(line: string): DxfEntity | null {
    const lineNumber = ++this.lineNumber;
    const { code, parent } = this;
    if (code === null) {
      this.code = Number(line);
      if (!Number.isInteger(this.code)) this.throwSyntaxError();
      if (this.code === 0 && line.trim() === '') this.code = null;
      return null;
    }
    this.code = null;
    if (code !== 0) {
      this.current?.codes.push(code);
      this.current?.values.push(line);
      return null;
    }
    const type = line.trim().toUpperCase();
    this.hasEnded = type === 'EOF';
    this.current = { type, lineNumber, codes: [], values: [], children: [] };
    if (this.hasEnded || type === 'SEQEND') return null;
    if (parent && parent.type === PARENT_TYPES.get(type)) {
      parent.children.push(this.current);
      return null;
    }
    this.parent = this.current;
    return parent;
  }

  private throwSyntaxError(): never {
    const { lineNumber } = this;
    throw new ImportError(msg('The file is damaged near line {lineNumber}', { lineNumber }));
  }
}
