import { msg } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { isOnSameSite, mergeBounds } from '@/domain/geometry/bounds';
import { type Bounds, computeExtent } from '@/domain/geometry/plane';
import type { PlottedPoint } from '@/model/point';

import { intersectsBounds, type PlanItem, type PlanLayer } from './planLayer';
import type { PointTree } from './pointTree';

/** Everything that the plan can show. */
export interface PlanScene {
  pointTree: PointTree<PlottedPoint>;
  pointBounds: Bounds | null;
  layers: PlanLayer[];
  /** Identifiers of layers and of `BUILT_IN_LAYERS`. */
  hiddenIds: ReadonlySet<string>;
}

export const BUILT_IN_LAYERS = {
  points: msg('Points'),
  names: msg('Point names'),
  codes: msg('Codes'),
  elevations: msg('Elevations'),
  grid: msg('Grid'),
};

/** Bounds the time of one redraw of a large drawing. */
const MAX_LINEWORK_VERTEX_COUNT = 12_000;

export function isShown({ hiddenIds }: PlanScene, id: keyof typeof BUILT_IN_LAYERS): boolean {
  return !hiddenIds.has(id);
}

export function listShownLayers({ layers, hiddenIds }: PlanScene): PlanLayer[] {
  return layers.filter(({ id }) => !hiddenIds.has(id));
}

/** The points, or else the first layer, together with the shown layers on the same site. */
export function computeSiteBounds(scene: PlanScene): Bounds | null {
  const candidates = listShownLayers(scene).map(({ bounds }) => bounds);
  if (scene.pointBounds && isShown(scene, 'points')) candidates.unshift(scene.pointBounds);
  if (candidates.length === 0) return scene.pointBounds ?? scene.layers[0]?.bounds ?? null;
  return candidates
    .filter((bounds) => isOnSameSite(bounds, candidates[0]))
    .reduce<Bounds | null>(mergeBounds, null);
}

/** The items in view. Where the linework exceeds its vertex limit, its largest lines are kept. */
export function selectItems(
  scene: PlanScene,
  view: Bounds,
  scale: number,
): { items: PlanItem[]; isThinned: boolean } {
  const items: PlanItem[] = [];
  // Lines are grouped by how many times their extent halves that of the view, which needs no sort.
  const linesByOctave: PlanItem[][] = Array.from({ length: 16 }, () => []);
  const viewExtent = computeExtent(view);
  for (const layer of listShownLayers(scene)) {
    if (!intersectsBounds(layer.bounds, view)) continue;
    for (const item of layer.items) {
      if (!intersectsBounds(item.bounds, view) || scale < (item.minScale ?? 0)) continue;
      if (item.source?.type !== 'line') {
        items.push(item);
        continue;
      }
      const octave = Math.floor(Math.log2(viewExtent / computeExtent(item.bounds)));
      linesByOctave[clampValue(octave, 0, linesByOctave.length - 1)].push(item);
    }
  }
  let vertexCount = 0;
  for (const lines of linesByOctave) {
    for (const item of lines) {
      if (vertexCount > MAX_LINEWORK_VERTEX_COUNT) return { items, isThinned: true };
      vertexCount += item.shape.type === 'path' ? item.shape.vertices.length : 1;
      items.push(item);
    }
  }
  return { items, isThinned: false };
}
