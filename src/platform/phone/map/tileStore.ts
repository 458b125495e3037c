import { Directory, File, Paths } from 'expo-file-system';

import type { TileStore } from '@/services/map';

/**
 * Not under `Paths.cache`, which the system may clear. The path of an iOS container changes between
 * launches, so it is never stored.
 */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'map-tiles');
}

export const tileStore: TileStore = {
  getUrlTemplate: (pathTemplate) => `${getRootDirectory().uri.replace(/\/$/, '')}/${pathTemplate}`,

  async getTileSize(path) {
    const file = new File(getRootDirectory(), path);
    return file.exists ? file.size : null;
  },

  async writeTile(path, bytes) {
    const temporaryFile = new File(getRootDirectory(), 'partial-tile');
    const file = new File(getRootDirectory(), path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(file, { overwrite: true });
  },

  async deleteTile(path) {
    const file = new File(getRootDirectory(), path);
    if (file.exists) file.delete();
  },
};
