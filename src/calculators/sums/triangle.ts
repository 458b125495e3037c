import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { computeSum } from '@/core/statistics';
import { type SolvedTriangle, solveTriangle } from '@/domain/cogo/triangle';
import { computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import type { ReportValue } from '@/model/report';
import type { Sketch } from '@/model/sketch';

import { defineCalculator } from '../core/definition';
import type { Fields } from '../core/fields';
import { createValue } from '../core/reportParts';
import { buildTable, type RowColumn } from '../core/reportTables';
import { createMarker, createPath } from '../core/sketchParts';

const CORNER_LABELS = [msg('A'), msg('B'), msg('C')];
const SIDE_FIELD = { kind: 'length', sign: 'positive', isOptional: true } as const;
const ANGLE_FIELD = { kind: 'angle', sign: 'positive', isOptional: true } as const;

const FIELDS = {
  sideA: {
    ...SIDE_FIELD,
    label: msg('Side a'),
    hint: msg('Enter any three values, including a side. Side a is opposite angle A.'),
  },
  sideB: { ...SIDE_FIELD, label: msg('Side b') },
  sideC: { ...SIDE_FIELD, label: msg('Side c') },
  angleA: { ...ANGLE_FIELD, label: msg('Angle A') },
  angleB: { ...ANGLE_FIELD, label: msg('Angle B') },
  angleC: { ...ANGLE_FIELD, label: msg('Angle C') },
} as const satisfies Fields;

const PARTS = (Object.keys(FIELDS) as (keyof typeof FIELDS)[]).map((fieldKey, index) => ({
  ...FIELDS[fieldKey],
  fieldKey,
  key: fieldKey.replace(/.$/, '_$&').toLowerCase(),
  getValue: ({ sides, angles }: SolvedTriangle): number => [...sides, ...angles][index],
}));

function drawTriangle({ sides, angles }: SolvedTriangle, title: Label): Sketch {
  const corners = [
    ORIGIN,
    { e: sides[2], n: 0 },
    computePolarPoint(ORIGIN, 90 - angles[0], sides[1]),
  ];
  const shapes = corners.flatMap((corner, index) => [
    createMarker('known', corner, CORNER_LABELS[index]),
    createPath(
      'result',
      [corners[(index + 1) % 3], corners[(index + 2) % 3]],
      [{ kind: 'length', value: sides[index] }],
    ),
  ]);
  return { title, frame: { type: 'local' }, shapes };
}

export const triangleCalculator = defineCalculator({
  type: 'triangle',
  label: msg('Triangle'),
  summary: msg('Sides, angles and area from any three parts'),
  inputVersion: 1,
  fields: FIELDS,
  computeResult: solveTriangle,
  buildReport(triangles, input) {
    const [triangle] = triangles;
    const listValues = (isGiven: boolean): ReportValue[] =>
      PARTS.filter(({ fieldKey }) => (input[fieldKey] !== null) === isGiven).map(
        ({ key, label, kind, getValue }) => createValue(key, label, kind, getValue(triangle)),
      );
    const table = buildTable('solutions', msg('Solutions'), triangles, [
      ['solution', msg('Solution'), 'count', (_, index) => index + 1],
      ...PARTS.map(({ key, label, kind, getValue }): RowColumn<SolvedTriangle> => [
        key,
        label,
        kind,
        getValue,
      ]),
      ['area', msg('Area'), 'area', ({ area }) => area],
    ]);
    return {
      headline: listValues(false),
      values: [
        ...listValues(true),
        createValue('area', msg('Area'), 'area', triangle.area),
        createValue(
          'perimeter',
          msg('Perimeter'),
          'length',
          computeSum(triangle.sides, (side) => side),
        ),
      ],
      sketches: triangles.map((solution, index) =>
        drawTriangle(
          solution,
          triangles.length > 1 ? msg('Solution {number}', { number: index + 1 }) : msg('Triangle'),
        ),
      ),
      tables: includeIf(triangles.length > 1, table),
      method: msg(
        'Sine rule: a / sin A = b / sin B = c / sin C. Cosine rule: a² = b² + c² − 2bc cos A.',
      ),
    };
  },
  example: { title: msg('Square a corner'), texts: { sideA: '3', sideB: '4', sideC: '5' } },
});
