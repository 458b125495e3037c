import { dequal } from 'dequal/lite';

import type { Job } from '@/core/job';
import { mapInSlices, repeatInSlices } from '@/core/slices';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { type RecordKind, type RecordVersion } from '@/model/recordVersions';

import { compareDuplicate } from '../points/compareDuplicate';

/** One record in the two projects. At least one version is present. */
export interface VersionPair {
  kind: RecordKind;
  /** That of `incoming`, if present. */
  key: string;
  local?: RecordVersion;
  incoming?: RecordVersion;
}

/** Whether the crews created the same record separately, as by importing one control file. */
export function isAlias(local: RecordVersion, incoming: RecordVersion): boolean {
  if (incoming.kind === 'datasets')
    return !incoming.record.calculationId && dequal(local.record.content, incoming.record.content);
  return (
    local.hash === incoming.hash ||
    compareDuplicate(local.record as SurveyPoint, incoming.record as SurveyPoint).kind ===
      'identical'
  );
}

function getAliasName({ kind, record }: RecordVersion): string | null {
  const isNamed = kind === 'points' || kind === 'datasets';
  return isNamed ? `${kind}/${getNameKey(record.name as string)}` : null;
}

/** In the order of `incomingVersions`, then the records that only the project has. */
export function* pairRecords(
  localVersions: readonly RecordVersion[],
  incomingVersions: readonly RecordVersion[],
  aliases: ReadonlyMap<string, string>,
): Job<VersionPair[]> {
  const unpaired = new Map(localVersions.map((version) => [version.key, version]));
  const takeLocal = (key = ''): RecordVersion | undefined => {
    const version = unpaired.get(key);
    unpaired.delete(key);
    return version;
  };
  const pairs = yield* mapInSlices(incomingVersions, (incoming) => {
    const { kind, key } = incoming;
    return { kind, key, incoming, local: takeLocal(key) };
  });
  const versionsByName = new Map(
    [...unpaired.values()].map((version) => [getAliasName(version), version]),
  );
  versionsByName.delete(null);
  yield* repeatInSlices(pairs.length, (index) => {
    const pair = pairs[index];
    pair.local ??= takeLocal(aliases.get(pair.key));
    const candidate = !pair.local && versionsByName.get(getAliasName(pair.incoming));
    if (candidate && isAlias(candidate, pair.incoming)) pair.local = takeLocal(candidate.key);
  });
  return [
    ...pairs,
    ...[...unpaired.values()].map((local) => ({ kind: local.kind, key: local.key, local })),
  ];
}
