import { parseLength } from '@/quantities/parseLength';
import { METRES_PER_UNIT } from '@/quantities/units';

import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';
import { runTraverseCase } from '../../support/traverses/referenceCases';

export function runCase({ input, unit }) {
  const edit = runTraverseCase({ input, unit }).suggestions[0]?.edits[0];
  if (edit?.type !== 'setText') return { legIndex: null, correctedLeg: null };
  const [, legIndex, key] = edit.path;
  const value =
    key === 'bearing'
      ? edit.text
      : parseLength(edit.text, { ...METRIC_ENTRY_FORMAT, lengthUnit: unit }).value /
        METRES_PER_UNIT[unit];
  return { legIndex, correctedLeg: { ...input.legs[legIndex], [key]: value } };
}
