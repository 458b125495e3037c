import { JobCancelledError } from '@/core/job';
import {
  type AreaTile,
  listAreaTiles,
  MAX_DOWNLOAD_BYTES,
  MAX_PARALLEL_REQUESTS,
  planDownload,
} from '@/domain/tiles/downloadPlan';
import type { MapArea } from '@/model/mapSettings';
import type { MapServices } from '@/services/map';

import { DownloadError, fetchTile } from './fetchTile';

export interface DownloadProgress {
  totalCount: number;
  /** Includes the tiles that the server does not have. */
  completedCount: number;
  storedCount: number;
  byteCount: number;
  maxStoredZoom: number;
}

export interface DownloadOptions extends Pick<MapServices, 'tileStore' | 'requestTile'> {
  signal: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
  idleTimeoutMs?: number;
  /** The delay before the first retry of a tile. It doubles for each later one. */
  retryDelayMs?: number;
}

const MAX_ATTEMPT_COUNT = 3;
/** When the server asks for a longer delay, the download stops and the user resumes it. */
const MAX_RETRY_AFTER_MS = 30_000;

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const endDelay = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const timer = setTimeout(endDelay, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', endDelay);
  });
}

/**
 * Stores every tile of `area`. Stored tiles are not requested again, so a second call resumes the
 * first. Rejects with `DownloadError` or `JobCancelledError`, once no request or write is running.
 */
export async function downloadArea(
  area: MapArea,
  options: DownloadOptions,
): Promise<DownloadProgress> {
  const {
    tileStore,
    requestTile,
    onProgress,
    idleTimeoutMs = 15_000,
    retryDelayMs = 1000,
  } = options;
  const { validationError } = planDownload(area.bbox, area.source);
  if (validationError)
    throw new RangeError(`area.bbox [${area.bbox}] cannot be downloaded: ${validationError}`);

  const queue = listAreaTiles(area).reverse();
  const progress = {
    totalCount: queue.length,
    completedCount: 0,
    storedCount: 0,
    byteCount: 0,
    maxStoredZoom: 0,
  };
  const controller = new AbortController();
  const { signal } = controller;
  const abortWorkers = (): void => controller.abort();
  let firstError: unknown;
  // Shared, so that one rate-limit response pauses every worker.
  let backoff: Promise<unknown> = Promise.resolve();

  async function fetchWithRetries(url: string): ReturnType<typeof fetchTile> {
    for (let attemptCount = 1; ; attemptCount++) {
      for (let awaitedBackoff; awaitedBackoff !== backoff;) await (awaitedBackoff = backoff);
      if (signal.aborted) throw new JobCancelledError();
      try {
        return await fetchTile({ url, kind: area.source.kind, requestTile, signal, idleTimeoutMs });
      } catch (error) {
        const { code, retryAfterMs } = error as DownloadError;
        const isPermanent = code === 'refused' || retryAfterMs > MAX_RETRY_AFTER_MS;
        if (isPermanent || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        const delayMs = Math.max(retryAfterMs, retryDelayMs * 2 ** (attemptCount - 1));
        backoff = Promise.all([backoff, waitForDelay(delayMs, signal)]);
      }
    }
  }

  function countStoredTile(zoom: number, byteCount: number): void {
    progress.maxStoredZoom = Math.max(progress.maxStoredZoom, zoom);
    progress.storedCount++;
    progress.byteCount += byteCount;
    if (progress.byteCount > MAX_DOWNLOAD_BYTES) throw new DownloadError('sizeLimit');
  }

  async function storeTile({ zoom, url, path }: AreaTile): Promise<void> {
    const storedSize = await tileStore.getTileSize(path);
    if (storedSize !== null) return countStoredTile(zoom, storedSize);
    const bytes = await fetchWithRetries(url);
    if (!bytes) return;
    countStoredTile(zoom, bytes.length);
    await tileStore.writeTile(path, bytes);
  }

  async function runWorker(): Promise<void> {
    try {
      for (let tile = queue.pop(); tile && !signal.aborted; tile = queue.pop()) {
        await storeTile(tile);
        progress.completedCount++;
        onProgress?.({ ...progress });
      }
    } catch (error) {
      firstError ??= error;
      abortWorkers();
    }
  }

  if (options.signal.aborted) abortWorkers();
  options.signal.addEventListener('abort', abortWorkers);
  await Promise.all(Array.from({ length: MAX_PARALLEL_REQUESTS }, runWorker));
  options.signal.removeEventListener('abort', abortWorkers);

  if (options.signal.aborted) throw new JobCancelledError();
  if (firstError)
    throw firstError instanceof DownloadError ? firstError : new DownloadError('storage');
  if (progress.storedCount === 0) throw new DownloadError('noTiles');
  return progress;
}
