import { listExclusivePaths } from '@/domain/tiles/downloadPlan';
import type { MapArea } from '@/model/mapSettings';
import type { TileStore } from '@/services/map';
import type { Store } from '@/storage/store';

import { updateMapSettings } from '../baseMap/updateMapSettings';
import { downloadArea, type DownloadOptions } from './downloadArea';

type SettingsStore = Pick<Store, 'getSettings' | 'updateSettings'>;

/** Records `area` as pending, downloads it, and only then records it as a region. */
export async function downloadRegion(
  store: SettingsStore,
  area: MapArea,
  options: DownloadOptions,
): Promise<void> {
  await updateMapSettings(store, () => ({ pendingArea: area }));
  const { storedCount, byteCount, maxStoredZoom } = await downloadArea(area, options);
  const region = {
    ...area,
    tileCount: storedCount,
    byteCount,
    maxStoredZoom,
    downloadedAt: Date.now(),
  };
  await updateMapSettings(store, ({ regions }) => ({
    pendingArea: null,
    regions: [region, ...regions],
  }));
}

/** Deletes a region or the pending area, with the tiles that no other area needs. */
export async function deleteArea(
  store: SettingsStore,
  tileStore: TileStore,
  area: MapArea,
): Promise<void> {
  // The record goes first, so that an interruption cannot leave a listed region without its tiles.
  await updateMapSettings(store, ({ regions, pendingArea }) => ({
    regions: regions.filter(({ id }) => id !== area.id),
    pendingArea: pendingArea?.id === area.id ? null : pendingArea,
  }));
  const { regions, pendingArea } = (await store.getSettings()).map;
  for (const path of listExclusivePaths(area, pendingArea ? [...regions, pendingArea] : regions)) {
    await tileStore.deleteTile(path);
  }
}
