import type { CalculationContext } from '@/calculators/core/definition';
import { type Label, msg } from '@/core/message';
import type { Parcel } from '@/domain/area/area';
import { getEntryUnit } from '@/quantities/formatEntry';
import { formatFixed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT } from '@/quantities/units';

/** Phone fixes exceed this fraction of the area on any house plot, and RTK fixes do not. */
const MAX_RELATIVE_SIGMA = 0.01;

/** States σ to two significant figures and the area to the same decimal position. */
export function describeUncertainty(
  { area, areaSigma }: Parcel,
  { scale, format }: CalculationContext,
): { text: Label; isWarning: boolean } | null {
  if (areaSigma === null) return null;
  const factor = scale.combinedFactor ?? 1;
  const unitArea = METRES_PER_UNIT[format.lengthUnit] ** 2;
  const sigma = areaSigma / factor / unitArea;
  const exponent = Math.max(-4, Math.floor(Math.log10(sigma)) - 1);
  const formatRounded = (value: number): string =>
    formatFixed(Math.round(value / 10 ** exponent) * 10 ** exponent, Math.max(0, -exponent));
  const statement = `${formatRounded(area / factor ** 2 / unitArea)} ± ${formatRounded(sigma)} ${getEntryUnit('area', format)}`;
  return {
    text: msg(
      '{statement} (1σ). This is 68% confidence, from the accuracy of the observed points, whose errors are taken as independent.',
      { statement },
    ),
    isWarning: areaSigma > area * MAX_RELATIVE_SIGMA,
  };
}
