import memoizeOne from 'memoize-one';

import { hashText } from '@/core/hashText';
import { includeIf, sortByKey } from '@/core/lists';
import { findTraverseRoutes } from '@/domain/fieldBook/findTraverseRoutes';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { reducePointing } from '@/domain/fieldBook/reducePointing';
import { DEFAULT_NETWORK_SETTINGS } from '@/domain/network/instrumentPrecision';
import { type Pointing, type SetupRecords, type TraverseRoute } from '@/model/fieldBook';
import {
  type AcceptedNetwork,
  NETWORK_ID,
  type NetworkScope,
  type NetworkSettings,
} from '@/model/network';
import { getFollowedId, hasIndependentLevel, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { readProjectInputs } from '../dependencies/projectInputs';
import { type FieldBook, readFieldBook } from '../fieldBook/readFieldBook';
import type { ProjectReader } from '../projectReader';
import { restoreGivenValues } from './givenPoints';
import { listLevelMarks, type NetworkLevelRun, readLevelRuns } from './levelRuns';

/** The part of a project that is adjusted together. */
export interface NetworkSources {
  settings: NetworkSettings;
  /** Without the side shots. */
  book: FieldBook;
  levelRuns: NetworkLevelRun[];
  sameMarks: NetworkScope['sameMarks'];
  /** `findById` gives control and GNSS points as they were before any adjustment. */
  points: Pick<PointList, 'all' | 'findById'>;
  /** The entries whose points the adjustment takes over. */
  originIds: ReadonlySet<string | null>;
  acceptedNetwork?: AcceptedNetwork;
}

export async function readNetworkSettings(
  reader: ProjectReader,
  projectId: string,
): Promise<NetworkSettings> {
  return (await reader.listRecords(projectId, 'networkSettings'))[0] ?? DEFAULT_NETWORK_SETTINGS;
}

export async function readAcceptedNetwork(
  reader: ProjectReader,
  projectId: string,
): Promise<AcceptedNetwork | undefined> {
  return (await reader.listRecords(projectId, 'acceptedNetworks'))[0];
}

function selectPointings(
  records: SetupRecords,
  isSelected: (pointing: Pointing) => boolean,
): SetupRecords[] {
  const pointings = records.pointings.filter(isSelected);
  return includeIf(pointings.length > 0, { ...records, pointings });
}

async function completeSources(
  reader: ProjectReader,
  projectId: string,
  sources: Omit<NetworkSources, 'points' | 'originIds'>,
): Promise<NetworkSources> {
  const records = [
    ...(await reader.listRecords(projectId, 'setups')),
    ...(await reader.listRecords(projectId, 'traverses')),
  ];
  const originIds = new Set([
    NETWORK_ID,
    ...records.map(({ id }) => id),
    ...sources.levelRuns.map(({ calculationId }) => calculationId),
  ]);
  const { points, grid } = await readProjectInputs(reader, projectId);
  const findById = (id: string): SurveyPoint | undefined => {
    const point = points.findById(id);
    return point && restoreGivenValues(point, grid);
  };
  const acceptedNetwork = await readAcceptedNetwork(reader, projectId);
  return { ...sources, points: { all: points.all, findById }, originIds, acceptedNetwork };
}

/** The marks on which a traverse closes under another name. */
function listSameMarks(
  routes: readonly TraverseRoute[],
  acceptedMarks: NetworkScope['sameMarks'],
): NetworkScope['sameMarks'] {
  const knownIds = new Map<string, string>();
  for (const { stationIds, closingId, closingSight } of routes) {
    if (closingId) knownIds.set(stationIds[stationIds.length - 1], closingId);
    if (closingSight) knownIds.set(closingSight.targetId, closingSight.knownId);
  }
  for (const { pointId, knownId } of acceptedMarks) knownIds.set(pointId, knownId);
  return [...knownIds].flatMap(([pointId, knownId]) =>
    pointId === knownId ? [] : { pointId, knownId },
  );
}

/** Everything that the project holds now. */
export async function readNetworkSources(
  reader: ProjectReader,
  projectId: string,
): Promise<NetworkSources> {
  const scope = (await readAcceptedNetwork(reader, projectId))?.scope;
  const book = await readFieldBook(reader, projectId);
  const points = await reader.getPoints(projectId);
  const levelRuns = await readLevelRuns(reader, projectId, scope?.levelRuns ?? [], false);
  const traverses = await reader.listRecords(projectId, 'traverses');
  const sameMarks = listSameMarks(
    [...findTraverseRoutes(book, points, null), ...traverses.map(({ route }) => route)],
    scope?.sameMarks ?? [],
  );
  const markIds = new Set([
    ...sameMarks.flatMap(({ pointId, knownId }) => [pointId, knownId]),
    ...levelRuns.flatMap(listLevelMarks).map(({ markId }) => markId),
  ]);
  for (const { setup, pointings } of book) {
    markIds.add(setup.stationPointId);
    for (const { role, pointId, distance } of pointings)
      if (role !== 'shot' && (distance !== null || points.findById(pointId))) markIds.add(pointId);
  }
  return completeSources(reader, projectId, {
    settings: await readNetworkSettings(reader, projectId),
    book: book.flatMap((records) =>
      selectPointings(
        records,
        (pointing) => markIds.has(pointing.pointId) || isBacksight(pointing),
      ),
    ),
    levelRuns,
    sameMarks,
  });
}

/**
 * Selects in the order of `pointingIds`, because the hash depends on the order, and a restored record
 * is last in its list until it is written. Booking a shot scans only its own setup.
 */
const getScopeSelector = memoizeOne((pointingIds: readonly string[]) => {
  const indices = new Map(pointingIds.map((id, index) => [id, index]));
  const getScopeIndex = ({ id }: Pointing): number => indices.get(id) ?? -1;
  const selections = new WeakMap<SetupRecords, SetupRecords[]>();
  const selectSetup = (records: SetupRecords): SetupRecords[] => {
    const selection =
      selections.get(records) ??
      selectPointings(records, ({ id }) => indices.has(id)).map(({ setup, pointings }) => ({
        setup,
        pointings: sortByKey(pointings, getScopeIndex),
      }));
    selections.set(records, selection);
    return selection;
  };
  return (book: FieldBook): FieldBook =>
    sortByKey(book.flatMap(selectSetup), ({ pointings }) => getScopeIndex(pointings[0]));
});

/** The present values of the observations that an accepted adjustment covers. */
export async function readAcceptedSources(
  reader: ProjectReader,
  projectId: string,
  { settings, scope }: Pick<AcceptedNetwork, 'settings' | 'scope'>,
): Promise<NetworkSources> {
  return completeSources(reader, projectId, {
    settings,
    book: getScopeSelector(scope.pointingIds)(await readFieldBook(reader, projectId)),
    levelRuns: await readLevelRuns(reader, projectId, scope.levelRuns, true),
    sameMarks: scope.sameMarks,
  });
}

export function getNetworkScope({ book, levelRuns, sameMarks }: NetworkSources): NetworkScope {
  return {
    pointingIds: book.flatMap(({ pointings }) => pointings.map(({ id }) => id)),
    levelRuns: levelRuns.map((run) => ({
      calculationId: run.calculationId,
      links: listLevelMarks(run).flatMap(({ name, markId: pointId, isProjectPoint }) =>
        isProjectPoint ? { name, pointId } : [],
      ),
    })),
    sameMarks,
  };
}

/** Whether the field book gives the position of `point`, so that an adjustment may move it. */
export function hasSurveyedPosition(point: SurveyPoint, { originIds }: NetworkSources): boolean {
  return !point.observation && originIds.has(getFollowedId(point.positionOrigin));
}

/** The id of the entry that the elevation of `point` follows. */
export function getLevelOriginId(point: SurveyPoint): string | null {
  return getFollowedId(hasIndependentLevel(point) ? point.levelOrigin : point.positionOrigin);
}

/** Whether the field book or a level run gives the elevation of `point`. */
export function hasSurveyedLevel(point: SurveyPoint, sources: NetworkSources): boolean {
  return sources.originIds.has(getLevelOriginId(point));
}

const setupHashes = new WeakMap<SetupRecords, number>();

/** It covers the reduced values, so a new name or code leaves it as it is. */
function hashSetup(records: SetupRecords): number {
  const { setup, pointings } = records;
  const listValues = (pointing: Pointing): unknown[] => [
    pointing.id,
    pointing.pointId,
    pointing.role,
    reducePointing(pointing, setup),
  ];
  // Engines differ in the last digit of a sine.
  const roundNumber = (_: string, value: unknown): unknown =>
    typeof value === 'number' ? value.toFixed(7) : value;
  const hash =
    setupHashes.get(records) ??
    hashText(
      JSON.stringify(
        [
          setup.stationPointId,
          setup.bearing,
          String(setup.corrections.scaleFactor),
          pointings.map(listValues),
        ],
        roundNumber,
      ),
    );
  setupHashes.set(records, hash);
  return hash;
}

export function listMarkIds({ book, levelRuns, sameMarks }: NetworkSources): string[] {
  return [
    ...new Set([
      ...book.flatMap(({ setup, pointings }) => [
        setup.stationPointId,
        ...pointings.map(({ pointId }) => pointId),
      ]),
      ...levelRuns.flatMap(listLevelMarks).map(({ markId }) => markId),
      ...sameMarks.map(({ knownId }) => knownId),
    ]),
  ];
}

/** Changes with any observation, setting or given coordinate, and when a point becomes or ceases to be control. */
export function hashNetworkSources(sources: NetworkSources): number {
  const { settings, book, levelRuns, points } = sources;
  const roles = listMarkIds(sources).map((id) => {
    const point = points.findById(id);
    const { horizontalAccuracy, verticalAccuracy } = point?.observation ?? {};
    const hasComputedLevel = point && getLevelOriginId(point) && !hasSurveyedLevel(point, sources);
    return [
      !point || hasSurveyedPosition(point, sources),
      !point || hasSurveyedLevel(point, sources),
      horizontalAccuracy,
      verticalAccuracy,
      point && !getFollowedId(point.positionOrigin)
        ? [point.e?.toFixed(5), point.n?.toFixed(5)]
        : null,
      point && !getLevelOriginId(point) ? point.z?.toFixed(5) : hasComputedLevel || null,
    ];
  });
  const sections = levelRuns.flatMap((run) =>
    run.sections.map(({ from, to, rise }) => [
      from.markId,
      from.typedLevel,
      to.markId,
      to.typedLevel,
      rise,
    ]),
  );
  const settingKeys = [
    ...Object.keys(DEFAULT_NETWORK_SETTINGS),
    ...Object.keys(DEFAULT_NETWORK_SETTINGS.precision),
  ];
  return hashText(
    JSON.stringify([JSON.stringify(settings, settingKeys), book.map(hashSetup), sections, roles]),
  );
}
