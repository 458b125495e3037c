import type { QuantityKind } from '@/core/quantity';
import { formatFixed } from '@/quantities/formatNumber';
import { getDisplayUnit } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

import type { CsvNumber } from './writeCsv';

/** Decimal places in exported files, which ignore the display setting. */
export const EXPORT_DECIMALS: Record<QuantityKind, number> = {
  easting: 4,
  northing: 4,
  length: 4,
  smallLength: 4,
  chainage: 4,
  area: 4,
  landArea: 6,
  volume: 4,
  bearing: 10,
  angle: 10,
  smallAngle: 2,
  degrees: 10,
  ratio: 0,
  percent: 4,
  factor: 10,
  count: 0,
  number: 6,
};

/** Converts `value` from base units to `units`, as a plain number. Angles are decimal degrees. */
export function formatExportNumber(value: number, kind: QuantityKind, units: Units): string {
  return formatFixed(value / getDisplayUnit(kind, units).size, EXPORT_DECIMALS[kind]);
}

/** A numeric cell, which is empty when `value` is null or not finite. */
export function createNumberCell(
  value: number | null,
  kind: QuantityKind,
  units: Units,
): CsvNumber | null {
  if (value === null || !Number.isFinite(value)) return null;
  return { numeral: formatExportNumber(value, kind, units) };
}
