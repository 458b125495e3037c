import { readStepDraft } from '@/application/calculations/readStepDraft';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { planNetworkAdjustment } from '@/application/network/planNetworkAdjustment';
import { planNetworkSettings } from '@/application/network/planNetworkSettings';
import { createSketch, planPhotoSave } from '@/application/photos/photoCommands';
import { createTargetReader } from '@/application/stakeout/createTargetReader';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { createLinkedDataset } from '@/calculators/core/draft';
import { NEXT_STEPS } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';
import { createCopyId } from '@/model/id';

import { addLevelRun, addLink, buildShotSite } from '../../support/correctionSites';
import { addSetups, createControlSite, runCommand } from '../../support/fieldBook';
import { observeSite } from '../../support/fieldProject';
import { addLineCalculation, buildCodedSite, listCodedLines } from '../../support/linkedLines';
import { pickPosition, planDrawingImport } from '../../support/mapCommands';
import { forkProject, mergeProject } from '../../support/merge';
import { buildNetworkSetups, CONTROL_MARKS, TRUE_MARKS } from '../../support/networkJob';
import { ProjectDriver } from '../../support/projectDriver';

const createPile = (e) => `CIRCLE 8 PILES 10 ${e} 20 50 40 0.3`;
const createSlab = (minE, maxE) =>
  `LWPOLYLINE 8 SLAB 70 1 10 ${minE} 20 0 10 ${maxE} 20 0 10 ${maxE} 20 30 10 ${minE} 20 30`;
const PLAN = [createSlab(0, 40), createPile(0), createPile(10)];
const REVISED_PLAN = [createPile(10), createSlab(-1, 44), createPile(0.5)];

async function importDrawing(driver, entities) {
  await driver.saveCorrection(await planDrawingImport(driver, entities));
  return driver;
}

async function storeSnap(driver, name, e, n) {
  const pick = { ...(await pickPosition(driver, e, n)), name };
  await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, name, pick));
}

async function findCalculationId({ store, projectId }, type) {
  return (await store.listCalculations(projectId)).find((summary) => summary.type === type).id;
}

async function getArea(driver) {
  return driver.getAnswer(await findCalculationId(driver, 'area'), 'area');
}

async function mergeIntoNewProject(source) {
  const target = await ProjectDriver.create();
  await mergeProject(target, source);
  return target;
}

