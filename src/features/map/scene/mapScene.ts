import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { msg } from '@/core/message';
import { isOnSameSite, mergeBounds } from '@/domain/geometry/bounds';
import { type FigurePart } from '@/model/figure';
import { type Bounds, type PlanePoint } from '@/model/geometry';
import { getLayerId } from '@/model/layer';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';

import type { PointIndex } from './pointIndex';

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

/** What the map can draw around the current view. */
export interface MapScene extends Pick<ProjectGeometry, 'stalePointIds' | 'getPointStyle'> {
  pointIndex: PointIndex;
  parts: readonly FigurePart[];
  omittedPositions: readonly PlanePoint[];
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
