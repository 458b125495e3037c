import type { JobOptions } from '@/core/job';
import { includeIf } from '@/core/lists';
import type { Label } from '@/core/message';
import { createCheckpoint } from '@/core/progress';
import { type ChangeSet, indexUpdates } from '@/model/changeSet';
import { getFollowedId } from '@/model/point';

import type { DeletionRequest } from '../deletion/planDeletion';
import { recordDeletion } from '../deletion/recordDeletion';
import { DependencyIndex, listOriginIds } from '../dependencies/dependencyIndex';
import { planUpdate, type UpdatePlan, type UpdateRequest } from '../dependencies/planUpdate';
import { listIdsWithNewOutputs, readDependencies } from '../dependencies/readDependencies';
import type { UpdateChoices } from '../dependencies/reconcileOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import {
  compareResults,
  listPointChanges,
  type PointChange,
  type ResultChange,
} from './describeChanges';

export interface ReviewChoices
  extends
    UpdateChoices,
    Pick<UpdateRequest, 'detachedIds'>,
    Pick<DeletionRequest, 'deletesStoredPoints'> {}

/** A change with its consequences. Every list is derived from `changes`, so it shows what is written. */
export interface Review extends Pick<UpdatePlan, 'blocked' | 'waitingCount'> {
  changes: ChangeSet;
  /** The change alone, which leaves its consequences stale. */
  ownChanges: ChangeSet;
  pointChanges: PointChange[];
  /** From the points as `ownChanges` leaves them. */
  consequentChanges: PointChange[];
  resultChanges: ResultChange[];
  /** Results that fail a check and would still move points. */
  failingTitles: Label[];
  /** What uses the records that the change deletes. */
  userTitles: Label[];
  /** The points that follow the calculations that the change deletes. */
  followerNames: string[];
  relevantChoices: ReadonlySet<keyof ReviewChoices>;
  /** False when the change reaches nothing that the user needs to see. */
  hasConsequences: boolean;
}

/** Stale entries that `changes` does not touch stay out of its review. */
function listPostponedIds(index: DependencyIndex, changes: ChangeSet): Set<string> {
  const { pendingIds } = index.getStaleness();
  if (pendingIds.size === 0) return new Set();
  const sourceIds = [
    ...indexUpdates(changes.points).keys(),
    ...indexUpdates(changes.datasets).keys(),
  ];
  const { outputSets, pointings, setups, tapings, traverses } = changes.records ?? {};
  const reachedIds = index.findDownstreamIds([
    ...sourceIds.flatMap((id) => index.listReaders(id)).map(({ id }) => id),
    ...(outputSets?.put ?? []).map(({ calculationId }) => calculationId),
    ...(pointings?.put ?? []).map(({ setupId }) => setupId),
    ...[setups, tapings, traverses].flatMap((records) => records?.put?.map(({ id }) => id) ?? []),
  ]);
  return new Set([...pendingIds].filter((id) => !reachedIds.has(id)));
}

async function describeUses(
  reader: ProjectReader,
  projectId: string,
  { calculations, points, datasets }: ChangeSet,
): Promise<Pick<Review, 'userTitles' | 'followerNames'> & { hasStoredPoints: boolean }> {
  const { getIndex, getDerivation } = await readDependencies(reader, projectId);
  const index = getIndex();
  const calculationIds = calculations?.removeIds ?? [];
  const followers = calculationIds.flatMap((id) => index.listFollowers(id));
  const sourceIds = [
    ...(points?.removeIds ?? []),
    ...(datasets?.removeIds ?? []),
    ...followers.map(({ id }) => id),
  ];
  const userIds = new Set(
    sourceIds
      .flatMap((id) => index.listReaders(id))
      .map(({ id }) => id)
      .filter((id) => !calculationIds.includes(id)),
  );
  const descriptions = await Promise.all(
    [...userIds].map((id) => getDerivation(id).describeEntry(reader, projectId, id)),
  );
  return {
    userTitles: descriptions.map(({ title }) => title),
    followerNames: followers.map(({ name }) => name),
    hasStoredPoints: followers.some(({ positionOrigin }) =>
      calculationIds.includes(getFollowedId(positionOrigin) ?? ''),
    ),
  };
}

async function listResultChanges(
  reader: ProjectReader,
  changes: ChangeSet,
  options: JobOptions,
): Promise<ResultChange[]> {
  const passCheckpoint = createCheckpoint({ signal: options.signal });
  const resultChanges: ResultChange[] = [];
  for (const after of changes.calculations?.put ?? []) {
    const before = await reader.getCalculation(after.id);
    const change = before && compareResults(before, after);
    if (change) resultChanges.push(change);
    await passCheckpoint();
  }
  return resultChanges;
}

/** Those of the entries `originIds` that fail a check. */
async function listFailingTitles(
  reader: ProjectReader,
  projectId: string,
  originIds: ReadonlySet<string>,
  resultChanges: readonly ResultChange[],
): Promise<Label[]> {
  if (originIds.size === 0) return [];
  const titles: Label[] = resultChanges
    .filter(
      ({ calculation, report }) =>
        originIds.has(calculation.id) && report.checks.some(({ isPassed }) => !isPassed),
    )
    .map(({ calculation }) => calculation.title);
  const { getDerivation } = await readDependencies(reader, projectId);
  for (const id of originIds) {
    const derivation = getDerivation(id);
    if (await derivation.hasFailedCheck?.(reader, projectId, id))
      titles.push((await derivation.describeEntry(reader, projectId, id)).title);
  }
  return titles;
}

/** Plans `correction` together with everything that it makes stale. With null, plans all that is stale. */
export async function planReview(
  reader: ProjectReader,
  projectId: string,
  correction: ChangeSet | null,
  choices: ReviewChoices = {},
  options: JobOptions = {},
): Promise<Review> {
  const ownChanges = correction ?? {};
  const scope = correction
    ? {
        postponedIds: listPostponedIds(
          (await readDependencies(reader, projectId)).getIndex(),
          correction,
        ),
      }
    : { startIds: await listIdsWithNewOutputs(reader, projectId) };
  const { hasStoredPoints, ...uses } = await describeUses(reader, projectId, ownChanges);
  const project = new PendingProject(reader).addChanges(ownChanges);
  const { blocked, waitingCount, ...update } = await planUpdate(
    project,
    projectId,
    { ...choices, ...scope, ownChanges },
    options,
  );
  const resultChanges = await listResultChanges(project, update.changes, options);
  const consequentChanges = listPointChanges(await project.getPoints(projectId), update.changes);
  const originIds = new Set(
    consequentChanges.flatMap(({ after }) => (after ? listOriginIds(after) : [])),
  );
  const changes = project.addChanges(update.changes).getChanges();
  return {
    ...uses,
    blocked,
    waitingCount,
    resultChanges,
    consequentChanges,
    changes: await recordDeletion(reader, projectId, changes),
    ownChanges: await recordDeletion(reader, projectId, ownChanges),
    pointChanges: listPointChanges(await reader.getPoints(projectId), changes),
    failingTitles: await listFailingTitles(project, projectId, originIds, resultChanges),
    relevantChoices: new Set([
      ...update.relevantChoices,
      ...includeIf(hasStoredPoints, 'deletesStoredPoints' as const),
    ]),
    hasConsequences: [
      blocked,
      resultChanges,
      consequentChanges,
      uses.userTitles,
      uses.followerNames,
    ].some(({ length }) => length > 0),
  };
}
