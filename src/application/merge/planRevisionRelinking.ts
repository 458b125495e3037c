import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import type { SurveyPoint } from '@/model/point';

import { planLineRelinking } from '../geometry/planLineRelinking';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { createEmptyReader } from '../unsavedProject';
import type { MergeAnalysis } from './analyseMerge';
import type { MergeResolution } from './resolveMerge';

/**
 * Where the crews hold different revisions of linework, redirects the links into the discarded
 * revision to the same lines of the kept one. Returns `changes` with those redirections.
 */
export async function planRevisionRelinking(
  reader: ProjectReader,
  { pairs, local: { project } }: MergeAnalysis,
  { acceptedKeys }: MergeResolution,
  changes: ChangeSet,
): Promise<ChangeSet> {
  const [accepted, kept, declined]: Dataset[][] = [[], [], []];
  for (const { kind, key, local, incoming } of pairs) {
    if (
      kind !== 'datasets' ||
      !local ||
      !incoming ||
      local.record.revision === incoming.record.revision
    )
      continue;
    (acceptedKeys.has(key) ? accepted : declined).push(incoming.record as Dataset);
    if (!acceptedKeys.has(key)) kept.push(local.record as Dataset);
  }
  if (accepted.length + kept.length === 0) return changes;
  const points = pairs.flatMap(({ kind, incoming }) =>
    kind === 'points' && incoming ? (incoming.record as SurveyPoint) : [],
  );
  const incomingProject = new PendingProject(createEmptyReader(project))
    .addChanges({ points: { put: points }, datasets: { put: declined } })
    .addChanges(changes);
  return new PendingProject(reader)
    .addChanges(await planLineRelinking(reader, accepted))
    .addChanges(changes)
    .addChanges(await planLineRelinking(incomingProject, kept))
    .getChanges();
}
