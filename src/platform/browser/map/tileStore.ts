import type { TileStore } from '@/services/map';

export const STORED_TILE_PROTOCOL = 'stored-tile';

const CACHE_NAME = 'map-tiles';

/** Cache Storage keys are URLs. These are never requested. */
function getCacheKey(path: string): string {
  return `/${CACHE_NAME}/${path}`;
}

export function findStoredTile(path: string): Promise<Response | undefined> {
  return caches.match(getCacheKey(path), { cacheName: CACHE_NAME });
}

export const tileStore: TileStore = {
  getUrlTemplate: (pathTemplate) => `${STORED_TILE_PROTOCOL}://${pathTemplate}`,

  async getTileSize(path) {
    const response = await findStoredTile(path);
    return response ? Number(response.headers.get('Content-Length')) : null;
  },

  async writeTile(path, bytes) {
    const cache = await caches.open(CACHE_NAME);
    const headers = { 'Content-Length': String(bytes.length) };
    await cache.put(getCacheKey(path), new Response(bytes, { headers }));
  },

  async deleteTile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(path));
  },
};
