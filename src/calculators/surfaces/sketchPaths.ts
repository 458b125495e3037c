import type { Job } from '@/core/job';
import { computeMaximum, computeSum } from '@/core/statistics';
import { computeBounds, computeExtent } from '@/domain/geometry/plane';
import { simplifyLine } from '@/domain/surface/simplifyLine';
import { type PlanePoint, type Polyline } from '@/model/geometry';

/** The first tolerance, as a fraction of the figure's size: under a pixel at 2× zoom on a desktop. */
const INITIAL_TOLERANCE_RATIO = 1 / 4000;
/** A path costs about as much to store and label as this many vertices. */
const PATH_COST = 4;

/** Rounds to 0.1 mm, which halves the stored text of a coordinate. */
export function roundVertex({ e, n }: PlanePoint): PlanePoint {
  return { e: Math.round(e * 1e4) / 1e4, n: Math.round(n * 1e4) / 1e4 };
}

function measureSize(points: PlanePoint[]): number {
  const bounds = computeBounds(points);
  return bounds ? computeExtent(bounds) : 0;
}

/** Null when the path is too small to show at this tolerance. */
function simplifyPath<Path extends Polyline>(path: Path, tolerance: number): Path | null {
  const vertices = simplifyLine(path.vertices, tolerance);
  return measureSize(vertices) > 2 * tolerance ? { ...path, vertices } : null;
}

/** Rounds the paths, after simplifying them with a growing tolerance until they fit `maxVertexCount`. */
export function* reducePaths<Path extends Polyline>(
  paths: Path[],
  maxVertexCount: number,
): Job<{ paths: Path[]; isSimplified: boolean }> {
  let reducedPaths = paths;
  let tolerance = 0;
  while (computeSum(reducedPaths, ({ vertices }) => vertices.length + PATH_COST) > maxVertexCount) {
    tolerance =
      2 * tolerance ||
      INITIAL_TOLERANCE_RATIO * computeMaximum(paths, ({ vertices }) => measureSize(vertices));
    const simplifiedPaths: Path[] = [];
    for (const path of reducedPaths) {
      yield 0;
      const simplePath = simplifyPath(path, tolerance);
      if (simplePath) simplifiedPaths.push(simplePath);
    }
    reducedPaths = simplifiedPaths;
  }
  return {
    paths: reducedPaths.map((path) => ({ ...path, vertices: path.vertices.map(roundVertex) })),
    isSimplified: reducedPaths !== paths,
  };
}
