import { computeCalculation } from '@/calculators/core/computeCalculation';
import { createDraft } from '@/calculators/core/draft';
import { completeJob } from '@/domain/job';
import { DEFAULT_TOLERANCES } from '@/model/project';

export const METRIC_ENTRY_FORMAT = { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' };

/**
 * Takes typed text through the same pipeline as the calculator screen. `options.values` overrides
 * whole draft values, such as a point set or a dataset link.
 */
export function runCalculator(definition, texts, options = {}) {
  const draft = createDraft(
    definition.fields,
    { ...METRIC_ENTRY_FORMAT, ...options.format },
    texts,
  );
  Object.assign(draft.values, options.values);
  draft.distanceBasis = options.distanceBasis ?? null;
  const project = {
    tolerances: { ...DEFAULT_TOLERANCES, ...options.tolerances },
    getCombinedFactor: () => options.combinedFactor ?? null,
  };
  return completeJob(computeCalculation(definition, draft, project, options.datasets));
}