describe.each([
  ['a restored copy', (source) => forkProject(source, true)],
  ['a merged project', mergeIntoNewProject],
])('in %s', (_, transferProject) => {
  test('a snap and an area follow a revision of their layer', async () => {
    const source = await importDrawing(await ProjectDriver.create(), PLAN);
    await storeSnap(source, 'P1', 0, 50);
    await addLineCalculation(source, [10, 0], 'area');
    const target = await importDrawing(await transferProject(source), REVISED_PLAN);
    expect((await target.getPoint('P1')).e).toBeCloseTo(0.5, 6);
    expect([await getArea(target), await getArea(source)]).toEqual([45 * 30, 40 * 30]);
  });

  test('a staked peg keeps its corner and its photo', async () => {
    const source = await importDrawing(await ProjectDriver.create(), PLAN);
    const [{ id: datasetId }] = await source.store.listDatasets(source.projectId);
    await runCommand(source, planStakedPeg, {
      design: { kind: 'vertex', datasetId, lineIndex: 0, vertexIndex: 1 },
      measurement: { kind: 'gnss', observation: observeSite(0, 0) },
    });
    const [{ pointId }] = await source.store.listRecords(source.projectId, 'stakedPegs');
    await source.writeChanges(planPhotoSave(createSketch({ pointId, noteId: null })));
    const target = await transferProject(source);
    const { store, projectId } = target;
    const [name] = Object.keys(await target.listPositions());
    await target.deletePoint(name);
    await importDrawing(target, REVISED_PLAN);
    await target.restoreRecords(name);
    const [peg] = await store.listRecords(projectId, 'stakedPegs');
    expect((await createTargetReader(store)(peg.design)).design.point).toMatchObject({
      e: 44,
      n: 0,
    });
    expect(await store.listRecords(projectId, 'photos')).toMatchObject([
      { pointId: (await target.getPoint(name)).id },
    ]);
  });

  test('an area follows the deed whose boundary it copied', async () => {
    const source = await ProjectDriver.create();
    const calls = ['0', '90', '180', '270'].map((bearing) => ({ bearing, distance: '100' }));
    const deedId = await source.addCalculation('deed', {
      calls,
      placement: 'start',
      start: { e: '0', n: '0' },
    });
    const deed = await source.store.getCalculation(deedId);
    const step = NEXT_STEPS.deed.find(({ type }) => type === 'area');
    const draft = await readStepDraft(source.store, deedId, step, { ...deed, points: [] });
    const definition = findCalculator('area');
    const { type, inputVersion } = definition;
    await source.saveResult({
      calculation: { ...deed, id: 'lot', type, inputVersion, draft },
      definition,
    });
    const target = await transferProject(source);
    await target.recalculate(await findCalculationId(target, 'deed'), ({ calls: { rows } }) => {
      for (const index of [1, 3]) rows[index].cells.distance = '120';
    });
    await target.updateAll();
    expect(await getArea(target)).toBeCloseTo(12000, 3);
  });

  test('an adjustment keeps its held control, and follows a correction', async () => {
    const { B: _computedMark, ...marks } = CONTROL_MARKS;
    const source = await createControlSite(marks);
    const projectPoints = await source.linkPointSet(['A']);
    const id = await source.addCalculation(
      'transformation',
      { shiftE: '-60', shiftN: '130' },
      { projectPoints },
    );
    await source.storePoints(id, { nameText: 'B' });
    await addSetups(source, buildNetworkSetups());
    await runCommand(source, planNetworkSettings, { datum: 'weighted', adjustsHeights: false });
    await runCommand(source, planNetworkAdjustment);
    const target = await transferProject(source);
    const [{ feedbackPointIds }] = await target.store.listRecords(
      target.projectId,
      'acceptedNetworks',
    );
    expect(feedbackPointIds).toContain((await target.getPoint('A')).id);
    for (const [name, [e]] of Object.entries(marks)) await target.editPoint(name, { e: e + 0.02 });
    expect((await target.getPoint('S1')).e).toBeCloseTo(TRUE_MARKS.S1[0] + 0.02, 4);
  });

  test('the marks of a building follow a revision of its drawing', async () => {
    const source = await importDrawing(await ProjectDriver.create(), PLAN);
    const [drawing] = await source.store.listDatasets(source.projectId);
    const texts = {
      shape: 'drawing',
      cornerLayer: 'SLAB',
      naming: 'number',
      placement: 'setbacks',
      frontStart: { e: '100', n: '200' },
      frontEnd: { e: '180', n: '200' },
      frontSetback: '6',
      sideStart: { e: '100', n: '200' },
      sideEnd: { e: '100', n: '280' },
      sideSetback: '2',
      wallStart: '0m; 0m',
      wallEnd: '40m; 0m',
      sideMark: '0m; 30m',
    };
    await source.addCalculation('building', texts, { drawing: createLinkedDataset(drawing) });
    const target = await importDrawing(await transferProject(source), REVISED_PLAN);
    const { points } = await target.getReport(await findCalculationId(target, 'building'));
    expect(points.map(({ e }) => Math.round(e)).sort()).toEqual([102, 102, 147, 147]);
  });
});

test.each(['incoming', 'local'])(
  'snaps keep their lines when they revised a layer that I deleted (choice: %s)',
  async (choice) => {
    const first = await importDrawing(await ProjectDriver.create(), PLAN);
    const second = await importDrawing(await forkProject(first), REVISED_PLAN);
    await storeSnap(first, 'A', 10, 50);
    await storeSnap(second, 'B', 0.5, 50);
    const [{ id }] = await first.store.listDatasets(first.projectId);
    await first.deleteRecords({ datasetIds: [id] });
    await mergeProject(first, second, { getChoice: () => choice });
    if (choice === 'local') await first.restoreRecords('plan');
    expect((await first.getPoint('A'))?.e).toBe(10);
    expect((await first.getPoint('B'))?.e).toBeLessThan(1);
  },
);

test('their work on a layer that they deleted does not take other lines of my revision', async () => {
  const first = await importDrawing(await ProjectDriver.create(), PLAN);
  const second = await forkProject(first);
  await importDrawing(first, REVISED_PLAN);
  await storeSnap(second, 'B', 10, 50);
  await addLineCalculation(second, [10, 0], 'area');
  const [{ id }] = await second.store.listDatasets(second.projectId);
  await second.deleteRecords({ datasetIds: [id] });
  await mergeProject(first, second, { getChoice: () => 'local' });
  expect((await first.getPoint('B')).e).toBe(10);
  expect(await first.listStaleNames()).toEqual(['area [B]']);
  expect((await mergeProject(first, second)).changes).toEqual({});
});

