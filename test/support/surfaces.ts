import { completeJob } from '@/core/job';
import { buildSurface } from '@/domain/surface/buildSurface';

import { createPointSet } from './runCalculator';

export const SITE_ORIGIN = { e: 334_000, n: 6_250_000 };

/** Points P1, P2, ... from rows of `[x, y, z, code]`, where x and y are relative to `SITE_ORIGIN`. */
export function createSitePoints(rows, prefix = 'P') {
  return rows.map(([x, y, z = null, code = null], index) => ({
    name: `${prefix}${index + 1}`,
    code,
    e: SITE_ORIGIN.e + x,
    n: SITE_ORIGIN.n + y,
    z,
  }));
}

export function buildFromPoints(points, data = {}) {
  return completeJob(buildSurface({ points, breaklines: [], boundary: null, ...data }));
}

/** A cone of radius 10 and height 6 on level 50: `toeCount` points coded TOE, then the apex. */
export function generateCone(toeCount) {
  const toe = Array.from({ length: toeCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / toeCount;
    return [10 * Math.cos(angle), 10 * Math.sin(angle), 50, 'TOE'];
  });
  return createSitePoints([...toe, [0, 0, 56, 'TOP']]);
}

/** Rolling ground from level 40 to 60 over 1 km². `layout` is scattered, gridded or clustered. */
export function generateTerrain({ nextUniform, nextGaussian }, layout, pointCount) {
  const columnCount = Math.ceil(Math.sqrt(pointCount));
  const centres = Array.from({ length: 12 }, () => [nextUniform(100, 900), nextUniform(100, 900)]);
  const getPosition = {
    scattered: () => [nextUniform(0, 1000), nextUniform(0, 1000)],
    gridded: (index) =>
      [index % columnCount, Math.floor(index / columnCount)].map(
        (cell) => (cell * 1000) / columnCount,
      ),
    clustered: (index) =>
      centres[index % centres.length].map((centre) => centre + nextGaussian(25)),
  }[layout];
  const rows = Array.from({ length: pointCount }, (_, index) => {
    const [x, y] = getPosition(index);
    const z = 50 + 5 * Math.sin(x / 90) + 5 * Math.cos(y / 70) + nextGaussian(0.02);
    return [x, y, z].map((value) => Math.round(value * 1000) / 1000);
  });
  return createSitePoints(rows);
}

/** Options for `runCalculator` that fill `points`, and link each dataset to the field of its key. */
export function linkGround(points, contentsByField = {}) {
  const values = { points: createPointSet(points) };
  const datasets = new Map();
  for (const [name, content] of Object.entries(contentsByField)) {
    values[name] = { type: 'dataset', link: { datasetId: name, name, revision: '1' } };
    datasets.set(name, { name, content });
  }
  return { values, datasets };
}

/** A surface of `cellCount` × `cellCount` cells, each split along its rising diagonal. */
export function createGridSurface(cellCount, getVertex) {
  const surface = { coordinates: [], triangles: [] };
  for (let row = 0; row <= cellCount; row++) {
    for (let column = 0; column <= cellCount; column++) {
      const [x, y, z] = getVertex(column, row);
      const vertex = surface.coordinates.length / 3;
      const above = vertex + cellCount + 1;
      surface.coordinates.push(SITE_ORIGIN.e + x, SITE_ORIGIN.n + y, z);
      if (row < cellCount && column < cellCount)
        surface.triangles.push(vertex, vertex + 1, above + 1, vertex, above + 1, above);
    }
  }
  return surface;
}
