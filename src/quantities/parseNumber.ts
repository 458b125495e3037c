import { msg } from '@/core/message';

import {
  BLANK_PARSE_FAILURE,
  createParseFailure,
  createParseSuccess,
  normalizeText,
  type ParseResult,
} from './parseResult';
import type { DecimalSeparator } from './units';

/** Above any coordinate in feet, and low enough that a double keeps 4 decimals. */
const MAX_MAGNITUDE = 1e10;

const PLAIN_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const COMMA_NUMBER = /^[+-]?(\d+,\d*|,\d+)$/;
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** Captures the integer part, its group separator, the decimal separator and the fraction. */
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([,.' ])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d*))?$/;

export function checkMagnitude(value: number): ParseResult {
  return Math.abs(value) < MAX_MAGNITUDE
    ? createParseSuccess(value)
    : createParseFailure('range', msg('This number is too large'));
}

function convertDigits(digits: string): ParseResult {
  return checkMagnitude(Number(digits));
}

/**
 * Parses the whole of `text` as a decimal number. A single point is always a decimal point.
 * `decimalSeparator` only resolves text such as `134,164`.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): ParseResult {
  if (PLAIN_NUMBER.test(text)) return convertDigits(text);
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return BLANK_PARSE_FAILURE;
  if (decimalSeparator === '.' && AMBIGUOUS_COMMA.test(normalizedText)) {
    const alternatives = [normalizedText.replace(',', '.'), normalizedText.replace(',', '')];
    return {
      ...createParseFailure(
        'ambiguous',
        msg('Is this {first} or {second}?', { first: alternatives[0], second: alternatives[1] }),
      ),
      alternatives,
    };
  }
  if (PLAIN_NUMBER.test(normalizedText) || COMMA_NUMBER.test(normalizedText)) {
    return convertDigits(normalizedText.replace(',', '.'));
  }
  const groupedMatch = GROUPED_NUMBER.exec(normalizedText);
  if (groupedMatch)
    return convertDigits(
      `${groupedMatch[1].split(groupedMatch[2]).join('')}.${groupedMatch[4] ?? ''}`,
    );
  return createParseFailure('syntax', msg('Enter a number, such as 12.345'));
}

/**
 * Converts between a field's stored text, which has decimal points, and the text that a device with
 * `deviceSeparator` shows. It is its own inverse, so `1.000` typed on a decimal-comma device is as
 * ambiguous as `1,000` is elsewhere.
 */
export function localizeSeparators(text: string, deviceSeparator: DecimalSeparator): string {
  return deviceSeparator === '.'
    ? text
    : text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
}
