import { completeJob } from '@/core/job';
import { computeSurfaceVolume } from '@/domain/surface/volume';

import { createRandom } from '../../support/random';
import { buildFromPoints, createGridSurface, generateTerrain } from '../../support/surfaces';

function computeVolume(surface, base) {
  return completeJob(computeSurfaceVolume({ surface, base }));
}

test('two rough surfaces with unrelated triangles match numerical integration', () => {
  const surface = createGridSurface(4, (column, row) => [
    10 * column,
    10 * row,
    50 + ((7 * column + 3 * row) % 5),
  ]);
  const base = createGridSurface(10, (column, row) => {
    const [u, v] = [7 * column - 35, 7 * row - 35];
    return [20 + 0.8 * u - 0.6 * v, 20 + 0.6 * u + 0.8 * v, 50.5 + ((2 * column + 5 * row) % 4)];
  });
  const { cutVolume, fillVolume, planArea } = computeVolume(surface, base);
  // NumPy, midpoint rule on 3000 × 3000 cells.
  expect(cutVolume).toBeCloseTo(775.962, 2);
  expect(fillVolume).toBeCloseTo(859.436, 2);
  expect(planArea).toBeCloseTo(1600, 6);
});

test('a slope through the base level is split into two wedges', () => {
  const slope = createGridSurface(1, (column, row) => [40 * column, 10 * row, 4 * column]);
  expect(computeVolume(slope, 1)).toEqual({
    cutVolume: 450,
    fillVolume: 50,
    cutArea: 300,
    fillArea: 100,
    planArea: 400,
    maxCutDepth: 3,
    maxFillDepth: 1,
  });
});

test('volumes are antisymmetric, zero to the surface itself, and the same to a level as to a plane', () => {
  const plane = createGridSurface(3, (column, row) => [1100 - 400 * column, 400 * row - 100, 50]);
  for (let seed = 1; seed <= 20; seed++) {
    const random = createRandom(seed);
    const [first, second] = ['scattered', 'clustered'].map(
      (layout) => buildFromPoints(generateTerrain(random, layout, 60)).surface,
    );
    const [forward, backward] = [computeVolume(first, second), computeVolume(second, first)];
    expect(forward.cutVolume).toBeCloseTo(backward.fillVolume, 4);
    expect(forward.fillVolume).toBeCloseTo(backward.cutVolume, 4);
    expect(forward.cutArea + forward.fillArea).toBeCloseTo(backward.planArea, 4);
    const toLevel = computeVolume(first, 50);
    expect(computeVolume(first, first)).toMatchObject({
      cutVolume: 0,
      fillVolume: 0,
      planArea: expect.closeTo(toLevel.planArea, 4),
    });
    expect(computeVolume(first, plane).cutVolume).toBeCloseTo(toLevel.cutVolume, 4);
  }
});
