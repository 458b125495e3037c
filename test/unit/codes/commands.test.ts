import { addProjectWithCodes } from '@/application/codes/addProjectWithCodes';
import {
  planCodeCorrection,
  planCodeSave,
  planLibraryEdit,
  planLineEdit,
  planLineReset,
  planRecoding,
} from '@/application/codes/planCodeChanges';
import { planUnitChange } from '@/application/codes/planUnitChange';
import { readCodedDrawing, readCodeLibrary } from '@/application/codes/readCodedDrawing';
import { planImport } from '@/application/import/planImport';
import { planPointEdit } from '@/application/points/planPointEdit';
import { completeJob } from '@/core/job';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { mergeCodes, removeCode } from '@/domain/fieldCodes/editLibrary';
import { findFieldCode } from '@/domain/fieldCodes/grammar';
import { createBreakEdit } from '@/domain/fieldCodes/lineEditing';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { applyShotOffset } from '@/domain/gnss/offsetShot';
import { copyProject } from '@/formats/backup/copyProject';
import { createTypedObservation } from '@/model/observation';

import { buildBackupFile, parseBackupFile } from '../../support/backupFile';
import { measureLine } from '../../support/fieldCodes';
import { readContents } from '../../support/importFile';
import { ProjectDriver } from '../../support/projectDriver';
import { buildProject } from '../../support/records';
import { buildSite, getSiteCoords, getSitePoint } from '../../support/site';

const listLines = async ({ store, projectId }) =>
  listCodedLines(await readCodedDrawing(store, projectId));

/**
 * A rhombus of 100 m² whose long diagonal is a ridge 3 m high. Each triangle has two corners on the
 * ridge with the breakline (200 m³), and one without it (100 m³).
 */
async function buildRidge(texts = {}) {
  const driver = await ProjectDriver.create();
  const rows = [
    ['W', -10, 0, 3, 'TB1'],
    ['N', 0, 5, 0, 'GR'],
    ['T', 1, 1, 40, 'TREE'],
    ['S', 0, -5, 0, 'GR'],
    ['E', 10, 0, 3, 'TB1'],
  ];
  for (const row of rows) await driver.addPoint(...row);
  const points = await driver.linkPointSet(rows.map(([name]) => name));
  const id = await driver.addCalculation(
    'surface-volume',
    { base: 'level', baseLevel: '0', ...texts },
    { points },
    'Ridge',
  );
  return { driver, getVolume: () => driver.getAnswer(id, 'total_cut') };
}

test('a line to a named point survives the renaming of that point', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('7', 0, 0, 1, 'FENCE1');
  await driver.addPoint('8', 3, 4, 1, 'FENCE2 JPN7');
  const point = (await driver.store.getPoints(driver.projectId)).findByName('7');
  await driver.saveCorrection(await planPointEdit(driver.store, point, { name: '70' }));
  await driver.addPoint('7', 90, 0, 1, 'GR');
  expect((await listLines(driver)).map(measureLine)).toEqual([5]);
});

test('recoded points keep their commands, notes and line edits, also when the code is renamed', async () => {
  const driver = await ProjectDriver.create();
  const { store, projectId } = driver;
  for (const [e, code] of [
    [0, 'B EP'],
    [1, 'EP / gate'],
    [50, 'EP'],
    [52, 'EP END'],
  ])
    await driver.addPoint(`P${e}`, e, 0, 1, code);
  const [{ path }] = await listLines(driver);
  await driver.writeChanges(planLineEdit(createBreakEdit(path.vertices.slice(1, 3))));
  const pointIds = path.vertices.map(({ node }) => node.point.id);
  await driver.saveCorrection(await planRecoding(store, projectId, pointIds, 'KERB2'));
  expect((await store.getPoints(projectId)).all.map(({ code }) => code)).toEqual([
    'B KERB2',
    'KERB2 / gate',
    'KERB2',
    'KERB2 END',
  ]);
  const renamedCode = { ...findFieldCode(DEFAULT_CODE_LIBRARY, 'KERB'), code: 'TK', aliases: [] };
  await driver.saveCorrection(await planCodeSave(store, projectId, 'KERB', renamedCode));
  const lines = await listLines(driver);
  expect(lines.map((line) => [line.fieldCode.code, measureLine(line)])).toEqual([
    ['TK', 1],
    ['TK', 2],
  ]);
  await driver.saveCorrection(await planLineReset(store, projectId, lines[0].path));
  expect((await listLines(driver)).map(measureLine)).toEqual([52]);
});

