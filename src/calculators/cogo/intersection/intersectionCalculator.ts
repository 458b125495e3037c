import { defineCalculator } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import {
  createOutputPoint,
  createPositionValues,
  createValue,
  omitEmptyValues,
} from '@/calculators/core/reportParts';
import {
  buildTable,
  NAME_COLUMN,
  POSITION_COLUMNS,
  type RowColumn,
} from '@/calculators/core/reportTables';
import { createPath, createPlanSketch, drawArc } from '@/calculators/core/sketchParts';
import { formatLabel, type Label, msg } from '@/core/message';
import type { Solution } from '@/domain/cogo/intersection';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import { type Geometry, type PlanePoint } from '@/model/geometry';
import type { OutputPoint } from '@/model/report';
import type { Shape } from '@/model/sketch';

import { drawGeometry } from '../../core/drawGeometry';
import { createKnownStation, createLine, createOutputStation } from '../../core/geometryParts';
import { computeIntersection, type Locus } from './computeIntersection';
import { INTERSECTION_FIELDS, type IntersectionInput } from './intersectionFields';

/** Degrees of a circle drawn through a solution. The whole circle would dwarf the figure. */
const DRAWN_SWEEP = 36;

const SOLUTION_NAMES: Record<Solution['key'], Label> = {
  only: msg('Intersection'),
  first: msg('First'),
  second: msg('Second'),
  left: msg('Left'),
  right: msg('Right'),
};

const METHODS: Record<IntersectionInput['method'], Label> = {
  'bearing-bearing': msg('The point where the lines through A and B on their bearings cross.'),
  'bearing-distance': msg(
    'The points where the line from A crosses the circle about B, in the order met along the bearing.',
  ),
  'distance-distance': msg(
    'The points where the circles about A and B cross. Left and right are as seen from A, facing B.',
  ),
  'line-line': msg('The point where the two lines cross, extended if necessary.'),
};

function findBearing(from: PlanePoint, to: PlanePoint): number | null {
  return areCoincident(from, to) ? null : computeBearing(from, to);
}

function drawLocus({ point, line, circle }: Locus, solutions: Solution[]): Shape[] {
  return solutions.flatMap((solution) => [
    createPath('construction', line ? [point, line.origin, solution] : [point, solution]),
    ...(circle
      ? [
          drawArc('construction', {
            ...circle,
            startBearing: computeBearing(point, solution) - DRAWN_SWEEP / 2,
            sweep: DRAWN_SWEEP,
          }),
        ]
      : []),
  ]);
}

function buildGeometry(points: OutputPoint[], loci: Locus[]): Geometry {
  return {
    lines: loci.flatMap(({ point, end }) => (end ? createLine('reference', [point, end]) : [])),
    stations: [
      ...points.map(createOutputStation),
      ...loci.flatMap(({ letter, point, end }) => [
        ...(end ? [createKnownStation(end)] : []),
        createKnownStation(point, letter),
      ]),
    ],
  };
}

function createTieColumns({ letter, point }: Locus, scaleFactor: number): RowColumn<PlanePoint>[] {
  const suffix = letter.toLowerCase();
  return [
    [
      `bearing_from_${suffix}`,
      msg('Bearing from {letter}', { letter }),
      'bearing',
      (row) => findBearing(point, row),
    ],
    [
      `distance_from_${suffix}`,
      msg('Distance from {letter}', { letter }),
      'length',
      (row) => computeDistance(point, row) / scaleFactor,
    ],
  ];
}

export const intersectionCalculator = defineCalculator({
  type: 'intersection',
  label: msg('Intersection'),
  summary: msg('A point from two bearings, distances or lines'),
  inputVersion: 1,
  outputKind: 'unnamed',
  usesScale: 'choice',
  fields: INTERSECTION_FIELDS,
  computeResult: (input, { scale }) => computeIntersection(input, getAppliedFactor(scale)),
  buildReport(
    { solutions, cutAngle, loci },
    { method, pointA, pointB, offsetA, offsetB },
    { scale },
  ) {
    const scaleFactor = getAppliedFactor(scale);
    const points = solutions.map((solution) =>
      createOutputPoint(solution.key, formatLabel(SOLUTION_NAMES[solution.key]), solution),
    );
    const geometry = buildGeometry(points, loci);
    const coordinates = solutions.flatMap(({ key }, index) =>
      createPositionValues(
        key === 'only' ? 'intersection' : key,
        SOLUTION_NAMES[key],
        points[index],
      ),
    );
    return {
      headline:
        points.length === 1
          ? coordinates
          : [
              createValue('solution_count', msg('Solutions'), 'count', points.length),
              ...coordinates,
            ],
      values: omitEmptyValues([
        createValue('cut_angle', msg('Angle of cut'), 'angle', cutAngle),
        createValue('base_bearing', msg('Bearing A to B'), 'bearing', findBearing(pointA, pointB)),
        createValue(
          'base_distance',
          msg('Distance A to B'),
          'length',
          computeDistance(pointA, pointB) / scaleFactor,
        ),
        createValue('offset_a', msg('Offset from A'), 'length', offsetA),
        createValue('offset_b', msg('Offset from B'), 'length', offsetB),
      ]),
      geometry,
      sketches: [
        createPlanSketch(msg('Intersection'), [
          ...drawGeometry(geometry),
          ...loci.flatMap((locus) => drawLocus(locus, solutions)),
        ]),
      ],
      tables: [
        buildTable('solutions', msg('Solutions'), points, [
          NAME_COLUMN,
          ...POSITION_COLUMNS,
          ...loci.flatMap((locus) => createTieColumns(locus, scaleFactor)),
        ]),
      ],
      points,
      method: msg(
        "{method} The table's bearings and distances are worked back from the coordinates.",
        { method: METHODS[method] },
      ),
    };
  },
  example: {
    title: msg('Corner from two tape ties'),
    texts: {
      method: 'distance-distance',
      pointA: { name: 'RM1', e: '1000', n: '1000' },
      distanceA: '18.42',
      pointB: { name: 'RM2', e: '1024.6', n: '1007.35' },
      distanceB: '15.875',
    },
  },
});
