import { designAlignment } from '@/domain/alignment/designAlignment';

import { defineCalculator } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import { ZONE_FIELD } from './alignmentFields';
import { buildAlignmentReport } from './alignmentReport';

const OPTIONAL_LENGTH = { kind: 'length', sign: 'nonNegative', isOptional: true } as const;

export const alignmentCalculator = defineCalculator({
  type: 'alignment',
  label: 'Alignment',
  summary: 'A centreline and profile from a table of PIs',
  inputVersion: 1,
  fields: {
    startChainage: { kind: 'chainage', label: 'Start chainage', defaultText: '0' },
    hasTransitions: { kind: 'toggle', label: 'Transitions' },
    pis: {
      kind: 'table',
      label: 'Start, PIs and end',
      hint: 'The first and last points have no radius',
      rowLabel: 'Point',
      minRows: 2,
      maxRows: 200,
      columns: {
        point: { kind: 'point', label: 'Point' },
        radius: { ...OPTIONAL_LENGTH, label: 'Radius', sign: 'positive' },
        entryLength: {
          ...OPTIONAL_LENGTH,
          label: 'Transition in',
          visibleWhen: { hasTransitions: [true] },
        },
        exitLength: {
          ...OPTIONAL_LENGTH,
          label: 'Transition out',
          visibleWhen: { hasTransitions: [true] },
        },
      },
    },
    curveType: {
      kind: 'choice',
      label: 'Vertical curves',
      section: 'Profile',
      options: [
        { value: 'parabola', label: 'Parabolic' },
        { value: 'circle', label: 'Circular' },
      ],
    },
    profile: {
      kind: 'table',
      label: 'Start, PVIs and end',
      rowLabel: 'Level',
      minRows: 0,
      maxRows: 200,
      section: 'Profile',
      columns: {
        chainage: { kind: 'chainage', label: 'Chainage' },
        level: { kind: 'length', label: 'Level' },
        length: {
          ...OPTIONAL_LENGTH,
          label: 'Curve length',
          visibleWhen: { curveType: ['parabola'] },
        },
        radius: { ...OPTIONAL_LENGTH, label: 'Radius', visibleWhen: { curveType: ['circle'] } },
        zone: ZONE_FIELD,
      },
    },
    hasEquations: { kind: 'toggle', label: 'The chainage jumps', section: 'Station equations' },
    equations: {
      kind: 'table',
      label: 'Equations',
      hint: 'In order along the road. Zone 1 is before the first equation and zone 2 is after it.',
      rowLabel: 'Equation',
      minRows: 1,
      maxRows: 50,
      section: 'Station equations',
      visibleWhen: { hasEquations: [true] },
      columns: {
        backChainage: { kind: 'chainage', label: 'Back chainage' },
        aheadChainage: { kind: 'chainage', label: 'Ahead chainage' },
      },
    },
  },
  usesScale: 'choice',
  computeResult: (input, { scale }) => designAlignment(input, getAppliedFactor(scale)),
  buildReport: (design, { pis }) =>
    buildAlignmentReport(
      design,
      pis.map(({ point }) => point),
    ),
  buildDataset: ({ alignment }) => ({ kind: 'alignment', content: alignment }),
  example: {
    title: 'Link road',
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
    },
  },
});
