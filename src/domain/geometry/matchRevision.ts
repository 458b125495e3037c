import { normalizeSignedAngle } from '@/core/angles';
import type { Job } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { type Linework, type LineworkLine } from '@/model/datasets/linework';
import { type PlanePoint, type Polyline, type Vertex } from '@/model/geometry';
import { MISSING_INDEX } from '@/model/lineSnap';

import { areCoincident } from './coincidence';
import { computeBearing, computeBounds, computeDiagonal } from './plane';
import { PointIndex } from './pointIndex';
import { listSegments, locateOnSegment } from './segment';
import { computeCentroid } from './similarity';

/** Maps the index of a part in one revision of a drawing to that in the next, or to `MISSING_INDEX`. */
export type IndexMatcher = (index: number) => number;

export type GroupedPosition = Vertex & { group: string };

interface Feature extends PlanePoint {
  index: number;
  /** Only features of one group can match. */
  group: string;
  /** Equal for an unchanged feature. */
  signature: string;
  /** In metres. One that is farther away is another feature. */
  maxMovement: number;
}

/** In metres. A small feature, such as a pile, can move this far and stay the same one. */
const MIN_MOVEMENT_LIMIT = 5;

function createFeature(
  vertices: Vertex[],
  index: number,
  group: string,
  maxMovement = MIN_MOVEMENT_LIMIT,
): Feature {
  const signature = vertices
    .map(({ e, n, z, bulge }) => [e, n, z ?? 0, bulge ?? 0].map((value) => Math.round(value * 1e4)))
    .join();
  return { ...computeCentroid(vertices), index, group, signature, maxMovement };
}

/** Unchanged features match first. Each other one matches the changed feature that is mutually nearest. */
function createGroupMatcher(before: Feature[], after: Feature[]): (feature: Feature) => number {
  const indicesBySignature = new Map(after.map(({ signature, index }) => [signature, index]));
  const oldSignatures = new Set(before.map(({ signature }) => signature));
  const removedFeatures = before.filter(({ signature }) => !indicesBySignature.has(signature));
  const addedFeatures = after.filter(({ signature }) => !oldSignatures.has(signature));
  // A row of piles that has moved as a whole must not match its neighbours.
  const isShifted = removedFeatures.length === before.length && before.length === after.length;
  const [from, to] = [before, isShifted ? after : before].map((features) =>
    computeCentroid(features),
  );
  const shiftPosition = ({ e, n }: PlanePoint, sign: 1 | -1): PlanePoint => ({
    e: e + sign * (to.e - from.e),
    n: n + sign * (to.n - from.n),
  });
  const [removedIndex, addedIndex] = [
    new PointIndex(removedFeatures),
    new PointIndex(addedFeatures),
  ];

  return (feature) => {
    const unchangedIndex = indicesBySignature.get(feature.signature);
    if (unchangedIndex !== undefined) return unchangedIndex;
    const nearest = addedIndex.findNearest(shiftPosition(feature, 1), feature.maxMovement);
    const origin = nearest && removedIndex.findNearest(shiftPosition(nearest, -1));
    return nearest && origin && areCoincident(origin, feature) ? nearest.index : MISSING_INDEX;
  };
}

function matchFeatures(before: Feature[], after: Feature[]): IndexMatcher {
  const matchers = new Map<string, (feature: Feature) => number>();
  return (index) => {
    const feature = before[index];
    if (!feature) return MISSING_INDEX;
    const isInGroup = ({ group }: Feature): boolean => group === feature.group;
    const matchFeature =
      matchers.get(feature.group) ??
      createGroupMatcher(before.filter(isInGroup), after.filter(isInGroup));
    matchers.set(feature.group, matchFeature);
    return matchFeature(feature);
  };
}

/** A CAD program can write its entities in any order, so lines match by layer, name and geometry. */
export function* matchLines(
  before: readonly LineworkLine[],
  after: readonly LineworkLine[],
): Job<IndexMatcher> {
  const getLabel = ({ layer, name }: LineworkLine): string => `${layer}/${name}`;
  const labelSets = [before, after].map((lines) => new Set(lines.map(getLabel)));
  const convertLine = ([index, line]: [number, LineworkLine]): Feature => {
    const { vertices, isClosed } = line;
    // The lines of renamed layers form one group.
    const label = labelSets.every((labels) => labels.has(getLabel(line))) ? getLabel(line) : '';
    const bounds = computeBounds(vertices);
    return createFeature(
      vertices,
      index,
      `${label} ${isClosed}`,
      Math.max(MIN_MOVEMENT_LIMIT, bounds ? computeDiagonal(bounds) : 0),
    );
  };
  return matchFeatures(
    yield* mapInSlices([...before.entries()], convertLine),
    yield* mapInSlices([...after.entries()], convertLine),
  );
}

export function matchInstances(before: Linework, after: Linework): IndexMatcher {
  const listPositions = ({ instances = [], blocks = [] }: Linework): GroupedPosition[] =>
    instances.map(({ e, n, z, blockIndex }) => ({
      e,
      n,
      z,
      group: blocks[blockIndex]?.name ?? '',
    }));
  return matchPositions(listPositions(before), listPositions(after));
}

/** Only positions of one `group` can match. */
export function matchPositions(
  before: readonly GroupedPosition[],
  after: readonly GroupedPosition[],
): IndexMatcher {
  const listFeatures = (positions: readonly GroupedPosition[]): Feature[] =>
    positions.map((position, index) => createFeature([position], index, position.group));
  return matchFeatures(listFeatures(before), listFeatures(after));
}

/** Matches the vertices or the segments of two revisions of one line. */
export function matchLineParts(
  before: Polyline,
  after: Polyline,
  part: 'vertex' | 'segment',
): IndexMatcher {
  const listFeatures = (line: Polyline): Feature[] =>
    (part === 'vertex'
      ? line.vertices
      : listSegments(line).map((segment) => locateOnSegment(segment, 0.5))
    ).map(({ e, n }, index) => createFeature([{ e, n }], index, '', Infinity));
  return matchFeatures(listFeatures(before), listFeatures(after));
}

/**
 * Whether two states of an open path run in opposite directions. The vertices that they share decide,
 * because an extension can turn back. With fewer than two, the bearings from start to end do.
 */
export function areOpposed(first: readonly PlanePoint[], second: readonly PlanePoint[]): boolean {
  const getKey = ({ e, n }: PlanePoint): string => `${Math.round(e * 1e3)} ${Math.round(n * 1e3)}`;
  const indicesByKey = new Map(second.map((vertex, index) => [getKey(vertex), index]));
  const indices = [...new Set(first.flatMap((vertex) => indicesByKey.get(getKey(vertex)) ?? []))];
  if (indices.length > 1) return indices[0] > indices[indices.length - 1];
  const [firstBearing, secondBearing] = [first, second].map((path) =>
    computeBearing(path[0], path[path.length - 1]),
  );
  return Math.abs(normalizeSignedAngle(firstBearing - secondBearing)) > 90;
}
