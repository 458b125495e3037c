import { msg } from '@/core/message';

import { parseFeetAndInches } from './parseFeetAndInches';
import { parseNumber } from './parseNumber';
import {
  createParseFailure,
  normalizeText,
  type ParseResult,
  scaleParseResult,
} from './parseResult';
import {
  type EntryFormat,
  getAcreArea,
  getFootLength,
  type LengthUnit,
  METRES_PER_UNIT,
  SQUARE_METRES_PER_HECTARE,
} from './units';

const UNIT_SUFFIX = / ?([a-z][a-z -]*|')$/i;
const STATION = /^(-?)(\d+)\+(\d+)(?:[.,](\d*))?([a-z][a-z-]*)?$/i;

/** Metres in the unit that `suffix` names, or null for an unknown suffix. */
function getSuffixLength(suffix: string, lengthUnit: LengthUnit): number | null {
  const footLength = getFootLength(lengthUnit);
  if (suffix === 'm') return 1;
  if (suffix === 'mm') return 0.001;
  if (suffix === 'cm') return 0.01;
  if (suffix === 'km') return 1000;
  if (/^(ft|feet|foot|')$/.test(suffix)) return footLength;
  if (/^(us[ -]?ft|sft)$/.test(suffix)) return METRES_PER_UNIT['us-ft'];
  if (suffix === 'ift') return METRES_PER_UNIT.ft;
  if (/^(ch|chs|chains?)$/.test(suffix)) return 66 * footLength;
  if (/^(lk|lks|links?)$/.test(suffix)) return 0.66 * footLength;
  if (/^(rd|rds|rods?)$/.test(suffix)) return 16.5 * footLength;
  return null;
}

/** Square metres in the unit that `suffix` names, or null for an unknown suffix. */
function getSuffixArea(suffix: string, lengthUnit: LengthUnit): number | null {
  if (suffix === 'ha') return SQUARE_METRES_PER_HECTARE;
  if (/^(ac|acres?)$/.test(suffix)) return getAcreArea(lengthUnit);
  const length = suffix.startsWith('sq ') ? getSuffixLength(suffix.slice(3), lengthUnit) : null;
  return length && length ** 2;
}

/** Parses a number with an optional unit suffix. `unitSize` applies when there is none. */
function parseWithUnit(
  text: string,
  { decimalSeparator, lengthUnit }: EntryFormat,
  unitSize: number,
  getSuffixSize: (suffix: string, lengthUnit: LengthUnit) => number | null,
): ParseResult {
  const numberResult = parseNumber(text, decimalSeparator);
  if (numberResult.ok) return scaleParseResult(numberResult, unitSize);
  const normalizedText = normalizeText(text);
  const suffix = UNIT_SUFFIX.exec(normalizedText);
  if (!suffix || suffix.index === 0) return numberResult;
  const suffixSize = getSuffixSize(suffix[1].toLowerCase(), lengthUnit);
  if (suffixSize === null) return numberResult;
  const number = parseNumber(normalizedText.slice(0, suffix.index), decimalSeparator);
  if (number.ok || !number.alternatives) return scaleParseResult(number, suffixSize);
  return { ...number, alternatives: number.alternatives.map((digits) => digits + suffix[0]) };
}

/** Parses a length in `format.lengthUnit`, or in the unit of its suffix, to metres. */
export function parseLength(text: string, format: EntryFormat): ParseResult {
  const { lengthUnit } = format;
  const length = parseWithUnit(text, format, METRES_PER_UNIT[lengthUnit], getSuffixLength);
  const feet = length.ok ? null : parseFeetAndInches(normalizeText(text));
  return feet ? scaleParseResult(feet, getFootLength(lengthUnit)) : length;
}

/** Parses an area in square `format.lengthUnit`, or in the unit of its suffix, to square metres. */
export function parseArea(text: string, format: EntryFormat): ParseResult {
  return parseWithUnit(text, format, METRES_PER_UNIT[format.lengthUnit] ** 2, getSuffixArea);
}

/**
 * Parses a plain length or a station to metres. The digit count after `+` sets the station length,
 * so `1+234.56` and `12+34.56` are equal.
 */
export function parseChainage(text: string, format: EntryFormat): ParseResult {
  const compact = normalizeText(text).replace(/ /g, '');
  if (compact.lastIndexOf('+') <= 0) return parseLength(text, format);
  const station = STATION.exec(compact);
  if (!station)
    return createParseFailure('syntax', msg('Enter a chainage, such as 1234.56 or 1+234.56'));
  const [, sign, stationCount, remainder, fraction = '', suffix = ''] = station;
  return parseLength(`${sign}${stationCount}${remainder}.${fraction}${suffix}`, format);
}
