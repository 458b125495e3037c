import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { type AdjustedTraverse, type SetupRecords, type TraverseRoute } from '@/model/fieldBook';
import { getKnownLevel } from '@/model/point';
import type { OutputPoint } from '@/model/report';

import { computeSlopeReadings } from '../cogo/sight';
import { computeBearing } from '../geometry/plane';
import { type AngleTraverse, computeAngleTraverse } from '../traverse/angleTraverse';
import type { BookedSetup } from '../traverse/reduction';
import { findControlPoint } from './orientInstrument';
import { computeInstrumentFrame } from './reduceInstrumentSetup';
import { getRefractionCoefficient } from './reducePointing';
import {
  findMeasuredLeg,
  findStationAngle,
  indexStations,
  listStationSights,
  type MeasuredLeg,
  type SetupSight,
  type StationAngle,
  type StationIndex,
} from './stationSights';

/** One row of the angle traverse, with the sights that it was made from. */
export interface RouteRow extends Partial<Pick<MeasuredLeg, 'isReciprocal'>> {
  readings: BookedSetup;
  backsight: SetupSight | null;
  foresight: SetupSight;
}

export interface RouteAdjustment {
  result: AngleTraverse;
  rows: RouteRow[];
}

const BROKEN_ROUTE_FAILURE = createFailure(
  'brokenRoute',
  [],
  msg('A setup or sight of this traverse is gone. Restore it, or remove the adjustment.'),
);

const NO_READINGS: BookedSetup = {
  backsightLeft: null,
  backsightRight: null,
  angle: null,
  angleRight: null,
  zenith: null,
  zenithRight: null,
  distance: null,
  instrumentHeight: null,
  targetHeight: null,
};

/** The start first. The second station is adjusted, so it is not control even when it is the closing sight. */
export function listRouteControlIds({
  stationIds,
  backsightId,
  closingId,
  closingSight,
}: TraverseRoute): string[] {
  return [stationIds[0], backsightId, closingId, closingSight?.knownId].flatMap((id) =>
    id && id !== stationIds[1] ? id : [],
  );
}

function getAngleReadings(angle: StationAngle | null): BookedSetup {
  if (!angle) return NO_READINGS;
  const backsightLeft = angle.backsight.direction;
  return { ...NO_READINGS, backsightLeft, angle: normalizeBearing(backsightLeft + angle.angle) };
}

/** For a leg that was measured once these are the booked readings, in which a typing error can be found. */
function getLegReadings(leg: MeasuredLeg, refractionCoefficient: number): Partial<BookedSetup> {
  const { horizontalDistance, heightDifference, foresight } = leg;
  if (heightDifference === null) return { distance: horizontalDistance };
  const { instrumentHeight } = foresight.records.setup;
  const { targetHeight } = foresight.pointings[0];
  const rise = heightDifference - instrumentHeight + targetHeight;
  const { zenith, slopeDistance } = computeSlopeReadings(
    horizontalDistance,
    rise,
    refractionCoefficient,
  );
  return { zenith, distance: slopeDistance, instrumentHeight, targetHeight };
}

/** Null when an observation of `route` is missing. */
function listRouteRows(
  route: TraverseRoute,
  stations: StationIndex,
  refractionCoefficient: number,
): RouteRow[] | null {
  const { stationIds, backsightId, closingSight } = route;
  const rows: RouteRow[] = [];
  for (const [index, toId] of stationIds.slice(1).entries()) {
    const previousId = index === 0 ? backsightId : stationIds[index - 1];
    const angle = previousId
      ? findStationAngle(stations, [previousId, stationIds[index], toId])
      : null;
    const leg = findMeasuredLeg(stations, stationIds[index], toId);
    if (!leg || (previousId && !angle)) return null;
    const readings = { ...getAngleReadings(angle), ...getLegReadings(leg, refractionCoefficient) };
    rows.push({
      readings,
      isReciprocal: leg.isReciprocal,
      backsight: angle?.backsight ?? null,
      foresight: angle?.foresight ?? leg.foresight,
    });
  }
  if (!closingSight) return rows;
  const angle = findStationAngle(stations, [...stationIds.slice(-2), closingSight.targetId]);
  return angle && [...rows, { ...angle, readings: getAngleReadings(angle) }];
}

/** Closes the route with `computeAngleTraverse`, on the control that the record holds. */
export function adjustRoute(
  traverse: AdjustedTraverse,
  book: readonly SetupRecords[],
): Outcome<RouteAdjustment> {
  const { route, rule, combinedFactor } = traverse;
  const stations = indexStations(book);
  const [firstSight] = listStationSights(stations, route.stationIds[0], route.stationIds[1]);
  const frame = firstSight && computeInstrumentFrame(firstSight.records);
  if (!frame?.ok) return BROKEN_ROUTE_FAILURE;
  const { corrections } = firstSight.records.setup;
  const refractionCoefficient = getRefractionCoefficient(corrections);
  const rows = listRouteRows(route, stations, refractionCoefficient);
  const [start, backsight, close, reference] = [
    route.stationIds[0],
    route.backsightId,
    route.closingId,
    route.closingSight?.knownId ?? null,
  ].map((id) => findControlPoint(traverse, id));
  if (!rows || !start) return BROKEN_ROUTE_FAILURE;
  const startLevel = start.z ?? frame.value.station.z;
  const outcome = computeAngleTraverse({
    start: { ...start, z: startLevel },
    close: close ? { ...close, z: close === start ? startLevel : getKnownLevel(close) } : null,
    orientation: backsight
      ? { sight: 'backsight', bearing: computeBearing(start, backsight) }
      : {
          sight: 'firstLeg',
          bearing: normalizeBearing(frame.value.zeroBearing + firstSight.direction),
        },
    closingBearing:
      close && reference ? computeBearing(close, reference) : route.closingSight && 'firstLeg',
    setups: rows.map(({ readings }) => readings),
    carriesHeights:
      startLevel !== null &&
      rows.every(({ readings }) => readings.distance === null || readings.zenith !== null),
    refractionCoefficient,
    scaleFactor: corrections.scaleFactor ?? combinedFactor ?? 1,
    rule,
  });
  return outcome.ok ? createSuccess({ result: outcome.value, rows }, outcome.warnings) : outcome;
}

/** The stations that are not control. That includes a closing mark that was shot under another name. */
export function listAdjustedStations(
  traverse: AdjustedTraverse,
  { result }: RouteAdjustment,
): OutputPoint[] {
  return traverse.route.stationIds.flatMap((key, index) => {
    if (findControlPoint(traverse, key)) return [];
    const { e, n } = result.traverse.stations[index].adjusted;
    return { key, name: key, code: null, e, n, z: result.heights?.adjusted[index] ?? null };
  });
}
