import { formatTrimmed } from '@/quantities/formatNumber';
import type { EntryFormat } from '@/quantities/units';

import { replaceNumberWords } from './numberWords';
import { repairProse } from './repairProse';

/**
 * Lowercase prose in which each value is replaced by a capital letter and its index in `values`:
 * B for a quadrant bearing, A for an angle, L for a length and N for a number without a unit.
 */
export interface Clause {
  text: string;
  /** Text that a field of the value's kind reads. */
  values: string[];
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const QUADRANT_BEARING =
  /\b(north|south|n|s)[., ]*(\d[\d°'"dms.,: -]{0,30}?)[., ]*(east|west|e|w)(?![a-z])\.?/g;
const ANGLE = new RegExp(`\\b${NUMBER}(?: gon\\b|°(?:,? ?\\d\\d?'(?:,? ?${NUMBER}")?)?)`, 'g');
const DEGREE_FRACTION = /([½¼¾]|\d\/\d|half|quarters?|fourths?) ?(?=(?:east|west|e|w)\b)/g;
const FEET_AND_INCHES = new RegExp(`(?<!\\d)(\\d+)'[ -]?(${NUMBER})"`, 'g');
const LENGTH = /\b(\d+(?:[.,]\d+)?)[ -]*(us ft|ft|m|ch|lk|rd|yd|')(?![a-z])/g;
const CARDINAL_LETTER = /(?<=^|\b(?:thence|due) )([nsew])\.? (?=L\d|along\b|alg\b)/g;
const CARDINAL_NAMES: Record<string, string> = { n: 'north', e: 'east', s: 'south', w: 'west' };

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

function normalizeProse(prose: string): string {
  let text = replaceNumberWords(repairProse(prose).replace(DEGREE_FRACTION, '$1° '))
    .replace(/(\d) \.(\d)/g, '$1.$2')
    .replace(/([a-z]{2})(?=\d)/g, '$1 ')
    .replace(/(^|[ (])\.(?=\d)/g, '$10.');
  for (const [pattern, replacement] of UNIT_PATTERNS) text = text.replace(pattern, replacement);
  // "134,164 m" keeps its comma, so that the field asks which number is meant.
  text = text.replace(/(\d),(?=\d{3}(?!\d| ?m\b))/g, '$1');
  for (const [major, minor, ratio] of COMPOUND_UNITS) {
    text = text.replace(
      new RegExp(
        `(?<!\\d)(${NUMBER}) ${major},?(?: and)? (${NUMBER}) ${minor}\\b(?! (?:iron|pipe|rebar|rod|pin|dia))`,
        'g',
      ),
      (_, majorCount, minorCount) =>
        `${formatTrimmed(Number(majorCount) + minorCount / ratio, 6)} ${major}`,
    );
  }
  return text;
}

/** A bare number with a fraction stays as typed, so that it is read in the project's notation. */
function formatAngleParts(text: string): string {
  if (/^\d+\.\d+$|gon$/.test(text)) return text;
  const parts = text.match(new RegExp(NUMBER, 'g')) ?? [];
  return parts.map((part, index) => part + (`°'"`[index] ?? ' ')).join('');
}

/** Omits the unit when it is the one in which the field reads a bare number. */
function formatLength(digits: string, unit: string, { lengthUnit }: EntryFormat): string {
  const number = unit === 'yd' ? formatTrimmed(3 * Number(digits), 6) : digits;
  const suffix = unit === "'" || unit === 'yd' ? 'ft' : unit;
  const isFieldUnit =
    suffix.replace(' ', '-') === lengthUnit || (suffix === 'ft' && lengthUnit === 'us-ft');
  return isFieldUnit ? number : `${number} ${suffix}`;
}

export function tokenizeClause(prose: string, format: EntryFormat): Clause {
  const values: string[] = [];
  const addToken = (letter: string, value: string): string =>
    ` ${letter}${values.push(value) - 1} `;
  const text = normalizeProse(prose)
    .replace(QUADRANT_BEARING, (_, from: string, angle: string, to: string) =>
      addToken('B', (from[0] + formatAngleParts(angle) + to[0]).toUpperCase()),
    )
    .replace(ANGLE, (angle) => addToken('A', formatAngleParts(angle)))
    .replace(
      FEET_AND_INCHES,
      (_, feet, inches) => `${formatTrimmed(Number(feet) + inches / 12, 6)}'`,
    )
    .replace(LENGTH, (_, digits: string, unit: string) =>
      addToken('L', formatLength(digits, unit, format)),
    )
    .replace(/\b\d+(?:[.,]\d+)?/g, (digits) => addToken('N', digits))
    .replace(/right[ -]of[ -]way|r\/w/g, 'roadway')
    .replace(/\b(north|south)[ -](?=east|west)/g, '$1')
    .replace(/[\s,:=]+/g, ' ')
    .trim()
    .replace(CARDINAL_LETTER, (_, letter: string) => `${CARDINAL_NAMES[letter]} `);
  return { text, values };
}

/** The value of the first token in `text`, which is a part of the clause. */
export function getTokenValue({ values }: Clause, text: string): string {
  return values[Number(/[BALN](\d+)/.exec(text)?.[1])];
}
