// Usage: npx tsx scripts/storage/generateFixture.ts VERSION
// Writes the SQLite files and the backup of the current build to test/fixtures/storage.

import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSampleProject } from '@/features/sample/buildSampleProject';
import { BACKUP_VERSION } from '@/formats/backup/backupFormat';
import { SURVEY_DATABASE } from '@/storage/database/schema';
import { RECORD_VERSION } from '@/storage/records/recordCodec';

import { TestDatabase } from '../../test/fakes/storage';
import { buildBackupFile } from '../../test/support/backupFile';
import { buildExampleProject } from '../../test/support/exampleProject';

async function generateFixture(version: string): Promise<void> {
  if (!/^\d+(\.\d+)*$/.test(version))
    throw new Error(`VERSION must be a release number, not "${version}"`);
  const outputDirectory = path.resolve('test/fixtures/storage', `version-${version}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const store = await new TestDatabase(outputDirectory).openStore();
  const projects = [buildExampleProject(), await buildSampleProject(Date.now())];
  await store.addProjectContents(projects);
  await store.updateSettings((settings) => ({ ...settings, decimals: 4 }));

  const { name, content } = buildBackupFile(
    await Promise.all(projects.map(({ project }) => store.getProjectContents(project.id))),
  );
  writeFileSync(path.join(outputDirectory, name), content);
  const versions = {
    schema: SURVEY_DATABASE.schema.version,
    record: RECORD_VERSION,
    backup: BACKUP_VERSION,
  };
  writeFileSync(
    path.join(outputDirectory, 'versions.json'),
    `${JSON.stringify(versions, null, 2)}\n`,
  );
}

void generateFixture(process.argv[2]);
