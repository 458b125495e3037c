/** The first of "`prefix` 1", "`prefix` 2" and so on that is not in `usedNames`. */
export function findNumberedName(prefix: string, usedNames: readonly string[]): string {
  const names = new Set(usedNames);
  let ordinal = 1;
  while (names.has(`${prefix} ${ordinal}`)) ordinal++;
  return `${prefix} ${ordinal}`;
}
