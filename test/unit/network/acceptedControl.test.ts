import { planLevelStorage } from '@/application/calculations/planLevelStorage';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planCapture } from '@/application/measurement/planCapture';
import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import {
  planNetworkAdjustment,
  planNetworkRemoval,
  readNetworkState,
} from '@/application/network/planNetworkAdjustment';
import { planExclusion, planNetworkSettings } from '@/application/network/planNetworkSettings';
import { readNetworkAnalysis } from '@/application/network/readNetworkAnalysis';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { createTypedObservation } from '@/model/observation';

import { addLevelRun } from '../../support/correctionSites';
import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';
import { buildNetworkSetups, CONTROL_MARKS, TRUE_MARKS } from '../../support/networkJob';
import { createRandom } from '../../support/random';

const createUtmSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'S' } });
const readAnalysis = ({ store, projectId }) => readNetworkAnalysis(store, projectId);

/** The project holds the coordinates of the sheet, and nothing is left to update or accept. */
async function expectSheetCoordinates(driver) {
  for (const { name, e, n, z } of (await readAnalysis(driver)).outcome.value.points)
    expect(await driver.getPoint(name)).toMatchObject({
      name,
      ...(e !== null && { e: expect.closeTo(e, 5), n: expect.closeTo(n, 5) }),
      ...(z !== null && { z: expect.closeTo(z, 5) }),
    });
  expect(await driver.listStaleNames()).toEqual([]);
  expect((await readNetworkState(driver.store, driver.projectId)).acceptance).toBe('current');
}

/** G1 and G2 are 100.030 m apart and at levels 10.000 and 11.030 by GNSS. G2 is half as accurate. */
async function createGnssSite() {
  const georeference = { system: createUtmSystem(56) };
  const driver = await createControlSite({}, { georeference });
  const grid = await loadProjectGrid(georeference);
  for (const [name, n, z, accuracy] of [
    ['G1', 6250000, 10, 0.01],
    ['G2', 6250100.03, 11.03, 0.02],
  ]) {
    const observation = {
      ...createTypedObservation(grid.convertToGeographic({ e: 250000, n }), z),
      horizontalAccuracy: accuracy,
      verticalAccuracy: accuracy,
    };
    await runCommand(driver, planCapture, { observation, name, code: null });
  }
  return driver;
}

async function addGnssSetup(driver) {
  const setup = buildSetup('G1', [
    buildPointing('backsight', 'G2', { distance: 100 }),
    buildPointing('shot', 'T', { distance: 10 }),
  ]);
  await addSetups(driver, [{ ...setup, corrections: { ...setup.corrections, scaleFactor: 1 } }]);
}

test('GNSS points move by their weights with their side shots, and keep their fixes', async () => {
  const driver = await createGnssSite();
  await addGnssSetup(driver);
  const measuredPoint = await driver.getPoint('G1');
  await runCommand(driver, planNetworkAdjustment);
  await driver.restartApp();
  // The 30 mm are shared by variance: 10², 20², and 2.2² + 2·2² for the distance.
  const expectedNorthing = 6250000 + (0.03 * 100) / 512.84;
  expect(await driver.getPoint('G1')).toMatchObject({
    n: expect.closeTo(expectedNorthing, 4),
    observation: measuredPoint.observation,
  });
  expect((await driver.getPoint('T')).n).toBeCloseTo(expectedNorthing + 10, 4);
  await expectSheetCoordinates(driver);
  expect((await runCommand(driver, planNetworkAdjustment)).pointChanges).toEqual([]);

  await runCommand(driver, planNetworkRemoval);
  expect(await driver.getPoint('G1')).toEqual(measuredPoint);
});

test('a level run and GNSS heights are adjusted together, and follow a corrected pole height', async () => {
  const driver = await createGnssSite();
  const readings = [{ backsight: '1.5' }, { name: 'G2', foresight: '0.5' }];
  await driver.addCalculation(
    'level-book',
    { opening: 'point', closing: 'none', readings },
    { startPoint: await driver.linkPoint('G1') },
  );
  await runCommand(driver, planNetworkAdjustment);
  // The misclosure is shared by variance: 10², 20², and 1.5² for the setup.
  expect((await driver.getPoint('G1')).z).toBeCloseTo(10 + (0.03 * 100) / 502.25, 5);
  await expectSheetCoordinates(driver);

  const pointIds = [(await driver.getPoint('G2')).id];
  await runCommand(driver, planHeightCorrection, {
    pointIds,
    correction: { poleHeight: 0.02 },
    correctsOtherPoints: false,
  });
  expect((await driver.getPoint('G1')).z).toBeCloseTo(10 + (0.01 * 100) / 502.25, 5);
  await expectSheetCoordinates(driver);
});

