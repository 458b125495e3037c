import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import type { StoredCoverage } from '@/domain/tiles/storedCoverage';
import { MIN_STORED_ZOOM } from '@/domain/tiles/tileCoverage';
import type { TileSource } from '@/model/mapSettings';

import type { MapPalette } from './palette';
import { buildStreetLayers } from './streetLayers';

export const ONLINE_SOURCE_ID = 'online';

type TileSet = Pick<TileSource, 'kind' | 'url'> & StoredCoverage;

interface MapStyleOptions {
  palette: MapPalette;
  worldOutline: FeatureCollection;
  /** Downloaded tiles, with a `url` from the `TileStore`. */
  storedTiles: readonly TileSet[];
  /** The only part of a style that causes network requests. */
  onlineTiles: TileSet | null;
}

function addTiles(
  style: StyleSpecification,
  id: string,
  { kind, url, minZoom, maxZoom, bounds }: TileSet & { minZoom: number },
  palette: MapPalette,
): void {
  const tileSet = { tiles: [url], minzoom: minZoom, maxzoom: maxZoom, ...(bounds && { bounds }) };
  if (kind === 'vector') {
    style.sources[id] = { type: 'vector', ...tileSet };
    style.layers.push(...buildStreetLayers(id, palette));
  } else {
    style.sources[id] = { type: 'raster', tileSize: 256, ...tileSet };
    style.layers.push({ id, type: 'raster', source: id });
  }
}

export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const { palette, worldOutline, storedTiles, onlineTiles } = options;
  // The outline errs by tens of kilometres, so it fades before it can put a coastal site in the
  // sea. Online vector tiles draw their own coast at every zoom.
  const fadeEnd = onlineTiles?.kind === 'vector' ? 3 : MIN_STORED_ZOOM;
  const fadeStart = fadeEnd - 1.5;
  const style: StyleSpecification = {
    version: 8,
    transition: { duration: 0 },
    sources: { world: { type: 'geojson', data: worldOutline, maxzoom: MIN_STORED_ZOOM } },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: {
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            fadeStart,
            palette.water,
            fadeEnd,
            palette.land,
          ],
        },
      },
      {
        id: 'world-land',
        type: 'fill',
        source: 'world',
        maxzoom: fadeEnd,
        paint: { 'fill-color': palette.land },
      },
      {
        id: 'world-border',
        type: 'line',
        source: 'world',
        maxzoom: fadeEnd,
        paint: {
          'line-color': palette.boundary,
          'line-opacity': ['interpolate', ['linear'], ['zoom'], fadeStart, 0.8, fadeEnd, 0],
        },
      },
    ],
  };
  // Downloaded tiles lie under online ones, so a weak signal never blanks a downloaded area.
  for (const [index, tileSet] of storedTiles.entries()) {
    addTiles(style, `stored-${index}`, { ...tileSet, minZoom: MIN_STORED_ZOOM }, palette);
  }
  if (onlineTiles) addTiles(style, ONLINE_SOURCE_ID, { ...onlineTiles, minZoom: 0 }, palette);
  return style;
}
