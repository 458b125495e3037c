import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import type { HorizontalCurve, Transition } from '@/domain/curves/horizontalCurve';
import { computeDegreeOfCurve, listGivenElements } from '@/domain/curves/solveCircularCurve';
import { computeDistance } from '@/domain/geometry/plane';
import type { ReportTable, ReportValue } from '@/model/report';

import { defineCalculator } from '../core/definition';
import { addMissingValues } from '../core/draft';
import { createValue } from '../core/reportParts';
import { buildTable } from '../core/reportTables';
import { CURVE_FIELDS } from './curveFields';
import { computeCurveResult, type CurveResult, type SetOutRow } from './curveResult';
import { describeCurvePlan } from './curveSketch';
import { listCurveSteps } from './curveWorking';
import { listPegPoints, PEG_COORDINATE_COLUMNS } from './pegs';

function describeTransition(
  transition: Transition | null,
  key: string,
  name: Label,
): ReportValue[] {
  if (!transition) return [];
  return [
    createValue('length', msg('{name} length Ls', { name }), 'length', transition.length),
    createValue('angle', msg('{name} angle θ', { name }), 'angle', transition.angle),
    createValue('parameter', msg('{name} parameter A', { name }), 'length', transition.parameter),
    createValue('shift', msg('{name} shift p', { name }), 'length', transition.shift),
    createValue('shift_abscissa', msg('{name} k', { name }), 'length', transition.shiftAbscissa),
    createValue(
      'end_abscissa',
      msg('{name} along tangent', { name }),
      'length',
      transition.endAbscissa,
    ),
    createValue(
      'end_offset',
      msg('{name} tangent offset', { name }),
      'length',
      transition.endOffset,
    ),
    createValue(
      'long_tangent',
      msg('{name} long tangent', { name }),
      'length',
      transition.longTangent,
    ),
    createValue(
      'short_tangent',
      msg('{name} short tangent', { name }),
      'length',
      transition.shortTangent,
    ),
    createValue('long_chord', msg('{name} chord', { name }), 'length', transition.longChord),
    createValue('back_angle', msg('{name} back angle', { name }), 'angle', transition.backAngle),
  ].map((value) => ({ ...value, key: `${key}_${value.key}` }));
}

function listTransitionValues(curve: HorizontalCurve): ReportValue[] {
  const { entry, exit } = curve;
  if (!entry && !exit) return [];
  return [
    createValue('total_length', msg('Length with transitions'), 'length', curve.length),
    createValue('arc_angle', msg('Angle of the arc'), 'angle', curve.circular.delta),
    ...(entry?.length === exit?.length
      ? describeTransition(entry, 'transition', msg('Transition'))
      : [
          createValue('exit_tangent', msg('Exit tangent length'), 'length', curve.exitTangent),
          ...describeTransition(entry, 'entry', msg('Entry')),
          ...describeTransition(exit, 'exit', msg('Exit')),
        ]),
  ];
}

function buildSetOutTable({ rows, curve, isOnGrid, alignment }: CurveResult): ReportTable {
  const hasTransition = curve.entry !== null || curve.exit !== null;
  const measureFromLast = (row: SetOutRow, index: number): number | null =>
    index === 0
      ? null
      : computeDistance(rows[index - 1].centre, row.centre) / alignment.scaleFactor;
  return buildTable('pegs', hasTransition ? msg('Set-out') : msg('Set-out from BC'), rows, [
    ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
    ['set_up_at', msg('From'), 'text', (row) => (hasTransition ? row.sighting?.origin : null)],
    ['deflection', msg('Deflection'), 'angle', (row) => row.sighting?.deflection],
    ['chord', msg('Chord'), 'length', (row) => row.sighting?.chord],
    ['peg_to_peg', msg('Peg to peg'), 'length', measureFromLast],
    ['along_tangent', msg('Along tangent'), 'length', (row) => row.sighting?.tangentDistance],
    ['tangent_offset', msg('Tangent offset'), 'length', (row) => row.sighting?.tangentOffset],
    ['peg', msg('Peg'), 'text', (row) => row.centre.name],
    ...(isOnGrid ? PEG_COORDINATE_COLUMNS : []),
  ]);
}

export const curveCalculator = defineCalculator({
  type: 'curve',
  label: msg('Curve'),
  summary: msg('Horizontal curve elements, transitions and set-out pegs'),
  inputVersion: 2,
  inputMigrations: { 1: (draft) => addMissingValues(CURVE_FIELDS, draft) },
  fields: CURVE_FIELDS,
  usesScale: 'choice',
  computeResult: computeCurveResult,
  buildReport(result, input) {
    const { curve, rows } = result;
    const { circular } = curve;
    const elements = [
      createValue('delta', msg('Deflection angle Δ'), 'angle', curve.delta),
      createValue('radius', msg('Radius R'), 'length', circular.radius),
      createValue('tangent', msg('Tangent length T'), 'length', curve.entryTangent),
      createValue('arc', msg('Arc length L'), 'length', circular.arc),
    ];
    const givenKeys: string[] = listGivenElements(input);
    const degree = computeDegreeOfCurve(circular.radius, result.degreeDefinition);
    return {
      headline: elements.filter(({ key }) => !givenKeys.includes(key)),
      values: [
        ...elements.filter(({ key }) => givenKeys.includes(key)),
        createValue('external', msg('External distance E'), 'length', curve.external),
        createValue('middle_ordinate', msg('Middle ordinate M'), 'length', circular.middleOrdinate),
        createValue('long_chord', msg('Long chord LC'), 'length', circular.longChord),
        ...includeIf(
          input.mode === 'any',
          createValue('degree_of_curve', CURVE_FIELDS.degree.label, 'angle', degree),
        ),
        ...result.tangentPoints
          .filter(({ chainage }) => chainage !== null)
          .map(({ label, chainage }) =>
            createValue(
              `${label.toLowerCase()}_chainage`,
              msg('{label} chainage', { label }),
              'chainage',
              chainage,
            ),
          ),
        ...listTransitionValues(curve),
      ],
      ...describeCurvePlan(result, input.pi),
      tables: rows.length > 0 ? [buildSetOutTable(result)] : [],
      working: { tables: [], steps: listCurveSteps(result, input) },
      points: result.isOnGrid ? listPegPoints(rows) : [],
      method:
        curve.entry || curve.exit
          ? msg(
              'Circular arc with clothoid transitions; L, M and LC are those of the arc. Deflections are from the tangent at the set-up point, towards the inside of the curve.',
            )
          : msg('Circular curve: T = R tan(Δ/2) and L = πRΔ/180. BC = PI − T and EC = BC + L.'),
    };
  },
  buildDataset: ({ isOnGrid, alignment }) =>
    isOnGrid ? { kind: 'alignment', content: alignment } : null,
  example: {
    title: msg('Bend at chainage 500'),
    texts: { mode: 'delta-radius', delta: '30', radius: '200', piChainage: '500' },
  },
});
