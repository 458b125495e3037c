import fc from 'fast-check';

import { JobCancelledError } from '@/core/job';
import { createSnapshot } from '@/model/point';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { SURVEY_DATABASE } from '@/storage/database/schema';
import {
  DuplicatePointNameError,
  InvalidRecordError,
  MissingProjectError,
  StorageFullError,
} from '@/storage/errors';

import {
  buildCalculation,
  buildDataset,
  buildNote,
  buildPoint,
  buildPoints,
  buildProject,
  RECORD_TIME,
} from '../../support/records';
import { buildResult, openProjectStore, PROJECT_ID, recordBatches } from './setup';

async function countRows(database) {
  const connection = await database.openConnection();
  const counts = {};
  for (const table of Object.keys(SURVEY_DATABASE.schema.tables)) {
    const { length } = await connection.fetchAll(table);
    if (length > 0) counts[table] = length;
  }
  return counts;
}

async function readAfterRestart(database) {
  return (await database.openStore()).getProjectContents(PROJECT_ID);
}

function buildAllChanges() {
  return {
    calculations: {
      put: [buildCalculation(PROJECT_ID, { status: 'computed', result: buildResult() })],
    },
    notes: { put: [buildNote(PROJECT_ID)] },
    points: { put: buildPoints(PROJECT_ID, 1200) },
    datasets: { put: [buildDataset(PROJECT_ID)] },
  };
}

describe('writes', () => {
  test('every kind of record survives a restart unchanged', async () => {
    const { database, store } = await openProjectStore();
    const changes = buildAllChanges();
    await store.write(PROJECT_ID, changes);
    await store.updateSettings((settings) => ({ ...settings, decimals: 4 }));

    const reopenedStore = await database.openStore();
    const contents = await reopenedStore.getProjectContents(PROJECT_ID);
    for (const kind of Object.keys(changes)) expect(contents[kind]).toEqual(changes[kind].put);
    expect(contents.project.updatedAt).toBeGreaterThan(RECORD_TIME);
    expect(await reopenedStore.getSettings()).toEqual({ ...DEFAULT_SETTINGS, decimals: 4 });
    expect(await reopenedStore.listProjects()).toMatchObject([
      { calculationCount: 1, noteCount: 1, pointCount: 1200 },
    ]);
  });

  test('a record and its project change in one batch, and an empty change writes nothing', async () => {
    const { database, store } = await openProjectStore();
    const batches = recordBatches(database);
    await store.write(PROJECT_ID, { notes: { put: [] } });
    await store.write(PROJECT_ID, { notes: { put: [buildNote(PROJECT_ID)] } });
    expect(batches.map((batch) => batch.map(([, table]) => table))).toEqual([
      ['notes', 'projects'],
    ]);
  });

  test('the inverse of a write undoes it, and its own inverse redoes it', async () => {
    const { database, store } = await openProjectStore();
    const changes = { ...buildAllChanges(), project: { name: 'Road B' } };
    const redo = await store.write(PROJECT_ID, await store.write(PROJECT_ID, changes));
    expect(await countRows(database)).toEqual({ projects: 1 });
    expect(await store.getProject(PROJECT_ID)).toMatchObject({ name: 'Road A', pointCount: 0 });

    await store.write(PROJECT_ID, redo);
    expect(await readAfterRestart(database)).toMatchObject({
      project: { name: 'Road B' },
      calculations: changes.calculations.put,
      notes: changes.notes.put,
      points: changes.points.put,
      datasets: changes.datasets.put,
    });
  });

  test('deleting a project deletes all of its rows and no others', async () => {
    const { database, store } = await openProjectStore();
    await store.addProject(buildProject({ id: 'other' }));
    await store.write('other', { notes: { put: [buildNote('other')] } });
    const changes = buildAllChanges();
    await store.write(PROJECT_ID, changes);
    await store.deleteProject(PROJECT_ID);

    expect(await countRows(database)).toEqual({ projects: 1, notes: 1 });
    expect(await store.getCalculation(changes.calculations.put[0].id)).toBeNull();
    await expect(store.write(PROJECT_ID, changes)).rejects.toThrow(MissingProjectError);
  });

  test('a write cannot replace a project or take a record from another project', async () => {
    const { store } = await openProjectStore();
    const calculation = buildCalculation(PROJECT_ID);
    await store.write(PROJECT_ID, { calculations: { put: [calculation] } });
    await store.addProject(buildProject({ id: 'other' }));

    await expect(store.addProject(buildProject({ id: PROJECT_ID }))).rejects.toThrow(
      InvalidRecordError,
    );
    for (const calculations of [
      { put: [calculation] },
      { put: [{ ...calculation, projectId: 'other' }] },
      { removeIds: [calculation.id] },
    ]) {
      await expect(store.write('other', { calculations })).rejects.toThrow(InvalidRecordError);
    }
  });

  test.each([NaN, Infinity, undefined])('an elevation of %p is refused', async (z) => {
    const { store } = await openProjectStore();
    const put = [{ ...buildPoint(PROJECT_ID, 'P1'), z }];
    await expect(store.write(PROJECT_ID, { points: { put } })).rejects.toThrow(InvalidRecordError);
  });

  test('listeners receive only the affected keys', async () => {
    const { store } = await openProjectStore();
    const listener = jest.fn();
    store.subscribe(listener);
    await store.write(PROJECT_ID, { notes: { put: [buildNote(PROJECT_ID)] } });
    expect(listener.mock.calls).toEqual([
      [[['notes', PROJECT_ID], ['project', PROJECT_ID], ['projects']]],
    ]);
  });

  test('recording a backup leaves updatedAt unchanged', async () => {
    const { database, store } = await openProjectStore();
    await store.recordBackup([PROJECT_ID], RECORD_TIME + 5);
    expect((await readAfterRestart(database)).project).toMatchObject({
      lastBackupAt: RECORD_TIME + 5,
      updatedAt: RECORD_TIME,
    });
  });
});

