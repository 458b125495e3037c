import { requireValue } from '@/core/outcome';
import type { Georeference } from '@/model/georeference';

import { createProjectGrid } from './createProjectGrid';
import { type Geoid, loadGeoid } from './geoid';
import type { ProjectGrid } from './projectGrid';
import type { ProjectionFactory } from './projection';

const MAX_CACHED_GRID_COUNT = 16;

/** Keyed by the JSON of the georeference, least recently used first. */
const gridCache = new Map<string, ProjectGrid>();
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
  const key = JSON.stringify(georeference);
  const grid =
    gridCache.get(key) ??
    createProjectGrid(georeference, {
      geoid: needsGeoid(georeference) ? geoid : null,
      createProjection,
    });
  gridCache.delete(key);
  gridCache.set(key, grid);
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
  return requireValue(getLoadedProjectGrid(georeference), 'grid');
}
