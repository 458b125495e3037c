import { DEFAULT_SETTINGS } from '@/model/settings';
import { buildDeleteOperation, buildRowOperation } from '@/storage/database/connection';
import { UnreadableRecordError } from '@/storage/errors';
import { RECORD_VERSION } from '@/storage/records/recordCodec';

import {
  buildCalculation,
  buildNote,
  buildPoint,
  buildPoints,
  buildProject,
} from '../../support/records';
import { buildResult, openProjectStore, PROJECT_ID } from './setup';

/** Returns the store after a restart, and a check that the altered row has not changed since. */
async function alterRow(database, table, id, values) {
  const connection = await database.openConnection();
  const row = { ...(await connection.fetchByIds(table, [id]))[0], ...values };
  await connection.runBatch([buildRowOperation('update', table, row)]);
  return {
    reopenedStore: await database.openStore(),
    expectUnchanged: async () => expect(await connection.fetchByIds(table, [id])).toEqual([row]),
  };
}

test.each([
  ['invalid JSON', { json: '{"id":' }, 'damaged'],
  ['the wrong shape', { json: '{"id":"first"}' }, 'damaged'],
  ['a newer version', { version: RECORD_VERSION + 1 }, 'newerVersion'],
])('a note with %s is reported, kept and omitted', async (_fault, values, reason) => {
  const { database, store } = await openProjectStore();
  const notes = ['first', 'second'].map((id) => buildNote(PROJECT_ID, { id }));
  await store.write(PROJECT_ID, { notes: { put: notes } });
  const { reopenedStore, expectUnchanged } = await alterRow(database, 'notes', 'first', values);

  expect(await reopenedStore.listNotes(PROJECT_ID)).toEqual([notes[1]]);
  expect(await reopenedStore.listUnreadableRecords()).toEqual([
    { subject: 'note', id: 'first', projectId: PROJECT_ID, reason },
  ]);
  await reopenedStore.write(PROJECT_ID, { notes: { removeIds: ['second'] } });
  await expect(reopenedStore.write(PROJECT_ID, { notes: { put: notes } })).rejects.toThrow();
  await expectUnchanged();
});

test('an unreadable project does not hide the others', async () => {
  const { database, store } = await openProjectStore();
  await store.addProject(buildProject({ id: 'other' }));
  const { reopenedStore } = await alterRow(database, 'projects', PROJECT_ID, { json: '' });
  expect(await reopenedStore.listProjects()).toMatchObject([{ id: 'other' }]);
});

test('a capture never replaces an unreadable last page of points', async () => {
  const { database, store } = await openProjectStore();
  await store.write(PROJECT_ID, { points: { put: buildPoints(PROJECT_ID, 503) } });
  const { reopenedStore, expectUnchanged } = await alterRow(
    database,
    'point_pages',
    `${PROJECT_ID}/1`,
    { json: '[' },
  );
  await reopenedStore.write(PROJECT_ID, { points: { put: [buildPoint(PROJECT_ID, 'CP1')] } });

  expect((await reopenedStore.getPoints(PROJECT_ID)).all).toHaveLength(501);
  await expectUnchanged();
});

test('an unreadable draft can be deleted but not replaced', async () => {
  const { database, store } = await openProjectStore();
  const changes = { calculations: { put: [buildCalculation(PROJECT_ID, { id: 'first' })] } };
  await store.write(PROJECT_ID, changes);
  const { reopenedStore, expectUnchanged } = await alterRow(database, 'drafts', 'first', {
    json: '{}',
  });

  await expect(reopenedStore.getCalculation('first')).rejects.toThrow(UnreadableRecordError);
  await expect(reopenedStore.write(PROJECT_ID, changes)).rejects.toThrow(UnreadableRecordError);
  await expectUnchanged();
  await reopenedStore.write(PROJECT_ID, { calculations: { removeIds: ['first'] } });
  expect(await reopenedStore.listUnreadableRecords()).toEqual([]);
});

test('a result with a missing chunk does not hide its draft', async () => {
  const { database, store } = await openProjectStore();
  const calculation = buildCalculation(PROJECT_ID, {
    status: 'computed',
    result: buildResult('x'.repeat(50_000)),
  });
  await store.write(PROJECT_ID, { calculations: { put: [calculation] } });
  const connection = await database.openConnection();
  const [, chunk] = await connection.fetchAll('chunks');
  await connection.runBatch([buildDeleteOperation('chunks', chunk.id)]);

  const reopenedStore = await database.openStore();
  expect(await reopenedStore.getCalculation(calculation.id)).toEqual({
    ...calculation,
    status: 'draft',
    result: null,
  });
  expect(await reopenedStore.listUnreadableRecords()).toMatchObject([{ subject: 'result' }]);
});

test('unreadable settings give the defaults, which can still be changed', async () => {
  const { database, store } = await openProjectStore();
  await store.updateSettings((settings) => ({ ...settings, decimals: 4 }));
  const [{ id }] = await (await database.openConnection()).fetchAll('settings');
  const { reopenedStore, expectUnchanged } = await alterRow(database, 'settings', id, {
    json: '{}',
  });

  expect(await reopenedStore.getSettings()).toEqual(DEFAULT_SETTINGS);
  await reopenedStore.updateSettings((settings) => ({ ...settings, decimals: 2 }));
  expect((await (await database.openStore()).getSettings()).decimals).toBe(2);
  await expectUnchanged();
});
