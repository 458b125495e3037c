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
import {
  createMarker,
  createPath,
  createPlanSketch,
  drawArc,
} from '@/calculators/core/sketchParts';
import { clampValue } from '@/core/numbers';
import { findMaximum } from '@/core/statistics';
import type { Baseline } from '@/domain/cogo/baseline';
import { computeBearing } from '@/domain/geometry/plane';
import type { OutputPoint, ReportTable, ReportValue } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import { BASELINE_FIELDS, type BaselineForm } from './baselineFields';
import { type BaselineRow, computeBaselineResult } from './computeBaselineResult';

function buildHeadline(rows: BaselineRow[], input: BaselineForm): ReportValue[] {
  const [first] = rows;
  if (input.task === 'divide') {
    const [beforeLast, last] = rows.slice(-2).map(({ foot }) => foot.distance);
    return omitEmptyValues([
      createValue('part_length', 'Each part', 'length', rows[1].foot.distance),
      createValue('part_count', 'Parts', 'count', rows.length - 1),
      createValue('last_part_length', 'Last part', 'length', input.interval && last - beforeLast),
    ]);
  }
  if (rows.length > 1) {
    const { offset } = findMaximum(rows, (row) => Math.abs(row.offset));
    return [
      createValue('point_count', 'Points', 'count', rows.length),
      createValue('largest_offset', 'Largest offset', 'length', offset),
    ];
  }
  if (input.task === 'coordinates')
    return createPositionValues('point', 'Point', { ...first, z: first.foot.z });
  return [
    createValue(
      'point_chainage',
      'Chainage',
      'chainage',
      first.foot.distance + (input.startChainage ?? 0),
    ),
    createValue('point_offset', 'Offset (left is negative)', 'length', first.offset),
  ];
}

function describeBaseline(
  { length, arc, line }: Baseline,
  { start, end }: BaselineForm,
): ReportValue[] {
  const values = [
    createValue('line_length', arc ? 'Arc length' : 'Line length', 'length', length),
    createValue(
      'line_bearing',
      arc ? 'Chord bearing' : 'Line bearing',
      'bearing',
      computeBearing(start, end),
    ),
  ];
  if (!arc) return values;
  return [
    ...values,
    createValue('radius', 'Radius', 'length', arc.radius / line.scaleFactor),
    createValue('central_angle', 'Central angle', 'angle', Math.abs(arc.sweep)),
    createValue('turn', 'Turn', 'text', arc.sweep > 0 ? 'Right' : 'Left'),
    ...createPositionValues('centre', 'Centre', arc.centre),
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

function drawBaseline(
  baseline: Baseline,
  rows: BaselineRow[],
  { start, middle, end, task }: BaselineForm,
): Sketch {
  return createPlanSketch('Plan', [
    { type: 'path', role: 'known', ...baseline.polyline },
    ...drawExtensions(baseline, rows),
    ...rows
      .filter((row) => row.offset !== 0)
      .map((row) => createPath('construction', [row.foot, row])),
    createMarker('known', start, start.name || 'Start'),
    createMarker('known', end, end.name || 'End'),
    ...(middle ? [createMarker('known', middle, middle.name)] : []),
    ...rows
      .filter((row) => row.key || task === 'chainage')
      .map((row) => createMarker('result', row, row.name)),
  ]);
}

function buildPositionTable(rows: BaselineRow[], input: BaselineForm): ReportTable {
  const chainageColumns: RowColumn<BaselineRow>[] = [
    ['chainage', 'Chainage', 'chainage', ({ foot }) => foot.distance + (input.startChainage ?? 0)],
    ['offset', 'Offset', 'length', (row) => row.offset],
  ];
  return buildTable('positions', 'Positions', rows, [
    NAME_COLUMN,
    ...(input.task === 'chainage'
      ? [...chainageColumns, ...POSITION_COLUMNS]
      : [...POSITION_COLUMNS, ...chainageColumns]),
    ['line_level', 'Line level', 'length', ({ foot }) => foot.z],
    [
      'above_line',
      'Above line',
      'length',
      ({ z, foot }) => (z == null || foot.z === null ? null : z - foot.z),
    ],
    ...createPointColumns<BaselineRow>('foot', 'Foot ', (row) =>
      row.offset === 0 ? null : row.foot,
    ),
    [
      'tangent_bearing',
      'Tangent bearing',
      'bearing',
      ({ foot }) => (input.shape === 'line' ? null : foot.bearing),
    ],
    ['note', 'Note', 'text', ({ foot }) => (foot.isBeyondEnd ? 'On the extension' : null)],
  ]);
}

/** Computed positions, or the feet of measured points. */
function listOutputPoints(rows: BaselineRow[], { points }: BaselineForm): OutputPoint[] {
  if (points)
    return rows.map(({ name, foot }, index) =>
      createOutputPoint(points[index].rowId, `${name}-foot`, foot),
    );
  return rows.flatMap(({ key, name, e, n, foot, hasTypedName }) =>
    key
      ? {
          ...createOutputPoint(key, name, { e, n, z: foot.z }),
          ...(hasTypedName && { hasTypedName }),
        }
      : [],
  );
}

export const baselineCalculator = defineCalculator({
  type: 'line-arc',
  label: 'Line or arc',
  summary: 'Chainage and offset to and from it, or divide it',
  inputVersion: 1,
  outputKind: 'unnamed',
  usesScale: 'choice',
  fields: BASELINE_FIELDS,
  computeResult: computeBaselineResult,
  buildReport: ({ baseline, rows }, input) => ({
    headline: buildHeadline(rows, input),
    values: describeBaseline(baseline, input),
    sketches: [drawBaseline(baseline, rows, input)],
    tables: [buildPositionTable(rows, input)],
    points: listOutputPoints(rows, input),
    method:
      'Chainage runs from the start to the foot of the perpendicular. Offsets are positive to the right when facing the end. Levels are on an even grade between the ends.',
  }),
  example: {
    title: 'House corners from the boundary',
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
