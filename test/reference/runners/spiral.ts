import { curveCalculator } from '@/calculators/roads/curve';

import { computeCase } from '../../support/roads';

/** Holds the transitions of a case without a deflection; their elements do not depend on it. */
const DEFAULT_DELTA_DEGREES = 179;

export function runCase({ input, unit }) {
  const { radius, spiralLength, deltaDeg } = input;
  const { values, unitLength } = computeCase(
    curveCalculator,
    { radius, transitionLength: spiralLength, delta: deltaDeg ?? DEFAULT_DELTA_DEGREES },
    unit,
  );
  const getLength = (key) => values[key] / unitLength;
  return {
    thetaDeg: values.transition_angle,
    thetaRad: (values.transition_angle * Math.PI) / 180,
    parameterA: getLength('transition_parameter'),
    endAbscissa: getLength('transition_end_abscissa'),
    endOffset: getLength('transition_end_offset'),
    shiftDistance: getLength('transition_shift'),
    shiftAbscissa: getLength('transition_shift_abscissa'),
    longTangent: getLength('transition_long_tangent'),
    shortTangent: getLength('transition_short_tangent'),
    longChord: getLength('transition_long_chord'),
    totalTangent: deltaDeg ? getLength('tangent') : null,
    external: deltaDeg ? getLength('external') : null,
    arcLength: deltaDeg ? getLength('arc') : null,
  };
}
