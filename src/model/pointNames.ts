/** The form in which point names are compared: uniqueness ignores case and outer spaces. */
export function getNameKey(name: string): string {
  return name.trim().toLowerCase();
}

/** A key whose string order is the natural order of names: P2 sorts before P10. */
export function getNameSortKey(name: string): string {
  return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

/** Returns `name` if it is free, otherwise the first free one of `name_2`, `name_3`, and so on. */
export function findSuffixedName(name: string, isTaken: (name: string) => boolean): string {
  let candidate = name;
  for (let suffix = 2; isTaken(candidate); suffix++) candidate = `${name}_${suffix}`;
  return candidate;
}

/**
 * The next free name in the series of `previousName`: `CP09` gives `CP10`. The series is P1, P2,
 * and so on when `previousName` is null or does not end in a number.
 */
export function findNextName(
  previousName: string | null,
  isTaken: (name: string) => boolean,
): string {
  const [, prefix, digits] = /^(.*?)(\d{1,9})$/.exec(previousName ?? '') ?? ['', 'P', '0'];
  for (let number = Number(digits) + 1; ; number++) {
    const candidate = prefix + String(number).padStart(digits.length, '0');
    if (!isTaken(candidate)) return candidate;
  }
}

/** Returns a function like `findSuffixedName` that also avoids the names that it has returned. */
export function createNameReserver(isTaken: (name: string) => boolean): (name: string) => string {
  const reservedKeys = new Set<string>();
  // A raw file can give thousands of shots one name, so each search resumes where the last one ended.
  const lastSuffixes = new Map<string, number>();
  return (name) => {
    let freeName = name;
    let suffix = lastSuffixes.get(name) ?? 1;
    while (reservedKeys.has(getNameKey(freeName)) || isTaken(freeName))
      freeName = `${name}_${++suffix}`;
    if (suffix > 1) lastSuffixes.set(name, suffix);
    reservedKeys.add(getNameKey(freeName));
    return freeName;
  };
}

/** Null for a name that does not end in a number. */
export function splitNumberedName(name: string): { prefix: string; number: number } | null {
  const match = /^(.*?)(\d{1,9})$/.exec(name);
  return match && { prefix: match[1], number: Number(match[2]) };
}
