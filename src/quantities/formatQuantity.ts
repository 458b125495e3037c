import { renderText, type RichText } from '@/core/message';
import type { Quantity, QuantityKind } from '@/core/quantity';

import { formatAngle, formatBearing } from './formatAngle';
import { formatChainage, formatFeetAndInches, formatFixed } from './formatNumber';
import {
  DEGREES_PER_GON,
  type DisplayFormat,
  getAcreArea,
  getFootLength,
  LENGTH_UNIT_SYMBOLS,
  METRES_PER_UNIT,
  SQUARE_METRES_PER_HECTARE,
  type Units,
} from './units';

export interface DisplayUnit {
  /** Base units (metres, square metres, cubic metres or degrees) in one display unit. */
  size: number;
  /** Shown after the value; empty when the formatted value carries its own symbols. */
  symbol: string;
  /** ASCII name for file headers; empty for a pure number. */
  code: string;
}

export function getDisplayUnit(kind: QuantityKind, units: Units): DisplayUnit {
  const { lengthUnit } = units;
  const size = METRES_PER_UNIT[lengthUnit];
  const symbol = LENGTH_UNIT_SYMBOLS[lengthUnit];
  const footLength = getFootLength(lengthUnit);
  switch (kind) {
    case 'easting':
    case 'northing':
    case 'length':
    case 'smallLength':
    case 'chainage':
      return { size, symbol, code: lengthUnit };
    case 'area':
      return { size: size ** 2, symbol: `${symbol}²`, code: `${lengthUnit}2` };
    case 'landArea':
      return units.landAreaUnit === 'ha'
        ? { size: SQUARE_METRES_PER_HECTARE, symbol: 'ha', code: 'ha' }
        : { size: getAcreArea(lengthUnit), symbol: 'acres', code: 'acres' };
    case 'volume':
      return units.volumeUnit === 'm3'
        ? { size: 1, symbol: 'm³', code: 'm3' }
        : { size: (3 * footLength) ** 3, symbol: 'yd³', code: 'yd3' };
    case 'smallAngle':
      return units.angleFormat === 'gon'
        ? { size: DEGREES_PER_GON / 1000, symbol: 'mgon', code: 'mgon' }
        : { size: 1 / 3600, symbol: '"', code: 'arcsec' };
    case 'bearing':
    case 'angle':
    case 'degrees':
      return { size: 1, symbol: '', code: 'deg' };
    case 'percent':
      return { size: 1, symbol: '%', code: 'percent' };
    default:
      return { size: 1, symbol: '', code: '' };
  }
}

function isShownInInches(kind: QuantityKind, { lengthUnit, footFormat }: Units): boolean {
  return footFormat === 'inches' && kind === 'length' && lengthUnit !== 'm';
}

/** The symbol that follows the text of `formatValue`. */
export function getValueSymbol(kind: QuantityKind, units: Units): string {
  return isShownInInches(kind, units) ? '' : getDisplayUnit(kind, units).symbol;
}

/** Formats a value for display, without the symbol of `getValueSymbol`. */
export function formatValue({ kind, value }: Quantity, format: DisplayFormat): string {
  const displayValue = value / getDisplayUnit(kind, format).size;
  // 2, 3 and 4 decimals give eighths, sixteenths and thirty-seconds.
  if (isShownInInches(kind, format))
    return formatFeetAndInches(displayValue, 2 ** (format.decimals + 1));
  switch (kind) {
    case 'bearing':
      return formatBearing(value, format.angleFormat);
    case 'angle':
      return formatAngle(value, format.angleFormat);
    case 'smallAngle':
      return formatFixed(displayValue, 1);
    case 'smallLength':
      return formatFixed(displayValue, Math.max(format.decimals, 4));
    case 'degrees':
      return `${formatFixed(value, 8)}°`;
    case 'chainage':
      return formatChainage(displayValue, format.chainageFormat, format.decimals);
    case 'ratio':
      return `1:${formatFixed(value, 0)}`;
    case 'factor':
      return formatFixed(value, 8);
    case 'count':
      return formatFixed(value, 0);
    case 'percent':
    case 'number':
      return formatFixed(value, 3);
    case 'landArea':
      // Plats state acres to 4 decimals whatever the precision of their lengths.
      return formatFixed(displayValue, format.landAreaUnit === 'acre' ? 4 : format.decimals);
    default:
      return formatFixed(displayValue, format.decimals);
  }
}

/** In degrees. A larger misclosure or residual is hard to read in seconds. */
const MAX_SMALL_ANGLE = 5 / 60;

/** The kind in which a value that carries its own unit is shown. */
export function getDisplayKind({ kind, value }: Quantity): QuantityKind {
  return kind === 'smallAngle' && Math.abs(value) > MAX_SMALL_ANGLE ? 'angle' : kind;
}

/** Formats a value for display with its unit. */
export function formatQuantity(quantity: Quantity, format: DisplayFormat): string {
  const kind = getDisplayKind(quantity);
  const symbol = getValueSymbol(kind, format);
  return (
    formatValue({ kind, value: quantity.value }, format) +
    (/^[a-z]/i.test(symbol) ? ` ${symbol}` : symbol)
  );
}

export function formatRichText(text: RichText, format: DisplayFormat): string {
  return renderText(text, (quantity) => formatQuantity(quantity, format));
}
