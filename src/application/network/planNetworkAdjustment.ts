import type { JobOptions } from '@/core/job';
import type { Outcome } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';
import { NETWORK_ID } from '@/model/network';

import { readDependencies, readStaleness } from '../dependencies/readDependencies';
import { isSameValue } from '../dependencies/storedOutputs';
import { planDeletedRelease } from '../fieldBook/adjustedStations';
import type { ProjectReader } from '../projectReader';
import { restoreGivenValues } from './givenPoints';
import type { ProjectModelInput } from './modelInput';
import {
  getNetworkScope,
  hashNetworkSources,
  readAcceptedNetwork,
  readNetworkSources,
} from './networkSources';
import { planNetworkLinks } from './planNetworkLinks';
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
    ...(await planDeletedRelease(reader, projectId, [NETWORK_ID], (point) =>
      restoreGivenValues(point, dependencies.state.grid),
    )),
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
