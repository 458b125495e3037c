import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import {
  planNetworkAdjustment,
  planNetworkRemoval,
  readNetworkState,
} from '@/application/network/planNetworkAdjustment';
import { planExclusion, planNetworkSettings } from '@/application/network/planNetworkSettings';
import { readNetworkAnalysis } from '@/application/network/readNetworkAnalysis';

import {
  addSetups,
  bookPointing,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';
import { buildNetworkSetups, CONTROL_MARKS, TRUE_MARKS } from '../../support/networkJob';
import { createRandom } from '../../support/random';

const UTM_PROJECT = {
  georeference: { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } },
};

async function createJob(random = createRandom(3)) {
  const driver = await createControlSite(CONTROL_MARKS);
  return { driver, book: await addSetups(driver, buildNetworkSetups(random)) };
}

const readAnalysis = ({ store, projectId }) => readNetworkAnalysis(store, projectId);
const readAcceptance = async ({ store, projectId }) =>
  (await readNetworkState(store, projectId)).acceptance;

async function findAdjustedPoint(driver, name) {
  return (await readAnalysis(driver)).outcome.value.points.find((point) => point.name === name);
}

test.each([
  { datum: 'fixed' },
  { datum: 'weighted' },
  { datum: 'free' },
  { adjustsHeights: false },
])('exact readings give the true marks with %j', async (settings) => {
  const { driver } = await createJob(null);
  await runCommand(driver, planNetworkSettings, settings);
  await runCommand(driver, planNetworkAdjustment);
  expect(await driver.listPositions()).toEqual(TRUE_MARKS);
  expect(await readAcceptance(driver)).toBe('current');
});

test('accepting moves stations and side shots, and removing moves them back', async () => {
  const { driver } = await createJob();
  const measuredPositions = await driver.listPositions();
  const { pointChanges } = await runCommand(driver, planNetworkAdjustment);
  expect(pointChanges.map(({ after }) => after.name).sort()).toEqual(['S1', 'S2', 'S3', 'S4', 'T']);
  await driver.restartApp();
  expect(await driver.listStaleNames()).toEqual([]);
  expect((await driver.getPoint('S3')).e).toBeCloseTo((await findAdjustedPoint(driver, 'S3')).e, 6);
  await runCommand(driver, planNetworkRemoval);
  expect(await driver.listPositions()).toEqual(measuredPositions);
});

