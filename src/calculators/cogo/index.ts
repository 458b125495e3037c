import type { CalculatorDefinition } from '@/calculators/core/definition';

import { baselineCalculator } from './baseline/baselineCalculator';
import { circleCalculator } from './circle';
import { freeStationCalculator } from './freeStation/freeStationCalculator';
import { intersectionCalculator } from './intersection/intersectionCalculator';
import { inverseCalculator } from './inverse';
import { radiationCalculator } from './radiation';
import { setOutCalculator } from './setOut';
import { transformationCalculator } from './transformation/transformationCalculator';

export const COGO_CALCULATORS: CalculatorDefinition[] = [
  inverseCalculator,
  radiationCalculator,
  setOutCalculator,
  intersectionCalculator,
  freeStationCalculator,
  baselineCalculator,
  circleCalculator,
  transformationCalculator,
];
