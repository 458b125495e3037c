import { transformationCalculator } from '@/calculators/cogo/transformation/transformationCalculator';

import { computeReport, createPointTexts } from '../../support/traverses/reports';

export function runCase({ input, unit }) {
  const texts = {
    method: 'helmert',
    pairs: input.controlPoints.map(({ sourceE, sourceN, targetE, targetN }) => ({
      source: createPointTexts(sourceE, sourceN),
      target: createPointTexts(targetE, targetN),
    })),
    points: input.points.map(({ e, n }) => ({ point: createPointTexts(e, n) })),
  };
  const { values, tables } = computeReport(transformationCalculator, texts, {
    format: { lengthUnit: unit },
  });
  return {
    a: values.a,
    b: values.b,
    translationE: values.translation_e,
    translationN: values.translation_n,
    rotationSeconds: values.rotation * 3600,
    scalePpm: values.scale_ppm,
    residuals: tables.residuals.map((row) => ({ e: row.residual_e, n: row.residual_n })),
    points: (tables.points ?? []).map((row) => ({ e: row.easting, n: row.northing })),
  };
}
