import type { JobOptions } from '@/core/job';
import { createCheckpoint, scaleJobOptions } from '@/core/progress';
import { convertToChangeSet } from '@/model/changeSet';
import {
  COLLECTION_NAMES,
  type CollectionItem,
  type CollectionName,
  type Collections,
  mapCollections,
} from '@/model/collections';
import { projectSchema, type ProjectSummary } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';

import { skipUnreadable } from './errors';
import { planChangeSet } from './planChangeSet';
import type { WritePlan } from './records/writePlan';
import { listCalculations, readCalculation } from './repositories/calculationRepository';
import { readCollection } from './repositories/collectionRepository';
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
  const collections = new Map<CollectionName, readonly CollectionItem[]>();
  for (const name of COLLECTION_NAMES) {
    const { items } = await readCollection(context, projectId, name);
    if (items.length > 0) collections.set(name, items);
  }
  return {
    ...(collections.size > 0 && {
      records: mapCollections<Collections>((name) => collections.get(name)),
    }),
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
  for (const [index, contents] of projects.entries()) {
    const { project } = contents;
    await passCheckpoint(index / projects.length);
    const plannedChanges = await planChangeSet(
      context,
      plan,
      { ...project, calculationCount: 0, noteCount: 0, pointCount: 0 },
      convertToChangeSet(contents),
      scaleJobOptions(options, index / projects.length, (index + 1) / projects.length),
    );
    summaries.push(plannedChanges.project);
  }
  await planProjectWrites(context, plan, 'create', summaries);
}
