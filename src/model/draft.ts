import type { SpatialPoint } from '@/domain/geometry/plane';
import type { EntryFormat } from '@/quantities/units';

export type DistanceBasis = 'grid' | 'ground';

/** A project point as it was when a calculation read it, in unrounded metres. */
export interface PointSnapshot extends SpatialPoint {
  pointId: string;
  name: string;
  code: string | null;
  sigma: number | null;
}

/** While `link` is set, the coordinate texts are for display and the snapshot is the value. */
export interface PointValue {
  type: 'point';
  name: string;
  e: string;
  n: string;
  z: string;
  link: PointSnapshot | null;
}

export interface PointSetValue {
  type: 'pointSet';
  points: PointSnapshot[];
}

export interface DatasetLink {
  datasetId: string;
  name: string;
  /** The dataset's `revision` when the calculation read it. */
  revision: string;
}

export interface DatasetValue {
  type: 'dataset';
  link: DatasetLink | null;
}

export type CellValue = string | boolean | PointValue;

export interface DraftRow {
  rowId: string;
  cells: Record<string, CellValue>;
}

export interface TableValue {
  type: 'table';
  rows: DraftRow[];
}

export type DraftValue = CellValue | PointSetValue | DatasetValue | TableValue;

/** A calculation's input as typed, which may be incomplete or invalid. */
export interface Draft {
  format: EntryFormat;
  /** Null until the user chooses: ground on the project's grid, otherwise grid. */
  distanceBasis: DistanceBasis | null;
  values: Record<string, DraftValue>;
}
