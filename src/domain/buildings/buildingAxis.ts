import { normalizeBearing } from '@/core/angles';
import { appendToGroup, sampleItems } from '@/core/lists';
import { computeSum, findMaximum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { areCoincident } from '../geometry/coincidence';
import { computeBearing, computeDistance } from '../geometry/plane';
import { createNeighbourFinder } from './proximity';

interface AxisCandidate {
  start: PlanePoint;
  end: PlanePoint;
}

/** The first of the lines in the family, parallel or square to 1°, that has the most length. */
export function findDominantLine<Candidate extends AxisCandidate>(
  candidates: readonly Candidate[],
): Candidate | null {
  const lines = candidates.filter(({ start, end }) => !areCoincident(start, end));
  if (lines.length === 0) return null;
  // Angles from the first line do not change when the building is rotated.
  const firstBearing = computeBearing(lines[0].start, lines[0].end);
  const families = new Map<number, Candidate[]>();
  for (const line of lines) {
    const angle = normalizeBearing(computeBearing(line.start, line.end) - firstBearing);
    appendToGroup(families, Math.round(angle) % 90, line);
  }
  return findMaximum([...families.values()], (family) =>
    computeSum(family, ({ start, end }) => computeDistance(start, end)),
  )[0];
}

const MAX_ROW_SAMPLE_COUNT = 200;
/** A point and its four neighbours on a square grid. */
const NEIGHBOUR_COUNT = 5;

/** Lines from a sample of `points` to their nearest neighbours. The earlier of equal ones is taken. */
export function listNeighbourLines<Point extends PlanePoint>(
  points: readonly Point[],
): { start: Point; end: Point }[] {
  const findNeighbours = createNeighbourFinder(points);
  return sampleItems(points, MAX_ROW_SAMPLE_COUNT).flatMap((start) => {
    const getDistance = (index: number): number => computeDistance(start, points[index]);
    const indices = findNeighbours(start, NEIGHBOUR_COUNT).filter(
      (index) => !areCoincident(start, points[index]),
    );
    const nearestIndices = indices.filter(
      (index) => getDistance(index) < 1.01 * getDistance(indices[0]),
    );
    return indices.length > 0 ? { start, end: points[Math.min(...nearestIndices)] } : [];
  });
}
