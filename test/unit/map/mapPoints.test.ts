import { completeJob } from '@/core/job';
import { getMapPoints, selectPoints } from '@/features/map/scene/mapPoints';

import { createRandom } from '../../support/random';
import { buildPoint, buildPoints } from '../../support/records';

const SITE = { minE: 334_000, minN: 6_250_000, maxE: 335_000, maxN: 6_251_000 };

const listNames = (points) => points.map(({ name }) => name).sort();
const selectVisible = (mapPoints, bounds, isVisible = () => true) =>
  completeJob(selectPoints(mapPoints, bounds, 750, isVisible));

test('selects what a linear search finds, through additions, edits and deletions', () => {
  const { nextUniform } = createRandom(5);
  const spares = buildPoints('p', 700, 2);
  let points = spares.splice(0, 300);
  let mapPoints = getMapPoints(points);
  for (let step = 0; step < 300; step++) {
    const position = Math.floor(nextUniform(0, points.length));
    if (step % 3 === 0) points = [...points, spares.pop()];
    else if (step % 3 === 1) points = points.with(position, spares.pop());
    else points = points.toSpliced(position, 1);
    mapPoints = getMapPoints(points, mapPoints);

    const minE = nextUniform(SITE.minE, SITE.maxE);
    const minN = nextUniform(SITE.minN, SITE.maxN);
    const bounds = { minE, minN, maxE: minE + 400, maxN: minN + 300 };
    const expectedPoints = points.filter(
      ({ e, n }) => e >= minE && e <= bounds.maxE && n >= minN && n <= bounds.maxN,
    );
    const selection = selectVisible(mapPoints, bounds);
    expect(listNames(selection.points)).toEqual(listNames(expectedPoints));
    expect(selection.samples).toEqual([]);
  }
});

test('a sample covers the whole site and keeps an outlier and the newest point', () => {
  const outlier = buildPoint('p', 'Outlier', { e: 340_000, n: 6_250_000 });
  const newest = buildPoint('p', 'Newest', { e: 334_500, n: 6_250_500 });
  const original = getMapPoints([...buildPoints('p', 10_000), outlier]);
  const mapPoints = getMapPoints([...original.all, newest], original);
  expect(mapPoints.index).toBe(original.index);

  const selection = selectVisible(mapPoints, { ...SITE, maxE: 341_000 });
  const points = [...selection.points, ...selection.samples];
  expect(points.length).toBeLessThanOrEqual(751);
  expect(points[0]).toBe(newest);
  expect(selection.points).toContain(outlier);
  const hectares = new Set(
    points.map(({ e, n }) => `${Math.floor(e / 100)} ${Math.floor(n / 100)}`),
  );
  expect(hectares.size).toBe(101);
});

test('coincident points that still exist are all selected', () => {
  const points = ['A', 'B', 'C'].map((name) =>
    buildPoint('p', name, { e: SITE.minE, n: SITE.minN }),
  );
  const mapPoints = getMapPoints(points.slice(1), getMapPoints(points));
  expect(listNames(selectVisible(mapPoints, SITE).points)).toEqual(['B', 'C']);
});

test('the bounds omit a deleted point and one with no grid position', () => {
  const points = [
    [1, 2],
    [null, null],
    [900, 900],
  ].map(([e, n]) => buildPoint('p', `P${e}`, { e, n }));
  const mapPoints = getMapPoints(points.slice(0, 2), getMapPoints(points));
  expect(mapPoints.bounds).toEqual({ minE: 1, minN: 2, maxE: 1, maxN: 2 });
});

test('points on hidden layers do not displace the visible ones among them', () => {
  const points = buildPoints('p', 10_000);
  const isVisible = ({ name }) => name === 'P7' || name === 'P5000';
  const selection = selectVisible(getMapPoints(points), SITE, isVisible);
  expect(listNames(selection.points)).toEqual(['P5000', 'P7']);
  expect(selection.samples).toEqual([]);
});
