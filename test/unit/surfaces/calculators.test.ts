import { surfaceCalculator } from '@/calculators/surfaces/surface';
import { surfaceSectionsCalculator } from '@/calculators/surfaces/surfaceSections';
import { surfaceVolumeCalculator } from '@/calculators/surfaces/surfaceVolume';
import { datasetPayloadSchema } from '@/model/dataset';
import { reportSchema } from '@/model/reportSchema';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { ProjectDriver } from '../../support/projectDriver';
import { createRandom } from '../../support/random';
import { computeValid, getTableRows, listErrors } from '../../support/roads';
import { runCalculator } from '../../support/runCalculator';
import {
  createGridSurface,
  createSitePoints,
  generateCone,
  generateTerrain,
  linkGround,
  SITE_ORIGIN,
} from '../../support/surfaces';
import { formatText } from '../../support/traverses/reports';

const SQUARE = [
  [0, 0, 0],
  [20, 0, 0],
  [20, 20, 0],
  [0, 20, 0],
];
/** A pyramid of height 6 on a regular polygon of 59 sides and circumradius 10. */
const CONE_VOLUME = 59 * 50 * Math.sin((2 * Math.PI) / 59) * 2;

function typePoints(rows, prefix = 'B') {
  return createSitePoints(rows, prefix).map(({ name, e, n, z }) => ({
    point: { name, e: String(e), n: String(n), z: String(z ?? '') },
  }));
}

function createLine(layer, rows, isClosed = false) {
  return { name: '', layer, vertices: createSitePoints(rows), isClosed };
}

function listWarningCodes({ warnings }) {
  return warnings.map(({ code }) => code);
}

function measureShadedArea(sketch, role) {
  let area = 0;
  for (const { vertices } of sketch.shapes.filter((shape) => shape.role === role)) {
    vertices.forEach(({ e, n }, index) => {
      const next = vertices[(index + 1) % vertices.length];
      area += ((e + next.e) / 2 - SITE_ORIGIN.e) * (next.n - n);
    });
  }
  return area;
}

describe('Surface', () => {
  test('names the points with no height, the duplicates and the crossing breaklines', () => {
    const points = createSitePoints([...SQUARE, [5, 5], [20, 0, 0.4], [0, 20, 0.001]]);
    const breaklinePoints = typePoints([
      [2, 10, 1],
      [18, 10, 3],
      [10, 2, 5],
      [10, 18, 5],
    ]);
    breaklinePoints[1].join = 'end';
    const { report } = computeValid(
      surfaceCalculator,
      { hasPointLines: true, breaklinePoints },
      linkGround(points),
    );
    expect(report.warnings.map(({ message }) => formatText(message).split(': ')[1])).toEqual([
      'P5',
      'P2 with P6',
      'B1 to B2 with B3 to B4',
    ]);
    expect(getTableRows(report, 'conflicts')).toMatchObject([
      { used: 'P2', not_used: 'P6', difference: 0.4 },
      { cause: 'crossing', used_level: 2, difference: 3, easting: SITE_ORIGIN.e + 10 },
    ]);
  });

  test('leads with its contours, and keeps the order of its CSV columns', () => {
    const { report } = computeValid(surfaceCalculator, {}, linkGround(generateCone(8)));
    expect(report.headline[0].key).toBe('contour_interval');
    expect(renderReportCsv(report, METRIC_UNITS)).toMatch(
      /^plan_area_m2,.*lowest_level_m,highest_level_m,slope_area_m2,.*triangle_count,contour_interval_m,distance_basis,/,
    );
  });

  test('stored pegs do not put their design levels into the measured ground', () => {
    const [peg] = createSitePoints([[10, 10, 3]], 'CH');
    const links = linkGround([...createSitePoints(SQUARE), { ...peg, isDesign: true }]);
    const { values, report } = computeValid(surfaceCalculator, {}, links);
    expect([values.highest_level, report.warnings]).toEqual([0, []]);
    expect(getTableRows(report, 'left_out')).toEqual([{ point: 'CH1', cause: 'peg not levelled' }]);
    expect(
      computeValid(surfaceCalculator, { usesCodeLibrary: false }, links).values.highest_level,
    ).toBe(3);
  });

  test('keeps the faces of a saved surface and stores no copy', () => {
    // The long diagonal, which a Delaunay triangulation would flip, is a ridge.
    const surface = {
      coordinates: [0, 0, 4, 50, -3, 0, 100, 0, 4, 50, 3, 0],
      triangles: [0, 1, 2, 0, 3, 2],
    };
    const { values, dataset } = computeValid(
      surfaceCalculator,
      { source: 'saved' },
      linkGround([], { surface }),
    );
    expect([values.plan_area, values.slope_area, dataset]).toEqual([300, 500, null]);
  });

  test.each([
    [
      {},
      [
        [0, 0, 1],
        [5, 0, 1],
        [0, 5],
      ],
      'points: tooFewPoints',
    ],
    [
      {},
      [
        [0, 0, 1],
        [0.1, 0.3, 1],
        [0.2, 0.6, 1],
      ],
      'points: collinear',
    ],
    [{ contourInterval: '0.001' }, [...SQUARE, [9, 9, 9]], 'contourInterval: tooManyContours'],
    [{ breaklineCodes: 'KERB' }, SQUARE, 'breaklineCodes: unknownCode'],
    [{ boundary: 'code', boundaryCode: 'TOE' }, SQUARE, 'boundaryCode: unknownCode'],
    [
      {
        boundary: 'points',
        boundaryPoints: typePoints([
          [0, 0],
          [9, 9],
          [9, 0],
          [0, 9],
        ]),
      },
      SQUARE,
      'boundaryPoints: selfCrossing',
    ],
    [
      {
        boundary: 'points',
        boundaryPoints: typePoints([
          [50, 0],
          [60, 0],
          [60, 9],
        ]),
      },
      SQUARE,
      'boundary: noArea',
    ],
  ])('refuses invalid input %#', (texts, rows, expectedError) => {
    expect(listErrors(surfaceCalculator, texts, linkGround(createSitePoints(rows)))).toEqual([
      expectedError,
    ]);
  });
});

