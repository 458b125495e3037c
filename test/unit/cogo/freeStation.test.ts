import { freeStationCalculator } from '@/calculators/cogo/freeStation/freeStationCalculator';

import {
  computePolar,
  createTool,
  expectClose,
  expectWarnings,
  UTM_ORIGIN,
} from '../../support/cogo';
import { createRandom } from '../../support/random';
import { computeReport, createLinkedValue } from '../../support/traverses/reports';

const freeStation = createTool('free-station');
const CIRCLE_POINTS = [
  [-100, 0],
  [0, 100],
  [100, 0],
];
const SQUARE_POINTS = [...CIRCLE_POINTS, [0, -100]];

function observePoints([e, n], points, orientation = 20) {
  return points.map((point) => ({
    point,
    direction: ((Math.atan2(point[0] - e, point[1] - n) * 180) / Math.PI - orientation + 720) % 360,
    distance: Math.hypot(point[0] - e, point[1] - n),
  }));
}

test('the example matches numpy.linalg.lstsq with a numerical Jacobian', () => {
  const { values, tables, checks } = computeReport(
    freeStationCalculator,
    freeStationCalculator.example.texts,
  );
  expectClose(values, {
    station_e: 1039.9989796,
    station_n: 1029.9981546,
    orientation: 233.1306931,
    e_uncertainty_1_sigma: 0.0034553,
    n_uncertainty_1_sigma: 0.003414,
    redundancy: 3,
  });
  expectClose(values, { unit_sigma: 0.67496, orientation_uncertainty_1_sigma: 10.435 }, 3);
  expectClose(
    tables.residuals.map((row) => row.direction_residual),
    [1.438, -4.887, 4.336],
    2,
  );
  expectClose(
    tables.residuals.map((row) => row.distance_residual),
    [-0.0049235, 0.0035202, -0.0019115],
  );
  expect(checks.residuals).toEqual({
    isPassed: true,
    detail: expect.stringMatching(/distance to CP1.* 1\.08 standard/),
  });
});

test('exact sights recover the station with any mix of distances', () => {
  const { nextUniform } = createRandom(4);
  for (let run = 0; run < 60; run++) {
    const [orientation, firstBearing] = [nextUniform(1, 359), nextUniform(0, 360)];
    const points = [0, 120, 240, 60, 180].map((angle) =>
      computePolar(UTM_ORIGIN, firstBearing + angle + nextUniform(-25, 25), nextUniform(5, 900)),
    );
    for (const [sightCount, distanceCount] of [
      [2, 2],
      [3, 0],
      [3, 1],
      [5, 0],
      [5, 5],
    ]) {
      const sights = observePoints(UTM_ORIGIN, points.slice(0, sightCount), orientation).map(
        (sight, index) => ({
          ...sight,
          distance: index < distanceCount ? sight.distance / 0.9996 : '',
        }),
      );
      const { values } = freeStation.computeReport({ sights }, { combinedFactor: 0.9996 });
      expectClose(values, { station_e: UTM_ORIGIN[0], station_n: UTM_ORIGIN[1], orientation });
    }
  }
});

test.each([
  ['distance', 0.05],
  ['distance', 27],
  ['direction', 0.05],
  ['direction', 10],
])('a %s error of %d fails the check and is named', (key, error) => {
  const sights = observePoints([10, 20], SQUARE_POINTS);
  sights[2][key] += error;
  expect(freeStation.computeReport({ sights }).checks.residuals).toEqual({
    isPassed: false,
    detail: expect.stringContaining(`${key} to Point 3`),
  });
});

test('a point captured at 3 m accuracy has almost no weight', () => {
  const sights = observePoints([10, 20], SQUARE_POINTS);
  sights[0].point = createLinkedValue({ name: 'P1', e: -102, n: 1, sigma: 3 });
  const { values, checks } = freeStation.computeReport({ sights });
  expectClose(values, { station_e: 10, station_n: 20 }, 4);
  expect(checks.residuals.isPassed).toBe(true);
});

test('the elevation is the mean of two level sights of equal length', () => {
  const sights = observePoints([0, 0], CIRCLE_POINTS.slice(0, 2)).map((sight, index) => ({
    ...sight,
    zenith: 90,
    targetHeight: 2,
    elevation: 50 + 0.01 * index,
  }));
  const { report, tables } = freeStation.computeReport({
    sights,
    hasHeights: true,
    instrumentHeight: 1.5,
  });
  // 50.005 + 2 − 1.5 − 0.87 × 100² ÷ (2 × 6,371,000).
  expectClose(report.points, [{ z: 50.5043172 }]);
  expectClose(tables.residuals, [{ height_residual: 0.005 }, { height_residual: -0.005 }]);
});

test('two points need both distances and different positions', () => {
  const [first, second] = observePoints([0, 0], CIRCLE_POINTS);
  expect(
    freeStation.computeErrors({ sights: [first, { ...second, distance: '' }] })[
      'sights.1.distance'
    ],
  ).toMatch(/both need a distance/);
  expect(freeStation.computeErrors({ sights: [first, first] })['sights.1.point']).toMatch(
    /same position/,
  );
});

test('two points 10 m apart at 100 m are weak', () => {
  expectWarnings(
    freeStation.computeReport({
      sights: observePoints(
        [0, 0],
        [
          [-5, 100],
          [5, 100],
        ],
      ),
    }),
    [/close together.* 14 times/],
  );
});

describe('resection', () => {
  const buildInput = (station, points = CIRCLE_POINTS) => ({
    method: 'resection',
    sights: observePoints(station, points),
  });

  test.each([
    [[0, 0], [/Nothing checks/]],
    [[0, 160], [/Nothing checks/]],
    [
      [10, -95],
      [/near the danger circle/, /Nothing checks/],
    ],
  ])('station %j is recovered with the warnings %p', (station, warnings) => {
    const result = freeStation.computeReport(buildInput(station));
    expectClose(result.values, { station_e: station[0], station_n: station[1], orientation: 20 });
    expectWarnings(result, warnings);
    expect(result.checks).toEqual({});
  });

  test('the danger circle is an error everywhere on it, with 5″ of noise', () => {
    const { nextGaussian } = createRandom(5);
    for (let bearing = 5; bearing < 360; bearing += 10) {
      const input = buildInput(computePolar([0, 0], bearing, 100));
      for (const sight of input.sights) sight.direction += nextGaussian(5 / 3600);
      expect(freeStation.computeErrors(input).sights).toMatch(/danger circle/);
    }
  });

  test('a station in line with all three points is on the danger circle', () => {
    expect(
      freeStation.computeErrors(
        buildInput(
          [0, 0],
          [
            [0, -5],
            [0, 10],
            [0, 30],
          ],
        ),
      ).sights,
    ).toMatch(/danger circle/);
  });

  test('a direction on the wrong face and a fourth sight are errors', () => {
    const input = buildInput([10, 20]);
    input.sights[2].direction += 180;
    expect(freeStation.computeErrors(input).sights).toMatch(/same face/);
    expect(freeStation.computeErrors(buildInput([10, 20], SQUARE_POINTS)).sights).toMatch(
      /exactly 3/,
    );
  });
});
