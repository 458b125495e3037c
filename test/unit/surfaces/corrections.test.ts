import { createLinkedDataset } from '@/calculators/core/draft';

import { planDrawingImport } from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

test('a coded boundary follows a recoded point of the ground table', async () => {
  const driver = await ProjectDriver.create();
  const corners = { A: [0, 0], B: [0, 10], C: [10, 10], D: [10, 0] };
  const typedPoints = [];
  for (const [name, [e, n]] of Object.entries(corners)) {
    await driver.addPoint(name, e, n, 5, name === 'D' ? 'SPOT' : 'TOE');
    typedPoints.push({ point: await driver.linkPoint(name) });
  }
  const texts = { source: 'typed', typedPoints, boundary: 'code', boundaryCode: 'TOE' };
  const id = await driver.addCalculation('surface', texts);
  expect(await driver.getAnswer(id, 'plan_area')).toBeCloseTo(50, 6);
  await driver.editPoint('D', { code: 'TOE' });
  expect(await driver.getAnswer(id, 'plan_area')).toBeCloseTo(100, 6);
});

describe('a surface that names numbered lines of a drawing', () => {
  // Level ground of 100 m by 100 m, 1 m above the base.
  const GROUND_TEXTS = {
    source: 'typed',
    typedPoints: ['0 0', '100 0', '100 100', '0 100'].map((text) => {
      const [e, n] = text.split(' ');
      return { point: { e, n, z: '5' } };
    }),
    base: 'level',
    baseLevel: '4',
  };
  const createSquare = (e, size) =>
    `LWPOLYLINE 8 PAD 70 1 10 ${e} 20 1 10 ${e + size} 20 1 10 ${e + size} 20 ${1 + size} 10 ${e} 20 ${1 + size}`;
  /** A breakline across the ground, `height` above it. */
  const createRidge = (e, height, layer = 'RIDGE') =>
    `LINE 8 ${layer} 10 ${e} 20 0 30 ${5 + height} 11 ${e} 21 100 31 ${5 + height}`;
  const SQUARES = [createSquare(1, 10), createSquare(40, 20)];
  let driver;

  const importDrawing = async (entities, name = 'plan') =>
    driver.saveCorrection(await planDrawingImport(driver, entities, [], `${name}.dxf`));

  async function linkDrawing(name) {
    const datasets = await driver.store.listDatasets(driver.projectId);
    return createLinkedDataset(datasets.find((dataset) => dataset.name === name));
  }

  async function addBoundedVolume(texts, values) {
    return driver.addCalculation(
      'surface-volume',
      { ...GROUND_TEXTS, boundary: 'linework', boundaryLayer: 'line 2', ...texts },
      { boundaryLinework: await linkDrawing('plan'), ...values },
    );
  }

  async function expectCurrentVolume(id, expectedVolume) {
    expect((await driver.getReport(id)).headline[0].value).toBeCloseTo(expectedVolume, 6);
    expect(await driver.listStaleNames()).toEqual([]);
  }

  beforeEach(async () => {
    driver = await ProjectDriver.create();
    await importDrawing(SQUARES);
  });

  test('keeps its boundary when the lines are renumbered', async () => {
    const id = await addBoundedVolume();
    await importDrawing([createSquare(70, 5), ...SQUARES]);
    await expectCurrentVolume(id, 20 * 20);
    await importDrawing([createSquare(40, 21), createSquare(70, 5), SQUARES[0]]);
    await expectCurrentVolume(id, 21 * 21);
  });

  test('keeps its boundary when they are renumbered while it is deleted', async () => {
    const id = await addBoundedVolume();
    await driver.deleteRecords({ calculationIds: [id] });
    await importDrawing([createSquare(70, 5), ...SQUARES]);
    await driver.restoreRecords('surface-volume');
    await driver.updateAll();
    await expectCurrentVolume(id, 20 * 20);
  });

  test('is not updated when its boundary is gone', async () => {
    const id = await addBoundedVolume();
    const { blocked } = await importDrawing([createSquare(90, 5), SQUARES[0]]);
    expect(blocked).toMatchObject([{ id }]);
    expect(await driver.listStaleNames()).toEqual(['surface-volume']);
  });

  describe('as breaklines, from another drawing than its boundary,', () => {
    const RIDGES = [createRidge(50, 9), createRidge(40, 2), createRidge(60, 4, 'BANK')];
    let id;

    beforeEach(async () => {
      await importDrawing(RIDGES, 'ridges');
      id = await addBoundedVolume(
        { hasImportedLines: true, breaklineLayers: 'BANK; Line 2' },
        { breaklineLinework: await linkDrawing('ridges') },
      );
    });

    test('keeps them when the lines are renumbered', async () => {
      await importDrawing([createRidge(10, 1), ...RIDGES], 'ridges');
      // The depth rises from 3 m to 5 m across the boundary.
      await expectCurrentVolume(id, 20 * 20 * 4);
    });

    test('is not updated when one is gone', async () => {
      const { blocked } = await importDrawing([RIDGES[0], RIDGES[2]], 'ridges');
      expect(blocked).toMatchObject([{ id }]);
    });
  });
});
