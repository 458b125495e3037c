import { findCalculator } from '@/calculators/registry';
import type { CalculationSummary } from '@/model/calculation';

export function getCalculatorLabel({ type }: CalculationSummary): string {
  return findCalculator(type)?.label ?? type;
}

export function getCalculationName(calculation: CalculationSummary): string {
  return calculation.title.trim() || getCalculatorLabel(calculation);
}
