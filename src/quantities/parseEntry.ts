import { msg } from '@/core/message';

import { parseAngle, parseBearing, parseGeographicAngle } from './parseAngle';
import { parseArea, parseChainage, parseLength } from './parseLength';
import { parseNumber } from './parseNumber';
import { createParseFailure, type ParseResult } from './parseResult';
import type { EntryFormat } from './units';

/** The quantities that a user can type. */
export type EntryKind =
  | 'bearing'
  | 'angle'
  | 'latitude'
  | 'longitude'
  | 'length'
  | 'chainage'
  | 'area'
  | 'percent'
  | 'number';

export type SignRule = 'positive' | 'nonNegative';

/** Longer than any real value; bounds the work done on pasted text. */
const MAX_ENTRY_LENGTH = 60;

function parseQuantity(text: string, kind: EntryKind, format: EntryFormat): ParseResult {
  switch (kind) {
    case 'bearing':
      return parseBearing(text, format.angleFormat);
    case 'angle':
      return parseAngle(text, format.angleFormat);
    case 'latitude':
    case 'longitude':
      return parseGeographicAngle(text, kind);
    case 'length':
      return parseLength(text, format);
    case 'chainage':
      return parseChainage(text, format);
    case 'area':
      return parseArea(text, format);
    case 'percent':
      return parseNumber(text.replace(/(\d) ?%\s*$/, '$1'), format.decimalSeparator);
    case 'number':
      return parseNumber(text, format.decimalSeparator);
  }
}

/** Parses a field's text to metres, square metres or degrees. */
export function parseEntry(
  text: string,
  kind: EntryKind,
  format: EntryFormat,
  sign?: SignRule,
): ParseResult {
  if (text.length > MAX_ENTRY_LENGTH)
    return createParseFailure('syntax', msg('This is too long for one value'));
  const parseResult = parseQuantity(text, kind, format);
  if (!parseResult.ok) return parseResult;
  if (sign === 'positive' && parseResult.value <= 0)
    return createParseFailure('range', msg('Must be greater than 0'));
  if (sign === 'nonNegative' && parseResult.value < 0)
    return createParseFailure('range', msg('Must be 0 or more'));
  return parseResult;
}
