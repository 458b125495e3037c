import { planUnitChange } from '@/application/codes/planUnitChange';
import { planCalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { planCapture } from '@/application/measurement/planCapture';
import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { createTypedObservation } from '@/model/observation';

import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  NO_CORRECTIONS,
  runCommand,
} from '../../support/fieldBook';

const FOOT = 1200 / 3937;
const createUtmSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'S' } });
const readGeoreference = async ({ store, projectId }) =>
  (await store.getProject(projectId)).georeference;

function createFix(position, rawHeight, poleHeight = 0) {
  return {
    ...createTypedObservation(position, rawHeight),
    heightReference: 'seaLevel',
    horizontalAccuracy: 0.01,
    verticalAccuracy: 0.02,
    poleHeight,
  };
}

async function applyMark(driver, values, answers) {
  await runCommand(driver, planCalibrationEdit, {
    kind: 'saveMark',
    values: { name: 'Mark', observedPointId: null, e: null, n: null, z: null, ...values },
  });
  await runCommand(driver, planGeoreferenceChange, { edit: { kind: 'calibration' }, ...answers });
}

test('bearings from a calibration mark are kept when the other points are converted', async () => {
  const georeference = { system: createUtmSystem(56) };
  const [e, n] = [334000, 6250000];
  const driver = await createControlSite({ A: [e, n, 50] }, { georeference });
  await addSetups(driver, [
    buildSetup('A', [buildPointing('shot', '1', { distance: 200 })], {
      method: 'circle',
      corrections: { ...NO_CORRECTIONS, scaleFactor: 1 },
    }),
  ]);
  const radiationId = await driver.addCalculation(
    'radiation',
    {
      orientation: 'bearing',
      backsightBearing: '0',
      shots: [{ name: 'R', angle: '0', distance: '50' }],
    },
    { station: await driver.linkPoint('A') },
  );
  await driver.storePoints(radiationId);
  const position = (await loadProjectGrid(georeference)).convertToGeographic({ e: e - 1.5, n });
  await applyMark(driver, { e, n, observation: createFix(position, 50) }, { shouldConvert: true });
  expect((await driver.listPositions())[1]).toEqual([e, n + 200, null]);
  expect((await driver.getPoint('R')).e).toBeCloseTo(e, 4);
});

test('a shot with a typed scale factor keeps its position on the ground when the grid is converted', async () => {
  const georeference = { system: createUtmSystem(56) };
  const driver = await createControlSite(
    { A: [300000, 6247000, 50], B: [300000, 6247300, 50] },
    { georeference },
  );
  const pointings = [
    buildPointing('backsight', 'B'),
    buildPointing('shot', '1', { distance: 300 }),
  ];
  await addSetups(driver, [
    buildSetup('A', pointings, { corrections: { ...NO_CORRECTIONS, scaleFactor: 1 } }),
  ]);
  await runCommand(driver, planGeoreferenceChange, {
    edit: { kind: 'system', system: createUtmSystem(55) },
    shouldConvert: true,
  });
  const [shot, mark] = [await driver.getPoint('1'), await driver.getPoint('B')];
  expect(Math.hypot(shot.e - mark.e, shot.n - mark.n)).toBeLessThan(0.001);
});

describe('elevations in feet that were entered as metres', () => {
  const [e, n] = [3143300, 1694500];
  const changeToFeet = async (driver) =>
    runCommand(driver, planGeoreferenceChange, {
      edit: { kind: 'system', system: await loadEpsgSystem(6428) },
      reinterpretation: { unitRatio: FOOT, swapsAxes: false },
    });
  const keepTypedNumbers = async (driver) => {
    await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
    await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
  };
  const position = { latitude: 39.739, longitude: -104.99 };

  test.each([changeToFeet, keepTypedNumbers])('the site height follows %p', async (changeUnit) => {
    const driver = await createControlSite({ A: [e, n, 5000] });
    await changeUnit(driver);
    expect((await readGeoreference(driver)).siteHeight.value).toBeCloseTo(1524, 1);
  });

  test('a site height from GNSS is kept', async () => {
    const driver = await createControlSite({});
    const observation = createFix(position, 1530);
    await runCommand(driver, planCapture, { observation, name: 'G', code: null });
    await driver.addPoint('A', e, n, 5000);
    await changeToFeet(driver);
    expect((await readGeoreference(driver)).siteHeight.value).toBe(1530);
  });

  test('GNSS levels follow the typed level of a calibration mark', async () => {
    const driver = await createControlSite({ A: [e + 100, n, 5010] });
    await applyMark(driver, { e, n, z: 5000, observation: createFix(position, 1523) });
    const observation = createFix(position, 1525);
    await runCommand(driver, planCapture, { observation, name: 'G', code: null });
    await changeToFeet(driver);
    expect((await driver.getPoint('G')).z).toBeCloseTo(5000 * FOOT + 2, 3);
    expect(await driver.listStaleNames()).toEqual([]);
  });
});

test('a deleted GNSS point is corrected with the calibration that cancelled its wrong pole height', async () => {
  const driver = await createControlSite({}, { georeference: { system: createUtmSystem(56) } });
  const position = { latitude: -33.87, longitude: 151.2 };
  await applyMark(driver, { z: 30, observation: createFix(position, 52, 2) });
  for (const name of ['G1', 'G2'])
    await runCommand(driver, planCapture, {
      observation: createFix(position, 53, 2),
      name,
      code: null,
    });
  await driver.deletePoint('G2');
  await runCommand(driver, planHeightCorrection, {
    pointIds: [(await driver.getPoint('G1')).id],
    correction: { poleHeight: 1.8 },
    correctsMarks: true,
  });
  await driver.restoreRecords('G2');
  expect((await driver.getPoint('G2')).z).toBeCloseTo(31, 6);
});
