import { type Job, scaleProgress } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { type PlanePoint, type Polyline } from '@/model/geometry';

import { computeTextRotation } from './labelPositions';
import type { ScreenPoint } from './screenPlane';

/** Gives a function that finds the rotation of text along the line that has a vertex at a position. */
export function* indexLineRotations(
  lines: readonly Polyline[],
  projectPosition: (position: PlanePoint) => ScreenPoint,
): Job<(position: PlanePoint) => number | undefined> {
  const neighbours = new Map<string, [PlanePoint, PlanePoint]>();
  for (const { vertices } of lines) {
    const job = repeatInSlices(vertices.length, (index) => {
      const vertex = vertices[index];
      neighbours.set(`${vertex.e} ${vertex.n}`, [
        vertices[index - 1] ?? vertex,
        vertices[index + 1] ?? vertex,
      ]);
    });
    yield* scaleProgress(job, 0, 0);
  }
  return ({ e, n }) => {
    const ends = neighbours.get(`${e} ${n}`);
    return ends && computeTextRotation(projectPosition(ends[0]), projectPosition(ends[1]));
  };
}
