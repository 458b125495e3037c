/** `text` in lower case and without accents, for comparison with a typed query. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchWords(text: string): string[] {
  return foldText(text)
    .split(/[\s,.;:()/'’-]+/)
    .filter(Boolean);
}

/** Whether each word of `query` starts a word of `text`. */
export function hasWordPrefixes(text: string, query: string): boolean {
  const words = splitSearchWords(text);
  return splitSearchWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
}
