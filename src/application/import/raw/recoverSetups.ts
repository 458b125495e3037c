import type { Job } from '@/core/job';
import { computeMean, computeRunningTotals, computeSum } from '@/core/statistics';
import { locateSight } from '@/domain/fieldBook/orientInstrument';
import { reducePointing } from '@/domain/fieldBook/reducePointing';
import {
  getStatedZeroBearing,
  type RawSetup,
  type RawSurvey,
} from '@/formats/instruments/rawSurvey';
import type { SpatialPoint } from '@/model/geometry';

import { isWithinRecordTolerance } from './comparePositions';

/** Fewer shots that agree could be edited points. */
const MIN_RUN_LENGTH = 3;
const MIN_LONG_RUN_SHARE = 0.95;

interface StationRun {
  /** Of its first pointing. */
  startIndex: number;
  stations: SpatialPoint[];
}

/** Each shot's coordinates minus its measured vector give a station. A run is consecutive shots that give the same one. */
function listStationRuns(setup: RawSetup, zeroBearing: number): StationRun[] {
  const frame = {
    station: { e: 0, n: 0, z: 0 },
    zeroBearing,
    scaleFactor: setup.corrections.scaleFactor ?? 1,
    freeStation: null,
  };
  const runs: StationRun[] = [];
  setup.pointings.forEach((pointing, index) => {
    const position = pointing.recordedPosition;
    const vector = position && locateSight(frame, reducePointing(pointing, setup));
    if (!position || !vector) return;
    const station = {
      e: position.e - vector.e,
      n: position.n - vector.n,
      z: position.z === null || vector.z === null ? null : position.z - vector.z,
    };
    const run = runs[runs.length - 1];
    if (run && isWithinRecordTolerance(run.stations[0], station)) run.stations.push(station);
    else runs.push({ startIndex: runs.length === 0 ? 0 : index, stations: [station] });
  });
  const longRuns = runs.filter(({ stations }) => stations.length >= MIN_RUN_LENGTH);
  const countShots = (items: StationRun[]): number =>
    computeSum(items, ({ stations }) => stations.length);
  // With no station record to contradict them, short runs count too, once the others show that directions are bearings.
  return setup.cause === 'unrecorded' &&
    countShots(longRuns) > MIN_LONG_RUN_SHARE * countShots(runs)
    ? runs
    : longRuns;
}

function computeMeanStation(stations: readonly SpatialPoint[]): SpatialPoint {
  const heights = stations.flatMap(({ z }) => z ?? []);
  return {
    e: computeMean(stations, ({ e }) => e),
    n: computeMean(stations, ({ n }) => n),
    z: heights.length > 0 ? computeMean(heights, (z) => z) : null,
  };
}

/** `setup` itself, unless the instrument's coordinates show that it stood elsewhere. */
function splitSetup(setup: RawSetup): RawSetup[] {
  const zeroBearing = getStatedZeroBearing(setup);
  // A named station without coordinates takes them from a shot or from the project.
  if (zeroBearing === null || (setup.stationName && !setup.stationPosition)) return [setup];
  const parts = [{ startIndex: 0, setup }];
  for (const { startIndex, stations } of listStationRuns(setup, zeroBearing)) {
    const stationPosition = computeMeanStation(stations);
    const previous = parts[parts.length - 1].setup.stationPosition;
    if (previous && isWithinRecordTolerance(previous, stationPosition)) continue;
    const { lineNumber } = setup.pointings[startIndex];
    parts.push({
      startIndex,
      setup: {
        ...setup,
        cause: 'recovered',
        stationName: '',
        stationCode: null,
        stationPosition,
        lineNumber,
      },
    });
  }
  return parts.length === 1
    ? [setup]
    : parts.map((part, index) => ({
        ...part.setup,
        pointings: setup.pointings.slice(part.startIndex, parts[index + 1]?.startIndex),
      }));
}

/** Adds the setups that the file does not record, but that the instrument's own coordinates show. */
export function* recoverSetups(survey: RawSurvey): Job<RawSurvey> {
  const groups: RawSetup[][] = [];
  for (const setup of survey.setups) {
    yield groups.length / survey.setups.length;
    groups.push(splitSetup(setup));
  }
  const firstIndices = computeRunningTotals(groups.map(({ length }) => length));
  const points = survey.points.map((point) => ({
    ...point,
    setupIndex: firstIndices[point.setupIndex],
  }));
  return { ...survey, points, setups: groups.flat() };
}
