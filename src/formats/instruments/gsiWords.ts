import { msg } from '@/core/message';
import { METRES_PER_UNIT } from '@/quantities/units';

import {
  type AngleUnit,
  insertDecimalPoint,
  parseAngleField,
  parseNumberField,
  RecordError,
  requireField,
} from './recordValues';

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
const LENGTH_DECIMALS: Partial<Record<string, number>> = { '.': 3, 0: 3, 1: 3, 6: 4, 7: 4, 8: 5 };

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
  const decimals = LENGTH_DECIMALS[word[UNIT_INDEX]];
  if (!decimals) throw createUnitError(word);
  return (
    requireField(parseNumberField(insertDecimalPoint(digits, decimals))) *
    (isGsiWordInFeet(word) ? metresPerFoot : 1)
  );
}
