import type { TileStore } from '@/services/map';

export function createMemoryTileStore(): TileStore & { tiles: Map<string, Uint8Array> } {
  const tiles = new Map<string, Uint8Array>();
  return {
    tiles,
    getUrlTemplate: (pathTemplate) => `memory://${pathTemplate}`,
    getTileSize: async (path) => tiles.get(path)?.length ?? null,
    writeTile: async (path, bytes) => void tiles.set(path, bytes),
    deleteTile: async (path) => void tiles.delete(path),
  };
}
