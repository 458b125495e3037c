import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';

import type { CalculatorDefinition } from './definition';

/**
 * Brings a stored draft to the definition's input version. Returns null when there is no migration
 * path, as for a draft that a newer release wrote.
 */
export function migrateDraft(
  definition: CalculatorDefinition,
  { draft, inputVersion }: Pick<Calculation, 'draft' | 'inputVersion'>,
): Draft | null {
  if (inputVersion > definition.inputVersion) return null;
  let migratedDraft = draft;
  for (let version = inputVersion; version < definition.inputVersion; version++) {
    const migrate = definition.inputMigrations?.[version];
    if (!migrate) return null;
    migratedDraft = migrate(migratedDraft);
  }
  return migratedDraft;
}
