import { readKnownArcs } from '@/application/calculations/readKnownArcs';
import { readStepDraft } from '@/application/calculations/readStepDraft';
import { NEXT_STEPS } from '@/calculators/nextSteps';

import { addLevelRun, buildRoadSite } from '../../support/correctionSites';
import { ProjectDriver } from '../../support/projectDriver';

async function addNextStep(driver, sourceId, targetType, points) {
  const { type, draft } = await driver.store.getCalculation(sourceId);
  const step = NEXT_STEPS[type].find((candidate) => candidate.type === targetType);
  const { values } = await readStepDraft(driver.store, sourceId, step, { type, draft, points });
  return driver.addCalculation(targetType, {}, values);
}

test('a cut sheet after a level run has the design of the pegs', async () => {
  const { driver } = await buildRoadSite({ rightOffset: '5', crossfall: '-2.5', depth: '0.3' });
  const runId = await addLevelRun(driver, 40, [['CH40-R', 39.698]]);
  await driver.writeLevels(runId);
  const id = await addNextStep(driver, runId, 'cut-sheet', [await driver.getPoint('CH40-R')]);
  // The design level is 40.4 - 5 × 0.025 - 0.3 = 39.975.
  expect(await driver.getAnswer(id, 'greatest_fill')).toBeCloseTo(0.277, 6);
});

describe('a 100 m square deed with one corner rounded to a radius of 20 m', () => {
  const expectedArea = 100 ** 2 - 20 ** 2 * (1 - Math.PI / 4);
  let driver;
  let deedId;

  beforeAll(async () => {
    driver = await ProjectDriver.create();
    const calls = [
      { bearing: '0', distance: '80' },
      { type: 'right', radius: '20', arc: String(10 * Math.PI) },
      { bearing: '90', distance: '80' },
      { bearing: '180', distance: '100' },
      { bearing: '270', distance: '100' },
    ];
    deedId = await driver.addCalculation('deed', {
      calls,
      placement: 'start',
      start: { e: '0', n: '0' },
    });
    await driver.storePoints(deedId);
  });

  test('gives Area its arc as the next step', async () => {
    const id = await addNextStep(driver, deedId, 'area', []);
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(expectedArea, 3);
  });

  test('offers its arc to an Area of the corners in reverse order', async () => {
    const names = Object.keys(await driver.listPositions()).reverse();
    const points = await Promise.all(
      names.map(async (name) => ({ point: await driver.linkPoint(name) })),
    );
    const id = await driver.addCalculation('area', { points });
    const { draft } = await readKnownArcs(
      driver.store,
      driver.projectId,
      (await driver.store.getCalculation(id)).draft,
    );
    await driver.recalculate(id, (values) => Object.assign(values, draft.values));
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(expectedArea, 3);
  });
});
