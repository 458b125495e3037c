import { requireValue } from '@/core/outcome';
import { type Georeference, GRID_KINDS } from '@/model/georeference';

import { createProjectGrid } from './createProjectGrid';
import { type Geoid, loadGeoid } from './geoid';
import type { LoadedGridFiles } from './grids/appliedGrids';
import { getLoadedGridFile, loadGridFile } from './grids/gridFileCache';
import type { ProjectGrid } from './projectGrid';
import type { ProjectionFactory } from './projection';

const MAX_CACHED_GRID_COUNT = 16;

/** Keyed by the JSON of the georeference, least recently used first. */
const gridCache = new Map<string, { grid: ProjectGrid; gridFiles: LoadedGridFiles }>();
let geoid: Geoid | null = null;
let createProjection: ProjectionFactory | null = null;

function needsGeoid({ system, site, calibration }: Georeference): boolean {
  if (site || calibration) return true;
  return system.kind === 'projected' || (system.kind === 'utm' && system.zone !== null);
}

/** The grid, or null when it needs data that `loadProjectGrid` has not loaded yet. */
export function getLoadedProjectGrid(georeference: Georeference): ProjectGrid | null {
  if (needsGeoid(georeference) && !geoid) return null;
  if (georeference.system.kind === 'projected' && !createProjection) return null;
  const gridFiles: LoadedGridFiles = {};
  for (const kind of GRID_KINDS) {
    const reference = georeference.grids?.[kind];
    gridFiles[kind] = reference && getLoadedGridFile(reference.blobId);
    if (reference && !gridFiles[kind]) return null;
  }

  const key = JSON.stringify(georeference);
  const entry = gridCache.get(key);
  const grid =
    entry && GRID_KINDS.every((kind) => entry.gridFiles[kind] === gridFiles[kind])
      ? entry.grid
      : createProjectGrid(georeference, {
          geoid: needsGeoid(georeference) ? geoid : null,
          createProjection,
          gridFiles,
        });
  gridCache.delete(key);
  gridCache.set(key, { grid, gridFiles });
  if (gridCache.size > MAX_CACHED_GRID_COUNT) {
    const [oldestKey] = gridCache.keys();
    gridCache.delete(oldestKey);
  }
  return grid;
}

/**
 * Equal georeferences give the same object. One with no zone, system or site loads no data and
 * reduces every observation to nulls, so pass an observation through `initializeGeoreference` first.
 */
export async function loadProjectGrid(georeference: Georeference): Promise<ProjectGrid> {
  if (needsGeoid(georeference)) geoid ??= await loadGeoid();
  if (georeference.system.kind === 'projected') {
    createProjection ??= (await import('./projection')).createProjection;
  }
  for (const reference of Object.values(georeference.grids ?? {})) {
    if (reference) await loadGridFile(reference.blobId);
  }
  return requireValue(getLoadedProjectGrid(georeference), 'grid');
}
