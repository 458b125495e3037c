import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { planLibraryEdit } from '@/application/codes/planCodeChanges';
import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import { planSetupCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { copyReferencedBlobs } from '@/application/merge/copyBlobs';
import { wrapBytes } from '@/core/byteSource';
import { suggestPointName } from '@/model/crew';

import { createMemoryBlobStore } from '../../fakes/storage/memoryBlobStore';
import { parseBackupFile } from '../../support/backupFile';
import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';
import { observeSite, openFieldProject } from '../../support/fieldProject';
import { forkProject, mergeContents, mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';
import { buildNote } from '../../support/records';
import { buildSite } from '../../support/site';

const CONTROL = { CP1: [1000, 2000, 50], CP2: [1000, 2100, 50] };

async function createCrews(isCopy = false) {
  const first = await createControlSite(CONTROL);
  return [first, await forkProject(first, isCopy)];
}

function addShot(driver, name, position) {
  return addSetups(driver, [
    buildSetup('CP1', [
      buildPointing('backsight', 'CP2', simulateSight(CONTROL.CP1, CONTROL.CP2)),
      buildPointing('shot', name, simulateSight(CONTROL.CP1, position)),
    ]),
  ]);
}

const listStatuses = ({ differences }) =>
  differences.map(({ kind, status }) => `${kind} ${status}`);

test.each([false, true])(
  'separates a check from a reused name, once and undoably (isCopy: %s)',
  async (isCopy) => {
    const [first, second] = await createCrews(isCopy);
    await first.addPoint('CP3', 1100, 2000, 51);
    await second.addPoint('CP3', 1100.005, 2000.012, 51.002);
    await addShot(first, '101', [1010, 2010, 50]);
    await addShot(second, '101', [1040, 2070, 50]);
    const positionsBefore = await first.listPositions();

    const { checks, renumberedPoints, differences, inverse } = await mergeProject(first, second);

    expect(differences).toEqual([]);
    expect(checks).toMatchObject([
      {
        newName: 'CP3_2',
        distance: expect.closeTo(0.013, 6),
        heightDifference: expect.closeTo(0.002, 6),
      },
    ]);
    expect(renumberedPoints).toMatchObject([
      { name: '101', newName: '102', distance: expect.closeTo(Math.hypot(30, 60), 6) },
    ]);
    expect(await first.listPositions()).toEqual({
      ...positionsBefore,
      CP3_2: [1100.005, 2000.012, 51.002],
      102: [1040, 2070, 50],
    });
    expect((await first.getPoint('102')).attributes).toEqual([['Crew', 'B']]);
    expect(await readFieldBook(first.store, first.projectId)).toMatchObject([
      { setup: { crewName: 'B' }, pointings: [{ name: 'CP2' }, { name: '102' }] },
      { pointings: [{ name: 'CP2' }, { name: '101' }] },
    ]);
    expect(await first.listStaleNames()).toEqual([]);
    expect((await mergeProject(first, second)).changes).toEqual({});
    await first.writeChanges(inverse);
    expect(await first.listPositions()).toEqual(positionsBefore);
    expect((await mergeProject(first, second)).checks).toHaveLength(1);

    await mergeProject(second, first, { crewName: 'A' });
    expect(await second.listPositions()).toEqual(await first.listPositions());
    expect((await mergeProject(first, second)).changes).toEqual({});
  },
);

test('links work to control that both crews typed separately', async () => {
  const [first, second] = [await createControlSite(CONTROL), await createControlSite(CONTROL)];
  await addShot(second, '101', [1010, 2010, 50]);
  await mergeProject(first, second);
  await first.editPoint('CP1', { z: 52 });

  expect(await first.listPositions()).toEqual({
    ...CONTROL,
    CP1: [1000, 2000, 52],
    101: [1010, 2010, 52],
  });
  expect((await mergeProject(first, second)).changes).toEqual({});
});

test.each([0, 1])(
  'asks only about what both changed or one deleted (target %i)',
  async (targetIndex) => {
    const original = await createControlSite({
      A: [0, 0],
      B: [10, 0],
      C: [20, 0],
      D: [30, 0],
      E: [40, 0],
    });
    const crews = [original, await forkProject(original)];
    const [target, source] = [crews[targetIndex], crews[1 - targetIndex]];
    await target.editPoint('A', { n: 1 });
    await source.editPoint('B', { n: 2 });
    await target.editPoint('C', { n: 3 });
    await source.editPoint('C', { n: 3.01 });
    await target.deletePoint('D');
    await source.deletePoint('E');

    const choices = { changedByBoth: 'both', deletedHere: 'local', deletedThere: 'local' };
    const merge = await mergeProject(target, source, {
      getChoice: ({ status }) => choices[status],
    });

    expect(merge.differences.map(({ status }) => status)).toEqual([
      'changedThere',
      'changedByBoth',
      'deletedHere',
      'deletedThere',
    ]);
    expect(await target.listPositions()).toEqual({
      A: [0, 1, null],
      B: [10, 2, null],
      C: [20, 3, null],
      C_2: [20, 3.01, null],
      E: [40, 0, null],
    });
    expect((await mergeProject(target, source)).changes).toEqual({});
    await source.editPoint('B', { n: 0 });
    await source.editPoint('C', { n: 4 });
    expect(listStatuses(await mergeProject(target, source))).toEqual([
      'points changedThere',
      'points changedByBoth',
    ]);
  },
);

test.each([false, true])(
  "keeping both versions of a point leaves each crew's new work on its own (copy: %s)",
  async (isCopy) => {
    const [first, second] = await createCrews(isCopy);
    await first.editPoint('CP1', { z: 51 });
    await addShot(first, '101', [1010, 2010, 50]);
    await second.editPoint('CP1', { n: 2000.5, z: 52 });
    await addShot(second, '201', [1020, 2010, 50]);
    const [from, to] = [await second.linkPoint('CP1'), await second.linkPoint('CP2')];
    await second.addCalculation('inverse', { from, to });

    await mergeProject(first, second, { getChoice: () => 'both' });
    const expectedPositions = {
      CP1: [1000, 2000, 51],
      CP1_2: [1000, 2000.5, 52],
      CP2: CONTROL.CP2,
      101: [1010, 2010, 51],
      201: [1020, 2010.5, 52],
    };
    const { all } = await first.store.getPoints(first.projectId);
    const copy = all.find(({ n }) => n === 2000.5);
    await first.editPoint(copy.name, { name: 'CP1_2' });
    expect(await first.listPositions()).toEqual(expectedPositions);
    const [{ id }] = await first.store.listCalculations(first.projectId);
    expect((await first.store.getCalculation(id)).draft.values.from.link.pointId).toBe(copy.id);
    const book = await readFieldBook(first.store, first.projectId);
    expect(book.map(({ setup }) => setup.stationName).sort()).toEqual(['CP1', copy.name]);
    expect(await first.listStaleNames()).toEqual([]);
    expect((await mergeProject(first, second)).changes).toEqual({});
    await mergeProject(second, first, { getChoice: () => 'incoming' });
    expect(await second.listPositions()).toEqual(expectedPositions);
  },
);

test('their later work and corrections stay on their version of a point that is kept twice', async () => {
  const [first, second] = await createCrews();
  await first.editPoint('CP1', { z: 51 });
  await second.editPoint('CP1', { z: 52 });
  const [{ setup }] = await addShot(second, '201', [1020, 2010, 50]);
  await mergeProject(first, second, { getChoice: () => 'both' });

  await addShot(second, '202', [1030, 2010, 50]);
  await mergeProject(first, second);
  await runCommand(second, planSetupCorrection, { setupId: setup.id, instrumentHeight: 1.6 });
  await mergeProject(first, second);
  expect(await first.listPositions()).toMatchObject({
    CP1: [1000, 2000, 51],
    201: [1020, 2010, 52.1],
    202: [1030, 2010, 52],
  });
});

test('asks once about a deleted setup with its readings and points', async () => {
  const first = await createControlSite(CONTROL);
  const [{ setup, pointings }] = await addShot(first, '101', [1010, 2010, 50]);
  const second = await forkProject(first);
  await second.saveCorrection({
    points: { removeIds: [pointings[1].pointId] },
    records: {
      setups: { removeIds: [setup.id] },
      pointings: { removeIds: pointings.map(({ id }) => id) },
    },
  });

  expect(listStatuses(await mergeProject(second, first, { getChoice: () => 'incoming' }))).toEqual([
    'setups deletedHere',
  ]);
  expect(await second.listPositions()).toEqual({ ...CONTROL, 101: [1010, 2010, 50] });
  expect(await second.store.listDeletions(second.projectId)).toEqual([]);
});

test('renumbers the rows of a level book into the local range', async () => {
  const [first, second] = await createCrews();
  await first.addPoint('7', 1010, 2010, 40);
  await second.addPoint('7', 1050, 2050);
  await second.addCalculation('level-book', {
    startLevel: '50',
    closing: 'none',
    readings: [
      { name: 'BM', backsight: '1.5' },
      { name: '7', foresight: '1' },
    ],
  });
  const localCrew = { name: 'A', numberRange: [1000, 1001] };
  await mergeProject(first, second, { localCrew });
  const [{ id, title }] = await first.store.listCalculations(first.projectId);
  await first.writeLevels(id);

  expect(title).toBe('level-book [B]');
  expect(await first.listPositions()).toMatchObject({
    7: [1010, 2010, 40],
    1000: [1050, 2050, 50.5],
  });
  const points = await first.store.getPoints(first.projectId);
  expect(['7', 'P2050', '1000'].map((name) => suggestPointName(points, localCrew, name))).toEqual([
    '1001',
    'P1000',
    '1001',
  ]);
  expect(suggestPointName(points, undefined)).toBe('8');
});

test('keeps the lines of the crews apart, and redirects a join by name', async () => {
  const [first, second] = await createCrews();
  for (const [index, driver] of [first, second].entries()) {
    await driver.addPoint('1', 0, index * 100, null, 'FENCE');
    await driver.addPoint('2', 10, index * 100, null, 'FENCE');
  }
  await second.addPoint('3', 5, 120, null, 'TREE JPN1');
  await mergeProject(first, second);

  expect((await first.getPoint('3')).code).toBe('TREE JPN4');
  const { chunks } = await readCodedDrawing(first.store, first.projectId);
  const lines = chunks
    .flatMap(({ geometry }) => geometry.lines)
    .map(({ vertices }) =>
      vertices
        .map(({ e, n }) => `${e},${n}`)
        .sort()
        .join(' '),
    );
  expect(lines.sort()).toEqual(['0,0 10,0', '0,100 10,100', '0,100 5,120']);
});

test('keeps the codes that each crew added', async () => {
  const crews = await createCrews();
  for (const [index, driver] of crews.entries()) {
    const addCode = (library) => ({
      ...library,
      codes: [...library.codes, { ...library.codes[0], code: ['AAA', 'BBB'][index], aliases: [] }],
    });
    await driver.writeChanges(await planLibraryEdit(driver.store, driver.projectId, addCode));
  }
  await mergeProject(...crews, { getChoice: () => 'local' });

  const [{ codes }] = await crews[0].store.listRecords(crews[0].projectId, 'codeLibraries');
  expect(codes.slice(-2).map(({ code }) => code)).toEqual(['AAA', 'BBB']);
  expect((await mergeProject(...crews)).changes).toEqual({});
});

// On the equator, 3° from a central meridian, UTM eastings are 166,021.443 and 833,978.557.
test.each([
  ['convert', 166_021.443],
  ['local', 833_978.557],
])('applies the grid choice %s', async (gridChoice, expectedEasting) => {
  const createSite = (number, marks) =>
    createControlSite(marks, {
      georeference: { system: { kind: 'utm', zone: { number, hemisphere: 'N' } } },
    });
  const [first, second] = [await createSite(32, {}), await createSite(31, { A: [833_978.557, 0] })];

  expect((await mergeProject(first, second, { gridChoice })).gridDifference).toBe('system');
  expect((await first.getPoint('A')).e).toBeCloseTo(expectedEasting, 2);
  expect((await mergeProject(first, second, { gridChoice })).changes).toEqual({});
});

test('brings a photo with its note and only its own blobs', async () => {
  const [first, second] = await createCrews();
  const blobStore = createMemoryBlobStore();
  const sources = [1, 2, 3].map((byte) => wrapBytes(Uint8Array.of(byte)));
  const ids = await Promise.all(sources.map((source) => blobStore.computeBlobId(source)));
  const note = buildNote(second.projectId);
  const image = { blobId: ids[0], thumbnailId: ids[1] };
  const photo = {
    id: 'photo',
    pointId: null,
    noteId: note.id,
    image,
    aspectRatio: 1,
    caption: '',
    annotations: [],
    createdAt: 1,
  };
  await second.writeChanges({ notes: { put: [note] }, records: { photos: { put: [photo] } } });
  await mergeProject(first, second);

  const photos = await first.store.listRecords(first.projectId, 'photos');
  const [mergedNote] = await first.store.listNotes(first.projectId);
  expect(photos).toEqual([{ ...photo, noteId: mergedNote.id }]);
  const archive = {
    blobs: ids.map((id) => ({ id })),
    blobSources: new Map(ids.map((id, index) => [id, sources[index]])),
  };
  expect(await copyReferencedBlobs(blobStore, archive, photos, first.projectId)).toBe(true);
  expect(await blobStore.listBlobIds(first.projectId)).toEqual(ids.slice(0, 2));
  archive.blobSources.set(ids[0], sources[2]);
  expect(await copyReferencedBlobs(blobStore, archive, photos, first.projectId)).toBe(false);
});

test('finds nothing new in the version 1 backup that a project was restored from', async () => {
  const bytes = gunzipSync(readFileSync('test/fixtures/upgrade/version-1.jsonl.gz'));
  for (const contents of parseBackupFile(new Uint8Array(bytes)).projects)
    expect((await mergeContents(await ProjectDriver.restore(contents), contents)).changes).toEqual(
      {},
    );
});

test.each([
  ['local', 50],
  ['incoming', 53],
])('reduces every fix with the %s calibration', async (gridChoice, expectedLevel) => {
  const contents = buildSite();
  const sites = [await openFieldProject(contents), await openFieldProject(contents)];
  await sites[1].calibrateOnMark(observeSite(0, 0, 50), { z: 53 });
  await sites[0].capturePoint('MINE', observeSite(10, 0, 50));
  await sites[1].capturePoint('THEIRS', observeSite(20, 0, 50));
  const [first, second] = sites.map(
    ({ database, store, projectId }) => new ProjectDriver(database, store, projectId),
  );

  expect((await mergeProject(first, second, { gridChoice })).gridDifference).toBe('calibration');
  for (const name of ['MINE', 'THEIRS'])
    expect((await first.getPoint(name)).z).toBeCloseTo(expectedLevel, 3);
});
