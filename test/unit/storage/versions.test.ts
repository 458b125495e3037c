import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { readStaleness } from '@/application/dependencies/readDependencies';
import { openCalculation } from '@/calculators/openCalculation';
import { CALCULATORS } from '@/calculators/registry';
import { BACKUP_MIGRATIONS, BACKUP_VERSION } from '@/formats/backup/backupFormat';
import { applyMigrations } from '@/model/migrations';
import { openConnection } from '@/storage/database/openConnection';
import { SURVEY_DATABASE } from '@/storage/database/schema';
import { NewerDatabaseError } from '@/storage/errors';
import { RECORD_MIGRATIONS, RECORD_VERSION } from '@/storage/records/recordCodec';

import { TestDatabase } from '../../fakes/storage';
import { parseBackupFile } from '../../support/backupFile';
import { EXAMPLE_NOTE_BODY } from '../../support/exampleProject';
import { openProjectStore, PROJECT_ID } from './setup';

const FIXTURE_DIRECTORY = 'test/fixtures/storage';
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('version-'));

const listVersions = (lastVersion) => Array.from({ length: lastVersion }, (_, index) => index + 1);
const readFixtureFile = (...names) => readFileSync(path.join(FIXTURE_DIRECTORY, ...names));

describe('migration paths', () => {
  test('the database schema migrates from every earlier version', () => {
    const { schema, migrations } = SURVEY_DATABASE;
    expect(migrations.sortedMigrations.map(({ toVersion }) => toVersion - 1)).toEqual(
      listVersions(schema.version - 1),
    );
  });

  test.each([
    ['a stored record', RECORD_VERSION, RECORD_MIGRATIONS],
    ['a backup', BACKUP_VERSION, BACKUP_MIGRATIONS],
    ...CALCULATORS.map(({ type, inputVersion, inputMigrations = {} }) => [
      `the input of ${type}`,
      inputVersion,
      inputMigrations,
    ]),
  ])('%s migrates from every earlier version', (_subject, version, migrations) => {
    expect(Object.keys(migrations).map(Number)).toEqual(listVersions(version - 1));
  });

  test('migrations apply in order, and a missing step is an error', () => {
    const migrations = { 1: (text) => `${text}2`, 2: (text) => `${text}3` };
    expect(applyMigrations('1', migrations, 1, 3)).toBe('123');
    expect(() => applyMigrations('1', migrations, 1, 4)).toThrow('version 3');
  });
});

describe('another schema version', () => {
  const { schema, migrations } = SURVEY_DATABASE;
  const addedTable = { name: 'photos', columns: [] };
  const nextDatabase = {
    ...SURVEY_DATABASE,
    schema: appSchema({
      version: schema.version + 1,
      tables: [...Object.values(schema.tables), tableSchema(addedTable)],
    }),
    migrations: schemaMigrations({
      migrations: [
        ...migrations.sortedMigrations,
        { toVersion: schema.version + 1, steps: [createTable(addedTable)] },
      ],
    }),
  };

  test('a downgrade is refused and erases nothing', async () => {
    const { database } = await openProjectStore();
    await openConnection(database.openAdapter, nextDatabase);
    await expect(database.openStore()).rejects.toThrow(NewerDatabaseError);
    const connection = await openConnection(database.openAdapter, nextDatabase);
    expect(await connection.fetchAll('projects')).toMatchObject([{ id: PROJECT_ID }]);
  });

  test('an upgrade without a migration is refused and erases nothing', async () => {
    const { database } = await openProjectStore();
    await expect(
      openConnection(database.openAdapter, { ...nextDatabase, migrations }),
    ).rejects.toThrow('migrations cover');
    expect(await (await database.openStore()).listProjects()).toMatchObject([{ id: PROJECT_ID }]);
  });
});

describe('fixtures of released versions', () => {
  test.each([
    ['schema', SURVEY_DATABASE.schema.version],
    ['record', RECORD_VERSION],
    ['backup', BACKUP_VERSION],
  ])('every %s version has a fixture', (key, currentVersion) => {
    const versions = FIXTURE_NAMES.map(
      (name) => JSON.parse(readFixtureFile(name, 'versions.json'))[key],
    );
    expect(versions).toEqual(expect.arrayContaining(listVersions(currentVersion)));
  });

  test.each(FIXTURE_NAMES)('the database and the backup of %s are fully readable', async (name) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'storage-fixture-'));
    try {
      cpSync(path.join(FIXTURE_DIRECTORY, name), directory, { recursive: true });
      const store = await new TestDatabase(directory).openStore();
      const [expected, ...jobs] = parseBackupFile(readFixtureFile(name, 'backup.jsonl')).projects;
      const contents = await store.getProjectContents(expected.project.id);

      expect((await store.getSettings()).decimals).toBe(4);
      expect(await store.listUnreadableRecords()).toEqual([]);
      expect(contents).toEqual(expected);
      expect(contents.points[0]).toMatchObject({
        name: 'CP1',
        e: 334368.634,
        n: 6250948.345,
        z: null,
      });
      expect(contents.notes[0].body).toBe(EXAMPLE_NOTE_BODY);
      for (const calculation of contents.calculations) {
        expect(openCalculation(calculation)).not.toBeNull();
      }
      for (const job of jobs) {
        expect(await store.getProjectContents(job.project.id)).toEqual(job);
        expect((await readStaleness(store, job.project.id)).pendingIds).toEqual(new Set());
      }
    } finally {
      rmSync(directory, { recursive: true });
    }
  });
});
