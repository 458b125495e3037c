import { sortByKey } from '@/core/lists';

import { DependencyIndex } from './dependencyIndex';

/** In order of creation, except that each calculation follows those whose results it reads. */
export function sortByWorkOrder<Item extends { id: string; createdAt: number }>(
  calculations: readonly Item[],
  index: Pick<DependencyIndex, 'listUpstreamIds'>,
): Item[] {
  const itemsById = new Map(calculations.map((item) => [item.id, item]));
  const sortLatestFirst = (ids: string[]): string[] =>
    sortByKey(ids, (id) => -(itemsById.get(id)?.createdAt ?? 0));
  // A chain can be thousands of calculations long, so the depth-first search does not recurse.
  const stack = sortLatestFirst([...itemsById.keys()]);
  const visitedIds = new Set<string>();
  const orderedIds = new Set<string>();
  for (let id = stack.pop(); id !== undefined; id = stack.pop()) {
    if (visitedIds.has(id)) {
      orderedIds.add(id);
      continue;
    }
    visitedIds.add(id);
    stack.push(
      id,
      ...sortLatestFirst(
        index.listUpstreamIds(id).filter((upstreamId) => !visitedIds.has(upstreamId)),
      ),
    );
  }
  return [...orderedIds].flatMap((id) => itemsById.get(id) ?? []);
}
