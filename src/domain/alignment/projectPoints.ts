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
  const projected: ProjectedPoint<Point>[] = [];
  for (const point of points) {
    projected.push({ point, position: centreline.projectPoint(point) });
    if (projected.length % POINTS_PER_STEP === 0) yield projected.length / points.length;
  }
  return projected;
}
