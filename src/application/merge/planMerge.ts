import { type Job, type JobOptions, runJob } from '@/core/job';
import { includeIf, sortByKey } from '@/core/lists';
import { scaleJobOptions } from '@/core/progress';
import { mapInSlices, repeatInSlices } from '@/core/slices';
import {
  type ChangeSet,
  type CollectionChanges,
  convertToChangeSet,
  type RecordChanges,
} from '@/model/changeSet';
import { mapCollections } from '@/model/collections';
import { getReplicaId, type MergeBaseline } from '@/model/mergeBaseline';
import {
  createMergeBaseline,
  groupRecords,
  listRecordVersions,
  type RecordKind,
  type RecordVersion,
} from '@/model/recordVersions';

import { createPositionKeeper, planRestoredOrder } from '../deletion/restoredOrder';
import { reduceObservedPoints } from '../georeference/planCalibrationRefresh';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { convertToContents } from '../unsavedProject';
import { findGridDifference } from './alignProject';
import type { MergeAnalysis } from './analyseMerge';
import { createCopyRelinker } from './createCopyRelinker';
import { findOrphans } from './findOrphans';
import { getPairRecord } from './groupDifferences';
import { labelWithCrew } from './labelWithCrew';
import { listCrewRestarts } from './listCrewRestarts';
import { mergeLibraries } from './mergeLibraries';
import { planLocalCodeRedirection } from './planLocalCodeRedirection';
import { planRevisionRelinking } from './planRevisionRelinking';
import { recomputeAdapted } from './recomputeAdapted';
import { createReferenceRenamer } from './renameReferences';
import { type AcceptedRecord, type MergeResolution } from './resolveMerge';

/** Each baseline has an entry for every record, so those of older replicas are dropped. */
const MAX_OTHER_BASELINE_COUNT = 4;

function buildChangeSet(
  accepted: readonly AcceptedRecord[],
  removed: readonly RecordVersion[],
): ChangeSet {
  const selectChanges = <Item>(kind: RecordKind): RecordChanges<Item> => ({
    put: accepted.filter((item) => item.kind === kind).map(({ record }) => record as Item),
    removeIds: removed.filter((item) => item.kind === kind).map(({ record }) => record.id),
  });
  return {
    points: selectChanges('points'),
    calculations: selectChanges('calculations'),
    notes: selectChanges('notes'),
    datasets: selectChanges('datasets'),
    records: mapCollections<CollectionChanges>(selectChanges),
  };
}

function* buildCrewBaseline(
  { pairs, request, acknowledgedUpdatedAt }: MergeAnalysis,
  { acceptedKeys, pointCopyIds }: MergeResolution,
  writtenVersions: readonly RecordVersion[],
  obsoleteIds: ReadonlySet<string>,
): Job<MergeBaseline> {
  const writtenHashes = new Map(
    writtenVersions.map(({ kind, record, hash }) => [kind + record.id, hash]),
  );
  const baseline = createMergeBaseline(
    getReplicaId(request.contents),
    request.contents.project,
    pairs.flatMap(({ incoming }) => incoming ?? []),
  );
  yield* repeatInSlices(pairs.length, (index) => {
    const { kind, key, status, local, incoming } = pairs[index];
    const isAccepted = acceptedKeys.has(key);
    const { id } = getPairRecord(pairs[index]);
    const localHash =
      (kind === 'points' || kind === 'traverses') && obsoleteIds.has(id)
        ? undefined
        : (writtenHashes.get(kind + id) ?? (isAccepted ? undefined : local?.hash));
    const isDeclined = !isAccepted && status !== 'identical';
    if (status !== 'localOnly' && (isDeclined || localHash !== incoming?.hash))
      baseline.divergences.push({ key, localHash: localHash ?? null, isDeclined });
    if (local && local.key !== key) baseline.aliases.push([key, local.key]);
  });
  if (pointCopyIds.size > 0) baseline.pointCopies = [...pointCopyIds];
  return { ...baseline, acknowledgedUpdatedAt, crewName: request.crewName };
}

