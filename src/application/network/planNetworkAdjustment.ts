import type { JobOptions } from '@/core/job';
import type { Outcome } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';
import { NETWORK_ID } from '@/model/network';
import { getFollowedId } from '@/model/point';

import {
  type Dependencies,
  readDependencies,
  readStaleness,
} from '../dependencies/readDependencies';
import { withdrawLevel } from '../dependencies/reconcileOutputs';
import { isSameValue } from '../dependencies/storedOutputs';
import { planDeletedRelease } from '../fieldBook/adjustedStations';
import type { ProjectReader } from '../projectReader';
import { restoreGivenValues } from './givenPoints';
import type { ProjectModelInput } from './modelInput';
import {
  getNetworkScope,
  hashNetworkSources,
  readAcceptedNetwork,
  readAcceptedSources,
  readNetworkSources,
} from './networkSources';
import { indexRunLinks, planNetworkLinks } from './planNetworkLinks';
import { planScopedAdjustment } from './planScopedAdjustment';
import { readModelInput } from './readNetworkAnalysis';

/** Accepts the adjustment of all that the project holds. Pass the result to `planReview`, which moves the points. */
export async function planNetworkAdjustment(
  reader: ProjectReader,
  projectId: string,
  options?: JobOptions,
): Promise<Outcome<ChangeSet>> {
  const sources = await readNetworkSources(reader, projectId);
  return planScopedAdjustment(
    reader,
    projectId,
    { settings: sources.settings, scope: getNetworkScope(sources) },
    await readDependencies(reader, projectId),
    options,
  );
}

/** Returns the deleted points of the network to their given values, level runs and setups. */
async function planDeletedMarkRelease(
  reader: ProjectReader,
  projectId: string,
  { state: { grid }, getIndex }: Dependencies,
): Promise<ChangeSet> {
  const record = await readAcceptedNetwork(reader, projectId);
  if (!record) return {};
  // Only the accepted scope still links the row of a run to a deleted point.
  const runLinks = indexRunLinks(await readAcceptedSources(reader, projectId, record), getIndex());
  return planDeletedRelease(reader, projectId, [NETWORK_ID], (deletedPoint) => {
    const point = restoreGivenValues(deletedPoint, grid);
    if (getFollowedId(point.levelOrigin) !== NETWORK_ID) return point;
    const link = runLinks.get(point.id);
    const previousZ = point.levelOrigin?.previousZ ?? null;
    return link ? { ...point, levelOrigin: { ...link, previousZ } } : withdrawLevel(point, grid);
  });
}

/** Pass the result to `planReview`, which moves the points back to where they were measured. */
export async function planNetworkRemoval(
  reader: ProjectReader,
  projectId: string,
): Promise<ChangeSet> {
  const dependencies = await readDependencies(reader, projectId);
  const changes = await planNetworkLinks(
    reader,
    projectId,
    { outputs: [], levels: [], orientingIdsBySetup: new Map() },
    await readNetworkSources(reader, projectId),
    dependencies,
  );
  return {
    ...changes,
    ...(await planDeletedMarkRelease(reader, projectId, dependencies)),
    records: { ...changes.records, acceptedNetworks: { removeIds: [NETWORK_ID] } },
  };
}

export interface NetworkState {
  input: ProjectModelInput;
  /** `outdated` when the accepted adjustment is not that of `input`. */
  acceptance: 'none' | 'current' | 'outdated';
}

/** It adjusts nothing, so a screen can read it after every write. */
export async function readNetworkState(
  reader: ProjectReader,
  projectId: string,
): Promise<NetworkState> {
  const input = await readModelInput(reader, projectId);
  const record = await readAcceptedNetwork(reader, projectId);
  if (!record) return { input, acceptance: 'none' };
  const { pendingIds } = await readStaleness(reader, projectId);
  const points = await reader.getPoints(projectId);
  // A level book can have written its own levels since.
  const hasAdjustedLevels = record.entry.levels.every(({ key, z }) =>
    isSameValue(points.findById(key)?.z ?? z, z),
  );
  const isCurrent =
    hasAdjustedLevels &&
    !pendingIds.has(NETWORK_ID) &&
    record.sourceHash === hashNetworkSources(input.sources);
  return { input, acceptance: isCurrent ? 'current' : 'outdated' };
}
