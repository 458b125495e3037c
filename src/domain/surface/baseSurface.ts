import type { Job } from '@/core/job';
import { computeSum } from '@/core/statistics';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import { interpolatePoint } from '../geometry/plane';
import { addRing } from './buildSurface';
import { buildTriangles, type VertexPath } from './mesh/buildTriangles';
import type { SurfaceVertex } from './outline';
import { VertexSet } from './vertexSet';

/** Even-odd rule, with a ray to the east. */
export function isInsideRing({ e, n }: PlanePoint, ring: readonly PlanePoint[]): boolean {
  let isInside = false;
  ring.forEach((start, index) => {
    const end = ring[(index + 1) % ring.length];
    if (start.n > n === end.n > n) return;
    if (e < start.e + ((end.e - start.e) * (n - start.n)) / (end.n - start.n)) isInside = !isInside;
  });
  return isInside;
}

/**
 * The base of a stockpile: the surface through the vertices of its outline alone. The rim of a hole
 * is on the stockpile and not at its toe, so it is left out.
 */
export function* buildBaseSurface(outline: SurfaceVertex[][]): Job<Surface> {
  const vertices = new VertexSet(computeSum(outline, (ring) => ring.length));
  const paths: VertexPath[] = [];
  for (const ring of outline) {
    yield 0;
    const point = interpolatePoint(ring[0], ring[1], 0.5);
    const isHole = outline.some((other) => other !== ring && isInsideRing(point, other));
    if (!isHole) paths.push(addRing(vertices, ring));
  }
  const { coordinates } = vertices;
  return { coordinates, triangles: yield* buildTriangles(coordinates, paths, []) };
}
