import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { createAlignment } from '@/domain/alignment/alignment';
import { solveDesign } from '@/domain/stakeout/design';
import { computeGuidance, selectBullseyeRange, updateCourse } from '@/domain/stakeout/guidance';
import { createPolylineStakeLine } from '@/domain/stakeout/polylineStakeLine';
import { createAlignmentStakeLine, findAdjacentPeg } from '@/domain/stakeout/stakeLine';
import { createSurfaceSampler } from '@/domain/surface/sampleSurface';

const ORIGIN = { e: 0, n: 0 };

function expectClose(actual, expected) {
  for (const key in expected) expect(actual[key]).toBeCloseTo(expected[key], 6);
}

function createDesign(vertices, { isClosed = false, scaleFactor = 1, ...values } = {}) {
  const line = createPolylineStakeLine({ vertices, isClosed }, scaleFactor);
  return {
    kind: 'line',
    line,
    distance: null,
    offset: 0,
    crossfall: 0,
    edgeOffset: null,
    depth: 0,
    ...values,
  };
}

test.each([
  [0, 4, 3],
  [90, 3, -4],
  [180, -4, -3],
])(
  'facing %d°, a target 3 east and 4 north is %d forward and %d right',
  (heading, forward, right) => {
    const guidance = computeGuidance(ORIGIN, { e: 3, n: 4 }, heading);
    expectClose(guidance, { distance: 5, bearing: 36.8698976, north: 4, east: 3, forward, right });
  },
);

test('the course follows a walk and ignores the placing of the pole', () => {
  const standing = updateCourse(null, ORIGIN, 0.02);
  const walking = updateCourse(standing, { e: 1, n: 0 }, 0.02);
  expect([standing.bearing, walking.bearing]).toEqual([null, 90]);
  expect(updateCourse(walking, { e: 0.8, n: 0.2 }, 0.02)).toBe(walking);
  expect(updateCourse(walking, { e: 1, n: 2 }, 5)).toBe(walking);
});

test.each([
  [5, 0.02, null, null],
  [0.9, 0.02, null, null],
  [0.8, 0.02, null, 1],
  [0.95, 0.02, 1, 1],
  [0.19, 0.02, 1, 1],
  [0.1, 0.02, 1, 0.2],
  [0.19, 0.02, 0.2, 0.2],
  [3, 4, null, 5],
])('at %d m with accuracy %d m, range %s becomes %s', (distance, accuracy, previous, expected) => {
  const input = { distance, accuracy, tolerance: 0.05, unitLength: 1 };
  expect(selectBullseyeRange(input, previous)).toBe(expected);
});