test('a corrected observation or control point makes it stale, and later work does not', async () => {
  const { driver, book } = await createJob();
  await runCommand(driver, planNetworkAdjustment);
  await bookPointing(driver, 'check', 'S4', simulateSight(TRUE_MARKS.C, TRUE_MARKS.S4, 250));
  expect([await driver.listStaleNames(), await readAcceptance(driver)]).toEqual([[], 'outdated']);

  const { setupId, id } = book[3].pointings[2];
  const correction = await planPointingCorrection(driver.store, driver.projectId, {
    setupId,
    pointingIds: [id],
    values: { targetHeight: 1.51 },
  });
  const { inverse } = await driver.saveCorrection(correction.value, { isPostponed: true });
  expect(await driver.listStaleNames()).toEqual(['S1', 'S2', 'S3', 'S4', 'T']);
  await driver.writeChanges(inverse);
  expect(await driver.listStaleNames()).toEqual([]);

  const { z } = await driver.getPoint('T');
  for (const [name, mark] of Object.entries(CONTROL_MARKS))
    await driver.editPoint(name, { z: mark[2] + 1 }, { isPostponed: true });
  expect(await driver.listStaleNames()).toContain('T');
  await driver.updateAll();
  expect((await driver.getPoint('T')).z).toBeCloseTo(z + 1, 6);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('deleted control blocks the adjustment until it is restored', async () => {
  const { driver } = await createJob();
  await runCommand(driver, planNetworkAdjustment);
  const positions = await driver.listPositions();
  expect((await driver.deletePoint('D')).blocked.map(({ id }) => id)).toContain('network');
  await driver.restoreRecords('D');
  expect([await driver.listPositions(), await driver.listStaleNames()]).toEqual([positions, []]);
});

test('a station whose observations are all excluded is named, and returns to its setup', async () => {
  const { driver, book } = await createJob();
  await runCommand(driver, planNetworkAdjustment);
  const { network, sources } = (await readAnalysis(driver)).model;
  const keys = network.observations.flatMap(({ from, to }, index) =>
    [from, to].some((end) => network.points[end].name === 'S4') ? sources[index].key : [],
  );
  await driver.writeChanges(await planExclusion(driver.store, driver.projectId, keys, true));
  expect((await readAnalysis(driver)).findings.map(({ kind }) => kind)).toEqual([
    'undetermined',
    'undetermined',
  ]);
  await runCommand(driver, planNetworkAdjustment);
  expect((await driver.getPoint('S4')).positionOrigin.calculationId).toBe(book[1].setup.id);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('level runs meet at a point, which takes their weighted mean and keeps it when renamed', async () => {
  const driver = await createControlSite({ P: [0, 0, null] });
  const addRun = (startLevel, readings) =>
    driver.addCalculation('level-book', { startLevel, closing: 'none', readings });
  const runId = await addRun('10', [
    { name: 'BM1', backsight: '1.5' },
    { name: 'P', foresight: '0.5' },
  ]);
  await addRun('20', [
    { name: 'BM2', backsight: '0.1' },
    { name: 'CP1', foresight: '4.6', backsight: '0.106' },
    { name: 'P', foresight: '4.6' },
  ]);
  await driver.writeLevels(runId);
  await runCommand(driver, planNetworkAdjustment);
  // 11.000 from one setup, and 11.006 from two.
  expect((await driver.getPoint('P')).z).toBeCloseTo(11.002, 6);
  await driver.writeLevels(runId);
  expect(await readAcceptance(driver)).toBe('outdated');
  await runCommand(driver, planNetworkAdjustment);
  expect(await readAcceptance(driver)).toBe('current');
  await runCommand(driver, planNetworkRemoval);
  expect((await driver.getPoint('P')).z).toBeCloseTo(11, 6);

  await runCommand(driver, planNetworkAdjustment);
  await driver.editPoint('P', { name: 'Q' });
  await driver.recalculate(runId, ({ readings }) => (readings.rows[1].cells.foresight = '0.497'));
  expect(await driver.listStaleNames()).toEqual(['Q']);
  await driver.updateAll();
  expect((await driver.getPoint('Q')).z).toBeCloseTo(11.004, 6);
});

test('one known point and a bearing hold a traverse', async () => {
  const driver = await createControlSite({ A: [0, 0, null] });
  const pointings = [
    buildPointing('backsight', 'RO', { direction: 10 }),
    buildPointing('foresight', 'S1', { direction: 70, zenith: 90, distance: 100 }),
  ];
  await addSetups(driver, [buildSetup('A', pointings, { method: 'bearing', bearing: 30 })]);
  expect((await readAnalysis(driver)).findings).toEqual([]);
  await runCommand(driver, planNetworkAdjustment);
  expect((await driver.listPositions()).S1).toEqual([100, 0, null]);
});

test('a bearing orients a second setup on a station whose first setup sights control', async () => {
  const driver = await createControlSite({ A: [0, 0, null], B: [0, 50, null] });
  await addSetups(driver, [
    buildSetup('A', [buildPointing('backsight', 'B', { distance: 50 })]),
    buildSetup('A', [buildPointing('foresight', 'S1', { direction: 90, distance: 100 })], {
      method: 'circle',
    }),
  ]);
  expect((await findAdjustedPoint(driver, 'S1')).e).toBeCloseTo(100, 6);
});

test('change points that share a name are separate marks', async () => {
  const driver = await createControlSite({ P: [0, 0, null] });
  const changePoint = { name: 'CP', foresight: '1', backsight: '2' };
  const readings = [
    { name: 'BM', backsight: '2' },
    changePoint,
    changePoint,
    { name: 'P', foresight: '1' },
  ];
  await driver.addCalculation('level-book', { startLevel: '10', closing: 'none', readings });
  expect((await findAdjustedPoint(driver, 'P')).z).toBeCloseTo(13, 6);
});

test.each([
  [[31, 28, 35], false],
  [[11.01, 12, 13.02], true],
])('numbered change points are the project points at levels %j: %s', async (levels, isExpected) => {
  const names = ['1', '2', '3'];
  const driver = await createControlSite(
    Object.fromEntries(names.map((name, index) => [name, [index, 0, levels[index]]])),
  );
  const readings = [
    { name: 'BM', backsight: '2' },
    ...names.map((name) => ({ name, foresight: '1', backsight: '2' })),
    { name: 'P', foresight: '1' },
  ];
  await driver.addCalculation('level-book', { startLevel: '10', closing: 'none', readings });
  const { markIds } = (await readAnalysis(driver)).model;
  expect(markIds.includes((await driver.getPoint('2')).id)).toBe(isExpected);
});

test('of two level runs that start on an assumed 0, only the first holds it', async () => {
  const driver = await createControlSite({ P: [0, 0, null] });
  for (const [name, backsight] of [
    ['BM1', '1.5'],
    ['BM2', '2.5'],
  ]) {
    const readings = [
      { name, backsight },
      { name: 'P', foresight: '0.5' },
    ];
    await driver.addCalculation('level-book', { startLevel: '0', closing: 'none', readings });
  }
  expect((await readAnalysis(driver)).findings).toEqual([]);
});

test('sights on a projection get the line scale factor and the arc-to-chord correction', async () => {
  const driver = await createControlSite(
    { A: [250000, 6250000, null], B: [250000, 6255000, null] },
    UTM_PROJECT,
  );
  const pointings = [
    buildPointing('backsight', 'B', { distance: 5000 }),
    buildPointing('foresight', 'P', { direction: 90, distance: 5000 }),
  ];
  await addSetups(driver, [buildSetup('A', pointings)]);
  const [north, northDistance, east, eastDistance] = (await readAnalysis(driver)).model.network
    .observations;
  // Transverse Mercator: t − T = −ΔN·x / 2R², and k = k0·(1 + x² / 2R²).
  const radiusSquare = (6370000 * 0.9996) ** 2;
  expect(north.value * 3600).toBeCloseTo((206265 * 5000 * 250000) / (2 * radiusSquare), 1);
  expect((east.value - 90) * 3600).toBeCloseTo(0, 1);
  expect(northDistance.value - eastDistance.value).toBeCloseTo(
    (5000 * (250000 ** 2 - 247500 ** 2)) / (2 * radiusSquare),
    3,
  );
});
