import { readKnownArcs } from '@/application/calculations/readKnownArcs';
import { readStepDraft } from '@/application/calculations/readStepDraft';
import { createPickDraft, listLineCorners } from '@/application/geometry/createPickDraft';
import { createRow } from '@/calculators/core/draft';
import { NEXT_STEPS } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';

import { addLevelRun, buildRoadSite } from '../../support/correctionSites';
import { ProjectDriver } from '../../support/projectDriver';

async function saveDraft(driver, type, draft, id = `${type}-id`) {
  const definition = findCalculator(type);
  const { inputVersion } = definition;
  const { projectId } = driver;
  const calculation = {
    id,
    projectId,
    type,
    title: type,
    inputVersion,
    draft,
    createdAt: 1,
    updatedAt: 1,
  };
  await driver.saveResult({ calculation, definition });
  return id;
}

async function addNextStep(driver, sourceId, targetType, points) {
  const { type, draft } = await driver.store.getCalculation(sourceId);
  const step = NEXT_STEPS[type].find((candidate) => candidate.type === targetType);
  const stepDraft = await readStepDraft(driver.store, sourceId, step, { type, draft, points });
  return saveDraft(driver, targetType, stepDraft);
}

test('a cut sheet after a level run follows the design of the pegs', async () => {
  const { driver } = await buildRoadSite({ rightOffset: '5', crossfall: '-2.5', depth: '0.3' });
  const runId = await addLevelRun(driver, 40, [['CH40-R', 39.698]]);
  await driver.writeLevels(runId);
  const id = await addNextStep(driver, runId, 'cut-sheet', [await driver.getPoint('CH40-R')]);
  // The design level is 40.4 - 5 × 0.025 - 0.3 = 39.975.
  expect(await driver.getAnswer(id, 'greatest_fill')).toBeCloseTo(0.277, 6);

  const pegsId = (await driver.getPoint('CH40-R')).positionOrigin.calculationId;
  await driver.recalculate(id, (values) => (values.depth = '0.1'));
  await driver.recalculate(pegsId, (values) =>
    Object.assign(values, { crossfall: '-3', depth: '0.5' }),
  );
  await driver.updateAll();
  // The crossfall follows and the retyped depth stays: 40.4 - 5 × 0.03 - 0.1 = 40.15.
  expect(await driver.getAnswer(id, 'greatest_fill')).toBeCloseTo(0.452, 6);
});

describe('a 100 m square deed with one corner rounded to a radius of 20 m', () => {
  const expectedArea = 100 ** 2 - 20 ** 2 * (1 - Math.PI / 4);
  // On the same chord, a radius of 20√2 m subtends 60°.
  const flattenedArea = 9800 + 400 * (Math.PI / 3 - Math.sqrt(3) / 2);
  const flattenArc = ({ calls }) => (calls.rows[1].cells.radius = String(20 * Math.SQRT2));
  let driver;
  let deedId;

  beforeEach(async () => {
    driver = await ProjectDriver.create();
    const calls = [
      { bearing: '0', distance: '80' },
      {
        type: 'right',
        radius: '20',
        chord: String(20 * Math.SQRT2),
        chordBearing: '45',
        elements: 'all',
      },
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
    await saveDraft(driver, 'area', draft, id);
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(expectedArea, 3);

    await driver.editDraft(deedId, flattenArc);
    await driver.updateAll();
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(flattenedArea, 3);
  });

  test('corrects the Area when only the radius changes, also after a restart', async () => {
    const id = await addNextStep(driver, deedId, 'area', []);
    await driver.restartApp();
    await driver.recalculate(deedId);
    expect(await driver.listStaleNames()).toEqual([]);
    await driver.recalculate(deedId, flattenArc);
    expect(await driver.listStaleNames()).toEqual(['area']);
    await driver.updateAll();
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(flattenedArea, 3);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('leaves a side that was made straight in the Area', async () => {
    const id = await addNextStep(driver, deedId, 'area', []);
    await driver.recalculate(id, ({ points }) => (points.rows[1].cells.turn = 'straight'));
    await driver.recalculate(deedId, flattenArc);
    await driver.updateAll();
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(9800, 3);
  });

  test('gives the Area the corner of an added call', async () => {
    const id = await addNextStep(driver, deedId, 'area', []);
    await driver.recalculate(deedId, ({ calls: { rows } }) => {
      rows[3].cells.distance = rows[4].cells.distance = '90';
      const cells = { bearing: '225', distance: String(10 * Math.SQRT2) };
      rows.splice(4, 0, createRow(findCalculator('deed').fields.calls, cells));
    });
    await driver.updateAll();
    expect(await driver.getAnswer(id, 'area')).toBeCloseTo(expectedArea - 50, 3);
  });

  test('corrects an offset and an inverse picked on the map, whose corners are not stored', async () => {
    const { all } = await driver.store.getPoints(driver.projectId);
    await driver.deleteRecords({
      pointIds: all.flatMap(({ id, name }) => (name === 'C1' ? [] : id)),
    });
    const points = await driver.store.getPoints(driver.projectId);
    const { draft, result } = await driver.store.getCalculation(deedId);
    const figure = { id: deedId, calculationType: 'deed' };
    const line = { line: result.geometry.lines[0], name: 'Lot', figure, stations: [] };
    const path = listLineCorners(line, points, true);
    const texts = { offset: '5', ringSide: 'inside' };
    const id = await saveDraft(
      driver,
      'offset-line',
      createPickDraft(findCalculator('offset-line'), path, draft.format, points, texts),
    );
    const side = listLineCorners({ ...line, segmentIndex: 2 }, points, false);
    const inverseDraft = createPickDraft(findCalculator('inverse'), side, draft.format, points);
    const inverseId = await saveDraft(driver, 'inverse', inverseDraft);
    await driver.recalculate(deedId, ({ calls: { rows } }) => {
      rows[0].cells.distance = rows[2].cells.distance = '70';
      Object.assign(rows[1].cells, { radius: '30', chord: String(30 * Math.SQRT2) });
    });
    await driver.updateAll();
    expect(await driver.getAnswer(inverseId, 'distance')).toBeCloseTo(70, 3);
    const expectedLength = 2 * 90 + 2 * 65 + (25 * Math.PI) / 2;
    expect(await driver.getAnswer(id, 'offset_length')).toBeCloseTo(expectedLength, 3);
  });
});
