import {
  computePolar,
  createTool,
  expectClose,
  expectWarnings,
  UTM_ORIGIN,
} from '../../support/cogo';
import { createRandom } from '../../support/random';

const [intersection, circle] = ['intersection', 'circle'].map(createTool);
const BASE = { pointA: [0, 0], pointB: [8, 0] };
const DISTANCES = { ...BASE, method: 'distance-distance' };
const BEARING_DISTANCE = { ...BASE, method: 'bearing-distance' };
const LINES = { ...BASE, method: 'line-line' };

describe('intersection', () => {
  test.each([
    [
      { ...DISTANCES, distanceA: 5, distanceB: 5 },
      [
        { key: 'left', e: 4, n: 3 },
        { key: 'right', e: 4, n: -3 },
      ],
      [],
    ],
    [
      { ...BEARING_DISTANCE, bearingA: 0, distanceB: 10 },
      [
        { e: 0, n: -6 },
        { e: 0, n: 6 },
      ],
      [/first solution is behind A/],
    ],
    [{ ...BEARING_DISTANCE, bearingA: 0, distanceB: 8 }, [{ e: 0, n: 0 }], [/only touch/]],
    [{ ...DISTANCES, distanceA: 3, distanceB: 4.9999 }, [{ e: 3, n: 0 }], [/only touch/]],
    [{ ...DISTANCES, distanceA: 2, distanceB: 10 }, [{ e: -2, n: 0 }], [/only touch/]],
    [{ ...BASE, bearingA: 30, bearingB: 0 }, [{ e: 8, n: 8 * Math.sqrt(3) }], []],
    [
      { ...BASE, bearingA: 15, bearingB: 0 },
      [{ e: 8, n: 8 * (2 + Math.sqrt(3)) }],
      [/15°00'00", under the limit of 30°.* 3\.9 times/],
    ],
    [{ ...BASE, bearingA: 90, bearingB: 0, offsetA: -2, offsetB: 1 }, [{ e: 9, n: 2 }], []],
    [
      { ...LINES, endA: [1, 1], endB: [8, 20] },
      [{ e: 8, n: 8 }],
      [/from A is extended by 9\.899 m/, /8\.0 times/],
    ],
  ])('%j', (input, points, warnings) => {
    const result = intersection.computeReport(input);
    expectClose(result.report.points, points);
    expectWarnings(result, warnings);
  });

  test.each([
    [{ ...BASE, bearingA: 0, bearingB: 180 }, 'bearingB', /parallel, 8\.000 m apart/],
    [{ ...BASE, bearingA: 90, bearingB: 270 }, 'bearingB', /same line/],
    [{ ...LINES, endA: [1, 3], endB: [9, 3] }, 'endB', /parallel/],
    [{ ...LINES, endA: [0, 0], endB: [9, 3] }, 'endA', /same position as A/],
    [{ ...BEARING_DISTANCE, bearingA: 0, distanceB: 7.5 }, 'distanceB', /0\.500 m too short/],
    [{ ...DISTANCES, distanceA: 3, distanceB: 4 }, 'distanceB', /1\.000 m too short/],
    [{ ...DISTANCES, distanceA: 1, distanceB: 11 }, 'distanceB', /inside the other, by 2\.000 m/],
    [{ ...DISTANCES, pointB: [0, 0], distanceA: 1, distanceB: 1 }, 'pointB', /same position/],
  ])('%j fails at %s', (input, path, message) => {
    expect(intersection.computeErrors(input)).toEqual({ [path]: expect.stringMatching(message) });
  });

  test('every method recovers the point that generated its input', () => {
    const { nextUniform } = createRandom(2);
    for (let run = 0; run < 100; run++) {
      const bearingA = nextUniform(0, 360);
      const bearingB = (bearingA + nextUniform(2, 88) + 90 * (run % 4)) % 360;
      const [distanceA, distanceB] = [nextUniform(5, 900), nextUniform(5, 900)];
      const input = {
        bearingA,
        bearingB,
        distanceA,
        distanceB,
        pointA: computePolar(UTM_ORIGIN, bearingA, -0.9996 * distanceA),
        pointB: computePolar(UTM_ORIGIN, bearingB, -0.9996 * distanceB),
        endA: computePolar(UTM_ORIGIN, bearingA, 30),
        endB: computePolar(UTM_ORIGIN, bearingB, -1),
      };
      for (const method of [
        'bearing-bearing',
        'bearing-distance',
        'distance-distance',
        'line-line',
      ]) {
        const { points } = intersection.computeReport(
          { ...input, method },
          { combinedFactor: 0.9996 },
        ).report;
        expect(
          Math.min(...points.map(({ e, n }) => Math.hypot(e - UTM_ORIGIN[0], n - UTM_ORIGIN[1]))),
        ).toBeLessThan(1e-6);
      }
    }
  });
});

describe('circle', () => {
  test('three points in any order recover their circle', () => {
    const { nextUniform } = createRandom(3);
    for (let run = 0; run < 100; run++) {
      const [radius, bearing] = [nextUniform(2, 500), nextUniform(0, 360)];
      const points = [0, nextUniform(5, 170), -nextUniform(5, 170)].map((angle) =>
        computePolar(UTM_ORIGIN, bearing + angle * (-1) ** run, radius * 0.9996),
      );
      const [start, middle, end] = points.map((_, index) => points[(index + run) % 3]);
      const { values } = circle.computeReport({ start, middle, end }, { combinedFactor: 0.9996 });
      expectClose(values, { radius, centre_e: UTM_ORIGIN[0], centre_n: UTM_ORIGIN[1] }, 5);
    }
  });

  test('a 60° arc is weak', () => {
    const [start, middle, end] = [-30, 0, 30].map((bearing) => computePolar([0, 0], bearing, 10));
    // √(1.5 ÷ (1 − cos 30°)² + 0.5 ÷ sin² 30°) = 9.2503.
    expectWarnings(circle.computeReport({ start, middle, end }), [/centre 9\.3 times/]);
  });

  test('collinear and coincident points are errors', () => {
    expect(
      circle.computeErrors({ start: [0, 0], middle: [9, 9], end: [3, 3.0002] }).middle,
    ).toMatch(/straight line/);
    expect(circle.computeErrors({ start: [0, 0], middle: [9, 9], end: [0, 0] }).end).toMatch(
      /same position/,
    );
  });
});
