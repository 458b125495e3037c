import { computeSinCos, normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { type Message, msg } from '@/core/message';
import type { SightReadings } from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import { parsePackedParts } from '@/quantities/parseAngle';
import { DEGREES_PER_GON } from '@/quantities/units';

import { isCoordinate } from '../import/limits';

export type AngleUnit = 'dms' | 'decimal' | 'gon' | 'mil';

const DEGREES_PER_UNIT = { decimal: 1, gon: DEGREES_PER_GON, mil: 360 / 6400 };

/** Leaves one record out. `reason` is for the user. */
export class RecordError extends Error {
  constructor(readonly reason: Message) {
    super(`The record cannot be read: ${reason.id}`);
  }
}

export function requireField<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new RecordError(msg('A value is missing'));
  return value;
}

export function insertDecimalPoint(digits: string, decimals: number): string {
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Null for a missing or blank field. */
export function parseNumberField(text: string | undefined): number | null {
  if (!text?.trim()) return null;
  const value = Number(text);
  if (isCoordinate(value)) return value;
  throw new RecordError(msg('"{text}" is not a number', { text: text.trim() }));
}

/** Signed degrees; null for a missing or blank field. */
export function parseAngleField(text: string | undefined, unit: AngleUnit): number | null {
  const value = parseNumberField(text);
  if (value === null) return null;
  let degrees = NaN;
  if (unit === 'dms') {
    const result = parsePackedParts(Math.abs(value).toFixed(9));
    if (result.ok) degrees = value < 0 ? -result.value : result.value;
  } else {
    degrees = value * DEGREES_PER_UNIT[unit];
  }
  if (Math.abs(degrees) <= 360) return degrees;
  throw new RecordError(msg('"{text}" is not a valid angle', { text: String(text).trim() }));
}

/** `elevationAngle` is from the horizontal: signed, or from 0 to 360. */
export function convertToZenith(elevationAngle: number | null): number | null {
  return elevationAngle === null ? null : normalizeBearing(90 - elevationAngle);
}

/** The readings of a sight that was recorded as a horizontal distance. `rise` is from the instrument's axis to the prism. */
export function convertHorizontalSight(
  direction: number,
  horizontalDistance: number | null,
  { zenith = null, rise = null }: { zenith?: number | null; rise?: number | null },
): SightReadings {
  if (!horizontalDistance) return { direction, zenith, distance: null };
  const angle =
    zenith ?? (rise === null ? null : Math.atan2(horizontalDistance, rise) / RADIANS_PER_DEGREE);
  const sine = angle === null ? 1 : Math.abs(computeSinCos(angle).sin);
  return { direction, zenith: angle, distance: horizontalDistance / sine };
}

/** Null when both plan coordinates are missing. Throws `RecordError` when only one is. */
export function createPosition(
  e: number | null,
  n: number | null,
  z: number | null,
): SpatialPoint | null {
  return e === null && n === null ? null : { e: requireField(e), n: requireField(n), z };
}
