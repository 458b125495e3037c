import type { MapSettings } from '@/model/mapSettings';
import type { Store } from '@/storage/store';

export function updateMapSettings(
  store: Pick<Store, 'updateSettings'>,
  getChanges: (settings: MapSettings) => Partial<MapSettings>,
): Promise<void> {
  return store.updateSettings((settings) => ({
    ...settings,
    map: { ...settings.map, ...getChanges(settings.map) },
  }));
}
