import { formatTrimmed } from '@/quantities/formatNumber';
import type { EntryFormat } from '@/quantities/units';

import { CARDINAL_NAMES } from './compassWords';
import type { MappedText, TextRange } from './mappedText';
import { replaceNumberWords } from './numberWords';
import { repairProse } from './repairProse';

export interface Figure extends TextRange {
  /** Text that a field of the figure's kind reads. */
  value: string;
}

/**
 * Lowercase prose without commas and colons, in which each figure is replaced by a token: a capital
 * letter and an index. B is a quadrant bearing, A an angle, L a length and N a number with no unit.
 */
export class TokenizedText {
  constructor(
    readonly mappedText: MappedText,
    private readonly figures: readonly Figure[],
    /** What follows the number in the value of each length, such as " ch". */
    private readonly unitSuffixes: ReadonlySet<string>,
  ) {}

  /** A number without a unit takes that of the text's other lengths. Null when they have several. */
  getLengthText(token: string): string | null {
    const { value } = this.getFigure(token);
    if (token.startsWith('L')) return value;
    return this.unitSuffixes.size > 1 ? null : value + [...this.unitSuffixes].join('');
  }

  /** The value of `token`, with its range in the source. */
  getFigure(token: string): Figure {
    return this.figures[Number(token.slice(1))];
  }

