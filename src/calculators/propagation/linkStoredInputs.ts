import { createLinkedPoint } from '@/calculators/core/draft';
import { setValue } from '@/calculators/core/editDraft';
import type { Draft } from '@/model/draft';
import { createSnapshot, isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { parseEntry } from '@/quantities/parseEntry';

/** In metres. An adjusted closing station reproduces its input to rounding error. */
const MAX_DIFFERENCE = 1e-6;

function isTypedInput(draft: Draft, key: string, point: PlottedPoint): boolean {
  const value = draft.values[key];
  if (typeof value !== 'object' || value.type !== 'point' || value.link) return false;
  return (['e', 'n'] as const).every((axis) => {
    const parseResult = parseEntry(value[axis], 'length', draft.format);
    return parseResult.ok && Math.abs(parseResult.value - point[axis]) < MAX_DIFFERENCE;
  });
}

/**
 * An output with the key and position of a typed point field, such as a traverse's start, is that
 * input. The draft reads it from the stored point, so that a correction to the point propagates.
 */
export function linkStoredInputs(
  draft: Draft,
  points: readonly SurveyPoint[],
): { draft: Draft; points: SurveyPoint[] } {
  let linkedDraft = draft;
  const linkedPoints = points.map((point): SurveyPoint => {
    const key = point.positionOrigin?.key;
    if (!key || !isPlotted(point) || !isTypedInput(draft, key, point)) return point;
    linkedDraft = setValue(
      linkedDraft,
      [key],
      createLinkedPoint(createSnapshot(point), draft.format),
    );
    return { ...point, source: 'typed', positionOrigin: null };
  });
  return { draft: linkedDraft, points: linkedPoints };
}
