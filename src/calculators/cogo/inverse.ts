import { defineCalculator } from '@/calculators/core/definition';
import { type DistanceScale, getAppliedFactor } from '@/calculators/core/distanceScale';
import { createOutputPoint, createValue, omitEmptyValues } from '@/calculators/core/reportParts';
import { buildTable, NAME_COLUMN, POSITION_COLUMNS } from '@/calculators/core/reportTables';
import { createPath, createPlanSketch } from '@/calculators/core/sketchParts';
import { includeIf } from '@/core/lists';
import { joinSentences, msg, t } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { computeInverse, type Inverse } from '@/domain/cogo/inverse';
import { addInQuadrature } from '@/domain/geodesy/coordinateAccuracy';
import type { ReportValue } from '@/model/report';

import { drawLine, drawStation } from '../core/drawGeometry';
import { createKnownStation, createLine } from '../core/geometryParts';
import { findTransformationError } from './transformationError';

const DISTANCE_LABELS = { grid: msg('Grid distance'), ground: msg('Ground distance') };

/** The distance on the basis that was not chosen, and the factor where the report omits it. */
function describeOtherBasis(
  { gridDistance }: Inverse,
  { basis, combinedFactor }: DistanceScale,
): ReportValue[] {
  if (combinedFactor === null) return [];
  if (basis === 'ground')
    return [createValue('grid_distance', DISTANCE_LABELS.grid, 'length', gridDistance)];
  return [
    createValue('ground_distance', DISTANCE_LABELS.ground, 'length', gridDistance / combinedFactor),
    createValue('combined_factor', msg('Combined factor'), 'factor', combinedFactor),
  ];
}

export const inverseCalculator = defineCalculator({
  type: 'inverse',
  label: msg('Inverse'),
  summary: msg('Bearing, distance and grade between two points'),
  inputVersion: 1,
  outputKind: 'unnamed',
  usesScale: 'choice',
  fields: {
    from: { kind: 'point', label: msg('From'), elevation: 'optional' },
    to: { kind: 'point', label: msg('To'), elevation: 'optional' },
  },
  computeResult({ from, to }, context) {
    const { pointSigma, warnings } = findTransformationError([from, to], context);
    const [start, end] = [from, to].map((point) => ({
      ...point,
      sigma: addInQuadrature(point.sigma, pointSigma),
    }));
    const outcome = computeInverse(start, end, getAppliedFactor(context.scale));
    return outcome.ok ? createSuccess(outcome.value, [...outcome.warnings, ...warnings]) : outcome;
  },
  buildReport(inverse, { from, to }, { scale }) {
    const { slope, sigma, delta } = inverse;
    const ends = [
      { ...from, name: from.name || t('From') },
      { ...to, name: to.name || t('To') },
    ];
    const midpoint = createOutputPoint('midpoint', t('Midpoint'), inverse.midpoint);
    const geometry = {
      lines: [createLine('computed', ends)],
      stations: ends.map((end) => createKnownStation(end)),
    };
    const distanceLabel =
      scale.combinedFactor === null ? msg('Horizontal distance') : DISTANCE_LABELS[scale.basis];
    const leadingValues = omitEmptyValues([
      createValue('bearing', msg('Bearing'), 'bearing', inverse.bearing),
      createValue('distance', distanceLabel, 'length', inverse.distance),
      createValue(
        'distance_uncertainty_1_sigma',
        msg('Distance ± (1σ, 68%)'),
        'length',
        sigma && sigma.distance,
      ),
      createValue(
        'height_difference',
        msg('Height difference'),
        'length',
        slope && slope.heightDifference,
      ),
    ]);
    return {
      headline: leadingValues.slice(0, 3),
      values: omitEmptyValues([
        createValue(
          'bearing_uncertainty_1_sigma',
          msg('Bearing ± (1σ, 68%)'),
          'angle',
          sigma && sigma.bearing,
        ),
        ...describeOtherBasis(inverse, scale),
        ...leadingValues.slice(3),
        createValue('slope_distance', msg('Slope distance'), 'length', slope && slope.distance),
        createValue('grade', msg('Grade'), 'percent', slope && slope.grade),
        createValue('slope_angle', msg('Slope angle'), 'angle', slope && slope.angle),
        createValue('back_bearing', msg('Back bearing'), 'bearing', inverse.backBearing),
        createValue('delta_e', msg('ΔE'), 'easting', delta.e),
        createValue('delta_n', msg('ΔN'), 'northing', delta.n),
      ]),
      geometry,
      sketches: [
        createPlanSketch(msg('Inverse'), [
          ...geometry.stations.map(drawStation),
          { ...drawLine(geometry.lines[0]), label: [{ kind: 'length', value: inverse.distance }] },
          createPath('construction', [from, { e: to.e, n: from.n }, to]),
        ]),
      ],
      tables: [
        buildTable(
          'points',
          msg('Points'),
          [...ends, midpoint],
          [NAME_COLUMN, ...POSITION_COLUMNS],
        ),
      ],
      points: [midpoint],
      method: joinSentences([
        msg(
          'The bearing is from grid north. Slope distance and grade are from mark to mark. The point to store is the midpoint.',
        ),
        ...includeIf(
          sigma !== null,
          msg(
            'The ± values are at 68% confidence, from the accuracy of the observed points, whose errors are taken as independent. Other points are taken as exact.',
          ),
          msg(
            'The error of the datum shift or calibration counts when one end is observed, and cancels when both are.',
          ),
        ),
      ]),
    };
  },
  example: {
    title: msg('Sewer run MH1 to MH2'),
    texts: {
      from: { name: 'MH1', e: '1000', n: '1000', z: '52.4' },
      to: { name: 'MH2', e: '1072.315', n: '1041.88', z: '51.355' },
    },
  },
});
