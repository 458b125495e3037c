import {
  createDefaultStoreChoice,
  planStoredPoints,
  readStoreSource,
} from '@/application/calculations/planStoredPoints';
import { findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';

import { buildRoadSite, buildShotSite } from '../../support/correctionSites';
import { ProjectDriver } from '../../support/projectDriver';

const BASE_TEXTS = {
  pointA: { name: 'A', e: '1000', n: '1000' },
  pointB: { name: 'B', e: '1030', n: '1000' },
};

/** The corner is at (1015, 1015). */
async function buildCorner() {
  const driver = await ProjectDriver.create();
  return {
    driver,
    id: await driver.addCalculation('intersection', {
      ...BASE_TEXTS,
      bearingA: '45',
      bearingB: '315',
    }),
  };
}

test.each([
  [{ nameText: 'CORNER2' }, { CORNER1: [1015, 1015, null], CORNER2: [1015, 985, null] }],
  [{}, { CORNER1: [1015, 1015, null], CORNER2: [1015, 985, null] }],
  [{ updatesEarlierPoints: true }, { CORNER1: [1015, 985, null] }],
])('a second corner stored with %j', async (choice, expectedPositions) => {
  const { driver, id } = await buildCorner();
  await driver.storePoints(id, { nameText: 'CORNER1' });
  await driver.recalculate(id, (values) =>
    Object.assign(values, { bearingA: '135', bearingB: '225' }),
  );
  await driver.storePoints(id, choice);
  await driver.updateAll();
  expect(await driver.listPositions()).toEqual(expectedPositions);
  expect(await driver.listStaleNames()).toEqual([]);
});

test('pegs stored again under a new prefix leave the first set where it was', async () => {
  const { driver, pegsId } = await buildRoadSite({ rightOffset: '3' });
  await driver.recalculate(pegsId, (values) => (values.rightOffset = '5'));
  await driver.storePoints(pegsId, { nameText: 'X', updatesEarlierPoints: false });
  await driver.updateAll();
  const northings = Object.entries(await driver.listPositions())
    .filter(([name]) => /CH40\D/.test(name))
    .map(([name, [, n]]) => [name[0], n]);
  expect(northings).toEqual([
    ['C', -3],
    ['X', -5],
  ]);
});

test.each([
  ['rename', ['s1_2'], { S1: [900, 1067, 99], s1_2: [1015, 1015, null] }],
  ['replace', ['S1'], { S1: [1015, 1015, null] }],
  ['skip', [], { S1: [900, 1067, 99] }],
])(
  'a name conflict resolved by %s stores what is listed',
  async (conflictPolicy, expectedNames, expectedPositions) => {
    const { driver, id } = await buildCorner();
    await driver.addPoint('S1', 900, 1067, 99);
    const source = await readStoreSource(driver.store, id);
    const choice = { ...createDefaultStoreChoice(source), nameText: 's1', conflictPolicy };
    expect(
      completeJob(planStoredPoints(source, choice)).rows.map(({ after }) => after.name),
    ).toEqual(expectedNames);
    await driver.storePoints(id, choice);
    expect(await driver.listPositions()).toEqual(expectedPositions);
  },
);

test('shots lose their elevations with that of their station, except one that was typed', async () => {
  const { driver } = await buildShotSite();
  await driver.editPoint('S2', { z: 47 });
  await driver.editPoint('CP1', { e: 1001, z: null });
  expect(await driver.listPositions()).toMatchObject({
    S1: [1001, 1030, null],
    S2: [1041, 1000, 47],
  });
});

test('a transformation that replaces its inputs is finished once it is stored', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('A', 0, 0);
  await driver.addPoint('B', 100, 0);
  await driver.addPoint('C', 0, 50, 7, 'PEG');
  const [a, b, c] = await Promise.all(['A', 'B', 'C'].map((name) => driver.linkPoint(name)));
  const id = await driver.addCalculation('transformation', {
    method: 'helmert',
    pairs: [
      { source: a, target: { e: '5000', n: '3000' } },
      { source: b, target: { e: '5080', n: '3060' } },
    ],
    points: [a, b, c].map((point) => ({ point })),
  });
  await driver.storePoints(id, { conflictPolicy: 'replace' });
  expect(await driver.listStaleNames()).toEqual([]);
  await driver.recalculate(id);
  await driver.updateAll();
  // The rotation has the cosine 0.8 and the sine 0.6.
  expect(await driver.listPositions()).toEqual({
    A: [5000, 3000, null],
    B: [5080, 3060, null],
    C: [4970, 3040, 7],
  });
});

test.each([
  ['IP7', ['P4', 'IP7']],
  ['', ['P4', 'P5']],
])('one of two solutions is stored with the name "%s"', async (nameText, expectedNames) => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('P4', 0, 0);
  const id = await driver.addCalculation('intersection', {
    ...BASE_TEXTS,
    method: 'distance-distance',
    distanceA: '25',
    distanceB: '25',
  });
  await driver.storePoints(id, { nameText, omittedKeys: ['right'] });
  const positions = await driver.listPositions();
  expect(Object.keys(positions)).toEqual(expectedNames);
  expect(positions[expectedNames[1]]).toEqual([1015, 1020, null]);
});

test('positions on a line keep the names that were typed, and the others are numbered', async () => {
  const driver = await ProjectDriver.create();
  const positions = [
    { chainage: '10', offset: '-5' },
    { chainage: '20', name: 'H1' },
    { chainage: '30' },
  ];
  await driver.storePoints(
    await driver.addCalculation('line-arc', {
      ...findCalculator('line-arc').example.texts,
      positions,
    }),
  );
  expect(Object.keys(await driver.listPositions())).toEqual(['P1', 'H1', 'P2']);
});

test('storing twice changes nothing', async () => {
  const { driver, radiationId } = await buildShotSite();
  expect((await driver.storePoints(radiationId)).pointChanges).toEqual([]);
});

test('a closing point that is only an unknown name is refused, and not taken as an open traverse', async () => {
  const driver = await ProjectDriver.create();
  const texts = {
    start: { e: '0', n: '0' },
    legs: [{ bearing: '90', distance: '10' }],
    closeOnStart: false,
    close: { name: 'CP9' },
  };
  await expect(driver.addCalculation('traverse', texts)).rejects.toThrow(/"close".*CP9/);
});
