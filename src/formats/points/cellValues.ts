import { parseGeographicAngle } from '@/quantities/parseAngle';
import { parseNumber } from '@/quantities/parseNumber';
import type { DecimalSeparator } from '@/quantities/units';

import { isCoordinate } from '../import/limits';

/** One separator before three digits: a decimal separator or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[+−-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC_NUMBER = /^[+-]?\d(?:[.,](\d+))?e([+-]?\d{1,3})$/i;
const MISSING_VALUE = /^(|[-–—?]|#?n\/?a|nan|none|null|<null>)$/i;
const ANGLE_MARK = /^[NSEW] ?\d+[ .,:-]\d|\d[ .,:-][\d.,]+ ?[NSEW]$|\d ?[°º˚]/;

export function isMissingValue(text: string): boolean {
  return text.length <= 6 && MISSING_VALUE.test(text);
}

/** Null unless the whole of `text` is a number. */
export function parseCellNumber(text: string, separator: DecimalSeparator): number | null {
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
  if (/[-−–]$/.test(text)) return null;
  const isScientific = SCIENTIFIC_NUMBER.test(text);
  const plainText = isScientific ? String(parseCellNumber(text, '.')) : text;
  const parseResult = parseGeographicAngle(plainText, axis);
  return parseResult.ok ? parseResult.value : null;
}

/** Whether `text` is a latitude or longitude with a degree sign or a hemisphere letter. */
export function isMarkedAngle(text: string): boolean {
  if (!ANGLE_MARK.test(text)) return false;
  return (parseCellAngle(text, 'latitude') ?? parseCellAngle(text, 'longitude')) !== null;
}

export function isNumericCell(text: string): boolean {
  return parseNumber(text, ',').ok || SCIENTIFIC_NUMBER.test(text) || isMarkedAngle(text);
}

export function isScientificCell(text: string): boolean {
  return SCIENTIFIC_NUMBER.test(text);
}

export function isIntegerCell(text: string): boolean {
  return /^[+-]?\d+$/.test(text);
}

export function hasCoordinates(cells: readonly string[]): boolean {
  return cells.filter(isNumericCell).length >= 2;
}

/** Finds the decimal separator of a file from the texts of its numeric cells. */
export function inferDecimalSeparator(texts: readonly string[]): {
  separator: DecimalSeparator;
  /** Set when the user must confirm `separator`. */
  ambiguousNumber: string | null;
} {
  const ambiguous = texts.filter((text) => AMBIGUOUS_NUMBER.test(text));
  const unambiguousTexts = texts.filter((text) => !AMBIGUOUS_NUMBER.test(text));
  const hasDecimalComma = unambiguousTexts.some((text) => /^[^,]*,\d+$/.test(text));
  const hasDecimalPoint = unambiguousTexts.some((text) => /^[^.]*\.\d+$/.test(text));
  const withComma = ambiguous.find((text) => text.includes(',')) ?? null;
  const withPoint = ambiguous.find((text) => text.includes('.')) ?? null;
  if (hasDecimalComma && !hasDecimalPoint) return { separator: ',', ambiguousNumber: withPoint };
  const hasOnlyCommas = withComma !== null && withPoint === null && !hasDecimalPoint;
  return { separator: hasOnlyCommas ? ',' : '.', ambiguousNumber: withComma };
}
