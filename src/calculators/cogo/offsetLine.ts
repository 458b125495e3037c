import { msg, t } from '@/core/message';
import { createFailure, createSuccess } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { buildCornerPath } from '@/domain/area/area';
import { computeSignedArea } from '@/domain/area/ring';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeCourse } from '@/domain/geometry/course';
import { offsetPolyline } from '@/domain/geometry/offsetPolyline';
import { computeDistance } from '@/domain/geometry/plane';
import {
  computeSegmentFraction,
  findNearestOnSegment,
  listSegments,
  type Segment,
} from '@/domain/geometry/segment';
import { type PlanePoint, type Polyline } from '@/model/geometry';
import type { OutputPoint } from '@/model/report';

import { ARC_SIDE_COLUMNS, createCorner } from '../core/arcSides';
import { defineCalculator } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import { drawGeometry, drawLine } from '../core/drawGeometry';
import type { Fields } from '../core/fields';
import { createLine, createOutputStation } from '../core/geometryParts';
import { createOutputPoint, createValue } from '../core/reportParts';
import { buildTable, NAME_COLUMN, POSITION_COLUMNS } from '../core/reportTables';
import { createPlanSketch } from '../core/sketchParts';

const FIELDS = {
  offset: { kind: 'length', label: msg('Offset'), sign: 'nonNegative' },
  side: {
    kind: 'choice',
    label: msg('Side'),
    hint: msg('Looking from the first point to the second'),
    options: [
      { value: 'right', label: msg('Right') },
      { value: 'left', label: msg('Left') },
    ],
    visibleWhen: { isClosed: [false] },
  },
  ringSide: {
    kind: 'choice',
    label: msg('Side'),
    options: [
      { value: 'outside', label: msg('Outside') },
      { value: 'inside', label: msg('Inside') },
    ],
    visibleWhen: { isClosed: [true] },
  },
  points: {
    kind: 'table',
    label: msg('Line'),
    rowLabel: msg('Point'),
    getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
    minRows: 2,
    maxRows: 500,
    columns: {
      point: { kind: 'point', label: msg('Point'), elevation: 'optional' },
      ...ARC_SIDE_COLUMNS,
    },
  },
  isClosed: { kind: 'toggle', label: msg('The line is closed') },
  hasArcs: {
    kind: 'toggle',
    label: msg('Some sides are arcs'),
    hint: msg('Radii are grid distances'),
    section: msg('Options'),
  },
  namePrefix: {
    kind: 'text',
    label: msg('Point names start with'),
    defaultText: 'OS',
    isNamePrefix: true,
    section: msg('Options'),
  },
} as const satisfies Fields;

/** Whether a side of `parallel` has turned round, or has come nearer to `line` than `distance`. */
function isCollapsed(line: Polyline, parallel: Polyline, distance: number): boolean {
  const [segments, parallelSegments] = [line, parallel].map(listSegments);
  const isTooNear = (vertex: PlanePoint): boolean =>
    segments.some(
      (segment) =>
        computeDistance(vertex, findNearestOnSegment(segment, vertex)) <
        distance - 2 * LENGTH_TOLERANCE,
    );
  const isReversed = ({ start, end }: Segment, index: number): boolean =>
    computeSegmentFraction(segments[index], end) <= computeSegmentFraction(segments[index], start);
  return (
    parallel.vertices.some(isTooNear) ||
    (parallelSegments.length === segments.length && parallelSegments.some(isReversed))
  );
}

/** Reached from a line that is selected on the map, and from selected points. */
export const offsetLineCalculator = defineCalculator({
  type: 'offset-line',
  label: msg('Offset line'),
  summary: msg('A parallel to a line or boundary, with its corners'),
  inputVersion: 1,
  usesScale: 'choice',
  fields: FIELDS,
  computeResult({ points, isClosed, offset, side, ringSide }, { scale }) {
    const path = buildCornerPath(points.map(createCorner), isClosed, 1);
    if (!path.ok) return path;
    const vertices = path.value.map((vertex, index) => ({ ...vertex, z: points[index].point.z }));
    const line = { vertices, isClosed };
    const isRight = side
      ? side === 'right'
      : (ringSide === 'outside') === computeSignedArea(vertices) > 0;
    const distance = offset * getAppliedFactor(scale);
    const parallel = offsetPolyline(line, isRight ? distance : -distance);
    return parallel && !isCollapsed(line, parallel, distance)
      ? createSuccess({ line, parallel })
      : createFailure(
          'offsetTooLarge',
          ['offset'],
          msg('Too far on this side: a side or arc of the line would vanish'),
        );
  },
  buildReport({ line, parallel }, input, { scale }) {
    // A bevel adds a corner, after which corners no longer correspond to rows.
    const hasRowKeys = parallel.vertices.length === input.points.length;
    const points = parallel.vertices.map((vertex, index): OutputPoint => ({
      ...createOutputPoint(
        hasRowKeys ? input.points[index].rowId : `corner-${index}`,
        `${input.namePrefix}${index + 1}`,
        vertex,
      ),
      isDesign: true,
    }));
    const gridLength = computeSum(
      listSegments(parallel),
      ({ start, end }) => computeCourse(start, end).length,
    );
    const geometry = {
      lines: [createLine('offset', parallel.vertices, parallel.isClosed)],
      // At 0 the corners are those of the source line, which has its own labels.
      stations: input.offset === 0 ? [] : points.map(createOutputStation),
    };
    const sourceShape = drawLine(createLine('reference', line.vertices, line.isClosed));
    return {
      headline: [
        createValue(
          'offset_length',
          msg('Length of the offset line'),
          'length',
          gridLength / getAppliedFactor(scale),
        ),
        createValue('offset', msg('Offset'), 'length', input.offset),
      ],
      geometry,
      sketches: [createPlanSketch(msg('Plan'), [sourceShape, ...drawGeometry(geometry)])],
      tables: [
        buildTable('points', msg('Offset points'), points, [NAME_COLUMN, ...POSITION_COLUMNS]),
      ],
      points,
      method: msg(
        'Each side is moved square to itself, and arcs keep their centres. The sides are extended or trimmed to meet. Each corner keeps the elevation of its point.',
      ),
    };
  },
  buildDataset: ({ parallel }) => ({
    kind: 'linework',
    content: { lines: [{ ...parallel, name: t('Offset'), layer: '' }] },
  }),
  example: {
    title: msg('Building line'),
    texts: {
      offset: '3',
      points: [
        { point: { name: 'B1', e: '1000', n: '1000' } },
        { point: { name: 'B2', e: '1000', n: '1030' } },
        { point: { name: 'B3', e: '1040', n: '1030' } },
      ],
    },
  },
});
