import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { computeBounds } from '@/domain/geometry/plane';
import { buildCalculationLayers, buildDatasetLayers } from '@/features/plan/scene/buildLayers';
import { describeSelection } from '@/features/plan/scene/describeSelection';
import { findTargets } from '@/features/plan/scene/findTargets';
import { layoutPlan } from '@/features/plan/scene/layoutPlan';
import { computeSiteBounds } from '@/features/plan/scene/planScene';
import { createPointPick } from '@/features/plan/scene/planTarget';
import { createPointTree, samplePoints } from '@/features/plan/scene/pointTree';
import { traceSurfaceOutline } from '@/features/plan/scene/surfaceOutline';

import { buildCalculation, buildDataset, buildPoint, buildPoints } from '../../support/records';
import { buildReport, METRIC_DISPLAY_FORMAT as format } from '../../support/reports';

/** 4 dp per metre, with E 0, N 0 at x = 100, y = 500. */
const viewport = { origin: { e: -25, n: 125 }, scaleX: 4, scaleY: 4 };

function buildScene({ points = [], layers = [], hiddenIds = ['grid'] }) {
  return {
    pointTree: createPointTree(points),
    pointBounds: computeBounds(points),
    layers,
    hiddenIds: new Set(hiddenIds),
  };
}

function layoutScene(contents) {
  return layoutPlan(buildScene(contents), {
    viewport,
    size: { width: 600, height: 600 },
    selection: [],
    coveredAreas: [],
    format,
  });
}

function tapPosition(layout, e, n, canPickLines = true) {
  return findTargets(layout, { x: 100 + 4 * e, y: 500 - 4 * n }, canPickLines);
}

function buildLineLayers(lines) {
  return completeJob(
    buildDatasetLayers(
      buildDataset('p', { id: 'd', kind: 'linework', content: { lines } }),
      format,
    ),
  );
}

function readValues(selection, grid = null) {
  const { mainValues, otherValues } = describeSelection(selection, 'en', grid);
  return Object.fromEntries(
    [...mainValues, ...otherValues].map(({ label, value }) => [label, Number(value.toFixed(4))]),
  );
}

