import { createRow } from '@/calculators/core/draft';
import { areaCalculator } from '@/calculators/traverses/area/areaCalculator';
import { findCrossings, MAX_CROSSING_COUNT } from '@/domain/area/crossings';
import { flattenPolyline } from '@/domain/geometry/polyline';

import { createRandom } from '../../support/random';
import { generateComb, generateStar } from '../../support/traverses/generators';
import {
  computeErrors,
  computeReport,
  createLinkedValue,
  createPointTexts,
  formatText,
} from '../../support/traverses/reports';

/** Rows from "e n" pairs separated by commas. `sides` adds cells by row index. */
function createRows(coordinates, sides = {}) {
  return coordinates
    .split(', ')
    .map((pair, index) => ({ point: createPointTexts(...pair.split(' ')), ...sides[index] }));
}

const RECTANGLE = '0 0, 100 0, 100 50, 0 50';
const L_SHAPE = '0 0, 100 0, 100 40, 40 40, 40 100, 0 100';

describe('area', () => {
  test('a rectangle has its area, perimeter and sides', () => {
    const { values, tables, warnings } = computeReport(areaCalculator, {
      points: createRows(RECTANGLE),
    });
    expect(values).toEqual({ area: 5000, land_area: 0.5, perimeter: 300 });
    expect(tables.sides[2]).toMatchObject({ side: '3 to 4', bearing: 270, length: 100 });
    expect(warnings).toEqual([]);
  });

  test('consecutive duplicates are rejected', () => {
    expect(computeErrors(areaCalculator, { points: createRows('0 0, 9 0, 9 0, 0 9') })).toEqual({
      'points.2.point': 'Same as the point before it',
    });
    expect(computeErrors(areaCalculator, { points: createRows('0 0, 9 0, 0 0') })).toEqual({
      points: 'Enter at least 3 different points',
    });
  });

  test('a factor gives both the grid and the ground area', () => {
    const { values } = computeReport(
      areaCalculator,
      { points: createRows(RECTANGLE) },
      { combinedFactor: 0.9996 },
    );
    expect(values.area).toBe(5000);
    expect(values.ground_area).toBeCloseTo(5004.0024, 4);
  });

  test('observed points give an uncertainty', () => {
    const rows = createRows('0 0, 15 0, 15 30, 0 30').map(({ point }, index) => {
      const row = createRow(areaCalculator.fields.points);
      row.cells.point = createLinkedValue({
        name: `P${index}`,
        e: Number(point.e),
        n: Number(point.n),
        sigma: 3,
      });
      return row;
    });
    const { values, report } = computeReport(
      areaCalculator,
      {},
      { values: { points: { type: 'table', rows } } },
    );
    expect(values.area_uncertainty_1_sigma).toBeCloseTo(3 * Math.hypot(15, 30), 9);
    expect(formatText(report.warnings[0].message)).toMatch(/^450 ± 100 m² \(1σ\)/);
  });

  test.each([
    ['an outward semicircle', { turn: 'left', radius: '25' }, 5000 + 312.5 * Math.PI, 25 * Math.PI],
    ['an inward semicircle', { turn: 'right', radius: '25' }, 5000 - 312.5 * Math.PI, 25 * Math.PI],
    [
      'an arc of 300°',
      { turn: 'left', radius: '50', isMajor: true },
      5000 + (6250 * Math.PI) / 3 + 625 * Math.sqrt(3),
      (250 * Math.PI) / 3,
    ],
  ])('%s changes the area and perimeter', (_, side, expectedArea, expectedArc) => {
    const { values, warnings } = computeReport(areaCalculator, {
      hasArcs: true,
      points: createRows(RECTANGLE, { 1: side }),
    });
    expect(values.area).toBeCloseTo(expectedArea, 6);
    expect(values.perimeter).toBeCloseTo(250 + expectedArc, 6);
    expect(warnings).toEqual([]);
  });

  test('a radius below half the chord is rejected', () => {
    const points = createRows(RECTANGLE, { 1: { turn: 'left', radius: '24' } });
    expect(computeErrors(areaCalculator, { hasArcs: true, points })).toEqual({
      'points.1.radius': 'Must be at least half the chord: 25.000 m',
    });
  });

  test('a description lists the sides and the area', () => {
    const { report } = computeReport(areaCalculator, {
      hasDescription: true,
      points: createRows('0 0, 30 40, 30 0'),
    });
    expect(formatText(report.passages[0].text, { angleFormat: 'quadrant' }).split('\n')).toEqual([
      'Beginning at corner 1, at easting 0.000 m and northing 0.000 m;',
      `thence N36°52'12"E, a distance of 50.000 m to corner 2;`,
      `thence S0°00'00"E, a distance of 40.000 m to corner 3;`,
      `thence N90°00'00"W, a distance of 30.000 m to the point of beginning;`,
      'containing 600.000 m² (0.060 ha), more or less.',
    ]);
  });
});

