import { dequal } from 'dequal/lite';

import { openCalculation } from '@/calculators/openCalculation';
import type { JobOptions } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
import type { DependencyEntry } from '@/model/dependency';
import type { PointList } from '@/model/pointList';

import { planCalculation } from '../calculations/planCalculationSave';
import type { PendingProject } from '../pendingProject';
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
    const openedCalculation = isAdapted && openCalculation(calculation);
    const outcome =
      openedCalculation && (await planCalculation(project, openedCalculation, options));
    if (outcome && outcome.ok) project.addChanges(outcome.value);
  }
}
