import { CALCULATORS } from '@/calculators/registry';

import { ProjectDriver } from '../support/projectDriver';
import { findDifference } from './invariants';
import { addCalculation } from './operations/calculations';
import { createContext, resetDatabase } from './runSequence';
import { readSnapshot } from './site';

// On a map grid, the scale factor reads every elevation, which hides a missing `usesElevation`.
test('on a local grid, new elevations make a result stale or leave its values', async () => {
  const differences = [];
  for (const definition of CALCULATORS) {
    const driver = await ProjectDriver.create({}, await resetDatabase(0));
    const context = createContext(driver, await readSnapshot(driver), 2, 0);
    const { changes } = await addCalculation(context, definition);
    const [{ id, title, result }] = changes.calculations.put;
    await driver.writeChanges(changes);
    const put = changes.points?.put.map((point, index) => ({ ...point, z: 77 + index }));
    await driver.writeChanges({ points: { put } });
    if (!result || (await driver.listStaleNames()).includes(title)) continue;

    await driver.recalculate(id);
    const results = [result, (await driver.store.getCalculation(id)).result];
    const difference = findDifference(
      ...results.map(({ report, geometry }) => ({ ...report, lines: geometry.lines })),
    );
    if (difference) differences.push(definition.type + difference);
  }
  expect(differences).toEqual([]);
});
