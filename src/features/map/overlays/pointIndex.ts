import { type Bounds, computeBounds, computeExtent } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';

/** A node of a k-d tree. It is split when a query first needs its children. */
interface TreeNode {
  points: PlottedPoint[];
  bounds: Bounds;
  /** The longer side of `bounds`, in metres. */
  extent: number;
  children?: TreeNode[];
}

/** A tree of the points at one time, and the few changes since. */
interface PointIndex {
  points: readonly SurveyPoint[];
  roots: TreeNode[];
  /** Points outside the tree: those written since it was built, and those with no grid position. */
  unindexedPoints: SurveyPoint[];
  removedPoints: ReadonlySet<SurveyPoint>;
  changeCount: number;
}

interface PointSelection {
  points: SurveyPoint[];
  /** One point from each group that is too dense to draw whole. */
  samples: SurveyPoint[];
}

const MAX_CHANGE_COUNT = 200;
/** Points closer than this, in metres, are not separated. It is under a pixel at any zoom. */
const MIN_EXTENT = 0.001;

/** Returns no node for no points. */
function createNodes(points: PlottedPoint[]): TreeNode[] {
  const bounds = computeBounds(points);
  if (!bounds) return [];
  return [{ points, bounds, extent: computeExtent(bounds) }];
}

function splitNode({ points, bounds, extent }: TreeNode): TreeNode[] {
  const isWide = bounds.maxE - bounds.minE === extent;
  const middle = (isWide ? bounds.minE : bounds.minN) + extent / 2;
  const lower: PlottedPoint[] = [];
  const upper: PlottedPoint[] = [];
  for (const point of points) ((isWide ? point.e : point.n) < middle ? lower : upper).push(point);
  return [...createNodes(lower), ...createNodes(upper)];
}

export function buildPointIndex(points: readonly SurveyPoint[]): PointIndex {
  return {
    points,
    roots: createNodes(points.filter(isPlotted)),
    unindexedPoints: points.filter((point) => !isPlotted(point)),
    removedPoints: new Set(),
    changeCount: 0,
  };
}

/** Keeps the tree when `points` differs from the indexed list in one short run. */
export function updatePointIndex(index: PointIndex, points: readonly SurveyPoint[]): PointIndex {
  const previous = index.points;
  if (previous === points) return index;
  const sharedLength = Math.min(previous.length, points.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previous[prefixLength] === points[prefixLength]) {
    prefixLength++;
  }
  let previousEnd = previous.length;
  let end = points.length;
  while (
    Math.min(previousEnd, end) > prefixLength &&
    previous[previousEnd - 1] === points[end - 1]
  ) {
    previousEnd--;
    end--;
  }
  const changeCount = index.changeCount + previousEnd + end - 2 * prefixLength;
  if (changeCount > MAX_CHANGE_COUNT) return buildPointIndex(points);

  const removed = previous.slice(prefixLength, previousEnd);
  return {
    points,
    roots: index.roots,
    unindexedPoints: index.unindexedPoints
      .filter((point) => !removed.includes(point))
      .concat(points.slice(prefixLength, end)),
    removedPoints: new Set([...index.removedPoints, ...removed]),
    changeCount,
  };
}

function hasOverlap(a: Bounds, b: Bounds): boolean {
  return a.minE <= b.maxE && a.maxE >= b.minE && a.minN <= b.maxN && a.maxN >= b.minN;
}

function isWithin({ e, n }: PlanePoint, bounds: Bounds): boolean {
  return hasOverlap({ minE: e, minN: n, maxE: e, maxN: n }, bounds);
}

/**
 * The points within `bounds`, or an evenly spaced sample of at most `maxCount` of them, in a time
 * that depends on `maxCount` and not on the size of the project. Recently written points are added
 * to the sample, so a point that was just captured is always drawn.
 */
export function selectPoints(index: PointIndex, bounds: Bounds, maxCount: number): PointSelection {
  let nodes = index.roots.filter((node) => hasOverlap(node.bounds, bounds));
  let isSampled = false;
  for (let cellSize = nodes[0]?.extent ?? 0; cellSize > MIN_EXTENT; cellSize *= Math.SQRT1_2) {
    const refinedNodes: TreeNode[] = [];
    const refineNode = (node: TreeNode): void => {
      if (node.extent < cellSize) refinedNodes.push(node);
      else {
        node.children ??= splitNode(node);
        for (const child of node.children) if (hasOverlap(child.bounds, bounds)) refineNode(child);
      }
    };
    nodes.forEach(refineNode);
    isSampled = refinedNodes.length > maxCount;
    if (isSampled) break;
    nodes = refinedNodes;
    if (nodes.every((node) => node.extent === 0)) break;
  }

  const treePoints: SurveyPoint[] = [];
  const samples: SurveyPoint[] = [];
  for (const node of nodes) {
    const point = node.points.find((candidate) => !index.removedPoints.has(candidate));
    if (point) (isSampled && node.extent > MIN_EXTENT ? samples : treePoints).push(point);
  }
  const otherPoints = index.unindexedPoints
    .slice(-maxCount)
    .filter((point) => !isPlotted(point) || isWithin(point, bounds));
  // MapLibre gives earlier labels priority, so the newest point comes first.
  return { points: [...otherPoints.reverse(), ...treePoints], samples };
}
