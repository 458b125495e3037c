import type { ProjectGeometry, ViewContents } from '@/application/geometry/listProjectGeometry';
import { msg } from '@/core/message';
import { isOnSameSite, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/model/geometry';
import { getLayerId } from '@/model/layer';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';
import type { Size } from '@/reports/drawing/drawing';
import type { TraceFrame } from '@/reports/site/lineGroups';

import type { MapPoints, PointSelection } from './mapPoints';

/** In dp. A drag moves the finished drawing, and this margin fills the edge that it uncovers. */
export const OVERSCAN = 96;

/** The layers that belong to no figure. */
export const BUILT_IN_LAYERS = {
  points: { label: msg('Points'), isVisible: true },
  names: { label: msg('Point names'), isVisible: true },
  codes: { label: msg('Codes'), isVisible: false },
  elevations: { label: msg('Elevations'), isVisible: false },
  sights: { label: msg('Sight lines'), isVisible: false },
  grid: { label: msg('Grid'), isVisible: true },
};

export type BuiltInLayerName = keyof typeof BUILT_IN_LAYERS;

export const BUILT_IN_LAYER_NAMES = Object.keys(BUILT_IN_LAYERS) as BuiltInLayerName[];

/** What the map can draw in `area`, which extends `OVERSCAN` beyond a view of `size`. */
export interface MapScene
  extends ViewContents, TraceFrame, Pick<ProjectGeometry, 'stalePointIds' | 'getPointStyle'> {
  size: Size;
  mapPoints: MapPoints;
  selection: PointSelection;
}

export interface LayeredScene extends MapScene {
  visibleNames: ReadonlySet<BuiltInLayerName>;
}

export function listVisibleNames(overrides: readonly LayerOverride[]): Set<BuiltInLayerName> {
  const styles = indexLayerOverrides(overrides);
  return new Set(
    BUILT_IN_LAYER_NAMES.filter(
      (name) => styles.get(getLayerId(null, name))?.isVisible ?? BUILT_IN_LAYERS[name].isVisible,
    ),
  );
}

/** The points, or else the first layer, together with the visible layers on the same site. */
export function computeSiteBounds(
  { figures }: ProjectGeometry,
  pointBounds: Bounds | null,
): Bounds | null {
  let bounds = pointBounds;
  let anchor = pointBounds;
  for (const { layers } of figures) {
    for (const layer of layers) {
      if (layer.isVisible && isOnSameSite(layer.bounds, (anchor ??= layer.bounds)))
        bounds = mergeBounds(bounds, layer.bounds);
    }
  }
  return bounds ?? figures[0]?.bounds ?? null;
}