describe('points', () => {
  test('two concurrent writes of one name store one point', async () => {
    const { store } = await openProjectStore();
    const results = await Promise.allSettled(
      ['CP1', ' cp1 '].map((name) =>
        store.write(PROJECT_ID, { points: { put: [buildPoint(PROJECT_ID, name)] } }),
      ),
    );
    expect(results[1].reason).toBeInstanceOf(DuplicatePointNameError);
    expect((await store.getPoints(PROJECT_ID)).all).toMatchObject([{ name: 'CP1', z: null }]);
  });

  test('one write can swap two names, and an earlier PointList does not change', async () => {
    const { store } = await openProjectStore();
    const [first, second] = buildPoints(PROJECT_ID, 2);
    await store.write(PROJECT_ID, { points: { put: [first, second] } });
    const earlierList = await store.getPoints(PROJECT_ID);
    const put = [
      { ...first, name: 'P2' },
      { ...second, name: 'P1' },
    ];
    await store.write(PROJECT_ID, { points: { put } });

    expect((await store.getPoints(PROJECT_ID)).findByName(' p1').id).toBe(second.id);
    expect(earlierList.findByName('P1').id).toBe(first.id);
  });

  test('random changes and their undoing match an array model', async () => {
    const indices = fc.uniqueArray(fc.nat(60), { maxLength: 25, size: 'max' });
    const steps = fc.array(fc.record({ putIndices: indices, removeIndices: indices }));
    await fc.assert(
      fc.asyncProperty(steps, async (stepList) => {
        const { database, store } = await openProjectStore();
        const history = [];
        let expected = [];
        for (const [stepIndex, { putIndices, removeIndices }] of stepList.entries()) {
          const put = putIndices.map((index) =>
            buildPoint(PROJECT_ID, `${stepIndex}-${index}`, { id: `id${index}` }),
          );
          const removeIds = removeIndices
            .filter((index) => !putIndices.includes(index))
            .map((index) => `id${index}`);
          history.push({
            expected,
            inverse: await store.write(PROJECT_ID, { points: { put, removeIds } }),
          });
          const model = new Map([...expected, ...put].map((point) => [point.id, point]));
          for (const id of removeIds) model.delete(id);

          const list = await store.getPoints(PROJECT_ID);
          for (const point of [...expected, ...put]) {
            expect(list.findById(point.id)).toBe(model.get(point.id));
            expect(list.findByName(point.name)).toBe(
              model.get(point.id) === point ? point : undefined,
            );
          }
          expected = [...model.values()];
        }
        expect((await readAfterRestart(database)).points).toEqual(expected);
        for (const step of history.reverse()) {
          await store.write(PROJECT_ID, step.inverse);
          expect((await store.getPoints(PROJECT_ID)).all).toEqual(step.expected);
        }
        expect(await countRows(database)).toEqual({ projects: 1 });
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe('large records', () => {
  test('a capture after an import and an autosave beside a large result write short rows', async () => {
    const { database, store } = await openProjectStore();
    const points = buildPoints(PROJECT_ID, 5200);
    const calculation = buildCalculation(PROJECT_ID, { result: buildResult('x'.repeat(3e6)) });
    calculation.draft.values = {
      points: { type: 'pointSet', points: points.map(createSnapshot) },
      interval: '1',
    };
    const batches = recordBatches(database);
    await store.write(PROJECT_ID, {
      points: { put: points },
      calculations: { put: [calculation] },
    });
    expect(batches.flat().every((operation) => JSON.stringify(operation).length < 40_000)).toBe(
      true,
    );

    batches.length = 0;
    const draft = {
      ...calculation.draft,
      values: { ...calculation.draft.values, interval: '0.5' },
    };
    await store.write(PROJECT_ID, { calculations: { put: [{ ...calculation, draft }] } });
    await store.write(PROJECT_ID, { points: { put: [buildPoint(PROJECT_ID, 'CP1')] } });
    expect(batches).toHaveLength(2);
    expect(JSON.stringify(batches).length).toBeLessThan(6000);
    expect((await readAfterRestart(database)).calculations).toEqual([{ ...calculation, draft }]);
  });

  test.each(['', 'x'])(
    'astral characters survive chunk boundaries after prefix %p',
    async (prefix) => {
      const { database, store } = await openProjectStore();
      const note = buildNote(PROJECT_ID, { body: `${prefix}${'📍'.repeat(9000)}\u0000\ud800` });
      await store.write(PROJECT_ID, { notes: { put: [note] } });
      expect((await readAfterRestart(database)).notes).toEqual([note]);
    },
  );
});

describe('interrupted writes', () => {
  const buildLargeChanges = () => ({
    points: { put: buildPoints(PROJECT_ID, 600) },
    calculations: { put: [buildCalculation(PROJECT_ID, { result: buildResult('x'.repeat(4e6)) })] },
  });

  test('a failed write is not readable, notifies nobody and can be repeated', async () => {
    const { database, store } = await openProjectStore();
    const contents = await store.getProjectContents(PROJECT_ID);
    const listener = jest.fn();
    store.subscribe(listener);
    const changes = buildAllChanges();
    database.isFull = true;
    await expect(store.write(PROJECT_ID, changes)).rejects.toThrow(StorageFullError);
    expect(await store.getProjectContents(PROJECT_ID)).toEqual(contents);
    expect(listener).not.toHaveBeenCalled();

    database.isFull = false;
    await store.write(PROJECT_ID, changes);
    expect((await readAfterRestart(database)).points).toHaveLength(1200);
  });

  test('a cancelled write leaves no rows', async () => {
    const { database, store } = await openProjectStore();
    const controller = new AbortController();
    database.onBatch = () => controller.abort();
    await expect(
      store.write(PROJECT_ID, buildLargeChanges(), { signal: controller.signal }),
    ).rejects.toThrow(JobCancelledError);
    expect(await countRows(database)).toEqual({ projects: 1 });
  });

  test.each([1, 2])(
    'a write killed after batch %i is invisible and is deleted at the next start',
    async (batchLimit) => {
      const { database, store } = await openProjectStore();
      let batchCount = 0;
      database.onBatch = () => {
        if (++batchCount > batchLimit) throw new Error('The process has ended');
      };
      await expect(store.write(PROJECT_ID, buildLargeChanges())).rejects.toThrow('ended');
      expect((await countRows(database)).chunks).toBeGreaterThan(0);

      database.onBatch = () => {};
      expect(await readAfterRestart(database)).toMatchObject({ points: [], calculations: [] });
      expect(await countRows(database)).toEqual({ projects: 1 });
    },
  );
});
