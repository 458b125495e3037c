import { defineCalculator } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { readRowPoint } from '@/calculators/core/outputNames';
import {
  createOutputPoint,
  createPositionValues,
  createValue,
} from '@/calculators/core/reportParts';
import { buildTable, NAME_COLUMN, POSITION_COLUMNS } from '@/calculators/core/reportTables';
import { createPath, createPlanSketch, drawArc } from '@/calculators/core/sketchParts';
import { msg, t } from '@/core/message';
import { computeCircle } from '@/domain/cogo/circle';
import { computeArcLength } from '@/domain/geometry/arc';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';

import { drawGeometry } from '../core/drawGeometry';
import {
  createKnownStation,
  createLine,
  createOutputStation,
  listArcVertices,
} from '../core/geometryParts';

export const circleCalculator = defineCalculator({
  type: 'circle',
  label: msg('3-point circle'),
  summary: msg('Centre and radius of a tank, pile or kerb'),
  inputVersion: 1,
  outputKind: 'unnamed',
  usesScale: 'choice',
  fields: {
    start: { kind: 'point', usesElevation: true, label: msg('Point 1') },
    middle: { kind: 'point', usesElevation: true, label: msg('Point 2') },
    end: { kind: 'point', usesElevation: true, label: msg('Point 3') },
  },
  computeResult: ({ start, middle, end }) => computeCircle(start, middle, end),
  buildReport(circle, { start, middle, end }, { scale }) {
    const scaleFactor = getAppliedFactor(scale);
    const { centre, sweep } = circle;
    const radius = circle.radius / scaleFactor;
    const points = [start, middle, end].map((point, index) => readRowPoint({ point }, index));
    const arc = { ...circle, startBearing: computeBearing(centre, start) };
    const centrePoint = createOutputPoint('centre', t('Centre'), centre);
    const geometry = {
      lines: [createLine('computed', listArcVertices(arc))],
      stations: [
        createOutputStation(centrePoint),
        ...points.map((point) => createKnownStation(point)),
      ],
    };
    return {
      headline: [
        createValue('radius', msg('Radius'), 'length', radius),
        ...createPositionValues('centre', msg('Centre'), centre),
      ],
      values: [
        createValue('diameter', msg('Diameter'), 'length', 2 * radius),
        createValue('circumference', msg('Circumference'), 'length', 2 * Math.PI * radius),
        createValue('area', msg('Area'), 'area', Math.PI * radius ** 2),
        createValue('arc_angle', msg('Angle, first to last'), 'angle', Math.abs(sweep)),
        createValue(
          'arc_length',
          msg('Arc, first to last'),
          'length',
          computeArcLength({ radius, sweep }),
        ),
        createValue(
          'chord',
          msg('Chord, first to last'),
          'length',
          computeDistance(start, end) / scaleFactor,
        ),
      ],
      geometry,
      sketches: [
        createPlanSketch(msg('Circle'), [
          drawArc('construction', { ...arc, sweep: sweep - 360 * Math.sign(sweep) }),
          ...drawGeometry(geometry),
          createPath(
            'construction',
            [centre, middle],
            msg('R {radius}', { radius: { kind: 'length', value: radius } }),
          ),
        ]),
      ],
      tables: [
        buildTable('points', msg('Points'), points, [
          NAME_COLUMN,
          [
            'bearing_from_centre',
            msg('Bearing from centre'),
            'bearing',
            (point) => computeBearing(centre, point),
          ],
          [
            'distance_from_centre',
            msg('Distance'),
            'length',
            (point) => computeDistance(centre, point) / scaleFactor,
          ],
          ...POSITION_COLUMNS,
        ]),
      ],
      points: [centrePoint],
      method: msg(
        'The centre is equally far from all three points. Three points always fit a circle, so nothing checks them.',
      ),
    };
  },
  example: {
    title: msg('Tank base'),
    texts: {
      start: { name: 'T1', e: '1002.41', n: '1014.87' },
      middle: { name: 'T2', e: '1016.93', n: '1021.06' },
      end: { name: 'T3', e: '1019.72', n: '1005.18' },
    },
  },
});
