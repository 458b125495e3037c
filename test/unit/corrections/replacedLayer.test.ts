import { planPickStorage } from '@/application/geometry/planPickStorage';
import { createTargetReader } from '@/application/stakeout/createTargetReader';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { formatLabel } from '@/core/message';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { findFixedTarget } from '@/domain/stakeout/design';

import { observeSite } from '../../support/fieldProject';
import { buildBlock, buildEntity } from '../../support/importSamples';
import {
  importDrawing,
  pickPosition,
  planDrawingImport,
  planLineCalculation,
} from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

const createPile = (e, n = 50) => `CIRCLE 8 PILES 10 ${e} 20 ${n} 40 0.3`;
const createPolyline = (layer, isClosed, ...corners) =>
  `LWPOLYLINE 8 ${layer} 70 ${Number(isClosed)} ${corners.map(([e, n]) => `10 ${e} 20 ${n}`).join(' ')}`;
const SLAB = createPolyline('SLAB', true, [0, 0], [40, 0], [40, 30], [0, 30]);
const KERB = createPolyline('KERB', false, [-20, 10], [100, 10]);
const PILES = [0, 3, 6].map((e) => createPile(e));

/** `taps` maps the name of each point to store to its tapped `[e, n]`. */
async function buildSite(taps = {}) {
  const driver = await ProjectDriver.create();
  await importDrawing(driver, [SLAB, KERB, ...PILES]);
  for (const [name, position] of Object.entries(taps)) {
    const pick = { ...(await pickPosition(driver, ...position)), name };
    await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, name, pick));
  }
  return driver;
}

async function listPlanPositions(driver) {
  return Object.fromEntries(
    Object.entries(await driver.listPositions()).map(([name, [e, n]]) => [name, [e, n]]),
  );
}

async function addLineCalculation(driver, position, type, texts) {
  const { line } = await pickPosition(driver, ...position);
  const { value } = await planLineCalculation(driver, line, type, texts);
  await driver.writeChanges(value);
  return value.calculations.put[0].id;
}

const PILE_TAPS = { P1: [0, 50], P2: [3, 50], P3: [6, 50] };

test.each([
  [
    'one has moved and the order differs',
    [createPile(6), createPile(3.4), createPile(0)],
    { ...PILE_TAPS, P2: [3.4, 50] },
  ],
  [
    'the row has moved by most of its spacing',
    [2, 5, 8].map((e) => createPile(e)),
    { P1: [2, 50], P2: [5, 50], P3: [8, 50] },
  ],
  [
    'one is removed and a distant one added',
    [createPile(3), createPile(6), createPile(30)],
    { P2: [3, 50], P3: [6, 50] },
  ],
])('the centres of piles follow a revision in which %s', async (_, piles, expectedPositions) => {
  const driver = await buildSite(PILE_TAPS);
  const { inverse } = await importDrawing(driver, [...piles, SLAB]);
  expect(await listPlanPositions(driver)).toEqual(expectedPositions);
  await driver.writeChanges(inverse);
  expect(await listPlanPositions(driver)).toEqual(PILE_TAPS);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('snaps, an area and an offset are stale after a postponed revision, and then follow it', async () => {
  const driver = await buildSite({ END: [40, 30], MID: [20, 0], X: [40, 10] });
  const areaId = await addLineCalculation(driver, [10, 0], 'area');
  await driver.storePoints(
    await addLineCalculation(driver, [70, 10], 'offset-line', { offset: '2' }),
  );
  const longerSlab = createPolyline('SLAB', true, [44, 30], [44, 0], [0, 0], [0, 30]);
  const reversedKerb = createPolyline('KERB', false, [100, 11], [-20, 11]);
  await importDrawing(driver, [reversedKerb, longerSlab], { isPostponed: true });
  await driver.restartApp();
  expect(await driver.listStaleNames()).toEqual([
    'END',
    'MID',
    'OS1',
    'OS2',
    'X',
    'area',
    'offset-line',
  ]);

  await driver.updateAll();
  expect(await listPlanPositions(driver)).toEqual({
    END: [44, 30],
    MID: [22, 0],
    X: [44, 11],
    OS1: [-20, 9],
    OS2: [100, 9],
  });
  expect((await driver.getReport(areaId)).headline[0].value).toBeCloseTo(44 * 30, 6);
});

test('points on a coded line, and on crossings of a layer, follow all of their sources', async () => {
  const driver = await buildSite();
  const importDrain = async (...lines) =>
    driver.saveCorrection(await planDrawingImport(driver, lines, [], 'drain.dxf'));
  await importDrain(createPolyline('DRAIN', false, [60, 0], [60, 90]));
  await driver.addPoint('F1', 80, 0, null, 'FENCE');
  await driver.addPoint('F2', 80, 100, null, 'FENCE');
  for (const [name, position] of Object.entries({ D: [60, 10], F: [80, 10], ON: [80, 70] })) {
    const pick = { ...(await pickPosition(driver, ...position)), name, code: null };
    await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, name, pick));
  }
  await importDrain(createPile(200), createPolyline('DRAIN', false, [62, 0], [62, 90]));
  for (const name of ['F1', 'F2']) await driver.editPoint(name, { e: 83 });
  expect(await listPlanPositions(driver)).toMatchObject({ D: [62, 10], F: [83, 10], ON: [83, 70] });

  await driver.deletePoint('F2');
  await importDrawing(driver, [createPolyline('KERB', false, [-20, 11], [100, 11]), SLAB]);
  expect(await listPlanPositions(driver)).toMatchObject({ D: [62, 11], F: [83, 11] });
});

