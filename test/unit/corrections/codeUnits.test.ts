import { planUnitChange } from '@/application/codes/planUnitChange';
import { findLastShot } from '@/application/fieldBook/bookingDefaults';
import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { planFieldBookDeletion } from '@/application/fieldBook/planFieldBookDeletion';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { planTaping } from '@/application/fieldBook/tapings';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { createRow } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';

import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
} from '../../support/fieldBook';

const FACE = { turn: 'right', distance: 5 };

let driver;
beforeEach(async () => {
  driver = await createControlSite({ A: [0, 0, 0], B: [0, 10, 0] });
});

const listCodes = (...names) =>
  Promise.all(names.map(async (name) => (await driver.getPoint(name)).code));
const readTaping = async () => (await driver.store.listRecords(driver.projectId, 'tapings'))[0];

/** Written without a review, so a link that disagrees with its record would be stale. */
async function changeToFeet() {
  await driver.writeChanges(
    await planUnitChange(driver.store, driver.projectId, { lengthUnit: 'ft' }),
  );
  expect(await driver.listStaleNames()).toEqual([]);
}

/** A correction starts from the stored codes, as the form does. */
async function tapeFaces(faceCount) {
  const { id, code, lastCode } = (await readTaping()) ?? { code: 'EP H0.5', lastCode: 'EP H1' };
  await runCommand(driver, planTaping, {
    tapingId: id,
    pointIds: [(await driver.getPoint('A')).id, (await driver.getPoint('B')).id],
    firstName: id ? `C${faceCount}` : 'C1',
    code,
    lastCode,
    measurement: { kind: 'faces', faces: Array(faceCount).fill(FACE) },
  });
}

describe('a taping', () => {
  // 0.5 m and 1 m, divided by 0.3048.
  const EXPECTED_CODES = ['EP H1.6404', 'EP H1.6404', 'EP H3.2808'];
  beforeEach(() => tapeFaces(2));

  test('gives a new corner its code in the new unit', async () => {
    await changeToFeet();
    await tapeFaces(3);
    expect(await listCodes('C1', 'C2', 'C3')).toEqual(EXPECTED_CODES);
  });

  test('is converted while it is deleted', async () => {
    await runCommand(driver, planFieldBookDeletion, { tapingId: (await readTaping()).id });
    await changeToFeet();
    await driver.restoreRecords('C1');
    await tapeFaces(3);
    expect(await listCodes('C1', 'C2', 'C3')).toEqual(EXPECTED_CODES);
  });

  test('does not overwrite a retyped code when the unit changes', async () => {
    await driver.editPoint('C1', { code: 'FENCE' });
    await changeToFeet();
    expect(await listCodes('C1')).toEqual(['FENCE']);
  });

  test('keeps its typed numbers when they are reinterpreted', async () => {
    await changeToFeet();
    await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
    await tapeFaces(3);
    expect(await listCodes('C1', 'C2', 'C3')).toEqual(['EP H0.5', 'EP H0.5', 'EP H1']);
  });
});

test('a pointing gives its point and the next shot its code in the new unit', async () => {
  const [{ setup, pointings }] = await addSetups(driver, [
    buildSetup('A', [
      buildPointing('backsight', 'B'),
      buildPointing('shot', 'P', { direction: 90, code: 'EP H0.5' }),
    ]),
  ]);
  await changeToFeet();
  await runCommand(driver, planPointingCorrection, {
    setupId: setup.id,
    pointingIds: [pointings[1].id],
    values: { distance: 20 },
  });
  expect(await listCodes('P')).toEqual(['EP H1.6404']);
  expect(findLastShot(await readFieldBook(driver.store, driver.projectId)).code).toBe('EP H1.6404');
});

test('a new output of a stored result gets the stored code in the new unit', async () => {
  const [first, second, third] = ['0', '20', '40'].map((n) => ({ point: { e: '0', n } }));
  const id = await driver.addCalculation('offset-line', { offset: '5', points: [first, second] });
  await driver.storePoints(id, { code: 'EP H0.5' });
  await changeToFeet();
  await driver.recalculate(id, ({ points }) =>
    points.rows.push(createRow(findCalculator('offset-line').fields.points, third)),
  );
  await driver.updateAll();
  const { all } = await driver.store.getPoints(driver.projectId);
  expect(all.flatMap(({ code }) => code ?? [])).toEqual(Array(3).fill('EP H1.6404'));
});
