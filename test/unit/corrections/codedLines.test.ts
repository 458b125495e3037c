import fc from 'fast-check';

import { planLineEdit } from '@/application/codes/planCodeChanges';
import { planUnitChange } from '@/application/codes/planUnitChange';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { createReverseEdit } from '@/domain/fieldCodes/lineEditing';

import { runCommand } from '../../support/fieldBook';
import { pickPosition, planLineCalculation } from '../../support/mapCommands';
import { mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';

/** 10 m by 4 m, to the east of its two points. */
const RECTANGLE = { A: [0, 0, 'BLD'], B: [0, 10, 'BLD RECT4'] };
/** Radius 25 about (0, -15). With K2 at (0, 5) it is radius 42.5 about (0, -37.5). */
const ARC = { K1: [-20, 0, 'KERB BC'], K2: [0, 10, 'KERB'], K3: [20, 0, 'KERB EC'] };

async function buildSite(rows, projectValues) {
  const driver = await ProjectDriver.create(projectValues);
  for (const [name, [e, n, code]] of Object.entries(rows))
    await driver.addPoint(name, e, n, null, code);
  return driver;
}

async function addLineCalculation(driver, position, type, texts) {
  const { line } = await pickPosition(driver, ...position);
  const { value } = await planLineCalculation(driver, line, type, texts);
  await driver.writeChanges(value);
  return value.calculations.put[0].id;
}

async function storeSnap(driver, name, position, expectedSnap) {
  const pick = { ...(await pickPosition(driver, ...position)), name };
  expect(pick.snap).toBe(expectedSnap);
  await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, name, pick));
}

async function expectPositions(driver, expectedPositions) {
  for (const [name, position] of Object.entries(expectedPositions)) {
    const { e, n } = await driver.getPoint(name);
    expect([name, e, n]).toEqual([name, ...position.map((value) => expect.closeTo(value, 3))]);
  }
  expect(await driver.listStaleNames()).toEqual([]);
}

