import { computeCourse } from '@/domain/geometry/course';
import { flattenPolyline } from '@/domain/geometry/polyline';
import type { Vertex } from '@/model/geometry';

import type { Ring } from './ring';

/** Sides closer than this many metres touch. It exceeds the rounding error of any coordinate. */
const CONTACT_DISTANCE = 1e-6;
/** An arc is tested as chords that stay within this fraction of its length: 1 mm in 100 m. */
const FLATTENING_RATIO = 1e-5;
/** The sweep runs on a rotated axis, so that north–south sides are not a degenerate case. */
const SWEEP_SIN = Math.sin(0.0123456789);
const SWEEP_COS = Math.cos(0.0123456789);

export const MAX_CROSSING_COUNT = 10;

/** Indices of two sides, in ascending order. Side i starts at vertex i. */
export type Crossing = [number, number];

interface SweepPoint {
  index: number;
  x: number;
  y: number;
  sideIndex: number;
}

interface Segment {
  sideIndex: number;
  left: SweepPoint;
  right: SweepPoint;
  length: number;
  directionX: number;
  directionY: number;
}

function createSweepPoints(ring: Ring): SweepPoint[] {
  const points: SweepPoint[] = [];
  const addPoint = (vertex: Vertex, sideIndex: number): void => {
    const e = vertex.e - ring[0].e;
    const n = vertex.n - ring[0].n;
    const x = e * SWEEP_COS + n * SWEEP_SIN;
    points.push({ index: points.length, x, y: n * SWEEP_COS - e * SWEEP_SIN, sideIndex });
  };
  ring.forEach((start, sideIndex) => {
    if (!start.bulge) return addPoint(start, sideIndex);
    const end = ring[(sideIndex + 1) % ring.length];
    const tolerance = computeCourse(start, end).length * FLATTENING_RATIO;
    const vertices = flattenPolyline({ vertices: [start, end], isClosed: false }, tolerance);
    vertices.slice(0, -1).forEach((vertex) => addPoint(vertex, sideIndex));
  });
  return points;
}

function createSegment(start: SweepPoint, end: SweepPoint): Segment {
  const left = start.x <= end.x ? start : end;
  const right = left === start ? end : start;
  const deltaX = right.x - left.x;
  const deltaY = right.y - left.y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const { sideIndex } = start;
  return {
    sideIndex,
    left,
    right,
    length,
    directionX: deltaX / length,
    directionY: deltaY / length,
  };
}

/** Distance of `point` from the line of `segment`; positive above it. */
function computeOffset({ left, directionX, directionY }: Segment, point: SweepPoint): number {
  return directionX * (point.y - left.y) - directionY * (point.x - left.x);
}

/** False for the segment's own end points, which it shares with its neighbours in the ring. */
function isOnSegment(segment: Segment, point: SweepPoint, offset: number): boolean {
  if (offset > CONTACT_DISTANCE || offset < -CONTACT_DISTANCE) return false;
  const { left, right, directionX, directionY, length } = segment;
  if (point === left || point === right) return false;
  const along = directionX * (point.x - left.x) + directionY * (point.y - left.y);
  return along >= -CONTACT_DISTANCE && along <= length + CONTACT_DISTANCE;
}

function hasContact(first: Segment, second: Segment): boolean {
  const secondLeft = computeOffset(first, second.left);
  const secondRight = computeOffset(first, second.right);
  if (secondLeft > CONTACT_DISTANCE && secondRight > CONTACT_DISTANCE) return false;
  if (secondLeft < -CONTACT_DISTANCE && secondRight < -CONTACT_DISTANCE) return false;
  const firstLeft = computeOffset(second, first.left);
  const firstRight = computeOffset(second, first.right);
  const isAdjacent =
    first.left === second.left ||
    first.left === second.right ||
    first.right === second.left ||
    first.right === second.right;
  // The offsets of collinear segments are rounding errors, whose signs mean nothing.
  const isCollinear = Math.abs(secondLeft - secondRight) <= CONTACT_DISTANCE;
  return (
    (!isAdjacent && !isCollinear && secondLeft * secondRight < 0 && firstLeft * firstRight < 0) ||
    isOnSegment(first, second.left, secondLeft) ||
    isOnSegment(first, second.right, secondRight) ||
    isOnSegment(second, first.left, firstLeft) ||
    isOnSegment(second, first.right, firstRight)
  );
}

/** The position of `segment` in `active`, which is ordered by y at the segment's left end. */
function findInsertionIndex(active: readonly Segment[], segment: Segment): number {
  let low = 0;
  let high = active.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = active[middle];
    const point = other.left === segment.left ? segment.right : segment.left;
    if (computeOffset(other, point) > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Yields segments until the remaining ones have no contact, so every contact involves a yielded
 * segment. This is the Shamos–Hoey sweep; dropping one segment of each contact keeps the order of
 * the active segments valid, so the sweep can continue.
 */
function* findContactSegments(points: SweepPoint[], segments: Segment[]): Generator<Segment> {
  const sortedPoints = [...points].sort((first, second) => first.x - second.x);
  const active: Segment[] = [];
  const droppedSides: Segment[] = [];
  const checkNeighbours = (index: number): void => {
    while (index > 0 && index < active.length && hasContact(active[index - 1], active[index])) {
      droppedSides.push(active.splice(index, 1)[0]);
    }
  };
  const removeSegment = (segment: Segment): void => {
    const index = active.indexOf(segment);
    if (index < 0) return;
    active.splice(index, 1);
    checkNeighbours(index);
  };
  const insertSegment = (segment: Segment): void => {
    const index = findInsertionIndex(active, segment);
    active.splice(index, 0, segment);
    checkNeighbours(index + 1);
    checkNeighbours(index);
  };

  for (let order = 0; order < sortedPoints.length; order++) {
    const point = sortedPoints[order];
    const incoming = segments[(point.index || segments.length) - 1];
    const outgoing = segments[point.index];
    if (incoming.right === point) removeSegment(incoming);
    if (outgoing.right === point) removeSegment(outgoing);
    if (incoming.left === point) insertSegment(incoming);
    if (outgoing.left === point) insertSegment(outgoing);
    // Segments that meet at a repeated vertex need not be active at the same time.
    const previous = sortedPoints[order - 1];
    const isRepeated =
      order > 0 &&
      point.x - previous.x <= CONTACT_DISTANCE &&
      Math.abs(point.y - previous.y) <= CONTACT_DISTANCE;
    if (isRepeated) droppedSides.push(incoming, outgoing);
    if (droppedSides.length > 0) yield* droppedSides.splice(0);
  }
}

/** Up to `MAX_CROSSING_COUNT` pairs of sides that cross, touch or overlap, in ascending order. */
export function findCrossings(ring: Ring): Crossing[] {
  const points = createSweepPoints(ring);
  const segments = points.map((point) =>
    createSegment(point, points[(point.index + 1) % points.length]),
  );
  const pairCodes = new Set<number>();
  for (const segment of findContactSegments(points, segments)) {
    segments.forEach((other) => {
      if (other.sideIndex === segment.sideIndex || !hasContact(segment, other)) return;
      const lowIndex = Math.min(segment.sideIndex, other.sideIndex);
      pairCodes.add(lowIndex * ring.length + Math.max(segment.sideIndex, other.sideIndex));
    });
    if (pairCodes.size >= MAX_CROSSING_COUNT) break;
  }
  return [...pairCodes]
    .sort((first, second) => first - second)
    .slice(0, MAX_CROSSING_COUNT)
    .map((code) => [Math.floor(code / ring.length), code % ring.length]);
}
