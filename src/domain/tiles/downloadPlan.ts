import { t } from '@/core/message';
import type { MapArea, TileSource } from '@/model/mapSettings';

import type { BoundingBox } from './mercator';
import { countTiles, expandTileTemplate, listTiles } from './tileCoverage';
import { getTileHost, getTilePathTemplate } from './tileSource';

/** OpenFreeMap's limits for one user-started download. They apply to every source. */
const MAX_TILE_COUNT = 3000;
export const MAX_DOWNLOAD_BYTES = 50e6;
export const MAX_PARALLEL_REQUESTS = 4;

/** Assumed means, since asking the server would reveal the area before the user has agreed. */
const ESTIMATED_TILE_BYTES = { vector: 60e3, raster: 25e3 };

export interface DownloadPlan {
  tileCount: number;
  estimatedByteCount: number;
  /** Why the download cannot start; null when it can. */
  validationError: string | null;
}

export function planDownload(bbox: BoundingBox, source: TileSource): DownloadPlan {
  const tileCount = countTiles({ bbox, maxZoom: source.maxZoom });
  let validationError: string | null = null;
  if (/(^|\.)(openstreetmap|osm)\.org\.?$/.test(getTileHost(source.url))) {
    validationError = t('OpenStreetMap does not allow downloads from its own tile servers.');
  } else if (tileCount > MAX_TILE_COUNT) {
    validationError = t('Zoom in: one download holds at most {maxTileCount} tiles.', {
      maxTileCount: MAX_TILE_COUNT,
    });
  }
  return {
    tileCount,
    estimatedByteCount: tileCount * ESTIMATED_TILE_BYTES[source.kind],
    validationError,
  };
}

export interface AreaTile {
  zoom: number;
  url: string;
  /** In the `TileStore`. */
  path: string;
}

export function listAreaTiles({ bbox, source }: MapArea): AreaTile[] {
  const pathTemplate = getTilePathTemplate(source);
  return listTiles({ bbox, maxZoom: source.maxZoom }).map((tile) => ({
    zoom: tile.z,
    url: expandTileTemplate(source.url, tile),
    path: expandTileTemplate(pathTemplate, tile),
  }));
}

/** Paths of the tiles of `area` that none of `otherAreas` needs. */
export function listExclusivePaths(area: MapArea, otherAreas: readonly MapArea[]): string[] {
  const sharedPaths = new Set(otherAreas.flatMap(listAreaTiles).map((tile) => tile.path));
  return listAreaTiles(area)
    .map((tile) => tile.path)
    .filter((path) => !sharedPaths.has(path));
}
