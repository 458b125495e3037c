import { completeJob } from '@/core/job';
import { writeBackupArchive } from '@/formats/backup/backupArchive';
import { readBackup } from '@/formats/backup/readBackup';
import { writeBackup } from '@/formats/backup/writeBackup';
import type { ProjectContents } from '@/model/projectContents';

import { createMemoryBlobStore } from '../fakes/storage/memoryBlobStore';
import { buildBlobPhotos } from './photos';
import { buildProject, buildProjectContents, RECORD_TIME } from './records';

/** A backup file of `projects`, whose omitted lists are empty. */
export function buildBackupFile(projects: readonly Partial<ProjectContents>[]) {
  const outcome = completeJob(
    writeBackup({ createdAt: RECORD_TIME, projects: projects.map(buildProjectContents) }),
  );
  if (!outcome.ok) throw new Error(`writeBackup failed: ${outcome.errors[0].message}`);
  return { name: 'backup.jsonl', content: outcome.value };
}

export function parseBackupFile(bytes: Uint8Array) {
  const outcome = completeJob(readBackup(bytes));
  if (!outcome.ok) throw new Error(`readBackup failed: ${outcome.errors[0].message}`);
  return outcome.value;
}

/** The parts of an archive of one project with a photo for each of `sources`, on `points` in turn. */
export async function buildBackupArchive(sources, points = []) {
  const blobSources = new Map();
  for (const source of sources)
    blobSources.set(await createMemoryBlobStore().computeBlobId(source), source);
  const blobIds = [...blobSources.keys()];
  const photos = buildBlobPhotos(blobIds).map((photo, index) => ({
    ...photo,
    pointId: points[index]?.id ?? null,
  }));
  const { value } = completeJob(
    writeBackup({
      createdAt: RECORD_TIME,
      blobs: blobIds.map((id) => ({ id, projectId: 'project' })),
      projects: [
        buildProjectContents({
          project: buildProject({ id: 'project' }),
          points,
          records: { photos },
        }),
      ],
    }),
  );
  return { parts: writeBackupArchive(value, blobSources, RECORD_TIME), blobIds };
}

export async function joinParts(parts) {
  return Buffer.concat(await Promise.all(parts.map((part) => part.readBytes())));
}
