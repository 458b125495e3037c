import type { ProjectSummary } from '@/model/project';

import { RECORD_TABLES, type RecordTable } from '../database/schema';
import { MissingProjectError } from '../errors';
import type { WritePlan } from '../records/writePlan';
import { PROJECT_SUBJECTS, type RecordSubject } from '../store';
import { compareByUpdate, type ReadContext } from './repository';

/** The tables whose rows are cached under their own id. */
const ROW_SUBJECTS: Partial<Record<RecordTable, RecordSubject>> = {
  calculations: 'calculation',
  geometries: 'geometry',
  datasets: 'dataset',
  line_directories: 'lineDirectory',
  line_pages: 'linePage',
};

export function listProjects({ cache, reader }: ReadContext): Promise<ProjectSummary[]> {
  return cache.readValue(['projects'], async () =>
    (await reader.listRecords('projects')).sort(compareByUpdate),
  );
}

export async function findProject(
  context: ReadContext,
  projectId: string,
): Promise<ProjectSummary | null> {
  return (await listProjects(context)).find(({ id }) => id === projectId) ?? null;
}

export async function requireProject(
  context: ReadContext,
  projectId: string,
): Promise<ProjectSummary> {
  const project = await findProject(context, projectId);
  if (!project) throw new MissingProjectError(projectId);
  return project;
}

/** Call once for each plan, with every project that it changes. */
export async function planProjectWrites(
  context: ReadContext,
  plan: WritePlan,
  action: 'create' | 'put',
  projects: readonly ProjectSummary[],
): Promise<void> {
  for (const project of projects) {
    const address = { id: project.id, projectId: project.id };
    if (action === 'create') plan.createRecord('projects', address, project);
    else plan.putRecord('projects', address, project);
    plan.invalidateReadResult(['project', project.id]);
  }
  const changedIds = new Set(projects.map(({ id }) => id));
  const otherProjects = (await listProjects(context)).filter(({ id }) => !changedIds.has(id));
  plan.setReadResult(['projects'], projects.concat(otherProjects).sort(compareByUpdate));
}

export async function planProjectDeletion(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
): Promise<void> {
  for (const table of RECORD_TABLES) {
    if (table === 'settings') continue;
    for (const { id } of await context.reader.listRows(table, projectId)) {
      plan.deleteRecord(table, { id, projectId });
      const subject = ROW_SUBJECTS[table];
      if (subject) plan.invalidateReadResult([subject, id]);
    }
  }
  for (const subject of PROJECT_SUBJECTS) {
    plan.invalidateReadResult([subject, projectId]);
  }
  const otherProjects = (await listProjects(context)).filter(({ id }) => id !== projectId);
  plan.setReadResult(['projects'], otherProjects);
}
