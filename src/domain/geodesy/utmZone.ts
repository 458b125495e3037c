import { normalizeSignedAngle } from '@/core/angles';
import { t } from '@/core/message';
import type { UtmZone } from '@/model/georeference';

import type { GeographicPosition } from './projectGrid';

const UTM_ZONE_COUNT = 60;

const ZONE_WIDTH_DEGREES = 6;
/** How far outside its zone a project's grid is used without a warning. */
const MAX_ZONE_OVERRUN_DEGREES = 3;

/** UTM covers 80°S to 84°N, inclusive. */
export function isInUtmRange(latitude: number): boolean {
  return latitude >= -80 && latitude <= 84;
}

export function getCentralMeridian(zoneNumber: number): number {
  return zoneNumber * ZONE_WIDTH_DEGREES - 183;
}

function findZoneNumber(latitude: number, longitude: number): number {
  const isSouthWestNorway = latitude >= 56 && latitude < 64 && longitude >= 3 && longitude < 12;
  if (isSouthWestNorway) return 32;
  const isSvalbard = latitude >= 72 && longitude >= 0 && longitude < 42;
  if (isSvalbard) return 31 + 2 * Math.floor((longitude + 3) / 12);
  return (Math.floor((longitude + 180) / ZONE_WIDTH_DEGREES) % UTM_ZONE_COUNT) + 1;
}

/** The standard zone of a position; null outside the UTM range. Longitude 180 is in zone 1. */
export function findUtmZone({ latitude, longitude }: GeographicPosition): UtmZone | null {
  if (!isInUtmRange(latitude) || !Number.isFinite(longitude)) return null;
  return {
    number: findZoneNumber(latitude, normalizeSignedAngle(longitude)),
    hemisphere: latitude < 0 ? 'S' : 'N',
  };
}

/** Whether `position` is more than 3° of longitude outside `zone`. */
export function isFarOutsideZone(zone: UtmZone, position: GeographicPosition): boolean {
  const offset = normalizeSignedAngle(position.longitude - getCentralMeridian(zone.number));
  if (Math.abs(offset) <= ZONE_WIDTH_DEGREES / 2 + MAX_ZONE_OVERRUN_DEGREES) return false;
  // The zones of Norway and Svalbard are wider than 6°.
  const nearerLongitude = position.longitude - Math.sign(offset) * MAX_ZONE_OVERRUN_DEGREES;
  return findZoneNumber(position.latitude, normalizeSignedAngle(nearerLongitude)) !== zone.number;
}

/** For example `56S`. The letter is the hemisphere, not a latitude band. */
export function formatUtmZone(zone: UtmZone): string {
  return `${zone.number}${zone.hemisphere}`;
}

/** The inverse of `formatUtmZone`; null for any other text. */
export function parseUtmZone(text: string): UtmZone | null {
  const match = /^(\d{1,2})\s*([NS])$/.exec(text.trim().toUpperCase());
  const number = Number(match?.[1]);
  if (!match || number < 1 || number > UTM_ZONE_COUNT) return null;
  return { number, hemisphere: match[2] === 'N' ? 'N' : 'S' };
}

/** The EPSG code of WGS 84 / UTM in `zone`. */
export function getUtmEpsgCode(zone: UtmZone): number {
  return (zone.hemisphere === 'N' ? 32600 : 32700) + zone.number;
}

/** The inverse of `getUtmEpsgCode`; null for any other code. */
export function findUtmZoneByEpsgCode(epsgCode: number): UtmZone | null {
  const number = epsgCode % 100;
  const series = epsgCode - number;
  if (number < 1 || number > UTM_ZONE_COUNT || (series !== 32600 && series !== 32700)) return null;
  return { number, hemisphere: series === 32600 ? 'N' : 'S' };
}

/** The message for a typed zone number that does not exist; otherwise null. */
export function validateZoneNumber(number: number): string | null {
  const isValid = Number.isInteger(number) && number >= 1 && number <= UTM_ZONE_COUNT;
  return isValid
    ? null
    : t('Enter a zone from 1 to {utmZoneCount}', { utmZoneCount: UTM_ZONE_COUNT });
}
