import type { PlanePoint } from '@/domain/geometry/plane';
import { computeSum } from '@/domain/statistics';

export interface Pose extends PlanePoint {
  /** Direction of increasing chainage, in degrees. */
  bearing: number;
}

/** A line, arc or clothoid: curvature, in 1/m and positive to the right, varies linearly along it. */
export interface ElementShape {
  length: number;
  startCurvature: number;
  endCurvature: number;
}

/** A shape placed at its start. */
export type AlignmentElement = Pose & ElementShape;

/** Chainage continues from `aheadChainage` at `distance`. */
export interface StationEquation {
  distance: number;
  aheadChainage: number;
}

export type ProfileCurve =
  /** The lengths are horizontal, before and after the PVI. */
  { type: 'parabola'; inLength: number; outLength: number } | { type: 'circle'; radius: number };

/** A point of vertical intersection. */
export interface Pvi {
  distance: number;
  z: number;
  curve: ProfileCurve | null;
}

/**
 * A road or rail centreline in project coordinates. A `distance` is measured along it from its
 * start and is continuous; a chainage is the label of a distance and jumps at station equations.
 */
export interface Alignment {
  startChainage: number;
  /** Grid metres in one metre of any length, radius, chainage or offset; 1 for a grid design. */
  scaleFactor: number;
  /** At least one, in order, each of positive length. */
  elements: AlignmentElement[];
  /** In order of distance. */
  equations: StationEquation[];
  /** In order of distance; empty when the alignment has no levels. */
  profile: Pvi[];
}

export function createAlignment(
  values: Pick<Alignment, 'elements'> & Partial<Alignment>,
): Alignment {
  return { startChainage: 0, scaleFactor: 1, equations: [], profile: [], ...values };
}

export function computeAlignmentLength({ elements }: Pick<Alignment, 'elements'>): number {
  return computeSum(elements, (element) => element.length);
}

export function getElementType(shape: ElementShape): 'line' | 'arc' | 'clothoid' {
  if (shape.startCurvature !== shape.endCurvature) return 'clothoid';
  return shape.startCurvature === 0 ? 'line' : 'arc';
}

export function createLineShape(length: number): ElementShape {
  return { length, startCurvature: 0, endCurvature: 0 };
}

/** Index of the last span that starts at or before `distance`, or 0. `spans` is sorted. */
export function findSpanIndex(
  spans: readonly { startDistance: number }[],
  distance: number,
): number {
  let low = 0;
  let high = spans.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (spans[middle].startDistance <= distance) low = middle;
    else high = middle - 1;
  }
  return low;
}
