import { useMemo } from 'react';

import { coarsenDegrees } from '@/domain/geodesy/initializeGeoreference';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { useCurrentProject } from '@/features/currentProject/currentProject';

import { useLiveFixSelector } from './useLiveFix';

/** The live position to 0.01°, so that a fix rarely re-renders the caller; else the project's site. */
export function useCoarsePosition(): GeographicPosition | null {
  const { site } = useCurrentProject().georeference;
  const latitude = useLiveFixSelector(({ fix }) => fix && coarsenDegrees(fix.latitude));
  const longitude = useLiveFixSelector(({ fix }) => fix && coarsenDegrees(fix.longitude));
  return useMemo(
    () => (latitude === null || longitude === null ? (site ?? null) : { latitude, longitude }),
    [latitude, longitude, site],
  );
}
