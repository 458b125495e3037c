import { type Job, scaleProgress } from '@/core/job';
import { includeIf } from '@/core/lists';
import { computeDistance } from '@/domain/geometry/plane';
import { adjustNetwork } from '@/domain/network/adjustNetwork';
import {
  excludeObservations,
  hasPlanPosition,
  type Network,
  type NetworkPoint,
  type NetworkPosition,
} from '@/domain/network/network';
import { exceedsGlobalTest } from '@/domain/network/residuals';
import type { InstrumentSetup } from '@/model/fieldBook';

import { getControlKey, listSights, type NetworkModel } from '../networkModel';
import { createFinding, type NetworkFinding } from './finding';
import { explainWrongControl, explainWrongStation, listObservationIndices } from './markHypotheses';

/** Bounds the work: the number of trial adjustments times their number of observations. */
const TRIAL_BUDGET = 20_000;
const MIN_TRIAL_COUNT = 4;
/** A trial that gives up one more degree of freedom must lower v'Pv by this much to be preferred. */
const COST_PER_DEGREE = 4;

/** A network without the effect of one suspected mistake. */
interface Trial {
  network: Network;
  /** Null when the mistake is in a sight, which the linear tests then examine. */
  explainResult: ((positions: readonly NetworkPosition[]) => NetworkFinding | null) | null;
}

export interface Isolation {
  positions: readonly NetworkPosition[];
  finding: NetworkFinding | null;
  /** The rest of the network passes its tests. */
  isComplete: boolean;
}

function createControlTrial(
  model: NetworkModel,
  pointIndex: number,
  releasesLevel: boolean,
): Trial {
  const { network, markIds } = model;
  const point = network.points[pointIndex];
  const coordinateIndices = listObservationIndices(network, pointIndex).filter((index) => {
    const { kind, from, to } = network.observations[index];
    return from === to && (releasesLevel || kind !== 'height');
  });
  const releasedPoint: NetworkPoint = {
    ...point,
    e: null,
    n: null,
    horizontal: 'adjusted',
    vertical: point.vertical && (releasesLevel ? 'adjusted' : point.vertical),
  };
  const points = network.points.map((item) => (item === point ? releasedPoint : item));
  return {
    network: excludeObservations({ ...network, points }, new Set(coordinateIndices)),
    explainResult(positions) {
      const position = positions[pointIndex];
      if (!hasPlanPosition(position) || !hasPlanPosition(point)) return null;
      const explanation = explainWrongControl(
        pointIndex,
        [position.e - point.e, position.n - point.n],
        { model, positions },
      );
      const key = getControlKey(markIds[pointIndex], 'horizontal');
      const observationKeys = [
        key,
        ...includeIf(releasesLevel, getControlKey(markIds[pointIndex], 'vertical')),
        ...coordinateIndices.map((index) => model.sources[index].key),
      ];
      return createFinding(key, { ...explanation, observationKeys }, { model, positions });
    },
  };
}

/** Moves the sights of `setup` to a station of their own. */
function createStationTrial(model: NetworkModel, setup: InstrumentSetup): Trial {
  const { network, sources } = model;
  const sights = listSights(model, [setup]);
  const { from } = network.observations[sights[0].indices.direction];
  const newIndex = network.points.length;
  const station: NetworkPoint = {
    name: '',
    e: null,
    n: null,
    z: null,
    horizontal: 'adjusted',
    vertical: 'adjusted',
  };
  const observations = network.observations.map((observation, index) =>
    sources[index].sight?.setup === setup ? { ...observation, from: newIndex } : observation,
  );
  return {
    network: { ...network, points: [...network.points, station], observations },
    explainResult(positions) {
      const [mark, position] = [positions[from], positions[newIndex]];
      if (!hasPlanPosition(mark) || !hasPlanPosition(position)) return null;
      const context = { model, positions };
      return createFinding(
        `${setup.id}/station`,
        explainWrongStation(sights, position, computeDistance(mark, position), context),
        context,
      );
    },
  };
}

function* listTrials(model: NetworkModel, suspectIndices: readonly number[]): Generator<Trial> {
  const { network, sources } = model;
  const visitedItems = new Set<unknown>();
  const isNew = (item: unknown): boolean =>
    !visitedItems.has(item) && Boolean(visitedItems.add(item));
  const weightedIndices = new Set(
    network.observations.flatMap(({ kind, to }) => (kind === 'easting' ? to : [])),
  );
  for (const index of suspectIndices) {
    const { sight } = sources[index];
    const { from, to, backsight } = network.observations[index];
    if (from !== to && isNew(sight ?? index))
      yield {
        network: excludeObservations(
          network,
          new Set(sight ? Object.values(sight.indices) : [index]),
        ),
        explainResult: null,
      };
    for (const pointIndex of [from, to, backsight ?? to]) {
      const point = network.points[pointIndex];
      if (!(point.horizontal === 'fixed' || weightedIndices.has(pointIndex)) || !isNew(point))
        continue;
      yield createControlTrial(model, pointIndex, false);
      if (point.z !== null) yield createControlTrial(model, pointIndex, true);
    }
    if (sight && isNew(sight.setup)) yield createStationTrial(model, sight.setup);
  }
}

/**
 * A mistake of metres bends a network too far for linear tests. This adjusts it again without each
 * suspected sight, control point and station in turn, and returns the best of those trials.
 */
export function* isolateGrossError(
  model: NetworkModel,
  suspectIndices: readonly number[],
): Job<Isolation | null> {
  const maxTrialCount = Math.max(MIN_TRIAL_COUNT, TRIAL_BUDGET / model.network.observations.length);
  let [trialCount, minCost] = [0, Infinity];
  let isolation: Isolation | null = null;
  for (const { network, explainResult } of listTrials(model, suspectIndices)) {
    if (trialCount >= maxTrialCount) break;
    const outcome = yield* scaleProgress(
      adjustNetwork(network),
      trialCount / maxTrialCount,
      Math.min(1, ++trialCount / maxTrialCount),
    );
    if (!outcome.ok) continue;
    const { points: positions, squareSum, degreesOfFreedom, globalTest } = outcome.value;
    const fitCost = squareSum - COST_PER_DEGREE * degreesOfFreedom;
    if (fitCost >= minCost) continue;
    const finding = explainResult?.(positions) ?? null;
    // Of trials that fit equally, that of a sight says more, unless another mark confirms a finding.
    const cost = fitCost + (finding && !finding.fix ? COST_PER_DEGREE + 1 : 0);
    if (cost >= minCost || (explainResult && !finding)) continue;
    minCost = cost;
    isolation = { positions, finding, isComplete: !exceedsGlobalTest(globalTest) };
  }
  return isolation;
}
