import { msg } from '@/core/message';

import type { Fields, InputOf } from '../core/fields';
import { CROSSFALL_FIELDS, ZONE_FIELD, ZONE_TOGGLE_FIELD } from './alignmentFields';
import { CENTRELINE_FIELDS } from './centrelineSource';
import { VOLUME_OPTION_FIELDS } from './volumeFields';

/** The formation, its side slopes and the volume options. */
export const EARTHWORKS_FIELDS = {
  formationWidth: { kind: 'length', label: msg('Formation width'), sign: 'positive' },
  ...CROSSFALL_FIELDS,
  cutSlope: {
    kind: 'number',
    label: msg('Cut slope, 1 in'),
    hint: msg('Distance across for 1 up. Enter 0 for a vertical face.'),
    sign: 'nonNegative',
  },
  fillSlope: { kind: 'number', label: msg('Fill slope, 1 in'), sign: 'nonNegative' },
  ...VOLUME_OPTION_FIELDS,
  zeroSections: {
    kind: 'choice',
    label: msg('Zero sections'),
    hint: msg('Where all cut changes to all fill'),
    section: VOLUME_OPTION_FIELDS.rule.section,
    options: [
      { value: 'omit', label: msg('Leave out') },
      { value: 'add', label: msg('Add') },
    ],
  },
} as const satisfies Fields;

export const CROSS_SECTION_FIELDS = {
  ...CENTRELINE_FIELDS,
  centreline: {
    ...CENTRELINE_FIELDS.centreline,
    hint: msg('A centreline gives the formation levels and places the catch points'),
    options: [{ value: 'none', label: msg('None') }, ...CENTRELINE_FIELDS.centreline.options],
  },
  depth: {
    kind: 'length',
    label: msg('Formation below profile'),
    isOptional: true,
    visibleWhen: { centreline: ['alignment', 'line'] },
  },
  source: {
    kind: 'choice',
    label: msg('Ground'),
    options: [
      { value: 'typed', label: msg('Offsets and levels') },
      { value: 'points', label: msg('Project points') },
    ],
  },
  shots: {
    kind: 'table',
    label: msg('Ground levels'),
    hint: msg(
      'Give the chainage and formation level once for each section. Offsets to the left are negative.',
    ),
    rowLabel: msg('Shot'),
    getRowNoun: (count) => msg('{count, plural, one {shot} other {shots}}', { count }),
    minRows: 1,
    maxRows: 500,
    visibleWhen: { source: ['typed'] },
    columns: {
      chainage: { kind: 'chainage', label: msg('Chainage'), isOptional: true, isNarrow: true },
      offset: { kind: 'length', label: msg('Offset'), isNarrow: true },
      level: { kind: 'length', label: msg('Ground') },
      formationLevel: { kind: 'length', label: msg('Formation'), isOptional: true },
      zone: ZONE_FIELD,
    },
  },
  points: {
    kind: 'pointSet',
    label: msg('Ground points'),
    minCount: 1,
    visibleWhen: { source: ['points'] },
  },
  tolerance: {
    kind: 'length',
    label: msg('Chainage tolerance'),
    hint: msg('Points this close in chainage form one section'),
    sign: 'positive',
    defaultText: '1',
    visibleWhen: { source: ['points'] },
  },
  ...EARTHWORKS_FIELDS,
  hasEquations: {
    ...ZONE_TOGGLE_FIELD,
    visibleWhen: { centreline: ['alignment'], source: ['typed'] },
  },
} as const satisfies Fields;

export type EarthworksInput = InputOf<typeof EARTHWORKS_FIELDS>;
export type CrossSectionInput = InputOf<typeof CROSS_SECTION_FIELDS>;
