import { type Job, scaleProgress } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import { computeDistance, interpolatePoint } from '../geometry/plane';
import type { SurfaceVertex } from './outline';
import { indexTriangles } from './sampleSurface';
import { computeSearchBox, POSITION_TOLERANCE } from './tolerance';

export interface ProfilePoint {
  /** Grid metres from the start of the line. */
  distance: number;
  z: number;
}

/**
 * The surface under a straight line of non-zero length, with a point at every triangle edge. There
 * is one run, in order of distance, for each part of the line that is on the surface.
 */
export type ProfileTracer = (from: PlanePoint, to: PlanePoint) => ProfilePoint[][];

type Span = [ProfilePoint, ProfilePoint];

function interpolateProfile(
  start: ProfilePoint,
  end: ProfilePoint,
  fraction: number,
): ProfilePoint {
  return {
    distance: start.distance + (end.distance - start.distance) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}

/** Where the line through `origin` along the unit vector `direction` enters and leaves a triangle. */
function intersectTriangle(
  { coordinates, triangles }: Surface,
  triangleIndex: number,
  origin: PlanePoint,
  direction: PlanePoint,
): Span | null {
  const corners: (ProfilePoint & { offset: number })[] = [];
  for (let index = 3 * triangleIndex; index < 3 * triangleIndex + 3; index++) {
    const deltaE = coordinates[3 * triangles[index]] - origin.e;
    const deltaN = coordinates[3 * triangles[index] + 1] - origin.n;
    const offset = deltaE * direction.n - deltaN * direction.e;
    corners.push({
      distance: deltaE * direction.e + deltaN * direction.n,
      z: coordinates[3 * triangles[index] + 2],
      offset: Math.abs(offset) < POSITION_TOLERANCE ? 0 : offset,
    });
  }
  let span: Span | null = null;
  for (let index = 0; index < 3; index++) {
    const start = corners[index];
    const end = corners[(index + 1) % 3];
    if (start.offset !== 0 && start.offset * end.offset >= 0) continue;
    const point = interpolateProfile(
      start,
      end,
      start.offset === 0 ? 0 : start.offset / (start.offset - end.offset),
    );
    if (!span) span = [point, point];
    else if (point.distance < span[0].distance) span[0] = point;
    else if (point.distance > span[1].distance) span[1] = point;
  }
  return span;
}

function clipSpan([start, end]: Span, length: number): Span | null {
  if (end.distance < -POSITION_TOLERANCE || start.distance > length + POSITION_TOLERANCE)
    return null;
  if (start.distance === end.distance) return [start, end];
  const clampPoint = (distance: number): ProfilePoint => {
    const fraction = (distance - start.distance) / (end.distance - start.distance);
    return interpolateProfile(start, end, Math.min(Math.max(fraction, 0), 1));
  };
  return [clampPoint(0), clampPoint(length)];
}

function joinSpans(spans: Span[]): ProfilePoint[][] {
  const runs: ProfilePoint[][] = [];
  let coveredDistance = -Infinity;
  for (const [start, end] of spans.sort(
    (first, second) => first[0].distance - second[0].distance,
  )) {
    if (start.distance > coveredDistance + POSITION_TOLERANCE) runs.push([start]);
    const run = runs[runs.length - 1];
    if (end.distance > run[run.length - 1].distance + POSITION_TOLERANCE) run.push(end);
    coveredDistance = Math.max(coveredDistance, end.distance);
  }
  return runs;
}

/** `surface` must have at least one triangle. */
export function* createProfileTracer(surface: Surface): Job<ProfileTracer> {
  const spatialIndex = yield* indexTriangles(surface);
  return (from, to) => {
    const length = computeDistance(from, to);
    const direction = { e: (to.e - from.e) / length, n: (to.n - from.n) / length };
    const candidateIndices = spatialIndex.search(...computeSearchBox(from, to));
    const spans: Span[] = [];
    for (const triangleIndex of candidateIndices) {
      const span = intersectTriangle(surface, triangleIndex, from, direction);
      const clippedSpan = span && clipSpan(span, length);
      if (clippedSpan) spans.push(clippedSpan);
    }
    return joinSpans(spans);
  };
}

/** The ring on the surface, with a vertex at every edge that it crosses. A corner off it has z = NaN. */
export function* drapeRing(surface: Surface, ring: readonly PlanePoint[]): Job<SurfaceVertex[]> {
  const traceProfile = yield* scaleProgress(createProfileTracer(surface), 0, 0.5);
  const drapedVertices: SurfaceVertex[] = [];
  for (const [index, start] of ring.entries()) {
    yield 0.5 + (0.5 * index) / ring.length;
    const end = ring[(index + 1) % ring.length];
    const length = computeDistance(start, end);
    const profile = traceProfile(start, end).flat();
    if (!(profile[0]?.distance <= POSITION_TOLERANCE))
      drapedVertices.push({ e: start.e, n: start.n, z: NaN });
    for (const { distance, z } of profile)
      drapedVertices.push({ ...interpolatePoint(start, end, distance / length), z });
  }
  return drapedVertices;
}
