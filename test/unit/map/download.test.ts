import { gzipSync } from 'node:zlib';

import { JobCancelledError } from '@/core/job';
import { listStoredCoverages } from '@/domain/tiles/storedCoverage';
import { downloadArea } from '@/features/map/offline/downloadArea';
import { deleteArea, downloadRegion } from '@/features/map/offline/regions';
import { DEFAULT_SETTINGS } from '@/model/settings';

import { createMemoryTileStore } from '../../fakes/map/memoryTileStore';
import { MINIMAL_VECTOR_TILE, startTileServer } from '../../support/tileServer';

/** Within one tile at each level from 7 to 14. By cs2cs it is at column 15073.7, row 9831.9. */
const SITE_BOX = [151.209, -33.869, 151.21, -33.868];
const TILE_COUNT = 8;

let server, area, tileStore, controller, options;

function createSettingsStore() {
  let settings = DEFAULT_SETTINGS;
  return {
    getSettings: async () => settings,
    updateSettings: async (update) => void (settings = update(settings)),
  };
}

beforeEach(async () => {
  server = await startTileServer();
  const source = { kind: 'vector', url: server.url, maxZoom: 14, attribution: '' };
  area = { id: 'site', name: 'Site', bbox: SITE_BOX, source };
  tileStore = createMemoryTileStore();
  controller = new AbortController();
  options = {
    tileStore,
    requestTile: (url, signal) => fetch(url, { signal }),
    signal: controller.signal,
    retryDelayMs: 0,
  };
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

test('stores each tile once and reports progress', async () => {
  const completedCounts = [];
  const onProgress = (progress) => completedCounts.push(progress.completedCount);
  const result = await downloadArea(area, { ...options, onProgress });
  expect(result).toMatchObject({ storedCount: TILE_COUNT, byteCount: TILE_COUNT * 11 });
  expect(completedCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(server.requestedPaths).toHaveLength(TILE_COUNT);
  expect(server.requestedPaths).toContain('/14/15073/9831');
});

test('skips a tile that the server does not have', async () => {
  server.chooseReply = (index) => [404, 204][index] ?? 'tile';
  expect(await downloadArea(area, options)).toMatchObject({ completedCount: 8, storedCount: 6 });
});

test.each([429, 500, 'truncated', 'incomplete'])('retries after one %s reply', async (reply) => {
  server.chooseReply = (index) => (index === 2 ? reply : 'tile');
  await downloadArea(area, options);
  expect(server.requestedPaths).toHaveLength(TILE_COUNT + 1);
  expect([...tileStore.tiles.values()].map((tile) => [...tile])).toEqual(
    Array(TILE_COUNT).fill([...MINIMAL_VECTOR_TILE]),
  );
});

test.each([
  [404, 'noTiles'],
  [403, 'refused'],
  [429, 'rateLimit'],
  [500, 'server'],
  ['truncated', 'connection'],
  ['incomplete', 'content'],
  ['signInPage', 'content'],
  ['stalledHeaders', 'timeout'],
  ['stalledBody', 'timeout'],
])('stores nothing when every reply is %s', async (reply, code) => {
  server.chooseReply = () => reply;
  const idleTimeoutMs = code === 'timeout' ? 40 : undefined;
  await expect(downloadArea(area, { ...options, idleTimeoutMs })).rejects.toMatchObject({ code });
  expect(tileStore.tiles.size).toBe(0);
  // Four workers make at most three attempts each.
  expect(server.requestedPaths.length).toBeLessThanOrEqual(12);
});

test('pauses every worker for the time in Retry-After', async () => {
  jest.useFakeTimers();
  const requestTile = jest
    .fn(async () => new Response(MINIMAL_VECTOR_TILE))
    .mockResolvedValueOnce(new Response(null, { status: 429, headers: { 'Retry-After': '20' } }));
  const download = downloadArea(area, { ...options, requestTile });
  await jest.advanceTimersByTimeAsync(19_999);
  expect(requestTile).toHaveBeenCalledTimes(4);
  await jest.runAllTimersAsync();
  expect(await download).toMatchObject({ storedCount: TILE_COUNT });
});

test('does not retry when the server asks for a long pause', async () => {
  server.chooseReply = () => ({ status: 429, headers: { 'Retry-After': '3600' } });
  await expect(downloadArea(area, options)).rejects.toMatchObject({ code: 'rateLimit' });
  expect(server.requestedPaths.length).toBeLessThanOrEqual(4);
});

test('stores a gzip body uncompressed, and refuses one that expands past the tile limit', async () => {
  const serveBody = (body) => ({ ...options, requestTile: async () => new Response(body) });
  await expect(downloadArea(area, serveBody(gzipSync(Buffer.alloc(11e6))))).rejects.toMatchObject({
    code: 'content',
  });
  await downloadArea(area, serveBody(gzipSync(MINIMAL_VECTOR_TILE)));
  expect([...[...tileStore.tiles.values()][0]]).toEqual([...MINIMAL_VECTOR_TILE]);
});

test('stops before storing more than 50 MB', async () => {
  // One layer of 2^23 bytes.
  const tile = Buffer.concat([Buffer.from([0x1a, 0x80, 0x80, 0x80, 4]), Buffer.alloc(2 ** 23)]);
  const requestTile = async () => new Response(tile);
  await expect(downloadArea(area, { ...options, requestTile })).rejects.toMatchObject({
    code: 'sizeLimit',
  });
  expect(tileStore.tiles.size).toBe(5);
});

test('requests nothing for an area of more than 3000 tiles', async () => {
  await expect(downloadArea({ ...area, bbox: [150, -35, 152, -33] }, options)).rejects.toThrow(
    '3000',
  );
  expect(server.requestedPaths).toEqual([]);
});

test('reports a failed write', async () => {
  tileStore.writeTile = () => Promise.reject(new Error('ENOSPC'));
  await expect(downloadArea(area, options)).rejects.toMatchObject({ code: 'storage' });
});

test('a cancelled download is no region, and resuming requests only the missing tiles', async () => {
  const store = createSettingsStore();
  server.chooseReply = (index) => {
    if (index === 6) controller.abort();
    return index < 3 ? 'tile' : 'stalledBody';
  };
  await expect(downloadRegion(store, area, options)).rejects.toThrow(JobCancelledError);
  expect(server.maxOpenCount).toBe(4);
  expect((await store.getSettings()).map).toMatchObject({ regions: [], pendingArea: area });

  server.chooseReply = () => 'tile';
  server.requestedPaths = [];
  await downloadRegion(store, area, { ...options, signal: new AbortController().signal });
  expect(server.requestedPaths).toHaveLength(TILE_COUNT - 3);
  expect((await store.getSettings()).map).toMatchObject({
    regions: [{ name: 'Site', tileCount: TILE_COUNT, byteCount: TILE_COUNT * 11 }],
    pendingArea: null,
  });
});

test('deleting a region keeps the tiles that another region needs', async () => {
  const store = createSettingsStore();
  // In column 15072, which shares its parent with the site's column 15073.
  const neighbour = { ...area, id: 'neighbour', bbox: [151.18, -33.869, 151.181, -33.868] };
  await downloadRegion(store, area, options);
  await downloadRegion(store, neighbour, options);
  expect(tileStore.tiles.size).toBe(TILE_COUNT + 1);

  await deleteArea(store, tileStore, area);
  expect(tileStore.tiles.size).toBe(TILE_COUNT);
  expect([...tileStore.tiles.keys()].join()).toContain('14-15072-9831');
  await deleteArea(store, tileStore, neighbour);
  expect(tileStore.tiles.size).toBe(0);
  expect((await store.getSettings()).map.regions).toEqual([]);
});

test('each region is drawn from the highest zoom that it has', async () => {
  const store = createSettingsStore();
  server.chooseReply = (_index, path) => (Number(path.split('/')[1]) > 12 ? 404 : 'tile');
  await downloadRegion(store, area, options);
  const [region] = (await store.getSettings()).map.regions;
  expect(listStoredCoverages([region])).toEqual([{ maxZoom: 12 }]);
  expect(listStoredCoverages([{ ...region, maxStoredZoom: undefined }])).toEqual([{ maxZoom: 12 }]);

  const detailedRegion = { ...region, maxStoredZoom: 14 };
  expect(listStoredCoverages([detailedRegion, region])).toEqual([{ maxZoom: 14 }]);
  expect(listStoredCoverages([{ ...detailedRegion, bbox: [0, 0, 1, 1] }, region])).toEqual([
    { maxZoom: 12, bounds: SITE_BOX },
    { maxZoom: 14 },
  ]);
});
