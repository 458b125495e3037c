import { LENGTH_UNITS, type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

/** The project unit of that length; null for a historical unit such as Clarke's foot. */
export function findLengthUnit(metresPerUnit: number): LengthUnit | null {
  const isEqual = (unit: LengthUnit): boolean =>
    Math.abs(METRES_PER_UNIT[unit] - metresPerUnit) < 1e-8;
  return LENGTH_UNITS.find(isEqual) ?? null;
}
