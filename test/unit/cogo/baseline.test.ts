import {
  computePolar,
  createTool,
  expectClose,
  expectWarnings,
  UTM_ORIGIN,
} from '../../support/cogo';
import { createRandom } from '../../support/random';

const baseline = createTool('line-arc');
const LINE = { start: [0, 0], end: [60, 80] };
/** A quarter circle about E 50, N 0. */
const ARC = { shape: 'radius', start: [0, 0], end: [50, 50], radius: 50, turn: 'right' };

test('a position on a line has its level, and none on the extension', () => {
  const positions = [{ chainage: 1050, offset: -5 }, { chainage: 990 }];
  const result = baseline.computeReport({
    ...LINE,
    startChainage: 1000,
    startLevel: 0,
    endLevel: 2,
    positions,
  });
  expectClose(result.report.points, [
    { name: 'CH1050-L5', e: 26, n: 43, z: 1 },
    { name: 'CH990', e: -6, n: -8, z: null },
  ]);
  expectWarnings(result, [/1 point is beyond an end/]);
});

test('a point gives its chainage, offset and foot', () => {
  const { values, report } = baseline.computeReport({
    ...LINE,
    task: 'chainage',
    points: [{ point: [34, 37] }],
  });
  expectClose(values, { point_chainage: 50, point_offset: 5 });
  expectClose(report.points, [{ e: 30, n: 40 }]);
});

test.each([
  [
    { ...LINE, partCount: 4 },
    [
      [15, 20],
      [30, 40],
      [45, 60],
    ],
  ],
  [
    { ...LINE, partCount: 2, offset: 5 },
    [
      [4, -3],
      [34, 37],
      [64, 77],
    ],
  ],
  [
    { ...LINE, division: 'interval', interval: 45 },
    [
      [27, 36],
      [54, 72],
    ],
  ],
  [{ ...LINE, division: 'interval', interval: 50 }, [[30, 40]]],
  [
    { ...ARC, partCount: 3 },
    [
      [50 - 25 * Math.sqrt(3), 25],
      [25, 25 * Math.sqrt(3)],
    ],
  ],
  [{ ...ARC, turn: 'left', partCount: 2 }, [[25 * Math.SQRT2, 50 - 25 * Math.SQRT2]]],
])('dividing %j', (input, points) => {
  const result = baseline.computeReport({ ...input, task: 'divide' });
  expectClose(
    result.report.points.map(({ e, n }) => [e, n]),
    points,
  );
  expectWarnings(result, []);
});

test('a semicircle by radius and a long extension are weak', () => {
  expectWarnings(baseline.computeReport({ ...ARC, end: [100, 0], positions: [{ chainage: 1 }] }), [
    /nearly a semicircle/,
  ]);
  expectWarnings(baseline.computeReport({ ...LINE, positions: [{ chainage: 700 }] }), [
    /beyond an end/,
    /7\.0 times/,
  ]);
});

test.each([
  [{ ...LINE, end: [0, 0] }, 'end', /same position/],
  [{ ...ARC, radius: 30 }, 'radius', /35\.355 m/],
  [{ ...LINE, shape: 'threePoints', middle: [30, 40] }, 'middle', /straight line/],
  [{ ...ARC, positions: [{ chainage: 1, offset: 51 }] }, 'positions.0.offset', /past the centre/],
  [
    { ...ARC, task: 'chainage', points: [{ point: [50, 0] }] },
    'points.0.point',
    /centre of the arc/,
  ],
  [{ ...LINE, task: 'divide', partCount: 2.5 }, 'partCount', /whole number/],
  [{ ...LINE, task: 'divide', division: 'interval', interval: 0.01 }, 'interval', /more than 500/],
])('%j fails at %s', (input, path, message) => {
  expect(baseline.computeErrors({ positions: [{ chainage: 1 }], ...input })).toEqual({
    [path]: expect.stringMatching(message),
  });
});

test('minor and major arcs of either hand agree with polar coordinates in both directions', () => {
  const { nextUniform } = createRandom(6);
  const options = { combinedFactor: 0.9996 };
  for (let run = 0; run < 100; run++) {
    const [turnSign, radius, bearing, sweep] = [
      (-1) ** run,
      nextUniform(20, 500),
      nextUniform(0, 360),
      nextUniform(5, 290),
    ];
    const [fraction, offset] = [nextUniform(-0.1, 1.1), nextUniform(-15, 15)];
    const getPoint = (arcFraction, right = 0) =>
      computePolar(
        UTM_ORIGIN,
        bearing + turnSign * sweep * arcFraction,
        (radius - turnSign * right) * options.combinedFactor,
      );
    const arc = {
      shape: 'threePoints',
      start: getPoint(0),
      middle: getPoint(0.3),
      end: getPoint(1),
    };
    const chainage = (radius * sweep * fraction * Math.PI) / 180;
    const [e, n] = getPoint(fraction, offset);
    expectClose(
      baseline.computeReport({ ...arc, positions: [{ chainage, offset }] }, options).report.points,
      [{ e, n }],
    );
    expectClose(
      baseline.computeReport({ ...arc, task: 'chainage', points: [{ point: [e, n] }] }, options)
        .tables.positions,
      [{ chainage, offset }],
    );
  }
});
