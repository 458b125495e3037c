import { useFocusEffect } from 'expo-router';
import { useStore as useStoreState } from 'zustand';

import { useStore } from '@/features/data';
import { type Services, useServices } from '@/services/services';
import type { Store } from '@/storage/store';

import { type AreaDownloader, createAreaDownloader, type DownloadState } from './areaDownloader';

const downloadersByStore = new WeakMap<Store, AreaDownloader>();

function getDownloader(store: Store, services: Services): AreaDownloader {
  const downloader = downloadersByStore.get(store) ?? createAreaDownloader(store, services);
  downloadersByStore.set(store, downloader);
  return downloader;
}

/** For the screen that shows the download. Re-renders at each stored tile. */
export function useAreaDownload(): AreaDownloader & { state: DownloadState } {
  const downloader = getDownloader(useStore(), useServices());
  useFocusEffect(downloader.registerView);
  return { ...downloader, state: useStoreState(downloader.stateStore) };
}
