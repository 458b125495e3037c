import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import type { Warning } from '@/core/outcome';

import type { CalculationContext } from '../core/definition';
import type { InputPoint } from '../core/fields';

export interface TransformationError {
  /** Metres to add in quadrature to the standard deviation of each observed point. */
  pointSigma: number;
  /** Metres to add in quadrature to the standard deviation of a computed position. */
  positionSigma: number;
  warnings: Warning[];
}

/**
 * Observed points share the error of the datum shift or calibration. Among themselves it cancels,
 * and moves only a position that is computed from them. Against any other point it counts in full.
 */
export function findTransformationError(
  points: readonly Pick<InputPoint, 'sigma'>[],
  context: CalculationContext,
): TransformationError {
  const observedCount = points.filter(({ sigma }) => sigma !== null).length;
  const accuracy = observedCount > 0 ? context.readTransformationAccuracy() : 0;
  const isShared = observedCount === points.length;
  return {
    pointSigma: isShared ? 0 : (accuracy ?? 0),
    positionSigma: isShared ? (accuracy ?? 0) : 0,
    warnings: includeIf(accuracy === null, {
      code: 'unknownTransformationAccuracy',
      message: msg(
        'The ± values leave out the datum shift, which has no stated accuracy. Observed coordinates can be metres out.',
      ),
    }),
  };
}
