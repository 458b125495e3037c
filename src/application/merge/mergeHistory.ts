import { appendToGroup, sortByKey } from '@/core/lists';
import {
  findBaseline,
  FIRST_RESTORE_ID,
  getReplicaId,
  type MergeBaseline,
} from '@/model/mergeBaseline';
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

/** The last state of `source` that `receiver` merged or was restored from. */
function findReceivedState(
  receiver: ProjectContents,
  source: ProjectContents,
): MergeBaseline | undefined {
  const replicaId = getReplicaId(source);
  const baselines = (receiver.records?.mergeBaselines ?? []).filter(
    ({ id, sourceReplicaId = id }) => sourceReplicaId === replicaId,
  );
  return sortByKey(baselines, ({ sourceUpdatedAt }) => sourceUpdatedAt).at(-1);
}

/** What two replicas held of one record just after one received a backup of the other. */
interface Exchange {
  senderHash: number | undefined;
  receiverHash: number | undefined;
  /** Otherwise the two versions are equivalent, even if the receiver renumbered its own. */
  isDeclined: boolean;
}

function createExchangeFinder(
  baseline: MergeBaseline | undefined,
): (key: string) => Exchange | undefined {
  const hashes = new Map<string, number>();
  baseline?.keys.forEach((key, index) => hashes.set(key, baseline.hashes[index]));
  const divergences = new Map(baseline?.divergences.map((item) => [item.key, item]));
  return (key) => {
    const senderHash = hashes.get(key);
    const { localHash = senderHash, isDeclined = false } = divergences.get(key) ?? {};
    return localHash === undefined
      ? undefined
      : { senderHash, receiverHash: localHash ?? undefined, isDeclined };
  };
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
  /** See `MergeBaseline`. */
  readonly acknowledgedUpdatedAt: number | undefined;
  private readonly localHashes: Map<string, number[]>;
  private readonly incomingHashes: Map<string, number[]>;
  /** Of the last merge from the backup's crew. */
  private readonly findReceived: (key: string) => Exchange | undefined;
  /** Of their last merge or restore from this project, unless that is older. */
  private readonly findSent: (key: string) => Exchange | undefined;

  /** `deletedKeys` are those of the records in Recently deleted. */
  constructor(
    local: ProjectContents,
    incoming: ProjectContents,
    private readonly deletedKeys: ReadonlySet<string>,
  ) {
    const lastMerge = findBaseline(local, getReplicaId(incoming));
    const sentState = findReceivedState(incoming, local);
    this.isOutdated = incoming.project.updatedAt < (lastMerge?.sourceUpdatedAt ?? -Infinity);
    this.acknowledgedUpdatedAt = sentState?.sourceUpdatedAt;
    this.localHashes = indexKnownHashes(local, incoming);
    this.incomingHashes = indexKnownHashes(incoming, local);
    this.findReceived = createExchangeFinder(lastMerge);
    const isSentLast =
      !this.isOutdated && this.acknowledgedUpdatedAt !== lastMerge?.acknowledgedUpdatedAt;
    this.findSent = createExchangeFinder(isSentLast ? sentState : undefined);
  }

  /** Whether the last merge kept the project's version of the record. */
  wasDeclined(key: string): boolean {
    return this.findReceived(key)?.isDeclined ?? false;
  }

  /** A difference whose author is unknown is `changedByBoth`. */
  getStatus(key: string, local?: RecordVersion, incoming?: RecordVersion): MergeStatus {
    if (local?.hash === incoming?.hash) return 'identical';
    const [received, sent] = [this.findReceived(key), this.findSent(local?.key ?? key)];
    const isLocalUnchanged = received !== undefined && local?.hash === received.receiverHash;
    const isLocalEquivalent = isLocalUnchanged && !received.isDeclined;
    if (local && incoming && sent?.senderHash !== undefined && !sent.isDeclined) {
      const isChangedThere = incoming.hash !== sent.receiverHash;
      if (local.hash !== sent.senderHash)
        return isChangedThere || isLocalEquivalent ? 'changedByBoth' : 'keptLocal';
      if (isChangedThere) return 'changedThere';
    }
    if (received && incoming?.hash === received.senderHash && (local || isLocalUnchanged))
      return isLocalEquivalent ? 'identical' : 'keptLocal';
    if (!local) {
      const wasHeld = sent?.senderHash !== undefined || this.localHashes.has(key);
      return wasHeld || this.deletedKeys.has(key) ? 'deletedHere' : 'added';
    }
    const incomingHashes = this.incomingHashes.get(local.key);
    if (!incoming) return incomingHashes || received ? 'deletedThere' : 'localOnly';
    const isIncomingKnown =
      received?.senderHash === undefined && this.localHashes.get(key)?.includes(incoming.hash);
    const isLocalKnown = isLocalEquivalent || incomingHashes?.includes(local.hash);
    if (isIncomingKnown) return isLocalKnown ? 'changedByBoth' : 'keptLocal';
    return isLocalKnown && !this.isOutdated ? 'changedThere' : 'changedByBoth';
  }
}
