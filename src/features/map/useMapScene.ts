import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  listProjectGeometry,
  type ProjectGeometry,
} from '@/application/geometry/listProjectGeometry';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import type { SurveyPoint } from '@/model/point';

import { getMapPoints, type MapPoints } from './scene/mapPoints';
import type { MapScene } from './scene/mapScene';
import { isSameScene, prepareScene } from './scene/prepareScene';
import type { SiteView } from './siteView';

const DETAIL_DELAY_MS = 150;

/** Every write to the project refreshes it. */
export function useProjectGeometry(isEnabled = true): UseQueryResult<ProjectGeometry> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  return useQuery({
    // A disabled observer would keep outdated geometry in the cache.
    queryKey: ['project', isEnabled ? projectId : null, 'geometry'],
    queryFn: isEnabled ? () => listProjectGeometry(store, projectId) : skipToken,
  });
}

export function useMapPoints(points: readonly SurveyPoint[]): MapPoints {
  const [previous, setMapPoints] = useState(() => getMapPoints(points));
  const mapPoints = getMapPoints(points, previous);
  if (mapPoints !== previous) setMapPoints(mapPoints);
  return mapPoints;
}

/** The scene around the drawn view. It keeps the last one while it prepares another; null at first. */
export function useMapScene(
  geometry: ProjectGeometry,
  mapPoints: MapPoints,
  { drawn: viewport, size }: SiteView,
): MapScene | null {
  const [result, setResult] = useState<{ scene?: MapScene; error?: unknown }>({});
  const [isDetailed, setIsDetailed] = useState(false);
  const isThinned = result.scene?.isThinned;

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    prepareScene(geometry, mapPoints, { viewport, size, isDetailed, signal }).then(
      (scene) =>
        !signal.aborted &&
        setResult((last) => (last.scene && isSameScene(last.scene, scene) ? last : { scene })),
      (error: unknown) => !signal.aborted && setResult({ error }),
    );
    return () => controller.abort();
  }, [geometry, mapPoints, viewport, size, isDetailed]);

  useEffect(() => {
    if (!isThinned) return;
    const timer = setTimeout(() => setIsDetailed(true), DETAIL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isThinned]);

  if (result.error) throw result.error;
  return result.scene ?? null;
}
