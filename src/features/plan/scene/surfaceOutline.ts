import type { Polyline } from '@/domain/geometry/polyline';
import type { Job } from '@/domain/job';
import type { Surface } from '@/model/datasets/surface';

const EDGES_PER_STEP = 3000;

/** The outer boundaries and holes of a surface: chains of the edges that only one triangle has. */
export function* traceSurfaceOutline({ coordinates, triangles }: Surface): Job<Polyline[]> {
  const vertexCount = coordinates.length / 3;
  const edgeKeys = new Set<number>();
  for (let index = 0; index < triangles.length; index++) {
    if (index % EDGES_PER_STEP === 0) yield index / triangles.length;
    const start = triangles[index];
    const end = triangles[index % 3 === 2 ? index - 2 : index + 1];
    const key = Math.min(start, end) * vertexCount + Math.max(start, end);
    if (!edgeKeys.delete(key)) edgeKeys.add(key);
  }

  const neighbours = new Map<number, Set<number>>();
  for (const key of edgeKeys) {
    const [start, end] = [Math.floor(key / vertexCount), key % vertexCount];
    neighbours.set(start, (neighbours.get(start) ?? new Set<number>()).add(end));
    neighbours.set(end, (neighbours.get(end) ?? new Set<number>()).add(start));
  }

  // Every vertex has an even number of such edges, so each walk returns to its start.
  const rings: Polyline[] = [];
  for (const [first, remaining] of neighbours) {
    while (remaining.size > 0) {
      const ring: Polyline = { vertices: [], isClosed: true };
      let current = first;
      do {
        ring.vertices.push({ e: coordinates[3 * current], n: coordinates[3 * current + 1] });
        const [next = first] = neighbours.get(current) ?? [];
        neighbours.get(current)?.delete(next);
        neighbours.get(next)?.delete(current);
        current = next;
      } while (current !== first);
      rings.push(ring);
    }
  }
  return rings;
}
