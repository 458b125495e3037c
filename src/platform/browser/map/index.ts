import type { MapServices } from '@/services/map';

import { MapOverlay } from './MapOverlay';
import { MapView } from './MapView';
import { tileStore } from './tileStore';

export function createMapServices(): MapServices {
  return {
    MapView,
    MapOverlay,
    tileStore,
    // A page cannot set User-Agent; the Origin header identifies the app.
    requestTile: (url, signal) => fetch(url, { signal, credentials: 'omit', cache: 'no-store' }),
  };
}
