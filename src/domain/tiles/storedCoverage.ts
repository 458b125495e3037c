import type { OfflineRegion } from '@/model/mapSettings';

import type { BoundingBox } from './mercator';
import { countTiles, MIN_STORED_ZOOM } from './tileCoverage';

export interface StoredCoverage {
  maxZoom: number;
  /** Undefined for the whole world. */
  bounds?: BoundingBox;
}

/** Without a recorded `maxStoredZoom`, the least zoom that accounts for `tileCount`. */
function getMaxStoredZoom({ maxStoredZoom, bbox, source, tileCount }: OfflineRegion): number {
  if (maxStoredZoom !== undefined) return maxStoredZoom;
  let maxZoom = MIN_STORED_ZOOM;
  while (maxZoom < source.maxZoom && countTiles({ bbox, maxZoom }) < tileCount) maxZoom++;
  return maxZoom;
}

function containsBox(outer: BoundingBox, [west, south, east, north]: BoundingBox): boolean {
  return outer[0] <= west && outer[1] <= south && outer[2] >= east && outer[3] >= north;
}

/**
 * The map sources that draw `regions`, in drawing order. A source enlarges only the tiles of its own
 * `maxZoom`, so a region that ends at a lower zoom than the others needs a source of its own.
 */
export function listStoredCoverages(regions: readonly OfflineRegion[]): StoredCoverage[] {
  const coverages = regions
    .map((region) => ({ maxZoom: getMaxStoredZoom(region), bounds: region.bbox }))
    .sort((first, second) => first.maxZoom - second.maxZoom);
  const maxZoom = coverages.at(-1)?.maxZoom;
  if (maxZoom === undefined) return [];
  const coarseCoverages = coverages.filter(
    (coverage, index) =>
      coverage.maxZoom < maxZoom &&
      !coverages.slice(index + 1).some(({ bounds }) => containsBox(bounds, coverage.bounds)),
  );
  return [...coarseCoverages, { maxZoom }];
}