describe('a surface of coded points', () => {
  test('uses breaklines, omits excluded codes, and follows a line edit and its removal', async () => {
    const { driver, getVolume } = await buildRidge();
    expect(await getVolume()).toBeCloseTo(200, 9);
    const [{ path }] = await listLines(driver);
    await driver.writeChanges(planLineEdit(createBreakEdit(path.vertices)));
    await driver.restartApp();
    expect(await driver.listStaleNames()).toEqual(['Ridge']);
    await driver.updateAll();
    expect(await getVolume()).toBeCloseTo(100, 9);
    await driver.saveCorrection(await planLineReset(driver.store, driver.projectId, path));
    expect(await getVolume()).toBeCloseTo(200, 9);
  });

  test.each([
    ['TB', { color: 'red' }, []],
    ['TB', { surfaceRole: 'ground' }, ['Ridge']],
    ['TREE', { surfaceRole: 'ground' }, ['Ridge']],
    ['FENCE', { surfaceRole: 'breakline' }, []],
  ])('after %s takes %j, the stale results are %j', async (code, values, expectedNames) => {
    const { driver } = await buildRidge();
    const editLibrary = (library) =>
      mergeCodes(library, [{ ...findFieldCode(library, code), ...values }]);
    const inverse = await driver.writeChanges(
      await planLibraryEdit(driver.store, driver.projectId, editLibrary),
    );
    expect(await driver.listStaleNames()).toEqual(expectedNames);
    await driver.writeChanges(inverse);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('ignores the part of a line that is beyond its points', async () => {
    const { driver } = await buildRidge();
    await driver.addPoint('X', 50, 0, 3, 'TB1');
    expect(await driver.listStaleNames()).toEqual([]);
    expect((await listLines(driver)).map(measureLine)).toEqual([60]);
  });

  test('is current, with its library and line edits, in a copy restored from a backup', async () => {
    const { driver } = await buildRidge();
    const [{ path }] = await listLines(driver);
    await driver.saveCorrection(planLineEdit(createBreakEdit(path.vertices)));
    await driver.saveCorrection(
      await planLibraryEdit(driver.store, driver.projectId, (library) =>
        removeCode(library, 'TREE'),
      ),
    );
    const { content } = buildBackupFile([await driver.store.getProjectContents(driver.projectId)]);
    const copy = await ProjectDriver.restore(
      completeJob(copyProject(parseBackupFile(content).projects[0], 'Copy')),
    );
    expect(await listLines(copy)).toEqual([]);
    expect(
      findFieldCode(await readCodeLibrary(copy.store, copy.projectId), 'TREE'),
    ).toBeUndefined();
    expect(await copy.listStaleNames()).toEqual([]);
  });

  test('uses every point when the library is turned off', async () => {
    const { getVolume } = await buildRidge({ usesCodeLibrary: false });
    // Four triangles meet at the tree, each with one corner at 3 m and one at 0 m.
    expect(await getVolume()).toBeCloseTo((100 * 43) / 3, 9);
  });
});

test('features keep their size through a change of unit, also in Recently deleted', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('A', 0, 0, 0, 'TANK CIR3.048');
  await driver.addPoint('B', 20, 0, 0, 'TANK CIR6.096');
  await driver.deletePoint('B');
  await driver.saveCorrection(
    await planUnitChange(driver.store, driver.projectId, { lengthUnit: 'ft' }),
  );
  await driver.restoreRecords('B');
  expect([(await driver.getPoint('A')).code, (await driver.getPoint('B')).code]).toEqual([
    'TANK CIR10',
    'TANK CIR20',
  ]);
  expect(measureLine((await listLines(driver))[0])).toBeCloseTo(2 * Math.PI * 3.048, 9);
});

test('the distances in the codes of a file in feet are converted with its coordinates', async () => {
  const { store, projectId } = await ProjectDriver.create();
  const contents = readContents('name,easting (ft),northing (ft),code\n1,100,100,TREE 1 20\n');
  const { changes } = await planImport(store, {
    projectId,
    fileName: 'a.csv',
    contents,
    answers: { readOptions: {} },
    time: 1,
  });
  expect(changes.points.put).toMatchObject([{ e: 30.48, code: 'TREE 0.3048 6.096' }]);
});

test('a corrected code joins the string that it was meant for', async () => {
  const driver = await ProjectDriver.create();
  for (const [index, code] of ['FENCE2', 'fenec2 end / fenec', 'FENCE2'].entries())
    await driver.addPoint(`P${index}`, 7 * index, 0, 0, code);
  await driver.saveCorrection(
    await planCodeCorrection(driver.store, driver.projectId, 'FENEC', 'FENCE'),
  );
  expect((await driver.getPoint('P1')).code).toBe('FENCE2 end / fenec');
  expect((await listLines(driver)).map(measureLine)).toEqual([7]);
});

test.each([
  [
    ['P2', 'P4'],
    ['EP', 'EP', 'EP END', 'EP', 'EP', 'EP'],
  ],
  [
    ['P2', 'P3'],
    ['B EP', 'EP', 'EP', 'B EP', 'C EP GR', 'EP'],
  ],
  [
    ['P2', 'P3'],
    ['EP', 'EP', 'EP END', 'EP', 'EP', 'EP'],
  ],
  [
    ['P3', 'P2'],
    ['EP', 'EP', 'EP', 'EP ST', 'EP', 'EP'],
  ],
])(
  'deleting %j of %j joins no lines, and restoring them in that order gives both back',
  async (names, codes) => {
    const driver = await ProjectDriver.create();
    for (const [index, e] of [0, 1, 2, 100, 101, 102].entries())
      await driver.addPoint(`P${index}`, e, 0, 0, codes[index]);
    for (const name of names) await driver.deletePoint(name);
    expect((await listLines(driver)).map(({ vertices }) => vertices.length)).toEqual([2, 2]);
    await driver.restartApp();
    for (const name of names) await driver.restoreRecords(name);
    expect((await listLines(driver)).map(({ vertices }) => vertices.map(({ e }) => e))).toEqual([
      [0, 1, 2],
      [100, 101, 102],
    ]);
  },
);

test('a new project starts with the library in the settings', async () => {
  const { store } = await ProjectDriver.create();
  const codeLibrary = removeCode(DEFAULT_CODE_LIBRARY, 'EP');
  await store.updateSettings((settings) => ({ ...settings, codeLibrary }));
  await addProjectWithCodes(store, buildProject({ id: 'second' }));
  expect(await readCodeLibrary(store, 'second')).toEqual(codeLibrary);
});

describe('an offset shot', () => {
  const observePosition = (east, north) => createTypedObservation(getSiteCoords(east, north), 50);

  test.each([
    ['left', [6 - 4, 8 + 3]],
    ['right', [6 + 4, 8 - 3]],
    ['ahead', [9, 12]],
    [90, [11, 8]],
  ])('toward %s is 5 m from the pole', async (direction, [east, north]) => {
    const grid = await loadProjectGrid(buildSite().project.georeference);
    const offset = { direction, distance: 5, rise: -0.4 };
    // The previous shot is also offset, and the direction of travel starts at its pole.
    const previousPoint = {
      observation: applyShotOffset(
        observePosition(0, 0),
        { ...offset, direction: 10 },
        undefined,
        grid,
      ),
    };
    const { e, n } = getSitePoint(east, north);
    expect(
      grid.reduceObservation(applyShotOffset(observePosition(6, 8), offset, previousPoint, grid)),
    ).toEqual({
      e: expect.closeTo(e, 3),
      n: expect.closeTo(n, 3),
      z: 49.6,
    });
  });

  test('has no direction at the previous point', () => {
    const observation = observePosition(0, 0);
    expect(
      applyShotOffset(observation, { direction: 'left', distance: 1, rise: 0 }, { observation }),
    ).toBeNull();
  });
});
