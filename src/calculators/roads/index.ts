import type { CalculatorDefinition } from '../core/definition';
import { curveCalculator } from './curve';
import { volumeCalculator } from './volume';

export const ROAD_CALCULATORS: CalculatorDefinition[] = [curveCalculator, volumeCalculator];
