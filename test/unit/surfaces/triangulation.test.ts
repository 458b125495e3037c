import Delaunator from 'delaunator';

import { completeJob } from '@/core/job';
import { interpolatePoint } from '@/domain/geometry/plane';
import { buildSurface } from '@/domain/surface/buildSurface';
import { measureSurface } from '@/domain/surface/measureSurface';
import { createSurfaceSampler } from '@/domain/surface/sampleSurface';

import { createRandom } from '../../support/random';
import { buildFromPoints, createSitePoints, generateTerrain } from '../../support/surfaces';

const SEEDS = Array.from({ length: 60 }, (_, index) => index + 1);

function measureArea(surface) {
  return completeJob(measureSurface(surface)).planArea;
}

function listTriangleKeys(triangles) {
  return Array.from({ length: triangles.length / 3 }, (_, index) =>
    [...triangles.slice(3 * index, 3 * index + 3)].sort().join(),
  ).sort();
}

/** An 11 × 11 grid over 100 × 100 m. */
function listGridRows(getHeight) {
  return Array.from({ length: 121 }, (_, index) => {
    const [x, y] = [10 * (index % 11), 10 * Math.floor(index / 11)];
    return [x, y, getHeight(x, y)];
  });
}

/** Rotation leaves the rows of a grid collinear only to within rounding. */
function rotateRows(rows, angle) {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return createSitePoints(rows.map(([x, y, z]) => [x * cos - y * sin, x * sin + y * cos, z]));
}

test.each(['scattered', 'clustered'])('%s points give the triangles of delaunator', (layout) => {
  for (const pointCount of [3, 4, 9, 65, 2000]) {
    const points = generateTerrain(createRandom(pointCount), layout, pointCount);
    const expected = Delaunator.from(points.map(({ e, n }) => [e, n]));
    expect(listTriangleKeys(buildFromPoints(points).surface.triangles)).toEqual(
      listTriangleKeys(expected.triangles),
    );
  }
});

test('a grid, whose cells are cocircular, is covered once at any rotation', () => {
  const rows = listGridRows(() => 5);
  expect(buildFromPoints(rotateRows(rows, 0)).surface.triangles).toHaveLength(3 * 200);
  for (const seed of SEEDS)
    expect(measureArea(buildFromPoints(rotateRows(rows, seed)).surface)).toBeCloseTo(10_000, 5);
});

test('collinear points give no triangle', () => {
  const points = createSitePoints([0, 1, 2, 3].map((step) => [step, 2 * step, 1]));
  expect(buildFromPoints(points).surface.triangles).toEqual([]);
});

test('the surface follows breaklines that cross, overlap and run along the hull', () => {
  for (const seed of SEEDS) {
    const { nextInteger, nextUniform } = createRandom(seed);
    const angle = seed % 2 === 0 ? 0 : seed;
    const breaklines = Array.from({ length: 4 }, (_, index) => ({
      name: `L${index}`,
      points: rotateRows(
        [0, 1, 2].map(() => [25 * nextInteger(0, 4), 25 * nextInteger(0, 4), 20]),
        angle,
      ),
    }));
    // The fractional offsets keep these points off every line between multiples of 25.
    const inner = listGridRows(() => nextUniform(0, 5))
      .filter(([x, y]) => x < 100 && y < 100)
      .map(([x, y, z]) => [x + 1.37, y + 3.91, z]);
    const corners = [
      [0, 0, 20],
      [100, 0, 20],
      [100, 100, 20],
      [0, 100, 20],
    ];
    const { surface } = buildFromPoints(rotateRows([...inner, ...corners], angle), { breaklines });
    expect(measureArea(surface)).toBeCloseTo(10_000, 5);
    const sampleHeight = completeJob(createSurfaceSampler(surface));
    for (const { points } of breaklines) {
      for (const index of [0, 1])
        expect(
          sampleHeight(interpolatePoint(points[index], points[index + 1], nextUniform())),
        ).toBeCloseTo(20, 4);
    }
  }
});

