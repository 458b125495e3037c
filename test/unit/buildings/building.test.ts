import fc from 'fast-check';

import { findAsBuiltSets } from '@/application/buildings/findAsBuiltSets';
import { findAsBuiltCheck, planAsBuiltCheck } from '@/application/buildings/planAsBuiltCheck';
import { readMarkChoices } from '@/application/buildings/readMarkChoices';
import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { asBuiltCalculator } from '@/calculators/buildings/asBuiltCalculator';
import { buildingCalculator } from '@/calculators/buildings/buildingCalculator';
import { createDraft, createLinkedDataset } from '@/calculators/core/draft';
import { completeJob } from '@/core/job';
import { convertLinework } from '@/domain/geodesy/change/gridConversion';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { formatRichText } from '@/quantities/formatQuantity';

import { buildPileDrawing } from '../../support/buildings';
import { planFile } from '../../support/importFile';
import { pickPosition, planLineCalculation } from '../../support/mapCommands';
import { mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';
import { buildDataset, buildPoint } from '../../support/records';
import { METRIC_DISPLAY_FORMAT } from '../../support/reports';
import {
  METRIC_ENTRY_FORMAT,
  renderCell,
  runCalculator,
  runValidCalculator,
} from '../../support/runCalculator';

const roundCell = (cell) =>
  typeof cell === 'number' ? Math.round(cell * 1000) / 1000 + 0 : renderCell(cell);
const createPoint = (e, n, name = '') => ({ name, e: e.toFixed(6), n: n.toFixed(6) });
/** `12R 7L` is 12 m then right, and 7 m then left. */
const parseWalls = (text) =>
  text
    .split(' ')
    .map((wall) => ({ length: wall.slice(0, -1), turn: wall.endsWith('R') ? 'right' : 'left' }));
const computeReport = (texts, options) =>
  runValidCalculator(buildingCalculator, texts, options).result.report;
const listPositions = ({ points }) =>
  Object.fromEntries(points.map(({ name, e, n }) => [name, [e, n].map(roundCell)]));
const getRows = ({ tables }, tableKey) =>
  tables.find(({ key }) => key === tableKey).rows.map((row) => row.map(roundCell));
const listErrors = (texts, options) =>
  Object.fromEntries(
    runCalculator(buildingCalculator, texts, options).errors.map(({ path, message }) => [
      path.join('.'),
      formatRichText(message, METRIC_DISPLAY_FORMAT).replace(/\s/g, ' '),
    ]),
  );
const createPairs = (positions) => ({
  placement: 'points',
  pairs: Object.entries(positions).map(([mark, [e, n]]) => ({ mark, target: createPoint(e, n) })),
});

const RECTANGLE = { walls: parseWalls('12R 5R 12R 5R') };
const L_SHAPE = { walls: parseWalls('12R 7R 4L 9R 8R 16R') };
const GRID = {
  shape: 'grid',
  letterBays: [{ size: '6', count: '2' }],
  numberBays: [{ size: '5' }],
};

describe('an outline', () => {
  test('gives its corners and diagonals', () => {
    const report = computeReport(RECTANGLE);
    expect(listPositions(report)).toEqual({ BC1: [0, 0], BC2: [0, 12], BC3: [5, 12], BC4: [5, 0] });
    expect(getRows(report, 'diagonals').map((row) => row.slice(0, 2))).toEqual([
      ['BC1-BC3', 13],
      ['BC2-BC4', 13],
    ]);
  });

  test('takes turns that are not square', () => {
    const walls = parseWalls('10L 10L 10L').map((wall) => ({ ...wall, angle: '120' }));
    const positions = listPositions(computeReport({ walls, hasAngles: true, pegOffset: '1' }));
    expect(positions).toMatchObject({ BC3: [-8.66, 5], 'BC3-OS': [-10.66, 5] });
  });

  test('reports a wrong length beside each wall that could cause it', () => {
    expect(listErrors({ walls: parseWalls('12R 5R 12.3R 5R') })).toEqual({
      walls: expect.stringContaining('does not close: the last wall ends 0.300 m'),
      'walls.0.length': expect.stringContaining('12.300 m would close it'),
      'walls.2.length': expect.stringContaining('12.000 m would close it'),
    });
  });

  test.each([
    ['a wrong turn', '12R 7R 4R 9R 8R 16R', ['walls', 'walls.2.turn']],
    ['a missing wall', '12R 5R 12R', ['walls']],
    ['walls that cross', '10R 5R 5R 10L 5L 5L', ['walls.3.length']],
  ])('locates %s', (_, text, expectedPaths) => {
    expect(Object.keys(listErrors({ walls: parseWalls(text) }))).toEqual(expectedPaths);
  });

  test('has pegs and profile marks outside a re-entrant corner', () => {
    expect(
      listPositions(computeReport({ ...L_SHAPE, pegOffset: '1', profileOffset: '2' })),
    ).toMatchObject({
      'BC1-OS': [-1, -1],
      'BC4-OS': [8, 9],
      'BC1-P1': [0, -2],
      'BC1-P2': [-2, 0],
      'BC4-P1': [7, -2],
      'BC4-P2': [-2, 8],
    });
  });

  test('omits the pegs that a recess has no room for', () => {
    const report = computeReport({
      walls: parseWalls('10R 4R 5L 1L 5R 4R 10R 9R'),
      pegOffset: '2',
    });
    expect(getRows(report, 'pegs')).toHaveLength(6);
    expect(renderCell(report.warnings[0].message)).toBe('No room for an offset peg: BC4, BC5');
  });
});

describe('a grid', () => {
  test('skips I, and has a profile mark at both ends of each line', () => {
    const report = computeReport({
      ...GRID,
      letterBays: [{ size: '6', count: '7' }, { size: '4' }],
      letterSide: 'left',
      profileOffset: '3',
    });
    expect(listPositions(report)).toMatchObject({
      H1: [-42, 0],
      J2: [-46, 5],
      'B1-P1': [-6, -3],
      'J2-P2': [-49, 5],
    });
    expect(getRows(report, 'profiles')).toHaveLength(2 * (9 + 2));
  });

  test.each(['2.5', '1000000'])('refuses %s bays', (count) => {
    expect(Object.keys(listErrors({ ...GRID, numberBays: [{ size: '5', count }] }))).toEqual([
      'numberBays.0.count',
    ]);
  });
});

describe('placement by points', () => {
  test('keeps ground dimensions, and shares a misfit between the residuals', () => {
    // 12 m on the ground is 11.988 m on this grid.
    const report = computeReport(
      { ...GRID, ...createPairs({ 'a/1': [100, 200], C1: [100, 211.998] }) },
      { combinedFactor: 0.999 },
    );
    expect(listPositions(report)).toMatchObject({ A1: [100, 200.005], A2: [95.005, 200.005] });
    expect(getRows(report, 'residuals').map((row) => row[2])).toEqual([0.005, 0.005]);
  });

  test.each([
    [{ A1: [0, 0], C1: [12.3, 0] }, 'pairs.1.target', '12.300 m apart on the site, and 12.000 m'],
    [
      { A1: [0, 0], C1: [12, 0], C2: [12.3, 5.4], A2: [0, 5] },
      'pairs.2.target',
      '0.500 m from where',
    ],
    [{ A1: [0, 0], C1: [0, 12], A2: [5, 0] }, 'pairs', 'mirror image'],
    [{ A1: [0, 0], D1: [12, 0] }, 'pairs.1.mark', 'A1, A2, B1'],
    [{ A1: [0, 0], a1: [12, 0] }, 'pairs.1.mark', 'earlier pair'],
  ])('refuses %j at %s', (positions, expectedPath, expectedText) => {
    expect(listErrors({ ...GRID, ...createPairs(positions) })).toEqual({
      [expectedPath]: expect.stringContaining(expectedText),
    });
  });
});

describe('placement by setbacks', () => {
  const LOT = {
    placement: 'setbacks',
    frontStart: createPoint(0, 0),
    frontEnd: createPoint(40, 0),
    frontSetback: '6',
    sideStart: createPoint(0, 0),
    sideEnd: createPoint(30, 40),
    sideSetback: '2',
  };

  test('holds the nearest corner off a skew boundary', () => {
    // The back corner is at N 11, and 0.8 E - 0.6 N = 2.
    expect(listPositions(computeReport({ ...RECTANGLE, ...LOT }))).toEqual({
      BC1: [22.75, 6],
      BC2: [10.75, 6],
      BC3: [10.75, 11],
      BC4: [22.75, 11],
    });
  });

  test('reports a corner over a boundary, and parallel boundaries', () => {
    expect(listErrors({ ...RECTANGLE, ...LOT, sideMark: 'BC2' })).toEqual({
      sideSetback: expect.stringContaining('BC3 is 1.000 m over'),
    });
    const parallelSide = { sideStart: createPoint(0, 30), sideEnd: createPoint(40, 30) };
    expect(Object.keys(listErrors({ ...RECTANGLE, ...LOT, ...parallelSide }))).toEqual(['sideEnd']);
  });

  test('gives both setbacks for any lot, whichever way its boundaries and the walls run', () => {
    const angleArbitrary = fc.oneof(
      fc.integer({ min: 40, max: 140 }),
      fc.integer({ min: -140, max: -40 }),
    );
    const property = fc.property(
      fc.integer({ min: 0, max: 359 }),
      angleArbitrary,
      fc.boolean(),
      fc.boolean(),
      (direction, angle, isReversed, isClockwise) => {
        const [front, side] = [direction, direction + angle].map((degrees) =>
          [Math.cos, Math.sin].map((compute) => compute((degrees * Math.PI) / 180)),
        );
        const frontEnds = [createPoint(0, 0), createPoint(90 * front[0], 90 * front[1])];
        const [frontStart, frontEnd] = isReversed ? frontEnds.reverse() : frontEnds;
        const walls = isClockwise ? L_SHAPE.walls : parseWalls('12L 7L 4R 9L 8L 16L');
        const { points } = computeReport({
          ...LOT,
          walls,
          frontStart,
          frontEnd,
          sideEnd: createPoint(90 * side[0], 90 * side[1]),
        });
        const getSetback = ([x, y], sign) =>
          Math.min(...points.map(({ e, n }) => sign * (x * n - y * e)));
        expect(getSetback(front, Math.sign(angle))).toBeCloseTo(6, 4);
        expect(getSetback(side, -Math.sign(angle))).toBeCloseTo(2, 4);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('a drawing', () => {
  const linkDrawing = (content) => ({
    values: {
      drawing: { type: 'dataset', link: { datasetId: 'plan', name: 'Plan', revision: '1' } },
    },
    datasets: new Map([['plan', { name: 'Plan', content }]]),
  });
  let linework;

  beforeAll(async () => {
    linework = (await planFile(buildPileDrawing())).changes.datasets.put[0].content;
  });

  test.each([
    [{ centreLayer: 'PILES' }, 6, { A1: [0, 0], C2: [12, 6] }],
    [{ intersectionLayer: 'GRID', centreLayer: 'PILES' }, 6, { B2: [6, 6] }],
    [{ intersectionLayer: 'GRID', cornerLayer: 'WALL' }, 10, { B1: [6, 0], 'C2-1': [12.9, 6.9] }],
    [{ centreLayer: 'PILES', naming: 'text' }, 6, { P1: [0, 0], P5: [6, 6] }],
    [{ centreLayer: 'WALL', naming: 'number' }, 1, { BC1: [6, 3] }],
    [
      { cornerLayer: 'WALL', ...createPairs({ A1: [100, 200], C1: [100, 188] }) },
      4,
      { 'C2-1': [106.9, 187.1] },
    ],
  ])('gives the points of %j', (texts, expectedCount, expectedPositions) => {
    const report = computeReport({ shape: 'drawing', ...texts }, linkDrawing(linework));
    expect(report.points).toHaveLength(expectedCount);
    expect(listPositions(report)).toMatchObject(expectedPositions);
  });

  test('has offset pegs and profile marks, however it is turned in its file', () => {
    const content = completeJob(
      convertLinework(linework, ({ e, n }) => ({ e: 0.8 * e + 0.6 * n, n: 0.8 * n - 0.6 * e })),
    );
    const texts = { shape: 'drawing', cornerLayer: 'WALL', pegOffset: '1', profileOffset: '3' };
    // The second mark is C1, by its coordinates in the file.
    const pairs = createPairs({ A1: [100, 200], '9600mm; -7.2m': [112, 200] });
    const report = computeReport({ ...texts, ...pairs }, linkDrawing(content));
    expect(report.points).toHaveLength(4 + 4 + 2 * 5);
    expect(listPositions(report)).toMatchObject({
      'A1-1-OS': [98.1, 198.1],
      'B1-P1': [106, 196.1],
      'C2-P2': [115.9, 206],
    });
  });

  test('is placed by taps, keeps its layers and text, and takes along what was picked on it', async () => {
    const driver = await ProjectDriver.create();
    const { store, projectId } = driver;
    const drawing = buildDataset(projectId, { kind: 'linework', content: linework });
    await driver.writeChanges({ datasets: { put: [drawing] } });
    const values = { drawing: createLinkedDataset(drawing) };
    const draft = createDraft(
      buildingCalculator.fields,
      { ...METRIC_ENTRY_FORMAT, lengthUnit: 'ft' },
      { shape: 'drawing' },
    );
    const { findMark } = (
      await readMarkChoices(store, { ...draft, values: { ...draft.values, ...values } })
    ).value;
    const marks = [
      { e: 0, n: 0 },
      { e: 12.9, n: 6.9 },
    ].map((position) => findMark(position).name);
    expect(marks).toEqual(['A1', '42.3228ift; 22.6378ift']);

    await driver.addPoint('S1', 100, 200);
    await driver.addPoint('S2', 112.9, 206.9);
    const pairs = [
      { mark: marks[0], target: await driver.linkPoint('S1') },
      { mark: marks[1], target: await driver.linkPoint('S2') },
    ];
    const texts = { shape: 'drawing', cornerLayer: 'WALL', placement: 'points', pairs };
    const id = await driver.addCalculation('building', texts, values);
    await driver.storePoints(id);
    const readDrawings = async () => {
      const { figures, readFigure } = await listProjectGeometry(store, projectId);
      return Promise.all(figures.filter((figure) => !figure.calculationType).map(readFigure));
    };
    // The stored corners are coded WALL, and must not draw a second wall.
    const [figure, ...otherFigures] = await readDrawings();
    expect(otherFigures).toEqual([]);
    expect(figure.layers.map(({ name }) => name).sort()).toEqual([
      'GRID',
      'GRID-TEXT',
      'PILE-TEXT',
      'PILES',
      'WALL',
    ]);
    const label = figure.geometry.texts.find(({ text }) => text === 'B');
    expect([label.e, label.n].map(roundCell)).toEqual([106, 208.5]);

    const pile = { ...(await pickPosition(driver, 106, 206)), name: 'X' };
    await driver.writeChanges(await planPickStorage(store, projectId, 'pile', pile));
    for (const n of [199.1, 206.9]) {
      const wallPick = await pickPosition(driver, 109, n);
      await driver.writeChanges(
        await planPickStorage(store, projectId, `wall${Math.round(n)}`, wallPick),
      );
    }
    const { line } = await pickPosition(driver, 103, 199.1);
    const offsetLine = (await planLineCalculation(driver, line, 'offset-line', { offset: '0' }))
      .value;
    await driver.writeChanges(offsetLine);
    await driver.editPoint('S1', { e: 106 }, { isPostponed: true });
    expect((await readDrawings())[0].isStale).toBe(true);
    await driver.editPoint('S2', { e: 118.9 });
    expect((await driver.listPositions()).X.slice(0, 2)).toEqual([112, 206]);
    const { points } = await driver.getReport(offsetLine.calculations.put[0].id);
    expect(roundCell(Math.min(...points.map(({ e }) => e)))).toBe(105.1);
    expect(await driver.listStaleNames()).toEqual([]);
    expect((await store.getPoints(projectId)).findById('wall199').code).toBe('WALL');
    expect(await readDrawings()).toHaveLength(1);

    await driver.deleteRecords({ calculationIds: [id], deletesStoredPoints: true });
    expect((await readDrawings()).map((item) => item.id)).toEqual([drawing.id]);
  });

  test('keeps its size when the project leaves a grid whose area includes the assumed origin', async () => {
    const driver = await ProjectDriver.create({
      georeference: { system: await loadEpsgSystem(27700) },
    });
    const content = completeJob(
      convertLinework(linework, ({ e, n }) => ({ e: e + 5000, n: n + 5000 })),
    );
    const drawing = buildDataset(driver.projectId, { kind: 'linework', content });
    await driver.writeChanges({ datasets: { put: [drawing] } });
    const texts = {
      shape: 'drawing',
      centreLayer: 'PILES',
      ...createPairs({ A1: [400000, 300000], C1: [400011.995, 300000] }),
    };
    const id = await driver.addCalculation('building', texts, {
      drawing: createLinkedDataset(drawing),
    });
    const edit = { kind: 'system', system: await loadEpsgSystem(32630) };
    await driver.saveCorrection(
      await planGeoreferenceChange(driver.store, driver.projectId, { edit, shouldConvert: true }),
    );
    expect((await driver.getReport(id)).points[0].n).toBeGreaterThan(5e6);
    expect(await driver.getAnswer(id, 'largest_residual')).toBeLessThan(0.0005);
  });

  describe('whose own coordinates are valid on the grid', () => {
    const createSystem = (number) => ({ kind: 'utm', zone: { number, hemisphere: 'N' } });
    const createSite = (number) =>
      ProjectDriver.create({ georeference: { system: createSystem(number) } });
    // On the equator, 3° from a central meridian, UTM eastings are 833,978.557 and 166,021.443.
    const expectedPile = { name: 'A1', e: expect.closeTo(166_021.443, 2), n: expect.closeTo(0, 2) };

    async function placeDrawing() {
      const driver = await createSite(31);
      const content = completeJob(
        convertLinework(linework, ({ e, n }) => ({ e: e + 830_000, n: n + 20_000 })),
      );
      const drawing = buildDataset(driver.projectId, { kind: 'linework', content });
      await driver.writeChanges({ datasets: { put: [drawing] } });
      const pairs = createPairs({
        '830000m; 20000m': [833_978.557, 0],
        '830012m; 20000m': [833_990.569, 0],
      });
      const id = await driver.addCalculation(
        'building',
        { shape: 'drawing', centreLayer: 'PILES', ...pairs },
        { drawing: createLinkedDataset(drawing) },
      );
      return { driver, drawing, id };
    }

    test('keeps its site in a merge that converts the grid', async () => {
      const { driver, id } = await placeDrawing();
      const target = await createSite(32);
      await mergeProject(target, driver, { gridChoice: 'convert' });
      const [building] = await target.store.listCalculations(target.projectId);
      expect((await driver.getReport(id)).points[0].e).toBeCloseTo(833_978.557, 2);
      expect((await target.getReport(building.id)).points[0]).toMatchObject(expectedPile);
      expect(await target.listStaleNames()).toEqual([]);
    });

    test('keeps its site when the grid changes while the building is deleted', async () => {
      const { driver, drawing, id } = await placeDrawing();
      await driver.deleteRecords({ calculationIds: [id] });
      const edit = { kind: 'system', system: createSystem(32) };
      await driver.saveCorrection(
        await planGeoreferenceChange(driver.store, driver.projectId, { edit, shouldConvert: true }),
      );
      // Without its building the drawing is on the map, so it is converted.
      const { content } = await driver.store.getDataset(drawing.id);
      expect(content.lines[0].vertices[0].e).toBeLessThan(170_000);
      await driver.restoreRecords('building');
      expect(await driver.listStaleNames()).toEqual([]);
      await driver.recalculate(id);
      expect((await driver.getReport(id)).points[0]).toMatchObject(expectedPile);
    });

    test('keeps its site when the grid changes while the original is deleted', async () => {
      const { driver, drawing, id } = await placeDrawing();
      await driver.deleteRecords({ datasetIds: [drawing.id] });
      const edit = { kind: 'system', system: createSystem(32) };
      await driver.saveCorrection(
        await planGeoreferenceChange(driver.store, driver.projectId, { edit, shouldConvert: true }),
      );
      await driver.restoreRecords(drawing.name);
      await driver.recalculate(id);
      expect((await driver.getReport(id)).points[0]).toMatchObject(expectedPile);
    });
  });

  test('reports a layer with nothing to take, and a grid with no labels', () => {
    const listPaths = (centreLayer, content) =>
      Object.keys(listErrors({ shape: 'drawing', centreLayer }, linkDrawing(content)));
    expect(listPaths('GRID', linework)).toEqual(['centreLayer']);
    expect(listPaths('PILES', { lines: linework.lines })).toEqual(['naming']);
  });
});

describe('an as-built check', () => {
  async function addCheck(driver, building) {
    const { changes } = await planAsBuiltCheck(
      driver.store,
      { id: 'check', projectId: driver.projectId },
      building,
      METRIC_ENTRY_FORMAT,
    );
    await driver.writeChanges(changes);
  }
  const readDeviations = async (driver) =>
    getRows(await driver.getReport('check'), 'deviations').map((row) => row.slice(0, 3));

  test('resolves deviations along a row of piles on a 3-4-5 bearing', () => {
    const { report, geometry } = runValidCalculator(asBuiltCalculator, {
      ...asBuiltCalculator.example.texts,
      tolerance: '0.04',
    }).result;
    expect(getRows(report, 'deviations')).toEqual([
      ['A1', 0.05, 0, 0.05, '502', 'Outside tolerance'],
      ['A2', 0, 0.015, 0.015, '503', null],
      ['B1', -0.03, 0.01, 0.032, '504', null],
      ['B2', 0, -0.03, 0.03, '501', null],
    ]);
    expect(report.checks[0].isPassed).toBe(false);
    expect(Object.values(geometry.deviations[0]).map(roundCell)).toEqual([1000, 2000, 0.03, 0.04]);
  });

  test('finds the two codes, lists missing and extra points, and takes in a later shot', async () => {
    const driver = await ProjectDriver.create();
    await driver.addPoint('500', 0.03, -0.02, null, 'ASB');
    await driver.addPoint('501', 3, 6, null, 'ASB');
    await driver.addPoint('A1', 0, 0, null, 'PILE');
    await driver.addPoint('A2', 0, 6, null, 'PILE');
    await driver.addPoint('A1-STK', 0.004, 0, null, 'STAKED');
    await driver.addPoint('A2-STK', 0.004, 6, null, 'STAKED');
    await addCheck(driver);
    const report = await driver.getReport('check');
    expect(getRows(report, 'missing')).toEqual([['A2', 0, 6]]);
    expect(getRows(report, 'extra')).toEqual([['501', 'A2', 3, 3, 6]]);
    await driver.addPoint('502', 0, 6.01, null, 'ASB');
    await driver.updateAll();
    expect(await readDeviations(driver)).toEqual([
      ['A1', -0.02, 0.03],
      ['A2', 0.01, 0],
    ]);
  });

  test('finds the two codes among many points that alternate', () => {
    const points = Array.from({ length: 2000 }, (_, index) => ({
      ...buildPoint('site', index % 2 ? `A${index}` : String(index)),
      code: index % 2 ? 'PILE' : 'ASB',
      e: 3 * Math.floor(index / 2),
      n: index % 2 ? 0 : 0.03,
    }));
    const sets = completeJob(findAsBuiltSets(points, null, new Set()));
    expect([sets.designPoints.query.codes, sets.measuredPoints.query.codes]).toEqual([
      ['PILE'],
      ['ASB'],
    ]);
  });

  test('follows, with its building, a correction of the site points', async () => {
    const driver = await ProjectDriver.create();
    await driver.addPoint('S1', 100, 200);
    await driver.addPoint('S2', 100, 188);
    await driver.addPoint('500', 105.03, 194, null, 'ASB');
    const pairs = [
      { mark: 'A1', target: await driver.linkPoint('S1') },
      { mark: 'C1', target: await driver.linkPoint('S2') },
    ];
    await driver.storePoints(
      await driver.addCalculation('building', { ...GRID, placement: 'points', pairs }),
    );
    await driver.editPoint('S2', { n: 188.01 });
    const [building] = await driver.store.listDatasets(driver.projectId);
    // The site points are 5 mm from their marks, and must not be taken for the as-built survey.
    await addCheck(driver, building);
    expect(await readDeviations(driver)).toEqual([['B2', 0.03, 0.005]]);

    await driver.editPoint('S1', { n: 200.01 });
    await driver.restartApp();
    expect((await driver.listPositions()).B2).toEqual([105, 194.01, null]);
    expect(await readDeviations(driver)).toEqual([['B2', 0.03, 0.01]]);
    expect(await driver.listStaleNames()).toEqual([]);
    expect(await findAsBuiltCheck(driver.store, driver.projectId, building.id)).toBe('check');

    expect((await driver.editPoint('S1', { n: 201 })).blocked).not.toEqual([]);
    expect(await driver.listStaleNames()).toContain('B2');
  });
});
