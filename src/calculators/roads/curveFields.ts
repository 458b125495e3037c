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

const ANY_MODE = { mode: ['any'] } as const;
const FURTHER_LENGTH_FIELD = {
  kind: 'length',
  sign: 'positive',
  isOptional: true,
  visibleWhen: ANY_MODE,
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
      { value: 'any', label: msg('Any two') },
    ],
  },
  delta: {
    kind: 'angle',
    label: msg('Deflection angle Δ'),
    isOptional: true,
    visibleWhen: { mode: ['delta-radius', 'delta-tangent', 'delta-arc', 'any'] },
  },
  radius: {
    kind: 'length',
    label: msg('Radius R'),
    sign: 'positive',
    isOptional: true,
    visibleWhen: { mode: ['delta-radius', 'radius-tangent', 'any'] },
  },
  tangent: {
    kind: 'length',
    label: msg('Tangent length T'),
    sign: 'positive',
    isOptional: true,
    visibleWhen: { mode: ['delta-tangent', 'radius-tangent', 'any'] },
  },
  arc: {
    kind: 'length',
    label: msg('Arc length L'),
    sign: 'positive',
    isOptional: true,
    visibleWhen: { mode: ['delta-arc', 'any'] },
  },
  longChord: { ...FURTHER_LENGTH_FIELD, label: msg('Long chord LC') },
  external: { ...FURTHER_LENGTH_FIELD, label: msg('External distance E') },
  middleOrdinate: { ...FURTHER_LENGTH_FIELD, label: msg('Middle ordinate M') },
  degree: {
    kind: 'angle',
    label: msg('Degree of curve D'),
    isOptional: true,
    visibleWhen: ANY_MODE,
  },
  degreeBasis: {
    kind: 'choice',
    label: msg('Definition of D'),
    options: [
      { value: 'arc', label: msg('Arc (roads)') },
      { value: 'chord', label: msg('Chord (railways)') },
    ],
    visibleWhen: ANY_MODE,
  },
  degreeLength: {
    ...FURTHER_LENGTH_FIELD,
    label: msg('Arc or chord that defines D'),
    hint: msg('Blank is 100 ft, or 30.48 m'),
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