test('adjusted GNSS points and control are adjusted again on another grid', async () => {
  const driver = await createGnssSite();
  await driver.editPoint('G2', { n: 6250100.02 });
  await addGnssSetup(driver);
  const givenPositions = await driver.listPositions();
  await runCommand(driver, planNetworkSettings, { datum: 'weighted' });
  await runCommand(driver, planNetworkAdjustment);
  for (const zoneNumber of [55, 56]) {
    const edit = { kind: 'system', system: createUtmSystem(zoneNumber) };
    await runCommand(driver, planGeoreferenceChange, { edit, shouldConvert: true });
    await expectSheetCoordinates(driver);
    expect((await readAnalysis(driver)).outcome.value.squareSum).toBeLessThan(20);
  }
  await runCommand(driver, planNetworkRemoval);
  expect(await driver.listPositions()).toEqual(givenPositions);
});

test.each(['weighted', 'free'])(
  '%s control moves, and its given values can be corrected and restored',
  async (datum) => {
    const driver = await createControlSite({ ...CONTROL_MARKS, D: [1490.05, 1240, 47.05] });
    await addSetups(driver, buildNetworkSetups(createRandom(3)));
    await runCommand(driver, planNetworkSettings, { datum });
    await runCommand(driver, planNetworkAdjustment);
    await expectSheetCoordinates(driver);

    await driver.editPoint('D', { e: 1490, z: 47 });
    await expectSheetCoordinates(driver);
    await runCommand(driver, planNetworkSettings, { datum: 'fixed' });
    await runCommand(driver, planNetworkAdjustment);
    expect(await driver.listPositions()).toMatchObject(CONTROL_MARKS);
    await expectSheetCoordinates(driver);
  },
);

test('a released control point and one without a level take the adjusted values', async () => {
  const driver = await createControlSite({
    ...CONTROL_MARKS,
    B: [940, 1130, null],
    D: [1491, 1240, 47],
  });
  await addSetups(driver, buildNetworkSetups());
  const [{ observationKeys }] = (await readAnalysis(driver)).findings;
  await driver.writeChanges(
    await planExclusion(driver.store, driver.projectId, observationKeys, true),
  );
  await runCommand(driver, planNetworkAdjustment);
  expect(await driver.listPositions()).toEqual(TRUE_MARKS);
});

test('computed control, and the control that it is computed from, stay fixed on a weighted datum', async () => {
  const { B: _, ...marks } = CONTROL_MARKS;
  const driver = await createControlSite(marks);
  await driver.editPoint('A', { code: 'BASE' });
  const projectPoints = { type: 'pointSet', points: [], query: { codes: ['BASE'] } };
  const id = await driver.addCalculation(
    'transformation',
    { shiftE: '-60', shiftN: '130' },
    { projectPoints },
  );
  await driver.storePoints(id, { nameText: 'B' });
  await addSetups(driver, buildNetworkSetups(createRandom(3)));
  await runCommand(driver, planNetworkSettings, { datum: 'weighted', adjustsHeights: false });
  const { pointChanges } = await runCommand(driver, planNetworkAdjustment);
  expect(pointChanges.map(({ after }) => after.name).sort()).toEqual([
    'C',
    'D',
    'S1',
    'S2',
    'S3',
    'S4',
    'T',
  ]);
  await expectSheetCoordinates(driver);
  await driver.editPoint('C', { code: 'BASE' });
  await expectSheetCoordinates(driver);
  await driver.deleteRecords({ calculationIds: [id] });
  await expectSheetCoordinates(driver);
});

test('side shots do not keep the error of an excluded backsight', async () => {
  const driver = await createControlSite(CONTROL_MARKS);
  const setups = buildNetworkSetups();
  setups[2].pointings[0].direction += 0.1;
  await addSetups(driver, setups);
  const [{ observationKeys }] = (await readAnalysis(driver)).findings;
  await driver.writeChanges(
    await planExclusion(driver.store, driver.projectId, observationKeys, true),
  );
  await runCommand(driver, planNetworkAdjustment);
  expect(await driver.listPositions()).toEqual(TRUE_MARKS);
});

