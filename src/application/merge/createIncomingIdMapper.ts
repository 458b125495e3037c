import { createCopyId, getOriginalId } from '@/model/id';
import type { RecordVersion } from '@/model/recordVersions';
import { COPIED_ID_KINDS, createIdMapper, type IdMapper } from '@/model/redirectIds';

import type { VersionPair } from './pairRecords';

/** Maps the ids of the backup's project `sourceId` to those that its records have in `projectId`. */
export function createIncomingIdMapper(
  pairs: readonly VersionPair[],
  deletedVersions: readonly RecordVersion[],
  { sourceId, projectId }: { sourceId: string; projectId: string },
): IdMapper {
  const deletedIds = new Map(deletedVersions.map(({ key, record }) => [key, record.id]));
  const localIds = new Map([[sourceId, projectId]]);
  // The backup can link to a record that it has deleted.
  const idsByOriginalId = new Map<string, string>();
  const addLinkTarget = ({ kind, record: { id } }: RecordVersion): void => {
    if (COPIED_ID_KINDS.includes(kind)) idsByOriginalId.set(getOriginalId(id), id);
  };
  deletedVersions.forEach(addLinkTarget);
  for (const { kind, key, local, incoming } of pairs) {
    if (local) addLinkTarget(local);
    if (!incoming) continue;
    const { id } = incoming.record;
    const newId = COPIED_ID_KINDS.includes(kind) ? createCopyId(id, projectId) : id;
    const localId = local?.record.id ?? deletedIds.get(key) ?? newId;
    if (localId !== id) localIds.set(id, localId);
  }
  return createIdMapper(
    projectId,
    (id) => localIds.get(id) ?? idsByOriginalId.get(getOriginalId(id)),
  );
}
