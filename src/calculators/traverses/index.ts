import type { CalculatorDefinition } from '../core/definition';
import { areaCalculator } from './area/areaCalculator';
import { traverseCalculator } from './traverse/traverseCalculator';

export const TRAVERSE_CALCULATORS: CalculatorDefinition[] = [traverseCalculator, areaCalculator];
