import { planUnitChange } from '@/application/codes/planUnitChange';
import { canFollowSource, planPickStorage } from '@/application/geometry/planPickStorage';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { createTargetReader } from '@/application/stakeout/createTargetReader';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { createLinkedDataset, createRow } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { findFixedTarget } from '@/domain/stakeout/design';

import { runCommand } from '../../support/fieldBook';
import { observeSite } from '../../support/fieldProject';
import { pickPosition, planDrawingImport, planLineCalculation } from '../../support/mapCommands';
import { forkProject, mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';

/** `text` is "e n, e n, …". */
const parseCorners = (text) => text.split(', ').map((corner) => corner.split(' '));
const createCornerRows = (text) => parseCorners(text).map(([e, n]) => ({ point: { e, n } }));
const createLegs = (text) =>
  parseCorners(text).map(([bearing, distance]) => ({ bearing, distance }));
const createTableRow = (type, key, texts) => createRow(findCalculator(type).fields[key], texts);
const createSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'N' } });
const ORIGIN = { name: 'START', e: '0', n: '0' };

async function importLine(driver, isClosed, text) {
  const groups = parseCorners(text).map(([e, n]) => `10 ${e} 20 ${n}`);
  const entity = `LWPOLYLINE 8 WALL 70 ${Number(isClosed)} ${groups.join(' ')}`;
  await driver.saveCorrection(await planDrawingImport(driver, [entity]));
}

async function addLineCalculation(driver, position, type, texts) {
  const { line } = await pickPosition(driver, ...position);
  const { value } = await planLineCalculation(driver, line, type, texts, 'dependent');
  await driver.writeChanges(value);
  return value.calculations.put[0].id;
}

async function storeSnap(driver, name, position, expectedSnap) {
  const pick = { ...(await pickPosition(driver, ...position)), name };
  expect(pick.snap).toBe(expectedSnap);
  expect(canFollowSource(pick, await driver.store.getPoints(driver.projectId))).toBe(true);
  await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, name, pick));
}

async function correctCalculation(driver, id, editValues) {
  await driver.recalculate(id, editValues);
  await driver.updateAll();
}

/** A merge gives a calculation a new id, and can add the crew to its title. */
async function findMergedId({ store, projectId }, titlePrefix) {
  const summaries = await store.listCalculations(projectId);
  return summaries.find(({ title }) => title.startsWith(titlePrefix)).id;
}

function formatPositions(points) {
  const roundValue = (value) => Math.round(value * 1000) / 1000 + 0;
  return points.map(({ e, n }) => `${roundValue(e)} ${roundValue(n)}`).join(', ');
}

async function expectOutputs(driver, id, expectedText) {
  expect(await driver.listStaleNames()).toEqual([]);
  expect(formatPositions((await driver.getReport(id)).points)).toBe(expectedText);
}

async function expectPoint(driver, name, expectedText) {
  expect(await driver.listStaleNames()).toEqual([]);
  expect(formatPositions([await driver.getPoint(name)])).toBe(expectedText);
}

/** Stakes a peg 1 m right of a side of the first dataset. Resolves to a reader of its design position. */
async function stakeSide({ store, projectId }, segmentIndex, chainage) {
  const [{ id: datasetId }] = await store.listDatasets(projectId);
  const design = {
    kind: 'line',
    line: { kind: 'linework', datasetId, lineIndex: 0, segmentIndex },
    station: { chainage, distance: chainage },
    offset: 1,
    crossfall: 0,
    edgeOffset: null,
    depth: 0,
    groundFactor: 1,
  };
  const measurement = { kind: 'gnss', observation: observeSite(0, 0) };
  await store.write(projectId, await planStakedPeg(store, projectId, { design, measurement }));
  return async () => {
    const [peg] = await store.listRecords(projectId, 'stakedPegs');
    const grid = await loadProjectGrid({ system: { kind: 'local' } });
    const target = await createTargetReader(store, null, grid)(peg.design);
    return formatPositions([findFixedTarget(target.design)]);
  };
}

