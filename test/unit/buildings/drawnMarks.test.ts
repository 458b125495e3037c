import fc from 'fast-check';

import { planUnitChange } from '@/application/codes/planUnitChange';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { createLinkedDataset } from '@/calculators/core/draft';

import { runCommand } from '../../support/fieldBook';
import { importDrawing, pickPosition, planLineCalculation } from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

const createPolyline = (layer, isClosed, corners) =>
  `LWPOLYLINE 8 ${layer} 70 ${Number(isClosed)} ${corners.map(([e, n]) => `10 ${e} 20 ${n}`).join(' ')}`;
const listCorners = (minE, minN, maxE, maxN) => [
  [minE, minN],
  [maxE, minN],
  [maxE, maxN],
  [minE, maxN],
];
const createWall = (...bounds) => createPolyline('WALL', true, listCorners(...bounds));
const createColumn = (e, n) =>
  createPolyline('COLUMN', true, listCorners(e - 0.2, n - 0.2, e + 0.2, n + 0.2));
const createPoint = (e, n) => ({ e: `${e}`, n: `${n}` });

const WALL = createWall(0, 0, 12, 8);
/** The front wall is 6 north of N 200, and the side mark 2 east of E 100. */
const createSetbacks = (wallStart, wallEnd, sideMark) => ({
  placement: 'setbacks',
  frontStart: createPoint(100, 200),
  frontEnd: createPoint(140, 200),
  frontSetback: '6',
  sideStart: createPoint(100, 200),
  sideEnd: createPoint(100, 240),
  sideSetback: '2',
  wallStart,
  wallEnd,
  sideMark,
});

async function placeDrawing(entities, texts) {
  const driver = await ProjectDriver.create();
  await importDrawing(driver, entities);
  const [drawing] = await driver.store.listDatasets(driver.projectId);
  const id = await driver.addCalculation(
    'building',
    { shape: 'drawing', cornerLayer: 'WALL', naming: 'number', ...texts },
    { drawing: createLinkedDataset(drawing) },
  );
  return { driver, id, drawing };
}

async function expectBounds({ driver, id }, expectedBounds, metresPerUnit = 1) {
  const { points } = await driver.getReport(id);
  const bounds = [Math.min, Math.max].flatMap((findExtreme) =>
    ['e', 'n'].map((axis) => findExtreme(...points.map((point) => point[axis])) / metresPerUnit),
  );
  expect(bounds).toEqual(expectedBounds.map((value) => expect.closeTo(value, 3)));
  expect(await driver.listStaleNames()).toEqual([]);
}

describe('a revised drawing keeps its setbacks', () => {
  test.each([
    ['tapped corners', '0m; 0m', '12m; 0m', '0m; 8m'],
    ['taps along the walls', '3m; 0m', '6m; 0m', '0m; 1m'],
    ['numbered corners', 'BC1', 'BC2', 'BC4'],
  ])('from %s', async (_, ...marks) => {
    const site = await placeDrawing([WALL], createSetbacks(...marks));
    const corners = listCorners(-0.3, -0.5, 12, 8).reverse();
    const { inverse } = await importDrawing(site.driver, [createPolyline('WALL', true, corners)]);
    await expectBounds(site, [102, 206, 114.3, 214.5]);
    await site.driver.writeChanges(inverse);
    await site.driver.recalculate(site.id);
    await expectBounds(site, [102, 206, 114, 214]);
  });

  test('from a crossing and the centre of a pile', async () => {
    const createEntities = (minN, pileE) => [
      createWall(0, minN, 12, 8),
      createPolyline('AXIS', false, [
        [4, -3],
        [4, 3],
      ]),
      `CIRCLE 8 PILES 10 ${pileE} 20 4 40 0.3`,
    ];
    const site = await placeDrawing(
      createEntities(0, -1),
      createSetbacks('4m; 0m', '12m; 0m', '-1m; 4m'),
    );
    await importDrawing(site.driver, createEntities(-0.5, -1.5));
    await expectBounds(site, [103.5, 206, 115.5, 214.5]);
  });

  test('for any moved walls, first corner and direction', async () => {
    const shift = fc.integer({ min: -20, max: 20 }).map((value) => value / 10);
    await fc.assert(
      fc.asyncProperty(
        fc.tuple(shift, shift, shift, shift),
        fc.nat(3),
        fc.boolean(),
        async ([minE, minN, eastShift, northShift], startIndex, isReversed) => {
          const site = await placeDrawing([WALL], createSetbacks('BC1', '7m; 0m', '0m; 8m'));
          const [maxE, maxN] = [12 + eastShift, 8 + northShift];
          const corners = listCorners(minE, minN, maxE, maxN);
          corners.push(...corners.splice(0, startIndex));
          if (isReversed) corners.reverse();
          await importDrawing(site.driver, [createPolyline('WALL', true, corners)]);
          await expectBounds(site, [102, 206, 102 + maxE - minE, 206 + maxN - minN]);
        },
      ),
      { seed: 1, numRuns: 15 },
    );
  });

  test('when the building is restored after the revision', async () => {
    const site = await placeDrawing([WALL], createSetbacks('0m; 0m', '12m; 0m', '0m; 8m'));
    await site.driver.deleteRecords({ calculationIds: [site.id] });
    await importDrawing(site.driver, [createWall(-0.3, -0.5, 12, 8)]);
    await site.driver.restoreRecords('building');
    await site.driver.updateAll();
    await expectBounds(site, [102, 206, 114.3, 214.5]);
  });
});

