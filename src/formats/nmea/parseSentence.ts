import { type Accuracy, addInQuadrature } from '@/domain/geodesy/coordinateAccuracy';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { type FixType, type GnssSolution } from '@/model/observation';

/** A GGA position, in degrees and metres. */
export interface NmeaPosition extends GeographicPosition, Omit<GnssSolution, 'pdop'> {
  /** Milliseconds since midnight UTC. */
  timeOfDay: number;
  /** Above the receiver's geoid. */
  altitude: number | null;
  /** Of the receiver's geoid above the ellipsoid. */
  geoidSeparation: number | null;
  /** The standard deviations that the sentence's count of decimals alone causes. */
  roundingError: Record<keyof Accuracy, number>;
}

export type NmeaSentence =
  | { type: 'GGA'; position: NmeaPosition | null }
  | { type: 'GST'; timeOfDay: number; accuracy: Accuracy }
  | { type: 'GSA'; satelliteCount: number; pdop: number | null };

/** By GGA quality. 0 is no fix, and 6 to 8 (dead reckoning, manual, simulator) are no measurements. */
const FIX_TYPES_BY_QUALITY = new Map<string, FixType>([
  ['1', 'single'],
  ['2', 'differential'],
  ['3', 'single'],
  ['4', 'fixed'],
  ['5', 'float'],
  ['9', 'differential'],
]);

const METRES_PER_MINUTE = 1852;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const TIME_PATTERN = /^([01]\d|2[0-3])([0-5]\d)([0-6]\d(?:\.\d*)?)$/;
const LATITUDE_PATTERN = /^(\d{1,2})([0-5]\d\.\d+),([NS])$/;
const LONGITUDE_PATTERN = /^(\d{1,3})([0-5]\d\.\d+),([EW])$/;
/** With the address. An 8-bit checksum passes 1 in 256 damaged sentences, so the structure is tested too. */
const GGA_FIELD_COUNT = 15;
const GST_FIELD_COUNT = 9;

function parseDecimal(text = ''): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text) : null;
}

/** Receivers write 0 for an estimate that they do not have. */
function parseEstimate(text: string): number | null {
  const value = parseDecimal(text);
  return value !== null && value > 0 ? value : null;
}

function parseTimeOfDay(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  return (
    match && Math.round((Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])) * 1000)
  );
}

function parseCoordinate(text: string, pattern: RegExp, maxDegrees: number): number | null {
  const match = pattern.exec(text);
  if (!match) return null;
  const degrees = Number(match[1]) + Number(match[2]) / 60;
  if (degrees > maxDegrees) return null;
  return match[3] === 'S' || match[3] === 'W' ? -degrees : degrees;
}

/** The standard deviation of a uniform error over one unit of the last digit. */
function computeRoundingError(text: string): number {
  return 10 ** -(text.split('.')[1]?.length ?? 0) / Math.sqrt(12);
}

function parsePosition(fields: string[]): NmeaPosition | null {
  const fixType = FIX_TYPES_BY_QUALITY.get(fields[6]);
  const timeOfDay = parseTimeOfDay(fields[1]);
  const latitude = parseCoordinate(`${fields[2]},${fields[3]}`, LATITUDE_PATTERN, 90);
  const longitude = parseCoordinate(`${fields[4]},${fields[5]}`, LONGITUDE_PATTERN, 180);
  if (!fixType || timeOfDay === null || latitude === null || longitude === null) return null;
  return {
    timeOfDay,
    latitude,
    longitude,
    fixType,
    satelliteCount: parseDecimal(fields[7]),
    altitude: fields[10] === 'M' ? parseDecimal(fields[9]) : null,
    geoidSeparation: fields[12] === 'M' ? parseDecimal(fields[11]) : null,
    correctionAge: fixType === 'single' ? null : parseDecimal(fields[13]),
    roundingError: {
      horizontal: Math.SQRT2 * METRES_PER_MINUTE * computeRoundingError(fields[2]),
      vertical: computeRoundingError(fields[9]),
    },
  };
}

/** `sentence` has no `$` or checksum, and any talker. Null for another type or a malformed sentence. */
export function parseSentence(sentence: string): NmeaSentence | null {
  const type = sentence.slice(2, 5);
  if (type !== 'GGA' && type !== 'GST' && type !== 'GSA') return null;
  const fields = sentence.split(',');
  if (type === 'GSA') {
    return {
      type,
      satelliteCount: fields.slice(3, 15).filter(Boolean).length,
      pdop: parseEstimate(fields[15]),
    };
  }
  if (type === 'GGA')
    return fields.length === GGA_FIELD_COUNT ? { type, position: parsePosition(fields) } : null;
  const timeOfDay = parseTimeOfDay(fields[1]);
  if (timeOfDay === null || fields.length !== GST_FIELD_COUNT) return null;
  const horizontal = addInQuadrature(parseEstimate(fields[6]), parseEstimate(fields[7]));
  return { type, timeOfDay, accuracy: { horizontal, vertical: parseEstimate(fields[8]) } };
}
