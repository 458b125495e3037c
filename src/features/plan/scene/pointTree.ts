import { type Bounds, computeBounds } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

/** A square cell of a quadtree. It is divided when a query first needs its parts. */
export interface PointTree<Item extends PlanePoint> {
  minE: number;
  minN: number;
  size: number;
  points: readonly Item[];
  children?: PointTree<Item>[];
}

export interface PointSample<Item> {
  /** Points that stand for themselves alone. */
  singles: Item[];
  /** One point for each cell whose other points are omitted. */
  representatives: Item[];
}

/** In metres. It ends the division of coincident points. */
const MIN_CELL_SIZE = 1e-4;

export function createPointTree<Item extends PlanePoint>(points: readonly Item[]): PointTree<Item> {
  const { minE = 0, minN = 0, maxE = 0, maxN = 0 } = computeBounds(points) ?? {};
  return { minE, minN, size: Math.max(maxE - minE, maxN - minN) + MIN_CELL_SIZE, points };
}

function divideCell<Item extends PlanePoint>(cell: PointTree<Item>): PointTree<Item>[] {
  const { minE, minN } = cell;
  const size = cell.size / 2;
  const quadrants: Item[][] = [[], [], [], []];
  for (const point of cell.points) {
    quadrants[(point.e < minE + size ? 0 : 1) + (point.n < minN + size ? 0 : 2)].push(point);
  }
  return quadrants
    .map((points, index) => ({
      minE: minE + (index & 1) * size,
      minN: minN + (index >> 1) * size,
      size,
      points,
    }))
    .filter(({ points }) => points.length > 0);
}

/**
 * The points inside `bounds`, thinned evenly to at most `maxCount`. The cost depends on `maxCount`
 * and not on the number of points, once the cells have been divided.
 */
export function samplePoints<Item extends PlanePoint>(
  tree: PointTree<Item>,
  { minE, minN, maxE, maxN }: Bounds,
  maxCount: number,
): PointSample<Item> {
  const isInside = ({ e, n }: Item): boolean => e >= minE && e <= maxE && n >= minN && n <= maxN;
  let singles: Item[] = [];
  let cells = [tree];
  while (singles.length + cells.reduce((sum, cell) => sum + cell.points.length, 0) > maxCount) {
    const nextSingles: Item[] = [];
    const nextCells: PointTree<Item>[] = [];
    for (const cell of cells) {
      for (const child of (cell.children ??= divideCell(cell))) {
        if (child.minE > maxE || child.minE + child.size < minE) continue;
        if (child.minN > maxN || child.minN + child.size < minN) continue;
        if (child.points.length > 1) nextCells.push(child);
        else if (isInside(child.points[0])) nextSingles.push(child.points[0]);
      }
    }
    const nextCount = singles.length + nextSingles.length + nextCells.length;
    if (nextCount > maxCount || cells[0].size < MIN_CELL_SIZE) {
      return { singles, representatives: cells.map(({ points }) => points[0]).filter(isInside) };
    }
    singles = singles.concat(nextSingles);
    cells = nextCells;
  }
  return {
    singles: singles.concat(cells.flatMap(({ points }) => points.filter(isInside))),
    representatives: [],
  };
}
