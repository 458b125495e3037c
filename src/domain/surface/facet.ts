import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import type { SurfaceVertex } from './outline';

/** A convex, planar, counter-clockwise polygon. It is empty when it has fewer than three vertices. */
export type Facet = SurfaceVertex[];

/** Square metres. The plane of a smaller facet is rounding error. */
export const MIN_FACET_AREA = 1e-9;

/** Twice the plan area, positive when `point` is to the left of the line from `start` to `end`. */
function computeSide(start: PlanePoint, end: PlanePoint, point: PlanePoint): number {
  return (end.e - start.e) * (point.n - start.n) - (end.n - start.n) * (point.e - start.e);
}

/** A triangle relative to `origin`, so that clipping loses no precision at UTM magnitudes. */
export function readFacet(
  { coordinates, triangles }: Surface,
  triangleIndex: number,
  origin: PlanePoint,
): Facet {
  const facet: Facet = [];
  for (let corner = 0; corner < 3; corner++) {
    const offset = 3 * triangles[3 * triangleIndex + corner];
    facet[corner] = {
      e: coordinates[offset] - origin.e,
      n: coordinates[offset + 1] - origin.n,
      z: coordinates[offset + 2],
    };
  }
  return computeSide(facet[0], facet[1], facet[2]) < 0 ? facet.reverse() : facet;
}

/** Sutherland–Hodgman: the part of `facet` where perE·e + perN·n + perZ·z is at least `minimum`. */
function clipFacet(facet: Facet, perE: number, perN: number, perZ: number, minimum: number): Facet {
  if (facet.length < 3) return facet;
  const clippedPolygon: Facet = [];
  let start = facet[facet.length - 1];
  let startValue = perE * start.e + perN * start.n + perZ * start.z - minimum;
  for (let index = 0; index < facet.length; index++) {
    const end = facet[index];
    const endValue = perE * end.e + perN * end.n + perZ * end.z - minimum;
    if (startValue * endValue < 0) {
      const fraction = startValue / (startValue - endValue);
      clippedPolygon.push({
        e: start.e + (end.e - start.e) * fraction,
        n: start.n + (end.n - start.n) * fraction,
        z: start.z + (end.z - start.z) * fraction,
      });
    }
    if (endValue >= 0) clippedPolygon.push(end);
    start = end;
    startValue = endValue;
  }
  return clippedPolygon;
}

export function clipAboveLevel(facet: Facet, level: number): Facet {
  return clipFacet(facet, 0, 0, 1, level);
}

export function clipBelowLevel(facet: Facet, level: number): Facet {
  return clipFacet(facet, 0, 0, -1, -level);
}

export function clipToEastings(facet: Facet, minE: number, maxE: number): Facet {
  return clipFacet(clipFacet(facet, 1, 0, 0, minE), -1, 0, 0, -maxE);
}

/** The part of `facet` that lies within `triangle` in plan. */
export function clipToTriangle(facet: Facet, triangle: Facet): Facet {
  let clippedPolygon = facet;
  for (let corner = 0; corner < 3 && clippedPolygon.length > 2; corner++) {
    const start = triangle[corner];
    const end = triangle[(corner + 1) % 3];
    const perE = start.n - end.n;
    const perN = end.e - start.e;
    clippedPolygon = clipFacet(clippedPolygon, perE, perN, 0, perE * start.e + perN * start.n);
  }
  return clippedPolygon;
}

/** The plan area, and the volume between the facet and z = 0, which is negative below it. */
export function measureFacet(facet: Facet): { area: number; volume: number } {
  let area = 0;
  let volume = 0;
  for (let index = 2; index < facet.length; index++) {
    const triangleArea = computeSide(facet[0], facet[index - 1], facet[index]) / 2;
    area += triangleArea;
    volume += (triangleArea * (facet[0].z + facet[index - 1].z + facet[index].z)) / 3;
  }
  return { area, volume };
}

/** The height at `point` of the plane through three vertices that are not collinear in plan. */
export function interpolateHeight(
  first: SurfaceVertex,
  second: SurfaceVertex,
  third: SurfaceVertex,
  point: PlanePoint,
): number {
  const weightedRise =
    computeSide(third, first, point) * (second.z - first.z) +
    computeSide(first, second, point) * (third.z - first.z);
  return first.z + weightedRise / computeSide(first, second, third);
}
