import Flatbush from 'flatbush';
import memoizeOne from 'memoize-one';

import { clampValue } from '@/core/numbers';
import { computeSum } from '@/core/statistics';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeDistance, computeLineOffset, computePolarPoint } from '@/domain/geometry/plane';
import type { Alignment, AlignmentElement, Pose } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';

import { computeAlignmentLength, findSpanIndex } from './alignment';
import { type ChainageZone, computeChainage, findDistances, listChainageZones } from './chainage';
import { computeElementPose, divideElement, getCurvatureRate, getMaxCurvature } from './elements';
import { evaluateProfile, listGradeChanges } from './profile';

/** One position in both grid and alignment terms. `bearing` and `z` are the centreline's. */
export interface AlignmentPosition extends Pose {
  distance: number;
  chainage: number;
  /** Positive to the right, facing increasing chainage. */
  offset: number;
  /** Design level of the centreline; null where there is no profile. */
  z: number | null;
  /** True before the start and after the end, where the end tangents are extended. */
  isBeyondEnd: boolean;
}

/** An alignment prepared for repeated queries. */
export interface Centreline {
  length: number;
  zones: ChainageZone[];
  /** Every distance that has `chainage`: none off the ends or in a gap, several in an overlap. */
  findDistances(chainage: number): number[];
  computePosition(distance: number, offset?: number): AlignmentPosition;
  /** The chainage and offset of `point` from the nearest part of the centreline. */
  projectPoint(point: PlanePoint): AlignmentPosition;
}

interface Segment {
  element: AlignmentElement;
  startDistance: number;
  middle: PlanePoint;
  end: Pose;
}

/** The nearest point of one segment. `along` and `offset` are grid lengths from it to the target. */
interface Foot {
  distance: number;
  bearing: number;
  along: number;
  offset: number;
  separation: number;
}

/** A segment this flat has one perpendicular from any point nearer than its centre of curvature. */
const MAX_SEGMENT_RADIANS = 0.1;
const MAX_SEGMENTS_PER_ELEMENT = 1000;
const CONVERGENCE_METRES = 1e-8;
/** Enough for bisection alone to converge. Newton's method takes two or three. */
const MAX_ITERATION_COUNT = 60;

/** Metres. */
const CELL_SIZES = [30, 300, 3000];

function listSegments({ elements, scaleFactor }: Alignment): Segment[] {
  const segments: Segment[] = [];
  let elementDistance = 0;
  for (const sourceElement of elements) {
    const flatCount = Math.ceil(
      (getMaxCurvature(sourceElement) * sourceElement.length) / MAX_SEGMENT_RADIANS,
    );
    const count = clampValue(flatCount, 1, MAX_SEGMENTS_PER_ELEMENT);
    divideElement(sourceElement, count, scaleFactor).forEach((element, index) => {
      segments.push({
        element,
        startDistance: elementDistance + element.length * index,
        middle: computeElementPose(element, element.length / 2, scaleFactor),
        end: computeElementPose(element, element.length, scaleFactor),
      });
    });
    elementDistance += sourceElement.length;
  }
  return segments;
}

function measureFoot(pose: Pose, distance: number, point: PlanePoint): Foot {
  const { along, offset } = computeLineOffset(pose, pose.bearing, point);
  const separation = Math.sqrt(along * along + offset * offset);
  return { distance, bearing: pose.bearing, along, offset, separation };
}

/** Newton's method on the along-tangent component, with bisection where it leaves the bracket. */
function findFoot(segment: Segment, point: PlanePoint, scaleFactor: number): Foot {
  const { element, startDistance } = segment;
  const first = measureFoot(element, startDistance, point);
  const last = measureFoot(segment.end, startDistance + element.length, point);
  if (first.along <= 0 && last.along >= 0)
    return first.separation <= last.separation ? first : last;
  if (first.along <= 0) return first;
  if (last.along >= 0) return last;
  let low = 0;
  let high = element.length;
  let run = (element.length * first.along) / (first.along - last.along);
  let foot = first;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    foot = measureFoot(computeElementPose(element, run, scaleFactor), startDistance + run, point);
    if (Math.abs(foot.along) < CONVERGENCE_METRES) break;
    if (foot.along > 0) low = run;
    else high = run;
    const curvature = element.startCurvature + getCurvatureRate(element) * run;
    run += foot.along / (scaleFactor - curvature * foot.offset);
    if (!(run > low && run < high)) run = (low + high) / 2;
  }
  return foot;
}

/** Solves only the segments whose bounding circle is nearer than the best foot so far. */
function findNearestFoot(segments: Segment[], point: PlanePoint, scaleFactor: number): Foot {
  const bounds = segments.map(
    ({ middle, element }) => computeDistance(middle, point) - (element.length * scaleFactor) / 2,
  );
  let firstIndex = 0;
  for (let index = 1; index < bounds.length; index++) {
    if (bounds[index] < bounds[firstIndex]) firstIndex = index;
  }
  let nearest = findFoot(segments[firstIndex], point, scaleFactor);
  for (let index = 0; index < bounds.length; index++) {
    if (index === firstIndex || bounds[index] >= nearest.separation) continue;
    const foot = findFoot(segments[index], point, scaleFactor);
    if (foot.separation < nearest.separation) nearest = foot;
  }
  return nearest;
}

