import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand';

import { JobCancelledError } from '@/core/job';
import { t } from '@/core/message';
import { reportWrite } from '@/features/data';
import type { MapArea } from '@/model/mapSettings';
import type { Services } from '@/services/services';
import type { Store } from '@/storage/store';
import { showToast } from '@/ui/overlay/toast';

import type { DownloadProgress } from './downloadArea';
import { DownloadError } from './fetchTile';
import { deleteArea, downloadRegion } from './regions';

export type DownloadState =
  { status: 'stopped'; error?: DownloadError } | { status: 'running'; progress?: DownloadProgress };

/** Runs one download at a time, outside React, so that it continues on other screens. */
export interface AreaDownloader {
  stateStore: StoreApi<DownloadState>;
  /** Until the returned function is called, a screen shows the state and a failure needs no toast. */
  registerView(): () => void;
  startDownload(area: MapArea): void;
  cancelDownload(): void;
  removeArea(area: MapArea): void;
}

function showFailureToast({ name }: MapArea): void {
  showToast({
    message: t('The map download of {name} has stopped', { name }),
    isError: true,
    action: { label: t('Show'), onPress: () => router.navigate('/offline-maps') },
  });
}

export function createAreaDownloader(
  store: Store,
  { tileStore, requestTile, keepScreenAwake }: Services,
): AreaDownloader {
  const stateStore = createStore<DownloadState>(() => ({ status: 'stopped' }));
  const setState = (state: DownloadState): void => stateStore.setState(state, true);
  let controller: AbortController | null = null;
  let deletion: Promise<unknown> = Promise.resolve();
  let viewCount = 0;

  async function startDownload(area: MapArea): Promise<void> {
    if (controller) return;
    controller = new AbortController();
    const releaseScreen = keepScreenAwake();
    setState({ status: 'running' });
    // A running deletion could remove a tile that the download has counted as stored.
    await deletion;
    let downloadError: DownloadError | undefined;
    const download = downloadRegion(store, area, {
      tileStore,
      requestTile,
      signal: controller.signal,
      onProgress: (progress) => setState({ status: 'running', progress }),
    }).then(
      () => showToast({ message: t('{name} is ready to use offline', { name: area.name }) }),
      (error: unknown) => {
        if (error instanceof DownloadError) downloadError = error;
        else if (!(error instanceof JobCancelledError)) throw error;
      },
    );
    await reportWrite(download);
    releaseScreen();
    controller = null;
    setState({ status: 'stopped', error: downloadError });
    if (downloadError && viewCount === 0) showFailureToast(area);
  }

  return {
    stateStore,
    registerView() {
      viewCount++;
      return () => {
        if (--viewCount > 0 || !controller || controller.signal.aborted) return;
        showToast({ message: t('The map keeps downloading while the app is open') });
      };
    },
    startDownload,
    cancelDownload: () => controller?.abort(),
    removeArea(area) {
      deletion = deletion.then(() => reportWrite(deleteArea(store, tileStore, area)));
    },
  };
}
