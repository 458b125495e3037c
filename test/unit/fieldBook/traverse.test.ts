import {
  listFieldTraverses,
  planTraverseAdjustment,
  planTraverseRemoval,
} from '@/application/fieldBook/fieldTraverses';
import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { formatLabel } from '@/core/message';

import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
} from '../../support/fieldBook';

/** A 123 m × 80 m loop from A: east, north, west, south. It ends on `closingName`, with a closing angle to RO. */
async function buildLoop(firstDistance, closingName = 'A') {
  const driver = await createControlSite({ A: [0, 0, 10], RO: [0, -500, null] });
  const createLeg = (name, direction, distance) =>
    buildPointing('foresight', name, { direction, zenith: 90, distance });
  const createSetup = (station, backsight, ...pointings) =>
    buildSetup(station, [buildPointing('backsight', backsight), ...pointings]);
  const book = await addSetups(driver, [
    createSetup('A', 'RO', createLeg('B', 270, firstDistance)),
    createSetup(
      'B',
      'A',
      buildPointing('shot', '1', { direction: 180, zenith: 90, distance: 10 }),
      createLeg('C', 90, 80),
    ),
    createSetup('C', 'B', createLeg('D', 90, 123)),
    createSetup('D', 'C', createLeg(closingName, 90, 80)),
    createSetup(closingName, 'D', buildPointing('foresight', 'RO', { direction: 180 })),
  ]);
  return {
    driver,
    book,
    listTraverses: (options) => listFieldTraverses(driver.store, driver.projectId, options),
  };
}

test.each(['A', 'A2'])(
  'a loop that closes on %s is adjusted with its side shots, follows a correction, and is removed',
  async (closingName) => {
    const { driver, book, listTraverses } = await buildLoop(123.04, closingName);
    const measuredPositions = await driver.listPositions();
    const traverses = await listTraverses();
    expect(traverses.map(({ stationNames }) => stationNames)).toEqual([
      ['A', 'B', 'C', 'D', closingName],
    ]);
    const [{ traverse, outcome }] = traverses;
    expect(outcome.value.report.checks.map(({ isPassed }) => isPassed)).toEqual([true, true, true]);

    // Bowditch: B takes 123.04 / 406.04 of the 40 mm.
    await runCommand(driver, planTraverseAdjustment, traverse);
    expect(await driver.listPositions()).toMatchObject({
      B: [123.028, 0, 10],
      1: [133.028, 0, 10],
      [closingName]: [0, 0, 10],
    });
    expect(await listTraverses()).toMatchObject([{ isApplied: true }]);

    const correction = {
      setupId: book[0].setup.id,
      pointingIds: [book[0].pointings[1].id],
      values: { distance: 123 },
    };
    const { inverse } = await runCommand(driver, planPointingCorrection, correction);
    expect(await driver.listPositions()).toMatchObject({ D: [0, 80, 10], 1: [133, 0, 10] });
    await driver.writeChanges(inverse);

    await runCommand(driver, planTraverseRemoval, traverse.id);
    expect(await driver.listPositions()).toEqual(measuredPositions);
    expect(await driver.listStaleNames()).toEqual([]);
  },
);

test('an adjusted traverse follows its control', async () => {
  const { driver, listTraverses } = await buildLoop(123);
  await runCommand(driver, planTraverseAdjustment, (await listTraverses())[0].traverse);
  const { blocked } = await driver.editPoint('RO', { e: 500, n: 0 });
  expect(blocked).toEqual([]);
  expect(await driver.listPositions()).toMatchObject({
    B: [0, 123, 10],
    1: [0, 133, 10],
    D: [-80, 0, 10],
  });
});

