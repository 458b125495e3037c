import { planCalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planCapture } from '@/application/measurement/planCapture';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { formatLabel } from '@/core/message';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { DEFAULT_GEOREFERENCE } from '@/model/georeference';

import { observeSite } from '../../support/fieldProject';
import { buildPair } from '../../support/geodesy';
import { ProjectDriver } from '../../support/projectDriver';
import { buildPoint } from '../../support/records';
import { buildSite, getSitePoint } from '../../support/site';

const ZONE_55 = { kind: 'system', system: { kind: 'utm', zone: { number: 55, hemisphere: 'S' } } };

let driver;
beforeEach(async () => {
  driver = await ProjectDriver.restore(buildSite());
});

const runCommand = async (planChanges, request) =>
  driver.saveCorrection(await planChanges(driver.store, driver.projectId, request));
const readPegs = async () => (await readAsStakedReport(driver.store, driver.projectId)).pegs;
const typePoint = ({ e, n }) => ({ e: String(e), n: String(n) });

async function calibrateOnA2() {
  const { id, name, e, n, z } = await driver.getPoint('A2');
  const values = {
    name,
    e,
    n,
    z,
    controlPointId: id,
    observation: observeSite(20, 0, 51),
    observedPointId: null,
  };
  await runCommand(planCalibrationEdit, { kind: 'saveMark', values });
  await runCommand(planGeoreferenceChange, { edit: { kind: 'calibration' } });
  await runCommand(planCapture, { name: 'P1', code: null, observation: observeSite(5, 0) });
}

test('correcting a control point updates the calibration, its points and their results', async () => {
  await calibrateOnA2();
  const [from, to] = await Promise.all(['A1', 'P1'].map((name) => driver.linkPoint(name)));
  await driver.addCalculation('inverse', {}, { from, to });
  await driver.editPoint('A2', getSitePoint(20.9, 0), { isPostponed: true });
  expect(await driver.listStaleNames()).toEqual(['P1', 'inverse']);
  await driver.updateAll();
  expect((await driver.listPositions()).P1).toEqual([334_405.9, 6_251_000, 50]);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('deleting a control point names the calibration, which keeps its values', async () => {
  await calibrateOnA2();
  expect((await driver.deletePoint('A2')).userTitles.map(formatLabel)).toEqual([
    'Site calibration',
  ]);
  expect(await driver.listStaleNames()).toEqual([]);
  expect((await driver.listPositions()).P1).toEqual([334_405, 6_251_000, 50]);
});

test('a peg is deleted and restored with its point, also across a conversion', async () => {
  await runCommand(planStakedPeg, {
    design: { kind: 'point', pointId: (await driver.getPoint('A1')).id },
    measurement: { kind: 'gnss', observation: observeSite(0.03, 0.04) },
  });
  expect((await driver.deletePoint('A1')).userTitles.map(formatLabel)).toEqual([
    'As-staked report',
  ]);
  await driver.deletePoint('A1-STK');
  expect(await readPegs()).toEqual([]);
  await runCommand(planGeoreferenceChange, { edit: ZONE_55, shouldConvert: true });
  for (const name of ['A1', 'A1-STK']) await driver.restoreRecords(name);
  expect((await readPegs())[0].deviation.distance).toBeCloseTo(0.05, 3);
});

test('a conversion takes typed coordinates along, and detaches the points of typed bearings', async () => {
  const origin = await driver.linkPoint('A1');
  const inverseId = await driver.addCalculation(
    'inverse',
    { to: typePoint(getSitePoint(40, 0)) },
    { from: origin },
  );
  await driver.storePoints(inverseId);
  const legs = [{ bearing: '90', distance: '20.0014' }];
  const traverseId = await driver.addCalculation(
    'traverse',
    { legs, closeOnStart: false },
    { start: origin },
  );
  await driver.storePoints(traverseId);
  await runCommand(planGeoreferenceChange, { edit: ZONE_55, shouldConvert: true });

  // The midpoint and the end of the leg were both on A2.
  const { e, n } = await driver.getPoint('A2');
  const position = { e: expect.closeTo(e, 3), n: expect.closeTo(n, 3) };
  const storedPoints = (await driver.store.getPoints(driver.projectId)).all.slice(3);
  expect(storedPoints).toMatchObject([position, position]);
  expect(storedPoints.map(({ positionOrigin }) => positionOrigin.isDetached)).toEqual([
    undefined,
    true,
  ]);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a traverse that was typed from a plan in feet keeps its numbers and its points', async () => {
  driver = await ProjectDriver.create({ georeference: DEFAULT_GEOREFERENCE });
  const texts = {
    start: typePoint({ e: 988_200, n: 211_900 }),
    legs: [{ bearing: '90', distance: '100' }],
    closeOnStart: false,
  };
  await driver.storePoints(await driver.addCalculation('traverse', texts));
  await runCommand(planGeoreferenceChange, {
    edit: { kind: 'system', system: await loadEpsgSystem(2263) },
  });
  const { e, positionOrigin } = (await driver.store.getPoints(driver.projectId)).all.at(-1);
  expect((e * 3937) / 1200).toBeCloseTo(988_300, 2);
  expect([positionOrigin.isDetached, await driver.listStaleNames()]).toEqual([undefined, []]);
});

test('a version 1 project gets its pegs, and opens stale if its control was corrected', async () => {
  const site = buildSite();
  const pairs = [buildPair(observeSite(20, 0), { name: 'A2', ...getSitePoint(19.1, 0) })];
  site.project.georeference.calibration = {
    pairs,
    horizontalModel: 'automatic',
    verticalModel: 'shift',
  };
  delete site.project.linkVersion;
  for (const [name, east] of [
    ['A1-STK', 0.2],
    ['A1-STK_2', 0.01],
  ]) {
    const values = {
      ...getSitePoint(east - 0.9, 0),
      code: 'STAKED',
      observation: observeSite(east, 0),
    };
    site.points.push(buildPoint('site', name, values));
  }
  driver = await ProjectDriver.restore(site);
  expect(await driver.listStaleNames()).toEqual(['A1-STK', 'A1-STK_2']);
  await driver.updateAll();
  expect(
    (await readPegs()).map((peg) => [peg.deviation.distance.toFixed(3), peg.isSuperseded]),
  ).toEqual([
    ['0.200', true],
    ['0.010', false],
  ]);
});
