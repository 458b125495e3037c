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
  intersectionCalculator,
  baselineCalculator,
  circleCalculator,
  transformationCalculator,
];

/** They open from the Total station entry. */
export const TOTAL_STATION_CALCULATORS: CalculatorDefinition[] = [
  radiationCalculator,
  freeStationCalculator,
  setOutCalculator,
];