test('a deleted station is restored without an adjustment that has been removed', async () => {
  const { driver, listTraverses } = await buildLoop(123.04);
  const [{ traverse }] = await listTraverses();
  await runCommand(driver, planTraverseAdjustment, traverse);
  await driver.deletePoint('B');
  await runCommand(driver, planTraverseRemoval, traverse.id);
  await driver.restoreRecords('B');
  expect(await driver.listPositions()).toMatchObject({ B: [123.04, 0, 10], 1: [133.04, 0, 10] });
});

test('swapped digits are named, and corrected in their pointing', async () => {
  const { driver, listTraverses } = await buildLoop(132);
  const { suggestions } = (await listTraverses())[0].outcome.value;
  const { correction } = suggestions.find(
    (suggestion) => suggestion.correction?.values.distance === 123,
  );
  await runCommand(driver, planPointingCorrection, correction);
  expect((await listTraverses())[0].outcome.value.suggestions).toEqual([]);
  expect((await driver.listPositions()).D).toEqual([0, 80, 10]);
});

test('a closing mark under another name that misses by metres closes once the user names it', async () => {
  const { driver, listTraverses } = await buildLoop(132, 'A2');
  expect((await listTraverses())[0].traverse.route.closingId).toBeNull();
  const [{ id: pointId }, { id: knownId }] = [
    await driver.getPoint('A2'),
    await driver.getPoint('A'),
  ];
  const [{ traverse, outcome }] = await listTraverses({ sameMark: { pointId, knownId } });
  expect(traverse.route.closingId).toBe(knownId);
  expect(outcome.value.suggestions).not.toEqual([]);
});

test.each([
  [123.01, false],
  [124, true],
])(
  'the review of a leg corrected to %d says whether the adjusted traverse fails',
  async (distance, isFailing) => {
    const { driver, book, listTraverses } = await buildLoop(123);
    await runCommand(driver, planTraverseAdjustment, (await listTraverses())[0].traverse);
    const { failingTitles } = await runCommand(driver, planPointingCorrection, {
      setupId: book[0].setup.id,
      pointingIds: [book[0].pointings[1].id],
      values: { distance },
    });
    expect(failingTitles.map(formatLabel).includes('Field book traverse')).toBe(isFailing);
  },
);

test('a correction to a setup whose update was postponed includes its consequences', async () => {
  const { driver, book } = await buildLoop(123);
  await driver.editPoint('A', { z: 11 }, { isPostponed: true });
  await runCommand(driver, planPointingCorrection, {
    setupId: book[0].setup.id,
    pointingIds: [book[0].pointings[1].id],
    values: { distance: 125 },
  });
  expect((await driver.listPositions()).B).toEqual([125, 0, 11]);
});

test('detail that is shot beside a known point does not replace the closing leg or angle', async () => {
  const driver = await createControlSite({
    A: [0, 0, 10],
    RO: [0, -500, null],
    Z: [100, 80, 10],
    RZ: [160, 80, 10],
  });
  const createSight = (role, name, direction, distance) =>
    buildPointing(role, name, { direction, distance });
  const createSetup = (station, backsight, ...pointings) =>
    buildSetup(station, [buildPointing('backsight', backsight), ...pointings]);
  const readChecks = async () => {
    const [{ stationNames, outcome }] = await listFieldTraverses(driver.store, driver.projectId);
    return [stationNames.join(), ...outcome.value.report.checks.map(({ isPassed }) => isPassed)];
  };
  await addSetups(driver, [
    createSetup('A', 'RO', createSight('foresight', 'B', 270, 100)),
    createSetup(
      'B',
      'A',
      createSight('foresight', 'Z', 90, 80),
      createSight('shot', 'KERB', 90, 80.3),
    ),
  ]);
  expect(await readChecks()).toEqual(['A,B,Z', true]);
  await addSetups(driver, [
    createSetup(
      'Z',
      'B',
      createSight('foresight', 'RZ', 270, 60),
      createSight('shot', 'POST', 270.3, 60),
    ),
  ]);
  expect(await readChecks()).toEqual(['A,B,Z', true, true]);
});
