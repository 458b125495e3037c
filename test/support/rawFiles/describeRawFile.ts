import { gunzipSync } from 'node:zlib';

import { locateSight } from '@/domain/fieldBook/orientInstrument';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { reducePointing } from '@/domain/fieldBook/reducePointing';

import { readFile } from '../importFile';
import { openRawProject } from './rawProject';

function describeObservation({ setup, pointing }) {
  const { name, code, direction, zenith, distance, targetHeight } = pointing.original ?? pointing;
  return {
    station: setup.stationName,
    target: name,
    code,
    directionDeg: direction,
    zenithDeg: zenith,
    slopeDistance: distance,
    instrumentHeight: setup.instrumentHeight,
    targetHeight,
  };
}

function listCoordinateNames({ points, setups }) {
  return [
    ...points.map(({ name }) => name),
    ...setups.flatMap(({ stationName, stationPosition }) => (stationPosition ? stationName : [])),
    ...setups.flatMap(({ pointings }) =>
      pointings.flatMap(({ name, recordedPosition }) => (recordedPosition ? name : [])),
    ),
  ];
}

/** The reference runner of total-station files. Observations and points are those that an import would store. */
export async function describeRawFile({ fileName, bytes, encoding }) {
  const { contents, failure } = readFile(fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes, {
    encoding: encoding ?? undefined,
  });
  if (failure) throw new Error(`The file was refused: ${JSON.stringify(failure)}`);
  const survey = contents.survey ?? { points: contents.points, setups: [] };
  const { book = [], points = [] } = contents.survey
    ? await (await openRawProject()).planContents(contents)
    : {};
  const observations = book.flatMap((records) =>
    records.pointings
      // An orientation record is stored as a backsight that has only a direction.
      .filter(
        ({ role, zenith, distance }) =>
          role !== 'backsight' || zenith !== null || distance !== null,
      )
      .map((pointing) => ({ records, setup: records.setup, pointing })),
  );
  // The expected counts include records whose fields are shifted, which the app lists by line and does not store.
  const shiftedCount = contents.unreadItems.filter(
    ({ reason }) => reason.id === 'The zenith angle is negative',
  ).length;
  return {
    setupCount: survey.setups.filter(({ cause }) => cause === 'station').length,
    observationCount: observations.length + shiftedCount,
    slopeDistanceCount:
      observations.filter(({ pointing }) => pointing.distance > 0).length + shiftedCount,
    coordinateCount: new Set(listCoordinateNames(survey)).size,
    firstObservation: observations[0] && describeObservation(observations[0]),
    lastObservation: observations[0] && describeObservation(observations.at(-1)),
    reducedPoints: Object.fromEntries(
      points.filter(({ positionOrigin }) => positionOrigin).map((point) => [point.name, point]),
    ),
    reducedObservations: observations.map(({ records, setup, pointing }) =>
      locateSight(getSetupReduction(records).value, reducePointing(pointing, setup)),
    ),
  };
}
