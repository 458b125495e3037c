import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { type ChangeSet, type CollectionChanges } from '@/model/changeSet';
import { mapCollections } from '@/model/collections';
import type { DatasetSummary } from '@/model/dataset';
import type { DeletedRecords, Deletion } from '@/model/deletion';
import { getFollowedId, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { createNameReserver, getNameKey } from '@/model/pointNames';

import { readCodeLibrary } from '../codes/readCodedDrawing';
import { planUpdate } from '../dependencies/planUpdate';
import { readProjectInputs } from '../dependencies/projectInputs';
import { detachPoint } from '../dependencies/storedOutputs';
import { planStationRestoration } from '../fieldBook/adjustedStations';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { createPositionKeeper, planRestoredOrder } from './restoredOrder';

/** An observed point is reduced again, because the calibration can have changed since it was deleted. */
function refreshPosition(point: SurveyPoint, grid: ProjectGrid): SurveyPoint {
  if (!point.observation) return point;
  const { e, n, z } = grid.reduceObservation(point.observation);
  return { ...point, e, n, z: point.levelOrigin ? point.z : z };
}

/** The new name of each of `points` whose name is taken, by `getNameKey` of its old name. */
function assignFreeNames(
  points: readonly SurveyPoint[],
  projectPoints: PointList,
): Map<string, string> {
  const reserveName = createNameReserver((name) => projectPoints.findByName(name) !== undefined);
  const newNames = new Map<string, string>();
  for (const { name } of points) {
    const newName = reserveName(name);
    if (newName !== name) newNames.set(getNameKey(name), newName);
  }
  return newNames;
}

/** Omits the records that exist again, as after a merge, so that a restoration overwrites nothing. */
async function listAbsentRecords(
  reader: ProjectReader,
  { projectId, contents }: Deletion,
): Promise<DeletedRecords> {
  const omitExisting = <Item extends { id: string }>(
    items: readonly Item[],
    existingItems: readonly { id: string }[],
  ): Item[] => {
    const existingIds = new Set(existingItems.map(({ id }) => id));
    return items.filter(({ id }) => !existingIds.has(id));
  };
  const points = await reader.getPoints(projectId);
  const datasets = await reader.listDatasets(projectId);
  return {
    calculations: omitExisting(contents.calculations, await reader.listCalculations(projectId)),
    notes: omitExisting(contents.notes, await reader.listNotes(projectId)),
    points: contents.points.filter(({ id }) => !points.findById(id)),
    datasets: contents.datasets.filter(({ summary }) =>
      datasets.every(({ id }) => id !== summary.id),
    ),
    recordPages: await Promise.all(
      contents.recordPages.map(async ({ collection, items }) => ({
        collection,
        items: omitExisting(items, await reader.listRecords(projectId, collection)),
      })),
    ),
  };
}

/** The new names of the points that `planRestoration` would rename. */
export async function listRestoredSuffixedNames(
  reader: ProjectReader,
  deletionId: string,
): Promise<string[]> {
  const deletion = await reader.getDeletion(deletionId);
  if (!deletion) return [];
  const { points } = await listAbsentRecords(reader, deletion);
  return [...assignFreeNames(points, await reader.getPoints(deletion.projectId)).values()];
}

/** Puts back the records of one deletion. A point whose name has been taken gets a suffix. */
export async function planRestoration(
  reader: ProjectReader,
  deletionId: string,
): Promise<ChangeSet> {
  const deletion = await reader.getDeletion(deletionId);
  if (!deletion) return {};
  const { calculations, notes, points, datasets, recordPages } = await listAbsentRecords(
    reader,
    deletion,
  );
  const { projectId } = deletion;
  const inputs = await readProjectInputs(reader, projectId);
  const library = await readCodeLibrary(reader, projectId);
  const newNames = assignFreeNames(points, inputs.points);
  const restoredPoints = points
    .map((point) => ({ ...point, name: newNames.get(getNameKey(point.name)) ?? point.name }))
    .map((point) => refreshPosition(redirectPointCode(library, point, newNames), inputs.grid));
  const order = await planRestoredOrder(reader, projectId, new Set(points.map(({ id }) => id)));
  const records = mapCollections<CollectionChanges>((name) => ({
    put: recordPages.find(({ collection }) => collection === name)?.items,
  }));
  const keepPositions = createPositionKeeper({ points: { put: order.points }, records });
  const isRestorable = ({ calculationId }: DatasetSummary): boolean =>
    calculationId === null || calculations.some(({ id }) => id === calculationId);
  const project = new PendingProject(reader).addChanges({
    calculations: { put: calculations },
    notes: { put: notes },
    ...keepPositions({ points: { put: restoredPoints } }),
    datasets: {
      put: datasets
        .filter(({ summary }) => isRestorable(summary))
        .map(({ summary, payload }) => ({ ...summary, ...payload })),
    },
    records,
    deletions: {
      put: order.deletions.filter(({ id }) => id !== deletionId),
      removeIds: [deletionId],
    },
  });
  if (records.pointings?.put)
    project.addChanges(await planStationRestoration(reader, project, projectId));
  if (!points.some(({ positionOrigin }) => getFollowedId(positionOrigin)))
    return keepPositions(project.getChanges());
  // The update would delete a point again if its source, once recomputed, does not give it.
  const update = await planUpdate(project, projectId, { ownChanges: project.getChanges() });
  const orphanIds = new Set(update.changes.points?.removeIds);
  const detachedPoints = restoredPoints.flatMap((point) =>
    point.positionOrigin && orphanIds.has(point.id)
      ? detachPoint(point, point.positionOrigin.calculationId)
      : [],
  );
  return keepPositions(project.addChanges({ points: { put: detachedPoints } }).getChanges());
}
