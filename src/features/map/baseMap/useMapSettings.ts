import { reportWrite, useSettings, useStore } from '@/features/data';
import type { MapSettings } from '@/model/mapSettings';

import { updateMapSettings } from './updateMapSettings';

/** The settings, and a function that saves changes. It shows a failure and then resolves to false. */
export function useMapSettings(): [
  MapSettings,
  (changes: Partial<MapSettings>) => Promise<boolean>,
] {
  const store = useStore();
  return [useSettings().map, (changes) => reportWrite(updateMapSettings(store, () => changes))];
}
