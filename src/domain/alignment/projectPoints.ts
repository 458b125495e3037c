import type { Job } from '@/core/job';
import type { PlanePoint } from '@/model/geometry';

import type { AlignmentPosition, Centreline } from './centreline';

export interface ProjectedPoint<Point> {
  point: Point;
  position: AlignmentPosition;
}

const POINTS_PER_STEP = 16;

/** The chainage and offset of each point, in the order given. */
export function* projectPoints<Point extends PlanePoint>(
  centreline: Centreline,
  points: readonly Point[],
): Job<ProjectedPoint<Point>[]> {
  const projectedPoints: ProjectedPoint<Point>[] = [];
  for (const point of points) {
    projectedPoints.push({ point, position: centreline.projectPoint(point) });
    if (projectedPoints.length % POINTS_PER_STEP === 0)
      yield projectedPoints.length / points.length;
  }
  return projectedPoints;
}
