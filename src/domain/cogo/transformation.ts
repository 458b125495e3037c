import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import { computeMaximum, computeMean, computeSum } from '@/core/statistics';
import { findRepeatedIndex, LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeDistance } from '@/domain/geometry/plane';
import {
  applySimilarity,
  computeCentroid,
  fitSimilarity,
  getScale,
  type PointPair,
  type Similarity,
} from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';

import { checkMagnification } from './strength';

/** UTM departs from true scale by up to 1000 ppm, and 5 km of height adds 800 ppm. */
const MAX_SCALE_DIFFERENCE_PPM = 2000;
/** A mirror image is reported when its RMS residual is this many times smaller. */
const MIRROR_RESIDUAL_RATIO = 10;

export interface ControlPair extends PointPair {
  /** Takes part in the fit; otherwise it is only compared. */
  isUsed: boolean;
}

export interface HelmertFit {
  similarity: Similarity;
  /** Transformed minus target, for every pair. */
  residuals: (PlanePoint & { length: number })[];
  /** Of the used pairs, as are the other values. */
  rmsResidual: number;
  redundancy: number;
  sourceCentroid: PlanePoint;
  /** The longest distance between two targets. */
  span: number;
}

function computeRmsResidual(similarity: Similarity, pairs: readonly PointPair[]): number {
  return Math.sqrt(
    computeMean(
      pairs,
      ({ source, target }) => computeDistance(applySimilarity(similarity, source), target) ** 2,
    ),
  );
}

/** Finds swapped axes and mixed units from the free fit, whatever scale the user holds. */
function diagnosePairs(pairs: readonly PointPair[], freeFit: Similarity): Warning[] {
  const mirroredPairs = pairs.map(({ source, target }) => ({
    source: { e: source.n, n: source.e },
    target,
  }));
  const mirroredFit = fitSimilarity(mirroredPairs);
  const mirroredResidual = mirroredFit ? computeRmsResidual(mirroredFit, mirroredPairs) : Infinity;
  if (
    computeRmsResidual(freeFit, pairs) >
    MIRROR_RESIDUAL_RATIO * (mirroredResidual + LENGTH_TOLERANCE)
  ) {
    return [
      {
        code: 'mirroredControl',
        message: msg(
          'A mirror image fits far better. Check whether E and N are swapped in one set of coordinates.',
        ),
      },
    ];
  }
  const scale = getScale(freeFit);
  if (Math.abs(scale - 1) * 1e6 <= MAX_SCALE_DIFFERENCE_PPM) return [];
  return [
    {
      code: 'unusualScale',
      message: msg(
        'The control gives a scale of {scale}, over {limit} ppm from 1. Check the units, and that the pairs match.',
        { scale: { kind: 'factor', value: scale }, limit: MAX_SCALE_DIFFERENCE_PPM },
      ),
    },
  ];
}

/** `points` are the sources that will be transformed; they only affect the warnings. */
export function fitHelmert(
  pairs: readonly ControlPair[],
  fixedScale: number | null,
  points: readonly PlanePoint[],
): Outcome<HelmertFit> {
  const usedPairs = pairs.filter((pair) => pair.isUsed);
  if (usedPairs.length < 2)
    return createFailure('tooFewPairs', ['pairs'], msg('Use at least 2 pairs in the fit'));
  for (const side of ['source', 'target'] as const) {
    const repeatedIndex = findRepeatedIndex(usedPairs.map((pair) => pair[side]));
    if (repeatedIndex < 0) continue;
    return createFailure(
      'coincidentPoints',
      ['pairs', pairs.indexOf(usedPairs[repeatedIndex]), side],
      msg('This point is at the same position as that of an earlier pair'),
    );
  }
  const freeFit = fitSimilarity(usedPairs);
  const similarity = fitSimilarity(usedPairs, fixedScale);
  if (!freeFit || !similarity) {
    return createFailure(
      'noRotation',
      ['pairs'],
      msg('No rotation fits these pairs. Check that they match, and whether E and N are swapped.'),
    );
  }

  const sourceCentroid = computeCentroid(usedPairs.map((pair) => pair.source));
  const getSquaredRadius = (point: PlanePoint): number =>
    computeDistance(sourceCentroid, point) ** 2;
  const polarMoment = computeSum(usedPairs, ({ source }) => getSquaredRadius(source));
  const squaredReach = Math.max(0, computeMaximum(points, getSquaredRadius));
  const redundancy = 2 * usedPairs.length - (fixedScale === null ? 4 : 3);
  const warnings = [
    ...diagnosePairs(usedPairs, freeFit),
    ...checkMagnification(
      Math.sqrt(1 / usedPairs.length + squaredReach / polarMoment),
      msg('Some points lie far outside the control.'),
      msg('the farthest point'),
    ),
  ];
  if (redundancy === 0) {
    warnings.push({
      code: 'noRedundancy',
      message: msg(
        'Two pairs with a free scale always fit exactly. Add a pair or fix the scale to get a check.',
      ),
    });
  }
  const residuals = pairs.map(({ source, target }) => {
    const transformedPoint = applySimilarity(similarity, source);
    return {
      e: transformedPoint.e - target.e,
      n: transformedPoint.n - target.n,
      length: computeDistance(target, transformedPoint),
    };
  });
  const span = computeMaximum(usedPairs, (first) =>
    computeMaximum(usedPairs, (second) => computeDistance(first.target, second.target)),
  );
  const rmsResidual = computeRmsResidual(similarity, usedPairs);
  return createSuccess(
    { similarity, residuals, rmsResidual, redundancy, sourceCentroid, span },
    warnings,
  );
}
