import type { CalculatorDefinition } from '../core/definition';
import { slopeCalculator } from './slope';
import { tapeCalculator } from './tape';
import { triangleCalculator } from './triangle';

/** They open from the Quick sums entry. */
export const SUM_CALCULATORS: CalculatorDefinition[] = [
  tapeCalculator,
  triangleCalculator,
  slopeCalculator,
];
