import { normalizeSignedAngle } from '@/core/angles';
import { clampValue } from '@/core/numbers';
import type { Outcome } from '@/core/outcome';
import { type PlanePoint, type Polyline, type SpatialPoint, type Vertex } from '@/model/geometry';

import {
  intersectCircles,
  type Intersection,
  intersectLineAndCircle,
  intersectLines,
} from '../cogo/intersection';
import { areCoincident, isSamePosition, LENGTH_TOLERANCE } from './coincidence';
import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  interpolatePoint,
  type Line,
} from './plane';
import { type Arc, computeArc } from './polyline';

/** One straight side or arc of a polyline. */
export interface Segment {
  start: Vertex;
  end: Vertex;
  arc: Arc | null;
}

/** As a fraction of a segment. A crossing this far beyond an end is at that end. */
const END_TOLERANCE = 1e-9;

export function listSegments({ vertices, isClosed }: Polyline): Segment[] {
  return vertices.slice(0, isClosed ? undefined : -1).map((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const isArc = start.bulge && !isSamePosition(start, end);
    return { start, end, arc: isArc ? computeArc(start, end, start.bulge ?? 0) : null };
  });
}

/** The point at `fraction` of the length. It has an elevation when both ends have one. */
export function locateOnSegment({ start, end, arc }: Segment, fraction: number): SpatialPoint {
  const { e, n } = arc
    ? computePolarPoint(arc.centre, arc.startBearing + arc.sweep * fraction, arc.radius)
    : interpolatePoint(start, end, fraction);
  const z = start.z == null || end.z == null ? null : start.z + (end.z - start.z) * fraction;
  return { e, n, z };
}

/** Where the perpendicular from `point` meets the segment or its extension: 0 to 1 within it. */
export function computeSegmentFraction({ start, end, arc }: Segment, point: PlanePoint): number {
  if (arc) {
    const middleBearing = arc.startBearing + arc.sweep / 2;
    return (
      0.5 + normalizeSignedAngle(computeBearing(arc.centre, point) - middleBearing) / arc.sweep
    );
  }
  const product = (point.e - start.e) * (end.e - start.e) + (point.n - start.n) * (end.n - start.n);
  return product / computeDistance(start, end) ** 2 || 0;
}

export function findNearestOnSegment(segment: Segment, point: PlanePoint): SpatialPoint {
  return locateOnSegment(segment, clampValue(computeSegmentFraction(segment, point), 0, 1));
}

/** Where the lines or circles that carry two segments cross. */
export function intersectExtensions(first: Segment, second: Segment): PlanePoint[] {
  if (first.arc && !second.arc) return intersectExtensions(second, first);
  const getLine = ({ start, end }: Segment): Line => ({
    origin: start,
    bearing: computeBearing(start, end),
  });
  let outcome: Outcome<Intersection>;
  if (!second.arc) outcome = intersectLines(getLine(first), getLine(second), []);
  else if (!first.arc) outcome = intersectLineAndCircle(getLine(first), second.arc, []);
  else if (areCoincident(first.arc.centre, second.arc.centre)) return [];
  else outcome = intersectCircles(first.arc, second.arc, []);
  return outcome.ok ? outcome.value.solutions.map(({ e, n }) => ({ e, n })) : [];
}

/** A crossing has an elevation only where both segments give the same one. */
export function intersectSegments(first: Segment, second: Segment): SpatialPoint[] {
  if ([first, second].some(({ start, end }) => isSamePosition(start, end))) return [];
  return intersectExtensions(first, second).flatMap((point) => {
    const fractions = [first, second].map((segment) => computeSegmentFraction(segment, point));
    if (fractions.some((fraction) => Math.abs(fraction - 0.5) > 0.5 + END_TOLERANCE)) return [];
    const [firstZ, secondZ] = [first, second].map(
      (segment, index) => locateOnSegment(segment, fractions[index]).z,
    );
    const isSameLevel =
      firstZ !== null && secondZ !== null && Math.abs(firstZ - secondZ) < LENGTH_TOLERANCE;
    return { ...point, z: isSameLevel ? firstZ : null };
  });
}

/** The circle that `segments` form, or null when they are anything else. */
export function findCircle(segments: readonly Segment[]): Arc | null {
  const circle = segments[0]?.arc;
  const isCircle =
    circle &&
    segments.every(({ arc }) => arc && areCoincident(arc.centre, circle.centre)) &&
    areCoincident(segments[0].start, segments[segments.length - 1].end);
  return isCircle ? circle : null;
}

export function createCirclePolyline({ e, n, z }: SpatialPoint, radius: number): Polyline {
  const vertices = [e - radius, e + radius].map((easting) => ({ e: easting, n, z, bulge: 1 }));
  return { vertices, isClosed: true };
}
