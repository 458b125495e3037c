import type { Calculation } from './calculation';
import { type CollectionItem, type CollectionName, mapCollections } from './collections';
import type { Dataset } from './dataset';
import type { Deletion } from './deletion';
import type { Note } from './note';
import type { SurveyPoint } from './point';
import type { Project } from './project';
import type { ProjectContents } from './projectContents';

export interface RecordChanges<Item> {
  /** Creates each record, or replaces the record with the same `id`. */
  put?: readonly Item[];
  removeIds?: readonly string[];
}

export type CollectionChanges = { [Name in CollectionName]?: RecordChanges<CollectionItem<Name>> };

/** One atomic change to one project. */
export interface ChangeSet {
  project?: Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;
  calculations?: RecordChanges<Calculation>;
  notes?: RecordChanges<Note>;
  points?: RecordChanges<SurveyPoint>;
  datasets?: RecordChanges<Dataset>;
  records?: CollectionChanges;
  deletions?: RecordChanges<Deletion>;
}

export function hasChanges<Item>(changes?: RecordChanges<Item>): changes is RecordChanges<Item> {
  return Boolean(changes?.put?.length || changes?.removeIds?.length);
}

/** Maps each changed id to its new record, or to null for a deletion. A put overrides a removal. */
export function indexUpdates<Item extends { id: string }>({
  put = [],
  removeIds = [],
}: RecordChanges<Item> = {}): Map<string, Item | null> {
  const updates = new Map<string, Item | null>();
  for (const id of removeIds) updates.set(id, null);
  for (const item of put) updates.set(item.id, item);
  return updates;
}

/** A changed item keeps its index, and a new one is appended. Returns `items` when there is no update. */
export function applyUpdates<Item extends { id: string }>(
  items: readonly Item[],
  updates: ReadonlyMap<string, Item | null>,
): readonly Item[] {
  if (updates.size === 0) return items;
  const additions = new Map(updates);
  const updatedItems = items.map((item) =>
    additions.delete(item.id) ? updates.get(item.id) : item,
  );
  return updatedItems.concat([...additions.values()]).filter((item): item is Item => Boolean(item));
}

export function isEmptyChangeSet({ project, records, ...otherChanges }: ChangeSet): boolean {
  const changeLists = [...Object.values(records ?? {}), ...Object.values(otherChanges)];
  return !project && !changeLists.some((changes) => hasChanges<unknown>(changes));
}

/** The changes that add the records of `contents` to an empty project. */
export function convertToChangeSet(contents: Partial<ProjectContents>): ChangeSet {
  return {
    calculations: { put: contents.calculations },
    notes: { put: contents.notes },
    points: { put: contents.points },
    datasets: { put: contents.datasets },
    records: mapCollections<CollectionChanges>((name) => ({ put: contents.records?.[name] })),
  };
}
