import { normalizeBearing } from '@/core/angles';

import { formatFixed } from './formatNumber';
import { type AngleFormat, DEGREES_PER_GON } from './units';

/** Decimal degrees and gon show 4 decimals, about a third of an arc second. */
const BASE_DECIMALS = 4;

/** The number of display increments in one degree. */
function getIncrementsPerDegree(angleFormat: AngleFormat, extraDecimals: number): number {
  if (angleFormat === 'decimal') return 10 ** (BASE_DECIMALS + extraDecimals);
  if (angleFormat === 'gon') return 10 ** (BASE_DECIMALS + extraDecimals) / DEGREES_PER_GON;
  return 3600 * 10 ** extraDecimals;
}

/** Rounds before splitting, so that minutes and seconds never show 60. */
function formatSexagesimal(degrees: number, secondDecimals: number): string {
  const incrementsPerSecond = 10 ** secondDecimals;
  const incrementsPerMinute = 60 * incrementsPerSecond;
  const incrementCount = Math.round(Math.abs(degrees) * 3600 * incrementsPerSecond);
  const minuteCount = Math.floor(incrementCount / incrementsPerMinute);
  const seconds = (incrementCount % incrementsPerMinute) / incrementsPerSecond;
  const sign = degrees < 0 && incrementCount > 0 ? '-' : '';
  const minutesText = String(minuteCount % 60).padStart(2, '0');
  const secondsText = (seconds < 10 ? '0' : '') + seconds.toFixed(secondDecimals);
  return `${sign}${Math.floor(minuteCount / 60)}°${minutesText}'${secondsText}"`;
}

/** Formats a signed angle with its symbols, to 1" or 4 decimals plus `extraDecimals`. */
export function formatAngle(degrees: number, angleFormat: AngleFormat, extraDecimals = 0): string {
  const decimals = BASE_DECIMALS + extraDecimals;
  if (angleFormat === 'decimal') return `${formatFixed(degrees, decimals)}°`;
  if (angleFormat === 'gon') return `${formatFixed(degrees / DEGREES_PER_GON, decimals)} gon`;
  return formatSexagesimal(degrees, extraDecimals);
}

/** Formats a direction. A value that rounds to a full turn shows as 0. */
export function formatBearing(
  degrees: number,
  angleFormat: AngleFormat,
  extraDecimals = 0,
): string {
  const incrementsPerDegree = getIncrementsPerDegree(angleFormat, extraDecimals);
  const incrementCount = Math.round(normalizeBearing(degrees) * incrementsPerDegree);
  const bearing = (incrementCount % Math.round(360 * incrementsPerDegree)) / incrementsPerDegree;
  if (angleFormat !== 'quadrant') return formatAngle(bearing, angleFormat, extraDecimals);
  const isNorth = bearing <= 90 || bearing >= 270;
  const angle = isNorth ? Math.min(bearing, 360 - bearing) : Math.abs(bearing - 180);
  const angleText = formatSexagesimal(angle, extraDecimals);
  return `${isNorth ? 'N' : 'S'}${angleText}${bearing <= 180 ? 'E' : 'W'}`;
}
