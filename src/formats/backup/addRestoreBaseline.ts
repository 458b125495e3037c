import type { Job } from '@/core/job';
import { applyUpdates, indexUpdates } from '@/model/changeSet';
import { createId } from '@/model/id';
import { FIRST_RESTORE_ID, getReplicaId, LAST_RESTORE_ID } from '@/model/mergeBaseline';
import { needsUpgrade } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { createMergeBaseline, listRecordVersions } from '@/model/recordVersions';

/** Records the state in which `contents` was received, as the common ancestor for a later merge. */
export function* addRestoreBaseline(contents: ProjectContents): Job<ProjectContents> {
  const baselines = contents.records?.mergeBaselines ?? [];
  const id = baselines.some((baseline) => baseline.id === FIRST_RESTORE_ID)
    ? LAST_RESTORE_ID
    : FIRST_RESTORE_ID;
  // The upgrade of a version 1 project changes its records, so its hashes would match nothing.
  const versions = needsUpgrade(contents.project) ? [] : yield* listRecordVersions(contents);
  const baseline = createMergeBaseline(id, contents.project, versions);
  const mergeBaselines = applyUpdates(
    baselines,
    indexUpdates({
      put: [{ ...baseline, replicaId: createId(), sourceReplicaId: getReplicaId(contents) }],
    }),
  );
  return { ...contents, records: { ...contents.records, mergeBaselines } };
}
