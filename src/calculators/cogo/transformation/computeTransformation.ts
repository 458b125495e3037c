import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { fitHelmert, type HelmertFit } from '@/domain/cogo/transformation';
import { ORIGIN } from '@/domain/geometry/plane';
import { createSimilarity, type Similarity } from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';

import { listSourceRows, type TransformationInput } from './transformationFields';

export interface Transformation {
  similarity: Similarity;
  /** The old position at which the shift is stated; null for a shift alone. */
  pivot: PlanePoint | null;
  fit: HelmertFit | null;
}

/** Null is a free scale. */
function resolveScale(
  input: TransformationInput,
  combinedFactor: number | null,
): Outcome<number | null> {
  const key = input.method === 'helmert' ? 'fitScale' : 'manualScale';
  if (input[key] === 'free') return createSuccess(null);
  if (input[key] === 'typed') return createSuccess(input.fitFactor ?? input.manualFactor ?? 1);
  if (combinedFactor === null) {
    return createFailure(
      'noCombinedFactor',
      [key],
      msg(
        "These coordinates are not on the project's grid, so there is no combined factor. Type the factor instead.",
      ),
    );
  }
  return createSuccess(input[key] === 'toGrid' ? combinedFactor : 1 / combinedFactor);
}

function computeManual(input: TransformationInput, scale: number): Outcome<Transformation> {
  if (input.points.length + input.projectPoints.length === 0)
    return createFailure('tooFewRows', ['points'], msg('Enter at least 1 point'));
  const rotation = input.rotation ?? 0;
  if (Math.abs(rotation) > 360)
    return createFailure('range', ['rotation'], msg('This is more than a full circle'));
  const pivot = input.base ?? input.pivot;
  if (!pivot && (rotation !== 0 || scale !== 1)) {
    return createFailure('blank', ['pivot'], msg('Enter the point to rotate and scale about'));
  }
  const source = pivot ?? ORIGIN;
  const target = input.destination ?? {
    e: source.e + (input.shiftE ?? 0),
    n: source.n + (input.shiftN ?? 0),
  };
  return createSuccess({
    similarity: createSimilarity({ source, target }, rotation, scale),
    pivot: pivot && { e: pivot.e, n: pivot.n },
    fit: null,
  });
}

export function computeTransformation(
  input: TransformationInput,
  combinedFactor: number | null,
): Outcome<Transformation> {
  const scale = resolveScale(input, combinedFactor);
  if (!scale.ok) return scale;
  if (!input.pairs) return computeManual(input, scale.value ?? 1);
  const fit = fitHelmert(
    input.pairs,
    scale.value,
    listSourceRows(input).map(({ point }) => point),
  );
  if (!fit.ok) return fit;
  const { similarity, sourceCentroid } = fit.value;
  return createSuccess({ similarity, pivot: sourceCentroid, fit: fit.value }, fit.warnings);
}
