import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import { clampValue } from '@/core/numbers';

import type { Box } from './occupancyGrid';
import { interpolateScreenPoint, type Rectangle, type ScreenPoint, type Size } from './screenPlane';

/** A candidate position for a label. */
export interface LabelPosition extends Box {
  /** Added to the number of line cells that the label would cover. Lists ascend by it. */
  penalty: number;
  /** How far the label can move sideways and still stand above or below its subject. */
  maxSlide?: number;
  /** Joins a displaced label to its subject. */
  leader?: [ScreenPoint, ScreenPoint];
}

/** In the cartographic order of preference, which starts at the upper right. */
const DIRECTIONS = [
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
];
/** Clockwise from the right, in degrees. A sloping leader is not taken for a minus sign. */
const LEADER_DIRECTIONS = [-45, -135, 45, 135, -70, -110, 70, 110, -20, -160, 20, 160].map(
  computeSinCos,
);
/** A leader that is steeper than this cosine meets the middle of its label. */
const STEEP_COSINE = 0.5;
const LEADER_PENALTY = 9;
const LINE_GAP = 4.5;
const LINE_FRACTIONS = [0.5, 0.38, 0.62, 0.25, 0.75];

/** Positions around a symbol that extends `clearance` from `anchor`. */
export function listPointPositions(
  anchor: ScreenPoint,
  size: Size,
  clearance: number,
): LabelPosition[] {
  return DIRECTIONS.map(([signX, signY], index) => ({
    width: size.width,
    height: size.height,
    centre: {
      x: anchor.x + signX * (size.width / 2 + (signY === 0 ? clearance + 1 : clearance / 3)),
      y: anchor.y + signY * (size.height / 2 + clearance),
    },
    rotation: 0,
    penalty: index / DIRECTIONS.length,
    maxSlide: signX === 0 ? size.width / 2 : 0,
  }));
}

/** Positions on either side of a line that passes through `anchor` at `rotation`. */
export function* listAlignedPositions(
  anchor: ScreenPoint,
  { width, height }: Size,
  clearance: number,
  rotation: number,
): Generator<LabelPosition> {
  const { sin, cos } = computeSinCos(rotation);
  for (const along of [0, width / 2, -width / 2]) {
    for (const across of [-height / 2 - clearance, height / 2 + clearance]) {
      const centre = {
        x: anchor.x + along * cos - across * sin,
        y: anchor.y + along * sin + across * cos,
      };
      yield { width, height, centre, rotation, penalty: 0 };
    }
  }
}

/** Positions farther from `anchor`, each with a leader line. */
export function* listLeaderPositions(
  anchor: ScreenPoint,
  { width, height }: Size,
  lengths: readonly number[],
): Generator<LabelPosition> {
  for (const [index, length] of lengths.entries()) {
    for (const { sin, cos } of LEADER_DIRECTIONS) {
      const end = { x: anchor.x + cos * length, y: anchor.y + sin * length };
      const centre =
        Math.abs(cos) < STEEP_COSINE
          ? { x: end.x, y: end.y + (Math.sign(sin) * height) / 2 }
          : { x: end.x + (Math.sign(cos) * width) / 2, y: end.y + (sin * height) / 3 };
      yield {
        width,
        height,
        centre,
        rotation: 0,
        penalty: LEADER_PENALTY + 3 * index,
        leader: [anchor, end],
      };
    }
  }
}

/** Moves a label that overhangs a side of `area` inwards, by at most its `maxSlide`. */
export function clampToArea(position: LabelPosition, area: Rectangle): LabelPosition {
  const { centre, width, maxSlide } = position;
  if (!maxSlide) return position;
  const inset = width / 2 + 1;
  const x = clampValue(centre.x, area.x + inset, area.x + area.width - inset);
  return Math.abs(x - centre.x) > maxSlide ? position : { ...position, centre: { x, y: centre.y } };
}

/** The clockwise rotation in degrees of upright text that runs along a line. */
export function computeTextRotation(start: ScreenPoint, end: ScreenPoint): number {
  const direction = Math.atan2(end.y - start.y, end.x - start.x) / RADIANS_PER_DEGREE;
  // Near-vertical text reads from the bottom up, as on an engineering drawing.
  return ((direction + 452) % 180) - 92;
}

export interface MeasuredLine {
  length: number;
  /** The point at `distance` from the start, limited to the ends. */
  locatePoint(distance: number): ScreenPoint;
}

export function measurePath(points: readonly ScreenPoint[]): MeasuredLine {
  const distances = [0];
  for (let index = 1; index < points.length; index++) {
    const step = Math.hypot(
      points[index].x - points[index - 1].x,
      points[index].y - points[index - 1].y,
    );
    distances.push(distances[index - 1] + step);
  }
  return {
    length: distances[distances.length - 1],
    locatePoint(distance) {
      const index = distances.findIndex((value) => value > distance);
      if (index <= 0) return points[index === 0 ? 0 : points.length - 1];
      const start = points[index - 1];
      const end = points[index];
      const fraction =
        (distance - distances[index - 1]) / (distances[index] - distances[index - 1]);
      return interpolateScreenPoint(start, end, fraction);
    },
  };
}

/**
 * Upright positions parallel to `line`: on it when `isInline`, as for a contour, otherwise on
 * either side. There are none where the line is shorter than the label or bends sharply under it.
 */
export function listLinePositions(
  line: MeasuredLine,
  size: Size,
  isInline: boolean,
): LabelPosition[] {
  return LINE_FRACTIONS.flatMap((fraction, index) => {
    const distance = line.length * fraction;
    const middle = line.locatePoint(distance);
    const start = line.locatePoint(distance - size.width / 2);
    const end = line.locatePoint(distance + size.width / 2);
    if (Math.hypot(end.x - start.x, end.y - start.y) < size.width * 0.9) return [];
    const rotation = computeTextRotation(start, end);
    const { sin, cos } = computeSinCos(rotation);
    const chordOffset = (start.y - middle.y) * cos - (start.x - middle.x) * sin;
    const gap = size.height / 2 + LINE_GAP;
    const offsets = isInline
      ? [chordOffset / 2]
      : [Math.min(chordOffset, 0) - gap, Math.max(chordOffset, 0) + gap];
    return offsets.map((offset) => ({
      width: size.width,
      height: size.height,
      centre: { x: middle.x - offset * sin, y: middle.y + offset * cos },
      rotation,
      penalty: index / 2,
    }));
  });
}
