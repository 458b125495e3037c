import { includeIf } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { NETWORK_ID } from '@/model/network';
import { getFollowedId, type OutputLink } from '@/model/point';
import type { ProjectRecord } from '@/model/recordVersions';

import { type DifferenceStatus, type MergeStatus } from './mergeHistory';
import type { VersionPair } from './pairRecords';

export interface MergePair extends VersionPair {
  status: MergeStatus;
}

export type MergeChoice = 'local' | 'incoming' | 'both';

/** One question to the user. Its answer also applies to `members`, such as the shots of a setup. */
export interface Difference extends MergePair {
  status: DifferenceStatus;
  members: MergePair[];
}

export function isDifferent(pair: MergePair): pair is Omit<Difference, 'members'> {
  return ['changedThere', 'changedByBoth', 'deletedHere', 'deletedThere'].includes(pair.status);
}

export function getPairRecord({ local, incoming }: VersionPair): ProjectRecord {
  return requireValue(local ?? incoming, 'local or incoming').record;
}

/** Whether `pair` takes the answer of `parent`, to which it links. */
function isMember(pair: MergePair, parent: MergePair): boolean {
  if (parent.local && parent.incoming)
    return (
      pair.kind === 'datasets' || (pair.kind === 'outputSets' && pair.status === parent.status)
    );
  if (pair.status === parent.status) return true;
  // A new shot cannot outlive its setup, but a stored point outlives its calculation.
  const isNew = pair.status === (parent.local ? 'localOnly' : 'added');
  return (
    isNew && (parent.kind === 'setups' || !['points', 'pointings', 'notes'].includes(pair.kind))
  );
}

/** Whether the app alone writes the record, so that the user cannot choose between its versions. */
function isInternal(pair: MergePair): boolean {
  return (
    ['outputSets', 'deletedOutputs', 'lineSnaps'].includes(pair.kind) ||
    (pair.kind === 'lineEdits' && getPairRecord(pair).type === 'restart')
  );
}

export function groupDifferences(pairs: readonly MergePair[]): Difference[] {
  const differences = new Map<MergePair, Difference>(
    pairs.filter(isDifferent).map((pair) => [pair, { ...pair, members: [] }]),
  );
  if (differences.size === 0) return [];
  // Reversed, so that a point takes precedence over a later record that shares its id.
  const pairsById = new Map<unknown, MergePair>(
    [...differences.keys()].reverse().map((pair) => [getPairRecord(pair).id, pair]),
  );
  // The stations of a network exist without it.
  pairsById.delete(NETWORK_ID);
  function findParent(pair: MergePair): MergePair | undefined {
    const {
      id: ownId,
      setupId,
      calculationId,
      positionOrigin,
      pointId,
      noteId,
    } = getPairRecord(pair);
    return [
      setupId,
      calculationId,
      getFollowedId(positionOrigin as OutputLink | null),
      pointId,
      noteId,
      ownId,
    ]
      .map((id) => pairsById.get(id))
      .find((parent) => parent && parent.kind !== pair.kind && isMember(pair, parent));
  }
  const findRoot = (pair: MergePair): MergePair => {
    const parent = findParent(pair);
    return parent ? findRoot(parent) : pair;
  };
  for (const pair of pairs) {
    const root = findRoot(pair);
    if (root === pair) continue;
    differences.get(root)?.members.push(pair);
    differences.delete(pair);
  }
  return [...differences.values()].filter((difference) => !isInternal(difference));
}

export function listMergeChoices({ kind, local, incoming }: Difference): MergeChoice[] {
  const canKeepBoth =
    Boolean(local && incoming) && ['points', 'notes', 'calculations'].includes(kind);
  return ['local', 'incoming', ...includeIf(canKeepBoth, 'both' as const)];
}

/** The user's answers, by `Difference.key`. */
export type MergeChoices = ReadonlyMap<string, MergeChoice>;

/** Null while the user must still choose. A change by the other crew alone is accepted by default. */
export function getMergeChoice(
  { key, status }: Difference,
  choices: MergeChoices,
): MergeChoice | null {
  return choices.get(key) ?? (status === 'changedThere' ? 'incoming' : null);
}
