import { normalizeSignedAngle } from '@/core/angles';
import { type GeographicArea, type GridKind } from '@/model/georeference';

/** A regular lattice in longitude and latitude. Angles are in degrees. */
export interface Subgrid {
  /** The position of the south-west node. `west` can exceed 180. */
  west: number;
  south: number;
  columnSpacing: number;
  rowSpacing: number;
  columnCount: number;
  rowCount: number;
  /**
   * Columns count eastwards and rows northwards. A geoid has one band, in metres. A shift has two, in
   * arc seconds: north, then east. NaN where the file has no value. Throws `GridFileError`.
   */
  readNode(bandIndex: number, columnIndex: number, rowIndex: number): number;
}

/** A datum that a file names. Each format gives only some of these. */
export interface GridDatum {
  name?: string;
  epsgCode?: number;
  semiMajorAxis?: number;
}

export interface GridFile {
  kind: GridKind;
  subgrids: Subgrid[];
  source: GridDatum;
  target: GridDatum;
}

export class GridFileError extends Error {
  constructor(
    readonly reason: 'unrecognized' | 'unsupported' | 'damaged',
    detail: string,
  ) {
    super(`The grid file is ${reason}: ${detail}`);
  }
}

export function getSubgridArea(subgrid: Subgrid): GeographicArea {
  const { west, south, columnSpacing, rowSpacing, columnCount, rowCount } = subgrid;
  const north = south + (rowCount - 1) * rowSpacing;
  if (isGlobalSubgrid(subgrid)) return { west: -180, south, east: 180, north };
  const east = normalizeSignedAngle(west + (columnCount - 1) * columnSpacing);
  return { west: normalizeSignedAngle(west), south, east, north };
}

/** Whether the first column also follows the last. */
export function isGlobalSubgrid({ columnCount, columnSpacing }: Subgrid): boolean {
  return columnCount * columnSpacing >= 360 - columnSpacing / 2;
}

/** Degrees; about 1 m. */
const MIN_SPACING = 1e-5;

export function isGeographicLattice(lattice: Omit<Subgrid, 'readNode'>): boolean {
  const { west, south, columnSpacing, rowSpacing, columnCount, rowCount } = lattice;
  return (
    Math.min(columnCount, rowCount) >= 2 &&
    Math.min(columnSpacing, rowSpacing) >= MIN_SPACING &&
    Math.max(-south, south + (rowCount - 1) * rowSpacing) <= 91 &&
    Math.max(Math.abs(west), (columnCount - 1) * columnSpacing) <= 361
  );
}
