import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { bisectInterval } from '@/core/numbers';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { Quantity } from '@/core/quantity';

import { computeCentralAngle } from '../geometry/arc';
import { type CircularCurve, computeCircularCurve } from './circularCurve';

const LENGTH_KEYS = [
  'radius',
  'tangent',
  'arc',
  'longChord',
  'external',
  'middleOrdinate',
] as const;
const ELEMENT_KEYS = ['delta', ...LENGTH_KEYS, 'degree'] as const;

type ElementKey = (typeof ELEMENT_KEYS)[number];

/** The degree of curve is the angle that an arc, or a chord, of `degreeLength` subtends. */
export interface DegreeDefinition {
  degreeBasis: 'arc' | 'chord' | null;
  degreeLength: number;
}

/** Known lengths are positive, and unknown elements null. */
export type CircularCurveInput = Record<ElementKey, number | null> & DegreeDefinition;

interface KnownLength {
  key: (typeof LENGTH_KEYS)[number];
  value: number;
}

/** Below this many degrees, a double cannot tell an arc from its chord well enough to give Δ. */
const MIN_DELTA = 0.001;
const MAX_DELTA = 180 - 1e-6;
/** M/T is greatest where cos(Δ/2) = (√5 − 1)/2. Every other ratio of two lengths is monotonic in Δ. */
const PEAK_DELTA = (2 * Math.acos((Math.sqrt(5) - 1) / 2)) / RADIANS_PER_DEGREE;

export function listGivenElements(input: Record<ElementKey, number | null>): ElementKey[] {
  return ELEMENT_KEYS.filter((key) => input[key] !== null);
}

/** Null when the defining chord is longer than the diameter. */
export function computeDegreeOfCurve(
  radius: number,
  { degreeBasis, degreeLength }: DegreeDefinition,
): number | null {
  return degreeBasis === 'chord'
    ? computeCentralAngle(degreeLength, radius, false)
    : degreeLength / radius / RADIANS_PER_DEGREE;
}

function solveFromLength(delta: number, { key, value }: KnownLength): CircularCurve {
  // Every length is proportional to the radius.
  return computeCircularCurve(delta, value / computeCircularCurve(delta, 1)[key]);
}

/** Bisects for the Δ at which the two lengths have their ratio. */
function solveFromLengths(first: KnownLength, second: KnownLength): Outcome<CircularCurve> {
  const isRatioBelow = (delta: number): boolean => {
    const curve = computeCircularCurve(delta, 1);
    return curve[second.key] * first.value <= second.value * curve[first.key];
  };
  const [curve, sharperCurve] = [
    [MIN_DELTA, PEAK_DELTA],
    [PEAK_DELTA, MAX_DELTA],
  ]
    .filter(([low, high]) => isRatioBelow(low) !== isRatioBelow(high))
    .map(([low, high]) =>
      bisectInterval(low, high, (delta) => isRatioBelow(delta) === isRatioBelow(low)),
    )
    .map((delta) => solveFromLength(delta, first));
  if (!curve) {
    const isTooLong = first.key === 'radius' && isRatioBelow(MAX_DELTA);
    const message = isTooLong
      ? msg('Too long for this radius')
      : msg('No curve has these two values');
    return createFailure('range', [second.key], message);
  }
  if (!sharperCurve) return createSuccess(curve);
  const message = msg('A sharper curve also fits, with Δ {delta} and R {radius}.', {
    delta: { kind: 'angle', value: sharperCurve.delta },
    radius: { kind: 'length', value: sharperCurve.radius },
  });
  return createSuccess(curve, [{ code: 'twoSolutions', message }]);
}

/** Solves a simple horizontal curve from any two of its elements. */
export function solveCircularCurve(input: CircularCurveInput): Outcome<CircularCurve> {
  const givenKeys = listGivenElements(input);
  if (givenKeys.length !== 2) {
    const message = msg('Enter exactly two elements, and leave the others blank');
    return createFailure('elementCount', [givenKeys[0] ?? 'delta'], message);
  }
  for (const key of ['delta', 'degree'] as const) {
    const value = input[key];
    if (value === null || (value > 0 && value < 180)) continue;
    const angle: Quantity = { kind: 'angle', value: 180 };
    return createFailure(
      'range',
      [key],
      msg('Must be greater than 0 and less than {angle}', { angle }),
    );
  }
  const lengths = LENGTH_KEYS.flatMap((key): KnownLength[] => {
    const value = input[key];
    return value === null ? [] : [{ key, value }];
  });
  if (input.degree !== null) {
    if (input.radius !== null)
      return createFailure(
        'conflict',
        ['degree'],
        msg('This only gives the radius. Enter another element instead.'),
      );
    const key = input.degreeBasis === 'chord' ? 'longChord' : 'arc';
    const { radius } = solveFromLength(input.degree, { key, value: input.degreeLength });
    lengths.unshift({ key: 'radius', value: radius });
  }
  return input.delta === null
    ? solveFromLengths(lengths[0], lengths[1])
    : createSuccess(solveFromLength(input.delta, lengths[0]));
}
