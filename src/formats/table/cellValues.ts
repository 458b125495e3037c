import { type Message, msg } from '@/core/message';
import { parseGeographicAngle } from '@/quantities/parseAngle';
import { parseNumber } from '@/quantities/parseNumber';
import type { DecimalSeparator } from '@/quantities/units';

import { isCoordinate } from '../import/limits';
import type { MainRole } from './tableLayout';

/** One separator before three digits: a decimal separator or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[+−-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC_NUMBER = /^[+-]?\d(?:[.,](\d+))?e([+-]?\d{1,3})$/i;
const MISSING_VALUE = /^(|[-–—?]|#?n\/?a|nan|none|null|<null>)$/i;
const ANGLE_MARK = /^[NSEW] ?\d+[ .,:-]\d|\d[ .,:-][\d.,]+ ?[NSEW]$|\d ?[°º˚]/;
/** Longer than any number or angle. It bounds the backtracking of the patterns. */
const MAX_VALUE_LENGTH = 40;
const PLAIN_NUMBER = /^-?\d{1,10}(\.\d+)?$/;
const NUMBER_START = /^[-+−–—‐NSEW]? ?[.,]?\d/;

export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined || index >= cells.length ? '' : cells[index];
}

export function isNonZero(text: string): boolean {
  return /[1-9]/.test(text);
}

export function isMissingValue(text: string): boolean {
  return text.length <= 6 && MISSING_VALUE.test(text);
}

/** Null unless the whole of `text` is a number. */
export function parseCellNumber(text: string, separator: DecimalSeparator): number | null {
  if (separator === '.' && PLAIN_NUMBER.test(text)) return Number(text) + 0;
  if (text.length > MAX_VALUE_LENGTH) return null;
  const isGrouped = !text.includes(separator) && AMBIGUOUS_NUMBER.test(text);
  const parseResult = parseNumber(isGrouped ? text.replace(/[.,]/, '') : text, ',');
  if (parseResult.ok) return parseResult.value;
  const scientific = SCIENTIFIC_NUMBER.exec(text);
  // A spreadsheet shortens 6250948.345 to 6.25E+06, so the digits must reach the units.
  if (!scientific || (scientific[1] ?? '').length - Number(scientific[2]) < 0) return null;
  const value = Number(text.replace(',', '.'));
  return isCoordinate(value) ? value : null;
}

export function parseCellAngle(text: string, axis: 'latitude' | 'longitude'): number | null {
  // The angle parser would take the trailing minus of `33.8688-` for a separator.
  if (text.length > MAX_VALUE_LENGTH || /[-−–]$/.test(text)) return null;
  const isScientific = SCIENTIFIC_NUMBER.test(text);
  const plainText = isScientific ? String(parseCellNumber(text, '.')) : text;
  const parseResult = parseGeographicAngle(plainText, axis);
  return parseResult.ok ? parseResult.value : null;
}

/** Whether `text` is a latitude or longitude with a degree sign or a hemisphere letter. */
export function isMarkedAngle(text: string): boolean {
  if (text.length > MAX_VALUE_LENGTH || !ANGLE_MARK.test(text)) return false;
  return (parseCellAngle(text, 'latitude') ?? parseCellAngle(text, 'longitude')) !== null;
}

export function isNumericCell(text: string): boolean {
  if (PLAIN_NUMBER.test(text)) return true;
  if (text.length > MAX_VALUE_LENGTH || !NUMBER_START.test(text)) return false;
  return parseNumber(text, ',').ok || SCIENTIFIC_NUMBER.test(text) || isMarkedAngle(text);
}

function isScientificCell(text: string): boolean {
  return SCIENTIFIC_NUMBER.test(text);
}

export function isIntegerCell(text: string): boolean {
  return /^[+-]?\d+$/.test(text);
}

export function hasCoordinates(cells: readonly string[]): boolean {
  let numberCount = 0;
  return cells.some((text) => isNumericCell(text) && ++numberCount === 2);
}

/** A number written with the decimal separator `separator`, with a decimal point and no thousands separator. */
export function normalizeSeparators(text: string, separator: DecimalSeparator): string {
  if (AMBIGUOUS_NUMBER.test(text)) return text.replace(/[.,]/, text.includes(separator) ? '.' : '');
  return /^[^,]*,[^,.]*$/.test(text) && separator === ','
    ? text.replaceAll('.', '').replace(',', '.')
    : text;
}

/**
 * Finds the decimal separator of a table from the texts of its numeric cells. Text that was copied
 * on this device needs no confirmation where it agrees with `deviceSeparator`.
 */
export function inferDecimalSeparator(
  texts: readonly string[],
  deviceSeparator?: DecimalSeparator,
): {
  separator: DecimalSeparator;
  /** Set when the user must confirm `separator`. */
  ambiguousNumber: string | null;
} {
  const ambiguousTexts = texts.filter((text) => AMBIGUOUS_NUMBER.test(text));
  const unambiguousTexts = texts.filter((text) => !AMBIGUOUS_NUMBER.test(text));
  const hasDecimalComma = unambiguousTexts.some((text) => /^[^,]*,\d+$/.test(text));
  const hasDecimalPoint = unambiguousTexts.some((text) => /^[^.]*\.\d+$/.test(text));
  const withComma = ambiguousTexts.find((text) => text.includes(',')) ?? null;
  const withPoint = ambiguousTexts.find((text) => text.includes('.')) ?? null;
  if (hasDecimalComma !== hasDecimalPoint) {
    const separator = hasDecimalComma ? ',' : '.';
    const groupedText = hasDecimalComma ? withPoint : withComma;
    return { separator, ambiguousNumber: separator === deviceSeparator ? null : groupedText };
  }
  const separator = withComma !== null && withPoint === null && !hasDecimalPoint ? ',' : '.';
  return {
    separator,
    ambiguousNumber: deviceSeparator === ',' && !hasDecimalPoint ? withPoint : withComma,
  };
}

export function describeUnreadableCell(cellText: string, role: MainRole): Message {
  const text = cellText.slice(0, 40);
  return isScientificCell(text)
    ? msg('"{text}" has too few digits. A spreadsheet may have rounded it', { text })
    : msg(
        '"{text}" cannot be read as {role, select, easting {the easting} northing {the northing} latitude {the latitude} longitude {the longitude} other {the elevation}}',
        { text, role },
      );
}
