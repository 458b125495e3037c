import type { PlanePoint, SpatialPoint } from '../geometry/plane';

/** A position on a line, with the design level there and the grid bearing of the line. */
export interface LineStation extends SpatialPoint {
  bearing: number;
  chainage: number;
  /** True on the extension of the line beyond either end, where there is no design level. */
  isExtension: boolean;
}

/** Anything that is staked by chainage and offset: a line, an arc, a polyline or an alignment. */
export interface StakeLine {
  startChainage: number;
  endChainage: number;
  /** The station nearest to `point`. */
  findNearestStation(point: PlanePoint): LineStation | null;
  /** Null where the line has no such chainage. */
  findStation(chainage: number): LineStation | null;
}

/** The same line with chainages in ground distances. `factor` is grid distance ÷ ground distance. */
export function scaleStakeLine(line: StakeLine, factor: number): StakeLine {
  const scaleStation = (station: LineStation | null): LineStation | null =>
    station && { ...station, chainage: station.chainage / factor };
  return {
    startChainage: line.startChainage / factor,
    endChainage: line.endChainage / factor,
    findNearestStation: (point) => scaleStation(line.findNearestStation(point)),
    findStation: (chainage) => scaleStation(line.findStation(chainage * factor)),
  };
}

/** Metres. Chainages closer than this are the same peg. */
export const CHAINAGE_TOLERANCE = 0.0005;

/**
 * The next multiple of `interval` after `chainage` in `direction`, or the end of the line if that
 * comes first. Null at or beyond that end.
 */
export function stepChainage(
  { startChainage, endChainage }: Pick<StakeLine, 'startChainage' | 'endChainage'>,
  chainage: number,
  interval: number,
  direction: 1 | -1,
): number | null {
  // Mirroring by `direction` makes both directions a step forwards.
  const threshold = direction * chainage + CHAINAGE_TOLERANCE;
  const limit = direction > 0 ? endChainage : -startChainage;
  if (threshold >= limit) return null;
  return direction * Math.min((Math.floor(threshold / interval) + 1) * interval, limit) + 0;
}
