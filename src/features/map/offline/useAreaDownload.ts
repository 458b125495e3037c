import { useEffect, useRef, useState } from 'react';

import { JobCancelledError } from '@/core/job';
import { t } from '@/core/message';
import { reportWrite, useStore } from '@/features/data';
import type { MapArea } from '@/model/mapSettings';
import { useServices } from '@/services/services';
import { showToast } from '@/ui/overlay/toast';

import type { DownloadProgress } from './downloadArea';
import { DownloadError } from './fetchTile';
import { deleteArea, downloadRegion } from './regions';

export type DownloadState =
  { status: 'stopped'; error?: DownloadError } | { status: 'running'; progress?: DownloadProgress };

interface AreaDownload {
  state: DownloadState;
  startDownload: (area: MapArea) => void;
  cancelDownload: () => void;
  removeArea: (area: MapArea) => void;
}

/** Runs one download at a time. Leaving the screen cancels it, and it can then be resumed. */
export function useAreaDownload(): AreaDownload {
  const store = useStore();
  const { tileStore, requestTile, keepScreenAwake } = useServices();
  const [state, setState] = useState<DownloadState>({ status: 'stopped' });
  const controllerRef = useRef<AbortController>(null);
  const deletionRef = useRef<Promise<unknown>>(Promise.resolve());
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startDownload(area: MapArea): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const releaseScreen = keepScreenAwake();
    setState({ status: 'running' });
    // A running deletion could remove a tile that the download has counted as stored.
    await deletionRef.current;
    let downloadError: DownloadError | undefined;
    const download = downloadRegion(store, area, {
      tileStore,
      requestTile,
      signal: controllerRef.current.signal,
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
    controllerRef.current = null;
    setState({ status: 'stopped', error: downloadError });
  }

  return {
    state,
    startDownload,
    cancelDownload: () => controllerRef.current?.abort(),
    removeArea(area) {
      deletionRef.current = deletionRef.current.then(() =>
        reportWrite(deleteArea(store, tileStore, area)),
      );
    },
  };
}
