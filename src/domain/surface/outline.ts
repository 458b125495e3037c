import type { Job } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';
import { type PlanePoint, type Polyline } from '@/model/geometry';

import { EdgeTable } from './edgeTable';

export interface SurfaceVertex extends PlanePoint {
  z: number;
}

const EDGES_PER_STEP = 6000;

/** The vertex at `index` of `Surface.coordinates`. */
export function readVertex(coordinates: readonly number[], index: number): SurfaceVertex {
  return {
    e: coordinates[3 * index],
    n: coordinates[3 * index + 1],
    z: coordinates[3 * index + 2],
  };
}

/** The outer boundaries and holes of a surface: rings of the edges that only one triangle has. */
export function* traceOutline({ coordinates, triangles }: Surface): Job<SurfaceVertex[][]> {
  const edges = new EdgeTable(coordinates.length / 3, triangles.length);
  const parities = new Uint8Array(triangles.length);
  for (let index = 0; index < triangles.length; index++) {
    if (index % EDGES_PER_STEP === 0) yield index / triangles.length;
    const start = triangles[index];
    const end = triangles[index % 3 === 2 ? index - 2 : index + 1];
    parities[start < end ? edges.addEdge(start, end) : edges.addEdge(end, start)] ^= 1;
  }

  const neighbours = new Map<number, Set<number>>();
  for (let edge = parities.indexOf(1); edge >= 0; edge = parities.indexOf(1, edge + 1)) {
    const [start, end] = [edges.starts[edge], edges.ends[edge]];
    neighbours.set(start, (neighbours.get(start) ?? new Set<number>()).add(end));
    neighbours.set(end, (neighbours.get(end) ?? new Set<number>()).add(start));
  }

  // Every vertex has an even number of such edges, so each walk returns to its start.
  const rings: SurfaceVertex[][] = [];
  for (const [first, remainingNeighbours] of neighbours) {
    while (remainingNeighbours.size > 0) {
      const ring: SurfaceVertex[] = [];
      let current = first;
      do {
        ring.push(readVertex(coordinates, current));
        const [next = first] = neighbours.get(current) ?? [];
        neighbours.get(current)?.delete(next);
        neighbours.get(next)?.delete(current);
        current = next;
      } while (current !== first);
      if (ring.length > 2) rings.push(ring);
    }
  }
  return rings;
}

/** `traceOutline` as closed polylines. */
export function* traceSurfaceOutline(surface: Surface): Job<Polyline[]> {
  return (yield* traceOutline(surface)).map((vertices) => ({ vertices, isClosed: true }));
}
