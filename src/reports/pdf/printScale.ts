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

/** The largest scale that a scale rule measures and that does not exceed `maxPointsPerMetre`. */
export function choosePrintScale(maxPointsPerMetre: number, lengthUnit: LengthUnit): PrintScale {
  const isMetric = lengthUnit === 'm';
  const ratioPerStep = isMetric ? 1 : INCHES_PER_FOOT;
  const minStep = POINTS_PER_METRE / maxPointsPerMetre / ratioPerStep;
  const step = roundUpToPreferred(minStep, isMetric ? METRIC_MANTISSAS : FOOT_MANTISSAS);
  const stepText = formatTrimmed(step, 8);
  return {
    pointsPerMetre: POINTS_PER_METRE / (step * ratioPerStep),
    label: isMetric ? `1:${stepText}` : t('1 in = {stepText} ft', { stepText }),
  };
}
