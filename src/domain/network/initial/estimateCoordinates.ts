import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import type { Job } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { computeMaximum, findMaximum } from '@/core/statistics';

import { ORIGIN } from '../../geometry/plane';
import { applySimilarity, fitSimilarity } from '../../geometry/similarity';
import { hasPlanPosition, type Network, type NetworkObservation } from '../network';
import { AXIS_COUNT, computeMisclosure, listParameters } from '../observationModel';
import { PlanFrame } from './PlanFrame';
import { buildPlanGraph, type PlanNode } from './planGraph';

/** The length of the first line of a frame that has directions only. */
const ARBITRARY_BASE_LENGTH = 1000;

/** A frame that starts on one line from the point `index`. Null when the point has no such line. */
function* buildLocalFrame(nodes: readonly PlanNode[], index: number): Job<PlanFrame | null> {
  const { distances, ownSets } = nodes[index];
  const targets = ownSets.flatMap(({ directions }) => [...directions.keys()]);
  if (targets.length === 0) return null;
  const target = findMaximum(
    targets,
    (candidate) =>
      2 * Number(distances.has(candidate)) +
      Number(nodes[candidate].ownSets.some(({ directions }) => directions.has(index))),
  );
  const frame = new PlanFrame(nodes, distances.has(target));
  frame.addPosition(index, ORIGIN);
  frame.addPosition(target, { e: 0, n: distances.get(target) ?? ARBITRARY_BASE_LENGTH });
  yield* frame.locatePendingPoints();
  return frame;
}

/**
 * Works outwards from the known points. A part that cannot be reached so, such as a chain of free
 * stations, is built in a frame of its own and then fitted to the known points that it holds.
 */
function* estimatePlanPositions(network: Network, values: Float64Array): Job<void> {
  const { points } = network;
  const missingIndices = [...points.keys()].filter(
    (index) => points[index].horizontal && Number.isNaN(values[index * AXIS_COUNT]),
  );
  if (missingIndices.length === 0) return;
  const nodes = buildPlanGraph(network);
  const frame = new PlanFrame(nodes);
  for (const set of nodes.flatMap(({ ownSets }) => ownSets))
    if (set.isOriented) frame.addOrientation(set, 0);
  points.forEach((_, index) => {
    const [e, n] = values.subarray(index * AXIS_COUNT);
    if (!Number.isNaN(e)) frame.addPosition(index, { e, n });
  });
  yield* frame.locatePendingPoints();

  const triedIndices = new Set<number>();
  const queue = new Set(missingIndices);
  for (const startIndex of queue) {
    queue.delete(startIndex);
    if (frame.positions.has(startIndex) || triedIndices.has(startIndex)) continue;
    const localPositions = [...((yield* buildLocalFrame(nodes, startIndex))?.positions ?? [])];
    const isUnreferenced = frame.positions.size === 0;
    const similarity = fitSimilarity(
      localPositions.flatMap(([index, source]) => {
        const target = isUnreferenced ? source : frame.positions.get(index);
        return target ? { source, target } : [];
      }),
    );
    for (const [index, position] of localPositions) {
      if (!similarity) triedIndices.add(index);
      else if (!frame.positions.has(index))
        frame.addPosition(index, applySimilarity(similarity, position));
    }
    if (!similarity) continue;
    yield* frame.locatePendingPoints();
    for (const index of triedIndices) queue.add(index);
    triedIndices.clear();
  }
  for (const index of missingIndices) {
    const position = frame.positions.get(index);
    if (position) values.set([position.e, position.n], index * AXIS_COUNT);
  }
}

/** Extends `heights`, by point, along the first of `rises` that reaches each point. */
export function propagateHeights(
  heights: Map<number, number>,
  rises: readonly Pick<NetworkObservation, 'from' | 'to' | 'value'>[],
): Map<number, number> {
  const edges = new Map<number, [target: number, rise: number][]>();
  for (const { from, to, value } of rises) {
    appendToGroup(edges, from, [to, value]);
    appendToGroup(edges, to, [from, -value]);
  }
  // Iteration also visits the entries that are added during it.
  for (const [index, height] of heights) {
    for (const [target, rise] of edges.get(index) ?? [])
      if (!heights.has(target)) heights.set(target, height + rise);
  }
  return heights;
}

function estimateHeights({ points, observations }: Network, values: Float64Array): void {
  const getValue = (index: number, axis: number): number => values[index * AXIS_COUNT + axis];
  const rises = observations
    .filter(
      ({ kind, isExcluded }) => !isExcluded && (kind === 'heightDifference' || kind === 'zenith'),
    )
    .map(({ kind, from, to, value, heightOffset = 0 }) => {
      const distance = Math.hypot(
        getValue(to, 0) - getValue(from, 0),
        getValue(to, 1) - getValue(from, 1),
      );
      return {
        from,
        to,
        value:
          kind === 'zenith'
            ? distance / Math.tan(value * RADIANS_PER_DEGREE) - heightOffset
            : value,
      };
    })
    .filter(({ value }) => Number.isFinite(value));
  const heights = new Map<number, number>();
  points.forEach(
    (_, index) => Number.isNaN(getValue(index, 2)) || heights.set(index, getValue(index, 2)),
  );
  const datumIndex = points.findIndex(({ vertical }) => vertical === 'datum');
  if (heights.size === 0 && datumIndex >= 0) heights.set(datumIndex, 0);
  for (const [index, height] of propagateHeights(heights, rises))
    if (points[index].vertical) values[index * AXIS_COUNT + 2] = height;
}

/** The initial value of each parameter. It is NaN for an orientation, and where none can be derived. */
export function* estimateCoordinates(network: Network): Job<Float64Array> {
  const { points, observations } = network;
  const setCount = Math.max(
    0,
    computeMaximum(observations, ({ setIndex = -1 }) => setIndex + 1),
  );
  const values = new Float64Array(points.length * AXIS_COUNT + setCount).fill(NaN);
  for (const observation of observations.filter(
    ({ from, to, isExcluded }) => from === to && !isExcluded,
  ))
    values[listParameters(observation, points.length)[0]] = observation.value;
  points.forEach((point, index) => {
    const first = index * AXIS_COUNT;
    if (hasPlanPosition(point)) values.set([point.e, point.n], first);
    if (!point.horizontal || Number.isNaN(values[first] + values[first + 1]))
      values.fill(NaN, first, first + 2);
    values[first + 2] = point.vertical ? (point.z ?? values[first + 2]) : NaN;
  });
  yield* estimatePlanPositions(network, values);
  estimateHeights(network, values);
  return values;
}

/** Sets each orientation in `values` to the median over its set, so that one wrong direction has no effect. */
export function estimateOrientations(
  { points, observations }: Network,
  values: Float64Array,
): void {
  const firstParameter = points.length * AXIS_COUNT;
  const orientationsBySet = new Map<number, number[]>();
  const coefficients: number[] = [];
  values.fill(0, firstParameter);
  observations.forEach((observation) => {
    if (observation.setIndex === undefined || observation.isExcluded) return;
    const misclosure = computeMisclosure(
      observation,
      listParameters(observation, points.length),
      values,
      coefficients,
    );
    if (!Number.isNaN(misclosure))
      appendToGroup(orientationsBySet, observation.setIndex, -misclosure);
  });
  values.fill(NaN, firstParameter);
  orientationsBySet.forEach((orientations, setIndex) => {
    const turns = orientations
      .map((orientation) => normalizeSignedAngle(orientation - orientations[0]))
      .sort((first, second) => first - second);
    values[firstParameter + setIndex] = orientations[0] + turns[turns.length >> 1];
  });
}
