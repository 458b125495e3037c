import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import type { Surface } from '@/model/datasets/surface';

/** An outer edge spans unsurveyed ground when it exceeds both of these. */
const MAX_EDGE_RATIOS = { toMedianEdge: 5, toShotSpacing: 4 };
const MEDIAN_SAMPLE_SIZE = 5000;

/**
 * Removes outer triangles that bridge unsurveyed ground, such as the inside of a bend in a road.
 * It works inwards from the outline, and never cuts the surface in two or drops a vertex.
 */
export function* trimSurface(surface: Surface): Job<Surface> {
  const { coordinates, triangles } = surface;
  const vertexCount = coordinates.length / 3;
  const getNext = (edge: number): number => (edge % 3 === 2 ? edge - 2 : edge + 1);
  const lengths: number[] = [];
  /** The edge of the neighbouring triangle, or -1 on the outline. */
  const twins = new Int32Array(triangles.length).fill(-1);
  /** From each vertex to its nearest neighbour. */
  const spacings = new Float64Array(vertexCount).fill(Infinity);
  const openEdges = new Map<number, number>();
  yield* repeatInSlices(triangles.length, (edge) => {
    const start = Math.min(triangles[edge], triangles[getNext(edge)]);
    const end = Math.max(triangles[edge], triangles[getNext(edge)]);
    const length = Math.hypot(
      coordinates[3 * end] - coordinates[3 * start],
      coordinates[3 * end + 1] - coordinates[3 * start + 1],
    );
    lengths.push(length);
    spacings[start] = Math.min(spacings[start], length);
    spacings[end] = Math.min(spacings[end], length);
    const key = start * vertexCount + end;
    const twin = openEdges.get(key);
    if (twin === undefined) return void openEdges.set(key, edge);
    openEdges.delete(key);
    twins[edge] = twin;
    twins[twin] = edge;
  });
  const sample = Float64Array.from(sampleItems(lengths, MEDIAN_SAMPLE_SIZE)).sort();
  const minLength = MAX_EDGE_RATIOS.toMedianEdge * sample[sample.length >> 1];
  const isTooLong = (edge: number): boolean =>
    lengths[edge] > minLength &&
    lengths[edge] >
      MAX_EDGE_RATIOS.toShotSpacing *
        Math.max(spacings[triangles[edge]], spacings[triangles[getNext(edge)]]);

  const outerEdges = [...openEdges.values()];
  const outerVertices = new Set(
    outerEdges.flatMap((edge) => [triangles[edge], triangles[getNext(edge)]]),
  );
  const removedFaces = new Set<number>();
  // Iteration also visits the edges that are added during it.
  for (const edge of outerEdges) {
    const innerEdges = [getNext(edge), getNext(getNext(edge))];
    const apex = triangles[innerEdges[1]];
    if (!isTooLong(edge) || outerVertices.has(apex)) continue;
    removedFaces.add(Math.floor(edge / 3));
    outerVertices.add(apex);
    outerEdges.push(...innerEdges.map((innerEdge) => twins[innerEdge]));
  }
  return {
    ...surface,
    triangles: triangles.filter((_, edge) => !removedFaces.has(Math.floor(edge / 3))),
  };
}
