import { dequal } from 'dequal/lite';

import { appendToGroup } from '@/core/lists';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import type { Adjustment } from '@/domain/network/adjustNetwork';
import type { ChangeSet } from '@/model/changeSet';
import type { DependencyEntry } from '@/model/dependency';
import type { InstrumentSetup } from '@/model/fieldBook';
import { NETWORK_ID } from '@/model/network';
import {
  getFollowedId,
  hasIndependentLevel,
  isPlotted,
  type OutputLink,
  type SurveyPoint,
} from '@/model/point';

import type { DependencyIndex } from '../dependencies/dependencyIndex';
import { readProjectInputs } from '../dependencies/projectInputs';
import type { Dependencies } from '../dependencies/readDependencies';
import { withdrawLevel } from '../dependencies/reconcileOutputs';
import { planStationAdoption, planStationRelease } from '../fieldBook/adjustedStations';
import { readFieldBook } from '../fieldBook/readFieldBook';
import { refreshSetup } from '../fieldBook/usedControl';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { restoreGivenPosition } from './givenPoints';
import { listLevelMarks } from './levelRuns';
import { getBearingKey, listSights, type NetworkModel, type NetworkSight } from './networkModel';
import { hasSurveyedLevel, hasSurveyedPosition, type NetworkSources } from './networkSources';

interface NetworkOutputs extends Pick<DependencyEntry, 'outputs' | 'levels'> {
  /** The `orientingPointingIds` of each setup that has any, by its id. */
  orientingIdsBySetup: ReadonlyMap<string, string[]>;
}

/** A setup whose bearing or backsight the adjustment does not use is oriented on the directions that it does use. */
export function findOrientingPointings(
  { sources }: NetworkModel,
  { residuals }: Adjustment,
): Map<string, string[]> {
  const isUsed = (index: number): boolean => residuals[index]?.redundancy != null;
  const usedKeys = new Set(sources.flatMap(({ key }, index) => (isUsed(index) ? key : [])));
  const sightsBySetup = new Map<InstrumentSetup, NetworkSight[]>();
  for (const sight of listSights({ sources })) appendToGroup(sightsBySetup, sight.setup, sight);
  const idsBySetup = new Map<string, string[]>();
  for (const [{ id, method }, sights] of sightsBySetup) {
    const usesOwnOrientation =
      method === 'bearing' || method === 'circle'
        ? usedKeys.has(getBearingKey(id))
        : sights.every(
            ({ pointings, indices }) => !isBacksight(pointings[0]) || isUsed(indices.direction),
          );
    const pointings = sights.flatMap((sight) =>
      isUsed(sight.indices.direction) ? sight.pointings : [],
    );
    if (!usesOwnOrientation && pointings.length > 0)
      idsBySetup.set(
        id,
        pointings.map((pointing) => pointing.id),
      );
  }
  return idsBySetup;
}

async function planOrientations(
  reader: ProjectReader,
  projectId: string,
  { orientingIdsBySetup }: NetworkOutputs,
): Promise<ChangeSet> {
  const inputs = await readProjectInputs(reader, projectId);
  const put = (await readFieldBook(reader, projectId)).flatMap((records) => {
    const { orientingPointingIds: previousIds, ...values } = records.setup;
    const orientingPointingIds = orientingIdsBySetup.get(values.id);
    if (dequal(orientingPointingIds, previousIds)) return [];
    const setup = { ...values, ...(orientingPointingIds && { orientingPointingIds }) };
    const outcome = refreshSetup({ ...records, setup }, inputs);
    return outcome.ok ? outcome.value.setup : setup;
  });
  return { records: { setups: { put } } };
}

/** By mark id, the row of the first level run that gives the mark a level. */
export function indexRunLinks(
  { levelRuns }: NetworkSources,
  index: DependencyIndex,
): Map<string, OutputLink> {
  const runLinks = new Map<string, OutputLink>();
  for (const run of levelRuns) {
    const { calculationId } = run;
    for (const { markId, rowId: key, name } of listLevelMarks(run))
      if (index.findOutputs(calculationId)?.levels.has(key) && !runLinks.has(markId))
        runLinks.set(markId, { calculationId, key, name });
  }
  return runLinks;
}

/**
 * Makes exactly the points of `result` follow the network. The others return to their setups, their
 * level runs or their given coordinates.
 */
export async function planNetworkLinks(
  reader: ProjectReader,
  projectId: string,
  result: NetworkOutputs,
  sources: NetworkSources,
  { state, getIndex }: Dependencies,
): Promise<ChangeSet> {
  const project = new PendingProject(reader);
  const [outputIds, levelIds] = [result.outputs, result.levels].map(
    (list) => new Set(list.map(({ key }) => key)),
  );
  const isFollowed = (link: OutputLink | null): boolean => getFollowedId(link) === NETWORK_ID;
  const getGivenPoint = (point: SurveyPoint): SurveyPoint =>
    sources.points.findById(point.id) ?? point;
  const isStation = (point: SurveyPoint): boolean =>
    hasSurveyedPosition(getGivenPoint(point), sources);
  const followers = getIndex().listFollowers(NETWORK_ID);
  const runLinks = indexRunLinks(sources, getIndex());

  const stations = [...outputIds]
    .flatMap((id) => state.points.findById(id) ?? [])
    .filter(isStation);
  const hasLostStation = followers.some(
    (point) => isFollowed(point.positionOrigin) && isStation(point) && !outputIds.has(point.id),
  );
  if (hasLostStation) project.addChanges(await planStationRelease(project, projectId, NETWORK_ID));
  if (stations.some(({ positionOrigin }) => hasLostStation || !isFollowed(positionOrigin))) {
    const keys = stations.map(({ id }) => ({ key: id }));
    project.addChanges(await planStationAdoption(project, projectId, NETWORK_ID, keys));
  }

  const linkControlPosition = (point: SurveyPoint): SurveyPoint => {
    if (isStation(point)) return point;
    if (!outputIds.has(point.id)) return restoreGivenPosition(point, state.grid);
    if (isFollowed(point.positionOrigin) || !isPlotted(point)) return point;
    const { id: key, e, n } = point;
    return {
      ...point,
      positionOrigin: {
        calculationId: NETWORK_ID,
        key,
        hasOwnLevel: true,
        givenPosition: { e, n },
      },
    };
  };
  const linkLevel = (point: SurveyPoint): SurveyPoint => {
    const { id: key, levelOrigin } = point;
    const followsPosition = outputIds.has(key) && !hasIndependentLevel(point);
    const needsLink = levelIds.has(key) && !followsPosition;
    if (needsLink === isFollowed(levelOrigin)) return point;
    const isGiven = !hasSurveyedLevel(getGivenPoint(point), sources);
    const link = needsLink
      ? { calculationId: NETWORK_ID, key, ...(isGiven && { replacesGivenLevel: true as const }) }
      : !isGiven && runLinks.get(key);
    const previousZ = levelOrigin ? (levelOrigin.previousZ ?? null) : point.z;
    return link
      ? { ...point, levelOrigin: { ...link, previousZ } }
      : withdrawLevel(point, state.grid);
  };
  const points = await project.getPoints(projectId);
  const put = [...new Set([...outputIds, ...levelIds, ...followers.map(({ id }) => id)])].flatMap(
    (id) => {
      const point = points.findById(id);
      const linkedPoint = point && linkLevel(linkControlPosition(point));
      return linkedPoint && linkedPoint !== point ? linkedPoint : [];
    },
  );
  project.addChanges({ points: { put } });
  return project.addChanges(await planOrientations(project, projectId, result)).getChanges();
}
