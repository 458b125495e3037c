import { appendToGroup } from '@/core/lists';
import type { ChangeSet } from '@/model/changeSet';
import { createId } from '@/model/id';
import type { DeletedOutputs } from '@/model/outputSet';
import { getFollowedId, type SurveyPoint } from '@/model/point';

import { planLineRestarts } from '../codes/planCodeChanges';
import { readDependencies } from '../dependencies/readDependencies';
import type { ValueIds } from '../dependencies/staleness';
import type { ProjectReader } from '../projectReader';

export interface DeletionRequest extends ValueIds {
  noteIds?: readonly string[];
  photoIds?: readonly string[];
  /** Also deletes the points whose position came from the calculations. Otherwise they stay as they are. */
  deletesStoredPoints?: boolean;
}

/** The outputs that `points` follow in the calculations of `calculationIds`. */
function listDeletedOutputs(
  points: readonly SurveyPoint[],
  calculationIds: ReadonlySet<string>,
): DeletedOutputs[] {
  const keysByCalculationId = new Map<string, string[]>();
  for (const { positionOrigin: origin } of points) {
    if (origin && !origin.isDetached && calculationIds.has(origin.calculationId))
      appendToGroup(keysByCalculationId, origin.calculationId, origin.key);
  }
  return [...keysByCalculationId].map(([calculationId, keys]) => ({
    id: createId(),
    calculationId,
    keys,
  }));
}

async function listOwnedPhotoIds(
  reader: ProjectReader,
  projectId: string,
  ownerIds: readonly string[],
): Promise<string[]> {
  const ownerIdSet = new Set<string | null>(ownerIds);
  const photos = ownerIds.length > 0 ? await reader.listRecords(projectId, 'photos') : [];
  return photos.flatMap(({ id, pointId, noteId }) => (ownerIdSet.has(pointId ?? noteId) ? id : []));
}

/** A calculation takes its dataset with it, a point its pegs and photos, and a note its photos. Pass the result to `planReview`, which makes it restorable. */
export async function planDeletion(
  reader: ProjectReader,
  projectId: string,
  request: DeletionRequest,
): Promise<ChangeSet> {
  const { calculationIds = [], pointIds = [], datasetIds = [], noteIds } = request;
  const { state, getIndex } = await readDependencies(reader, projectId);
  const storedPoints = (request.deletesStoredPoints ? calculationIds : []).flatMap((id) =>
    getIndex()
      .listFollowers(id)
      .filter(({ positionOrigin }) => getFollowedId(positionOrigin) === id),
  );
  const listOwnedIds = (
    records: readonly { id: string; calculationId: string | null }[],
  ): string[] =>
    records
      .filter(
        ({ calculationId }) => calculationId !== null && calculationIds.includes(calculationId),
      )
      .map(({ id }) => id);
  const pointIdSet = new Set(pointIds);
  const pegs = (await reader.listRecords(projectId, 'stakedPegs')).filter(({ pointId }) =>
    pointIdSet.has(pointId),
  );
  const deletedPointIds = [...pointIds, ...storedPoints.map(({ id }) => id)];
  const deletedOutputs = listDeletedOutputs(
    deletedPointIds.flatMap((id) => state.points.findById(id) ?? []),
    new Set(
      (await reader.listDependencies(projectId))
        .map(({ id }) => id)
        .filter((id) => !calculationIds.includes(id)),
    ),
  );
  return {
    calculations: { removeIds: calculationIds },
    notes: { removeIds: noteIds },
    points: { removeIds: deletedPointIds },
    datasets: { removeIds: [...datasetIds, ...listOwnedIds(state.datasets)] },
    records: {
      lineEdits: await planLineRestarts(reader, projectId, deletedPointIds),
      photos: {
        removeIds: [
          ...(request.photoIds ?? []),
          ...(await listOwnedPhotoIds(reader, projectId, [...deletedPointIds, ...(noteIds ?? [])])),
        ],
      },
      stakedPegs: { removeIds: pegs.map(({ id }) => id) },
      deletedOutputs: {
        put: deletedOutputs,
        removeIds: listOwnedIds(await reader.listRecords(projectId, 'deletedOutputs')),
      },
      outputSets: { removeIds: listOwnedIds(await reader.listRecords(projectId, 'outputSets')) },
    },
  };
}
