import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { appendToGroup } from '@/core/lists';
import { computeSum, findMaximum } from '@/core/statistics';
import {
  type ControlPoint,
  getStationName,
  type Pointing,
  type SetupRecords,
} from '@/model/fieldBook';
import { getKnownLevel, isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Tolerances } from '@/model/project';

import { type InstrumentFrame, locateSight } from '../fieldBook/orientInstrument';
import {
  getSetupReduction,
  isBacksight,
  isShotOrForesight,
  type SetupReduction,
} from '../fieldBook/reduceInstrumentSetup';
import { isFaceRight, reducePointing } from '../fieldBook/reducePointing';
import { computeMeanSight, type MeanSight } from '../fieldBook/sets';
import {
  compareSight,
  listSightChecks,
  type SightCheck,
  type SightDifferences,
} from '../fieldBook/sightChecks';
import { computeDistance } from '../geometry/plane';

/** The sight that stands for one known point of a setup. */
export interface ControlSight extends SightDifferences {
  sight: MeanSight;
  point: ControlPoint;
  isPlanPassed: boolean;
  /** Metres between the measured and the known position. */
  planDifference: number;
}

/** A repeated sight, as the later reading minus the first. */
export interface SightDrift extends ControlSight {
  /** Those since the last reading that agreed. */
  shots: Pointing[];
}

export interface SetupExamination {
  records: SetupRecords;
  reduction: SetupReduction;
  stationName: string;
  /** Omits what `drift` explains. */
  sights: ControlSight[];
  drift: SightDrift | null;
  /** The shots after the last sight to a known point. */
  uncheckedShots: Pointing[];
}

function compareControlSight(
  frame: InstrumentFrame,
  sight: MeanSight,
  point: ControlPoint,
  tolerances: Tolerances,
): ControlSight {
  const differences = compareSight(frame, sight, point, tolerances);
  const sidewaysDistance =
    differences.directionDifference * RADIANS_PER_DEGREE * computeDistance(frame.station, point);
  return {
    ...differences,
    sight,
    point,
    isPlanPassed: compareSight(frame, sight, { ...point, z: null }, tolerances).isPassed,
    planDifference: Math.hypot(sidewaysDistance, differences.distanceDifference ?? 0),
  };
}

function listShots(
  pointings: readonly Pointing[],
  after: Pointing | undefined,
  before: Pointing | undefined,
): Pointing[] {
  return pointings
    .slice(after ? pointings.indexOf(after) : 0, before && pointings.indexOf(before))
    .filter(({ role }) => role === 'shot');
}

/** Compares reading with reading, so an error in the coordinates of `point` has no effect. */
function findDrift(
  { setup, pointings }: SetupRecords,
  frame: InstrumentFrame,
  readings: readonly Pointing[],
  point: ControlPoint,
  tolerances: Tolerances,
): SightDrift | null {
  const first = reducePointing(readings[0], setup);
  const horizontalDistance = first.horizontalDistance ?? computeDistance(frame.station, point);
  const firstPosition = { ...point, ...locateSight(frame, { ...first, horizontalDistance }) };
  const repeats = readings.map((pointing) => {
    const sight = computeMeanSight([pointing], setup);
    // Without a zenith angle, only the direction shows a change of face.
    const isReversed =
      (pointing.zenith === null || readings[0].zenith === null) &&
      Math.abs(normalizeSignedAngle(sight.direction - first.direction)) > 90;
    const comparableSight = {
      ...sight,
      direction: sight.direction + (isReversed ? 180 : 0),
      horizontalDistance: first.horizontalDistance === null ? null : sight.horizontalDistance,
    };
    return compareControlSight(frame, comparableSight, firstPosition, tolerances);
  });
  // The other face differs by the collimation error, so it counts only where this one was not repeated.
  const sameFaceIndex = readings.findLastIndex(
    (pointing) => isFaceRight(pointing) === isFaceRight(readings[0]),
  );
  const hasClosingPair =
    listShots(pointings, readings[sameFaceIndex], readings.at(-1)).length === 0;
  const lastIndex = hasClosingPair ? sameFaceIndex : readings.length - 1;
  if (repeats[lastIndex].isPassed) return null;
  const agreedIndex = repeats.findLastIndex(({ isPassed }, index) => isPassed && index < lastIndex);
  const shots = listShots(pointings, readings[agreedIndex], readings[lastIndex]);
  return shots.length > 0 ? { ...repeats[lastIndex], shots } : null;
}

