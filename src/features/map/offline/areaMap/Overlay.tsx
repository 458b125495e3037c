import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import { useServices } from '@/services/services';

import { type OverlayId, useOverlayLayers } from './overlayLayers';

/** Draws GeoJSON on the enclosing `MapSurface`. */
export function Overlay({ id, data }: { id: OverlayId; data: FeatureCollection }): ReactElement {
  const { MapOverlay } = useServices();
  return <MapOverlay id={id} data={data} layers={useOverlayLayers(id)} />;
}
