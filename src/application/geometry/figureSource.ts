import { requireValue } from '@/core/outcome';
import type { DatasetSummary } from '@/model/dataset';
import type { Alignment } from '@/model/datasets/alignment';
import { type Figure, type FigurePart, type FigureSummary } from '@/model/figure';
import { type Bounds, type PlanePoint } from '@/model/geometry';
import { skipUnreadable } from '@/storage/errors';
import type { Store } from '@/storage/store';

import type { ProjectReader } from '../projectReader';

export type GeometryReader = ProjectReader &
  Pick<Store, 'getGeometry' | 'getLineDirectory' | 'getLinePage'>;

/** A part of a figure that has not been read. */
export interface PartReference {
  /** A view draws every part down to some depth, and always those of depth 0. */
  depth: number;
  /** An estimate of what drawing the part costs in this view. */
  vertexCount: number;
  /** Roughly where up to `maxCount` of its items are, known without reading it. */
  listPositions?(maxCount: number): PlanePoint[];
  /** Resolves to null when the record is missing or unreadable. */
  readPart(): Promise<FigurePart | null>;
}

/** One kind of record that has geometry. */
export interface FigureSource {
  figures: readonly FigureSummary[];
  readFigure(figure: FigureSummary): Promise<Figure>;
  /** The parts of visible layers that reach into `view`. */
  listParts(view: Bounds): PartReference[];
}

export async function readDatasetContents(
  reader: GeometryReader,
  summary: DatasetSummary | null,
): Promise<Pick<Figure, 'linework' | 'alignment' | 'surface'>> {
  const dataset =
    summary && requireValue(await reader.getDataset(summary.id), `Dataset ${summary.id}`);
  return {
    linework: dataset?.kind === 'linework' ? dataset.content : null,
    alignment: dataset?.kind === 'alignment' ? dataset.content : null,
    surface: dataset?.kind === 'surface' ? dataset.content : null,
  };
}

/** An alignment is small, unlike the other datasets, so a view can read it for its chainages. */
export async function readAlignment(
  reader: GeometryReader,
  { dataset }: FigureSummary,
): Promise<Alignment | null> {
  if (dataset?.kind !== 'alignment') return null;
  const record = await skipUnreadable(reader.getDataset(dataset.id));
  return record?.kind === 'alignment' ? record.content : null;
}

/** 0 for the first `firstCount` ranks. Each further depth doubles the number of parts. */
export function getDepthOfRank(rank: number, firstCount: number): number {
  return Math.max(Math.floor(Math.log2(rank / firstCount)) + 1, 0);
}
