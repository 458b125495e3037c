import type { PlanePoint } from './plane';

/** E = translationE + a·e − b·n; N = translationN + b·e + a·n. */
export interface Similarity {
  a: number;
  b: number;
  translationE: number;
  translationN: number;
}

export interface PointPair {
  source: PlanePoint;
  target: PlanePoint;
}

export function applySimilarity(similarity: Similarity, { e, n }: PlanePoint): PlanePoint {
  const { a, b, translationE, translationN } = similarity;
  return { e: translationE + a * e - b * n, n: translationN + b * e + a * n };
}

/** Mean position of `points`, which must not be empty. */
export function computeCentroid(points: readonly PlanePoint[]): PlanePoint {
  let e = 0;
  let n = 0;
  for (const point of points) {
    e += point.e;
    n += point.n;
  }
  return { e: e / points.length, n: n / points.length };
}

/**
 * Least-squares Helmert fit, solved about the centroids. With `fixedScale` only the rotation and
 * translation are fitted. Returns null when the pairs define no rotation: fewer than two pairs, or
 * coincident source or target points.
 */
export function fitSimilarity(
  pairs: readonly PointPair[],
  fixedScale: number | null = null,
): Similarity | null {
  const sourceCentroid = computeCentroid(pairs.map((pair) => pair.source));
  const targetCentroid = computeCentroid(pairs.map((pair) => pair.target));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const { source, target } of pairs) {
    const sourceE = source.e - sourceCentroid.e;
    const sourceN = source.n - sourceCentroid.n;
    const targetE = target.e - targetCentroid.e;
    const targetN = target.n - targetCentroid.n;
    dotSum += sourceE * targetE + sourceN * targetN;
    crossSum += sourceE * targetN - sourceN * targetE;
    squareSum += sourceE * sourceE + sourceN * sourceN;
  }
  const magnitude = Math.hypot(dotSum, crossSum);
  if (magnitude < 1e-8 || squareSum < 1e-8) return null;
  const factor = fixedScale === null ? 1 / squareSum : fixedScale / magnitude;
  const a = dotSum * factor;
  const b = crossSum * factor;
  return {
    a,
    b,
    translationE: targetCentroid.e - a * sourceCentroid.e + b * sourceCentroid.n,
    translationN: targetCentroid.n - b * sourceCentroid.e - a * sourceCentroid.n,
  };
}
