import { surfaceVolumeCalculator } from '@/calculators/surfaces/surfaceVolume';
import { METRES_PER_UNIT } from '@/quantities/units';

import { computeValid } from '../../support/roads';
import { linkGround } from '../../support/surfaces';

export function runCase({ input, unit }) {
  if (input.boundary !== 'convex-hull') throw new Error(`Unsupported boundary ${input.boundary}`);
  const unitLength = METRES_PER_UNIT[unit];
  const points = input.points.map(({ e, n, elevation }, index) => ({
    name: `P${index + 1}`,
    e: e * unitLength,
    n: n * unitLength,
    z: elevation * unitLength,
  }));
  const { values } = computeValid(
    surfaceVolumeCalculator,
    { base: 'level', baseLevel: String(input.baseElevation) },
    { ...linkGround(points), format: { lengthUnit: unit } },
  );
  return {
    totalCut: values.total_cut / unitLength ** 3,
    totalFill: values.total_fill / unitLength ** 3,
    planArea: values.plan_area / unitLength ** 2,
  };
}
