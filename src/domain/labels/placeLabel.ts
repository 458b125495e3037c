import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import { findMaximum } from '@/core/statistics';

import {
  clampToArea,
  type LabelPosition,
  listAlignedPositions,
  listLeaderPositions,
  listLinePositions,
  listPointPositions,
  measurePath,
} from './labelPositions';
import type { Box, OccupancyGrid } from './occupancyGrid';
import { interpolateScreenPoint, type ScreenPoint, type Size } from './screenPlane';

export type LabelTarget =
  /** With a `rotation`, the marker is on a line, and its label first tries to run along that. */
  | { type: 'marker'; anchor: ScreenPoint; clearance: number; rotation?: number }
  | { type: 'position'; anchor: ScreenPoint }
  /** The label of a `side` has a leader unless it runs along it, since the next side is as near. */
  | { type: 'line' | 'side' | 'contour'; parts: ScreenPoint[][] };

export interface LabelRules {
  /** Ascending, in drawing units. Without any, a label stands beside its subject or is omitted. */
  leaderLengths: readonly number[];
  /** Clear space around the label. */
  spacing: number;
  /** The label is omitted rather than drawn over a line. */
  avoidsLines?: boolean;
}

/** The cost of a horizontal label on a line, in covered line cells. */
const HORIZONTAL_PENALTY = 6;
const POSITION_CLEARANCE = 8;
/** A diagonal leader is clear of the cells of its own marker after this many clearances. */
const LEADER_START_RATIO = 1.5;

/** Whether another marker is nearer than `anchor` to the edge or the centre of `box`. */
function hasNearerMarker(box: Box, anchor: ScreenPoint, grid: OccupancyGrid): boolean {
  const { centre, width, height } = box;
  const { sin, cos } = computeSinCos(box.rotation);
  const measureCentreDistance = ({ x, y }: ScreenPoint): number =>
    Math.hypot(x - centre.x, y - centre.y);
  const measureEdgeDistance = ({ x, y }: ScreenPoint): number => {
    const along = (x - centre.x) * cos + (y - centre.y) * sin;
    const across = (y - centre.y) * cos - (x - centre.x) * sin;
    return Math.hypot(
      Math.max(Math.abs(along) - width / 2, 0),
      Math.max(Math.abs(across) - height / 2, 0),
    );
  };
  const centreDistance = measureCentreDistance(anchor);
  const edgeDistance = measureEdgeDistance(anchor);
  // A marker beyond this distance from the centre is farther than `anchor` from every edge.
  const maxDistance = edgeDistance + Math.hypot(width, height) / 2;
  return grid.hasMarker(centre, centreDistance + Math.max(width, height) / 2, (marker) => {
    const distance = measureCentreDistance(marker);
    return (
      distance < centreDistance ||
      (distance < maxDistance && measureEdgeDistance(marker) < edgeDistance)
    );
  });
}

/** The part of a leader that is outside the marker at its start. */
function createLeaderBox([start, end]: [ScreenPoint, ScreenPoint], clearance: number): Box {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const width = Math.max(length - LEADER_START_RATIO * clearance, 0);
  return {
    centre: interpolateScreenPoint(end, start, width / length / 2),
    width,
    height: 0,
    rotation: Math.atan((end.y - start.y) / (end.x - start.x)) / RADIANS_PER_DEGREE,
  };
}

function* listPositions(
  target: LabelTarget,
  size: Size,
  { leaderLengths }: LabelRules,
): Generator<LabelPosition> {
  if (target.type === 'marker' || target.type === 'position') {
    if (target.type === 'position')
      yield { ...size, centre: target.anchor, rotation: 0, penalty: 0 };
    else if (target.rotation !== undefined)
      yield* listAlignedPositions(target.anchor, size, target.clearance, target.rotation);
    yield* listPointPositions(
      target.anchor,
      size,
      target.type === 'marker' ? target.clearance : POSITION_CLEARANCE,
    );
    return yield* listLeaderPositions(target.anchor, size, leaderLengths);
  }
  const line = findMaximum(target.parts.map(measurePath), (part) => part.length);
  yield* listLinePositions(line, size, target.type === 'contour');
  if (target.type === 'contour' || leaderLengths.length === 0) return;
  const middle = line.locatePoint(line.length / 2);
  if (target.type === 'line') {
    for (const position of listPointPositions(middle, size, POSITION_CLEARANCE))
      yield { ...position, penalty: position.penalty + HORIZONTAL_PENALTY };
  }
  for (const position of listLeaderPositions(middle, size, leaderLengths))
    yield { ...position, penalty: position.penalty + HORIZONTAL_PENALTY };
}

/**
 * Reserves the position that covers the fewest lines and no symbol, label or leader; null when there
 * is none. A marker's label is nearer to it than to any other marker, or else has a leader.
 */
export function placeLabel(
  target: LabelTarget,
  size: Size,
  grid: OccupancyGrid,
  rules: LabelRules,
): (LabelPosition & { coversLine: boolean }) | null {
  const clearance = target.type === 'marker' ? target.clearance : POSITION_CLEARANCE;
  let best: LabelPosition | null = null;
  let bestCost = Infinity;
  for (const candidate of listPositions(target, size, rules)) {
    if (candidate.penalty >= bestCost) break;
    const position = clampToArea(candidate, grid.area);
    const overlap = grid.measureOverlap(position);
    const cost = position.penalty + overlap;
    if (cost >= bestCost || (rules.avoidsLines && overlap > 0)) continue;
    const isAmbiguous = position.leader
      ? grid.measureOverlap(createLeaderBox(position.leader, clearance)) === Infinity
      : target.type === 'marker' && hasNearerMarker(position, target.anchor, grid);
    if (!isAmbiguous) [best, bestCost] = [position, cost];
  }
  if (!best) return null;
  const margin = 2 * rules.spacing;
  grid.reserveBox({ ...best, width: size.width + margin, height: size.height + margin });
  if (best.leader) grid.reserveBox(createLeaderBox(best.leader, clearance));
  return { ...best, coversLine: bestCost > best.penalty };
}
