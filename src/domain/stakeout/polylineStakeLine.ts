import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { type PlanePoint, type Polyline, type Vertex } from '@/model/geometry';

import { findSpanIndex } from '../alignment/alignment';
import { findDistances } from '../alignment/chainage';
import { computeArcLength } from '../geometry/arc';
import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  interpolatePoint,
} from '../geometry/plane';
import { computeArc } from '../geometry/polyline';
import type { LineStation, StakeLine } from './stakeLine';

/** A straight or circular segment. A fraction is 0 at its start and 1 at its end. */
interface SegmentShape {
  length: number;
  computePoint(fraction: number): PlanePoint;
  computeTangentBearing(fraction: number): number;
  /** The fraction at the foot of the perpendicular, which may lie outside the segment. */
  projectPoint(point: PlanePoint): number;
}

interface Segment extends SegmentShape {
  start: Vertex;
  end: Vertex;
  startDistance: number;
}

function createStraightShape(start: Vertex, end: Vertex): SegmentShape {
  const length = computeDistance(start, end);
  const bearing = computeBearing(start, end);
  return {
    length,
    computePoint: (fraction) => interpolatePoint(start, end, fraction),
    computeTangentBearing: () => bearing,
    projectPoint: (point) => computeLineOffset(start, bearing, point).along / length,
  };
}

function createArcShape(start: Vertex, end: Vertex, bulge: number): SegmentShape {
  const { centre, radius, startBearing, sweep } = computeArc(start, end, bulge);
  const middleBearing = startBearing + sweep / 2;
  return {
    length: computeArcLength({ radius, sweep }),
    computePoint: (fraction) => computePolarPoint(centre, startBearing + sweep * fraction, radius),
    computeTangentBearing: (fraction) =>
      normalizeBearing(startBearing + sweep * fraction + 90 * Math.sign(sweep)),
    projectPoint: (point) =>
      0.5 + normalizeSignedAngle(computeBearing(centre, point) - middleBearing) / sweep,
  };
}

function buildSegments({ vertices, isClosed }: Polyline, scaleFactor: number): Segment[] {
  const segments: Segment[] = [];
  let startDistance = 0;
  for (let index = 0; index < vertices.length - (isClosed ? 0 : 1); index++) {
    const start = vertices[index];
    const end = vertices[(index + 1) % vertices.length];
    if (computeDistance(start, end) < LENGTH_TOLERANCE) continue;
    const shape = start.bulge
      ? createArcShape(start, end, start.bulge)
      : createStraightShape(start, end);
    const length = shape.length / scaleFactor;
    segments.push({ ...shape, length, start, end, startDistance });
    startDistance += length;
  }
  return segments;
}

function createStation(segment: Segment, fraction: number): LineStation {
  const { start, end, length, startDistance } = segment;
  const distance = startDistance + fraction * length;
  const isBeyondEnd = (Math.abs(fraction - 0.5) - 0.5) * length > LENGTH_TOLERANCE;
  return {
    ...segment.computePoint(fraction),
    z:
      isBeyondEnd || start.z == null || end.z == null
        ? null
        : start.z + (end.z - start.z) * fraction,
    bearing: segment.computeTangentBearing(fraction),
    distance,
    chainage: distance,
    isBeyondEnd,
  };
}

function findNearestStation(
  segments: Segment[],
  isClosed: boolean,
  point: PlanePoint,
): LineStation {
  let nearest = { index: 0, fraction: 0, clampedFraction: 0, distance: Infinity };
  segments.forEach((segment, index) => {
    const fraction = segment.projectPoint(point);
    const clampedFraction = Math.max(0, Math.min(1, fraction));
    const distance = computeDistance(point, segment.computePoint(clampedFraction));
    if (distance < nearest.distance) nearest = { index, fraction, clampedFraction, distance };
  });
  const { index, fraction, clampedFraction } = nearest;
  const isExtended = !isClosed && index === (fraction < 0 ? 0 : segments.length - 1);
  return createStation(segments[index], isExtended ? fraction : clampedFraction);
}

/**
 * Chainage runs from 0 at the first vertex, and the level varies linearly along each segment. An
 * open polyline extends beyond its ends, with no level. Null when all vertices coincide.
 */
export function createPolylineStakeLine(polyline: Polyline, scaleFactor: number): StakeLine | null {
  const segments = buildSegments(polyline, scaleFactor);
  if (segments.length === 0) return null;
  const endDistances = segments.map((segment) => segment.startDistance + segment.length);
  const endChainage = endDistances[segments.length - 1];
  const zones = [{ startDistance: 0, startChainage: 0, endChainage }];
  return {
    scaleFactor,
    zones,
    keyDistances: [0, ...endDistances],
    findDistances: (chainage) => (polyline.isClosed ? findDistances(zones, chainage) : [chainage]),
    computeStation(distance) {
      const segment = segments[findSpanIndex(segments, distance)];
      return createStation(segment, (distance - segment.startDistance) / segment.length);
    },
    findNearestStation: (point) => findNearestStation(segments, polyline.isClosed, point),
  };
}
