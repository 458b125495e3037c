import { curveCalculator } from '@/calculators/roads/curve';

import { computeCase } from '../../support/roads';

export function runCase({ input, unit }) {
  const { values, unitLength } = computeCase(curveCalculator, input, unit);
  const getLength = (key) => (key in values ? values[key] / unitLength : null);
  return {
    R: getLength('radius'),
    T: getLength('tangent'),
    L: getLength('arc'),
    E: getLength('external'),
    M: getLength('middle_ordinate'),
    LC: getLength('long_chord'),
    deltaDeg: values.delta,
    bc: getLength('bc_chainage'),
    ec: getLength('ec_chainage'),
  };
}
