import { describeWriteError, useSettings, useStore } from '@/features/data';
import type { MapSettings } from '@/model/mapSettings';
import { showToast } from '@/ui/overlay/toast';

import { updateMapSettings } from './updateMapSettings';

/** The settings, and a function that saves changes. It shows a failure and then resolves to false. */
export function useMapSettings(): [
  MapSettings,
  (changes: Partial<MapSettings>) => Promise<boolean>,
] {
  const store = useStore();
  async function saveChanges(changes: Partial<MapSettings>): Promise<boolean> {
    try {
      await updateMapSettings(store, () => changes);
      return true;
    } catch (error) {
      showToast({ message: describeWriteError(error), isError: true });
      return false;
    }
  }
  return [useSettings().map, saveChanges];
}
