import type { Job } from '@/core/job';
import { createId } from '@/model/id';
import { findBaseline, getReplicaId } from '@/model/mergeBaseline';
import type { SurveyPoint } from '@/model/point';
import { type ProjectRecord, type RecordKind, type RecordVersion } from '@/model/recordVersions';

import { listOriginIds } from '../dependencies/dependencyIndex';
import { detachPoint } from '../dependencies/storedOutputs';
import type { MergeAnalysis } from './analyseMerge';
import { assignPointNames, type NameAssignment } from './assignPointNames';
import {
  getMergeChoice,
  getPairRecord,
  isDifferent,
  type MergeChoice,
  type MergeChoices,
  type MergePair,
} from './groupDifferences';

/** A record of the backup that the merge writes. */
export interface AcceptedRecord {
  kind: RecordKind;
  record: ProjectRecord;
  /** The record that it replaces. */
  previous?: ProjectRecord;
  /** Its version in Recently deleted. */
  deleted?: ProjectRecord;
}

/** What the user's choices amount to. */
export interface MergeResolution extends NameAssignment {
  accepted: AcceptedRecord[];
  removed: RecordVersion[];
  /** The id of the copy of each point that this or an earlier merge kept twice, by the key of its pair. */
  pointCopyIds: Map<string, string>;
  /** Of the pairs in which the project takes the backup's version. */
  acceptedKeys: Set<string>;
}

/**
 * A copy of a calculation produces no dataset, because its original does. A copy of a point follows
 * only `calculationIds`: any other source has been declined, or names its output by the original's id.
 */
function copyRecord(
  kind: RecordKind,
  record: ProjectRecord,
  calculationIds: ReadonlySet<string>,
): ProjectRecord {
  const copy = { ...record, id: createId() };
  if (kind === 'calculations') return { ...copy, status: 'draft', result: null };
  if (kind !== 'points') return copy;
  return listOriginIds(copy as SurveyPoint)
    .filter((id) => !calculationIds.has(id))
    .reduce(detachPoint, copy as SurveyPoint);
}

export function listAcceptedPoints(accepted: readonly AcceptedRecord[]): SurveyPoint[] {
  return accepted.flatMap(({ kind, record }) => (kind === 'points' ? (record as SurveyPoint) : []));
}

/** A copy stands for the other crew's version of a point until they change that version. */
function findEarlierCopyIds({ pairs, local, request }: MergeAnalysis): Map<string, string> {
  const { pointCopies = [] } = findBaseline(local, getReplicaId(request.contents)) ?? {};
  const keptKeys = new Set(
    pairs.filter(({ status }) => status === 'keptLocal').map(({ key }) => key),
  );
  return new Map(pointCopies.filter(([key]) => keptKeys.has(key)));
}

/** An unanswered difference keeps the project's version. */
export function* resolveMerge(
  analysis: MergeAnalysis,
  choices: MergeChoices,
): Job<MergeResolution> {
  const { pairs, differences, deletedVersions, request } = analysis;
  const choicesByKey = new Map<string, MergeChoice>();
  for (const difference of differences) {
    const choice = getMergeChoice(difference, choices) ?? 'local';
    choicesByKey.set(difference.key, choice);
    for (const { key } of difference.members)
      choicesByKey.set(key, choice === 'both' ? 'local' : choice);
  }
  const deletedRecords = new Map(
    [...deletedVersions.values()].flat().map(({ key, record }) => [key, record]),
  );
  const accepted: AcceptedRecord[] = [];
  const removed: RecordVersion[] = [];
  const pointCopyIds = findEarlierCopyIds(analysis);
  const acceptedKeys = new Set<string>();
  const getChoice = ({ key, status }: MergePair): MergeChoice =>
    choicesByKey.get(key) ??
    (status === 'added' || status === 'changedThere' ? 'incoming' : 'local');
  const agreedCalculationIds = new Set(
    pairs
      .filter(({ kind, incoming }) => kind === 'calculations' && incoming)
      .filter((pair) => !isDifferent(pair) || getChoice(pair) === 'incoming')
      .map((pair) => getPairRecord(pair).id),
  );
  for (const pair of pairs) {
    const { kind, key, local, incoming } = pair;
    const choice = getChoice(pair);
    if (choice === 'both' && incoming) {
      const record = copyRecord(kind, incoming.record, agreedCalculationIds);
      accepted.push({ kind, record });
      if (kind === 'points') pointCopyIds.set(key, record.id);
    }
    if (choice !== 'incoming') continue;
    acceptedKeys.add(key);
    if (incoming)
      accepted.push({
        kind,
        record: incoming.record,
        previous: local?.record,
        deleted: deletedRecords.get(key),
      });
    else if (local) removed.push(local);
  }
  const removedRecords = new Set(removed.map(({ record }) => record));
  const keptPoints = analysis.local.points.filter((point) => !removedRecords.has(point));
  const assignment = yield* assignPointNames(
    keptPoints,
    listAcceptedPoints(accepted),
    request.localCrew,
  );
  return { ...assignment, accepted, removed, pointCopyIds, acceptedKeys };
}
