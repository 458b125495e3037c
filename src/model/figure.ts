import type { DatasetSummary } from './dataset';
import type { Alignment } from './datasets/alignment';
import type { Linework } from './datasets/linework';
import type { Surface } from './datasets/surface';
import { type Bounds, type Geometry, type Layered } from './geometry';
import { getLayerId, type Layer } from './layer';

/** What is known of a calculation's or an imported dataset's geometry without reading it. */
export interface FigureSummary {
  /** The id of the calculation, or of the imported dataset. */
  id: string;
  name: string;
  /** Null for an imported dataset. */
  calculationType: string | null;
  /** The imported dataset, or the one that the calculation produces. */
  dataset: DatasetSummary | null;
  bounds: Bounds;
  /** At least one, with the user's changes of style applied. */
  layers: Layer[];
  /** A stale figure is marked on the map, and is never measured, staked or exported. */
  isStale: boolean;
  /** The working of a survey, such as an adjustment, and not part of the site. */
  isWorking?: boolean;
  /** When it was computed or imported, in milliseconds since the Unix epoch. */
  time: number;
}

export interface Figure extends FigureSummary {
  /**
   * A station has a `pointId` exactly when it is a project point, read or stored by the
   * calculation, and then has that point's name and code. Stations of deleted points are omitted.
   */
  geometry: Geometry;
  /** An imported drawing as it was read, for a format that keeps its blocks and exact colours. */
  linework: Linework | null;
  alignment: Alignment | null;
  surface: Surface | null;
}

/** A figure, or one page of a large drawing. */
export interface FigurePart extends Pick<Figure, 'geometry' | 'alignment'> {
  figure: FigureSummary;
  /** The index of each of `geometry.lines` in the figure's linework; null without linework. */
  lineIndices: readonly number[] | null;
}

const layerIndices = new WeakMap<FigureSummary, Map<string, Layer>>();

/** The layer of an item of `figure`, or null while it is hidden. */
export function findVisibleLayer(figure: FigureSummary, item: Layered = {}): Layer | null {
  const layers =
    layerIndices.get(figure) ?? new Map(figure.layers.map((layer) => [layer.id, layer]));
  layerIndices.set(figure, layers);
  const layer = layers.get(getLayerId(figure.id, item.layer)) ?? figure.layers[0];
  return layer.isVisible ? layer : null;
}

export function isCodedFigure({ calculationType, dataset, isWorking }: FigureSummary): boolean {
  return calculationType === null && dataset === null && !isWorking;
}
