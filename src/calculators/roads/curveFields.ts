import { msg } from '@/core/message';

import type { Fields, InputOf } from '../core/fields';
import { PEG_FIELDS } from './pegs';

const TRANSITION_FIELD = {
  kind: 'length',
  sign: 'nonNegative',
  isOptional: true,
  section: msg('Transitions'),
  // Transitions change T and L, so they apply only where neither is an input.
  visibleWhen: { mode: ['delta-radius'] },
} as const;

const section = msg('Peg coordinates');

export const CURVE_FIELDS = {
  mode: {
    kind: 'choice',
    label: msg('Mode'),
    options: [
      { value: 'delta-radius', label: msg('Δ+R') },
      { value: 'delta-tangent', label: msg('Δ+T') },
      { value: 'delta-arc', label: msg('Δ+L') },
      { value: 'radius-tangent', label: msg('R+T') },
    ],
  },
  delta: {
    kind: 'angle',
    label: msg('Deflection angle Δ'),
    visibleWhen: { mode: ['delta-radius', 'delta-tangent', 'delta-arc'] },
  },
  radius: {
    kind: 'length',
    label: msg('Radius R'),
    sign: 'positive',
    visibleWhen: { mode: ['delta-radius', 'radius-tangent'] },
  },
  tangent: {
    kind: 'length',
    label: msg('Tangent length T'),
    sign: 'positive',
    visibleWhen: { mode: ['delta-tangent', 'radius-tangent'] },
  },
  arc: {
    kind: 'length',
    label: msg('Arc length L'),
    sign: 'positive',
    visibleWhen: { mode: ['delta-arc'] },
  },
  piChainage: { kind: 'chainage', label: msg('PI chainage'), isOptional: true },
  transitionLength: {
    ...TRANSITION_FIELD,
    label: msg('Transition length'),
    hint: msg('A clothoid at each end'),
  },
  exitLength: {
    ...TRANSITION_FIELD,
    label: msg('Exit transition'),
    hint: msg('Only if its length differs'),
  },
  interval: {
    ...PEG_FIELDS.interval,
    hint: msg('Lists deflection angles, chords and tangent offsets'),
    isOptional: true,
    section: msg('Set-out table'),
  },
  pi: { kind: 'point', label: msg('PI'), isOptional: true, section },
  bearing: { kind: 'bearing', label: msg('Bearing to the PI'), isOptional: true, section },
  backPoint: {
    kind: 'point',
    label: msg('Back point'),
    hint: msg('Any point on the first straight, in place of the bearing'),
    isOptional: true,
    section,
  },
  turn: {
    kind: 'choice',
    label: msg('Turn'),
    section,
    options: [
      { value: 'right', label: msg('Right') },
      { value: 'left', label: msg('Left') },
    ],
  },
  leftOffset: { ...PEG_FIELDS.leftOffset, section },
  rightOffset: { ...PEG_FIELDS.rightOffset, section },
  straightLength: {
    kind: 'length',
    label: msg('Straights'),
    hint: msg('Also peg this far before and after the curve'),
    sign: 'nonNegative',
    isOptional: true,
    section,
  },
  namePrefix: { ...PEG_FIELDS.namePrefix, section },
} as const satisfies Fields;

export type CurveInput = InputOf<typeof CURVE_FIELDS>;
