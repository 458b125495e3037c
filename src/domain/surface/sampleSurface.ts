import Flatbush from 'flatbush';

import type { Job } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

/** Elevation in metres at a grid position; null outside the surface or in one of its holes. */
export type SurfaceSampler = (point: PlanePoint) => number | null;

/** Metres. A position on the boundary counts as inside in spite of rounding at UTM magnitudes. */
const EDGE_TOLERANCE = 1e-6;
const TRIANGLES_PER_STEP = 2000;

/** Barycentric interpolation on differences from `point`, which keeps the products small. */
function interpolateTriangle(
  { coordinates, triangles }: Surface,
  triangleIndex: number,
  point: PlanePoint,
): number | null {
  let weightSum = 0;
  let elevationSum = 0;
  let isLeftOfAnEdge = false;
  let isRightOfAnEdge = false;
  for (let corner = 0; corner < 3; corner++) {
    const start = 3 * triangles[3 * triangleIndex + ((corner + 1) % 3)];
    const end = 3 * triangles[3 * triangleIndex + ((corner + 2) % 3)];
    const startE = coordinates[start] - point.e;
    const startN = coordinates[start + 1] - point.n;
    const endE = coordinates[end] - point.e;
    const endN = coordinates[end + 1] - point.n;
    const weight = startE * endN - startN * endE;
    const margin = EDGE_TOLERANCE * (Math.abs(endE - startE) + Math.abs(endN - startN));
    isLeftOfAnEdge ||= weight > margin;
    isRightOfAnEdge ||= weight < -margin;
    weightSum += weight;
    elevationSum += weight * coordinates[3 * triangles[3 * triangleIndex + corner] + 2];
  }
  // Both sides mean outside, for either winding; neither side means a triangle with no area.
  return isLeftOfAnEdge === isRightOfAnEdge || weightSum === 0 ? null : elevationSum / weightSum;
}

/** A spatial index of the bounding boxes of the triangles, of which there must be at least one. */
export function* indexTriangles({ coordinates, triangles }: Surface): Job<Flatbush> {
  const triangleCount = triangles.length / 3;
  const spatialIndex = new Flatbush(triangleCount);
  for (let index = 0; index < triangleCount; index++) {
    if (index % TRIANGLES_PER_STEP === 0) yield index / triangleCount;
    const first = 3 * triangles[3 * index];
    const second = 3 * triangles[3 * index + 1];
    const third = 3 * triangles[3 * index + 2];
    spatialIndex.add(
      Math.min(coordinates[first], coordinates[second], coordinates[third]),
      Math.min(coordinates[first + 1], coordinates[second + 1], coordinates[third + 1]),
      Math.max(coordinates[first], coordinates[second], coordinates[third]),
      Math.max(coordinates[first + 1], coordinates[second + 1], coordinates[third + 1]),
    );
  }
  spatialIndex.finish();
  return spatialIndex;
}

/** Indexes the triangles of `surface`, after which a sample costs O(log n). */
export function* createSurfaceSampler(surface: Surface): Job<SurfaceSampler> {
  if (surface.triangles.length === 0) return () => null;
  const spatialIndex = yield* indexTriangles(surface);
  return (point) => {
    const candidateIndices = spatialIndex.search(
      point.e - EDGE_TOLERANCE,
      point.n - EDGE_TOLERANCE,
      point.e + EDGE_TOLERANCE,
      point.n + EDGE_TOLERANCE,
    );
    for (const triangleIndex of candidateIndices) {
      const elevation = interpolateTriangle(surface, triangleIndex, point);
      if (elevation !== null) return elevation;
    }
    return null;
  };
}
