import { planUnitChange } from '@/application/codes/planUnitChange';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { createLinkedDataset } from '@/calculators/core/draft';

import { runCommand } from '../../support/fieldBook';
import { importDrawing } from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

const createPiles = (eastings, n = 10) =>
  eastings.map((e) => `CIRCLE 8 PILES 10 ${e} 20 ${n} 40 0.3`);

async function buildSite(entities, { texts, storeChoice, projectValues } = {}) {
  const driver = await ProjectDriver.create(projectValues);
  await importDrawing(driver, entities);
  const [drawing] = await driver.store.listDatasets(driver.projectId);
  const id = await driver.addCalculation(
    'building',
    { shape: 'drawing', centreLayer: 'PILES', naming: 'number', ...texts },
    { drawing: createLinkedDataset(drawing) },
  );
  await driver.storePoints(id, storeChoice);
  return { driver, id };
}

async function expectEastings(driver, expectedEastings) {
  const positions = Object.entries(await driver.listPositions());
  expect(Object.fromEntries(positions.map(([name, [e]]) => [name, e]))).toEqual(expectedEastings);
  expect(await driver.listStaleNames()).toEqual([]);
}

test('stored piles follow their circles through revisions in another order', async () => {
  const { driver } = await buildSite(createPiles([10, 20, 30]));
  await importDrawing(driver, createPiles([40, 30, 20, 10.5]));
  await expectEastings(driver, { BC1: 10.5, BC2: 20, BC3: 30, BC1_2: 40 });
  await importDrawing(driver, createPiles([41, 31, 21, 11.5]));
  await expectEastings(driver, { BC1: 11.5, BC2: 21, BC3: 31, BC1_2: 41 });
});

test('a removed pile does not become a distant new pile with its number', async () => {
  const { driver } = await buildSite(createPiles([10, 20, 30]));
  const { pointChanges } = await importDrawing(driver, createPiles([60, 20, 30]));
  expect(pointChanges.map(({ before, after }) => [before?.name, after?.name]).sort()).toEqual([
    [undefined, 'BC1'],
    ['BC1', undefined],
  ]);
});

test.each([false, true])(
  'a removed pile does not become a neighbour that was never stored (recalculated first: %s)',
  async (isPostponed) => {
    const storeChoice = { omittedKeys: ['position:12000,10000'] };
    const { driver, id } = await buildSite(createPiles([10, 12, 30]), { storeChoice });
    await importDrawing(driver, createPiles([12, 30]), { isPostponed });
    await driver.recalculate(id);
    await driver.updateAll();
    await expectEastings(driver, { BC3: 30 });
  },
);

test.each([false, true])(
  'a row with a deleted point shifts by over half its spacing (recalculated first: %s)',
  async (isPostponed) => {
    const { driver, id } = await buildSite(createPiles([10, 13, 16]));
    await driver.deletePoint('BC2');
    await importDrawing(driver, createPiles([18, 15, 12]), { isPostponed, omitsNewPoints: true });
    await driver.recalculate(id);
    await driver.updateAll({ omitsNewPoints: true });
    await expectEastings(driver, { BC1: 12, BC3: 18 });
  },
);

test('corners and their offset pegs follow a wall that is redrawn from another corner', async () => {
  const createWall = (corners) => [
    `LWPOLYLINE 8 WALL 70 1 ${corners.map(([e, n]) => `10 ${e} 20 ${n}`).join(' ')}`,
  ];
  const listCorners = (maxE) => [
    [10, 10],
    [maxE, 10],
    [maxE, 18],
    [10, 18],
  ];
  const texts = { centreLayer: '', cornerLayer: 'WALL', pegOffset: '1' };
  const { driver } = await buildSite(createWall(listCorners(22)), { texts });
  await importDrawing(driver, createWall(listCorners(23).reverse()));
  expect(await driver.listPositions()).toMatchObject({
    BC2: [23, 10, null],
    BC3: [23, 18, null],
    'BC2-OS': [24, 9, null],
    'BC3-OS': [24, 19, null],
  });
});

test('stored piles remain the same points on another grid', async () => {
  const createSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'N' } });
  const projectValues = { georeference: { system: createSystem(31) } };
  const piles = createPiles([700_000, 700_200, 700_400], 6_000_000);
  const { driver } = await buildSite(piles, { projectValues });
  const listIds = async () =>
    (await driver.store.getPoints(driver.projectId)).all.map(({ id }) => id);
  const expectedIds = await listIds();
  const edit = { kind: 'system', system: createSystem(32) };
  await driver.saveCorrection(
    await planGeoreferenceChange(driver.store, driver.projectId, { edit, shouldConvert: true }),
  );
  expect((await driver.getPoint('BC1')).e).toBeLessThan(400_000);
  expect(await listIds()).toEqual(expectedIds);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('stored piles remain the same points when their drawing is read in feet', async () => {
  const { driver } = await buildSite(createPiles([10, 20, 30, 40]));
  await driver.editPoint('BC1', { name: 'FIRST' });
  await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
  await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
  await expectEastings(driver, { FIRST: 3.048, BC2: 6.096, BC3: 9.144, BC4: 12.192 });
});
