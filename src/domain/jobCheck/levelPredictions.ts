import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import type { PlanePoint } from '@/model/geometry';

import { computeDistance } from '../geometry/plane';
import type { MeasuredLevel } from './measuredLevel';

/** The level of one shot as a weighted sum of the levels of others. */
export interface LevelPrediction {
  shotIndices: number[];
  weights: number[];
}

const MIN_NEIGHBOUR_COUNT = 5;
const MAX_NEIGHBOUR_COUNT = 8;
/** An edge this many times as long as a shot's third shortest spans a gap in the survey. */
const MAX_EDGE_RATIO = 3;
/** A larger sum of absolute weights extrapolates too far. */
const MAX_WEIGHT_SUM = 3;
/** Relative to the trace of the normal matrix. It keeps collinear neighbours solvable. */
const SLOPE_DAMPING = 1e-4;

/** Whether the angle at the third point exceeds 135°. */
function isSliver(start: PlanePoint, end: PlanePoint, { e, n }: PlanePoint): boolean {
  const dotProduct = (start.e - e) * (end.e - e) + (start.n - n) * (end.n - n);
  return -dotProduct > Math.abs((start.e - e) * (end.n - n) - (start.n - n) * (end.e - e));
}

/**
 * For each spot level, the spot levels that share an edge with it. Vertex `i` is `shots[i]`. It omits
 * the long side of a sliver, and an edge that passes around one of `lineEnds` to the other side.
 */
export function* listSpotNeighbours(
  shots: readonly MeasuredLevel[],
  triangles: readonly number[],
  lineEnds: ReadonlySet<number>,
): Job<number[][]> {
  const neighbours = shots.map((): number[] => []);
  const omittedEdges: [number, number][] = [];
  const addEdge = (first: number, second: number, apex: number): void => {
    const start = shots[first];
    const end = shots[second];
    if (start?.isOnBreakline !== false || end?.isOnBreakline !== false) return;
    if (lineEnds.has(apex) || (apex < shots.length && isSliver(start, end, shots[apex])))
      omittedEdges.push([first, second], [second, first]);
    if (neighbours[first].includes(second)) return;
    neighbours[first].push(second);
    neighbours[second].push(first);
  };
  yield* repeatInSlices(triangles.length / 3, (index) => {
    const first = triangles[3 * index];
    const second = triangles[3 * index + 1];
    const third = triangles[3 * index + 2];
    addEdge(first, second, third);
    addEdge(second, third, first);
    addEdge(third, first, second);
  });
  for (const [first, second] of omittedEdges)
    neighbours[first] = neighbours[first].filter((index) => index !== second);
  return neighbours;
}

function selectNeighbours(
  shots: readonly MeasuredLevel[],
  neighbours: readonly number[][],
  shotIndex: number,
): number[] {
  const getDistance = (index: number): number => computeDistance(shots[shotIndex], shots[index]);
  let indices = neighbours[shotIndex];
  if (indices.length < MIN_NEIGHBOUR_COUNT) {
    const secondRing = new Set(indices.concat(...indices.map((index) => neighbours[index])));
    secondRing.delete(shotIndex);
    indices = sortByKey([...secondRing], getDistance).slice(0, MAX_NEIGHBOUR_COUNT);
  }
  const distances = indices.map(getDistance);
  const maxDistance = MAX_EDGE_RATIO * [...distances].sort((first, second) => first - second)[2];
  return indices.filter((_, rank) => distances[rank] <= maxDistance);
}

/** From a plane through the neighbours, weighted by inverse square distance. Null when they fix none. */
export function predictSpotLevel(
  shots: readonly MeasuredLevel[],
  neighbours: readonly number[][],
  shotIndex: number,
  spacing: number,
): LevelPrediction | null {
  const shotIndices = selectNeighbours(shots, neighbours, shotIndex);
  if (shotIndices.length < 3) return null;
  const { e, n } = shots[shotIndex];
  const weights: number[] = [];
  let total = 0,
    sumE = 0,
    sumN = 0,
    sumEE = 0,
    sumEN = 0,
    sumNN = 0;
  for (let rank = 0; rank < shotIndices.length; rank++) {
    const deltaE = shots[shotIndices[rank]].e - e;
    const deltaN = shots[shotIndices[rank]].n - n;
    const weight = 1 / (deltaE * deltaE + deltaN * deltaN + 0.1 * spacing * spacing);
    weights.push(weight);
    total += weight;
    sumE += weight * deltaE;
    sumN += weight * deltaN;
    sumEE += weight * deltaE * deltaE;
    sumEN += weight * deltaE * deltaN;
    sumNN += weight * deltaN * deltaN;
  }
  const meanE = sumE / total;
  const meanN = sumN / total;
  const damping = SLOPE_DAMPING * (sumEE + sumNN);
  const momentEE = sumEE - sumE * meanE + damping;
  const momentEN = sumEN - sumE * meanN;
  const momentNN = sumNN - sumN * meanN + damping;
  const determinant = momentEE * momentNN - momentEN * momentEN;
  const gradientE = (momentEN * meanN - momentNN * meanE) / determinant;
  const gradientN = (momentEN * meanE - momentEE * meanN) / determinant;
  // The damping moves the predicted position by this distance, over which a slope would bias it.
  if (damping * Math.hypot(gradientE, gradientN) > 0.05 * spacing) return null;
  let weightSum = 0;
  for (let rank = 0; rank < shotIndices.length; rank++) {
    const shot = shots[shotIndices[rank]];
    weights[rank] *=
      1 / total + gradientE * (shot.e - e - meanE) + gradientN * (shot.n - n - meanN);
    weightSum += Math.abs(weights[rank]);
  }
  return weightSum <= MAX_WEIGHT_SUM ? { shotIndices, weights } : null;
}

/** By linear interpolation between the shots on either side along a breakline. */
export function predictLineLevel(
  shots: readonly MeasuredLevel[],
  [previousIndex, shotIndex, nextIndex]: readonly number[],
): LevelPrediction | null {
  const previousDistance = computeDistance(shots[previousIndex], shots[shotIndex]);
  const nextDistance = computeDistance(shots[shotIndex], shots[nextIndex]);
  if (previousDistance === 0 || nextDistance === 0) return null;
  const fraction = previousDistance / (previousDistance + nextDistance);
  return { shotIndices: [previousIndex, nextIndex], weights: [1 - fraction, fraction] };
}
