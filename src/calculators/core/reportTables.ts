import { completeJob, type Job } from '@/core/job';
import { type Label, msg } from '@/core/message';
import { repeatInSlices } from '@/core/slices';
import { type PlanePoint, type Vertex } from '@/model/geometry';
import type { Cell, Column, ReportTable } from '@/model/report';

export type RowColumn<Row> = [
  key: string,
  label: Label,
  kind: Column['kind'],
  getCell: (row: Row, index: number) => Cell | undefined,
];

export const NAME_COLUMN: RowColumn<{ name: string }> = [
  'point',
  msg('Point'),
  'text',
  (row) => row.name,
];

export const COORDINATE_COLUMNS: RowColumn<PlanePoint>[] = [
  ['easting', msg('E'), 'easting', (row) => row.e],
  ['northing', msg('N'), 'northing', (row) => row.n],
];

export const POSITION_COLUMNS: RowColumn<Vertex>[] = [
  ...COORDINATE_COLUMNS,
  ['elevation', msg('Elevation'), 'length', (row) => row.z],
];

/** An easting and a northing column, with the keys `<key>_e` and `<key>_n`. */
export function createPointColumns<Row>(
  key: string,
  [eastingLabel, northingLabel]: [Label, Label],
  getPoint: (row: Row, index: number) => PlanePoint | null | undefined,
): RowColumn<Row>[] {
  return [
    [`${key}_e`, eastingLabel, 'easting', (row, index) => getPoint(row, index)?.e],
    [`${key}_n`, northingLabel, 'northing', (row, index) => getPoint(row, index)?.n],
  ];
}

/** A column that appears only when grid and ground distances differ. */
export function createGridDistanceColumn(scaleFactor: number): RowColumn<{ gridDistance: number }> {
  return [
    'grid_distance',
    msg('Grid distance'),
    'length',
    (row) => (scaleFactor === 1 ? null : row.gridDistance),
  ];
}

/** A cut and a fill column of magnitudes. `getDepth` is measured minus design level. */
export function createCutFillColumns<Row>(getDepth: (row: Row) => number | null): RowColumn<Row>[] {
  const getMagnitude = (row: Row, isFill: boolean): number | null => {
    const depth = getDepth(row);
    return depth !== null && depth < 0 === isFill ? Math.abs(depth) : null;
  };
  return [
    ['cut', msg('Cut'), 'length', (row) => getMagnitude(row, false)],
    ['fill', msg('Fill'), 'length', (row) => getMagnitude(row, true)],
  ];
}

/** Builds a table without the columns that are empty in every row. */
export function* buildTableInSlices<Row>(
  tableKey: string,
  title: Label,
  rows: readonly Row[],
  columns: readonly RowColumn<Row>[],
): Job<ReportTable> {
  const filledColumns = columns.filter(([, , , getCell]) =>
    rows.some((row, index) => (getCell(row, index) ?? null) !== null),
  );
  const cellGetters = filledColumns.map(([, , , getCell]) => getCell);
  const cellRows: Cell[][] = [];
  yield* repeatInSlices(rows.length, (index) =>
    cellRows.push(cellGetters.map((getCell) => getCell(rows[index], index) ?? null)),
  );
  return {
    key: tableKey,
    title,
    columns: filledColumns.map(([key, label, kind]) => ({ key, label, kind })),
    rows: cellRows,
  };
}

export function buildTable<Row>(
  ...parameters: Parameters<typeof buildTableInSlices<Row>>
): ReportTable {
  return completeJob(buildTableInSlices(...parameters));
}
