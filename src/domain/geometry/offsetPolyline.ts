import { normalizeSignedAngle } from '@/core/angles';
import { sortByKey } from '@/core/lists';
import { type PlanePoint, type Polyline, type Vertex } from '@/model/geometry';

import { areCoincident, LENGTH_TOLERANCE } from './coincidence';
import { computeBearing, computeDistance, computePolarPoint, interpolatePoint } from './plane';
import { type Arc, computeArc, computeBulge } from './polyline';
import { intersectExtensions, type Segment } from './segment';

/** A mitre longer than this multiple of the offset, at a turn of over 168°, is bevelled. */
const MITRE_LIMIT = 10;

function offsetSegment(from: Vertex, to: Vertex, offset: number): Segment {
  const bearing = computeBearing(from, to);
  const arc = from.bulge ? computeArc(from, to, from.bulge) : null;
  const halfSweep = (arc?.sweep ?? 0) / 2;
  return {
    start: computePolarPoint(from, bearing - halfSweep + 90, offset),
    end: computePolarPoint(to, bearing + halfSweep + 90, offset),
    arc: arc && { ...arc, radius: arc.radius - Math.sign(arc.sweep) * offset },
  };
}

/** Where `incoming` ends and `outgoing` starts: one point for a mitre, and two for a bevel. */
function computeCorner(incoming: Segment, outgoing: Segment, offset: number): PlanePoint[] {
  const middle = interpolatePoint(incoming.end, outgoing.start, 0.5);
  if (areCoincident(incoming.end, outgoing.start)) return [middle];
  const getDistance = (point: PlanePoint): number => computeDistance(middle, point);
  const crossings = intersectExtensions(incoming, outgoing).filter(
    (point) => getDistance(point) <= MITRE_LIMIT * Math.abs(offset),
  );
  return crossings.length > 0
    ? sortByKey(crossings, getDistance).slice(0, 1)
    : [incoming.end, outgoing.start];
}

/** The bulge of `segment` after its ends have moved along its circle to `start` and `end`. */
function computeTrimmedBulge(
  segment: Segment,
  arc: Arc,
  start: PlanePoint,
  end: PlanePoint,
): number {
  const computeShift = (from: PlanePoint, to: PlanePoint): number =>
    normalizeSignedAngle(computeBearing(arc.centre, to) - computeBearing(arc.centre, from));
  return computeBulge(
    arc.sweep + computeShift(segment.end, end) - computeShift(segment.start, start),
  );
}

/**
 * The parallel at `offset` metres to the right, with mitred corners, concentric arcs and the heights
 * of `line`. Null when `line` has no length, or when `offset` reaches the centre of an arc.
 */
export function offsetPolyline(line: Polyline, offset: number): Polyline | null {
  const { isClosed } = line;
  const path = line.vertices.filter((vertex, index, all) => {
    const next = all[isClosed ? (index + 1) % all.length : index + 1];
    return !next || !areCoincident(vertex, next);
  });
  if (path.length < 2) return null;
  const segments = (isClosed ? path : path.slice(0, -1)).map((vertex, index) =>
    offsetSegment(vertex, path[(index + 1) % path.length], offset),
  );
  if (segments.some(({ arc }) => arc && arc.radius < LENGTH_TOLERANCE)) return null;

  const corners = path.map((_, index) => {
    if (!isClosed && index === 0) return [segments[0].start];
    const incoming = segments[(index || segments.length) - 1];
    return segments[index] ? computeCorner(incoming, segments[index], offset) : [incoming.end];
  });
  const vertices = corners.flatMap((corner, index) => {
    const cornerVertices: Vertex[] = corner.map(({ e, n }) => ({ e, n, z: path[index].z }));
    const segment = segments[index];
    if (segment?.arc) {
      const start = cornerVertices[corner.length - 1];
      const [end] = corners[(index + 1) % corners.length];
      start.bulge = computeTrimmedBulge(segment, segment.arc, start, end);
    }
    return cornerVertices;
  });
  return { vertices, isClosed };
}
