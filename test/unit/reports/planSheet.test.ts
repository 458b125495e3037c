import { PDFDocument } from '@cantoo/pdf-lib';

import { sortByWorkOrder } from '@/application/dependencies/sortByWorkOrder';
import { completeJob } from '@/core/job';
import { OccupancyGrid } from '@/domain/labels/occupancyGrid';
import { convertPathData } from '@/reports/pdf/pathOperators';
import { renderPlanPdf } from '@/reports/pdf/renderPdf';
import { drawPlanErrors } from '@/reports/plan/drawPlanErrors';

import { buildLinework, ORIGIN, PARCEL } from '../../support/exportSite';
import { readPdfText } from '../../support/pdfText';
import { layoutProjectPlan } from '../../support/projectDrawings';
import { CODED_SHOTS, createShotProject, readFont } from '../../support/projectExports';
import { METRIC_DISPLAY_FORMAT } from '../../support/reports';

const UNITS_PER_MILLIMETRE = 5;

async function drawSheets(driver, options) {
  const { value } = await layoutProjectPlan(driver, options);
  return Array.from({ length: value.sheetCount }, (_, index) =>
    completeJob(value.drawSheet(index)),
  );
}

const joinTexts = ({ texts }) => texts.map(({ text }) => text).join(' ');
const listNumbers = (data) => data.match(/-?[\d.]+/g).map(Number);

test.each([
  [0, 120, 0],
  [90, 0, -120],
  [30, 103.92, -60],
])(
  'at 1:500 with bearing %d up, a wall 60 m long to the east runs %d mm right and %d mm down',
  async (upBearing, expectedX, expectedY) => {
    const driver = await createShotProject([
      [0, 0, 1, 'WALL'],
      [60, 0, 1, 'WALL'],
    ]);
    const [sheet] = await drawSheets(driver, { scaleDenominator: 500, upBearing });
    const [x1, y1, x2, y2] = listNumbers(sheet.paths.find(({ stroke }) => stroke === 'red').data);
    expect((x2 - x1) / UNITS_PER_MILLIMETRE).toBeCloseTo(expectedX, 1);
    expect((y2 - y1) / UNITS_PER_MILLIMETRE).toBeCloseTo(expectedY, 1);
  },
);

test.each([
  ['a1', 'landscape', 2383.94, 1683.78],
  ['letter', 'portrait', 612, 792],
])(
  'the PDF on %s %s has that size, its title block, legend and levels',
  async (paper, orientation, width, height) => {
    const titleFields = {
      firm: 'Łódź Surveys',
      client: 'Council',
      number: 'T-104',
      revision: 'C2',
      levelDatum: 'AHD',
    };
    const { value } = await layoutProjectPlan(await createShotProject(CODED_SHOTS), {
      paper,
      orientation,
      titleFields,
    });
    const bytes = await renderPlanPdf(value, { projectName: 'Site', readFont });
    expect((await PDFDocument.load(bytes)).getPage(0).getSize()).toEqual({
      width: expect.closeTo(width),
      height: expect.closeTo(height),
    });
    const text = await readPdfText(bytes);
    for (const expectedText of [
      ...Object.values(titleFields),
      'Top of kerb',
      'Manhole',
      '11.23',
      'IL 10.500 m',
      'Local grid',
      'E 100',
      '1 of 1',
    ])
      expect(text).toContain(expectedText);
  },
);

test('a site that exceeds the sheet continues on others, and every point is on one', async () => {
  const shots = Array.from({ length: 40 }, (_, index) => [15 * index, 200 * Math.sin(index / 9)]);
  const driver = await createShotProject(shots);
  const sheets = await drawSheets(driver, { scaleDenominator: 500 });
  expect(sheets.length).toBeGreaterThan(3);
  expect(new Set(sheets.flatMap((sheet) => joinTexts(sheet).match(/\bP\d+/g))).size).toBe(
    shots.length,
  );
});