describe('Surface volume', () => {
  test('60 points on a cone give its volume, contours and surface with no other input', () => {
    const { values, report, dataset } = computeValid(
      surfaceVolumeCalculator,
      {},
      linkGround(generateCone(59)),
    );
    expect(values.total_cut).toBeCloseTo(CONE_VOLUME, 6);
    expect(report.warnings).toEqual([]);
    expect(report.sketches.map(({ title }) => formatText(title))).toEqual([
      'Contours',
      'Cut and fill',
    ]);
    expect(measureShadedArea(report.sketches[1], 'cut')).toBeCloseTo(CONE_VOLUME / 2, 2);
    expect(dataset.content.contourInterval).toBe(0.5);
    expect(
      computeValid(surfaceVolumeCalculator, {}, linkGround(generateCone(360))).values.total_cut,
    ).toBeCloseTo(628.3, 1);
  });

  test.each([
    ['ground', 0.9996],
    ['grid', 1],
  ])('a %s volume is divided by the square of %f', (basis, factor) => {
    const resultFromPoints = computeValid(
      surfaceVolumeCalculator,
      { basis },
      { ...linkGround(generateCone(59)), combinedFactor: 0.9996 },
    );
    const resultFromSurface = computeValid(
      surfaceVolumeCalculator,
      { basis, source: 'saved' },
      { ...linkGround([], { surface: resultFromPoints.dataset.content }), combinedFactor: 0.9996 },
    );
    for (const { values } of [resultFromPoints, resultFromSurface]) {
      expect(values.total_cut).toBeCloseTo(CONE_VOLUME / factor ** 2, 6);
      expect(values).toMatchObject({ scale_factor: factor, distance_basis: basis });
    }
  });

  test('a pit in a slope is measured below its own base', () => {
    const rows = [...SQUARE, [10, 10, -3]].map(([x, y, z]) => [x, y, z + x / 4]);
    const { report } = computeValid(
      surfaceVolumeCalculator,
      {},
      linkGround(createSitePoints(rows)),
    );
    expect(report.headline[0]).toMatchObject({
      label: { id: 'Volume below base' },
      value: expect.closeTo(400, 6),
    });
  });

  test('a boundary by code joins its points in name order', () => {
    const points = [
      ...generateCone(59).sort((first, second) => first.e - second.e),
      ...createSitePoints([[40, 40, 48]], 'BM'),
    ];
    const { values } = computeValid(
      surfaceVolumeCalculator,
      { boundary: 'code', boundaryCode: 'toe' },
      linkGround(points),
    );
    expect(values.total_cut).toBeCloseTo(CONE_VOLUME, 6);
  });

  test('a breakline by code or from linework turns a valley into a ridge', () => {
    const ridge = [
      [0, 0, 3, 'TOP'],
      [100, 0, 3, 'TOP'],
    ];
    const breaklineLinework = { lines: [createLine('Ridge', ridge), createLine('Text', SQUARE)] };
    const options = linkGround(createSitePoints([...ridge, [50, -3, 0], [50, 3, 0]]), {
      breaklineLinework,
    });
    const computeWith = (texts) =>
      computeValid(surfaceVolumeCalculator, { base: 'level', baseLevel: '0', ...texts }, options);
    expect(computeWith({}).values.total_cut).toBe(300);
    expect(computeWith({ breaklineCodes: 'TOP' }).values.total_cut).toBe(600);
    const { values, report } = computeWith({ hasImportedLines: true });
    expect([values.total_cut, formatText(report.warnings[0].message)]).toEqual([
      600,
      'Lines left out, with no heights: Line 2',
    ]);
    expect(
      computeWith({ hasImportedLines: true, breaklineLayers: 'ridge' }).report.warnings,
    ).toEqual([]);
  });

  test('a boundary picks one stockpile out of a saved surface', () => {
    // A vertex raised by 3 lifts six triangles of 50 m² by a mean of 1.
    const surface = createGridSurface(8, (column, row) => [
      10 * column,
      10 * row,
      column + (row === 2 && column % 4 === 2 ? 3 : 0),
    ]);
    const lines = [
      createLine(
        'Toe',
        [
          [4, 3],
          [37, 5],
          [33, 20],
          [36, 38],
          [2, 35],
        ],
        true,
      ),
      createLine(
        'Site',
        [
          [-9, 0],
          [30, 0],
          [30, 30],
        ],
        true,
      ),
    ];
    const texts = { source: 'saved', boundary: 'linework' };
    const options = linkGround([], { surface, boundaryLinework: { lines } });
    const { values, report } = computeValid(
      surfaceVolumeCalculator,
      { ...texts, boundaryLayer: 'Toe' },
      options,
    );
    expect([values.total_cut, values.total_fill, report.warnings]).toEqual([
      expect.closeTo(300, 5),
      0,
      [],
    ]);
    expect(listErrors(surfaceVolumeCalculator, texts, options)).toEqual([
      'boundaryLayer: ambiguous',
    ]);
    expect(
      listErrors(surfaceVolumeCalculator, { ...texts, boundaryLayer: 'Site' }, options),
    ).toEqual(['boundary: offSurface']);
  });

  test('the rim of a hole is not part of the base', () => {
    const surface = createGridSurface(3, (column, row) => [
      10 * column,
      10 * row,
      column % 3 && row % 3 ? 3 : 0,
    ]);
    surface.triangles.splice(6 * 4, 6);
    const { values } = computeValid(
      surfaceVolumeCalculator,
      { source: 'saved' },
      linkGround([], { surface }),
    );
    expect(values.total_cut).toBeCloseTo(4 * 300 - 300, 6);
  });

  test('warns of a partial overlap and refuses none', () => {
    const linkBase = (shift) =>
      linkGround(createSitePoints(SQUARE), {
        baseSurface: createGridSurface(1, (column, row) => [shift + 40 * column, 40 * row, 2]),
      });
    const { values, report } = computeValid(
      surfaceVolumeCalculator,
      { base: 'surface' },
      linkBase(5),
    );
    expect(values).toMatchObject({
      total_fill: expect.closeTo(600, 6),
      plan_area: expect.closeTo(300, 6),
    });
    expect(report.warnings[0].message.values.uncoveredArea).toEqual({
      kind: 'area',
      value: expect.closeTo(100, 6),
    });
    expect(listErrors(surfaceVolumeCalculator, { base: 'surface' }, linkBase(20))).toEqual([
      'baseSurface: noOverlap',
    ]);
  });

  test('the report of a large, rough surface stays under 1.5 MB', () => {
    const random = createRandom(2);
    const points = generateTerrain(random, 'scattered', 4000).map((point) => ({
      ...point,
      z: random.nextUniform(45, 60),
    }));
    const { report, values } = computeValid(
      surfaceVolumeCalculator,
      { base: 'level', baseLevel: '50' },
      linkGround(points),
    );
    expect(JSON.stringify(report).length).toBeLessThan(1_500_000);
    expect(report.sketches.every(({ caption }) => caption)).toBe(true);
    expect(measureShadedArea(report.sketches[1], 'cut') / values.cut_area).toBeCloseTo(1, 1);
  });

  test('degenerate input gives an input error or a storable result', () => {
    let successCount = 0;
    for (let seed = 1; seed <= 80; seed++) {
      const { nextInteger } = createRandom(seed);
      const spacing = [0.0007, 0.1, 7, 1e8][seed % 4];
      const jitter = seed % 3 === 0 ? 0.0006 : 0;
      const nextCoordinate = () => nextInteger(0, 4) * spacing + nextInteger(-2, 2) * jitter;
      const nextRows = (length, hasHeights = true) =>
        typePoints(
          Array.from({ length }, () => [
            nextCoordinate(),
            nextCoordinate(),
            hasHeights ? nextInteger(-2, 2) * spacing : null,
          ]),
        );
      const outcome = runCalculator(surfaceVolumeCalculator, {
        source: 'typed',
        typedPoints: nextRows(12),
        hasPointLines: true,
        breaklinePoints: nextRows(6),
        boundary: seed % 5 === 0 ? 'none' : 'points',
        boundaryPoints: nextRows(nextInteger(3, 4), seed % 5 > 2),
      });
      if (!outcome.ok) continue;
      successCount++;
      reportSchema.parse(outcome.result.report);
      datasetPayloadSchema.parse(outcome.dataset);
    }
    expect(successCount).toBeGreaterThan(20);
  });
});