describe('the area of a coded line', () => {
  test('follows its constructed corners through a correction, a new code and their undoing', async () => {
    const driver = await buildSite(RECTANGLE);
    const id = await addLineCalculation(driver, [0, 3], 'area');
    await driver.editPoint('B', { n: 12 }, { isPostponed: true });
    await driver.restartApp();
    await driver.updateAll();
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(48, 3);
    const { inverse } = await driver.editPoint('B', { code: 'BLD RECT5' }, { isPostponed: true });
    expect(await driver.listStaleNames()).toEqual(['area']);
    await driver.writeChanges(inverse);
    expect(await driver.listStaleNames()).toEqual([]);
    await driver.editPoint('B', { code: 'BLD RECT5' });
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(60, 3);
  });

  test('is length times width wherever its second point is moved', async () => {
    const driver = await buildSite(RECTANGLE);
    const id = await addLineCalculation(driver, [0, 3], 'area');
    const coordinate = fc.integer({ min: -50, max: 50 }).filter((value) => value !== 0);
    const property = fc.asyncProperty(coordinate, coordinate, async (e, n) => {
      await driver.editPoint('B', { e, n });
      expect(await driver.getAnswer(id, 'area')).toBeCloseTo(4 * Math.hypot(e, n), 1);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test('loses a deleted corner, and waits while the line is open', async () => {
    const driver = await buildSite({
      A: [0, 0, 'BLD'],
      B: [0, 10, 'BLD'],
      C: [10, 10, 'BLD'],
      D: [10, 0, 'BLD CLS'],
    });
    const id = await addLineCalculation(driver, [0, 3], 'area');
    await driver.deletePoint('C');
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(50, 3);
    await driver.restoreRecords('C');
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(100, 3);
    await driver.editPoint('D', { code: 'BLD' });
    expect(await driver.listStaleNames()).toEqual(['area']);
    await driver.recalculate(id);
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(100, 3);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('keeps a retyped corner', async () => {
    const driver = await buildSite(RECTANGLE);
    const id = await addLineCalculation(driver, [0, 3], 'area');
    await driver.recalculate(id, ({ points }) => {
      points.rows[3].cells.point.e = '6';
    });
    await driver.editPoint('B', { code: 'BLD RECT9' });
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(50, 3);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('still follows after a change of unit, and in another project', async () => {
    const driver = await buildSite(RECTANGLE);
    await addLineCalculation(driver, [0, 3], 'area');
    await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
    await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
    const target = await ProjectDriver.create();
    await mergeProject(target, driver);
    await target.editPoint('B', { n: 20 * 0.3048 });
    const [{ id }] = await target.store.listCalculations(target.projectId);
    expect((await target.getAnswer(id, 'area')) / 0.3048 ** 2).toBeCloseTo(80, 1);
  });

  test('still follows after a conversion to the next UTM zone', async () => {
    const createSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'N' } });
    const [e, n] = [700_000, 5_500_000];
    const driver = await buildSite(
      { A: [e, n, 'BLD'], B: [e, n + 10, 'BLD RECT4'] },
      { georeference: { system: createSystem(31) } },
    );
    const id = await addLineCalculation(driver, [e, n + 3], 'area');
    const edit = { kind: 'system', system: createSystem(32) };
    await runCommand(driver, planGeoreferenceChange, { edit, shouldConvert: true });
    await driver.editPoint('B', { code: 'BLD RECT8' });
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(80, 0);
  });
});

test('the offset of a coded curve takes its new radius, and keeps its side when the line is reversed', async () => {
  const driver = await buildSite(ARC);
  const id = await addLineCalculation(driver, [-7, 9], 'offset-line', { offset: '5' });
  await driver.storePoints(id);
  await expectPositions(driver, { OS1: [-16, -3], OS2: [0, 5], OS3: [16, -3] });
  const { line } = await pickPosition(driver, -7, 9);
  await driver.saveCorrection(planLineEdit(createReverseEdit(line.line.path)));
  await driver.editPoint('K2', { n: 5 });
  const ratio = 37.5 / 42.5;
  const [e, n] = [20 * ratio, 37.5 * (ratio - 1)];
  await expectPositions(driver, { OS1: [-e, n], OS2: [0, 0], OS3: [e, n] });
});

test('an offset keeps its side when its line is continued back past its start', async () => {
  const driver = await buildSite({ A: [0, 0, 'KERB'], B: [0, 20, 'KERB'] });
  await driver.storePoints(
    await addLineCalculation(driver, [0, 5], 'offset-line', { offset: '1' }),
  );
  await driver.addPoint('C', 10, 20, null, 'KERB');
  await driver.addPoint('D', 10, -30, null, 'KERB');
  await driver.updateAll();
  await expectPositions(driver, { OS1: [1, 0], OS2: [1, 19], OS3: [9, 19], OS4: [9, -30] });
});

describe('a stored snap', () => {
  test('on a coded arc follows its new radius', async () => {
    const driver = await buildSite({ ...ARC, F1: [15, -50, 'FENCE'], F2: [15, 50, 'FENCE'] });
    await storeSnap(driver, 'C', [0, -15], 'centre');
    await storeSnap(driver, 'X', [15, 5], 'intersection');
    await storeSnap(driver, 'M', [-11.2, 7.4], 'middle');
    await driver.editPoint('K2', { n: 5 });
    const halfSweep = Math.asin(20 / 42.5) / 2;
    await expectPositions(driver, {
      C: [0, -37.5],
      X: [15, Math.sqrt(42.5 ** 2 - 15 ** 2) - 37.5],
      M: [-42.5 * Math.sin(halfSweep), 42.5 * Math.cos(halfSweep) - 37.5],
    });
  });

  test('on a constructed corner follows a half turn of its line', async () => {
    const driver = await buildSite(RECTANGLE);
    await storeSnap(driver, 'P', [4, 10], 'end');
    await driver.editPoint('B', { n: -10 });
    await expectPositions(driver, { P: [-4, -10] });
  });

  test('on one of two parallels follows that one, and is not stale when the line is continued', async () => {
    const driver = await buildSite({
      A: [0, 0, 'KERB H-3 H3'],
      B: [0, 20, 'KERB'],
      C: [0, 40, 'KERB'],
    });
    await storeSnap(driver, 'P', [3, 5], 'nearest');
    await driver.addPoint('D', 10, 60, null, 'KERB');
    await expectPositions(driver, { P: [3, 5] });
    await driver.editPoint('A', { code: 'KERB H4 H-3' });
    await expectPositions(driver, { P: [4, 5] });
  });
});
