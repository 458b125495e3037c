import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';
import { applyMigrations } from '@/model/migrations';

import type { CalculatorDefinition } from './definition';

/** Brings a stored draft to the definition's input version. Null when a newer release wrote it. */
export function migrateDraft(
  definition: CalculatorDefinition,
  { draft, inputVersion }: Pick<Calculation, 'draft' | 'inputVersion'>,
): Draft | null {
  if (inputVersion > definition.inputVersion) return null;
  return applyMigrations(
    draft,
    definition.inputMigrations ?? {},
    inputVersion,
    definition.inputVersion,
  );
}
