import { runJob } from '@/core/job';
import {
  type CollectionChanges,
  hasChanges,
  indexUpdates,
  type RecordChanges,
} from '@/model/changeSet';
import {
  COLLECTION_NAMES,
  type CollectionItem,
  type CollectionName,
  mapCollections,
} from '@/model/collections';

import { joinPages, listUpdatedItems, type Page, readPages, updatePages } from '../records/pages';
import { WritePlan } from '../records/writePlan';
import type { ReadContext } from './repository';

interface PagedCollection {
  pages: readonly Page<CollectionItem>[];
  items: readonly CollectionItem[];
  /** At least the ids of `items`. It is built by the first write, and shared by the states after it. */
  knownIds?: Set<string>;
}

export function readCollection(
  { cache, reader }: ReadContext,
  projectId: string,
  name: CollectionName,
): Promise<PagedCollection> {
  return cache.readValue([name, projectId], async () => {
    const pages = await readPages(
      await reader.listChildRows('record_pages', { id: `${projectId}/${name}`, projectId }),
      async (row) => (await reader.decodeRow('record_pages', row)).items,
    );
    return { pages, items: joinPages(pages) };
  });
}

/** Returns the inverse changes. */
export async function planCollectionChanges(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
  changes: CollectionChanges,
): Promise<CollectionChanges> {
  const inverses = new Map<CollectionName, RecordChanges<CollectionItem>>();
  for (const collection of COLLECTION_NAMES) {
    const itemChanges: RecordChanges<CollectionItem> | undefined = changes[collection];
    if (!hasChanges(itemChanges)) continue;
    const previous = await readCollection(context, projectId, collection);
    const updates = indexUpdates(itemChanges);
    const knownIds = previous.knownIds ?? new Set(previous.items.map(({ id }) => id));
    const isAdditionOnly = [...updates.keys()].every((id) => !knownIds.has(id));
    for (const id of updates.keys()) knownIds.add(id);
    const { pages, inverse } = await runJob(updatePages(previous.pages, updates, isAdditionOnly));
    for (const [pageIndex, items] of pages.entries()) {
      if (!items || items === previous.pages[pageIndex]) continue;
      const address = { id: `${projectId}/${collection}/${pageIndex}`, projectId };
      if (items.length === 0) plan.deleteRecord('record_pages', address);
      else plan.putRecord('record_pages', address, { collection, items });
    }
    plan.setReadResult([collection, projectId], {
      pages,
      items: listUpdatedItems(previous.items, pages, updates, isAdditionOnly),
      knownIds,
    });
    inverses.set(collection, inverse);
  }
  return mapCollections((name) => inverses.get(name));
}
