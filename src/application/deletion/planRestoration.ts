import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { type ChangeSet, type CollectionChanges } from '@/model/changeSet';
import { mapCollections } from '@/model/collections';
import type { DatasetSummary } from '@/model/dataset';
import type { DeletedRecords, Deletion } from '@/model/deletion';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { createNameReserver } from '@/model/pointNames';
import { editDeletedItem } from '@/storage/records/pages';

import { readProjectInputs } from '../dependencies/projectInputs';
import { readDependencies } from '../dependencies/readDependencies';
import { detachPoint } from '../dependencies/storedOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';

/** An observed point is reduced again, because the calibration can have changed since it was deleted. */
function refreshPosition(point: SurveyPoint, grid: ProjectGrid): SurveyPoint {
  if (!point.observation) return point;
  const { e, n, z } = grid.reduceObservation(point.observation);
  return editDeletedItem(point, { e, n, z: point.levelOrigin ? point.z : z });
}

function assignFreeNames(points: readonly SurveyPoint[], projectPoints: PointList): SurveyPoint[] {
  const reserveName = createNameReserver((name) => projectPoints.findByName(name) !== undefined);
  return points.map((point) => {
    const name = reserveName(point.name);
    return name === point.name ? point : editDeletedItem(point, { name });
  });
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
  return assignFreeNames(points, await reader.getPoints(deletion.projectId)).flatMap(
    (point, index) => (point === points[index] ? [] : point.name),
  );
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
  const inputs = await readProjectInputs(reader, deletion.projectId);
  const restoredPoints = assignFreeNames(points, inputs.points).map((point) =>
    refreshPosition(point, inputs.grid),
  );
  const isRestorable = ({ calculationId }: DatasetSummary): boolean =>
    calculationId === null || calculations.some(({ id }) => id === calculationId);
  const project = new PendingProject(reader).addChanges({
    calculations: { put: calculations },
    notes: { put: notes },
    points: { put: restoredPoints },
    datasets: {
      put: datasets
        .filter(({ summary }) => isRestorable(summary))
        .map(({ summary, payload }) => ({ ...summary, ...payload })),
    },
    records: mapCollections<CollectionChanges>((name) => ({
      put: recordPages.find(({ collection }) => collection === name)?.items,
    })),
    deletions: { removeIds: [deletionId] },
  });
  // The next update would delete a point again if its calculation no longer gives it.
  const index = (await readDependencies(project, deletion.projectId)).getIndex();
  const detachedPoints = restoredPoints.flatMap((point) => {
    const origin = point.positionOrigin;
    const isOrphan =
      origin &&
      !origin.isDetached &&
      index.findOutputs(origin.calculationId)?.points.has(origin.key) === false;
    return isOrphan ? detachPoint(point, origin.calculationId) : [];
  });
  return project.addChanges({ points: { put: detachedPoints } }).getChanges();
}
