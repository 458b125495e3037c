import type { AdjustedTraverse } from '@/model/fieldBook';
import {
  getFollowedId,
  hasIndependentLevel,
  type OutputLink,
  type SurveyPoint,
} from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import type { ProjectRecord } from '@/model/recordVersions';
import { redirectIds } from '@/model/redirectIds';

import { isSameValue } from '../dependencies/storedOutputs';
import { hasSameCoordinates } from '../review/describeChanges';
import type { MergeAnalysis } from './analyseMerge';
import type { MergePair } from './groupDifferences';
import { replaceNames } from './renameReferences';
import { type AcceptedRecord, listAcceptedPoints, type MergeResolution } from './resolveMerge';

interface PointCopy {
  /** As in the backup. */
  point: SurveyPoint;
  copyId: string;
  newName: string;
}

/** Whether the crews' versions of a point differ by more than the update of a common source. */
function hasOwnValues(local: SurveyPoint, incoming: SurveyPoint, copy: SurveyPoint): boolean {
  if (hasSameCoordinates(local, incoming)) return false;
  const sourceId = getFollowedId(incoming.positionOrigin);
  if (sourceId === null) return true;
  const localLink = local.positionOrigin?.calculationId === sourceId && local.positionOrigin;
  if (localLink && localLink.isDetached) return true;
  // On a detached copy, their work would no longer follow the source.
  if (getFollowedId(copy.positionOrigin) === null) return false;
  return (
    !localLink || ([local, incoming].some(hasIndependentLevel) && !isSameValue(local.z, incoming.z))
  );
}

function listPointCopies(
  { pairs, local: { points } }: MergeAnalysis,
  { pointCopyIds, names, accepted }: MergeResolution,
): PointCopy[] {
  const pointsById = new Map(
    points.concat(listAcceptedPoints(accepted)).map((point) => [point.id, point]),
  );
  return pairs.flatMap(({ key, local, incoming }) => {
    const copy = pointsById.get(pointCopyIds.get(key) ?? '');
    if (!copy || !local || !incoming) return [];
    const point = incoming.record as SurveyPoint;
    return hasOwnValues(local.record as SurveyPoint, point, copy)
      ? { point, copyId: copy.id, newName: names.get(copy.id) ?? copy.name }
      : [];
  });
}

/** The project's versions of the setups and pointings of `traverse` that both crews have. */
function listSharedSights(pairs: readonly MergePair[], { route }: AdjustedTraverse): unknown[] {
  const stationIds = new Set<unknown>(route.stationIds);
  const setupIds = new Set<unknown>(
    pairs.flatMap(({ incoming }) =>
      incoming && stationIds.has(incoming.record.stationPointId) ? incoming.record.id : [],
    ),
  );
  return pairs.flatMap(({ local, incoming }) =>
    local && incoming && setupIds.has(local.record.setupId ?? local.record.id) ? local.record : [],
  );
}

/** Those of `copies` whose original `localVersion` does not link to. */
function omitLinkedOriginals(copies: readonly PointCopy[], localVersion: unknown): PointCopy[] {
  const linkedIds = new Set<string>();
  redirectIds(localVersion, (id) => {
    linkedIds.add(id);
    return id;
  });
  return copies.filter(({ point }) => !linkedIds.has(point.id));
}

function relinkValue<Value>(value: Value, copies: readonly PointCopy[]): Value {
  const renames = new Map(copies.map((copy) => [getNameKey(copy.point.name), copy]));
  const copyIds = new Map(copies.map(({ point, copyId }) => [point.id, copyId]));
  return redirectIds(
    replaceNames(value, renames, () => false),
    (id, propertyName) => (propertyName !== 'id' && copyIds.get(id)) || id,
  );
}

/**
 * Returns a function that links the other crew's work to their version of each point that is kept
 * twice. Work that already uses the project's version stays on it.
 */
export function createCopyRelinker(
  analysis: MergeAnalysis,
  resolution: MergeResolution,
): (item: AcceptedRecord) => ProjectRecord {
  const copies = resolution.pointCopyIds.size > 0 ? listPointCopies(analysis, resolution) : [];
  if (copies.length === 0) return ({ record }) => record;
  const { pairs } = analysis;
  const localRecords = new Map<unknown, ProjectRecord>();
  for (const { kind, local } of pairs)
    if (local && kind !== 'points') localRecords.set(local.record.id, local.record);
  const copiesByOwnerId = new Map<unknown, PointCopy[]>();
  function getCopies(ownerId: unknown): PointCopy[] {
    const ownerCopies =
      copiesByOwnerId.get(ownerId) ?? omitLinkedOriginals(copies, localRecords.get(ownerId));
    copiesByOwnerId.set(ownerId, ownerCopies);
    return ownerCopies;
  }
  // The key of an output can hold the id of an input.
  const relinkOrigin = (link: OutputLink | null): OutputLink | null =>
    link && relinkValue(link, getCopies(link.calculationId));

  return ({ kind, record, previous }) => {
    switch (kind) {
      case 'datasets':
        return record;
      case 'points':
        return {
          ...record,
          positionOrigin: relinkOrigin((record as SurveyPoint).positionOrigin),
          levelOrigin: relinkOrigin((record as SurveyPoint).levelOrigin),
        };
      case 'pointings':
        return relinkValue(record, omitLinkedOriginals(getCopies(record.setupId), previous));
      case 'traverses': {
        const sights = listSharedSights(pairs, record as AdjustedTraverse);
        return relinkValue(record, omitLinkedOriginals(copies, sights));
      }
      default:
        return relinkValue(record, getCopies(record.calculationId ?? record.id));
    }
  };
}
