import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';

import { ARC_SIDE_COLUMNS } from '../../core/arcSides';

const CUT_OFF_SECTION = msg('Cut off an area');
const OPTIONS_SECTION = msg('Arc sides and description');

export const AREA_FIELDS = {
  points: {
    kind: 'table',
    label: msg('Points'),
    hint: msg('In order around the boundary, in either direction'),
    rowLabel: msg('Point'),
    getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
    minRows: 3,
    maxRows: 500,
    columns: {
      point: { kind: 'point', label: msg('Point') },
      ...ARC_SIDE_COLUMNS,
    },
  },
  cutRule: {
    kind: 'choice',
    label: msg('Cut-off line'),
    options: [
      { value: 'none', label: msg('None') },
      { value: 'parallel', label: msg('Parallel to a side') },
      { value: 'bearing', label: msg('On a bearing') },
      { value: 'corner', label: msg('From a corner') },
      { value: 'point', label: msg('Through a point') },
    ],
    section: CUT_OFF_SECTION,
  },
  cutCorner: {
    kind: 'text',
    label: msg('Starting at corner'),
    hint: msg('The name or row number of the point at which the side or line starts'),
    defaultText: '1',
    visibleWhen: { cutRule: ['parallel', 'corner'] },
    section: CUT_OFF_SECTION,
  },
  cutBearing: {
    kind: 'bearing',
    label: msg('Bearing of the line'),
    visibleWhen: { cutRule: ['bearing'] },
    section: CUT_OFF_SECTION,
  },
  cutPoint: {
    kind: 'point',
    label: msg('Line passes through'),
    visibleWhen: { cutRule: ['point'] },
    section: CUT_OFF_SECTION,
  },
  partSide: {
    kind: 'choice',
    label: msg('Part to cut off'),
    hint: msg('Looking along the line, across the polygon'),
    options: [
      { value: 'left', label: msg('On the left') },
      { value: 'right', label: msg('On the right') },
    ],
    visibleWhen: { cutRule: ['bearing', 'corner', 'point'] },
    section: CUT_OFF_SECTION,
  },
  cutArea: {
    kind: 'area',
    label: msg('Required area'),
    sign: 'positive',
    visibleWhen: { cutRule: ['parallel', 'bearing', 'corner', 'point'] },
    section: CUT_OFF_SECTION,
  },
  hasArcs: { kind: 'toggle', label: msg('Some sides are arcs'), section: OPTIONS_SECTION },
  hasDescription: { kind: 'toggle', label: msg('Write a description'), section: OPTIONS_SECTION },
  basis: {
    kind: 'choice',
    label: msg('Radii, cut-off and description use'),
    hint: msg('These differ only for points on the project’s map grid'),
    options: [
      { value: 'ground', label: msg('Ground values') },
      { value: 'grid', label: msg('Grid values') },
    ],
    section: OPTIONS_SECTION,
  },
} as const satisfies Fields;

export type AreaInput = InputOf<typeof AREA_FIELDS>;
