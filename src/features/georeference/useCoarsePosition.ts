import { useMemo } from 'react';

import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { useLiveFixSelector } from '@/features/location/useLiveFix';
import { useCurrentProject } from '@/features/projects/currentProject';

/** The live position to 0.01°, so that a fix rarely re-renders the caller; else the project's site. */
export function useCoarsePosition(): GeographicPosition | null {
  const { site } = useCurrentProject().georeference;
  const latitude = useLiveFixSelector(({ fix }) => fix && Math.round(fix.latitude * 100) / 100);
  const longitude = useLiveFixSelector(({ fix }) => fix && Math.round(fix.longitude * 100) / 100);
  return useMemo(
    () => (latitude === null || longitude === null ? (site ?? null) : { latitude, longitude }),
    [latitude, longitude, site],
  );
}
