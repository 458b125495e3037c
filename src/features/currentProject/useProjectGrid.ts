import { useEffect, useMemo, useState } from 'react';

import { subscribeToGridRecovery } from '@/domain/geodesy/grids/gridFileCache';
import { getLoadedProjectGrid, loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Georeference } from '@/model/georeference';

/**
 * The grid of `georeference`; null only while the geoid or the projection library first loads.
 * Equal georeferences give the same object. A failed load is thrown to the error boundary.
 */
export function useProjectGrid(georeference: Georeference): ProjectGrid | null {
  const [lastLoad, setLastLoad] = useState<{ error?: unknown }>({});
  const grid = useMemo(() => {
    if (lastLoad.error) throw lastLoad.error;
    return getLoadedProjectGrid(georeference);
  }, [georeference, lastLoad]);

  useEffect(() => {
    if (grid) return;
    loadProjectGrid(georeference).then(
      () => setLastLoad({}),
      (error: unknown) => setLastLoad({ error }),
    );
  }, [georeference, grid]);
  useEffect(() => subscribeToGridRecovery(() => setLastLoad({})), []);

  return grid;
}