let driver;
beforeEach(async () => {
  driver = await ProjectDriver.create();
});

describe('the offset of an offset line', () => {
  async function addOffsets(e = 0, n = 0) {
    const points = createCornerRows(`${e} ${n}, ${e} ${n + 40}`);
    const sourceId = await driver.addCalculation('offset-line', { offset: '5', points });
    const id = await addLineCalculation(driver, [e + 5, n + 10], 'offset-line', { offset: '3' });
    return { sourceId, id };
  }

  test('follows two postponed corrections, and a new corner', async () => {
    const { sourceId, id } = await addOffsets();
    for (const offset of ['6', '7'])
      await driver.recalculate(sourceId, (values) => (values.offset = offset));
    await driver.restartApp();
    await driver.updateAll();
    await expectOutputs(driver, id, '10 0, 10 40');
    await correctCalculation(driver, sourceId, ({ points }) =>
      points.rows.push(createTableRow('offset-line', 'points', createCornerRows('50 40')[0])),
    );
    await expectOutputs(driver, id, '10 0, 10 30, 50 30');
  });

  test('follows after either is deleted and restored, and in another project', async () => {
    const { sourceId, id } = await addOffsets();
    await driver.deleteRecords({ calculationIds: [sourceId] });
    await driver.restoreRecords('offset-line');
    await driver.deleteRecords({ calculationIds: [id] });
    await correctCalculation(driver, sourceId, (values) => (values.offset = '6'));
    await driver.restoreRecords('dependent');
    await expectOutputs(driver, id, '9 0, 9 40');

    const target = await ProjectDriver.create();
    await mergeProject(target, driver);
    await correctCalculation(
      target,
      await findMergedId(target, 'offset-line'),
      (values) => (values.offset = '1'),
    );
    await expectOutputs(target, await findMergedId(target, 'dependent'), '4 0, 4 40');
  });

  test.each([true, false])(
    'follows a correction that a merge brings (sent: %s)',
    async (isSent) => {
      const points = createCornerRows('0 0, 0 40');
      const sourceId = await driver.addCalculation('offset-line', { offset: '5', points });
      const fork = await forkProject(driver);
      const [author, corrector] = isSent ? [driver, fork] : [fork, driver];
      await addLineCalculation(author, [5, 10], 'offset-line', { offset: '3' });
      await correctCalculation(corrector, sourceId, (values) => (values.offset = '6'));
      await mergeProject(driver, fork);
      await expectOutputs(driver, await findMergedId(driver, 'dependent'), '9 0, 9 40');
    },
  );

  test('follows after its numbers are reinterpreted as feet', async () => {
    const { sourceId, id } = await addOffsets();
    await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
    await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
    await expectOutputs(driver, id, '2.438 0, 2.438 12.192');
    await correctCalculation(driver, sourceId, (values) => (values.offset = '7'));
    await expectOutputs(driver, id, '3.048 0, 3.048 12.192');
  });

  test('follows after a conversion to the next UTM zone', async () => {
    driver = await ProjectDriver.create({ georeference: { system: createSystem(31) } });
    const { sourceId, id } = await addOffsets(600_000, 5_500_000);
    const edit = { kind: 'system', system: createSystem(32) };
    await runCommand(driver, planGeoreferenceChange, { edit, shouldConvert: true });
    await correctCalculation(driver, sourceId, (values) => (values.offset = '20'));
    const [from, to] = await Promise.all(
      [sourceId, id].map(async (resultId) => (await driver.getReport(resultId)).points[0]),
    );
    expect(Math.hypot(to.e - from.e, to.n - from.n)).toBeCloseTo(3, 2);
  });

  test.each([false, true])(
    'follows a grid-basis source that a conversion recomputes first (deleted: %s)',
    async (isDeleted) => {
      driver = await ProjectDriver.create({ georeference: { system: createSystem(31) } });
      const { sourceId, id } = await addOffsets(600_000, 5_500_000);
      const source = await driver.store.getCalculation(sourceId);
      const draft = { ...source.draft, distanceBasis: 'grid' };
      await driver.writeChanges({ calculations: { put: [{ ...source, draft }] } });
      await correctCalculation(driver, sourceId, (values) => (values.offset = '10'));
      await driver.recalculate(sourceId);
      if (isDeleted) await driver.deleteRecords({ calculationIds: [id] });
      const edit = { kind: 'system', system: createSystem(32) };
      await runCommand(driver, planGeoreferenceChange, { edit, shouldConvert: true });
      if (isDeleted) await driver.restoreRecords('dependent');
      await correctCalculation(driver, sourceId, (values) => (values.offset = '25'));
      const [from, to] = await Promise.all(
        [sourceId, id].map(async (resultId) => (await driver.getReport(resultId)).points[0]),
      );
      expect(Math.hypot(to.e - from.e, to.n - from.n)).toBeCloseTo(3, 2);
      expect(await driver.listStaleNames()).toEqual([]);
    },
  );
});

