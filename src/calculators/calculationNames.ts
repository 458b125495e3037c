import { formatLabel } from '@/core/message';
import type { CalculationSummary } from '@/model/calculation';

import { findCalculator } from './registry';

export function getCalculatorLabel({ type }: CalculationSummary): string {
  return formatLabel(findCalculator(type)?.label ?? type);
}

export function getCalculationName(calculation: CalculationSummary): string {
  return calculation.title.trim() || getCalculatorLabel(calculation);
}