describe('crossing check', () => {
  test('the warning names the sides and the sketch marks them', () => {
    const { warnings, report } = computeReport(areaCalculator, {
      points: createRows('0 0, 100 50, 100 0, 0 50'),
    });
    expect(warnings).toEqual([
      'Polygon crosses itself; area may be wrong',
      'Side 1 to 2 meets side 3 to 4.',
    ]);
    expect(report.sketches[0].shapes.filter((shape) => shape.role === 'error')).toHaveLength(2);
  });

  test.each([
    ['a boundary entered twice', `${RECTANGLE}, ${RECTANGLE}`, {}],
    ['collinear points', '0 0, 10 10, 20 20', {}],
    [
      'a corner on an oblique side at UTM size',
      '800000.1 9900000.1, 800030.1 9900010.3, 800030 9900040, 800015.1 9900005.2, 800000 9900040',
      {},
    ],
    [
      'an arc through the opposite side',
      '0 0, 100 0, 100 20, 0 20',
      { 0: { turn: 'right', radius: '55' } },
    ],
  ])('%s is reported', (_, coordinates, sides) => {
    const { warnings } = computeReport(areaCalculator, {
      hasArcs: true,
      points: createRows(coordinates, sides),
    });
    expect(warnings[0]).toBe('Polygon crosses itself; area may be wrong');
  });

  test('stars and combs of 500 points are simple', () => {
    const random = createRandom(2);
    expect(findCrossings(generateStar(random, 500))).toEqual([]);
    for (const bearing of [0, 45, 90])
      expect(findCrossings(generateComb(random, 500, bearing))).toEqual([]);
  });

  /** Tests every pair of sides in integer arithmetic. */
  function findExactCrossings(ring) {
    const computeSide = (a, b, c) =>
      Math.sign((b.e - a.e) * (c.n - a.n) - (b.n - a.n) * (c.e - a.e));
    const isOnSide = (a, b, c) =>
      c !== a &&
      c !== b &&
      computeSide(a, b, c) === 0 &&
      (a.e - c.e) * (b.e - c.e) + (a.n - c.n) * (b.n - c.n) <= 0;
    const sides = ring.map((point, index) => [point, ring[(index + 1) % ring.length]]);
    return sides.flatMap(([a, b], first) =>
      sides.flatMap(([c, d], second) => {
        const isCrossed =
          computeSide(a, b, c) * computeSide(a, b, d) < 0 &&
          computeSide(c, d, a) * computeSide(c, d, b) < 0;
        const isTouched =
          isOnSide(a, b, c) || isOnSide(a, b, d) || isOnSide(c, d, a) || isOnSide(c, d, b);
        return second > first && (isCrossed || isTouched) ? [[first, second]] : [];
      }),
    );
  }

  test('the sweep agrees with an exhaustive test on degenerate lattice polygons', () => {
    const random = createRandom(3);
    for (let runIndex = 0; runIndex < 1500; runIndex++) {
      const size = random.nextInteger(2, 8);
      const points = Array.from({ length: random.nextInteger(3, 14) }, () => ({
        e: random.nextInteger(-size, size),
        n: random.nextInteger(-size, size),
      }));
      // Sorting by angle gives polygons that are simple or only just touch.
      if (runIndex % 3 > 0) points.sort((a, b) => Math.atan2(a.e, a.n) - Math.atan2(b.e, b.n));
      if (
        points.some(
          ({ e, n }, index) => e === points.at(index - 1).e && n === points.at(index - 1).n,
        )
      )
        continue;
      const expected = findExactCrossings(points);
      const actual = findCrossings(
        points.map(({ e, n }) => ({ e: 800000.1 + e * 30.48, n: 9900000.7 + n * 30.48 })),
      );
      if (expected.length <= MAX_CROSSING_COUNT) expect(actual).toEqual(expected);
      else expect(actual).toHaveLength(MAX_CROSSING_COUNT);
    }
  });
});

