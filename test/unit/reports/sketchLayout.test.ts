import fc from 'fast-check';
import { intersection } from 'polyclip-ts';

import { layoutSketch } from '@/reports/drawing/layoutSketch';
import { measureLine } from '@/reports/drawing/text';
import { tracePolyline } from '@/reports/drawing/tracePolyline';
import { computeShapeBounds } from '@/reports/drawing/viewport';

import { createRandom } from '../../support/random';
import { METRIC_DISPLAY_FORMAT } from '../../support/reports';

const UNIT_VIEWPORT = { origin: { e: 0, n: 100 }, scaleX: 1, scaleY: 1 };
const AREA = { x: 0, y: 0, width: 100, height: 100 };

function buildPath(coordinates, values = {}) {
  const vertices = coordinates.map(([e, n, bulge]) => ({ e, n, bulge }));
  return { type: 'path', role: 'result', vertices, isClosed: false, ...values };
}

function layoutShapes(shapes, { frame = { type: 'project' }, units = {}, width = 358 } = {}) {
  return layoutSketch(
    { title: '', frame, shapes },
    { width, maxHeight: 390, format: { ...METRIC_DISPLAY_FORMAT, ...units } },
  );
}

/** The outline of a text's capitals. */
function outlineText({ text, x, y, fontSize, rotation }) {
  const halfWidth = measureLine(text, fontSize) / 2;
  const [sin, cos] = [Math.sin, Math.cos].map((ratio) => ratio((rotation * Math.PI) / 180));
  const top = -0.69 * fontSize;
  return [
    [-halfWidth, 0],
    [halfWidth, 0],
    [halfWidth, top],
    [-halfWidth, top],
  ].map(([along, across]) => [x + along * cos - across * sin, y + along * sin + across * cos]);
}

function areBoundsApart(first, second) {
  const isBefore = (a, b, axis) =>
    a.every((corner) => b.every((other) => corner[axis] < other[axis]));
  return [0, 1].some((axis) => isBefore(first, second, axis) || isBefore(second, first, axis));
}

test('a semicircle that turns left is two true arcs through its southern point', () => {
  const semicircle = buildPath([
    [10, 50, 1],
    [90, 50],
  ]);
  expect(tracePolyline(semicircle, UNIT_VIEWPORT, AREA).strokeData).toBe(
    'M10 50A40 40 0 0 0 50 90A40 40 0 0 0 90 50',
  );
  expect(computeShapeBounds(semicircle)).toEqual({ minE: 10, minN: 10, maxE: 90, maxN: 50 });
});

test('a line is clipped to the view, and a parcel around the view fills it without an outline', () => {
  expect(
    tracePolyline(
      buildPath([
        [-1e7, 40],
        [1e7, 40],
      ]),
      UNIT_VIEWPORT,
      AREA,
    ).strokeData,
  ).toBe('M0 60L100 60');
  const parcel = buildPath(
    [
      [-1e6, -1e6],
      [1e6, -1e6],
      [1e6, 1e6],
      [-1e6, 1e6],
    ],
    { isClosed: true },
  );
  const { strokeData, fillData } = tracePolyline(parcel, UNIT_VIEWPORT, AREA);
  expect(strokeData).toBe('');
  expect(fillData.match(/\d+ \d+/g).sort()).toEqual(['0 0', '0 100', '100 0', '100 100']);
});

test('the scale bar is a round number of feet at the scale of the figure', () => {
  const { paths, texts } = layoutShapes(
    [
      buildPath([
        [0, 0],
        [304.8, 0],
      ]),
    ],
    { units: { lengthUnit: 'ft' } },
  );
  const measureFirstSide = ({ data }) => {
    const [startX, , endX] = data.match(/[\d.]+/g).map(Number);
    return endX - startX;
  };
  const line = paths.find(({ stroke }) => stroke === 'result');
  expect(texts.map(({ text }) => text)).toEqual(['200 ft', 'N']);
  expect(measureFirstSide(paths[0]) / measureFirstSide(line)).toBeCloseTo(200 / 1000, 3);
});

