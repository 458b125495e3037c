import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createSuccess, type Outcome } from '@/core/outcome';
import { traceOutline } from '@/domain/surface/outline';
import type { DatasetPayload } from '@/model/dataset';
import { EMPTY_GEOMETRY } from '@/model/geometry';
import { METRES_PER_UNIT } from '@/quantities/units';

import { type CalculationContext, defineCalculator } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import type { Fields, InputOf } from '../core/fields';
import { createValue, describeScale } from '../core/reportParts';
import { type ContourDrawing, drawContours } from './contourSketch';
import { EXAMPLE_HILLSIDE } from './examples';
import { type ResolvedSurface, resolveSurface } from './resolveSurface';
import {
  BASIS_FIELD,
  CONTOUR_INTERVAL_FIELD,
  SHAPING_FIELDS,
  SOURCE_FIELDS,
  SURFACE_INPUT_MIGRATIONS,
} from './surfaceFields';
import {
  buildDataTables,
  buildSurfaceDataset,
  describeSurface,
  describeSurfaceMethod,
} from './surfaceReport';

const FIELDS = {
  ...SOURCE_FIELDS,
  contourInterval: CONTOUR_INTERVAL_FIELD,
  basis: { ...BASIS_FIELD, label: msg('Areas') },
  ...SHAPING_FIELDS,
} as const satisfies Fields;

interface SurfaceResult {
  ground: ResolvedSurface;
  contours: ContourDrawing;
  dataset: DatasetPayload | null;
}

function* computeSurface(
  input: InputOf<typeof FIELDS>,
  { scale, format, readCodedGround }: CalculationContext,
): Job<Outcome<SurfaceResult>> {
  const scaleFactor = getAppliedFactor({ ...scale, basis: input.basis });
  const surfaceOutcome = yield* scaleProgress(
    resolveSurface(input, scaleFactor, readCodedGround),
    0,
    0.6,
  );
  if (!surfaceOutcome.ok) return surfaceOutcome;
  const ground = surfaceOutcome.value;
  const outline = yield* scaleProgress(traceOutline(ground.surface), 0.6, 0.7);
  const contours = yield* scaleProgress(
    drawContours(ground, outline, input.contourInterval, METRES_PER_UNIT[format.lengthUnit]),
    0.7,
    1,
  );
  if (!contours.ok) return contours;
  const dataset = buildSurfaceDataset(ground, contours.value, input);
  return createSuccess({ ground, contours: contours.value, dataset }, surfaceOutcome.warnings);
}

export const surfaceCalculator = defineCalculator({
  type: 'surface',
  label: msg('Surface'),
  summary: msg('A ground model with contours, from points, breaklines and a boundary'),
  inputVersion: 2,
  inputMigrations: SURFACE_INPUT_MIGRATIONS,
  fields: FIELDS,
  usesScale: 'factor',
  computeResult: computeSurface,
  buildReport({ ground, contours }, input, { scale }) {
    const { planArea, slopeArea, minLevel, maxLevel } = ground.measures;
    const interval = createValue(
      'contour_interval',
      msg('Contour interval'),
      'length',
      contours.interval,
    );
    const levels = [
      createValue('lowest_level', msg('Lowest level'), 'length', minLevel),
      createValue('highest_level', msg('Highest level'), 'length', maxLevel),
    ];
    const headline = [interval, ...levels];
    const values = [
      createValue('plan_area', msg('Plan area'), 'area', planArea),
      ...levels,
      createValue('slope_area', msg('Slope area'), 'area', slopeArea),
      ...describeSurface(ground, input),
      interval,
      ...describeScale({ ...scale, basis: input.basis }),
    ];
    return {
      headline,
      values: values.filter((value) => !headline.includes(value)),
      csvOrder: values.map(({ key }) => key),
      geometry: { ...EMPTY_GEOMETRY, relief: contours.relief },
      sketches: [contours.sketch],
      tables: buildDataTables(ground),
      method: msg('{surfaceMethod} Contours are straight across each triangle.', {
        surfaceMethod: describeSurfaceMethod(ground, input),
      }),
    };
  },
  buildDataset: ({ dataset }) => dataset,
  example: { title: msg('Hillside'), texts: EXAMPLE_HILLSIDE },
});
