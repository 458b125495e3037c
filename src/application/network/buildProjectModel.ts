import { warnByName } from '@/calculators/core/reportParts';
import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { mapInSlices, repeatInSlices } from '@/core/slices';
import { computeMeanSight } from '@/domain/fieldBook/sets';
import { computeDistance } from '@/domain/geometry/plane';
import { createSightReducer } from '@/domain/network/gridReduction';
import {
  estimateCoordinates,
  propagateHeights,
} from '@/domain/network/initial/estimateCoordinates';
import { computeSightSigmas } from '@/domain/network/instrumentPrecision';
import { hasPlanPosition, type Network } from '@/domain/network/network';
import { AXIS_COUNT } from '@/domain/network/observationModel';
import type { SpatialPoint } from '@/model/geometry';

import type { ProjectModelInput } from './modelInput';
import { NetworkBuilder } from './NetworkBuilder';
import { addControl, listControl, listUnmovedNames } from './networkControl';
import type { NetworkModel } from './networkModel';
import { getLevelOriginId } from './networkSources';

/** Metres. It bounds the weight of a direction between marks whose estimates coincide. */
const MIN_SIGHT_LENGTH = 0.5;

/** Reduces each sight to the grid and weights it. Both need the approximate positions of its ends. */
function* reduceSights(
  { sights, observations, markIds, observationSources }: NetworkBuilder,
  network: Network,
  input: ProjectModelInput,
): Job<void> {
  const { sources, grid } = input;
  const heights = sources.settings.adjustsHeights
    ? null
    : carryHeights(new Map(), { network, markIds, sources: observationSources }, input);
  const values = yield* scaleProgress(estimateCoordinates(network), 0, 0.5);
  const positions = network.points.map((_, index): SpatialPoint | null => {
    const [e, n, z] = values.subarray(index * AXIS_COUNT);
    return Number.isNaN(e)
      ? null
      : { e, n, z: Number.isNaN(z) ? (heights?.get(index) ?? null) : z };
  });
  const reduceSight = createSightReducer(grid);
  const reduction = mapInSlices(sights, ({ setup, pointings, indices }) => {
    const direction = observations[indices.direction];
    const [distance, rise] = [indices.horizontalDistance, indices.heightDifference].map((index) =>
      index === undefined ? null : observations[index],
    );
    const [from, to] = [positions[direction.from], positions[direction.to]];
    const { scaleFactor = 1, arcToChord = 0 } = from && to ? reduceSight(from, to) : {};
    const length = distance?.value ?? (from && to ? computeDistance(from, to) : 0);
    const sigmas = computeSightSigmas(
      sources.settings.precision,
      Math.max(length, MIN_SIGHT_LENGTH),
      pointings.length,
    );
    Object.assign(direction, { value: direction.value + arcToChord, sigma: sigmas.direction });
    if (distance)
      Object.assign(distance, {
        value: distance.value * (setup.corrections.scaleFactor ?? scaleFactor),
        sigma: sigmas.distance,
      });
    if (rise) rise.sigma = sigmas.heightDifference;
  });
  yield* scaleProgress(reduction, 0.5, 1);
}

/** Extends `heights` to the other stations as the field book does, from the points whose elevation is given. */
export function carryHeights(
  heights: Map<number, number>,
  {
    network,
    markIds,
    sources: observationSources,
  }: Pick<NetworkModel, 'network' | 'markIds' | 'sources'>,
  { sources, downstreamIds }: ProjectModelInput,
): Map<number, number> {
  const rises = observationSources.flatMap(({ sight }, index) => {
    const isLocating = sight?.indices.direction === index && sight.pointings[0].role !== 'check';
    const value = isLocating
      ? computeMeanSight(sight.pointings, sight.setup).heightDifference
      : null;
    return value === null ? [] : { ...network.observations[index], value };
  });
  markIds.forEach((id, index) => {
    const point = sources.points.findById(id);
    if (heights.has(index) || !point || point.z === null) return;
    if (!downstreamIds.has(getLevelOriginId(point))) heights.set(index, point.z);
  });
  return propagateHeights(heights, rises);
}

/** The field book, level runs, GNSS points and control of a project, as one network on its grid. */
export function* buildProjectModel(input: ProjectModelInput): Job<NetworkModel> {
  const { settings, book, levelRuns, sameMarks, points } = input.sources;
  const builder = new NetworkBuilder(input.sources);
  yield* scaleProgress(
    repeatInSlices(book.length, (index) => builder.addSetup(book[index], index)),
    0,
    0.3,
  );
  if (settings.adjustsHeights) for (const run of levelRuns) builder.addLevelRun(run);
  const control = listControl(builder, input);
  for (const item of control) addControl(builder, item, input);
  builder.addBearings(
    new Set([...builder.points.keys()].filter((index) => hasPlanPosition(builder.points[index]))),
  );
  const network: Network = {
    points: builder.points,
    observations: builder.observations,
    covariances: [],
    varianceScaling: 'onFailure',
  };
  yield* scaleProgress(reduceSights(builder, network, input), 0.3, 1);

  const aliases = sameMarks.flatMap(({ pointId, knownId }) => {
    const [point, knownPoint] = [points.findById(pointId), points.findById(knownId)];
    return point && knownPoint ? `${point.name} = ${knownPoint.name}` : [];
  });
  const warnings = [
    ...warnByName('sameMarks', msg('Taken as one mark'), aliases),
    ...warnByName(
      'unmovedPoints',
      msg('Tied to other calculations, so the project keeps their coordinates'),
      listUnmovedNames(builder, control, input),
    ),
  ];
  return {
    network,
    markIds: builder.markIds,
    sources: builder.observationSources,
    projectPoints: points.all,
    control,
    changePointIndices: builder.changePointIndices,
    warnings,
  };
}
