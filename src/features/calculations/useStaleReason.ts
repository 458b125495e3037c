import { useMemo } from 'react';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { parseInput } from '@/calculators/core/parseInput';
import { refreshLinks } from '@/calculators/core/refreshLinks';
import { isSameContext, resolveUsedContext } from '@/calculators/core/usedContext';
import { useDatasets, usePoints } from '@/features/data';
import { useProjectGrid } from '@/features/georeference/useProjectGrid';
import { useCurrentProject } from '@/features/projects/currentProject';

import { createLinkTargets } from './computeInProject';
import type { CalculationValues } from './useDraftForm';

/** Why the result on screen no longer holds, in the user's words; null while it does. */
export function useStaleReason(
  definition: CalculatorDefinition,
  { draft, result, computedDraft }: CalculationValues,
): string | null {
  const { id: projectId, tolerances, georeference } = useCurrentProject();
  const points = usePoints(projectId).data;
  const datasets = useDatasets(projectId).data;
  const grid = useProjectGrid(georeference);
  return useMemo(() => {
    if (!result) return null;
    if (draft !== computedDraft) return 'The inputs have changed.';
    if (!points || !datasets || !grid) return null;
    if (refreshLinks(definition.fields, draft, createLinkTargets(points, datasets)) !== draft) {
      return 'Project data that it uses has changed.';
    }
    const { input } = parseInput(definition.fields, draft);
    const project = { tolerances, getCombinedFactor: grid.getCombinedFactor };
    const context = resolveUsedContext(definition, input, draft.distanceBasis, project);
    return isSameContext(context, result.context) ? null : "The project's settings have changed.";
  }, [definition, draft, result, computedDraft, points, datasets, grid, tolerances]);
}
