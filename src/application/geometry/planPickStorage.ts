import type { ChangeSet } from '@/model/changeSet';
import { createPoint, MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findSuffixedName } from '@/model/pointNames';

import { createFollower } from '../dependencies/storedOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { addConstruction, findConstruction } from './constructions';
import { findSnapSource, planSnapStorage } from './lineSnaps';
import type { MapPick } from './mapPick';
import { addSideDatasets, needsSideDatasets } from './sideDatasets';

/** Leaves room for a suffix that resolves a name conflict. */
const MAX_BASE_NAME_LENGTH = MAX_POINT_NAME_LENGTH - 8;

/** Whether the point that `planPickStorage` stores would follow a correction. */
export function canFollowSource(pick: MapPick, points: PointList): boolean {
  return (
    pick.outputKey !== undefined ||
    needsSideDatasets(pick, points) ||
    (findSnapSource(pick, points) ?? findConstruction(pick, points)) !== null
  );
}

/**
 * Stores a snapped position as the point `pointId`. A snap on linework follows its dataset. An
 * output follows its calculation, and so does a position that a new calculation can construct. Any
 * other keeps its coordinates, like a typed one.
 */
export async function planPickStorage(
  reader: ProjectReader,
  projectId: string,
  pointId: string,
  pick: MapPick,
): Promise<ChangeSet> {
  const {
    e,
    n,
    z,
    figures: [figure],
    outputKey,
  } = pick;
  const project = new PendingProject(reader);
  const points = await reader.getPoints(projectId);
  const name = findSuffixedName(
    pick.name.slice(-MAX_BASE_NAME_LENGTH),
    (candidate) => points.findByName(candidate) !== undefined,
  );
  const code = pick.code?.slice(0, MAX_POINT_CODE_LENGTH) ?? null;
  const source = figure.dataset?.calculationId === null ? 'imported' : 'typed';
  const fixedPoint = createPoint({
    id: pointId,
    projectId,
    name,
    code,
    e,
    n,
    z,
    source,
    createdAt: Date.now(),
  });
  const snap = needsSideDatasets(pick, points)
    ? await addSideDatasets(project, projectId, pick)
    : pick;
  const snapSource = findSnapSource(snap, points);
  if (snapSource)
    return project
      .addChanges(await planSnapStorage(project, fixedPoint, snap, snapSource))
      .getChanges();

  const construction = findConstruction(pick, points);
  const sourceId = construction
    ? await addConstruction(project, projectId, construction)
    : outputKey && figure.id;
  const outputs = sourceId ? (await project.getCalculation(sourceId))?.result?.report.points : [];
  const output = outputs?.find(({ key }) => construction !== null || key === outputKey);
  const point =
    sourceId && output ? createFollower(projectId, sourceId, output, name, code) : fixedPoint;
  return project.addChanges({ points: { put: [{ ...point, id: pointId }] } }).getChanges();
}
