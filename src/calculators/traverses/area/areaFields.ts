import type { Fields, InputOf } from '@/calculators/core/fields';

const CUT_OFF_SECTION = 'Cut off an area';
const OPTIONS_SECTION = 'Arc sides and description';

export const AREA_FIELDS = {
  points: {
    kind: 'table',
    label: 'Points',
    hint: 'In order around the boundary, in either direction',
    rowLabel: 'Point',
    minRows: 3,
    maxRows: 500,
    columns: {
      point: { kind: 'point', label: 'Point' },
      turn: {
        kind: 'choice',
        label: 'Side to the next point',
        options: [
          { value: 'straight', label: 'Straight' },
          { value: 'left', label: 'Curve left' },
          { value: 'right', label: 'Curve right' },
        ],
        visibleWhen: { hasArcs: [true] },
      },
      radius: {
        kind: 'length',
        label: 'Radius',
        sign: 'positive',
        visibleWhen: { hasArcs: [true], turn: ['left', 'right'] },
      },
      isMajor: {
        kind: 'toggle',
        label: 'Over 180°',
        visibleWhen: { hasArcs: [true], turn: ['left', 'right'] },
      },
    },
  },
  cutRule: {
    kind: 'choice',
    label: 'Cut-off line',
    options: [
      { value: 'none', label: 'None' },
      { value: 'parallel', label: 'Parallel to a side' },
      { value: 'bearing', label: 'On a bearing' },
      { value: 'corner', label: 'From a corner' },
      { value: 'point', label: 'Through a point' },
    ],
    section: CUT_OFF_SECTION,
  },
  cutCorner: {
    kind: 'text',
    label: 'Starting at corner',
    hint: 'The name or row number of the point at which the side or line starts',
    defaultText: '1',
    visibleWhen: { cutRule: ['parallel', 'corner'] },
    section: CUT_OFF_SECTION,
  },
  cutBearing: {
    kind: 'bearing',
    label: 'Bearing of the line',
    visibleWhen: { cutRule: ['bearing'] },
    section: CUT_OFF_SECTION,
  },
  cutPoint: {
    kind: 'point',
    label: 'Line passes through',
    visibleWhen: { cutRule: ['point'] },
    section: CUT_OFF_SECTION,
  },
  partSide: {
    kind: 'choice',
    label: 'Part to cut off',
    hint: 'Looking along the line, across the polygon',
    options: [
      { value: 'left', label: 'On the left' },
      { value: 'right', label: 'On the right' },
    ],
    visibleWhen: { cutRule: ['bearing', 'corner', 'point'] },
    section: CUT_OFF_SECTION,
  },
  cutArea: {
    kind: 'area',
    label: 'Required area',
    sign: 'positive',
    visibleWhen: { cutRule: ['parallel', 'bearing', 'corner', 'point'] },
    section: CUT_OFF_SECTION,
  },
  hasArcs: { kind: 'toggle', label: 'Some sides are arcs', section: OPTIONS_SECTION },
  hasDescription: { kind: 'toggle', label: 'Write a description', section: OPTIONS_SECTION },
  basis: {
    kind: 'choice',
    label: 'Radii, cut-off and description use',
    hint: 'These differ only for points on the project’s map grid',
    options: [
      { value: 'ground', label: 'Ground values' },
      { value: 'grid', label: 'Grid values' },
    ],
    section: OPTIONS_SECTION,
  },
} as const satisfies Fields;

export type AreaInput = InputOf<typeof AREA_FIELDS>;