test('an area and a second building on a placed drawing follow its placement and its revision', async () => {
  const site = await placeDrawing([WALL], createSetbacks('0m; 0m', '12m; 0m', '0m; 8m'));
  const { driver } = site;
  const { line } = await pickPosition(driver, 105, 206);
  const { value: changes } = await planLineCalculation(driver, line, 'area');
  await driver.writeChanges(changes);
  const secondTexts = {
    ...createSetbacks('102m; 206m', '114m; 206m', '102m; 214m'),
    sideSetback: '30',
  };
  const id = await driver.addCalculation(
    'building',
    { shape: 'drawing', cornerLayer: 'WALL', naming: 'number', ...secondTexts },
    { drawing: await driver.linkDataset(site.id) },
    'second',
  );
  await driver.recalculate(site.id, (values) => {
    values.frontSetback = '9';
  });
  await driver.updateAll();
  await expectBounds({ driver, id }, [130, 206, 142, 214]);
  await importDrawing(driver, [createWall(0, -2, 12, 8)]);
  expect(await driver.getAnswer(changes.calculations.put[0].id, 'area')).toBeCloseTo(120, 3);
  await expectBounds({ driver, id }, [130, 206, 142, 216]);
});

test('numbered columns keep their site points when the file lists them in another order', async () => {
  const pairs = [
    { mark: 'BC1', target: createPoint(100, 200) },
    { mark: 'BC2', target: createPoint(110, 200) },
  ];
  const site = await placeDrawing([createColumn(0, 0), createColumn(10, 0), createColumn(0, 7)], {
    cornerLayer: '',
    centreLayer: 'COLUMN',
    placement: 'points',
    pairs,
  });
  await importDrawing(site.driver, [createColumn(11, 0), createColumn(1, 0), createColumn(0, 7)]);
  await expectBounds(site, [99, 200, 110, 207]);
});

test.each([
  ['is gone', [WALL, createColumn(-1, 4)], [WALL], '-1.2m; 3.8m'],
  [
    'was shared by two lines that now differ',
    [WALL, createPolyline('ROOF', true, listCorners(0, 0, 12, 8))],
    [WALL, createPolyline('ROOF', true, listCorners(-0.6, 0, 12, 8))],
    '0m; 8m',
  ],
])('a mark whose position %s must be chosen again', async (_, entities, newEntities, sideMark) => {
  const { driver, id } = await placeDrawing(
    entities,
    createSetbacks('12m; 0m', '6m; 0m', sideMark),
  );
  await importDrawing(driver, newEntities);
  const { values } = (await driver.store.getCalculation(id)).draft;
  expect([values.wallStart, values.sideMark]).toEqual(['12m; 0m', '']);
  expect(await driver.listStaleNames()).toContain('building');
});

describe('a drawing that is read in another unit takes its marks along', () => {
  const placeOffsetWall = () =>
    placeDrawing([createWall(5, 3, 17, 11)], createSetbacks('5m; 3m', '17m; 3m', '5m; 11m'));
  async function reinterpretAsFeet(driver, includesImports) {
    await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
    await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports });
  }

  test.each([
    [true, [102, 206, 114, 214]],
    [false, [102, 206, 102 + 12 / 0.3048, 206 + 8 / 0.3048]],
  ])('only when imports are included: %s', async (includesImports, expectedBounds) => {
    const site = await placeOffsetWall();
    await reinterpretAsFeet(site.driver, includesImports);
    await expectBounds(site, expectedBounds, 0.3048);
  });

  test.each(['building', 'drawing'])('while the %s is deleted', async (deletedRecord) => {
    const site = await placeOffsetWall();
    const { driver, id, drawing } = site;
    const isBuilding = deletedRecord === 'building';
    await driver.deleteRecords(
      isBuilding ? { calculationIds: [id] } : { datasetIds: [drawing.id] },
    );
    await reinterpretAsFeet(driver, true);
    await driver.restoreRecords(isBuilding ? 'building' : drawing.name);
    await driver.recalculate(id);
    await expectBounds(site, [102, 206, 114, 214], 0.3048);
  });
});
