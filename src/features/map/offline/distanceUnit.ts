import { LENGTH_UNIT_SYMBOLS, type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

const FEET_PER_MILE = 5280;

/** The unit for a map distance of `metres`: `lengthUnit`, or kilometres or miles from half of one. */
export function chooseDistanceUnit(
  metres: number,
  lengthUnit: LengthUnit,
): { size: number; symbol: string } {
  const size = METRES_PER_UNIT[lengthUnit];
  const longUnit =
    lengthUnit === 'm'
      ? { size: 1000, symbol: 'km' }
      : { size: size * FEET_PER_MILE, symbol: 'mi' };
  return metres > longUnit.size / 2 ? longUnit : { size, symbol: LENGTH_UNIT_SYMBOLS[lengthUnit] };
}
