import type { Calculation } from '@/model/calculation';
import { applyMigrations } from '@/model/migrations';

import type { CalculatorDefinition } from './core/definition';
import { findCalculator } from './registry';

/** A calculation with its definition, and with its draft at the definition's input version. */
export interface OpenedCalculation {
  calculation: Calculation;
  definition: CalculatorDefinition;
}

/** The only way to read a stored draft. Null when a newer release wrote the calculation. */
export function openCalculation(
  storedCalculation: Calculation,
  definition = findCalculator(storedCalculation.type),
): OpenedCalculation | null {
  if (!definition || storedCalculation.inputVersion > definition.inputVersion) return null;
  const { inputVersion, inputMigrations = {} } = definition;
  if (storedCalculation.inputVersion === inputVersion)
    return { calculation: storedCalculation, definition };
  const draft = applyMigrations(
    storedCalculation.draft,
    inputMigrations,
    storedCalculation.inputVersion,
    inputVersion,
  );
  return { calculation: { ...storedCalculation, inputVersion, draft }, definition };
}
