import type { CalculatorDefinition } from '../core/definition';
import { surfaceCalculator } from './surface';
import { surfaceSectionsCalculator } from './surfaceSections';
import { surfaceVolumeCalculator } from './surfaceVolume';

export const SURFACE_CALCULATORS: CalculatorDefinition[] = [
  surfaceCalculator,
  surfaceVolumeCalculator,
  surfaceSectionsCalculator,
];
