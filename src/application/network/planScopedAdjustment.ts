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
import {
  getFollowedId,
  isPlotted,
  type OutputLink,
  type PlottedPoint,
  type SurveyPoint,
} from '@/model/point';
import { type OutputLevel, type OutputPoint } from '@/model/report';

import type { Dependencies } from '../dependencies/readDependencies';
import { withdrawLevel } from '../dependencies/reconcileOutputs';
import { createPartialSources } from '../dependencies/recordEntries';
import { planStationAdoption, planStationRelease } from '../fieldBook/adjustedStations';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import {
  buildProjectModel,
  carryHeights,
  createModelInput,
  type ProjectModelInput,
} from './buildProjectModel';
import { listLevelMarks, type NetworkLevelRun } from './levelRuns';
import type { NetworkModel } from './networkModel';
import { buildNetworkGeometry } from './networkSketch';
import {
  getLevelOriginId,
  hashNetworkSources,
  hasSurveyedLevel,
  hasSurveyedPosition,
  readAcceptedSources,
} from './networkSources';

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
    if (index !== undefined) indicesById.set(pointId, index);
  }
  const [outputs, levels]: [OutputPoint[], OutputLevel[]] = [[], []];
  const [positionControl, levelControl]: PlottedPoint[][] = [[], []];
  for (const [key, index] of indicesById) {
    const point = sources.points.findById(key);
    const { name, e, n, z } = adjustedPoints[index];
    const isOutput = e !== null && n !== null && (!point || hasSurveyedPosition(point, sources));
    if (isOutput) outputs.push({ key, name, code: null, e, n, z: heights.get(index) ?? null });
    // The name is empty because a level whose name changes counts as that of another point.
    if (z !== null && (!point || hasSurveyedLevel(point, sources)))
      levels.push({ key, name: '', z });
    if (!point || !isPlotted(point)) continue;
    if (point.observation || !downstreamIds.has(getFollowedId(point.positionOrigin)))
      positionControl.push(point);
    if (!downstreamIds.has(getLevelOriginId(point))) levelControl.push(point);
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
    pointSources: [createSources(positionControl, ['e', 'n']), createSources(levelControl, ['z'])],
    datasetSources: [],
    context: { tolerances: null, scale: { basis: 'ground', combinedFactor }, scalePoints },
    outputs,
    levels,
    failedCheckCount: globalTest && exceedsGlobalTest(globalTest) ? 1 : 0,
  };
}

/** Makes exactly the points of `outputs` and `levels` follow the network. The others return to their setups and level runs. */
export async function planNetworkLinks(
  reader: ProjectReader,
  projectId: string,
  { outputs, levels }: Pick<DependencyEntry, 'outputs' | 'levels'>,
  levelRuns: readonly NetworkLevelRun[],
  { state, getIndex }: Dependencies,
): Promise<ChangeSet> {
  const project = new PendingProject(reader);
  const [outputIds, levelIds] = [outputs, levels].map(
    (list) => new Set(list.map(({ key }) => key)),
  );
  const followsPosition = (point: SurveyPoint): boolean =>
    getFollowedId(point.positionOrigin) === NETWORK_ID;
  const followers = getIndex().listFollowers(NETWORK_ID);
  const runLinks = new Map<string, OutputLink>();
  for (const run of levelRuns) {
    const { calculationId } = run;
    for (const { markId, rowId: key, name } of listLevelMarks(run))
      if (getIndex().findOutputs(calculationId)?.levels.has(key) && !runLinks.has(markId))
        runLinks.set(markId, { calculationId, key, name });
  }
  const hasLostPoint = followers.some(
    (point) => followsPosition(point) && !outputIds.has(point.id),
  );
  if (hasLostPoint) project.addChanges(await planStationRelease(project, projectId, NETWORK_ID));
  const hasNewPoint = outputs
    .flatMap(({ key }) => state.points.findById(key) ?? [])
    .some((point) => hasLostPoint || !followsPosition(point));
  if (hasNewPoint)
    project.addChanges(await planStationAdoption(project, projectId, NETWORK_ID, outputs));

  const points = await project.getPoints(projectId);
  const relinkedPoints = [...new Set([...levelIds, ...followers.map(({ id }) => id)])].flatMap(
    (id): SurveyPoint[] => {
      const point = points.findById(id);
      if (!point) return [];
      const needsLink = levelIds.has(id) && (point.levelOrigin !== null || !outputIds.has(id));
      if (needsLink === (getFollowedId(point.levelOrigin) === NETWORK_ID)) return [];
      const previousZ = point.levelOrigin ? (point.levelOrigin.previousZ ?? null) : point.z;
      const link = needsLink ? { calculationId: NETWORK_ID, key: id } : runLinks.get(id);
      return [
        link ? { ...point, levelOrigin: { ...link, previousZ } } : withdrawLevel(point, state.grid),
      ];
    },
  );
  return project.addChanges({ points: { put: relinkedPoints } }).getChanges();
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
    entry,
    geometry: buildNetworkGeometry(outcome.value, pairs),
    createdAt: Date.now(),
  };
  const changes = await planNetworkLinks(reader, projectId, entry, sources.levelRuns, dependencies);
  return createSuccess({
    ...changes,
    records: { ...changes.records, acceptedNetworks: { put: [record] } },
  });
}
