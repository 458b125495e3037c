import { OFFSET_TABLE_FIELD, POINT_TABLE_FIELD } from '@/calculators/core/commonFields';
import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';

export const BASELINE_FIELDS = {
  shape: {
    kind: 'choice',
    label: msg('Shape'),
    options: [
      { value: 'line', label: msg('Line') },
      { value: 'radius', label: msg('Arc by radius') },
      { value: 'threePoints', label: msg('3-point arc') },
    ],
  },
  start: { kind: 'point', usesElevation: true, label: msg('Start') },
  middle: {
    kind: 'point',
    label: msg('Point on the arc'),
    visibleWhen: { shape: ['threePoints'] },
  },
  end: { kind: 'point', usesElevation: true, label: msg('End') },
  radius: {
    kind: 'length',
    label: msg('Radius'),
    hint: msg('For more than a semicircle, use a 3-point arc'),
    sign: 'positive',
    visibleWhen: { shape: ['radius'] },
  },
  turn: {
    kind: 'choice',
    label: msg('The arc turns'),
    options: [
      { value: 'left', label: msg('Left') },
      { value: 'right', label: msg('Right') },
    ],
    visibleWhen: { shape: ['radius'] },
  },
  task: {
    kind: 'choice',
    label: msg('Find'),
    options: [
      { value: 'coordinates', label: msg('Coordinates') },
      { value: 'chainage', label: msg('Chainage') },
      { value: 'divide', label: msg('Divisions') },
    ],
  },
  positions: {
    ...OFFSET_TABLE_FIELD,
    hint: msg('Offsets to the left are negative. Blank is on the line.'),
    visibleWhen: { task: ['coordinates'] },
    columns: {
      ...OFFSET_TABLE_FIELD.columns,
      name: { kind: 'text', label: msg('Name') },
    },
  },
  points: {
    ...POINT_TABLE_FIELD,
    visibleWhen: { task: ['chainage'] },
  },
  division: {
    kind: 'choice',
    label: msg('Divide'),
    options: [
      { value: 'equal', label: msg('Into equal parts') },
      { value: 'interval', label: msg('At an interval') },
    ],
    visibleWhen: { task: ['divide'] },
  },
  partCount: {
    kind: 'number',
    label: msg('Number of parts'),
    sign: 'positive',
    visibleWhen: { division: ['equal'] },
  },
  interval: {
    kind: 'length',
    label: msg('Interval'),
    hint: msg('Measured from the start'),
    sign: 'positive',
    visibleWhen: { division: ['interval'] },
  },
  startChainage: {
    kind: 'chainage',
    label: msg('Start chainage'),
    hint: msg('Blank is 0'),
    isOptional: true,
    section: msg('Options'),
  },
  offset: {
    kind: 'length',
    label: msg('Offset of the divisions'),
    hint: msg('Left is negative'),
    isOptional: true,
    visibleWhen: { task: ['divide'] },
    section: msg('Options'),
  },
  startLevel: {
    kind: 'length',
    label: msg('Start level'),
    hint: msg('Blank uses the elevation of the project point'),
    isOptional: true,
    section: msg('Options'),
  },
  endLevel: { kind: 'length', label: msg('End level'), isOptional: true, section: msg('Options') },
} as const satisfies Fields;

export type BaselineForm = InputOf<typeof BASELINE_FIELDS>;
