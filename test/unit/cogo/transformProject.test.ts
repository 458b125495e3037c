import { transformationCalculator } from '@/calculators/cogo/transformation/transformationCalculator';

import { ProjectDriver } from '../../support/projectDriver';
import { createPointSet, runValidCalculator } from '../../support/runCalculator';

test('a Helmert fit transforms 50,000 project points', () => {
  const points = Array.from({ length: 50_000 }, (_, index) => ({
    name: `P${index}`,
    e: index % 250,
    n: Math.floor(index / 250),
    z: null,
  }));
  const pairs = [
    { source: { e: '0', n: '0' }, target: { e: '1000', n: '2000' } },
    { source: { e: '0', n: '200' }, target: { e: '1200', n: '2000' } },
  ];
  const values = { projectPoints: createPointSet(points) };
  const { report } = runValidCalculator(
    transformationCalculator,
    { method: 'helmert', pairs },
    { values },
  ).result;
  expect(report.points).toHaveLength(50_000);
  expect(report.points.at(-1)).toMatchObject({
    e: expect.closeTo(1199, 6),
    n: expect.closeTo(1751, 6),
  });
});

test('points that are transformed in position move once, and follow a corrected shift', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('A', 0, 0, 5);
  await driver.addPoint('B', 10, 20);
  const projectPoints = { type: 'pointSet', points: [], query: { codes: [] } };
  const id = await driver.addCalculation('transformation', { shiftE: '100' }, { projectPoints });
  await driver.storePoints(id, { conflictPolicy: 'replace' });
  await driver.addPoint('C', 150, 0);
  await driver.restartApp();
  expect(await driver.listStaleNames()).toEqual([]);
  expect(await driver.listPositions()).toEqual({
    A: [100, 0, 5],
    B: [110, 20, null],
    C: [150, 0, null],
  });

  await driver.recalculate(id, (values) => (values.shiftE = '101'));
  await driver.updateAll();
  expect(await driver.listPositions()).toEqual({
    A: [101, 0, 5],
    B: [111, 20, null],
    C: [150, 0, null],
  });
});
