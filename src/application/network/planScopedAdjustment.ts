import { computeMeanFactor } from '@/calculators/core/usedContext';
import { type JobOptions, runJob } from '@/core/job';
import { createSuccess, type Outcome } from '@/core/outcome';
import { scaleJobOptions } from '@/core/progress';
import { type Adjustment, adjustNetwork } from '@/domain/network/adjustNetwork';
import { hasPlanPosition } from '@/domain/network/network';
import { computeRelativePrecisions } from '@/domain/network/relativePrecision';
import { exceedsGlobalTest } from '@/domain/network/residuals';
import type { ChangeSet } from '@/model/changeSet';
import { type DependencyEntry, type PointSources } from '@/model/dependency';
import { type AcceptedNetwork, NETWORK_ID } from '@/model/network';
import { getFollowedId, getKnownLevel, isPlotted, type PlottedPoint } from '@/model/point';
import { type OutputLevel, type OutputPoint } from '@/model/report';

import type { Dependencies } from '../dependencies/readDependencies';
import { createPartialSources } from '../dependencies/recordEntries';
import { isSameValue } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import { buildProjectModel, carryHeights } from './buildProjectModel';
import {
  canReplaceGivenValue,
  createModelInput,
  getMarkRoles,
  type ProjectModelInput,
} from './modelInput';
import type { NetworkModel } from './networkModel';
import { buildNetworkGeometry } from './networkSketch';
import {
  getLevelOriginId,
  hashNetworkSources,
  hasSurveyedLevel,
  hasSurveyedPosition,
  readAcceptedSources,
} from './networkSources';
import { findOrientingPointings, planNetworkLinks } from './planNetworkLinks';

/** False for a second name of a mark whose sights are all excluded in plan: it is another mark. */
function isTiedInPlan(pointId: string, { network, sources }: NetworkModel): boolean {
  return sources.some(({ sight }, index) => {
    const { kind, isExcluded } = network.observations[index];
    return (
      sight &&
      kind !== 'heightDifference' &&
      !isExcluded &&
      [sight.setup.stationPointId, sight.pointings[0].pointId].includes(pointId)
    );
  });
}

/** What the adjustment read from the project's points, and what it gives them. Outputs are keyed by point id. */
function buildNetworkEntry(
  model: NetworkModel,
  { points: adjustedPoints, globalTest }: Adjustment,
  input: ProjectModelInput,
): DependencyEntry {
  const { sources, grid, downstreamIds } = input;
  const heights = carryHeights(
    new Map(adjustedPoints.flatMap(({ z }, index) => (z === null ? [] : [[index, z]]))),
    model,
    input,
  );
  const indicesById = new Map(model.markIds.map((id, index) => [id, index]));
  for (const { pointId, knownId } of sources.sameMarks) {
    const index = indicesById.get(knownId);
    if (index !== undefined && isTiedInPlan(pointId, model)) indicesById.set(pointId, index);
  }
  const [outputs, levels]: [OutputPoint[], OutputLevel[]] = [[], []];
  const [positionControl, levelControl, movedControl]: PlottedPoint[][] = [[], [], []];
  const givenLevelIndices = new Set(
    model.control.flatMap(({ index, dimension }) => (dimension === 'vertical' ? index : [])),
  );
  for (const [key, index] of indicesById) {
    const point = sources.points.findById(key);
    const { name, e, n, z } = adjustedPoints[index];
    const replacesPosition =
      point &&
      e !== null &&
      canReplaceGivenValue(point, 'horizontal', input) &&
      !(isSameValue(point.e, e) && isSameValue(point.n, n));
    // Any other typed elevation of a levelled point can be a design level.
    const replacesLevel =
      point &&
      z !== null &&
      canReplaceGivenValue(point, 'vertical', input) &&
      !isSameValue(point.z, z) &&
      (givenLevelIndices.has(index) || point.source === 'gnss' || getKnownLevel(point) === null);
    if (
      e !== null &&
      n !== null &&
      (!point || replacesPosition || hasSurveyedPosition(point, sources))
    )
      outputs.push({ key, name, code: null, e, n, z: heights.get(index) ?? null });
    // The name is empty because a level whose name changes counts as that of another point.
    if (z !== null && (!point || replacesLevel || hasSurveyedLevel(point, sources)))
      levels.push({ key, name: '', z });
    if (!point || !isPlotted(point)) continue;
    if (replacesPosition || replacesLevel) movedControl.push(point);
    if (
      !replacesPosition &&
      (point.observation || !downstreamIds.has(getFollowedId(point.positionOrigin)))
    )
      positionControl.push(point);
    if (!replacesLevel && !downstreamIds.has(getLevelOriginId(point))) levelControl.push(point);
  }
  const createSources = (points: PlottedPoint[], axes: ('e' | 'n' | 'z')[]): PointSources =>
    createPartialSources(
      points.map(({ id }) => id),
      Object.fromEntries(axes.map((axis) => [axis, points.map((point) => point[axis])])),
    );
  // A change of grid can alter the factor of only the points with a level, or only those without.
  const scalePoints = [true, false]
    .flatMap(
      (hasLevel) =>
        adjustedPoints.filter(hasPlanPosition).find(({ z }) => (z !== null) === hasLevel) ?? [],
    )
    .map(({ e, n, z }) => ({ e, n, z }));
  const combinedFactor = computeMeanFactor(scalePoints, grid);
  return {
    id: NETWORK_ID,
    isEdited: false,
    pointSources: [
      createSources(positionControl, ['e', 'n']),
      createSources(levelControl, ['z']),
      // `sourceHash` covers their given values.
      createSources(movedControl, []),
    ],
    datasetSources: [],
    context: { tolerances: null, scale: { basis: 'ground', combinedFactor }, scalePoints },
    outputs,
    levels,
    failedCheckCount: globalTest && exceedsGlobalTest(globalTest) ? 1 : 0,
  };
}

/** Adjusts the observations of `scope`, and stores the result for their points to follow. */
export async function planScopedAdjustment(
  reader: ProjectReader,
  projectId: string,
  { settings, scope }: Pick<AcceptedNetwork, 'settings' | 'scope'>,
  dependencies: Dependencies,
  options: JobOptions = {},
): Promise<Outcome<ChangeSet>> {
  const sources = await readAcceptedSources(reader, projectId, { settings, scope });
  const input = createModelInput(sources, dependencies);
  const model = await runJob(buildProjectModel(input), scaleJobOptions(options, 0, 0.2));
  const outcome = await runJob(adjustNetwork(model.network), scaleJobOptions(options, 0.2, 0.9));
  if (!outcome.ok) return outcome;
  const { pairs } = await runJob(
    computeRelativePrecisions(outcome.value),
    scaleJobOptions(options, 0.9, 1),
  );
  const entry = buildNetworkEntry(model, outcome.value, input);
  const record: AcceptedNetwork = {
    id: NETWORK_ID,
    settings,
    scope,
    sourceHash: hashNetworkSources(sources),
    ...getMarkRoles(input),
    entry,
    geometry: buildNetworkGeometry(outcome.value, pairs),
    createdAt: Date.now(),
  };
  const changes = await planNetworkLinks(
    reader,
    projectId,
    { ...entry, orientingIdsBySetup: findOrientingPointings(model, outcome.value) },
    sources,
    dependencies,
  );
  return createSuccess({
    ...changes,
    records: { ...changes.records, acceptedNetworks: { put: [record] } },
  });
}
