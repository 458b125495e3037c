import type { Alignment } from './datasets/alignment';
import type { Linework } from './datasets/linework';
import type { Surface } from './datasets/surface';

export interface DatasetContents {
  linework: Linework;
  alignment: Alignment;
  surface: Surface;
}

export type DatasetKind = keyof DatasetContents;

export type DatasetPayload = {
  [Kind in DatasetKind]: { kind: Kind; content: DatasetContents[Kind] };
}[DatasetKind];

export interface DatasetSummary {
  id: string;
  projectId: string;
  kind: DatasetKind;
  name: string;
  /** A new identifier is assigned whenever the content changes. */
  revision: string;
  /** The calculation that produces the dataset; null when it was imported. */
  calculationId: string | null;
  createdAt: number;
}

/** Geometry other than points that tools share. */
export type Dataset = DatasetSummary & DatasetPayload;