test('a breakline passes through the points that lie on it', () => {
  for (const angle of [0, 1, 2]) {
    const points = rotateRows(
      listGridRows((x, y) => (x === y ? 8 : 0)),
      angle,
    );
    const { surface } = buildFromPoints(points, {
      breaklines: [{ name: 'Ridge', points: [points[0], points[120]] }],
    });
    const sampleHeight = completeJob(createSurfaceSampler(surface));
    for (let fraction = 0.05; fraction < 1; fraction += 0.1)
      expect(sampleHeight(interpolatePoint(points[0], points[120], fraction))).toBeCloseTo(8, 6);
  }
});

test.each([
  ['with', 3],
  ['without', null],
])('a concave boundary %s heights encloses its own area', (_, z) => {
  for (const seed of SEEDS) {
    const { nextUniform } = createRandom(seed);
    const radii = Array.from({ length: 12 }, () => nextUniform(8, 48));
    const step = ((seed % 2 === 0 ? 1 : -1) * Math.PI) / 6;
    const boundary = createSitePoints(
      radii.map((radius, index) => [
        50 + radius * Math.cos(index * step),
        50 + radius * Math.sin(index * step),
        z,
      ]),
    );
    const expectedArea = radii.reduce(
      (sum, radius, index) => sum + (radius * radii[(index + 1) % 12]) / 4,
      0,
    );
    const breaklines = [
      {
        name: 'Bank',
        points: createSitePoints([
          [0, 43, 1],
          [100, 58, 2],
        ]),
      },
    ];
    const { surface, conflicts } = buildFromPoints(
      createSitePoints(listGridRows(() => nextUniform(0, 5))),
      { boundary, breaklines },
    );
    // A side bends by up to 1 mm to pass through a ground point.
    expect(measureArea(surface)).toBeCloseTo(expectedArea, 1);
    expect(new Set(surface.triangles).size).toBe(surface.coordinates.length / 3);
    expect(conflicts.filter(({ type }) => type === 'crossing')).toEqual([]);
  }
});

test('a boundary without heights is cut off where it leaves the ground', () => {
  for (const angle of [0, ...SEEDS]) {
    const points = rotateRows(
      listGridRows((x) => x / 10),
      angle,
    );
    const measureInside = (rows) =>
      completeJob(
        measureSurface(buildFromPoints(points, { boundary: rotateRows(rows, angle) }).surface),
      );
    const { planArea, minLevel } = measureInside([
      [55, -20],
      [130, -20],
      [130, 35],
      [55, 35],
    ]);
    expect(planArea).toBeCloseTo(45 * 35, 5);
    expect(minLevel).toBeCloseTo(5.5, 6);
    expect(
      measureInside([
        [-9, -9],
        [300, -9],
        [-9, 300],
      ]).planArea,
    ).toBeCloseTo(10_000, 5);
    expect(
      measureInside([
        [0, 0],
        [100, 0],
        [100, 100],
      ]).planArea,
    ).toBeCloseTo(5000, 5);
  }
});

test('points within 1 mm are one vertex wherever they lie', () => {
  const { nextUniform } = createRandom(3);
  const rows = Array.from({ length: 3000 }, () => [nextUniform(0, 900), nextUniform(0, 900), 1]);
  const repeats = rows.map(([x, y]) => [
    x + nextUniform(-7e-4, 7e-4),
    y + nextUniform(-7e-4, 7e-4),
    2,
  ]);
  const { surface, conflicts } = buildFromPoints(createSitePoints([...rows, ...repeats]));
  expect(surface.coordinates).toHaveLength(3 * 3000);
  expect(conflicts).toHaveLength(3000);
});

test('the job yields often, with progress that never decreases', () => {
  const points = generateTerrain(createRandom(1), 'scattered', 10_000);
  const fractions = [...buildSurface({ points, breaklines: [], boundary: null })];
  expect(fractions.length).toBeGreaterThan(25);
  expect(
    fractions.every(
      (fraction, index) => fraction <= 1 && fraction >= (fractions[index - 1] ?? 0) - 1e-12,
    ),
  ).toBe(true);
});
