import { computeRunningTotals } from '@/core/statistics';
import type { Alignment } from '@/model/datasets/alignment';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';

import { findSpanIndex } from '../alignment/alignment';
import { createCentreline } from '../alignment/centreline';
import type { ChainageZone } from '../alignment/chainage';
import { LENGTH_TOLERANCE } from '../geometry/coincidence';

/** A position on a line, with the design level there and the grid bearing of the line. */
export interface LineStation extends SpatialPoint {
  bearing: number;
  /** Metres from the start. Unlike a chainage, it is unique where there are station equations. */
  distance: number;
  chainage: number;
  isBeyondEnd: boolean;
}

/** Anything that is staked by chainage and offset: a line, an arc, a polyline or an alignment. */
export interface StakeLine {
  /** Multiplies a distance along the line, or an offset, to give a grid distance. */
  scaleFactor: number;
  zones: readonly ChainageZone[];
  /** Distances of the ends, corners and tangent points, which get a peg at any interval. */
  keyDistances: readonly number[];
  /** None where the line has no such chainage; several where a station equation repeats it. */
  findDistances(chainage: number): number[];
  computeStation(distance: number): LineStation;
  findNearestStation(point: PlanePoint): LineStation;
}

export function createAlignmentStakeLine(alignment: Alignment): StakeLine {
  const { zones, findDistances, computePosition, projectPoint } = createCentreline(alignment);
  const keyDistances = computeRunningTotals(alignment.elements.map(({ length }) => length));
  return {
    scaleFactor: alignment.scaleFactor,
    zones,
    keyDistances,
    findDistances,
    computeStation: computePosition,
    findNearestStation: (point) => computePosition(projectPoint(point).distance),
  };
}

/**
 * The distance of the first peg after `distance` in `direction`: a key point, a station equation or
 * a chainage that is a multiple of `interval`. Null at or beyond that end of the line.
 */
export function findAdjacentPeg(
  { zones, keyDistances }: Pick<StakeLine, 'zones' | 'keyDistances'>,
  distance: number,
  interval: number,
  direction: 1 | -1,
): number | null {
  const threshold = distance + direction * LENGTH_TOLERANCE;
  const candidates = [...keyDistances, ...zones.map((zone) => zone.startDistance)];
  const { startDistance, startChainage, endChainage } = zones[findSpanIndex(zones, threshold)];
  const intervalCount = (startChainage + threshold - startDistance) / interval;
  const chainage = interval * (direction > 0 ? Math.ceil : Math.floor)(intervalCount);
  if (chainage >= startChainage && chainage <= endChainage) {
    candidates.push(startDistance + (chainage - startChainage));
  }
  let nearest: number | null = null;
  for (const candidate of candidates) {
    const isAhead = direction * (candidate - threshold) >= 0;
    if (isAhead && (nearest === null || direction * (candidate - nearest) < 0)) nearest = candidate;
  }
  return nearest;
}
