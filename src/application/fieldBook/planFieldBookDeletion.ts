import { locatesTarget } from '@/domain/fieldBook/reduceInstrumentSetup';
import { type ChangeSet, type CollectionChanges } from '@/model/changeSet';

import { planDeletion } from '../deletion/planDeletion';
import { readDependencies } from '../dependencies/readDependencies';
import type { ProjectReader } from '../projectReader';
import { readSetupRecords } from './readFieldBook';

/** Without `pointingIds`, the whole setup. */
export type FieldBookDeletion =
  { setupId: string; pointingIds?: readonly string[] } | { tapingId: string };

async function planRemoval(
  reader: ProjectReader,
  projectId: string,
  originId: string,
  isRemoved: (pointId: string) => boolean,
  records: CollectionChanges,
): Promise<ChangeSet> {
  const followers = (await readDependencies(reader, projectId)).getIndex().listFollowers(originId);
  const changes = await planDeletion(reader, projectId, {
    pointIds: followers.map(({ id }) => id).filter(isRemoved),
  });
  return { ...changes, records: { ...changes.records, ...records } };
}

/** Deletes records with the points that only they give. Pass the result to `planReview`. */
export async function planFieldBookDeletion(
  reader: ProjectReader,
  projectId: string,
  request: FieldBookDeletion,
): Promise<ChangeSet> {
  if ('tapingId' in request)
    return planRemoval(reader, projectId, request.tapingId, () => true, {
      tapings: { removeIds: [request.tapingId] },
    });
  const { setupId, pointingIds } = request;
  const { setup, pointings } = await readSetupRecords(reader, projectId, setupId);
  const removedIds = new Set(pointingIds ?? pointings.map(({ id }) => id));
  const keptPointIds = new Set(
    pointings
      .filter((pointing) => !removedIds.has(pointing.id) && locatesTarget(pointing, setup))
      .map(({ pointId }) => pointId),
  );
  if (pointingIds) keptPointIds.add(setup.stationPointId);
  return planRemoval(reader, projectId, setupId, (pointId) => !keptPointIds.has(pointId), {
    setups: { removeIds: pointingIds ? [] : [setupId] },
    pointings: { removeIds: [...removedIds] },
  });
}