describe('a building outline', () => {
  const walls = ['12', '8', '12', '8'].map((length) => ({ length, turn: 'right' }));
  const lengthenWalls = ({ walls: { rows } }) =>
    (rows[0].cells.length = rows[2].cells.length = '16');

  test('is followed by its area and its offset', async () => {
    const buildingId = await driver.addCalculation('building', { walls });
    const offsetId = await addLineCalculation(driver, [0, 3], 'offset-line', { offset: '2' });
    const areaId = await addLineCalculation(driver, [0, 3], 'area');
    await correctCalculation(driver, buildingId, lengthenWalls);
    expect(await driver.getAnswer(areaId, 'area')).toBeCloseTo(16 * 8, 3);
    await expectOutputs(driver, offsetId, '-2 -2, -2 18, 10 18, 10 -2');
  });

  test('is followed by the middle of a wall that has a project point at one end', async () => {
    await driver.addPoint('P', 0, 0);
    const buildingId = await driver.addCalculation('building', { walls });
    await storeSnap(driver, 'M', [0, 6], 'middle');
    await correctCalculation(driver, buildingId, lengthenWalls);
    await expectPoint(driver, 'M', '0 8');
  });
});

test('the offset of a grid line keeps that line when the bay counts are exchanged', async () => {
  const buildingId = await driver.addCalculation('building', {
    shape: 'grid',
    letterBays: [{ size: '10', count: '1' }],
    numberBays: [{ size: '10', count: '2' }],
  });
  const id = await addLineCalculation(driver, [2.5, 0], 'offset-line', { offset: '2' });
  await expectOutputs(driver, id, '0 -2, 10 -2');
  await correctCalculation(driver, buildingId, ({ letterBays, numberBays }) => {
    letterBays.rows[0].cells.count = '2';
    numberBays.rows[0].cells.count = '1';
  });
  await expectOutputs(driver, id, '0 -2, 20 -2');
});

describe('a traverse whose stations are not stored', () => {
  beforeEach(async () => {
    await driver.addPoint('CP1', 0, 0);
    await driver.addCalculation('traverse', {
      start: await driver.linkPoint('CP1'),
      legs: createLegs('0 40, 90 30, 180 40, 270 30'),
    });
  });

  test('is followed by its offset', async () => {
    const id = await addLineCalculation(driver, [0, 10], 'offset-line', { offset: '2' });
    await driver.editPoint('CP1', { e: 1 });
    await expectOutputs(driver, id, '-1 -2, -1 42, 33 42, 33 -2');
  });

  test('is followed by the middle of its first leg', async () => {
    await storeSnap(driver, 'M', [0, 20], 'middle');
    await driver.editPoint('CP1', { e: 1 });
    await expectPoint(driver, 'M', '1 20');
  });

  test('and a drawing are both followed by their crossing', async () => {
    await importLine(driver, false, '-5 10, 15 10');
    await storeSnap(driver, 'X', [0, 10], 'intersection');
    await importLine(driver, false, '-5 11, 15 11');
    await driver.editPoint('CP1', { e: 1 });
    await expectPoint(driver, 'X', '1 11');
  });
});

