import { sortByKey } from '@/core/lists';
import type { HeightReference } from '@/model/observation';
import { METRES_PER_UNIT } from '@/quantities/units';

import { hasCoordinates } from './cellValues';
import {
  ELLIPSOID_WORD,
  EXCLUDING_WORDS,
  HEAD_WORDS,
  HEMISPHERE_WORDS,
  NUMBER_WORD,
  QUALIFIERS,
  RECORD_HEADERS,
  SEA_LEVEL_WORD,
} from './headerWords';
import { type MainRole, MAX_COLUMN_COUNT, type RecordRole } from './tableLayout';

export type HeaderRole = MainRole | RecordRole | 'x' | 'y';

export interface HeaderCell {
  meaning: HeaderRole;
  /** The tier of its word in `HEAD_WORDS`. Lower is preferred. */
  rank: number;
  /** Whether every word is understood. `Tree height` is not exact, and `Height (AHD)` is. */
  isExact: boolean;
  /** The words that both columns of a coordinate pair share, such as `design`. */
  context: string;
  metresPerUnit: number | null;
  heightReference: HeightReference | null;
  /** Whether a latitude or longitude is stated to be south or west. */
  isNegated: boolean;
}

const MAX_HEADER_LENGTH = 80;
/** A shorter word ends too many others by chance, as `rl` ends `url`. */
const MIN_SUFFIX_LENGTH = 4;

const UNIT_NAMES: [RegExp, number][] = [
  [/(^| )(us ?(survey )?(ft|feet|foot)|(ft|feet) ?us|sft)(?= |$)/, METRES_PER_UNIT['us-ft']],
  [/(^| )(i?ft|feet|foot|pies)(?= |$)/, METRES_PER_UNIT.ft],
  [/(^| )(m|meters?|metres?|metros|м|米)(?= |$)/, 1],
  [/(^| )mm$/, 0.001],
  [/(^| )cm$/, 0.01],
  [/(^| )km$/, 1000],
];

