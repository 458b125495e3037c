import type { CalculatorDefinition } from '../core/definition';

export const ROAD_CALCULATORS: CalculatorDefinition[] = [];
