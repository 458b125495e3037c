import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';
import { createContext, use, useEffect } from 'react';

import { requireValue } from '@/core/outcome';
import { MAX_ZOOM } from '@/domain/tiles/viewport';
import type { MapOverlayProps } from '@/services/map';

const SOURCE_PREFIX = 'overlay-';

export const MapContext = createContext<MapLibreMap | null>(null);

export function MapOverlay({ id, data, layers }: MapOverlayProps): null {
  const map = requireValue(use(MapContext), 'MapContext');
  const sourceId = SOURCE_PREFIX + id;

  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(sourceId);
    if (source) void source.setData(data);
    // The default `maxzoom` of 18 would round coordinates to 2 cm.
    else map.addSource(sourceId, { type: 'geojson', data, maxzoom: MAX_ZOOM });
  }, [map, sourceId, data]);

  useEffect(() => {
    for (const layer of layers) map.addLayer({ ...layer, source: sourceId } as LayerSpecification);
    return () => {
      for (const layer of layers) if (map.getLayer(layer.id)) map.removeLayer(layer.id);
    };
  }, [map, sourceId, layers]);

  return null;
}

/** Copies the overlays of `previous` onto `next`, so that a change of style keeps them. */
export function retainOverlays(
  previous: StyleSpecification | undefined,
  next: StyleSpecification,
): StyleSpecification {
  if (!previous) return next;
  const sources = Object.entries(previous.sources).filter(([id]) => id.startsWith(SOURCE_PREFIX));
  const layers = previous.layers.filter(
    (layer) => 'source' in layer && layer.source.startsWith(SOURCE_PREFIX),
  );
  return {
    ...next,
    sources: { ...next.sources, ...Object.fromEntries(sources) },
    layers: [...next.layers, ...layers],
  };
}
