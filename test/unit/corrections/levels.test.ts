import { matchLevels } from '@/application/calculations/planLevelStorage';

import { addLevelRun, buildRoadSite } from '../../support/correctionSites';
import { ProjectDriver } from '../../support/projectDriver';

test('a renamed row takes its level from one peg to the other', async () => {
  const { driver } = await buildRoadSite();
  const id = await addLevelRun(driver, 40, [['CH160', 40.7]]);
  await driver.writeLevels(id);
  await driver.recalculate(id, ({ readings }) => (readings.rows[1].cells.name = 'CH200'));
  expect(await driver.listStaleNames()).toEqual(['CH160']);
  await driver.writeLevels(id);
  expect(await driver.listPositions()).toMatchObject({
    CH160: [160, 0, 41.6],
    CH200: [200, 0, 40.7],
  });
  expect((await driver.getPoint('CH160')).levelOrigin).toBeNull();
});

test('an assumed benchmark, an unknown name and conflicting readings are not written unasked', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('BM1', 0, 0, 52.345);
  await driver.addPoint('A', 1, 0);
  await driver.addPoint('B', 2, 0);
  const id = await addLevelRun(driver, 100, [
    ['A', 100.301],
    ['NOWHERE', 100.1],
    ['B', 100.5],
    ['a', 99.601],
  ]);
  const { unmatchedNames, matches } = await matchLevels(driver.store, id);
  expect(unmatchedNames).toEqual(['NOWHERE']);
  expect(matches[1].level.conflictingZ).toBeCloseTo(99.601, 9);
  await driver.writeLevels(id);
  expect(await driver.listPositions()).toEqual({
    BM1: [0, 0, 52.345],
    A: [1, 0, null],
    B: [2, 0, 100.5],
  });
});

test('a run does not close on its benchmark through a row of another name', async () => {
  const readings = [
    { name: 'BM1', backsight: '2' },
    { name: 'R5', foresight: '2.001' },
  ];
  await expect(addLevelRun(await ProjectDriver.create(), 100, [], { readings })).rejects.toThrow(
    /closingName.*"readings",1,"name"/,
  );
});
