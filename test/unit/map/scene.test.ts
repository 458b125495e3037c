import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { createPointPick } from '@/application/geometry/mapPick';
import { createCirclePolyline } from '@/domain/geometry/segment';
import { findPicks } from '@/features/map/scene/findPicks';
import { layoutMap } from '@/features/map/scene/layoutMap';
import { getMapPoints } from '@/features/map/scene/mapPoints';
import { computeSiteBounds, listVisibleNames } from '@/features/map/scene/mapScene';
import { prepareScene } from '@/features/map/scene/prepareScene';
import { describeSelection } from '@/features/mapTab/describeSelection';
import { METRIC_UNITS } from '@/quantities/units';
import { measureLine } from '@/reports/drawing/text';

import { ProjectDriver } from '../../support/projectDriver';
import { buildDataset, buildPoint } from '../../support/records';

const format = { ...METRIC_UNITS, decimals: 3 };
const EVERYWHERE = { minE: -1e7, minN: -1e7, maxE: 1e7, maxN: 1e7 };
const QUARTER_TURN_RIGHT = -Math.tan(Math.PI / 8);

function createLine(layer, coordinates, values = {}) {
  const vertices = coordinates.map(([e, n, z, bulge]) => ({ e, n, z, bulge }));
  return { name: '', layer, vertices, isClosed: false, ...values };
}

const LOT = createLine(
  'BOUNDARY',
  [
    [0, 0, 5],
    [0, 50, 7, QUARTER_TURN_RIGHT],
    [50, 100],
    [80, 0],
  ],
  { name: 'Lot 4', isClosed: true },
);
const FENCE = createLine('FENCE', [
  [-20, 10, 1],
  [30, 10, 1],
]);

async function openScene({ lines = [], points = [], drawing, layerOverrides = [] }) {
  const driver = await ProjectDriver.create({ id: 'p' });
  const datasets = [
    buildDataset('p', { id: 'd', kind: 'linework', content: { lines, ...drawing } }),
  ];
  await driver.writeChanges({ datasets: { put: datasets }, points: { put: points } });
  await driver.store.updateView('p', () => ({ layerOverrides }));
  const geometry = await listProjectGeometry(driver.store, 'p');
  const { parts } = await geometry.readView(EVERYWHERE, 1e5);
  const scene = await prepareScene(geometry, getMapPoints(points), {
    // 4 dp per metre, with E 0, N 0 at x = 100, y = 500.
    viewport: { origin: { e: -25, n: 125 }, scaleX: 4, scaleY: 4 },
    size: { width: 600, height: 600 },
    isDetailed: true,
  });
  return {
    geometry,
    tapPosition: (e, n, scale = 4, disabledSnaps = []) =>
      findPicks(points, parts, { position: { e, n }, scale, disabledSnaps }),
    drawMap: () =>
      layoutMap(
        { ...scene, visibleNames: listVisibleNames([]) },
        {
          highlight: { marks: [], lines: [] },
          coveredAreas: [],
          format,
        },
      ).drawing,
  };
}

function readValues(picks, grid = null, isArea = false) {
  const { mainValues, otherValues } = describeSelection({ picks, isArea }, 'en', grid);
  return Object.fromEntries(
    [...mainValues, ...otherValues].map(({ label, value }) => [label, Number(value.toFixed(4))]),
  );
}

describe('snaps', () => {
  test.each([
    ['end', [1, 48], [0, 50, 7]],
    ['middle', [1, 26], [0, 25, 6]],
    ['middle', [15, 85], [50 - 50 * Math.SQRT1_2, 50 + 50 * Math.SQRT1_2, null]],
    ['centre', [48, 52], [50, 50, null]],
    ['intersection', [-1, 11], [0, 10, null]],
    ['nearest', [1, 40], [0, 40, 6.6]],
  ])('%s near %j', async (snap, tap, [e, n, z]) => {
    const { tapPosition } = await openScene({ lines: [FENCE, LOT] });
    const createMatcher = (value) => (value === null ? null : expect.closeTo(value, 9));
    expect(tapPosition(...tap)).toMatchObject([
      { snap, e: createMatcher(e), n: createMatcher(n), z: createMatcher(z) },
    ]);
  });

  test('a tap near the middle of a pile on a grid line picks its centre at every scale, never its rim', async () => {
    const pile = {
      name: '',
      layer: 'PILES',
      ...createCirclePolyline({ e: 6, n: 0, z: null }, 0.3),
    };
    const { tapPosition } = await openScene({
      lines: [
        createLine('GRID', [
          [-2, 0],
          [20, 0],
        ]),
        pile,
      ],
    });
    for (const scale of [5, 14, 40, 100, 1000]) {
      for (const miss of [0, 5, -7])
        expect(tapPosition(6 + miss / scale, 0, scale)).toMatchObject([
          { snap: 'centre', e: expect.closeTo(6, 9) },
        ]);
    }
    expect(tapPosition(6.3, 0, 1000)).toMatchObject([
      { snap: 'intersection', e: expect.closeTo(6.3, 9) },
    ]);
  });

  test('a line keeps its index in the dataset, also inside a block', async () => {
    const blocks = [
      {
        name: 'POST',
        lines: [
          createLine('', [
            [10, 0],
            [40, 0],
          ]),
        ],
        texts: [],
      },
    ];
    const instances = [200, 300].map((n) => ({
      blockIndex: 0,
      layer: 'POSTS',
      e: 0,
      n,
      z: null,
      ee: 1,
      en: 0,
      ne: 0,
      nn: 1,
      zz: 1,
    }));
    const { tapPosition } = await openScene({
      lines: [FENCE, LOT],
      drawing: { blocks, instances },
    });
    expect(tapPosition(60, 1)).toMatchObject([{ line: { lineIndex: 1, segmentIndex: 3 } }]);
    expect(tapPosition(40, 300)).toMatchObject([{ snap: 'end', line: { lineIndex: 3 } }]);
    expect(tapPosition(1, 200)).toMatchObject([{ snap: 'point', name: 'POST', e: 0, n: 200 }]);
  });

  test('nothing is found on the chord of an arc, on a hidden layer or with the snap off', async () => {
    const { tapPosition } = await openScene({ lines: [LOT] });
    expect(tapPosition(25, 75)).toEqual([]);
    expect(tapPosition(60, 1, 4, ['nearest'])).toEqual([]);
    const layerOverrides = [{ figureId: 'd', name: 'BOUNDARY', isVisible: false }];
    expect((await openScene({ lines: [LOT, FENCE], layerOverrides })).tapPosition(0, 50)).toEqual(
      [],
    );
  });

  test('project points are preferred to a corner, and all that coincide are offered', async () => {
    const points = Object.entries({ Design: 0, Staked: 0.01, Near: 3 }).map(([name, e]) =>
      buildPoint('p', name, { e, n: 0 }),
    );
    const { tapPosition } = await openScene({ lines: [LOT], points });
    expect(tapPosition(0, 1).map(({ name }) => name)).toEqual(['Design', 'Staked']);
  });
});