test('an area whose line is gone waits until the user calculates it again', async () => {
  const driver = await buildSite();
  const areaId = await addLineCalculation(driver, [10, 0], 'area');
  expect((await importDrawing(driver, [KERB])).blocked).toMatchObject([{ title: 'area' }]);
  await driver.recalculate(areaId);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a revision leaves a retyped corner as it is', async () => {
  const driver = await buildSite();
  const areaId = await addLineCalculation(driver, [10, 0], 'area');
  await driver.recalculate(areaId, ({ points }) => (points.rows[1].cells.point.e = '20'));
  await importDrawing(driver, [createPolyline('SLAB', true, [0, 0], [44, 0], [44, 30], [0, 30])]);
  expect((await driver.getReport(areaId)).headline[0].value).toBeCloseTo(900, 6);
});

/** Stakes the second vertex of the first line. Resolves to a function that reads the peg's design position. */
async function stakeCorner({ store, projectId }, calculationId) {
  const dataset = (await store.listDatasets(projectId)).find(
    (summary) => summary.calculationId === calculationId,
  );
  const design = { kind: 'vertex', datasetId: dataset.id, lineIndex: 0, vertexIndex: 1 };
  const measurement = { kind: 'gnss', observation: observeSite(0, 0) };
  await store.write(projectId, await planStakedPeg(store, projectId, { design, measurement }));
  return async () => {
    const [peg] = await store.listRecords(projectId, 'stakedPegs');
    const { e, n } = (await createTargetReader(store)(peg.design)).design.point;
    return [e, n];
  };
}

test('a staked corner keeps its design when the lines change order', async () => {
  const driver = await buildSite();
  const readDesign = await stakeCorner(driver, null);
  await importDrawing(driver, [KERB, SLAB]);
  expect(await readDesign()).toEqual([40, 0]);
});

