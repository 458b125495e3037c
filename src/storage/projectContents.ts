import type { JobOptions } from '@/core/job';
import { projectSchema, type ProjectSummary } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';

import { skipUnreadable } from './errors';
import { planChangeSet } from './planChangeSet';
import { createCheckpoint, scaleJobOptions } from './progress';
import type { WritePlan } from './records/writePlan';
import { listCalculations, readCalculation } from './repositories/calculationRepository';
import { listDatasets, readDataset } from './repositories/datasetRepository';
import { listNotes } from './repositories/noteRepository';
import { readPoints } from './repositories/pointRepository';
import { planProjectWrites, requireProject } from './repositories/projectRepository';
import type { ReadContext } from './repositories/repository';

async function readRecords<Item>(
  summaries: readonly { id: string }[],
  readRecord: (id: string) => Promise<Item | null>,
  options: JobOptions,
): Promise<Item[]> {
  const passCheckpoint = createCheckpoint(options);
  const items: Item[] = [];
  for (const [index, { id }] of summaries.entries()) {
    await passCheckpoint(index / summaries.length);
    const item = await skipUnreadable(readRecord(id));
    if (item) items.push(item);
  }
  return items;
}

export async function readProjectContents(
  context: ReadContext,
  projectId: string,
  options: JobOptions,
): Promise<ProjectContents> {
  return {
    project: projectSchema.parse(await requireProject(context, projectId)),
    notes: await listNotes(context, projectId),
    points: (await readPoints(context, projectId)).list.all,
    calculations: await readRecords(
      await listCalculations(context, projectId),
      (id) => readCalculation(context, id),
      scaleJobOptions(options, 0.4, 0.8),
    ),
    datasets: await readRecords(
      await listDatasets(context, projectId),
      (id) => readDataset(context, id),
      scaleJobOptions(options, 0.8, 1),
    ),
  };
}

export async function planProjectContents(
  context: ReadContext,
  plan: WritePlan,
  projects: readonly (Pick<ProjectContents, 'project'> & Partial<ProjectContents>)[],
  options: JobOptions,
): Promise<void> {
  const passCheckpoint = createCheckpoint(options);
  const summaries: ProjectSummary[] = [];
  for (const [index, { project, calculations, notes, points, datasets }] of projects.entries()) {
    await passCheckpoint(index / projects.length);
    const planned = await planChangeSet(
      context,
      plan,
      { ...project, calculationCount: 0, noteCount: 0, pointCount: 0 },
      {
        calculations: { put: calculations },
        notes: { put: notes },
        points: { put: points },
        datasets: { put: datasets },
      },
      scaleJobOptions(options, index / projects.length, (index + 1) / projects.length),
    );
    summaries.push(planned.project);
  }
  await planProjectWrites(context, plan, 'create', summaries);
}
