import { t } from '@/core/message';
import { roundUpToPreferred } from '@/core/numbers';
import { formatTrimmed } from '@/quantities/formatNumber';
import type { LengthUnit } from '@/quantities/units';

const POINTS_PER_METRE = 72 / 0.0254;
const INCHES_PER_FOOT = 12;
/** The graduations of a metric scale rule, and of an engineer's scale in feet to the inch. */
const METRIC_MANTISSAS = [1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 7.5];
const FOOT_MANTISSAS = [1, 1.5, 2, 3, 4, 5, 6, 8];

export interface PrintScale {
  /** Points on paper for each metre on the ground. */
  pointsPerMetre: number;
  label: string;
}

/** The smallest denominator of a scale rule that is at least `minDenominator`. */
export function roundUpScale(minDenominator: number, lengthUnit: LengthUnit): number {
  return lengthUnit === 'm'
    ? roundUpToPreferred(minDenominator, METRIC_MANTISSAS)
    : roundUpToPreferred(minDenominator / INCHES_PER_FOOT, FOOT_MANTISSAS) * INCHES_PER_FOOT;
}

export function formatScale(denominator: number, lengthUnit: LengthUnit): string {
  const feet = denominator / INCHES_PER_FOOT;
  // A project that changes to feet keeps its chosen metric scale.
  const isRatio = lengthUnit === 'm' || (Number.isInteger(denominator) && denominator % 3 !== 0);
  return isRatio
    ? `1:${formatTrimmed(denominator, 8)}`
    : t('1 in = {stepText} ft', { stepText: formatTrimmed(feet, 8) });
}

/** The largest scale that a scale rule measures and that does not exceed `maxPointsPerMetre`. */
export function choosePrintScale(maxPointsPerMetre: number, lengthUnit: LengthUnit): PrintScale {
  const denominator = roundUpScale(POINTS_PER_METRE / maxPointsPerMetre, lengthUnit);
  return {
    pointsPerMetre: POINTS_PER_METRE / denominator,
    label: formatScale(denominator, lengthUnit),
  };
}
