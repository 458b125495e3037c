import type { InputPoint } from '@/calculators/core/fields';
import { createValue, type RowColumn } from '@/calculators/core/reportParts';
import { computePolarPoint, type PlanePoint } from '@/domain/geometry/plane';
import { computeBulge, type Arc } from '@/domain/geometry/polyline';
import type { OutputPoint, ReportValue } from '@/reports/report';
import type { Shape, ShapeRole, Sketch } from '@/reports/sketch';

type Position = PlanePoint & { z?: number | null };

export const NAME_COLUMN: RowColumn<{ name: string }> = [
  'point',
  'Point',
  'text',
  (row) => row.name,
];

export const POSITION_COLUMNS: RowColumn<Position>[] = [
  ['easting', 'E', 'easting', (row) => row.e],
  ['northing', 'N', 'northing', (row) => row.n],
  ['elevation', 'Elevation', 'length', (row) => row.z],
];

export function omitEmptyValues(values: ReportValue[]): ReportValue[] {
  return values.filter(({ value }) => value !== null);
}

/** Values with the keys `<key>_e`, `<key>_n` and, where there is one, `<key>_elevation`. */
export function createPositionValues(
  key: string,
  label: string,
  { e, n, z }: Position,
): ReportValue[] {
  return omitEmptyValues([
    createValue(`${key}_e`, `${label} E`, 'easting', e),
    createValue(`${key}_n`, `${label} N`, 'northing', n),
    createValue(`${key}_elevation`, `${label} elevation`, 'length', z ?? null),
  ]);
}

export function createOutputPoint(
  key: string,
  name: string,
  { e, n, z }: Position,
  code: string | null = null,
): OutputPoint {
  return { key, name, code, e, n, z: z ?? null };
}

export function createPlanSketch(title: string, shapes: Shape[]): Sketch {
  return { title, frame: { type: 'project' }, shapes };
}

/** A table row's point, named by its row if it has no name. A typed elevation overrides its own. */
export function readRowPoint(
  { point, elevation }: { point: InputPoint; elevation?: number | null },
  index: number,
): InputPoint {
  return { ...point, name: point.name || `Point ${index + 1}`, z: elevation ?? point.z };
}

/** `arc.sweep` can be a full turn. */
export function drawArc(role: ShapeRole, { centre, radius, startBearing, sweep }: Arc): Shape {
  const getPoint = (fraction: number): PlanePoint =>
    computePolarPoint(centre, startBearing + sweep * fraction, radius);
  const bulge = computeBulge(sweep / 2);
  return {
    type: 'path',
    role,
    vertices: [{ ...getPoint(0), bulge }, { ...getPoint(0.5), bulge }, getPoint(1)],
    isClosed: false,
  };
}
