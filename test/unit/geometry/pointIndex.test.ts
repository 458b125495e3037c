import { PointIndex } from '@/domain/geometry/pointIndex';

import { createRandom } from '../../support/random';

test.each([0, 1, 9, 400])('finds the neighbours that a sort finds among %i points', (count) => {
  const { nextUniform } = createRandom(count);
  // Whole coordinates give coincident points, ties and points exactly on the radius.
  const createPosition = () => ({
    e: Math.round(nextUniform(0, 12)),
    n: 6_250_000 + Math.round(nextUniform(0, 12)),
  });
  const points = Array.from({ length: count }, createPosition);
  const index = new PointIndex(points);
  for (let queryIndex = 0; queryIndex < 60; queryIndex++) {
    const position = createPosition();
    const [maxCount, radius] = [1 + (queryIndex % 13), [0, 2, Infinity][queryIndex % 3]];
    const measureDistance = ({ e, n }) => Math.sqrt((e - position.e) ** 2 + (n - position.n) ** 2);
    const expected = points
      .map(measureDistance)
      .filter((distance) => distance <= radius)
      .sort((first, second) => first - second)
      .slice(0, maxCount);
    const indices = index.findNeighbours(position, maxCount, radius);
    expect([...new Set(indices)].map((item) => measureDistance(points[item]))).toEqual(expected);
  }
});

test('ends on points that differ by one unit in the last place', () => {
  const points = Array.from({ length: 20 }, (_, index) => ({ e: 1e16 + 2 * (index % 2), n: 0 }));
  expect(new PointIndex(points).findNeighbours(points[1], 2)).toEqual([1, 3]);
});