test('a survey on an assumed origin and bearing moves onto two known marks with its side shots', async () => {
  const driver = await createControlSite({ A: [0, 0, 50] });
  const pointings = ['S1', 'S2', 'T'].map((name) =>
    buildPointing(
      name === 'T' ? 'shot' : 'foresight',
      name,
      simulateSight(TRUE_MARKS.A, TRUE_MARKS[name], 70),
    ),
  );
  await addSetups(driver, [buildSetup('A', pointings, { method: 'circle' })]);
  const assumedPosition = (await driver.listPositions()).T;
  for (const name of ['S1', 'S2'])
    await driver.editPoint(name, { e: TRUE_MARKS[name][0], n: TRUE_MARKS[name][1] });
  const keys = [`${(await driver.getPoint('A')).id}/horizontal`];
  await driver.writeChanges(await planExclusion(driver.store, driver.projectId, keys, true));
  await runCommand(driver, planNetworkAdjustment);
  expect(await driver.listPositions()).toMatchObject({ A: TRUE_MARKS.A, T: TRUE_MARKS.T });
  await runCommand(driver, planNetworkRemoval);
  expect((await driver.listPositions()).T).toEqual(assumedPosition);
});

test('a point computed from moved control is control, as it would be before the adjustment', async () => {
  const driver = await createGnssSite();
  await addGnssSetup(driver);
  await runCommand(driver, planNetworkAdjustment);
  const radiationId = await driver.addCalculation(
    'radiation',
    { shots: [{ name: 'R', angle: '90', distance: '50' }] },
    { station: await driver.linkPoint('G1'), backsight: await driver.linkPoint('G2') },
  );
  await driver.storePoints(radiationId);
  await addSetups(driver, [buildSetup('G1', [buildPointing('backsight', 'R', { distance: 50 })])]);
  await runCommand(driver, planNetworkAdjustment);
  expect((await driver.getPoint('G1')).n).toBeCloseTo(6250000, 5);
  expect((await driver.getPoint('R')).n).toBeCloseTo(6250000, 5);
  await expectSheetCoordinates(driver);
});

test('a point computed from a station does not become control when its calculation is deleted', async () => {
  const driver = await createControlSite(CONTROL_MARKS);
  await addSetups(driver, buildNetworkSetups());
  const radiationId = await driver.addCalculation(
    'radiation',
    { shots: [{ name: 'R', angle: '90', distance: '50' }] },
    { station: await driver.linkPoint('S1'), backsight: await driver.linkPoint('A') },
  );
  await driver.storePoints(radiationId);
  const check = buildPointing('check', 'R', { direction: 90, distance: 50.03 });
  await addSetups(driver, [buildSetup('S1', [buildPointing('backsight', 'A'), check])]);
  await runCommand(driver, planNetworkAdjustment);
  await driver.deleteRecords({ calculationIds: [radiationId] });
  const { points } = (await readAnalysis(driver)).outcome.value;
  expect(points.find(({ name }) => name === 'S1').e).toBeCloseTo(TRUE_MARKS.S1[0], 5);
  expect((await readNetworkState(driver.store, driver.projectId)).acceptance).toBe('current');
});

test.each(['D', 'S4'])(
  'the deleted point %s is restored without an adjustment that has been removed',
  async (name) => {
    const driver = await createControlSite({ ...CONTROL_MARKS, D: [1490.05, 1240, 47.05] });
    await addSetups(driver, buildNetworkSetups());
    const measuredPositions = await driver.listPositions();
    await runCommand(driver, planNetworkSettings, { datum: 'weighted' });
    await runCommand(driver, planNetworkAdjustment);
    await driver.deletePoint(name);
    await runCommand(driver, planNetworkRemoval);
    await driver.restoreRecords(name);
    expect(await driver.listPositions()).toEqual(measuredPositions);
  },
);

test('weighted control that is reset to its given coordinates is adjusted again', async () => {
  const driver = await createControlSite({ ...CONTROL_MARKS, D: [1490.05, 1240, 47] });
  await addSetups(driver, buildNetworkSetups());
  await runCommand(driver, planNetworkSettings, { datum: 'weighted', adjustsHeights: false });
  await runCommand(driver, planNetworkAdjustment);
  await driver.editPoint('D', { e: 1490.05, n: 1240 });
  await expectSheetCoordinates(driver);
});

test('a later level run on a mark without a level adjusts the network again', async () => {
  const [e, n, z] = CONTROL_MARKS.B;
  const driver = await createControlSite({ ...CONTROL_MARKS, B: [e, n, null] });
  await addSetups(driver, buildNetworkSetups());
  await runCommand(driver, planNetworkAdjustment);
  const runId = await addLevelRun(driver, z, [['B', z + 0.4]]);
  await driver.writeChanges(await planLevelStorage(driver.store, runId));
  expect(await driver.listStaleNames()).toContain('S1');
  await driver.updateAll();
  expect((await driver.getPoint('B')).z).toBeCloseTo(z + 0.4, 4);
  expect(await driver.listStaleNames()).toEqual([]);
});
