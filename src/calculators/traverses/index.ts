import type { CalculatorDefinition } from '../core/definition';

export const TRAVERSE_CALCULATORS: CalculatorDefinition[] = [];
