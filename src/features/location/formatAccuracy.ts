import { formatFixed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT, type Units } from '@/quantities/units';

/** The two feet differ by 2 ppm, so an accuracy or a pole height takes the shorter symbol. */
export function getShortUnit({ lengthUnit }: Units): 'm' | 'ft' {
  return lengthUnit === 'm' ? 'm' : 'ft';
}

/** An accuracy is an estimate, so it shows about two significant digits whatever the setting. */
export function formatAccuracy(accuracy: number, units: Units): string {
  const decimals = accuracy < 0.1 ? 3 : accuracy < 1 ? 2 : 1;
  const unit = getShortUnit(units);
  return `±${formatFixed(accuracy / METRES_PER_UNIT[unit], decimals)} ${unit}`;
}
