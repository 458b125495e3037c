import { useMemo, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { parseInput } from '@/calculators/core/parseInput';
import { resolveUsedContext } from '@/calculators/core/usedContext';
import { useProjectGrid } from '@/features/georeference/useProjectGrid';
import { useCurrentProject } from '@/features/projects/currentProject';
import type { DistanceBasis, Draft } from '@/model/draft';
import { formatValue } from '@/quantities/formatQuantity';
import { Choice, type ChoiceOption } from '@/ui/Choice';

import { useInputEnvironment } from './inputContext';

const BASIS_OPTIONS: ChoiceOption<DistanceBasis>[] = [
  { value: 'ground', label: 'Ground' },
  { value: 'grid', label: 'Grid' },
];

/** The factor needs the whole draft parsed, which waits for a pause in typing. */
const FACTOR_DELAY_MS = 200;

/** Shown when the input's coordinates lie on the project's grid. Other coordinates are not scaled. */
export function DistanceBasisChoice({
  definition,
  draft,
}: {
  definition: CalculatorDefinition;
  draft: Draft;
}): ReactElement | null {
  const { displayFormat, updateDraft } = useInputEnvironment();
  const { georeference, tolerances } = useCurrentProject();
  const grid = useProjectGrid(georeference);
  const [settledDraft] = useDebounce(draft, FACTOR_DELAY_MS);
  const factor = useMemo(() => {
    if (!grid) return null;
    const { input } = parseInput(definition.fields, settledDraft);
    const project = { tolerances, getCombinedFactor: grid.getCombinedFactor };
    return resolveUsedContext(definition, input, null, project).scale?.combinedFactor;
  }, [definition, settledDraft, grid, tolerances]);
  if (!factor) return null;
  return (
    <Choice
      label="Distances"
      hint={`Grid = ground × ${formatValue({ kind: 'factor', value: factor }, displayFormat)}, the combined scale factor here`}
      options={BASIS_OPTIONS}
      value={draft.distanceBasis ?? 'ground'}
      onChange={(distanceBasis) => updateDraft((current) => ({ ...current, distanceBasis }))}
    />
  );
}
