import { type JobOptions, runJob } from '@/core/job';
import { createSuccess, type Outcome } from '@/core/outcome';
import { BACKUP_EXTENSION, BACKUP_MIME_TYPE } from '@/formats/backup/backupFormat';
import { planRestore, type RestoredProject } from '@/formats/backup/planRestore';
import { checkBackupSize, readBackup } from '@/formats/backup/readBackup';
import { writeBackup } from '@/formats/backup/writeBackup';
import { buildFileName } from '@/formats/fileName';
import type { ProjectContents } from '@/model/projectContents';
import type { OutputFile, PickedFile } from '@/services/device';
import { createCheckpoint, scaleJobOptions } from '@/storage/progress';
import type { Store } from '@/storage/store';

export interface PreparedRestore {
  createdAt: number;
  projects: RestoredProject[];
}

/** Each project in the file has `time` as its `lastBackupAt`, as the original will have. */
export async function createBackupFile(
  store: Store,
  projectIds: readonly string[],
  time: number,
  options: JobOptions,
): Promise<Outcome<OutputFile>> {
  const readOptions = scaleJobOptions(options, 0, 0.5);
  const passCheckpoint = createCheckpoint(readOptions);
  const projects: ProjectContents[] = [];
  for (const [index, projectId] of projectIds.entries()) {
    const [start, end] = [index / projectIds.length, (index + 1) / projectIds.length];
    await passCheckpoint(start);
    const contents = await store.getProjectContents(
      projectId,
      scaleJobOptions(readOptions, start, end),
    );
    projects.push({ ...contents, project: { ...contents.project, lastBackupAt: time } });
  }
  const outcome = await runJob(
    writeBackup({ createdAt: time, projects }),
    scaleJobOptions(options, 0.5, 1),
  );
  if (!outcome.ok) return outcome;

  const projectName = projects.length === 1 ? projects[0].project.name : 'All projects';
  return createSuccess({
    name: buildFileName({ projectName, type: 'backup', time, extension: BACKUP_EXTENSION }),
    mimeType: BACKUP_MIME_TYPE,
    content: outcome.value,
  });
}

/** Reads and checks `file`, and stores nothing. */
export async function prepareRestore(
  store: Store,
  file: PickedFile,
  options: JobOptions,
): Promise<Outcome<PreparedRestore>> {
  const outcome =
    checkBackupSize(file.size) ??
    (await runJob(readBackup(await file.readBytes()), scaleJobOptions(options, 0, 0.9)));
  if (!outcome.ok) return outcome;

  const storedProjects = await store.listProjects();
  // An unreadable project is not listed, but its id is still in use.
  const unreadableIds = (await store.listUnreadableRecords()).map((record) => record.projectId);
  const existing = {
    ids: storedProjects.map(({ id }) => id).concat(unreadableIds),
    names: storedProjects.map(({ name }) => name),
  };
  const projects = await runJob(
    planRestore(outcome.value.projects, existing),
    scaleJobOptions(options, 0.9, 1),
  );
  return createSuccess({ createdAt: outcome.value.createdAt, projects });
}
