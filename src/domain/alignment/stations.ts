import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';

import { type ChainageZone, computeChainage } from './chainage';

/** 100 km at 5 m. */
export const MAX_STATION_COUNT = 20_000;

/** A named position, such as a tangent point. Labels are unique within a list. */
export interface KeyPoint {
  distance: number;
  label: string;
}

export interface Station {
  distance: number;
  chainage: number;
  /** Null unless the station is a key point. */
  label: string | null;
}

export interface StationRequest {
  zones: readonly ChainageZone[];
  /** Null lists the key points only. */
  interval: number | null;
  /** Where key points coincide, the earliest in this list is kept. */
  keyPoints: readonly KeyPoint[];
  /** Listed without a label, even outside the range from `fromDistance` to `toDistance`. */
  extraDistances?: readonly number[];
  fromDistance?: number;
  toDistance?: number;
}

/**
 * The key points and every chainage that is a multiple of the interval, in order of distance.
 * Too small an interval fails at the path `['interval']` before any station is generated.
 */
export function listStations(request: StationRequest): Outcome<Station[]> {
  const { zones, interval, fromDistance = -Infinity, toDistance = Infinity } = request;
  // A cell is as long as the tolerance, so it holds at most one station.
  const stationsByCell = new Map<number, Station>();
  const addStation = (station: Station): void => {
    const cell = Math.floor(station.distance / LENGTH_TOLERANCE);
    const isTaken = [cell - 1, cell, cell + 1].some((key) => {
      const other = stationsByCell.get(key);
      return other && Math.abs(other.distance - station.distance) <= LENGTH_TOLERANCE;
    });
    if (!isTaken) stationsByCell.set(cell, station);
  };
  const sortStations = (): Station[] =>
    sortByKey([...stationsByCell.values()], ({ distance }) => distance);
  const requestedStations = [
    ...request.keyPoints.filter(
      ({ distance }) =>
        distance >= fromDistance - LENGTH_TOLERANCE && distance <= toDistance + LENGTH_TOLERANCE,
    ),
    ...(request.extraDistances ?? []).map((distance) => ({ distance, label: null })),
  ];
  for (const { distance, label } of requestedStations) {
    const chainage = computeChainage(zones, distance);
    addStation({ distance, chainage, label });
  }
  if (interval === null) return createSuccess(sortStations());

  const ranges = zones.map(({ startDistance, startChainage, endChainage }) => ({
    from: startChainage + Math.max(0, fromDistance - startDistance),
    to: Math.min(endChainage, startChainage + (toDistance - startDistance)),
  }));
  const length = computeSum(ranges, ({ from, to }) => Math.max(0, to - from));
  const minInterval = Math.max(1, Math.ceil((length / MAX_STATION_COUNT) * 100 - 1e-6)) / 100;
  if (interval < minInterval) {
    return createFailure(
      'tooManyStations',
      ['interval'],
      msg(
        'This gives too many pegs: the limit is {limit}. Use an interval of at least {minInterval}',
        { limit: MAX_STATION_COUNT, minInterval: { kind: 'length', value: minInterval } },
      ),
    );
  }
  ranges.forEach(({ from, to }, zoneIndex) => {
    const { startDistance, startChainage } = zones[zoneIndex];
    const next = zones[zoneIndex + 1];
    const firstMultiple = Math.ceil((from - LENGTH_TOLERANCE) / interval);
    const count = Math.floor((to + LENGTH_TOLERANCE) / interval) - firstMultiple + 1;
    for (let index = 0; index < count; index++) {
      const chainage = (firstMultiple + index) * interval;
      const distance = startDistance + Math.max(0, chainage - startChainage);
      // A station at an equation belongs to the zone ahead, as in `computeChainage`.
      if (next && distance >= next.startDistance - LENGTH_TOLERANCE) {
        addStation({ distance: next.startDistance, chainage: next.startChainage, label: null });
      } else {
        addStation({ distance, chainage, label: null });
      }
    }
  });
  return createSuccess(sortStations());
}
