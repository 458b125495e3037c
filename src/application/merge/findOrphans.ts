import type { JobOptions } from '@/core/job';
import type { SurveyPoint } from '@/model/point';

import { planUpdate } from '../dependencies/planUpdate';
import { detachPoint } from '../dependencies/storedOutputs';
import type { PendingProject } from '../pendingProject';
import type { MergeAnalysis } from './analyseMerge';
import { getPairRecord, isDifferent, type MergePair } from './groupDifferences';
import type { MergeResolution } from './resolveMerge';

/** The points whose source, after a merge, no longer gives their position. */
interface Orphans {
  /** Those that the user kept, or whose version of the source the user declined. */
  detachedPoints: SurveyPoint[];
  /** Those that a correction by either crew has removed, and the traverses that a network replaces. The review deletes them. */
  obsoleteIds: Set<string>;
}

export async function findOrphans(
  mergedProject: PendingProject,
  { local, pairs }: MergeAnalysis,
  { acceptedKeys, pointCopyIds }: MergeResolution,
  options: JobOptions,
): Promise<Orphans> {
  const request = { ownChanges: mergedProject.getChanges() };
  const { changes } = await planUpdate(mergedProject, local.project.id, request, options);
  const obsoleteIds = new Set(changes.records?.traverses?.removeIds);
  const orphans: Orphans = { detachedPoints: [], obsoleteIds };
  const { removeIds = [] } = changes.points ?? {};
  if (removeIds.length === 0) return orphans;

  const listIds = (isMatch: (pair: MergePair) => boolean): Set<string> =>
    new Set(pairs.filter(isMatch).map((pair) => getPairRecord(pair).id));
  const keptPointIds = listIds(
    (pair) => pair.kind === 'points' && isDifferent(pair) && pair.status !== 'changedThere',
  );
  for (const id of pointCopyIds.values()) keptPointIds.add(id);
  const agreedSourceIds = listIds(
    (pair) =>
      (pair.kind === 'calculations' || pair.kind === 'datasets') &&
      (!isDifferent(pair) || (pair.status === 'changedThere' && acceptedKeys.has(pair.key))),
  );
  const points = await mergedProject.getPoints(local.project.id);
  for (const id of removeIds) {
    const point = points.findById(id);
    if (!point?.positionOrigin) continue;
    const { calculationId } = point.positionOrigin;
    if (agreedSourceIds.has(calculationId) && !keptPointIds.has(id)) orphans.obsoleteIds.add(id);
    else orphans.detachedPoints.push(detachPoint(point, calculationId));
  }
  return orphans;
}
