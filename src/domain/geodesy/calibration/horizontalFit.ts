import { RADIANS_PER_DEGREE } from '@/core/angles';
import { computeSum } from '@/core/statistics';
import { computeDistance } from '@/domain/geometry/plane';
import {
  applySimilarity,
  computeCentroid,
  fitSimilarity,
  getRotation,
  getScale,
  type PointPair,
  type Similarity,
} from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';
import type { Calibration } from '@/model/georeference';

export interface HorizontalPair extends PointPair {
  /** Standard deviation of each axis of `source`, in metres. */
  sigma: number;
}

export interface HorizontalFit {
  model: Exclude<Calibration['horizontalModel'], 'automatic'>;
  similarity: Similarity;
  /** The movement of the centroid of the sources, in metres. */
  shift: PlanePoint;
  /** Added to every bearing, in degrees. */
  rotation: number;
  /** Standard deviation of `rotation`, in degrees; 0 when no rotation is fitted. */
  rotationSigma: number;
  scale: number;
  /** The sum of the squared residual distances ÷ the count of redundant pairs, in m². */
  residualVariance: number;
}

const PARAMETER_COUNTS = { shift: 2, rigid: 3, similarity: 4 };

/** A rotation or scale is fitted automatically when it exceeds this many standard deviations. */
const SIGNIFICANCE_RATIO = 3;

/** Standard deviation of a fitted rotation in radians, which equals that of a fitted scale. */
function computeParameterSigma(pairs: readonly HorizontalPair[]): number {
  const centroid = computeCentroid(pairs.map((pair) => pair.source));
  let squareSum = 0;
  let varianceSum = 0;
  for (const { source, sigma } of pairs) {
    const radiusSquared = computeDistance(centroid, source) ** 2;
    squareSum += radiusSquared;
    varianceSum += radiusSquared * sigma ** 2;
  }
  return Math.sqrt(varianceSum) / squareSum;
}

/**
 * Two phone fixes 30 m apart suggest a rotation of several degrees that is only noise, and would
 * turn a grid that was already oriented. A scale needs a third pair, or nothing would check it.
 */
function selectModel(
  pairs: readonly HorizontalPair[],
  isOriented: boolean,
): HorizontalFit['model'] {
  const freeFit = fitSimilarity(pairs);
  if (!freeFit) return 'shift';
  const threshold = SIGNIFICANCE_RATIO * computeParameterSigma(pairs);
  const hasScale = Math.abs(getScale(freeFit) - 1) > threshold;
  if (hasScale && pairs.length >= 3) return 'similarity';
  return !isOriented || Math.abs(Math.atan2(freeFit.b, freeFit.a)) > threshold ? 'rigid' : 'shift';
}

function computeResidualVariance(
  pairs: readonly HorizontalPair[],
  similarity: Similarity,
  model: HorizontalFit['model'],
): number {
  const redundancy = pairs.length - PARAMETER_COUNTS[model] / 2;
  const squareSum = computeSum(
    pairs,
    ({ source, target }) => computeDistance(applySimilarity(similarity, source), target) ** 2,
  );
  return redundancy > 0 ? squareSum / redundancy : 0;
}

/**
 * Least-squares fit of the sources onto the targets; `pairs` must not be empty. It falls back to a
 * shift when the pairs define no rotation. `isOriented` is false when the north of the targets is
 * arbitrary.
 */
export function fitHorizontal(
  pairs: readonly HorizontalPair[],
  requestedModel: Calibration['horizontalModel'],
  isOriented: boolean,
): HorizontalFit {
  const model = requestedModel === 'automatic' ? selectModel(pairs, isOriented) : requestedModel;
  const similarity = model === 'shift' ? null : fitSimilarity(pairs, model === 'rigid' ? 1 : null);
  const source = computeCentroid(pairs.map((pair) => pair.source));
  const target = computeCentroid(pairs.map((pair) => pair.target));
  const shift = { e: target.e - source.e, n: target.n - source.n };
  if (!similarity) {
    const translation = { a: 1, b: 0, translationE: shift.e, translationN: shift.n };
    return {
      model: 'shift',
      similarity: translation,
      shift,
      rotation: 0,
      rotationSigma: 0,
      scale: 1,
      residualVariance: computeResidualVariance(pairs, translation, 'shift'),
    };
  }
  return {
    model,
    similarity,
    shift,
    rotation: getRotation(similarity),
    rotationSigma: computeParameterSigma(pairs) / RADIANS_PER_DEGREE,
    scale: getScale(similarity),
    residualVariance: computeResidualVariance(pairs, similarity, model),
  };
}
