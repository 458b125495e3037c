import { createSquareBounds, intersectsBounds, mergeBounds } from '@/domain/geometry/bounds';
import { type Bounds, computeBounds, computeExtent } from '@/domain/geometry/plane';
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
export interface PointIndex {
  points: readonly SurveyPoint[];
  roots: TreeNode[];
  /** The points written since the tree was built. */
  unindexedPoints: PlottedPoint[];
  removedPoints: ReadonlySet<SurveyPoint>;
  changeCount: number;
}

export interface PointSelection {
  points: PlottedPoint[];
  /** One point from each group that is too dense to draw whole. */
  samples: PlottedPoint[];
}

const MAX_CHANGE_COUNT = 200;
/** Points closer than this, in metres, are not separated. */
const MIN_EXTENT = 0.001;
const MAX_COINCIDENT_COUNT = 12;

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
    unindexedPoints: [],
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

  const removedPoints = previous.slice(prefixLength, previousEnd);
  return {
    points,
    roots: index.roots,
    unindexedPoints: index.unindexedPoints
      .filter((point) => !removedPoints.includes(point))
      .concat(points.slice(prefixLength, end).filter(isPlotted)),
    removedPoints: new Set([...index.removedPoints, ...removedPoints]),
    changeCount,
  };
}

/**
 * The points within `bounds`, or an evenly spaced sample of at most `maxCount` of them, in a time
 * that depends on `maxCount` and not on the size of the project. Recently written points are added
 * to the sample, so a point that was just captured is always drawn.
 */
export function selectPoints(index: PointIndex, bounds: Bounds, maxCount: number): PointSelection {
  let nodes = index.roots.filter((node) => intersectsBounds(node.bounds, bounds));
  let isSampled = false;
  for (let cellSize = nodes[0]?.extent ?? 0; cellSize > MIN_EXTENT; cellSize *= Math.SQRT1_2) {
    const refinedNodes: TreeNode[] = [];
    const refineNode = (node: TreeNode): void => {
      if (node.extent < cellSize) refinedNodes.push(node);
      else {
        node.children ??= splitNode(node);
        for (const child of node.children)
          if (intersectsBounds(child.bounds, bounds)) refineNode(child);
      }
    };
    nodes.forEach(refineNode);
    isSampled = refinedNodes.length > maxCount;
    if (isSampled) break;
    nodes = refinedNodes;
    if (nodes.every((node) => node.extent === 0)) break;
  }

  const isPresent = (point: PlottedPoint): boolean => !index.removedPoints.has(point);
  // Earlier labels have priority, so the newest point comes first.
  const points = index.unindexedPoints
    .filter((point) => intersectsBounds(createSquareBounds(point, 0), bounds))
    .reverse();
  const samples: PlottedPoint[] = [];
  for (const node of nodes) {
    const sample = isSampled && node.extent > MIN_EXTENT ? node.points.find(isPresent) : null;
    if (sample) samples.push(sample);
    else points.push(...node.points.slice(-MAX_COINCIDENT_COUNT).filter(isPresent));
  }
  return { points, samples };
}

/** Null without a point on the grid. */
export function computePointBounds({
  points,
  roots,
  unindexedPoints,
  removedPoints,
}: PointIndex): Bounds | null {
  if (removedPoints.size > 0) return computeBounds(points.filter(isPlotted));
  return mergeBounds(roots[0]?.bounds ?? null, computeBounds(unindexedPoints));
}
