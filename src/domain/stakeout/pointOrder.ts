import type { PlanePoint } from '@/model/geometry';
import {
  isPlotted,
  MAX_POINT_NAME_LENGTH,
  type PlottedPoint,
  type SurveyPoint,
} from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { StakedPeg } from '@/model/stakedPeg';
import { truncateText } from '@/quantities/formatText';

import { computeDistance } from '../geometry/plane';

/** The code of every point that stakeout stores. */
export const STAKED_POINT_CODE = 'STAKED';

const STAKED_NAME_SUFFIX = '-STK';
/** Leaves room for `STAKED_NAME_SUFFIX` and for the suffix of a duplicate name. */
const MAX_DESIGN_NAME_LENGTH = MAX_POINT_NAME_LENGTH - 10;

export function getStakedName(designName: string): string {
  return truncateText(designName, MAX_DESIGN_NAME_LENGTH) + STAKED_NAME_SUFFIX;
}

function isDesignPoint(point: SurveyPoint): point is PlottedPoint {
  return isPlotted(point) && point.code !== STAKED_POINT_CODE;
}

/** The next design point in order of creation, which is the order of a file or a set-out table. */
export function findAdjacentPoint(
  { all }: PointList,
  point: SurveyPoint,
  direction: 1 | -1,
): PlottedPoint | null {
  for (
    let index = all.indexOf(point) + direction;
    index >= 0 && index < all.length;
    index += direction
  ) {
    const candidate = all[index];
    if (isDesignPoint(candidate)) return candidate;
  }
  return null;
}

/** `isEligible` is called only for a design point that is nearer than the best so far. */
export function findNearestPoint(
  { all }: PointList,
  position: PlanePoint,
  isEligible: (point: PlottedPoint) => boolean = () => true,
): PlottedPoint | null {
  let nearest: PlottedPoint | null = null;
  let minDistance = Infinity;
  for (const point of all) {
    if (!isDesignPoint(point)) continue;
    const distance = computeDistance(position, point);
    if (distance >= minDistance || !isEligible(point)) continue;
    nearest = point;
    minDistance = distance;
  }
  return nearest;
}

/** The ids of the design points that have a peg. */
export function listStakedPointIds(pegs: readonly StakedPeg[]): Set<string> {
  return new Set(
    pegs.flatMap(({ design, isSuperseded }) =>
      design.kind === 'point' && !isSuperseded ? design.pointId : [],
    ),
  );
}
