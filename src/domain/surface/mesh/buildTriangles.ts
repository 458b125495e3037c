import { type Job, scaleProgress } from '@/core/job';

import { MeshConstraints } from './constraints';
import { INFINITE_VERTEX, type Mesh } from './mesh';
import { triangulateVertices } from './triangulate';

/** Vertex indices along a line. A closed line ends with its first index. */
export type VertexPath = number[];

const OUTSIDE = 1;
const INSIDE = 2;
const TRIANGLES_PER_STEP = 5000;

/** Returns a flag for each half-edge that an odd number of boundary sides run along. */
function* insertPaths(
  mesh: Mesh,
  breaklines: VertexPath[],
  boundaries: VertexPath[],
): Job<Uint8Array> {
  const constraints = new MeshConstraints(mesh);
  const paths = breaklines.concat(boundaries);
  const sides: [number, number][] = [];
  for (const [pathIndex, path] of paths.entries()) {
    for (let index = 1; index < path.length; index++) {
      yield (pathIndex + index / path.length) / paths.length;
      const edges = constraints.insertSegment(path[index - 1], path[index]);
      if (pathIndex >= breaklines.length) for (const edge of edges) sides.push(edge);
    }
  }
  const boundaryFlags = new Uint8Array(mesh.starts.length);
  for (const side of sides) {
    const edge = constraints.findEdge(...side);
    if (edge < 0) throw new Error(`Boundary edge ${side.join('-')} is crossed by another`);
    boundaryFlags[edge] ^= 1;
    boundaryFlags[mesh.twins[edge]] ^= 1;
  }
  return boundaryFlags;
}

/** Flood fill from outside the hull, by the even-odd rule. */
function* classifyTriangles({ starts, twins }: Mesh, boundaryFlags: Uint8Array): Job<Uint8Array> {
  const regions = new Uint8Array(starts.length / 3);
  const queue = [Math.floor(starts.indexOf(INFINITE_VERTEX) / 3)];
  regions[queue[0]] = OUTSIDE;
  for (let index = 0; index < queue.length; index++) {
    if (index % TRIANGLES_PER_STEP === 0) yield index / regions.length;
    const triangle = queue[index];
    for (let edge = 3 * triangle; edge < 3 * triangle + 3; edge++) {
      const neighbour = (twins[edge] / 3) | 0;
      if (regions[neighbour] !== 0) continue;
      regions[neighbour] = boundaryFlags[edge]
        ? OUTSIDE + INSIDE - regions[triangle]
        : regions[triangle];
      queue.push(neighbour);
    }
  }
  return regions;
}

/**
 * The counter-clockwise triangles of the constrained Delaunay triangulation inside `boundaries`, or
 * inside the convex hull when there are none. Paths must share a vertex wherever they cross.
 */
export function* buildTriangles(
  coordinates: readonly number[],
  breaklines: VertexPath[],
  boundaries: VertexPath[],
): Job<number[]> {
  const mesh = yield* scaleProgress(triangulateVertices(coordinates), 0, 0.8);
  if (!mesh) return [];
  let regions: Uint8Array | null = null;
  if (breaklines.length + boundaries.length > 0) {
    const boundaryFlags = yield* scaleProgress(insertPaths(mesh, breaklines, boundaries), 0.8, 0.9);
    if (boundaries.length > 0)
      regions = yield* scaleProgress(classifyTriangles(mesh, boundaryFlags), 0.9, 1);
  }
  const { starts } = mesh;
  const edgeCount = starts.length;
  const triangles: number[] = [];
  for (let edge = 0; edge < edgeCount; edge += 3) {
    if (edge % (3 * TRIANGLES_PER_STEP) === 0) yield 1;
    const first = starts[edge];
    const second = starts[edge + 1];
    const third = starts[edge + 2];
    // The bits of INFINITE_VERTEX are all set.
    const isKept = regions
      ? regions[edge / 3] === INSIDE
      : (first | second | third) !== INFINITE_VERTEX;
    if (isKept) triangles.push(first, second, third);
  }
  return triangles;
}
