import { RADIANS_PER_DEGREE } from '@/domain/geometry/angles';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import { computeArc, type Vertex } from '@/domain/geometry/polyline';

/** The vertices of a closed boundary, without a repeat of the first. */
export type Ring = readonly Vertex[];

export interface Curve {
  radius: number;
  /** Central angle in degrees; positive when the curve turns right. */
  sweep: number;
}

/** A straight side or a circular arc. `bearing` and `distance` describe the chord of an arc. */
export interface Course {
  bearing: number;
  distance: number;
  /** Measured along the course. */
  length: number;
  curve: Curve | null;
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

export function computeCourse(start: Vertex, end: Vertex): Course {
  const distance = computeDistance(start, end);
  const curve = start.bulge ? computeArc(start, end, start.bulge) : null;
  const length = curve ? computeArcLength(curve) : distance;
  return { bearing: computeBearing(start, end), distance, length, curve };
}

/** Direction of travel at the end of a course. */
export function computeExitBearing({ bearing, curve }: Course): number {
  return bearing + (curve?.sweep ?? 0) / 2;
}

export function scaleCourse({ bearing, distance, length, curve }: Course, factor: number): Course {
  return {
    bearing,
    distance: distance * factor,
    length: length * factor,
    curve: curve && { radius: curve.radius * factor, sweep: curve.sweep },
  };
}

/**
 * The shoelace term Eᵢ·Nᵢ₊₁ − Eᵢ₊₁·Nᵢ of side `index`, relative to the first vertex: products of
 * UTM coordinates would lose the third decimal of the area.
 */
export function computeCrossProduct(ring: Ring, index: number): number {
  const { e, n } = ring[0];
  const start = ring[index];
  const end = ring[(index + 1) % ring.length];
  return (start.e - e) * (end.n - n) - (end.e - e) * (start.n - n);
}

/** Area including the arcs; positive when the ring runs counter-clockwise. */
export function computeSignedArea(ring: Ring): number {
  let area = 0;
  for (let index = 0; index < ring.length; index++) {
    area += computeCrossProduct(ring, index) / 2;
    const start = ring[index];
    if (!start.bulge) continue;
    area -= computeSegmentArea(computeArc(start, ring[(index + 1) % ring.length], start.bulge));
  }
  return area;
}
