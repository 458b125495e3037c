import { msg } from '@/core/message';

import { ImportError } from '../import/fileContents';
import { hasCoordinates, inferDecimalSeparator, isMarkedAngle } from './cellValues';
import { isHeaderRow } from './headerNames';
import { assignPair, canHoldDegrees, inferColumnsFromValues, matchHeader } from './inferColumns';
import type { TableRow } from './splitRows';
import type { Delimiter, TableLayout, TableOptions } from './tableLayout';

export interface TableStructure {
  layout: TableLayout;
  /** The index of the header in the rows; -1 when there is none. */
  headerIndex: number;
  /** The number of cells in the header, or else in a typical row. */
  columnCount: number;
  /** Rows with coordinates, from the whole length of the file. */
  sample: string[][];
}

const MAX_TITLE_ROW_COUNT = 100;
const SAMPLE_SIZE = 200;
const SHOWN_ROW_COUNT = 3;

function findColumns(
  header: string[] | null,
  sample: string[][],
  options: TableOptions,
): Pick<TableLayout, 'columns' | 'unlabelledPair'> {
  const inference = options.columns
    ? { columns: options.columns, pairIndices: options.pairIndices, isUncertain: false }
    : header
      ? matchHeader(header, sample)
      : inferColumnsFromValues(sample);
  const { columns, pairIndices: indices, isUncertain } = inference;
  if (!indices) return { columns, unlabelledPair: null };
  const canBeDegrees = canHoldDegrees(sample, indices);
  const rememberedOrder = canBeDegrees || isUncertain ? null : options.rememberedOrder;
  const order = options.coordinateOrder ?? rememberedOrder ?? null;
  const firstText = sample[0][indices[0]] ?? '';
  const angleOrder = /[EW]/.test(firstText) ? 'lonLat' : 'latLon';
  return {
    columns: assignPair(columns, indices, order ?? (isMarkedAngle(firstText) ? angleOrder : 'en')),
    unlabelledPair: { indices, order, canBeDegrees },
  };
}

export function inferLayout(
  rows: readonly TableRow[],
  delimiter: Delimiter,
  options: TableOptions,
): TableStructure {
  const isHeaderAt = (index: number): boolean => isHeaderRow(rows[index]?.cells ?? []);
  // A title can itself name the columns, as in "Points: E N Z".
  const headerIndex = rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .findIndex((_, index) => isHeaderAt(index) && !isHeaderAt(index + 1));
  let header: string[] | null = rows[headerIndex]?.cells ?? null;
  const stride = Math.ceil(rows.length / SAMPLE_SIZE);
  const sample = rows
    .filter((_, index) => index > headerIndex && (index < SAMPLE_SIZE || index % stride === 0))
    .map(({ cells }) => cells)
    .filter((cells) => header !== null || hasCoordinates(cells));
  if (sample.length === 0) throw new ImportError(msg('The file has no rows with coordinates'));

  const widths = sample.map((cells) => cells.length).sort((first, second) => first - second);
  // Spaces also split a header such as "Point ID", whose words then miss their columns.
  if (delimiter === ' ' && header && header.length > widths[widths.length - 1]) header = null;
  const { columns, unlabelledPair } = findColumns(header, sample, options);
  const { easting, northing, height, latitude, longitude } = columns;
  const { separator, ambiguousNumber } = inferDecimalSeparator(
    [easting, northing, height, latitude, longitude].flatMap((index) =>
      index === undefined ? [] : sample.map((cells) => cells[index] ?? ''),
    ),
  );
  const sampleRows = sample.slice(0, SHOWN_ROW_COUNT);
  return {
    layout: {
      delimiter,
      decimalSeparator: options.decimalSeparator ?? separator,
      header,
      sampleRows,
      columns,
      unlabelledPair,
      ambiguousNumber,
    },
    headerIndex,
    columnCount: header?.length ?? widths[Math.floor((widths.length - 1) / 2)],
    sample,
  };
}
