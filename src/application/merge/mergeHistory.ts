import { appendToGroup } from '@/core/lists';
import { FIRST_RESTORE_ID, LAST_RESTORE_ID, type MergeBaseline } from '@/model/mergeBaseline';
import type { ProjectContents } from '@/model/projectContents';
import type { RecordVersion } from '@/model/recordVersions';

export type MergeStatus =
  | 'identical'
  /** The backup has never had the record. */
  | 'localOnly'
  /** Only the project changed it, or an earlier merge settled the difference. */
  | 'keptLocal'
  | 'added'
  | DifferenceStatus;

export type DifferenceStatus = 'changedThere' | 'changedByBoth' | 'deletedHere' | 'deletedThere';

/** Identifies one crew's replica of a project, whatever the crew is called. */
export function getReplicaId(contents: ProjectContents): string {
  const restore =
    findBaseline(contents, LAST_RESTORE_ID) ?? findBaseline(contents, FIRST_RESTORE_ID);
  return restore?.replicaId ?? contents.project.id;
}

function findBaseline({ records }: ProjectContents, id: string): MergeBaseline | undefined {
  return records?.mergeBaselines?.find((baseline) => baseline.id === id);
}

/** The hashes that `own` has held or received, by key. `other` can hold a state that it took from `own`. */
function indexKnownHashes(own: ProjectContents, other: ProjectContents): Map<string, number[]> {
  const baselines = [...(own.records?.mergeBaselines ?? [])];
  const fork = findBaseline(other, FIRST_RESTORE_ID);
  const ownTime = findBaseline(own, FIRST_RESTORE_ID)?.sourceUpdatedAt ?? own.project.updatedAt;
  if (fork && own.project.createdAt === other.project.createdAt && fork.sourceUpdatedAt <= ownTime)
    baselines.push(fork);
  const hashesByKey = new Map<string, number[]>();
  for (const { keys, hashes } of baselines)
    keys.forEach((key, index) => appendToGroup(hashesByKey, key, hashes[index]));
  return hashesByKey;
}

/** Infers from the baselines of two projects which of them changed a record. */
export class MergeHistory {
  /** The backup predates the one last merged from its crew. */
  readonly isOutdated: boolean;
  private readonly localHashes: Map<string, number[]>;
  private readonly incomingHashes: Map<string, number[]>;
  private readonly lastHashes: Map<string, number>;
  private readonly divergences: Map<string, MergeBaseline['divergences'][number]>;

  /** `deletedKeys` are those of the records in Recently deleted. */
  constructor(
    local: ProjectContents,
    incoming: ProjectContents,
    private readonly deletedKeys: ReadonlySet<string>,
  ) {
    const lastMerge = findBaseline(local, getReplicaId(incoming));
    this.isOutdated = incoming.project.updatedAt < (lastMerge?.sourceUpdatedAt ?? -Infinity);
    this.localHashes = indexKnownHashes(local, incoming);
    this.incomingHashes = indexKnownHashes(incoming, local);
    this.lastHashes = new Map(lastMerge?.keys.map((key, index) => [key, lastMerge.hashes[index]]));
    this.divergences = new Map(lastMerge?.divergences.map((item) => [item.key, item]));
  }

  /** A difference whose author is unknown is `changedByBoth`. */
  getStatus(key: string, local?: RecordVersion, incoming?: RecordVersion): MergeStatus {
    if (local?.hash === incoming?.hash) return 'identical';
    const lastHash = this.lastHashes.get(key);
    const divergence = this.divergences.get(key);
    const isLocalUnchanged =
      local?.hash === (divergence ? (divergence.localHash ?? undefined) : lastHash);
    const isLocalEquivalent = isLocalUnchanged && !divergence?.isDeclined;
    if (incoming?.hash === lastHash && (divergence ? local || isLocalUnchanged : local && incoming))
      return isLocalEquivalent ? 'identical' : 'keptLocal';
    if (!local)
      return this.localHashes.has(key) || this.deletedKeys.has(key) ? 'deletedHere' : 'added';
    const incomingHashes = this.incomingHashes.get(local.key);
    if (!incoming) return incomingHashes || lastHash !== undefined ? 'deletedThere' : 'localOnly';
    const isIncomingKnown =
      lastHash === undefined && this.localHashes.get(key)?.includes(incoming.hash);
    const isLocalKnown = isLocalEquivalent || incomingHashes?.includes(local.hash);
    if (isIncomingKnown) return isLocalKnown ? 'changedByBoth' : 'keptLocal';
    return isLocalKnown && !this.isOutdated ? 'changedThere' : 'changedByBoth';
  }
}
