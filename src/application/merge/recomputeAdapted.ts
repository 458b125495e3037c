import { dequal } from 'dequal/lite';

import { openCalculation } from '@/calculators/openCalculation';
import { type JobOptions, runJob } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
import type { DependencyEntry } from '@/model/dependency';
import type { PointList } from '@/model/pointList';

import { planCalculation } from '../calculations/planCalculationSave';
import { DependencyNode } from '../dependencies/dependencyNode';
import { readProjectInputs } from '../dependencies/projectInputs';
import type { PendingProject } from '../pendingProject';
import type { MergeAnalysis } from './analyseMerge';
import { renameDatasetLinks } from './renameReferences';
import type { MergeResolution } from './resolveMerge';

function hasReorderedQuery({ pointSources }: DependencyEntry, points: PointList): boolean {
  return pointSources.some(({ query, pointIds }) => {
    if (!query) return false;
    let matchedCount = 0;
    for (const { id } of points.all) if (id === pointIds[matchedCount]) matchedCount++;
    return matchedCount < pointIds.length;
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
    const inputs = await readProjectInputs(project, merged.projectId);
    const calculation = renameDatasetLinks(merged, inputs.datasets);
    const entry = project.findChangedEntry(record.id);
    const isAdapted =
      !dequal({ ...calculation, title: record.title }, record) ||
      (entry &&
        (request.gridChoice === 'convert' || hasReorderedQuery(entry, inputs.points)) &&
        !(await runJob(new DependencyNode(entry).compareAll(inputs))).isChanged);
    const openedCalculation = isAdapted && openCalculation(calculation);
    const outcome =
      openedCalculation && (await planCalculation(project, openedCalculation, options));
    if (outcome && outcome.ok) project.addChanges(outcome.value);
  }
}
