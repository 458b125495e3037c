import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';

import { MAX_ZOOM } from '@/domain/tiles/viewport';
import type { MapOverlayProps } from '@/services/map';

/** Memoized, because `GeoJSONSource` serializes `data` on every render. */
export const MapOverlay = memo(function MapOverlay({
  id,
  data,
  layers,
}: MapOverlayProps): ReactElement {
  return (
    <GeoJSONSource id={id} data={data} maxzoom={MAX_ZOOM}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
