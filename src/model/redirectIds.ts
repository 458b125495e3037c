import { createCopyId, isIdProperty } from './id';
import { NETWORK_ID } from './network';
import type { RecordKind } from './recordVersions';

/** Their ids are unique across projects, or points follow them as they follow a calculation. */
export const COPIED_ID_KINDS: readonly RecordKind[] = [
  'calculations',
  'notes',
  'datasets',
  'setups',
  'tapings',
  'traverses',
];

/** The properties that link only to records of `COPIED_ID_KINDS`. */
const LINK_PROPERTIES = new Set(['calculationId', 'figureId', 'datasetId', 'setupId', 'noteId']);

export type IdMapper = (id: string, propertyName: string) => string;

/**
 * Maps the ids of records that are copied into `projectId`. A link to a deleted record, for which
 * `findNewId` has no result, is mapped too, so that it cannot lead into the source project.
 */
export function createIdMapper(
  projectId: string,
  findNewId: (id: string) => string | undefined,
): IdMapper {
  return (id, propertyName) =>
    findNewId(id) ??
    (LINK_PROPERTIES.has(propertyName) && id !== NETWORK_ID ? createCopyId(id, projectId) : id);
}

/** Copies `value` with every id replaced, at any depth and within keys that join ids by `/`. */
export function redirectIds<Value>(value: Value, mapId: IdMapper, propertyName = ''): Value {
  if (typeof value === 'string' && isIdProperty(propertyName))
    return value.replace(/[^/]+/g, (id) => mapId(id, propertyName)) as Value;
  // The `content` of a dataset holds no link, and can be millions of numbers.
  if (typeof value !== 'object' || value === null || propertyName === 'content') return value;
  if (Array.isArray(value))
    return value.map((item) => redirectIds(item, mapId, propertyName)) as Value;
  const copy = { ...value };
  for (const name in copy) copy[name] = redirectIds(copy[name], mapId, name);
  return copy;
}
