import { normalizeBearing } from '@/core/angles';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { getFaceLeftDirection, reducePointing } from '@/domain/fieldBook/reducePointing';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeDistance, computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import {
  getStatedZeroBearing,
  hasRecordedPositions,
  isSameCircleReading,
  type RawPointing,
  type RawSetup,
} from '@/formats/instruments/rawSurvey';
import type { PointingRole } from '@/model/fieldBook';
import type { PlanePoint } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';

import {
  isSameMark,
  type PointingInput,
  SAME_MARK_DISTANCE,
  type SetupInput,
} from '../../fieldBook/planSetupBatch';

/**
 * - `unoriented`: nothing orients the setup, so its directions are taken as bearings.
 * - `bearingConflict`: the file's bearing to the backsight disagrees with the coordinates.
 * - `circleConflict`: the backsight's reading disagrees with the circle of the station record.
 */
export type OrientationIssue = 'unoriented' | 'bearingConflict' | 'circleConflict';

export interface Orientation extends Pick<SetupInput, 'method' | 'bearing' | 'pointings'> {
  issue?: OrientationIssue;
}

export interface OrientationContext {
  station: PlottedPoint;
  /** The station is where the file says, so the file's bearings hold. */
  isStated: boolean;
  isOrientedByReading: boolean;
  occupiedIds: ReadonlySet<string>;
  findPoint: (name: string) => PlottedPoint | undefined;
}

/** An orientation record that has no measurement of its own. */
export function createCircleBacksight(name: string, direction: number): PointingInput {
  return {
    role: 'backsight',
    name,
    code: null,
    direction: normalizeBearing(direction),
    zenith: null,
    distance: null,
    targetHeight: 0,
  };
}

function assignRole(
  pointings: readonly RawPointing[],
  role: PointingRole,
  isMatched: (pointing: RawPointing) => boolean,
): RawPointing[] {
  return pointings.map((pointing) => (isMatched(pointing) ? { ...pointing, role } : pointing));
}

/** Names repeat, so a target is the point of its name only when the distance agrees. True for angles alone. */
function isAtDistance(
  setup: RawSetup,
  pointing: RawPointing,
  station: PlanePoint,
  target: PlanePoint,
): boolean {
  const { horizontalDistance } = reducePointing(pointing, setup);
  return (
    horizontalDistance === null ||
    isSameLength(horizontalDistance, computeDistance(station, target))
  );
}

function isSameLength(first: number, second: number): boolean {
  return isSameMark({ e: first, n: 0, z: null }, { e: second, n: 0, z: null }, first);
}

function isOnBearing(bearing: number, station: PlanePoint, target: PlanePoint): boolean {
  return (
    computeDistance(
      computePolarPoint(station, bearing, computeDistance(station, target)),
      target,
    ) <= SAME_MARK_DISTANCE
  );
}

function findTarget(
  { findPoint, station }: OrientationContext,
  name: string,
): PlottedPoint | undefined {
  const point = findPoint(name);
  return point && !areCoincident(point, station) ? point : undefined;
}

/** On the backsight that the file names, when it has coordinates. */
function orientOnNamedBacksight(setup: RawSetup, context: OrientationContext): Orientation | null {
  const { orientation, pointings } = setup;
  const target = orientation && findTarget(context, orientation.backsightName);
  if (!orientation || !target) return null;
  const { backsightName, bearing, circle } = orientation;
  const { station, isStated } = context;
  const sights = pointings.filter(
    (pointing) => isBacksight(pointing) && pointing.name === backsightName,
  );
  const isOtherMark = sights.some((sight) => !isAtDistance(setup, sight, station, target));
  const hasConflict =
    bearing !== null && (isStated || isOtherMark) && !isOnBearing(bearing, station, target);
  const issue = hasConflict ? 'bearingConflict' : undefined;
  if (hasConflict && (isOtherMark || hasRecordedPositions(setup)))
    return { ...orientOnCircle(setup), issue };
  return {
    method: 'backsights',
    pointings:
      sights.length > 0 ? pointings : [createCircleBacksight(backsightName, circle), ...pointings],
    issue,
  };
}