  /** The spaces and punctuation in the source before the character at `index`. */
  getSeparator(index: number): string {
    const { start } = this.mappedText.getSourceRange(index);
    const precedingText = this.mappedText.source.slice(Math.max(0, start - 30), start);
    return /[\s,;:.]*$/.exec(precedingText)?.[0] ?? '';
  }
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const QUADRANT_BEARING =
  /\b(north|south|n|s)[., ]*(\d[\d°'"dms.,: -]{0,30}?)[., ]*(east|west|e|w)(?![a-z])\.?/g;
const ANGLE = new RegExp(
  `\\b${NUMBER}(?: gon\\b|°(?:,? ?(?:and )?\\d\\d?(?:\\.\\d+)?'(?:,? ?${NUMBER}")?)?)`,
  'g',
);
const DEGREE_FRACTION = /([½¼¾]|\d\/\d|half|quarters?|fourths?) ?(?=(?:east|west|e|w)\b)/g;
const FEET_AND_INCHES = new RegExp(`(?<!\\d)(\\d+)'[ -]?(${NUMBER})"`, 'g');
const LENGTH = /\b(\d+(?:[.,]\d+)?)[ -]*(us ft|ft|m|ch|lk|rd|yd|')(?![a-z])/g;
const CARDINAL_LETTER = /(?<=^|; |\b(?:thence|due|runs?|lines?|same) )([nsew])\.? (?=L\d|along\b)/g;

const DAMAGED_ANGLE_PATTERNS = [
  // A space inside a part.
  /[°'] ?\d \d|^\d \d(?!\d)/,
  // A second mark beside a single digit stands for the other digit.
  /[°'"] ?[°'".]\d(?!\d)| ,\d(?!\d)|(?<![\d.])\d[°'".,][°'"]/,
  // The 0 of "50 19'" can be a scanned degree sign.
  /^[1-9]0 \d+'/,
  // A letter for a digit, unlike "12d30m45s".
  /^(?!\d+d ?(?:\d+m ?(?:[\d.]+s)?)?$).*[dms]/,
];

const UNIT_WORDS: [pattern: string, replacement: string][] = [
  [String.raw`°|\*|degrees?|degs?\.?`, '°'],
  [String.raw`'|minutes?|mins?\.?`, "'"],
  [String.raw`"|seconds?|secs?\.?`, '"'],
  [String.raw`u\.? ?s\.? (?:survey )?(?:feet|foot|ft)`, ' us ft'],
  [String.raw`feet|foot|ft\.?`, ' ft'],
  ['metres?|meters?', ' m'],
  [String.raw`chains?|chs?\.?`, ' ch'],
  [String.raw`links?|lks?\.?`, ' lk'],
  [String.raw`rods?|poles?|perch(?:es)?|rds?\.?`, ' rd'],
  [String.raw`yards?|yds?\.?`, ' yd'],
  [String.raw`inch(?:es)?|ins?\.`, ' inch'],
];
const UNIT_PATTERNS = UNIT_WORDS.map(
  ([pattern, replacement]) =>
    [new RegExp(`(\\d)[ -]*(?:${pattern})(?![a-z])`, 'g'), `$1${replacement}`] as const,
);

/** A major unit, the minor unit that can follow it, and the number of those in one major unit. */
const COMPOUND_UNITS = [
  ['ft', 'inch', 12],
  ['ch', 'lk', 100],
  ['rd', 'lk', 25],
  ['rd', 'ft', 16.5],
] as const;

function normalizeProse(source: string): MappedText {
  const text = replaceNumberWords(repairProse(source).replace(DEGREE_FRACTION, '$1° '))
    .replace(/(\d) \.(\d)/g, '$1.$2')
    .replace(/([a-z]{2})(?=\d)/g, '$1 ')
    .replace(/(?<=^|[ (])\.(?=\d)/g, '0.');
  for (const [pattern, replacement] of UNIT_PATTERNS) text.replace(pattern, replacement);
  // "134,164 m" keeps its comma, so that the field asks which number is meant.
  text.replace(/(\d),(?=\d{3}(?!\d| ?m\b))/g, '$1');
  text.replace(/\b(\d{1,3})-(\d\d)'-?(?=\d\d")/g, "$1°$2'");
  text.replace(/([°']),? and (?=\d[\d.]{0,5}['"][\d ."]{0,8},? ?(?:east|west|[ew])\b)/g, '$1 ');
  // "ten degrees (10°)"
  text.replace(/\b(\d+)([°'"]) ?\(0?\1\2?\)/g, '$1$2');
  for (const [major, minor, ratio] of COMPOUND_UNITS) {
    text.replace(
      new RegExp(
        `(?<!\\d)(${NUMBER}) ${major},?(?: and)? (${NUMBER}) ${minor}\\b(?! (?:iron|pipe|rebar|rod|pin|dia))`,
        'g',
      ),
      ([, majorCount, minorCount]) =>
        `${formatTrimmed(Number(majorCount) + Number(minorCount) / ratio, 6)} ${major}`,
    );
  }
  return text;
}

function hasValidParts(angle: string): boolean {
  const marks = [...angle.matchAll(/\d+(?:\.\d+)?([°'"]?)/g)].map(([, mark]) => mark);
  if (DAMAGED_ANGLE_PATTERNS.some((pattern) => pattern.test(angle))) return false;
  // `10° 30"` omits a part.
  if (marks.length !== 3) return marks.length < 3 && !/['"]/.test(marks[0]) && marks[1] !== '"';
  // Three full parts are unambiguous whatever their marks, but `27°5°8'` is one part split in two.
  return marks[2] !== "'" || /^\d+\D+\d\d\D+\d\d/.test(angle);
}

/** A bare number with a fraction stays as typed, so that it is read in the project's notation. */
function formatAngleParts(text: string): string {
  if (/^\d+\.\d+$|gon$/.test(text)) return text;
  const parts = text.match(new RegExp(NUMBER, 'g')) ?? [];
  return parts.map((part, index) => part + (`°'"`[index] ?? ' ')).join('');
}

/** Empty for the unit in which the field reads a bare number. */
function getUnitSuffix(unit: string, { lengthUnit }: EntryFormat): string {
  const name = unit === "'" || unit === 'yd' ? 'ft' : unit;
  const isFieldUnit =
    name.replace(' ', '-') === lengthUnit || (name === 'ft' && lengthUnit === 'us-ft');
  return isFieldUnit ? '' : ` ${name}`;
}

export function tokenizeText(source: string, format: EntryFormat): TokenizedText {
  const figures: Figure[] = [];
  const unitSuffixes = new Set<string>();
  const text = normalizeProse(source);
  const addToken = (letter: string, value: string, match: RegExpExecArray): string => {
    const range = text.getSourceRange(match.index, match.index + match[0].length);
    return ` ${letter}${figures.push({ value, ...range }) - 1} `;
  };
  text
    .replace(QUADRANT_BEARING, (match) => {
      const [words, from, angle, to] = match;
      // In "N 50' E 80'" each letter has a length.
      if (/^[\d.]+'$/.test(angle)) return words;
      const value = (from[0] + formatAngleParts(angle) + to[0]).toUpperCase();
      return addToken('B', hasValidParts(angle) ? value : '', match);
    })
    .replace(ANGLE, (match) => addToken('A', formatAngleParts(match[0]), match))
    .replace(
      FEET_AND_INCHES,
      ([, feet, inches]) => `${formatTrimmed(Number(feet) + Number(inches) / 12, 6)}'`,
    )
    .replace(LENGTH, (match) => {
      const [, digits, unit] = match;
      const suffix = getUnitSuffix(unit, format);
      unitSuffixes.add(suffix);
      if (unit !== 'yd') return addToken('L', digits + suffix, match);
      // A field reads no yards, so a bare number cannot take that unit.
      unitSuffixes.add(unit);
      return addToken('L', formatTrimmed(3 * Number(digits), 6) + suffix, match);
    })
    .replace(/\b\d+(?:[.,]\d+)?/g, (match) => addToken('N', match[0], match))
    .replace(/right[ -]of[ -]way|r\/w/g, 'roadway')
    .replace(/\b(north|south)[ -](?=east|west)/g, '$1')
    .replace(/[ ,:=]{2,}|[,:=]/g, ' ')
    .replace(/^ /g, '')
    .replace(CARDINAL_LETTER, ([, letter]) => `${CARDINAL_NAMES[letter]} `);
  return new TokenizedText(text, figures, unitSuffixes);
}