describe('samplePoints', () => {
  test('returns every point in view, or no more than the limit', () => {
    const coordinate = fc.integer({ min: 0, max: 40 });
    const points = fc.array(fc.record({ e: coordinate, n: coordinate }), {
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(points, coordinate, fc.integer({ min: 1, max: 150 }), (all, minE, maxCount) => {
        const expectedPoints = all.filter(({ e, n }) => e >= minE && n <= 30);
        const { singles, representatives } = samplePoints(
          createPointTree(all),
          { minE, minN: 0, maxE: 40, maxN: 30 },
          maxCount,
        );
        expect(singles.length + representatives.length).toBeLessThanOrEqual(maxCount);
        expect(
          [...singles, ...representatives].every((point) => expectedPoints.includes(point)),
        ).toBe(true);
        if (maxCount >= 2 * expectedPoints.length + 20)
          expect(singles).toHaveLength(expectedPoints.length);
      }),
      { seed: 5 },
    );
  });

  test('keeps a lone control point beside a dense survey', () => {
    const control = { e: 336_000, n: 6_252_000 };
    const points = [...buildPoints('p', 5000), control];
    expect(samplePoints(createPointTree(points), computeBounds(points), 300).singles).toContain(
      control,
    );
  });

  test('ends when more points than the limit coincide', () => {
    const points = Array.from({ length: 50 }, () => ({ e: 1, n: 1 }));
    expect(
      samplePoints(createPointTree(points), computeBounds(points), 10).representatives,
    ).toHaveLength(1);
  });
});

test('the outline of a surface has its outer ring and its hole', () => {
  const coordinates = Array.from({ length: 16 }, (_, index) => [index % 4, index >> 2, 0]).flat();
  const triangles = [0, 1, 2, 4, 6, 8, 9, 10].flatMap((corner) => [
    corner,
    corner + 1,
    corner + 5,
    corner,
    corner + 4,
    corner + 5,
  ]);
  const rings = completeJob(traceSurfaceOutline({ coordinates, triangles }));
  expect(rings.map(({ vertices }) => vertices.length)).toEqual([12, 4]);
});

describe('picking', () => {
  const quarterCircle = -Math.tan(Math.PI / 8);
  const layers = buildLineLayers([
    {
      name: '',
      layer: 'FENCE',
      isClosed: false,
      vertices: [
        { e: 110, n: 0 },
        { e: 110, n: 50 },
      ],
    },
    {
      name: 'Lot 4',
      layer: 'BOUNDARY',
      isClosed: true,
      vertices: [
        { e: 0, n: 0 },
        { e: 0, n: 50, z: 7, bulge: quarterCircle },
        { e: 50, n: 100 },
        { e: 50, n: 0 },
      ],
    },
  ]);

  test('finds a vertex, an arc and the closing segment by their indices in the dataset', () => {
    const layout = layoutScene({ layers });
    expect(tapPosition(layout, 0, 48)).toMatchObject([
      { name: 'Lot 4-2', z: 7, vertex: { datasetId: 'd', lineIndex: 1, vertexIndex: 1 } },
    ]);
    expect(tapPosition(layout, 25, 1)).toMatchObject([{ lineIndex: 1, segmentIndex: 3 }]);
    expect(readValues(tapPosition(layout, 14.6, 85.4))).toEqual({
      'Chord bearing': 45,
      'Arc length': 78.5398,
      Radius: 50,
      Chord: 70.7107,
    });
  });

  test('finds nothing on the chord of an arc, on a hidden layer, or on a line in a picker', () => {
    expect(tapPosition(layoutScene({ layers }), 25, 75)).toEqual([]);
    expect(tapPosition(layoutScene({ layers, hiddenIds: ['d/BOUNDARY'] }), 0, 50)).toEqual([]);
    expect(tapPosition(layoutScene({ layers }), 25, 1, false)).toEqual([]);
  });

  test('prefers project points to a vertex, and offers all that coincide', () => {
    const points = [
      buildPoint('p', 'Design', { e: 0, n: 0 }),
      buildPoint('p', 'Staked', { e: 0.01, n: 0 }),
      buildPoint('p', 'Near', { e: 3, n: 0 }),
    ];
    expect(tapPosition(layoutScene({ layers, points }), 0, 1).map(({ name }) => name)).toEqual([
      'Design',
      'Staked',
    ]);
  });
});

test('two points give the bearing, both distances and the grade', () => {
  const picks = [
    { e: 0, n: 0, z: 10 },
    { e: 30, n: 40, z: 8 },
  ].map((position) => createPointPick(buildPoint('p', 'P', position)));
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

describe('figures of calculations', () => {
  const vertices = [
    { e: 0, n: 0 },
    { e: 80, n: 0 },
    { e: 80, n: 80 },
  ];
  const shapes = [
    { type: 'path', role: 'cut', vertices, isClosed: true, isBorderless: true, shade: 0.5 },
    {
      type: 'path',
      role: 'majorContour',
      vertices: vertices.slice(0, 2),
      isClosed: false,
      label: '25',
    },
    { type: 'path', role: 'error', vertices, isClosed: false, label: 'Misclosure' },
    { type: 'marker', role: 'result', e: 80, n: 80, label: 'T1' },
  ];
  const buildLayers = (status, frameType = 'project') => {
    const report = buildReport({ sketches: [{ title: '', frame: { type: frameType }, shapes }] });
    return completeJob(
      buildCalculationLayers(buildCalculation('p', { status, result: { report } }), format),
    );
  };

  test('show contours and colour maps, and no exaggerated error', () => {
    const { drawing } = layoutScene({ layers: buildLayers('computed') });
    expect(drawing.texts.map(({ text }) => text)).toEqual(['25', 'T1']);
    expect(drawing.paths.some(({ fill }) => fill === 'cut')).toBe(true);
  });

  test('are dashed and cannot be picked when stale', () => {
    const layout = layoutScene({ layers: buildLayers('stale') });
    expect(layout.drawing.paths.map(({ stroke }) => stroke)).toEqual(['construction']);
    expect(tapPosition(layout, 80, 80)).toEqual([]);
  });

  test('are omitted in a local frame, and left out of the fit when far from the points', () => {
    expect(buildLayers('computed', 'local')).toEqual([]);
    const points = buildPoints('p', 5);
    expect(computeSiteBounds(buildScene({ points, layers: buildLayers('computed') }))).toEqual(
      computeBounds(points),
    );
  });
});