test('a plan with nothing, too many sheets or too many notes is refused', async () => {
  const findErrorCode = async (shots, options) =>
    (await layoutProjectPlan(await createShotProject(shots), options)).errors[0].code;
  expect(await findErrorCode([])).toBe('emptyPlan');
  expect(
    await findErrorCode(
      [
        [0, 0, 1, 'WALL'],
        [5000, 0, 1, 'WALL'],
      ],
      { scaleDenominator: 50 },
    ),
  ).toBe('tooManySheets');
  expect(
    await findErrorCode([[0, 0]], { paper: 'a4', titleFields: { notes: 'Note\n'.repeat(50) } }),
  ).toBe('panelOverflow');
});

test('an imported boundary has its bearings and distances, until its layer is left out', async () => {
  const driver = await createShotProject([[ORIGIN.e + 70, ORIGIN.n + 70]]);
  const dataset = { ...buildLinework([PARCEL]), projectId: driver.projectId };
  await driver.writeChanges({ datasets: { put: [dataset] } });
  const text = joinTexts((await drawSheets(driver))[0]);
  expect(text).toContain(`180°00'00" · 200.000 m`);
  // A quarter of a circle of radius 50.
  expect(text).toMatch(/Arc 78\.540 m.*Radius 50\.000 m/);
  const layerOverrides = [{ figureId: dataset.id, name: 'BOUNDARY', isVisible: false }];
  expect(joinTexts((await drawSheets(driver, { layerOverrides }))[0])).not.toMatch(/°|BOUNDARY/);
});

test('contours stay on the surveyed strip of an L-shaped road, and go when the surface is stale', async () => {
  const shots = Array.from({ length: 30 }, (_, index) => [
    [20 + 10 * index, 0],
    [20 + 10 * index, 10],
    [0, 10 * index],
    [10, 10 * index],
  ])
    .flat()
    .map(([e, n]) => [e, n, 50.3 + (e + n) / 20]);
  const driver = await createShotProject(shots);
  const points = await driver.linkPointSet(shots.map((_, index) => `P${index + 1}`));
  await driver.addCalculation('surface', { contourInterval: '1' }, { points });
  const measureLongestSegment = async (trimsContours) => {
    const [{ paths }] = await drawSheets(driver, {
      trimsContours,
      paper: 'a2',
      scaleDenominator: 1000,
      names: 'none',
      levels: 'none',
    });
    const lengths = paths
      .filter(({ stroke }) => stroke === 'contour')
      .flatMap(({ data }) =>
        [...data.matchAll(/([\d.]+) ([\d.]+)(?=L([\d.]+) ([\d.]+))/g)].map(([, x1, y1, x2, y2]) =>
          Math.hypot(x2 - x1, y2 - y1),
        ),
      );
    return Math.max(0, ...lengths) / UNITS_PER_MILLIMETRE;
  };
  expect(await measureLongestSegment(false)).toBeGreaterThan(150);
  expect(await measureLongestSegment(true)).toBeLessThan(60);
  await driver.editPoint('P1', { z: 40 }, { isPostponed: true });
  expect(await measureLongestSegment(true)).toBe(0);
});

test('a crowded sheet keeps levels all over the site, and counts the others', async () => {
  const shots = Array.from({ length: 900 }, (_, index) => [
    index % 30,
    Math.floor(index / 30),
    100 + index / 100,
    'GR',
  ]);
  const [sheet] = await drawSheets(await createShotProject(shots), { scaleDenominator: 250 });
  const indices = sheet.texts
    .filter(({ text }) => /^10\d\.\d\d$/.test(text))
    .map(({ text }) => Math.round((text - 100) * 100));
  const innerIndices = indices.filter((index) =>
    shots[index].slice(0, 2).every((value) => value >= 5 && value < 25),
  );
  expect(innerIndices.length).toBeGreaterThan(50);
  expect(indices.length + sheet.omittedLevelCount).toBe(900);
});