test('chart ticks are round in the display unit', () => {
  const frame = {
    type: 'chart',
    horizontalAxis: { label: 'Chainage', kind: 'chainage' },
    verticalAxis: { label: 'Level', kind: 'length' },
  };
  const { texts } = layoutShapes(
    [
      buildPath([
        [0, 0],
        [304.8, 3.048],
      ]),
    ],
    { frame, units: { lengthUnit: 'ft', chainageFormat: 'hundred' } },
  );
  expect(texts.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Chainage (ft)', 'Level (ft)', '0+00', '10+00', '5', '10']),
  );
});

test.each([
  ['no shapes', []],
  ['one point', [{ type: 'marker', role: 'known', e: 334000, n: 6250000, label: 'A' }]],
  [
    'a line due north',
    [
      buildPath([
        [5, 0],
        [5, 80],
      ]),
    ],
  ],
  [
    'an arc of no length',
    [
      buildPath(
        [
          [5, 5, 1],
          [5, 5],
        ],
        { label: 'Arc' },
      ),
    ],
  ],
  ['an empty path', [buildPath([], { label: 'Nothing' })]],
])('a figure with %s has finite coordinates', (_name, shapes) => {
  const axis = { label: 'Level', kind: 'length' };
  for (const frame of [
    { type: 'local' },
    { type: 'chart', horizontalAxis: axis, verticalAxis: axis },
  ]) {
    expect(JSON.stringify(layoutShapes(shapes, { frame }))).not.toMatch(/NaN|Infinity|null/);
  }
});

test('labels stay inside the drawing and never overlap', () => {
  const position = fc.tuple(fc.integer({ min: 0, max: 300 }), fc.integer({ min: 0, max: 300 }));
  const label = fc.stringMatching(/^[A-Z][a-zW0-9 ]{0,30}$/);
  const shape = fc.oneof(
    fc
      .tuple(position, label)
      .map(([[e, n], text]) => ({ type: 'marker', role: 'result', e, n, label: text })),
    fc
      .tuple(position, position, label)
      .map(([start, end, text]) => buildPath([start, end], { label: text })),
  );
  fc.assert(
    fc.property(
      fc.array(shape, { minLength: 1, maxLength: 45, size: 'max' }),
      fc.integer({ min: 288, max: 700 }),
      (shapes, width) => {
        const { texts, height } = layoutShapes(shapes, { width });
        const outlines = texts.map(outlineText);
        expect(
          outlines.flat().filter(([x, y]) => x < 0 || x > width || y < 0 || y > height),
        ).toEqual([]);
        const overlaps = outlines.flatMap((first, index) =>
          outlines
            .slice(0, index)
            .filter(
              (second) =>
                !areBoundsApart(first, second) && intersection([first], [second]).length > 0,
            ),
        );
        expect(overlaps).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});

test('coincident points each keep their name', () => {
  const names = ['A', 'B', 'C', 'D', 'E'];
  const { texts } = layoutShapes(
    names.map((label) => ({ type: 'marker', role: 'known', e: 0, n: 0, label })),
  );
  expect(texts.map(({ text }) => text)).toEqual(expect.arrayContaining(names));
});

test('a colour map of 3,000 triangles and 500 markers merges into fewer than 50 paths', () => {
  const { nextUniform } = createRandom(4);
  const shapes = Array.from({ length: 3500 }, (_, index) => {
    const [e, n] = [nextUniform(0, 100), nextUniform(0, 100)];
    if (index < 500) return { type: 'marker', role: 'known', e, n, label: `P${index}` };
    const role = index % 2 ? 'cut' : 'fill';
    return buildPath(
      [
        [e, n],
        [e + 2, n],
        [e, n + 2],
      ],
      { role, isClosed: true, isBorderless: true, shade: nextUniform() },
    );
  });
  expect(layoutShapes(shapes).paths.length).toBeLessThan(50);
});
