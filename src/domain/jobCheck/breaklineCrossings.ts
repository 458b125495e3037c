import type { Job } from '@/core/job';
import { findMaximum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';

import type { CodedLine } from '../fieldCodes/codedDrawing';
import { computeDistance } from '../geometry/plane';
import type { HeightConflict } from '../surface/buildSurface';

export interface BreaklineCrossing extends PlanePoint {
  lineNames: [string, string];
  /** Metres between the two lines. */
  levelDifference: number;
  /** The measured points at the ends of the two sides. */
  ends: PlottedPoint[];
}

/** Metres. A line that overshoots another by less, in plan and in level, only meets it. */
const JUNCTION_TOLERANCES = { plan: 0.3, level: 0.05 };
const MAX_CROSSING_COUNT = 500;

function listSides({ path }: CodedLine): PlottedPoint[][] {
  const points = path?.vertices.map(({ node }) => node.point) ?? [];
  if (path?.isClosed) points.push(points[0]);
  return points.slice(1).map((point, index) => [points[index], point]);
}

/** The crossings among `conflicts` that are not junctions, each with the points of `lines` that form it. */
export function* listBreaklineCrossings(
  conflicts: readonly HeightConflict[],
  lines: readonly CodedLine[],
): Job<BreaklineCrossing[]> {
  const crossings: BreaklineCrossing[] = [];
  const sidesByName = new Map<string, PlottedPoint[][]>();
  for (const [index, conflict] of conflicts.entries()) {
    const { type, e, n, usedName, otherName, usedLevel, otherLevel } = conflict;
    if (type !== 'crossing' || crossings.length === MAX_CROSSING_COUNT) continue;
    yield index / conflicts.length;
    const crossingSides: PlottedPoint[][] = [];
    for (const lineName of [usedName, otherName]) {
      const sides =
        sidesByName.get(lineName) ??
        lines.filter(({ name }) => name === lineName).flatMap(listSides);
      sidesByName.set(lineName, sides);
      const computeDetour = (side: PlottedPoint[]): number =>
        side === crossingSides[0]
          ? Infinity
          : computeDistance(side[0], conflict) +
            computeDistance(conflict, side[1]) -
            computeDistance(side[0], side[1]);
      if (sides.length > 0) crossingSides.push(findMaximum(sides, (side) => -computeDetour(side)));
    }
    const [ends, levelDifference] = [crossingSides.flat(), Math.abs(usedLevel - otherLevel)];
    const isJunction =
      levelDifference < JUNCTION_TOLERANCES.level &&
      ends.some((end) => computeDistance(end, conflict) < JUNCTION_TOLERANCES.plan);
    if (!isJunction)
      crossings.push({ e, n, lineNames: [usedName, otherName], levelDifference, ends });
  }
  return crossings;
}
