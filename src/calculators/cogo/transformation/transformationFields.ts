import type { Fields, InputOf } from '@/calculators/core/fields';

const MANUAL = { visibleWhen: { method: ['manual'] } } as const;
const HELMERT = { visibleWhen: { method: ['helmert'] } } as const;

export const TRANSFORMATION_FIELDS = {
  method: {
    kind: 'choice',
    label: 'Method',
    options: [
      { value: 'manual', label: 'Shift, rotate, scale' },
      { value: 'helmert', label: 'Helmert fit' },
    ],
  },
  shiftMode: {
    kind: 'choice',
    label: 'Shift',
    options: [
      { value: 'delta', label: 'By E and N' },
      { value: 'point', label: 'To a point' },
    ],
    ...MANUAL,
  },
  shiftE: {
    kind: 'length',
    label: 'Shift E',
    isEastComponent: true,
    isOptional: true,
    visibleWhen: { shiftMode: ['delta'] },
  },
  shiftN: {
    kind: 'length',
    label: 'Shift N',
    isOptional: true,
    visibleWhen: { shiftMode: ['delta'] },
  },
  base: {
    kind: 'point',
    label: 'Move from',
    hint: 'Any rotation and scale are about this point',
    visibleWhen: { shiftMode: ['point'] },
  },
  destination: { kind: 'point', label: 'Move to', visibleWhen: { shiftMode: ['point'] } },
  pivot: {
    kind: 'point',
    label: 'About',
    isOptional: true,
    visibleWhen: { shiftMode: ['delta'] },
    section: 'Rotate and scale',
  },
  rotation: {
    kind: 'angle',
    label: 'Rotation',
    hint: 'Clockwise is positive',
    isOptional: true,
    ...MANUAL,
    section: 'Rotate and scale',
  },
  manualScale: {
    kind: 'choice',
    label: 'Scale',
    options: [
      { value: 'typed', label: 'By a factor' },
      { value: 'toGrid', label: 'Ground to grid' },
      { value: 'toGround', label: 'Grid to ground' },
    ],
    ...MANUAL,
    section: 'Rotate and scale',
  },
  manualFactor: {
    kind: 'number',
    label: 'Scale factor',
    hint: 'Blank is 1',
    sign: 'positive',
    isOptional: true,
    visibleWhen: { manualScale: ['typed'] },
    section: 'Rotate and scale',
  },
  pairs: {
    kind: 'table',
    label: 'Control pairs',
    hint: 'The same mark in the old and the new coordinates',
    rowLabel: 'Pair',
    minRows: 2,
    maxRows: 100,
    ...HELMERT,
    columns: {
      source: { kind: 'point', label: 'Old' },
      target: { kind: 'point', label: 'New' },
      isUsed: { kind: 'toggle', label: 'Use in the fit', defaultValue: true },
    },
  },
  fitScale: {
    kind: 'choice',
    label: 'Scale',
    options: [
      { value: 'free', label: 'Free' },
      { value: 'typed', label: 'Fixed' },
      { value: 'toGrid', label: 'Ground to grid' },
    ],
    ...HELMERT,
  },
  fitFactor: {
    kind: 'number',
    label: 'Scale factor',
    hint: 'Blank is 1',
    sign: 'positive',
    isOptional: true,
    visibleWhen: { fitScale: ['typed'] },
  },
  points: {
    kind: 'table',
    label: 'Points to transform',
    rowLabel: 'Point',
    minRows: 0,
    maxRows: 1000,
    columns: { point: { kind: 'point', usesElevation: true, usesCode: true, label: 'Point' } },
  },
  shiftZ: {
    kind: 'length',
    label: 'Elevation shift',
    hint: 'Added to project points that have an elevation',
    isOptional: true,
    section: 'Elevations',
  },
} as const satisfies Fields;

export type TransformationInput = InputOf<typeof TRANSFORMATION_FIELDS>;
