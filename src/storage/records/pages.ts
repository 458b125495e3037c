import * as z from 'zod/mini';

import type { Job } from '@/core/job';
import { extendList } from '@/core/lists';
import { createCheckpoint } from '@/core/progress';
import { getNameSortKey } from '@/model/pointNames';

import type { RecordRow } from '../database/schema';
import { skipUnreadable } from '../errors';

const PAGE_SIZE = 500;

/** The last page takes new items up to this size, so that a capture rewrites one short row. */
const APPENDABLE_PAGE_SIZE = 32;

/** The items of one row. Empty where no row exists, and null where the row is unreadable. */
export type Page<Item> = readonly Item[] | null;

export const deletedPositionSchema = z.object({
  pageIndex: z.int(),
  offset: z.int(),
  /** In the same page: the item before it, and the first later item that was not deleted with it. */
  previousId: z.optional(z.string()),
  nextId: z.optional(z.string()),
});

export type DeletedPosition = z.infer<typeof deletedPositionSchema> & {
  /** `previousId` accounts for every other entry of Recently deleted. It is never stored. */
  isResolved?: boolean;
};

interface PagedItem {
  id: string;
  createdAt?: number;
  name?: string;
}

/** Where each deleted item was. Undo puts the same object, which then returns to its position. */
export const deletedPositions = new WeakMap<object, DeletedPosition>();

/** A copy of a deleted item that also returns to its position. */
export function editDeletedItem<Item extends object>(item: Item, values: Partial<Item>): Item {
  const editedItem = { ...item, ...values };
  const position = deletedPositions.get(item);
  if (position) deletedPositions.set(editedItem, position);
  return editedItem;
}

export function joinPages<Item>(pages: readonly Page<Item>[]): Item[] {
  const items: Item[] = [];
  // A page holds a few hundred items, far below any engine's argument limit.
  for (const page of pages) if (page) items.push(...page);
  return items;
}

/** The id of each row ends with `/` and the index of its page. */
export async function readPages<Item>(
  rows: readonly RecordRow[],
  decodeRow: (row: RecordRow) => Promise<readonly Item[]>,
): Promise<Page<Item>[]> {
  const passCheckpoint = createCheckpoint();
  const pages: Page<Item>[] = [];
  for (const row of rows) {
    const pageIndex = Number(row.id.split('/').at(-1));
    while (pages.length < pageIndex) pages.push([]);
    pages[pageIndex] = await skipUnreadable(decodeRow(row));
    await passCheckpoint();
  }
  return pages;
}

function appendItems<Item>(pages: Page<Item>[], items: readonly Item[]): void {
  const lastPage = pages.at(-1);
  if (lastPage && lastPage.length + items.length <= APPENDABLE_PAGE_SIZE) {
    pages[pages.length - 1] = lastPage.concat(items);
    return;
  }
  for (let start = 0; start < items.length; start += PAGE_SIZE) {
    pages.push(items.slice(start, start + PAGE_SIZE));
  }
}

function isCreatedAfter(item: PagedItem, other: PagedItem): boolean {
  if (item.createdAt !== other.createdAt) return (item.createdAt ?? 0) > (other.createdAt ?? 0);
  return getNameSortKey(item.name ?? '') >= getNameSortKey(other.name ?? '');
}

/** Other deletions and restorations shift the offset, and the order of points decides their lines. */
function findRestoredOffset(
  page: readonly PagedItem[],
  item: PagedItem,
  { offset, previousId, nextId, isResolved }: DeletedPosition,
): number {
  const hasSameNeighbours = page[offset - 1]?.id === previousId && page[offset]?.id === nextId;
  if (hasSameNeighbours && offset <= page.length) return offset;
  let index = page.findIndex(({ id }) => id === previousId) + 1;
  if (isResolved) {
    if (index > 0 || previousId === undefined) return index;
    // The previous item has been deleted permanently.
    const nextIndex = page.findIndex(({ id }) => id === nextId);
    if (nextIndex >= 0) return nextIndex;
  }
  while (index < page.length && page[index].id !== nextId && !isCreatedAfter(page[index], item))
    index++;
  return index;
}

function insertItems<Item extends PagedItem>(pages: Page<Item>[], items: readonly Item[]): void {
  const appendedItems: Item[] = [];
  const restoredPages = new Map<number, Item[]>();
  for (const item of items) {
    const position = deletedPositions.get(item);
    const page = position && pages[position.pageIndex];
    if (!page) {
      appendedItems.push(item);
      continue;
    }
    const restoredPage = restoredPages.get(position.pageIndex) ?? [...page];
    restoredPage.splice(findRestoredOffset(restoredPage, item, position), 0, item);
    restoredPages.set(position.pageIndex, restoredPage);
  }
  for (const [pageIndex, page] of restoredPages) pages[pageIndex] = page;
  if (appendedItems.length > 0) appendItems(pages, appendedItems);
}

/**
 * `updates` maps an id to its new item, or to null for a deletion. Unaffected pages keep identity.
 * With `isAdditionOnly`, the caller knows that no page holds any of the ids, and none is searched.
 */
export function* updatePages<Item extends { id: string }>(
  previousPages: readonly Page<Item>[],
  updates: ReadonlyMap<string, Item | null>,
  isAdditionOnly = false,
): Job<{ pages: Page<Item>[]; inverse: { put: Item[]; removeIds: string[] } }> {
  const pages = [...previousPages];
  const oldItems: Item[] = [];
  for (const [pageIndex, page] of isAdditionOnly ? [] : pages.entries()) {
    yield pageIndex / pages.length;
    if (!page?.some(({ id }) => updates.has(id))) continue;
    const newPage: Item[] = [];
    const openPositions: DeletedPosition[] = [];
    page.forEach((item, offset) => {
      const update = updates.get(item.id);
      if (update !== undefined) oldItems.push(item);
      if (update === null) {
        const position = { pageIndex, offset, previousId: page[offset - 1]?.id };
        deletedPositions.set(item, position);
        openPositions.push(position);
        return;
      }
      for (const position of openPositions.splice(0)) position.nextId = item.id;
      newPage.push(update ?? item);
    });
    pages[pageIndex] = newPage;
  }
  const oldIds = new Set(oldItems.map(({ id }) => id));
  const addedItems = [...updates.values()].filter(
    (item): item is Item => item !== null && !oldIds.has(item.id),
  );
  insertItems(pages, addedItems);
  return { pages, inverse: { put: oldItems, removeIds: addedItems.map(({ id }) => id) } };
}

/** The items of `pages`, which `updatePages` made by applying `updates` to `previousItems`. */
export function listUpdatedItems<Item extends object>(
  previousItems: readonly Item[],
  pages: readonly Page<Item>[],
  updates: ReadonlyMap<string, Item | null>,
  isAdditionOnly: boolean,
): readonly Item[] {
  const additions = [...updates.values()].filter((item) => item !== null);
  const isAppended = isAdditionOnly && !additions.some((item) => deletedPositions.has(item));
  return isAppended ? extendList(previousItems, additions) : joinPages(pages);
}