/** Lower-case words without accents or punctuation. */
export function normalizeHeader(text: string): string {
  return text
    .replace(/^n\.?[°º]|#$|№/i, NUMBER_WORD)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ø/g, 'o')
    .replace(/ł/g, 'l')
    .replace(/ı/g, 'i')
    .replace(/[^a-z0-9\u00df-\u1fff\u3040-\ud7af]+/g, ' ')
    .trim();
}

function listWords(text: string): string[] {
  return normalizeHeader(text).split(' ');
}

type Head = Pick<HeaderCell, 'meaning' | 'rank'>;

const HEADS = new Map(
  Object.entries(HEAD_WORDS).flatMap(([meaning, tiers]) =>
    tiers.flatMap((words, rank) =>
      listWords(words).map((word) => [word, { meaning, rank } as Head] as const),
    ),
  ),
);
const RECORD_HEADS = new Map(
  Object.entries(RECORD_HEADERS).flatMap(([meaning, headers]) =>
    listWords(headers).map((header, rank) => [header, { meaning, rank } as Head] as const),
  ),
);
const NEUTRAL_WORDS = new Set(listWords(QUALIFIERS));
const EXCLUDED_WORDS = new Set(listWords(EXCLUDING_WORDS));
const MEANING_ORDER = Object.keys(HEAD_WORDS);

/** Chinese and Japanese have no spaces, so the longest known word is taken at each position. */
const IDEOGRAPHIC_WORD = new RegExp(
  [...HEADS.keys(), ...NEUTRAL_WORDS, ...EXCLUDED_WORDS, '大地高', '椭球高', '正常高', '正高']
    .filter((word) => /[\u3040-\u9fff]/.test(word))
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

function findHeightReference(word: string): HeightReference | null {
  if (ELLIPSOID_WORD.test(word)) return 'ellipsoid';
  return SEA_LEVEL_WORD.test(word) ? 'seaLevel' : null;
}

function isKnownWord(word: string): boolean {
  return (
    HEADS.has(word) ||
    NEUTRAL_WORDS.has(word) ||
    EXCLUDED_WORDS.has(word) ||
    word === 'ft' ||
    findHeightReference(word) !== null
  );
}

function isLetter(word: string): boolean {
  return /^[a-zа-я]$/.test(word);
}

/** Splits a word into two known words, or into any word and a word for a height. */
function splitCompound(word: string): string[] {
  if (word.length < MIN_SUFFIX_LENGTH || isKnownWord(word)) return [word];
  const splits = Array.from(word.slice(1), (_, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ]);
  return (
    splits.find((parts) => parts.every(isKnownWord)) ??
    splits.find(
      ([, end]) => end.length >= MIN_SUFFIX_LENGTH && HEADS.get(end)?.meaning === 'height',
    ) ?? [word]
  );
}

/** A coordinate outranks a code or a name, as in `Point X`; a word outranks a letter, as in `Y (East)`. */
function findHead(words: readonly string[]): Head | undefined {
  const heads = words.flatMap((word) => {
    const head = HEADS.get(word);
    if (!head) return [];
    const isLabel = head.meaning === 'name' || head.meaning === 'code';
    if (isLabel && isLetter(word) && words.length > 1) return [];
    const group = isLabel ? 2 : Number(isLetter(word));
    return { head, order: group * 1000 + MEANING_ORDER.indexOf(head.meaning) * 10 + head.rank };
  });
  return sortByKey(heads, ({ order }) => order)[0]?.head;
}

function isNegatedAxis(words: readonly string[], meaning: HeaderRole): boolean {
  if (meaning !== 'latitude' && meaning !== 'longitude') return false;
  const { positive, negative } = HEMISPHERE_WORDS[meaning];
  // O is west in the Romance languages, and east in German and Dutch.
  const isEast = words.includes('o') && words.some((word) => /^l(ae?|e)ng/.test(word));
  return (
    !isEast &&
    words.some((word) => negative.test(word)) &&
    !words.some((word) => positive.test(word))
  );
}

function findUnit(normalizedText: string): [pattern: RegExp, metresPerUnit: number] | undefined {
  return UNIT_NAMES.find(([pattern]) => pattern.test(normalizedText));
}

/** The length in metres of the unit that `text` names, as in `Easting (ft)`. */
export function parseUnitName(text: string): number | null {
  return findUnit(normalizeHeader(text))?.[1] ?? null;
}

/** Reads a header by its words. Null when none of them gives it a meaning. */
export function parseHeaderCell(text: string): HeaderCell | null {
  if (text.length > MAX_HEADER_LENGTH) return null;
  const normalizedText = normalizeHeader(text);
  const [unitPattern = '', metresPerUnit = null] = findUnit(normalizedText) ?? [];
  const name = normalizedText.replace(unitPattern, '');
  const cell = {
    isExact: true,
    context: '',
    metresPerUnit,
    heightReference: null,
    isNegated: false,
  };
  const joinedName = name.replace(/ /g, '');
  const wholeHead = RECORD_HEADS.get(joinedName) ?? HEADS.get(joinedName);
  if (wholeHead)
    return { ...cell, ...wholeHead, isNegated: isNegatedAxis([joinedName], wholeHead.meaning) };

  const words = (name.replace(IDEOGRAPHIC_WORD, ' $& ').match(/\d+|[^\d ]+/g) ?? []).flatMap(
    splitCompound,
  );
  // "Geoid height" is the separation, and "Height above geoid" is an elevation.
  if (words[0] === 'geoid' || words.some((word) => EXCLUDED_WORDS.has(word))) return null;
  const heightReference = words.map(findHeightReference).find(Boolean) ?? null;
  const head = findHead(words) ?? (heightReference && { meaning: 'height' as const, rank: 0 });
  // `dX` and `d_north` are differences.
  if (!head || (words[0] === 'd' && head.meaning !== 'code')) return null;

  const isUnderstood = (word: string, index: number): boolean => {
    const meaning = HEADS.get(word)?.meaning;
    if (meaning)
      return meaning === head.meaning || isLetter(word) || (meaning === 'name' && index === 0);
    // Letters before two or more digits name a datum or a grid, as in `LN02`.
    return (
      isKnownWord(word) ||
      isLetter(word) ||
      /^\d/.test(word) ||
      /^\d\d/.test(words[index + 1] ?? '')
    );
  };
  const ranks = words.flatMap((word) =>
    HEADS.get(word)?.meaning === 'code' ? (HEADS.get(word)?.rank ?? []) : [],
  );
  return {
    ...cell,
    ...head,
    // `Code description` is a description.
    ...(head.meaning === 'code' && { rank: ranks[ranks.length - 1] }),
    ...(head.meaning === 'height' && heightReference && { rank: 0, heightReference }),
    isExact: words.every(isUnderstood),
    context: words.filter((word) => !HEADS.has(word) && !isLetter(word)).join(' '),
    isNegated: isNegatedAxis(words, head.meaning),
  };
}

export const COORDINATE_MEANINGS = [
  ['easting', 'northing'],
  ['latitude', 'longitude'],
  ['x', 'y'],
] as const;

/** Whether `cells` name a pair of coordinate columns. */
export function isHeaderRow(cells: readonly string[]): boolean {
  if (cells.length > MAX_COLUMN_COUNT || hasCoordinates(cells.slice(0, 6))) return false;
  const meanings = new Set(cells.map((cell) => parseHeaderCell(cell)?.meaning));
  return COORDINATE_MEANINGS.some((pair) => pair.every((meaning) => meanings.has(meaning)));
}

/** Whether `word` belongs to the same header as the word or words `precedingText`. */
export function continuesHeader(precedingText: string, word: string): boolean {
  const [previousCell, cell] = [precedingText, word].map(parseHeaderCell);
  if (/^[([]/.test(word) || /[([][^)\]]*$/.test(precedingText)) return true;
  if (!cell) return previousCell !== null && parseUnitName(word) !== null;
  const previousWords = listWords(precedingText);
  if (previousWords.length > 1) return false;
  if (!HEADS.has(previousWords[0]))
    return isKnownWord(previousWords[0]) && !RECORD_HEADS.has(previousWords[0]);
  if (previousCell?.meaning !== cell.meaning) return false;
  return cell.meaning === 'name'
    ? previousCell.rank === 0
    : cell.meaning === 'code' && cell.rank === 0;
}
