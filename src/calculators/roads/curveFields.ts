import type { Fields, InputOf } from '../core/fields';
import { PEG_FIELDS } from './pegs';

const TRANSITION_FIELD = {
  kind: 'length',
  sign: 'nonNegative',
  isOptional: true,
  section: 'Transitions',
  // Transitions change T and L, so they apply only where neither is an input.
  visibleWhen: { mode: ['delta-radius'] },
} as const;

const section = 'Peg coordinates';

export const CURVE_FIELDS = {
  mode: {
    kind: 'choice',
    label: 'Mode',
    options: [
      { value: 'delta-radius', label: 'Δ+R' },
      { value: 'delta-tangent', label: 'Δ+T' },
      { value: 'delta-arc', label: 'Δ+L' },
      { value: 'radius-tangent', label: 'R+T' },
    ],
  },
  delta: {
    kind: 'angle',
    label: 'Deflection angle Δ',
    visibleWhen: { mode: ['delta-radius', 'delta-tangent', 'delta-arc'] },
  },
  radius: {
    kind: 'length',
    label: 'Radius R',
    sign: 'positive',
    visibleWhen: { mode: ['delta-radius', 'radius-tangent'] },
  },
  tangent: {
    kind: 'length',
    label: 'Tangent length T',
    sign: 'positive',
    visibleWhen: { mode: ['delta-tangent', 'radius-tangent'] },
  },
  arc: {
    kind: 'length',
    label: 'Arc length L',
    sign: 'positive',
    visibleWhen: { mode: ['delta-arc'] },
  },
  piChainage: { kind: 'chainage', label: 'PI chainage', isOptional: true },
  transitionLength: {
    ...TRANSITION_FIELD,
    label: 'Transition length',
    hint: 'A clothoid at each end',
  },
  exitLength: { ...TRANSITION_FIELD, label: 'Exit transition', hint: 'Only if its length differs' },
  interval: {
    ...PEG_FIELDS.interval,
    hint: 'Lists deflection angles, chords and tangent offsets',
    isOptional: true,
    section: 'Set-out table',
  },
  pi: { kind: 'point', label: 'PI', isOptional: true, section },
  bearing: { kind: 'bearing', label: 'Bearing to the PI', isOptional: true, section },
  backPoint: {
    kind: 'point',
    label: 'Back point',
    hint: 'Any point on the first straight, in place of the bearing',
    isOptional: true,
    section,
  },
  turn: {
    kind: 'choice',
    label: 'Turn',
    section,
    options: [
      { value: 'right', label: 'Right' },
      { value: 'left', label: 'Left' },
    ],
  },
  leftOffset: { ...PEG_FIELDS.leftOffset, section },
  rightOffset: { ...PEG_FIELDS.rightOffset, section },
  straightLength: {
    kind: 'length',
    label: 'Straights',
    hint: 'Also peg this far before and after the curve',
    sign: 'nonNegative',
    isOptional: true,
    section,
  },
  namePrefix: { ...PEG_FIELDS.namePrefix, section },
} as const satisfies Fields;

export type CurveInput = InputOf<typeof CURVE_FIELDS>;
