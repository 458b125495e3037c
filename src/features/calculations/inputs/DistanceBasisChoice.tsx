import { memo, type ReactElement, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { parseInput } from '@/calculators/core/parseInput';
import { hasElevation, resolveScale } from '@/calculators/core/usedContext';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { DISTANCE_BASIS_OPTIONS } from '@/features/forms/options';
import { SiteHeightSheet } from '@/features/georeference/system/SiteHeightSheet';
import type { Draft } from '@/model/draft';
import { formatValue } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';

import { useInputEnvironment } from './inputContext';

/** The factor needs the whole draft parsed, which waits for a pause in typing. */
const FACTOR_DELAY_MS = 200;

/** Shown when the input's coordinates lie on the project's grid. Other coordinates are not scaled. */
export const DistanceBasisChoice = memo(function DistanceBasisChoice({
  definition,
  draft,
}: {
  definition: CalculatorDefinition;
  draft: Draft;
}): ReactElement | null {
  const { displayFormat, updateDraft } = useInputEnvironment();
  const { georeference, tolerances } = useCurrentProject();
  const grid = useProjectGrid(georeference);
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const [debouncedDraft] = useDebounce(draft, FACTOR_DELAY_MS);
  const scaling = useMemo(() => {
    if (!grid) return null;
    const { input } = parseInput(definition.fields, debouncedDraft);
    const project = { tolerances, getCombinedFactor: grid.getCombinedFactor };
    const factor = resolveScale(definition, input, null, project).scale?.combinedFactor;
    const isHeightKnown =
      Boolean(georeference.siteHeight) || hasElevation(definition.fields, input);
    return factor ? { factor, isHeightKnown } : null;
  }, [definition, debouncedDraft, grid, tolerances, georeference.siteHeight]);
  if (!scaling) return null;
  const { factor, isHeightKnown } = scaling;
  return (
    <>
      <Choice
        label={t('Distances')}
        hint={t('Grid = ground × {factor}, the combined scale factor here', {
          factor: formatValue({ kind: 'factor', value: factor }, displayFormat),
        })}
        options={DISTANCE_BASIS_OPTIONS}
        value={draft.distanceBasis ?? 'ground'}
        onChange={(distanceBasis) => updateDraft((current) => ({ ...current, distanceBasis }))}
      />
      {!isHeightKnown && draft.distanceBasis !== 'grid' && (
        <Notice
          status="warning"
          title={t('This factor is for sea level')}
          message={t('On higher ground it is wrong by 1 part in 64,000 for every 100 m (330 ft).')}
        >
          <Button label={t('Set the site height')} onPress={() => setIsEditingHeight(true)} />
        </Notice>
      )}
      {isEditingHeight && <SiteHeightSheet onClose={() => setIsEditingHeight(false)} />}
    </>
  );
});