test('the part that is cut off a parcel is followed by its offset and by the middle of its new side', async () => {
  const areaId = await driver.addCalculation('area', {
    points: createCornerRows('0 0, 0 40, 30 40, 30 0'),
    cutRule: 'parallel',
    cutArea: '400',
  });
  const id = await addLineCalculation(driver, [10, 10], 'offset-line', { offset: '2' });
  await storeSnap(driver, 'M', [10, 20], 'middle');
  await correctCalculation(driver, areaId, (values) => (values.cutArea = '800'));
  const { points } = await driver.getReport(id);
  expect(formatPositions(points.toSorted((a, b) => Math.round(a.e - b.e) || a.n - b.n))).toBe(
    '-2 -2, -2 42, 22 -2, 22 42',
  );
  await expectPoint(driver, 'M', '20 20');
});

describe('a deed', () => {
  test('that closes after a correction gets an offset of all its sides', async () => {
    const calls = createLegs('0 40, 90 35, 180 40, 270 30');
    const deedId = await driver.addCalculation('deed', {
      placement: 'start',
      start: ORIGIN,
      calls,
    });
    const id = await addLineCalculation(driver, [0, 10], 'offset-line', { offset: '2' });
    await correctCalculation(
      driver,
      deedId,
      (values) => (values.calls.rows[1].cells.distance = '30'),
    );
    await expectOutputs(driver, id, '2 2, 2 38, 28 38, 28 2');
  });

  test('that gains a call is followed by the middle of a later side', async () => {
    await driver.addPoint('POB', 0, 0);
    const deedId = await driver.addCalculation('deed', {
      placement: 'start',
      start: await driver.linkPoint('POB'),
      calls: createLegs('0 40, 90 30, 180 40, 270 30'),
    });
    await storeSnap(driver, 'M', [15, 0], 'middle');
    await correctCalculation(driver, deedId, ({ calls }) => {
      calls.rows[3].cells.distance = '100';
      calls.rows.splice(1, 0, createTableRow('deed', 'calls', createLegs('90 70')[0]));
    });
    await expectPoint(driver, 'M', '50 0');
  });
});

describe('the middle of an arc whose sweep crosses 120°', () => {
  test('follows a boundary', async () => {
    const points = createCornerRows('-24 0, 24 0, 0 -90');
    Object.assign(points[0], { turn: 'right', radius: '25' });
    const areaId = await driver.addCalculation('area', { hasArcs: true, points });
    await storeSnap(driver, 'M', [0, 18], 'middle');
    await correctCalculation(
      driver,
      areaId,
      (values) => (values.points.rows[0].cells.radius = '40'),
    );
    await expectPoint(driver, 'M', '0 8');
  });

  test('follows a coded line', async () => {
    await driver.addPoint('K1', -20, 0, null, 'KERB BC');
    await driver.addPoint('K2', 20, 0, null, 'KERB');
    await driver.addPoint('K3', 25, -15, null, 'KERB EC');
    await storeSnap(driver, 'M', [0, 10], 'middle');
    await storeSnap(driver, 'P', [15, 5], 'nearest');
    await driver.editPoint('K3', { e: 16, n: -12 });
    await expectPoint(driver, 'M', '0 20');
    await driver.editPoint('K3', { e: 25, n: -15 });
    await expectPoint(driver, 'M', '0 10');
    await expectPoint(driver, 'P', '15 5');
  });
});

