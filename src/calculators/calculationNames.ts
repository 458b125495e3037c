import type { CalculationSummary } from '@/model/calculation';

import { findCalculator } from './registry';

export function getCalculatorLabel({ type }: CalculationSummary): string {
  return findCalculator(type)?.label ?? type;
}

export function getCalculationName(calculation: CalculationSummary): string {
  return calculation.title.trim() || getCalculatorLabel(calculation);
}
