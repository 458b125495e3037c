import { defineCalculator } from '@/calculators/core/definition';
import { readRowPoint } from '@/calculators/core/outputNames';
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
} from '@/calculators/core/reportTables';
import { createPath, createPlanSketch } from '@/calculators/core/sketchParts';
import { includeIf, sampleItems } from '@/core/lists';
import { msg } from '@/core/message';
import { computeBounds, computeDiagonal, computeDistance, ORIGIN } from '@/domain/geometry/plane';
import { applySimilarity, getRotation, getScale } from '@/domain/geometry/similarity';
import type { PlanePoint } from '@/model/geometry';
import type { OutputPoint, Report } from '@/model/report';
import type { Shape } from '@/model/sketch';

import { addMissingValues } from '../../core/draft';
import { drawStation } from '../../core/drawGeometry';
import { createOutputStation } from '../../core/geometryParts';
import { computeTransformation, type Transformation } from './computeTransformation';
import { buildFitReport } from './fitReport';
import { listSourceRows, TRANSFORMATION_FIELDS } from './transformationFields';

/** Movements longer than this many times the extent of the points would shrink them to a dot. */
const MAX_DRAWN_MOVEMENT_RATIO = 3;
const MAX_DRAWN_POINT_COUNT = 300;

/** Stated about the pivot, because a and b to 8 decimals are 5 cm out at a northing of 10,000 km. */
const FORMULA = msg(
  'Offsets (e, n) from that point become (a × e - b × n, b × e + a × n), and the shift is added. Rotation is clockwise.',
);

type MovedPoint = OutputPoint & { source: PlanePoint };

function drawMovements(rows: MovedPoint[]): Shape[] {
  const bounds = computeBounds(rows);
  if (!bounds) return [];
  const extent = computeDiagonal(bounds) || Infinity;
  if (rows.some((row) => computeDistance(row.source, row) > MAX_DRAWN_MOVEMENT_RATIO * extent))
    return [];
  return rows.map((row) => createPath('construction', [row.source, row]));
}

function describeParameters(
  { similarity, pivot, fit }: Transformation,
  shiftZ: number | null,
): Pick<Report, 'headline' | 'values'> {
  const { a, b, translationE, translationN } = similarity;
  const origin = pivot ?? ORIGIN;
  const transformedOrigin = applySimilarity(similarity, origin);
  const shift = createPositionValues('shift', msg('Shift'), {
    e: transformedOrigin.e - origin.e,
    n: transformedOrigin.n - origin.n,
  });
  const rotation = createValue('rotation', msg('Rotation'), 'angle', getRotation(similarity));
  const scale = createValue('scale', msg('Scale'), 'factor', getScale(similarity));
  return {
    headline: fit
      ? [
          createValue('rms_residual', msg('RMS residual'), 'length', fit.rmsResidual),
          rotation,
          scale,
        ].slice(fit.redundancy > 0 ? 0 : 1)
      : [...shift, rotation],
    values: omitEmptyValues([
      ...(fit ? shift : [scale]),
      createValue(
        'scale_ppm',
        msg('Scale change, ppm'),
        'number',
        (getScale(similarity) - 1) * 1e6,
      ),
      ...(pivot
        ? createPositionValues('pivot', fit ? msg('Old centroid') : msg('About'), pivot)
        : []),
      createValue('elevation_shift', msg('Elevation shift'), 'length', shiftZ),
      createValue('a', msg('Coefficient a'), 'factor', a),
      createValue('b', msg('Coefficient b'), 'factor', b),
      ...createPositionValues('translation', msg('Translation'), {
        e: translationE,
        n: translationN,
      }),
    ]),
  };
}

export const transformationCalculator = defineCalculator({
  type: 'transformation',
  label: msg('Transform points'),
  summary: msg('Shift, rotate and scale, or a Helmert fit to control'),
  inputVersion: 2,
  inputMigrations: { 1: (draft) => addMissingValues(TRANSFORMATION_FIELDS, draft) },
  outputKind: 'marks',
  usesScale: 'factor',
  fields: TRANSFORMATION_FIELDS,
  computeResult: (input, { scale }) => computeTransformation(input, scale.combinedFactor),
  buildReport(transformation, input, { tolerances }) {
    const { similarity, fit } = transformation;
    const sourceRows = listSourceRows(input);
    const points = sourceRows.map((row, index) => {
      const { name, code, z } = readRowPoint(row, index);
      const position = {
        ...applySimilarity(similarity, row.point),
        z: z === null ? null : z + (input.shiftZ ?? 0),
      };
      return createOutputPoint(row.rowId, name, position, code);
    });
    const rows = points.map((point, index): MovedPoint => ({
      ...point,
      source: sourceRows[index].point,
    }));
    const fitReport =
      fit && input.pairs && buildFitReport(fit, input.pairs, tolerances.closureDenominator);
    const drawnRows = sampleItems(rows, MAX_DRAWN_POINT_COUNT);
    const movements = fit ? [] : drawMovements(drawnRows);
    const geometry = {
      lines: [],
      stations: [...(fitReport?.stations ?? []), ...points.map(createOutputStation)],
      ...(fitReport && { deviations: fitReport.deviations }),
    };
    const drawnStations = [...(fitReport?.stations ?? []), ...drawnRows.map(createOutputStation)];
    const shapes = [
      ...movements,
      ...(fitReport?.sketch.shapes ?? []),
      ...drawnStations.map(drawStation),
    ];
    const legend = includeIf(movements.length > 0, {
      role: 'construction',
      label: msg('From the old position'),
    } as const);
    const pointTable = buildTable('points', msg('Transformed points'), rows, [
      NAME_COLUMN,
      ...POSITION_COLUMNS,
      ...createPointColumns<MovedPoint>('old', [msg('Old E'), msg('Old N')], (row) => row.source),
    ]);
    return {
      ...describeParameters(transformation, input.shiftZ),
      checks: fitReport?.checks ?? [],
      geometry,
      sketches: [
        { ...fitReport?.sketch, ...createPlanSketch(msg('Transformation'), shapes), legend },
      ],
      tables: [...(fitReport ? [fitReport.table] : []), ...includeIf(rows.length > 0, pointTable)],
      points,
      method: fit
        ? msg(
            'Least-squares Helmert fit with equal weights, about the old centroid. {formula} Residuals are transformed minus control.',
            { formula: FORMULA },
          )
        : msg('Any rotation and scale are about the given point. {formula}', { formula: FORMULA }),
    };
  },
  example: {
    title: msg('Site grid to control'),
    texts: {
      method: 'helmert',
      pairs: [
        { source: { e: '100', n: '100' }, target: { name: 'CP1', e: '5000.004', n: '2999.997' } },
        { source: { e: '220', n: '110' }, target: { name: 'CP2', e: '5117.995', n: '2976.006' } },
        { source: { e: '150', n: '200' }, target: { name: 'CP3', e: '5076.003', n: '3081.992' } },
      ],
      points: [
        { point: { name: 'A1', e: '140', n: '125' } },
        { point: { name: 'A2', e: '180', n: '125' } },
        { point: { name: 'B2', e: '180', n: '150' } },
      ],
    },
  },
});
