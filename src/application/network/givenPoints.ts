import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { getFollowedId, type SurveyPoint } from '@/model/point';

import { withdrawLevel } from '../dependencies/reconcileOutputs';

export function restoreGivenPosition(point: SurveyPoint, grid: ProjectGrid): SurveyPoint {
  const { positionOrigin, observation } = point;
  if (!positionOrigin?.givenPosition || !getFollowedId(positionOrigin)) return point;
  const { e, n } = observation ? grid.reduceObservation(observation) : positionOrigin.givenPosition;
  return { ...point, e, n, positionOrigin: null };
}

/** A control or GNSS point as it was before the adjustment moved it. Any other point keeps its identity. */
export function restoreGivenValues(point: SurveyPoint, grid: ProjectGrid): SurveyPoint {
  const { levelOrigin } = point;
  const hasAdjustedLevel = levelOrigin?.replacesGivenLevel && getFollowedId(levelOrigin);
  return restoreGivenPosition(hasAdjustedLevel ? withdrawLevel(point, grid) : point, grid);
}
