import { msg } from '@/core/message';

import { checkMagnitude } from './parseNumber';
import { createParseFailure, type ParseResult, scaleParseResult } from './parseResult';
import { INCHES_PER_FOOT } from './units';

const FEET = String.raw`(\d+) ?(?:'|ft|feet|foot)`;
/** Captures the whole number, numerator and denominator of a fraction, or else a decimal. */
const INCHES = String.raw`(?:(?:(\d+)[ -])?(\d+)/(\d+)|(\d+(?:\.\d*)?|\.\d+))`;
const INCH_MARK = ' ?(?:"|inches|inch|in)';

/** Matches the start of a text whose hyphens and slash belong to one length. */
export const FEET_AND_INCHES_PREFIX = new RegExp(
  `^(?:(?:${FEET}[ -]?)?${INCHES}${INCH_MARK}|${FEET} ?${INCHES})`,
  'i',
);
const LENGTH_PARTS = new RegExp(`^(?:${FEET}[ -]?)?${INCHES}`, 'i');

/** Parses normalized text such as `24' 6 1/2"` to feet. Returns null for any other notation. */
export function parseFeetAndInches(text: string): ParseResult | null {
  const unsignedText = text.replace(/^[+-]/, '');
  if (FEET_AND_INCHES_PREFIX.exec(unsignedText)?.[0] !== unsignedText) return null;
  const [, feet, whole, numerator = '0', denominator = '1', decimal] =
    LENGTH_PARTS.exec(unsignedText) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  if (!(fraction < 1))
    return createParseFailure('range', msg('Enter a fraction of an inch, such as 3/8'));
  const inches = Number(decimal ?? whole ?? 0) + fraction;
  if (feet !== undefined && inches >= INCHES_PER_FOOT)
    return createParseFailure('range', msg('Inches must be below 12'));
  return scaleParseResult(
    checkMagnitude(Number(feet ?? 0) + inches / INCHES_PER_FOOT),
    text.startsWith('-') ? -1 : 1,
  );
}
