import { getNameKey } from '@/model/pointNames';

/** Returns a function that makes each name it is given unique, with the suffix `_2`, `_3` and so on. */
export function createNameRegistry(): (name: string) => string {
  // The last suffix tried for each name keeps many equal names from taking quadratic time.
  const lastSuffixes = new Map<string, number>();
  return (name) => {
    let suffix = lastSuffixes.get(getNameKey(name)) ?? 1;
    let candidate = name;
    while (lastSuffixes.has(getNameKey(candidate))) candidate = `${name}_${++suffix}`;
    lastSuffixes.set(getNameKey(candidate), 1).set(getNameKey(name), suffix);
    return candidate;
  };
}
