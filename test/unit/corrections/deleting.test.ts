import { buildRoadSite, buildShotSite } from '../../support/correctionSites';
import { ProjectDriver } from '../../support/projectDriver';
import { buildNote } from '../../support/records';

/** A 20 m square base at level 0 and an apex 6 m above its centre: 800 m³. */
async function buildPyramid(createPointSet) {
  const driver = await ProjectDriver.create();
  for (const [name, e, n, z] of [
    ['A', 0, 0, 0],
    ['TOP', 10, 10, 6],
    ['B', 20, 0, 0],
    ['C', 20, 20, 0],
    ['D', 0, 20, 0],
  ]) {
    await driver.addPoint(name, e, n, z, 'GND');
  }
  const id = await driver.addCalculation(
    'surface-volume',
    { base: 'level', baseLevel: '0' },
    { points: await createPointSet(driver) },
  );
  return { driver, getVolume: async () => (await driver.getReport(id)).headline[0].value };
}

test('two deleted notes are both restored after a restart', async () => {
  const driver = await ProjectDriver.create();
  const notes = ['First', 'Second'].map((title) => buildNote(driver.projectId, { title }));
  await driver.writeChanges({ notes: { put: notes } });
  for (const { id } of notes) await driver.deleteRecords({ noteIds: [id] });
  await driver.restartApp();
  for (const { title } of notes) await driver.restoreRecords(title);
  expect(await driver.store.listNotes(driver.projectId)).toEqual(expect.arrayContaining(notes));
  expect(await driver.store.listDeletions(driver.projectId)).toEqual([]);
});

test.each([
  ['chosen', (driver) => driver.linkPointSet(['A', 'TOP', 'B', 'C', 'D'])],
  ['queried', () => ({ type: 'pointSet', points: [], query: { codes: ['gnd'] } })],
])(
  'a deleted apex leaves the %s points of a volume, and returns to its index',
  async (_, createPointSet) => {
    const { driver, getVolume } = await buildPyramid(createPointSet);
    expect(await getVolume()).toBeCloseTo(800, 6);
    await driver.deletePoint('TOP');
    expect(await getVolume()).toBeCloseTo(0, 6);
    await driver.restartApp();
    await driver.restoreRecords('TOP');
    expect(await getVolume()).toBeCloseTo(800, 6);
    expect(Object.keys(await driver.listPositions())).toEqual(['A', 'TOP', 'B', 'C', 'D']);
  },
);

test('a new or recoded shot joins a query, and another does not', async () => {
  const { driver, getVolume } = await buildPyramid(() => ({
    type: 'pointSet',
    points: [],
    query: { codes: ['GND'] },
  }));
  await driver.editPoint('TOP', { code: 'TREE' });
  expect((await driver.addPoint('POLE', 5, 5, 30, 'POLE')).hasConsequences).toBe(false);
  await driver.addPoint('TOP2', 10, 10, 3, 'GND soft');
  expect(await getVolume()).toBeCloseTo(400, 6);
});

test('a new point does not take over the links of a deleted one with its name', async () => {
  const { driver, areaId } = await buildShotSite();
  expect((await driver.deletePoint('S3')).userTitles).toEqual(['area']);
  await driver.addPoint('S3', 900, 900);
  expect((await driver.updateAll()).blocked.map(({ title }) => title)).toEqual(['area']);
  await driver.restoreRecords('S3');
  expect(await driver.listPositions()).toMatchObject({
    S3: [900, 900, null],
    S3_2: [1000, 980, 50],
  });
  expect(await driver.listStaleNames()).toEqual([]);
  expect(await driver.getAnswer(areaId, 'area')).toBeCloseTo(1000, 6);
});

test('a restored calculation moves its points again', async () => {
  const { driver, radiationId } = await buildShotSite();
  expect(await driver.deleteRecords({ calculationIds: [radiationId] })).toMatchObject({
    userTitles: ['area'],
    followerNames: ['S1', 'S2', 'S3'],
  });
  await driver.editPoint('CP1', { e: 1005 });
  expect(await driver.listPositions()).toMatchObject({ S1: [1000, 1030, 50] });
  await driver.restoreRecords('radiation');
  expect(await driver.listPositions()).toMatchObject({ S1: [1005, 1030, 50] });
});

test('pegs are stale while their alignment is deleted', async () => {
  const { driver, alignmentId } = await buildRoadSite();
  expect((await driver.deleteRecords({ calculationIds: [alignmentId] })).userTitles).toEqual([
    'alignment-pegs',
  ]);
  expect(await driver.listStaleNames()).toContain('CH40');
  await driver.restartApp();
  await driver.restoreRecords('alignment');
  expect(await driver.listStaleNames()).toEqual([]);
});
