import { type Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { isPlotted, type SurveyPoint } from '@/model/point';

import { computeDistance } from '../../geometry/plane';
import type { ProjectGrid } from '../projectGrid';
import { CONVERSION_BATCH_SIZE } from './gridConversion';

/** What recomputing the observed points from their raw positions does. Lengths are in metres. */
export interface Recomputation {
  observedCount: number;
  /** The points whose coordinates or elevation change, with their new values. */
  points: SurveyPoint[];
  maxDistance: number;
  /** The change of elevation with the largest magnitude. */
  maxElevationChange: number;
  gainedPositionCount: number;
  lostPositionCount: number;
  gainedElevationCount: number;
  lostElevationCount: number;
}

/** Under the millimetre that is displayed, and over the error of converting there and back. */
export const MIN_CHANGE_METRES = 0.0005;

/** Bounds the search in a large project whose points all lie outside its grid. */
const MAX_SAMPLE_COUNT = 100;

/** Whether `grid` gives an observed point a position or an elevation that it was stored without. */
export function hasPendingCoordinates(points: readonly SurveyPoint[], grid: ProjectGrid): boolean {
  const incompletePoints = points.filter(
    ({ observation, e, z }) =>
      observation && (e === null || (z === null && observation.rawHeight !== null)),
  );
  return sampleItems(incompletePoints, MAX_SAMPLE_COUNT).some((point) => {
    const { e, z } = point.observation ? grid.reduceObservation(point.observation) : point;
    return (
      (point.e === null && e !== null) || (point.z === null && !point.levelOrigin && z !== null)
    );
  });
}

export function* recomputePoints(
  points: readonly SurveyPoint[],
  grid: ProjectGrid,
): Job<Recomputation> {
  const result: Recomputation = {
    observedCount: 0,
    points: [],
    maxDistance: 0,
    maxElevationChange: 0,
    gainedPositionCount: 0,
    lostPositionCount: 0,
    gainedElevationCount: 0,
    lostElevationCount: 0,
  };
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    if (!point.observation) continue;
    if (++result.observedCount % CONVERSION_BATCH_SIZE === 0) yield index / points.length;
    const updatedPoint = { ...point, ...grid.reduceObservation(point.observation) };
    if (point.levelOrigin) updatedPoint.z = point.z;
    if (updatedPoint.e === point.e && updatedPoint.n === point.n && updatedPoint.z === point.z)
      continue;
    result.points.push(updatedPoint);

    if (isPlotted(point) && isPlotted(updatedPoint)) {
      result.maxDistance = Math.max(result.maxDistance, computeDistance(point, updatedPoint));
    } else if (isPlotted(updatedPoint)) result.gainedPositionCount++;
    else if (isPlotted(point)) result.lostPositionCount++;
    if (point.z === null && updatedPoint.z !== null) result.gainedElevationCount++;
    if (point.z !== null && updatedPoint.z === null) result.lostElevationCount++;
    const elevationChange =
      updatedPoint.z === null || point.z === null ? 0 : updatedPoint.z - point.z;
    if (Math.abs(elevationChange) > Math.abs(result.maxElevationChange)) {
      result.maxElevationChange = elevationChange;
    }
  }
  return result;
}
