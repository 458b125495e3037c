import { setMembership } from '@/core/lists';
import type { ChangeSet } from '@/model/changeSet';
import type { NetworkSettings } from '@/model/network';

import type { ProjectReader } from '../projectReader';
import { readNetworkSettings } from './networkSources';

export function updateExcludedKeys(
  excludedKeys: readonly string[],
  keys: readonly string[],
  isExcluded: boolean,
): string[] {
  const keySet = new Set(excludedKeys);
  for (const key of keys) setMembership(keySet, key, isExcluded);
  return [...keySet].sort();
}

/** It moves no point: an accepted adjustment keeps its own settings until the user accepts another. */
export async function planNetworkSettings(
  reader: ProjectReader,
  projectId: string,
  values: Partial<Omit<NetworkSettings, 'id'>>,
): Promise<ChangeSet> {
  return {
    records: {
      networkSettings: { put: [{ ...(await readNetworkSettings(reader, projectId)), ...values }] },
    },
  };
}

/** Leaves observations out or releases control, or reverses either. */
export async function planExclusion(
  reader: ProjectReader,
  projectId: string,
  keys: readonly string[],
  isExcluded: boolean,
): Promise<ChangeSet> {
  const { excludedKeys } = await readNetworkSettings(reader, projectId);
  return planNetworkSettings(reader, projectId, {
    excludedKeys: updateExcludedKeys(excludedKeys, keys, isExcluded),
  });
}
