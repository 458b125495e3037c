import type { CalculatorDefinition } from '@/calculators/core/definition';

import { inverseCalculator } from './inverse';
import { radiationCalculator } from './radiation';
import { setOutCalculator } from './setOut';

export const COGO_CALCULATORS: CalculatorDefinition[] = [
  inverseCalculator,
  radiationCalculator,
  setOutCalculator,
];
