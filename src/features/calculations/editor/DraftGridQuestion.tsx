import { type ReactElement, useMemo } from 'react';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { parseInput } from '@/calculators/core/parseInput';
import { collectPointGroups } from '@/calculators/core/usedContext';
import { getSystemCode } from '@/domain/geodesy/systemNames';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { GridQuestion } from '@/features/georeference/GridQuestion';
import type { Draft } from '@/model/draft';

interface DraftGridQuestionProps {
  definition: CalculatorDefinition;
  /** The draft that was last calculated. */
  draft: Draft;
  onAnswered: () => void;
}

/** Asks for the project's grid when a result needs a scale factor and there is none to give it. */
export function DraftGridQuestion({
  definition,
  draft,
  onAnswered,
}: DraftGridQuestionProps): ReactElement {
  const { fields, usesScale } = definition;
  const needsGrid = getSystemCode(useCurrentProject().georeference.system) === '' && usesScale;
  const points = useMemo(
    () => (needsGrid ? collectPointGroups(fields, parseInput(fields, draft).input).flat() : []),
    [needsGrid, fields, draft],
  );
  return <GridQuestion points={points} onAnswered={onAnswered} />;
}
