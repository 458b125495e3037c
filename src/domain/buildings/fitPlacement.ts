import { msg } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import {
  createFailure,
  createSuccess,
  type Failure,
  type InputError,
  type Outcome,
} from '@/core/outcome';
import type { Quantity } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { fitHelmert, type HelmertFit } from '../cogo/transformation';
import { computeDistance } from '../geometry/plane';
import { applySimilarity, fitSimilarity, type PointPair } from '../geometry/similarity';

/** The largest residual of the best fit at `scale`. */
function computeMisfit(pairs: readonly PointPair[], scale: number): number {
  const similarity = fitSimilarity(pairs, scale);
  if (!similarity) return Infinity;
  return computeMaximum(pairs, ({ source, target }) =>
    computeDistance(applySimilarity(similarity, source), target),
  );
}

function explainMisfit(pairs: readonly PointPair[], scale: number, tolerance: number): Failure {
  const createLength = (value: number): Quantity => ({ kind: 'length', value });
  if (pairs.length === 2) {
    const [first, second] = pairs;
    const message = msg(
      'The building does not fit: these two points are {siteDistance} apart on the site, and {planDistance} on the building',
      {
        siteDistance: createLength(computeDistance(first.target, second.target) / scale),
        planDistance: createLength(computeDistance(first.source, second.source)),
      },
    );
    return createFailure('placementMisfit', ['pairs', 1, 'target'], message);
  }
  const errors = pairs.flatMap((pair, index): InputError | InputError[] => {
    const otherPairs = pairs.filter((other) => other !== pair);
    const similarity = fitSimilarity(otherPairs, scale);
    if (!similarity || !isWithinLimit(computeMisfit(otherPairs, scale), tolerance)) return [];
    const distance = computeDistance(applySimilarity(similarity, pair.source), pair.target);
    const message = msg(
      'The building does not fit: this point is {distance} from where the others put it',
      { distance: createLength(distance) },
    );
    return { code: 'placementMisfit', path: ['pairs', index, 'target'], message };
  });
  const mirroredPairs = pairs.map(({ source: { e, n }, target }) => ({
    source: { e: -e, n },
    target,
  }));
  if (isWithinLimit(computeMisfit(mirroredPairs, scale), tolerance)) {
    const message = msg(
      'Only a mirror image of the building fits these points. Check left and right, and the order of E and N.',
    );
    return createFailure('mirroredPlacement', ['pairs'], message);
  }
  if (errors.length > 0) return { ok: false, errors };
  const message = msg(
    'The building does not fit: the largest residual is {residual}, over {tolerance}, and no single point explains it. Check the names and the units.',
    { residual: createLength(computeMisfit(pairs, scale)), tolerance: createLength(tolerance) },
  );
  return createFailure('placementMisfit', ['pairs'], message);
}

/** Shifts and rotates a building onto `pairs`. Fails when a residual exceeds `tolerance`. */
export function fitPlacement(
  pairs: readonly PointPair[],
  marks: readonly PlanePoint[],
  scale: number,
  tolerance: number,
): Outcome<HelmertFit> {
  const fit = fitHelmert(
    pairs.map((pair) => ({ ...pair, isUsed: true })),
    scale,
    marks,
  );
  if (!fit.ok) return fit;
  if (fit.value.residuals.some(({ length }) => !isWithinLimit(length, tolerance)))
    return explainMisfit(pairs, scale, tolerance);
  // Over a short wall, a misfit within `tolerance` is thousands of ppm.
  return createSuccess(
    fit.value,
    fit.warnings.filter(({ code }) => code !== 'unusualScale'),
  );
}
