import { msg } from '@/core/message';
import { createSuccess, type Outcome } from '@/core/outcome';
import { type AlignmentDesign, designAlignment } from '@/domain/alignment/designAlignment';
import { designRoad } from '@/domain/roads/designRoad';

import { defineCalculator } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import { addMissingValues } from '../core/draft';
import type { Fields } from '../core/fields';
import { ALIGNMENT_FIELD, ZONE_FIELD } from './alignmentFields';
import { buildAlignmentReport } from './alignmentReport';
import { ROAD_TYPE } from './roadViews';
import { TEMPLATE_FIELDS } from './templateFields';

const OPTIONAL_LENGTH = { kind: 'length', sign: 'nonNegative', isOptional: true } as const;

const FROM_PIS = { source: ['pis'] } as const;

const FIELDS = {
  source: {
    kind: 'choice',
    label: msg('Centreline'),
    options: [
      { value: 'pis', label: msg('From PIs') },
      { value: 'alignment', label: msg('Imported or saved') },
    ],
  },
  alignment: {
    ...ALIGNMENT_FIELD,
    hint: msg('Its profile, sections and superelevation are kept unless you enter others below'),
    visibleWhen: { source: ['alignment'] },
  },
  startChainage: {
    kind: 'chainage',
    label: msg('Start chainage'),
    defaultText: '0',
    visibleWhen: FROM_PIS,
  },
  hasTransitions: { kind: 'toggle', label: msg('Transitions'), visibleWhen: FROM_PIS },
  pis: {
    kind: 'table',
    label: msg('Start, PIs and end'),
    hint: msg('The first and last points have no radius'),
    rowLabel: msg('Point'),
    getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
    minRows: 2,
    maxRows: 1000,
    visibleWhen: FROM_PIS,
    columns: {
      point: { kind: 'point', label: msg('Point') },
      radius: { ...OPTIONAL_LENGTH, label: msg('Radius'), sign: 'positive' },
      entryLength: {
        ...OPTIONAL_LENGTH,
        label: msg('Transition in'),
        visibleWhen: { hasTransitions: [true] },
      },
      exitLength: {
        ...OPTIONAL_LENGTH,
        label: msg('Transition out'),
        visibleWhen: { hasTransitions: [true] },
      },
    },
  },
  curveType: {
    kind: 'choice',
    label: msg('Vertical curves'),
    section: msg('Profile'),
    options: [
      { value: 'parabola', label: msg('Parabolic') },
      { value: 'circle', label: msg('Circular') },
    ],
  },
  profile: {
    kind: 'table',
    label: msg('Start, PVIs and end'),
    rowLabel: msg('Level'),
    getRowNoun: (count) => msg('{count, plural, one {level} other {levels}}', { count }),
    minRows: 0,
    maxRows: 2000,
    section: msg('Profile'),
    columns: {
      chainage: { kind: 'chainage', label: msg('Chainage') },
      level: { kind: 'length', label: msg('Level') },
      length: {
        ...OPTIONAL_LENGTH,
        label: msg('Curve length'),
        visibleWhen: { curveType: ['parabola'] },
      },
      radius: {
        ...OPTIONAL_LENGTH,
        label: msg('Radius'),
        visibleWhen: { curveType: ['circle'] },
      },
      zone: ZONE_FIELD,
    },
  },
  ...TEMPLATE_FIELDS,
  hasEquations: {
    kind: 'toggle',
    label: msg('The chainage jumps'),
    section: msg('Station equations'),
  },
  equations: {
    kind: 'table',
    label: msg('Equations'),
    hint: msg(
      'In order along the road. Zone 1 is before the first equation and zone 2 is after it.',
    ),
    rowLabel: msg('Equation'),
    getRowNoun: (count) => msg('{count, plural, one {equation} other {equations}}', { count }),
    minRows: 1,
    maxRows: 50,
    section: msg('Station equations'),
    visibleWhen: { ...FROM_PIS, hasEquations: [true] },
    columns: {
      backChainage: { kind: 'chainage', label: msg('Back chainage') },
      aheadChainage: { kind: 'chainage', label: msg('Ahead chainage') },
    },
  },
} as const satisfies Fields;

export const alignmentCalculator = defineCalculator({
  type: ROAD_TYPE,
  label: msg('Road'),
  summary: msg('Alignment, profile and template, with pegs, cut sheet, sections and stakeout'),
  inputVersion: 2,
  inputMigrations: { 1: (draft) => addMissingValues(FIELDS, draft) },
  fields: FIELDS,
  usesScale: 'choice',
  computeResult(input, { scale }): Outcome<AlignmentDesign> {
    const design = designAlignment(input, getAppliedFactor(scale));
    if (!design.ok) return design;
    const road = designRoad(design.value.alignment, input);
    if (!road.ok) return road;
    return createSuccess({ ...design.value, alignment: road.value }, [
      ...design.warnings,
      ...road.warnings,
    ]);
  },
  buildReport: (design, { pis }, { format }) =>
    buildAlignmentReport(design, pis?.map(({ point }) => point) ?? [], format),
  buildDataset: ({ alignment }) => ({ kind: 'alignment', content: alignment }),
  example: {
    title: msg('Link road'),
    texts: {
      hasTransitions: true,
      pis: [
        { point: { name: 'A', e: '1000', n: '2000' } },
        {
          point: { name: 'IP1', e: '1200', n: '2150' },
          radius: '200',
          entryLength: '40',
          exitLength: '40',
        },
        { point: { name: 'IP2', e: '1480', n: '2060' }, radius: '150' },
        { point: { name: 'B', e: '1640', n: '2220' } },
      ],
      profile: [
        { chainage: '0', level: '42.5' },
        { chainage: '250', level: '50', length: '100' },
        { chainage: '550', level: '44', length: '120' },
        { chainage: '740', level: '45.9' },
      ],
      strings: [
        { kind: 'lane', width: '3.5', crossfall: '-2.5' },
        { kind: 'kerb', width: '0.15', height: '0.125' },
        { kind: 'verge', width: '1.5', crossfall: '-4' },
        { kind: 'batter', cutSlope: '1.5', fillSlope: '2' },
      ],
      layers: [{ thickness: '0.1' }, { thickness: '0.25' }],
      superelevation: [
        { chainage: '110' },
        { chainage: '170', left: '5', right: '-5' },
        { chainage: '315', left: '5', right: '-5' },
        { chainage: '375' },
      ],
    },
  },
});
