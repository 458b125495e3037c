import { msg } from '@/core/message';
import { designAlignment } from '@/domain/alignment/designAlignment';

import { defineCalculator } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import { ZONE_FIELD } from './alignmentFields';
import { buildAlignmentReport } from './alignmentReport';

const OPTIONAL_LENGTH = { kind: 'length', sign: 'nonNegative', isOptional: true } as const;

export const alignmentCalculator = defineCalculator({
  type: 'alignment',
  label: msg('Alignment'),
  summary: msg('A centreline and profile from a table of PIs'),
  inputVersion: 1,
  fields: {
    startChainage: { kind: 'chainage', label: msg('Start chainage'), defaultText: '0' },
    hasTransitions: { kind: 'toggle', label: msg('Transitions') },
    pis: {
      kind: 'table',
      label: msg('Start, PIs and end'),
      hint: msg('The first and last points have no radius'),
      rowLabel: msg('Point'),
      getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
      minRows: 2,
      maxRows: 200,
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
      maxRows: 200,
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
      visibleWhen: { hasEquations: [true] },
      columns: {
        backChainage: { kind: 'chainage', label: msg('Back chainage') },
        aheadChainage: { kind: 'chainage', label: msg('Ahead chainage') },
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
    },
  },
});
