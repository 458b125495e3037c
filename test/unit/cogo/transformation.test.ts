import { transformationCalculator } from '@/calculators/cogo/transformation/transformationCalculator';

import {
  computePolar,
  createTool,
  expectClose,
  expectWarnings,
  UTM_ORIGIN,
} from '../../support/cogo';
import { createRandom } from '../../support/random';
import { createLinkedValue } from '../../support/traverses/reports';

const transformation = createTool('transformation');
const CORNERS = [
  [0, 0],
  [100, 0],
  [100, 60],
  [0, 60],
];

function buildFit(getTarget, sources = CORNERS) {
  return {
    method: 'helmert',
    pairs: sources.map((source) => ({ source, target: getTarget(source) })),
  };
}

test.each([
  [{ shiftE: 5, shiftN: -2 }, [15, 28]],
  [{ pivot: [10, 10], rotation: 90, manualFactor: 2, shiftN: 1 }, [50, 11]],
  [{ shiftMode: 'point', base: [10, 10], destination: [500, 600], rotation: -90 }, [480, 600]],
  [{ pivot: [0, 0], manualScale: 'toGrid' }, [9.996, 29.988]],
  [{ pivot: [0, 0], manualScale: 'toGround' }, [10.0040016, 30.0120048]],
])('%j moves E 10, N 30 to %j', (input, [e, n]) => {
  const points = [{ point: createLinkedValue({ name: 'K1', code: 'KERB', e: 10, n: 30, z: 0 }) }];
  const { report } = transformation.computeReport(
    { ...input, points, shiftZ: 1.5 },
    { combinedFactor: 0.9996 },
  );
  expectClose(report.points, [{ name: 'K1', code: 'KERB', e, n, z: 1.5 }]);
});

test.each([
  ['typed', [5045.4007137, 3012.7981946], [-0.0031941, 0.0008677]],
  ['toGrid', [5045.4084204, 3012.800808], [0.0226725, 0.0086012]],
])(
  'the example with scale %s matches a Procrustes fit by numpy.linalg.svd',
  (fitScale, [e, n], residual) => {
    const { values, tables, report } = transformation.computeReport(
      { ...transformationCalculator.example.texts, fitScale },
      { combinedFactor: 0.9996 },
    );
    expectClose(values, { rotation: 16.2597921 });
    expectClose(report.points[0], { e, n });
    expectClose(tables.residuals[0], { residual_e: residual[0], residual_n: residual[1] });
  },
);

test('a free fit recovers any rotation and scale', () => {
  const { nextUniform } = createRandom(7);
  for (let run = 0; run < 100; run++) {
    const [rotation, scale] = [nextUniform(-179, 179), nextUniform(0.3, 3.3)];
    const pairs = Array.from({ length: 2 + (run % 5) }, () => {
      const [bearing, distance] = [nextUniform(0, 360), nextUniform(10, 900)];
      return {
        source: computePolar([5000, 5000], bearing, distance),
        target: computePolar(UTM_ORIGIN, bearing + rotation, distance * scale),
      };
    });
    const { values, report } = transformation.computeReport({
      method: 'helmert',
      pairs,
      points: [{ point: [5000, 5000] }],
    });
    expectClose(values, { rotation, scale });
    expectClose(report.points, [{ e: UTM_ORIGIN[0], n: UTM_ORIGIN[1] }]);
  }
});

test('a disturbed mark fails the fit, and shows its whole movement once left out', () => {
  const input = buildFit(([e, n]) => [e + 500, n]);
  input.pairs[2].target[0] += 0.2;
  expect(transformation.computeReport(input).checks.fit).toEqual({
    isPassed: false,
    detail: expect.stringContaining('0.100 m at Pair 3, outside 0.023 m'),
  });
  input.pairs[2].isUsed = false;
  const { checks, tables } = transformation.computeReport(input);
  expect(checks.fit.isPassed).toBe(true);
  expectClose(tables.residuals[2], { residual_e: -0.2, note: 'Not in the fit' });
});

test.each([
  [/E and N are swapped/, buildFit(([e, n]) => [n, e])],
  [/scale of 0\.3048/, { ...buildFit(([e, n]) => [e * 0.3048, n * 0.3048]), fitScale: 'typed' }],
  [/always fit exactly/, buildFit((point) => point, CORNERS.slice(2))],
  [/far outside the control/, { ...buildFit((point) => point), points: [{ point: [900, 0] }] }],
])('a fit warns %p', (warning, input) => {
  expectWarnings(transformation.computeReport(input), [warning]);
});

test.each([
  ['pivot', { rotation: 10 }],
  ['manualScale', { manualScale: 'toGrid', pivot: [0, 0] }],
  ['points', { points: [] }],
  ['pairs.1.target', buildFit(() => [5, 5])],
])('invalid input fails at %s', (path, input) => {
  expect(
    Object.keys(transformation.computeErrors({ points: [{ point: [1, 1] }], ...input })),
  ).toEqual([path]);
});
