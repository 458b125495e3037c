import type { CalculatorDefinition } from '../core/definition';
import { alignmentCalculator } from './alignment';
import { alignmentPegsCalculator } from './alignmentPegs';
import { chainageOffsetCalculator } from './chainageOffset';
import { crossSectionsCalculator } from './crossSections';
import { curveCalculator } from './curve';
import { cutSheetCalculator } from './cutSheet';
import { verticalCurveCalculator } from './verticalCurve';
import { volumeCalculator } from './volume';

export const ROAD_CALCULATORS: CalculatorDefinition[] = [
  curveCalculator,
  verticalCurveCalculator,
  alignmentCalculator,
  alignmentPegsCalculator,
  chainageOffsetCalculator,
  cutSheetCalculator,
  crossSectionsCalculator,
  volumeCalculator,
];
