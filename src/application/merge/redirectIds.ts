import { createCopyId, isIdProperty } from '@/model/id';
import { type RecordKind, type RecordVersion } from '@/model/recordVersions';

import type { VersionPair } from './pairRecords';

/** Their ids are unique across projects, or are redirected with those when a project is copied. */
const COPIED_ID_KINDS: readonly RecordKind[] = [
  'calculations',
  'notes',
  'datasets',
  'setups',
  'tapings',
  'traverses',
];

/** The id in the project of each record of the backup that has another id there. */
export function mapIncomingIds(
  pairs: readonly VersionPair[],
  deletedVersions: readonly RecordVersion[],
  projectId: string,
): Map<string, string> {
  const deletedIds = new Map(deletedVersions.map(({ key, record }) => [key, record.id]));
  const localIds = new Map<string, string>();
  for (const { kind, key, local, incoming } of pairs) {
    if (!incoming) continue;
    const { id } = incoming.record;
    const newId = COPIED_ID_KINDS.includes(kind) ? createCopyId(id, projectId) : id;
    const localId = local?.record.id ?? deletedIds.get(key) ?? newId;
    if (localId !== id) localIds.set(id, localId);
  }
  return localIds;
}

/** Copies `value` with every id replaced, at any depth and within keys that join ids by `/`. */
export function redirectIds<Value>(
  value: Value,
  newIds: ReadonlyMap<string, string>,
  propertyName = '',
): Value {
  if (typeof value === 'string' && isIdProperty(propertyName))
    return value.replace(/[^/]+/g, (id) => newIds.get(id) ?? id) as Value;
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value.map((item) => redirectIds(item, newIds, propertyName)) as Value;
  const copy = { ...value };
  for (const name in copy) copy[name] = redirectIds(copy[name], newIds, name);
  return copy;
}
