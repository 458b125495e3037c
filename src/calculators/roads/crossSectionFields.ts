import { msg } from '@/core/message';
import type { Draft } from '@/model/draft';

import { addMissingValues } from '../core/draft';
import type { Fields, InputOf } from '../core/fields';
import { CROSSFALL_FIELDS, ZONE_FIELD, ZONE_TOGGLE_FIELD } from './alignmentFields';
import { CENTRELINE_FIELDS } from './centrelineSource';
import { VOLUME_OPTION_FIELDS } from './volumeFields';

export const TYPED_FORMATION = { formation: ['typed'] } as const;

/** The formation, its side slopes and the volume options. */
export const EARTHWORKS_FIELDS = {
  formation: {
    kind: 'choice',
    label: msg('Formation'),
    options: [
      { value: 'typed', label: msg('One width') },
      { value: 'road', label: msg("The road's template") },
    ],
  },
  formationWidth: {
    kind: 'length',
    label: msg('Formation width'),
    sign: 'positive',
    visibleWhen: TYPED_FORMATION,
  },
  crossfall: { ...CROSSFALL_FIELDS.crossfall, visibleWhen: TYPED_FORMATION },
  rightCrossfall: { ...CROSSFALL_FIELDS.rightCrossfall, visibleWhen: TYPED_FORMATION },
  cutSlope: {
    kind: 'number',
    label: msg('Cut slope, 1 in'),
    hint: msg('Distance across for 1 up. Enter 0 for a vertical face.'),
    sign: 'nonNegative',
    visibleWhen: TYPED_FORMATION,
  },
  fillSlope: {
    kind: 'number',
    label: msg('Fill slope, 1 in'),
    sign: 'nonNegative',
    visibleWhen: TYPED_FORMATION,
  },
  extendsGround: {
    kind: 'toggle',
    label: msg('Level ground beyond the survey'),
    hint: msg('For a batter that does not meet the surveyed ground'),
  },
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

/** Earlier input versions had one formation, and always took the ground beyond the survey as level. */
export function addFormationValues(draft: Draft): Draft {
  return addMissingValues(EARTHWORKS_FIELDS, draft, { extendsGround: true });
}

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
    visibleWhen: { ...TYPED_FORMATION, centreline: ['alignment', 'line'] },
  },
  source: {
    kind: 'choice',
    label: msg('Ground'),
    options: [
      { value: 'typed', label: msg('Offsets and levels') },
      { value: 'points', label: msg('Project points') },
      { value: 'imported', label: msg('Imported') },
    ],
  },
  shots: {
    kind: 'table',
    label: msg('Ground levels'),
    hint: msg(
      'Give the chainage, and any formation level, once for each section. Offsets to the left are negative.',
    ),
    rowLabel: msg('Shot'),
    getRowNoun: (count) => msg('{count, plural, one {shot} other {shots}}', { count }),
    minRows: 1,
    maxRows: 5000,
    visibleWhen: { source: ['typed'] },
    columns: {
      chainage: { kind: 'chainage', label: msg('Chainage'), isOptional: true, isNarrow: true },
      offset: { kind: 'length', label: msg('Offset'), isNarrow: true },
      level: { kind: 'length', label: msg('Ground') },
      formationLevel: {
        kind: 'length',
        label: msg('Formation'),
        isOptional: true,
        visibleWhen: TYPED_FORMATION,
      },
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
