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
