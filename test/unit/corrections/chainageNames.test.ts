import { readOpenedCalculation } from '@/application/calculations/calculationDerivation';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { planNetworkAdjustment } from '@/application/network/planNetworkAdjustment';
import { convertDraft } from '@/calculators/core/convertDraft';
import { completeJob } from '@/core/job';
import { buildReviewTables } from '@/features/updates/reviewTables';

import { addLevelRun, buildRoadSite } from '../../support/correctionSites';
import { runCommand } from '../../support/fieldBook';
import { pickPosition } from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

async function readConvertedCalculation(driver, id) {
  const { calculation, definition } = await readOpenedCalculation(driver.store, id);
  const format = { ...calculation.draft.format, lengthUnit: 'ft' };
  const { draft } = convertDraft(definition.fields, calculation.draft, format);
  return { calculation: { ...calculation, draft }, definition };
}

async function convertToFeet(driver, id) {
  await driver.saveResult(await readConvertedCalculation(driver, id));
  return driver.updateAll();
}

/** Stores a point 3 m right of each chainage of the road, so at (chainage, -3). */
async function buildPositionSite(chainages, storeChoice) {
  const { driver, alignmentId } = await buildRoadSite();
  const id = await driver.addCalculation(
    'chainage-offset',
    { positions: chainages.map((chainage) => ({ chainage: `${chainage}`, offset: '3' })) },
    { alignment: await driver.linkDataset(alignmentId) },
  );
  await driver.storePoints(id, storeChoice);
  return { driver, id };
}

function setChainages({ driver, id }, chainages) {
  return driver.recalculate(id, ({ positions }) =>
    chainages.forEach((chainage, index) => (positions.rows[index].cells.chainage = `${chainage}`)),
  );
}

/** The name and easting of each point that follows the calculation, in storage order. */
async function listFollowers({ driver, id }) {
  expect(await driver.listStaleNames()).toEqual([]);
  return (await driver.store.getPoints(driver.projectId)).all
    .filter(({ positionOrigin }) => positionOrigin?.calculationId === id)
    .map(({ name, e }) => `${name} ${Math.round(e)}`);
}

