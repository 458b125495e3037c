import { parseEntry } from '@/quantities/parseEntry';
import { METRES_PER_UNIT } from '@/quantities/units';

import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';

export function runCase({ input: { quantity, format, text } }) {
  const unitLength = METRES_PER_UNIT[format];
  const entryFormat = {
    ...METRIC_ENTRY_FORMAT,
    [unitLength ? 'lengthUnit' : 'angleFormat']: format,
  };
  const parseResult = parseEntry(text, quantity, entryFormat);
  return {
    isValid: parseResult.ok,
    value: parseResult.ok ? parseResult.value / (unitLength ?? 1) : null,
  };
}
