import type { Fields, InputOf } from '@/calculators/core/fields';

import { readDescription } from './prose/readDescription';

const IS_LINE = { type: ['line'] } as const;
const IS_CURVE = { type: ['left', 'right'] } as const;
const HAS_ALL_ELEMENTS = { elements: ['all'] } as const;

export const DEED_FIELDS = {
  calls: {
    kind: 'table',
    label: 'Calls',
    hint: 'From the point of beginning. A curve with no bearing is tangent. A length can end in ft, m, ch, lk or rd.',
    rowLabel: 'Call',
    minRows: 2,
    maxRows: 200,
    proseReader: { label: 'Paste a description', readProse: readDescription },
    columns: {
      type: {
        kind: 'choice',
        label: 'Type',
        options: [
          { value: 'line', label: 'Line' },
          { value: 'left', label: 'Curve left' },
          { value: 'right', label: 'Curve right' },
        ],
      },
      bearing: { kind: 'bearing', label: 'Bearing', visibleWhen: IS_LINE },
      distance: { kind: 'length', label: 'Distance', sign: 'positive', visibleWhen: IS_LINE },
      radius: {
        kind: 'length',
        label: 'Radius',
        sign: 'positive',
        isOptional: true,
        visibleWhen: IS_CURVE,
      },
      arc: {
        kind: 'length',
        label: 'Arc',
        sign: 'positive',
        isOptional: true,
        visibleWhen: IS_CURVE,
      },
      elements: {
        kind: 'choice',
        label: 'Curve data',
        options: [
          { value: 'tangent', label: 'Tangent' },
          { value: 'all', label: 'Bearing, Δ or chord' },
        ],
        visibleWhen: IS_CURVE,
      },
      chordBearing: {
        kind: 'bearing',
        label: 'Chord bearing',
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      chord: {
        kind: 'length',
        label: 'Chord',
        sign: 'positive',
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      delta: {
        kind: 'angle',
        label: 'Central angle',
        sign: 'positive',
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      radialBearing: {
        kind: 'bearing',
        label: 'Bearing to centre',
        isOptional: true,
        visibleWhen: HAS_ALL_ELEMENTS,
      },
      extent: {
        kind: 'choice',
        label: 'From radius and chord alone',
        options: [
          { value: 'minor', label: 'Under 180°' },
          { value: 'major', label: 'Over 180°' },
        ],
        visibleWhen: HAS_ALL_ELEMENTS,
      },
    },
  },
  placement: {
    kind: 'choice',
    label: 'Place it on the ground by',
    options: [
      { value: 'none', label: 'Nothing' },
      { value: 'start', label: 'Beginning' },
      { value: 'monuments', label: 'Monuments' },
    ],
  },
  start: { kind: 'point', label: 'Point of beginning', visibleWhen: { placement: ['start'] } },
  monuments: {
    kind: 'table',
    label: 'Found monuments',
    hint: 'Corner 1 is the point of beginning, and each call starts at the corner with its number.',
    rowLabel: 'Monument',
    minRows: 1,
    maxRows: 200,
    visibleWhen: { placement: ['monuments'] },
    columns: {
      corner: { kind: 'number', label: 'Corner', sign: 'positive' },
      point: { kind: 'point', label: 'Monument' },
      isHeld: { kind: 'toggle', label: 'Use in the fit', defaultValue: true },
    },
  },
  cornerPrefix: {
    kind: 'text',
    label: 'Corner names start with',
    defaultText: 'C',
    isNamePrefix: true,
    section: 'Options',
  },
  hasDescription: { kind: 'toggle', label: 'Write a description', section: 'Options' },
} as const satisfies Fields;

export type DeedInput = InputOf<typeof DEED_FIELDS>;
