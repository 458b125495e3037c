import { computeSinCos } from '@/core/angles';
import { msg } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import type { Quantity } from '@/core/quantity';
import { computeMinimum, findMaximum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { areCoincident, LENGTH_TOLERANCE } from '../geometry/coincidence';
import { computeBearing, computeLineOffset, computePolarPoint, type Line } from '../geometry/plane';
import { computeSegmentFraction } from '../geometry/segment';
import {
  applySimilarity,
  computeCentroid,
  createSimilarity,
  type Similarity,
} from '../geometry/similarity';
import type { BuildingMark } from './buildingPlan';

export interface SetbackBoundary {
  start: PlanePoint;
  end: PlanePoint;
  /** On the ground. */
  setback: number;
}

export interface SetbackInput {
  front: SetbackBoundary;
  side: SetbackBoundary;
  /** Two marks of the wall that faces `front` and is parallel to it. */
  wall: [PlanePoint, PlanePoint];
  /** The mark that is at the setback from `side`; null for the nearest of `corners`. */
  sideMark: PlanePoint | null;
  corners: readonly BuildingMark[];
  scale: number;
}

export interface SetbackPlacement {
  similarity: Similarity;
  /** The ground distance of each corner from both boundaries. */
  clearances: { name: string; front: number; side: number }[];
}

/** In degrees. Boundaries that meet at less fix the position along them poorly. */
const MIN_BOUNDARY_ANGLE = 10;

/** The normal of the line `start` to `end` on the side of `point`; null when `point` is on the line. */
function findNormal(start: PlanePoint, end: PlanePoint, point: PlanePoint): Line | null {
  const bearing = computeBearing(start, end);
  const { offset } = computeLineOffset(start, bearing, point);
  if (Math.abs(offset) < LENGTH_TOLERANCE) return null;
  return { origin: start, bearing: bearing + 90 * Math.sign(offset) };
}

function measureAlong({ origin, bearing }: Line, point: PlanePoint): number {
  return computeLineOffset(origin, bearing, point).along;
}

function checkClearances(
  input: SetbackInput,
  placement: SetbackPlacement,
): Outcome<SetbackPlacement> {
  const warnings: Warning[] = [];
  for (const boundary of ['front', 'side'] as const) {
    const { start, end, setback } = input[boundary];
    const nearest = findMaximum(placement.clearances, (clearance) => -clearance[boundary]);
    const distance: Quantity = { kind: 'length', value: Math.abs(nearest[boundary]) };
    const { name } = nearest;
    if (nearest[boundary] < -LENGTH_TOLERANCE) {
      const message = msg('The building does not fit: {name} is {distance} over this boundary', {
        name,
        distance,
      });
      return createFailure('overBoundary', [`${boundary}Setback`], message);
    }
    if (nearest[boundary] < setback - LENGTH_TOLERANCE) {
      const message = msg(
        '{name} is only {distance} from the {boundary, select, front {front} other {side}} boundary.',
        { name, distance, boundary },
      );
      warnings.push({ code: 'insideSetback', message });
    }
    const outerCorner = input.corners.find((corner) => {
      const position = applySimilarity(placement.similarity, corner);
      return !isWithinLimit(computeSegmentFraction({ start, end, arc: null }, position) - 0.5, 0.5);
    });
    if (outerCorner) {
      const message = msg(
        '{name} is past the end of the {boundary, select, front {front} other {side}} boundary. Check that it is on the lot.',
        { name: outerCorner.name, boundary },
      );
      warnings.push({ code: 'pastBoundaryEnd', message });
    }
  }
  return createSuccess(placement, warnings);
}

/** The lot is on the side of each boundary that holds the middle of the other. */
export function solveSetbacks(input: SetbackInput): Outcome<SetbackPlacement> {
  const { front, side, wall, corners, scale } = input;
  const ends = {
    frontEnd: [front.start, front.end],
    sideEnd: [side.start, side.end],
    wallEnd: wall,
  };
  for (const [key, [start, end]] of Object.entries(ends)) {
    if (areCoincident(start, end))
      return createFailure('coincidentPoints', [key], msg('Both ends are at the same position'));
  }
  const frontNormal = findNormal(front.start, front.end, computeCentroid([side.start, side.end]));
  const sideNormal = findNormal(side.start, side.end, computeCentroid([front.start, front.end]));
  const { sin } = computeSinCos((sideNormal?.bearing ?? 0) - (frontNormal?.bearing ?? 0));
  if (!frontNormal || !sideNormal || Math.abs(sin) < computeSinCos(MIN_BOUNDARY_ANGLE).sin) {
    const message = msg('Choose a side boundary that runs back from the front boundary');
    return createFailure('parallelBoundaries', ['sideEnd'], message);
  }
  const wallNormal = findNormal(...wall, computeCentroid(corners));
  if (!wallNormal) {
    const message = msg(
      'This line runs through the middle of the building. Choose one at its front.',
    );
    return createFailure('centralWall', ['wallEnd'], message);
  }
  // The wall is put on its setback line, and then shifted along that line to the side setback.
  const rotation = frontNormal.bearing - wallNormal.bearing;
  const trialTarget = computePolarPoint(front.start, frontNormal.bearing, front.setback * scale);
  const trial = createSimilarity({ source: wall[0], target: trialTarget }, rotation, scale);
  const trialDistance = computeMinimum(input.sideMark ? [input.sideMark] : corners, (mark) =>
    measureAlong(sideNormal, applySimilarity(trial, mark)),
  );
  const shift = (side.setback * scale - trialDistance) / sin;
  const target = computePolarPoint(trialTarget, frontNormal.bearing + 90, shift);
  const similarity = createSimilarity({ source: wall[0], target }, rotation, scale);
  const clearances = corners.map((corner) => {
    const position = applySimilarity(similarity, corner);
    return {
      name: corner.name,
      front: measureAlong(frontNormal, position) / scale,
      side: measureAlong(sideNormal, position) / scale,
    };
  });
  return checkClearances(input, { similarity, clearances });
}