/** On the first known target. An instrument that was oriented keeps its bearings, except along a traverse. */
function orientOnKnownTarget(setup: RawSetup, context: OrientationContext): Orientation | null {
  const { station, isStated, occupiedIds } = context;
  const statedBearing = isStated ? getStatedZeroBearing(setup) : null;
  if (statedBearing !== null && !station.positionOrigin) return null;
  const sight = setup.pointings.find((pointing, index) => {
    const target = findTarget(context, pointing.name);
    if (
      !target ||
      (index > 0 && pointing.distance === null) ||
      !isAtDistance(setup, pointing, station, target)
    )
      return false;
    return (
      statedBearing === null ||
      (occupiedIds.has(target.id) &&
        isOnBearing(statedBearing + getFaceLeftDirection(pointing), station, target))
    );
  });
  if (!sight) return null;
  const isSameSight = ({ name, direction }: RawPointing): boolean =>
    name === sight.name && isSameCircleReading(direction, sight.direction);
  return { method: 'backsights', pointings: assignRole(setup.pointings, 'backsight', isSameSight) };
}

function orientOnCircle(setup: RawSetup): Orientation {
  return {
    method: 'circle',
    bearing: getStatedZeroBearing(setup) ?? 0,
    pointings: setup.pointings,
  };
}

function orientOnStatedBearing(
  setup: RawSetup,
  { isStated, findPoint }: OrientationContext,
): Orientation {
  const { orientation, pointings } = setup;
  const bearing = orientation?.bearing ?? null;
  const backsights = pointings.filter(isBacksight);
  if (bearing !== null && backsights.length > 0 && !backsights.some(({ name }) => findPoint(name)))
    return { method: 'bearing', bearing, pointings };
  const isOriented = orientation ? bearing !== null : isStated;
  return { ...orientOnCircle(setup), issue: isOriented ? undefined : 'unoriented' };
}

/** Prefers backsights to a stated bearing, because only they turn the shots when a point is corrected or adjusted. */
export function orientRawSetup(recordedSetup: RawSetup, context: OrientationContext): Orientation {
  const { orientation, pointings } = recordedSetup;
  const reading = orientation?.canFollowReading ? pointings.find(isBacksight) : undefined;
  const hasConflict =
    orientation && reading && !isSameCircleReading(reading.direction, orientation.circle);
  let setup = recordedSetup;
  if (hasConflict && !context.isOrientedByReading) {
    const turn = orientation.circle - getFaceLeftDirection(reading);
    const turnBacksight = (pointing: RawPointing): RawPointing =>
      isBacksight(pointing)
        ? { ...pointing, direction: normalizeBearing(pointing.direction + turn) }
        : pointing;
    setup = { ...setup, pointings: pointings.map(turnBacksight) };
  }
  const result =
    orientOnNamedBacksight(setup, context) ??
    orientOnKnownTarget(setup, context) ??
    orientOnStatedBearing(setup, context);
  return hasConflict ? { ...result, issue: 'circleConflict' } : result;
}

/** The pointings of a free station; null unless two known targets are as far apart as their sights measure. */
export function findResectionPointings(
  setup: RawSetup,
  findPoint: OrientationContext['findPoint'],
): RawPointing[] | null {
  const sights = new Map<string, { pointing: RawPointing; point: PlanePoint; end: PlanePoint }>();
  for (const pointing of setup.pointings) {
    const point = sights.has(pointing.name) ? undefined : findPoint(pointing.name);
    if (!point) continue;
    const { direction, horizontalDistance } = reducePointing(pointing, setup);
    if (horizontalDistance !== null)
      sights.set(pointing.name, {
        pointing,
        point,
        end: computePolarPoint(ORIGIN, direction, horizontalDistance),
      });
  }
  const [first, ...others] = sights.values();
  const consistentSights = others.filter(({ point, end }) => {
    const length = computeDistance(first.point, point);
    return length > SAME_MARK_DISTANCE && isSameLength(length, computeDistance(first.end, end));
  });
  // Among many repeated names, a few agree by chance.
  if (2 * consistentSights.length <= others.length) return null;
  const directions = new Map(
    [first, ...consistentSights].map(({ pointing }) => [pointing.name, pointing.direction]),
  );
  return assignRole(setup.pointings, 'backsight', ({ name, direction }) =>
    isSameCircleReading(direction, directions.get(name) ?? NaN),
  );
}
