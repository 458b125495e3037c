import type { CalculatorDefinition } from '../core/definition';

export const COGO_CALCULATORS: CalculatorDefinition[] = [];
