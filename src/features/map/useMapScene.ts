import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useEffect, useState } from 'react';

import {
  listProjectGeometry,
  type ProjectGeometry,
  type ViewContents,
} from '@/application/geometry/listProjectGeometry';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import type { SurveyPoint } from '@/model/point';
import { insetRectangle } from '@/reports/drawing/drawing';
import { unprojectRectangle } from '@/reports/drawing/viewport';

import { OVERSCAN } from './scene/layoutMap';
import { buildPointIndex, type PointIndex, updatePointIndex } from './scene/pointIndex';
import type { SiteView } from './siteView';

/** The map opens with the largest lines and figures, and adds the detail once it is on screen. */
const FIRST_VERTEX_COUNT = 3200;
const FULL_VERTEX_COUNT = 16_500;
const MAX_DOT_COUNT = 3000;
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

export function usePointIndex(points: readonly SurveyPoint[]): PointIndex {
  const [previousIndex, setIndex] = useState(() => buildPointIndex(points));
  const index = updatePointIndex(previousIndex, points);
  if (index !== previousIndex) setIndex(index);
  return index;
}

/** The figures around the drawn view. It keeps the last ones while it reads others; null at first. */
export function useViewContents(
  geometry: ProjectGeometry,
  { drawn, size }: SiteView,
): ViewContents | null {
  const [result, setResult] = useState<{ contents?: ViewContents; error?: unknown }>({});
  const [maxVertexCount, setMaxVertexCount] = useState(FIRST_VERTEX_COUNT);
  const isThinned = result.contents?.isThinned;

  useEffect(() => {
    let isLatest = true;
    const bounds = unprojectRectangle(drawn, insetRectangle({ x: 0, y: 0, ...size }, -OVERSCAN));
    geometry
      .readView(bounds, maxVertexCount, maxVertexCount === FULL_VERTEX_COUNT ? MAX_DOT_COUNT : 0)
      .then(
        // Unchanged parts compare by identity, and an equal result needs no second layout.
        (contents) =>
          isLatest &&
          setResult((last) => (isSameContents(last.contents, contents) ? last : { contents })),
        (error: unknown) => isLatest && setResult({ error }),
      );
    return () => void (isLatest = false);
  }, [geometry, drawn, size, maxVertexCount]);

  useEffect(() => {
    if (!isThinned) return;
    const timer = setTimeout(() => setMaxVertexCount(FULL_VERTEX_COUNT), DETAIL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isThinned]);

  if (result.error) throw result.error;
  return result.contents ?? null;
}

function isSameContents(
  previous: ViewContents | undefined,
  { parts, isThinned, omittedPositions }: ViewContents,
): boolean {
  return (
    previous?.isThinned === isThinned &&
    dequal(previous.omittedPositions, omittedPositions) &&
    previous.parts.length === parts.length &&
    previous.parts.every(
      (part, index) =>
        part.geometry.lines === parts[index].geometry.lines && dequal(part, parts[index]),
    )
  );
}
