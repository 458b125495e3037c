import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';

/** A radius up to this many metres below half of its chord is a rounded semicircle. */
const SEMICIRCLE_MARGIN = 0.002;

export interface Curve {
  radius: number;
  /** Central angle in degrees; positive when the curve turns right. */
  sweep: number;
}

export function computeArcLength({ radius, sweep }: Curve): number {
  return radius * Math.abs(sweep) * RADIANS_PER_DEGREE;
}

/** Area between an arc and its chord, R²(θ − sin θ)/2, with the sign of the sweep. */
export function computeSegmentArea({ radius, sweep }: Curve): number {
  const angle = sweep * RADIANS_PER_DEGREE;
  // θ − sin θ cancels for a flat arc; below 0.001 rad the series' first term is within 5e-8 of it.
  const difference = Math.abs(angle) < 1e-3 ? angle ** 3 / 6 : angle - Math.sin(angle);
  return (radius * radius * difference) / 2;
}

/** `delta` is the central angle in degrees. */
export function computeChord(radius: number, delta: number): number {
  return 2 * radius * computeSinCos(delta / 2).sin;
}

/** Central angle in degrees of the arc on `chord`; null when `radius` is too small to span it. */
export function computeCentralAngle(
  chord: number,
  radius: number,
  isMajor: boolean,
): number | null {
  if (radius < chord / 2 - SEMICIRCLE_MARGIN) return null;
  const minorAngle = (2 * Math.asin(Math.min(1, chord / (2 * radius)))) / RADIANS_PER_DEGREE;
  return isMajor ? 360 - minorAngle : minorAngle;
}
