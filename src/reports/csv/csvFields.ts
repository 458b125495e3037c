import { normalizeBearing } from '@/core/angles';
import { formatLabel } from '@/core/message';
import { replaceDegreeSign } from '@/formats/csv/asciiText';
import { createNumberCell, EXPORT_DECIMALS } from '@/formats/csv/exportNumber';
import type { CsvCell } from '@/formats/csv/writeCsv';
import type { Cell, Column } from '@/model/report';
import { formatAngle, formatBearing } from '@/quantities/formatAngle';
import { formatFixed } from '@/quantities/formatNumber';
import { getDisplayUnit } from '@/quantities/formatQuantity';
import { DEGREES_PER_GON, type Units } from '@/quantities/units';

/** One CSV column that derives from a report column. */
export interface CsvField {
  name: string;
  encodeCell(cell: Cell): CsvCell;
}

const SECOND_DECIMALS = 2;

function createField(
  key: string,
  unit: string,
  encodeNumber: (value: number) => CsvCell,
): CsvField {
  const suffix = unit === '' ? '' : `_${unit.replace(/-/g, '_')}`;
  return {
    name: key.endsWith(suffix) ? key : key + suffix,
    encodeCell: (cell) => {
      if (typeof cell !== 'number') return formatLabel(cell) ?? null;
      return Number.isFinite(cell) ? encodeNumber(cell) : null;
    },
  };
}

/**
 * Decimal degrees for formulas and GIS, then the project's own notation. `ddd.mmss` is avoided: a
 * spreadsheet drops its trailing zeros and it then reads as decimal degrees.
 */
function createAngleFields(key: string, kind: 'bearing' | 'angle', units: Units): CsvField[] {
  const createDecimalField = (unit: string, unitSize: number): CsvField =>
    createField(key, unit, (degrees) => {
      const decimals = EXPORT_DECIMALS[kind];
      if (kind === 'angle') return { numeral: formatFixed(degrees / unitSize, decimals) };
      const roundedValue = Number(formatFixed(normalizeBearing(degrees) / unitSize, decimals));
      return { numeral: formatFixed(roundedValue % Math.round(360 / unitSize), decimals) };
    });
  const { angleFormat } = units;
  const degreeField = createDecimalField('deg', 1);
  if (angleFormat === 'decimal') return [degreeField];
  if (angleFormat === 'gon') return [degreeField, createDecimalField('gon', DEGREES_PER_GON)];
  const formatText = kind === 'bearing' ? formatBearing : formatAngle;
  const textField = createField(key, kind === 'bearing' ? angleFormat : 'dms', (degrees) =>
    replaceDegreeSign(formatText(degrees, angleFormat, SECOND_DECIMALS)),
  );
  return [degreeField, textField];
}

export function createCsvFields({ key, kind }: Column, units: Units): CsvField[] {
  if (kind === 'text') return [createField(key, '', (value) => ({ numeral: String(value) }))];
  if (kind === 'bearing' || kind === 'angle') return createAngleFields(key, kind, units);
  const { code } = getDisplayUnit(kind, units);
  return [createField(key, code, (value) => createNumberCell(value, kind, units))];
}
