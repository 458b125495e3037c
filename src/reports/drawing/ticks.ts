import { roundUpToPreferred } from '@/core/numbers';
import type { QuantityKind } from '@/core/quantity';
import { formatChainage, formatFixed } from '@/quantities/formatNumber';
import { getDisplayUnit } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

export interface Tick {
  /** In base units. */
  value: number;
  label: string;
}

/** Ticks from `min` to `max` that are round in the display unit and at least `minStep` apart. */
export function listTicks(
  { min, max, minStep }: { min: number; max: number; minStep: number },
  kind: QuantityKind,
  units: Units,
): Tick[] {
  const { size } = getDisplayUnit(kind, units);
  const step = roundUpToPreferred(Math.max(minStep / size, kind === 'count' ? 1 : 1e-6));
  const decimals = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const firstIndex = Math.ceil(min / size / step - 1e-9);
  const tickCount = Math.floor(max / size / step + 1e-9) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => {
    const value = (firstIndex + index) * step;
    const label =
      kind === 'chainage'
        ? formatChainage(value, units.chainageFormat, decimals)
        : formatFixed(value, decimals);
    return { value: value * size, label };
  });
}
