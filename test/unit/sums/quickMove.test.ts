import { ensureQuickProject } from '@/application/quick/ensureQuickProject';
import { planQuickMove } from '@/application/quick/planQuickMove';
import { CALCULATORS, findCalculator } from '@/calculators/registry';
import { DEFAULT_TOLERANCES, QUICK_PROJECT_ID } from '@/model/project';

import { ProjectDriver } from '../../support/projectDriver';

async function openProjects(projectValues) {
  const site = await ProjectDriver.create(projectValues);
  await ensureQuickProject(site.store);
  const quick = new ProjectDriver(site.database, site.store, QUICK_PROJECT_ID);
  const moveCalculation = async (id) => {
    const { copyId, addition, removal } = await planQuickMove(site.store, id, site.projectId);
    await site.writeChanges(addition);
    await quick.writeChanges(removal);
    return copyId;
  };
  return { site, quick, moveCalculation };
}

test('every calculator computes with no project and keeps its answer in one', async () => {
  const { site, quick, moveCalculation } = await openProjects();
  for (const { type, example } of CALCULATORS) {
    const id = await quick.addCalculation(type, example.texts);
    const { headline } = await quick.getReport(id);
    expect((await site.getReport(await moveCalculation(id))).headline).toEqual(headline);
  }
  expect(await site.listStaleNames()).toEqual([]);
  expect(await site.store.listCalculations(QUICK_PROJECT_ID)).toEqual([]);
  expect(await site.store.listDatasets(QUICK_PROJECT_ID)).toEqual([]);
});

test("a moved traverse takes the project's tolerance and a free title", async () => {
  const tolerances = { ...DEFAULT_TOLERANCES, closureDenominator: 1e7 };
  const { site, quick, moveCalculation } = await openProjects({ tolerances });
  const { texts } = findCalculator('traverse').example;
  await site.addCalculation('traverse', texts, {}, 'Traverse 1');
  const copyId = await moveCalculation(
    await quick.addCalculation('traverse', texts, {}, 'Traverse 1'),
  );
  const { title, result } = await site.store.getCalculation(copyId);
  expect([title, result.report.checks[0].isPassed]).toEqual(['Traverse 2', false]);
});

test('a road moves with its pegs, which then read the moved road', async () => {
  const { site, quick, moveCalculation } = await openProjects();
  const roadId = await quick.addCalculation('alignment', findCalculator('alignment').example.texts);
  await quick.addCalculation(
    'alignment-pegs',
    { interval: '20' },
    { alignment: await quick.linkDataset(roadId) },
  );
  const copyId = await moveCalculation(roadId);
  const summaries = await site.store.listCalculations(site.projectId);
  const pegs = await site.store.getCalculation(summaries.find(({ id }) => id !== copyId).id);
  expect(pegs.status).toBe('computed');
  expect(pegs.draft.values.alignment).toEqual(await site.linkDataset(copyId));
  expect(await site.listStaleNames()).toEqual([]);
});
