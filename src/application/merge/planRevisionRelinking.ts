import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import { MISSING_INDEX } from '@/model/lineSnap';
import type { SurveyPoint } from '@/model/point';

import { detachPoint } from '../dependencies/storedOutputs';
import { planLineRelinking } from '../geometry/planLineRelinking';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { createEmptyReader } from '../unsavedProject';
import type { MergeAnalysis } from './analyseMerge';
import type { MergeResolution } from './resolveMerge';

/**
 * Breaks the links of `changes` into other revisions of the datasets that the backup has deleted,
 * because their indices cannot be matched. `revisions` are those of the project, by dataset id.
 */
function breakUnmatchedLinks(
  changes: ChangeSet,
  revisions: ReadonlyMap<string, unknown>,
): ChangeSet {
  const isUnmatched = (link?: { datasetId: string; revision: string }): boolean =>
    link !== undefined && (revisions.get(link.datasetId) ?? link.revision) !== link.revision;
  const snapDatasetIds = new Map(
    changes.records?.lineSnaps?.put
      ?.filter((snap) => isUnmatched(snap) || isUnmatched(snap.crossedDataset))
      .map(({ id, datasetId }) => [id, datasetId]),
  );
  const points = changes.points?.put?.map((point) => {
    const datasetId = snapDatasetIds.get(point.id);
    return datasetId ? detachPoint(point, datasetId) : point;
  });
  const calculations = changes.calculations?.put?.map((calculation) => {
    const { draft } = calculation;
    if (!draft.sourceLine || !isUnmatched(draft.sourceLine)) return calculation;
    const sourceLine = { ...draft.sourceLine, lineIndex: MISSING_INDEX };
    return { ...calculation, draft: { ...draft, sourceLine } };
  });
  return {
    ...changes,
    points: { ...changes.points, put: points },
    calculations: { ...changes.calculations, put: calculations },
  };
}

/**
 * Where the crews hold different revisions of linework, redirects the links into the discarded
 * revision to the same lines of the kept one. The project's revision can be in Recently deleted.
 * Returns `acceptedChanges` with those redirections.
 */
export async function planRevisionRelinking(
  reader: ProjectReader,
  { pairs, deletedVersions, local: { project } }: MergeAnalysis,
  { acceptedKeys }: MergeResolution,
  acceptedChanges: ChangeSet,
): Promise<ChangeSet> {
  const deletedDatasets = new Map(
    [...deletedVersions.values()]
      .flatMap((versions) => versions.filter(({ kind }) => kind === 'datasets'))
      .map((version) => [version.key, version]),
  );
  const [accepted, replaced, kept, declined]: Dataset[][] = [[], [], [], []];
  const localOnlyRevisions = new Map<string, unknown>();
  for (const { kind, key, local = deletedDatasets.get(key), incoming } of pairs) {
    if (kind === 'datasets' && local && !incoming)
      localOnlyRevisions.set(local.record.id, local.record.revision);
    if (
      kind !== 'datasets' ||
      !local ||
      !incoming ||
      local.record.revision === incoming.record.revision
    )
      continue;
    (acceptedKeys.has(key) ? accepted : declined).push(incoming.record as Dataset);
    (acceptedKeys.has(key) ? replaced : kept).push(local.record as Dataset);
  }
  const changes = breakUnmatchedLinks(acceptedChanges, localOnlyRevisions);
  if (accepted.length + kept.length === 0) return changes;
  const points = pairs.flatMap(({ kind, incoming }) =>
    kind === 'points' && incoming ? (incoming.record as SurveyPoint) : [],
  );
  const incomingProject = new PendingProject(createEmptyReader(project))
    .addChanges({ points: { put: points }, datasets: { put: declined } })
    .addChanges(changes);
  const localProject = new PendingProject(reader).addChanges({ datasets: { put: replaced } });
  return new PendingProject(reader)
    .addChanges(await planLineRelinking(localProject, accepted))
    .addChanges(changes)
    .addChanges(await planLineRelinking(incomingProject, kept))
    .getChanges();
}
