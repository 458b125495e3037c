import { type JobOptions, runJob } from '@/core/job';
import { type ChangeSet, hasChanges } from '@/model/changeSet';
import type { Project, ProjectSummary } from '@/model/project';

import type { WritePlan } from './records/writePlan';
import { planCalculationChanges } from './repositories/calculationRepository';
import { planCollectionChanges } from './repositories/collectionRepository';
import { planDatasetChanges } from './repositories/datasetRepository';
import { planDeletionChanges } from './repositories/deletionRepository';
import { planDependencyChanges } from './repositories/dependencyRepository';
import { planNoteChanges } from './repositories/noteRepository';
import { planPointChanges, readPoints } from './repositories/pointRepository';
import { type ReadContext } from './repositories/repository';

/**
 * Adds the record changes to `plan`. Returns the changed project, which the caller writes, and the
 * inverse changes, which have no keys if `changes` is empty.
 */
export async function planChangeSet(
  context: ReadContext,
  plan: WritePlan,
  previous: ProjectSummary,
  changes: ChangeSet,
  options: JobOptions,
): Promise<{ project: ProjectSummary; inverse: ChangeSet }> {
  const { id, createdAt, calculationCount, noteCount, pointCount } = previous;
  // `changes.project` can be a whole, outdated summary, whose identity and counts must not apply.
  const fixedValues = { id, createdAt, calculationCount, noteCount, pointCount };
  const project = { ...previous, ...changes.project, ...fixedValues };
  const inverse: ChangeSet = {};

  const changedKeys = Object.keys(changes.project ?? {}) as (keyof Project)[];
  if (changedKeys.length > 0) {
    inverse.project = Object.fromEntries(changedKeys.map((key) => [key, previous[key]]));
  }
  if (hasChanges(changes.points)) {
    const points = await readPoints(context, id);
    const plannedChanges = await runJob(
      planPointChanges(plan, id, points, changes.points),
      options,
    );
    inverse.points = plannedChanges.inverse;
    project.pointCount = plannedChanges.recordCount;
  }
  if (hasChanges(changes.calculations)) {
    const plannedChanges = await planCalculationChanges(context, plan, id, changes.calculations);
    await planDependencyChanges(context, plan, id, changes.calculations, plannedChanges.inverse);
    inverse.calculations = plannedChanges.inverse;
    project.calculationCount = plannedChanges.recordCount;
  }
  if (hasChanges(changes.notes)) {
    const plannedChanges = await planNoteChanges(context, plan, id, changes.notes);
    inverse.notes = plannedChanges.inverse;
    project.noteCount = plannedChanges.recordCount;
  }
  if (hasChanges(changes.datasets)) {
    inverse.datasets = (await planDatasetChanges(context, plan, id, changes.datasets)).inverse;
  }
  const records = await planCollectionChanges(context, plan, id, changes.records ?? {});
  if (Object.keys(records).length > 0) inverse.records = records;
  // Last, because a deletion stores the positions that the steps above have vacated.
  if (hasChanges(changes.deletions))
    inverse.deletions = await planDeletionChanges(context, plan, id, changes.deletions);
  return { project, inverse };
}
