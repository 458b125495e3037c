import { computeSinCos } from '@/core/angles';
import { computeArcLength, computeChord } from '@/domain/geometry/arc';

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
