import { completeJob } from '@/core/job';
import { adjustNetwork } from '@/domain/network/adjustNetwork';
import { computeChiSquareQuantile } from '@/domain/network/chiSquare';
import { estimateBias } from '@/domain/network/estimateBias';
import { excludeObservations } from '@/domain/network/network';
import { computeRelativePrecisions } from '@/domain/network/relativePrecision';
import { listUndeterminedPoints } from '@/domain/network/undeterminedPoints';

import cases from '../../reference/cases/network.json';
import { createRandom } from '../../support/random';
import { buildReferenceNetwork } from '../../support/referenceNetwork';

const runAdjustment = (network) => completeJob(adjustNetwork(network)).value;
const loadNetwork = (id) => buildReferenceNetwork(cases.find((item) => item.id === id).input);
const createPoint = (name, horizontal, e = null, n = null) => ({
  name,
  e,
  n,
  z: null,
  horizontal,
  vertical: null,
});
const createNetwork = (points, observations) => ({
  points,
  observations,
  covariances: [],
  varianceScaling: 'never',
});
const createDistance = (from, to, value) => ({ kind: 'distance', from, to, value, sigma: 0.003 });

function listRemedies(network) {
  return listUndeterminedPoints(network, runAdjustment(network).points).map(
    ({ pointIndex, remedy }) => `${network.points[pointIndex].name} ${remedy}`,
  );
}

test.each([
  [0.025, 1, 0.000982],
  [0.975, 1, 5.024],
  [0.999, 2, 13.816],
  [0.025, 15, 6.262],
  [0.975, 100, 129.561],
])(
  'the %p quantile of χ² with %p degrees of freedom is the tabulated %p',
  (probability, degreesOfFreedom, expected) => {
    expect(computeChiSquareQuantile(probability, degreesOfFreedom) / expected).toBeCloseTo(1, 3);
  },
);

test('redundancy numbers sum to the degrees of freedom, and w² is what excluding an observation saves', () => {
  for (const { input, expected } of cases) {
    const network = buildReferenceNetwork(input);
    const adjustment = runAdjustment(network);
    const { residuals, squareSum } = adjustment;
    expect(residuals.reduce((sum, { redundancy }) => sum + redundancy, 0)).toBeCloseTo(
      expected.degreesOfFreedom,
      4,
    );
    const index = residuals.findLastIndex(({ redundancy }) => redundancy > 0.1);
    const saving =
      1 - runAdjustment(excludeObservations(network, new Set([index]))).squareSum / squareSum;
    expect(residuals[index].standardized ** 2 / squareSum).toBeCloseTo(saving, 2);
    expect(estimateBias(adjustment, [new Map([[index, 1]])]).reduction / squareSum).toBeCloseTo(
      saving,
      2,
    );
  }
});

test.each([1, 2, 3])(
  'a chain of free stations with one control point at each end needs no initial coordinates (seed %p)',
  (seed) => {
    const random = createRandom(seed);
    // Two tie points, a station, two tie points, a station, and so on.
    const marks = Array.from({ length: 62 }, (_, index) => ({
      e: 100 * Math.floor(index / 3) + [0, 0, 50][index % 3] + random.nextUniform(-9, 9),
      n: [-30, 30, 0][index % 3] + random.nextUniform(-9, 9),
    }));
    const observations = marks.flatMap((station, from) =>
      (from % 3 === 2 ? [from - 2, from - 1, from + 1, from + 2] : []).flatMap((to) => {
        const [east, north] = [marks[to].e - station.e, marks[to].n - station.n];
        const value = (Math.atan2(east, north) * 180) / Math.PI + 7 * from;
        return [
          { kind: 'direction', from, to, value, sigma: 0.001, setIndex: from },
          createDistance(from, to, Math.hypot(east, north)),
        ];
      }),
    );
    const points = marks.map(({ e, n }, index) =>
      index % 61 === 0 ? createPoint('', 'fixed', e, n) : createPoint('', 'adjusted'),
    );
    runAdjustment(createNetwork(points, observations)).points.forEach(({ e, n }, index) => {
      expect(Math.hypot(e - marks[index].e, n - marks[index].n)).toBeLessThan(1e-6);
    });
  },
);