describe('Surface sections', () => {
  const [start, end] = typePoints([
    [0, 50],
    [140, 50],
  ]).map(({ point }) => point);
  const TEXTS = {
    centreline: 'line',
    start,
    end,
    startLevel: '50',
    endLevel: '50',
    formationWidth: '10',
    cutSlope: '2',
    fillSlope: '2',
  };
  const surface = createGridSurface(7, (column, row) => [
    (100 * column) / 7,
    (100 * row) / 7,
    47 + (10 * row) / 7,
  ]);

  test('a side slope gives the area of a two-level section', () => {
    const { report, values } = computeValid(
      surfaceSectionsCalculator,
      TEXTS,
      linkGround([], { surface }),
    );
    // Half width 5, depth 2, sides 1 in 2 and ground 1 in 10 put the catch points at 9 / (1 ∓ 0.2).
    const expectedArea = (11.25 * 7.5 - 5 ** 2) / 2;
    const rows = getTableRows(report, 'sections');
    expect(rows.map(({ chainage }) => chainage)).toEqual([0, 20, 40, 60, 80, 100]);
    for (const row of rows) {
      expect(row).toMatchObject({
        cut_area: expect.closeTo(expectedArea, 6),
        left_catch_offset: expect.closeTo(-11.25, 6),
      });
    }
    expect(values.total_cut).toBeCloseTo(100 * expectedArea, 4);
    expect(listWarningCodes(report)).toEqual(['offSurface']);
    expect(report.points).toHaveLength(12);
  });

  test('warns of a hole under the centreline and of ground that stops short', () => {
    const triangles = surface.triangles.filter((_, index) => Math.floor(index / 6) !== 3 * 7 + 2);
    const { report } = computeValid(
      surfaceSectionsCalculator,
      { ...TEXTS, to: '100', sideWidth: '9' },
      linkGround([], { surface: { ...surface, triangles } }),
    );
    expect(listWarningCodes(report)).toEqual(['surfaceGap', 'groundExtended']);
  });

  test.each([
    [{ interval: '0.001' }, 'interval: tooManySections'],
    [{ from: '110' }, 'centreline: noSections'],
    [{ sideWidth: '4' }, 'sideWidth: range'],
  ])('refuses %j', (texts, expectedError) => {
    expect(
      listErrors(surfaceSectionsCalculator, { ...TEXTS, ...texts }, linkGround([], { surface })),
    ).toEqual([expectedError]);
  });
});

test('a coded toe bounds an L-shaped stockpile, unless ground lies outside it', async () => {
  const driver = await ProjectDriver.create();
  const toe = [
    [0, 0],
    [20, 0],
    [20, 8],
    [8, 8],
    [8, 20],
    [0, 20],
  ];
  for (const [index, [e, n]] of toe.entries()) await driver.addPoint(`T${index}`, e, n, 50, 'TOE');
  await driver.addPoint('Apex', 4, 4, 53, 'TOP');
  const points = { type: 'pointSet', points: [], query: { codes: [] } };
  const id = await driver.addCalculation('surface-volume', {}, { points });
  // 20² − 12² m². The Delaunay triangle of 48 m² at the end of each arm is flat; the rest is a pyramid.
  expect(await driver.getAnswer(id, 'plan_area')).toBeCloseTo(256, 6);
  expect(await driver.getAnswer(id, 'total_cut')).toBeCloseTo(256 - 2 * 48, 6);
  await driver.addPoint('Yard', 20, 20, 50);
  await driver.updateAll();
  expect(await driver.getAnswer(id, 'plan_area')).toBeCloseTo(400, 6);
});
