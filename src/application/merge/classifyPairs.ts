import { getOriginalId } from '@/model/id';
import { getFollowedId, type SurveyPoint } from '@/model/point';
import { createRecordVersion } from '@/model/recordVersions';
import { COPIED_ID_KINDS } from '@/model/redirectIds';

import { MAX_ROUNDING_DIFFERENCE } from '../points/compareDuplicate';
import { computeMovement } from '../review/describeChanges';
import { getPairRecord } from './groupDifferences';
import type { MergeHistory, MergeStatus } from './mergeHistory';
import { isAlias, type VersionPair } from './pairRecords';

/** Whether taking `incoming` would discard a GNSS fix of the project. */
function replacesFix({ kind, local, incoming }: VersionPair): boolean {
  if (kind !== 'points') return false;
  const [first, second] = [local, incoming].map(
    (version) => (version?.record as SurveyPoint).observation,
  );
  return (
    first !== null && (first.latitude !== second?.latitude || first.longitude !== second.longitude)
  );
}

/** Whether a point has two positions and the backup lacks the source that would reconcile them. Its hash omits both. */
function hasUnreconciledPosition(
  { kind, local, incoming }: VersionPair,
  sourceIds: ReadonlySet<string>,
): boolean {
  if (kind !== 'points') return false;
  const [first, second] = [local?.record, incoming?.record] as SurveyPoint[];
  const hasDeletedSource = [first.positionOrigin, first.levelOrigin].some((link) => {
    const sourceId = getFollowedId(link);
    return sourceId !== null && !sourceIds.has(getOriginalId(sourceId));
  });
  return hasDeletedSource && computeMovement(first, second) > MAX_ROUNDING_DIFFERENCE;
}

/** Returns a function that gives the status of one of `pairs`, whose incoming ids are redirected. */
export function createPairClassifier(
  pairs: readonly VersionPair[],
  history: MergeHistory,
): (pair: VersionPair) => MergeStatus {
  const sourceIds = new Set(
    pairs
      .filter(({ kind }) => kind === 'acceptedNetworks' || COPIED_ID_KINDS.includes(kind))
      // The points of a source that an earlier merge kept have followed it since.
      .filter(({ key, local, incoming }) => incoming ?? (local && history.wasDeclined(key)))
      .map((pair) => getOriginalId(getPairRecord(pair).id)),
  );
  return (pair) => {
    const { kind, key, local, incoming } = pair;
    const status = history.getStatus(key, local, incoming);
    if (!local || !incoming) return status;
    if (status === 'identical') {
      if (!hasUnreconciledPosition(pair, sourceIds)) return status;
      return history.wasDeclined(key) ? 'keptLocal' : 'changedByBoth';
    }
    const version = createRecordVersion(kind, incoming.record);
    if (version.hash === local.hash || (local.key !== key && isAlias(local, version)))
      return 'identical';
    return status === 'changedThere' && replacesFix(pair) ? 'changedByBoth' : status;
  };
}
