import type { Job } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';

export interface SurfaceMeasures {
  planArea: number;
  slopeArea: number;
  minLevel: number;
  maxLevel: number;
  /** Sum of the triangles' height ranges. Divided by an interval, it estimates the contour segments. */
  totalRise: number;
}

const TRIANGLES_PER_STEP = 2000;

/** Areas are in grid lengths divided by `scaleFactor`. Vertices of no triangle are ignored. */
export function* measureSurface(
  { coordinates, triangles }: Surface,
  scaleFactor = 1,
): Job<SurfaceMeasures> {
  let planArea = 0;
  let slopeArea = 0;
  let minLevel = Infinity;
  let maxLevel = -Infinity;
  let totalRise = 0;
  for (let index = 0; index < triangles.length; index += 3) {
    if (index % (3 * TRIANGLES_PER_STEP) === 0) yield index / triangles.length;
    const first = 3 * triangles[index];
    const second = 3 * triangles[index + 1];
    const third = 3 * triangles[index + 2];
    const secondE = (coordinates[second] - coordinates[first]) / scaleFactor;
    const secondN = (coordinates[second + 1] - coordinates[first + 1]) / scaleFactor;
    const thirdE = (coordinates[third] - coordinates[first]) / scaleFactor;
    const thirdN = (coordinates[third + 1] - coordinates[first + 1]) / scaleFactor;
    const firstZ = coordinates[first + 2];
    const secondZ = coordinates[second + 2];
    const thirdZ = coordinates[third + 2];
    const normalE = secondN * (thirdZ - firstZ) - thirdN * (secondZ - firstZ);
    const normalN = thirdE * (secondZ - firstZ) - secondE * (thirdZ - firstZ);
    const normalZ = secondE * thirdN - thirdE * secondN;
    planArea += Math.abs(normalZ) / 2;
    slopeArea += Math.sqrt(normalE * normalE + normalN * normalN + normalZ * normalZ) / 2;
    const lowest = Math.min(firstZ, secondZ, thirdZ);
    const highest = Math.max(firstZ, secondZ, thirdZ);
    if (lowest < minLevel) minLevel = lowest;
    if (highest > maxLevel) maxLevel = highest;
    totalRise += highest - lowest;
  }
  return { planArea, slopeArea, minLevel, maxLevel, totalRise };
}