test('their area of a line that my revision removed is stale', async () => {
  const first = await importDrawing(await ProjectDriver.create(), PLAN);
  const second = await forkProject(first);
  await importDrawing(first, [createPile(0)]);
  await addLineCalculation(second, [10, 0], 'area');
  await mergeProject(first, second);
  expect(await first.listStaleNames()).toEqual(['area [B]']);
});

describe('coded lines', () => {
  test('a point that a merge brings back returns to its line', async () => {
    const first = await buildCodedSite({
      SW: [0, 0, 'BLD'],
      NW: [0, 10, 'BLD'],
      NE: [10, 10, 'BLD'],
      SE: [10, 0, 'BLD CLS'],
    });
    await addLineCalculation(first, [0, 3], 'area');
    const second = await forkProject(first);
    await first.deletePoint('NE');
    await mergeProject(first, second, { getChoice: () => 'incoming' });
    expect(await getArea(first)).toBeCloseTo(100, 6);
    expect(await listCodedLines(first)).toEqual([['0 0', '0 10', '10 10', '10 0']]);
  });

  test('my join code follows a point that they renamed', async () => {
    const first = await buildCodedSite({ G1: [0, 10, null], F1: [0, 0, 'FENCE'] });
    const second = await forkProject(first);
    await first.addPoint('F2', 10, 0, null, 'FENCE JPNG1');
    const expectedLines = await listCodedLines(first);
    await second.editPoint('G1', { name: 'G2' });
    await second.addPoint('G1', 90, 90);
    await mergeProject(first, second);
    expect(await listCodedLines(first)).toEqual(expectedLines);
    expect((await mergeProject(first, second)).changes).toEqual({});
  });

  test('the second version of a point does not extend their line', async () => {
    const first = await buildCodedSite({ K1: [0, 0, 'KERB'], K2: [10, 0, 'KERB END'] });
    const second = await forkProject(first);
    await second.addPoint('B1', 0, 50, null, 'KERB');
    await second.addPoint('B2', 10, 50, null, 'KERB');
    await mergeProject(first, second);
    await first.editPoint('K1', { n: 1 });
    await second.editPoint('K1', { n: 2 });
    await mergeProject(first, second, { getChoice: () => 'both' });
    await second.addPoint('B3', 20, 50, null, 'KERB');
    await mergeProject(first, second);
    expect(await listCodedLines(first)).toEqual([
      ['0 1', '10 0'],
      ['0 50', '10 50', '20 50'],
    ]);
  });
});

describe('keeping both versions of a computed point', () => {
  test('leaves their work on the computed one when I have retyped mine', async () => {
    const { driver: first } = await buildShotSite();
    const second = await forkProject(first);
    await first.editPoint('S2', { n: 1000.05 });
    await second.editPoint('S2', { code: 'NAIL' });
    await addLink(second, 'S2', 'T1');
    await mergeProject(first, second, { getChoice: () => 'both' });
    expect((await first.getPoint('T1')).n).toBeCloseTo(1000, 6);
    await first.editPoint('CP1', { e: 1005 });
    expect(await first.listPositions()).toMatchObject({
      S2: [1040, 1000.05, 50],
      S2_2: [1045, 1000, 50],
      T1: [1145, 1000, null],
    });
  });

  test('leaves their work on their level, and both versions follow a correction', async () => {
    const { driver: first } = await buildShotSite();
    const second = await forkProject(first);
    await first.writeLevels(await addLevelRun(first, 50, [['S2', 50.1]]));
    const runId = await addLevelRun(second, 50, [['S2', 50.3]]);
    await second.writeLevels(runId);
    await second.storePoints(
      await second.addCalculation('radiation', {
        station: await second.linkPoint('S2'),
        orientation: 'none',
        hasHeights: true,
        instrumentHeight: '1.5',
        shots: [{ name: 'T1', bearing: '90', distance: '10', zenith: '90', targetHeight: '1.5' }],
      }),
    );
    await mergeProject(first, second, { getChoice: () => 'both' });
    expect(await first.listPositions()).toMatchObject({ T1: [1050, 1000, 50.3] });
    await first.editPoint('CP1', { e: 1005 });
    await first.recalculate(
      createCopyId(runId, first.projectId),
      (values) => (values.startLevel = '51'),
    );
    await first.updateAll();
    expect(await first.listPositions()).toMatchObject({
      S2: [1045, 1000, 50.1],
      S2_2: [1045, 1000, 51.3],
      T1: [1055, 1000, 51.3],
    });
  });
});
