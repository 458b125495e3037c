import { completeJob } from '@/core/job';
import { readBackup } from '@/formats/backup/readBackup';
import { writeBackup } from '@/formats/backup/writeBackup';
import type { ProjectContents } from '@/model/projectContents';

import { buildProjectContents, RECORD_TIME } from './records';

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
