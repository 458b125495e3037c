import { msg } from '@/core/message';

import { POINT_TABLE_FIELD } from '../core/commonFields';
import { type Fields, type InputOf } from '../core/fields';

const FROM_PROJECT = {
  kind: 'pointSet',
  minCount: 1,
  visibleWhen: { source: ['project'] },
} as const;
const TYPED = {
  ...POINT_TABLE_FIELD,
  columns: { point: { kind: 'point', label: msg('Point'), elevation: 'optional' } },
  visibleWhen: { source: ['typed'] },
} as const;

export const DEFAULT_MATCH_RADIUS = 0.5;

export const AS_BUILT_FIELDS = {
  source: {
    kind: 'choice',
    label: msg('Points'),
    options: [
      { value: 'project', label: msg('From the project') },
      { value: 'typed', label: msg('Typed') },
    ],
  },
  designPoints: { ...FROM_PROJECT, label: msg('Design points') },
  measuredPoints: { ...FROM_PROJECT, label: msg('As-built points') },
  designRows: { ...TYPED, label: msg('Design points'), rowLabel: msg('Design point') },
  measuredRows: { ...TYPED, label: msg('As-built points'), rowLabel: msg('As-built point') },
  tolerance: {
    kind: 'length',
    label: msg('Tolerance'),
    hint: msg('In plan'),
    sign: 'positive',
    isOptional: true,
  },
  axes: {
    kind: 'choice',
    label: msg('Axes from'),
    options: [
      { value: 'rows', label: msg('Design rows') },
      { value: 'building', label: msg('Building') },
      { value: 'points', label: msg('Two points') },
    ],
  },
  building: {
    kind: 'dataset',
    datasetKind: 'linework',
    label: msg('Building or drawing'),
    visibleWhen: { axes: ['building'] },
  },
  axisStart: { kind: 'point', label: msg('Axis from'), visibleWhen: { axes: ['points'] } },
  axisEnd: { kind: 'point', label: msg('Axis to'), visibleWhen: { axes: ['points'] } },
  matchRadius: {
    kind: 'length',
    label: msg('Match within'),
    hint: msg('Blank is 0.5 m (1.64 ft)'),
    sign: 'positive',
    isOptional: true,
    section: msg('Options'),
  },
} as const satisfies Fields;

export type AsBuiltInput = InputOf<typeof AS_BUILT_FIELDS>;
