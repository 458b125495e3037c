import { type Label, msg } from '@/core/message';

import { asBuiltCalculator } from './buildings/asBuiltCalculator';
import { buildingCalculator } from './buildings/buildingCalculator';
import { COGO_CALCULATORS, TOTAL_STATION_CALCULATORS } from './cogo';
import { offsetLineCalculator } from './cogo/offsetLine';
import type { CalculatorDefinition } from './core/definition';
import { ROAD_CALCULATORS } from './roads';
import { findRoadView, ROAD_TYPE } from './roads/roadViews';
import { asStakedCalculator } from './stakeout/asStaked';
import { SUM_CALCULATORS } from './sums/index';
import { SURFACE_CALCULATORS } from './surfaces';
import { TRAVERSE_CALCULATORS } from './traverses';

export interface CalculatorGroup {
  title: Label;
  calculators: CalculatorDefinition[];
}

/** The calculators that lead the New menu, in order. */
export const PRIMARY_TYPES = ['traverse', 'area', 'curve', 'volume'];

/** The views of a road, and the single vertical curve, open from Road. */
function isMenuEntry({ type }: CalculatorDefinition): boolean {
  return type === ROAD_TYPE || (type !== 'vertical-curve' && !findRoadView(type));
}

export const CALCULATOR_GROUPS: CalculatorGroup[] = [
  { title: msg('Coordinate geometry'), calculators: COGO_CALCULATORS },
  { title: msg('Control, boundaries and levels'), calculators: TRAVERSE_CALCULATORS },
  {
    title: msg('Roads and setting out'),
    calculators: [...ROAD_CALCULATORS.filter(isMenuEntry), buildingCalculator, asStakedCalculator],
  },
  { title: msg('Surfaces'), calculators: SURFACE_CALCULATORS.filter(isMenuEntry) },
];

/** The offset line is in no group of the New menu: it starts from a line on the map. */
export const CALCULATORS: CalculatorDefinition[] = [
  ...CALCULATOR_GROUPS.flatMap((group) => group.calculators),
  ...SUM_CALCULATORS,
  ...TOTAL_STATION_CALCULATORS,
  ...[...ROAD_CALCULATORS, ...SURFACE_CALCULATORS].filter((definition) => !isMenuEntry(definition)),
  asBuiltCalculator,
  offsetLineCalculator,
];

export function findCalculator(type: string): CalculatorDefinition | undefined {
  return CALCULATORS.find((definition) => definition.type === type);
}
