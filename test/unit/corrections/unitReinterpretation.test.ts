import { planUnitChange } from '@/application/codes/planUnitChange';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import {
  planUnitReinterpretation,
  readReinterpretationScope,
} from '@/application/georeference/planUnitReinterpretation';
import { planRawImport } from '@/application/import/raw/planRawImport';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';

import {
  addSetups,
  bookPointing,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
} from '../../support/fieldBook';
import { readContents } from '../../support/importFile';

const FOOT = 1200 / 3937;

/** In US survey feet. From A, on B with no distance, shot 1 is 100 ft to the right. */
async function importRawFile({ store, projectId }) {
  const contents = readContents(
    [
      'JB,NMLOT,DT01-02-2024,TM10:00:00',
      'MO,AD0,UN2,SF1.00000000,EC0,EO0.0,AU0',
      'SP,PNBM,N 10.0,E 20.0,EL30.0,--BM',
      'OC,OPA',
      'LS,HI5.0,HR5.0',
      'BK,OPA,BPB,BS0.0000,BC0.0000',
      'SS,OPA,FP1,AR90.0000,ZE90.0000,SD100.000,--FENCE OH10',
    ].join('\n'),
  );
  const request = { projectId, contents, answers: { readOptions: {} }, time: 1 };
  await store.write(projectId, (await planRawImport(store, request)).changes);
}

async function expectFeet(driver, name, expectedValues) {
  const { e, n } = await driver.getPoint(name);
  expect([e / FOOT, n / FOOT]).toEqual(expectedValues.map((value) => expect.closeTo(value, 1)));
}

async function keepNumbers(driver, includesImports = false) {
  await runCommand(driver, planUnitChange, { lengthUnit: 'us-ft' });
  await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports });
}

test('on a local grid, typed points, codes, sights and calculations keep their numbers', async () => {
  const driver = await createControlSite({ A: [1000, 5000, 100], B: [1000, 5300, 100] });
  await driver.addPoint('K', 1010, 5000, null, 'FENCE OH2.5');
  const sight = { direction: 90, zenith: 90, distance: 100 };
  await addSetups(driver, [
    buildSetup('A', [
      buildPointing('backsight', 'B', { direction: 0, zenith: null, distance: null }),
      buildPointing('shot', '1', sight),
    ]),
  ]);
  const points = [
    await driver.linkPoint('A'),
    await driver.linkPoint('1'),
    { e: '1000', n: '5050' },
  ];
  const id = await driver.addCalculation('area', { points: points.map((point) => ({ point })) });

  await keepNumbers(driver);
  await expectFeet(driver, '1', [1100, 5000]);
  expect((await driver.getPoint('K')).code).toBe('FENCE OH2.5');
  expect((await driver.getAnswer(id, 'area')) / FOOT ** 2).toBeCloseTo(2500, 2);
  expect(await driver.listStaleNames()).toEqual([]);
});

describe('a raw file that states its unit keeps its lengths on mistyped control', () => {
  test('on a local grid', async () => {
    const driver = await createControlSite({ A: [1000, 5000, 100], B: [1000, 5300, 100] });
    await importRawFile(driver);
    await keepNumbers(driver, true);
    await expectFeet(driver, '1', [1100, 5000]);
    await expectFeet(driver, 'BM', [20, 10]);
  });

  test('on a state plane, which then confirms the unit', async () => {
    const [e, n] = [3143300, 1694500];
    const driver = await createControlSite({ A: [e, n, 5000], B: [e, n + 300, 5000] });
    await driver.addPoint('K', e + 10, n, null, 'FENCE OH1.3');
    await importRawFile(driver);
    await runCommand(driver, planGeoreferenceChange, {
      edit: { kind: 'system', system: await loadEpsgSystem(6428) },
      reinterpretation: { unitRatio: FOOT, swapsAxes: false },
    });
    await expectFeet(driver, '1', [e + 100, n]);
    expect((await driver.getPoint('1')).code).toBe('FENCE OH10');
    expect((await driver.getPoint('K')).code).toBe('FENCE OH1.3');
    expect(await readReinterpretationScope(driver.store, driver.projectId)).toBeNull();
  });
});

test('a unit that comes with a coordinate system converts the distances in codes', async () => {
  const driver = await createControlSite({ K: [958_000, 516_000, null, 'FENCE OH3.048'] });
  await runCommand(driver, planGeoreferenceChange, {
    edit: { kind: 'system', system: await loadEpsgSystem(6428) },
    acceptedUnits: { lengthUnit: 'us-ft' },
    reinterpretation: { unitRatio: 1, swapsAxes: false },
  });
  expect((await driver.getPoint('K')).code).toBe('FENCE OH10');
});

test('a level book from a file that states its unit keeps its lengths', async () => {
  const driver = await createControlSite({ A: [1000, 5000, 100] });
  const { store, projectId } = driver;
  // GSI-8, in 0.01 mm: a backsight of 1.5 m on a level of 0, and a foresight of 1 m.
  const contents = readContents(
    [
      '110003+000000BM 32...8+02000000 331.08+00150000',
      '110004+000000CP 32...8+02000000 332.08+00100000',
    ].join('\n'),
  );
  const request = { projectId, contents, answers: { readOptions: {} }, time: 1 };
  const { changes, levelBooks } = await planRawImport(store, request);
  await driver.writeChanges(changes);
  await keepNumbers(driver, true);
  expect((await driver.getReport(levelBooks[0].id)).headline[0].value).toBeCloseTo(0.5, 6);
});

test("a connected instrument's distance keeps its length, and typed heights their numbers", async () => {
  const driver = await createControlSite({ A: [1000, 5000, 100], B: [1000, 5300, 100] });
  await addSetups(driver, [
    buildSetup('A', [buildPointing('backsight', 'B')], { instrumentHeight: 5 }),
  ]);
  const sight = { direction: 90, zenith: 90, targetHeight: 4 };
  await bookPointing(driver, 'shot', '1', { ...sight, distance: 100 * FOOT, hasStatedUnit: true });
  await bookPointing(driver, 'shot', '2', { ...sight, distance: 50 });
  await keepNumbers(driver);
  await expectFeet(driver, '1', [1100, 5000]);
  await expectFeet(driver, '2', [1050, 5000]);
  expect((await driver.getPoint('1')).z / FOOT).toBeCloseTo(101, 4);
});
