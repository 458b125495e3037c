/** `items` when `condition` holds and otherwise nothing, for spreading into a list. */
export function includeIf<Item>(condition: boolean | null, ...items: Item[]): Item[] {
  return condition ? items : [];
}

/** A stable ascending sort that computes each key once. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

/** At most `maxCount` of `items`, at a constant stride from the first. */
export function sampleItems<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Each list of one lineage starts with all the items of the shorter ones. */
const lineages = new WeakMap<readonly unknown[], { maxLength: number }>();

/** `items` followed by `additions`. `diffLists` compares the two lists without a scan, so neither may change. */
export function extendList<Item>(
  items: readonly Item[],
  additions: readonly Item[],
): readonly Item[] {
  const extendedItems = items.concat(additions);
  const knownLineage = lineages.get(items);
  const lineage = knownLineage?.maxLength === items.length ? knownLineage : { maxLength: 0 };
  lineage.maxLength = extendedItems.length;
  lineages.set(items, lineage).set(extendedItems, lineage);
  return extendedItems;
}

/**
 * The items, compared by identity, that only one of two lists holds. An item that only changed its
 * index can be in both results. A change in one place costs one scan and no hashing.
 */
export function diffLists<Item>(
  before: readonly Item[],
  after: readonly Item[],
): { removed: Item[]; added: Item[] } {
  if (before === after) return { removed: [], added: [] };
  let [start, beforeEnd, afterEnd] = [0, before.length, after.length];
  if (lineages.has(before) && lineages.get(before) === lineages.get(after))
    start = Math.min(beforeEnd, afterEnd);
  while (start < beforeEnd && start < afterEnd && before[start] === after[start]) start++;
  while (start < beforeEnd && start < afterEnd && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }
  const [oldItems, newItems] = [before.slice(start, beforeEnd), after.slice(start, afterEnd)];
  const subtractItems = (items: Item[], otherItems: Item[]): Item[] => {
    if (items.length === otherItems.length)
      return items.filter((item, index) => item !== otherItems[index]);
    const otherSet = new Set(items.length > 0 ? otherItems : []);
    return items.filter((item) => !otherSet.has(item));
  };
  return { removed: subtractItems(oldItems, newItems), added: subtractItems(newItems, oldItems) };
}

export function setMembership<Item>(items: Set<Item>, item: Item, isMember: boolean): void {
  if (isMember) items.add(item);
  else items.delete(item);
}
