import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';

import type { MapServices } from '@/services/map';

import { MapOverlay } from './MapOverlay';
import { MapView } from './MapView';
import { tileStore } from './tileStore';

export function createMapServices(): MapServices {
  // OpenFreeMap requires a User-Agent that is unique to the app.
  const headers = { 'User-Agent': `FieldSurveyingCalculator/${Constants.expoConfig?.version}` };
  return {
    MapView,
    MapOverlay,
    tileStore,
    requestTile: (url, signal) => fetch(url, { signal, headers, credentials: 'omit' }),
  };
}