describe('measurements', () => {
  const createPicks = (positions) =>
    positions.map(([e, n, z]) => createPointPick(buildPoint('p', 'P', { e, n, z })));

  test('two points give the bearing, both distances and the grade', () => {
    const picks = createPicks([
      [0, 0, 10],
      [30, 40, 8],
    ]);
    expect(readValues(picks, { getCombinedFactor: () => 0.9996 })).toEqual({
      Bearing: 36.8699,
      'Grid distance': 50,
      'Ground distance': 50.02,
      'Height difference': -2,
      Grade: -3.9984,
      'Slope distance': 50.06,
    });
    expect(readValues([picks[0], { ...picks[0], z: null }])).toEqual({ Distance: 0 });
  });

  test('a closed line gives its tapped arc and its area', async () => {
    const { tapPosition } = await openScene({ lines: [LOT] });
    // A 50 m square, a quadrant of radius 50 and a triangle of 30 × 100.
    expect(readValues(tapPosition(4, 69))).toMatchObject({
      'Arc length': 78.5398,
      Radius: 50,
      Area: 5963.4954,
    });
  });

  test('an area is on the ground, and warns when it crosses itself', () => {
    const [a, b, c, d] = createPicks([
      [0, 0],
      [100, 0],
      [100, 50],
      [0, 50],
    ]);
    expect(readValues([a, b, c, d], { getCombinedFactor: () => 0.9996 }, true)).toMatchObject({
      'Grid area': 5000,
      'Ground area': 5004.0024,
    });
    expect(describeSelection({ picks: [a, c, b, d], isArea: true }, 'en', null).warning).toMatch(
      'crosses itself',
    );
  });
});

test('no grid label covers a point at the edge of the map', async () => {
  const points = [22, 62, 102].map((n) => buildPoint('p', `P${n}`, { e: -20, n }));
  const labels = (await openScene({ points }))
    .drawMap()
    .texts.filter(({ text }) => text.startsWith('N '));
  expect(labels.map(({ text }) => text)).toEqual(['N -20', 'N 0', 'N 40', 'N 80', 'N 120']);
});

test('a drawing has the colours and line styles of its layers, and its text to scale', async () => {
  const texts = [{ text: 'Shed', layer: 'FENCE', e: 10, n: 20, height: 3.45, rotation: 0 }];
  const drawing = (
    await openScene({
      lines: [FENCE, LOT],
      drawing: { texts, layerColors: [{ layer: 'FENCE', color: '#00ff00' }] },
      layerOverrides: [{ figureId: 'd', name: 'BOUNDARY', color: 'red', lineType: 'dashed' }],
    })
  ).drawMap();
  expect(drawing.paths.find(({ stroke }) => stroke === 'green').data).toBe('M20 460L220 460');
  expect(drawing.paths.find(({ stroke }) => stroke === 'red').dashPattern).toHaveLength(2);
  expect(drawing.texts[0]).toMatchObject({
    color: 'green',
    fontSize: expect.closeTo(20),
    x: expect.closeTo(140 + measureLine('Shed', 20) / 2),
    y: expect.closeTo(420),
  });
});

test('a drawing on assumed coordinates is left out of the fit', async () => {
  const pointBounds = { minE: 334_000, minN: 6_250_000, maxE: 334_100, maxN: 6_250_100 };
  expect(computeSiteBounds((await openScene({ lines: [LOT] })).geometry, pointBounds)).toEqual(
    pointBounds,
  );
});
