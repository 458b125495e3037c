import { normalizeBearing } from '@/core/angles';
import type { Bounds, Geometry, PlanePoint, Polyline } from '@/model/geometry';

import { computeBounds, computePolarPoint } from './plane';
import { computeArc } from './polyline';

/** In metres. A figure this far from the rest is on assumed coordinates, not on the same site. */
const MAX_SITE_GAP = 20_000;

export function isOnSameSite(first: Bounds, second: Bounds): boolean {
  const gapE = Math.max(first.minE - second.maxE, second.minE - first.maxE);
  const gapN = Math.max(first.minN - second.maxN, second.minN - first.maxN);
  return Math.max(gapE, gapN) <= MAX_SITE_GAP;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minE <= second.maxE &&
    first.maxE >= second.minE &&
    first.minN <= second.maxN &&
    first.maxN >= second.minN
  );
}

/** The square that extends `radius` each way from a centre. */
export function createSquareBounds({ e, n }: PlanePoint, radius: number): Bounds {
  return { minE: e - radius, minN: n - radius, maxE: e + radius, maxN: n + radius };
}

export function mergeBounds(first: Bounds, second: Bounds | null): Bounds;
export function mergeBounds(first: Bounds | null, second: Bounds | null): Bounds | null;
export function mergeBounds(first: Bounds | null, second: Bounds | null): Bounds | null {
  if (!first || !second) return first ?? second;
  return {
    minE: Math.min(first.minE, second.minE),
    minN: Math.min(first.minN, second.minN),
    maxE: Math.max(first.maxE, second.maxE),
    maxN: Math.max(first.maxN, second.maxN),
  };
}

export function mergeAllBounds(list: readonly (Bounds | null)[]): Bounds | null {
  return list.reduce<Bounds | null>(
    (mergedBounds, bounds) => mergeBounds(mergedBounds, bounds),
    null,
  );
}

/** The points at which the arcs of a polyline are farthest north, east, south or west. */
function listArcExtremes({ vertices, isClosed }: Polyline): PlanePoint[] {
  const extremes: PlanePoint[] = [];
  for (let index = 0; index < vertices.length - (isClosed ? 0 : 1); index++) {
    const start = vertices[index];
    if (!start.bulge) continue;
    const arc = computeArc(start, vertices[(index + 1) % vertices.length], start.bulge);
    for (const bearing of [0, 90, 180, 270]) {
      const turn = normalizeBearing((bearing - arc.startBearing) * Math.sign(arc.sweep));
      if (turn < Math.abs(arc.sweep))
        extremes.push(computePolarPoint(arc.centre, bearing, arc.radius));
    }
  }
  return extremes;
}

/** Includes the bulge of arcs. Returns null for a polyline with no vertices. */
export function computePolylineBounds(polyline: Polyline): Bounds | null {
  return mergeBounds(computeBounds(polyline.vertices), computeBounds(listArcExtremes(polyline)));
}

/** Returns null for a geometry that holds nothing. */
export function computeGeometryBounds(geometry: Geometry): Bounds | null {
  const { lines, stations, circles = [], texts = [], relief } = geometry;
  return mergeAllBounds([
    ...[...lines, ...(relief?.edges ?? [])].map(computePolylineBounds),
    ...circles.map((circle) => createSquareBounds(circle, circle.radius)),
    computeBounds([...stations, ...texts]),
  ]);
}

export function getBoundsCentre({ minE, minN, maxE, maxN }: Bounds): PlanePoint {
  return { e: (minE + maxE) / 2, n: (minN + maxN) / 2 };
}
