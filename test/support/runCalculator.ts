import { computeCalculation } from '@/calculators/core/computeCalculation';
import { createDraft } from '@/calculators/core/draft';
import { completeJob } from '@/core/job';
import { formatLabel } from '@/core/message';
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
    transformationAccuracy: options.transformationAccuracy,
  };
  return completeJob(computeCalculation(definition, draft, project, options.datasets));
}

/** Like `runCalculator`, but throws if the calculator reports input errors. */
export function runValidCalculator(definition, texts, options = {}) {
  const outcome = runCalculator(definition, texts, options);
  if (!outcome.ok) throw new Error(`${definition.type} failed: ${JSON.stringify(outcome.errors)}`);
  return outcome;
}

/** A report cell with its message formatted. */
export function renderCell(cell) {
  return cell?.id ? formatLabel(cell) : cell;
}

/** The draft value of a point set field. Each point's name is also its id. */
export function createPointSet(points) {
  return {
    type: 'pointSet',
    points: points.map((point) => ({ code: null, sigma: null, pointId: point.name, ...point })),
  };
}