describe('a revised drawing', () => {
  test('keeps the levels and names that were typed into its offset', async () => {
    await importLine(driver, false, '0 0, 0 40');
    const id = await addLineCalculation(driver, [0, 10], 'offset-line', { offset: '2' });
    await driver.recalculate(id, ({ points }) =>
      points.rows.forEach(({ cells }, index) =>
        Object.assign(cells.point, { name: `K${index}`, z: `5${index}` }),
      ),
    );
    await importLine(driver, false, '0 0, 0 41');
    await expectOutputs(driver, id, '2 0, 2 41');
    expect((await driver.getReport(id)).points.map(({ z }) => z)).toEqual([50, 51]);
    const { rows } = (await driver.store.getCalculation(id)).draft.values.points;
    expect(rows.map(({ cells }) => cells.point.name)).toEqual(['K0', 'K1']);
  });

  test('with a new corner keeps the side that an area is cut off along', async () => {
    await importLine(driver, true, '0 0, 0 40, 30 40, 30 0');
    const texts = { cutRule: 'parallel', cutCorner: '3', cutArea: '400' };
    const id = await addLineCalculation(driver, [0, 10], 'area', texts);
    await importLine(driver, true, '0 0, -2 20, 0 40, 30 40, 30 0');
    const { points } = await driver.getReport(id);
    expect(formatPositions(points.toSorted((a, b) => a.n - b.n))).toBe('20 0, 20 40');
  });

  test.each(['0 0, 0 30, 0 100, 50 100', '50 100, 0 100, 0 30, 0 0'])(
    'that only divides a side, as %s, moves no snap or peg',
    async (text) => {
      const originalText = '0 0, 0 100, 50 100';
      await importLine(driver, false, originalText);
      await storeSnap(driver, 'P', [0, 10], 'nearest');
      await storeSnap(driver, 'M', [0, 50], 'middle');
      const readDesign = await stakeSide(driver, 0, 20);
      for (const revisedText of [text, originalText]) {
        await importLine(driver, false, revisedText);
        expect(await readDesign()).toBe('1 20');
        await expectPoint(driver, 'P', '0 10');
        await expectPoint(driver, 'M', '0 50');
      }
    },
  );

  test('that is placed keeps a stored corner when its outline is reversed', async () => {
    await importLine(driver, true, '0 0, 0 40, 30 40, 30 0');
    const [drawing] = await driver.store.listDatasets(driver.projectId);
    const pairs = [
      { mark: '0m; 0m', target: { e: '100', n: '200' } },
      { mark: '30m; 40m', target: { e: '130', n: '240' } },
    ];
    await driver.addCalculation(
      'building',
      { shape: 'drawing', placement: 'points', pairs },
      { drawing: createLinkedDataset(drawing) },
    );
    await storeSnap(driver, 'P', [100, 240], 'end');
    await importLine(driver, true, '0 0, 30 0, 30 40, 0 40');
    await expectPoint(driver, 'P', '100 240');
  });
});

test('a snap and a peg on an offset line keep their side when one corner is removed and another added', async () => {
  const points = createCornerRows('0 0, 0 20, 0 40');
  const id = await driver.addCalculation('offset-line', { offset: '5', points });
  await storeSnap(driver, 'M', [5, 30], 'middle');
  const readDesign = await stakeSide(driver, 1, 5);
  await correctCalculation(driver, id, ({ points: { rows } }) => {
    rows.shift();
    rows.push(createTableRow('offset-line', 'points', createCornerRows('0 70')[0]));
  });
  await expectPoint(driver, 'M', '5 30');
  expect(await readDesign()).toBe('6 25');
  await correctCalculation(driver, id, (values) => (values.side = 'left'));
  expect(await readDesign()).toBe('-4 25');
});

describe('a snap on one of two coded parallels', () => {
  beforeEach(async () => {
    await driver.addPoint('A', 0, 0, null, 'KERB H3 H10');
    await driver.addPoint('B', 0, 20, null, 'KERB');
    await storeSnap(driver, 'P', [3, 5], 'nearest');
  });

  test('is stale when that parallel is removed', async () => {
    await driver.editPoint('A', { code: 'KERB H10' });
    expect(formatPositions([await driver.getPoint('P')])).toBe('3 5');
    expect(await driver.listStaleNames()).toContain('P');
  });

  test('follows it past the other', async () => {
    await driver.editPoint('A', { code: 'KERB H13 H10' });
    await expectPoint(driver, 'P', '13 5');
  });

  test('keeps it when the numbers are reinterpreted as feet', async () => {
    await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
    await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
    await expectPoint(driver, 'P', '0.914 1.524');
  });
});
