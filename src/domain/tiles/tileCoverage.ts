import { clampValue } from '@/core/numbers';
import { computeSum } from '@/core/statistics';

import { type BoundingBox, convertToMercator } from './mercator';

/** A tile of the XYZ scheme, whose row 0 is the northernmost. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The tiles that touch `bbox`, from `MIN_STORED_ZOOM` to `maxZoom`. */
export interface TileCoverage {
  bbox: BoundingBox;
  maxZoom: number;
}

interface TileRange {
  z: number;
  minX: number;
  minY: number;
  columnCount: number;
  rowCount: number;
}

/** Below this level the bundled world outline is shown. */
export const MIN_STORED_ZOOM = 7;

function listRanges({ bbox: [west, south, east, north], maxZoom }: TileCoverage): TileRange[] {
  const min = convertToMercator({ latitude: north, longitude: west });
  const max = convertToMercator({ latitude: south, longitude: east });
  const ranges: TileRange[] = [];
  for (let z = MIN_STORED_ZOOM; z <= maxZoom; z++) {
    const size = 2 ** z;
    const minX = Math.floor(min.x * size);
    const minY = clampValue(Math.floor(min.y * size), 0, size - 1);
    const maxY = clampValue(Math.floor(max.y * size), 0, size - 1);
    const columnCount = Math.min(size, Math.floor(max.x * size) - minX + 1);
    ranges.push({ z, minX, minY, columnCount, rowCount: maxY - minY + 1 });
  }
  return ranges;
}

export function countTiles(coverage: TileCoverage): number {
  return computeSum(listRanges(coverage), (range) => range.columnCount * range.rowCount);
}

/** Lists the coarsest level first. Columns wrap at the antimeridian. */
export function listTiles(coverage: TileCoverage): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (const { z, minX, minY, columnCount, rowCount } of listRanges(coverage)) {
    const size = 2 ** z;
    for (let column = minX; column < minX + columnCount; column++) {
      const x = ((column % size) + size) % size;
      for (let y = minY; y < minY + rowCount; y++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Replaces `{z}`, `{x}` and `{y}` in `template`. */
export function expandTileTemplate(template: string, tile: TileAddress): string {
  return template.replace(/\{([zxy])\}/g, (_, axis: keyof TileAddress) => String(tile[axis]));
}
