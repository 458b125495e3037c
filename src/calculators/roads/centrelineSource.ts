import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { createAlignment, createLineShape } from '@/domain/alignment/alignment';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import type { Alignment } from '@/model/datasets/alignment';

import { DISTANCE_BASIS_OPTIONS } from '../core/commonFields';
import type { DraftTexts } from '../core/definition';
import { type DistanceScale, getAppliedFactor } from '../core/distanceScale';
import type { Fields, InputOf } from '../core/fields';
import { ALIGNMENT_FIELD } from './alignmentFields';

const visibleWhen = { centreline: ['line'] } as const;

/**
 * A saved alignment, or a straight on one grade, as for a drain. A saved alignment carries its own
 * scale factor, so the grid or ground choice is a field here; the tool sets `usesScale: 'factor'`.
 */
export const CENTRELINE_FIELDS = {
  centreline: {
    kind: 'choice',
    label: msg('Centreline'),
    options: [
      { value: 'alignment', label: msg('Alignment') },
      { value: 'line', label: msg('Straight') },
    ],
  },
  alignment: { ...ALIGNMENT_FIELD, visibleWhen: { centreline: ['alignment'] } },
  start: { kind: 'point', label: msg('Start'), visibleWhen },
  end: { kind: 'point', label: msg('End'), visibleWhen },
  startChainage: { kind: 'chainage', label: msg('Start chainage'), defaultText: '0', visibleWhen },
  // A linked point's elevation is that of its mark, so the design levels are typed separately.
  startLevel: { kind: 'length', label: msg('Start design level'), isOptional: true, visibleWhen },
  endLevel: { kind: 'length', label: msg('End design level'), isOptional: true, visibleWhen },
  basis: {
    kind: 'choice',
    label: msg('Distances'),
    hint: msg("Ground distances are scaled only on the project's grid"),
    visibleWhen,
    options: DISTANCE_BASIS_OPTIONS,
  },
} as const satisfies Fields;

export const EXAMPLE_CENTRELINE: DraftTexts = {
  centreline: 'line',
  start: { name: 'A', e: '1000', n: '2000' },
  end: { name: 'B', e: '1080', n: '2060' },
  startLevel: '50',
  endLevel: '52',
};

type CentrelineInput = Omit<InputOf<typeof CENTRELINE_FIELDS>, 'centreline'>;

export function resolveAlignment(input: CentrelineInput, scale: DistanceScale): Outcome<Alignment> {
  if (input.alignment) return createSuccess(input.alignment.content);
  const start = requireValue(input.start, 'start');
  const end = requireValue(input.end, 'end');
  const scaleFactor = getAppliedFactor({ ...scale, basis: requireValue(input.basis, 'basis') });
  const length = computeDistance(start, end) / scaleFactor;
  if (length < LENGTH_TOLERANCE) {
    return createFailure('coincident', ['end', 'e'], msg('This is the same as the start'));
  }
  const { startLevel, endLevel } = input;
  if ((startLevel === null) !== (endLevel === null)) {
    const path = [startLevel === null ? 'startLevel' : 'endLevel'];
    return createFailure('blank', path, msg('Enter both design levels, or neither'));
  }
  return createSuccess(
    createAlignment({
      startChainage: requireValue(input.startChainage, 'startChainage'),
      scaleFactor,
      elements: [
        { e: start.e, n: start.n, bearing: computeBearing(start, end), ...createLineShape(length) },
      ],
      profile:
        startLevel === null || endLevel === null
          ? []
          : [
              { distance: 0, z: startLevel, curve: null },
              { distance: length, z: endLevel, curve: null },
            ],
    }),
  );
}

/** As `resolveAlignment`, but fails when the centreline has no design levels. */
export function resolveGradedAlignment(
  input: CentrelineInput,
  scale: DistanceScale,
): Outcome<Alignment> {
  const alignment = resolveAlignment(input, scale);
  if (!alignment.ok || alignment.value.profile.length > 0) return alignment;
  if (!input.alignment)
    return createFailure('blank', ['startLevel'], msg('Enter the design levels'));
  const message = msg('This alignment has no levels. Give it a profile on the Design tab.');
  return createFailure('noProfile', ['alignment'], message);
}
