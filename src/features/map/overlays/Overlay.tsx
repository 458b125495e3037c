import type { FeatureCollection } from 'geojson';
import { type ComponentType, createContext, createElement, type ReactElement, use } from 'react';

import { requireValue } from '@/core/outcome';
import type { MapOverlayProps } from '@/services/map';

import { type OverlayId, useOverlayLayers } from './overlayLayers';

export const OverlayRendererContext = createContext<ComponentType<MapOverlayProps> | null>(null);

/** Draws GeoJSON on the enclosing `MapSurface`, through MapLibre or on the plain map. */
export function Overlay({ id, data }: { id: OverlayId; data: FeatureCollection }): ReactElement {
  const renderer = requireValue(use(OverlayRendererContext), 'OverlayRendererContext');
  return createElement(renderer, { id, data, layers: useOverlayLayers(id) });
}
