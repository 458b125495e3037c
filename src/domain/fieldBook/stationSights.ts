import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { appendToGroup } from '@/core/lists';
import { computeMean, computeSum } from '@/core/statistics';
import type { SetupRecords } from '@/model/fieldBook';

import { computeMeanSight, type MeanSight } from './sets';

/** Metres. Reciprocal distances that differ by more hold a blunder, which a mean would disguise. */
const MAX_RECIPROCAL_DIFFERENCE = 0.05;

/** The setups on each station, by the id of its point. */
export type StationIndex = ReadonlyMap<string, readonly SetupRecords[]>;

export interface SetupSight extends MeanSight {
  records: SetupRecords;
}

export function indexStations(book: readonly SetupRecords[]): StationIndex {
  const stations = new Map<string, SetupRecords[]>();
  for (const records of book) appendToGroup(stations, records.setup.stationPointId, records);
  return stations;
}

const sightCaches = new WeakMap<SetupRecords, Map<string, SetupSight | null>>();

/** Checks count only where the setup has no other pointing to the target. */
function findSetupSight(records: SetupRecords, targetId: string): SetupSight | null {
  const cache = sightCaches.get(records) ?? new Map<string, SetupSight | null>();
  sightCaches.set(records, cache);
  if (!cache.has(targetId)) {
    const pointings = records.pointings.filter(({ pointId }) => pointId === targetId);
    const observations = pointings.filter(({ role }) => role !== 'check');
    const usedPointings = observations.length > 0 ? observations : pointings;
    cache.set(
      targetId,
      pointings.length > 0 ? { ...computeMeanSight(usedPointings, records.setup), records } : null,
    );
  }
  return cache.get(targetId) ?? null;
}

export function listStationSights(
  stations: StationIndex,
  stationId: string,
  targetId: string,
): SetupSight[] {
  return (stations.get(stationId) ?? []).flatMap(
    (records) => findSetupSight(records, targetId) ?? [],
  );
}

export interface StationAngle {
  /** Clockwise, averaged over the setups that sight both targets. */
  angle: number;
  /** Of the first of those setups. */
  backsight: SetupSight;
  foresight: SetupSight;
}

export function findStationAngle(
  stations: StationIndex,
  [backsightId, stationId, foresightId]: readonly string[],
): StationAngle | null {
  const angles = listStationSights(stations, stationId, foresightId).flatMap((foresight) => {
    const backsight = findSetupSight(foresight.records, backsightId);
    return backsight
      ? { angle: foresight.direction - backsight.direction, backsight, foresight }
      : [];
  });
  const [first] = angles;
  if (!first) return null;
  const getWeight = ({ foresight }: StationAngle): number => foresight.pointings.length;
  const turnSum = computeSum(
    angles,
    (item) => normalizeSignedAngle(item.angle - first.angle) * getWeight(item),
  );
  return {
    ...first,
    angle: normalizeBearing(first.angle + turnSum / computeSum(angles, getWeight)),
  };
}

export interface MeasuredLeg {
  /** The distance was measured from both ends, and the two agree. */
  isReciprocal: boolean;
  horizontalDistance: number;
  heightDifference: number | null;
  foresight: SetupSight;
}

function averageSights(
  sights: readonly MeanSight[],
  key: 'horizontalDistance' | 'heightDifference',
): number | null {
  const values = sights.flatMap((sight) => sight[key] ?? []);
  return values.length > 0 ? computeMean(values, (value) => value) : null;
}

/** The mean of both directions, which cancels refraction. Null without a forward distance. */
export function findMeasuredLeg(
  stations: StationIndex,
  fromId: string,
  toId: string,
): MeasuredLeg | null {
  const [forward, backward] = [
    listStationSights(stations, fromId, toId),
    listStationSights(stations, toId, fromId),
  ];
  const [distance, backDistance] = [forward, backward].map((sights) =>
    averageSights(sights, 'horizontalDistance'),
  );
  const [rise, fall] = [forward, backward].map((sights) =>
    averageSights(sights, 'heightDifference'),
  );
  if (distance === null) return null;
  const isReciprocal =
    backDistance !== null && Math.abs(backDistance - distance) <= MAX_RECIPROCAL_DIFFERENCE;
  return {
    horizontalDistance: isReciprocal ? (distance + backDistance) / 2 : distance,
    heightDifference: isReciprocal && rise !== null && fall !== null ? (rise - fall) / 2 : rise,
    isReciprocal,
    foresight: forward[0],
  };
}
