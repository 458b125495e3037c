import { OFFSET_TABLE_FIELD, POINT_TABLE_FIELD } from '@/calculators/core/commonFields';
import type { Fields, InputOf } from '@/calculators/core/fields';

export const BASELINE_FIELDS = {
  shape: {
    kind: 'choice',
    label: 'Shape',
    options: [
      { value: 'line', label: 'Line' },
      { value: 'radius', label: 'Arc by radius' },
      { value: 'threePoints', label: '3-point arc' },
    ],
  },
  start: { kind: 'point', usesElevation: true, label: 'Start' },
  middle: { kind: 'point', label: 'Point on the arc', visibleWhen: { shape: ['threePoints'] } },
  end: { kind: 'point', usesElevation: true, label: 'End' },
  radius: {
    kind: 'length',
    label: 'Radius',
    hint: 'For more than a semicircle, use a 3-point arc',
    sign: 'positive',
    visibleWhen: { shape: ['radius'] },
  },
  turn: {
    kind: 'choice',
    label: 'The arc turns',
    options: [
      { value: 'left', label: 'Left' },
      { value: 'right', label: 'Right' },
    ],
    visibleWhen: { shape: ['radius'] },
  },
  task: {
    kind: 'choice',
    label: 'Find',
    options: [
      { value: 'coordinates', label: 'Coordinates' },
      { value: 'chainage', label: 'Chainage' },
      { value: 'divide', label: 'Divisions' },
    ],
  },
  positions: {
    ...OFFSET_TABLE_FIELD,
    hint: 'Offsets to the left are negative. Blank is on the line.',
    visibleWhen: { task: ['coordinates'] },
    columns: {
      ...OFFSET_TABLE_FIELD.columns,
      name: { kind: 'text', label: 'Name' },
    },
  },
  points: {
    ...POINT_TABLE_FIELD,
    visibleWhen: { task: ['chainage'] },
  },
  division: {
    kind: 'choice',
    label: 'Divide',
    options: [
      { value: 'equal', label: 'Into equal parts' },
      { value: 'interval', label: 'At an interval' },
    ],
    visibleWhen: { task: ['divide'] },
  },
  partCount: {
    kind: 'number',
    label: 'Number of parts',
    sign: 'positive',
    visibleWhen: { division: ['equal'] },
  },
  interval: {
    kind: 'length',
    label: 'Interval',
    hint: 'Measured from the start',
    sign: 'positive',
    visibleWhen: { division: ['interval'] },
  },
  startChainage: {
    kind: 'chainage',
    label: 'Start chainage',
    hint: 'Blank is 0',
    isOptional: true,
    section: 'Options',
  },
  offset: {
    kind: 'length',
    label: 'Offset of the divisions',
    hint: 'Left is negative',
    isOptional: true,
    visibleWhen: { task: ['divide'] },
    section: 'Options',
  },
  startLevel: {
    kind: 'length',
    label: 'Start level',
    hint: 'Blank uses the elevation of the project point',
    isOptional: true,
    section: 'Options',
  },
  endLevel: { kind: 'length', label: 'End level', isOptional: true, section: 'Options' },
} as const satisfies Fields;

export type BaselineForm = InputOf<typeof BASELINE_FIELDS>;
