import { requireValue } from '@/core/outcome';
import type { AdjustedTraverse } from '@/model/fieldBook';
import { getFollowedId, type OutputLink, type SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import type { ProjectRecord, TaggedRecord } from '@/model/recordVersions';
import { redirectIds } from '@/model/redirectIds';

import { hasSameCoordinates } from '../review/describeChanges';
import { replaceNames } from './renameReferences';
import type { AcceptedRecord, MergeResolution } from './resolveMerge';

/**
 * Returns a function that links the other crew's new work to their version of each point that is
 * kept twice. Work that both crews have stays on the project's version.
 */
export function createCopyRelinker({
  copiedPoints,
  accepted,
  names,
}: MergeResolution): (item: AcceptedRecord) => ProjectRecord {
  // A copy is detached, so work on a computed point stays on the original, which follows its source.
  const copies = copiedPoints.filter(
    ({ local, incoming }) =>
      getFollowedId(incoming.positionOrigin) === null && !hasSameCoordinates(local, incoming),
  );
  if (copies.length === 0) return ({ record }) => record;
  const copyIds = new Map(copies.map(({ incoming, copyId }) => [incoming.id, copyId]));
  const renames = new Map(
    copies.map(({ incoming: point, copyId }) => [
      getNameKey(point.name),
      { point, newName: requireValue(names.get(copyId), 'name') },
    ]),
  );
  const relinkValue = <Value>(value: Value): Value =>
    redirectIds(
      replaceNames(value, renames, () => false),
      (id) => copyIds.get(id) ?? id,
    );

  const isNew = ({ previous, deleted }: AcceptedRecord): boolean => !previous && !deleted;
  const newRecords = accepted.filter(isNew).map(({ record }) => record);
  const newIds = new Set<unknown>(newRecords.map(({ id }) => id));
  const newStationIds = new Set(newRecords.map(({ stationPointId }) => stationPointId));
  function extendsSharedWork({ kind, record }: TaggedRecord): boolean {
    if (kind === 'traverses')
      return !newStationIds.has((record as AdjustedTraverse).route.stationIds[0]);
    const parentId = kind === 'pointings' ? record.setupId : record.calculationId;
    return Boolean(parentId) && !newIds.has(parentId);
  }
  // The key of an output can hold the id of an input.
  const relinkOrigin = (link: OutputLink | null): OutputLink | null =>
    link && newIds.has(link.calculationId) ? relinkValue(link) : link;

  return (item) => {
    const { kind, record } = item;
    if (kind === 'points') {
      const { positionOrigin, levelOrigin } = record as SurveyPoint;
      return {
        ...record,
        positionOrigin: relinkOrigin(positionOrigin),
        levelOrigin: relinkOrigin(levelOrigin),
      };
    }
    const isRelinked =
      kind !== 'datasets' && isNew(item) && !copyIds.has(record.id) && !extendsSharedWork(item);
    return isRelinked ? relinkValue(record) : record;
  };
}
