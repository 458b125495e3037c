import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { computeArcLength, computeChord } from '@/domain/geometry/arc';

/** Only the two values that `mode` names are read. Lengths are positive. */
export interface CircularCurveInput {
  mode: 'delta-radius' | 'delta-tangent' | 'delta-arc' | 'radius-tangent';
  delta: number | null;
  radius: number | null;
  tangent: number | null;
  arc: number | null;
}

export interface CircularCurve {
  /** Deflection angle in degrees, in (0, 180). */
  delta: number;
  radius: number;
  tangent: number;
  arc: number;
  external: number;
  middleOrdinate: number;
  longChord: number;
}

export function computeCircularCurve(delta: number, radius: number): CircularCurve {
  const { sin, cos } = computeSinCos(delta / 2);
  // 2 sin²(Δ/4) avoids the cancellation in 1 − cos(Δ/2) on a flat curve.
  const middleOrdinate = 2 * radius * computeSinCos(delta / 4).sin ** 2;
  return {
    delta,
    radius,
    tangent: (radius * sin) / cos,
    arc: computeArcLength({ radius, sweep: delta }),
    external: middleOrdinate / cos,
    middleOrdinate,
    longChord: computeChord(radius, delta),
  };
}

/** Solves a simple horizontal curve from one pair of its elements. */
export function solveCircularCurve(input: CircularCurveInput): Outcome<CircularCurve> {
  const getValue = (key: Exclude<keyof CircularCurveInput, 'mode'>): number =>
    requireValue(input[key], key);
  if (input.mode === 'radius-tangent') {
    const delta = (2 * Math.atan2(getValue('tangent'), getValue('radius'))) / RADIANS_PER_DEGREE;
    return delta < 180
      ? createSuccess(computeCircularCurve(delta, getValue('radius')))
      : createFailure('range', ['tangent'], msg('Too long for this radius'));
  }
  const delta = getValue('delta');
  if (delta <= 0 || delta >= 180) {
    return createFailure(
      'range',
      ['delta'],
      msg('Must be greater than 0 and less than {angle}', { angle: { kind: 'angle', value: 180 } }),
    );
  }
  const key = (
    { 'delta-radius': 'radius', 'delta-tangent': 'tangent', 'delta-arc': 'arc' } as const
  )[input.mode];
  // Every length is proportional to the radius.
  const radius = getValue(key) / computeCircularCurve(delta, 1)[key];
  return createSuccess(computeCircularCurve(delta, radius));
}