test.each([
  [
    'reversed',
    false,
    [
      [40, 30],
      [40, 0],
      [0, 0],
    ],
  ],
  [
    'extended at its start',
    false,
    [
      [-5, 0],
      [0, 0],
      [40, 0],
      [40, 30],
    ],
  ],
  [
    'reversed, with another corner',
    false,
    [
      [40, 30],
      [40, 0],
      [5, 0],
      [0, 0],
    ],
  ],
  [
    'closed, and starts at another corner',
    true,
    [
      [40, 0],
      [40, 30],
      [0, 0],
    ],
  ],
  [
    'closed and reversed',
    true,
    [
      [40, 0],
      [0, 0],
      [40, 30],
    ],
  ],
])(
  'pegs by chainage and offset stay in place on a line that is %s',
  async (_, isClosed, corners) => {
    const driver = await ProjectDriver.create();
    const { store, projectId } = driver;
    await importDrawing(driver, [createPolyline('KERB', isClosed, [0, 0], [40, 0], [40, 30])]);
    const [{ id: datasetId }] = await store.listDatasets(projectId);
    for (const chainage of [0, 10, 40, 50]) {
      const design = {
        kind: 'line',
        line: { kind: 'linework', datasetId, lineIndex: 0 },
        station: { chainage, distance: chainage },
        offset: 2,
        crossfall: 0,
        edgeOffset: null,
        depth: 0,
        groundFactor: 1,
      };
      const measurement = { kind: 'gnss', observation: observeSite(0, 0) };
      await store.write(projectId, await planStakedPeg(store, projectId, { design, measurement }));
    }
    await importDrawing(driver, [createPolyline('KERB', isClosed, ...corners)]);
    const readTarget = createTargetReader(
      store,
      null,
      await loadProjectGrid({ system: { kind: 'local' } }),
    );
    const pegs = await store.listRecords(projectId, 'stakedPegs');
    const targets = await Promise.all(pegs.map(({ design }) => readTarget(design)));
    expect(targets.map(({ design }) => findFixedTarget(design))).toMatchObject(
      [
        [0, -2],
        [10, -2],
        [42, 0],
        [42, 10],
      ].map(([e, n]) => ({ e: expect.closeTo(e, 4), n: expect.closeTo(n, 4) })),
    );
  },
);

test('a staked corner of an offset line keeps its design when an earlier corner is deleted', async () => {
  const driver = await ProjectDriver.create();
  const points = ['0', '10', '20'].map((e) => ({ point: { e, n: '0' } }));
  const id = await driver.addCalculation('offset-line', { offset: '2', points });
  const readDesign = await stakeCorner(driver, id);
  await driver.recalculate(id, (values) => values.points.rows.shift());
  expect(await readDesign()).toEqual([10, -2]);
});

test('records that were in Recently deleted during a revision are restored onto it', async () => {
  const driver = await buildSite({ END: [40, 30] });
  const areaId = await addLineCalculation(driver, [10, 0], 'area');
  const readDesign = await stakeCorner(driver, null);
  const pointIds = (await driver.store.getPoints(driver.projectId)).all.map(({ id }) => id);
  await driver.deleteRecords({ calculationIds: [areaId], pointIds });
  await importDrawing(driver, [
    KERB,
    createPolyline('SLAB', true, [0, 0], [44, 0], [44, 30], [0, 30]),
  ]);
  await driver.restoreRecords('area');
  expect((await listPlanPositions(driver)).END).toEqual([44, 30]);
  expect((await driver.getReport(areaId)).headline[0].value).toBeCloseTo(44 * 30, 6);
  expect(await readDesign()).toEqual([44, 0]);
});

test('the insertion point of a block follows it', async () => {
  const driver = await ProjectDriver.create();
  const blocks = buildBlock('Bolt', buildEntity('LINE', 10, 2, 20, 2, 11, 3, 21, 3));
  const importBolts = async (eastings) =>
    driver.saveCorrection(
      await planDrawingImport(
        driver,
        eastings.map((e) => `INSERT 8 BOLTS 2 Bolt 10 ${e} 20 5`),
        blocks,
      ),
    );
  await importBolts([0, 10, 20]);
  const pick = { ...(await pickPosition(driver, 10, 5)), name: 'B2' };
  await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, 'B2', pick));
  await importBolts([20, 0, 10.5]);
  expect(await listPlanPositions(driver)).toEqual({ B2: [10.5, 5] });
});

test('deleting a layer names its points and leaves them in position', async () => {
  const driver = await buildSite(PILE_TAPS);
  const [{ id }] = await driver.store.listDatasets(driver.projectId);
  const { userTitles } = await driver.deleteRecords({ datasetIds: [id] });
  expect(userTitles.map(formatLabel)).toEqual(['Points on the layer plan']);
  expect(await listPlanPositions(driver)).toEqual(PILE_TAPS);
});
