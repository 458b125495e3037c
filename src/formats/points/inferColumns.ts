import {
  isIntegerCell,
  isMarkedAngle,
  isMissingValue,
  isNumericCell,
  parseCellAngle,
} from './cellValues';
import { type HeaderRole, parseHeaderCell } from './headerNames';
import type { ColumnMap, ColumnRole, CoordinateOrder } from './tableLayout';

type Rows = readonly (readonly string[])[];

export interface ColumnInference {
  /** Without the columns of `pairIndices`. */
  columns: ColumnMap;
  /** Two coordinate columns that the file does not identify, from left to right. */
  pairIndices: [number, number] | null;
  /** The first column could be either a name or a coordinate. */
  isUncertain: boolean;
}

const PAIR_ROLES: Record<CoordinateOrder, [ColumnRole, ColumnRole]> = {
  en: ['easting', 'northing'],
  ne: ['northing', 'easting'],
  latLon: ['latitude', 'longitude'],
  lonLat: ['longitude', 'latitude'],
};

export function assignPair(
  columns: ColumnMap,
  [firstIndex, secondIndex]: [number, number],
  order: CoordinateOrder,
): ColumnMap {
  const [firstRole, secondRole] = PAIR_ROLES[order];
  return { ...columns, [firstRole]: firstIndex, [secondRole]: secondIndex };
}

/** Whether the values at `indices` are within ±180 and are precise enough to be degrees. */
export function canHoldDegrees(rows: Rows, indices: readonly number[]): boolean {
  const texts = rows
    .flatMap((cells) => indices.map((index) => cells[index] ?? ''))
    .filter(isNumericCell);
  return (
    texts.every((text) => isMarkedAngle(text) || parseCellAngle(text, 'longitude') !== null) &&
    texts.some((text) => isMarkedAngle(text) || /[.,]\d{4}/.test(text))
  );
}

/** A column that is empty in `rows` gives way to another of the same meaning. */
export function matchHeader(header: readonly string[], rows: Rows): ColumnInference {
  const hasValues = (index: number | undefined): boolean =>
    index !== undefined && rows.some((cells) => /[^0.,]/.test(cells[index] ?? ''));
  const matches = header
    .flatMap((text, index) => {
      const cell = parseHeaderCell(text);
      return cell ? [{ ...cell, index, isEmpty: !hasValues(index) }] : [];
    })
    .sort((a, b) => Number(a.isEmpty) - Number(b.isEmpty) || a.rank - b.rank || a.index - b.index);
  // A leading N is the point's number when it has no E, or when another column is the northing.
  const countMatches = (meaning: HeaderRole): number =>
    matches.filter((match) => match.meaning === meaning).length;
  const isNumberFirst =
    /^n$/i.test(header[0]) && (countMatches('northing') > 1 || countMatches('easting') === 0);

  const indices: Partial<Record<HeaderRole, number>> = {};
  for (const { meaning, index } of matches) {
    indices[isNumberFirst && index === 0 ? 'name' : meaning] ??= index;
  }
  const { x, y, seaLevelHeight, ellipsoidalHeight, ...columns } = indices;
  const heights = [columns.height, seaLevelHeight, ellipsoidalHeight];
  columns.height = heights.find(hasValues) ?? heights.find((index) => index !== undefined);
  if (!matches.some(({ index }) => index === 0)) columns.name ??= 0;

  const isGridLabelled = columns.easting !== undefined && columns.northing !== undefined;
  if (!isGridLabelled) columns.easting = columns.northing = undefined;
  if (columns.latitude === undefined || columns.longitude === undefined) {
    columns.latitude = columns.longitude = undefined;
  }
  // GIS programs repeat the longitude and latitude as X and Y.
  const hasPair =
    !isGridLabelled &&
    x !== undefined &&
    y !== undefined &&
    !(columns.latitude !== undefined && canHoldDegrees(rows, [x, y]));
  return {
    columns,
    pairIndices: hasPair ? [Math.min(x, y), Math.max(x, y)] : null,
    isUncertain: false,
  };
}

const MAX_GUESSED_COLUMN_COUNT = 12;

type ColumnType = 'empty' | 'text' | 'integer' | 'decimal';

function classifyColumn(rows: Rows, index: number): ColumnType {
  const texts = rows.map((cells) => cells[index] ?? '').filter((text) => !isMissingValue(text));
  const numbers = texts.filter(isNumericCell);
  if (texts.length === 0) return 'empty';
  // One name such as `BS` or `12.1` among numbered points does not change the first column's type.
  if (numbers.length * 2 < texts.length + (index === 0 ? 1 : 0)) return 'text';
  const decimalCount = numbers.filter((text) => !isIntegerCell(text)).length;
  return decimalCount > (index === 0 ? numbers.length / 4 : 0) ? 'decimal' : 'integer';
}

/** Finds [name] [code] coordinate coordinate [height] [code] in a file with no known header. */
export function inferColumnsFromValues(rows: Rows): ColumnInference {
  const types = Array.from({ length: MAX_GUESSED_COLUMN_COUNT }, (_, index) =>
    classifyColumn(rows, index),
  );
  const isNumeric = (index: number): boolean => ['integer', 'decimal'].includes(types[index]);
  const areDecimal = (start: number): boolean =>
    types.slice(start, start + 3).every((type) => type === 'decimal');

  const hasName =
    !isNumeric(0) || (types[0] === 'integer' ? isNumeric(2) || !isNumeric(1) : areDecimal(1));
  const hasNumericCode = hasName && types[1] === 'integer' && areDecimal(2);
  const minIndex = Number(hasName) + Number(hasNumericCode);
  const first = types.findIndex(
    (_, index) => index >= minIndex && isNumeric(index) && isNumeric(index + 1),
  );
  if (first < 0) return { columns: {}, pairIndices: null, isUncertain: true };

  const hasHeight = types[first + 2] !== 'text';
  const codeIndex = first > 1 && types[1] !== 'empty' ? 1 : first + 2 + Number(hasHeight);
  return {
    columns: {
      name: hasName ? 0 : undefined,
      height: hasHeight ? first + 2 : undefined,
      code: codeIndex,
    },
    pairIndices: [first, first + 1],
    isUncertain:
      hasNumericCode ||
      (hasName && types[0] === 'decimal') ||
      (types[0] === 'integer' && types[1] === 'integer' && !isNumeric(3)),
  };
}