function indexSegments(segments: Segment[], scaleFactor: number): Flatbush {
  const spatialIndex = new Flatbush(segments.length);
  for (const { middle, element } of segments) {
    const radius = (element.length * scaleFactor) / 2;
    spatialIndex.add(middle.e - radius, middle.n - radius, middle.e + radius, middle.n + radius);
  }
  spatialIndex.finish();
  return spatialIndex;
}

/**
 * Searches growing blocks of 3 × 3 cells, so that the cost beside a road does not depend on its
 * length. Consecutive fixes are in one cell, and reuse its segments.
 */
function createFootFinder(segments: Segment[], scaleFactor: number): (point: PlanePoint) => Foot {
  const spatialIndex = indexSegments(segments, scaleFactor);
  const levels = CELL_SIZES.map((size) => ({
    size,
    listSegmentsAround: memoizeOne((column: number, row: number) =>
      spatialIndex
        .search((column - 1) * size, (row - 1) * size, (column + 2) * size, (row + 2) * size)
        .sort((first, second) => first - second)
        .map((index) => segments[index]),
    ),
  }));
  return (point) => {
    for (const { size, listSegmentsAround } of levels) {
      const candidates = listSegmentsAround(Math.floor(point.e / size), Math.floor(point.n / size));
      const foot = candidates.length > 0 && findNearestFoot(candidates, point, scaleFactor);
      if (foot && foot.separation <= size) return foot;
    }
    return findNearestFoot(segments, point, scaleFactor);
  };
}

/**
 * The side, 1 for right and -1 for left, of a `point` whose nearest position is the corner between
 * two poses. Beyond an acute corner one pose alone can give the wrong side; their sum does not.
 */
export function findCornerSide(before: Pose, after: Pose, point: PlanePoint): number {
  const offsetSum = computeSum(
    [before, after],
    (pose) => computeLineOffset(pose, pose.bearing, point).offset,
  );
  return offsetSum < 0 ? -1 : 1;
}

export function createCentreline(alignment: Alignment): Centreline {
  const { scaleFactor } = alignment;
  const length = computeAlignmentLength(alignment);
  const segments = listSegments(alignment);
  const zones = listChainageZones(alignment);
  const gradeChanges = listGradeChanges(alignment.profile);
  let searchFoot: ((point: PlanePoint) => Foot) | undefined;

  const createPosition = (
    { e, n }: PlanePoint,
    bearing: number,
    distance: number,
    offset: number,
  ): AlignmentPosition => ({
    e,
    n,
    bearing,
    distance,
    chainage: computeChainage(zones, distance),
    offset,
    z: evaluateProfile(gradeChanges, distance)?.z ?? null,
    // Coordinates rounded to the millimetre can move an end peg by 0.71 mm.
    isBeyondEnd: distance < -2 * LENGTH_TOLERANCE || distance > length + 2 * LENGTH_TOLERANCE,
  });

  return {
    length,
    zones,
    findDistances: (chainage) => findDistances(zones, chainage),
    computePosition(distance, offset = 0) {
      const clampedDistance = clampValue(distance, 0, length);
      const { element, startDistance } = segments[findSpanIndex(segments, clampedDistance)];
      const pose = computeElementPose(element, clampedDistance - startDistance, scaleFactor);
      const centre = computePolarPoint(
        pose,
        pose.bearing,
        (distance - clampedDistance) * scaleFactor,
      );
      const point = computePolarPoint(centre, pose.bearing + 90, offset * scaleFactor);
      return createPosition(point, pose.bearing, distance, offset);
    },
    projectPoint(point) {
      searchFoot ??= createFootFinder(segments, scaleFactor);
      const foot = searchFoot(point);
      const isAtEnd = Math.min(foot.distance, length - foot.distance) < CONVERGENCE_METRES;
      if (isAtEnd || Math.abs(foot.along) < 2 * LENGTH_TOLERANCE) {
        const distance = foot.distance + foot.along / scaleFactor;
        return createPosition(point, foot.bearing, distance, foot.offset / scaleFactor);
      }
      // Outside an angle point there is no perpendicular; the offset is the distance to the corner.
      const before = segments[findSpanIndex(segments, foot.distance - CONVERGENCE_METRES)].end;
      const after = segments[findSpanIndex(segments, foot.distance + CONVERGENCE_METRES)].element;
      const offset = (findCornerSide(before, after, point) * foot.separation) / scaleFactor;
      return createPosition(point, foot.bearing, foot.distance, offset);
    },
  };
}
