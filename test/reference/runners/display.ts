import { formatValue } from '@/quantities/formatQuantity';
import { METRES_PER_UNIT, METRIC_UNITS } from '@/quantities/units';

export function runCase({ input: { quantity, format, value, decimals } }) {
  const unitLength = METRES_PER_UNIT[format];
  const displayFormat = {
    ...METRIC_UNITS,
    [unitLength ? 'lengthUnit' : 'angleFormat']: format,
    decimals,
  };
  return { text: formatValue({ kind: quantity, value: value * (unitLength ?? 1) }, displayFormat) };
}