test('deviations and error ellipses share the enlargement that the legend states', () => {
  const area = { x: 0, y: 0, width: 500, height: 500 };
  const context = {
    area,
    grid: new OccupancyGrid(area),
    format: METRIC_DISPLAY_FORMAT,
    viewport: { origin: { e: 0, n: 100 }, scaleX: 5, scaleY: 5 },
  };
  const geometry = {
    deviations: [{ e: 20, n: 80, deltaE: 0.006, deltaN: 0.008 }],
    ellipses: [{ e: 60, n: 40, semiMajor: 0.012, semiMinor: 0.004, bearing: 90 }],
  };
  const { paths, labels, legend } = drawPlanErrors(
    { figure: { name: 'Control' }, geometry },
    context,
  );
  expect(legend[0].label).toContain('1000 times');
  expect(labels[0].text).toBe('0.010 m');
  expect(paths[0].data).toMatch(/^M100 100L130 60.*M360 300.*L300 320/);
});

test('a semicircle becomes two Bézier curves with handles of 0.5523 radii', () => {
  expect(convertPathData('M0 0A100 100 0 0 1 200 0Z')).toBe(
    '0 0 m 0 -55.23 44.77 -100 100 -100 c 155.23 -100 200 -55.23 200 0 c h ',
  );
});

test('the order of work puts each calculation after those that it reads, and survives a cycle', () => {
  const upstreamIds = {
    area: ['shots'],
    shots: ['setup'],
    setup: ['traverse'],
    first: ['second'],
    second: ['first'],
  };
  const calculations = ['area', 'level', 'traverse', 'shots', 'first', 'second'].map(
    (id, createdAt) => ({ id, createdAt }),
  );
  const sortedItems = sortByWorkOrder(calculations.reverse(), {
    listUpstreamIds: (id) => upstreamIds[id] ?? [],
  });
  expect(sortedItems.map(({ id }) => id)).toEqual([
    'traverse',
    'shots',
    'area',
    'level',
    'second',
    'first',
  ]);
});

test('a sheet that covers the lot is not shrunk by distant control, until the lot is hidden', async () => {
  const driver = await createShotProject([[3000, 0]]);
  const points = [
    [0, 0],
    [0, 30],
    [50, 30],
    [50, 0],
  ].map(([e, n]) => ({
    point: { e: String(ORIGIN.e + e), n: String(ORIGIN.n + n) },
  }));
  const extentLayer = { figureId: await driver.addCalculation('area', { points }), name: '' };
  const getScale = async (options) => (await layoutProjectPlan(driver, options)).value.scaleText;
  // The view of an A3 sheet has room for 306 mm, and 50 m is 250 mm at 1:200.
  expect(await getScale({ extentLayer, upBearing: 0 })).toBe('1:200');
  const layerOverrides = [{ ...extentLayer, isVisible: false }];
  expect(await getScale({ extentLayer, layerOverrides })).toBe(await getScale({ layerOverrides }));
});

test('a road with 3 m lanes has edges 30 mm apart at 1:200', async () => {
  const driver = await createShotProject([]);
  await driver.addCalculation('alignment', {
    pis: [{ point: { e: '0', n: '0' } }, { point: { e: '50', n: '0' } }],
    profile: [
      { chainage: '0', level: '10' },
      { chainage: '50', level: '11' },
    ],
    strings: [{ kind: 'lane', width: '3', crossfall: '-3' }],
  });
  const [sheet] = await drawSheets(driver, { scaleDenominator: 200, upBearing: 0 });
  const { data } = sheet.paths.find((path) => path.stroke === 'blue' && path.strokeWidth === 1);
  const [leftY, rightY] = data
    .split('M')
    .slice(1)
    .map((line) => listNumbers(line)[1]);
  expect((rightY - leftY) / UNITS_PER_MILLIMETRE).toBeCloseTo(30, 1);
});
