import { warnByName } from '@/calculators/core/reportParts';
import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { mapInSlices, repeatInSlices } from '@/core/slices';
import { computeMeanSight } from '@/domain/fieldBook/sets';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { computeDistance } from '@/domain/geometry/plane';
import { createSightReducer } from '@/domain/network/gridReduction';
import {
  estimateCoordinates,
  propagateHeights,
} from '@/domain/network/initial/estimateCoordinates';
import { computeSightSigmas } from '@/domain/network/instrumentPrecision';
import {
  COORDINATE_KINDS,
  type Dimension,
  hasPlanPosition,
  type Network,
} from '@/domain/network/network';
import { AXIS_COUNT } from '@/domain/network/observationModel';
import type { SpatialPoint } from '@/model/geometry';
import {
  getFollowedId,
  getKnownLevel,
  hasIndependentLevel,
  isPlotted,
  type OutputLink,
} from '@/model/point';

import type { Dependencies } from '../dependencies/readDependencies';
import { NetworkBuilder } from './NetworkBuilder';
import { getControlKey, type NetworkModel } from './networkModel';
import { getLevelOriginId, type NetworkSources } from './networkSources';

/** Vertical ÷ horizontal accuracy, for a receiver that reports only the latter. */
const VERTICAL_ACCURACY_RATIO = 2;
/** Metres. It bounds the weight of a direction between marks whose estimates coincide. */
const MIN_SIGHT_LENGTH = 0.5;

/** The given coordinates of one point in one dimension. */
interface Control {
  index: number;
  dimension: Dimension;
  position: Partial<Record<'e' | 'n' | 'z', number>>;
  /** Set for a GNSS point, which is weighted also on a fixed datum. */
  sigma: number | null;
}

export interface ProjectModelInput {
  sources: NetworkSources;
  grid: ProjectGrid;
  /** The entries that are computed from the field book or the level runs, and so give no control. */
  downstreamIds: ReadonlySet<string | null>;
}

function listControl(
  builder: NetworkBuilder,
  { sources, grid, downstreamIds }: ProjectModelInput,
): Control[] {
  const positions: Control[] = [];
  /** In order of preference: levels on the project's datum, other GNSS heights, and an assumed level of 0. */
  const levelGroups: Control[][] = [[], [], []];
  builder.points.forEach(({ horizontal, vertical }, index) => {
    const point = sources.points.findById(builder.markIds[index]);
    const addLevel = (rank: number, z: number, sigma: number | null): unknown =>
      levelGroups[rank].push({ index, dimension: 'vertical', position: { z }, sigma });
    const isGiven = (link: OutputLink | null): boolean => !downstreamIds.has(getFollowedId(link));
    const typedLevel = builder.typedLevels.get(index);
    if (typedLevel !== undefined) addLevel(typedLevel === 0 ? 2 : 0, typedLevel, null);
    if (!point || !isPlotted(point)) return;
    const { e, n, z, observation, positionOrigin, levelOrigin } = point;
    const accuracy = observation?.horizontalAccuracy || null;
    const hasGivenPosition = observation !== null || isGiven(positionOrigin);
    if (horizontal && hasGivenPosition)
      positions.push({ index, dimension: 'horizontal', position: { e, n }, sigma: accuracy });
    const hasGivenLevel = hasIndependentLevel(point)
      ? isGiven(levelOrigin)
      : hasGivenPosition && !positionOrigin?.isDesign;
    if (
      !vertical ||
      z === null ||
      !hasGivenLevel ||
      typedLevel !== undefined ||
      !builder.referenceIndices.has(index)
    )
      return;
    if (observation && accuracy && !levelOrigin)
      addLevel(
        grid.isHeightOnDatum(observation.heightReference) ? 0 : 1,
        z,
        observation.verticalAccuracy || VERTICAL_ACCURACY_RATIO * accuracy,
      );
    else addLevel(getKnownLevel(point) === null ? 2 : 0, z, null);
  });
  // Two assumed levels are not on one datum.
  levelGroups[2].splice(1);
  return positions.concat(levelGroups.find(({ length }) => length > 0) ?? []);
}

function addControl(builder: NetworkBuilder, { index, dimension, position, sigma }: Control): void {
  const { datum, controlSigma } = builder.sources.settings;
  const key = getControlKey(builder.markIds[index], dimension);
  const isWeighted = datum === 'weighted' || (datum === 'fixed' && sigma !== null);
  if (!builder.excludedKeys.has(key))
    Object.assign(
      builder.points[index],
      position,
      isWeighted ? {} : { [dimension]: datum === 'free' ? 'datum' : 'fixed' },
    );
  [position.e, position.n, position.z].forEach((value, axis) => {
    if (isWeighted && value !== undefined)
      builder.addObservation(
        {
          kind: COORDINATE_KINDS[axis],
          from: index,
          to: index,
          value,
          sigma: sigma ?? controlSigma,
        },
        { key },
      );
  });
}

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

export function createModelInput(
  sources: NetworkSources,
  { state, getIndex }: Dependencies,
): ProjectModelInput {
  return {
    sources,
    grid: state.grid,
    // A station joins a query without the user's choice, which must not take control away.
    downstreamIds: getIndex().findDownstreamIds(
      [...sources.originIds].filter((id) => id !== null),
      { skipsQueries: true },
    ),
  };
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
  for (const item of control) addControl(builder, item);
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

  const unheldNames = control.flatMap(({ index, dimension }) =>
    builder.points[index][dimension] === 'fixed' ? [] : builder.points[index].name,
  );
  const aliases = sameMarks.flatMap(({ pointId, knownId }) => {
    const [point, knownPoint] = [points.findById(pointId), points.findById(knownId)];
    return point && knownPoint ? `${point.name} = ${knownPoint.name}` : [];
  });
  const warnings = [
    ...warnByName('sameMarks', msg('Taken as one mark'), aliases),
    ...warnByName(
      'unheldControl',
      msg('These are adjusted here, but the project and its setups keep their given coordinates'),
      [...new Set(unheldNames)],
    ),
  ];
  return {
    network,
    markIds: builder.markIds,
    sources: builder.observationSources,
    projectPoints: points.all,
    warnings,
  };
}