describe('cut-off', () => {
  const listNewPoints = ({ report }) =>
    report.points.map(({ e, n }) => `${Number(e.toFixed(4))} ${Number(n.toFixed(4))}`).join(', ');

  test.each([
    ['parallel to a side', RECTANGLE, { cutRule: 'parallel', cutArea: '2000' }, '0 20, 100 20'],
    [
      'parallel to a side of a clockwise triangle',
      '0 0, 0 100, 100 0',
      { cutRule: 'parallel', cutArea: '3750' },
      '50 0, 50 50',
    ],
    [
      'on a bearing',
      RECTANGLE,
      { cutRule: 'bearing', cutBearing: '0', partSide: 'right', cutArea: '1000' },
      '80 0, 80 50',
    ],
    [
      'from a corner',
      RECTANGLE,
      { cutRule: 'corner', partSide: 'right', cutArea: '1000' },
      '100 20',
    ],
    [
      'as a sliver from a corner',
      RECTANGLE,
      { cutRule: 'corner', partSide: 'left', cutArea: '1' },
      '0.04 50',
    ],
    [
      'from a re-entrant corner',
      L_SHAPE,
      { cutRule: 'corner', cutCorner: '4', partSide: 'left', cutArea: '2000' },
      '60 0',
    ],
    [
      'through a point on a side',
      RECTANGLE,
      { cutRule: 'point', cutPoint: { e: '20', n: '0' }, cutArea: '1500' },
      '20 0, 40 50',
    ],
    [
      'through a point outside',
      RECTANGLE,
      { cutRule: 'point', cutPoint: { e: '10', n: '-25' }, cutArea: '1500' },
      '20 0, 40 50',
    ],
  ])('%s', (_, coordinates, texts, expectedPoints) => {
    const result = computeReport(areaCalculator, { points: createRows(coordinates), ...texts });
    expect(listNewPoints(result)).toBe(expectedPoints);
    expect(result.warnings).toEqual([]);
  });

  test('a line can meet one arc twice', () => {
    // A chord at half the radius subtends 120°.
    const cutArea = String((625 / 2) * ((2 * Math.PI) / 3 - Math.sqrt(3) / 2));
    const points = createRows(RECTANGLE, { 1: { turn: 'left', radius: '25' } });
    const result = computeReport(areaCalculator, {
      points,
      hasArcs: true,
      cutRule: 'bearing',
      cutBearing: '0',
      partSide: 'right',
      cutArea,
    });
    expect(listNewPoints(result)).toBe('112.5 3.3494, 112.5 46.6506');
    expect(result.tables.cut_off[0].from_side_start).toBeCloseTo((25 * Math.PI) / 6, 6);
  });

  test('the required area is a ground area unless grid is chosen', () => {
    const texts = { points: createRows(RECTANGLE), cutRule: 'parallel', cutArea: '2000' };
    const options = { combinedFactor: 0.999 };
    expect(listNewPoints(computeReport(areaCalculator, texts, options))).toBe('0 19.96, 100 19.96');
    expect(listNewPoints(computeReport(areaCalculator, { ...texts, basis: 'grid' }, options))).toBe(
      '0 20, 100 20',
    );
  });

  test('a line across two arms has a warning', () => {
    const points = createRows('0 0, 30 0, 30 30, 20 30, 20 10, 10 10, 10 30, 0 30');
    const result = computeReport(areaCalculator, { points, cutRule: 'parallel', cutArea: '500' });
    expect(listNewPoints(result)).toBe('0 20, 10 20, 20 20, 30 20');
    expect(result.warnings[0]).toMatch(/more than two pieces/);
  });

  test.each([
    [{ cutRule: 'parallel', cutArea: '5000' }, 'cutArea'],
    [{ cutRule: 'corner', cutCorner: 'Z', cutArea: '10' }, 'cutCorner'],
    [{ cutRule: 'point', cutPoint: { e: '50', n: '25' }, cutArea: '1000' }, 'cutArea'],
  ])('%j is rejected', (texts, expectedPath) => {
    expect(
      Object.keys(computeErrors(areaCalculator, { points: createRows(RECTANGLE), ...texts })),
    ).toEqual([expectedPath]);
  });

  test('the drawn part of a random parcel with arcs has the required area', () => {
    const random = createRandom(4);
    for (let runIndex = 0; runIndex < 60; runIndex++) {
      const count = random.nextInteger(4, 9);
      const sign = runIndex % 2 === 0 ? 1 : -1;
      const points = Array.from({ length: count }, (_, index) => {
        const angle = (sign * 2 * Math.PI * (index + random.nextUniform(0, 0.6))) / count;
        const arc = {
          turn: sign > 0 ? 'right' : 'left',
          radius: String(random.nextInteger(100, 400)),
        };
        return {
          point: createPointTexts(
            (100 * Math.sin(angle)).toFixed(3),
            (100 * Math.cos(angle)).toFixed(3),
          ),
          ...(random.nextUniform() < 0.4 && arc),
        };
      });
      const cutArea = random.nextInteger(100, 12000);
      const { report } = computeReport(areaCalculator, {
        points,
        hasArcs: true,
        cutRule: ['parallel', 'bearing', 'corner', 'point'][random.nextInteger(0, 3)],
        cutBearing: String(random.nextInteger(0, 359)),
        cutPoint: { e: '300', n: '-170' },
        partSide: random.nextUniform() < 0.5 ? 'left' : 'right',
        cutArea: String(cutArea),
      });
      const chords = flattenPolyline(
        report.sketches[0].shapes.find((shape) => shape.role === 'cut'),
        1e-4,
      );
      const doubleArea = chords
        .slice(1)
        .reduce((sum, end, index) => sum + chords[index].e * end.n - end.e * chords[index].n, 0);
      expect(Math.abs(doubleArea) / 2).toBeCloseTo(cutArea, 1);
    }
  });
});
