import { tricontour } from 'd3-tricontour';

import { completeJob } from '@/core/job';
import { computeDistance } from '@/domain/geometry/plane';
import { traceContours, traceDefaultContours } from '@/domain/surface/contours';
import { createSurfaceSampler } from '@/domain/surface/sampleSurface';

import { createRandom } from '../../support/random';
import {
  buildFromPoints,
  createSitePoints,
  generateCone,
  generateTerrain,
  SITE_ORIGIN,
} from '../../support/surfaces';

test('a cone has one circle for each level between its toe and its apex', () => {
  const contours = completeJob(traceContours(buildFromPoints(generateCone(24)).surface, 1));
  expect(contours.map(({ level }) => level)).toEqual([51, 52, 53, 54, 55]);
  for (const { level, isMajor, isClosed, vertices } of contours) {
    expect([isMajor, isClosed, vertices.length]).toEqual([level === 55, true, 24]);
    for (const vertex of vertices)
      expect(computeDistance(SITE_ORIGIN, vertex)).toBeCloseTo((10 * (56 - level)) / 6, 7);
  }
});

test('a contour through vertices is one line with no repeated vertex, also below zero', () => {
  const heights = [-0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3];
  const rows = heights.flatMap((z, column) => [0, 5, 10].map((y) => [5 * column, y, z]));
  const contours = completeJob(traceContours(buildFromPoints(createSitePoints(rows)).surface, 0.1));
  expect(contours.map(({ vertices }) => vertices.map(({ e }) => e - SITE_ORIGIN.e))).toEqual(
    [5, 10, 15, 20, 25, 30].map((x) => [x, x, x]),
  );
});

test('contours lie on their level and match d3-tricontour, with faces of mixed winding', () => {
  const points = generateTerrain(createRandom(5), 'scattered', 400);
  const { surface } = buildFromPoints(points);
  const { triangles } = surface;
  for (let index = 0; index < triangles.length; index += 6)
    [triangles[index], triangles[index + 1]] = [triangles[index + 1], triangles[index]];
  const contours = completeJob(traceContours(surface, 2.5001));
  const sampleHeight = completeJob(createSurfaceSampler(surface));
  const formatKey = (e, n) => `${e.toFixed(4)} ${n.toFixed(4)}`;
  const pointKeys = new Set(points.map(({ e, n }) => formatKey(e, n)));
  for (const level of new Set(contours.map((contour) => contour.level))) {
    const lines = contours
      .filter((contour) => contour.level === level)
      .map(({ vertices }) => vertices);
    // d3-tricontour closes its rings through the points of the hull.
    const expectedKeys = tricontour()
      .contour(
        points.map(({ e, n, z }) => [e, n, z]),
        level,
      )
      .coordinates.flat(2)
      .map(([e, n]) => formatKey(e, n))
      .filter((key) => !pointKeys.has(key));
    expect(
      lines
        .flat()
        .map(({ e, n }) => formatKey(e, n))
        .sort(),
    ).toEqual([...new Set(expectedKeys)].sort());
    for (const [first, second] of lines)
      expect(
        sampleHeight({ e: (first.e + second.e) / 2, n: (first.n + second.n) / 2 }),
      ).toBeCloseTo(level, 6);
  }
});

test('the default interval is the stored one, or else a round one in the unit', () => {
  const { surface } = buildFromPoints(generateCone(8));
  const measureInterval = (content, unitLength) => {
    const [first, second] = completeJob(traceDefaultContours(content, unitLength));
    return second.level - first.level;
  };
  expect(measureInterval(surface, 1)).toBe(0.5);
  expect(measureInterval(surface, 0.3048)).toBeCloseTo(0.3048, 9);
  expect(measureInterval({ ...surface, contourInterval: 2 }, 1)).toBe(2);
});
