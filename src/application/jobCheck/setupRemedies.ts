import { msg } from '@/core/message';
import { type InstrumentSetup, type Pointing } from '@/model/fieldBook';

import { createLink, type Remedy } from './finding';

export function createSetupLink(setupId: string): Remedy {
  return createLink(msg('Open setup'), `setup/${setupId}`);
}

/** `heightError` is the number of metres by which the setup's levels are too high. */
export function createInstrumentHeightRemedy(
  { id: setupId, instrumentHeight: bookedValue }: InstrumentSetup,
  heightError: number,
): Remedy {
  return {
    kind: 'correct',
    label: msg('Correct instrument height'),
    correction: {
      kind: 'instrumentHeight',
      setupId,
      bookedValue,
      value: bookedValue - heightError,
    },
  };
}

export function createTargetHeightRemedy(
  setupId: string,
  pointings: readonly Pointing[],
  value: number,
): Remedy {
  const pointingIds = pointings.map(({ id }) => id);
  return {
    kind: 'correct',
    label: msg('Correct target height'),
    correction: {
      kind: 'targetHeight',
      setupId,
      pointingIds,
      bookedValue: pointings[0].targetHeight,
      value,
    },
  };
}
