import { msg } from '@/core/message';
import { METRES_PER_UNIT } from '@/quantities/units';

import { isCoordinate } from '../import/limits';
import { type AngleUnit, insertDecimalPoint, parseAngleField, RecordError } from './recordValues';

/** The words of one GSI line by word index. Each is whole: six characters, a sign and its data. */
export type GsiWords = Map<number, string>;

const SIGN_INDEX = 6;
const UNIT_INDEX = 5;
const DATA_INDEX = 7;
const ZERO_PADDING = /^0+(?=[^.])/;
const ANGLE_UNITS: Partial<Record<string, AngleUnit>> = {
  2: 'gon',
  3: 'decimal',
  4: 'dms',
  5: 'mil',
};
const COUNTS_PER_LENGTH_UNIT: Partial<Record<string, number>> = {
  '.': 1e3,
  0: 1e3,
  1: 1e3,
  6: 1e4,
  7: 1e4,
  8: 1e5,
};

/** Reads a GSI-8 or GSI-16 line. The result is empty for any other text. */
export function parseGsiWords(line: string): GsiWords {
  const words: GsiWords = new Map();
  let wordIndex = NaN;
  for (const part of (line[0] === '*' ? line.slice(1) : line).trim().split(' ')) {
    const sign = part[SIGN_INDEX];
    const prefix = sign === '+' || sign === '-' ? Number(part.slice(0, 2)) : NaN;
    if (prefix > 0) {
      // Words 11 and 41 continue with a block number; any other third digit belongs to the index.
      wordIndex =
        part[2] === '.' || prefix === 11 || prefix === 41 ? prefix : Number(part.slice(0, 3));
      words.set(wordIndex, part);
    } else if (words.size > 0) {
      words.set(wordIndex, `${words.get(wordIndex)} ${part}`);
    }
  }
  return words;
}

export function removeGsiPadding(text: string): string {
  return text.replace(ZERO_PADDING, '');
}

/** Without the zeros that pad it. Empty for a missing word or value. */
export function getGsiText(word: string | undefined): string {
  if (!word || word.endsWith('---')) return '';
  return removeGsiPadding(word.slice(DATA_INDEX)).trim();
}

/** The sign and digits; null for a missing word or value. */
function getDigits(word: string | undefined): string | null {
  if (!word || word.endsWith('-')) return null;
  const digitCount = word.length - DATA_INDEX;
  if (digitCount === 8 || digitCount === 16) return word.slice(SIGN_INDEX);
  throw new RecordError(msg('"{word}" does not have 8 or 16 digits', { word }));
}

function createUnitError(word: string): RecordError {
  return new RecordError(msg('"{word}" has an unknown unit', { word }));
}

/** Degrees. Throws `RecordError` for an invalid word. */
export function parseGsiAngle(word: string | undefined): number | null {
  const digits = getDigits(word);
  if (!word || digits === null) return null;
  const unit = ANGLE_UNITS[word[UNIT_INDEX]];
  if (!unit) throw createUnitError(word);
  const decimals = unit === 'mil' ? 4 : 5;
  return parseAngleField(insertDecimalPoint(digits, decimals), unit);
}

export function isGsiWordInFeet(word: string): boolean {
  return word[UNIT_INDEX] === '1' || word[UNIT_INDEX] === '7';
}

/** Metres. A word does not say which foot it is in. Throws `RecordError` for an invalid word. */
export function parseGsiLength(
  word: string | undefined,
  metresPerFoot = METRES_PER_UNIT.ft,
): number | null {
  const digits = getDigits(word);
  if (!word || digits === null) return null;
  const countsPerUnit = COUNTS_PER_LENGTH_UNIT[word[UNIT_INDEX]];
  if (!countsPerUnit) throw createUnitError(word);
  const count = Number(digits);
  const length = count / countsPerUnit;
  if (!Number.isInteger(count) || !isCoordinate(length))
    throw new RecordError(msg('"{text}" is not a number', { text: digits }));
  return isGsiWordInFeet(word) ? length * metresPerFoot : length;
}
