import type { MapServices } from '@/services/map';

import { FakeMapOverlay, FakeMapView } from './FakeMapView';
import { createMemoryTileStore } from './memoryTileStore';

export function createMapServices(): MapServices {
  return {
    MapView: FakeMapView,
    MapOverlay: FakeMapOverlay,
    tileStore: createMemoryTileStore(),
    requestTile: (url) => Promise.reject(new Error(`Unexpected tile request to ${url}`)),
  };
}
