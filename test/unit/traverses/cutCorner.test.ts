import { createCalculation } from '@/application/calculations/createCalculation';
import { readStepDraft } from '@/application/calculations/readStepDraft';
import { createRow } from '@/calculators/core/draft';
import { NEXT_STEPS } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';

import { pickPosition, planDrawingImport, planLineCalculation } from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

const CUT_TEXTS = { cutRule: 'parallel', cutArea: '1000' };

/** The ends of the cut-off line as sorted "e n" texts, to the metre. */
async function listCutEnds(driver, id) {
  const { points } = await driver.getReport(id);
  return points.map(({ e, n }) => `${Math.round(e)} ${Math.round(n)}`).sort();
}

test.each([
  ['its point is renamed', [['3', '103']]],
  [
    'its name goes to another corner',
    [
      ['3', '103'],
      ['5', '3'],
    ],
  ],
])('a cut-off stays on its side when %s', async (_, renames) => {
  const driver = await ProjectDriver.create();
  const points = [];
  const corners = { 2: [0, 0], 3: [0, 100], 4: [100, 100], 5: [100, 0] };
  for (const [name, [e, n]] of Object.entries(corners)) {
    await driver.addPoint(name, e, n);
    points.push({ point: await driver.linkPoint(name) });
  }
  const id = await driver.addCalculation('area', { points, ...CUT_TEXTS, cutCorner: '3' });
  for (const [oldName, name] of renames)
    await driver.editPoint(oldName, { name }, { isPostponed: true });
  await driver.updateAll();
  expect(await listCutEnds(driver, id)).toEqual(['0 90', '100 90']);
  expect(await driver.listStaleNames()).toEqual([]);
});

test.each(['3', 'C3'])(
  'a cut-off from corner %s stays on its side when the deed gains a call',
  async (cutCorner) => {
    const driver = await ProjectDriver.create();
    const { store, projectId } = driver;
    const deedId = await driver.addCalculation('deed', {
      calls: ['0', '90', '180', '270'].map((bearing) => ({ bearing, distance: '100' })),
      placement: 'start',
      start: { e: '0', n: '0' },
    });
    await driver.storePoints(deedId);
    const source = { ...(await store.getCalculation(deedId)), points: [] };
    const draft = await readStepDraft(store, deedId, NEXT_STEPS.deed[0], source);
    Object.assign(draft.values, CUT_TEXTS, { cutCorner });
    const definition = findCalculator('area');
    const calculation = createCalculation(definition, { projectId, title: 'Lot', draft });
    await driver.saveResult({ calculation, definition });
    expect(await listCutEnds(driver, calculation.id)).toEqual(['90 0', '90 100']);

    await driver.recalculate(deedId, ({ calls: { rows } }) => {
      rows[0].cells.distance = '60';
      rows.unshift(
        createRow(findCalculator('deed').fields.calls, { bearing: '0', distance: '40' }),
      );
    });
    await driver.updateAll();
    expect(await listCutEnds(driver, calculation.id)).toEqual(['90 0', '90 100']);
    expect(await driver.listStaleNames()).toEqual([]);
  },
);

describe('a cut-off on the east side of a drawn square', () => {
  let driver, id;
  const importLot = async (...corners) => {
    const vertices = corners.map((corner) => `10 ${corner.replace(' ', ' 20 ')}`).join(' ');
    return driver.saveCorrection(
      await planDrawingImport(driver, [`LWPOLYLINE 8 LOT 70 1 ${vertices}`]),
    );
  };

  beforeEach(async () => {
    driver = await ProjectDriver.create();
    await importLot('0 0', '0 100', '100 100', '100 0');
    const { line } = await pickPosition(driver, 0, 30);
    const texts = { ...CUT_TEXTS, cutCorner: '3' };
    const { value } = await planLineCalculation(driver, line, 'area', texts);
    await driver.writeChanges(value);
    id = value.calculations.put[0].id;
  });

  test('stays there when the drawing gains a vertex', async () => {
    await importLot('0 0', '0 40', '0 100', '100 100', '100 0');
    expect(await listCutEnds(driver, id)).toEqual(['90 0', '90 100']);
    expect(await driver.listStaleNames()).toEqual([]);
  });

  test('is not updated when the drawing loses its corner', async () => {
    const { blocked } = await importLot('0 0', '0 100', '100 0');
    expect(blocked).toMatchObject([{ id }]);
  });
});
