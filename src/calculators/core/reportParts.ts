import type { PlanePoint } from '@/domain/geometry/plane';
import type { RichText } from '@/domain/quantity';
import type { Cell, Column, ReportTable, ReportValue } from '@/reports/report';
import type { MarkerShape, PathShape, ShapeRole } from '@/reports/sketch';

export type RowColumn<Row> = [
  key: string,
  label: string,
  kind: Column['kind'],
  getCell: (row: Row, index: number) => Cell | undefined,
];

export function createValue(
  key: string,
  label: string,
  kind: Column['kind'],
  value: Cell,
): ReportValue {
  return { key, label, kind, value };
}

/** Builds a table without the columns that are empty in every row. */
export function buildTable<Row>(
  tableKey: string,
  title: string,
  rows: readonly Row[],
  columns: readonly RowColumn<Row>[],
): ReportTable {
  const filledColumns = columns.filter(([, , , getCell]) =>
    rows.some((row, index) => (getCell(row, index) ?? null) !== null),
  );
  return {
    key: tableKey,
    title,
    columns: filledColumns.map(([key, label, kind]) => ({ key, label, kind })),
    rows: rows.map((row, index) =>
      filledColumns.map(([, , , getCell]) => getCell(row, index) ?? null),
    ),
  };
}

export function createPath(
  role: ShapeRole,
  points: readonly PlanePoint[],
  label?: RichText,
): PathShape {
  const vertices = points.map(({ e, n }) => ({ e, n }));
  return { type: 'path', role, vertices, isClosed: false, ...(label ? { label } : {}) };
}

export function createMarker(role: ShapeRole, { e, n }: PlanePoint, label?: RichText): MarkerShape {
  return { type: 'marker', role, e, n, ...(label ? { label } : {}) };
}
