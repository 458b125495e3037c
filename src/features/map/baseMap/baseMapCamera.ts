import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { convertToMercator, unwrapLongitude } from '@/domain/tiles/mercator';
import type { MapCamera } from '@/domain/tiles/viewport';
import { unprojectPoint } from '@/reports/drawing/viewport';

import type { SiteView } from '../siteView';

/** In metres: short enough for the local scale and convergence, and long against rounding. */
const PROBE_LENGTH = 100;
const TILE_SIZE = 512;

/** The Web Mercator camera that matches a view of the grid at its centre; null off the earth. */
export function computeBaseMapCamera(
  grid: ProjectGrid,
  { live, size }: Pick<SiteView, 'live' | 'size'>,
): MapCamera | null {
  const { e, n } = unprojectPoint(live, { x: size.width / 2, y: size.height / 2 });
  const centre = grid.convertToGeographic({ e, n });
  const north = grid.convertToGeographic({ e, n: n + PROBE_LENGTH });
  if (!centre || !north) return null;
  const from = convertToMercator(centre);
  const to = convertToMercator({
    ...north,
    longitude: unwrapLongitude(north.longitude, centre.longitude),
  });
  const worldSize = (PROBE_LENGTH * live.scaleX) / Math.hypot(to.x - from.x, to.y - from.y);
  return {
    centre,
    zoom: Math.log2(worldSize / TILE_SIZE),
    bearing: normalizeBearing(Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE),
  };
}
