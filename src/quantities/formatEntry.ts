import { formatLabel, type Label, msg } from '@/core/message';

import { formatAngle, formatBearing } from './formatAngle';
import { formatTrimmed } from './formatNumber';
import type { EntryKind } from './parseEntry';
import { type AngleFormat, type EntryFormat, LENGTH_UNIT_SYMBOLS, METRES_PER_UNIT } from './units';

const ANGLE_ENTRY_UNITS: Record<AngleFormat, Label> = {
  dms: 'ddd.mmss',
  quadrant: 'dd.mmss',
  decimal: msg('degrees'),
  gon: 'gon',
};

/** Formats an angle to 0.0001" or 8 decimals, without the trailing zeros of its fraction. */
function formatPreciseAngle(value: number, kind: 'bearing' | 'angle', format: AngleFormat): string {
  const text = (kind === 'bearing' ? formatBearing : formatAngle)(value, format, 4);
  return text.replace(/\.0+(?!\d)|(\.\d*[1-9])0+(?!\d)/, '$1');
}

/** The unit or notation in which a field reads a bare number. */
export function getEntryUnit(kind: EntryKind, format: EntryFormat): string {
  switch (kind) {
    case 'bearing':
    case 'angle':
      return formatLabel(ANGLE_ENTRY_UNITS[format.angleFormat]);
    case 'latitude':
    case 'longitude':
      return formatLabel(ANGLE_ENTRY_UNITS.decimal);
    case 'length':
    case 'chainage':
      return LENGTH_UNIT_SYMBOLS[format.lengthUnit];
    case 'area':
      return `${LENGTH_UNIT_SYMBOLS[format.lengthUnit]}²`;
    case 'percent':
      return '%';
    case 'number':
      return '';
  }
}

/** Editable text that `parseEntry` reads back as `value`, to 0.0001" or 1e-6 of the unit. */
export function formatEntry(value: number, kind: EntryKind, format: EntryFormat): string {
  const unitLength = METRES_PER_UNIT[format.lengthUnit];
  switch (kind) {
    case 'bearing':
    case 'angle':
      return formatPreciseAngle(value, kind, format.angleFormat)
        .replace(/°(\d\d)'(\d\d)\.?(\d*)"/, '.$1$2$3')
        .replace(/°| gon/, '');
    case 'length':
    case 'chainage':
      return formatTrimmed(value / unitLength, 6);
    case 'area':
      return formatTrimmed(value / unitLength ** 2, 6);
    default:
      // A double holds 15 significant digits.
      return formatTrimmed(value, Math.abs(value) < 1e4 ? 10 : 6);
  }
}

/** States a parsed value with explicit symbols, to show the user how their text was read. */
export function describeEntry(value: number, kind: EntryKind, format: EntryFormat): string {
  if (kind === 'bearing' || kind === 'angle') {
    return formatPreciseAngle(value, kind, format.angleFormat);
  }
  if (kind === 'latitude' || kind === 'longitude') {
    const hemisphere = (kind === 'latitude' ? 'NS' : 'EW')[value < 0 ? 1 : 0];
    return `${formatPreciseAngle(Math.abs(value), 'angle', 'dms')} ${hemisphere}`;
  }
  return `${formatEntry(value, kind, format)} ${getEntryUnit(kind, format)}`.trim();
}
