import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import { suggestTargetHeight } from '@/application/fieldBook/bookingDefaults';
import { createSetupDraft } from '@/application/fieldBook/createSetupDraft';
import { readFieldBookReport } from '@/application/fieldBook/fieldBookReport';
import {
  planPointingCorrection,
  planSetupCorrection,
} from '@/application/fieldBook/planFieldBookCorrection';
import { planFieldBookDeletion } from '@/application/fieldBook/planFieldBookDeletion';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { planTaping } from '@/application/fieldBook/tapings';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { listSightChecks } from '@/domain/fieldBook/sightChecks';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { copyProject } from '@/formats/backup/copyProject';
import { DEFAULT_TOLERANCES } from '@/model/project';

import {
  addSetups,
  bookPointing,
  buildPointing,
  buildSetup,
  createControlSite,
  NO_CORRECTIONS,
  planNextPointing,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';
import { ProjectDriver } from '../../support/projectDriver';

const MARKS = { A: [1000, 2000, 50], N: [1000, 2100, 51], E: [1100, 2000, 49] };

/** From A on N: shots 1 to 3 of a kerb, and the foresight B. From B on A: shot 4. */
async function buildSurvey() {
  const driver = await createControlSite(MARKS);
  const createSight = (direction, distance, code) => ({
    direction,
    zenith: 90,
    distance,
    code: code ?? null,
  });
  const book = await addSetups(driver, [
    buildSetup('A', [
      buildPointing('backsight', 'N'),
      buildPointing('shot', '1', createSight(0, 10, 'EP1')),
      buildPointing('shot', '2', createSight(90, 10, 'EP1')),
      buildPointing('shot', '3', createSight(180, 10, 'EP1 END')),
      buildPointing('foresight', 'B', createSight(270, 50)),
    ]),
    buildSetup('B', [
      buildPointing('backsight', 'A'),
      buildPointing('shot', '4', createSight(90, 20, 'GND')),
    ]),
  ]);
  const selectShots = (...names) => ({
    setupId: book[0].setup.id,
    pointingIds: book[0].pointings.filter(({ name }) => names.includes(name)).map(({ id }) => id),
  });
  return { driver, book, selectShots };
}

async function listChecks({ store, projectId }) {
  return listSightChecks(
    (await readFieldBook(store, projectId)).at(-1),
    await store.getPoints(projectId),
    DEFAULT_TOLERANCES,
  );
}

test('a corrected control point turns every later setup, and is stale while postponed', async () => {
  const { driver } = await buildSurvey();
  expect(await driver.listPositions()).toMatchObject({ 2: [1010, 2000, 50], 4: [950, 1980, 50] });
  await driver.editPoint('N', { e: 900, n: 2000 }, { isPostponed: true });
  await driver.restartApp();
  expect(await driver.listStaleNames()).toEqual(['1', '2', '3', '4', 'B']);
  await driver.updateAll();
  expect(await driver.listPositions()).toMatchObject({ 2: [1000, 2010, 50], 4: [1020, 1950, 50] });
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a target height correction reaches points, lines and the surface in one undoable write', async () => {
  const { driver, selectShots } = await buildSurvey();
  const { store, projectId } = driver;
  const surfaceId = await driver.addCalculation(
    'surface',
    {},
    { points: await driver.linkPointSet(['1', '2', '3', '4']) },
  );
  const readLevels = async () => {
    const { content } = await store.getDataset(
      (await driver.linkDataset(surfaceId)).link.datasetId,
    );
    const [line] = (await readCodedDrawing(store, projectId)).chunks[0].geometry.lines;
    return [
      line.vertices.map(({ z }) => z),
      content.coordinates.filter((_, index) => index % 3 === 2).sort(),
    ];
  };
  const { inverse, pointChanges } = await runCommand(driver, planPointingCorrection, {
    ...selectShots('2', '3'),
    values: { targetHeight: 2.5 },
  });
  expect(pointChanges.map(({ after }) => after.name)).toEqual(['2', '3']);
  expect(await readLevels()).toEqual([
    [50, 49, 49],
    [49, 49, 50, 50],
  ]);
  const { tables } = await readFieldBookReport(store, projectId);
  expect(tables.find(({ key }) => key === 'original_observations').rows).toEqual([
    ['2', 1, '2', 'EP1', 90, 90, 10, 1.5],
    ['3', 1, '3', 'EP1 END', 180, 90, 10, 1.5],
  ]);
  await driver.writeChanges(inverse);
  expect(await readLevels()).toEqual([
    [50, 50, 50],
    [50, 50, 50, 50],
  ]);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a range is recoded with its commands, and renamed unless a name is taken', async () => {
  const { driver, selectShots } = await buildSurvey();
  await runCommand(driver, planPointingCorrection, { ...selectShots('2', '3'), code: 'KB1' });
  await runCommand(driver, planPointingCorrection, { ...selectShots('2', '3'), firstName: 'K09' });
  expect(await driver.getPoint('K10')).toMatchObject({ code: 'KB1 END', n: 1990 });
  expect(await driver.listStaleNames()).toEqual([]);
  const outcome = await planPointingCorrection(driver.store, driver.projectId, {
    ...selectShots('2', '3'),
    firstName: '3',
  });
  expect(outcome.errors[0].message.values).toEqual({ name: '4' });
});

test('a code that joins a renumbered shot still joins that shot', async () => {
  const { driver, selectShots } = await buildSurvey();
  await driver.editPoint('4', { code: 'FENCE JPN2' });
  await runCommand(driver, planPointingCorrection, { ...selectShots('3'), code: 'EP1 JPN1' });
  await runCommand(driver, planPointingCorrection, {
    ...selectShots('1', '2', '3'),
    firstName: '0',
  });
  expect((await driver.getPoint('4')).code).toBe('FENCE JPN1');
  expect((await driver.getPoint('2')).code).toBe('EP1 JPN0');
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a deleted code that joins a renumbered shot joins it once restored', async () => {
  const { driver, selectShots } = await buildSurvey();
  await driver.addPoint('F', 0, 0, null, 'FENCE JPN2');
  await driver.deletePoint('F');
  await runCommand(driver, planPointingCorrection, {
    ...selectShots('1', '2', '3'),
    firstName: '0',
  });
  await driver.restoreRecords('F');
  expect((await driver.getPoint('F')).code).toBe('FENCE JPN1');
});

test("a setup's height and backsight are corrected, but not to a point that it measured", async () => {
  const { driver, book } = await buildSurvey();
  const [north, east, shot] = await Promise.all(
    ['N', 'E', '4'].map((name) => driver.getPoint(name)),
  );
  const setupId = book[0].setup.id;
  const outcome = await planSetupCorrection(driver.store, driver.projectId, {
    setupId,
    replacementIds: new Map([[north.id, shot.id]]),
  });
  expect(outcome.errors[0].code).toBe('cycle');
  await runCommand(driver, planSetupCorrection, {
    setupId,
    instrumentHeight: 1.6,
    replacementIds: new Map([[north.id, east.id]]),
  });
  expect(await driver.listPositions()).toMatchObject({
    1: [1010, 2000, 50.1],
    4: [980, 2050, 50.1],
  });
});

test('a deleted setup blocks the next one, and both work again once it is restored', async () => {
  const { driver, book } = await buildSurvey();
  const positions = await driver.listPositions();
  const { blocked } = await runCommand(driver, planFieldBookDeletion, {
    setupId: book[0].setup.id,
  });
  expect(blocked.map(({ id }) => id)).toEqual([book[1].setup.id]);
  expect(await driver.listStaleNames()).toEqual(['4']);
  await driver.restartApp();
  await driver.restoreRecords('B');
  expect(await driver.listPositions()).toEqual(positions);
  expect(await readFieldBook(driver.store, driver.projectId)).toEqual(book);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a copy of the project follows its own field book', async () => {
  const { driver } = await buildSurvey();
  const copy = await ProjectDriver.restore(
    completeJob(copyProject(await driver.store.getProjectContents(driver.projectId), 'Copy')),
  );
  await copy.editPoint('A', { z: 60 });
  expect((await copy.listPositions())[4]).toEqual([950, 1980, 60]);
});

test('a free station appears with its second backsight', async () => {
  const driver = await createControlSite(MARKS);
  const station = [1040, 2030, 52];
  await addSetups(driver, [buildSetup('F', [], { method: 'freeStation' })]);
  await bookPointing(driver, 'backsight', 'A', simulateSight(station, MARKS.A, 33));
  expect(await driver.getPoint('F')).toBeUndefined();
  await bookPointing(driver, 'backsight', 'E', simulateSight(station, MARKS.E, 33));
  await bookPointing(driver, 'shot', '1', simulateSight(station, [1050, 2050, 48], 33));
  expect(await driver.listPositions()).toMatchObject({ F: station, 1: [1050, 2050, 48] });
});

test('the backsight is checked in distance and height, and a re-check shows drift and moves nothing', async () => {
  const driver = await createControlSite(MARKS);
  await addSetups(driver, [
    buildSetup('A', [
      buildPointing('backsight', 'N', simulateSight(MARKS.A, [1000, 2100.004, 50.997])),
    ]),
  ]);
  await bookPointing(driver, 'shot', '1', { direction: 90, distance: 10 });
  const { pointChanges } = await bookPointing(driver, 'check', 'N', { direction: 0.05 });
  expect(pointChanges).toEqual([]);
  expect(await listChecks(driver)).toMatchObject([
    {
      distanceDifference: expect.closeTo(0.004, 6),
      heightDifference: expect.closeTo(-0.003, 6),
      isPassed: true,
    },
    { directionDifference: expect.closeTo(0.05, 9), isPassed: false },
  ]);
});

test('a second face joins its set without a review, and another target under the same name is refused', async () => {
  const { driver } = await buildSurvey();
  const review = await bookPointing(driver, 'shot', '4', {
    direction: 270,
    zenith: 270,
    distance: 20.004,
  });
  expect(review.hasConsequences).toBe(false);
  expect((await driver.listPositions())[4]).toEqual([950, 1979.998, 50]);
  for (const name of ['4', '1', 'A', 'B', ' ']) {
    const outcome = await planNextPointing(
      driver,
      buildPointing('shot', name, { direction: 270, zenith: 90, distance: 20 }),
    );
    expect(outcome.errors[0].path).toEqual(['name']);
  }
});

test('a batch tells a check from a reused name by its position', async () => {
  const driver = await createControlSite(MARKS);
  const shots = [
    ['E', MARKS.E],
    ['N', [990, 2000, 50]],
    ['X', [1000, 1990, 50]],
    ['X', [1000, 1980, 50]],
  ];
  const [{ pointings }] = await addSetups(driver, [
    buildSetup(
      'A',
      shots.map(([name, position]) =>
        buildPointing('shot', name, simulateSight(MARKS.A, position)),
      ),
      { method: 'circle' },
    ),
  ]);
  expect(pointings.map(({ role }) => role)).toEqual(['check', 'shot', 'shot', 'shot']);
  expect(await driver.listPositions()).toEqual({
    ...MARKS,
    N_2: shots[1][1],
    X: shots[2][1],
    X_2: shots[3][1],
  });
});

test('taped points follow the points that they were taped from', async () => {
  const driver = await createControlSite({ A: [0, 0, 1], B: [5, 0, 1] });
  const pointIds = [(await driver.getPoint('A')).id, (await driver.getPoint('B')).id];
  const faces = [
    { turn: 'right', distance: 4 },
    { turn: 'left', distance: 2 },
  ];
  await runCommand(driver, planTaping, {
    pointIds,
    firstName: 'H',
    code: null,
    measurement: { kind: 'intersection', distances: [3, 4], side: 'left' },
  });
  await runCommand(driver, planTaping, {
    pointIds,
    firstName: 'C1',
    code: 'BLD',
    lastCode: 'BLD CLS',
    measurement: { kind: 'faces', faces },
  });
  expect([await driver.getPoint('C1'), await driver.getPoint('C2')]).toMatchObject([
    { code: 'BLD' },
    { code: 'BLD CLS' },
  ]);
  expect(await driver.listPositions()).toMatchObject({
    H: [1.8, 2.4, null],
    C1: [5, -4, null],
    C2: [7, -4, null],
  });
  await driver.editPoint('B', { e: 0, n: 5 });
  expect(await driver.listPositions()).toMatchObject({
    H: [-2.4, 1.8, null],
    C1: [4, 5, null],
    C2: [4, 7, null],
  });

  const [, taping] = await driver.store.listRecords(driver.projectId, 'tapings');
  const request = {
    ...taping,
    tapingId: taping.id,
    pointIds: [pointIds[0], taping.points[0].pointId],
    firstName: '',
  };
  expect(await planTaping(driver.store, driver.projectId, request)).toMatchObject({
    errors: [{ code: 'cycle' }],
  });
});

test('a restaked peg replaces the first, and both follow a correction of the setup', async () => {
  const { driver, book } = await buildSurvey();
  const setupId = book[0].setup.id;
  const design = { kind: 'point', pointId: (await driver.getPoint('E')).id };
  for (const [pointingId, east] of [
    ['first', 1100.2],
    ['second', 1100.01],
  ]) {
    const measurement = {
      kind: 'totalStation',
      setupId,
      pointingId,
      sight: simulateSight(MARKS.A, [east, 2000, 49.3]),
    };
    await runCommand(driver, planStakedPeg, { design, measurement });
  }
  await runCommand(driver, planSetupCorrection, { setupId, instrumentHeight: 1.4 });
  expect((await driver.listPositions())['E-STK']).toEqual([1100.01, 2000, 49.2]);
  const { pegs, report } = await readAsStakedReport(driver.store, driver.projectId);
  expect(
    pegs.map(({ deviation }) =>
      [deviation.distance, deviation.deltaZ].map((value) => value.toFixed(3)),
    ),
  ).toEqual([
    ['0.200', '0.200'],
    ['0.010', '0.200'],
  ]);
  expect(report.warnings).toEqual([]);
});

test('a shot on a given bearing stays on the ground when the grid is converted', async () => {
  const createSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'S' } });
  const driver = await createControlSite(
    { A: [232000, 6247000, 50] },
    { georeference: { system: createSystem(56) } },
  );
  const { store, projectId } = driver;
  const pointings = [
    buildPointing('backsight', 'RO'),
    buildPointing('shot', '1', { direction: 40, zenith: 90, distance: 150 }),
  ];
  await addSetups(driver, [buildSetup('A', pointings, { method: 'bearing', bearing: 10 })]);
  const locateShot = async () =>
    (await loadProjectGrid((await store.getProject(projectId)).georeference)).convertToGeographic(
      await driver.getPoint('1'),
    );
  const before = await locateShot();
  await runCommand(driver, planGeoreferenceChange, {
    edit: { kind: 'system', system: createSystem(55) },
    shouldConvert: true,
  });
  expect(await locateShot()).toMatchObject({
    latitude: expect.closeTo(before.latitude, 8),
    longitude: expect.closeTo(before.longitude, 8),
  });
  expect(await driver.listStaleNames()).toEqual([]);
});

