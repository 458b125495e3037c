import { computeSegmentArea } from '@/domain/geometry/arc';
import { computeArc } from '@/domain/geometry/polyline';
import type { Vertex } from '@/model/geometry';

/** The vertices of a closed boundary, without a repeat of the first. */
export type Ring = readonly Vertex[];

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
