import { setCoordinateText } from '@/calculators/core/editDraft';
import { findCalculator } from '@/calculators/registry';
import { DEFAULT_TOLERANCES } from '@/model/project';

import {
  addLevelRun,
  addLink,
  buildRoadSite,
  buildShotSite,
  createShotRow,
  summarizePointChanges,
} from '../../support/correctionSites';
import { ProjectDriver } from '../../support/projectDriver';

/** S0 at (0, 0), then a point every 100 m to the east, each computed from the last. */
async function buildChain(linkCount) {
  const driver = await ProjectDriver.create();
  await driver.addPoint('S0', 0, 0);
  for (let index = 1; index <= linkCount; index++)
    await addLink(driver, `S${index - 1}`, `S${index}`);
  return driver;
}

test('one write moves every later station, and its inverse restores them', async () => {
  const driver = await buildChain(3);
  const { inverse } = await driver.editPoint('S0', { n: 5 });
  expect(await driver.listPositions()).toMatchObject({ S1: [100, 5, null], S3: [300, 5, null] });
  expect(await driver.listStaleNames()).toEqual([]);
  await driver.writeChanges(inverse);
  expect(await driver.listPositions()).toMatchObject({ S0: [0, 0, null], S3: [300, 0, null] });
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a postponed correction marks everything made from the point, also after a restart', async () => {
  const { driver } = await buildShotSite();
  await driver.editPoint('CP1', { e: 1002 }, { isPostponed: true });
  await driver.restartApp();
  expect(await driver.listStaleNames()).toEqual(['S1', 'S2', 'S3', 'area', 'radiation']);
  expect((await driver.addPoint('X', 0, 0)).hasConsequences).toBe(false);
});

test('a retyped point stays, and only its dependents move', async () => {
  const driver = await buildChain(3);
  await driver.editPoint('S2', { n: 1 });
  await driver.editPoint('S0', { n: 9 });
  expect(await driver.listPositions()).toMatchObject({
    S1: [100, 9, null],
    S2: [200, 1, null],
    S3: [300, 1, null],
  });
});

test.each([
  [{}, ['IP1', 'CH120', 'CH160', 'CH200']],
  [{ keepsOrphans: true }, ['IP1', 'CH0', 'CH40', 'CH80', 'CH120', 'CH160', 'CH200']],
])(
  'pegs outside a narrowed range are stale until an update with %j',
  async (choices, expectedNames) => {
    const { driver, pegsId } = await buildRoadSite();
    await driver.recalculate(pegsId, (values) => (values.from = '120'));
    expect(await driver.listStaleNames()).toEqual(['CH0', 'CH40', 'CH80']);
    await driver.updateAll(choices);
    expect(Object.keys(await driver.listPositions())).toEqual(expectedNames);
    expect(await driver.listStaleNames()).toEqual([]);
  },
);

test('the review lists added, moved, recoded and removed shots', async () => {
  const { driver, radiationId, areaId } = await buildShotSite();
  await driver.deleteRecords({ calculationIds: [areaId] });
  await driver.recalculate(radiationId, ({ shots }) => {
    shots.rows[0].cells.code = 'MH';
    shots.rows.splice(
      1,
      2,
      createShotRow({ name: 'S3', bearing: '180', distance: '25' }),
      createShotRow({ name: 'S4', bearing: '270', distance: '10' }),
    );
  });
  expect(summarizePointChanges(await driver.updateAll())).toEqual([
    'added S4',
    'changed S1',
    'changed S3',
    'removed S2',
  ]);
  expect(await driver.listPositions()).toMatchObject({ S3: [1000, 975, 50], S4: [990, 1000, 50] });
  expect((await driver.getPoint('S1')).code).toBe('MH');
});

test('a stored point that the user deletes is not added again', async () => {
  const { driver } = await buildRoadSite();
  await driver.deletePoint('CH80');
  await driver.editPoint('IP1', { n: 1 });
  expect(await driver.getPoint('CH80')).toBeUndefined();
});

test('a station whose elevation is typed over still gives its position', async () => {
  const { driver, radiationId } = await buildShotSite();
  await driver.recalculate(
    radiationId,
    (values) => (values.station = setCoordinateText(values.station, 'z', '60')),
  );
  await driver.editPoint('CP1', { e: 1003, z: 55 });
  expect(await driver.listPositions()).toMatchObject({ S1: [1003, 1030, 60] });
});

test('an edit that is not calculated makes the dependents stale, and the update calculates it', async () => {
  const { driver, radiationId, areaId } = await buildShotSite();
  await driver.editDraft(radiationId, ({ shots }) => (shots.rows[1].cells.distance = '80'));
  expect(await driver.listStaleNames()).toContain('area');
  await driver.updateAll();
  expect(await driver.getAnswer(areaId, 'area')).toBeCloseTo((50 * 80) / 2, 6);
});