describe('feet that were entered as metres', () => {
  const FOOT = 1200 / 3937;
  const [e, n] = [3143300, 1694500];

  /** `unitLength` is the stored length of one foot of the sights. */
  async function buildFootSurvey(unitLength) {
    const driver = await createControlSite({ A: [e, n, 5000], B: [e, n + 300, 5000] });
    const buildSight = (role, name, direction, feet, values) =>
      buildPointing(role, name, {
        direction,
        zenith: 90,
        distance: feet * unitLength,
        targetHeight: 6 * unitLength,
        ...values,
      });
    const offset = { kind: 'distance', out: 2 * unitLength, right: 0, up: 0 };
    const values = {
      instrumentHeight: 5 * unitLength,
      corrections: { ...NO_CORRECTIONS, scaleFactor: 1 },
    };
    await addSetups(driver, [
      buildSetup(
        'A',
        [buildSight('backsight', 'B', 0, 300), buildSight('foresight', 'S', 90, 100)],
        values,
      ),
      buildSetup(
        'S',
        [buildSight('backsight', 'A', 0, 100), buildSight('shot', '1', 90, 40, { offset })],
        values,
      ),
    ]);
    return driver;
  }
  const changeToFeet = async (driver) =>
    runCommand(driver, planGeoreferenceChange, {
      edit: { kind: 'system', system: await loadEpsgSystem(6428) },
      reinterpretation: { unitRatio: FOOT, swapsAxes: false },
    });
  const expectFeet = async (driver, name, expectedValues) => {
    const point = await driver.getPoint(name);
    expect([point.e, point.n, point.z].map((value) => value / FOOT)).toEqual(
      expectedValues.map((value) => expect.closeTo(value, 2)),
    );
  };

  test('booked and taped lengths keep their numbers with the coordinates', async () => {
    const driver = await buildFootSurvey(1);
    await runCommand(driver, planTaping, {
      pointIds: [(await driver.getPoint('S')).id, (await driver.getPoint('1')).id],
      firstName: '2',
      code: null,
      measurement: { kind: 'faces', faces: [{ turn: 'right', distance: 10 }] },
    });
    await changeToFeet(driver);
    await expectFeet(driver, '1', [e + 100, n + 42, 4998]);
    await expectFeet(driver, '2', [e + 110, n + 42, 0]);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('sights that an instrument gave in their true unit keep their lengths', async () => {
    const driver = await buildFootSurvey(FOOT);
    await changeToFeet(driver);
    await expectFeet(driver, '1', [e + 100, n + 42, 4998]);
  });
});

test("a shot repeats the pole along a traverse, and takes the backsight's height at an unrelated setup", async () => {
  const driver = await createControlSite({ A: [0, 0, 1], RO: [0, 90, 1], X: [50, 50, 1] });
  const createSight = (role, name, targetHeight) =>
    buildPointing(role, name, {
      direction: targetHeight * 50,
      zenith: 90,
      distance: 20,
      targetHeight,
    });
  const suggestHeight = async () =>
    suggestTargetHeight(
      await readFieldBook(driver.store, driver.projectId),
      await driver.store.getPoints(driver.projectId),
      'shot',
      '',
    );
  await addSetups(driver, [
    buildSetup('A', [
      buildPointing('backsight', 'RO'),
      createSight('shot', '1', 1.8),
      createSight('foresight', 'B', 1.4),
    ]),
    buildSetup('B', [buildPointing('backsight', 'A', { targetHeight: 1.45 })]),
  ]);
  expect(await suggestHeight()).toBe(1.8);
  await addSetups(driver, [
    buildSetup('X', [buildPointing('backsight', 'RO', { targetHeight: 2 })]),
  ]);
  expect(await suggestHeight()).toBe(2);
});

test('a set-out list starts from the current setup', async () => {
  const { driver, book } = await buildSurvey();
  const format = { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' };
  const { values } = createSetupDraft(
    findCalculator('set-out').fields,
    book[1],
    await driver.store.getPoints(driver.projectId),
    format,
  );
  values.targets.rows[0].cells.point = await driver.linkPoint('4');
  const { tables } = await driver.getReport(await driver.addCalculation('set-out', {}, values));
  expect(tables.find(({ key }) => key === 'set_out').rows[0].slice(0, 3)).toEqual(['4', 90, 20]);
});

test('a sheet takes the mean orientation of several backsights', async () => {
  const driver = await createControlSite({ A: [0, 0, 1], N: [0, 100, 1], E: [100, 0, 1] });
  const [records] = await addSetups(driver, [
    buildSetup('A', [
      buildPointing('backsight', 'N'),
      buildPointing('backsight', 'E', { direction: 90.02 }),
    ]),
  ]);
  const { values } = createSetupDraft(
    findCalculator('set-out').fields,
    records,
    await driver.store.getPoints(driver.projectId),
    { angleFormat: 'decimal', lengthUnit: 'm', decimalSeparator: '.' },
  );
  expect(values.backsightReading).toBe('0.01');
});

test('a shot that was planned and abandoned leaves no trace in the next one', async () => {
  const { driver } = await buildSurvey();
  const { store, projectId } = driver;
  const { inverse } = await bookPointing(driver, 'shot', '5', { direction: 0, distance: 5 });
  await driver.writeChanges(inverse);
  await driver.planReview(
    (await planNextPointing(driver, buildPointing('shot', '6', { distance: 6 }))).value,
  );
  await bookPointing(driver, 'shot', '7', { direction: 0, distance: 7 });
  expect((await readFieldBook(store, projectId))[1].pointings.map(({ name }) => name)).toEqual([
    'A',
    '4',
    '7',
  ]);
});
