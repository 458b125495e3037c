import createBidi from 'bidi-js';

import { computeSum } from '@/core/statistics';

import type { ShapedRun, Typeface } from './typeface';

/** The Unicode blocks for which each fallback font is loaded. */
const SCRIPT_PATTERNS = {
  arabic: /[\u0600-\u06ff\u0750-\u077f\u0870-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  chinese: /[\u2460-\u24ff\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe4f\uff00-\uffef\ud840-\ud8bf]/,
  devanagari: /[\u0900-\u097f]/,
  thai: /[\u0e00-\u0e7f]/,
};

export type Script = keyof typeof SCRIPT_PATTERNS;

const SCRIPTS = Object.keys(SCRIPT_PATTERNS) as Script[];

/** Characters that the font lacks, or that have no glyph, and an equivalent that it has. */
const EQUIVALENTS: Record<string, string> = {
  '′': "'",
  '″': '"',
  '⌀': 'Ø',
  '\t': ' ',
  '\u202f': ' ',
};

const PLAIN_TEXT_PATTERN = /^[ -~]*$/;
const JOINER_PATTERN = /\u200c|\u200d/;
const DIRECTION_MARK_PATTERN = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/;

/** A line is measured, wrapped and drawn in turn, and headings repeat on every sheet. */
const MAX_CACHED_LINE_COUNT = 5000;

const bidi = createBidi();

/** Text needs the fallback font of `script`, which is not loaded yet. */
export class MissingScriptError extends Error {
  constructor(readonly script: Script) {
    super(`fallbacks has no typeface for the script ${script}`);
  }
}

interface ShapedLine {
  /** From left to right. */
  runs: ShapedRun[];
  /** In ems. */
  width: number;
}

interface TextItem {
  text: string;
  /** Null for the primary typeface. */
  script: Script | null;
  /** The bidirectional embedding level, which is odd from right to left. */
  level: number;
}

/** Rule L2 of the Unicode bidirectional algorithm: reverses each sequence at or above each level. */
function orderVisually(items: TextItem[], level = 0): TextItem[] {
  const groups: TextItem[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (item.level > level && lastGroup && lastGroup[0].level > level) lastGroup.push(item);
    else groups.push([item]);
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) =>
    group[0].level > level ? orderVisually(group, level + 1) : group,
  );
}

/** A primary typeface with fallbacks for other scripts. Its methods throw `MissingScriptError`. */
export class DocumentFont {
  /** True once a character has been replaced by its code point. */
  hasMissingCharacters = false;

  private readonly shapedLines = new Map<string, ShapedLine>();

  constructor(
    private readonly primary: Typeface,
    private readonly fallbacks: ReadonlyMap<Script, Typeface>,
  ) {}

  /** Replaces each character that no typeface has by an equivalent, or by `[U+D55C]`. */
  replaceMissing(text: string): string {
    if (PLAIN_TEXT_PATTERN.test(text)) return text;
    return Array.from(text.normalize('NFC'), (character) => {
      if (character in EQUIVALENTS) return EQUIVALENTS[character];
      const isSupported =
        this.getTypeface(this.findScript(character)).hasCharacter(character) ||
        [/[\r\n]/, JOINER_PATTERN, DIRECTION_MARK_PATTERN].some((pattern) =>
          pattern.test(character),
        );
      if (isSupported) return character;
      this.hasMissingCharacters = true;
      const codePoint = character.codePointAt(0) ?? 0;
      return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
    }).join('');
  }

  measureText(line: string, fontSize: number): number {
    return this.shapeLine(line).width * fontSize;
  }

  shapeLine(line: string): ShapedLine {
    let shapedLine = this.shapedLines.get(line);
    if (!shapedLine) {
      const runs = this.shapeRuns(line);
      shapedLine = { runs, width: computeSum(runs, ({ width }) => width) };
      if (this.shapedLines.size >= MAX_CACHED_LINE_COUNT) this.shapedLines.clear();
      this.shapedLines.set(line, shapedLine);
    }
    return shapedLine;
  }

  private shapeRuns(line: string): ShapedRun[] {
    if (PLAIN_TEXT_PATTERN.test(line)) return [this.primary.shapeCharacters(line)];
    const items = this.itemizeText(this.replaceMissing(line).replace(/[\r\n]/g, ' '));
    return orderVisually(items).map(({ text, script, level }) => {
      const typeface = this.getTypeface(script);
      const isRightToLeft = level % 2 === 1;
      if (script && script !== 'chinese') return typeface.shapeWord(text, isRightToLeft);
      if (!isRightToLeft) return typeface.shapeCharacters(text);
      const mirroredCharacters = Array.from(
        text,
        (character) => bidi.getMirroredCharacter(character) ?? character,
      );
      return typeface.shapeCharacters(mirroredCharacters.reverse().join(''));
    });
  }

  private findScript(character: string): Script | null {
    if (this.primary.hasCharacter(character)) return null;
    return SCRIPTS.find((script) => SCRIPT_PATTERNS[script].test(character)) ?? null;
  }

  private getTypeface(script: Script | null): Typeface {
    if (script === null) return this.primary;
    const typeface = this.fallbacks.get(script);
    if (!typeface) throw new MissingScriptError(script);
    return typeface;
  }

  /** Divides `text` where its typeface or direction changes. */
  private itemizeText(text: string): TextItem[] {
    const levels = SCRIPT_PATTERNS.arabic.test(text) ? bidi.getEmbeddingLevels(text).levels : null;
    const items: TextItem[] = [];
    let offset = 0;
    for (const character of text) {
      const level = levels?.[offset] ?? 0;
      offset += character.length;
      const lastItem = items.at(-1);
      if (JOINER_PATTERN.test(character)) {
        if (lastItem?.script && lastItem.script !== 'chinese') lastItem.text += character;
      } else if (!DIRECTION_MARK_PATTERN.test(character)) {
        const script = this.findScript(character);
        if (lastItem?.script === script && lastItem.level === level) lastItem.text += character;
        else items.push({ text: character, script, level });
      }
    }
    return items;
  }
}
