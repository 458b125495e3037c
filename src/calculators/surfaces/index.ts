import type { CalculatorDefinition } from '../core/definition';

export const SURFACE_CALCULATORS: CalculatorDefinition[] = [];
