import type { HorizontalCurve, Transition } from '@/domain/curves/horizontalCurve';
import { computeDistance } from '@/domain/geometry/plane';
import type { ReportTable, ReportValue } from '@/model/report';

import { defineCalculator } from '../core/definition';
import { createValue } from '../core/reportParts';
import { buildTable } from '../core/reportTables';
import { CURVE_FIELDS } from './curveFields';
import { computeCurveResult, type CurveResult, type SetOutRow } from './curveResult';
import { drawCurve } from './curveSketch';
import { listPegPoints, PEG_COORDINATE_COLUMNS } from './pegs';

function describeTransition(transition: Transition | null, title: string): ReportValue[] {
  if (!transition) return [];
  return [
    createValue('length', 'length Ls', 'length', transition.length),
    createValue('angle', 'angle θ', 'angle', transition.angle),
    createValue('parameter', 'parameter A', 'length', transition.parameter),
    createValue('shift', 'shift p', 'length', transition.shift),
    createValue('shift_abscissa', 'k', 'length', transition.shiftAbscissa),
    createValue('end_abscissa', 'along tangent', 'length', transition.endAbscissa),
    createValue('end_offset', 'tangent offset', 'length', transition.endOffset),
    createValue('long_tangent', 'long tangent', 'length', transition.longTangent),
    createValue('short_tangent', 'short tangent', 'length', transition.shortTangent),
    createValue('long_chord', 'chord', 'length', transition.longChord),
    createValue('back_angle', 'back angle', 'angle', transition.backAngle),
  ].map((value) => ({
    ...value,
    key: `${title.toLowerCase()}_${value.key}`,
    label: `${title} ${value.label}`,
  }));
}

function listTransitionValues(curve: HorizontalCurve): ReportValue[] {
  const { entry, exit } = curve;
  if (!entry && !exit) return [];
  return [
    createValue('total_length', 'Length with transitions', 'length', curve.length),
    createValue('arc_angle', 'Angle of the arc', 'angle', curve.circular.delta),
    ...(entry?.length === exit?.length
      ? describeTransition(entry, 'Transition')
      : [
          createValue('exit_tangent', 'Exit tangent length', 'length', curve.exitTangent),
          ...describeTransition(entry, 'Entry'),
          ...describeTransition(exit, 'Exit'),
        ]),
  ];
}

function buildSetOutTable({ rows, curve, isOnGrid, alignment }: CurveResult): ReportTable {
  const hasTransition = curve.entry !== null || curve.exit !== null;
  const measureFromLast = (row: SetOutRow, index: number): number | null =>
    index === 0
      ? null
      : computeDistance(rows[index - 1].centre, row.centre) / alignment.scaleFactor;
  return buildTable('pegs', hasTransition ? 'Set-out' : 'Set-out from BC', rows, [
    ['chainage', 'Chainage', 'chainage', (row) => row.chainage],
    ['set_up_at', 'From', 'text', (row) => (hasTransition ? row.sighting?.origin : null)],
    ['deflection', 'Deflection', 'angle', (row) => row.sighting?.deflection],
    ['chord', 'Chord', 'length', (row) => row.sighting?.chord],
    ['peg_to_peg', 'Peg to peg', 'length', measureFromLast],
    ['along_tangent', 'Along tangent', 'length', (row) => row.sighting?.tangentDistance],
    ['tangent_offset', 'Tangent offset', 'length', (row) => row.sighting?.tangentOffset],
    ['peg', 'Peg', 'text', (row) => row.centre.name],
    ...(isOnGrid ? PEG_COORDINATE_COLUMNS : []),
  ]);
}

export const curveCalculator = defineCalculator({
  type: 'curve',
  label: 'Curve',
  summary: 'Horizontal curve elements, transitions and set-out pegs',
  inputVersion: 1,
  fields: CURVE_FIELDS,
  usesScale: 'choice',
  computeResult: computeCurveResult,
  buildReport(result, input) {
    const { curve, rows } = result;
    const { circular } = curve;
    const elements = [
      createValue('delta', 'Deflection angle Δ', 'angle', curve.delta),
      createValue('radius', 'Radius R', 'length', circular.radius),
      createValue('tangent', 'Tangent length T', 'length', curve.entryTangent),
      createValue('arc', 'Arc length L', 'length', circular.arc),
    ];
    const givenKeys = input.mode.split('-');
    return {
      headline: elements.filter(({ key }) => !givenKeys.includes(key)),
      values: [
        ...elements.filter(({ key }) => givenKeys.includes(key)),
        createValue('external', 'External distance E', 'length', curve.external),
        createValue('middle_ordinate', 'Middle ordinate M', 'length', circular.middleOrdinate),
        createValue('long_chord', 'Long chord LC', 'length', circular.longChord),
        ...result.tangentPoints
          .filter(({ chainage }) => chainage !== null)
          .map(({ label, chainage }) =>
            createValue(
              `${label.toLowerCase()}_chainage`,
              `${label} chainage`,
              'chainage',
              chainage,
            ),
          ),
        ...listTransitionValues(curve),
      ],
      sketches: [drawCurve(result)],
      tables: rows.length > 0 ? [buildSetOutTable(result)] : [],
      points: result.isOnGrid ? listPegPoints(rows) : [],
      method:
        curve.entry || curve.exit
          ? 'Circular arc with clothoid transitions; L, M and LC are those of the arc. ' +
            'Deflections are from the tangent at the set-up point, towards the inside of the curve.'
          : 'Circular curve: T = R tan(Δ/2) and L = πRΔ/180. BC = PI − T and EC = BC + L.',
    };
  },
  buildDataset: ({ isOnGrid, alignment }) =>
    isOnGrid ? { kind: 'alignment', content: alignment } : null,
  example: {
    title: 'Bend at chainage 500',
    texts: { mode: 'delta-radius', delta: '30', radius: '200', piChainage: '500' },
  },
});