describe('converting pegs to feet', () => {
  // 40 m / 0.3048
  const NAME_IN_FEET = 'CH131.234';

  test('keeps each point, with a level that still follows its run', async () => {
    const { driver, pegsId } = await buildRoadSite({ leftOffset: '3' });
    const runId = await addLevelRun(driver, 40, [['CH40', 41]]);
    await driver.writeLevels(runId);
    const { id } = await driver.getPoint('CH40');
    const { pointChanges } = await convertToFeet(driver, pegsId);
    expect(await driver.getPoint(NAME_IN_FEET)).toMatchObject({ id, z: 41 });
    expect(pointChanges.filter(({ before, after }) => !before || !after)).toEqual([]);
    expect((await driver.getPoint(`${NAME_IN_FEET}-L`)).code).toBe('OS 9.843 L');
    expect(await driver.listStaleNames()).toEqual([]);

    await driver.recalculate(runId, (values) => (values.startLevel = '40.5'));
    await driver.updateAll();
    expect((await driver.getPoint(NAME_IN_FEET)).z).toBeCloseTo(41.5, 6);
  });

  test('keeps the level when the pegs are stored again', async () => {
    const { driver, pegsId } = await buildRoadSite();
    await driver.writeLevels(await addLevelRun(driver, 40, [['CH40', 41]]));
    const { id } = await driver.getPoint('CH40');
    await driver.saveResult(await readConvertedCalculation(driver, pegsId));
    await driver.storePoints(pegsId);
    expect(await driver.getPoint(NAME_IN_FEET)).toMatchObject({ id, z: 41 });
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('keeps the level of a run that is edited and not calculated', async () => {
    const { driver, pegsId } = await buildRoadSite();
    const runId = await addLevelRun(driver, 40, [['CH40', 41]]);
    await driver.writeLevels(runId);
    await driver.editDraft(runId, (values) => (values.startLevel = '40.5'));
    await convertToFeet(driver, pegsId);
    expect((await driver.getPoint(NAME_IN_FEET)).z).toBeCloseTo(41.5, 6);
  });

  test('keeps the level of a run that starts on another peg', async () => {
    const { driver, pegsId } = await buildRoadSite();
    const runId = await driver.addCalculation('level-book', {
      opening: 'point',
      closing: 'none',
      startPoint: await driver.linkPoint('CH80'),
      readings: [{ backsight: '2' }, { name: 'CH40', foresight: '1' }],
    });
    await driver.writeLevels(runId);
    await convertToFeet(driver, pegsId);
    expect((await driver.getPoint(NAME_IN_FEET)).z).toBeCloseTo(40.8 + 2 - 1, 4);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('keeps the level of a run whose benchmark peg turns out to be unchanged', async () => {
    const { driver, pegsId } = await buildRoadSite();
    await driver.editPoint('CH0', { z: 40 });
    const runId = await driver.addCalculation('level-book', {
      opening: 'point',
      closing: 'none',
      startPoint: await driver.linkPoint('CH0'),
      readings: [{ backsight: '2' }, { name: 'CH40', foresight: '1' }],
    });
    await driver.writeLevels(runId);
    const { calculation } = await readConvertedCalculation(driver, pegsId);
    await driver.writeChanges({ calculations: { put: [{ ...calculation, status: 'stale' }] } });
    await driver.updateAll();
    expect((await driver.getPoint(NAME_IN_FEET)).z).toBe(41);
  });

  test('renames a peg that kept its name through a change of prefix', async () => {
    const { driver, pegsId } = await buildRoadSite({ leftOffset: '3' });
    await driver.recalculate(pegsId, (values) =>
      Object.assign(values, { namePrefix: 'A-', leftOffset: '4' }),
    );
    await driver.updateAll();
    const { id } = await driver.getPoint('CH40-L');
    await convertToFeet(driver, pegsId);
    expect((await driver.getPoint(`A-${NAME_IN_FEET}-L`)).id).toBe(id);
  });

  test('leaves a booked level ready to be written to its peg', async () => {
    const { driver, pegsId } = await buildRoadSite();
    const runId = await addLevelRun(driver, 40, [['ch40', 41]]);
    await convertToFeet(driver, pegsId);
    await driver.writeLevels(runId);
    expect((await driver.getPoint(NAME_IN_FEET)).z).toBe(41);
  });

  test('keeps the design level of a reading', async () => {
    const { driver, pegsId } = await buildRoadSite();
    const runId = await addLevelRun(driver, 40, [['CH40', 41]]);
    const designPoints = await driver.linkPointSet(['CH40']);
    await driver.recalculate(runId, (values) =>
      Object.assign(values, { design: 'points', designPoints }),
    );
    await convertToFeet(driver, pegsId);
    const { tables } = await driver.getReport(runId);
    expect(tables.flatMap(({ rows }) => rows)).toContainEqual(
      expect.arrayContaining([NAME_IN_FEET, expect.closeTo(40.4, 4), expect.closeTo(0.6, 4)]),
    );
  });

  test('keeps a level that a network adjusted', async () => {
    const { driver, pegsId } = await buildRoadSite();
    for (const [name, backsight] of [
      ['BM1', '2'],
      ['BM2', '2.002'],
    ]) {
      const readings = [
        { name, backsight },
        { name: 'CH40', foresight: '1' },
      ];
      const texts = { startLevel: '40', closing: 'none', readings };
      await driver.writeLevels(await driver.addCalculation('level-book', texts));
    }
    await runCommand(driver, planNetworkAdjustment);
    expect((await driver.getPoint('CH40')).z).toBeCloseTo(41.001, 5);
    await convertToFeet(driver, pegsId);
    expect((await driver.getPoint(NAME_IN_FEET)).z).toBeCloseTo(41.001, 5);
    expect(await driver.listStaleNames()).toEqual([]);
  });
});

describe('correcting a chainage', () => {
  test('renames its point in a review that one undo reverses', async () => {
    const site = await buildPositionSite([25, 65]);
    await setChainages(site, [52]);
    const { pointChanges, inverse } = await site.driver.updateAll();
    expect(await listFollowers(site)).toEqual(['CH52-R3 52', 'CH65-R3 65']);
    const tables = completeJob(buildReviewTables(pointChanges));
    expect(tables.find(({ key }) => key === 'renamed').rows).toEqual([['CH25-R3', 'CH52-R3']]);
    await site.driver.writeChanges(inverse);
    expect((await site.driver.getPoint('CH25-R3')).e).toBeCloseTo(25, 6);
  });

  test.each([
    ['exchanges two names', [65, 25], {}, ['CH65-R3 65', 'CH25-R3 25']],
    ['suffixes a name that is taken', [65, 65], {}, ['CH65-R3_2 65', 'CH65-R3 65']],
    ['keeps a prefix', [52], { nameText: 'G-' }, ['G-CH52-R3 52', 'G-CH65-R3 65']],
  ])('%s, and follows a second correction', async (_, chainages, choice, expectedFollowers) => {
    const site = await buildPositionSite([25, 65], choice);
    const originalFollowers = await listFollowers(site);
    await setChainages(site, chainages);
    await site.driver.updateAll();
    expect(await listFollowers(site)).toEqual(expectedFollowers);
    await setChainages(site, [25, 65]);
    await site.driver.updateAll();
    expect(await listFollowers(site)).toEqual(originalFollowers);
  });

  test('renames a point that is stored again', async () => {
    const site = await buildPositionSite([25, 65]);
    await setChainages(site, [52]);
    const { consequentChanges } = await site.driver.storePoints(site.id);
    expect(await listFollowers(site)).toEqual(['CH52-R3 52', 'CH65-R3 65']);
    expect(consequentChanges.map(({ after }) => after.name)).toEqual(['CH52-R3']);
  });

  test('keeps a name that the user typed', async () => {
    const site = await buildPositionSite([25]);
    await site.driver.editPoint('CH25-R3', { name: 'GULLY' });
    await setChainages(site, [52]);
    await site.driver.updateAll();
    expect(await listFollowers(site)).toEqual(['GULLY 52']);
  });

  test('redirects the codes that join the point, also in Recently deleted', async () => {
    const site = await buildPositionSite([25]);
    const { driver } = site;
    for (const name of ['F1', 'F2']) await driver.addPoint(name, 0, 9, null, 'FENCE JPN CH25-R3');
    await driver.deletePoint('F2');
    await setChainages(site, [52]);
    await driver.updateAll();
    await driver.restoreRecords('F2');
    for (const name of ['F1', 'F2'])
      expect((await driver.getPoint(name)).code).toBe('FENCE JPN CH52-R3');
  });

  test('leaves the reading of the old position under its old name', async () => {
    const site = await buildPositionSite([25]);
    const runId = await addLevelRun(site.driver, 40, [['CH25-R3', 41]]);
    await site.driver.writeLevels(runId);
    await setChainages(site, [52]);
    await site.driver.updateAll();
    await site.driver.writeLevels(runId);
    expect((await site.driver.getPoint('CH52-R3')).levelOrigin).toBeNull();
  });

  test('leaves that reading also when the point is stored again', async () => {
    const site = await buildPositionSite([25]);
    const runId = await addLevelRun(site.driver, 40, [['CH25-R3', 41]]);
    await setChainages(site, [52]);
    await site.driver.storePoints(site.id);
    await site.driver.writeLevels(runId);
    expect((await site.driver.getPoint('CH52-R3')).levelOrigin).toBeNull();
  });

  test.each([
    ['', 'CH52-R3 52'],
    ['H1', 'H1 52'],
  ])('renames a point of a line whose row is then named "%s"', async (name, expectedFollower) => {
    const driver = await ProjectDriver.create();
    const id = await driver.addCalculation('line-arc', {
      start: { e: '0', n: '0' },
      end: { e: '100', n: '0' },
      positions: [{ chainage: '25', offset: '3' }],
    });
    const pick = await pickPosition(driver, 25, -3);
    await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, 'p', pick));
    await driver.recalculate(id, ({ positions }) =>
      Object.assign(positions.rows[0].cells, { chainage: '52', name }),
    );
    await driver.updateAll();
    expect(await listFollowers({ driver, id })).toEqual([expectedFollower]);
  });
});

test('two retyped rows of one name are adopted by one point each', async () => {
  const site = await buildPositionSite([25, 25]);
  await site.driver.recalculate(site.id, ({ positions }) =>
    positions.rows.forEach((row) => (row.rowId += 'x')),
  );
  await site.driver.updateAll();
  expect(await listFollowers(site)).toEqual(['CH25-R3 25', 'CH25-R3_2 25']);
});

test('numbered points are not renumbered when an earlier row is deleted', async () => {
  const driver = await ProjectDriver.create();
  const points = [0, 10, 20].map((e) => ({ point: { e: `${e}`, n: '0' } }));
  const id = await driver.addCalculation('offset-line', { offset: '2', namePrefix: 'CH', points });
  await driver.storePoints(id);
  await driver.recalculate(id, (values) => values.points.rows.shift());
  await driver.updateAll();
  expect(await listFollowers({ driver, id })).toEqual(['CH2 10', 'CH3 20']);
});