test('a peg that moves needs levelling again, and a corrected mark does not', async () => {
  const { driver, alignmentId } = await buildRoadSite();
  await addLink(driver, 'IP1', 'T1');
  await driver.writeLevels(
    await addLevelRun(driver, 40, [
      ['CH120', 40.7],
      ['T1', 39.5],
    ]),
  );
  await driver.recalculate(alignmentId, (values) => (values.startChainage = '10'));
  await driver.editPoint('IP1', { e: 201 });
  expect(await driver.listPositions()).toMatchObject({ CH120: [110, 0, 41.2], T1: [301, 0, 39.5] });
  expect((await driver.getPoint('CH120')).levelOrigin).toBeNull();
});

test('the review of an unchanged peg count gives the largest movement', async () => {
  const { driver } = await buildRoadSite();
  // The road turns about its start, so the last peg moves from (200, 0) to (160, 120).
  const { resultChanges } = await driver.editPoint('IP1', { e: 160, n: 120 });
  expect(
    resultChanges.find(({ calculation }) => calculation.type === 'alignment-pegs').largestChange,
  ).toBeCloseTo(Math.hypot(40, 120), 6);
});

test('values that were not used make nothing stale', async () => {
  const { driver } = await buildShotSite();
  await addLink(driver, 'S1', 'T1');
  await driver.addCalculation('angle-traverse', findCalculator('angle-traverse').example.texts);
  const station = await driver.getPoint('CP1');
  await driver.writeChanges({
    points: { put: [{ ...station, code: 'NAIL' }] },
    project: { tolerances: { ...DEFAULT_TOLERANCES, heightPerRootKilometre: 0.01 } },
  });
  await driver.editPoint('S1', { z: 3 }, { isPostponed: true });
  expect(await driver.listStaleNames()).toEqual([]);
  await driver.writeChanges({
    project: { tolerances: { ...DEFAULT_TOLERANCES, angularSeconds: 1 } },
  });
  expect(await driver.listStaleNames()).toEqual(['angle-traverse']);
});

test('a new name reaches the results without a review', async () => {
  const { driver, areaId } = await buildShotSite();
  expect((await driver.editPoint('S1', { name: 'NE' })).hasConsequences).toBe(false);
  expect(JSON.stringify((await driver.getReport(areaId)).tables)).toContain('NE');
  expect(await driver.listStaleNames()).toEqual([]);
});

test('the dependents of an intersection that cannot be solved wait', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('A', 0, 0);
  await driver.addPoint('B', 30, 0);
  const [pointA, pointB] = [await driver.linkPoint('A'), await driver.linkPoint('B')];
  const id = await driver.addCalculation('intersection', {
    method: 'distance-distance',
    pointA,
    pointB,
    distanceA: '25',
    distanceB: '25',
  });
  await driver.storePoints(id, { nameText: 'X', omittedKeys: ['right'] });
  await driver.storePoints(
    await driver.addCalculation('inverse', { from: await driver.linkPoint('X'), to: pointB }),
    { nameText: 'MID' },
  );
  const { blocked, waitingCount } = await driver.editPoint('B', { e: 60 });
  expect([blocked.map(({ title }) => title), waitingCount]).toEqual([['intersection'], 1]);
  expect(await driver.listPositions()).toMatchObject({ X: [15, 20, null], MID: [22.5, 10, null] });
  expect(await driver.listStaleNames()).toEqual(['MID', 'X', 'intersection', 'inverse']);
  await driver.updateAll({ detachedIds: [id] });
  expect(await driver.listPositions()).toMatchObject({ X: [15, 20, null], MID: [37.5, 10, null] });
  expect(await driver.listStaleNames()).toEqual(['intersection']);
});

test.each([
  ['100', 0],
  ['99.9', 1],
])(
  'a cycle that returns %s m of 100 m moves nothing and blocks %d',
  async (distance, expectedCount) => {
    const driver = await buildChain(1);
    await addLink(driver, 'S1', 'S0', '270', distance);
    const { pointChanges, blocked } = await driver.planReview();
    expect([pointChanges, blocked.length]).toEqual([[], expectedCount]);
  },
);

// 200 m at 1:5000 allows 0.04 m.
test.each([
  [0.03, []],
  [0.05, ['traverse']],
])('a closing point moved by %d m names the failing results %j', async (n, expectedTitles) => {
  const driver = await buildChain(0);
  await driver.addPoint('B', 200, 0);
  const leg = { bearing: '90', distance: '100' };
  const [start, close] = [await driver.linkPoint('S0'), await driver.linkPoint('B')];
  await driver.storePoints(
    await driver.addCalculation('traverse', {
      start,
      legs: [leg, leg],
      closeOnStart: false,
      close,
    }),
  );
  expect((await driver.editPoint('B', { n })).failingTitles).toEqual(expectedTitles);
});
