import type { ByteSource } from '@/core/byteSource';
import { type JobOptions, runJob } from '@/core/job';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { mapWithProgress, scaleJobOptions } from '@/core/progress';
import { mapWithJobs } from '@/core/slices';
import { addRestoreBaseline } from '@/formats/backup/addRestoreBaseline';
import { readBackupArchive } from '@/formats/backup/backupArchive';
import {
  labelRestoredPoints,
  pinAngleFormat,
  planRestore,
  type RestoredProject,
} from '@/formats/backup/planRestore';
import { createAlteredFailure } from '@/formats/backup/readBackup';
import { needsUpgrade } from '@/model/project';
import { type BlobStore, SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import type { Store } from '@/storage/store';

interface RestoredBlob {
  scope: string;
  id: string;
  source: ByteSource;
}

export interface PreparedRestore {
  createdAt: number;
  projects: RestoredProject[];
  blobs: RestoredBlob[];
  /** Set when the backup holds one project, which the device already has. */
  mergeTargetId: string | undefined;
}

class BlobMismatchError extends Error {}

/** Reads and checks the records of `file`, and stores nothing. */
export async function prepareRestore(
  store: Store,
  file: ByteSource,
  options: JobOptions = {},
): Promise<Outcome<PreparedRestore>> {
  const outcome = await readBackupArchive(file, scaleJobOptions(options, 0, 0.7));
  if (!outcome.ok) return outcome;
  const backup = outcome.value;

  const storedProjects = await store.listProjects();
  // An unreadable project is not listed, but its id is still in use.
  const unreadableIds = (await store.listUnreadableRecords()).map((record) => record.projectId);
  const existingProjects = {
    ids: storedProjects.map(({ id }) => id).concat(unreadableIds),
    names: storedProjects.map(({ name }) => name),
  };
  const { units, crew } = await store.getSettings();
  const contents = await runJob(
    mapWithJobs(pinAngleFormat(backup, units.angleFormat), function* (project) {
      return yield* labelRestoredPoints(
        yield* addRestoreBaseline(project),
        backup.crewName,
        crew?.name,
      );
    }),
    scaleJobOptions(options, 0.7, 0.9),
  );
  const projects = await runJob(
    planRestore(contents, existingProjects),
    scaleJobOptions(options, 0.9, 1),
  );
  const scopes = new Map<string | null, string>(
    backup.projects.map(({ project }, index) => [project.id, projects[index].project.id]),
  );
  const blobs = (backup.blobs ?? []).map(({ id, projectId }) => ({
    scope: scopes.get(projectId) ?? SHARED_SCOPE,
    id,
    source: requireValue(backup.blobSources.get(id), `blob ${id}`),
  }));
  const mergeTargetId = storedProjects.find(
    (project) => projects.length === 1 && scopes.has(project.id) && !needsUpgrade(project),
  )?.id;
  return createSuccess({ createdAt: backup.createdAt, projects, blobs, mergeTargetId });
}

/**
 * Stores all of the projects and blobs, or none, and resolves to the project ids. The records are
 * written last, so `deleteOrphanedBlobs` removes a project's blobs if the app is killed.
 */
export async function commitRestore(
  { store, blobStore }: { store: Store; blobStore: BlobStore },
  { projects, blobs }: PreparedRestore,
  options: JobOptions = {},
): Promise<Outcome<string[]>> {
  const blobFraction = blobs.length > 0 ? 0.8 : 0;
  const existingSharedIds = blobs.length > 0 ? await blobStore.listBlobIds(SHARED_SCOPE) : [];
  const addedBlobs: { scope: string; id: string }[] = [];
  try {
    await mapWithProgress(
      blobs,
      scaleJobOptions(options, 0, blobFraction),
      async ({ scope, id: expectedId, source }, stepOptions) => {
        const id = await blobStore.putBlob(scope, source, stepOptions);
        if (scope !== SHARED_SCOPE || !existingSharedIds.includes(id))
          addedBlobs.push({ scope, id });
        // eslint-disable-next-line text/no-literal-text -- A message for programmers.
        if (id !== expectedId) throw new BlobMismatchError(`Blob ${expectedId} has the hash ${id}`);
      },
    );
    await store.addProjectContents(projects, scaleJobOptions(options, blobFraction, 1));
    return createSuccess(projects.map(({ project }) => project.id));
  } catch (error) {
    await Promise.allSettled(addedBlobs.map(({ scope, id }) => blobStore.deleteBlob(scope, id)));
    if (error instanceof BlobMismatchError) return createAlteredFailure();
    throw error;
  }
}