test('an open traverse of 500 legs is weak but determined', () => {
  const points = Array.from({ length: 502 }, (_, index) =>
    index < 2 ? createPoint('', 'fixed', 0, 100 * index) : createPoint('', 'adjusted'),
  );
  const observations = points.slice(2).flatMap((_, backsight) => [
    {
      kind: 'angle',
      backsight,
      from: backsight + 1,
      to: backsight + 2,
      value: 180,
      sigma: 1e-5 * (180 / Math.PI),
    },
    createDistance(backsight + 1, backsight + 2, 100),
  ]);
  const { sigma } = runAdjustment(createNetwork(points, observations)).points.at(-1);
  expect(sigma.n).toBeCloseTo(0.003 * Math.sqrt(500), 6);
  expect(sigma.e).toBeCloseTo(0.001 * Math.sqrt((500 * 501 * 1001) / 6), 3);
});

test.each(['krumm-weissetal-distance-fix', 'krumm-hoepke-distance-free'])(
  '%s is unchanged by a hanging point and a separate pair, which are named',
  (id) => {
    const network = loadNetwork(id);
    const [{ e, n }, count] = [network.points[0], network.points.length];
    const role = id.endsWith('free') ? 'datum' : 'adjusted';
    const extendedNetwork = {
      ...network,
      points: [
        ...network.points,
        createPoint('X', role, e + 30, n + 40),
        createPoint('Y', role, e, n + 90),
        createPoint('Z', role, e + 6, n + 98),
      ],
      observations: [
        ...network.observations,
        createDistance(0, count, 50),
        createDistance(count + 1, count + 2, 10),
      ],
    };
    expect(listRemedies(extendedNetwork)).toEqual(['X direction', 'Y sight', 'Z sight']);
    const { points } = runAdjustment(extendedNetwork);
    for (const expected of cases.find((item) => item.id === id).expected.points)
      expect(points.find(({ name }) => name === expected.id).e).toBeCloseTo(expected.e, 4);
  },
);

test('two distances give no position, because the side is unknown', () => {
  const points = [
    createPoint('A', 'fixed', 0, 0),
    createPoint('B', 'fixed', 60, 0),
    createPoint('X', 'adjusted'),
  ];
  expect(
    listRemedies(createNetwork(points, [createDistance(0, 2, 50), createDistance(1, 2, 50)])),
  ).toEqual(['X direction']);
});

test('circles that do not meet give a message and no coordinates', () => {
  const points = [
    createPoint('A', 'fixed', 0, 0),
    createPoint('B', 'fixed', 100, 0),
    createPoint('X', 'adjusted', 50, 20),
  ];
  const outcome = completeJob(
    adjustNetwork(createNetwork(points, [createDistance(0, 2, 10), createDistance(1, 2, 10)])),
  );
  expect(outcome).toEqual({
    ok: false,
    errors: [expect.objectContaining({ code: 'noConvergence' })],
  });
});

test('the relative ellipse of two independent points has the sum of their variances', () => {
  const points = [
    createPoint('A', 'fixed', 0, 0),
    createPoint('X', 'adjusted'),
    createPoint('Y', 'adjusted'),
  ];
  const observations = [1, 2].flatMap((to) => [
    createDistance(0, to, 100),
    { kind: 'azimuth', from: 0, to, value: 180 * to - 90, sigma: 1e-4 },
  ]);
  const { pairs } = completeJob(
    computeRelativePrecisions(runAdjustment(createNetwork(points, observations))),
  );
  const { ellipse, allowedPrecision } = pairs.find(({ isObserved }) => !isObserved);
  expect(ellipse.semiMajor).toBeCloseTo(2.4477 * 0.003 * Math.SQRT2, 6);
  expect(ellipse.bearing).toBeCloseTo(90, 6);
  expect(allowedPrecision).toBeCloseTo(0.03, 9);
});
