import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';

import { type Interpretation, parseExpression } from './expression/parseExpression';
import type { Notation } from './expression/tokenizeExpression';
import { describeEntry, formatEntry } from './formatEntry';
import { parseAngle, parseBearing, parseGeographicAngle } from './parseAngle';
import { parseFeetAndInches } from './parseFeetAndInches';
import { parseArea, parseChainage, parseLength } from './parseLength';
import { checkMagnitude, parseNumber } from './parseNumber';
import { createParseFailure, createParseSuccess, type ParseResult } from './parseResult';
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

/** A leading sign is not an operator. */
const OPERATOR = /[*×÷/()]|\S\s*[-+−–—‐]/;

const NOTATIONS: Record<EntryKind, Notation> = {
  bearing: 'angle',
  angle: 'angle',
  latitude: 'geographic',
  longitude: 'geographic',
  length: 'length',
  chainage: 'chainage',
  area: 'number',
  percent: 'number',
  number: 'number',
};

export function isAngleKind(kind: EntryKind): boolean {
  return NOTATIONS[kind] === 'angle' || NOTATIONS[kind] === 'geographic';
}

/** Parses one value, with no arithmetic. */
export function parseLiteral(text: string, kind: EntryKind, format: EntryFormat): ParseResult {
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

function checkResult(value: number, kind: EntryKind, format: EntryFormat): ParseResult {
  const result = checkMagnitude(value);
  if (!result.ok || !isAngleKind(kind)) return result;
  if (kind === 'bearing') return createParseSuccess(normalizeBearing(value));
  const literal = parseLiteral(`${value.toFixed(10)}°`, kind, format);
  return literal.ok ? result : literal;
}

/** A text that has only the value of `interpretation`. */
function formatAlternative(
  { spelling, value }: Interpretation,
  kind: EntryKind,
  format: EntryFormat,
): string {
  if (isAngleKind(kind)) return describeEntry(value, kind, format);
  return parseFeetAndInches(spelling)?.ok ? spelling : formatEntry(value, kind, format);
}

function parseQuantity(text: string, kind: EntryKind, format: EntryFormat): ParseResult {
  if (!OPERATOR.test(text)) return parseLiteral(text, kind, format);
  const interpretations = parseExpression(text, {
    notation: NOTATIONS[kind],
    format,
    parseLiteral: (literal) => parseLiteral(literal, kind, format),
    parseOperand: (operand) =>
      parseLiteral(operand, kind === 'bearing' && /^[\d.]/.test(operand) ? 'angle' : kind, format),
    checkResult: (value) => checkResult(value, kind, format),
  });
  if (!Array.isArray(interpretations)) return interpretations;
  if (interpretations.length === 1) return createParseSuccess(interpretations[0].value);
  const alternatives = interpretations.map((item) => formatAlternative(item, kind, format));
  const [first, second] = alternatives;
  return {
    ...createParseFailure('ambiguous', msg('Is this {first} or {second}?', { first, second })),
    alternatives,
  };
}

/** Parses a field's text, which can be a sum, to metres, square metres or degrees. */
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
