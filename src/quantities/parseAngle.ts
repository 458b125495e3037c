import { type Label, msg } from '@/core/message';

import {
  BLANK_PARSE_FAILURE,
  createParseFailure,
  createParseSuccess,
  normalizeText,
  type ParseResult,
  scaleParseResult,
} from './parseResult';
import { type AngleFormat, DEGREES_PER_GON } from './units';

const DECIMAL = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const BARE_NUMBER = new RegExp(`^${DECIMAL}$`);
const GON_NUMBER = new RegExp(`^${DECIMAL} ?(?:g|gon|grad)$`, 'i');
/** Degrees, then optional minutes and seconds, separated by symbols, spaces, dashes or colons. */
const SEPARATED_PARTS = new RegExp(
  `^${DECIMAL}(?: ?[°d:-] ?| )(?:${DECIMAL}(?:(?: ?['m:-] ?| )(?:${DECIMAL} ?["s]?)?)?)?$`,
  'i',
);
const QUADRANT_BEARING = /^([NS])(.+)([EW])$/i;
const CARDINAL_BEARINGS = new Map([
  ['N', 0],
  ['E', 90],
  ['S', 180],
  ['W', 270],
]);

const SYNTAX_MESSAGES: Record<AngleFormat, Label> = {
  dms: msg('Enter ddd.mmss, such as 45.3015 for 45°30\'15"'),
  quadrant: msg('Enter dd.mmss, such as 45.3015 for 45°30\'15"'),
  decimal: msg('Enter degrees, such as 45.5042'),
  gon: msg('Enter gon, such as 50.5602'),
};

function combineParts(degrees: number, minutes: number, seconds: number): ParseResult {
  if (minutes >= 60) return createParseFailure('range', msg('Minutes must be below 60'));
  if (seconds >= 60) return createParseFailure('range', msg('Seconds must be below 60'));
  return createParseSuccess(degrees + minutes / 60 + seconds / 3600);
}

/** Splits `ddd.mmss` as text: in binary floating point, 20.2 has 19.999… minutes. */
export function parsePackedParts(text: string): ParseResult {
  const [degrees, fraction = ''] = text.split('.');
  const digits = fraction.padEnd(4, '0');
  const seconds = `${digits.slice(2, 4)}.${digits.slice(4)}`;
  return combineParts(Number(degrees), Number(digits.slice(0, 2)), Number(seconds));
}

function parseMagnitude(unsignedText: string, angleFormat: AngleFormat): ParseResult {
  const text = unsignedText.trim().replace(',', '.');
  if (BARE_NUMBER.test(text)) {
    if (angleFormat === 'decimal') return createParseSuccess(Number(text));
    return angleFormat === 'gon'
      ? createParseSuccess(Number(text) * DEGREES_PER_GON)
      : parsePackedParts(text);
  }
  const gon = GON_NUMBER.exec(text);
  if (gon) return createParseSuccess(Number(gon[1]) * DEGREES_PER_GON);
  const parts = SEPARATED_PARTS.exec(text)?.slice(1).filter(Boolean);
  // Only the last part can have a fraction.
  if (!parts || parts.slice(0, -1).some((part) => part.includes('.'))) {
    return createParseFailure('syntax', SYNTAX_MESSAGES[angleFormat]);
  }
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  return combineParts(degrees, minutes, seconds);
}

/**
 * Parses a signed angle of at most one full turn to degrees. `angleFormat` applies to a bare number
 * only; symbols and separators are accepted in every format.
 */
export function parseAngle(text: string, angleFormat: AngleFormat): ParseResult {
  const parseResult = parseSignedAngle(normalizeText(text), angleFormat);
  if (!parseResult.ok || Math.abs(parseResult.value) <= 360) return parseResult;
  return createParseFailure(
    'range',
    angleFormat === 'gon' ? msg('Angle must be within 400 gon') : msg('Angle must be within 360°'),
  );
}

function parseSignedAngle(normalizedText: string, angleFormat: AngleFormat): ParseResult {
  if (normalizedText === '') return BLANK_PARSE_FAILURE;
  const magnitude = parseMagnitude(normalizedText.replace(/^[+-]/, ''), angleFormat);
  return scaleParseResult(magnitude, normalizedText.startsWith('-') ? -1 : 1);
}

function parseQuadrantBearing(match: RegExpExecArray, angleFormat: AngleFormat): ParseResult {
  const angle = parseMagnitude(match[2], angleFormat);
  if (!angle.ok) return angle;
  if (angle.value > 90)
    return createParseFailure('range', msg('A quadrant bearing must be 90° or less'));
  const isNorth = match[1].toUpperCase() === 'N';
  const isEast = match[3].toUpperCase() === 'E';
  if (isNorth) return createParseSuccess(isEast ? angle.value : (360 - angle.value) % 360);
  return createParseSuccess(isEast ? 180 - angle.value : 180 + angle.value);
}

/** Parses a whole-circle or quadrant bearing to degrees in [0, 360). */
export function parseBearing(text: string, angleFormat: AngleFormat): ParseResult {
  const normalizedText = normalizeText(text);
  const cardinalBearing = CARDINAL_BEARINGS.get(normalizedText.toUpperCase());
  if (cardinalBearing !== undefined) return createParseSuccess(cardinalBearing);
  const quadrant = QUADRANT_BEARING.exec(normalizedText);
  if (quadrant) return parseQuadrantBearing(quadrant, angleFormat);
  if (/^[NS]/i.test(normalizedText))
    return createParseFailure('syntax', msg('End a quadrant bearing with E or W'));
  const parseResult = parseSignedAngle(normalizedText, angleFormat);
  if (!parseResult.ok || (parseResult.value >= 0 && parseResult.value < 360)) return parseResult;
  const message =
    angleFormat === 'gon'
      ? msg('Bearing must be from 0 to below 400 gon')
      : msg('Bearing must be from 0° to below 360°');
  return createParseFailure('range', message);
}

const GEOGRAPHIC_AXES = {
  latitude: { label: msg('Latitude'), limit: 90, letter: /^[NS]|[NS]$/i },
  longitude: { label: msg('Longitude'), limit: 180, letter: /^[EW]|[EW]$/i },
};

/** Parses a latitude or longitude with a sign or a hemisphere letter. A bare number is decimal. */
export function parseGeographicAngle(text: string, axis: 'latitude' | 'longitude'): ParseResult {
  const { label, limit, letter } = GEOGRAPHIC_AXES[axis];
  // In `33d52m08s` the final letter is the seconds symbol, not a hemisphere.
  const normalizedText = normalizeText(text).replace(/(m ?[\d.,]+)s$/, '$1');
  const hemisphere = letter.exec(normalizedText)?.[0];
  const parseResult = hemisphere
    ? scaleParseResult(
        parseMagnitude(normalizedText.replace(letter, ''), 'decimal'),
        /[SW]/i.test(hemisphere) ? -1 : 1,
      )
    : parseSignedAngle(normalizedText, 'decimal');
  if (!parseResult.ok || Math.abs(parseResult.value) <= limit) return parseResult;
  return createParseFailure('range', msg('{label} must be within ±{limit}°', { label, limit }));
}
