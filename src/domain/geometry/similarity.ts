import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import type { PlanePoint } from '@/model/geometry';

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

/** The point that `similarity` maps to `point`. */
export function applyInverseSimilarity(similarity: Similarity, point: PlanePoint): PlanePoint {
  const { a, b, translationE, translationN } = similarity;
  const e = (point.e - translationE) / (a * a + b * b);
  const n = (point.n - translationN) / (a * a + b * b);
  return { e: a * e + b * n, n: a * n - b * e };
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

/** Scales and turns clockwise by `rotation` degrees about `source`, which moves to `target`. */
export function createSimilarity(
  { source, target }: PointPair,
  rotation: number,
  scale: number,
): Similarity {
  const { sin, cos } = computeSinCos(rotation);
  const linear = { a: scale * cos, b: 0 - scale * sin, translationE: 0, translationN: 0 };
  const transformedPoint = applySimilarity(linear, source);
  return {
    ...linear,
    translationE: target.e - transformedPoint.e,
    translationN: target.n - transformedPoint.n,
  };
}

/** Degrees that `similarity` adds to every bearing, from −180 to 180. */
export function getRotation({ a, b }: Similarity): number {
  return 0 - Math.atan2(b, a) / RADIANS_PER_DEGREE;
}

export function getScale({ a, b }: Similarity): number {
  return Math.hypot(a, b);
}
