import { readRowPoint } from '@/calculators/core/outputNames';
import {
  createOutputPoint,
  createPositionValues,
  createValue,
  omitEmptyValues,
} from '@/calculators/core/reportParts';
import {
  buildTable,
  createGridDistanceColumn,
  NAME_COLUMN,
  POSITION_COLUMNS,
} from '@/calculators/core/reportTables';
import { createPlanSketch, drawArc } from '@/calculators/core/sketchParts';
import { includeIf } from '@/core/lists';
import { joinSentences, msg, t } from '@/core/message';
import { findMaximum } from '@/core/statistics';
import { computeCircle } from '@/domain/cogo/circle';
import type { AdjustedSight, Residual } from '@/domain/cogo/freeStation';
import type { ReducedSight } from '@/domain/cogo/sight';
import { type Geometry, type SpatialPoint } from '@/model/geometry';
import type { Check, ReportTable } from '@/model/report';
import type { Sketch } from '@/model/sketch';

import type { ReportContent } from '../../core/definition';
import { drawGeometry } from '../../core/drawGeometry';
import { createKnownStation, createLine, createOutputStation } from '../../core/geometryParts';
import { HEIGHT_METHOD, REDUCTION_COLUMNS } from '../setupReport';
import type { StationResult } from './computeStationResult';
import type { FreeStationInput } from './freeStationFields';

/** The two-sided normal limit at 0.1%: a sound observation fails once in 1000. */
const MAX_STANDARDIZED_RESIDUAL = 3.29;
/** A danger circle whose radius exceeds this many sight lengths would dwarf the figure. */
const MAX_DRAWN_RADIUS_RATIO = 2;

type SightRow = FreeStationInput['sights'][number] &
  SpatialPoint &
  ReducedSight &
  AdjustedSight & { name: string; heightResidual: Residual | null };

function buildResidualCheck(rows: SightRow[]): Check {
  const residuals = rows.flatMap((row) =>
    (['direction', 'distance', 'height'] as const).flatMap((noun) => {
      const residual = row[`${noun}Residual`];
      return residual
        ? [
            {
              ...residual,
              subject: msg(
                '{noun, select, direction {direction} distance {distance} other {height}} to {name}',
                { noun, name: row.name },
              ),
            },
          ]
        : [];
    }),
  );
  const { subject, length, standardized } = findMaximum(
    residuals,
    (residual) => residual.standardized,
  );
  const isPassed = standardized <= MAX_STANDARDIZED_RESIDUAL;
  return {
    key: 'residuals',
    label: msg('Residuals'),
    isPassed,
    detail: msg(
      'The worst is the {subject}: {residual}, or {standardized} standard deviations, {isPassed, select, true {within} other {outside}} {limit}',
      {
        isPassed,
        subject,
        residual: { kind: 'length', value: Math.abs(length) },
        standardized: standardized.toFixed(2),
        limit: MAX_STANDARDIZED_RESIDUAL,
      },
    ),
  };
}

function buildTables(rows: SightRow[], isChecked: boolean, scaleFactor: number): ReportTable[] {
  return [
    ...includeIf(
      isChecked,
      buildTable('residuals', msg('Residuals'), rows, [
        NAME_COLUMN,
        [
          'direction_residual',
          msg('Direction'),
          'smallAngle',
          (row) => row.directionResidual.angle,
        ],
        ['across_residual', msg('Across'), 'length', (row) => row.directionResidual.length],
        [
          'distance_residual',
          msg('Distance'),
          'length',
          (row) => row.distanceResidual && row.distanceResidual.length / scaleFactor,
        ],
        ['height_residual', msg('Height'), 'length', (row) => row.heightResidual?.length],
      ]),
    ),
    buildTable('sights', msg('Sights'), rows, [
      NAME_COLUMN,
      ['direction', msg('Direction'), 'angle', (row) => row.direction],
      ['adjusted_bearing', msg('Computed bearing'), 'bearing', (row) => row.bearing],
      ['distance', msg('Measured horizontal'), 'length', (row) => row.horizontalDistance],
      [
        'adjusted_distance',
        msg('Computed distance'),
        'length',
        (row) => row.gridDistance / scaleFactor,
      ],
      createGridDistanceColumn(scaleFactor),
      ...REDUCTION_COLUMNS,
      ...POSITION_COLUMNS,
    ]),
  ];
}

function drawResection(geometry: Geometry, rows: SightRow[], isChecked: boolean): Sketch {
  const sketch = createPlanSketch(msg('Station'), drawGeometry(geometry));
  if (isChecked) return sketch;
  const circle = computeCircle(rows[0], rows[1], rows[2]);
  const longestSight = findMaximum(rows, (row) => row.gridDistance).gridDistance;
  if (!circle.ok || circle.value.radius > MAX_DRAWN_RADIUS_RATIO * longestSight) return sketch;
  return {
    ...sketch,
    shapes: [drawArc('error', { ...circle.value, startBearing: 0, sweep: 360 }), ...sketch.shapes],
    legend: [{ role: 'error', label: msg('Danger circle') }],
  };
}

export function buildFreeStationReport(
  { station, reducedSights, height }: StationResult,
  input: FreeStationInput,
  scaleFactor: number,
): ReportContent {
  const rows = input.sights.map((row, index): SightRow => ({
    ...row,
    ...readRowPoint(row, index),
    ...reducedSights[index],
    ...station.sights[index],
    heightResidual: height?.residuals[index] ?? null,
  }));
  const point = createOutputPoint('station', t('Station'), { ...station, z: height?.z });
  const [easting, northing, ...elevation] = createPositionValues('station', msg('Station'), point);
  const geometry = {
    lines: rows.map((row) => createLine('sight', [point, row])),
    stations: [
      createOutputStation(point),
      ...input.sights.map((row, index) => createKnownStation(readRowPoint(row, index))),
    ],
  };
  const isChecked = station.redundancy > 0;
  return {
    headline: [
      easting,
      northing,
      createValue('orientation', msg('Orientation'), 'bearing', station.orientation),
    ],
    values: omitEmptyValues([
      ...elevation,
      createValue(
        'instrument_height',
        msg('Instrument height'),
        'length',
        height && (input.instrumentHeight ?? 0),
      ),
      createValue('e_uncertainty_1_sigma', msg('E ± (1σ, 68%)'), 'easting', station.sigma.e),
      createValue('n_uncertainty_1_sigma', msg('N ± (1σ, 68%)'), 'northing', station.sigma.n),
      createValue(
        'orientation_uncertainty_1_sigma',
        msg('Orientation ± (1σ, 68%)'),
        'smallAngle',
        station.sigma.orientation,
      ),
      createValue('redundancy', msg('Redundant observations'), 'count', station.redundancy),
      createValue('unit_sigma', msg('Standard error of unit weight'), 'number', station.unitSigma),
    ]),
    checks: includeIf(isChecked, buildResidualCheck(rows)),
    geometry,
    sketches: [drawResection(geometry, rows, isChecked)],
    tables: buildTables(rows, isChecked, scaleFactor),
    points: [point],
    method: joinSentences([
      isChecked
        ? msg(
            'Weighted least squares for position and orientation, with the known points and the scale held. Residuals are adjusted minus observed.',
          )
        : msg(
            'Three-point resection: the one position that sees the known points at the observed angles.',
          ),
      msg('Add the orientation to a circle reading to get its grid bearing.'),
      ...includeIf(
        height !== null,
        msg('The elevation is a weighted mean. {heightMethod}', { heightMethod: HEIGHT_METHOD }),
      ),
    ]),
  };
}