/** Returns the `createPositionKeeper` of the records that the merge takes out of Recently deleted. */
async function addRestoredOrder(
  project: PendingProject,
  projectId: string,
  { accepted }: MergeResolution,
): Promise<(changes: ChangeSet) => ChangeSet> {
  const lists = groupRecords(
    accepted.flatMap(({ kind, previous, deleted }) =>
      deleted && !previous ? { kind, record: deleted } : [],
    ),
  );
  const pointIds = new Set(lists.points.map(({ id }) => id));
  const { points, deletions } = await planRestoredOrder(project, projectId, pointIds);
  project.addChanges({ deletions: { put: deletions } });
  return createPositionKeeper(convertToChangeSet({ ...lists, points }));
}

export function isMergeEmpty({ pairs, differences, local, georeference }: MergeAnalysis): boolean {
  return (
    differences.length === 0 &&
    !pairs.some(({ status }) => status === 'added') &&
    !findGridDifference(local.project.georeference, georeference)
  );
}

/** The one write that merges a backup. Pass it to `planReview`, which updates what it makes stale. */
export async function planMerge(
  reader: ProjectReader,
  analysis: MergeAnalysis,
  resolution: MergeResolution,
  options: JobOptions = {},
): Promise<ChangeSet> {
  if (isMergeEmpty(analysis)) return {};
  const { local, request, pairs, georeference } = analysis;
  const projectId = local.project.id;
  const stepOptions = { signal: options.signal };
  const { library, isExtended } = mergeLibraries(analysis, resolution);
  const renameReferences = createReferenceRenamer(pairs, resolution, library);
  const relinkCopies = createCopyRelinker(analysis, resolution);
  const acceptedJob = mapInSlices(resolution.accepted, (item) => {
    const record = renameReferences({ ...item, record: relinkCopies(item) });
    return { kind: item.kind, record: labelWithCrew({ ...item, record }, request) };
  });
  const accepted = await runJob(acceptedJob, scaleJobOptions(options, 0, 0.5));
  const restoredIds = [...analysis.deletedVersions].flatMap(([id, versions]) =>
    versions.every(({ key }) => resolution.acceptedKeys.has(key)) ? id : [],
  );
  const changes = buildChangeSet(accepted, resolution.removed);
  const project = new PendingProject(reader).addChanges(
    await planLocalCodeRedirection(reader, analysis, resolution, library),
  );
  const keepPositions = await addRestoredOrder(project, projectId, resolution);
  project
    .addChanges(keepPositions(await planRevisionRelinking(project, analysis, resolution, changes)))
    .addChanges({
      project: { georeference },
      records: { codeLibraries: { put: includeIf(isExtended, library) } },
      deletions: { removeIds: restoredIds },
    });
  const reducedPoints = await reduceObservedPoints(project, projectId, georeference, stepOptions);
  project.addChanges(keepPositions({ points: { put: reducedPoints } }));
  const localPoints = await reader.getPoints(projectId);
  const copyIds = [...resolution.pointCopyIds.values()].filter((id) => !localPoints.findById(id));
  const restartJob = listCrewRestarts(pairs, copyIds, await project.getPoints(projectId), {
    library,
    edits: await project.listRecords(projectId, 'lineEdits'),
  });
  project.addChanges({ records: { lineEdits: { put: await runJob(restartJob, stepOptions) } } });
  await recomputeAdapted(project, analysis, resolution, stepOptions);
  const { detachedPoints, obsoleteIds } = await findOrphans(
    project,
    analysis,
    resolution,
    stepOptions,
  );
  project.addChanges(keepPositions({ points: { put: detachedPoints } }));

  const versionJob = listRecordVersions(convertToContents(local.project, project.getChanges()));
  const writtenVersions = await runJob(versionJob, scaleJobOptions(options, 0.5, 1));
  const baseline = await runJob(
    buildCrewBaseline(analysis, resolution, writtenVersions, obsoleteIds),
    stepOptions,
  );
  const otherBaselines = (local.records?.mergeBaselines ?? []).filter(
    ({ id, replicaId }) => !replicaId && id !== baseline.id,
  );
  const removeIds = sortByKey(otherBaselines, ({ sourceUpdatedAt }) => -sourceUpdatedAt)
    .slice(MAX_OTHER_BASELINE_COUNT)
    .map(({ id }) => id);
  return project
    .addChanges({ records: { mergeBaselines: { put: [baseline], removeIds } } })
    .getChanges();
}