/**
 * The shots after the last sight to a known point. A shot that lands on one of `sights` is such a
 * sight, because controllers store checks so. The last face of a set is checked by its first.
 */
function listUncheckedShots(
  { setup, pointings }: SetupRecords,
  frame: InstrumentFrame,
  sights: readonly ControlSight[],
  tolerances: Tolerances,
): Pointing[] {
  const isCheck = (pointing: Pointing): boolean => {
    if (!isShotOrForesight(pointing)) return true;
    const sight = reducePointing(pointing, setup);
    return (
      sight.horizontalDistance !== null &&
      sights.some(
        ({ point }) => compareSight(frame, sight, { ...point, z: null }, tolerances).isPassed,
      )
    );
  };
  const checkedCount = pointings.findLastIndex(isCheck) + 1;
  const checkedIds = new Set(pointings.slice(0, checkedCount).map(({ pointId }) => pointId));
  return pointings
    .slice(checkedCount)
    .filter(({ role, pointId }) => role === 'shot' && !checkedIds.has(pointId));
}

/** Null for a setup that is not oriented. A check that passes supersedes the earlier ones on its point. */
export function examineSetup(
  records: SetupRecords,
  points: PointList,
  tolerances: Tolerances,
): SetupExamination | null {
  const outcome = getSetupReduction(records);
  if (!outcome.ok) return null;
  const reduction = outcome.value;
  const { setup, pointings } = records;
  const controlPointings = pointings.filter((pointing) => !isShotOrForesight(pointing));
  const checksByPoint = new Map<string, SightCheck[]>();
  for (const check of listSightChecks(records, points, tolerances))
    appendToGroup(checksByPoint, check.pointing.pointId, check);

  const drifts: SightDrift[] = [];
  const sights = [...checksByPoint].flatMap(([pointId, checks]) => {
    const knownPoint = points.findById(pointId);
    if (!knownPoint || !isPlotted(knownPoint)) return [];
    const { name, e, n } = knownPoint;
    const point = { pointId, name, e, n, z: getKnownLevel(knownPoint) };
    const lastCheck = checks[checks.length - 1];
    const readings = controlPointings.filter((pointing) => pointing.pointId === pointId);
    const isConfirmed =
      lastCheck.isPassed &&
      !isBacksight(lastCheck.pointing) &&
      lastCheck.pointing === readings.at(-1);
    const drift = isConfirmed ? null : findDrift(records, reduction, readings, point, tolerances);
    if (drift) drifts.push(drift);
    const usesFirst =
      drift !== null ||
      (checks[0].isPassed === lastCheck.isPassed && checks[0].distanceDifference !== null);
    const { pointing } = usesFirst ? checks[0] : lastCheck;
    const meanSight =
      !drift && reduction.backsights.find((sight) => sight.pointings[0] === pointing);
    return compareControlSight(
      reduction,
      meanSight || computeMeanSight([pointing], setup),
      point,
      tolerances,
    );
  });

  const drift =
    drifts.length > 0 ? findMaximum(drifts, ({ planDifference }) => planDifference) : null;
  const isExplainedByDrift = ({ sight, isPassed }: ControlSight): boolean =>
    drift !== null &&
    !isPassed &&
    (isBacksight(drift.sight.pointings[0]) ||
      pointings.indexOf(sight.pointings[0]) > pointings.indexOf(drift.shots[0]));
  return {
    records,
    reduction,
    stationName: getStationName(setup, points),
    sights: sights.filter((sight) => !isExplainedByDrift(sight)),
    drift,
    uncheckedShots: listUncheckedShots(records, reduction, sights, tolerances),
  };
}

/** Whether its sights would agree as well with the wrong marks. */
export function lacksRedundancy({ records: { setup }, sights }: SetupExamination): boolean {
  const observationCount = computeSum(sights, ({ distanceDifference }) =>
    distanceDifference === null ? 1 : 2,
  );
  if (setup.method === 'freeStation') return observationCount === 3;
  return setup.method === 'backsights' && observationCount === 1;
}
