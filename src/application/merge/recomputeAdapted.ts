import { dequal } from 'dequal/lite';

import type { JobOptions } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
import type { DependencyEntry } from '@/model/dependency';
import type { PointList } from '@/model/pointList';

import { calculationDerivation } from '../calculations/calculationDerivation';
import { readDependencies } from '../dependencies/readDependencies';
import { PendingProject } from '../pendingProject';
import type { MergeAnalysis } from './analyseMerge';
import { renameDatasetLinks } from './renameReferences';
import type { MergeResolution } from './resolveMerge';

function hasReorderedQuery({ pointSources }: DependencyEntry, points: PointList): boolean {
  return pointSources.some(({ query, pointIds }) => {
    if (!query) return false;
    const memberIds = pointIds.filter((id) => points.findById(id));
    let matchedCount = 0;
    for (const { id } of points.all) if (id === memberIds[matchedCount]) matchedCount++;
    return matchedCount < memberIds.length;
  });
}

/**
 * Computes each accepted calculation again whose linked names, source line, grid or order of points
 * the merge has changed. None of those changes makes it stale.
 */
export async function recomputeAdapted(
  project: PendingProject,
  { request }: MergeAnalysis,
  { accepted }: MergeResolution,
  options: JobOptions,
): Promise<void> {
  const passCheckpoint = createCheckpoint(options);
  for (const { kind, record } of accepted) {
    if (kind !== 'calculations' || record.status !== 'computed') continue;
    await passCheckpoint();
    const merged = requireValue(await project.getCalculation(record.id), 'calculation');
    const { projectId } = merged;
    const calculation = renameDatasetLinks(merged, await project.listDatasets(projectId));
    const entry = project.findChangedEntry(record.id);
    const isAdapted =
      request.gridChoice === 'convert' ||
      !dequal({ ...calculation, title: record.title }, record) ||
      (entry && hasReorderedQuery(entry, await project.getPoints(projectId)));
    if (!isAdapted) continue;
    const reader = new PendingProject(project).addChanges({ calculations: { put: [calculation] } });
    const outcome = await calculationDerivation.planRefresh(
      reader,
      projectId,
      record.id,
      options,
      () => readDependencies(reader, projectId),
    );
    if (outcome.ok) project.addChanges(outcome.value);
  }
}
