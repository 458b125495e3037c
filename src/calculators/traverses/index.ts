import type { CalculatorDefinition } from '../core/definition';
import { angleTraverseCalculator } from './angleTraverse/angleTraverseCalculator';
import { areaCalculator } from './area/areaCalculator';
import { deedCalculator } from './deed/deedCalculator';
import { levelBookCalculator } from './levelling/levelBookCalculator';
import { twoPegCalculator } from './levelling/twoPegCalculator';
import { traverseCalculator } from './traverse/traverseCalculator';

export const TRAVERSE_CALCULATORS: CalculatorDefinition[] = [
  traverseCalculator,
  areaCalculator,
  angleTraverseCalculator,
  deedCalculator,
  levelBookCalculator,
  twoPegCalculator,
];
