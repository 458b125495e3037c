import { RADIANS_PER_DEGREE } from '@/core/angles';
import { type PlanePoint, type Polyline, type Vertex } from '@/model/geometry';

import { computeBearing, computeDistance, computePolarPoint } from './plane';

export interface Arc {
  centre: PlanePoint;
  radius: number;
  /** Bearing from the centre to the start of the arc, in degrees. */
  startBearing: number;
  /** Change of that bearing along the arc, in degrees; positive when the arc turns right. */
  sweep: number;
}

/** Bulge of an arc whose `sweep`, in degrees, is positive to the right. */
export function computeBulge(sweep: number): number {
  return -Math.tan((sweep * RADIANS_PER_DEGREE) / 4);
}

/** The arc from `start` to `end`. `bulge` must not be 0. */
export function computeArc(start: PlanePoint, end: PlanePoint, bulge: number): Arc {
  // Signed distance from the chord's midpoint to the centre, as a fraction of the chord.
  const apothemRatio = (1 - bulge * bulge) / (4 * bulge);
  const centre = {
    e: (start.e + end.e) / 2 - (end.n - start.n) * apothemRatio,
    n: (start.n + end.n) / 2 + (end.e - start.e) * apothemRatio,
  };
  return {
    centre,
    radius: (computeDistance(start, end) * (1 + bulge * bulge)) / (4 * Math.abs(bulge)),
    startBearing: computeBearing(centre, start),
    sweep: (-4 * Math.atan(bulge)) / RADIANS_PER_DEGREE,
  };
}

/**
 * Replaces arcs by chords that stay within `tolerance` metres of them. The result of a closed
 * polyline ends with its first vertex.
 */
export function flattenPolyline({ vertices, isClosed }: Polyline, tolerance: number): Vertex[] {
  const path = isClosed && vertices.length > 0 ? [...vertices, vertices[0]] : vertices;
  const flattenedVertices: Vertex[] = [];
  path.forEach((start, index) => {
    flattenedVertices.push({ e: start.e, n: start.n, z: start.z });
    if (!start.bulge || index === path.length - 1) return;
    const end = path[index + 1];
    const { centre, radius, startBearing, sweep } = computeArc(start, end, start.bulge);
    const maxStep = Math.sqrt((8 * tolerance) / radius) / RADIANS_PER_DEGREE;
    const stepCount = Math.ceil(Math.abs(sweep) / Math.min(maxStep, 45));
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      const z = start.z == null || end.z == null ? null : start.z + (end.z - start.z) * fraction;
      flattenedVertices.push({
        ...computePolarPoint(centre, startBearing + sweep * fraction, radius),
        z,
      });
    }
  });
  return flattenedVertices;
}
