import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';

import { readDescription } from './prose/readDescription';

const IS_LINE = { type: ['line'] } as const;
const IS_CURVE = { type: ['left', 'right'] } as const;
const HAS_ALL_ELEMENTS = { elements: ['all'] } as const;

/** The names of a call's numbers inside a sentence. */
export const CALL_ELEMENT_NAMES = {
  bearing: msg('bearing'),
  distance: msg('distance'),
  radius: msg('radius'),
  arc: msg('arc'),
  chordBearing: msg('chord bearing'),
  chord: msg('chord'),
  delta: msg('central angle'),
  radialBearing: msg('bearing to centre'),
};

export const DEED_FIELDS = {
  calls: {
    kind: 'table',
    label: msg('Calls'),
    hint: msg(
      'From the point of beginning. A curve with no bearing is tangent. A length can end in ft, m, ch, lk or rd.',
    ),
    rowLabel: msg('Call'),
    getRowNoun: (count) => msg('{count, plural, one {call} other {calls}}', { count }),
    minRows: 2,
    maxRows: 200,
    proseReader: {
      label: msg('Paste a description'),
      columnNames: CALL_ELEMENT_NAMES,
      readProse: readDescription,
    },
    columns: {
      type: {
        kind: 'choice',
        label: msg('Type'),
        options: [
          { value: 'line', label: msg('Line') },
          { value: 'left', label: msg('Curve left') },
          { value: 'right', label: msg('Curve right') },
        ],
      },
      bearing: { kind: 'bearing', label: msg('Bearing'), visibleWhen: IS_LINE },
      distance: { kind: 'length', label: msg('Distance'), sign: 'positive', visibleWhen: IS_LINE },
      radius: {
        kind: 'length',
        label: msg('Radius'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: IS_CURVE,
      },
      arc: {
        kind: 'length',
        label: msg('Arc'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: IS_CURVE,
      },
      elements: {
        kind: 'choice',
        label: msg('Curve data'),
        options: [
          { value: 'tangent', label: msg('Tangent') },
          { value: 'all', label: msg('Bearing, Δ or chord') },
        ],
        visibleWhen: IS_CURVE,
      },
      chordBearing: {
        kind: 'bearing',
        label: msg('Chord bearing'),
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      chord: {
        kind: 'length',
        label: msg('Chord'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      delta: {
        kind: 'angle',
        label: msg('Central angle'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      radialBearing: {
        kind: 'bearing',
        label: msg('Bearing to centre'),
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      extent: {
        kind: 'choice',
        label: msg('From radius and chord alone'),
        options: [
          { value: 'minor', label: msg('Under 180°') },
          { value: 'major', label: msg('Over 180°') },
        ],
        visibleWhen: HAS_ALL_ELEMENTS,
      },
    },
  },
  placement: {
    kind: 'choice',
    label: msg('Place it on the ground by'),
    options: [
      { value: 'none', label: msg('Nothing') },
      { value: 'start', label: msg('Beginning') },
      { value: 'monuments', label: msg('Monuments') },
    ],
  },
  start: { kind: 'point', label: msg('Point of beginning'), visibleWhen: { placement: ['start'] } },
  monuments: {
    kind: 'table',
    label: msg('Found monuments'),
    hint: msg(
      'Corner 1 is the point of beginning, and each call starts at the corner with its number.',
    ),
    rowLabel: msg('Monument'),
    getRowNoun: (count) => msg('{count, plural, one {monument} other {monuments}}', { count }),
    minRows: 1,
    maxRows: 200,
    visibleWhen: { placement: ['monuments'] },
    columns: {
      corner: { kind: 'number', label: msg('Corner'), sign: 'positive' },
      point: { kind: 'point', label: msg('Monument') },
      isHeld: { kind: 'toggle', label: msg('Use in the fit'), defaultValue: true },
    },
  },
  cornerPrefix: {
    kind: 'text',
    label: msg('Corner names start with'),
    defaultText: 'C',
    isNamePrefix: true,
    section: msg('Options'),
  },
  hasDescription: { kind: 'toggle', label: msg('Write a description'), section: msg('Options') },
} as const satisfies Fields;

export type DeedInput = InputOf<typeof DEED_FIELDS>;
