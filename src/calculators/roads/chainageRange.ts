import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { Centreline } from '@/domain/alignment/centreline';
import { resolveDistance } from '@/domain/alignment/chainage';
import type { StationRequest } from '@/domain/alignment/stations';

import type { Fields, InputOf } from '../core/fields';
import { ZONE_FIELD, ZONE_TOGGLE_FIELD } from './alignmentFields';

const section = msg('Part of the alignment');

export const RANGE_FIELDS = {
  from: { kind: 'chainage', label: msg('From chainage'), isOptional: true, section },
  to: { kind: 'chainage', label: msg('To chainage'), isOptional: true, section },
} as const satisfies Fields;

export const RANGE_ZONE_FIELDS = {
  hasEquations: { ...ZONE_TOGGLE_FIELD, visibleWhen: { centreline: ['alignment'] } },
  fromZone: { ...ZONE_FIELD, label: msg('From zone'), section: ZONE_TOGGLE_FIELD.section },
  toZone: { ...ZONE_FIELD, label: msg('To zone'), section: ZONE_TOGGLE_FIELD.section },
} as const satisfies Fields;

/** The part of a station request that covers the typed range, with a station at each end. */
export function resolveRange(
  { zones, length }: Centreline,
  input: InputOf<typeof RANGE_FIELDS & typeof RANGE_ZONE_FIELDS>,
): Outcome<Omit<StationRequest, 'interval' | 'keyPoints'>> {
  const resolveLimit = (key: 'from' | 'to', defaultDistance: number): Outcome<number> => {
    const chainage = input[key];
    if (chainage === null) return createSuccess(defaultDistance);
    return resolveDistance(zones, { chainage, zone: input[`${key}Zone`] }, [key]);
  };
  const from = resolveLimit('from', 0);
  if (!from.ok) return from;
  const to = resolveLimit('to', length);
  if (!to.ok) return to;
  if (to.value < from.value)
    return createFailure('range', ['to'], msg('Must be after the From chainage'));
  return createSuccess({
    zones,
    extraDistances: [from.value, to.value],
    fromDistance: from.value,
    toDistance: to.value,
  });
}
