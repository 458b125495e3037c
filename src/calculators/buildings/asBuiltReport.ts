import { includeIf, sampleItems, sortByKey } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { requireValue } from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeBounds,
  computeDistance,
  computeExtent,
  computePolarPoint,
  interpolatePoint,
} from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';
import { type Shape, type ShapeRole, type Sketch } from '@/model/sketch';
import { describeNameList } from '@/quantities/formatText';

import type { ReportContent } from '../core/definition';
import { createKnownStation } from '../core/geometryParts';
import { createValue, omitEmptyValues } from '../core/reportParts';
import { buildTable, COORDINATE_COLUMNS, NAME_COLUMN } from '../core/reportTables';
import { chooseEnlargement, createMarker, createPath, createPlanSketch } from '../core/sketchParts';
import type { AsBuiltInput } from './asBuiltFields';
import { type AsBuiltMatch, type AsBuiltResult } from './computeAsBuilt';

/** The largest deviations are sketched. A plan sheet draws them all. */
const MAX_SKETCH_POINT_COUNT = 300;
/** Of the barbs of an arrow: the angle from its shaft in degrees, and the fraction of its length. */
const BARB = { angle: 25, fraction: 0.25 };

function drawSketchArrow(
  role: ShapeRole,
  start: PlanePoint,
  end: PlanePoint,
  label?: Label,
): Shape[] {
  const [left, right] = [-BARB.angle, BARB.angle].map((angle) =>
    computePolarPoint(
      end,
      computeBearing(end, start) + angle,
      computeDistance(start, end) * BARB.fraction,
    ),
  );
  return [createPath(role, [start, end], label), createPath(role, [left, end, right])];
}

function drawAsBuilt(
  { axis, matches, missingPoints, extraPoints }: AsBuiltResult,
  isOutside: (match: AsBuiltMatch) => boolean,
): Sketch {
  const drawnMatches = sortByKey(matches, ({ distance }) => -distance).slice(
    0,
    MAX_SKETCH_POINT_COUNT,
  );
  const bounds = requireValue(
    computeBounds([...matches.map(({ design }) => design), ...missingPoints]),
    'bounds',
  );
  const extent = Math.max(computeExtent(bounds), 1);
  const enlargement = chooseEnlargement(
    extent,
    Math.max(drawnMatches[0].distance, LENGTH_TOLERANCE),
  );
  const axisOrigin = { e: bounds.minE - extent / 5, n: bounds.minN - extent / 5 };
  const axisTip = computePolarPoint(axisOrigin, computeBearing(axis.start, axis.end), extent / 5);
  const nearbyExtras = extraPoints.filter(
    (point) => computeDistance(point, point.nearest) < extent,
  );
  const shapes = [
    ...sampleItems(missingPoints, MAX_SKETCH_POINT_COUNT).map((point) =>
      createMarker('error', point, msg('{name} missing', { name: point.name })),
    ),
    ...drawnMatches.flatMap((match) => [
      createMarker('known', match.design, match.design.name),
      ...drawSketchArrow(
        isOutside(match) ? 'error' : 'result',
        match.design,
        interpolatePoint(match.design, match.measured, enlargement),
      ),
    ]),
    ...sampleItems(nearbyExtras, MAX_SKETCH_POINT_COUNT).map((point) =>
      createMarker('construction', point, msg('{name} extra', { name: point.name })),
    ),
    ...drawSketchArrow('known', axisOrigin, axisTip, msg('Along')),
  ];
  return {
    ...createPlanSketch(msg('Deviations'), shapes),
    caption: msg(
      '{enlargement, plural, one {Arrows are drawn to scale.} other {Arrows are drawn # times their size.}}',
      { enlargement },
    ),
  };
}

export function buildAsBuiltReport(
  result: AsBuiltResult,
  { tolerance }: AsBuiltInput,
): ReportContent {
  const { axis, matches, missingPoints, extraPoints } = result;
  const isOutside = ({ distance }: AsBuiltMatch): boolean =>
    !isWithinLimit(distance, tolerance ?? Infinity);
  const outsideNames = matches.filter(isOutside).map(({ design }) => design.name);
  const largest = findMaximum(matches, ({ distance }) => distance);
  return {
    headline: [
      createValue(
        'largest_deviation',
        msg('Largest deviation, at {name}', { name: largest.design.name }),
        'length',
        largest.distance,
      ),
      createValue('missing_count', msg('Missing'), 'count', missingPoints.length),
      createValue('extra_count', msg('Extra'), 'count', extraPoints.length),
    ],
    values: omitEmptyValues([
      createValue('matched_count', msg('Matched'), 'count', matches.length),
      createValue('axis', msg('Axis'), 'text', axis.name || null),
      createValue(
        'axis_bearing',
        msg('Bearing of the axis'),
        'bearing',
        computeBearing(axis.start, axis.end),
      ),
    ]),
    checks: includeIf(tolerance !== null, {
      key: 'tolerance_check',
      label: msg('Tolerance'),
      isPassed: outsideNames.length === 0,
      detail: msg(
        '{count, plural, =0 {Every matched point is within {tolerance}} one {# point is outside {tolerance}: {names}} other {# points are outside {tolerance}: {names}}}',
        {
          count: outsideNames.length,
          tolerance: { kind: 'length', value: tolerance ?? 0 },
          names: describeNameList(outsideNames),
        },
      ),
    }),
    geometry: {
      lines: [],
      stations: [...matches.map(({ design }) => design), ...missingPoints].map((point) =>
        createKnownStation(point),
      ),
      deviations: matches.map(({ design: { e, n }, measured }) => ({
        e,
        n,
        deltaE: measured.e - e,
        deltaN: measured.n - n,
      })),
    },
    sketches: [drawAsBuilt(result, isOutside)],
    tables: [
      buildTable('deviations', msg('Deviations'), matches, [
        ['point', msg('Point'), 'text', ({ design }) => design.name],
        ['along', msg('Along'), 'length', ({ along }) => along],
        ['across', msg('Across'), 'length', ({ offset }) => offset],
        ['deviation', msg('In plan'), 'length', ({ distance }) => distance],
        [
          'level_difference',
          msg('Level'),
          'length',
          ({ design, measured }) =>
            design.z === null || measured.z === null ? null : measured.z - design.z,
        ],
        ['as_built_point', msg('As built'), 'text', ({ measured }) => measured.name],
        [
          'note',
          msg('Note'),
          'text',
          (match) => (isOutside(match) ? msg('Outside tolerance') : null),
        ],
      ]),
      buildTable('missing', msg('Missing'), missingPoints, [NAME_COLUMN, ...COORDINATE_COLUMNS]),
      buildTable('extra', msg('Extra'), extraPoints, [
        NAME_COLUMN,
        ['nearest_point', msg('Nearest'), 'text', ({ nearest }) => nearest.name],
        ['distance', msg('Distance'), 'length', (point) => computeDistance(point, point.nearest)],
        ...COORDINATE_COLUMNS,
      ]),
    ].filter(({ rows }) => rows.length > 0),
    method: msg(
      'Design and as-built points are paired one to one, the closest first. A deviation is as built minus design: Along is on the bearing of the axis, and Across is positive to its right.',
    ),
  };
}
