import { useDeferredValue, useMemo } from 'react';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { createLinkTargets, refreshLinks } from '@/calculators/core/refreshLinks';
import { hasContextChanged } from '@/calculators/propagation/dependencyGraph';
import { useProjectInputs } from '@/features/updates/useProjectState';

import type { CalculationValues } from './useDraftForm';

/** Why the result on screen no longer follows from its own inputs, in the user's words. */
export function useStaleReason(
  definition: CalculatorDefinition,
  { draft, result, computedDraft }: CalculationValues,
): string | null {
  const inputs = useProjectInputs();
  // A new result is current, so it is painted before the whole draft is read again.
  const isNewResult = useDeferredValue(result) !== result;
  return useMemo(() => {
    if (!result) return null;
    if (draft !== computedDraft) return 'The inputs have changed. Calculate again.';
    if (!inputs || isNewResult) return null;
    if (
      refreshLinks(definition.fields, draft, createLinkTargets(inputs.points, inputs.datasets)) !==
      draft
    ) {
      return 'Project data that it uses has changed. Calculate again.';
    }
    return hasContextChanged({ definition, draft, result }, inputs.context)
      ? "The project's settings have changed. Calculate again."
      : null;
  }, [definition, draft, result, computedDraft, inputs, isNewResult]);
}
