import { normalizeBearing } from '@/core/angles';
import { type Label, msg, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { listDiagonals, type MarkLine, measureMarkLine } from '@/domain/buildings/buildingPlan';
import type { OffsetMark } from '@/domain/buildings/offsetMarks';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import { applySimilarity, getRotation, type Similarity } from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';
import type { ReportTable } from '@/model/report';

import {
  buildTable,
  COORDINATE_COLUMNS,
  createPointColumns,
  NAME_COLUMN,
} from '../core/reportTables';
import type { BuildingInput } from './buildingFields';
import type { BuildingResult } from './computeBuilding';

function buildLengthTable(
  key: string,
  title: Label,
  lines: readonly MarkLine[],
  similarity: Similarity,
): ReportTable {
  const rotation = getRotation(similarity);
  return buildTable(key, title, lines, [
    ['line', msg('Line'), 'text', ({ name }) => name],
    ['length', msg('Length'), 'length', measureMarkLine],
    [
      'bearing',
      msg('Bearing'),
      'bearing',
      ({ start, end }) => normalizeBearing(computeBearing(start, end) + rotation),
    ],
  ]);
}

function buildOffsetMarkTable(
  key: string,
  title: Label,
  marks: readonly OffsetMark[],
  similarity: Similarity,
): ReportTable {
  const rows = marks.map((mark) => ({
    ...mark,
    ...applySimilarity(similarity, mark),
    distance: computeDistance(mark, mark.reference),
  }));
  return buildTable(key, title, rows, [
    NAME_COLUMN,
    ...COORDINATE_COLUMNS,
    ['line', msg('Line'), 'text', ({ lineName }) => lineName],
    ['to', msg('To'), 'text', ({ reference }) => reference.name],
    ['distance', msg('Distance'), 'length', ({ distance }) => distance],
  ]);
}

export function buildBuildingTables(result: BuildingResult, input: BuildingInput): ReportTable[] {
  const { plan, similarity, fit, clearances = [] } = result;
  const residuals = (input.pairs ?? []).map(({ mark, target }, index) => ({
    ...requireValue(fit, 'fit').residuals[index],
    name: target.name || t('Pair {number}', { number: index + 1 }),
    mark,
  }));
  const marks = plan.marks.map((mark) => ({ ...mark, ...applySimilarity(similarity, mark) }));
  return [
    buildTable('residuals', msg('Residuals'), residuals, [
      NAME_COLUMN,
      ['mark', msg('Mark'), 'text', ({ mark }) => mark],
      ['residual', msg('Residual'), 'length', ({ length }) => length],
      ...createPointColumns<PlanePoint>('residual', [msg('ΔE'), msg('ΔN')], (row) => row),
    ]),
    buildTable('setbacks', msg('Setbacks'), clearances, [
      NAME_COLUMN,
      ['front_setback', msg('Front'), 'length', ({ front }) => front],
      ['side_setback', msg('Side'), 'length', ({ side }) => side],
    ]),
    buildTable('points', msg('Points'), marks, [
      NAME_COLUMN,
      ...COORDINATE_COLUMNS,
      ['layer', msg('Layer'), 'text', ({ code }) => input.drawing && code],
    ]),
    buildLengthTable('walls', msg('Walls'), input.walls ? plan.lines : [], similarity),
    buildLengthTable('diagonals', msg('Diagonals'), listDiagonals(plan.corners), similarity),
    buildOffsetMarkTable('pegs', msg('Offset pegs'), result.pegs, similarity),
    buildOffsetMarkTable('profiles', msg('Profile marks'), result.profileMarks, similarity),
  ].filter(({ rows }) => rows.length > 0);
}
