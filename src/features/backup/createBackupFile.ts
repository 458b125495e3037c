import type { ByteSource } from '@/core/byteSource';
import { type JobOptions, runJob } from '@/core/job';
import { t } from '@/core/message';
import { createSuccess, type Outcome } from '@/core/outcome';
import { mapWithProgress, scaleJobOptions } from '@/core/progress';
import { writeBackupArchive } from '@/formats/backup/backupArchive';
import { BACKUP_EXTENSION, BACKUP_MIME_TYPE, type BackupBlob } from '@/formats/backup/backupFormat';
import { TAR_EXTENSION, TAR_MIME_TYPE } from '@/formats/backup/tarArchive';
import { writeBackup } from '@/formats/backup/writeBackup';
import { buildFileName } from '@/formats/fileName';
import { listPhotoBlobIds } from '@/model/photo';
import { listSharedBlobIds } from '@/model/projectBlobs';
import type { ProjectContents } from '@/model/projectContents';
import type { OutputFile } from '@/services/device';
import { type BlobStore, SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import type { Store } from '@/storage/store';

export interface BackupFile {
  file: OutputFile;
  /** Unreadable records, and blobs that are missing or damaged. */
  omittedCount: number;
}

/** Omits the files of deleted photos. */
function listBlobs(projects: readonly ProjectContents[]): BackupBlob[] {
  const blobs = projects.flatMap(({ project, records }) =>
    Array.from(new Set(records?.photos?.flatMap(listPhotoBlobIds)), (id): BackupBlob => ({
      id,
      projectId: project.id,
    })),
  );
  const sharedIds = new Set(projects.flatMap(({ project }) => listSharedBlobIds(project)));
  return blobs.concat([...sharedIds].map((id) => ({ id, projectId: null })));
}

/** Each project in the file has `time` as its `lastBackupAt`, as the original will have. */
export async function createBackupFile(
  { store, blobStore }: { store: Store; blobStore: BlobStore },
  projectIds: readonly string[],
  time: number,
  options: JobOptions = {},
): Promise<Outcome<BackupFile>> {
  const projects = await mapWithProgress(
    projectIds,
    scaleJobOptions(options, 0, 0.3),
    async (projectId, stepOptions) => {
      const contents = await store.getProjectContents(projectId, stepOptions);
      return { ...contents, project: { ...contents.project, lastBackupAt: time } };
    },
  );
  const listedBlobs = listBlobs(projects);
  const blobSources = new Map<string, ByteSource>();
  await mapWithProgress(
    listedBlobs,
    scaleJobOptions(options, 0.3, 0.7),
    async ({ id, projectId }, stepOptions) => {
      if (blobSources.has(id)) return;
      // A damaged blob would make a restore refuse the whole backup.
      const source = await blobStore.openIntactBlob(projectId ?? SHARED_SCOPE, id, stepOptions);
      if (source) blobSources.set(id, source);
    },
  );
  const blobs = listedBlobs.filter(({ id }) => blobSources.has(id));
  const {
    units: { angleFormat },
    crew,
  } = await store.getSettings();
  const crewName = crew?.name || undefined;
  const outcome = await runJob(
    writeBackup({ createdAt: time, angleFormat, crewName, blobs, projects }),
    scaleJobOptions(options, 0.7, 1),
  );
  if (!outcome.ok) return outcome;

  const projectName = projects.length === 1 ? projects[0].project.name : t('All projects');
  const [extension, mimeType, content] =
    blobs.length > 0
      ? [TAR_EXTENSION, TAR_MIME_TYPE, writeBackupArchive(outcome.value, blobSources, time)]
      : [BACKUP_EXTENSION, BACKUP_MIME_TYPE, outcome.value];
  const unreadableRecords = (await store.listUnreadableRecords()).filter(({ projectId }) =>
    projectIds.includes(projectId),
  );
  return createSuccess({
    file: {
      name: buildFileName({ projectName, type: 'backup', time, extension }),
      mimeType,
      content,
    },
    omittedCount: unreadableRecords.length + listedBlobs.length - blobs.length,
  });
}
