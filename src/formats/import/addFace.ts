import type { Surface } from '@/model/datasets/surface';

/** Twice the plan area of a triangle; positive when it runs counter-clockwise. */
function computeDoubleArea({ coordinates }: Surface, a: number, b: number, c: number): number {
  const e = coordinates[3 * a];
  const n = coordinates[3 * a + 1];
  return (
    (coordinates[3 * b] - e) * (coordinates[3 * c + 1] - n) -
    (coordinates[3 * c] - e) * (coordinates[3 * b + 1] - n)
  );
}

/** Adds a triangle as it is, or a quadrilateral split on a diagonal that lies inside it. */
export function addFace(surface: Surface, corners: readonly number[]): void {
  const [a, b, c, d] = corners;
  if (corners.length === 3) surface.triangles.push(a, b, c);
  else if (computeDoubleArea(surface, a, b, c) * computeDoubleArea(surface, a, c, d) > 0) {
    surface.triangles.push(a, b, c, a, c, d);
  } else surface.triangles.push(a, b, d, b, c, d);
}
