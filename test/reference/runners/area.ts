import { areaCalculator } from '@/calculators/traverses/area/areaCalculator';

import { computeReport, createPointTexts } from '../../support/traverses/reports';

export function runCase({ input, unit }) {
  const points = input.points.map(({ e, n, label }) => ({ point: createPointTexts(e, n, label) }));
  const { values } = computeReport(areaCalculator, { points }, { format: { lengthUnit: unit } });
  return { area: values.area, areaHa: values.land_area, perimeter: values.perimeter };
}
