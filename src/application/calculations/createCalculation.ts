import type { CalculatorDefinition } from '@/calculators/core/definition';
import { type Calculation, MAX_CALCULATION_TITLE_LENGTH } from '@/model/calculation';
import { createId } from '@/model/id';
import { truncateText } from '@/quantities/formatText';

/** A new calculation with no result. `planCalculation` computes and saves it. */
export function createCalculation(
  { type, inputVersion }: CalculatorDefinition,
  values: Pick<Calculation, 'projectId' | 'title' | 'draft'> & { id?: string },
): Calculation {
  const { id = createId(), projectId, title, draft } = values;
  const time = Date.now();
  return {
    id,
    projectId,
    type,
    title: truncateText(title, MAX_CALCULATION_TITLE_LENGTH),
    status: 'draft',
    inputVersion,
    draft,
    result: null,
    createdAt: time,
    updatedAt: time,
  };
}
