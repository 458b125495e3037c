import { useMemo } from 'react';

import type { Accuracy } from '@/domain/geodesy/coordinateAccuracy';
import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import { getLoadedProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { createObservation, type Fix, needsHeightReference } from '@/domain/gnss/fix';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import type { GnssObservation, HeightReference } from '@/model/observation';

import { useCurrentFix, useLiveFixSelector, useLocationTracker } from './useLiveFix';

export interface LivePosition {
  fix: Fix;
  grid: ProjectGrid;
  /** The mark under the pole; null where the fix has no grid coordinates. */
  point: SpatialPoint | null;
  /** Null until the user has stated the kind of height that a receiver's app sends. */
  elevation: number | null;
  /** As it would be stored. */
  observation: GnssObservation;
  heightReference: HeightReference;
  isHeightOnDatum: boolean;
  /** Of the project coordinates. */
  accuracy: Accuracy;
}

/** The height is left out: it changes with every fix, and each change would build another grid. */
function initializeFromFix(georeference: Georeference, { latitude, longitude }: Fix): Georeference {
  return initializeGeoreference(georeference, { latitude, longitude });
}

/**
 * The current fix on the grid that a point captured now would have; null without a current fix.
 * Re-renders on every fix.
 */
export function useLivePosition(): LivePosition | null {
  const { georeference, capture } = useCurrentProject();
  const fix = useCurrentFix();
  const grid = useProjectGrid(
    useMemo(() => (fix ? initializeFromFix(georeference, fix) : georeference), [georeference, fix]),
  );
  return useMemo(() => {
    if (!fix || !grid) return null;
    const observation = createObservation(fix, capture);
    const { e, n, z } = grid.reduceObservation(observation);
    const elevation = needsHeightReference(fix, capture) ? null : z;
    const point = e === null || n === null ? null : { e, n, z: elevation };
    const { heightReference } = observation;
    const isHeightOnDatum = grid.isHeightOnDatum(heightReference);
    const accuracy = grid.getAccuracy(observation);
    return { fix, grid, point, elevation, observation, heightReference, isHeightOnDatum, accuracy };
  }, [fix, grid, capture]);
}

/** The project's georeference, with the zone or datum shift that the first fix would give it. */
export function useLocatedGeoreference(): Georeference {
  const { georeference } = useCurrentProject();
  const { store } = useLocationTracker();
  const hasFix = useLiveFixSelector((state) => state.fix !== null);
  return useMemo(() => {
    const fix = hasFix && store.getState().fix;
    return fix ? initializeFromFix(georeference, fix) : georeference;
  }, [georeference, store, hasFix]);
}

/** Returns a function that reads the pole's grid position. A fix does not re-render the caller. */
export function usePositionReader(): () => PlanePoint | null {
  const { georeference } = useCurrentProject();
  const tracker = useLocationTracker();
  return () => {
    const fix = tracker.getCurrentFix();
    return (
      (fix && getLoadedProjectGrid(initializeFromFix(georeference, fix))?.convertToGrid(fix)) ??
      null
    );
  };
}
