import { appendToGroup, sampleItems } from '@/core/lists';
import { findMaximum } from '@/core/statistics';

import { computeDistance } from '../geometry/plane';
import {
  type Dimension,
  hasPlanPosition,
  isAngular,
  type Network,
  type NetworkPosition,
  type ObservationKind,
} from './network';

export interface UndeterminedPoint {
  pointIndex: number;
  dimension: Dimension;
  /**
   * What would determine it, observed from `stationIndex`. A `sight` is a direction with a distance,
   * for a point that nothing joins to the rest. With `control` there is no station to observe from.
   */
  remedy: 'direction' | 'distance' | 'backsight' | 'sight' | 'heightDifference' | 'control';
  stationIndex: number;
}

const MAX_STATION_CANDIDATE_COUNT = 500;

/** The points of `network` for which `positions` lacks a coordinate, each with a remedy. */
export function listUndeterminedPoints(
  { points, observations }: Network,
  positions: readonly NetworkPosition[],
): UndeterminedPoint[] {
  return (['horizontal', 'vertical'] as const).flatMap((dimension) => {
    const isDetermined = (index: number): boolean =>
      positions[index][dimension === 'vertical' ? 'z' : 'e'] !== null;
    const stationIndices = sampleItems(
      [...points.keys()].filter(isDetermined),
      MAX_STATION_CANDIDATE_COUNT,
    );
    const tiesByPoint = new Map<
      number,
      { kind: ObservationKind; stationIndex: number; isFromStation: boolean }[]
    >();
    for (const { kind, from, to, isExcluded } of observations) {
      const isFromStation = isDetermined(from);
      if (!isExcluded && isFromStation !== isDetermined(to))
        appendToGroup(tiesByPoint, isFromStation ? to : from, {
          kind,
          stationIndex: isFromStation ? from : to,
          isFromStation,
        });
    }
    const findRemedy = (pointIndex: number): Pick<UndeterminedPoint, 'remedy' | 'stationIndex'> => {
      if (stationIndices.length === 0) return { remedy: 'control', stationIndex: pointIndex };
      const point = points[pointIndex];
      const allTies = tiesByPoint.get(pointIndex) ?? [];
      const stationIndex =
        allTies[0]?.stationIndex ??
        findMaximum(stationIndices, (index) => {
          const station = positions[index];
          return hasPlanPosition(point) && hasPlanPosition(station)
            ? -computeDistance(point, station)
            : -Infinity;
        });
      if (dimension === 'vertical') return { remedy: 'heightDifference', stationIndex };
      const ties = allTies.filter((tie) => tie.stationIndex === stationIndex);
      const hasDistance = ties.some(({ kind }) => kind === 'distance' || kind === 'slopeDistance');
      const hasDirection = ties.some(
        ({ kind, isFromStation }) => isFromStation && isAngular(kind) && kind !== 'zenith',
      );
      if (hasDistance) return { remedy: hasDirection ? 'backsight' : 'direction', stationIndex };
      return { remedy: hasDirection ? 'distance' : 'sight', stationIndex };
    };
    return [...points.keys()]
      .filter((index) => points[index][dimension] !== null && !isDetermined(index))
      .map((pointIndex) => ({ pointIndex, dimension, ...findRemedy(pointIndex) }));
  });
}