describe('lines', () => {
  const STRAIGHT = [
    { e: 0, n: 0, z: 10 },
    { e: 60, n: 80, z: 12 },
  ];

  test('gives chainage, offset and the graded level', () => {
    const { target, linePosition } = solveDesign(createDesign(STRAIGHT), { e: 34, n: 37 });
    expectClose(target, { e: 30, n: 40, z: 11 });
    expectClose({ ...linePosition.station, ...linePosition }, { chainage: 50, offset: 5 });
  });

  test('extends beyond an end, with no level', () => {
    const { target, linePosition } = solveDesign(createDesign(STRAIGHT), { e: -3, n: -4 });
    expectClose(linePosition.station, { chainage: -5 });
    expect([target.z, linePosition.station.isBeyondEnd]).toEqual([null, true]);
  });

  test('sets out ground distances on the grid, with a crossfall', () => {
    const design = createDesign(STRAIGHT, {
      distance: 50,
      offset: -10,
      crossfall: -2.5,
      scaleFactor: 0.9996,
    });
    const { target } = solveDesign(design, ORIGIN);
    expectClose(target, { e: 22 * 0.9996, n: 46 * 0.9996, z: 10.9996 - 0.25 });
  });

  test.each([
    ['under the pole when no peg is chosen', {}, 10 - 0.1],
    ['at the chosen offset', { offset: -2 }, 10 - 0.05],
    ['on the line at a chosen chainage', { distance: 50 }, 10],
    ['of the edge, less the depth', { offset: 5, edgeOffset: 3, depth: 0.45 }, 10 - 0.075 - 0.45],
  ])('gives the level %s', (_name, values, expectedLevel) => {
    const vertices = [0, 100].map((n) => ({ e: 0, n, z: 10 }));
    const design = createDesign(vertices, { crossfall: -2.5, ...values });
    expect(solveDesign(design, { e: 4, n: 50 }).target.z).toBeCloseTo(expectedLevel, 9);
  });

  test('follows a right-hand quarter circle of radius 50', () => {
    const design = createDesign([
      { ...ORIGIN, bulge: 1 - Math.SQRT2 },
      { e: 50, n: 50 },
    ]);
    const { linePosition } = solveDesign(design, { e: 50 - 48 * Math.cos(Math.PI / 6), n: 24 });
    expectClose(linePosition.station, { chainage: (50 * Math.PI) / 6, bearing: 30, n: 25 });
    expectClose(linePosition, { offset: 2 });
  });

  test('a closed line has no extension', () => {
    const design = createDesign([ORIGIN, { e: 0, n: 30 }, { e: 40, n: 0 }], { isClosed: true });
    expect([120, 121].map(design.line.findDistances)).toEqual([[120], []]);
    expectClose(solveDesign(design, { e: -3, n: -4 }).linePosition, { offset: -5 });
  });

  test('coincident vertices give no line', () => {
    expect(createDesign([ORIGIN, ORIGIN]).line).toBeNull();
  });

  test('chainage and offset round-trip on lines and arcs at UTM magnitudes', () => {
    const property = fc.property(
      fc.integer({ min: -20, max: 20 }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      fc.double({ min: -20, max: 20, noNaN: true }),
      (bulgeTenths, fraction, offset) => {
        const start = { e: 334000, n: 6250000, bulge: bulgeTenths / 10 };
        const design = createDesign([start, { e: 334070, n: 6249950 }], { offset });
        const chainage = fraction * design.line.zones[0].endChainage;
        const { target } = solveDesign({ ...design, distance: chainage }, start);
        const { linePosition } = solveDesign(design, target);
        expectClose({ ...linePosition.station, ...linePosition }, { chainage, offset });
      },
    );
    fc.assert(property, { seed: 8 });
  });

  test('pegs step through the ends, a tangent point and a station equation, both ways', () => {
    const straight = { ...ORIGIN, bearing: 0, length: 30, startCurvature: 0, endCurvature: 0 };
    const arc = { ...straight, n: 30, length: 50, startCurvature: 0.005, endCurvature: 0.005 };
    const equations = [{ distance: 60, aheadChainage: 495 }];
    const line = createAlignmentStakeLine(
      createAlignment({ elements: [straight, arc], startChainage: 446, equations }),
    );
    const listChainages = (start, direction) => {
      const distance = findAdjacentPeg(line, start, 20, direction);
      if (distance === null) return [];
      return [line.computeStation(distance).chainage, ...listChainages(distance, direction)];
    };
    const expectedChainages = [446, 460, 476, 480, 500, 495, 500, 515];
    expect(listChainages(-100, 1)).toEqual(expectedChainages);
    expect(listChainages(200, -1).reverse()).toEqual(expectedChainages);
  });
});

describe('createSurfaceSampler', () => {
  const [E, N] = [334000.1, 6250000.3];
  // A pyramid of half-width 10 and height 6, with mixed windings and without its west face.
  const PYRAMID = {
    coordinates: [
      [0, 0, 6],
      [-10, -10, 0],
      [10, -10, 0],
      [10, 10, 0],
      [-10, 10, 0],
    ].flatMap(([e, n, z]) => [E + e, N + n, z]),
    triangles: [0, 0, 3, 0, 1, 2, 0, 3, 2, 0, 3, 4],
  };

  test.each([
    [0, 0, 6],
    [5, 2, 3],
    [1, -7.5, 1.5],
    [-2.5, 2.5, 4.5],
    [10, 3, 0],
    [10.001, 3, null],
    [-5, 0, null],
  ])('at (%d, %d) the elevation is %s', (e, n, expected) => {
    const elevation = completeJob(createSurfaceSampler(PYRAMID))({ e: E + e, n: N + n });
    expect(elevation).toEqual(expected === null ? null : expect.closeTo(expected, 7));
  });

  test('an empty surface has no elevation', () => {
    expect(
      completeJob(createSurfaceSampler({ coordinates: [], triangles: [] }))(ORIGIN),
    ).toBeNull();
  });
});
