import { useMemo, useState } from 'react';

import type { PageState } from './Pager';

interface Page<Item> {
  items: Item[];
  pagerProps: PageState;
}

/** One page of a read-only list. It is the first when the list no longer reaches the chosen one. */
export function usePage<Item>(allItems: readonly Item[], pageSize: number): Page<Item> {
  const [requestedIndex, onChange] = useState(0);
  const rowCount = allItems.length;
  const pageIndex = requestedIndex * pageSize < rowCount ? requestedIndex : 0;
  const items = useMemo(
    () => allItems.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
    [allItems, pageIndex, pageSize],
  );
  return { items, pagerProps: { rowCount, pageSize, pageIndex, onChange } };
}
