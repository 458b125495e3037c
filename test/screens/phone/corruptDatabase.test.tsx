// Real SQLite files, which the mock of expo-file-system mirrors at the phone's path.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasCorruptHeader } from '@/platform/phone/storage/databaseFiles';
import { createDatabaseRecovery } from '@/platform/phone/storage/databaseRecovery';
import { convertStorageError, StorageFullError } from '@/storage/errors';
import { openStore } from '@/storage/openStore';
import { shareStore } from '@/storage/shareStore';

import { TestDatabase } from '../../fakes/storage';
import { renderApp } from '../../support/renderApp';
import { expectText, pressButton, pressElement, takeSharedFile } from '../../support/screenSteps';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const DATABASE_URI = `file:///mock/${Platform.OS === 'android' ? '' : 'document/'}survey.db`;
const INTACT_BYTES = readFileSync('test/fixtures/storage/version-1/survey.db');
const PAGE_SIZE = INTACT_BYTES.readUInt16BE(16);
const directory = mkdtempSync(path.join(tmpdir(), 'corrupt-'));

afterAll(() => rmSync(directory, { recursive: true }));

function startApp(database) {
  const { openAdapter, databaseRecovery } = createDatabaseRecovery(database.openAdapter);
  return renderApp({
    services: { openStore: shareStore(() => openStore(openAdapter)), databaseRecovery },
  });
}

async function readSharedDatabase(services) {
  await pressButton('Share the file');
  const [, content] = (await takeSharedFile(services)).content;
  return Buffer.from(await content.readBytes());
}

test.each([
  ['an overwritten header', Buffer.from(INTACT_BYTES).fill(0, 0, 50), true],
  ['a missing end', INTACT_BYTES.subarray(0, 3 * PAGE_SIZE), true],
  ['overwritten tables', Buffer.from(INTACT_BYTES).fill(0xff, PAGE_SIZE), false],
])('a database with %s is kept, shared and replaced', async (_name, bytes, isHeaderCorrupt) => {
  writeFileSync(path.join(directory, 'survey.db'), bytes);
  new File(DATABASE_URI).create({ intermediates: true, overwrite: true });
  new File(DATABASE_URI).write(bytes);
  expect(await hasCorruptHeader('survey')).toBe(isHeaderCorrupt);
  const { services } = startApp(new TestDatabase(directory));
  await expectText('The file that holds your projects is damaged');
  expect((await readSharedDatabase(services)).equals(bytes)).toBe(true);
  await pressButton('Start again');
  await expectText('Start again with no projects?');
  await pressElement(screen.getAllByLabelText('Start again').at(-1));
  expect(reloadAppAsync).toHaveBeenCalled();
  expect(new File(DATABASE_URI).exists).toBe(false);
  screen.unmount();

  const restartedApp = startApp(new TestDatabase());
  await expectText('No projects yet');
  expect((await readSharedDatabase(restartedApp.services)).equals(bytes)).toBe(true);
  await pressButton('Delete the file');
  await expectText('Delete the damaged file?');
  await pressElement(screen.getAllByLabelText('Delete the file').at(-1));
  expect(screen.queryByText('Share the file')).not.toBeOnTheScreen();
});

test.each([
  'cannot rollback - no transaction is active (code 1 SQLITE_ERROR)',
  'database or disk is full (code 13 SQLITE_FULL)',
  'You can’t save the file “a.tar” because the volume “User” is out of space.',
])('"%s" is a full disk', (message) => {
  expect(convertStorageError(new Error(message))).toBeInstanceOf(StorageFullError);
});
