import { defineCalculator } from '@/calculators/core/definition';
import {
  createOutputPoint,
  createPositionValues,
  createValue,
  omitEmptyValues,
} from '@/calculators/core/reportParts';
import {
  buildTable,
  createPointColumns,
  NAME_COLUMN,
  POSITION_COLUMNS,
  type RowColumn,
} from '@/calculators/core/reportTables';
import { createPath, createPlanSketch, drawArc } from '@/calculators/core/sketchParts';
import { msg, t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { findMaximum } from '@/core/statistics';
import type { Baseline } from '@/domain/cogo/baseline';
import { computeBearing } from '@/domain/geometry/plane';
import type { Geometry } from '@/model/geometry';
import type { OutputPoint, ReportTable, ReportValue } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import { drawGeometry } from '../../core/drawGeometry';
import { createKnownStation, createLine, createOutputStation } from '../../core/geometryParts';
import { readRowPoint } from '../../core/outputNames';
import { BASELINE_FIELDS, type BaselineForm } from './baselineFields';
import { type BaselineRow, computeBaselineResult } from './computeBaselineResult';

function buildHeadline(rows: BaselineRow[], input: BaselineForm): ReportValue[] {
  const [first] = rows;
  if (input.task === 'divide') {
    const [beforeLast, last] = rows.slice(-2).map(({ foot }) => foot.distance);
    return omitEmptyValues([
      createValue('part_length', msg('Each part'), 'length', rows[1].foot.distance),
      createValue('part_count', msg('Parts'), 'count', rows.length - 1),
      createValue(
        'last_part_length',
        msg('Last part'),
        'length',
        input.interval && last - beforeLast,
      ),
    ]);
  }
  if (rows.length > 1) {
    const { offset } = findMaximum(rows, (row) => Math.abs(row.offset));
    return [
      createValue('point_count', msg('Points'), 'count', rows.length),
      createValue('largest_offset', msg('Largest offset'), 'length', offset),
    ];
  }
  if (input.task === 'coordinates')
    return createPositionValues('point', msg('Point'), { ...first, z: first.foot.z });
  return [
    createValue(
      'point_chainage',
      msg('Chainage'),
      'chainage',
      first.foot.distance + (input.startChainage ?? 0),
    ),
    createValue('point_offset', msg('Offset (left is negative)'), 'length', first.offset),
  ];
}

function describeBaseline(
  { length, arc, line }: Baseline,
  { start, end }: BaselineForm,
): ReportValue[] {
  const values = [
    createValue('line_length', arc ? msg('Arc length') : msg('Line length'), 'length', length),
    createValue(
      'line_bearing',
      arc ? msg('Chord bearing') : msg('Line bearing'),
      'bearing',
      computeBearing(start, end),
    ),
  ];
  if (!arc) return values;
  return [
    ...values,
    createValue('radius', msg('Radius'), 'length', arc.radius / line.scaleFactor),
    createValue('central_angle', msg('Central angle'), 'angle', Math.abs(arc.sweep)),
    createValue('turn', msg('Turn'), 'text', arc.sweep > 0 ? msg('Right') : msg('Left')),
    ...createPositionValues('centre', msg('Centre'), arc.centre),
  ];
}

/** The line or arc continued to the farthest foot beyond each end. */
function drawExtensions({ line, length, arc }: Baseline, rows: BaselineRow[]): Shape[] {
  return [0, length].flatMap((endDistance) => {
    const getExcess = ({ foot }: BaselineRow): number =>
      endDistance ? foot.distance - length : -foot.distance;
    const farthest = findMaximum(rows, getExcess);
    if (getExcess(farthest) <= 0 || !farthest.foot.isBeyondEnd) return [];
    if (!arc)
      return [createPath('construction', [line.computeStation(endDistance), farthest.foot])];
    const sweep = (arc.sweep * (farthest.foot.distance - endDistance)) / length;
    const startBearing = arc.startBearing + (endDistance ? arc.sweep : 0);
    return [
      drawArc('construction', {
        ...arc,
        startBearing,
        sweep: clampValue(sweep, -360, 360),
      }),
    ];
  });
}

function describePlan(
  baseline: Baseline,
  rows: BaselineRow[],
  input: BaselineForm,
): { geometry: Geometry; sketches: Sketch[] } {
  const { start, middle, end, points } = input;
  const geometry: Geometry = {
    lines: [createLine('reference', baseline.polyline.vertices, baseline.polyline.isClosed)],
    stations: [
      createKnownStation(start, t('Start')),
      createKnownStation(end, t('End')),
      ...(middle ? [createKnownStation(middle)] : []),
      ...(points
        ? points.map((row, index) => createKnownStation(readRowPoint(row, index)))
        : listOutputPoints(rows, input).map(createOutputStation)),
    ],
  };
  const shapes = [
    ...drawGeometry(geometry),
    ...drawExtensions(baseline, rows),
    ...rows
      .filter((row) => row.offset !== 0)
      .map((row) => createPath('construction', [row.foot, row])),
  ];
  return { geometry, sketches: [createPlanSketch(msg('Plan'), shapes)] };
}

function buildPositionTable(rows: BaselineRow[], input: BaselineForm): ReportTable {
  const chainageColumns: RowColumn<BaselineRow>[] = [
    [
      'chainage',
      msg('Chainage'),
      'chainage',
      ({ foot }) => foot.distance + (input.startChainage ?? 0),
    ],
    ['offset', msg('Offset'), 'length', (row) => row.offset],
  ];
  return buildTable('positions', msg('Positions'), rows, [
    NAME_COLUMN,
    ...(input.task === 'chainage'
      ? [...chainageColumns, ...POSITION_COLUMNS]
      : [...POSITION_COLUMNS, ...chainageColumns]),
    ['line_level', msg('Line level'), 'length', ({ foot }) => foot.z],
    [
      'above_line',
      msg('Above line'),
      'length',
      ({ z, foot }) => (z == null || foot.z === null ? null : z - foot.z),
    ],
    ...createPointColumns<BaselineRow>('foot', [msg('Foot E'), msg('Foot N')], (row) =>
      row.offset === 0 ? null : row.foot,
    ),
    [
      'tangent_bearing',
      msg('Tangent bearing'),
      'bearing',
      ({ foot }) => (input.shape === 'line' ? null : foot.bearing),
    ],
    [
      'note',
      msg('Note'),
      'text',
      ({ foot }) => (foot.isBeyondEnd ? msg('On the extension') : null),
    ],
  ]);
}

/** Computed positions, or the feet of measured points. */
function listOutputPoints(rows: BaselineRow[], { points }: BaselineForm): OutputPoint[] {
  if (points)
    return rows.map(({ name, foot }, index) =>
      createOutputPoint(points[index].rowId, `${name}-foot`, foot),
    );
  return rows.flatMap(({ key, name, e, n, foot, hasTypedName, hasChainageName }) =>
    key
      ? {
          ...createOutputPoint(key, name, { e, n, z: foot.z }),
          ...(hasTypedName && { hasTypedName }),
          ...(hasChainageName && { hasChainageName }),
        }
      : [],
  );
}

export const baselineCalculator = defineCalculator({
  type: 'line-arc',
  label: msg('Line or arc'),
  summary: msg('Chainage and offset to and from it, or divide it'),
  inputVersion: 1,
  outputKind: 'unnamed',
  usesScale: 'choice',
  fields: BASELINE_FIELDS,
  computeResult: computeBaselineResult,
  buildReport: ({ baseline, rows }, input) => ({
    headline: buildHeadline(rows, input),
    values: describeBaseline(baseline, input),
    ...describePlan(baseline, rows, input),
    tables: [buildPositionTable(rows, input)],
    points: listOutputPoints(rows, input),
    method: msg(
      'Chainage runs from the start to the foot of the perpendicular. Offsets are positive to the right when facing the end. Levels are on an even grade between the ends.',
    ),
  }),
  example: {
    title: msg('House corners from the boundary'),
    texts: {
      start: { name: 'IP1', e: '1000', n: '1000' },
      end: { name: 'IP2', e: '1038.4', n: '1011.2' },
      positions: [
        { chainage: '9', offset: '-4.5', name: 'H1' },
        { chainage: '27.6', offset: '-4.5', name: 'H2' },
        { chainage: '27.6', offset: '-15.3', name: 'H3' },
        { chainage: '9', offset: '-15.3', name: 'H4' },
      ],
    },
  },
});
