import { computeDistance } from '@/domain/geometry/plane';
import type { Station } from '@/model/geometry';
import { getFollowedId, isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { isSameValue } from '../dependencies/storedOutputs';

/** In metres. Coordinates that were copied to the millimetre differ by less than this. */
const SAME_MARK_TOLERANCE = 0.001;

/** A station that repeats both the name and the position of a project point is that mark. */
function findSameMark(station: Station, points: PointList): SurveyPoint | undefined {
  const point = points.findByName(station.name);
  return point && isPlotted(point) && computeDistance(point, station) < SAME_MARK_TOLERANCE
    ? point
    : undefined;
}

/**
 * Gives each station the identity of the project point that it is. `followers` are the points that
 * the calculation wrote. An input whose point was deleted is omitted, and so is an output that has no
 * point and whose key is one of `omittedKeys`.
 */
export function resolveStations(
  calculationId: string,
  stations: readonly Station[],
  points: PointList,
  followers: readonly SurveyPoint[],
  omittedKeys: ReadonlySet<string | null>,
): Station[] {
  const pointsByKey = new Map<string | null, SurveyPoint>();
  for (const point of followers) {
    const origin = point.positionOrigin;
    if (origin && getFollowedId(origin) === calculationId) pointsByKey.set(origin.key, point);
  }
  return stations.flatMap((station) => {
    const { pointId, outputKey } = station;
    const needsPoint = pointId !== null || omittedKeys.has(outputKey);
    const point =
      pointId === null
        ? (pointsByKey.get(outputKey) ?? findSameMark(station, points))
        : points.findById(pointId);
    if (!point) return needsPoint ? [] : station;
    // The point is awaiting an update, or the calculation has replaced it.
    if (!isSameValue(point.e, station.e) || !isSameValue(point.n, station.n)) {
      if (pointId !== null) return [];
      if (pointsByKey.has(outputKey)) return station;
    }
    return { ...station, pointId: point.id, name: point.name, code: point.code };
  });
}
