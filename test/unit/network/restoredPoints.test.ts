import { planRestoration } from '@/application/deletion/planRestoration';
import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { planFieldBookDeletion } from '@/application/fieldBook/planFieldBookDeletion';
import {
  planNetworkAdjustment,
  planNetworkRemoval,
  readNetworkState,
} from '@/application/network/planNetworkAdjustment';

import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
} from '../../support/fieldBook';

describe('an adjusted station whose only foresight is deleted and restored', () => {
  /** Runs `runWhileDeleted` before the restoration, then corrects the foresight from 50 m to 60 m. */
  async function correctRestoredForesight(runWhileDeleted) {
    const driver = await createControlSite({ A: [0, 0, 10], B: [0, 100, 10] });
    const [{ setup, pointings }] = await addSetups(driver, [
      buildSetup('A', [
        buildPointing('backsight', 'B', { distance: 100 }),
        buildPointing('foresight', 'X', { direction: 90, distance: 50 }),
        buildPointing('foresight', 'Y', { direction: 180, distance: 30 }),
      ]),
    ]);
    await runCommand(driver, planNetworkAdjustment);
    const foresight = { setupId: setup.id, pointingIds: [pointings[1].id] };
    await runCommand(driver, planFieldBookDeletion, foresight);
    const [deletion] = await driver.store.listDeletions(driver.projectId);
    await runWhileDeleted(driver);
    await driver.saveCorrection(await planRestoration(driver.store, deletion.id));
    await runCommand(driver, planPointingCorrection, { ...foresight, values: { distance: 60 } });
    expect(await driver.listStaleNames()).toEqual([]);
    return (await driver.listPositions()).X;
  }

  test.each([
    ['kept', () => {}],
    ['accepted again', (driver) => runCommand(driver, planNetworkAdjustment)],
    ['removed', (driver) => runCommand(driver, planNetworkRemoval)],
  ])('follows a correction when the adjustment was %s', async (_name, runWhileDeleted) => {
    expect(await correctRestoredForesight(runWhileDeleted)).toEqual([60, 0, null]);
  });

  test('keeps coordinates that were retyped', async () => {
    const position = await correctRestoredForesight((driver) => driver.editPoint('X', { e: 51 }));
    expect(position).toEqual([51, 0, null]);
  });
});

test('a restored free station is linked again, and the adjustment is current', async () => {
  const driver = await createControlSite({ A: [0, 0, 10], B: [0, 100, 10] });
  const sightMark = (name, direction, distance) =>
    buildPointing('backsight', name, { direction, distance });
  const book = await addSetups(driver, [
    buildSetup('F', [sightMark('A', 180, 40), sightMark('B', 0, 60)], { method: 'freeStation' }),
    buildSetup('A', [sightMark('B', 0, 100), buildPointing('foresight', 'Y', { distance: 30 })]),
  ]);
  await runCommand(driver, planNetworkAdjustment);
  await runCommand(driver, planFieldBookDeletion, { setupId: book[0].setup.id });
  const { store, projectId } = driver;
  const [deletion] = await store.listDeletions(projectId);
  await driver.saveCorrection(await planRestoration(store, deletion.id));
  expect((await readNetworkState(store, projectId)).acceptance).toBe('current');
  for (const name of ['A', 'B']) await driver.editPoint(name, { e: 0.1 });
  expect((await driver.listPositions()).F).toEqual([0.1, 40, null]);
});

test('a deleted levelled point returns to its level book when the adjustment is removed', async () => {
  const driver = await createControlSite({ BM: [0, 0, 10], P: [50, 0, null] });
  const addRun = async (foresight) =>
    driver.addCalculation(
      'level-book',
      {
        opening: 'point',
        closing: 'none',
        readings: [{ backsight: '1.5' }, { name: 'P', foresight }],
      },
      { startPoint: await driver.linkPoint('BM') },
    );
  const runId = await addRun('0.5');
  await driver.writeLevels(runId);
  await addRun('0.49');
  await runCommand(driver, planNetworkAdjustment);
  expect((await driver.getPoint('P')).z).toBeCloseTo(11.005, 6);

  await driver.deletePoint('P');
  await runCommand(driver, planNetworkRemoval);
  await driver.restoreRecords('P');
  expect((await driver.getPoint('P')).z).toBeCloseTo(11, 6);
  await driver.editPoint('BM', { z: 20 });
  expect((await driver.getPoint('P')).z).toBeCloseTo(21, 6);
});
