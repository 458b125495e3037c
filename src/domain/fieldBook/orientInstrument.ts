import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { type ControlPoint, type InstrumentSetup, type UsedControl } from '@/model/fieldBook';
import { type PlanePoint, type SpatialPoint } from '@/model/geometry';
import { getKnownLevel } from '@/model/point';

import { computeFreeStation, DEFAULT_SIGHT_PRECISION, type FreeStation } from '../cogo/freeStation';
import type { Direction } from '../cogo/resection';
import { computeStationHeight } from '../cogo/stationHeight';
import { areCoincident } from '../geometry/coincidence';
import { computeBearing, computeDistance, computePolarPoint } from '../geometry/plane';
import type { ReducedPointing } from './reducePointing';
import { getTargetId, type MeanSight } from './sets';

/** What takes a reduced pointing to grid coordinates. */
export interface InstrumentFrame {
  station: SpatialPoint;
  /** Bearing = face-left direction + `zeroBearing`. */
  zeroBearing: number;
  /** Grid distance ÷ ground distance. */
  scaleFactor: number;
  /** Null unless the backsights gave the station. */
  freeStation: FreeStation | null;
}

interface KnownSight extends MeanSight {
  point: ControlPoint;
}

export function findControlPoint(
  { control }: UsedControl,
  pointId: string | null,
): ControlPoint | undefined {
  return control.find((point) => point.pointId === pointId);
}

function transferHeight(sights: readonly KnownSight[]): number | null {
  const heightSights = sights.map(({ point, horizontalDistance, heightDifference }) => ({
    z: getKnownLevel(point),
    horizontalDistance,
    vertical: heightDifference === null ? null : { heightDifference },
  }));
  return computeStationHeight(heightSights, DEFAULT_SIGHT_PRECISION)?.z ?? null;
}

function solveFreeStation(
  sights: readonly KnownSight[],
  scaleFactor: number,
): Outcome<InstrumentFrame> {
  const distanceCount = sights.filter(
    ({ horizontalDistance }) => horizontalDistance !== null,
  ).length;
  if (distanceCount < 2 && sights.length < 3) {
    const message = msg('Sight two known points with distances, or three without.');
    return createFailure('tooFewBacksights', [], message);
  }
  const outcome = computeFreeStation(
    sights.map(({ point, direction, horizontalDistance }) => ({
      point,
      direction,
      gridDistance: horizontalDistance === null ? null : horizontalDistance * scaleFactor,
      pointSigma: null,
    })),
    DEFAULT_SIGHT_PRECISION,
  );
  if (!outcome.ok) return outcome;
  const { e, n, orientation: zeroBearing } = outcome.value;
  const station = { e, n, z: transferHeight(sights) };
  return createSuccess(
    { station, zeroBearing, scaleFactor, freeStation: outcome.value },
    outcome.warnings,
  );
}

/** The grid bearing of the circle's zero: the mean of the backsights, weighted by their lengths. */
export function computeZeroBearing(
  station: PlanePoint,
  sights: readonly Direction[],
): Outcome<number> {
  if (sights.some(({ point }) => areCoincident(station, point))) {
    const message = msg('The backsight is at the same position as the station');
    return createFailure('coincidentPoints', ['backsight'], message);
  }
  const bearings = sights.map(({ point, direction }) => computeBearing(station, point) - direction);
  const getLength = ({ point }: Direction): number => computeDistance(station, point);
  const weightedSum = computeSum(
    sights,
    (sight, index) => normalizeSignedAngle(bearings[index] - bearings[0]) * getLength(sight),
  );
  return createSuccess(normalizeBearing(bearings[0] + weightedSum / computeSum(sights, getLength)));
}

/** A station that has no elevation takes one from its backsights. */
export function orientInstrument(
  setup: InstrumentSetup,
  backsights: readonly MeanSight[],
): Outcome<InstrumentFrame> {
  const { method, bearing, corrections, combinedFactor, stationPointId } = setup;
  const scaleFactor = corrections.scaleFactor ?? combinedFactor ?? 1;
  const sights = backsights.flatMap((sight) => {
    const point = findControlPoint(setup, getTargetId(sight));
    return point ? { ...sight, point } : [];
  });
  const point = findControlPoint(setup, stationPointId);
  if (!point) {
    return method === 'freeStation'
      ? solveFreeStation(sights, scaleFactor)
      : createFailure('noStation', ['station'], msg('The station has no coordinates.'));
  }
  const station = { e: point.e, n: point.n, z: point.z ?? transferHeight(sights) };
  const createFrame = (zeroBearing: number): Outcome<InstrumentFrame> =>
    createSuccess({ station, zeroBearing, scaleFactor, freeStation: null });
  if (sights.length > 0) {
    const zeroBearing = computeZeroBearing(station, sights);
    return zeroBearing.ok ? createFrame(zeroBearing.value) : zeroBearing;
  }
  if (method === 'circle') return createFrame(bearing);
  return method === 'bearing' && backsights.length > 0
    ? createFrame(normalizeBearing(bearing - backsights[0].direction))
    : createFailure('tooFewBacksights', [], msg('Sight a backsight to orient this setup.'));
}

/** Null for angles alone. */
export function locateSight(
  { station, zeroBearing, scaleFactor }: InstrumentFrame,
  { direction, horizontalDistance, heightDifference }: ReducedPointing,
): SpatialPoint | null {
  if (horizontalDistance === null) return null;
  const { e, n } = computePolarPoint(
    station,
    zeroBearing + direction,
    horizontalDistance * scaleFactor,
  );
  return {
    e,
    n,
    z: station.z === null || heightDifference === null ? null : station.z + heightDifference,
  };
}
