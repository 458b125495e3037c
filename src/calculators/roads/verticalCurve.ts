import { type Label, msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import {
  computeVerticalCurve,
  type CurveLevel,
  type VerticalCurve,
} from '@/domain/curves/verticalCurve';
import type { ReportValue } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import { defineCalculator } from '../core/definition';
import { createValue } from '../core/reportParts';
import { buildTable } from '../core/reportTables';
import { createMarker } from '../core/sketchParts';
import { ALIGNMENT_FIELD, ZONE_FIELD, ZONE_TOGGLE_FIELD } from './alignmentFields';
import { drawProfile } from './alignmentSketches';

function describeLevel(key: string, label: Label, { chainage, z }: CurveLevel): ReportValue[] {
  return [
    createValue(`${key}_level`, msg('{label} level', { label }), 'length', z),
    createValue(`${key}_chainage`, msg('{label} chainage', { label }), 'chainage', chainage),
  ];
}

function drawVerticalCurve(curve: VerticalCurve): Sketch {
  const { bvc, evc, middle, turningPoint } = curve;
  const chainageShift = middle.chainage - middle.distance;
  const hasEquations = curve.levels.some(
    ({ chainage, distance }) => Math.abs(chainage - distance - chainageShift) > 1e-3,
  );
  const markLevel = ({ distance, z }: CurveLevel, label: Label): Shape =>
    createMarker('result', { e: distance + chainageShift, n: z }, label);
  return drawProfile(curve.profile, { chainageShift, hasEquations }, [
    createMarker('known', { e: middle.chainage, n: middle.tangentLevel }, msg('PVI')),
    markLevel(bvc, 'BVC'),
    markLevel(evc, 'EVC'),
    ...(turningPoint
      ? [markLevel(turningPoint, curve.isCrest ? msg('High point') : msg('Low point'))]
      : []),
  ]);
}

export const verticalCurveCalculator = defineCalculator({
  type: 'vertical-curve',
  label: msg('Vertical curve'),
  summary: msg('Levels through a crest or sag, with its high or low point and K'),
  inputVersion: 1,
  fields: {
    pviChainage: { kind: 'chainage', label: msg('PVI chainage') },
    pviLevel: { kind: 'length', label: msg('PVI level') },
    gradeIn: {
      kind: 'percent',
      label: msg('Grade in'),
      hint: msg('Negative falls as the chainage increases'),
    },
    gradeOut: { kind: 'percent', label: msg('Grade out') },
    size: {
      kind: 'choice',
      label: msg('Size by'),
      options: [
        { value: 'length', label: msg('Length') },
        { value: 'k', label: msg('K') },
      ],
    },
    length: {
      kind: 'length',
      label: msg('Curve length'),
      sign: 'positive',
      visibleWhen: { size: ['length'] },
    },
    kValue: {
      kind: 'length',
      label: msg('K value'),
      hint: msg('Length for each 1% of change in grade'),
      sign: 'positive',
      visibleWhen: { size: ['k'] },
    },
    interval: { kind: 'length', label: msg('Level interval'), sign: 'positive', isOptional: true },
    chainages: {
      kind: 'table',
      label: msg('Chainages'),
      rowLabel: msg('Level'),
      getRowNoun: (count) => msg('{count, plural, one {level} other {levels}}', { count }),
      minRows: 0,
      maxRows: 200,
      section: msg('Other chainages'),
      columns: { chainage: { kind: 'chainage', label: msg('Chainage') }, zone: ZONE_FIELD },
    },
    alignment: {
      ...ALIGNMENT_FIELD,
      hint: msg('Saves a copy with these levels, for pegs, cut sheets and cross-sections'),
      isOptional: true,
      section: msg('Levels for an alignment'),
    },
    hasEquations: ZONE_TOGGLE_FIELD,
    pviZone: { ...ZONE_FIELD, label: msg('PVI zone'), section: ZONE_TOGGLE_FIELD.section },
  },
  computeResult: (input) =>
    computeVerticalCurve({
      ...input,
      pvi: { chainage: input.pviChainage, zone: input.pviZone },
      length:
        input.length ??
        requireValue(input.kValue, 'kValue') * Math.abs(input.gradeOut - input.gradeIn),
      alignment: input.alignment?.content ?? null,
    }),
  buildReport(curve) {
    const { middle, turningPoint, isCrest } = curve;
    const turningLabel = isCrest ? msg('High point') : msg('Low point');
    return {
      headline: [
        ...(turningPoint ? describeLevel('turning_point', turningLabel, turningPoint) : []),
        createValue('level_at_pvi', msg('Curve level at the PVI'), 'length', middle.z),
      ],
      values: [
        createValue('curve_type', msg('Curve'), 'text', isCrest ? msg('Crest') : msg('Sag')),
        ...(turningPoint
          ? []
          : [createValue('turning_point', turningLabel, 'text', msg('Not on the curve'))]),
        createValue('k', msg('K, length per 1%'), 'length', curve.kValue),
        createValue('curve_length', msg('Curve length'), 'length', curve.length),
        ...describeLevel('bvc', 'BVC', curve.bvc),
        ...describeLevel('evc', 'EVC', curve.evc),
      ],
      sketches: [drawVerticalCurve(curve)],
      tables: [
        buildTable('levels', msg('Levels'), curve.levels, [
          ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
          ['level', msg('Level'), 'length', (row) => row.z],
          ['grade', msg('Grade'), 'percent', (row) => row.grade * 100],
          ['point', msg('Point'), 'text', (row) => row.label],
          ['tangent_level', msg('Tangent level'), 'length', (row) => row.tangentLevel],
          ['tangent_offset', msg('Tangent offset'), 'length', (row) => row.z - row.tangentLevel],
        ]),
      ],
      method: msg(
        'Symmetric parabola: the offset from the tangent at x from the BVC is (g2 − g1)x²/2L. Lengths are horizontal.',
      ),
    };
  },
  buildDataset: ({ alignment }) => alignment && { kind: 'alignment', content: alignment },
  example: {
    title: msg('Crest at chainage 500'),
    texts: {
      pviChainage: '500',
      pviLevel: '50',
      gradeIn: '3',
      gradeOut: '-2',
      length: '100',
      interval: '20',
    },
  },
});
