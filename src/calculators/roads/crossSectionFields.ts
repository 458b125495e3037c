import type { Fields, InputOf } from '../core/fields';
import { CROSSFALL_FIELDS, ZONE_FIELD, ZONE_TOGGLE_FIELD } from './alignmentFields';
import { CENTRELINE_FIELDS } from './centrelineSource';
import { VOLUME_OPTION_FIELDS } from './volumeFields';

/** The formation, its side slopes and the volume options. */
export const EARTHWORKS_FIELDS = {
  formationWidth: { kind: 'length', label: 'Formation width', sign: 'positive' },
  ...CROSSFALL_FIELDS,
  cutSlope: {
    kind: 'number',
    label: 'Cut slope, 1 in',
    hint: 'Distance across for 1 up. Enter 0 for a vertical face.',
    sign: 'nonNegative',
  },
  fillSlope: { kind: 'number', label: 'Fill slope, 1 in', sign: 'nonNegative' },
  ...VOLUME_OPTION_FIELDS,
  zeroSections: {
    kind: 'choice',
    label: 'Zero sections',
    hint: 'Where all cut changes to all fill',
    section: VOLUME_OPTION_FIELDS.rule.section,
    options: [
      { value: 'omit', label: 'Leave out' },
      { value: 'add', label: 'Add' },
    ],
  },
} as const satisfies Fields;

export const CROSS_SECTION_FIELDS = {
  ...CENTRELINE_FIELDS,
  centreline: {
    ...CENTRELINE_FIELDS.centreline,
    hint: 'A centreline gives the formation levels and places the catch points',
    options: [{ value: 'none', label: 'None' }, ...CENTRELINE_FIELDS.centreline.options],
  },
  depth: {
    kind: 'length',
    label: 'Formation below profile',
    isOptional: true,
    visibleWhen: { centreline: ['alignment', 'line'] },
  },
  source: {
    kind: 'choice',
    label: 'Ground',
    options: [
      { value: 'typed', label: 'Offsets and levels' },
      { value: 'points', label: 'Project points' },
    ],
  },
  shots: {
    kind: 'table',
    label: 'Ground levels',
    hint: 'Give the chainage and formation level once for each section. Offsets to the left are negative.',
    rowLabel: 'Shot',
    minRows: 1,
    maxRows: 500,
    visibleWhen: { source: ['typed'] },
    columns: {
      chainage: { kind: 'chainage', label: 'Chainage', isOptional: true, isNarrow: true },
      offset: { kind: 'length', label: 'Offset', isNarrow: true },
      level: { kind: 'length', label: 'Ground' },
      formationLevel: { kind: 'length', label: 'Formation', isOptional: true },
      zone: ZONE_FIELD,
    },
  },
  points: {
    kind: 'pointSet',
    label: 'Ground points',
    minCount: 1,
    visibleWhen: { source: ['points'] },
  },
  tolerance: {
    kind: 'length',
    label: 'Chainage tolerance',
    hint: 'Points this close in chainage form one section',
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
